import { cornersBeside, putOpening, slidToFit } from '@planner/plan/edits';
import { mmAlong } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { openingMeasurement, release } from '@planner/plan/measuring';
import { isRefusal, type Opening, type Point } from '@planner/plan/model';
import { openingNear, sideOf, toStep } from '@planner/plan/snapping';
import { openingSelection } from '../selection';
import { openingOverlay } from '../forms/openingForm';
import { releasesText } from '../overlay';
import { floorIn, openingContextOf } from '../state';
import type { Editor } from '../store';
import { type Drag, snapRules } from './tool';

/** Slides the opening at a point along its wall. It stops at whatever is in its way, and hops past if pulled on. */
export function dragOpening(editor: Editor, start: Point, reachMm: number): Drag | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const opening = openingNear(layout, floor.openings, start, reachMm);
  const frame = opening && layout.frames.get(opening.wallId);
  if (!opening || !frame) return undefined;
  const { side } = openingSelection(layout, frame, opening, sideOf(frame, start));
  const [cornerMm] = cornersBeside(layout, opening, side);
  const stepMm = state.isSnapping ? snapRules(editor).stepMm : 1;

  const typed = openingMeasurement(floor, opening.id);

  const slidTo = (point: Point): Opening => {
    const wantedMm = opening.offsetMm + mmAlong(frame, point) - mmAlong(frame, start);
    const slid = slidToFit(
      floor,
      { ...opening, offsetMm: cornerMm + toStep(wantedMm - cornerMm, stepMm) },
      state.units,
    );
    return isRefusal(slid) || slid.offsetMm === opening.offsetMm ? opening : slid;
  };
  return {
    preview(point) {
      const slid = slidTo(point);
      const released = typed && slid !== opening ? [typed] : [];
      return { ...openingOverlay(layout, frame, slid, side), releases: releasesText(layout, released, state.units) };
    },
    drop(point) {
      const slid = slidTo(point);
      if (slid !== opening)
        editor.showRefusal(
          editor.editFloor(putOpening(typed ? release(floor, typed.id) : floor, slid, openingContextOf(state))),
        );
    },
  };
}
