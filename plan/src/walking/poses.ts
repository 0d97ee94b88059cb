import {
  advance,
  type Box,
  boxAround,
  centreOfBox,
  directionAt,
  directionTo,
  distance,
  headingDeg,
  nearestOnSegment,
} from '../geometry';
import { boundsOf, type Layout, type Space, spaceAt, spaceContains } from '../layout';
import type { Point } from '../model';
import { type Obstacles, WALKER_RADIUS_MM } from './obstacles';
import type { Pose } from './walker';

/** A walker that leans on a wall is still free, although rounding may have left it a hair too near. */
const LEANING_MM = 0.01;
const ELBOW_ROOM_MM = 650;
const STANDING_BACK_MM = 1_500;
/** From this far, a lone wall fills the view without hiding its ends. */
const VIEWING_DISTANCE_MM = 3_500;
const SAMPLES_PER_SIDE = 16;

export const isFreePoint = ({ wallsAndItems }: Obstacles, point: Point, radiusMm = WALKER_RADIUS_MM): boolean =>
  wallsAndItems.gapMm(point, radiusMm) >= radiusMm - LEANING_MM && !wallsAndItems.covers(point);

/** The first fitting point on circles that widen from a centre. */
function searchOutwards(centre: Point, atMostMm: number, fits: (point: Point) => boolean): Point | undefined {
  for (let radiusMm = 10; radiusMm <= atMostMm; radiusMm += Math.max(15, radiusMm * 0.06)) {
    for (let degrees = 90; degrees < 450; degrees += 7.5) {
      const point = advance(centre, directionAt(degrees), radiusMm);
      if (fits(point)) return point;
    }
  }
  return undefined;
}

/** The point itself if the walker fits there, or else the nearest where it does, in the same room if there is one. */
export function nearestFreePoint(obstacles: Obstacles, point: Point): Point {
  const isFree = (spot: Point): boolean => isFreePoint(obstacles, spot);
  if (isFree(point)) return point;

  const straightOff = obstacles
    .edgesNear(point)
    .map((edge) => nearestOnSegment(point, edge))
    .flatMap((nearest) => [1, -1].map((side) => advance(nearest, directionTo(nearest, point), side * WALKER_RADIUS_MM)))
    .sort((a, b) => distance(a, point) - distance(b, point));
  const nearestThat = (fits: (spot: Point) => boolean, atMostMm: number): Point | undefined => {
    const exact = straightOff.find(fits);
    return searchOutwards(point, exact ? distance(exact, point) - 1 : atMostMm, fits) ?? exact;
  };

  const space = spaceAt(obstacles.layout, point);
  if (space) {
    const { minX, minY, maxX, maxY } = boxAround(space.outline);
    const inRoom = nearestThat(
      (spot) => spaceContains(space, spot) && isFree(spot),
      Math.hypot(maxX - minX, maxY - minY),
    );
    if (inRoom) return inRoom;
  }
  // Every plan ends somewhere, so this search does too.
  return nearestThat(isFree, Infinity) ?? point;
}

/** The box round a floor's walls and furniture; a room's worth of ground for an empty one. */
export const extentOf = (layout: Layout): Box => boundsOf(layout) ?? boxAround([{ x: 0, y: 0 }], 2_000);

function longestViewDeg({ wallsAndLeaves }: Obstacles, eye: Point): number {
  const stepDeg = 5;
  const reachesMm = Array.from({ length: 360 / stepDeg }, (_, i) =>
    wallsAndLeaves.reachMm(eye, directionAt(i * stepDeg)),
  ).map(
    // A view out of an open door shows nothing of the home.
    (mm) => (mm === Infinity ? 0 : mm),
  );
  // Each ray counts with its neighbours, so that a chink between two jambs is not taken for a view.
  const viewsMm = reachesMm.map((mm, i) => mm + reachesMm.at(i - 1)! + reachesMm[(i + 1) % reachesMm.length]);
  return viewsMm.indexOf(Math.max(...viewsMm)) * stepDeg;
}

/** The spot in a room that is furthest from walls and furniture, if the walker fits anywhere in it. */
function roomiestSpot(obstacles: Obstacles, space: Space): Point | undefined {
  const { minX, minY, maxX, maxY } = boxAround(space.outline);
  let best: Point | undefined;
  let bestGapMm = 0;
  const weigh = (point: Point): void => {
    if (!spaceContains(space, point) || !isFreePoint(obstacles, point)) return;
    const gapMm = obstacles.wallsAndItems.gapMm(point, VIEWING_DISTANCE_MM);
    if (gapMm > bestGapMm) [best, bestGapMm] = [point, gapMm];
  };
  // The finer pass finds a corridor or a gap between wardrobes that the first one steps over.
  for (const samples of [SAMPLES_PER_SIDE, SAMPLES_PER_SIDE * 4]) {
    for (let i = 1; i < samples; i++) {
      for (let j = 1; j < samples; j++) {
        weigh({ x: minX + ((maxX - minX) * i) / samples, y: minY + ((maxY - minY) * j) / samples });
      }
    }
    if (best) break;
  }
  return best;
}

/** Faces the longest view and backs away from it a little, since a phone held upright shows a narrow slice. */
function takingInTheView(obstacles: Obstacles, space: Space, middle: Point): Pose {
  const back = directionAt(longestViewDeg(obstacles, middle) + 180);
  let spot = middle;
  while (distance(spot, middle) < STANDING_BACK_MM) {
    const further = advance(spot, back, 100);
    if (!spaceContains(space, further) || !isFreePoint(obstacles, further, ELBOW_ROOM_MM)) break;
    spot = further;
  }
  return { ...spot, headingDeg: longestViewDeg(obstacles, spot) };
}

/** In the largest room that has space to stand. With no such room, far enough from what is drawn to see it. */
export function startPose(obstacles: Obstacles): Pose {
  const { layout } = obstacles;
  for (const space of [...layout.spaces].sort((a, b) => b.areaMm2 - a.areaMm2)) {
    const middle = roomiestSpot(obstacles, space);
    if (middle) return takingInTheView(obstacles, space, middle);
  }
  const centre = centreOfBox(extentOf(layout));
  if (isFreePoint(obstacles, centre, ELBOW_ROOM_MM))
    return { ...centre, headingDeg: longestViewDeg(obstacles, centre) };
  const spot =
    searchOutwards(centre, Infinity, (point) => isFreePoint(obstacles, point, VIEWING_DISTANCE_MM)) ?? centre;
  return { ...spot, headingDeg: headingDeg(directionTo(spot, centre)) };
}

/** Where a walk begins: where the last one ended, moved out of whatever stands there now. */
export const resumePose = (obstacles: Obstacles, last: Pose | undefined): Pose =>
  last ? { ...last, ...nearestFreePoint(obstacles, last) } : startPose(obstacles);

/** Where a jump to a point lands: on free floor, and turned away from a wall that would fill the view. */
export function landingPose(obstacles: Obstacles, wanted: Pose): Pose {
  const { x, y } = nearestFreePoint(obstacles, wanted);
  const isFacingWall = obstacles.wallsAndLeaves.reachMm({ x, y }, directionAt(wanted.headingDeg)) < STANDING_BACK_MM;
  return { x, y, headingDeg: isFacingWall ? longestViewDeg(obstacles, { x, y }) : wanted.headingDeg };
}
