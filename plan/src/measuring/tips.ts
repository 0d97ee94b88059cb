// The ends of walls, and what each is tied to.
import { distance, dot, faceLineMm, mmAlong, mmLeftOf, times, type WallFrame } from '../geometry';
import { facesOnSide, JOIN_MM, type Layout, ROUNDING_MM } from '../layout';
import { type Point, type Side, SIDES, type WallEnd } from '../model';
import {
  type Alongside,
  contactsOf,
  continuationsOf,
  crossWallsOf,
  isAcross,
  isLevelWith,
  joins,
  memoizeIn,
  sineBetween,
} from './contacts';

/** One end of a wall. */
export interface Tip {
  readonly frame: WallFrame;
  readonly at: Point;
  readonly outward: Point;
  /** The wall that carries on from it. */
  readonly next?: Alongside;
  /** The walls that stand across it, the one that guides it first. */
  readonly across: readonly WallFrame[];
}

type BareTip = Omit<Tip, 'across'>;

function wallBeyond(layout: Layout, frame: WallFrame, at: Point, outward: Point): Tip['next'] {
  let best: Tip['next'];
  let bestMm = Infinity;
  const atMm = dot(at, outward);
  for (const beside of continuationsOf(layout, frame)) {
    const { other } = beside;
    const startMm = dot(other.from, outward) - atMm;
    const endMm = dot(other.to, outward) - atMm;
    if (Math.max(startMm, endMm) <= JOIN_MM || Math.min(startMm, endMm) <= JOIN_MM - frame.lengthMm) continue;
    const awayMm = distance(startMm < endMm ? other.from : other.to, at);
    if (awayMm >= bestMm) continue;
    best = beside;
    bestMm = awayMm;
  }
  return best;
}

/** Whether both faces carry straight on. */
export const isFlush = ({ leftStepMm, rightStepMm }: Alongside): boolean =>
  Math.abs(leftStepMm) <= ROUNDING_MM && Math.abs(rightStepMm) <= ROUNDING_MM;

/** A change in one face of a wall, where it runs on into a wall of another thickness or line. */
interface Jog {
  readonly side: Side;
  /** The walls that stand on it, and hide it. */
  readonly covers: readonly WallFrame[];
}

function jogsAt(layout: Layout, { frame, at, next }: BareTip): Jog[] {
  if (!next || isFlush(next)) return [];
  const { gapMm, leftStepMm, rightStepMm } = next;
  // A wall that lies against this one does not take its place.
  if (-gapMm < Math.min(frame.wall.thicknessMm, next.other.wall.thicknessMm) / 2) return [];
  const outMm = { left: leftStepMm, right: -rightStepMm };
  return SIDES.filter((side) => Math.abs(outMm[side]) > ROUNDING_MM).map((side) => {
    const hand = side === 'left' ? 1 : -1;
    const clearMm = hand * faceLineMm(frame, side) + Math.max(0, outMm[side]) + JOIN_MM;
    const covers = [...contactsOf(layout, frame), ...contactsOf(layout, next.other)].filter(
      (other) =>
        isAcross(frame, other) &&
        isLevelWith(other, at) &&
        Math.max(hand * mmLeftOf(frame, other.from), hand * mmLeftOf(frame, other.to)) > clearMm,
    );
    return { side, covers };
  });
}

function isCornerOfRoom(layout: Layout, { frame, at }: BareTip, { side, covers }: Jog): boolean {
  const isHere = (end: Point): boolean => Math.abs(mmAlong(frame, end) - mmAlong(frame, at)) <= JOIN_MM;
  return (
    covers.length === 0 &&
    facesOnSide(layout, frame.wall.id, side).some(({ space, from, to }) => space && (isHere(from) || isHere(to)))
  );
}

/** Those of the crossing walls that the end joins, or failing that those that end beside it. */
function wallsMet({ frame, at }: BareTip, crossing: readonly WallFrame[]): WallFrame[] {
  const joined = crossing.filter((other) => joins(at, frame, other));
  // One that it only brushes, past that wall's end, counts if there is no other.
  const squarely = joined.filter(
    (other) => Math.abs(mmAlong(other, at) - other.lengthMm / 2) <= other.lengthMm / 2 + JOIN_MM,
  );
  if (joined.length > 0) return squarely.length > 0 ? squarely : joined;
  const landsHere = (end: Point, other: WallFrame): boolean =>
    Math.abs(mmAlong(frame, end) - mmAlong(frame, at)) <=
      Math.min(other.wall.thicknessMm + JOIN_MM, frame.lengthMm / 2) && joins(end, other, frame);
  return crossing.filter((other) => landsHere(other.from, other) || landsHere(other.to, other));
}

function wallsAcross(layout: Layout, tip: BareTip, crossing: readonly WallFrame[]): WallFrame[] {
  const { frame, at } = tip;
  const jogs = jogsAt(layout, tip);
  // A room's corner can be measured, so it must be free to leave a wall that only happens to join from behind.
  if (jogs.length === 1 && isCornerOfRoom(layout, tip, jogs[0])) return [];
  // The wall that it was drawn to has its line through the end. The id makes two ends that meet choose alike.
  const rankOf = (other: WallFrame): number =>
    Math.round(Math.abs(mmLeftOf(other, at)) / 10) - 50 * Math.round(4 * sineBetween(frame, other));
  const inOrder = (walls: WallFrame[]): WallFrame[] =>
    walls.sort((a, b) => rankOf(a) - rankOf(b) || (a.wall.id < b.wall.id ? -1 : 1));
  const met = inOrder(wallsMet(tip, crossing));
  // A jog stays behind the wall that hides it.
  return jogs.length === 0 ? met : [...new Set([...inOrder(jogs.flatMap(({ covers }) => covers)), ...met])];
}

export const tipsOf = memoizeIn((layout: Layout, frame: WallFrame): Readonly<Record<WallEnd, Tip>> => {
  const crossing = crossWallsOf(layout, frame);
  const tip = (at: Point, outward: Point): Tip => {
    const next = wallBeyond(layout, frame, at, outward);
    return { frame, at, outward, next, across: wallsAcross(layout, { frame, at, outward, next }, crossing) };
  };
  return { start: tip(frame.from, times(frame.along, -1)), end: tip(frame.to, frame.along) };
});

/** The end of the wall that carries on from this end, if any does. */
export const tipBeyond = (layout: Layout, { next, outward }: Tip): Tip | undefined =>
  next && tipsOf(layout, next.other)[dot(next.other.along, outward) > 0 ? 'start' : 'end'];
