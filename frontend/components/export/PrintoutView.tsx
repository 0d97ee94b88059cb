import { svgTransform } from '@planner/plan/drawing';
import { type Printout, textAttributes } from '@planner/plan/printing';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { FONT, PALETTES } from '@/config/theme';
import { pngSize } from '@/services/export/offscreenRenderer';

/** As large as the PNG is to be, whatever the screen's density, and light whatever the theme. */
export function PrintoutView({ printout }: { printout: Printout }): ReactElement {
  const { widthPx, heightPx } = pngSize(printout);
  return (
    <Svg
      width={widthPx / PixelRatio.get()}
      height={heightPx / PixelRatio.get()}
      viewBox={`0 0 ${printout.widthPx} ${printout.heightPx}`}
    >
      {printout.layers.map(({ camera, shapes }, index) => (
        <G key={index} transform={svgTransform(camera)}>
          <ShapeLayer shapes={shapes} pxPerMm={camera.pxPerMm} inks={PALETTES.light} />
        </G>
      ))}
      {printout.words.map((words, index) => (
        <Text key={index} {...textAttributes(words, PALETTES.light)} fontFamily={words.bold ? FONT.bold : FONT.medium}>
          {words.text}
        </Text>
      ))}
    </Svg>
  );
}
