import { CHANGE_KEY, KEY_SAMPLE_PX, keySampleShapes } from '@planner/plan/drawing';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { Txt } from '@/components/ui';
import { floatingCard, GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useDesign, useFromLibrary } from '@/stores/library';

/** Says what dashed and hatched walls are, and keeps the original on the device meanwhile. */
export function ChangeKey({ originalId }: { originalId: string }): ReactElement | null {
  const palette = usePalette();
  const { design: original, error } = useDesign(originalId);
  const name = useFromLibrary((library) => library.summaries().find(({ id }) => id === originalId)?.name);
  // Once the original is deleted, this is a design like any other.
  if (!name || !(original || error)) return null;
  return (
    <View testID="change-key" style={[styles.key, floatingCard(palette)]}>
      {original &&
        CHANGE_KEY.map(({ kind, label }) => (
          <Fragment key={kind}>
            <Svg width={KEY_SAMPLE_PX.width + 2} height={KEY_SAMPLE_PX.height + 2}>
              <ShapeLayer shapes={keySampleShapes(kind, { x: 1, y: 1 })} pxPerMm={1} />
            </Svg>
            <Txt kind="caption">{label}</Txt>
          </Fragment>
        ))}
      {error && <Txt kind="caption">“{name}” cannot be opened now, so changes are not marked.</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.s,
    paddingHorizontal: GAP.m,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.m,
    pointerEvents: 'none',
  },
});
