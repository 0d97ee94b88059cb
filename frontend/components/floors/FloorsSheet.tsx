import { floorNextTo, type FloorPlace, type WallsToCopy } from '@planner/plan/edits';
import type { Floor, Refusal } from '@planner/plan/model';
import { FLOORS_NEED_PRO } from '@planner/plan/schema';
import { floorsByLevel } from '@planner/plan/storeys';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { Button, Callout, MenuRow, ProBadge, Sheet, Txt } from '@/components/ui';
import { addStairs } from '@/editor/commands';
import { addFloor, deleteFloor, switchFloor } from '@/editor/floors';
import { FloorForm } from './FloorForm';
import { FloorRow } from './FloorRow';

const LOCKED = 'Without Pro, only the first floor can be changed. The others are kept as they are.';
const ADD_LABELS: Record<FloorPlace, string> = { top: 'Add a floor', basement: 'Add a basement' };

type Step = { kind: 'list' } | { kind: 'add'; place: FloorPlace } | { kind: 'edit' | 'delete'; floor: Floor };

function titleOf(step: Step): string {
  if (step.kind === 'list') return 'Floors';
  if (step.kind === 'add') return ADD_LABELS[step.place];
  return step.kind === 'delete' ? `Delete “${step.floor.name}”?` : 'Edit floor';
}

interface Props {
  /** The Editor keeps this step, so that it can follow the Paywall. */
  adding?: FloorPlace;
  onClose: () => void;
}

/** Its steps share one sheet, since iOS cannot open a second while the first is closing. */
export function FloorsSheet({ adding, onClose }: Props): ReactElement {
  const editor = useEditor();
  const { floors, floorId, isPro } = useEditorState(({ design, floorId, isPro }) => ({
    floors: design.floors,
    floorId,
    isPro,
  }));
  const [ownStep, setStep] = useState<Step>({ kind: 'list' });
  const step: Step = adding ? { kind: 'add', place: adding } : ownStep;
  const [refusal, setRefusal] = useState<Refusal>();

  function backToList(outcome?: Refusal): void {
    setRefusal(outcome);
    setStep({ kind: 'list' });
    editor.openSheet({ kind: 'floors' });
  }

  function add(place: FloorPlace, copied: WallsToCopy): void {
    const outcome = addFloor(editor, place, copied);
    if (outcome) backToList(outcome);
    else onClose();
  }

  /** There is nothing to ask where there are no walls to copy. */
  function beginAdding(place: FloorPlace): void {
    if (floorNextTo({ floors }, place).walls.length > 0) editor.openSheet({ kind: 'floors', adding: place });
    else add(place, 'none');
  }

  function choose(floor: Floor): void {
    switchFloor(editor, floor.id);
    onClose();
  }

  /** The Paywall comes before the typing or the question, not after. */
  function begin(kind: 'edit' | 'delete', floor: Floor): void {
    if (isPro || (kind === 'delete' ? floor !== floors[0] : floor === floors[0])) setStep({ kind, floor });
    else editor.ports.offerPro(LOCKED);
  }

  return (
    <Sheet title={titleOf(step)} onClose={onClose}>
      {step.kind === 'list' && (
        <>
          <View>
            {floorsByLevel({ floors })
              .reverse()
              .map((floor) => (
                <FloorRow
                  key={floor.id}
                  floor={floor}
                  isShown={floor.id === floorId}
                  isLocked={!isPro && floor !== floors[0]}
                  onShow={() => choose(floor)}
                  onEdit={() => begin('edit', floor)}
                  onDelete={floors.length > 1 ? () => begin('delete', floor) : undefined}
                />
              ))}
            <MenuRow label="Add stairs" icon="stairs" color="blueInk" onPress={() => addStairs(editor)} />
            {(['top', 'basement'] as const).map((place) => (
              <MenuRow
                key={place}
                label={ADD_LABELS[place]}
                icon={place === 'top' ? 'add-circle-outline' : 'arrow-down-circle-outline'}
                color="blueInk"
                onPress={() =>
                  isPro ? beginAdding(place) : editor.ports.offerPro(FLOORS_NEED_PRO, () => beginAdding(place))
                }
              >
                {!isPro && <ProBadge />}
              </MenuRow>
            ))}
          </View>
          {refusal && <Callout mood="error" message={refusal.refused} />}
        </>
      )}
      {step.kind === 'add' && (
        <>
          <Txt color="softInk">
            Walls are copied from “{floorNextTo({ floors }, step.place).name}” in place, with their measurements.
          </Txt>
          <Button label="Copy the outside walls" onPress={() => add(step.place, 'outside')} />
          <Button label="Copy all walls" look="tinted" onPress={() => add(step.place, 'all')} />
          <Button label="Start empty" look="plain" onPress={() => add(step.place, 'none')} />
        </>
      )}
      {step.kind === 'edit' && <FloorForm floor={step.floor} onDone={backToList} />}
      {step.kind === 'delete' && (
        <>
          <Txt color="softInk">
            Its walls, stairs and furniture go with it. Undo brings it back until you leave the plan.
          </Txt>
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
