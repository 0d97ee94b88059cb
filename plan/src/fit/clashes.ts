import { catalogItem, hangsFromCeiling, liesUnderfoot } from '../catalogue';
import {
  advance,
  bodyOutline,
  boxAround,
  type BoxSearch,
  directionAt,
  directionTo,
  type DoorLeaf,
  doorLeaves,
  dot,
  edgesOf,
  indexByBox,
  itemOutline,
  leftOf,
  type Ring,
  times,
} from '../geometry';
import { cutsOf, framesNear, type Layout, memoize } from '../layout';
import type { PlacedItem } from '../model';

export type Clash = 'wall' | 'item' | 'door';

/** Items are placed in whole millimetres, so two that stand flush can overlap by this much. */
const TOUCHING_MM = 2;
const SWEEP_STEPS_DEG = [0, 15, 30, 45, 60, 75, 90];

/** Both rings are convex and clockwise. They are apart if some edge has the whole of the other ring outside it. */
export function overlap(a: Ring, b: Ring): boolean {
  const separates = (ring: Ring, other: Ring): boolean =>
    edgesOf(ring).some(({ from, to }) => {
      const outward = leftOf(directionTo(from, to));
      return other.every((point) => dot(point, outward) >= dot(from, outward) - TOUCHING_MM);
    });
  return !separates(a, b) && !separates(b, a);
}

export function sweepOf({ hinge, shut, open, widthMm }: DoorLeaf): Ring {
  const [first, last] = dot(open, times(leftOf(shut), -1)) > 0 ? [shut, open] : [open, shut];
  const tips = SWEEP_STEPS_DEG.map(directionAt).map(({ x, y }) =>
    advance(advance(hinge, first, x * widthMm), last, y * widthMm),
  );
  return [hinge, ...tips];
}

const sweepsNear = memoize((layout: Layout) =>
  indexByBox(cutsOf(layout).flatMap(doorLeaves).map(sweepOf), (sweep) => boxAround(sweep)),
);

export const itemsNear = memoize((items: readonly PlacedItem[]): BoxSearch<PlacedItem> =>
  indexByBox(items, (item) => boxAround(itemOutline(item))),
);

/** Whether two items compete for the same space at all. */
export function canCollide(a: PlacedItem, b: PlacedItem): boolean {
  const roles = [a, b].map((item) => catalogItem(item.catalogId)?.role);
  const isTuckedIn = roles.includes('seat') && roles.includes('table');
  const isFlat = liesUnderfoot(a) || liesUnderfoot(b);
  return a.id !== b.id && !isFlat && !isTuckedIn && hangsFromCeiling(a) === hangsFromCeiling(b);
}

/** What an item is in the way of, if anything. It need not be on the floor yet. */
export function clashOf(layout: Layout, item: PlacedItem): Clash | undefined {
  if (liesUnderfoot(item)) return undefined;
  const outline = itemOutline(item);
  const box = boxAround(outline);
  if (framesNear(layout)(box).some((frame) => overlap(outline, bodyOutline(frame)))) return 'wall';
  const neighbours = itemsNear(layout.floor.items)(box);
  if (neighbours.some((other) => canCollide(item, other) && overlap(outline, itemOutline(other)))) return 'item';
  return !hangsFromCeiling(item) && sweepsNear(layout)(box).some((sweep) => overlap(outline, sweep))
    ? 'door'
    : undefined;
}
