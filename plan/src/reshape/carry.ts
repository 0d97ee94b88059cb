import { cross, dot, magnitude, minus, times, type WallFrame } from '../geometry';
import type { Layout } from '../layout';
import type { Point } from '../model';
import { contactsOf, crossing, endsAt, isAcross, joins } from './contacts';

/** How far each end of a wall goes. */
export interface Shift {
  readonly start: Point;
  readonly end: Point;
}

export type Shifts = ReadonlyMap<WallFrame, Shift>;

export const STILL: Point = { x: 0, y: 0 };

/**
 * Moves some walls parallel to themselves, each by its own vector. Every other wall keeps its line, and each corner
 * goes to where its two lines now meet. Where three directions meet, the `kept` walls are the ones that do not turn.
 */
export function carry(layout: Layout, moves: ReadonlyMap<WallFrame, Point>, kept: readonly WallFrame[] = []): Shifts {
  const sidewaysMm = (frame: WallFrame): number => dot(moves.get(frame) ?? STILL, frame.left);
  const isDisplaced = (frame: WallFrame): boolean =>
    Math.abs(sidewaysMm(frame)) > 1e-3 * magnitude(moves.get(frame) ?? STILL);

  const meeting = (a: WallFrame, b: WallFrame): Point =>
    times(minus(times(a.along, sidewaysMm(b)), times(b.along, sidewaysMm(a))), 1 / cross(a.along, b.along));

  const bestAcross = (frame: WallFrame, others: readonly WallFrame[]): WallFrame | undefined => {
    const rank = (other: WallFrame): number =>
      (moves.has(other) ? 4 : 0) + (kept.includes(other) ? 2 : 0) + crossing(frame, other);
    return others.filter((other) => isAcross(frame, other)).sort((a, b) => rank(b) - rank(a))[0];
  };

  function shiftOf(frame: WallFrame, at: Point, outward: Point): Point {
    const joined = contactsOf(layout, frame).filter((other) => joins(at, frame, other));
    const spokes = joined.filter((other) => endsAt(other, at));
    const across = bestAcross(frame, spokes) ?? bestAcross(frame, joined);
    if (isDisplaced(frame)) return across ? meeting(frame, across) : (moves.get(frame) ?? STILL);

    const leader = spokes.find(isDisplaced) ?? (across && isDisplaced(across) ? across : undefined);
    if (!leader) return across ? STILL : (moves.get(frame) ?? STILL);
    if (!isAcross(frame, leader)) return STILL;
    const leftBehind = spokes.some((other) => !isDisplaced(other) && !isAcross(other, leader));
    const shift = meeting(
      leader,
      (!leftBehind && spokes.includes(leader) && bestAcross(leader, [frame, ...spokes])) || frame,
    );
    if (!leftBehind) return shift;
    // A straight run parts here. This wall must still reach both parts, so it may only grow, and not over a wall ahead.
    return dot(shift, outward) > 0 && spokes.every((other) => isAcross(other, frame)) ? shift : STILL;
  }

  const affected = new Set([...moves.keys()].flatMap((frame) => [frame, ...contactsOf(layout, frame)]));
  return new Map(
    [...affected].map((frame) => [
      frame,
      { start: shiftOf(frame, frame.from, times(frame.along, -1)), end: shiftOf(frame, frame.to, frame.along) },
    ]),
  );
}

export const allBy = (frames: Iterable<WallFrame>, by: Point): Map<WallFrame, Point> =>
  new Map([...frames].map((frame) => [frame, by]));
