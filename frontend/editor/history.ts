import { dequal } from 'dequal';
import type { Design } from '@planner/plan/model';
import { contentOf, withContent } from '@planner/plan/schema';
import type { EditorState, UndoStep } from './state';

/** A step keeps the floor that its edit was made on, so that undoing and redoing it are both seen. */
export const stepOf = ({ design, pen, selection }: EditorState, floorId: string): UndoStep => ({
  design,
  floorId,
  pen,
  selection,
});

/**
 * The design as a step had it. The record's version and times stay, so that sync sees a new edit and not a stale copy.
 * Without Pro the extra floors stay too, since the server takes no change to them.
 */
function designAt({ design, isPro }: EditorState, step: UndoStep): Design {
  const content = contentOf(step.design);
  const floors = isPro
    ? content.floors
    : content.floors.map((floor, index) => (index > 0 && design.floors.find(({ id }) => id === floor.id)) || floor);
  const draft = content.draft && { ...content.draft, hidden: design.draft?.hidden };
  return withContent(design, { ...content, units: design.units, floors, draft });
}

export interface Restored {
  readonly step: UndoStep;
  /** How many steps before it changed nothing but extra floors, and were passed over for want of Pro. */
  readonly skipped: number;
}

/** Of these steps, nearest first, the first that can be taken. Its design is ready to save. */
export function nextStep(state: EditorState, steps: readonly UndoStep[]): Restored | undefined {
  const isLocked = (step: UndoStep): boolean =>
    !state.isPro && step.floorId !== state.design.floors[0].id && dequal(designAt(state, step), designAt(state, state));
  const skipped = steps.findIndex((step) => !isLocked(step));
  return skipped < 0 ? undefined : { step: { ...steps[skipped], design: designAt(state, steps[skipped]) }, skipped };
}

const isMeasuring = ({ selection }: UndoStep): boolean =>
  selection?.kind === 'measureRoom' || selection?.kind === 'nextRoom';

/** The panel stays as it is, except while rooms are measured: then it goes back to the wall that the step was at. */
export function panelAt(state: EditorState, step: UndoStep): Pick<EditorState, 'selection' | 'entry'> {
  if (!isMeasuring(state) || !isMeasuring(step)) {
    return { selection: state.selection, entry: { fieldKey: state.entry.fieldKey, texts: {} } };
  }
  return {
    selection: step.selection,
    entry: { fieldKey: step.selection?.kind === 'nextRoom' ? null : 'length', texts: {} },
  };
}
