import { putStair } from '@planner/plan/edits';
import { stairSnapped } from '@planner/plan/fit';
import { distanceToRing, minus, plus, rounded } from '@planner/plan/geometry';
import type { Point, Stair } from '@planner/plan/model';
import { footprintOf } from '@planner/plan/storeys';
import { stairOverlay } from '../forms/stairForm';
import { floorIn, storeyIn } from '../state';
import type { Editor } from '../store';
import { type Drag, type Selectable, snapRules } from './tool';

const stairNear = (editor: Editor, point: Point, reachMm: number): Stair | undefined =>
  floorIn(editor.getState()).stairs?.find((stair) =>
    footprintOf(stair).some((ring) => distanceToRing(point, ring) <= reachMm),
  );

function dragStair(editor: Editor, stair: Stair, start: Point): Drag {
  const state = editor.getState();
  const storey = storeyIn(state);
  const { radiusMm } = snapRules(editor);
  const freeAt = (point: Point): Stair => ({ ...stair, ...rounded(plus(stair, minus(point, start))) });
  const placed = (free: Stair): Stair => (state.isSnapping ? stairSnapped(storey, free, radiusMm) : free);
  return {
    preview(point) {
      const free = freeAt(point);
      const moved = placed(free);
      return { ...stairOverlay(state, moved), snappedTo: moved === free ? undefined : 'flush' };
    },
    drop(point) {
      const moved = placed(freeAt(point));
      if (moved.x === stair.x && moved.y === stair.y && moved.rotationDeg === stair.rotationDeg) return;
      editor.showRefusal(editor.editFloor(putStair(storey, moved, state.units)));
    },
  };
}

export const selectableStairs: Selectable = {
  pick(editor, point, reachMm) {
    const stair = stairNear(editor, point, reachMm);
    return stair && { kind: 'stair', id: stair.id };
  },
  drag(editor, start) {
    const stair = stairNear(editor, start, 0);
    return stair && dragStair(editor, stair, start);
  },
};
