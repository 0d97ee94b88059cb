import { belongsOnWall, catalogItem, type Category } from '../catalogue';
import { turnedTo } from '../edits';
import {
  advance,
  directionTo,
  distance,
  distanceToRing,
  edgesOf,
  itemOutline,
  openingOutline,
  overlap,
  rounded,
} from '../geometry';
import { cutsOf, labelPoint, type Space, spaceAt } from '../layout';
import type { PlacedItem, Point } from '../model';
import type { Storey } from '../storeys';
import { heightsOf } from './clashes';
import { storeyClashOf } from './headroomClashes';
import { hungOn, hungOnNearestWall } from './onWalls';

const ROOMS_SEARCHED = 6;
const SEARCH_STEP_MM = 250;
const SEARCH_STEPS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
const BEFORE_OPENING_MM = 50;
/** Floor that is left clear on both sides of a door. */
const BEFORE_DOOR_MM = 600;
const BACKS_TO_WALL: readonly Category[] = ['beds', 'storage', 'kitchen', 'fittings'];

const nearestFirst = (places: PlacedItem[], centre: Point): PlacedItem[] =>
  places.sort((a, b) => distance(a, centre) - distance(b, centre));

/** Round a point, lying either way. */
function placesOnFloor({ layout }: Storey, item: PlacedItem, room: Space | undefined, centre: Point): PlacedItem[] {
  const { x, y } = rounded(centre);
  const grid = SEARCH_STEPS.flatMap((column) =>
    SEARCH_STEPS.map((row) => ({ ...item, x: x + column * SEARCH_STEP_MM, y: y + row * SEARCH_STEP_MM })),
  );
  const places = nearestFirst(
    grid.filter((place) => spaceAt(layout, place) === room),
    centre,
  );
  return [...places, ...places.map((place) => turnedTo(place, 90))];
}

/** Along a room's walls, but not across a door or a window. */
function placesOnWalls({ layout }: Storey, item: PlacedItem, room: Space, centre: Point): PlacedItem[] {
  const [bottomMm, topMm] = heightsOf(item);
  const openings = cutsOf(layout)
    .filter(({ opening: { sillMm, heightMm } }) => sillMm < topMm && sillMm + heightMm > bottomMm)
    .map(({ frame, opening }) =>
      openingOutline(
        frame,
        opening,
        opening.type === 'window' || belongsOnWall(item) ? BEFORE_OPENING_MM : BEFORE_DOOR_MM,
      ),
    );
  const places = edgesOf((room.whole ?? room).outline).flatMap((face) =>
    Array.from({ length: Math.ceil(distance(face.from, face.to) / SEARCH_STEP_MM) }, (_, i) =>
      hungOn(face, { ...item, ...advance(face.from, directionTo(face.from, face.to), i * SEARCH_STEP_MM) }),
    ),
  );
  return nearestFirst(places, centre).filter(
    (place) => !openings.some((opening) => overlap(itemOutline(place), opening)),
  );
}

/** Likeliest first. Units fill a room from its corners, and a bed has its head to the middle of a wall. */
function placesIn(storey: Storey, item: PlacedItem, room: Space, middle: Point): PlacedItem[] {
  if (belongsOnWall(item)) return placesOnWalls(storey, item, room, middle);
  const centre = labelPoint(room);
  const category = catalogItem(item.catalogId)?.category;
  const byWalls = category && BACKS_TO_WALL.includes(category) ? placesOnWalls(storey, item, room, centre) : [];
  return [...(category === 'beds' ? byWalls : byWalls.reverse()), ...placesOnFloor(storey, item, room, centre)];
}

/** Where a new item fits: in the room that is in view, or else in the nearest one that has space for it. */
export function itemInFreeSpot(storey: Storey, item: PlacedItem, middle: Point): PlacedItem {
  const { layout } = storey;
  const fits = (place: PlacedItem): boolean => !storeyClashOf(storey, place);
  const inView = spaceAt(layout, middle);
  const awayMm = (room: Space): number => (room === inView ? -1 : distanceToRing(middle, room.outline));
  const rooms = [...layout.spaces].sort((a, b) => awayMm(a) - awayMm(b)).slice(0, ROOMS_SEARCHED);
  for (const room of rooms) {
    const place = placesIn(storey, item, room, middle).find(fits);
    if (place) return place;
  }
  const anywhere = { ...item, ...rounded(rooms[0] ? labelPoint(rooms[0]) : middle) };
  if (belongsOnWall(item)) return hungOnNearestWall(layout, anywhere);
  return (rooms[0] ? undefined : placesOnFloor(storey, item, undefined, middle).find(fits)) ?? anywhere;
}
