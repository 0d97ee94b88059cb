import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FloorsButton } from '@/components/floors/FloorsButton';
import { Button, RoundButton } from '@/components/ui';
import { floatingCard, RADIUS } from '@/config/theme';
import { openCheck } from '@/editor/checks/checkForm';
import { leaveField } from '@/editor/entry';
import { usePalette } from '@/hooks/usePalette';
import { useEditor } from './useEditor';

/** From this width there is room for the word Check, which its icon does not say. */
const ROOMY_PT = 375;

/** The row along the top of the canvas. It fits 320 points without wrapping. */
export const CanvasControls = memo(function CanvasControls(): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const check = {
    label: 'Check',
    icon: 'checkmark-done',
    onPress: () => leaveField(editor) && openCheck(editor),
  } as const;
  return (
    <View style={styles.row}>
      <FloorsButton onPress={() => leaveField(editor) && editor.openSheet({ kind: 'floors' })} />
      {width < ROOMY_PT ? (
        <RoundButton {...check} look="floating" style={styles.check} />
      ) : (
        <Button {...check} look="plain" compact style={[styles.check, floatingCard(palette)]} />
      )}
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
  check: { marginLeft: 'auto', borderRadius: RADIUS.pill },
});
