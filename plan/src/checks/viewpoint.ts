import { advance, directionAt, directionTo, distance, distanceToSegment, headingDeg, nearest } from '../geometry';
import { spaceAt } from '../layout';
import type { Point } from '../model';
import { isFreePoint, type Obstacles } from '../walking';
import type { Finding } from './finding';

const VIEWING_MM = 1_800;
const DISTANCES_MM = [2_400, 1_800, 1_400, 1_000, 700];
/** The thing itself may be in a wall, or be a window. */
const SHORT_OF_MM = 150;

/** Where to stand to see a finding: indoors, with no wall between, and on the side that one comes from. */
export function viewpointOf(obstacles: Obstacles, { at, path }: Finding): Point & { readonly headingDeg: number } {
  const approach = path && approachOn(path, at);
  const places = DISTANCES_MM.flatMap((mm) =>
    Array.from({ length: 24 }, (_, i) => advance(at, directionAt(15 * i), mm)),
  ).filter(
    (place) =>
      spaceAt(obstacles.layout, place) &&
      isFreePoint(obstacles, place) &&
      obstacles.walls.reachMm(place, directionTo(place, at)) >= distance(place, at) - SHORT_OF_MM,
  );
  const here = spaceAt(obstacles.layout, at);
  const costOf = (place: Point): number =>
    approach
      ? distance(place, approach)
      : Math.abs(distance(place, at) - VIEWING_MM) +
        (here && spaceAt(obstacles.layout, place) !== here ? VIEWING_MM : 0) -
        obstacles.solids.gapMm(place, VIEWING_MM) / 4;
  const { x, y } = nearest(places, costOf) ?? at;
  return { x, y, headingDeg: headingDeg(directionTo({ x, y }, at)) };
}

/** The point of a path that comes a viewing distance before another. */
function approachOn(path: readonly Point[], at: Point): Point {
  const legs = path.slice(1).map((to, i) => ({ from: path[i], to }));
  let index = legs.indexOf(nearest(legs, (leg) => distanceToSegment(at, leg))!);
  while (index > 0 && distance(legs[index].from, at) < VIEWING_MM) index--;
  return advance(at, directionTo(at, legs[index].from), VIEWING_MM);
}
