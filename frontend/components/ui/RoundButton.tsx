import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, floatingCard, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon: IconName;
  look?: 'well' | 'floating' | 'bare';
  color?: ColorName;
  /** Makes it a switch. */
  on?: boolean;
}

export function RoundButton({ label, icon, look = 'well', color = 'ink', on, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const ground = { well: { backgroundColor: palette.well }, floating: floatingCard(palette), bare: undefined }[look];
  return (
    <Tappable
      aria-label={label}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      {...rest}
      style={[styles.round, ground, on && { backgroundColor: palette.blueFill }, style]}
    >
      <Icon name={icon} color={rest.disabled ? 'disabledInk' : on ? 'white' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
