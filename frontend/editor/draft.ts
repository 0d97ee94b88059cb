import { distanceToSegment, nearest } from '@planner/plan/geometry';
import { keyOfFace, layoutOf, measuredFaces } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { withScalePoint } from '@planner/plan/photoDraft';
import { leaveField } from './entry';
import { draftIn, floorIn, readOnlyReason, type ScaleSelection } from './state';
import type { Editor } from './store';

const PICK_REACH_PX = 44;
const SNAP_REACH_PX = 18;

/** Opens the scale step on the longest wall. The keypad waits, so that any wall can be seen and picked first. */
export function startScaling(editor: Editor): void {
  if (!leaveField(editor)) return;
  editor.setPen(null);
  // With no wall yet, the photo itself is all that there is to measure.
  editor.select({ kind: 'scale', points: floorIn(editor.getState()).walls.length > 0 ? undefined : [] });
}

/** A draft with no scale yet asks for one as it opens. */
export function askForScale(editor: Editor): void {
  const state = editor.getState();
  if (draftIn(state)?.scaleSet === false && !readOnlyReason(state)) startScaling(editor);
}

export function pickToScaleBy(editor: Editor, { points }: ScaleSelection, point: Point): void {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const { pxPerMm } = editor.viewport.getState().camera;
  if (points) {
    return editor.updateSelection({
      kind: 'scale',
      points: withScalePoint(layout, points, point, SNAP_REACH_PX / pxPerMm),
    });
  }
  const face = nearest(measuredFaces(layout), (each) => distanceToSegment(point, each), PICK_REACH_PX / pxPerMm);
  if (face) editor.select({ kind: 'scale', face: keyOfFace(layout, face) }, state.entry.fieldKey);
}

/** It is stored with the design, but changes only the view, so it is no undo step. */
export function togglePhoto(editor: Editor): void {
  const { design } = editor.getState();
  const draft = design.draft && { ...design.draft, hidden: !design.draft.hidden };
  editor.showRefusal(editor.saveWithoutUndo({ ...design, draft }));
}
