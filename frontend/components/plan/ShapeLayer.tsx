import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { pathAttributes, type Shape } from '@planner/plan/drawing';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  shapes: readonly Shape[];
  /** The scale of the group that holds the layer. */
  pxPerMm: number;
}

export const ShapeLayer = memo(function ShapeLayer({ shapes, pxPerMm }: Props): ReactElement {
  const palette = usePalette();
  return (
    <>
      {shapes.map((shape, index) => (
        <Path key={index} {...pathAttributes(shape, palette, pxPerMm)} />
      ))}
    </>
  );
});
