import { clearStretch, type Leg, newWall } from '@planner/plan/edits';
import { clamp, directionTo, distance, dot, frameOf, headingDeg, toDegrees } from '@planner/plan/geometry';
import { JOIN_MM, layoutOf } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { wallRefusal } from '@planner/plan/reshape';
import { cornerNear, snapPoint, snapWallEnd, wallNear } from '@planner/plan/snapping';
import { formatLength } from '@planner/plan/units';
import { editLengthAt, LABEL_REACH_PX } from '../selection';
import { addLeg, lastStretch, placePen } from '../pen';
import { wallsShape } from '../overlay';
import { floorIn } from '../state';
import type { Editor } from '../store';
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
  const legs = state.pen && distance(state.pen.at, start) <= JOIN_MM ? state.pen.legs : [];
  const last = lastStretch(layout, { at: start, legs });
  const legTo = (end: Point): Leg => ({
    ...clearStretch(layout, { from: start, to: end }, directionTo(start, end)),
    wall: newWall(start, end),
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
      editor.showRefusal(addLeg(editor, legs, legTo(snapWallEnd(rules, start, point).point), false));
    },
  };
}

export const wallTool: Tool = { tap, drag };
