import { catalogItem, itemSymbol } from '@planner/plan/catalogue';
import { pathPoint, ringsPath, type Shape } from '@planner/plan/drawing';
import { copyBeside, putItem, removeItem } from '@planner/plan/edits';
import { gapsOf, resizedInPlace, type StoreyClash, storeyClashOf, turnedInPlace } from '@planner/plan/fit';
import {
  advance,
  boxAround,
  directionAt,
  distance,
  headingDeg,
  itemOutline,
  minus,
  toDegrees,
} from '@planner/plan/geometry';
import type { PlacedItem, Point, Refusal } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { highlightShape, type Overlay } from '../overlay';
import { floorIn, NO_PANEL, storeyIn } from '../state';
import type { Editor } from '../store';
import type { Field, Form } from './form';

const TURN_HANDLE_PX = 18;
const TURN_ARC_PX = 22;

const CLASH_MESSAGES: Record<StoreyClash, string> = {
  wall: 'It is partly inside a wall.',
  item: 'It overlaps another item.',
  door: 'It is in the way of a door.',
  stair: 'It runs into the stairs.',
  well: 'It stands over the stairwell.',
  slope: 'It is too tall for the ceiling here.',
};

const SIZES = [
  ['widthMm', 'Width'],
  ['depthMm', 'Depth'],
  ['heightMm', 'Height'],
] as const;

/** Off the front right corner, where it is clear of the gaps that are shown from the sides. */
export const turnHandle = (item: PlacedItem, pxPerMm: number): Point =>
  advance(itemOutline(item)[2], directionAt(item.rotationDeg + 45), TURN_HANDLE_PX / pxPerMm);

/** The handle, on a short stretch of the circle that it goes round. */
function withTurnHandle(overlay: Overlay, item: PlacedItem, pxPerMm: number): Overlay {
  const handle = turnHandle(item, pxPerMm);
  const radiusMm = distance(item, handle);
  const halfDeg = toDegrees(TURN_ARC_PX / pxPerMm / radiusMm);
  const [from, to] = [-halfDeg, halfDeg].map((deg) =>
    pathPoint(advance(item, directionAt(headingDeg(minus(handle, item)) + deg), radiusMm)),
  );
  const arc: Shape = { path: `M${from}A${radiusMm} ${radiusMm} 0 0 1 ${to}`, stroke: 'blue', strokePx: 2.5 };
  return { ...overlay, shapes: [...(overlay.shapes ?? []), arc], handles: [handle] };
}

export function itemOverlay(storey: Storey, item: PlacedItem): Overlay {
  const ink = storeyClashOf(storey, item) ? 'caution' : 'blue';
  return {
    shapes: [{ path: ringsPath(itemSymbol(item)), stroke: ink }, highlightShape([itemOutline(item)], ink)],
    measures: gapsOf(storey.layout, item),
  };
}

export function itemForm(editor: Editor, id: string): Form | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const item = floor.items.find((one) => one.id === id);
  if (!item) return undefined;
  const storey = storeyIn(state);
  const { layout } = storey;
  const put = (next: PlacedItem): Refusal | undefined =>
    editor.editFloor(putItem(floor, next, state.units), { selection: { kind: 'item', id: next.id } });
  const clash = storeyClashOf(storey, item);
  const sizes = SIZES.map(([key, label]): Field => ({
    key,
    label,
    quantity: 'size',
    value: item[key],
    apply: (mm) => put(resizedInPlace(layout, item, { [key]: mm })),
  }));

  return {
    title: catalogItem(item.catalogId)?.name ?? 'Item',
    fields: [
      ...sizes,
      {
        key: 'rotation',
        label: 'Rotation',
        quantity: 'angle',
        value: item.rotationDeg,
        apply: (deg) => put(turnedInPlace(layout, item, deg)),
      },
    ],
    caution: clash && { message: CLASH_MESSAGES[clash] },
    actions: [
      {
        label: 'Turn 90°',
        icon: 'refresh',
        run: () => editor.showRefusal(put(turnedInPlace(layout, item, item.rotationDeg + 90))),
      },
      { label: 'Duplicate', icon: 'copy-outline', run: () => editor.showRefusal(put(copyBeside(item))) },
    ],
    remove: () => editor.showRefusal(editor.editFloor(removeItem(floor, id), NO_PANEL)),
    overlay: withTurnHandle(itemOverlay(storey, item), item, editor.viewport.getState().drawn.pxPerMm),
    extent: boxAround(itemOutline(item)),
  };
}
