import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { cameraFitting, frameOfSize, type Shape, svgTransform } from '@planner/plan/drawing';
import type { Box } from '@planner/plan/geometry';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { ProBadge, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

export const SYMBOL_PX = 56;

export interface CatalogueRowProps {
  name: string;
  detail: string;
  isPro?: boolean;
  /** Its symbol on the plan, and the box round that. */
  shapes: readonly Shape[];
  box: Box;
  onPress: () => void;
}

export function CatalogueRow({ name, detail, isPro, shapes, box, onPress }: CatalogueRowProps): ReactElement {
  const camera = cameraFitting(box, frameOfSize(SYMBOL_PX, SYMBOL_PX, GAP.s));
  return (
    <Tappable aria-label={`${name}, ${detail}${isPro ? ', Pro' : ''}`} onPress={onPress} style={styles.row}>
      <View style={[styles.symbol, { backgroundColor: usePalette().well }]}>
        <Svg width={SYMBOL_PX} height={SYMBOL_PX} aria-hidden>
          <G transform={svgTransform(camera)}>
            <ShapeLayer shapes={shapes} pxPerMm={camera.pxPerMm} />
          </G>
        </Svg>
      </View>
      <View style={styles.words}>
        <Txt kind="strong">{name}</Txt>
        <Txt kind="caption" color="softInk">
          {detail}
        </Txt>
      </View>
      {isPro && <ProBadge />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m },
  symbol: { borderRadius: RADIUS.m - 2 },
  words: { flex: 1 },
});
