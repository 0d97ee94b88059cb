import type { CatalogItem } from '@planner/plan/catalogue';
import { newItem, putItem, putStair, type StairShape, turnedTo } from '@planner/plan/edits';
import { stairInFreeSpot, storeyClashOf } from '@planner/plan/fit';
import { distance, distanceToRing } from '@planner/plan/geometry';
import { labelPoint, type Space, spaceAt } from '@planner/plan/layout';
import type { PlacedItem, Point } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { leaveField } from './entry';
import { floorIn, NO_ENTRY, storeyIn, type ToolName } from './state';
import type { Editor } from './store';
import { middleOfView } from './viewport';

const ROOMS_SEARCHED = 6;
const SEARCH_STEP_MM = 250;
const SEARCH_STEPS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

export function chooseTool(editor: Editor, tool: ToolName): void {
  if (leaveField(editor)) editor.setTool(tool);
}

/** As near as it fits to the middle of a room, lying either way. */
function inFreeSpot(
  storey: Storey,
  entry: CatalogItem,
  room: Space | undefined,
  centre: Point,
): PlacedItem | undefined {
  const item = newItem(entry, centre);
  const spots = SEARCH_STEPS.flatMap((column) =>
    SEARCH_STEPS.map((row) => ({ ...item, x: item.x + column * SEARCH_STEP_MM, y: item.y + row * SEARCH_STEP_MM })),
  )
    .filter((spot) => spaceAt(storey.layout, spot) === room)
    .sort((a, b) => distance(a, centre) - distance(b, centre));
  return [...spots, ...spots.map((spot) => turnedTo(spot, 90))].find((spot) => !storeyClashOf(storey, spot));
}

/** In the room that is in view, or else in the nearest one that has space for it. */
function inFreeRoom(storey: Storey, entry: CatalogItem, middle: Point): PlacedItem {
  const { layout } = storey;
  if (layout.spaces.length === 0) return inFreeSpot(storey, entry, undefined, middle) ?? newItem(entry, middle);
  const inView = spaceAt(layout, middle);
  const awayMm = (room: Space): number => (room === inView ? -1 : distanceToRing(middle, room.outline));
  const rooms = [...layout.spaces].sort((a, b) => awayMm(a) - awayMm(b)).slice(0, ROOMS_SEARCHED);
  for (const room of rooms) {
    const item = inFreeSpot(storey, entry, room, labelPoint(room));
    if (item) return item;
  }
  return newItem(entry, labelPoint(rooms[0]));
}

export function placeItem(editor: Editor, entry: CatalogItem): void {
  editor.closeSheet();
  const state = editor.getState();
  if (entry.pro && !state.isPro) return editor.ports.offerPro(`${entry.name} is in the Pro catalogue.`);
  const floor = floorIn(state);
  const item = inFreeRoom(storeyIn(state), entry, middleOfView(editor.viewport.getState()));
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
