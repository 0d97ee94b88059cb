import { advance, cross, directionTo, distance, dot, leftOf, minus, type Segment } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type GrayImage, sum, weightedQuantile } from '../grayImage';

/** Bars this near each other are one piece of ink. */
export const TOUCH_PX = 3.5;

/** A piece of wall on the sheet: a rectangle about a centre line. */
export interface Bar extends Segment {
  readonly along: Point;
  readonly lengthPx: number;
  readonly thicknessPx: number;
}

export const barBetween = (from: Point, to: Point, thicknessPx: number): Bar => ({
  from,
  to,
  along: directionTo(from, to),
  lengthPx: distance(from, to),
  thicknessPx,
});

export const pointOn = ({ from, along }: Bar, alongPx: number, leftPx = 0): Point => ({
  x: from.x + along.x * alongPx + along.y * leftPx,
  y: from.y + along.y * alongPx - along.x * leftPx,
});

export const pxAlong = (bar: Bar, point: Point): number => dot(minus(point, bar.from), bar.along);
export const pxLeftOf = (bar: Bar, point: Point): number => dot(minus(point, bar.from), leftOf(bar.along));
export const middleOf = (bar: Bar): Point => pointOn(bar, bar.lengthPx / 2);
export const reversed = ({ from, to, thicknessPx }: Bar): Bar => barBetween(to, from, thicknessPx);

export const stretchOf = (bar: Bar, fromPx: number, toPx: number): Bar =>
  barBetween(pointOn(bar, fromPx), pointOn(bar, toPx), bar.thicknessPx);

export const movedLeft = (bar: Bar, px: number): Bar =>
  barBetween(pointOn(bar, 0, px), pointOn(bar, bar.lengthPx, px), bar.thicknessPx);

/** A point this far from the middle of each face, the left one first. */
export const pointsBeside = (bar: Bar, px: number): Point[] =>
  [1, -1].map((side) => pointOn(bar, bar.lengthPx / 2, side * (bar.thicknessPx / 2 + px)));

/** The stretches of a bar along which something holds, so far to the left of its centre line. */
export function stretchesWhere(bar: Bar, isSo: (point: Point) => boolean, leftPx = 0): Bar[] {
  const stretches: Bar[] = [];
  let startPx: number | undefined;
  for (let px = 0; px < bar.lengthPx + 1; px++) {
    if (px < bar.lengthPx && isSo(pointOn(bar, px + 0.5, leftPx))) {
      startPx ??= px;
    } else if (startPx !== undefined) {
      stretches.push(stretchOf(bar, startPx, Math.min(px, bar.lengthPx)));
      startPx = undefined;
    }
  }
  return stretches;
}

/** The same rectangle, with its centre line running the other way across it. */
export function crosswise(bar: Bar): Bar {
  const [from, to] = [-0.5, 0.5].map((share) => advance(middleOf(bar), leftOf(bar.along), share * bar.thicknessPx));
  return barBetween(from, to, bar.lengthPx);
}

export const areParallel = (a: Bar, b: Bar, sine = 0.08): boolean => Math.abs(cross(a.along, b.along)) < sine;

/** Where another bar's ends fall along this one, in order. */
export function spanOn(bar: Bar, { from, to }: Segment): [number, number] {
  const [a, b] = [pxAlong(bar, from), pxAlong(bar, to)];
  return a < b ? [a, b] : [b, a];
}

export function holds(bar: Bar, point: Point, marginPx = 0): boolean {
  const alongPx = pxAlong(bar, point);
  return (
    alongPx >= -marginPx &&
    alongPx <= bar.lengthPx + marginPx &&
    Math.abs(pxLeftOf(bar, point)) <= bar.thicknessPx / 2 + marginPx
  );
}

