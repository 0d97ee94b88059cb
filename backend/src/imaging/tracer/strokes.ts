import { advance, directionAt, leftOf, plus, times } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type Bar, barBetween } from './bar';
import { runPx } from './edges';
import { isSetAt, type GrayImage } from '../grayImage';

export const AXES: readonly Point[] = [0, 90, 180, 270].map(directionAt);

/** A direction, turned so far towards its left. */
export function turned(along: Point, degrees: number): Point {
  const { x, y } = directionAt(degrees);
  return plus(times(along, x), times(leftOf(along), y));
}

// Shapes are tried at every inked pixel, so pixels go by their index and steps by the change in it.

export const stepOf = ({ width }: GrayImage, way: Point, px: number): number =>
  Math.round(way.y * px) * width + Math.round(way.x * px);

export const pointAt = ({ width }: GrayImage, index: number): Point => ({
  x: (index % width) + 0.5,
  y: Math.floor(index / width) + 0.5,
});

/** The mask's pixels that lie on a grid. */
export function indexesOf({ data, width, height }: GrayImage, gridPx: number): number[] {
  const indexes: number[] = [];
  for (let row = 0; row < height * width; row += gridPx * width) {
    for (let i = row; i < row + width; i += gridPx) if (data[i]) indexes.push(i);
  }
  return indexes;
}

/** How many of the steps from a pixel land on the mask. */
export function hitsFrom({ data }: GrayImage, index: number, steps: readonly number[]): number {
  let hits = 0;
  for (const step of steps) if (data[index + step]) hits++;
  return hits;
}

/** The cut across the stroke that passes nearest to a point, as a bar one pixel thick. It stops at a limit each way. */
export function cutNear(
  lines: GrayImage,
  at: Point,
  across: Point,
  withinPx: number,
  limitPx: number,
): Bar | undefined {
  for (let px = 0; px <= withinPx; px = px > 0 ? -px : 1 - px) {
    const inside = advance(at, across, px);
    if (!isSetAt(lines, inside)) continue;
    const [from, to] = [times(across, -1), across].map((way) =>
      advance(inside, way, runPx(lines, inside, way, limitPx) + 0.25),
    );
    return barBetween(from, to, 1);
  }
  return undefined;
}
