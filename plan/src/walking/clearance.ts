import { directionAt, rayDistanceMm } from '../geometry';
import type { HomeObstacles } from './homeObstacles';
import type { Pose } from './position';
import { footingOf } from './step';

/** The clear floor through the walker's eye, up to walls and furniture. Infinity where nothing is in the way. */
export interface Clearance {
  readonly aheadMm: number;
  /** From what is on the left to what is on the right. */
  readonly acrossMm: number;
}

export function clearanceAt(home: HomeObstacles, pose: Pose): Clearance {
  const { solids, walls } = home.onFloor(pose.floorId);
  const footing = footingOf(home, pose);
  const sides = 'stairway' in footing ? footing.stairway.staircase.sides : [];
  function reachMm(byDeg: number): number {
    const direction = directionAt(pose.headingDeg + byDeg);
    // The stair that the walker is on is not in its way.
    const floorMm = ('stairway' in footing ? walls : solids).reachMm(pose, direction);
    return Math.min(floorMm, ...sides.map((side) => rayDistanceMm(pose, direction, side)));
  }
  return { aheadMm: reachMm(0), acrossMm: reachMm(-90) + reachMm(90) };
}
