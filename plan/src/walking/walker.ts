import { advance, cross, directionTo, distance, dot, magnitude, nearestOnSegment, plus, times } from '../geometry';
import type { Point } from '../model';
import { type Obstacles, WALKER_RADIUS_MM } from './obstacles';

export const WALK_SPEED_MM_PER_S = 1_400;

/** A frame is walked in strides no longer than this, so that the path round a jamb is the same at any frame rate. */
const STRIDE_MM = 6;
const ROUNDING_MM = 1e-6;

/** Where the walker stands, and the way it faces: clockwise from +x. */
export interface Pose extends Point {
  readonly headingDeg: number;
}

export interface WalkStep extends Point {
  /** Whether something held the walker back or turned it aside. */
  readonly touching: boolean;
}

/** An edge within reach: the unit direction towards it, and how far the walker may still go that way. */
interface Limit {
  readonly towards: Point;
  readonly freeMm: number;
}

function limitsAt(obstacles: Obstacles, position: Point): Limit[] {
  const limits: Limit[] = [];
  for (const edge of obstacles.edgesNear(position)) {
    const nearest = nearestOnSegment(position, edge);
    const freeMm = distance(position, nearest) - WALKER_RADIUS_MM;
    if (freeMm < STRIDE_MM) limits.push({ towards: directionTo(position, nearest), freeMm: Math.max(0, freeMm) });
  }
  return limits;
}

/**
 * The move nearest to the wanted one that breaks no limit: the wanted one, a slide along one limit, or the crotch of
 * two. Solving for all limits at once is what keeps a sharp corner from pushing the walker to and fro.
 */
function allowedMove(wanted: Point, limits: readonly Limit[]): Point {
  const isAllowed = (move: Point): boolean =>
    limits.every(({ towards, freeMm }) => dot(move, towards) <= freeMm + ROUNDING_MM);
  if (isAllowed(wanted)) return wanted;

  let best: Point = { x: 0, y: 0 };
  const consider = (move: Point): void => {
    if (distance(move, wanted) < distance(best, wanted) && isAllowed(move)) best = move;
  };
  limits.forEach((a, i) => {
    consider(advance(wanted, a.towards, a.freeMm - dot(wanted, a.towards)));
    for (const b of limits.slice(0, i)) {
      const turn = cross(a.towards, b.towards);
      if (Math.abs(turn) < ROUNDING_MM) continue;
      consider({
        x: (a.freeMm * b.towards.y - b.freeMm * a.towards.y) / turn,
        y: (b.freeMm * a.towards.x - a.freeMm * b.towards.x) / turn,
      });
    }
  });
  return best;
}

/** Walks for a while with the stick, which is in plan axes, held still. A stick longer than 1 counts as 1. */
export function stepWalker(obstacles: Obstacles, from: Point, stick: Point, seconds: number): WalkStep {
  const move = times(stick, (WALK_SPEED_MM_PER_S * seconds) / Math.max(1, magnitude(stick)));
  const strides = Math.ceil(magnitude(move) / STRIDE_MM);
  const stride = times(move, 1 / strides);
  let position = from;
  let touching = false;
  for (let done = 0; done < strides; done++) {
    const allowed = allowedMove(stride, limitsAt(obstacles, position));
    touching ||= allowed !== stride;
    if (touching && magnitude(allowed) < ROUNDING_MM) break;
    position = plus(position, allowed);
  }
  return { x: position.x, y: position.y, touching };
}
