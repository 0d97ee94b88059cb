import { advance, directionTo, distance, faceLineMm, leftOf, midpoint, nearest, type WallFrame } from '../geometry';
import {
  type Face,
  type FaceEnd,
  facesOfWall,
  facesOnSide,
  JOIN_MM,
  type Layout,
  layoutOf,
  roomsAlong,
  type RoomStretch,
  type Space,
  spaceAt,
} from '../layout';
import { type Floor, isRefusal, type Outcome, type Point, refuse, type Side, type Units, type WallEnd } from '../model';
import { keepingRooms, roomsResized, shiftedWalls, withCarriedWalls } from './apply';
import { STILL } from './carry';
import { type MovingEnd, movingEnd, sideAt, stretching } from './movingEnd';
import { insideFaceCount, withoutNewNibs } from './nibs';
import { withRoomsPushed } from './push';
import { lengthRefusal } from './rules';
import { readyFor, type Shove } from './ties';

export const NO_SUCH_WALL = refuse('That wall is no longer there.');
const THROUGH_ANOTHER = refuse('At that length the wall would run through another. Move that one first.');

/** Slanted ends round to whole millimetres, so these are tried in turn until the face reads exactly what was typed. */
const NUDGES: readonly Point[] = [STILL, STILL, { x: 1, y: 0 }, { x: -1, y: 0 }, { x: 0, y: 1 }, { x: 0, y: -1 }];

/** A wall that bounds nothing yet is measured along its line, and may well be lengthened until it closes a room. */
function isStillOneFace(own: readonly WallFrame[], changed: Floor, lengthMm: number): boolean {
  return own.some(
    ({ wall }) => !wall.body || facesOfWall(layoutOf(changed), wall.id).some((face) => face.lengthMm === lengthMm),
  );
}

/** Gives the floor with a face so much longer. The nudge is for rounding. */
type Lengthen = (growthMm: number, nudge: Point) => Outcome<Floor>;

function withExactLength(
  floor: Floor,
  face: Face,
  end: MovingEnd,
  lengthMm: number,
  lengthen: Lengthen,
): Outcome<Floor> {
  const { own, still, outward } = end;
  const target = advance(still, outward, lengthMm);
  const shortfallMm = (changed: Floor): number => {
    const corners = own
      .flatMap(({ wall }) => facesOfWall(layoutOf(changed), wall.id))
      .flatMap(({ from, to }) => [from, to]);
    const cornerNear = (point: Point): Point => nearest(corners, (corner) => distance(corner, point)) ?? still;
    return lengthMm - distance(cornerNear(still), cornerNear(target));
  };

  // A wall's whole span may have partitions on it already.
  const wasOneFace = isStillOneFace(own, floor, face.lengthMm);
  let growthMm = lengthMm - distance(face.from, face.to);
  for (const nudge of NUDGES) {
    const changed = lengthen(growthMm, nudge);
    if (isRefusal(changed)) return changed;
    const missMm = shortfallMm(changed);
    if (missMm > -0.5 && missMm <= 0.5)
      return !wasOneFace || isStillOneFace(own, changed, lengthMm) ? changed : THROUGH_ANOTHER;
    // Where walls overlap or bend slightly, the corner does not go quite as far as the wall does.
    if (nudge === STILL) growthMm += missMm;
  }
  return refuse('The walls at that end cannot be carried to that length. Move the other end instead.');
}

/** Gives a face a new length. One end stays still, and the side at the other is carried along, parallel to itself. */
export function resizeFace(
  floor: Floor,
  face: Face,
  lengthMm: number,
  moving: FaceEnd,
  units: Units = 'metric',
): Outcome<Floor> {
  if (lengthMm === face.lengthMm) return floor;
  const layout = layoutOf(floor);
  const isThere = face.walls.some(({ wallId }) => layout.frames.has(wallId));
  const refusal = isThere ? lengthRefusal(lengthMm, units) : NO_SUCH_WALL;
  if (refusal) return refusal;
  const end = movingEnd(layout, face, moving);
  const shifts = stretching(layout, end);
  return withExactLength(floor, face, end, lengthMm, (growthMm, nudge) =>
    withoutNewNibs(
      layout,
      keepingRooms(floor, withCarriedWalls(layout, shiftedWalls(shifts, growthMm, nudge), units)),
      units,
    ),
  );
}

/** The side that moves and the rest of its room pull apart, so the side counts as a room of its own. */
function shoveOfSide(layout: Layout, face: Face, moving: FaceEnd): Shove {
  const end = movingEnd(layout, face, moving);
  const side = sideAt(layout, end);
  const inside = advance(midpoint(face.from, face.to), leftOf(directionTo(face.from, face.to)), JOIN_MM);
  const room = spaceAt(layout, inside);
  const sideAsRoom: Space = { outline: [], islands: [], areaMm2: 0 };
  const roomsOn = (frame: WallFrame): RoomStretch[] =>
    roomsAlong(layout, frame).map((each) =>
      each.space === room && side.has(frame) ? { ...each, space: sideAsRoom } : each,
    );
  return { way: end.outward, pushed: [sideAsRoom], staying: room ? [room] : [], roomsOn };
}

/** As `resizeFace`, but the rooms beyond the side move with it and keep their sizes. There is no answer if they cannot. */
export function resizeRoomAlone(floor: Floor, face: Face, lengthMm: number, moving: FaceEnd): Floor | undefined {
  const whole = layoutOf(floor);
  const { layout, fates } = readyFor(whole, (each) => shoveOfSide(each, face, moving));
  if (!face.space || fates.giving.size > 0) return undefined;
  const end = movingEnd(layout, face, moving);
  const result = withExactLength(layout.floor, face, end, lengthMm, (growthMm, nudge) =>
    withRoomsPushed(layout, { ...fates, by: advance(nudge, end.outward, growthMm) }, 'metric'),
  );
  if (isRefusal(result)) return undefined;
  const after = layoutOf(result);
  return roomsResized(whole, after).length <= 1 && insideFaceCount(after) <= insideFaceCount(whole)
    ? result
    : undefined;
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
      meets: { from: [], to: [] },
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
