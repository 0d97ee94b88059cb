import { advance, cross, directionAt, dot, headingDeg, leftOf, times, toDegrees } from '../geometry';
import { ACROSS_SINE } from '../layout';
import { SHARPEST_CORNER_DEG } from '../measuring';
import { type Outcome, type Point, refuse, type Units } from '../model';
import { formatLength } from '../units';

/** A wall that turns by more than about 10° from straight on and from square is a splay or the side of a bay. */
export const isSlanted = (a: Point, b: Point): boolean =>
  Math.min(Math.abs(cross(a, b)), Math.abs(dot(a, b))) > ACROSS_SINE;

/** The first of the candidates that points most nearly the way that is asked for. */
export const nearestTo = (wanted: Point, candidates: readonly Point[]): Point =>
  candidates.reduce((best, next) => (dot(next, wanted) > dot(best, wanted) + 1e-9 ? next : best));

/** The way a wall runs when it makes this angle with the last: 90 is square, and 180 is straight on. */
export function headingAtCorner(last: Point, cornerDeg: number, roughly: Point): Outcome<Point> {
  if (cornerDeg < SHARPEST_CORNER_DEG || cornerDeg > 360 - SHARPEST_CORNER_DEG) {
    return refuse(`A corner must be between ${SHARPEST_CORNER_DEG}° and ${360 - SHARPEST_CORNER_DEG}°.`);
  }
  const turnDeg = Math.abs(180 - cornerDeg);
  return nearestTo(roughly, [directionAt(headingDeg(last) + turnDeg), directionAt(headingDeg(last) - turnDeg)]);
}

/** The angle between two walls, from the tape stretched between their far ends. */
export function cornerFromDiagonal(lastMm: number, nextMm: number, diagonalMm: number, units: Units): Outcome<number> {
  const cosine = (lastMm ** 2 + nextMm ** 2 - diagonalMm ** 2) / (2 * lastMm * nextMm);
  if (Math.abs(cosine) <= 1) return toDegrees(Math.acos(cosine));
  const [least, most] = [Math.abs(lastMm - nextMm), lastMm + nextMm].map((mm) => formatLength(mm, units));
  return refuse(`With these two walls the diagonal must be between ${least} and ${most}.`);
}

/** The step that goes so far parallel to the last wall and so far square to it, as for the side of a bay. */
export function stepAlongAndOut(last: Point, alongMm: number, outMm: number, roughly: Point): Point {
  const along = nearestTo(roughly, [last, times(last, -1)]);
  const out = nearestTo(roughly, [leftOf(last), times(leftOf(last), -1)]);
  return advance(times(along, alongMm), out, outMm);
}
