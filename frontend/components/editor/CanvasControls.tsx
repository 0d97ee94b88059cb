import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloorsButton } from '@/components/floors/FloorsButton';
import { RoundButton } from '@/components/ui';
import { openCheck } from '@/editor/checks/checkForm';
import { leaveField } from '@/editor/entry';
import { useEditor } from './useEditor';

/** The row along the top of the canvas. It fits 320 points without wrapping. */
export const CanvasControls = memo(function CanvasControls(): ReactElement {
  const editor = useEditor();
  return (
    <View style={styles.row}>
      <FloorsButton onPress={() => leaveField(editor) && editor.openSheet({ kind: 'floors' })} />
      <RoundButton
        label="Check"
        icon="checkmark-done"
        look="floating"
        onPress={() => leaveField(editor) && openCheck(editor)}
        style={styles.firstOnRight}
      />
      <RoundButton
        label="Export"
        icon="share-outline"
        look="floating"
        onPress={() => leaveField(editor) && editor.openSheet({ kind: 'export' })}
      />
      <RoundButton label="Zoom to fit" icon="scan-outline" look="floating" onPress={() => editor.zoomToFit()} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'box-none' },
  firstOnRight: { marginLeft: 'auto' },
});
