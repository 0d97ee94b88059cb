import { leaveField } from './entry';
import { draftIn, floorIn, readOnlyReason } from './state';
import type { Editor } from './store';

/** Opens the scale step on the longest wall. The keypad waits, so that any wall can be seen and picked first. */
export function startScaling(editor: Editor): void {
  if (!leaveField(editor)) return;
  editor.setPen(null);
  // With no wall yet, the photo itself is all that there is to measure.
  editor.select({ kind: 'scale', points: floorIn(editor.getState()).walls.length > 0 ? undefined : [] });
}

/** A draft with no scale yet asks for one as it opens. */
export function askForScale(editor: Editor): void {
  const state = editor.getState();
  if (draftIn(state)?.scaleSet === false && !readOnlyReason(state)) startScaling(editor);
}

/** It is stored with the design, but changes only the view, so it is no undo step. */
export function togglePhoto(editor: Editor): void {
  const { design } = editor.getState();
  const draft = design.draft && { ...design.draft, hidden: !design.draft.hidden };
  editor.showRefusal(editor.saveWithoutUndo({ ...design, draft }));
}
