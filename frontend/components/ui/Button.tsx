import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

type Look = 'filled' | 'tinted' | 'plain' | 'destructive';

const LOOKS: Record<Look | 'disabled', { fill?: ColorName; ink: ColorName }> = {
  filled: { fill: 'blueFill', ink: 'white' },
  tinted: { fill: 'blueTint', ink: 'blueInk' },
  plain: { ink: 'blueInk' },
  destructive: { fill: 'badTint', ink: 'badInk' },
  disabled: { fill: 'line', ink: 'disabledInk' },
};

interface Props extends TappableProps {
  label: string;
  look?: Look;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({ label, look = 'filled', icon, compact, busy, disabled, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const { fill, ink } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, fill && { backgroundColor: palette[fill] }, style]}
    >
      {busy ? <ActivityIndicator color={palette[ink]} /> : icon && <Icon name={icon} color={ink} sizePt={20} />}
      <Txt kind={compact ? 'label' : 'strong'} color={ink} centred style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: GAP.l,
    borderRadius: RADIUS.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.s,
  },
  compact: { minHeight: TOUCH_TARGET_PT, minWidth: TOUCH_TARGET_PT, paddingHorizontal: GAP.m, gap: GAP.xs },
  label: { flexShrink: 1 },
});
