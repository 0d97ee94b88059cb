import { doorPath } from '@planner/plan/drawing';
import { cornersBeside, putOpening, removeOpening, setOpeningType, setOpeningWidth } from '@planner/plan/edits';
import {
  boxAround,
  type Dimension,
  faceLineMm,
  openingOutline,
  pointOnWall,
  type WallFrame,
} from '@planner/plan/geometry';
import { type Layout, layoutOf, otherSide, roomOf, type Space, spaceAt } from '@planner/plan/layout';
import type { Opening, OpeningType, Refusal, Side, WallEnd } from '@planner/plan/model';
import { highlightShape, type Overlay } from '../overlay';
import { floorIn, NO_PANEL, type OpeningSelection, openingContextOf } from '../state';
import type { Editor } from '../store';
import { doorControls } from './doorKinds';
import { type Field, type Form, inReadingOrder, type OptionGroup, optionsOf } from './form';

export const TYPE_NAMES: Record<OpeningType, string> = { door: 'Door', doorway: 'Doorway', window: 'Window' };
/** Far enough off a face to be clear of it. */
const OFF_FACE_MM = 30;

export const spaceBeside = (layout: Layout, frame: WallFrame, alongMm: number, side: Side): Space | undefined =>
  spaceAt(layout, pointOnWall(frame, alongMm, faceLineMm(frame, side, OFF_FACE_MM)));

/** The opening, marked, with its distance to the corner on either hand. */
export function openingOverlay(layout: Layout, frame: WallFrame, opening: Opening, side: Side): Overlay {
  const [startMm, endMm] = cornersBeside(layout, opening, side);
  const measure = (fieldKey: WallEnd, fromMm: number, toMm: number): Dimension => {
    const [first, last] = [fromMm, toMm].map((mm) => pointOnWall(frame, mm, faceLineMm(frame, side)));
    return {
      ...(side === 'left' ? { from: first, to: last } : { from: last, to: first }),
      lengthMm: toMm - fromMm,
      alongWall: true,
      fieldKey,
    };
  };
  return {
    shapes: [
      highlightShape([openingOutline(frame, opening)]),
      { path: doorPath({ frame, opening }), stroke: 'blue', strokePx: 2 },
    ],
    measures: [
      measure('start', startMm, opening.offsetMm),
      measure('end', opening.offsetMm + opening.widthMm, endMm),
    ].filter(({ lengthMm }) => lengthMm > 0),
  };
}

export function openingForm(editor: Editor, selection: OpeningSelection): Form | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const opening = floor.openings.find(({ id }) => id === selection.id);
  const frame = opening && layout.frames.get(opening.wallId);
  if (!opening || !frame) return undefined;
  const { offsetMm, widthMm, heightMm, sillMm } = opening;
  const setting = openingContextOf(state);
  const change = (changed: Partial<Opening>): Refusal | undefined =>
    editor.editFloor(putOpening(floor, { ...opening, ...changed }, setting));
  const size = (key: string, label: string, value: number, apply: Field['apply']): Field => ({
    key,
    label,
    quantity: 'size',
    value,
    apply,
  });

  const [startMm, endMm] = cornersBeside(layout, opening, selection.side);
  const distances = inReadingOrder('start', 'end', frame.along).map(([end, way]) =>
    end === 'start'
      ? size(end, `From ${way} corner`, offsetMm - startMm, (mm) => change({ offsetMm: startMm + mm }))
      : size(end, `From ${way} corner`, endMm - offsetMm - widthMm, (mm) => change({ offsetMm: endMm - mm - widthMm })),
  );

  const rooms = inReadingOrder<Side>('right', 'left', frame.left).flatMap(([side, way]) => {
    const space = spaceBeside(layout, frame, offsetMm + widthMm / 2, side);
    return space ? [[side, `From ${roomOf(layout, space)?.name ?? `${way} room`}`] as const] : [];
  });
  const cornersDiffer = cornersBeside(layout, opening, otherSide(selection.side)).join() !== [startMm, endMm].join();
  const measuredIn: OptionGroup[] =
    rooms.length === 2 && cornersDiffer
      ? [
          optionsOf('Room measured from', rooms, selection.side, (side) =>
            editor.updateSelection({ ...selection, side }),
          ),
        ]
      : [];
  const door = doorControls(editor, { frame, opening });

  const isWindow = opening.type === 'window';
  const setType = (type: OpeningType): void => {
    if (type === opening.type) return;
    const { isWindow: wasWindow, ...heights } = selection.former ?? { isWindow, heightMm, sillMm };
    const next = setOpeningType(floor, opening, type, setting, wasWindow === isWindow ? undefined : heights);
    const former = (type === 'window') === isWindow ? selection.former : { isWindow, heightMm, sillMm };
    editor.showRefusal(editor.editFloor(next, { selection: { ...selection, former } }));
  };

  const { fieldKey } = state.entry;
  return {
    title: TYPE_NAMES[opening.type],
    modes: optionsOf('Kind of opening', Object.entries(TYPE_NAMES) as [OpeningType, string][], opening.type, setType),
    fields: [
      size('width', 'Width', widthMm, (mm) =>
        editor.editFloor(setOpeningWidth(floor, opening, mm, selection.side, setting)),
      ),
      size('height', 'Height', heightMm, (mm) => change({ heightMm: mm })),
      size('sill', 'Sill', sillMm, (mm) => change({ sillMm: mm })),
      ...distances,
    ],
    choices: [...door.choices, ...(!fieldKey || fieldKey === 'start' || fieldKey === 'end' ? measuredIn : [])],
    actions: door.actions,
    remove: () => editor.showRefusal(editor.editFloor(removeOpening(floor, opening.id), NO_PANEL)),
    overlay: openingOverlay(layout, frame, opening, selection.side),
    extent: boxAround(openingOutline(frame, opening, opening.type === 'door' ? widthMm : 0), 200),
  };
}
