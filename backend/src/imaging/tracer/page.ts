import {
  advance,
  cross,
  directionTo,
  distance,
  edgesOf,
  leftOf,
  meetingPoint,
  type Ring,
  type Segment,
  signedAreaMm2,
  times,
} from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { backgroundOf } from './lighting';
import { bestBy, countOf, isSetAt, type GrayImage, quantile } from '../grayImage';
import { outlinesOf, otsuThreshold } from '../openCv';

const SMALLEST_PAGE_SHARE = 0.2;
const WALL_SHARE = 1 / 20;
const PROBE_PX = 4;

/** A page is brighter than its ground, with a sharp step that no shadow makes. */
function standsOut(bare: GrayImage, { from, to }: Segment): boolean {
  const valueAt = ({ x, y }: Point): number => bare.data[(y | 0) * bare.width + (x | 0)];

  const along = directionTo(from, to);
  const steps = [0.2, 0.35, 0.5, 0.65, 0.8].map((share) => {
    const onEdge = advance(from, along, share * distance(from, to));
    const [outside, inside] = [PROBE_PX, -PROBE_PX].map((px) => advance(onEdge, leftOf(along), px));
    return isSetAt(bare, outside) ? valueAt(outside) / valueAt(inside) : 1;
  });
  return quantile(steps, 0.5) < 0.85;
}

/** The corners of the sheet of paper, clockwise from its top left, if all four of its edges show. */
export function pageCorners(grey: GrayImage): Ring | undefined {
  const bare = backgroundOf(grey, WALL_SHARE);
  const bright = otsuThreshold(bare);
  const areaPx = (ring: Ring): number => Math.abs(signedAreaMm2(ring));
  const largest = bestBy(outlinesOf(bright, bare.width / 50, 'convex'), areaPx);
  if (!largest || areaPx(largest) < SMALLEST_PAGE_SHARE * bare.data.length) return undefined;
  // Much brightness outside it means that this is a room in the plan, and not the page.
  if (countOf(bright) > 1.15 * areaPx(largest)) return undefined;
  const sides = edgesOf(signedAreaMm2(largest) > 0 ? largest : [...largest].reverse()).filter((side) =>
    standsOut(bare, side),
  );
  if (sides.length !== 4) return undefined;
  // From the sides, as the frame often cuts off a corner.
  const clockwise = sides.flatMap((side, i) => {
    const [along, next] = [side, sides[(i + 1) % 4]].map(({ from, to }) => directionTo(from, to));
    return (cross(along, next) > 0.7 && meetingPoint(side.to, along, sides[(i + 1) % 4].from, next)) || [];
  });
  if (clockwise.length !== 4) return undefined;
  const top = bestBy([0, 1, 2, 3], (i) => directionTo(clockwise[i], clockwise[(i + 1) % 4]).x) ?? 0;
  return clockwise.map((_, i) => {
    const corner = clockwise[(top + i) % 4];
    // A little inside, so that no sliver of the table is left to pass for a wall.
    const inset = advance(corner, directionTo(corner, clockwise[(top + i + 2) % 4]), 1.5 * PROBE_PX);
    return times(inset, grey.width / bare.width);
  });
}
