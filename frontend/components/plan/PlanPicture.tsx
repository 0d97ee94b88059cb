import { memo, type ReactElement, type Ref } from 'react';
import Svg, { G } from 'react-native-svg';
import { type Camera, cameraFitting, frameOfSize, pictureOf, svgTransform } from '@planner/plan/drawing';
import { boundsOf, layoutOf } from '@planner/plan/layout';
import type { Floor } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import type { Palette } from '@/config/theme';
import { ShapeLayer } from './ShapeLayer';

const MARGIN_SHARE = 0.07;
const BLANK_EXTENT = { minX: -2000, minY: -2000, maxX: 2000, maxY: 2000 };

interface Props {
  storey: Storey;
  widthPx: number;
  heightPx: number;
  inks?: Palette;
  ref?: Ref<Svg>;
}

/** Where `PlanPicture` puts the floor, for drawing over it. */
export function pictureCamera(floor: Floor, widthPx: number, heightPx: number): Camera {
  const frame = frameOfSize(widthPx, heightPx, Math.min(widthPx, heightPx) * MARGIN_SHARE);
  return cameraFitting(boundsOf(layoutOf(floor)) ?? BLANK_EXTENT, frame);
}

/** The whole floor, fitted and without labels. */
export const PlanPicture = memo(function PlanPicture({ storey, widthPx, heightPx, inks, ref }: Props): ReactElement {
  const camera = pictureCamera(storey.floor, widthPx, heightPx);
  return (
    <Svg ref={ref} width={widthPx} height={heightPx} aria-hidden>
      <G transform={svgTransform(camera)}>
        {/* Lines are drawn finer than in the Editor, to suit a small picture. */}
        <ShapeLayer shapes={pictureOf(storey)} pxPerMm={camera.pxPerMm * 1.6} inks={inks} />
      </G>
    </Svg>
  );
});
