import { advance, cross, distance, dot } from '../geometry';
import type { Point } from '../model';

const ROUNDING_MM = 1e-6;

/** An edge within reach: the unit direction towards it, and how far a body may still go that way. */
export interface Contact {
  readonly towards: Point;
  readonly freeMm: number;
}

/**
 * The move nearest to the wanted one that breaks no limit: the wanted one, a slide along one limit, or the corner of
 * two; none if they leave no room. Solving for all limits at once is what keeps a sharp corner from pushing a body to
 * and fro.
 */
export function allowedMove(wanted: Point, limits: readonly Contact[]): Point | undefined {
  const isAllowed = (move: Point): boolean =>
    limits.every(({ towards, freeMm }) => dot(move, towards) <= freeMm + ROUNDING_MM);
  if (isAllowed(wanted)) return wanted;

  let best: Point | undefined;
  const consider = (move: Point): void => {
    if ((!best || distance(move, wanted) < distance(best, wanted)) && isAllowed(move)) best = move;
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
