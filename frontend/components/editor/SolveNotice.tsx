import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { withUnitsAttached } from '@planner/plan/units';
import { Button, RoundButton, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';

/** Names what the last measurement made give way, or left out of square, and offers the ways back. */
export function SolveNotice(): ReactElement | null {
  const editor = useEditor();
  const palette = usePalette();
  const notice = useEditorState((state) => state.notice);
  if (!notice) return null;
  const undo = notice.isOfLastEdit && (
    <Button label="Undo" aria-label="Undo that" look="plain" compact onPress={() => editor.undo()} />
  );
  return (
    <View testID="solve-notice" style={[styles.notice, { backgroundColor: palette.cautionTint }]}>
      <View style={styles.row}>
        <ScrollView style={styles.messages}>
          <Txt kind="caption" color="cautionInk" role="status">
            {withUnitsAttached(notice.messages.join(' '))}
          </Txt>
        </ScrollView>
        {!notice.keepBoth && undo}
        <RoundButton
          label="Dismiss"
          icon="close"
          look="bare"
          color="cautionInk"
          onPress={() => editor.dismissNotice()}
        />
      </View>
      {notice.keepBoth && (
        <View style={styles.row}>
          {undo}
          <Button label="Keep both" look="plain" compact onPress={() => editor.keepBoth()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 440, alignSelf: 'center', marginBottom: GAP.s, borderRadius: RADIUS.m },
  messages: { flex: 1, maxHeight: 72, marginVertical: GAP.s, paddingLeft: GAP.m },
  row: { flexDirection: 'row', alignItems: 'center' },
});
