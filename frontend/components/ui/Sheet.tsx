import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { COLUMN_WIDTH_PT, GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Notices } from './Notices';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);

  return (
    <ActionSheet
      ref={sheet}
      onClose={() => onClose()}
      containerStyle={[styles.sheet, { backgroundColor: palette.card }]}
      backdropProps={{ 'aria-hidden': true, focusable: false }}
      ExtraOverlayComponent={<Notices />}
    >
      <View style={styles.header}>
        <Txt kind="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Txt>
        <RoundButton label="Close" icon="close" onPress={() => sheet.current?.hide()} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * 0.88 - 90 }}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: COLUMN_WIDTH_PT,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, padding: GAP.l, paddingBottom: GAP.s },
  title: { flex: 1 },
  body: { padding: GAP.l, paddingTop: GAP.xs, gap: GAP.m },
});
