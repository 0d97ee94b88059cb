import { advance, distance, dot, mmAlong, mmLeftOf, nearest, type Segment, times, type WallFrame } from '../geometry';
import { ACROSS_SINE, buriedMm, JOIN_MM, type Layout } from '../layout';
import type { Point } from '../model';
import { SAME_FACE_MM } from './oneWall';

/** Lengths that were each rounded to a millimetre can add up to this much. */
export const EXACT_ENOUGH_MM = 2;

export interface Crossing {
  /** How far the ray runs to each of these. Negative is behind its origin. */
  readonly nearFaceMm: number;
  readonly lineMm: number;
  readonly frame: WallFrame;
  /** How far past the wall's nearer end it goes by. Negative is through the wall. */
  readonly beyondEndMm: number;
}

/** The walls that the endless line through a point passes through. An undecided wall has no body yet. */
export function crossingsOf(layout: Layout, origin: Point, direction: Point, marginMm = JOIN_MM): Crossing[] {
  const asideMm = ({ x, y }: Point): number => Math.abs((x - origin.x) * direction.y - (y - origin.y) * direction.x);
  const near = [...layout.frames.values()].filter(({ from, lengthMm }) => asideMm(from) <= lengthMm + marginMm + 1);
  return near.flatMap((frame) => {
    const leftward = dot(direction, frame.left);
    if (Math.abs(leftward) < ACROSS_SINE) return [];
    const reachMm = (leftMm: number): number => (leftMm - mmLeftOf(frame, origin)) / leftward;
    const alongMm = mmAlong(frame, advance(origin, direction, reachMm(0)));
    const beyondEndMm = Math.max(-alongMm, alongMm - frame.lengthMm);
    if (beyondEndMm > marginMm) return [];
    const facesMm = frame.wall.body ? [reachMm(frame.leftMm), reachMm(-frame.rightMm)] : [reachMm(0)];
    return [{ nearFaceMm: Math.min(...facesMm), lineMm: reachMm(0), frame, beyondEndMm }];
  });
}

/** What a tape would take along a wall's line, from the face that it leaves to the face that it meets. */
export function clearStretch(layout: Layout, { from, to }: Segment, direction: Point): Segment {
  return {
    from: advance(from, direction, buriedMm(layout, from, direction)),
    to: advance(to, direction, -buriedMm(layout, to, times(direction, -1))),
  };
}

/** An end that lies on another wall's face is carried on to that wall's line, so that removing it leaves no hole. */
export function carriedToLine(layout: Layout, end: Point, direction: Point, reachMm = EXACT_ENOUGH_MM): Point {
  const near = crossingsOf(layout, end, direction).filter(({ nearFaceMm }) => Math.abs(nearFaceMm) <= SAME_FACE_MM);
  const isOnFace = near.some(({ nearFaceMm }) => Math.abs(nearFaceMm) <= reachMm);
  // Of two walls that meet there, the deeper line may lie in the room behind the other.
  const met = isOnFace && nearest(near, ({ lineMm }) => lineMm);
  return met ? advance(end, direction, met.lineMm) : end;
}

/** Of the whole-millimetre points round this one, the one that best keeps its distances from the others. */
export function roundedKeepingDistance(point: Point, others: readonly Point[]): Point {
  const errorMm = (near: Point): number =>
    Math.max(...others.map((other) => Math.abs(distance(near, other) - distance(point, other)))) +
    distance(near, point) / 10;
  return [Math.floor, Math.ceil]
    .flatMap((roundX) => [Math.floor, Math.ceil].map((roundY) => ({ x: roundX(point.x) + 0, y: roundY(point.y) + 0 })))
    .reduce((best, next) => (errorMm(next) < errorMm(best) ? next : best));
}
