import {
  advance,
  boxAround,
  directionTo,
  distance,
  distanceToSegment,
  indexByBox,
  leftOf,
  nearestOnSegment,
  type Ring,
  type Segment,
  signedAreaMm2,
} from '../geometry';
import type { Divider, Point } from '../model';
import { fitsCircle, nest, ringsOf } from './enclosedSpaces';
import { reversed, subtract } from './polygons';
import { JOIN_MM } from './tolerances';
import type { Space } from './types';

/** A room is parted by cutting a strip this far to each side of the divider, which is then closed up again. */
const HALF_STRIP_MM = 0.125;

export const lineOfDivider = ({ x1, y1, x2, y2 }: Divider): Segment => ({
  from: { x: x1, y: y1 },
  to: { x: x2, y: y2 },
});

function overshooting({ from, to }: Segment): Segment {
  const along = directionTo(from, to);
  return { from: advance(from, along, -JOIN_MM - 1), to: advance(to, along, JOIN_MM + 1) };
}

function stripAlong({ from, to }: Segment): Ring {
  const left = leftOf(directionTo(from, to));
  return [
    advance(from, left, HALF_STRIP_MM),
    advance(to, left, HALF_STRIP_MM),
    advance(to, left, -HALF_STRIP_MM),
    advance(from, left, -HALF_STRIP_MM),
  ];
}

/** Puts the strips' edges back on their lines, and drops the slits that loose ends have left. */
function closedUp(ring: Ring, lines: readonly Segment[]): Ring {
  const onLines = (corner: Point): Point =>
    lines.reduce(
      (at, line) => (distanceToSegment(at, line) <= 2 * HALF_STRIP_MM ? nearestOnSegment(at, line) : at),
      corner,
    );
  const points = ring.map(onLines);
  const isNeedless = (at: Point, i: number): boolean => {
    const [before, after] = [points[(i + points.length - 1) % points.length], points[(i + 1) % points.length]];
    return (
      distance(at, after) < HALF_STRIP_MM ||
      Math.abs(signedAreaMm2([before, at, after])) < (HALF_STRIP_MM * distance(before, at)) / 2
    );
  };
  for (let i = points.findIndex(isNeedless); i >= 0 && points.length > 2; i = points.findIndex(isNeedless))
    points.splice(i, 1);
  return points;
}

/** The parts into which the dividers cut each closed space. Their areas add up to the whole. */
export function dividedSpaces(enclosures: readonly Space[], dividers: readonly Divider[]): Space[] {
  const linesNear = indexByBox(dividers.map(lineOfDivider).map(overshooting), ({ from, to }) => boxAround([from, to]));
  return enclosures.flatMap((whole) => {
    const lines = linesNear(boxAround(whole.outline));
    if (lines.length === 0) return [whole];
    const rings = subtract(ringsOf(whole).map(reversed), lines.map(stripAlong))
      .map((ring) => closedUp(reversed(ring), lines))
      .filter((ring) => ring.length > 2);
    const parts = nest(rings).filter((part) => fitsCircle(part, JOIN_MM));
    return parts.length > 1 ? parts.map((part) => ({ ...part, whole })) : [whole];
  });
}
