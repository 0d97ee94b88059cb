import { type ReactElement, useState } from 'react';
import { putNote } from '@planner/plan/edits';
import type { Note, Refusal } from '@planner/plan/model';
import { Button, Field, Sheet } from '@/components/ui';
import { floorIn, NO_ENTRY } from '@/editor/state';
import { useEditor } from './useEditor';

/** A note with no text yet is not on the floor until it is saved. */
export function NoteSheet({ note, onClose }: { note: Note; onClose: () => void }): ReactElement {
  const editor = useEditor();
  const [text, setText] = useState(note.text);
  const [problem, setProblem] = useState<string>();

  function store(): Refusal | undefined {
    if (text !== '' && text === note.text) return undefined;
    const selection = { kind: 'note', id: note.id } as const;
    return editor.editFloor(putNote(floorIn(editor.getState()), { ...note, text }), { selection, entry: NO_ENTRY });
  }
  function save(): void {
    const refusal = store();
    if (refusal) setProblem(refusal.refused);
    else onClose();
  }
  /** Swiping the sheet away keeps what was typed. */
  function dismiss(): void {
    if (text.trim() !== '') editor.showRefusal(store());
    onClose();
  }

  return (
    <Sheet title={note.text ? 'Edit note' : 'New note'} onClose={dismiss} keepsText>
      <Field
        label="Note text"
        value={text}
        error={problem}
        hint="It shows on the plan, in exports and in a shared link. Drag it to move it."
        autoFocus
        onChangeText={(typed) => {
          setText(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={save}
        returnKeyType="done"
      />
      <Button label="Save note" onPress={save} />
    </Sheet>
  );
}
