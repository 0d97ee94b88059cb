import { boxAround, distanceToSegment, edgesOf, ringContains, rounded } from '../geometry';
import {
  type Floor,
  MAX_NAME_CHARS,
  newId,
  type Outcome,
  type Point,
  refuse,
  type Room,
  WALL_THICKNESS_MM,
} from '../model';
import { ringsOf, spaceContains } from './enclosedSpaces';
import { layoutOf } from './derive';
import { facesOf } from './faces';
import { labelPoint, spaceAt, spacesNear } from './queries';
import { memoize } from './memoize';
import type { Face, Layout, Space } from './types';

export const NOT_CLOSED = 'Room outline is not closed.';

const wallIdsBySpace = memoize((faces: readonly Face[]) => {
  const ids = new Map<Space, Set<string>>();
  for (const { space, walls } of faces) {
    if (!space) continue;
    const known = ids.get(space) ?? new Set();
    for (const { wallId } of walls) known.add(wallId);
    ids.set(space, known);
  }
  return ids;
});

const wallIdsOf = (layout: Layout, space: Space): string[] =>
  [...(wallIdsBySpace(facesOf(layout)).get(space) ?? [])].sort();
const keyOf = (wallIds: readonly string[]): string => [...wallIds].sort().join();

/** Where a new wall stands on the anchor, the name goes to the nearest room. */
function spaceOfAnchor(layout: Layout, anchor: Point): Space | undefined {
  const direct = spaceAt(layout, anchor);
  if (direct || !layout.outsides.some((ring) => ringContains(ring, anchor))) return direct;
  const gapMm = (space: Space): number =>
    Math.min(
      ...ringsOf(space)
        .flatMap(edgesOf)
        .map((edge) => distanceToSegment(anchor, edge)),
    );
  return spacesNear(layout)(boxAround([anchor], WALL_THICKNESS_MM.max)).sort((a, b) => gapMm(a) - gapMm(b))[0];
}

/** The name that shows in each room. The others lie dormant. */
const shownRooms = memoize((layout: Layout): ReadonlyMap<Space, Room> => {
  const shown = new Map<Space, Room>();
  if (layout.floor.rooms.length === 0) return shown;
  const byWalls = new Map(layout.spaces.map((space) => [keyOf(wallIdsOf(layout, space)), space]));
  for (const room of layout.floor.rooms) {
    const key = keyOf(room.wallIds);
    const anchored = room.anchor && spaceOfAnchor(layout, room.anchor);
    // A room that was moved or shrunk off its anchor is still known by its walls.
    const space =
      anchored && keyOf(wallIdsOf(layout, anchored)) === key ? anchored : (key && byWalls.get(key)) || anchored;
    if (space && room.areaMm2 > (shown.get(space)?.areaMm2 ?? -1)) shown.set(space, room);
  }
  return shown;
});

export const roomOf = (layout: Layout, space: Space): Room | undefined => shownRooms(layout).get(space);

function fittedTo(layout: Layout, space: Space, room: Room): Room {
  const wallIds = wallIdsOf(layout, space);
  const areaMm2 = Math.round(space.areaMm2);
  const anchor = room.anchor && spaceContains(space, room.anchor) ? room.anchor : rounded(labelPoint(space));
  const isSame = anchor === room.anchor && areaMm2 === room.areaMm2 && wallIds.join() === keyOf(room.wallIds);
  return isSame ? room : { ...room, wallIds, areaMm2, anchor };
}

/** The floor as it is stored after an edit: its walls' sides settled, and its named rooms brought up to date. */
export function settled(floor: Floor): Floor {
  const layout = layoutOf(floor);
  const fitted = new Map([...shownRooms(layout)].map(([space, room]) => [room, fittedTo(layout, space, room)]));
  const rooms = floor.rooms.map((room) => fitted.get(room) ?? room);
  return rooms.every((room, i) => room === floor.rooms[i]) ? layout.floor : { ...layout.floor, rooms };
}

/** Names the room round a point. A blank takes its name away. */
export function nameRoom(floor: Floor, point: Point, typedName: string): Outcome<Floor> {
  const layout = layoutOf(floor);
  const space = spaceAt(layout, point);
  if (!space) return refuse(NOT_CLOSED);
  const name = typedName.trim();
  if ([...name].length > MAX_NAME_CHARS) return refuse(`A name can have up to ${MAX_NAME_CHARS} characters.`);
  const shown = roomOf(layout, space);
  if (name === (shown?.name ?? '')) return floor;
  const others = floor.rooms.filter((room) => room !== shown);
  if (name === '') return { ...floor, rooms: others };
  const room = { id: newId(), wallIds: [], areaMm2: 0, anchor: rounded(point), ...shown, name };
  return { ...floor, rooms: [...others, fittedTo(layout, space, room)] };
}
