import { addRoom, freePlacement, outlineAt, placementAgainst } from '@planner/plan/edits';
import { boxAround, distance, edgesOf, minus } from '@planner/plan/geometry';
import type { FaceEnd } from '@planner/plan/layout';
import { isRefusal, isWithin, type Refusal, refuse, WALL_LENGTH_MM } from '@planner/plan/model';
import { highlightShape } from '../overlay';
import { floorIn, type NewRoomSelection, NO_PANEL } from '../state';
import type { Editor } from '../store';
import { type Field, type Form, inReadingOrder, optionsOf, readField } from './form';

/** Stands for a side that has not been typed yet. */
const SKETCHED_SIDE_MM = 2000;

export function newRoomForm(editor: Editor, selection: NewRoomSelection): Form {
  const state = editor.getState();
  const { frontage, flushWith } = selection;
  const placement = frontage ? placementAgainst(frontage, flushWith) : freePlacement(selection.corner);
  const fields: Field[] = [
    {
      key: 'width',
      label: frontage ? 'Along the wall' : 'Width',
      quantity: 'length',
      value: frontage && Math.round(distance(frontage.from, frontage.to)),
    },
    { key: 'depth', label: frontage ? 'Out from it' : 'Depth', quantity: 'length' },
  ];
  const [widthMm, depthMm] = fields
    .map((field) => readField(field, state))
    .map((mm) => (typeof mm === 'number' && isWithin(mm, WALL_LENGTH_MM) ? mm : undefined));
  const outline = outlineAt(placement, widthMm ?? SKETCHED_SIDE_MM, depthMm ?? SKETCHED_SIDE_MM);
  const ends = frontage ? inReadingOrder<FaceEnd>('from', 'to', minus(frontage.to, frontage.from)) : [];
  const flushOptions = ends.map(([end, way]) => [end, `From ${way} corner`] as const);

  function add([width, depth]: readonly number[]): Refusal | undefined {
    const room = addRoom(floorIn(state), placement, width, depth, state.units);
    const [otherEnd, otherWay] = ends.find(([end]) => end !== flushWith) ?? [];
    if (isRefusal(room) && frontage && otherEnd) {
      const fitsThere = !isRefusal(
        addRoom(floorIn(state), placementAgainst(frontage, otherEnd), width, depth, state.units),
      );
      if (fitsThere) return refuse(`${room.refused} It fits from the ${otherWay} corner.`);
    }
    const refusal = editor.applySolution(room, NO_PANEL);
    if (!refusal) editor.zoomToFit();
    return refusal;
  }

  return {
    title: 'New room',
    fields,
    choices: frontage && [
      optionsOf('Lined up', flushOptions, flushWith, (end) => editor.updateSelection({ ...selection, flushWith: end })),
    ],
    submit: { label: 'Add', run: add },
    overlay: {
      shapes: [highlightShape([outline])],
      anchors: [placement.corner],
      measures:
        widthMm && depthMm
          ? edgesOf(outline)
              .slice(0, 2)
              .map((side) => ({ ...side, lengthMm: distance(side.from, side.to) }))
          : [],
    },
    extent: boxAround(outline),
  };
}
