import {
  advance,
  directionAt,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  edgesOf,
  headingDeg,
  leftOf,
  midpoint,
  minus,
  nearest,
  type Segment,
} from '../geometry';
import { spaceAt } from '../layout';
import type { Point } from '../model';
import { isFreePoint, type Obstacles } from '../walking';
import type { Finding } from './finding';

export interface StandingPoint extends Point {
  readonly floorId: string;
  readonly headingDeg: number;
}

const VIEWING_MM = 1_800;
const DISTANCES_MM = [2_400, 1_800, 1_400, 1_000, 800, 600];
/** The thing itself may be in a wall, or be a window. */
const SHORT_OF_MM = 150;

/** Square before a gap, on the side that a path comes from. */
function approachTo({ from, to }: Segment, path: readonly Point[]): Point {
  const middle = midpoint(from, to);
  const across = leftOf(directionTo(from, to));
  const leg = nearest(edgesOf(path).slice(0, -1), (each) => distanceToSegment(middle, each))!;
  return advance(middle, across, dot(minus(leg.to, leg.from), across) > 0 ? -VIEWING_MM : VIEWING_MM);
}

/** Where to stand to see a finding: indoors, with no wall between, and on the side that one comes from. */
export function viewpointOf(obstacles: Obstacles, { at, path, dimension, floorId }: Finding): StandingPoint {
  const approach = path && dimension && approachTo(dimension, path);
  const places = DISTANCES_MM.flatMap((mm) =>
    Array.from({ length: 24 }, (_, i) => advance(at, directionAt(15 * i), mm)),
  ).filter(
    (place) =>
      spaceAt(obstacles.layout, place) &&
      isFreePoint(obstacles, place) &&
      obstacles.walls.reachMm(place, directionTo(place, at)) >= distance(place, at) - SHORT_OF_MM,
  );
  const room = spaceAt(obstacles.layout, approach ? advance(at, directionTo(at, approach), 3 * SHORT_OF_MM) : at);
  const costOf = (place: Point): number =>
    (room && spaceAt(obstacles.layout, place) !== room ? VIEWING_MM : 0) +
    (approach
      ? distance(place, approach)
      : Math.abs(distance(place, at) - VIEWING_MM) - obstacles.solids.gapMm(place, VIEWING_MM) / 4);
  const { x, y } = nearest(places, costOf) ?? at;
  return { x, y, floorId, headingDeg: headingDeg(directionTo({ x, y }, at)) };
}
