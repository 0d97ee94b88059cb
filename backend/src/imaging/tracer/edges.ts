import { advance, directionTo, distance, edgesOf, leftOf, type Segment } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { isSetAt, type GrayImage, sum } from '../grayImage';
import { outlinesOf } from '../openCv';

const STEP_PX = 0.5;

/** How far the mask goes on from a point, up to a limit. */
export function runPx(mask: GrayImage, from: Point, direction: Point, limitPx: number): number {
  let px = 0;
  while (px < limitPx && isSetAt(mask, advance(from, direction, px + STEP_PX / 2))) px += STEP_PX;
  return px;
}

/** Polygon corners sit on stray pixels, so each side is fitted again to the mask's edge along its middle. */
function refitted(mask: GrayImage, { from, to }: Segment, tolerancePx: number): Segment {
  const lengthPx = distance(from, to);
  const along = directionTo(from, to);
  const inward = leftOf(along);
  const reachPx = tolerancePx + 2;
  const samples: Point[] = [];
  for (let x = 0.15 * lengthPx; x <= 0.85 * lengthPx; x += Math.max(1, lengthPx / 80)) {
    const onSide = advance(from, along, x);
    let y = -reachPx;
    while (y < reachPx && !isSetAt(mask, advance(onSide, inward, y + STEP_PX / 2))) y += STEP_PX;
    if (Math.abs(y) < reachPx) samples.push({ x, y });
  }
  if (samples.length < 3) return { from, to };
  const meanX = sum(samples.map(({ x }) => x)) / samples.length;
  const meanY = sum(samples.map(({ y }) => y)) / samples.length;
  const slope =
    sum(samples.map(({ x, y }) => (x - meanX) * (y - meanY))) / sum(samples.map(({ x }) => (x - meanX) ** 2));
  return {
    from: advance(from, inward, meanY - slope * meanX),
    to: advance(to, inward, meanY + slope * (lengthPx - meanX)),
  };
}

/** The straight stretches of a mask's outline. The mask lies to their left. */
export const straightEdgesOf = (mask: GrayImage, tolerancePx: number, shortestPx: number): Segment[] =>
  outlinesOf(mask, tolerancePx)
    .flatMap(edgesOf)
    .filter(({ from, to }) => distance(from, to) >= shortestPx)
    .map((side) => refitted(mask, side, tolerancePx));
