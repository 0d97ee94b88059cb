import type { Design } from '@planner/plan/model';
import { hasTooManyCrossings } from '@planner/plan/schema';
import { type Storey, storeyOf } from '@planner/plan/storeys';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanPicture } from '@/components/plan/PlanPicture';
import { Icon, PrivateImage } from '@/components/ui';
import { GAP, PALETTES, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useFromLibrary } from '@/stores/library';

interface Props {
  id: string;
  url?: string;
  widthPt: number;
  heightPt: number;
}

/** There is none for a design with so many crossings that finding its rooms would hold up the grid. */
export const thumbnailStoreyOf = (design: Design): Storey | undefined =>
  design.floors.some(hasTooManyCrossings) ? undefined : storeyOf(design, design.floors[0]);

/** Drawn from the plan when that is on the device, and otherwise the picture that another device uploaded. */
export function Thumbnail({ id, url, widthPt, heightPt }: Props): ReactElement {
  const design = useFromLibrary((library) => library.design(id));
  const storey = useMemo(() => design && thumbnailStoreyOf(design), [design]);
  function picture(): ReactElement {
    if (storey?.floor.walls.length)
      return <PlanPicture storey={storey} widthPx={widthPt - GAP.l} heightPx={heightPt - GAP.l} />;
    if (!storey && url) return <PrivateImage url={url} recyclingKey={id} alt="" style={styles.uploaded} />;
    return <Icon name="grid-outline" color="strongLine" sizePt={36} />;
  }
  return (
    <View aria-hidden style={[styles.frame, { height: heightPt, backgroundColor: usePalette().paper }]}>
      {picture()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // Uploads are drawn in the light theme, and iOS cannot invert a picture, so they keep their paper.
  uploaded: { position: 'absolute', inset: GAP.s, borderRadius: RADIUS.m, backgroundColor: PALETTES.light.paper },
});
