import { memo, type ReactElement, type Ref } from 'react';
import Svg, { G } from 'react-native-svg';
import { pictureCamera, pictureOf, svgTransform } from '@planner/plan/drawing';
import type { Storey } from '@planner/plan/storeys';
import type { Palette } from '@/config/theme';
import { ShapeLayer } from './ShapeLayer';

interface Props {
  storey: Storey;
  widthPx: number;
  heightPx: number;
  inks?: Palette;
  ref?: Ref<Svg>;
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
