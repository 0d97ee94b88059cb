import type { RememberedPose } from '@planner/plan/walking';
import type { Orbit } from './orbit';

export type ViewMode = 'orbit' | 'walk';

interface LastVisit {
  readonly mode: ViewMode;
  readonly pose?: RememberedPose;
  readonly pitchDeg: number;
  readonly orbit: Pick<Orbit, 'headingDeg' | 'tiltDeg'>;
}

/** How each design was left, for as long as the app runs. */
export const lastVisits = new Map<string, LastVisit>();
