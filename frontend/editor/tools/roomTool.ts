import { frontageOf } from '@planner/plan/edits';
import { distance, distanceToSegment, nearest, rounded } from '@planner/plan/geometry';
import { boundsOf, facesOfWall, layoutOf, NOT_CLOSED, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { snapPoint, wallNear } from '@planner/plan/snapping';
import { floorIn, type NewRoomSelection } from '../state';
import type { Editor } from '../store';
import { middleOfView } from '../viewport';
import { mmIn, REACH_PX, SNAP_PX, snapRules, type Tool } from './tool';

/** A free room is first offered this far to the right of what is there. */
const APART_MM = 1000;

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
  const isIndoors = Boolean(spaceAt(layout, point));
  const outer = faces.filter((face) => !face.space && !isIndoors);
  const face = nearest(outer.length > 0 ? outer : faces, (one) => distanceToSegment(point, one));
  if (!face) return undefined;
  const frontage = frontageOf(layout, face, point);
  const flushWith = distance(point, frontage.from) <= distance(point, frontage.to) ? 'from' : 'to';
  return { kind: 'newRoom', frontage, flushWith, corner: point };
}

function tap(editor: Editor, point: Point): void {
  const state = editor.getState();
  if (state.selection?.kind === 'newRoom') {
    const corner = snapPoint(snapRules(editor), point).point;
    return editor.updateSelection(
      roomAgainst(editor, point, REACH_PX) ?? { kind: 'newRoom', corner, flushWith: 'from' },
    );
  }
  if (spaceAt(layoutOf(floorIn(state)), point)) return editor.openSheet({ kind: 'roomName', point });

  const against = roomAgainst(editor, point, SNAP_PX);
  if (against) return editor.select(against, 'depth');
  editor.showLooseEnds();
  editor.ports.notify(NOT_CLOSED, 'error');
}

export const roomTool: Tool = { tap };
