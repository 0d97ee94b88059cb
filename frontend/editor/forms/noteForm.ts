import { removeNote } from '@planner/plan/edits';
import { boxAround } from '@planner/plan/geometry';
import { newId, type Point } from '@planner/plan/model';
import { floorIn, NO_PANEL } from '../state';
import type { Editor } from '../store';
import type { Form } from './form';

/** Asks for the text of a new note at this point. */
export const startNote = (editor: Editor, { x, y }: Point): void =>
  editor.openSheet({ kind: 'note', note: { id: newId(), x, y, text: '' } });

export function noteForm(editor: Editor, id: string): Form | undefined {
  const floor = floorIn(editor.getState());
  const note = floor.notes?.find((each) => each.id === id);
  if (!note) return undefined;
  return {
    title: 'Note',
    fields: [],
    note: note.text,
    actions: [{ label: 'Edit text', run: () => editor.openSheet({ kind: 'note', note }) }],
    remove: () => editor.showRefusal(editor.editFloor(removeNote(floor, id), NO_PANEL)),
    overlay: { handles: [note] },
    extent: boxAround([note]),
  };
}
