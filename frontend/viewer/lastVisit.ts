import { type Layout, spaceAt } from '@planner/plan/layout';
import type { Pose } from '@planner/plan/walking';

export type Mode = 'orbit' | 'walk';

interface Place {
  readonly mode: Mode;
  /** Absent until the user has moved, so that a plan that was only glanced at still gets its best start. */
  readonly pose?: Pose;
  readonly hadRooms: boolean;
}

/** Where each floor was left, for as long as the app runs. */
const places = new Map<string, Place>();

export function leavePlace(key: string, layout: Layout, mode: Mode, pose: Pose | undefined): void {
  places.set(key, { mode, pose, hadRooms: layout.spaces.length > 0 });
}

export function lastPlace(key: string, layout: Layout): Partial<Place> {
  const place = places.get(key);
  // Someone who walked round their first loose walls should not find themselves shut out of the finished room.
  const isShutOut = place?.pose && !place.hadRooms && layout.spaces.length > 0 && !spaceAt(layout, place.pose);
  return isShutOut ? { mode: place.mode } : { ...place };
}
