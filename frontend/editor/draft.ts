import { distanceToSegment, nearest } from '@planner/plan/geometry';
import { type Face, keyOfFace, layoutOf, measuredFaces } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { longestFace } from '@planner/plan/photoDraft';
import { leaveField } from './entry';
import { draftIn, floorIn, readOnlyReason } from './state';
import type { Editor } from './store';

const PICK_REACH_PX = 44;

function selectScaleFace(editor: Editor, face: Face | undefined, fieldKey: string | null): void {
  const layout = layoutOf(floorIn(editor.getState()));
  if (face) editor.select({ kind: 'scale', face: keyOfFace(layout, face) }, fieldKey);
}

/** Opens the scale step on the longest wall. The keypad waits, so that any wall can be seen and picked first. */
export function startScaling(editor: Editor): void {
  if (!leaveField(editor)) return;
  editor.setPen(null);
  selectScaleFace(editor, longestFace(layoutOf(floorIn(editor.getState()))), null);
}

/** A draft with no scale yet asks for one as it opens. */
export function askForScale(editor: Editor): void {
  const state = editor.getState();
  if (draftIn(state)?.scaleSet === false && !readOnlyReason(state)) startScaling(editor);
}

export function pickWallToScaleBy(editor: Editor, point: Point): void {
  const state = editor.getState();
  const reachMm = PICK_REACH_PX / editor.viewport.getState().camera.pxPerMm;
  const faces = measuredFaces(layoutOf(floorIn(state)));
  selectScaleFace(
    editor,
    nearest(faces, (face) => distanceToSegment(point, face), reachMm),
    state.entry.fieldKey,
  );
}

/** It is stored with the design, but changes only the view, so it is no undo step. */
export function togglePhoto(editor: Editor): void {
  const { design } = editor.getState();
  const draft = design.draft && { ...design.draft, hidden: !design.draft.hidden };
  editor.showRefusal(editor.saveWithoutUndo({ ...design, draft }));
}
