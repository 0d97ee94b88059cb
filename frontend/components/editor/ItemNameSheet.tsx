import { type ReactElement, useState } from 'react';
import { itemName } from '@planner/plan/catalogue';
import { nameItem } from '@planner/plan/edits';
import { Button, Field, Sheet } from '@/components/ui';
import { floorIn } from '@/editor/state';
import { useEditor, useEditorState } from './useEditor';

export function ItemNameSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const editor = useEditor();
  const item = useEditorState((state) => floorIn(state).items.find((each) => each.id === id));
  const [name, setName] = useState(item?.name ?? '');
  const [problem, setProblem] = useState<string>();
  if (!item) return null;
  const rename = (): ReturnType<typeof editor.editFloor> =>
    editor.editFloor(nameItem(floorIn(editor.getState()), id, name));

  function save(): void {
    const refusal = rename();
    if (refusal) setProblem(refusal.refused);
    else onClose();
  }
  /** Swiping the sheet away keeps what was typed. */
  function dismiss(): void {
    editor.showRefusal(rename());
    onClose();
  }

  return (
    <Sheet title={itemName({ catalogId: item.catalogId })} onClose={dismiss} keepsText>
      <Field
        label="Your name for it"
        hint="Named items head the Catalogue in all your designs."
        value={name}
        error={problem}
        onChangeText={setName}
        onSubmitEditing={save}
        returnKeyType="done"
      />
      <Button label="Save name" onPress={save} />
    </Sheet>
  );
}
