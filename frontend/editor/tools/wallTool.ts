import { clearStretch, type Leg, newWall, withHeight } from '@planner/plan/edits';
import { clamp, directionTo, distance, dot, frameOf, headingDeg, toDegrees } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { wallRefusal } from '@planner/plan/measuring';
import { cornerNear, snapPoint, snapWallEnd, wallNear } from '@planner/plan/snapping';
import { formatLength } from '@planner/plan/units';
import { editLengthAt, LABEL_REACH_PX } from '../selection';
import { drawLeg, lastStretch, newWallHeightMm, penAt, placePen } from '../pen';
import { wallsShape } from '../overlay';
import { floorIn } from '../state';
import type { Editor } from '../store';
import { dividerTool } from './dividerTool';
import { type Drag, mmIn, REACH_PX, SNAP_PX, snapMarks, snapRules, type Tool } from './tool';

/** A finger that comes down cannot be steered as one that drags can, so a corner draws it in from a thumb's width. */
function landing(editor: Editor, point: Point): Point {
  const rules = snapRules(editor);
  return cornerNear(rules.frames, point, mmIn(editor, REACH_PX)) ?? snapPoint(rules, point).point;
}

function tap(editor: Editor, point: Point): void {
  const isOnWall = wallNear(layoutOf(floorIn(editor.getState())), point, mmIn(editor, SNAP_PX / 3));
  if (isOnWall || !editLengthAt(editor, point, LABEL_REACH_PX / 2)) placePen(editor, landing(editor, point));
}

function drag(editor: Editor, touched: Point): Drag {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const rules = snapRules(editor);
  const start = landing(editor, touched);
  const { run } = penAt(state, start);
  const last = lastStretch(run);
  const legTo = (end: Point): Leg => ({
    ...clearStretch(layout, { from: start, to: end }, directionTo(start, end)),
    wall: withHeight(newWall(start, end), newWallHeightMm(state)),
  });

  /** The corner with the wall that is being left, or else the slope from the horizontal. */
  function angleDeg(heading: Point): number {
    if (last) return toDegrees(Math.acos(clamp(-dot(last.heading, heading), -1, 1)));
    return 90 - Math.abs(90 - Math.abs(headingDeg(heading)));
  }

  return {
    preview(point) {
      const snap = snapWallEnd(rules, start, point);
      const { from, to, wall } = legTo(snap.point);
      const frame = frameOf(wall);
      return {
        ...snapMarks(snap),
        anchors: [start],
        shapes: [wallsShape([frame], Boolean(wallRefusal(wall, state.units)))],
        readout: `${formatLength(distance(from, to), state.units)} · ${Math.round(angleDeg(frame.along))}°`,
      };
    },
    drop(point) {
      editor.showRefusal(drawLeg(editor, run, legTo(snapWallEnd(rules, start, point).point)));
    },
  };
}

const toolFor = (editor: Editor): Required<Tool> =>
  editor.getState().wallKind === 'divider' ? dividerTool : { tap, drag };

export const wallTool: Tool = {
  tap: (editor, point) => toolFor(editor).tap(editor, point),
  drag: (editor, start) => toolFor(editor).drag(editor, start),
};
