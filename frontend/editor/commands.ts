import type { CatalogItem } from '@planner/plan/catalogue';
import { newItem, putItem } from '@planner/plan/edits';
import { clashOf } from '@planner/plan/fit';
import { distance, distanceToRing } from '@planner/plan/geometry';
import { labelPoint, type Layout, layoutOf, spaceAt } from '@planner/plan/layout';
import type { PlacedItem, Point } from '@planner/plan/model';
import { nearest } from '@planner/plan/snapping';
import { editFloor, tell } from '@/stores/editor';
import { leaveField } from './entry';
import { type Editor, floorIn, NO_ENTRY, type ToolName } from './state';
import { middleOfView } from './viewport';

const SEARCH_STEP_MM = 250;
const SEARCH_STEPS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

export function chooseTool(editor: Editor, tool: ToolName): void {
  if (leaveField(editor)) editor.setState({ tool, focus: null, entry: NO_ENTRY, pen: null, changed: [] });
}

/** As near as it fits to the middle of the room that is in view. */
function inFreeSpot(layout: Layout, entry: CatalogItem, middle: Point): PlacedItem {
  const room = spaceAt(layout, middle) ?? nearest(layout.spaces, ({ outline }) => distanceToRing(middle, outline));
  const centre = room ? labelPoint(room) : middle;
  const item = newItem(entry, centre);
  const spots = SEARCH_STEPS.flatMap((column) =>
    SEARCH_STEPS.map((row) => ({ ...item, x: item.x + column * SEARCH_STEP_MM, y: item.y + row * SEARCH_STEP_MM })),
  ).sort((a, b) => distance(a, centre) - distance(b, centre));
  return spots.find((spot) => spaceAt(layout, spot) === room && !clashOf(layout, spot)) ?? item;
}

export function placeItem(editor: Editor, entry: CatalogItem): void {
  editor.setState({ sheet: null });
  const state = editor.getState();
  if (entry.pro && !state.isPro) return editor.ports.offerPro(`${entry.name} is in the Pro catalogue.`);
  const floor = floorIn(state);
  const item = inFreeSpot(layoutOf(floor), entry, middleOfView(editor.viewport.getState()));
  const focus = { kind: 'item', id: item.id } as const;
  tell(editor, editFloor(editor, putItem(floor, item, state.units), { tool: 'select', focus, entry: NO_ENTRY }));
}
