import { catalogItem } from '@planner/plan/catalogue';
import { putItem, putStair, type StairShape } from '@planner/plan/edits';
import { itemInFreeSpot, stairInFreeSpot } from '@planner/plan/fit';
import type { PlacedItem } from '@planner/plan/model';
import { leaveField } from './entry';
import { floorIn, NO_ENTRY, storeyIn, type ToolName } from './state';
import type { Editor } from './store';
import { middleOfView } from './viewport';

export function chooseTool(editor: Editor, tool: ToolName): void {
  if (leaveField(editor)) editor.setTool(tool);
}

export function placeItem(editor: Editor, chosen: PlacedItem): void {
  editor.closeSheet();
  const state = editor.getState();
  const entry = catalogItem(chosen.catalogId);
  if (entry?.pro && !state.isPro)
    return editor.ports.offerPro(`${entry.name} is in the Pro catalogue.`, () => placeItem(editor, chosen));
  const floor = floorIn(state);
  const item = itemInFreeSpot(storeyIn(state), chosen, middleOfView(editor.viewport.getState()));
  const selection = { kind: 'item', id: item.id } as const;
  editor.showRefusal(
    editor.editFloor(putItem(floor, item, state.units), { tool: 'select', selection, entry: NO_ENTRY }),
  );
}

export function placeStair(editor: Editor, shape: StairShape): void {
  editor.closeSheet();
  const state = editor.getState();
  const storey = storeyIn(state);
  const stair = stairInFreeSpot(storey, shape, middleOfView(editor.viewport.getState()));
  const after = { tool: 'select', selection: { kind: 'stair', id: stair.id }, entry: NO_ENTRY } as const;
  editor.showRefusal(editor.editFloor(putStair(storey, stair, state.units), after));
}
