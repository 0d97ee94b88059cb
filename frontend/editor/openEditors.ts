import type { Editor } from './store';

/** The Editors that are open, by design. The 3D view lies over one, and makes its edits through it. */
export const openEditors = new Map<string, Editor>();

/** Returns the function that takes it off the list again. */
export function listOpenEditor(editor: Editor): () => void {
  const { id } = editor.getState().design;
  openEditors.set(id, editor);
  return () => void (openEditors.get(id) === editor && openEditors.delete(id));
}

/** Brings a floor into view, unless it is there already. */
export function turnToFloor(editor: Editor, floorId: string): void {
  if (editor.getState().floorId !== floorId) editor.showFloor(floorId);
}
