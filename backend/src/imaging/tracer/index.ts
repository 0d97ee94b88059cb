import type { Opening, Wall } from '@planner/plan/model';
import type { TracedPlan } from '@planner/plan/api';
import { ImagingError, type Pixels } from '../types';

export interface Draft {
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  readonly detectedWall: TracedPlan['detectedWall'];
  /** The straightened photo, whose top left corner is the plan's origin. */
  readonly sheet: Pixels;
  readonly mmPerPx: number;
}

export async function tracePlan(_photo: Pixels): Promise<Draft> {
  throw new ImagingError('unreadable_plan', "Couldn't read this plan; try a clearer, straight-on photo.");
}
