import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, GAP } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

interface Props extends TappableProps {
  label: string;
  icon: IconName;
  detail?: string;
  color?: ColorName;
  /** A badge or a mark, at the row's end. */
  children?: ReactNode;
}

export function MenuRow({ label, icon, detail, color = 'ink', children, style, ...rest }: Props): ReactElement {
  const ink = rest.disabled ? 'disabledInk' : color;
  return (
    <Tappable aria-label={label} {...rest} style={[styles.row, style]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Txt color={ink}>{label}</Txt>
        {detail ? (
          <Txt kind="caption" color="softInk">
            {detail}
          </Txt>
        ) : null}
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: GAP.m },
  words: { flex: 1 },
});
