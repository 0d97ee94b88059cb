// A drag is a sketch: it asks nothing of the measurements, and releases those that it contradicts.
import {
  type Box,
  boxAround,
  outlineOfBox,
  cross,
  directionTo,
  distance,
  dot,
  minus,
  pointOnWall,
  type WallFrame,
} from '../geometry';
import { framesNear, type Layout, layoutOf } from '../layout';
import { type Floor, isRefusal, type Measurement, type Outcome, type Point, type Units, type Wall } from '../model';
import { wallsRefusal } from './checks';
import { endsAt, memoizeIn } from './contacts';
import { withExposedWallsThickened } from './exposedWalls';
import type { SpanLimit } from './limits';
import { HOLDS_WITHIN_MM } from './located';
import { type Joint, piecesOf } from './pieces';
import { type Tip, tipsOf } from './tips';
import { gapTo } from './quantities';
import { movedWalls, rebuild } from './rebuild';
import { NO_SUCH_WALL } from './rules';
import { shiftLines } from './shift';
import { solutionOf } from './solution';
import { type Problem, System } from './System';
import { limitRefusal } from './wording';

/** One frame of a drag. No floor is made for it. */
export interface Dragged {
  /** The walls in view that have moved or stretched. */
  readonly touched: readonly Wall[];
  /** The measurements that letting go here would release. */
  readonly released: readonly Measurement[];
  /** The floor to keep when the finger lifts, checked in full. */
  readonly finish: () => Outcome<Floor>;
}

const problemOf = (layout: Layout): Problem => ({ layout, measurements: layout.floor.measurements ?? [], fresh: [] });

/** `pose` puts the lines where this frame has them. Every frame of a drag shares one system. */
function frameOfDrag(
  system: System,
  pose: () => void,
  shown: Iterable<WallFrame>,
  units: Units,
  placed?: ReadonlyMap<Tip, Point>,
): Outcome<Dragged> {
  pose();
  // A pulled corner can be turned to any angle, so every limit is at risk.
  const limits = system.limitsAtRisk(placed && Infinity);
  const broken = limits.find(({ quantity, crampedMm, leastMm, applies, obstacle }) => {
    if ('offsetMm' in obstacle) return leastMm > -Infinity && quantity.valueMm() < crampedMm - 0.5;
    // A corner may be pulled anywhere, so its rooms are checked only at the drop.
    return !placed && quantity.valueMm() < leastMm - 0.5 && (applies?.() ?? true);
  });
  if (broken) return limitRefusal(system.problem.layout, broken, units);
  const touched = movedWalls(system, shown, placed);
  const refusal = wallsRefusal(touched, units);
  if (refusal) return refusal;
  const released = releasedBy(system, limits);
  const finish = (): Outcome<Floor> => {
    pose();
    const solution = solutionOf(system, units, rebuild(system, placed));
    if (isRefusal(solution)) return solution;
    const ids = new Set(released.map(({ id }) => id));
    const { measurements } = solution.floor;
    const floor = measurements
      ? { ...solution.floor, measurements: measurements.filter(({ id }) => !ids.has(id)) }
      : solution.floor;
    return withExposedWallsThickened(system.problem.layout, { ...solution, floor }, units).floor;
  };
  return { touched, released, finish };
}

function releasedBy(system: System, limits: readonly SpanLimit[]): Measurement[] {
  const changed = system.measured.filter(({ quantity }) => !(Math.abs(quantity.valueMm() - quantity.restMm) <= 1));
  const placed = system.located.filter(({ measurement }) => measurement.kind === 'opening');
  const pressed = new Set(
    (placed.length > 0 ? limits : []).flatMap(({ obstacle, quantity, crampedMm }) =>
      'offsetMm' in obstacle && quantity.valueMm() < crampedMm - HOLDS_WITHIN_MM ? obstacle.id : [],
    ),
  );
  const slid = placed.filter(({ measurement }) => measurement.kind === 'opening' && pressed.has(measurement.openingId));
  return [...changed.map(({ located }) => located), ...slid].map(({ measurement }) => measurement);
}

