import {
  advance,
  directionAt,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  headingDeg,
  meetingPoint,
  minus,
  mmLeftOf,
  nearest,
  nearestOnSegment,
  pointOnWall,
  rounded,
  type Segment,
  type WallFrame,
} from '../geometry';
import { JOIN_MM, memoize } from '../layout';
import type { Point, Units } from '../model';
import { MM_PER_INCH } from '../units';
import { cornerNear, distanceToBody } from './picking';

export const ANGLE_STEP_DEG = 15;

const STEPS_MM: Record<Units, readonly number[]> = {
  metric: [10, 50, 100, 500],
  imperial: [0.5, 1, 3, 12].map((inches) => inches * MM_PER_INCH),
};
/** A finger cannot choose between steps that are closer than this on screen. */
const FINEST_STEP_PX = 1.9;

/** The round amount that dragged lengths go up by at this zoom. */
export const dragStepMm = (pxPerMm: number, units: Units): number =>
  STEPS_MM[units].find((mm) => mm * pxPerMm >= FINEST_STEP_PX) ?? Math.max(...STEPS_MM[units]);

export const toStep = (value: number, step: number): number => Math.round(value / step) * step;

export interface SnapRules {
  /** The walls to snap to. */
  readonly frames: readonly WallFrame[];
  /** The walls of the floor below. They guide a point that is near none of this floor's. */
  readonly framesBelow?: readonly WallFrame[];
  readonly alsoInLineWith?: readonly Point[];
  readonly radiusMm: number;
  readonly stepMm: number;
  /** With the switch off, ends still join other ends and walls. Angles, lengths and lines are left free. */
  readonly guided: boolean;
}

export interface Snap {
  readonly point: Point;
  readonly kind: 'corner' | 'wall' | 'line' | 'free';
  /** From each corner that the point is in line with. */
  readonly guides: readonly Segment[];
}

const snapAt = (point: Point, kind: Snap['kind'], inLineWith: readonly Point[] = []): Snap => ({
  point: rounded(point),
  kind,
  guides: inLineWith.map((from) => ({ from, to: point })),
});

const guidingFrames = ({ frames, framesBelow }: SnapRules): readonly WallFrame[] =>
  framesBelow ? [...frames, ...framesBelow] : frames;

/** The corner that is most nearly in line with a point along one axis; of those in one line, the closest. */
function cornerInLine(rules: SnapRules, point: Point, axis: 'x' | 'y', except?: Point): Point | undefined {
  const inLine = (rules.alsoInLineWith ?? []).filter((end) => Math.abs(end[axis] - point[axis]) <= rules.radiusMm);
  for (const { from, to } of guidingFrames(rules)) {
    if (Math.abs(from[axis] - point[axis]) <= rules.radiusMm) inLine.push(from);
    if (Math.abs(to[axis] - point[axis]) <= rules.radiusMm) inLine.push(to);
  }
  return nearest(
    inLine.filter((corner) => corner[axis] !== except?.[axis]),
    (corner) => Math.abs(corner[axis] - point[axis]) + distance(corner, point) / 1e6,
  );
}

/** Slides a point along a line from `origin`: into line with a corner if one is near, or else to a round distance. */
function alongLine(rules: SnapRules, origin: Point, direction: Point, point: Point, kind: Snap['kind']): Snap {
  const lined = (['x', 'y'] as const).flatMap((axis) => {
    const corner = Math.abs(direction[axis]) > 0.2 && cornerInLine(rules, point, axis, origin);
    if (!corner) return [];
    const met = advance(origin, direction, (corner[axis] - origin[axis]) / direction[axis]);
    return [snapAt(met, kind === 'wall' ? kind : 'line', [corner])];
  });
  return (
    nearest(lined, (snap) => distance(snap.point, point), rules.radiusMm) ??
    snapAt(advance(origin, direction, toStep(distance(origin, point), rules.stepMm)), kind)
  );
}

/** A quick test that spares nearly every wall of a large floor the exact one. */
const isLineNear = (frame: WallFrame, point: Point, reachMm: number): boolean =>
  Math.abs(mmLeftOf(frame, point)) <= reachMm + frame.wall.thicknessMm;

const wallUnder = (
  { frames, radiusMm }: SnapRules,
  point: Point,
  except: readonly WallFrame[] = [],
): WallFrame | undefined =>
  nearest(
    frames.filter((frame) => isLineNear(frame, point, radiusMm) && !except.includes(frame)),
    (frame) => distanceToBody(frame, point),
    radiusMm,
  );

