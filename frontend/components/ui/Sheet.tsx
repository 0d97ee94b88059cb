import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type * as Sheets from 'react-native-actions-sheet';
import { COLUMN_WIDTH_PT, floatingCard, GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { NEEDS_CONNECTION } from '@/services/api/http';
import { notify } from '@/services/device/notices';
import type { DeferredCode } from '@/hooks/deferredCode';
import { Button } from './Button';
import { Callout } from './Callout';
import { Notices } from './Notices';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';
import { CountTyped } from './typedText';

/** About twice as quick as the library's own spring. */
const SLIDE = { mass: 1, stiffness: 800, damping: 52, overshootClamping: true };

interface Props {
  title: string;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** `onClose` saves what was typed, so there is nothing to ask. */
  keepsText?: boolean;
  children: ReactNode;
}

/** The library brings the gesture and animation libraries with it, so the app loads it after its first screen. */
export const SheetLibrary = createContext<DeferredCode<{ sheets: typeof Sheets }> | null>(null);

/** A modal bottom sheet, open for as long as it is rendered. */
export function Sheet(props: Props): ReactElement | null {
  const library = useContext(SheetLibrary);
  if (!library) throw new Error('A sheet belongs inside the app.');
  const { code, hasFailed } = library.useCode();
  const { onClose } = props;
  useEffect(() => {
    if (!hasFailed) return;
    notify(NEEDS_CONNECTION, 'error');
    onClose();
  }, [hasFailed, onClose]);
  return code ? <LoadedSheet {...props} library={code.sheets} /> : null;
}

function LoadedSheet({
  library,
  title,
  onClose,
  keepsText,
  children,
}: Props & { library: typeof Sheets }): ReactElement {
  const { default: ActionSheet, ScrollView } = library;
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const sheet = useRef<Sheets.ActionSheetRef>(null);
  const [typedCount, countTyped] = useReducer((count: number, change: number) => count + change, 0);
  const [isAsking, setAsking] = useState(false);
  // The library places the sheet only when the sheet's own size changes, so turning the phone has to change it.
  const [nudgePt, nudge] = useReducer((pt: number) => 1 - pt, 0);
  const wouldLoseText = typedCount > 0 && !keepsText;
  const close = (): void => sheet.current?.hide();

  useEffect(() => {
    // The sheet keeps clear only of a keyboard that it saw rise.
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  /** The backdrop and Android's back button are also how people put the keyboard away. */
  function mayClose(): boolean {
    if (!wouldLoseText) return true;
    Keyboard.dismiss();
    setAsking(true);
    return false;
  }

  return (
    <ActionSheet
      ref={sheet}
      onClose={() => onClose()}
      onRequestClose={mayClose}
      openAnimationConfig={SLIDE}
      containerStyle={[styles.sheet, floatingCard(palette)]}
      backdropProps={{ 'aria-hidden': true, focusable: false }}
      ExtraOverlayComponent={
        <>
          <View style={styles.screen} onLayout={nudge} />
          <Notices />
        </>
      }
    >
      <View style={[styles.header, { marginTop: nudgePt }]}>
        <Txt kind="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Txt>
        <RoundButton label="Close" icon="close" onPress={close} />
      </View>
      {isAsking && wouldLoseText && (
        <Callout mood="caution" message="What you typed is not saved." style={styles.question}>
          <Button label="Discard" look="destructive" compact onPress={close} />
        </Callout>
      )}
      {/* On Android, only the library's own ScrollView scrolls inside its sheet. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * 0.88 - 90 }}
        contentContainerStyle={styles.body}
      >
        <CountTyped value={countTyped}>{children}</CountTyped>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  sheet: {
    maxWidth: COLUMN_WIDTH_PT,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, padding: GAP.l, paddingBottom: GAP.s },
  title: { flex: 1 },
  question: { marginHorizontal: GAP.l, marginBottom: GAP.s, paddingVertical: GAP.xs, paddingRight: GAP.xs },
  body: { padding: GAP.l, paddingTop: GAP.xs, gap: GAP.m },
});
