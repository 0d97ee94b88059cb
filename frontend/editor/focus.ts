import { keyOfFace } from '@planner/plan/drawing';
import { isOutsideWall } from '@planner/plan/edits';
import { boxAround, distance, minus, type WallFrame } from '@planner/plan/geometry';
import { type Face, framesNear, JOIN_MM, type Layout, layoutOf, looseEnds, otherSide } from '@planner/plan/layout';
import type { Opening, Point, Side } from '@planner/plan/model';
import { distanceToBody, faceNear } from '@planner/plan/snapping';
import { formOf } from './forms';
import { inReadingOrder } from './forms/form';
import { spaceBeside } from './forms/openingForm';
import { labelNear, labelsOnShow } from './labels';
import { type Editor, type FaceEnd, floorIn, type Focus, NO_ENTRY, type OpeningFocus } from './state';

/** With its 18 px, this makes a length a target of 44. */
export const LABEL_REACH_PX = 13;

export function focusOn(editor: Editor, focus: Focus | null, fieldKey: string | null = null): void {
  editor.setState({ focus, entry: { ...NO_ENTRY, fieldKey }, changed: [], showsLooseEnds: false });
}

/** A loose end moves most freely, and a partition more readily than an outside wall. Failing those, right or bottom. */
function likelyEndToMove(layout: Layout, face: Face): FaceEnd {
  const loose = looseEnds(layout);
  const isPartitionAt = (end: Point) => (frame: WallFrame) =>
    distanceToBody(frame, end) <= JOIN_MM &&
    face.walls.every(({ wallId }) => wallId !== frame.wall.id) &&
    frame.wall.body !== undefined &&
    !isOutsideWall(layout, frame.wall.id);
  const freedom = (end: Point): number =>
    loose.some((at) => distance(at, end) <= JOIN_MM)
      ? 2
      : Number(framesNear(layout)(boxAround([end])).some(isPartitionAt(end)));
  const [[first], [last]] = inReadingOrder<FaceEnd>('from', 'to', minus(face.to, face.from));
  return freedom(face[first]) > freedom(face[last]) ? first : last;
}

function focusOnFace(editor: Editor, face: Face, wallId: string | undefined, fieldKey: string | null): void {
  const layout = layoutOf(floorIn(editor.getState()));
  const key = keyOfFace(layout, face, wallId);
  focusOn(
    editor,
    { kind: 'wall', face: key, moving: likelyEndToMove(layout, face), keep: key.side, allOutside: false },
    fieldKey,
  );
}

export function focusOnWall(editor: Editor, wallId: string, point: Point): void {
  const face = faceNear(layoutOf(floorIn(editor.getState())), wallId, point);
  if (face) return focusOnFace(editor, face, wallId, null);
  // A wall that is buried in others has no face, but can still be deleted.
  focusOn(editor, {
    kind: 'wall',
    face: { wallId, side: 'left', index: 0 },
    moving: 'to',
    keep: 'left',
    allOutside: false,
  });
}

/** Brings up the keypad for the length at a point, and answers whether there is one. */
export function editLengthAt(editor: Editor, point: Point, reachPx: number): boolean {
  const label = labelNear(editor, labelsOnShow(editor, formOf(editor)).lengths, point, reachPx);
  if (label?.face) focusOnFace(editor, label.face, undefined, 'length');
  else if (label?.fieldKey) focusOn(editor, editor.getState().focus, label.fieldKey);
  return Boolean(label?.face ?? label?.fieldKey);
}

/** The side that was touched, unless only the other side has a room. */
export function indoorSide(layout: Layout, frame: WallFrame, alongMm: number, touched: Side): Side {
  return [touched, otherSide(touched)].find((side) => spaceBeside(layout, frame, alongMm, side)) ?? touched;
}

export const openingFocus = (layout: Layout, frame: WallFrame, opening: Opening, touched: Side): OpeningFocus => ({
  kind: 'opening',
  id: opening.id,
  side: indoorSide(layout, frame, opening.offsetMm + opening.widthMm / 2, touched),
});
