import { addLeg, headingOf, type Leg, lengthOf, likelyDirection, startRun, type WallRun } from '@planner/plan/edits';
import { type Box, boxAround, distance, endOf, times } from '@planner/plan/geometry';
import { framesNear, framesThrough, JOIN_MM, layoutOf, looseEnds } from '@planner/plan/layout';
import { DEFAULT_LOW_WALL_HEIGHT_MM, isRefusal, type Point, type Refusal } from '@planner/plan/model';
import { faceNear } from '@planner/plan/snapping';
import { type EditorState, floorIn, NO_PANEL, type Pen } from './state';
import type { Editor } from './store';
import { middleOfView } from './viewport';

/** So many of the latest walls stay in view while a run is typed. */
const RUN_KEPT_IN_VIEW = 12;

const TYPING_A_LENGTH = {
  selection: { kind: 'pen', mode: 'length' },
  entry: { fieldKey: 'length', texts: {} },
} as const;

/** Undefined for a wall that reaches the ceiling. */
export const newWallHeightMm = ({ wallKind }: EditorState): number | undefined =>
  wallKind === 'low' ? DEFAULT_LOW_WALL_HEIGHT_MM : undefined;

/** The wall that the pen has come along, as a tape would take it. */
export function lastStretch({ floor, at, legs }: WallRun): { heading: Point; lengthMm: number } | undefined {
  const leg = legs.at(-1);
  if (leg) return { heading: headingOf(leg), lengthMm: leg.typed?.lengthMm ?? lengthOf(leg) };
  const layout = layoutOf(floor);
  const host = framesThrough(framesNear(layout), at).at(0);
  if (!host) return undefined;
  const heading = distance(host.from, at) <= JOIN_MM ? times(host.along, -1) : host.along;
  return { heading, lengthMm: faceNear(layout, host.wall.id, at)?.lengthMm ?? host.lengthMm };
}

/** A run that has reached the point carries on. */
export function penAt(state: EditorState, at: Point): Pen {
  if (state.pen && distance(state.pen.run.at, at) <= JOIN_MM) return state.pen;
  const run = startRun(floorIn(state), at);
  return { run, arrow: likelyDirection(run), miss: null };
}

/** Puts the pen on a point and brings up the keypad. */
export function placePen(editor: Editor, at: Point): void {
  editor.showPenPanel(penAt(editor.getState(), at), 'length', TYPING_A_LENGTH.entry);
}

/** For when no point was chosen: where the pen is, or else the newest loose end or corner, or else mid-view. */
export function startTyping(editor: Editor): void {
  const state = editor.getState();
  const floor = floorIn(state);
  const newest = floor.walls.at(-1);
  const { x, y } = middleOfView(editor.viewport.getState());
  const midView = { x: Math.round(x / 1000) * 1000, y: Math.round(y / 1000) * 1000 };
  placePen(editor, state.pen?.run.at ?? looseEnds(layoutOf(floor)).at(-1) ?? (newest ? endOf(newest, 'end') : midView));
}

/** Adds the next wall of a run. The panel closes when the run has closed a room. */
export function drawLeg(editor: Editor, before: WallRun, leg: Leg, mustClose = false): Refusal | undefined {
  const state = editor.getState();
  const progress = addLeg(before, leg, state.units, mustClose);
  if (isRefusal(progress)) return progress;
  const { run, solution, miss, isDone } = progress;
  const isTyping = state.selection?.kind === 'pen';
  const pen = isDone ? null : { run, arrow: likelyDirection(run), miss };
  // A copy, so that a move of the pen alone is a step that can be undone.
  const refusal = editor.applySolution(
    { ...solution, floor: { ...solution.floor } },
    { ...(isTyping && pen ? TYPING_A_LENGTH : NO_PANEL), pen, changed: [] },
  );
  if (refusal) return refusal;
  const lost = floorIn(state).openings.length - solution.floor.openings.length;
  if (lost > 0) editor.ports.notify('The wall across the bay has gone, with what was in it. Undo brings it back.');
  if (isDone && isTyping) editor.zoomToFit();
  return undefined;
}

export const extentOfRun = ({ at, legs }: WallRun): Box =>
  boxAround([at, ...legs.slice(-RUN_KEPT_IN_VIEW).map((leg) => leg.from)], 300);
