import { bodyOutline, boxAround, clamp, faceLineMm, mmLeftOf, pointOnWall, times, type WallFrame } from '../geometry';
import {
  facesAlong,
  intersect,
  JOIN_MM,
  type Layout,
  layoutOf,
  otherSide,
  reversed,
  ringsOf,
  roomsAlong,
  type RoomStretch,
  ROUNDING_MM,
  sidesIndoors,
  type Space,
  spacesNear,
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
import { keepingRooms, roomsResized, withWalls } from './apply';
import { type Growth, NO_PUSH, withRoomsPushed } from './push';
import { NO_SUCH_WALL } from './resize';
import { thicknessRefusal } from './rules';
import { splitByMarks } from './split';
import { readyFor } from './ties';

/** Whether the wall has rooms on one side only. */
export const isOutsideWall = (layout: Layout, frame: WallFrame): boolean =>
  Boolean(frame.wall.body) && sidesIndoors(layout, frame).length === 1;

/** The motion goes from nothing at the face that stays to the whole growth at the other. */
function growthOf(frame: WallFrame, thicknessMm: number, stillSide: Side): Growth {
  const wasMm = frame.wall.thicknessMm;
  const stillMm = faceLineMm(frame, stillSide);
  const depthMm = (at: Point): number => clamp(mmLeftOf(frame, at), -frame.rightMm, frame.leftMm) - stillMm;
  return { thicknessMm, motionAt: (at) => times(frame.left, (depthMm(at) * (thicknessMm - wasMm)) / wasMm) };
}

const totalMm2 = (rooms: readonly Space[]): number => rooms.reduce((sum, { areaMm2 }) => sum + areaMm2, 0);

function growOutward(layout: Layout, frames: readonly WallFrame[], thicknessMm: number, units: Units): Outcome<Floor> {
  const growths = new Map(frames.map((frame) => [frame, growthOf(frame, thicknessMm, sidesIndoors(layout, frame)[0])]));
  const result = withRoomsPushed(layout, NO_PUSH, units, growths);
  if (isRefusal(result)) return result;
  const after = layoutOf(result);
  const comesThrough = totalMm2(roomsResized(layout, after)) < totalMm2(roomsResized(after, layout));
  return comesThrough ? refuse('A wall that thick would come through into a room.') : result;
}

function growBetweenRooms(
  whole: Layout,
  frame: WallFrame,
  thicknessMm: number,
  keep: Side,
  units: Units,
): Outcome<Floor> {
  const frameIn = ({ frames }: Layout): WallFrame => frames.get(frame.wall.id) ?? frame;
  const { layout, fates } = readyFor(whole, (each) => {
    const growing = frameIn(each);
    const beside = (side: Side): Space[] =>
      roomsAlong(each, growing).flatMap((room) => (room.side === side ? room.space : []));
    const roomsOn = (other: WallFrame): RoomStretch[] => roomsAlong(each, other);
    return { way: frame.left, pushed: beside(otherSide(keep)), staying: beside(keep), roomsOn, growing };
  });
  const growth = growthOf(frame, thicknessMm, keep);
  const by = growth.motionAt(pointOnWall(frame, 0, faceLineMm(frame, otherSide(keep))));
  return withRoomsPushed(layout, { ...fates, by }, units, new Map([[frameIn(layout), growth]]));
}

/**
 * Changes a thickness, and no room's size unless the rooms interlock. An outside wall grows outward. Between rooms, the
 * face on the `keep` side stays, and the rooms beyond the other face move along with all that is in them.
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
  if (thicknessMm === frame.wall.thicknessMm) return floor;
  const wall = { ...frame.wall, thicknessMm };
  const refusal = thicknessRefusal(thicknessMm, units);
  if (refusal) return refusal;
  if (isOutsideWall(layout, frame)) return growOutward(layout, [frame], thicknessMm, units);
  return wall.body && sidesIndoors(layout, frame).length > 0
    ? growBetweenRooms(layout, frame, thicknessMm, keep, units)
    : keepingRooms(floor, withWalls(layout, new Map([[frame, wall]]), units));
}

/** Whether an outside wall can be this thick without reaching a room that stands close behind it. */
function hasSpaceBehind(layout: Layout, frame: WallFrame, thicknessMm: number): boolean {
  const outside = otherSide(sidesIndoors(layout, frame)[0]);
  const growthMm = thicknessMm - frame.wall.thicknessMm;
  const reach = {
    ...frame,
    [outside === 'left' ? 'leftMm' : 'rightMm']: Math.abs(faceLineMm(frame, outside)) + growthMm,
  };
  const body = bodyOutline(reach, JOIN_MM, frame.lengthMm - JOIN_MM, -2 * ROUNDING_MM);
  return spacesNear(layout)(boxAround(body)).every(
    (space) => intersect([body], ringsOf(space).map(reversed)).length === 0,
  );
}

/**
 * Sets every outside wall at once, but for any that would then reach into a room. A wall that is outside for only part
 * of its length is split there.
 */
export function setOutsideThickness(floor: Floor, thicknessMm: number, units: Units = 'metric'): Outcome<Floor> {
  const refusal = thicknessRefusal(thicknessMm, units);
  if (refusal) return refusal;
  const whole = layoutOf(floor);
  const differing = ({ frames }: Layout): WallFrame[] =>
    [...frames.values()].filter(({ wall }) => wall.body && wall.thicknessMm !== thicknessMm);
  const shared = differing(whole).filter((frame) => sidesIndoors(whole, frame).length === 2);
  const layout = layoutOf(
    splitByMarks(whole, shared, (frame) => {
      const faces = facesAlong(whole, frame);
      const outdoors = faces.filter(({ face }) => !face.space);
      return faces
        .filter((shown) => outdoors.some(({ side }) => side === shown.side))
        .map((shown) => ({ ...shown, isMarked: outdoors.includes(shown) }));
    }),
  );
  const outside = differing(layout).filter(
    (frame) => isOutsideWall(layout, frame) && hasSpaceBehind(layout, frame, thicknessMm),
  );
  return outside.length === 0 ? floor : growOutward(layout, outside, thicknessMm, units);
}

/** Puts the thickness on another side of the line. The line stays, so the rooms beside it change. */
export function setWallBody(floor: Floor, wallId: string, body: WallBody, units: Units = 'metric'): Outcome<Floor> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  if (frame.wall.body === body) return floor;
  return keepingRooms(floor, withWalls(layout, new Map([[frame, { ...frame.wall, body }]]), units));
}
