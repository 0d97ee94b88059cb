import { distanceToSegment, nearest } from '@planner/plan/geometry';
import { type Face, keyOfFace, layoutOf, measuredFaces } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { longestFace } from '@planner/plan/photoDraft';
import { editDesign, readOnlyReason, showRefusal } from '@/editor/store';
import { leaveField } from './entry';
import { select } from './selection';
import { draftIn, type Editor, floorIn } from './state';

const PICK_REACH_PX = 44;

function measureBy(editor: Editor, face: Face | undefined, fieldKey: string | null): void {
  const layout = layoutOf(floorIn(editor.getState()));
  if (face) select(editor, { kind: 'scale', face: keyOfFace(layout, face) }, fieldKey);
}

/** Opens the scale step on the longest wall. The keypad waits, so that any wall can be seen and picked first. */
export function startScaling(editor: Editor): void {
  if (!leaveField(editor)) return;
  editor.setState({ pen: null });
  measureBy(editor, longestFace(layoutOf(floorIn(editor.getState()))), null);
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
  measureBy(
    editor,
    nearest(faces, (face) => distanceToSegment(point, face), reachMm),
    state.entry.fieldKey,
  );
}

/** It is stored with the design, but changes only the view, so it is no undo step. */
export function togglePhoto(editor: Editor): void {
  const { design, past, future, pen } = editor.getState();
  const draft = design.draft && { ...design.draft, hidden: !design.draft.hidden };
  showRefusal(editor, editDesign(editor, { ...design, draft }, { past, future, pen }));
}
