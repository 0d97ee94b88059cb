import { cornersBeside, putItem, putOpening, slidToFit, turnedTo } from '@planner/plan/edits';
import { snappedFlush } from '@planner/plan/fit';
import { headingDeg, minus, mmAlong, plus, rounded } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { isRefusal, type Opening, type PlacedItem, type Point } from '@planner/plan/model';
import { ANGLE_STEP_DEG, openingNear, sideOf, toStep } from '@planner/plan/snapping';
import { editFloor, showRefusal } from '@/editor/store';
import { openingSelection } from '../selection';
import { itemSketch } from '../forms/itemForm';
import { openingSketch } from '../forms/openingForm';
import { type Editor, floorIn, openingContextOf } from '../state';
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
  const stepMm = state.guided ? snapRules(editor).stepMm : 1;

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
    preview: (point) => openingSketch(layout, frame, slidTo(point), side),
    drop(point) {
      const slid = slidTo(point);
      if (slid !== opening) showRefusal(editor, editFloor(editor, putOpening(floor, slid, openingContextOf(state))));
    },
  };
}

function dropItem(editor: Editor, before: PlacedItem, after: PlacedItem): void {
  if (after.x === before.x && after.y === before.y && after.rotationDeg === before.rotationDeg) return;
  const state = editor.getState();
  showRefusal(editor, editFloor(editor, putItem(floorIn(state), after, state.units)));
}

export function dragItem(editor: Editor, item: PlacedItem, start: Point): Drag {
  const layout = layoutOf(floorIn(editor.getState()));
  const { guided, radiusMm } = snapRules(editor);
  const freeAt = (point: Point): PlacedItem => ({ ...item, ...rounded(plus(item, minus(point, start))) });
  const placed = (free: PlacedItem): PlacedItem => (guided ? snappedFlush(layout, free, radiusMm) : free);
  return {
    preview(point) {
      const free = freeAt(point);
      const moved = placed(free);
      return { ...itemSketch(layout, moved), snappedTo: moved === free ? undefined : 'flush' };
    },
    drop: (point) => dropItem(editor, item, placed(freeAt(point))),
  };
}

export function turnItem(editor: Editor, item: PlacedItem, start: Point): Drag {
  const state = editor.getState();
  const turned = (point: Point): PlacedItem => {
    const sweptDeg = headingDeg(minus(point, item)) - headingDeg(minus(start, item));
    return turnedTo(item, toStep(item.rotationDeg + sweptDeg, state.guided ? ANGLE_STEP_DEG : 1));
  };
  return {
    preview(point) {
      const next = turned(point);
      const readout = `${next.rotationDeg}°`;
      return { ...itemSketch(layoutOf(floorIn(state)), next), readout, snappedTo: state.guided ? readout : undefined };
    },
    drop: (point) => dropItem(editor, item, turned(point)),
  };
}
