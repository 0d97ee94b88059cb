import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, RADIUS, SHADOW } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.card, { backgroundColor: usePalette().card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.l, padding: GAP.l, gap: GAP.m, boxShadow: SHADOW.card },
});
