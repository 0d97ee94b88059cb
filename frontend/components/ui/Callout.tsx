import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Txt } from './Txt';

const MOODS = {
  info: { fill: 'blueTint', ink: 'blueInk', icon: 'information-circle' },
  caution: { fill: 'cautionTint', ink: 'cautionInk', icon: 'warning' },
  error: { fill: 'badTint', ink: 'badInk', icon: 'alert-circle' },
} as const;

interface Props {
  message: string;
  mood?: keyof typeof MOODS;
  /** An action, after the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in place. */
export function Callout({ message, mood = 'info', children, style }: Props): ReactElement {
  const { fill, ink, icon } = MOODS[mood];
  return (
    <View style={[styles.callout, { backgroundColor: usePalette()[fill] }, style]}>
      <Icon name={icon} color={ink} sizePt={20} />
      <Txt kind="caption" color={ink} role={mood === 'error' ? 'alert' : undefined} style={styles.message}>
        {message}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', alignItems: 'center', gap: GAP.s, padding: GAP.m, borderRadius: RADIUS.m },
  message: { flex: 1 },
});
