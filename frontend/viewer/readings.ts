import { type Space, spaceAt } from '@planner/plan/layout';
import type { Units } from '@planner/plan/model';
import { STANDING_HEIGHT_MM } from '@planner/plan/storeys';
import * as walking from '@planner/plan/walking';
import type { ViewMode } from './lastVisit';
import type { WalkController } from './WalkController';

/** What is read off where the walker stands. */
export interface WalkReadings extends walking.Clearance {
  /** The floor that the walker is on, or in Orbit the highest on show. */
  readonly floorId: string;
  readonly space?: Space;
  readonly isOnStair: boolean;
  /** Only where it is low. */
  readonly headroomMm?: number;
  /** What holds the walker back, where that is worth saying. */
  readonly stoppedBy?: string;
}

/** What the controls show as text. It changes a few times a second at most, and never once a frame. */
export interface Readings extends WalkReadings {
  readonly mode: ViewMode;
  readonly walker: walking.Walker;
  readonly isMoving: boolean;
  /** The ends placed so far, or null while the tape is put away. Their heights are above the lowest floor. */
  readonly tape: readonly walking.TapeEnd[] | null;
}

export function walkReadings(
  home: walking.HomeObstacles,
  { pose, isTouching }: WalkController,
  units: Units,
  before: WalkReadings,
): WalkReadings {
  const { floorId } = pose;
  const { layout } = home.onFloor(floorId);
  // A doorway belongs to no room. The last one stays, so that the name does not blink on the way through.
  const keepsRoom = (): boolean => floorId === before.floorId && walking.isInDoorway(layout, pose);
  const headroomMm = Math.round(walking.headroomAt(home.storeys, pose));
  return {
    ...walking.clearanceAt(home, pose),
    floorId,
    space: spaceAt(layout, pose) ?? (keepsRoom() ? before.space : undefined),
    isOnStair: pose.tread !== undefined,
    headroomMm: headroomMm < STANDING_HEIGHT_MM ? headroomMm : undefined,
    stoppedBy: isTouching ? walking.stoppedBy(home, pose, units) : undefined,
  };
}
