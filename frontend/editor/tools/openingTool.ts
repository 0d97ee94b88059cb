import { newOpening, putOpening } from '@planner/plan/edits';
import { mmAlong } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { isRefusal, type Point } from '@planner/plan/model';
import { openingNear, sideOf, toStep, wallNear } from '@planner/plan/snapping';
import { editLengthAt, indoorSide, openingSelection } from '../selection';
import { floorIn, NO_ENTRY, openingContextOf } from '../state';
import type { Editor } from '../store';
import { dragOpening } from './openingDrag';
import { mmIn, REACH_PX, snapRules, type Tool } from './tool';

function tap(editor: Editor, type: 'door' | 'window', point: Point): void {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const touched = openingNear(layout, floor.openings, point, mmIn(editor, REACH_PX));
  const frame = touched ? layout.frames.get(touched.wallId) : wallNear(layout, point, mmIn(editor, REACH_PX));
  const isOnGap = state.selection?.kind === 'opening' && !touched && editLengthAt(editor, point, 0);
  if (isOnGap) return;
  if (!frame) {
    if (!state.selection) editor.ports.notify(`Tap the wall where the ${type} goes.`);
    return editor.select(null);
  }
  if (touched) return editor.select(openingSelection(layout, frame, touched, sideOf(frame, point)));

  const middleMm = toStep(mmAlong(frame, point), snapRules(editor).stepMm);
  const swing = indoorSide(layout, frame, middleMm, sideOf(frame, point));
  const opening = newOpening(floor, type, { wallId: frame.wall.id, middleMm, swing }, openingContextOf(state));
  if (isRefusal(opening)) return editor.showRefusal(opening);
  const selection = openingSelection(layout, frame, opening, swing);
  editor.showRefusal(
    editor.editFloor(putOpening(floor, opening, openingContextOf(state)), { selection, entry: NO_ENTRY }),
  );
}

export const openingTool = (type: 'door' | 'window'): Tool => ({
  tap: (editor, point) => tap(editor, type, point),
  drag: (editor, start) => dragOpening(editor, start, mmIn(editor, REACH_PX)),
});
