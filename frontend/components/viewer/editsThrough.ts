import { putItem } from '@planner/plan/edits';
import { refuse } from '@planner/plan/model';
import { turnToFloor } from '@/editor/openEditors';
import { floorIn, readOnlyReason } from '@/editor/state';
import type { Editor } from '@/editor/store';
import type { ItemEdits } from '@/viewer/ItemMover';

/** What is moved in 3D is moved by the Editor, and so has its rules, its undo and its saving. */
export const editsThrough = (editor: Editor): ItemEdits => ({
  mayEdit(floorId) {
    const reason = readOnlyReason({ ...editor.getState(), floorId });
    if (reason) editor.showRefusal(refuse(reason));
    return !reason;
  },
  put(floorId, item) {
    turnToFloor(editor, floorId);
    const state = editor.getState();
    const refusal = editor.editFloor(putItem(floorIn(state), item, state.units));
    editor.showRefusal(refusal);
    return !refusal;
  },
  undo: () => editor.undo(),
});
