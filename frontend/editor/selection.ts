import type { WallFrame } from '@planner/plan/geometry';
import { type Face, keyOfFace, type Layout, layoutOf, otherSide } from '@planner/plan/layout';
import { likelyEnd } from '@planner/plan/measuring';
import type { Opening, Point, Side } from '@planner/plan/model';
import { faceNear } from '@planner/plan/snapping';
import { formOf } from './forms';
import { spaceBeside } from './forms/openingForm';
import { openMeasurement } from './forms/spanForm';
import { labelNear, visibleLabels } from './labels';
import { floorIn, type OpeningSelection } from './state';
import type { Editor } from './store';

/** With its 18 px, this makes a length a target of 44. */
export const LABEL_REACH_PX = 13;

export function selectFace(editor: Editor, face: Face, wallId: string | undefined, fieldKey: string | null): void {
  const layout = layoutOf(floorIn(editor.getState()));
  const key = keyOfFace(layout, face, wallId);
  editor.select(
    { kind: 'wall', face: key, moving: likelyEnd(layout, face), keep: key.side, allOutside: false },
    fieldKey,
  );
}

export function selectWall(editor: Editor, wallId: string, point: Point): void {
  const face = faceNear(layoutOf(floorIn(editor.getState())), wallId, point);
  if (face) return selectFace(editor, face, wallId, null);
  // A wall that is buried in others has no face, but can still be deleted.
  editor.select({
    kind: 'wall',
    face: { wallId, side: 'left' },
    moving: 'to',
    keep: 'left',
    allOutside: false,
  });
}

/** Brings up the keypad for the length at a point, and answers whether there is one. */
export function editLengthAt(editor: Editor, point: Point, reachPx: number): boolean {
  const label = labelNear(editor, visibleLabels(editor, formOf(editor)).lengths, point, reachPx);
  if (label?.face) selectFace(editor, label.face, undefined, 'length');
  else if (label?.measurement) openMeasurement(editor, label.measurement);
  else if (label?.fieldKey) editor.select(editor.getState().selection, label.fieldKey);
  return Boolean(label?.face ?? label?.measurement ?? label?.fieldKey);
}

/** The side that was touched, unless only the other side has a room. */
export function indoorSide(layout: Layout, frame: WallFrame, alongMm: number, touched: Side): Side {
  return [touched, otherSide(touched)].find((side) => spaceBeside(layout, frame, alongMm, side)) ?? touched;
}

export const openingSelection = (
  layout: Layout,
  frame: WallFrame,
  opening: Opening,
  touched: Side,
): OpeningSelection => ({
  kind: 'opening',
  id: opening.id,
  side: indoorSide(layout, frame, opening.offsetMm + opening.widthMm / 2, touched),
});
