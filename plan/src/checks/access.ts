import { boxAround, distance, indexByBox, nearest } from '../geometry';
import { labelPoint, type Space, spaceAt } from '../layout';
import type { Point } from '../model';
import { nearestFreePoint, type Obstacles } from '../walking';
import { type Entrance, freeFloorOf } from './entrance';
import { type ReachedPlace, type Route, routesFrom } from './routes';

/** A stair's top or a tapped point may have something standing on it. */
const startOf = (obstacles: Obstacles, { point, threshold }: Entrance): Point =>
  threshold ? point : nearestFreePoint(obstacles, point);

/** The widest way from an entrance into each room that has one. It ends where the room is most open. */
export function routesToRooms(obstacles: Obstacles, entrance: Entrance): ReadonlyMap<Space, Route> {
  const { layout, rings } = obstacles;
  const places = routesFrom(freeFloorOf(layout, rings, entrance), startOf(obstacles, entrance)).places();
  const best = new Map<Space, ReachedPlace>();
  for (const place of places) {
    const space = place.isOpen ? spaceAt(layout, place) : undefined;
    const known = space && best.get(space);
    if (space && (!known || place.radiusMm > known.radiusMm + 1)) best.set(space, place);
  }
  // A recess only opens out toward the next room, so the way into it ends at its middle.
  const placesNear = indexByBox(places, (place) => boxAround([place], place.radiusMm));
  for (const space of layout.spaces.filter((each) => !best.has(each))) {
    const middle = labelPoint(space);
    const covering = placesNear(boxAround([middle])).filter((place) => distance(place, middle) < place.radiusMm);
    const place = nearest(covering, (each) => distance(each, middle));
    if (place) best.set(space, place);
  }
  return new Map([...best].map(([space, place]) => [space, place.route()]));
}
