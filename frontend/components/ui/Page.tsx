import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH_PT, GAP } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface Props {
  title?: string;
  /** Gives the page a back button and a smaller title. */
  onBack?: () => void;
  /** Off while a finger is painting or cropping. */
  scrollEnabled?: boolean;
  /** Stays in sight below the part that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column that keeps clear of the notch, the home bar and the keyboard. */
export function Page({ title, onBack, scrollEnabled, footer, children }: Props): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.fill, { backgroundColor: palette.page }]}>
      {onBack && (
        <View style={[styles.column, styles.bar]}>
          <RoundButton label="Back" icon="chevron-back" look="floating" onPress={onBack} />
          <Txt kind="heading" role="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Txt>
        </View>
      )}
      {/* Android scrolls to the field when the room shrinks. iOS does so only when it sets the insets itself. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== 'ios'} style={styles.fill}>
        <ScrollView
          scrollEnabled={scrollEnabled}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.body, { paddingBottom: footer ? GAP.s : bottom + GAP.xl }]}
        >
          {title && !onBack ? (
            <Txt kind="display" role="heading" style={styles.largeTitle}>
              {title}
            </Txt>
          ) : null}
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.column, styles.footer, { paddingBottom: bottom + GAP.s }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH_PT, alignSelf: 'center', paddingHorizontal: GAP.l },
  bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: GAP.s },
  body: { flexGrow: 1, paddingTop: GAP.s, gap: GAP.l },
  footer: { paddingTop: GAP.s, gap: GAP.s },
  largeTitle: { marginTop: GAP.l },
});
