import { clamp, distance, dot, meetingPoint, nearestOnSegment } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import {
  areParallel,
  type Bar,
  barBetween,
  holds,
  isSquare,
  middleOf,
  pointOn,
  pxAlong,
  pxLeftOf,
  reversed,
  spanOn,
  squaredUp,
  stretchOf,
  touch,
  TOUCH_PX,
} from './bar';
import { bestBy } from '../grayImage';

/** Freehand strokes wander, so the wall runs between their outermost ends. */
function mergedStrokes(long: Bar, short: Bar, wobblePx: number): Bar | undefined {
  const ends = [long.from, long.to, short.from, short.to].sort((a, b) => pxAlong(long, a) - pxAlong(long, b));
  const whole = barBetween(ends[0], ends[3], long.thicknessPx);
  const isStraight = ends.every((end) => Math.abs(pxLeftOf(whole, end)) < wobblePx + 0.015 * whole.lengthPx);
  return isStraight && touch(long, short, wobblePx) ? whole : undefined;
}

function mergedPair(long: Bar, short: Bar, wobblePx: number): Bar | undefined {
  if (!areParallel(long, short, wobblePx > 0 ? 0.25 : 0.12)) return undefined;
  if (wobblePx > 0) return mergedStrokes(long, short, wobblePx);
  const slackPx = clamp(0.2 * Math.max(long.thicknessPx, short.thicknessPx), 2, TOUCH_PX);
  const offsets = [short.from, short.to].map((end) => pxLeftOf(long, end));
  const stepPx = Math.max(...offsets.map(Math.abs)) + Math.abs(long.thicknessPx - short.thicknessPx) / 2;
  const [fromPx, toPx] = spanOn(long, short);
  if (stepPx > slackPx * (isSquare(long) ? 1 : 2) || fromPx > long.lengthPx + TOUCH_PX || toPx < -TOUCH_PX)
    return undefined;
  return stretchOf(long, Math.min(0, fromPx), Math.max(long.lengthPx, toPx));
}

/** Bars that continue each other at the same thickness become one. */
function merged(bars: readonly Bar[], wobblePx: number): Bar[] {
  const left = [...bars].sort((a, b) => b.lengthPx - a.lengthPx);
  for (let i = 0; i < left.length; i++) {
    for (let j = i + 1; j < left.length; j++) {
      const whole = mergedPair(left[i], left[j], wobblePx);
      if (!whole) continue;
      left[i] = whole;
      left.splice(j, 1);
      j = i;
    }
  }
  return left;
}

/** Where a bar runs inside a thicker one, only the thicker is kept. */
function withoutDoubles(bars: readonly Bar[]): Bar[] {
  const kept: Bar[] = [];
  for (const bar of [...bars].sort((a, b) => b.thicknessPx - a.thicknessPx)) {
    let parts = [bar];
    for (const thick of kept.filter((other) => areParallel(other, bar))) {
      parts = parts.flatMap((part) => {
        const [fromPx, toPx] = spanOn(part, thick);
        if (toPx <= 0 || fromPx >= part.lengthPx) return [part];
        const shared = middleOf(stretchOf(part, Math.max(0, fromPx), Math.min(part.lengthPx, toPx)));
        const juttingPx = Math.abs(pxLeftOf(thick, shared)) + (part.thicknessPx - thick.thicknessPx) / 2;
        if (juttingPx > Math.max(TOUCH_PX, 0.3 * part.thicknessPx)) return [part];
        return [
          ...(fromPx > TOUCH_PX ? [stretchOf(part, 0, fromPx)] : []),
          ...(toPx < part.lengthPx - TOUCH_PX ? [stretchOf(part, toPx, part.lengthPx)] : []),
        ];
      });
    }
    kept.push(...parts);
  }
  return kept;
}

/** Where a bar should end: on the centre line of the wall that it runs into, or a little way inside one that it continues. */
function joinedEnd(bar: Bar, others: readonly Bar[], slackPx: number): Point {
  const tip = stretchOf(bar, bar.lengthPx - Math.min(bar.thicknessPx, bar.lengthPx / 2), bar.lengthPx);
  const near = others.filter((other) => other !== bar && touch(tip, other, slackPx));
  const continued = near.find(
    (other) =>
      areParallel(bar, other, 0.2) && spanOn(bar, other)[1] > bar.lengthPx + slackPx && touch(tip, other, TOUCH_PX),
  );
  if (continued) {
    const overlapPx =
      continued.thicknessPx > bar.thicknessPx ? Math.min(bar.thicknessPx / 2, continued.lengthPx / 2) : 1;
    return pointOn(bar, Math.max(bar.lengthPx, spanOn(bar, continued)[0] + overlapPx));
  }
  const meetings = near.flatMap((other) => {
    const meeting = areParallel(bar, other, 0.2) ? null : meetingPoint(bar.from, bar.along, other.from, other.along);
    if (!meeting || !holds(other, meeting, bar.thicknessPx + slackPx)) return [];
    // Two blocks that overlap only at their corners make a step, which is not to be filled in.
    if (
      !holds(other, meeting, 1) &&
      !holds(bar, meeting, 1) &&
      isSquare(bar) &&
      isSquare(other) &&
      touch(bar, other, -2)
    )
      return [];
    const sine = Math.abs(bar.along.x * other.along.y - bar.along.y * other.along.x);
    const reachPx = (other.thicknessPx / 2 + (bar.thicknessPx / 2) * Math.sqrt(1 - sine ** 2)) / sine + slackPx;
    return distance(meeting, bar.to) <= reachPx && pxAlong(bar, meeting) > bar.lengthPx / 2 ? [meeting] : [];
  });
  return bestBy(meetings, (meeting) => pxAlong(bar, meeting)) ?? bar.to;
}

