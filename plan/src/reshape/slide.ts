import { advance, dot, minus, type WallFrame } from '../geometry';
import { JOIN_MM, type Layout } from '../layout';
import { type Point, WALL_THICKNESS_MM } from '../model';
import type { Shift, Shifts } from './carry';
import { contactsOf, isAcross, joins } from './contacts';
import { SHORTEST_MM } from './split';

/** How far a wall's body goes, at a point in it. */
export type Motion = (frame: WallFrame, at: Point) => Point;

/** How far short of one of this wall's ends another wall meets it. Infinity if that one only runs past. */
function shortOfMm(frame: WallFrame, end: Point, other: WallFrame): number {
  if (joins(end, frame, other)) return 0;
  const landings = [other.from, other.to].filter((at) => joins(at, other, frame));
  const mm = Math.min(...landings.map((at) => Math.abs(dot(minus(at, end), frame.along))));
  // So near the end, the two make a corner.
  return mm <= other.wall.thicknessMm + JOIN_MM ? 0 : mm;
}

/**
 * Moves walls without turning any. Each end then slides along its own line, far enough to reach every wall that it met.
 * Unlike `carry`, this lets a straight run part, with a step in it.
 */
export function slide(layout: Layout, moved: readonly WallFrame[], motionOf: Motion): Shifts {
  function shiftOf(frame: WallFrame, end: Point, sign: 1 | -1): Point {
    const own = motionOf(frame, end);
    const goesMm = (other: WallFrame): number => {
      const by = minus(motionOf(other, end), own);
      return (
        sign * (isAcross(frame, other) ? dot(by, other.left) / dot(frame.along, other.left) : dot(by, frame.along))
      );
    };
    const contacts = contactsOf(layout, frame);
    const met = contacts.filter((other) => shortOfMm(frame, end, other) === 0);
    const across = met.filter((other) => isAcross(frame, other));
    // With no wall to carry on from this end, it also has to catch one that slides off from further back.
    const behind = across.length === met.length ? contacts.filter((other) => isAcross(frame, other)) : [];
    const outwardMm = Math.max(
      ...(across.length > 0 ? across.map(goesMm) : [0, ...met.map(goesMm)]),
      ...behind.map((other) => goesMm(other) - shortOfMm(frame, end, other)),
    );
    return advance(own, frame.along, sign * outwardMm);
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