const TRIAL_MM = 100;

/** Worked out once for a drag: how far each line goes for a millimetre that the wall moves to its left. */
const slidingOf = memoizeIn((layout: Layout, frame: WallFrame) => {
  const system = new System(problemOf(layout));
  const middle = pointOnWall(frame, frame.lengthMm / 2);
  const still = { member: {}, through: middle, presetMm: 0, perGrowth: 0 };
  const along = system.lines.surfaceOn(piecesOf(layout, frame)[0], middle);
  const quantity = gapTo(
    { ...still, normal: frame.left },
    { along, across: { ...still, normal: frame.along }, rest: middle },
  );
  shiftLines(system, { lead: { quantity, targetMm: TRIAL_MM } });
  return { system, shares: new Map(system.lines.all.map((line) => [line, line.offsetMm / TRIAL_MM])) };
});

/** Moves a wall sideways with the rest of its side, and stretches the walls that it meets. `seen` is what is on screen. */
export function moveWall(floor: Floor, wallId: string, leftMm: number, units: Units, seen?: Box): Outcome<Dragged> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  const { system, shares } = slidingOf(layout, frame);
  const near = seen && framesNear(layout)(boxAround(outlineOfBox(seen), Math.abs(leftMm)));
  const shown = near?.filter((each) => system.walls.has(each)) ?? system.walls;
  return frameOfDrag(system, () => shares.forEach((share, line) => (line.offsetMm = share * leftMm)), shown, units);
}

const spokesAt = (layout: Layout, corner: Point): WallFrame[] =>
  framesNear(layout)(boxAround([corner])).filter((frame) => endsAt(frame, corner));

/** Each wall at the corner turns by itself, whatever it runs on into. */
const turningOf = memoizeIn((layout: Layout, first: Tip) => {
  const spokes = spokesAt(layout, first.at);
  const isParted = ({ a, b }: Joint): boolean =>
    a.frame !== b.frame && (spokes.includes(a.frame) || spokes.includes(b.frame));
  const system = new System(problemOf(layout), { isParted });
  for (const frame of spokes) system.addAround(frame);
  return { system, spokes };
});

function tipsFrom(layout: Layout, frame: WallFrame, corner: Point): [near: Tip, far: Tip] {
  const { start, end } = tipsOf(layout, frame);
  return distance(start.at, corner) <= distance(end.at, corner) ? [start, end] : [end, start];
}

/** Moves every wall end at a corner. A wall that ends on one of those walls keeps its line and follows it. */
export function moveCorner(floor: Floor, corner: Point, to: Point, units: Units): Outcome<Dragged> {
  const layout = layoutOf(floor);
  const [first] = spokesAt(layout, corner);
  if (!first) return NO_SUCH_WALL;
  const { system, spokes } = turningOf(layout, tipsFrom(layout, first, corner)[0]);
  const { lines } = system;
  const ends = spokes.map((frame) => tipsFrom(layout, frame, corner));
  const pose = (): void => {
    for (const [near, far] of ends) {
      const line = lines.lineOf(lines.memberOf(piecesOf(layout, near.frame)[0]));
      const way = directionTo(far.at, to);
      line.turnTo(Math.atan2(cross(near.outward, way), dot(near.outward, way)));
      const left = {
        x: line.cos * line.left.x - line.sin * line.left.y,
        y: line.sin * line.left.x + line.cos * line.left.y,
      };
      line.offsetMm = dot(left, minus(far.at, line.origin));
      const cap = lines.surfaceAcross(near, near.at).member.line;
      if (cap?.tip) cap.offsetMm = dot(cap.left, minus(to, cap.origin));
    }
  };
  const placed = new Map(
    ends.flatMap(([near, far]): [Tip, Point][] => [
      [near, to],
      [far, far.at],
    ]),
  );
  return frameOfDrag(system, pose, system.walls, units, placed);
}
