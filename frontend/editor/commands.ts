import { catalogItem } from '@planner/plan/catalogue';
import { boxSeen } from '@planner/plan/drawing';
import { putItem, putStair, type StairShape } from '@planner/plan/edits';
import { itemInFreeSpot, likelyRoomFor, stairInFreeSpot } from '@planner/plan/fit';
import { boxAround, boxesTouch } from '@planner/plan/geometry';
import { labelPoint } from '@planner/plan/layout';
import type { PlacedItem, Point } from '@planner/plan/model';
import { storeysFrom, storeysOf } from '@planner/plan/storeys';
import { leaveField } from './entry';
import { switchFloor } from './floors';
import { floorIn, NO_ENTRY, storeyIn, type ToolName } from './state';
import type { Editor } from './store';
import { clearFrame, middleOfView } from './viewport';

export function chooseTool(editor: Editor, tool: ToolName): void {
  if (leaveField(editor)) editor.setTool(tool);
}

/** The middle of the view says where an item is wanted only once some of the floor is out of sight. */
function aimFor(editor: Editor, item: PlacedItem): Point {
  const view = editor.viewport.getState();
  const { layout } = storeyIn(editor.getState());
  const seen = boxSeen(view.camera, clearFrame(view));
  const isAllSeen = layout.spaces.every((space) => boxesTouch(seen, boxAround([labelPoint(space)])));
  const room = isAllSeen ? likelyRoomFor(layout, item) : undefined;
  return room ? labelPoint(room) : middleOfView(view);
}

export function placeItem(editor: Editor, chosen: PlacedItem): void {
  editor.closeSheet();
  const state = editor.getState();
  const entry = catalogItem(chosen.catalogId);
  if (entry?.pro && !state.isPro)
    return editor.ports.offerPro(`${entry.name} is in the Pro catalogue.`, () => placeItem(editor, chosen));
  const floor = floorIn(state);
  const item = itemInFreeSpot(storeyIn(state), chosen, aimFor(editor, chosen));
  const selection = { kind: 'item', id: item.id } as const;
  editor.showRefusal(
    editor.editFloor(putItem(floor, item, state.units), { tool: 'select', selection, entry: NO_ENTRY }),
  );
}

export function placeStair(editor: Editor, shape: StairShape): void {
  editor.closeSheet();
  const state = editor.getState();
  const [storey, above] = storeysFrom(state.design, floorIn(state));
  const stair = stairInFreeSpot(storey, shape, middleOfView(editor.viewport.getState()), above);
  const after = { tool: 'select', selection: { kind: 'stair', id: stair.id }, entry: NO_ENTRY } as const;
  editor.showRefusal(editor.editFloor(putStair(storey, stair, state.units), after));
}

/** They rise from the floor on show, unless no stair reaches that floor yet: then they rise to it. */
export function addStairs(editor: Editor): void {
  const { design, floorId } = editor.getState();
  const storeys = storeysOf(design);
  const shown = storeys.findIndex(({ floor }) => floor.id === floorId);
  if (shown > 0 && storeys[shown].wells.length === 0) switchFloor(editor, storeys[shown - 1].floor.id);
  placeStair(editor, 'straight');
}
