// Which way the next wall probably goes, so that most walls need only their length.
import { advance, cross, distanceToSegment, dot, leftOf, plus, times } from '../../geometry';
import { framesNear, framesThrough, JOIN_MM, type Layout, layoutOf, spaceAt } from '../../layout';
import { type Point, WALL_THICKNESS_MM } from '../../model';
import { isSlanted, nearestTo } from '../headings';
import { DEEPEST_BREAST_MM, headingOf, lengthOf, tapesOf } from './legs';
import type { Leg, WallRun } from './types';

export const RIGHT = { x: 1, y: 0 };
export const DOWN = { x: 0, y: 1 };
export const LEFT = { x: -1, y: 0 };
export const UP = { x: 0, y: -1 };
const AXES = [RIGHT, DOWN, LEFT, UP];

/** Homes are mostly measured round in one sense, so this is the side that the room is on. */
function inward(headings: readonly Point[]): Point {
  const winding = headings.slice(1).reduce((sum, heading, i) => sum + cross(headings[i], heading), 0);
  return times(leftOf(headings[headings.length - 1]), winding < -0.5 ? 1 : -1);
}

/** Round a chimney breast the turns go out, along, back and on. */
function roundBreast(layout: Layout, legs: readonly Leg[]): Point | undefined {
  const isSide = (leg: Leg | undefined): leg is Leg =>
    leg !== undefined && !leg.isShared && lengthOf(leg) <= DEEPEST_BREAST_MM;
  const agree = (a: Leg | undefined, b: Leg | undefined, sign = 1): boolean =>
    a !== undefined && b !== undefined && sign * dot(headingOf(a), headingOf(b)) > 0.98;
  const isSquare = (a: Leg, b: Leg): boolean => Math.abs(dot(headingOf(a), headingOf(b))) < 0.2;
  const [last, second, third, fourth] = [-1, -2, -3, -4].map((index) => legs.at(index));
  if (!last || !second || !isSquare(last, second)) return undefined;
  if (isSide(last) && second.isShared && spaceAt(layout, last.to)) return headingOf(second);
  if (isSide(last) && isSide(third) && agree(last, third, -1) && agree(second, fourth)) return headingOf(second);
  const isPastBreast = isSide(fourth) && agree(second, fourth, -1);
  return isSide(second) && agree(last, third) && !isPastBreast ? times(headingOf(second), -1) : undefined;
}

/** The next wall probably turns the way that the run has. After the side of a bay, it runs on as the one before. */
function likelyTurn(legs: readonly Leg[]): Point {
  const headings = legs.map(headingOf);
  const [last, before, earlier] = [-1, -2, -3].map((index) => headings.at(index));
  if (!last || !before || !isSlanted(before, last) || dot(before, last) < 0) return inward(headings);
  const leansOut = dot(last, inward(headings.slice(0, -1))) < 0;
  const leansBack = earlier !== undefined && isSlanted(earlier, before);
  return !isSlanted(RIGHT, before) && (leansOut || leansBack) ? before : inward(headings);
}

/** Not along a wall that is there already, and from the middle of a wall, into the room. */
function firstDirection(layout: Layout, at: Point): Point {
  const hosts = framesThrough(framesNear(layout), at);
  const free = AXES.filter((axis) => hosts.every((host) => distanceToSegment(advance(at, axis, 100), host) > JOIN_MM));
  return free.find((axis) => spaceAt(layout, advance(at, axis, WALL_THICKNESS_MM.max))) ?? free[0] ?? RIGHT;
}

/** The side of a leg along an old wall that has no room yet. */
function openSideOf(layout: Layout, leg: Leg): Point {
  const left = leftOf(headingOf(leg));
  const beside = advance(advance(leg.from, headingOf(leg), WALL_THICKNESS_MM.min), left, WALL_THICKNESS_MM.max);
  return times(left, spaceAt(layout, beside) ? -1 : 1);
}

const alongBay = ({ outward, body }: NonNullable<Leg['bay']>): Point =>
  times(leftOf(outward), body === 'left' ? -1 : 1);

/** Up, down, left or right. */
export function likelyDirection({ floor, at, legs, previous, isClosed }: WallRun): Point {
  const layout = layoutOf(floor);
  const last = legs.at(-1);
  if (!last) return firstDirection(layout, at);
  if (last.bay) return nearestTo(alongBay(last.bay), AXES);
  if (isClosed) return nearestTo(headingOf({ from: last.to, to: tapesOf(legs)[0].from }), AXES);
  if (!last.isShared) return nearestTo(roundBreast(layout, legs) ?? likelyTurn(legs), AXES);
  const isBeyondEnd = !floor.walls.every((wall, i) => wall === previous?.floor.walls[i]);
  return isBeyondEnd ? nearestTo(openSideOf(layout, last), AXES) : firstDirection(layout, at);
}

/** The side of a bay carries on along its wall. The first leans away from the room, and the second back again. */
export function likelySlant({ floor, legs }: WallRun): Point | undefined {
  const last = legs.at(-1);
  if (!last) return undefined;
  if (last.bay) return plus(alongBay(last.bay), times(last.bay.outward, -1));
  if (last.isShared) return plus(headingOf(last), openSideOf(layoutOf(floor), last));
  const headings = legs.map(headingOf);
  const before = headings.at(-2);
  const leant = before && isSlanted(before, headingOf(last)) && dot(before, inward(headings)) < 0;
  return plus(headingOf(last), times(inward(headings), leant ? 1 : -1));
}
