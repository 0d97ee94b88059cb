import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutOf, nameRoom, roomOf, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { formatArea } from '@planner/plan/units';
import { Button, Field, Sheet } from '@/components/ui';
import { GAP } from '@/config/theme';
import { measureRoom } from '@/editor/forms/measureRoomForm';
import { floorIn } from '@/editor/state';
import { useEditor, useEditorState } from './useEditor';

const USUAL_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Bathroom', 'Hall', 'Study'];

export function RoomNameSheet({ point, onClose }: { point: Point; onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { floor, units } = useEditorState((state) => ({ floor: floorIn(state), units: state.units }));
  const layout = layoutOf(floor);
  const space = spaceAt(layout, point);
  const [name, setName] = useState((space && roomOf(layout, space)?.name) ?? '');
  const [problem, setProblem] = useState<string>();

  function save(chosen: string): void {
    const refusal = editor.editFloor(nameRoom(floor, point, chosen));
    if (refusal) setProblem(refusal.refused);
    else onClose();
  }
  /** Swiping the sheet away keeps what was typed. */
  function dismiss(): void {
    if (name.trim() !== '') editor.showRefusal(editor.editFloor(nameRoom(floorIn(editor.getState()), point, name)));
    onClose();
  }
  function measure(): void {
    dismiss();
    const named = spaceAt(layoutOf(floorIn(editor.getState())), point);
    if (named) measureRoom(editor, named);
  }

  return (
    <Sheet title={space ? `Room of ${formatArea(space.areaMm2, units)}` : 'Room'} onClose={dismiss} keepsText>
      <View style={styles.names}>
        {USUAL_NAMES.map((usual) => (
          <Button key={usual} label={usual} look="tinted" compact onPress={() => save(usual)} style={styles.name} />
        ))}
      </View>
      <Field
        label="Room name"
        value={name}
        error={problem}
        onChangeText={setName}
        onSubmitEditing={() => save(name)}
        returnKeyType="done"
      />
      <Button label="Save name" onPress={() => save(name)} />
      <Button label="Measure this room" look="plain" compact onPress={measure} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.s },
  name: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: GAP.xs },
});