/** A chimney or a shaft that is thicker than any wall may be becomes several, side by side. */
function inLayers(bar: Bar, thickestPx: number): Bar[] {
  const count = bar.thicknessPx < thickestPx + 2 ? 1 : Math.ceil(bar.thicknessPx / thickestPx);
  const layerPx = bar.thicknessPx / count;
  return Array.from({ length: count }, (_, i) => {
    const leftPx = (i + 0.5) * layerPx - bar.thicknessPx / 2;
    return barBetween(pointOn(bar, 0, leftPx), pointOn(bar, bar.lengthPx, leftPx), layerPx);
  });
}

/** Short walls across the hairline cracks that are left where two walls pass close by each other. */
function withLinks(bars: readonly Bar[], slackPx: number): Bar[] {
  const all = [...bars];
  bars.forEach((a, i) => {
    for (const b of bars.slice(i + 1)) {
      if (!touch(a, b, slackPx) || all.some((other) => touch(other, a, 0.5) && touch(other, b, 0.5))) continue;
      const thicknessPx = Math.min(a.thicknessPx, b.thicknessPx);
      const ways = [a, reversed(a), b, reversed(b)].map((bar, j) => {
        const end = pointOn(bar, Math.min(thicknessPx, bar.lengthPx) / 2);
        return barBetween(end, nearestOnSegment(end, j < 2 ? b : a), thicknessPx);
      });
      all.push(ways.sort((p, q) => p.lengthPx - q.lengthPx)[0]);
    }
  });
  return all;
}

/** A freehand wall within a few degrees of an axis was meant to be square. Walls that met still meet. */
function squaredTogether(bars: readonly Bar[]): Bar[] {
  const squared = bars.map((bar) => squaredUp(bar, 0.06 * bar.lengthPx));
  return squared.map((bar, i) => {
    const [from, to] = (['from', 'to'] as const).map((end) => {
      const met = squared.find((other, j) => !areParallel(bar, other, 0.3) && holds(bars[j], bars[i][end], TOUCH_PX));
      return (met && meetingPoint(bar.from, bar.along, met.from, met.along)) ?? bar[end];
    });
    return barBetween(from, to, bar.thicknessPx);
  });
}

/** Two walls that end on one point at a sharp angle would be mitred into a long spike, so the shorter stops early. */
function withoutSpikes(bars: readonly Bar[]): Bar[] {
  const ways = bars.flatMap((bar) => [bar, reversed(bar)]);
  const insetPx = (bar: Bar): number =>
    ways.some(
      (other) =>
        other.lengthPx > bar.lengthPx && distance(other.from, bar.from) < TOUCH_PX && dot(other.along, bar.along) > 0.7,
    )
      ? Math.min(2 * TOUCH_PX, bar.lengthPx / 3)
      : 0;
  return bars.map((bar, i) => {
    const [fromPx, toPx] = [insetPx(bar), insetPx(ways[2 * i + 1])];
    return fromPx + toPx > 0 ? stretchOf(bar, fromPx, bar.lengthPx - toPx) : bar;
  });
}

interface Tolerances {
  /** How far an end may fall short of the wall that it meets. */
  readonly slackPx: number;
  /** How far a wall may stray from its line. */
  readonly wobblePx: number;
  readonly thickestPx: number;
}

/** Whole walls from the pieces, with ends that meet as if they had been drawn with snapping. */
export function joined(pieces: readonly Bar[], { slackPx, wobblePx, thickestPx }: Tolerances): Bar[] {
  const bars = merged(withoutDoubles(merged(pieces, wobblePx)), wobblePx).flatMap((bar) => inLayers(bar, thickestPx));
  const meeting = bars.map((bar) => {
    const others = bars.filter((other) => other !== bar);
    return barBetween(joinedEnd(reversed(bar), others, slackPx), joinedEnd(bar, others, slackPx), bar.thicknessPx);
  });
  return withLinks(withoutSpikes(wobblePx > 0 ? squaredTogether(meeting) : meeting), slackPx);
}
