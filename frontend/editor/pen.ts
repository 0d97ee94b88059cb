import {
  addWalls,
  closingError,
  isSlanted,
  type Leg,
  nearestTo,
  WALL_IS_THERE,
  wallsBeyondShared,
} from '@planner/plan/edits';
import {
  advance,
  type Box,
  boxAround,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  endOf,
  leftOf,
  plus,
  type Segment,
  times,
} from '@planner/plan/geometry';
import { framesNear, framesThrough, JOIN_MM, type Layout, layoutOf, looseEnds, spaceAt } from '@planner/plan/layout';
import { isRefusal, type Point, type Refusal, WALL_THICKNESS_MM } from '@planner/plan/model';
import { faceNear } from '@planner/plan/snapping';
import { floorIn, NO_PANEL, type Pen } from './state';
import type { Editor } from './store';
import { middleOfView } from './viewport';

export const RIGHT = { x: 1, y: 0 };
export const DOWN = { x: 0, y: 1 };
export const LEFT = { x: -1, y: 0 };
export const UP = { x: 0, y: -1 };
const AXES = [RIGHT, DOWN, LEFT, UP];

/** So many of the latest walls stay in view while a run is typed. */
const RUN_KEPT_IN_VIEW = 12;

export const TYPING_A_LENGTH = {
  selection: { kind: 'pen', mode: 'length' },
  entry: { fieldKey: 'length', texts: {} },
} as const;

const headingOf = ({ from, to }: Segment): Point => directionTo(from, to);

/** Homes are mostly measured round in one sense, so this is the side that the room is on. */
function inward(headings: readonly Point[]): Point {
  const winding = headings.slice(1).reduce((sum, heading, i) => sum + cross(headings[i], heading), 0);
  return times(leftOf(headings[headings.length - 1]), winding < -0.5 ? 1 : -1);
}

/** The next wall probably turns the way that the run has. After the side of a bay, it runs on as the one before. */
function likelyArrow(legs: readonly Leg[]): Point {
  const headings = legs.map(headingOf);
  const [last, before, earlier] = [-1, -2, -3].map((index) => headings.at(index));
  if (!last || !before || !isSlanted(before, last) || dot(before, last) < 0) return nearestTo(inward(headings), AXES);
  const leansOut = dot(last, inward(headings.slice(0, -1))) < 0;
  const leansBack = earlier !== undefined && isSlanted(earlier, before);
  const isBaySide = !isSlanted(RIGHT, before) && (leansOut || leansBack);
  return nearestTo(isBaySide ? before : inward(headings), AXES);
}

/** The side of a bay carries on along its wall. The first leans away from the room, and the second back again. */
export function likelySlant(legs: readonly Leg[]): Point {
  const headings = legs.map(headingOf);
  const [last, before] = [headings[headings.length - 1], headings.at(-2)];
  const leant = before && isSlanted(before, last) && dot(before, inward(headings)) < 0;
  return plus(last, times(inward(headings), leant ? 1 : -1));
}

/** Not along a wall that is there already, and from the middle of a wall, into the room. */
function firstArrow(layout: Layout, at: Point): Point {
  const hosts = framesThrough(framesNear(layout), at);
  const free = AXES.filter((axis) => hosts.every((host) => distanceToSegment(advance(at, axis, 100), host) > JOIN_MM));
  return free.find((axis) => spaceAt(layout, advance(at, axis, WALL_THICKNESS_MM.max))) ?? free[0] ?? RIGHT;
}

/** From part way along a wall, into the room. From beyond its end, to the side of it that has no room yet. */
function arrowAfterShared(layout: Layout, leg: Leg, isBeyondEnd: boolean): Point {
  if (!isBeyondEnd) return firstArrow(layout, endOf(leg.wall, 'end'));
  const left = leftOf(headingOf(leg));
  const beside = advance(advance(leg.from, headingOf(leg), WALL_THICKNESS_MM.min), left, WALL_THICKNESS_MM.max);
  return nearestTo(times(left, spaceAt(layout, beside) ? -1 : 1), AXES);
}

/** The wall that the pen has come along, as a tape would take it. */
export function lastStretch(
  layout: Layout,
  pen: Pick<Pen, 'at' | 'legs'>,
): { heading: Point; lengthMm: number } | undefined {
  const leg = pen.legs.at(-1);
  if (leg) return { heading: headingOf(leg), lengthMm: distance(leg.from, leg.to) };
  const host = framesThrough(framesNear(layout), pen.at).at(0);
  if (!host) return undefined;
  const heading = distance(host.from, pen.at) <= JOIN_MM ? times(host.along, -1) : host.along;
  return { heading, lengthMm: faceNear(layout, host.wall.id, pen.at)?.lengthMm ?? host.lengthMm };
}

/** Puts the pen on a point and brings up the keypad. A run that has reached that point carries on. */
export function placePen(editor: Editor, at: Point): void {
  const state = editor.getState();
  const isSame = state.pen && distance(state.pen.at, at) <= JOIN_MM;
  const pen = isSame ? state.pen : { at, legs: [], arrow: firstArrow(layoutOf(floorIn(state)), at), miss: null };
  editor.showPenPanel(pen, 'length', TYPING_A_LENGTH.entry);
}

/** For when no point was chosen: where the pen is, or else the newest loose end or corner, or else mid-view. */
export function startTyping(editor: Editor): void {
  const state = editor.getState();
  const floor = floorIn(state);
  const newest = floor.walls.at(-1);
  const { x, y } = middleOfView(editor.viewport.getState());
  const midView = { x: Math.round(x / 1000) * 1000, y: Math.round(y / 1000) * 1000 };
  placePen(editor, state.pen?.at ?? looseEnds(layoutOf(floor)).at(-1) ?? (newest ? endOf(newest, 'end') : midView));
}

/**
 * Adds the next wall of a run, or moves the pen along one that is there. The run ends when it closes a room or a loop,
 * unless its lengths failed to meet.
 */
export function addLeg(editor: Editor, before: readonly Leg[], leg: Leg, wasTyped: boolean): Refusal | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const lacking = wallsBeyondShared(layoutOf(floor), leg);
  if (lacking?.length === 0 && !wasTyped) return WALL_IS_THERE;
  const next = addWalls(floor, lacking ?? [leg.wall], state.units);
  if (isRefusal(next)) return next;

  const legs = [...before, { ...leg, isShared: lacking !== undefined }];
  const miss = wasTyped ? closingError(floor, legs) : null;
  const isLoop = distance(leg.to, legs[0].from) <= JOIN_MM;
  if (!miss && (isLoop || layoutOf(next).spaces.length > layoutOf(floor).spaces.length)) {
    const refusal = editor.editFloor(next, NO_PANEL);
    if (!refusal && (wasTyped || state.selection?.kind === 'pen')) editor.zoomToFit();
    return refusal;
  }
  const at = endOf(leg.wall, 'end');
  const pen = {
    at,
    legs,
    arrow: lacking ? arrowAfterShared(layoutOf(next), leg, lacking.length > 0) : likelyArrow(legs),
    miss,
  };
  const panel = state.selection?.kind === 'pen' ? TYPING_A_LENGTH : NO_PANEL;
  // A copy, so that a move of the pen alone is a step that can be undone.
  return editor.editFloor({ ...next }, { ...panel, pen });
}

export const extentOfRun = (pen: Pen): Box =>
  boxAround([pen.at, ...pen.legs.slice(-RUN_KEPT_IN_VIEW).map((leg) => leg.from)], 300);
