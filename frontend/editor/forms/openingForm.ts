import { doorPath } from '@planner/plan/drawing';
import { cornersBeside, putOpening, removeOpening, setOpeningType, setOpeningWidth } from '@planner/plan/edits';
import {
  boxAround,
  type Dimension,
  faceLineMm,
  mmAlong,
  openingOutline,
  pointOnWall,
  type WallFrame,
} from '@planner/plan/geometry';
import { type Layout, layoutOf, otherSide, roomOf, ROUNDING_MM, type Space, spaceAt } from '@planner/plan/layout';
import { describeMeasurement, endsOf, measure, openingMeasurement } from '@planner/plan/measuring';
import {
  type Opening,
  OPENING_NAMES,
  type OpeningType,
  type Refusal,
  type Side,
  SIDES,
  type WallEnd,
} from '@planner/plan/model';
import { highlightShape, type Overlay } from '../overlay';
import { floorIn, NO_PANEL, type OpeningSelection, openingContextOf } from '../state';
import type { Editor } from '../store';
import { doorControls } from './doorKinds';
import { type Field, type Form, inReadingOrder, type OptionGroup, optionsOf } from './form';
import { keptAs } from './measuredFields';

/** Far enough off a face to be clear of it. */
const OFF_FACE_MM = 30;

const ROOM_WORDS = { left: 'the left room', right: 'the right room', top: 'the room above', bottom: 'the room below' };

export const spaceBeside = (layout: Layout, frame: WallFrame, alongMm: number, side: Side): Space | undefined =>
  spaceAt(layout, pointOnWall(frame, alongMm, faceLineMm(frame, side, OFF_FACE_MM)));

/** The end of its wall whose corner, on this side, the opening's place was typed from. */
function measuredEnd(layout: Layout, frame: WallFrame, opening: Opening, side: Side): WallEnd | undefined {
  const typed = openingMeasurement(layout.floor, opening.id);
  const [corner] = typed ? endsOf(layout, typed) : [];
  if (!corner?.end) return undefined;
  const cornerMm = mmAlong(frame, corner.face[corner.end]);
  const ends = cornersBeside(layout, opening, side).map((mm) => Math.abs(mm - cornerMm) <= ROUNDING_MM);
  return ends[0] ? 'start' : ends[1] ? 'end' : undefined;
}

/** The opening, marked, with its distance to the corner on either hand. */
export function openingOverlay(layout: Layout, frame: WallFrame, opening: Opening, side: Side): Overlay {
  const [startMm, endMm] = cornersBeside(layout, opening, side);
  const typedEnd = measuredEnd(layout, frame, opening, side);
  const gap = (fieldKey: WallEnd, fromMm: number, toMm: number): Dimension => {
    const [first, last] = [fromMm, toMm].map((mm) => pointOnWall(frame, mm, faceLineMm(frame, side)));
    return {
      ...(side === 'left' ? { from: first, to: last } : { from: last, to: first }),
      lengthMm: toMm - fromMm,
      alongWall: true,
      isSmall: true,
      fieldKey,
      isMeasured: fieldKey === typedEnd,
    };
  };
  return {
    shapes: [
      highlightShape([openingOutline(frame, opening)]),
      { path: doorPath({ frame, opening }), stroke: 'blue', strokePx: 2 },
    ],
    measures: [gap('start', startMm, opening.offsetMm), gap('end', opening.offsetMm + opening.widthMm, endMm)].filter(
      ({ lengthMm }) => lengthMm > 0,
    ),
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
  const typed = openingMeasurement(floor, opening.id);
  const typedEnd = measuredEnd(layout, frame, opening, selection.side);
  const gapsMm = { start: offsetMm - startMm, end: endMm - offsetMm - widthMm };
  const distances = inReadingOrder<WallEnd>('start', 'end', frame.along).map(([end, way]): Field => ({
    ...size(end, `From ${way} corner`, (end === typedEnd && typed?.mm) || gapsMm[end], (mm) => {
      const reading = { kind: 'opening', openingId: opening.id, side: selection.side, end, mm } as const;
      return editor.applySolution(measure(floor, [reading], state.units));
    }),
    ...keptAs(editor, end === typedEnd ? typed : undefined),
  }));
  function setWidth(mm: number): Refusal | undefined {
    if (!opening) return undefined;
    const keep = frame && SIDES.map((side) => measuredEnd(layout, frame, opening, side)).find(Boolean);
    const refusal = editor.editFloor(setOpeningWidth(floor, opening, mm, selection.side, setting, keep));
    if (typed && !openingMeasurement(floorIn(editor.getState()), opening.id)) {
      editor.ports.notify(`To make room, that released ${describeMeasurement(layout, typed, state.units)}.`);
    }
    return refusal;
  }

  const rooms = inReadingOrder<Side>('right', 'left', frame.left).flatMap(([side, way]) => {
    const space = spaceBeside(layout, frame, offsetMm + widthMm / 2, side);
    return space ? [[side, `In ${roomOf(layout, space)?.name ?? ROOM_WORDS[way]}`] as const] : [];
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
  const door = doorControls(editor, selection, { frame, opening });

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
    title: OPENING_NAMES[opening.type],
    modes: optionsOf(
      'Kind of opening',
      Object.entries(OPENING_NAMES) as [OpeningType, string][],
      opening.type,
      setType,
    ),
    fields: [
      size('width', 'Width', widthMm, setWidth),
      size('height', 'Height', heightMm, (mm) => change({ heightMm: mm })),
      size('sill', 'Sill', sillMm, (mm) => change({ sillMm: mm })),
      ...distances,
    ],
    choices: [...door.choices, ...(fieldKey === 'start' || fieldKey === 'end' ? measuredIn : [])],
    actions: door.actions,
    remove: () => editor.showRefusal(editor.editFloor(removeOpening(floor, opening.id), NO_PANEL)),
    overlay: openingOverlay(layout, frame, opening, selection.side),
    extent: boxAround(openingOutline(frame, opening, opening.type === 'door' ? widthMm : 0), 200),
  };
}
