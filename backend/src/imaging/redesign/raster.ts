import { boxAround } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';

/** A point in a picture, with one over its distance from the camera, which varies evenly across a flat facet. */
export interface Projected extends Point {
  readonly nearness: number;
}

interface RasterSize {
  readonly width: number;
  readonly height: number;
}

/** Visits each pixel of a convex outline, with a value that is blended between those of its corners. */
export function fillConvex<Corner extends Point>(
  corners: readonly Corner[],
  { width, height }: RasterSize,
  valueOf: (corner: Corner) => number,
  visit: (index: number, value: number) => void,
): void {
  for (let i = 2; i < corners.length; i++) {
    const [a, b, c] = [corners[0], corners[i - 1], corners[i]];
    const [valueA, valueB, valueC] = [a, b, c].map(valueOf);
    const area = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    if (Math.abs(area) < 1e-6) continue;
    const { minX, minY, maxX, maxY } = boxAround([a, b, c]);
    for (let y = Math.max(0, Math.ceil(minY)); y <= Math.min(height - 1, maxY); y++) {
      for (let x = Math.max(0, Math.ceil(minX)); x <= Math.min(width - 1, maxX); x++) {
        const towardsB = ((x - a.x) * (c.y - a.y) - (y - a.y) * (c.x - a.x)) / area;
        const towardsC = ((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / area;
        if (towardsB < 0 || towardsC < 0 || towardsB + towardsC > 1) continue;
        visit(y * width + x, valueA + towardsB * (valueB - valueA) + towardsC * (valueC - valueA));
      }
    }
  }
}