/** The stretch of a line, measured from its origin, that lies inside the bar; nothing if it misses. */
export function passageThrough(bar: Bar, origin: Point, direction: Point, marginPx = 0): [number, number] | undefined {
  let [enter, leave] = [-Infinity, Infinity];
  const slabs = [
    [pxAlong(bar, origin) - bar.lengthPx / 2, dot(direction, bar.along), bar.lengthPx / 2 + marginPx],
    [pxLeftOf(bar, origin), dot(direction, leftOf(bar.along)), bar.thicknessPx / 2 + marginPx],
  ];
  for (const [offset, rate, half] of slabs) {
    const [a, b] = [(-half - offset) / rate, (half - offset) / rate];
    enter = Math.max(enter, Math.min(a, b));
    leave = Math.min(leave, Math.max(a, b));
  }
  return enter < leave ? [enter, leave] : undefined;
}

/** At most how far a bar reaches from its middle along x. */
const reachOf = (bar: Bar): number => (Math.abs(bar.to.x - bar.from.x) + bar.thicknessPx) / 2;

const runsInto = (a: Bar, b: Bar, marginPx: number): boolean =>
  [-0.5, 0, 0.5].some((share) => {
    const passage = passageThrough(b, pointOn(a, 0, share * a.thicknessPx), a.along, marginPx);
    return passage !== undefined && passage[1] >= 0 && passage[0] <= a.lengthPx;
  });

export const touch = (a: Bar, b: Bar, marginPx: number): boolean =>
  Math.abs(a.from.x + a.to.x - b.from.x - b.to.x) / 2 < reachOf(a) + reachOf(b) + 2 * marginPx &&
  (runsInto(a, b, marginPx) || runsInto(b, a, marginPx));

export const lengthOf = (bars: readonly Bar[]): number => sum(bars.map(({ lengthPx }) => lengthPx));

/** The thickness that this share of the bars' length is at or under. */
export const thicknessAt = (bars: readonly Bar[], share: number): number =>
  weightedQuantile(
    bars.map((bar) => ({ value: bar.thicknessPx, weight: bar.lengthPx })),
    share,
  );

/** The bars that touch each other, directly or through others. */
export function groupsOf(bars: readonly Bar[], marginPx: number): Bar[][] {
  const left = new Set(bars);
  const groups: Bar[][] = [];
  for (const first of left) {
    const group = [first];
    left.delete(first);
    for (const member of group) {
      for (const bar of left) {
        if (!touch(bar, member, marginPx)) continue;
        left.delete(bar);
        group.push(bar);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** Visits the index of each pixel under a bar; more than once, if the step is under a pixel. */
export function eachPixel(
  image: GrayImage,
  bar: Bar,
  marginPx: number,
  stepPx: number,
  visit: (index: number) => void,
): void {
  const halfPx = bar.thicknessPx / 2 + marginPx;
  for (let alongPx = stepPx / 2 - marginPx; alongPx < bar.lengthPx + marginPx; alongPx += stepPx) {
    for (let leftPx = stepPx / 2 - halfPx; leftPx < halfPx; leftPx += stepPx) {
      const { x, y } = pointOn(bar, alongPx, leftPx);
      if (x >= 0 && y >= 0 && x < image.width && y < image.height) visit((y | 0) * image.width + (x | 0));
    }
  }
}

export const paint = (mask: GrayImage, bar: Bar, marginPx: number): void =>
  eachPixel(mask, bar, marginPx, 0.7, (index) => (mask.data[index] = 1));

/** Turned about its middle onto the nearer axis, if that moves its ends by no more than so much. */
export function squaredUp(bar: Bar, withinPx: number): Bar {
  const { x, y } = bar.along;
  if ((Math.min(Math.abs(x), Math.abs(y)) * bar.lengthPx) / 2 > withinPx) return bar;
  const axis = Math.abs(x) > Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: Math.sign(y) };
  const [from, to] = [-0.5, 0.5].map((share) => advance(middleOf(bar), axis, share * bar.lengthPx));
  return barBetween(from, to, bar.thicknessPx);
}

export const isSquare = ({ along }: Bar): boolean => Math.abs(along.x * along.y) < 1e-6;
