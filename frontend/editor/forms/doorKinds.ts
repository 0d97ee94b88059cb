import { putOpening, setDoorKind } from '@planner/plan/edits';
import { doorKindOf, doorLeaves } from '@planner/plan/geometry';
import { type Cut, otherSide } from '@planner/plan/layout';
import type { DoorKind, Opening } from '@planner/plan/model';
import { floorIn, type OpeningSelection, openingContextOf } from '../state';
import type { Editor } from '../store';
import { type Action, type OptionGroup, optionsOf } from './form';

const KIND_NAMES: Record<DoorKind, string> = {
  hinged: 'Hinged',
  double: 'Double',
  sliding: 'Sliding',
  folding: 'Folding',
  garage: 'Garage',
};

/** The last row of a door's panel: its kind and the flips that suit it, or the kinds while one is being chosen. */
export function doorControls(
  editor: Editor,
  selection: OpeningSelection,
  cut: Pick<Cut, 'frame' | 'opening'>,
): { choices: OptionGroup[]; actions: Action[] } {
  const { opening } = cut;
  const kind = doorKindOf(opening);
  const state = editor.getState();
  if (!kind || state.entry.fieldKey) return { choices: [], actions: [] };
  const [floor, context] = [floorIn(state), openingContextOf(state)];
  const change = (changed: Partial<Opening>) => (): void =>
    editor.showRefusal(editor.editFloor(putOpening(floor, { ...opening, ...changed }, context)));
  const { hinge = 'start', swing = 'right' } = opening;
  const leafCount = doorLeaves(cut).length;
  const flipEnd: Action = {
    label: kind === 'sliding' ? 'Flip direction' : 'Flip hinge',
    run: change({ hinge: hinge === 'start' ? 'end' : 'start' }),
  };
  const flipSide: Action = {
    label: leafCount === 0 ? 'Flip side' : 'Flip swing',
    run: change({ swing: otherSide(swing) }),
  };
  const showKinds = (showsKinds: boolean): void => editor.updateSelection({ ...selection, showsKinds });
  const kinds = optionsOf('Kind of door', Object.entries(KIND_NAMES) as [DoorKind, string][], kind, (chosen) => {
    showKinds(false);
    if (chosen !== kind) editor.showRefusal(editor.editFloor(setDoorKind(floor, opening, chosen, context)));
  });
  if (selection.showsKinds) return { choices: [kinds], actions: [] };
  const chooseKind: Action = { label: KIND_NAMES[kind], icon: 'chevron-down', run: () => showKinds(true) };
  return { choices: [], actions: [chooseKind, ...(leafCount === 1 || kind === 'sliding' ? [flipEnd] : []), flipSide] };
}
