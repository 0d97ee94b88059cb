import {
  advance,
  type Box,
  boxAround,
  centreOfBox,
  directionAt,
  directionTo,
  distance,
  headingDeg,
  ringContains,
} from '../geometry';
import { boundsOf, type Layout, roomOf, type Space, spaceAt, spaceContains, spaceOfRoom } from '../layout';
import type { Point } from '../model';
import {
  isFreePoint,
  nearestFreePoint,
  nearestFreePointIn,
  nearestFreePointIndoors,
  searchOutwards,
} from './freePoints';
import type { HomeObstacles } from './homeObstacles';
import { isInDoorway, type Obstacles } from './obstacles';
import { type Pose, positionOn } from './position';
import { footingOf, positionAt } from './step';

const ELBOW_ROOM_MM = 650;
const STANDING_BACK_MM = 1_500;
/** From this far, a lone wall fills the view without hiding its ends. */
const VIEWING_DISTANCE_MM = 3_500;
const SAMPLES_PER_SIDE = 16;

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

const poseAt = (obstacles: Obstacles, point: Point, headingDeg = longestViewDeg(obstacles, point)): Pose => ({
  ...positionOn(obstacles.storey, point),
  headingDeg,
});

/** The point in a room that is furthest from walls and furniture, if the walker fits anywhere in it. */
function roomiestPoint(obstacles: Obstacles, space: Space): Point | undefined {
  const { minX, minY, maxX, maxY } = boxAround(space.outline);
  let best: Point | undefined;
  let bestGapMm = 0;
  const weigh = (point: Point): void => {
    // A short search rules out most points.
    if (!spaceContains(space, point) || obstacles.solids.gapMm(point, bestGapMm + 1) <= bestGapMm) return;
    if (!isFreePoint(obstacles, point)) return;
    const gapMm = obstacles.solids.gapMm(point, VIEWING_DISTANCE_MM);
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
  let point = middle;
  while (distance(point, middle) < STANDING_BACK_MM) {
    const further = advance(point, back, 100);
    if (!spaceContains(space, further) || !isFreePoint(obstacles, further, ELBOW_ROOM_MM)) break;
    point = further;
  }
  return poseAt(obstacles, point);
}

/** In the largest room that has space to stand. With no such room, far enough from what is drawn to see it. */
export function startPose(obstacles: Obstacles): Pose {
  const { layout } = obstacles;
  for (const space of [...layout.spaces].sort((a, b) => b.areaMm2 - a.areaMm2)) {
    const middle = roomiestPoint(obstacles, space);
    if (middle) return takingInTheView(obstacles, space, middle);
  }
  const centre = centreOfBox(extentOf(layout));
  if (isFreePoint(obstacles, centre, ELBOW_ROOM_MM)) return poseAt(obstacles, centre);
  const point =
    searchOutwards(centre, 10 * VIEWING_DISTANCE_MM, (each) => isFreePoint(obstacles, each, VIEWING_DISTANCE_MM)) ??
    nearestFreePoint(obstacles, centre);
  return poseAt(obstacles, point, headingDeg(directionTo(point, centre)));
}

/** A pose with what is needed to take it up again after the plan has changed. */
export interface RememberedPose extends Pose {
  readonly roomId?: string;
  readonly isOutdoors: boolean;
}

export function rememberedPose(home: HomeObstacles, pose: Pose): RememberedPose {
  const { layout } = home.onFloor(pose.floorId);
  const space = spaceAt(layout, pose);
  const isOutdoors = !space && !pose.tread && !isInDoorway(layout, pose);
  return { ...pose, roomId: space && roomOf(layout, space)?.id, isOutdoors };
}

/** Where a walk goes on: in the room that it was left in, clear of whatever stands there now. */
export function resumePose(home: HomeObstacles, last: RememberedPose): Pose {
  const footing = footingOf(home, last);
  if ('stairway' in footing && ringContains(footing.stairway.staircase.treads[footing.index].outline, last)) {
    return { ...positionAt(footing, last), headingDeg: last.headingDeg };
  }
  const obstacles = home.onFloor(last.floorId);
  const space = last.roomId === undefined ? undefined : spaceOfRoom(obstacles.layout, last.roomId);
  const staysPut = last.isOutdoors || (!space && isInDoorway(obstacles.layout, last) && isFreePoint(obstacles, last));
  const indoors = staysPut
    ? undefined
    : ((space && nearestFreePointIn(obstacles, space, last)) ?? nearestFreePointIndoors(obstacles, last));
  return poseAt(obstacles, indoors ?? nearestFreePoint(obstacles, last), last.headingDeg);
}

/** Where a jump to a point lands: indoors, on free floor, and turned away from a wall that would fill the view. */
export function landingPose(obstacles: Obstacles, wanted: Point, wantedDeg: number): Pose {
  const point = nearestFreePointIndoors(obstacles, wanted) ?? nearestFreePoint(obstacles, wanted);
  const isFacingWall = obstacles.wallsAndLeaves.reachMm(point, directionAt(wantedDeg)) < STANDING_BACK_MM;
  return poseAt(obstacles, point, isFacingWall ? undefined : wantedDeg);
}
