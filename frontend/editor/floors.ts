import { guideFloorOf, type FloorPlace, nextFloor, removeFloor, type WallsToCopy } from '@planner/plan/edits';
import { isRefusal, type Refusal } from '@planner/plan/model';
import type { Editor } from './store';

export function switchFloor(editor: Editor, floorId: string): void {
  editor.showFloor(floorId);
  editor.zoomToFit();
}

/** Adds a floor and shows it, ready to draw on. */
export function addFloor(editor: Editor, place: FloorPlace, copied: WallsToCopy): Refusal | undefined {
  const { design } = editor.getState();
  const floor = nextFloor(design, place, copied);
  const refusal = editor.editDesign({ ...design, floors: [...design.floors, floor] }, { tool: 'wall' });
  if (!refusal) switchFloor(editor, floor.id);
  return refusal;
}

/** If it was on show, the floor below takes its place. */
export function deleteFloor(editor: Editor, floorId: string): Refusal | undefined {
  const { design, floorId: shownId } = editor.getState();
  const next = removeFloor(design, floorId);
  if (isRefusal(next)) return next;
  const refusal = editor.editDesign(next);
  if (!refusal && floorId === shownId) switchFloor(editor, (guideFloorOf(design, floorId) ?? next.floors[0]).id);
  return refusal;
}
