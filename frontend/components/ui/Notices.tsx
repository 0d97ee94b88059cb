import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLUMN_WIDTH_PT, SHADOW } from '@/config/theme';
import { Callout } from './Callout';

const BELOW_HEADER_PT = 62;

const LOOKS: ToastConfig = {
  info: ({ text1, isVisible }) => isVisible && <Callout message={text1 ?? ''} style={styles.notice} />,
  error: ({ text1, isVisible }) => isVisible && <Callout message={text1 ?? ''} mood="error" style={styles.notice} />,
};

/** Where `notify` shows its messages. The one mounted last is used, so a sheet has its own. */
export function Notices(): ReactElement {
  // Without a type, the library keeps a hidden message of its own, which is wider than a small phone.
  return <Toast type="info" config={LOOKS} topOffset={useSafeAreaInsets().top + BELOW_HEADER_PT} />;
}

const styles = StyleSheet.create({
  // It covers the Editor's top row of buttons whole, and leaves the plan in sight.
  notice: { width: '97%', minHeight: 50, maxWidth: COLUMN_WIDTH_PT, boxShadow: SHADOW.floating, pointerEvents: 'none' },
});
