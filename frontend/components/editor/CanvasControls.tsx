import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FloorsButton } from '@/components/floors/FloorsButton';
import { Button, RoundButton } from '@/components/ui';
import { floatingCard, RADIUS } from '@/config/theme';
import { openCheck } from '@/editor/checks/checkForm';
import { leaveField } from '@/editor/entry';
import { usePalette } from '@/hooks/usePalette';
import { useEditor } from './useEditor';

/** From these widths there is room for the word Check, which its icon does not say. */
const ROOMY_PT = 375;
const ROOMY_HEADER_PT = 660;

/** The row along the top of the canvas, or in the header of a phone on its side. It fits 320 points without wrapping. */
export const CanvasControls = memo(function CanvasControls({ isInHeader }: { isInHeader?: boolean }): ReactElement {
  const editor = useEditor();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const look = isInHeader ? 'bare' : 'floating';
  const ground = !isInHeader && floatingCard(palette);
  const check = {
    label: 'Check',
    icon: 'checkmark-done',
    onPress: () => leaveField(editor) && openCheck(editor),
  } as const;
  return (
    <View style={[styles.row, isInHeader ? styles.inHeader : styles.overCanvas]}>
      <FloorsButton style={ground} onPress={() => leaveField(editor) && editor.openSheet({ kind: 'floors' })} />
      {width < (isInHeader ? ROOMY_HEADER_PT : ROOMY_PT) ? (
        <RoundButton {...check} look={look} style={styles.check} />
      ) : (
        <Button {...check} look="plain" compact style={[styles.check, ground]} />
      )}
      <RoundButton
        label="Export"
        icon="share-outline"
        look={look}
        onPress={() => leaveField(editor) && editor.openSheet({ kind: 'export' })}
      />
      <RoundButton label="Zoom to fit" icon="scan-outline" look={look} onPress={() => editor.zoomToFit()} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  overCanvas: { gap: 6, pointerEvents: 'box-none' },
  inHeader: { maxWidth: '50%' },
  check: { marginLeft: 'auto', borderRadius: RADIUS.pill },
});
