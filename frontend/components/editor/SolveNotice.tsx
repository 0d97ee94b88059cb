import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, RoundButton, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';

/** A figure and its unit stay on one line. */
const BEFORE_UNIT = /(\d) (?=m)/g;

/** Names what the last measurement made give way, or left out of square, and offers the ways back. */
export function SolveNotice(): ReactElement | null {
  const editor = useEditor();
  const palette = usePalette();
  const notice = useEditorState((state) => state.notice);
  if (!notice) return null;
  return (
    <View testID="solve-notice" style={[styles.notice, { backgroundColor: palette.cautionTint }]}>
      <ScrollView style={styles.messages}>
        <Txt kind="caption" color="cautionInk" role="status">
          {notice.messages.join(' ').replace(BEFORE_UNIT, '$1\u00a0')}
        </Txt>
      </ScrollView>
      <View style={styles.row}>
        {notice.isOfLastEdit && (
          <Button label="Undo" aria-label="Undo that" look="plain" compact onPress={() => editor.undo()} />
        )}
        {notice.keepBoth && <Button label="Keep both" look="plain" compact onPress={() => editor.keepBoth()} />}
        <View style={styles.gap} />
        <RoundButton
          label="Dismiss"
          icon="close"
          look="bare"
          color="cautionInk"
          onPress={() => editor.dismissNotice()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 440, alignSelf: 'center', marginBottom: GAP.s, borderRadius: RADIUS.m },
  messages: { maxHeight: 72, flexGrow: 0, marginTop: GAP.s, paddingHorizontal: GAP.m },
  row: { flexDirection: 'row', alignItems: 'center' },
  gap: { flex: 1 },
});
