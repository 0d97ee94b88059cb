import { dot, mmAlong, plus, pointOnWall, rounded, times, type WallFrame } from '../geometry';
import {
  type Face,
  facesOf,
  facesOfWall,
  type Layout,
  layoutOf,
  otherSide,
  PARALLEL_SINE,
  ROUNDING_MM,
  type Space,
  spaceAt,
} from '../layout';
import {
  type Floor,
  isRefusal,
  type Outcome,
  type Point,
  refuse,
  type Side,
  type Units,
  type WallBody,
} from '../model';
import { keepingRooms, type Placing, shiftedWalls, withCarriedWalls, withWalls } from './apply';
import { allBy, carry, STILL } from './carry';
import { NO_SUCH_WALL } from './resize';
import { wallRefusal } from './rules';

/** Rounding the ends of slanted walls changes an area by less than this share. */
const SAME_AREA_SHARE = 0.001;

function roomsBeside(layout: Layout, frame: WallFrame, side?: Side): Space[] {
  const isBeside = ({ walls }: Face): boolean =>
    walls.some((wall) => wall.wallId === frame.wall.id && (side ?? wall.side) === wall.side);
  return facesOfWall(layout, frame.wall.id)
    .filter(isBeside)
    .flatMap(({ space }) => space ?? []);
}

/** The rooms that a growing face pushes, then the rooms that those push, and the walls that go with them. */
function pushedBy(layout: Layout, frame: WallFrame, keep: Side): { rooms: Set<Space>; walls: Set<WallFrame> } {
  const kept = new Set(roomsBeside(layout, frame, keep));
  const rooms = new Set(roomsBeside(layout, frame, otherSide(keep)).filter((room) => !kept.has(room)));
  const walls = new Set<WallFrame>();
  for (const room of rooms) {
    for (const { wallId } of facesOf(layout).flatMap((face) => (face.space === room ? face.walls : []))) {
      const other = layout.frames.get(wallId);
      if (!other || other === frame || walls.has(other)) continue;
      const slidesAlongItself = Math.abs(dot(other.left, frame.left)) <= PARALLEL_SINE;
      const pushed = slidesAlongItself ? [] : roomsBeside(layout, other);
      if (pushed.some((each) => kept.has(each))) continue;
      walls.add(other);
      for (const each of pushed) rooms.add(each);
    }
  }
  return { rooms, walls };
}

const totalAreaMm2 = (floor: Floor): number => layoutOf(floor).spaces.reduce((sum, { areaMm2 }) => sum + areaMm2, 0);

/**
 * Changes a thickness and no room's size. An outside wall grows outward. Between rooms, the face on the `keep` side
 * stays, and the rooms beyond the other face move along with all that is in them.
 */
export function setThickness(
  floor: Floor,
  wallId: string,
  thicknessMm: number,
  keep: Side,
  units: Units = 'metric',
): Outcome<Floor> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  const { wall } = frame;
  if (thicknessMm === wall.thicknessMm) return floor;
  const refusal = wallRefusal({ ...wall, thicknessMm }, units);
  if (refusal) return refusal;
  const indoors = wall.body
    ? [keep, otherSide(keep)].filter((side) => roomsBeside(layout, frame, side).length > 0)
    : [];
  if (indoors.length === 0)
    return keepingRooms(floor, withWalls(layout, new Map([[frame, { ...wall, thicknessMm }]]), units));

  const [stillSide] = indoors;
  const push = times(frame.left, (stillSide === 'left' ? -1 : 1) * (thicknessMm - wall.thicknessMm));
  const { rooms, walls } = pushedBy(layout, frame, stillSide);
  const lineShare = (stillSide === 'left' ? frame.leftMm : frame.rightMm) / wall.thicknessMm;
  const changed = shiftedWalls(carry(layout, allBy(walls, push).set(frame, times(push, lineShare))));
  changed.set(frame, { ...(changed.get(frame) ?? wall), thicknessMm });

  const pushAt = (...points: Point[]): Point =>
    points.some((point) => rooms.has(spaceAt(layout, point) as Space)) ? push : STILL;
  const withItsRoom: Placing = ({ offsetMm, widthMm }, before, after) => {
    const besides = [before.leftMm + 2 * ROUNDING_MM, -before.rightMm - 2 * ROUNDING_MM];
    const by = pushAt(...besides.map((leftMm) => pointOnWall(before, offsetMm + widthMm / 2, leftMm)));
    return Math.round(mmAlong(after, plus(pointOnWall(before, offsetMm), by)));
  };
  const result = keepingRooms(floor, withCarriedWalls(layout, changed, units, withItsRoom));
  if (isRefusal(result)) return result;
  if (
    rooms.size === 0 &&
    indoors.length === 1 &&
    totalAreaMm2(result) < totalAreaMm2(floor) - SAME_AREA_SHARE * roomsBeside(layout, frame)[0].areaMm2
  ) {
    return refuse('A wall that thick would come through into a room.');
  }
  const items = floor.items.map((item) => (pushAt(item) === STILL ? item : { ...item, ...rounded(plus(item, push)) }));
  return rooms.size === 0 ? result : { ...result, items };
}

/** Puts the thickness on another side of the line. The line stays, so the rooms beside it change. */
export function setWallBody(floor: Floor, wallId: string, body: WallBody, units: Units = 'metric'): Outcome<Floor> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  if (frame.wall.body === body) return floor;
  return keepingRooms(floor, withWalls(layout, new Map([[frame, { ...frame.wall, body }]]), units));
}
