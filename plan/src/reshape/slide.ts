import { advance, dot, minus, type WallFrame } from '../geometry';
import { JOIN_MM, type Layout } from '../layout';
import { type Point, WALL_THICKNESS_MM } from '../model';
import type { Shift, Shifts } from './carry';
import { contactsOf, isAcross, joins } from './contacts';
import { SHORTEST_MM } from './split';

/** How far a wall's body goes, at a point in it. */
export type Motion = (frame: WallFrame, at: Point) => Point;

/** Whether another wall's end lands on this wall so near its tip that the two make a corner. */
const isAtTip = (at: Point, other: WallFrame, frame: WallFrame, tip: Point): boolean =>
  joins(at, other, frame) && Math.abs(dot(minus(at, tip), frame.along)) <= other.wall.thicknessMm + JOIN_MM;

/**
 * Moves walls without turning any. Each end then slides along its own line, far enough to reach every wall that it met.
 * Unlike `carry`, this lets a straight run part, with a step in it.
 */
export function slide(layout: Layout, moved: readonly WallFrame[], motionOf: Motion): Shifts {
  function shiftOf(frame: WallFrame, end: Point, sign: 1 | -1): Point {
    const own = motionOf(frame, end);
    const met = contactsOf(layout, frame).filter(
      (other) => joins(end, frame, other) || [other.from, other.to].some((at) => isAtTip(at, other, frame, end)),
    );
    const relative = (other: WallFrame): Point => minus(motionOf(other, end), own);
    const across = met.filter((other) => isAcross(frame, other));
    const outwardMm =
      across.length > 0
        ? across.map((other) => (sign * dot(relative(other), other.left)) / dot(frame.along, other.left))
        : [0, ...met.map((other) => sign * dot(relative(other), frame.along))];
    return advance(own, frame.along, sign * Math.max(...outwardMm));
  }

  function shiftsOf(frame: WallFrame): Shift {
    const [start, end] = [shiftOf(frame, frame.from, -1), shiftOf(frame, frame.to, 1)];
    const shrinkMm = dot(minus(start, end), frame.along);
    // A short wall between two that close in on it keeps a length that can be stored, and ends inside them.
    const lackMm = Math.min(shrinkMm, SHORTEST_MM + 1 - frame.lengthMm + shrinkMm);
    if (lackMm <= 0 || lackMm > WALL_THICKNESS_MM.max / 2) return { start, end };
    return { start: advance(start, frame.along, -lackMm / 2), end: advance(end, frame.along, lackMm / 2) };
  }

  const affected = new Set(moved.flatMap((frame) => [frame, ...contactsOf(layout, frame)]));
  return new Map([...affected].map((frame) => [frame, shiftsOf(frame)]));
}
