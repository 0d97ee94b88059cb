import { directionTo, distance, dot, minus, type WallFrame } from '../geometry';
import { type Face, type FaceEnd, facesOf, JOIN_MM, type Layout, ROUNDING_MM } from '../layout';
import type { Point } from '../model';
import { allBy, carry, type Shifts, STILL } from './carry';
import { contactsOf, endsAt, isAcross, joins } from './contacts';
import { sideThrough } from './side';

const framesOn = (layout: Layout, face: Face): WallFrame[] =>
  face.walls.flatMap(({ wallId }) => layout.frames.get(wallId) ?? []);

/** The end of a face that moves. */
export interface MovingEnd {
  readonly still: Point;
  readonly corner: Point;
  readonly outward: Point;
  /** The walls that show on the face. */
  readonly own: readonly WallFrame[];
  /** The one that reaches furthest, and its end there. */
  readonly last: { readonly frame: WallFrame; readonly at: Point };
}

export function movingEnd(layout: Layout, face: Face, moving: FaceEnd): MovingEnd {
  const corner = face[moving];
  const still = moving === 'to' ? face.from : face.to;
  const outward = directionTo(still, corner);
  const own = framesOn(layout, face);
  const [last] = own
    .flatMap((frame) => [frame.from, frame.to].map((at) => ({ frame, at })))
    .sort((a, b) => dot(minus(b.at, a.at), outward));
  return { still, corner, outward, own, last };
}

const metAt = (layout: Layout, { frame, at }: MovingEnd['last']): WallFrame[] =>
  contactsOf(layout, frame).filter((other) => joins(at, frame, other));

/** The walls that stand across the end, and are carried with it. */
export function sideAt(layout: Layout, { corner, own, last }: MovingEnd): Set<WallFrame> {
  const across = (frames: readonly WallFrame[]): WallFrame[] => frames.filter((frame) => isAcross(frame, last.frame));
  const roundCorner = facesOf(layout).filter(
    ({ from, to }) => Math.min(distance(from, corner), distance(to, corner)) <= ROUNDING_MM,
  );
  const nextWalls = across(roundCorner.flatMap((face) => framesOn(layout, face)));
  const stoppers = own
    .flatMap((frame) => contactsOf(layout, frame))
    .filter((other) => joins(corner, last.frame, other));
  const isNearEnd = distance(corner, last.at) <= 2 * last.frame.wall.thicknessMm;
  const [seed] = [...nextWalls, ...across(stoppers), ...(isNearEnd ? across(metAt(layout, last)) : [])];
  const mayCarry = (frame: WallFrame, isShallow: boolean): boolean =>
    !own.includes(frame) && (isShallow || !frame.wall.body);
  return seed ? sideThrough(layout, [seed], mayCarry) : new Set();
}

/** How the walls' ends go for each millimetre that the face grows at one end. */
export function stretching(layout: Layout, end: MovingEnd): Shifts {
  const { outward, own, last } = end;
  const side = sideAt(layout, end);
  if (side.size > 0) return carry(layout, allBy(side, outward), own);
  // Nothing stands across this end, so it moves alone, with the end of any wall that carries straight on.
  const shiftAt = (point: Point): Point => (distance(point, last.at) <= JOIN_MM ? outward : STILL);
  const ending = [last.frame, ...metAt(layout, last).filter((other) => endsAt(other, last.at))];
  return new Map(ending.map((frame) => [frame, { start: shiftAt(frame.from), end: shiftAt(frame.to) }]));
}
