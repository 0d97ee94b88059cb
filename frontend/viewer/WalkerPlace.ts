import * as walking from '@planner/plan/walking';

/** Keeps the walker's place through an edit, a spell in Orbit, or a trip to the Editor. */
export class WalkerPlace {
  /** Until the user has moved, no place is kept, so that a plan that was only glanced at still gets its best start. */
  isChosen = false;

  constructor(public remembered?: walking.RememberedPose) {}

  /** Notes the walker's room. `home` must be the plan as it was walked in. */
  remember(home: walking.HomeObstacles, pose: walking.Pose): void {
    if (!this.isChosen) return;
    const remembered = walking.rememberedPose(home, pose);
    // Someone who walked round their first loose walls should not be shut out of the finished room.
    const hasRooms = home.onFloor(pose.floorId).layout.spaces.length > 0;
    this.remembered = { ...remembered, isOutdoors: remembered.isOutdoors && hasRooms };
  }

  /** Free floor near where it was, or the best start if it has not been on this floor. */
  resume(home: walking.HomeObstacles, floorId: string): walking.Pose {
    const last = this.remembered?.floorId === floorId ? this.remembered : undefined;
    this.isChosen = last !== undefined;
    return last ? walking.resumePose(home, last) : walking.startPose(home.onFloor(floorId));
  }
}
