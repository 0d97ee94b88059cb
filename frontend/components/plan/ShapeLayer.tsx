import { memo, type ReactElement } from 'react';
import { pathAttributes, type Shape } from '@planner/plan/drawing';
import type { Palette } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Path } from './svgElements';

interface Props {
  shapes: readonly Shape[];
  /** The scale of the group that holds the layer. */
  pxPerMm: number;
  /** In place of the current theme's, for a picture that leaves the device. */
  inks?: Palette;
}

/** A path whose attributes are as before is not rendered again. */
const ShapePath = memo(Path);

export const ShapeLayer = memo(function ShapeLayer({ shapes, pxPerMm, inks }: Props): ReactElement {
  const palette = usePalette();
  return (
    <>
      {shapes.map((shape, index) => (
        <ShapePath key={index} {...pathAttributes(shape, inks ?? palette, pxPerMm)} />
      ))}
    </>
  );
});
