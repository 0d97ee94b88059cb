import {
  advance,
  clamp,
  cross,
  directionAt,
  directionTo,
  distance,
  dot,
  leftOf,
  midpoint,
  minus,
  plus,
  type Ring,
  ringContains,
  type Segment,
  times,
} from '../geometry';
import { memoize, unite } from '../layout';
import type { Point, Side, Stair, StairPiece } from '../model';
import type { Staircase, StairSide, Tread } from './types';

/** From the inner corners of the steps straight down to the soffit. */
const WAIST_MM = 120;

/** A tread on the plan, before it has a height. Its edges run from the front to the back. */
interface TreadPlan {
  readonly left: readonly Point[];
  readonly right: readonly Point[];
  readonly pivot?: Point;
  /** Where the walking line leaves it, after any bend. */
  readonly line: readonly Point[];
}

const upstairsOf = ({ from, to }: Segment): Point => leftOf(directionTo(from, to));
const frontOf = ({ left, right }: TreadPlan): Segment => ({ from: left[0], to: right[0] });
const backOf = ({ left, right }: TreadPlan): Segment => ({ from: left[left.length - 1], to: right[right.length - 1] });

function flightFrom(front: Segment, runMm: number, steps: number): TreadPlan[] {
  const upstairs = upstairsOf(front);
  const at = (point: Point, step: number): Point => advance(point, upstairs, (runMm * step) / steps);
  return Array.from({ length: steps }, (_, i) => ({
    left: [at(front.from, i), at(front.from, i + 1)],
    right: [at(front.to, i), at(front.to, i + 1)],
    line: [at(midpoint(front.from, front.to), i + 1)],
  }));
}

/** The risers fan out from the inner corner at equal angles. */
function turnFrom(front: Segment, hand: Side, steps: number): TreadPlan[] {
  const [pivot, outer] = hand === 'left' ? [front.from, front.to] : [front.to, front.from];
  const widthMm = distance(pivot, outer);
  const [outward, upstairs] = [directionTo(pivot, outer), upstairsOf(front)];
  const at = (step: number, reachMm?: number): Point => {
    const { x, y } = directionAt((90 * step) / steps);
    return advance(pivot, plus(times(outward, x), times(upstairs, y)), reachMm ?? widthMm / Math.max(x, y));
  };
  const corner = at(steps / 2);
  return Array.from({ length: steps }, (_, i) => {
    const rim = 2 * i + 1 === steps ? [at(i), corner, at(i + 1)] : [at(i), at(i + 1)];
    const line = [...(steps === 1 ? [midpoint(pivot, corner)] : []), at(i + 1, widthMm / 2)];
    return hand === 'left' ? { left: [pivot], right: rim, pivot, line } : { left: rim, right: [pivot], pivot, line };
  });
}

const pieceFrom = (front: Segment, piece: StairPiece): TreadPlan[] =>
  piece.kind === 'flight' ? flightFrom(front, piece.runMm, piece.steps) : turnFrom(front, piece.kind, piece.steps);

const outlineOf = ({ left, right }: TreadPlan): Ring => [...left, ...[...right].reverse()];

function sidesAlong(points: readonly Point[], side: Side, lowMm: number, riseMm: number): StairSide[] {
  const heightAt = (i: number): number => lowMm + (riseMm * i) / (points.length - 1);
  return points.slice(1).map((to, i) => ({ from: points[i], to, side, fromMm: heightAt(i), toMm: heightAt(i + 1) }));
}

export const stepCountOf = ({ pieces }: Pick<Stair, 'pieces'>): number =>
  pieces.reduce((sum, { steps }) => sum + steps, 0);

function deriveStaircase(stair: Stair, climbMm: number): Staircase {
  const across = directionAt(stair.rotationDeg);
  const entry = { from: advance(stair, across, -stair.widthMm / 2), to: advance(stair, across, stair.widthMm / 2) };
  const plans: TreadPlan[] = [];
  const pieceOutlines: Ring[] = [];
  let exit: Segment = entry;
  for (const piece of stair.pieces) {
    pieceOutlines.push(outlineOf(pieceFrom(exit, { ...piece, steps: 1 })[0]));
    plans.push(...pieceFrom(exit, piece));
    exit = backOf(plans[plans.length - 1]);
  }
  const riseMm = climbMm / plans.length;
  const treads = plans.map((plan, i) => ({
    outline: outlineOf(plan),
    heightMm: (climbMm * (i + 1)) / plans.length,
    front: frontOf(plan),
    back: backOf(plan),
    pivot: plan.pivot,
    sides: [
      ...sidesAlong(plan.left, 'left', i * riseMm, riseMm),
      ...sidesAlong(plan.right, 'right', i * riseMm, riseMm),
    ],
  }));
  return {
    stair,
    riseMm,
    treads,
    pieceOutlines,
    outline: unite(pieceOutlines),
    sides: treads.flatMap(({ sides }) => sides),
    entry,
    exit,
    walkingLine: [{ x: stair.x, y: stair.y }, ...plans.flatMap(({ line }) => line)],
  };
}

const staircasesByClimb = memoize((_: Stair) => new Map<number, Staircase>());

/** `climbMm` is from floor to floor. */
export function staircaseOf(stair: Stair, climbMm: number): Staircase {
  const known = staircasesByClimb(stair);
  const staircase = known.get(climbMm) ?? deriveStaircase(stair, climbMm);
  known.set(climbMm, staircase);
  return staircase;
}

/** The clockwise rectangles that a stair covers, which don't depend on how high it climbs. */
export const footprintOf = (stair: Stair): readonly Ring[] => staircaseOf(stair, 0).pieceOutlines;

export const middleOfTread = ({ front, back }: Tread): Point =>
  midpoint(midpoint(front.from, front.to), midpoint(back.from, back.to));

export const treadAt = ({ treads }: Pick<Staircase, 'treads'>, point: Point): Tread | undefined =>
  treads.find(({ outline }) => ringContains(outline, point));

/** How far across a tread a point is, from 0 at its front to 1 at its back. */
function shareAcross({ front, back, pivot }: Tread, point: Point): number {
  const upstairs = upstairsOf(front);
  if (!pivot) return clamp(dot(minus(point, front.from), upstairs) / distance(front.from, back.from), 0, 1);
  const outward = directionTo(pivot, midpoint(front.from, front.to));
  const angleTo = (to: Point): number =>
    Math.atan2(Math.abs(cross(outward, minus(to, pivot))), dot(outward, minus(to, pivot)));
  return clamp(angleTo(point) / angleTo(midpoint(back.from, back.to)), 0, 1);
}

/** A stair as a slope with no steps: 0 at the entry, and each tread's height at its back edge. */
export const rampHeightAt = ({ riseMm }: Staircase, tread: Tread, point: Point): number =>
  tread.heightMm - riseMm * (1 - shareAcross(tread, point));

/** The soffit slopes under a flight, and is level under a landing or a winder. It is negative below the floor. */
export const soffitHeightAt = (staircase: Staircase, tread: Tread, point: Point): number =>
  (tread.pivot ? tread.heightMm - staircase.riseMm : rampHeightAt(staircase, tread, point)) - WAIST_MM;
