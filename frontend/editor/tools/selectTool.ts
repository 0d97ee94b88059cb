import { distance } from '@planner/plan/geometry';
import { labelPoint, layoutOf } from '@planner/plan/layout';
import type { Opening, Point } from '@planner/plan/model';
import { cornerNear, doorSweeping, itemNear, openingNear, sideOf, wallNear } from '@planner/plan/snapping';
import { editLengthAt, select, wallSelection, LABEL_REACH_PX, openingSelection } from '../selection';
import { formOf } from '../forms';
import { turnHandle } from '../forms/itemForm';
import { labelNear, labelsOnShow } from '../labels';
import { type Editor, floorIn } from '../state';
import { dragItem, dragOpening, turnItem } from './drags';
import { type Drag, mmIn, REACH_PX, SNAP_PX, type Tool } from './tool';
import { dragCorner, dragWall } from './wallDrags';

/** Whatever is right under the finger comes first, and then whatever is within a thumb's reach. */
function tap(editor: Editor, point: Point): void {
  const floor = floorIn(editor.getState());
  const layout = layoutOf(floor);

  function pickOpening(opening: Opening | undefined): boolean {
    const frame = opening && layout.frames.get(opening.wallId);
    if (frame) select(editor, openingSelection(layout, frame, opening, sideOf(frame, point)));
    return Boolean(frame);
  }
  function pickWall(reachPx: number): boolean {
    if (pickOpening(openingNear(layout, floor.openings, point, mmIn(editor, reachPx)))) return true;
    const frame = wallNear(layout, point, mmIn(editor, reachPx));
    if (frame) wallSelection(editor, frame.wall.id, point);
    return Boolean(frame);
  }
  function pickItem(reachPx: number): boolean {
    const item = itemNear(floor.items, point, mmIn(editor, reachPx));
    if (item) select(editor, { kind: 'item', id: item.id });
    return Boolean(item);
  }
  function pickRoomName(): boolean {
    const label = labelNear(editor, labelsOnShow(editor, formOf(editor)).rooms, point, LABEL_REACH_PX);
    if (label) editor.setState({ sheet: { kind: 'roomName', point: labelPoint(label.space) } });
    return Boolean(label);
  }

  const isPicked =
    editLengthAt(editor, point, 0) ||
    pickWall(SNAP_PX / 2) ||
    pickItem(0) ||
    editLengthAt(editor, point, LABEL_REACH_PX) ||
    pickOpening(doorSweeping(layout, floor.openings, point)) ||
    pickWall(REACH_PX) ||
    pickRoomName() ||
    pickItem(SNAP_PX);
  if (!isPicked) select(editor, null);
}

function drag(editor: Editor, start: Point): Drag | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const chosen = floor.items.find(({ id }) => state.selection?.kind === 'item' && state.selection.id === id);
  const handle = chosen && turnHandle(chosen, editor.viewport.getState().drawn.pxPerMm);
  if (handle && distance(start, handle) <= mmIn(editor, REACH_PX) && !itemNear([chosen], start, 0)) {
    return turnItem(editor, chosen, start);
  }

  const item = itemNear(chosen ? [chosen] : [], start, mmIn(editor, SNAP_PX)) ?? itemNear(floor.items, start, 0);
  if (item) return dragItem(editor, item, start);
  const reachMm = mmIn(editor, SNAP_PX);
  const slide = dragOpening(editor, start, reachMm);
  if (slide) return slide;
  const corner = cornerNear(layout.frames.values(), start, reachMm);
  if (corner) return dragCorner(editor, corner, start);
  const frame = wallNear(layout, start, reachMm);
  return frame && dragWall(editor, frame, start);
}

export const selectTool: Tool = { tap, drag };
