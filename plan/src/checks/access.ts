import { type Space, spaceAt } from '../layout';
import type { Point } from '../model';
import { nearestFreePoint, type Obstacles } from '../walking';
import { type Entrance, freeFloorOf } from './entrance';
import { type Route, routesFrom } from './routes';

/** A stair's top or a tapped point may have something standing on it. */
const startOf = (obstacles: Obstacles, { point, threshold }: Entrance): Point =>
  threshold ? point : nearestFreePoint(obstacles, point);

/** The widest way from an entrance into each room that has one. It ends where the room is most open. */
export function routesToRooms(obstacles: Obstacles, entrance: Entrance): ReadonlyMap<Space, Route> {
  const { layout, rings } = obstacles;
  const places = routesFrom(freeFloorOf(layout, rings, entrance), startOf(obstacles, entrance)).openPlaces();
  const best = new Map<Space, (typeof places)[number]>();
  for (const place of places) {
    const space = spaceAt(layout, place);
    const known = space && best.get(space);
    if (space && (!known || place.radiusMm > known.radiusMm + 1)) best.set(space, place);
  }
  return new Map([...best].map(([space, place]) => [space, place.route()]));
}
