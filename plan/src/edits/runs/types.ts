import type { Segment } from '../../geometry';
import type { Floor, Point, Side, Wall } from '../../model';

/** One wall of a run, as it was typed. */
export interface TypedWall {
  readonly direction: Point;
  readonly lengthMm: number;
  /** The corner with the wall before, if that was typed as an angle or as a diagonal. */
  readonly cornerDeg?: number;
  readonly diagonalMm?: number;
  readonly isBaySide?: boolean;
  readonly heightMm?: number;
}

/** A bay that is being added to a finished room. It is measured from inside, so it starts on the wall's inner face. */
export interface Bay {
  readonly from: Point;
  readonly outward: Point;
  readonly body: Side;
  readonly thicknessMm: number;
}

/** One wall of a run, with the stretch of it that was measured. */
export interface Leg extends Segment {
  readonly wall: Wall;
  /** Absent if it was dragged. The leg is longer or shorter than this if it was fitted to close the run. */
  readonly typed?: TypedWall;
  /** It ran along a wall that was there already, so `wall` is only its line and is not on the floor. */
  readonly isShared?: boolean;
  readonly bay?: Bay;
}

/** Walls that are added one after another. Each state keeps the one before, so that closing can redo the last few. */
export interface WallRun {
  /** With the walls so far as they were drawn, before any solving. */
  readonly floor: Floor;
  /** Where the next wall starts. */
  readonly at: Point;
  readonly legs: readonly Leg[];
  readonly previous?: WallRun;
  /** The last leg closed a room, a loop or a pier. */
  readonly isClosed?: boolean;
}

/** By how much a run of typed walls fails to meet what it was aimed at. */
export interface ClosingError {
  readonly kind: 'start' | 'corner' | 'short' | 'past';
  readonly gapMm: number;
  readonly target: Point;
  /** The gap could also be walls that are still to come. */
  readonly isDoubtful?: boolean;
}
