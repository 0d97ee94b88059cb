import { putOpening, setDoorKind } from '@planner/plan/edits';
import { doorKindOf, doorLeaves } from '@planner/plan/geometry';
import { type Cut, otherSide } from '@planner/plan/layout';
import type { DoorKind, Opening } from '@planner/plan/model';
import { floorIn, openingContextOf } from '../state';
import type { Editor } from '../store';
import { type Action, type OptionGroup, optionsOf } from './form';

const KIND_NAMES: Record<DoorKind, string> = {
  hinged: 'Hinged',
  double: 'Double',
  sliding: 'Sliding',
  folding: 'Folding',
  garage: 'Garage',
};

/** For an opening's panel: the kind of door, and the flips that mean something for that kind. */
export function doorControls(
  editor: Editor,
  cut: Pick<Cut, 'frame' | 'opening'>,
): { choices: OptionGroup[]; actions: Action[] } {
  const { opening } = cut;
  const kind = doorKindOf(opening);
  if (!kind) return { choices: [], actions: [] };
  const state = editor.getState();
  const [floor, context] = [floorIn(state), openingContextOf(state)];
  const change = (changed: Partial<Opening>) => (): void =>
    editor.showRefusal(editor.editFloor(putOpening(floor, { ...opening, ...changed }, context)));
  const { hinge = 'start', swing = 'right' } = opening;
  const leafCount = doorLeaves(cut).length;
  const flipEnd: Action = {
    label: kind === 'sliding' ? 'Flip direction' : 'Flip hinge',
    icon: 'swap-horizontal',
    run: change({ hinge: hinge === 'start' ? 'end' : 'start' }),
  };
  const flipSide: Action = {
    label: leafCount === 0 ? 'Flip side' : 'Flip swing',
    icon: 'swap-vertical',
    run: change({ swing: otherSide(swing) }),
  };
  const kinds = optionsOf('Kind of door', Object.entries(KIND_NAMES) as [DoorKind, string][], kind, (chosen) => {
    if (chosen !== kind) editor.showRefusal(editor.editFloor(setDoorKind(floor, opening, chosen, context)));
  });
  return {
    choices: state.entry.fieldKey ? [] : [kinds],
    actions: leafCount === 1 || kind === 'sliding' ? [flipEnd, flipSide] : [flipSide],
  };
}
