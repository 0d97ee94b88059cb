// Ways to close a room that no wall's end points to. They are too loose to take without a label that bears them out.
import {
  advance,
  directionAt,
  dot,
  edgesOf,
  leftOf,
  meetingPoint,
  rayDistanceMm,
  type Ring,
  ringContains,
  type Segment,
} from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { bestBy, isSetAt, quantile } from '../grayImage';
import { areParallel, type Bar, barBetween, passageThrough, pointOn, pxAlong, reversed, squaredUp } from './bar';
import type { Gap } from './GapFinder';
import { mayHoldArc } from './symbols';
import type { FoundWalls } from './traceWalls';

const STEP_PX = 4;
const RAY_STEP_DEG = 2;
/** In door widths. */
const WARDROBE_DEPTH = { min: 0.5, max: 1.1 };
const LEAF_REACH = 0.75;

/** The sides of an outline, each with the room to its left. */
const sidesOf = (outline: Ring): Bar[] =>
  edgesOf(outline)
    .map(({ from, to }) => barBetween(from, to, 0))
    .map((side) => (ringContains(outline, pointOn(side, side.lengthPx / 2, 1)) ? side : reversed(side)));

const reachPx = (from: Point, way: Point, sides: readonly Segment[]): number =>
  Math.min(...sides.map((side) => rayDistanceMm(from, way, side)));

const stepsAlong = ({ lengthPx }: Bar): number[] =>
  Array.from({ length: Math.floor(lengthPx / STEP_PX) }, (_, i) => (i + 0.5) * STEP_PX);

/** Doors that are hung straight from a wall's face, as across a corridor. */
export function doorsAcross(outline: Ring, { finder, doorPx }: FoundWalls): Gap[] {
  const sides = sidesOf(outline);
  return sides.flatMap((side) => {
    const facing = sides.filter((other) => dot(other.along, side.along) < -0.9);
    const doors = stepsAlong(side).flatMap((px) => {
      const from = pointOn(side, px);
      const widthPx = reachPx(from, leftOf(side.along), facing);
      if (widthPx < 0.65 * doorPx || widthPx > 2.3 * doorPx) return [];
      const across = barBetween(from, pointOn(side, px, widthPx), finder.partitionPx);
      const gap = mayHoldArc(finder.fine, across) && finder.gapAt(across);
      return gap && gap.swing?.hasArc && !finder.isClaimed(gap) ? gap : [];
    });
    return bestBy(doors, ({ swing }) => swing?.score ?? 0) ?? [];
  });
}

/** A row of doors from wall to wall, a wardrobe's depth in front of a third. */
export function wardrobeFronts(outline: Ring, { finder, doorPx }: FoundWalls): Gap[] {
  return sidesOf(outline)
    .filter(({ lengthPx }) => lengthPx > 1.5 * doorPx)
    .flatMap((side) => {
      const depths = stepsAlong(side).map((alongPx) => {
        let px = 0.8 * WARDROBE_DEPTH.min * doorPx;
        while (px < 2 * doorPx && !isSetAt(finder.ink.allMarks, pointOn(side, alongPx, px))) px++;
        return px / doorPx;
      });
      const front = quantile(depths, 0.1);
      const isRow =
        front > WARDROBE_DEPTH.min && front < WARDROBE_DEPTH.max && quantile(depths, 0.7) < front + LEAF_REACH;
      const thicknessPx = 0.07 * doorPx;
      const middle = pointOn(side, side.lengthPx / 2, front * doorPx - thicknessPx / 2);
      if (!isRow || !ringContains(outline, middle)) return [];
      const [from, to] = [reversed(side), side].map(({ along }) =>
        advance(middle, along, reachPx(middle, along, edgesOf(outline))),
      );
      return { ...barBetween(from, to, thicknessPx), lines: 2 };
    });
}

/** Closes all that can be seen of the outdoors from a point that is mostly walled in: straight across, or by corners. */
export function breaksRound(middle: Point, { pieces, finder }: FoundWalls): Gap[][] {
  const hits = Array.from({ length: 360 / RAY_STEP_DEG }, (_, i) => {
    const way = directionAt((i + 0.5) * RAY_STEP_DEG);
    const met = pieces.flatMap((bar) => {
      const [px = 0] = passageThrough(bar, middle, way) ?? [];
      return px > 0 ? { bar, px, at: pointOn(bar, pxAlong(bar, advance(middle, way, px))) } : [];
    });
    return bestBy(met, ({ px }) => -px);
  });
  const walled = hits.flatMap((hit, i) => (hit ? { ...hit, followsBreak: !hits.at(i - 1) } : []));
  if (walled.length < 0.55 * hits.length) return [];
  const breaks = walled.flatMap((after, i) => {
    const before = walled.at(i - 1) ?? after;
    if (!after.followsBreak) return [];
    const direct = squaredUp(
      barBetween(before.at, after.at, Math.min(before.bar.thicknessPx, after.bar.thicknessPx)),
      STEP_PX,
    );
    const corner =
      !areParallel(before.bar, after.bar, 0.7) && meetingPoint(before.at, before.bar.along, after.at, after.bar.along);
    return {
      direct,
      legs: corner ? [before, after].map(({ at, bar }) => barBetween(at, corner, bar.thicknessPx)) : direct,
    };
  });
  return [breaks.map(({ direct }) => direct), breaks.flatMap(({ legs }) => legs)].map((bars) =>
    bars.map((bar) => finder.gapAt(bar)),
  );
}
