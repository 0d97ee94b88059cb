import {
  addDivider,
  dividerLine,
  lineAcrossRoom,
  moveDivider,
  movedDividerLine,
  removeDivider,
} from '@planner/plan/edits';
import { directionTo, distanceToSegment, dot, leftOf, minus, nearest, type Segment } from '@planner/plan/geometry';
import { layoutOf, lineOfDivider } from '@planner/plan/layout';
import type { Divider, Point } from '@planner/plan/model';
import { snapPoint, snapWallEnd, toStep } from '@planner/plan/snapping';
import { dividerOverlay } from '../forms/dividerForm';
import { floorIn, NO_PANEL } from '../state';
import type { Editor } from '../store';
import { mmIn, type Selectable, SNAP_PX, snapMarks, snapRules, type Tool } from './tool';

function place(editor: Editor, line: Segment | undefined): void {
  editor.showRefusal(editor.editFloor(addDivider(floorIn(editor.getState()), line), NO_PANEL));
}

export const dividerTool: Required<Tool> = {
  tap(editor, point) {
    const { stepMm } = snapRules(editor);
    const at = { x: toStep(point.x, stepMm), y: toStep(point.y, stepMm) };
    place(editor, lineAcrossRoom(layoutOf(floorIn(editor.getState())), at));
  },
  drag(editor, touched) {
    const layout = layoutOf(floorIn(editor.getState()));
    const rules = snapRules(editor);
    const from = snapPoint(rules, touched).point;
    return {
      preview(point) {
        const snap = snapWallEnd(rules, from, point);
        const drawn = { from, to: snap.point };
        return { ...snapMarks(snap), ...dividerOverlay(dividerLine(layout, drawn) ?? drawn) };
      },
      drop: (point) => place(editor, dividerLine(layout, { from, to: snapWallEnd(rules, from, point).point })),
    };
  },
};

function dividerNear(editor: Editor, point: Point, reachMm: number): Divider | undefined {
  const { dividers = [] } = floorIn(editor.getState());
  // A line has no width, so even a direct hit needs some reach.
  const leastMm = Math.max(reachMm, mmIn(editor, SNAP_PX));
  return nearest(dividers, (divider) => distanceToSegment(point, lineOfDivider(divider)), leastMm);
}

export const selectableDividers: Selectable = {
  pick(editor, point, reachMm) {
    const divider = dividerNear(editor, point, reachMm);
    return divider && { kind: 'divider', id: divider.id };
  },
  drag(editor, start) {
    const divider = dividerNear(editor, start, 0);
    if (!divider) return undefined;
    const floor = floorIn(editor.getState());
    const others = layoutOf(removeDivider(floor, divider.id));
    const { from, to } = lineOfDivider(divider);
    const { stepMm } = snapRules(editor);
    const leftMm = (point: Point): number => toStep(dot(minus(point, start), leftOf(directionTo(from, to))), stepMm);
    return {
      preview: (point) => dividerOverlay(movedDividerLine(others, divider, leftMm(point)) ?? { from, to }),
      drop(point) {
        if (leftMm(point) !== 0) editor.showRefusal(editor.editFloor(moveDivider(floor, divider, leftMm(point))));
      },
    };
  },
};
