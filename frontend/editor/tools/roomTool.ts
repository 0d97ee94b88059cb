import { frontageOf } from '@planner/plan/edits';
import {
  boxAround,
  boxesTouch,
  distance,
  distanceToSegment,
  mmAlong,
  nearest,
  pointOnWall,
  rounded,
} from '@planner/plan/geometry';
import { boundsOf, facesOfWall, isIndoors, layoutOf, NOT_CLOSED, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { snapPoint, wallNear } from '@planner/plan/snapping';
import { floorIn, type NewRoomSelection } from '../state';
import type { Editor } from '../store';
import { middleOfView } from '../viewport';
import { mmIn, REACH_PX, SNAP_PX, snapRules, type Tool } from './tool';

/** A free room is first offered this far to the right of what is there. */
const APART_MM = 1000;
/** A tap further into a room than this means the room, however small the plan is on screen. */
const SLIP_MM = 200;

export function startRoomBySize(editor: Editor): void {
  const bounds = boundsOf(layoutOf(floorIn(editor.getState())));
  const corner = rounded(
    bounds ? { x: bounds.maxX + APART_MM, y: bounds.minY } : middleOfView(editor.viewport.getState()),
  );
  editor.setTool('room');
  editor.select({ kind: 'newRoom', corner, flushWith: 'from' }, 'width');
}

/** A room against the wall at a point, on its outer side if it has one, and lined up with its nearer end. */
function roomAgainst(editor: Editor, point: Point, reachPx: number): NewRoomSelection | undefined {
  const layout = layoutOf(floorIn(editor.getState()));
  const frame = wallNear(layout, point, mmIn(editor, reachPx));
  if (!frame?.wall.body) return undefined;
  const faces = facesOfWall(layout, frame.wall.id);
  const isInRoom = Boolean(spaceAt(layout, point));
  const outer = faces.filter((face) => !face.space && !isInRoom);
  const face = nearest(outer.length > 0 ? outer : faces, (one) => distanceToSegment(point, one));
  if (!face) return undefined;
  const frontage = frontageOf(layout, face, point);
  const flushWith = distance(point, frontage.from) <= distance(point, frontage.to) ? 'from' : 'to';
  return { kind: 'newRoom', frontage, flushWith, corner: point };
}

/** A wall is thinner than a fingertip, so a tap just inside an outside wall counts as one on it. */
function pointMeant(editor: Editor, tapped: Point): Point {
  const layout = layoutOf(floorIn(editor.getState()));
  const frame = spaceAt(layout, tapped) && wallNear(layout, tapped, Math.min(SLIP_MM, mmIn(editor, SNAP_PX)));
  if (!frame) return tapped;
  const beside = [frame.leftMm + 2, -frame.rightMm - 2].map((mm) => pointOnWall(frame, mmAlong(frame, tapped), mm));
  return beside.find((point) => !isIndoors(layout, point)) ?? tapped;
}

function tap(editor: Editor, tapped: Point): void {
  const state = editor.getState();
  const point = pointMeant(editor, tapped);
  if (state.selection?.kind === 'newRoom') {
    const corner = snapPoint(snapRules(editor), point).point;
    return editor.updateSelection(
      roomAgainst(editor, point, REACH_PX) ?? { kind: 'newRoom', corner, flushWith: 'from' },
    );
  }
  const layout = layoutOf(floorIn(state));
  if (spaceAt(layout, point)) return editor.openSheet({ kind: 'roomName', point });

  // Among the walls, the tap may be meant for a narrow room that is not closed.
  const bounds = boundsOf(layout);
  const against = roomAgainst(editor, point, bounds && boxesTouch(bounds, boxAround([point])) ? SNAP_PX : REACH_PX);
  if (against) return editor.select(against, 'depth');
  editor.showLooseEnds();
  editor.ports.notify(NOT_CLOSED, 'error');
}

export const roomTool: Tool = { tap };
