import {
  advance,
  boxAround,
  directionAt,
  directionTo,
  distance,
  distanceToRing,
  edgesOf,
  leftOf,
  nearest,
  nearestOnSegment,
} from '../geometry';
import { type Space, spaceAt, spaceContains } from '../layout';
import type { Point } from '../model';
import type { Obstacles } from './obstacles';

/** A walker that leans on a wall is still free, although rounding may have left it a hair too near. */
const LEANING_MM = 0.01;
/** A jump that lands in a room with nowhere to stand tries this many of the nearest. */
const ROOMS_TRIED = 8;

export const isFreePoint = ({ solids, walker }: Obstacles, point: Point, radiusMm = walker.widthMm / 2): boolean =>
  solids.gapMm(point, radiusMm) >= radiusMm - LEANING_MM && !solids.covers(point);

/** The first fitting point on circles that widen from a centre. */
export function searchOutwards(centre: Point, atMostMm: number, fits: (point: Point) => boolean): Point | undefined {
  for (let radiusMm = 10; radiusMm <= atMostMm; radiusMm += Math.max(15, radiusMm * 0.06)) {
    for (let degrees = 90; degrees < 450; degrees += 7.5) {
      const point = advance(centre, directionAt(degrees), radiusMm);
      if (fits(point)) return point;
    }
  }
  return undefined;
}

function nearestThat(
  obstacles: Obstacles,
  point: Point,
  fits: (candidate: Point) => boolean,
  atMostMm: number,
): Point | undefined {
  if (fits(point)) return point;
  const radiusMm = obstacles.walker.widthMm / 2;
  const straightOff = obstacles.solids
    .edgesIn(boxAround([point], 3 * radiusMm))
    .flatMap((edge) => {
      const foot = nearestOnSegment(point, edge);
      return [directionTo(foot, point), leftOf(directionTo(edge.from, edge.to))].map((off) =>
        advance(foot, off, radiusMm),
      );
    })
    .sort((a, b) => distance(a, point) - distance(b, point))
    .find(fits);
  return searchOutwards(point, straightOff ? distance(straightOff, point) - 1 : atMostMm, fits) ?? straightOff;
}

/** Where the walker fits in a room, nearest to a point that may lie outside it. */
export function nearestFreePointIn(obstacles: Obstacles, space: Space, point: Point): Point | undefined {
  const { minX, minY, maxX, maxY } = boxAround(space.outline);
  const onOutline = edgesOf(space.outline).map((edge) => nearestOnSegment(point, edge));
  const start = distanceToRing(point, space.outline) > 0 ? nearest(onOutline, (each) => distance(each, point))! : point;
  const fits = (candidate: Point): boolean => spaceContains(space, candidate) && isFreePoint(obstacles, candidate);
  return nearestThat(obstacles, start, fits, Math.hypot(maxX - minX, maxY - minY));
}

/** The point itself if the walker fits there, or else the nearest where it does, in the same room if there is one. */
export function nearestFreePoint(obstacles: Obstacles, point: Point): Point {
  const space = spaceAt(obstacles.layout, point);
  return (
    (space && nearestFreePointIn(obstacles, space, point)) ??
    // Every plan ends somewhere, so this search does too.
    nearestThat(obstacles, point, (candidate) => isFreePoint(obstacles, candidate), Infinity) ??
    point
  );
}

/** Where the walker fits in the nearest room that has space for it, if any has. */
export function nearestFreePointIndoors(obstacles: Obstacles, point: Point): Point | undefined {
  const here = spaceAt(obstacles.layout, point);
  const byDistance = obstacles.layout.spaces
    .map((space) => ({ space, mm: space === here ? -1 : distanceToRing(point, space.outline) }))
    .sort((a, b) => a.mm - b.mm);
  for (const { space } of byDistance.slice(0, ROOMS_TRIED)) {
    const free = nearestFreePointIn(obstacles, space, point);
    if (free) return free;
  }
  return undefined;
}
