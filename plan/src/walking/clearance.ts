import { directionAt } from '../geometry';
import type { Obstacles } from './obstacles';
import type { Pose } from './walker';

/** The clear floor through the walker's eye, up to walls and furniture. Infinity where nothing is in the way. */
export interface Clearance {
  readonly aheadMm: number;
  /** From what is on the left to what is on the right. */
  readonly acrossMm: number;
}

export function clearanceAt({ wallsAndItems }: Obstacles, pose: Pose): Clearance {
  const reachMm = (byDeg: number): number => wallsAndItems.reachMm(pose, directionAt(pose.headingDeg + byDeg));
  return { aheadMm: reachMm(0), acrossMm: reachMm(-90) + reachMm(90) };
}
