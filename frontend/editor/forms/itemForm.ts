import { hangsFromCeiling, itemFootprint, itemName, itemSymbol } from '@planner/plan/catalogue';
import { pathPoint, ringsPath, type Shape } from '@planner/plan/drawing';
import { copyBeside, mirrored, putItem, raisedTo, removeItem } from '@planner/plan/edits';
import { clashMessage, gapsOf, resizedInPlace, storeyClashOf, turnedInPlace, withGap } from '@planner/plan/fit';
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
import { spaceAt } from '@planner/plan/layout';
import { isRefusal, type Outcome, type PlacedItem, type Point, type Refusal } from '@planner/plan/model';
import { ceilingHeightAt, type Storey } from '@planner/plan/storeys';
import { askIfItGetsIn } from '../checks/carrying';
import { highlightShape, type Overlay } from '../overlay';
import { floorIn, NO_PANEL, storeyIn } from '../state';
import type { Editor } from '../store';
import type { Field, Form } from './form';

const TURN_HANDLE_PX = 18;
const TURN_ARC_PX = 22;
/** Further out than this, an item is lost under the figures of its gaps, so the view closes in on its room. */
const LEGIBLE_PX_PER_MM = 0.025;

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
    shapes: [{ path: ringsPath(itemSymbol(item)), stroke: ink }, highlightShape([itemFootprint(item)], ink)],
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
  const put = (next: Outcome<PlacedItem>): Refusal | undefined =>
    isRefusal(next)
      ? next
      : editor.editFloor(putItem(floor, next, state.units), { selection: { kind: 'item', id: next.id } });
  const clash = storeyClashOf(storey, item);
  const sizes = SIZES.map(([key, label]): Field => ({
    key,
    label,
    quantity: 'size',
    value: item[key],
    apply: (mm) => put(resizedInPlace(layout, item, { [key]: mm })),
  }));

  const rotation: Field = {
    key: 'rotation',
    label: 'Rotation',
    quantity: 'angle',
    value: item.rotationDeg,
    apply: (deg) => put(turnedInPlace(layout, item, deg)),
  };
  const raised: Field = {
    key: 'elevation',
    label: 'Raised',
    quantity: 'size',
    value: item.elevationMm ?? 0,
    apply: (mm) => put(raisedTo(item, mm, ceilingHeightAt(storey, item), state.units)),
  };
  // A gap is a field only while it is being typed, after a tap on its figure.
  const gaps = gapsOf(layout, item)
    .filter(({ fieldKey }) => fieldKey === state.entry.fieldKey)
    .map((gap): Field => ({
      key: gap.fieldKey,
      label: 'Gap',
      quantity: 'length',
      value: gap.lengthMm,
      apply: (mm) => put(withGap(item, gap, mm)),
    }));

  const isFarOut = editor.viewport.getState().chosenPxPerMm < LEGIBLE_PX_PER_MM;
  const room = isFarOut ? spaceAt(layout, item) : undefined;
  return {
    title: itemName(item),
    rename: () => editor.openSheet({ kind: 'itemName', id }),
    fields: gaps.length > 0 ? gaps : [...sizes, rotation, ...(hangsFromCeiling(item) ? [] : [raised])],
    shortcut: state.entry.fieldKey ? undefined : { label: 'Will it get in?', run: () => askIfItGetsIn(editor, item) },
    caution: clash && { message: clashMessage(clash) },
    actions: [
      {
        label: 'Turn 90°',
        run: () => editor.showRefusal(put(turnedInPlace(layout, item, item.rotationDeg + 90))),
      },
      { label: 'Mirror', run: () => editor.showRefusal(put(mirrored(item))) },
      { label: 'Duplicate', run: () => editor.showRefusal(put(copyBeside(item))) },
    ],
    remove: () => editor.showRefusal(editor.editFloor(removeItem(floor, id), NO_PANEL)),
    overlay: withTurnHandle(itemOverlay(storey, item), item, editor.viewport.getState().drawn.pxPerMm),
    extent: boxAround([...itemOutline(item), ...(room?.outline ?? [])]),
    isCloseUp: room !== undefined,
  };
}
