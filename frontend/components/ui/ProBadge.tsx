import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from './Txt';

export function ProBadge(): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().cautionTint }]}>
      <Txt kind="tiny" color="cautionInk">
        Pro
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.xs },
});
