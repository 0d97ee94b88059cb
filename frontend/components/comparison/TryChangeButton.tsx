import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditor } from '@/components/editor/useEditor';
import { Button } from '@/components/ui';
import type { Navigation } from '@/config/routes';
import { useTask } from '@/hooks/useTask';
import { messageOf } from '@/services/api/http';
import { notify } from '@/services/device/notices';
import { tryChange } from '@/stores/designActions';

export function TryChangeButton(): ReactElement {
  const editor = useEditor();
  const navigation = useNavigation<Navigation>();
  const { run } = useTask<'copy'>();
  async function openCopy(): Promise<void> {
    editor.saveUnits();
    const { design, floorId } = editor.getState();
    try {
      navigation.navigate('Editor', { designId: await tryChange(design.id), floorId });
      notify('This is a copy. Change it, then compare before and after in 3D.');
    } catch (error) {
      notify(messageOf(error), 'error');
    }
  }
  return (
    <Button label="Try a change" look="plain" compact onPress={() => run('copy', openCopy)} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: 0 },
});
