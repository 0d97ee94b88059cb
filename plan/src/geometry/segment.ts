import type { Point } from '../model';
import { advance, cross, distance, minus } from './point';

export interface Segment {
  readonly from: Point;
  readonly to: Point;
}

export function nearestOnSegment(point: Point, { from, to }: Segment): Point {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const share = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const within = share < 0 ? 0 : share > 1 ? 1 : share;
  return { x: from.x + dx * within, y: from.y + dy * within };
}

export const distanceToSegment = (point: Point, segment: Segment): number =>
  distance(point, nearestOnSegment(point, segment));

/** Where two endless lines meet, or null if they are parallel. */
export function meetingPoint(a: Point, alongA: Point, b: Point, alongB: Point): Point | null {
  const turn = cross(alongA, alongB);
  return Math.abs(turn) < 1e-9 ? null : advance(a, alongA, cross(minus(b, a), alongB) / turn);
}

/** How far a ray with a unit direction runs before it meets the segment; Infinity for a miss. */
export function rayDistanceMm(origin: Point, direction: Point, { from, to }: Segment): number {
  const along = minus(to, from);
  const offset = minus(from, origin);
  const turn = cross(direction, along);
  const share = cross(offset, direction) / turn;
  const reachMm = cross(offset, along) / turn;
  return share >= 0 && share <= 1 && reachMm >= 0 ? reachMm : Infinity;
}

/** A distance to show where it lies, such as the gap from a sofa to a wall. */
export interface Dimension extends Segment {
  readonly lengthMm: number;
  /** It runs along a face, with air to its left, and is drawn a little way out from it. */
  readonly alongWall?: boolean;
  /** It was typed, and is not merely what the plan comes to. */
  readonly isMeasured?: boolean;
  /** It is shown in millimetres or inches, as its field or its sentence has it. */
  readonly isSmall?: boolean;
  /** The field in which it can be changed. */
  readonly fieldKey?: string;
}
