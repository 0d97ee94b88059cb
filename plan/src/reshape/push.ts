import { clamp, dot, frameOf, mmAlong, plus, pointOnWall, rounded, sharedMm, type WallFrame } from '../geometry';
import { type Cut, cutsOf, type Layout, ROUNDING_MM, type Space, spaceAt } from '../layout';
import { type Floor, isRefusal, OPENING_CLEARANCE_MM, type Outcome, type Point, type Units, type Wall } from '../model';
import { keepingRooms, type Placing, shiftedWalls, withCarriedWalls } from './apply';
import { STILL } from './carry';
import { withoutNewNibs } from './nibs';
import { type Motion, slide } from './slide';
import { wallOver } from './split';
import { type Fates, wallsMoving } from './ties';

/** What becomes of the rooms, and how far those that move go. */
export interface Push extends Fates {
  readonly by: Point;
}

/** A wall's new thickness, and how far that moves a point in its body. */
export interface Growth {
  readonly thicknessMm: number;
  readonly motionAt: (at: Point) => Point;
}

export const NO_PUSH: Push = { moving: new Set(), giving: new Set(), roomsOn: () => [], by: STILL };

/** An opening goes with a room that moves, as far as the corner of the room on its other side lets it. */
function slideOfOpeningMm({ frame, opening }: Cut, { moving, roomsOn, by }: Push): number {
  const stretch = { fromMm: opening.offsetMm, toMm: opening.offsetMm + opening.widthMm };
  const rooms = roomsOn(frame).filter((room) => sharedMm(room, stretch) > ROUNDING_MM);
  if (!rooms.some(({ space }) => moving.has(space))) return 0;
  const behind = rooms.find(({ space }) => !moving.has(space))?.face;
  const cornersMm = behind ? [behind.from, behind.to].map((corner) => mmAlong(frame, corner)) : [-Infinity, Infinity];
  const backMm = Math.min(0, Math.min(...cornersMm) - stretch.fromMm);
  const onMm = Math.max(0, Math.max(...cornersMm) - stretch.toMm);
  return clamp(dot(by, frame.along), backMm, onMm);
}

/** Lengthens a wall, into those at its ends, if an opening would be left without its clearance. */
function clearing(wall: Wall, start: Point, widthMm: number): Wall {
  const frame = frameOf(wall);
  const offsetMm = Math.round(mmAlong(frame, start));
  const lackMm = (clearMm: number): number => (clearMm < OPENING_CLEARANCE_MM ? OPENING_CLEARANCE_MM - clearMm + 1 : 0);
  const [beforeMm, afterMm] = [offsetMm, frame.lengthMm - offsetMm - widthMm].map(lackMm);
  return beforeMm + afterMm === 0 ? wall : wallOver(frame, { fromMm: -beforeMm, toMm: frame.lengthMm + afterMm });
}

function withContentsMoved(layout: Layout, floor: Floor, { moving, by }: Push): Floor {
  if (moving.size === 0) return floor;
  const moved = <T extends Point>(thing: T): T =>
    moving.has(spaceAt(layout, thing) as Space) ? { ...thing, ...rounded(plus(thing, by)) } : thing;
  const rooms = floor.rooms.map((room) => (room.anchor ? { ...room, anchor: moved(room.anchor) } : room));
  return { ...floor, rooms, items: floor.items.map(moved) };
}

/** Moves rooms whole, with their openings, names and furniture, while some walls change their thickness. */
export function withRoomsPushed(
  layout: Layout,
  push: Push,
  units: Units,
  growths: ReadonlyMap<WallFrame, Growth> = new Map(),
): Outcome<Floor> {
  const pushed = wallsMoving(layout, push);
  const motionOf: Motion = (frame, at) => growths.get(frame)?.motionAt(at) ?? (pushed.has(frame) ? push.by : STILL);
  const changed = shiftedWalls(slide(layout, [...growths.keys(), ...pushed], motionOf));
  for (const [frame, { thicknessMm }] of growths)
    changed.set(frame, { ...(changed.get(frame) ?? frame.wall), thicknessMm });

  const starts = new Map<string, Point>();
  for (const cut of cutsOf(layout)) {
    const { frame, opening } = cut;
    const slideMm = slideOfOpeningMm(cut, push);
    const start = pointOnWall(frame, opening.offsetMm + slideMm);
    const wall = clearing(changed.get(frame) ?? frame.wall, start, opening.widthMm);
    starts.set(opening.id, start);
    if (slideMm !== 0 || wall !== frame.wall) changed.set(frame, wall);
  }
  const place: Placing = ({ id }, before, after) => Math.round(mmAlong(after, starts.get(id) ?? before.from));
  const result = withoutNewNibs(
    layout,
    keepingRooms(layout.floor, withCarriedWalls(layout, changed, units, place)),
    units,
  );
  return isRefusal(result) ? result : withContentsMoved(layout, result, push);
}
