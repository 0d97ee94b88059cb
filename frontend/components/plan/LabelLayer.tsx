import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { type Labels, letteringOf } from '@planner/plan/drawing';
import { FONT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { ShapeLayer } from './ShapeLayer';

interface Props {
  labels: Labels;
  isOverPhoto?: boolean;
}

/** Lengths and room names. It belongs outside the scaled group, as labels are laid out in pixels. */
export const LabelLayer = memo(function LabelLayer({ labels, isOverPhoto }: Props): ReactElement {
  const palette = usePalette();
  const { shapes, words } = letteringOf(labels, isOverPhoto);
  return (
    <>
      <ShapeLayer shapes={shapes} pxPerMm={1} />
      {words.map(({ text, at, angleDeg, sizePx, ink, bold }, index) => (
        <Text
          key={index}
          transform={`translate(${at.x} ${at.y}) rotate(${angleDeg})`}
          textAnchor="middle"
          fontFamily={bold ? FONT.bold : FONT.medium}
          fontSize={sizePx}
          fill={palette[ink]}
        >
          {text}
        </Text>
      ))}
    </>
  );
});
