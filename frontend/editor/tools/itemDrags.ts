import { putItem, turnedTo } from '@planner/plan/edits';
import { snappedFlush } from '@planner/plan/fit';
import { distance, headingDeg, minus, plus, rounded } from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import { ANGLE_STEP_DEG, itemNear, toStep } from '@planner/plan/snapping';
import { itemOverlay, turnHandle } from '../forms/itemForm';
import { floorIn, storeyIn } from '../state';
import type { Editor } from '../store';
import { type Drag, mmIn, REACH_PX, type Selectable, SNAP_PX, snapRules } from './tool';

function dropItem(editor: Editor, before: PlacedItem, after: PlacedItem): void {
  if (after.x === before.x && after.y === before.y && after.rotationDeg === before.rotationDeg) return;
  const state = editor.getState();
  editor.showRefusal(editor.editFloor(putItem(floorIn(state), after, state.units)));
}

function dragItem(editor: Editor, item: PlacedItem, start: Point): Drag {
  const storey = storeyIn(editor.getState());
  const { guided, radiusMm } = snapRules(editor);
  const freeAt = (point: Point): PlacedItem => ({ ...item, ...rounded(plus(item, minus(point, start))) });
  const placed = (free: PlacedItem): PlacedItem => (guided ? snappedFlush(storey.layout, free, radiusMm) : free);
  return {
    preview(point) {
      const free = freeAt(point);
      const moved = placed(free);
      return { ...itemOverlay(storey, moved), snappedTo: moved === free ? undefined : 'flush' };
    },
    drop: (point) => dropItem(editor, item, placed(freeAt(point))),
  };
}

function turnItem(editor: Editor, item: PlacedItem, start: Point): Drag {
  const state = editor.getState();
  const turned = (point: Point): PlacedItem => {
    const sweptDeg = headingDeg(minus(point, item)) - headingDeg(minus(start, item));
    return turnedTo(item, toStep(item.rotationDeg + sweptDeg, state.isSnapping ? ANGLE_STEP_DEG : 1));
  };
  return {
    preview(point) {
      const next = turned(point);
      const readout = `${next.rotationDeg}°`;
      return {
        ...itemOverlay(storeyIn(state), next),
        readout,
        snappedTo: state.isSnapping ? readout : undefined,
      };
    },
    drop: (point) => dropItem(editor, item, turned(point)),
  };
}

export const selectableItems: Selectable = {
  pick(editor, point, reachMm) {
    const item = itemNear(floorIn(editor.getState()).items, point, reachMm);
    return item && { kind: 'item', id: item.id };
  },
  drag(editor, start) {
    const state = editor.getState();
    const { items } = floorIn(state);
    const chosen = items.find(({ id }) => state.selection?.kind === 'item' && state.selection.id === id);
    const handle = chosen && turnHandle(chosen, editor.viewport.getState().drawn.pxPerMm);
    if (handle && distance(start, handle) <= mmIn(editor, REACH_PX) && !itemNear([chosen], start, 0)) {
      return turnItem(editor, chosen, start);
    }
    const item = itemNear(chosen ? [chosen] : [], start, mmIn(editor, SNAP_PX)) ?? itemNear(items, start, 0);
    return item && dragItem(editor, item, start);
  },
};
