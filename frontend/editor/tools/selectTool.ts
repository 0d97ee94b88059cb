import { labelPoint, layoutOf, spaceAt } from '@planner/plan/layout';
import { firstOf, type Opening, type Point } from '@planner/plan/model';
import { cornerNear, doorSweeping, openingNear, sideOf, wallNear } from '@planner/plan/snapping';
import { editLengthAt, selectWall, LABEL_REACH_PX, openingSelection } from '../selection';
import { formOf } from '../forms';
import { labelNear, visibleLabels } from '../labels';
import { floorIn } from '../state';
import type { Editor } from '../store';
import { selectableDividers } from './dividerTool';
import { selectableNotes } from './noteDrag';
import { dragOpening } from './openingDrag';
import { selectableItems } from './itemDrags';
import { selectableStairs } from './stairDrag';
import { type Drag, mmIn, REACH_PX, type Selectable, SNAP_PX, type Tool } from './tool';
import { dragCorner, dragWall } from './wallDrags';

/** Topmost first. Walls and their openings are tried apart from these. */
const SELECTABLES: readonly Selectable[] = [selectableNotes, selectableItems, selectableStairs, selectableDividers];

/** Whatever is right under the finger comes first, and then whatever is within a thumb's reach. */
function tap(editor: Editor, point: Point): void {
  const floor = floorIn(editor.getState());
  const layout = layoutOf(floor);

  function pickOpening(opening: Opening | undefined): boolean {
    const frame = opening && layout.frames.get(opening.wallId);
    if (frame) editor.select(openingSelection(layout, frame, opening, sideOf(frame, point)));
    return Boolean(frame);
  }
  function pickWall(reachPx: number): boolean {
    if (pickOpening(openingNear(layout, floor.openings, point, mmIn(editor, reachPx)))) return true;
    const frame = wallNear(layout, point, mmIn(editor, reachPx));
    if (frame) selectWall(editor, frame.wall.id, point);
    return Boolean(frame);
  }
  function pickPart(reachPx: number, parts = SELECTABLES): boolean {
    const picked = firstOf(parts, (part) => part.pick(editor, point, mmIn(editor, reachPx)));
    if (picked) editor.select(picked);
    return Boolean(picked);
  }
  function pickRoomLabel(): boolean {
    const label = labelNear(editor, visibleLabels(editor, formOf(editor)).rooms, point, LABEL_REACH_PX);
    if (label) editor.select({ kind: 'room', point: labelPoint(label.space) });
    return Boolean(label);
  }

  const isPicked =
    editLengthAt(editor, point, 0) ||
    pickPart(0, [selectableNotes]) ||
    pickWall(SNAP_PX / 2) ||
    pickPart(0) ||
    editLengthAt(editor, point, LABEL_REACH_PX) ||
    pickOpening(doorSweeping(layout, floor.openings, point)) ||
    pickWall(REACH_PX) ||
    pickRoomLabel() ||
    pickPart(SNAP_PX);
  if (isPicked) return;
  // With a panel open, a tap on bare floor only closes it.
  editor.select(!formOf(editor) && spaceAt(layout, point) ? { kind: 'room', point } : null);
}

function drag(editor: Editor, start: Point): Drag | undefined {
  const layout = layoutOf(floorIn(editor.getState()));
  const part = firstOf(SELECTABLES, (one) => one.drag?.(editor, start));
  if (part) return part;
  const reachMm = mmIn(editor, SNAP_PX);
  const slide = dragOpening(editor, start, reachMm);
  if (slide) return slide;
  const corner = cornerNear(layout.frames.values(), start, reachMm);
  if (corner) return dragCorner(editor, corner, start);
  const frame = wallNear(layout, start, reachMm);
  return frame && dragWall(editor, frame, start);
}

export const selectTool: Tool = { tap, drag };
