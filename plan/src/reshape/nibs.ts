import { nearest, type Stretch, type WallFrame } from '../geometry';
import { facesOf, JOIN_MM, type Layout, layoutOf, memoize, roomsAlong, ROUNDING_MM } from '../layout';
import { type Floor, isRefusal, type Outcome, type Point, type Units, WALL_THICKNESS_MM } from '../model';
import { keepingRooms, roomsResized, withWalls } from './apply';
import { contactsOf, joins } from './contacts';
import { SHORTEST_MM, wallOver } from './split';

export const insideFaceCount = memoize((layout: Layout): number => facesOf(layout).filter(({ space }) => space).length);

/** What is left of a wall without a tip that has come through into a room. A short wall goes back whole. */
function withoutTip(before: Layout, after: Layout, frame: WallFrame): Stretch | undefined {
  const was = before.frames.get(frame.wall.id);
  const rooms = roomsAlong(after, frame);
  if (!was || rooms.length <= roomsAlong(before, was).length) return undefined;
  // A free end was drawn that long on purpose.
  const wasJoined = (end: Point): boolean => contactsOf(before, was).some((other) => joins(end, was, other));
  const longestMm = WALL_THICKNESS_MM.max + Math.max(0, frame.lengthMm - was.lengthMm);
  const tips = rooms.filter(
    ({ face, fromMm, toMm }) =>
      face.lengthMm <= Math.min(longestMm, toMm - fromMm + ROUNDING_MM) &&
      (fromMm <= JOIN_MM ? wasJoined(was.from) : toMm >= frame.lengthMm - JOIN_MM && wasJoined(was.to)),
  );
  const tip = nearest(tips, ({ face }) => face.lengthMm);
  if (!tip) return undefined;
  return tip.fromMm <= JOIN_MM
    ? { fromMm: tip.toMm, toMm: Math.max(frame.lengthMm, tip.toMm + SHORTEST_MM) }
    : { fromMm: Math.min(0, tip.fromMm - SHORTEST_MM), toMm: tip.fromMm };
}

const isTruer = (one: Layout, other: Layout, before: Layout): boolean =>
  insideFaceCount(one) < insideFaceCount(other) &&
  roomsResized(before, one).length <= roomsResized(before, other).length;

/** Where several walls meet, an edit can leave the end of one standing in the corner of a room. This draws it back. */
export function withoutNewNibs(before: Layout, edited: Outcome<Floor>, units: Units): Outcome<Floor> {
  if (isRefusal(edited)) return edited;
  let floor = edited;
  for (const { id } of edited.walls) {
    const after = layoutOf(floor);
    if (insideFaceCount(after) <= insideFaceCount(before)) break;
    const frame = after.frames.get(id);
    const rest = frame && withoutTip(before, after, frame);
    if (!rest) continue;
    const trimmed = keepingRooms(floor, withWalls(after, new Map([[frame, wallOver(frame, rest)]]), units));
    if (!isRefusal(trimmed) && isTruer(layoutOf(trimmed), after, before)) floor = trimmed;
  }
  return floor;
}
