import { boxAround, centreOfBox, rounded } from '../geometry';
import {
  type Floor,
  hasSettings,
  isRefusal,
  MAX_PARTS_PER_FLOOR,
  type Outcome,
  type Point,
  readName,
  refuse,
  type Room,
  WALL_THICKNESS_MM,
} from '../model';
import { layoutOf } from './derive';
import { spaceContains } from './enclosedSpaces';
import { memoize } from './memoize';
import { isIndoors, labelPoint, spaceAt, spacesNear } from './queries';
import { areSameWalls, matchRooms, wallIdsOf } from './roomMatching';
import type { Layout, Space } from './types';

export const NOT_CLOSED = 'Room outline is not closed.';

const TINT_COUNT = 4;

/** What the user chose for a room, as against what is derived. */
export type RoomSettings = Partial<Omit<Room, 'id' | 'tint' | 'wallIds' | 'areaMm2' | 'anchor'>>;

function anchorIn(space: Space, old?: Point): Point {
  if (old && spaceContains(space, old)) return old;
  const middle = rounded(centreOfBox(boxAround(space.outline)));
  return spaceContains(space, middle) ? middle : rounded(labelPoint(space));
}

/** The colour that fewest of the rooms beside it have. Rooms that stand apart take the colours in turn. */
function freeTint(layout: Layout, space: Space, rooms: ReadonlyMap<Space, Room>, turn: number): number {
  const uses = new Array<number>(TINT_COUNT).fill(0);
  for (const other of spacesNear(layout)(boxAround(space.outline, WALL_THICKNESS_MM.max))) {
    const tint = rooms.get(other)?.tint;
    if (tint !== undefined) uses[tint % TINT_COUNT]++;
  }
  const fewest = Math.min(...uses);
  return [...uses, ...uses].indexOf(fewest, turn % TINT_COUNT) % TINT_COUNT;
}

/** A version 8 UUID made of the anchor, so that a floor that stores no records gives the same ids at every reading. */
function idAt({ x, y }: Point, taken: ReadonlySet<string>, attempt = 0): string {
  const hex = (value: number, digits: number): string => (value >>> 0).toString(16).padStart(digits, '0');
  const id = `${hex(x, 8)}-${hex(attempt, 4)}-8000-8000-${hex(y, 12)}`;
  return taken.has(id) ? idAt({ x, y }, taken, attempt + 1) : id;
}

/** Finding a room's walls is costly, so it waits until the record is stored or has to be matched. */
function withWallIds(layout: Layout, space: Space, room: Room): Room {
  const wallIds = wallIdsOf(layout, space);
  return areSameWalls(room.wallIds, wallIds) ? room : { ...room, wallIds };
}

function withAllWallIds(layout: Layout, rooms: ReadonlyMap<Space, Room>): Map<Space, Room> {
  const records = new Map<Space, Room>();
  rooms.forEach((room, space) => records.set(space, withWallIds(layout, space, room)));
  return records;
}

function byId(rooms: ReadonlyMap<Space, Room>): Map<string, Room> {
  const records = new Map<string, Room>();
  rooms.forEach((room) => records.set(room.id, room));
  return records;
}

/** A record for every space: its stored one brought up to date, or a new one. */
function roomsFor(layout: Layout, stored: readonly Room[]): ReadonlyMap<Space, Room> {
  const rooms = matchRooms(layout, stored);
  const ids = new Set(stored.map(({ id }) => id));
  layout.spaces.forEach((space, i) => {
    const old = rooms.get(space);
    const anchor = anchorIn(space, old?.anchor);
    const areaMm2 = Math.round(space.areaMm2);
    const tint = old?.tint ?? freeTint(layout, space, rooms, i);
    if (old?.anchor === anchor && old.tint === tint && old.areaMm2 === areaMm2) return;
    const id = old?.id ?? idAt(anchor, ids);
    rooms.set(space, { wallIds: [], ...old, id, tint, areaMm2, anchor });
  });
  return rooms;
}

// Keyed by the spaces and the records, so that an edit to furniture or a door matches nothing again.
const known = memoize((_: Layout['spaces']) => new WeakMap<readonly Room[], ReadonlyMap<Space, Room>>());
/** The lists of records that are complete and up to date for these spaces. */
const settledRecords = memoize((_: Layout['spaces']) => new WeakSet<readonly Room[]>());

function roomsOf(layout: Layout, stored = layout.floor.rooms): ReadonlyMap<Space, Room> {
  let rooms = known(layout.spaces).get(stored);
  if (!rooms) known(layout.spaces).set(stored, (rooms = roomsFor(layout, stored)));
  return rooms;
}

export const roomsBySpace = (layout: Layout): ReadonlyMap<Space, Room> => roomsOf(layout);

