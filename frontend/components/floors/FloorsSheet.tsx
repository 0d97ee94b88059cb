import { renameFloor } from '@planner/plan/edits';
import type { Floor, Refusal } from '@planner/plan/model';
import { nameRule } from '@planner/plan/schema';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { Button, Callout, Field, MenuRow, ProBadge, Sheet, Txt } from '@/components/ui';
import { addFloor, deleteFloor, switchFloor } from '@/editor/floors';
import { useForm } from '@/hooks/useForm';
import { FloorRow } from './FloorRow';

const NAME_RULES = object({ name: nameRule });
const LOCKED = 'Without Pro, only the lowest floor can be changed. The others are kept as they are.';

type Step = { kind: 'list' } | { kind: 'rename' | 'delete'; floor: Floor };

/** Its steps share one sheet, since iOS cannot open a second while the first is closing. */
export function FloorsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { floors, floorId, isPro } = useEditorState(({ design, floorId, isPro }) => ({
    floors: design.floors,
    floorId,
    isPro,
  }));
  const [step, setStep] = useState<Step>({ kind: 'list' });
  const [refusal, setRefusal] = useState<Refusal>();

  function backToList(outcome?: Refusal): void {
    setRefusal(outcome);
    setStep({ kind: 'list' });
  }

  function add(): void {
    const outcome = addFloor(editor);
    if (outcome) setRefusal(outcome);
    else onClose();
  }

  function choose(floor: Floor): void {
    switchFloor(editor, floor.id);
    onClose();
  }

  /** The Paywall comes before the typing or the question, not after. */
  function begin(kind: 'rename' | 'delete', floor: Floor): void {
    if (isPro || (kind === 'rename' && floor === floors[0])) setStep({ kind, floor });
    else editor.ports.offerPro(LOCKED);
  }

  const title =
    step.kind === 'delete' ? `Delete “${step.floor.name}”?` : { list: 'Floors', rename: 'Rename floor' }[step.kind];
  return (
    <Sheet title={title} onClose={onClose}>
      {step.kind === 'list' && (
        <>
          <View>
            {[...floors].reverse().map((floor) => (
              <FloorRow
                key={floor.id}
                floor={floor}
                isShown={floor.id === floorId}
                isLocked={!isPro && floor !== floors[0]}
                onShow={() => choose(floor)}
                onRename={() => begin('rename', floor)}
                onDelete={floors.length > 1 ? () => begin('delete', floor) : undefined}
              />
            ))}
            <MenuRow label="Add a floor" icon="add-circle-outline" color="blueInk" onPress={add}>
              {!isPro && <ProBadge />}
            </MenuRow>
          </View>
          {refusal && <Callout mood="error" message={refusal.refused} />}
        </>
      )}
      {step.kind === 'rename' && <RenameForm floor={step.floor} onDone={backToList} />}
      {step.kind === 'delete' && (
        <>
          <Txt color="softInk">Its walls and furniture go with it. Undo brings it back until you leave the plan.</Txt>
          <Button
            label="Delete floor"
            look="destructive"
            onPress={() => backToList(deleteFloor(editor, step.floor.id))}
          />
          <Button label="Keep it" look="plain" onPress={() => backToList()} />
        </>
      )}
    </Sheet>
  );
}

function RenameForm({ floor, onDone }: { floor: Floor; onDone: (refusal?: Refusal) => void }): ReactElement {
  const editor = useEditor();
  const form = useForm({ name: floor.name }, NAME_RULES, ({ name }) =>
    onDone(editor.editDesign(renameFloor(editor.getState().design, floor.id, name))),
  );
  return (
    <>
      <Field {...form.field('name')} label="Name" autoFocus selectTextOnFocus onSubmitEditing={form.submit} />
      <Button label="Save name" onPress={form.submit} />
    </>
  );
}
