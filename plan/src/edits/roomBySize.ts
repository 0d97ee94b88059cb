import {
  advance,
  boxAround,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  edgesOf,
  leftOf,
  midpoint,
  minus,
  type Ring,
  type Segment,
  signedAreaMm2,
  times,
} from '../geometry';
import {
  ALONGSIDE_SINE,
  type Face,
  type FaceEnd,
  facesOfWall,
  framesNear,
  JOIN_MM,
  type Layout,
  layoutOf,
  spaceAt,
} from '../layout';
import { measure, type Reading, type Solution } from '../measuring';
import {
  firstOf,
  type Floor,
  isRefusal,
  isWithin,
  type Outcome,
  type Point,
  refuse,
  type Units,
  type Wall,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../model';
import { formatLength } from '../units';
import { carriedOver } from './carriedOver';
import { SAME_FACE_MM, withFacesOn } from './oneWall';
import { wallsLacking, withEndsCarriedOn } from './sharedWalls';
import { addWalls } from './walls';

/** Where a room goes: one inside corner, and the unit directions of its width and its depth from there. */
export interface RoomPlacement {
  readonly corner: Point;
  readonly across: Point;
  readonly away: Point;
}

const ROOM_SIDE_MM = { min: 400, max: WALL_LENGTH_MM.max };
/** A face that is a degree out strays this far while it passes behind a thick wall. */
const IN_LINE_MM = 10;

export const freePlacement = (corner: Point): RoomPlacement => ({
  corner,
  across: { x: 1, y: 0 },
  away: { x: 0, y: 1 },
});

/**
 * The stretch of a face that a new room lines up with. Outdoors, that is the part that backs onto the room nearest to
 * the point, so that the walls of the two rooms run on in one line.
 */
export function frontageOf(layout: Layout, face: Face, near: Point): Segment {
  const along = directionTo(face.from, face.to);
  const [behind] = face.walls
    .flatMap(({ wallId }) => facesOfWall(layout, wallId))
    .filter((other) => other.space && dot(directionTo(other.from, other.to), along) < 0)
    .sort((a, b) => distanceToSegment(near, a) - distanceToSegment(near, b));
  if (face.space || !behind) return face;
  const alongMm = (point: Point): number => dot(minus(point, face.from), along);
  return {
    from: advance(face.from, along, Math.max(0, alongMm(behind.to))),
    to: advance(face.from, along, Math.min(face.lengthMm, alongMm(behind.from))),
  };
}

export function placementAgainst({ from, to }: Segment, flushWith: FaceEnd): RoomPlacement {
  const along = directionTo(from, to);
  return flushWith === 'from'
    ? { corner: from, across: along, away: leftOf(along) }
    : { corner: to, across: times(along, -1), away: leftOf(along) };
}

const clockwise = ({ across, away }: RoomPlacement, ring: Point[]): Ring =>
  cross(across, away) > 0 ? ring : ring.reverse();

/** The inside faces, clockwise. */
export function outlineAt(site: RoomPlacement, widthMm: number, depthMm: number): Ring {
  const { corner, across, away } = site;
  const beside = advance(corner, across, widthMm);
  return clockwise(site, [corner, beside, advance(beside, away, depthMm), advance(corner, away, depthMm)]);
}

/** The way that a room's face runs behind the wall at this corner, if a side that leaves the corner would carry it on. */
function wayCarriedOn(layout: Layout, corner: Point, away: Point): Point | undefined {
  const faces = framesNear(layout)(boxAround([corner], WALL_THICKNESS_MM.max)).flatMap(({ wall }) =>
    facesOfWall(layout, wall.id),
  );
  return firstOf(faces, (face) => {
    const along = directionTo(face.from, face.to);
    const isInLine =
      Math.abs(cross(along, away)) <= ALONGSIDE_SINE && Math.abs(cross(along, minus(corner, face.from))) <= IN_LINE_MM;
    const isBehind = dot(minus(midpoint(face.from, face.to), corner), away) < 0;
    return face.space && isInLine && isBehind ? times(along, Math.sign(dot(along, away))) : undefined;
  });
}

/** As `outlineAt`, but beside a room that is a little out of square, each side runs straight on from that room's. */
function outlineCarriedOn(layout: Layout, site: RoomPlacement, widthMm: number, depthMm: number): Ring {
  const { corner, across, away } = site;
  const beside = advance(corner, across, widthMm);
  const [first, second] = [corner, beside].map((start) => wayCarriedOn(layout, start, away));
  const farFrom = (start: Point, way = first ?? second ?? away): Point => advance(start, way, depthMm / dot(way, away));
  return clockwise(site, [corner, beside, farFrom(beside, second), farFrom(corner, first)]);
}

function withRoomWalls(floor: Floor, outline: Ring, units: Units): Outcome<Floor> {
  const sides = edgesOf(outline);
  const met = sides.reduce((grown, side) => withEndsCarriedOn(withFacesOn(grown, side, true), side), floor);
  const walls = sides
    .flatMap((side) => wallsLacking(layoutOf(met), side))
    .map((wall): Wall => ({ ...wall, body: 'left' }));
  if (walls.length === 0) return refuse('There is a room of that size there already.');
  const after = addWalls(floor, walls, units, met);
  if (isRefusal(after)) return after;

  const space = spaceAt(layoutOf(after), midpoint(outline[0], outline[2]));
  const room = space?.whole ?? space;
  const isOnOutline = (corner: Point): boolean => sides.some((side) => distanceToSegment(corner, side) <= SAME_FACE_MM);
  const isClear = room?.islands.length === 0 && room.outline.every(isOnOutline);
  const halfRoundMm = distance(outline[0], outline[1]) + distance(outline[1], outline[2]);
  return isClear && Math.abs(room.areaMm2 - signedAreaMm2(outline)) <= JOIN_MM * halfRoundMm
    ? after
    : refuse('Another wall is in the way of a room that size.');
}

/** The room's longest face along one side of its outline. */
function faceAlong(layout: Layout, side: Segment): Face | undefined {
  const way = directionTo(side.from, side.to);
  return framesNear(layout)(boxAround([side.from, side.to], SAME_FACE_MM))
    .flatMap(({ wall }) => facesOfWall(layout, wall.id))
    .filter(
      ({ from, to }) =>
        dot(directionTo(to, from), way) > 0.9 && distanceToSegment(midpoint(from, to), side) <= SAME_FACE_MM,
    )
    .sort((a, b) => b.lengthMm - a.lengthMm)
    .at(0);
}

/** Adds whichever walls are lacking for a room of this size inside, and keeps its width and depth as measurements. */
export function addRoom(
  floor: Floor,
  site: RoomPlacement,
  widthMm: number,
  depthMm: number,
  units: Units,
): Outcome<Solution> {
  if (!isWithin(widthMm, ROOM_SIDE_MM) || !isWithin(depthMm, ROOM_SIDE_MM)) {
    const [least, most] = [ROOM_SIDE_MM.min, ROOM_SIDE_MM.max].map((mm) => formatLength(mm, units));
    return refuse(`Each side of a room must be between ${least} and ${most}.`);
  }
  const outline = outlineCarriedOn(layoutOf(floor), site, widthMm, depthMm);
  const built = withRoomWalls(floor, outline, units);
  if (isRefusal(built)) return built;
  const drawn = carriedOver(floor, built, units);
  const sides = edgesOf(outline);
  const faces = sides.map((side) => faceAlong(layoutOf(drawn.floor), side));
  const between = (i: number, mm: number): Reading[] => {
    const [from, to] = [faces[i], faces[i + 2]];
    return from && to ? [{ kind: 'size', from, to, mm }] : [];
  };
  // A room whose sides spread has its width only along the wall that it stands against.
  const spreads = Math.abs(distance(outline[0], outline[1]) - distance(outline[2], outline[3])) > 1;
  const front = spreads && faces[outline[0] === site.corner ? 0 : 2];
  const width: Reading[] =
    front && Math.abs(front.lengthMm - widthMm) <= JOIN_MM
      ? [{ kind: 'length', face: front, mm: widthMm }]
      : between(1, widthMm);
  const readings = [...between(0, depthMm), ...width];
  const solution = measure(drawn.floor, readings, units);
  return isRefusal(solution) ? solution : { ...solution, gaveWay: [...drawn.gaveWay, ...solution.gaveWay] };
}
