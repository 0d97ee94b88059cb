import { advance, directionTo, distance, dot, faceLineMm, minus, type WallFrame } from '../geometry';
import { type Face, facesOf, facesOfWall, facesOnSide, JOIN_MM, type Layout, layoutOf } from '../layout';
import { type Floor, isRefusal, type Outcome, type Point, refuse, type Side, type Units, type WallEnd } from '../model';
import { keepingRooms, shiftedWalls, withCarriedWalls } from './apply';
import { allBy, carry, type Shifts, STILL } from './carry';
import { contactsOf, endsAt, isAcross, joins } from './contacts';
import { lengthRefusal } from './rules';
import { sideThrough } from './side';

export const NO_SUCH_WALL = refuse('That wall is no longer there.');
const THROUGH_ANOTHER = refuse('At that length the wall would run through another. Move that one first.');

/** Slanted ends round to whole millimetres, so these are tried in turn until the face reads exactly what was typed. */
const NUDGES: readonly Point[] = [STILL, STILL, { x: 1, y: 0 }, { x: -1, y: 0 }, { x: 0, y: 1 }, { x: 0, y: -1 }];

const framesOn = (layout: Layout, face: Face): WallFrame[] =>
  face.walls.flatMap(({ wallId }) => layout.frames.get(wallId) ?? []);

/** How the walls' ends go for each millimetre that the face grows at one end. */
function stretching(layout: Layout, own: readonly WallFrame[], corner: Point, outward: Point): Shifts {
  const [last] = own
    .flatMap((frame) => [frame.from, frame.to].map((at) => ({ frame, at })))
    .sort((a, b) => dot(minus(b.at, a.at), outward));
  const across = (frames: readonly WallFrame[]): WallFrame[] => frames.filter((frame) => isAcross(frame, last.frame));
  const atEnd = contactsOf(layout, last.frame).filter((other) => joins(last.at, last.frame, other));
  const roundCorner = facesOf(layout).filter(({ from, to }) => from === corner || to === corner);
  const nextWalls = across(roundCorner.flatMap((face) => framesOn(layout, face)));
  const stoppers = own
    .flatMap((frame) => contactsOf(layout, frame))
    .filter((other) => joins(corner, last.frame, other));
  const isNearEnd = distance(corner, last.at) <= 2 * last.frame.wall.thicknessMm;
  const [seed] = [...nextWalls, ...across(stoppers), ...(isNearEnd ? across(atEnd) : [])];

  const mayCarry = (frame: WallFrame, isShallow: boolean): boolean =>
    !own.includes(frame) && (isShallow || !frame.wall.body);
  if (seed) return carry(layout, allBy(sideThrough(layout, [seed], mayCarry), outward), own);
  // Nothing stands across this end, so it moves alone, with the end of any wall that carries straight on.
  const shiftAt = (end: Point): Point => (distance(end, last.at) <= JOIN_MM ? outward : STILL);
  const ending = [last.frame, ...atEnd.filter((other) => endsAt(other, last.at))];
  return new Map(ending.map((frame) => [frame, { start: shiftAt(frame.from), end: shiftAt(frame.to) }]));
}

/** A wall that bounds nothing yet is measured along its line, and may well be lengthened until it closes a room. */
function isStillOneFace(own: readonly WallFrame[], changed: Floor, lengthMm: number): boolean {
  return own.some(
    ({ wall }) => !wall.body || facesOfWall(layoutOf(changed), wall.id).some((face) => face.lengthMm === lengthMm),
  );
}

/** Gives a face a new length. One end stays still, and the side at the other is carried along, parallel to itself. */
export function resizeFace(
  floor: Floor,
  face: Face,
  lengthMm: number,
  moving: 'from' | 'to',
  units: Units = 'metric',
): Outcome<Floor> {
  if (lengthMm === face.lengthMm) return floor;
  const layout = layoutOf(floor);
  const own = framesOn(layout, face);
  const refusal = own.length === 0 ? NO_SUCH_WALL : lengthRefusal(lengthMm, units);
  if (refusal) return refusal;

  const still = moving === 'to' ? face.from : face.to;
  const outward = directionTo(still, face[moving]);
  const shifts = stretching(layout, own, face[moving], outward);
  const target = advance(still, outward, lengthMm);
  const shortfallMm = (changed: Floor): number => {
    const corners = own
      .flatMap(({ wall }) => facesOfWall(layoutOf(changed), wall.id))
      .flatMap(({ from, to }) => [from, to]);
    const nearest = (point: Point): Point =>
      corners.sort((a, b) => distance(a, point) - distance(b, point))[0] ?? still;
    return lengthMm - distance(nearest(still), nearest(target));
  };

  // A wall's whole span may have partitions on it already.
  const wasOneFace = isStillOneFace(own, floor, face.lengthMm);
  let growthMm = lengthMm - distance(face.from, face.to);
  for (const nudge of NUDGES) {
    const changed = keepingRooms(floor, withCarriedWalls(layout, shiftedWalls(shifts, growthMm, nudge), units));
    if (isRefusal(changed)) return changed;
    const missMm = shortfallMm(changed);
    if (missMm > -0.5 && missMm <= 0.5)
      return !wasOneFace || isStillOneFace(own, changed, lengthMm) ? changed : THROUGH_ANOTHER;
    // Where walls overlap or bend slightly, the corner does not go quite as far as the wall does.
    if (nudge === STILL) growthMm += missMm;
  }
  return refuse('The walls at that end cannot be carried to that length. Move the other end instead.');
}

/** A wall's whole length from corner to corner, across any partitions, on the side that faces indoors. */
export function wallSpan(layout: Layout, wallId: string): (Face & { readonly side: Side }) | undefined {
  const frame = layout.frames.get(wallId);
  if (!frame) return undefined;
  const spans = (['right', 'left'] as const).flatMap((side) => {
    const onSide = facesOnSide(layout, wallId, side);
    if (side === 'right') onSide.reverse();
    const indoors = onSide.filter(({ space }) => space);
    const parts = indoors.length > 0 ? indoors : onSide;
    if (parts.length === 0) return [];
    const { from, space } = parts[0];
    const { to } = parts[parts.length - 1];
    const isDrawnFace = faceLineMm(frame, side) === 0;
    const span = {
      from,
      to,
      space,
      side,
      lengthMm: Math.round(distance(from, to)),
      walls: parts.flatMap(({ walls }) => walls),
    };
    return [{ span, rank: (space ? 2 : 0) + (isDrawnFace ? 1 : 0) }];
  });
  return spans.sort((a, b) => b.rank - a.rank)[0]?.span;
}

export function resizeWall(
  floor: Floor,
  wallId: string,
  lengthMm: number,
  moving: WallEnd,
  units: Units = 'metric',
): Outcome<Floor> {
  const span = wallSpan(layoutOf(floor), wallId);
  if (!span) return refuse('That wall has no face to measure.');
  // A left face runs with its wall, and a right face against it.
  return resizeFace(floor, span, lengthMm, (moving === 'end') === (span.side === 'left') ? 'to' : 'from', units);
}
