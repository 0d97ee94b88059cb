import { addWalls, closingError, type Leg, nearestTo } from '@planner/plan/edits';
import {
  advance,
  type Box,
  boxAround,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  endOf,
  leftOf,
  type Segment,
  times,
} from '@planner/plan/geometry';
import { framesNear, framesThrough, JOIN_MM, type Layout, layoutOf, looseEnds, spaceAt } from '@planner/plan/layout';
import { isRefusal, type Point, type Refusal, WALL_THICKNESS_MM } from '@planner/plan/model';
import { faceNear } from '@planner/plan/snapping';
import { editFloor, zoomToFit } from '@/stores/editor';
import { type Editor, floorIn, NO_ENTRY, type Pen } from './state';
import { middleOfView } from './viewport';

export const RIGHT = { x: 1, y: 0 };
export const DOWN = { x: 0, y: 1 };
export const LEFT = { x: -1, y: 0 };
export const UP = { x: 0, y: -1 };
const AXES = [RIGHT, DOWN, LEFT, UP];

/** So many of the latest walls stay in view while a run is typed. */
const RUN_KEPT_IN_VIEW = 12;

export const TYPING_A_LENGTH = {
  focus: { kind: 'pen', mode: 'length' },
  entry: { fieldKey: 'length', texts: {} },
} as const;

const headingOf = ({ from, to }: Segment): Point => directionTo(from, to);

/** Homes are mostly measured round in one sense, so the next wall probably turns the way that the run has. */
export function likelyArrow(legs: readonly Leg[]): Point {
  const headings = legs.map(headingOf);
  const last = headings[headings.length - 1];
  const winding = headings.slice(1).reduce((sum, heading, i) => sum + cross(headings[i], heading), 0);
  return nearestTo(times(leftOf(last), winding < -0.5 ? 1 : -1), AXES);
}

/** Not along a wall that is there already, and from the middle of a wall, into the room. */
function firstArrow(layout: Layout, at: Point): Point {
  const hosts = framesThrough(framesNear(layout), at);
  const free = AXES.filter((axis) => hosts.every((host) => distanceToSegment(advance(at, axis, 100), host) > JOIN_MM));
  return free.find((axis) => spaceAt(layout, advance(at, axis, WALL_THICKNESS_MM.max))) ?? free[0] ?? RIGHT;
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
  editor.setState({ ...TYPING_A_LENGTH, tool: 'wall', pen });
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

/** Adds the next wall of a run. The run ends when it closes a room or a loop, unless its lengths failed to meet. */
export function addLeg(editor: Editor, before: readonly Leg[], leg: Leg, wasTyped: boolean): Refusal | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const next = addWalls(floor, [leg.wall], state.units);
  if (isRefusal(next)) return next;

  const legs = [...before, leg];
  const miss = wasTyped ? closingError(floor, legs) : null;
  const isLoop = distance(leg.to, legs[0].from) <= JOIN_MM;
  if (!miss && (isLoop || layoutOf(next).spaces.length > layoutOf(floor).spaces.length)) {
    const refusal = editFloor(editor, next, { focus: null, entry: NO_ENTRY });
    if (!refusal && wasTyped) zoomToFit(editor);
    return refusal;
  }
  const pen = { at: endOf(leg.wall, 'end'), legs, arrow: likelyArrow(legs), miss };
  const panel = state.focus?.kind === 'pen' ? TYPING_A_LENGTH : { focus: null, entry: NO_ENTRY };
  return editFloor(editor, next, { ...panel, pen });
}

export const extentOfRun = (pen: Pen): Box =>
  boxAround([pen.at, ...pen.legs.slice(-RUN_KEPT_IN_VIEW).map((leg) => leg.from)], 300);
