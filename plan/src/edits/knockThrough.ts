import {
  boxAround,
  cross,
  midpoint,
  pointOnWall,
  mmAlong,
  mmLeftOf,
  nearest,
  sharedMm,
  type Stretch,
  stretchOf,
  type WallFrame,
} from '../geometry';
import {
  ALONGSIDE_SINE,
  type Face,
  facesAlong,
  framesNear,
  JOIN_MM,
  type Layout,
  layoutOf,
  roomsAlong,
  type Space,
} from '../layout';
import { type Floor, type Outcome, refuse, WALL_LENGTH_MM } from '../model';
import { inPieces, openingRefusal } from '../measuring';
import { isSlanted } from './headings';
import { cornerBlockMm, cornerMate, lengthened } from './wallEnds';

/** The stretch of a wall that stands between one room and another. */
export interface SharedStretch extends Stretch {
  readonly beyond: Space;
}

/** What is left standing on either hand. An end that only reaches into a crossing wall is not. */
function remainders(layout: Layout, frame: WallFrame, { fromMm, toMm }: Stretch): Stretch[] {
  const shown = facesAlong(layout, frame);
  return [
    ...(shown.some((face) => face.fromMm < fromMm - JOIN_MM) ? [{ fromMm: 0, toMm: fromMm }] : []),
    ...(shown.some((face) => face.toMm > toMm + JOIN_MM) ? [{ fromMm: toMm, toMm: frame.lengthMm }] : []),
  ];
}

/** Where a face backs onto other rooms. */
export function sharedStretches(layout: Layout, frame: WallFrame, face: Face): SharedStretch[] {
  if (!face.space) return [];
  const own = stretchOf(frame, face);
  return roomsAlong(layout, frame)
    .filter((room) => room.space !== face.space && sharedMm(room, own) >= WALL_LENGTH_MM.min)
    .map(({ space, fromMm, toMm }) => ({
      beyond: space,
      fromMm: Math.round(Math.max(fromMm, own.fromMm)),
      toMm: Math.round(Math.min(toMm, own.toMm)),
    }));
}

const wallsAround = (layout: Layout, frame: WallFrame): WallFrame[] =>
  framesNear(layout)(boxAround([frame.from, frame.to], frame.wall.thicknessMm));

/** Beside the slanted side of a bay, the cut goes back to where that side starts, so that the two walls form a corner. */
function cutAt(layout: Layout, frame: WallFrame, atMm: number): number {
  const startsMm = wallsAround(layout, frame)
    .filter((other) => isSlanted(other.along, frame.along))
    .flatMap(({ from, to }) => [from, to])
    .filter((end) => Math.abs(mmLeftOf(frame, end)) <= JOIN_MM)
    .map((end) => mmAlong(frame, end));
  return nearest(startsMm, (mm) => Math.abs(mm - atMm), 3 * frame.wall.thicknessMm) ?? atMm;
}

/**
 * The block at a corner belongs to both of its walls. When one goes, the other is carried on through its thickness, so
 * that the block is still there for any wall that leans on it.
 */
function withCornersKept(layout: Layout, frame: WallFrame, standing: readonly Stretch[], floor: Floor): Floor {
  return (['start', 'end'] as const).reduce((kept, end) => {
    const corner = cornerMate(layout, frame, end);
    const stands = standing.some(({ fromMm, toMm }) => (end === 'start' ? fromMm <= 0 : toMm >= frame.lengthMm));
    if (!corner || stands) return kept;
    return lengthened(kept, corner.mate.wall.id, corner.end, cornerBlockMm(layout, corner.mate, corner.end));
  }, floor);
}

/** Any other wall that stands in a stretch of this one goes with it. */
function withoutSkins(layout: Layout, frame: WallFrame, { fromMm, toMm }: Stretch, floor: Floor): Floor {
  const middleMm = (frame.leftMm - frame.rightMm) / 2;
  const line = { from: pointOnWall(frame, fromMm, middleMm), to: pointOnWall(frame, toMm, middleMm) };
  return wallsAround(layout, frame).reduce((left, skin) => {
    const stretch = stretchOf(skin, line);
    const apartMm = Math.abs(mmLeftOf(skin, midpoint(line.from, line.to)) - (skin.leftMm - skin.rightMm) / 2);
    const isSkin =
      skin !== frame &&
      Math.abs(cross(skin.along, frame.along)) <= ALONGSIDE_SINE &&
      stretch.toMm - stretch.fromMm > JOIN_MM &&
      apartMm < (skin.wall.thicknessMm + frame.wall.thicknessMm) / 2;
    return isSkin ? inPieces(left, skin, remainders(layout, skin, stretch)) : left;
  }, floor);
}

const floorAreaMm2 = (floor: Floor): number => layoutOf(floor).spaces.reduce((sum, { areaMm2 }) => sum + areaMm2, 0);

const enclosureCount = (floor: Floor): number =>
  new Set(layoutOf(floor).spaces.map((space) => space.whole ?? space)).size;

/** Takes a stretch out of a wall, with the openings that are in it. The rest of the wall keeps its own. */
export function knockThrough(floor: Floor, frame: WallFrame, stretch: Stretch): Outcome<Floor> {
  const layout = layoutOf(floor);
  const [fromMm, toMm] = [stretch.fromMm, stretch.toMm].map((mm) => cutAt(layout, frame, mm));
  const stubs = [
    { fromMm: 0, toMm: fromMm },
    { fromMm: toMm, toMm: frame.lengthMm },
  ];
  const shown = remainders(layout, frame, { fromMm, toMm });
  const single = withoutSkins(layout, frame, stretch, floor);
  // An end that shows on no face may still be all that keeps the outdoors out.
  for (const standing of shown.length === 0 ? [shown, [stubs[0]], [stubs[1]], stubs] : [shown, stubs]) {
    const after = withCornersKept(layout, frame, standing, inPieces(single, frame, standing));
    if (floorAreaMm2(after) < floorAreaMm2(floor) || enclosureCount(after) < enclosureCount(floor) - 1) continue;
    const before = new Set(floor.openings);
    const cramped = after.openings.find((opening) => !before.has(opening) && openingRefusal(after, opening, 'metric'));
    return cramped
      ? refuse(`That would leave no wall beside a ${cramped.type}. Move the ${cramped.type} first.`)
      : after;
  }
  return refuse('Knocking through there would open another room too.');
}
