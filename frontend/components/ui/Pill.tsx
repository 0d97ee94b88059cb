import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from './Txt';

interface Props extends ViewProps {
  children: ReactNode;
}

/** White text on a dark ground, over the plan or 3D. Touches pass through it. */
export function Pill({ children, style, ...rest }: Props): ReactElement {
  return (
    <View {...rest} style={[styles.pill, { backgroundColor: usePalette().smoke }, style]}>
      <Txt kind="label" color="white">
        {children}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: GAP.m, paddingVertical: GAP.s, borderRadius: RADIUS.m + 2, pointerEvents: 'none' },
});
