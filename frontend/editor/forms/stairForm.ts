import { ringsPath, stairArrowPath } from '@planner/plan/drawing';
import {
  climbOf,
  goingOf,
  putStair,
  removeStair,
  restyled,
  specOf,
  type StairShape,
  type StairSpec,
  type StairStyle,
  styleOf,
  withSpec,
} from '@planner/plan/edits';
import {
  stairFaultMessage,
  stairFaultsOf,
  stairGapsOf,
  stairReshapedInPlace,
  stairTurnedInPlace,
  stairTurningIntoRoom,
} from '@planner/plan/fit';
import { boxAround } from '@planner/plan/geometry';
import { otherSide } from '@planner/plan/layout';
import { isRefusal, type Outcome, type Refusal, type Stair } from '@planner/plan/model';
import { FLOORS_NEED_PRO } from '@planner/plan/schema';
import { footprintOf, staircaseOf } from '@planner/plan/storeys';
import { formatSmallLength } from '@planner/plan/units';
import { addFloor } from '../floors';
import { highlightShape, type Overlay } from '../overlay';
import { type EditorState, NO_PANEL, storeyIn } from '../state';
import type { Editor } from '../store';
import { type Action, type Field, type Form, type OptionGroup, optionsOf } from './form';

const SHAPE_NAMES: Record<StairShape, string> = { straight: 'Straight', quarter: '¼ turn', half: '½ turn' };

function runLabel(index: number, count: number): string {
  if (count === 1) return 'Run';
  return index === 0 ? 'First run' : index === count - 1 ? 'Last run' : 'Middle run';
}

/** The stair, marked, with its gaps to the walls. It need not be on the floor yet. */
export function stairOverlay(state: EditorState, stair: Stair): Overlay {
  const storey = storeyIn(state);
  const staircase = staircaseOf(stair, climbOf(storey));
  const floor = storey.floor.stairs?.includes(stair) ? storey.floor : putStair(storey, stair, state.units);
  const ink = isRefusal(floor) || stairFaultsOf(state.design, floor).has(stair.id) ? 'caution' : 'blue';
  const treads = ringsPath(staircase.treads.map(({ outline }) => outline));
  return {
    shapes: [{ path: treads + stairArrowPath(staircase), stroke: ink }, highlightShape(staircase.outline, ink)],
    measures: stairGapsOf(storey, stair),
  };
}

export function stairForm(editor: Editor, id: string): Form | undefined {
  const state = editor.getState();
  const { units } = state;
  const storey = storeyIn(state);
  const staircase = storey.staircases.find((each) => each.stair.id === id);
  if (!staircase) return undefined;
  const { stair } = staircase;
  const spec = specOf(stair);
  const style = styleOf(spec);

  const put = (next: Stair): Refusal | undefined => editor.editFloor(putStair(storey, next, units));
  const hasTurn = spec.turns.length > 0;
  function reshape(next: Outcome<Stair>): Refusal | undefined {
    if (isRefusal(next)) return next;
    const gainsTurn = !hasTurn && specOf(next).turns.length > 0;
    return put((gainsTurn ? stairTurningIntoRoom : stairReshapedInPlace)(storey, stair, next));
  }
  const respecify = (change: Partial<StairSpec>): Refusal | undefined =>
    reshape(withSpec(stair, { ...spec, ...change }, units));
  const styleOptions = <Key extends keyof StairStyle>(
    label: string,
    key: Key,
    labelled: readonly (readonly [StairStyle[Key], string])[],
  ): OptionGroup =>
    optionsOf(label, labelled, style[key], (value) => {
      if (value !== style[key]) editor.showRefusal(respecify(restyled(spec, { [key]: value })));
    });

  const runs = spec.runsMm.map((value, index): Field => ({
    key: `run${index}`,
    label: runLabel(index, spec.runsMm.length),
    quantity: 'length',
    value,
    apply: (mm) => respecify({ runsMm: spec.runsMm.map((was, i) => (i === index ? mm : was)) }),
  }));
  const inTheTurn = styleOptions('In the turn', 'hasWinders', [
    [true, 'Winders'],
    [false, 'Landing'],
  ]);
  const mirror: Action = {
    label: 'Mirror',
    run: () => editor.showRefusal(respecify(restyled(spec, { hand: otherSide(style.hand) }))),
  };
  const turn: Action = {
    label: 'Turn 90°',
    run: () => editor.showRefusal(put(stairTurnedInPlace(storey, stair, stair.rotationDeg + 90))),
  };
  const addTopFloor = (): void => editor.showRefusal(addFloor(editor, 'top', 'outside'));
  const addAbove: Action = {
    label: 'Add floor above',
    run: state.isPro ? addTopFloor : () => editor.ports.offerPro(FLOORS_NEED_PRO, addTopFloor),
  };
  const fault = stairFaultsOf(state.design, storey.floor).get(id);
  const goingMm = goingOf(spec);
  const going = goingMm === undefined ? '' : ` and is ${formatSmallLength(goingMm, units)} deep`;

  return {
    title: 'Stairs',
    modes: styleOptions('Shape of the stairs', 'shape', Object.entries(SHAPE_NAMES) as [StairShape, string][]),
    fields: [
      {
        key: 'width',
        label: 'Width',
        quantity: 'size',
        value: stair.widthMm,
        apply: (widthMm) => reshape({ ...stair, widthMm }),
      },
      { key: 'steps', label: 'Steps', quantity: 'count', value: spec.steps, apply: (steps) => respecify({ steps }) },
      {
        key: 'rotation',
        label: 'Rotation',
        quantity: 'angle',
        value: stair.rotationDeg,
        apply: (deg) => put(stairTurnedInPlace(storey, stair, deg)),
      },
      ...runs,
    ],
    note: `Each step rises ${formatSmallLength(staircase.riseMm, units)}${going}.`,
    caution: fault && { message: stairFaultMessage(fault, units) },
    choices: hasTurn && !state.entry.fieldKey ? [inTheTurn] : [],
    actions: [turn, ...(hasTurn ? [mirror] : []), ...(storey.isTop ? [addAbove] : [])],
    remove: () => editor.showRefusal(editor.editFloor(removeStair(storey.floor, id), NO_PANEL)),
    overlay: stairOverlay(state, stair),
    extent: boxAround(footprintOf(stair).flat()),
  };
}
