import type { Point } from '@planner/plan/model';

/** The brush works on a sheet this wide, whatever the size of the photo on screen. */
export const SHEET_WIDTH = 1000;

export const BRUSH_WIDTHS = { small: 40, medium: 100, large: 200 } as const;

export interface BrushStroke {
  readonly width: number;
  /** An SVG path. */
  readonly path: string;
}

const lineTo = ({ x, y }: Point): string => `L${Math.round(x)} ${Math.round(y)}`;

/** It has a little length from the start, since Android draws no cap on a line with none. */
export const strokeAt = ({ x, y }: Point, width: number): BrushStroke => ({
  width,
  path: `M${x - 1} ${y}${lineTo({ x, y })}`,
});

export const withLastExtended = (strokes: readonly BrushStroke[], to: Point): BrushStroke[] =>
  strokes.map((stroke, i) => (i === strokes.length - 1 ? { ...stroke, path: stroke.path + lineTo(to) } : stroke));