/** Every space of the layout has one. Its `id` is the room's identity. */
export const roomOf = (layout: Layout, space: Space): Room | undefined => roomsOf(layout).get(space);

const anyHasSettings = memoize((stored: readonly Room[]) => stored.some(hasSettings));

/** What was chosen for a room. On a floor where nothing was, this is known without matching any room. */
export const roomSettingsOf = (layout: Layout, space: Space): RoomSettings | undefined =>
  anyHasSettings(layout.floor.rooms) ? roomOf(layout, space) : undefined;

const spacesById = memoize(
  (rooms: ReadonlyMap<Space, Room>) => new Map([...rooms].map(([space, { id }]) => [id, space])),
);

export const spaceOfRoom = (layout: Layout, roomId: string): Space | undefined =>
  spacesById(roomsOf(layout)).get(roomId);

/** The edited floor's records, with those that the floor before it had derived and not yet stored. */
const recordsAfter = memoize((before: Layout) =>
  memoize((stored: readonly Room[]): readonly Room[] => {
    if (settledRecords(before.spaces).has(before.floor.rooms)) return stored;
    const storedBefore = new Set(before.floor.rooms.map(({ id, tint }) => tint !== undefined && id));
    const derived = byId(withAllWallIds(before, roomsOf(before)));
    if ([...derived.keys()].every((id) => storedBefore.has(id))) return stored;
    const records = new Map([...derived].filter(([id]) => !storedBefore.has(id)));
    for (const room of stored) records.set(room.id, { tint: derived.get(room.id)?.tint, ...room });
    return [...records.values()];
  }),
);

/** The same room after an edit, if it is still there. */
export function spaceAfter(before: Layout, after: Layout, space: Space): Space | undefined {
  const room = roomOf(before, space);
  return room && spacesById(roomsOf(after, recordsAfter(before)(after.floor.rooms))).get(room.id);
}

/** Past the limit, a room that holds nothing of the user's goes without a record. */
function withinLimit(rooms: readonly Room[]): Room[] {
  let spare = MAX_PARTS_PER_FLOOR - rooms.filter(hasSettings).length;
  return rooms.filter((room) => hasSettings(room) || spare-- > 0);
}

/**
 * The floor as it is stored after an edit: its walls' sides settled, and a record for each room. A room that stands open
 * keeps its record until it is closed again. One that has merged into another loses it.
 */
export function settled(floor: Floor, before?: Floor): Floor {
  const earlier = before && layoutOf(before);
  const layout = layoutOf(floor);
  if (settledRecords(layout.spaces).has(floor.rooms)) return layout.floor;
  const stored = earlier ? recordsAfter(earlier)(floor.rooms) : floor.rooms;
  const records = withAllWallIds(layout, roomsOf(layout, stored));
  const current = byId(records);
  const all: Room[] = [];
  stored.forEach((old) => {
    const room = current.get(old.id);
    current.delete(old.id);
    if (room || (hasSettings(old) && !(old.anchor && isIndoors(layout, old.anchor)))) all.push(room ?? old);
  });
  current.forEach((room) => all.push(room));
  const kept = all.length > MAX_PARTS_PER_FLOOR ? withinLimit(all) : all;
  const isSame = kept.length === floor.rooms.length && kept.every((room, i) => room === floor.rooms[i]);
  const rooms = isSame ? floor.rooms : kept;
  if (kept === all) {
    known(layout.spaces).set(rooms, records);
    settledRecords(layout.spaces).add(rooms);
  }
  return isSame ? layout.floor : { ...layout.floor, rooms };
}

/** Changes the settings of the room round a point. One that is given as undefined is taken away. */
export function updateRoom(floor: Floor, point: Point, settings: RoomSettings): Outcome<Floor> {
  const layout = layoutOf(floor);
  const space = spaceAt(layout, point);
  const old = space && roomOf(layout, space);
  if (!old) return refuse(NOT_CLOSED);
  const changes = Object.entries(settings) as [keyof RoomSettings, unknown][];
  if (changes.every(([key, value]) => old[key] === value)) return floor;
  const room = {
    ...withWallIds(layout, space, old),
    ...settings,
    anchor: hasSettings(old) ? old.anchor : anchorIn(space, rounded(point)),
  };
  for (const [key, value] of changes) if (value === undefined) delete room[key];
  return { ...floor, rooms: [...floor.rooms.filter(({ id }) => id !== room.id), room] };
}

/** Names the room round a point. A blank takes its name away. */
export function nameRoom(floor: Floor, point: Point, typedName: string): Outcome<Floor> {
  const named = readName(typedName);
  return isRefusal(named) ? named : updateRoom(floor, point, named);
}