/** Where a touch lands when nothing is attached to it yet: a wall's start, or a dragged corner. */
export function snapPoint(rules: SnapRules, point: Point): Snap {
  const corner = cornerNear(rules.frames, point, rules.radiusMm);
  if (corner) return snapAt(corner, 'corner');

  const wall = wallUnder(rules, point);
  if (wall) {
    const onLine = nearestOnSegment(point, wall);
    return rules.guided ? alongLine(rules, wall.from, wall.along, onLine, 'wall') : snapAt(onLine, 'wall');
  }
  if (!rules.guided) return snapAt(point, 'free');
  const below = rules.framesBelow && snapPoint({ ...rules, frames: rules.framesBelow, framesBelow: undefined }, point);
  if (below?.kind === 'corner' || below?.kind === 'wall') return below;

  const [above, beside] = [cornerInLine(rules, point, 'x'), cornerInLine(rules, point, 'y')];
  const lined = { x: above?.x ?? toStep(point.x, rules.stepMm), y: beside?.y ?? toStep(point.y, rules.stepMm) };
  const corners = [above, beside].filter((one) => one !== undefined);
  return snapAt(lined, corners.length > 0 ? 'line' : 'free', corners);
}

/** The nearest multiple of 15° from the horizontal or from one of the walls that the stroke leaves. */
function snappedDirection(start: Point, point: Point, leaving: readonly WallFrame[]): Point {
  const wantedDeg = headingDeg(minus(point, start));
  const headingsDeg = [0, ...leaving.map((frame) => headingDeg(frame.along))].map(
    (baseDeg) => baseDeg + toStep(wantedDeg - baseDeg, ANGLE_STEP_DEG),
  );
  // A wall that is slanted only by rounding to millimetres must not win over the true angle.
  const distinctDeg = headingsDeg.filter((deg, index) => index === 0 || Math.abs(deg - headingsDeg[0]) > 0.1);
  return directionAt(nearest(distinctDeg, (deg) => Math.abs(deg - wantedDeg)) ?? wantedDeg);
}

/** Where the far end of a wall that is being dragged out from `start` lands. */
export function snapWallEnd(rules: SnapRules, start: Point, point: Point): Snap {
  const corner = cornerNear(rules.frames, point, rules.radiusMm);
  if (corner && distance(corner, start) > JOIN_MM) return snapAt(corner, 'corner');

  const leaving = rules.frames.filter(
    (frame) => isLineNear(frame, start, JOIN_MM) && distanceToSegment(start, frame) <= JOIN_MM,
  );
  const direction = rules.guided ? snappedDirection(start, point, leaving) : directionTo(start, point);
  const onRay = advance(start, direction, dot(minus(point, start), direction));
  const wall = wallUnder(rules, onRay, leaving);
  const met = wall && meetingPoint(start, direction, wall.from, wall.along);
  if (met && distance(met, onRay) <= 2 * rules.radiusMm + wall.wall.thicknessMm) return snapAt(met, 'wall');
  if (!rules.guided) return snapAt(point, 'free');
  const below = cornerNear(rules.framesBelow ?? [], point, rules.radiusMm);
  return below && distance(below, start) > JOIN_MM
    ? snapAt(below, 'corner')
    : alongLine(rules, start, direction, onRay, 'free');
}

export interface SnappedMove {
  readonly leftMm: number;
  readonly guides: readonly Segment[];
}

/** Worked out once for a drag: how far every wall's end lies to the left of the dragged wall. */
const endsBeside = memoize((rules: SnapRules) =>
  memoize((frame: WallFrame) => {
    const ends: Point[] = [];
    guidingFrames(rules).forEach(({ from, to }) => ends.push(from, to));
    return { ends, leftsMm: ends.map((end) => mmLeftOf(frame, end)) };
  }),
);

/** How far a wall that is dragged sideways goes: into line with a corner if one is near, or else by a round amount. */
export function snapMove(rules: SnapRules, frame: WallFrame, leftMm: number): SnappedMove {
  if (!rules.guided) return { leftMm: Math.round(leftMm), guides: [] };
  const middle = pointOnWall(frame, frame.lengthMm / 2, leftMm);
  const { ends, leftsMm } = endsBeside(rules)(frame);
  const [leastMm, mostMm] = [leftMm - rules.radiusMm, leftMm + rules.radiusMm];
  const inLine: Point[] = [];
  for (let i = 0; i < ends.length; i++) if (leftsMm[i] >= leastMm && leftsMm[i] <= mostMm) inLine.push(ends[i]);
  const corner = nearest(
    inLine.filter((end) => Math.abs(mmLeftOf(frame, end)) > JOIN_MM),
    (end) => Math.abs(mmLeftOf(frame, end) - leftMm) + distance(end, middle) / 1e6,
  );
  if (!corner) return { leftMm: Math.round(toStep(leftMm, rules.stepMm)), guides: [] };
  const linedMm = Math.round(mmLeftOf(frame, corner));
  return { leftMm: linedMm, guides: [{ from: corner, to: pointOnWall(frame, frame.lengthMm / 2, linedMm) }] };
}
