import { newOpening, putOpening } from '@planner/plan/edits';
import { mmAlong } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { isRefusal, type Point } from '@planner/plan/model';
import { openingNear, sideOf, toStep, wallNear } from '@planner/plan/snapping';
import { editFloor, tell } from '@/stores/editor';
import { editLengthAt, focusOn, indoorSide, openingFocus } from '../focus';
import { type Editor, floorIn, NO_ENTRY, settingOf } from '../state';
import { dragOpening } from './drags';
import { mmIn, REACH_PX, snapRules, type Tool } from './tool';

function tap(editor: Editor, type: 'door' | 'window', point: Point): void {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const touched = openingNear(layout, floor.openings, point, mmIn(editor, REACH_PX));
  const frame = touched ? layout.frames.get(touched.wallId) : wallNear(layout, point, mmIn(editor, REACH_PX));
  const isOnGap = state.focus?.kind === 'opening' && !touched && editLengthAt(editor, point, 0);
  if (isOnGap) return;
  if (!frame) {
    if (!state.focus) editor.ports.notify(`Tap the wall where the ${type} goes.`);
    return focusOn(editor, null);
  }
  if (touched) return focusOn(editor, openingFocus(layout, frame, touched, sideOf(frame, point)));

  const middleMm = toStep(mmAlong(frame, point), snapRules(editor).stepMm);
  const swing = indoorSide(layout, frame, middleMm, sideOf(frame, point));
  const opening = newOpening(floor, type, { wallId: frame.wall.id, middleMm, swing }, settingOf(state));
  if (isRefusal(opening)) return tell(editor, opening);
  const focus = openingFocus(layout, frame, opening, swing);
  tell(editor, editFloor(editor, putOpening(floor, opening, settingOf(state)), { focus, entry: NO_ENTRY }));
}

export const openingTool = (type: 'door' | 'window'): Tool => ({
  tap: (editor, point) => tap(editor, type, point),
  drag: (editor, start) => dragOpening(editor, start, mmIn(editor, REACH_PX)),
});
