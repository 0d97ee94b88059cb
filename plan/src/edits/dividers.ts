import {
  advance,
  type Dimension,
  directionTo,
  distance,
  edgesOf,
  leftOf,
  midpoint,
  minus,
  nearest,
  distanceToSegment,
  plus,
  rayDistanceMm,
  rounded,
  type Segment,
  times,
} from '../geometry';
import { type Layout, layoutOf, lineOfDivider, ringsOf, type Space, spaceAt } from '../layout';
import { holdDivider } from '../measuring';
import {
  type Divider,
  type Floor,
  isRefusal,
  newId,
  type Outcome,
  type Point,
  refuse,
  type Side,
  WALL_LENGTH_MM,
} from '../model';
import { withoutPart, withPart } from './parts';

const NOT_IN_A_ROOM = refuse('A divider runs across a room. Put it inside one.');
/** An end that stops this near to the room's edge was meant to reach it. */
const REACH_MM = 500;

const reachMm = (edges: readonly Segment[], from: Point, direction: Point): number =>
  Math.min(...edges.map((edge) => rayDistanceMm(from, direction, edge)));

const edgesRound = (space: Space): Segment[] => ringsOf(space).flatMap(edgesOf);

/**
 * The line as a divider would lie: each end that is near or beyond the room's edge is put on that edge. Undefined if the
 * line's middle is in no room.
 */
export function dividerLine(layout: Layout, { from, to }: Segment, endReachMm = REACH_MM): Segment | undefined {
  const middle = midpoint(from, to);
  const space = spaceAt(layout, middle);
  if (!space) return undefined;
  const [start, end] = [from, to].map((point) => {
    const direction = directionTo(middle, point);
    const edgeMm = reachMm(edgesRound(space), middle, direction);
    return rounded(edgeMm <= distance(middle, point) + endReachMm ? advance(middle, direction, edgeMm) : point);
  });
  return { from: start, to: end };
}

/** The shorter way across the room through a point, square to its nearest wall or along it. */
export function lineAcrossRoom(layout: Layout, point: Point): Segment | undefined {
  const space = spaceAt(layout, point);
  const edge = space && nearest(edgesRound(space), (one) => distanceToSegment(point, one));
  if (!edge) return undefined;
  const along = directionTo(edge.from, edge.to);
  const lines = [along, leftOf(along)].flatMap(
    (way) => dividerLine(layout, { from: minus(point, way), to: plus(point, way) }, Infinity) ?? [],
  );
  return nearest(lines, ({ from, to }) => distance(from, to));
}

function withDivider(floor: Floor, id: string, line: Segment | undefined): Outcome<Floor> {
  if (!line) return NOT_IN_A_ROOM;
  if (distance(line.from, line.to) < WALL_LENGTH_MM.min) return refuse('Drag further to draw a divider.');
  const divider: Divider = { id, x1: line.from.x, y1: line.from.y, x2: line.to.x, y2: line.to.y };
  return { ...floor, dividers: withPart(floor.dividers ?? [], divider) };
}

export const addDivider = (floor: Floor, line: Segment | undefined): Outcome<Floor> =>
  withDivider(floor, newId(), line);

export const removeDivider = (floor: Floor, id: string): Floor => ({
  ...floor,
  dividers: withoutPart(floor.dividers ?? [], id),
});

/** Where a divider lies once it is moved sideways. An end that was on the room's edge stays on it. */
export function movedDividerLine(others: Layout, divider: Divider, leftMm: number): Segment | undefined {
  const { from, to } = lineOfDivider(divider);
  const step = times(leftOf(directionTo(from, to)), leftMm);
  const here = dividerLine(others, { from, to }, Infinity);
  const spansRoom = here && Math.max(distance(here.from, from), distance(here.to, to)) <= REACH_MM;
  return dividerLine(others, { from: plus(from, step), to: plus(to, step) }, spansRoom ? Infinity : REACH_MM);
}

export function moveDivider(floor: Floor, divider: Divider, leftMm: number): Outcome<Floor> {
  return withDivider(floor, divider.id, movedDividerLine(layoutOf(removeDivider(floor, divider.id)), divider, leftMm));
}

/** From a divider's middle to the edge of the room on each side. `others` is the layout without it. */
export function gapsBeside(others: Layout, divider: Divider): Record<Side, Dimension> | undefined {
  const line = lineOfDivider(divider);
  const from = midpoint(line.from, line.to);
  const space = spaceAt(others, from);
  if (!space) return undefined;
  const gap = (direction: Point): Dimension => {
    const lengthMm = Math.round(reachMm(edgesRound(space), from, direction));
    return { from, to: advance(from, direction, lengthMm), lengthMm };
  };
  const left = leftOf(directionTo(line.from, line.to));
  return { left: gap(left), right: gap(times(left, -1)) };
}

/** Puts a divider this far from the edge of the room on one side, and keeps it there. */
export function setDividerGap(floor: Floor, divider: Divider, side: Side, mm: number): Outcome<Floor> {
  const gapMm = gapsBeside(layoutOf(removeDivider(floor, divider.id)), divider)?.[side].lengthMm;
  if (gapMm === undefined) return NOT_IN_A_ROOM;
  const moved = moveDivider(floor, divider, side === 'left' ? gapMm - mm : mm - gapMm);
  return isRefusal(moved) ? moved : holdDivider(moved, divider.id, side);
}
