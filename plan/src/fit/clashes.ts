import { catalogItem, hangsFromCeiling, itemRectangles, liesUnderfoot } from '../catalogue';
import {
  bodyOutline,
  boxAround,
  type BoxSearch,
  doorLeaves,
  indexByBox,
  itemOutline,
  overlap,
  type Ring,
  sweepOf,
  type WallFrame,
} from '../geometry';
import { cutsOf, framesNear, type Layout, memoize } from '../layout';
import type { PlacedItem } from '../model';

export type Clash = 'wall' | 'item' | 'door';

/** A socket is thinner than the skirting that keeps furniture and doors off it. */
const FLUSH_FITTING_MM = 15;

const isFlushFitting = ({ depthMm, elevationMm }: PlacedItem): boolean =>
  Boolean(elevationMm) && depthMm <= FLUSH_FITTING_MM;

/** Its underside and its top. A hanging light is above everything else. */
export const heightsOf = (item: PlacedItem): [bottomMm: number, topMm: number] =>
  hangsFromCeiling(item)
    ? [Number.MAX_SAFE_INTEGER, Infinity]
    : [item.elevationMm ?? 0, (item.elevationMm ?? 0) + item.heightMm];

/** The floor that each door sweeps or stands on, and the height of its head. */
const doorsNear = memoize((layout: Layout) =>
  indexByBox(
    cutsOf(layout).flatMap((cut) => {
      const { type, sillMm, heightMm } = cut.opening;
      return type === 'door'
        ? [cut.outline, ...doorLeaves(cut).map(sweepOf)].map((ring) => ({ ring, headMm: sillMm + heightMm }))
        : [];
    }),
    ({ ring }) => boxAround(ring),
  ),
);

export const itemsNear = memoize((items: readonly PlacedItem[]): BoxSearch<PlacedItem> =>
  indexByBox(items, (item) => boxAround(itemOutline(item))),
);

/** Whether two items compete for the same space at all. */
export function canCollide(a: PlacedItem, b: PlacedItem): boolean {
  const roles = [a, b].map((item) => catalogItem(item.catalogId)?.role);
  const isTuckedIn = roles.includes('seat') && roles.includes('table');
  const isFlat = liesUnderfoot(a) || liesUnderfoot(b) || isFlushFitting(a) !== isFlushFitting(b);
  const [[aBottomMm, aTopMm], [bBottomMm, bTopMm]] = [heightsOf(a), heightsOf(b)];
  return a.id !== b.id && !isFlat && !isTuckedIn && aBottomMm < bTopMm && bBottomMm < aTopMm;
}

/** The stretches of a wall that are solid at an item's heights. */
function solidStretchesOf({ floor }: Layout, frame: WallFrame, item: PlacedItem): Ring[] {
  const [bottomMm, topMm] = heightsOf(item);
  if (bottomMm >= (frame.wall.heightMm ?? Infinity)) return [];
  const open = floor.openings
    .filter(
      ({ wallId, sillMm, heightMm }) => wallId === frame.wall.id && sillMm <= bottomMm && sillMm + heightMm >= topMm,
    )
    .sort((a, b) => a.offsetMm - b.offsetMm);
  const startsMm = [0, ...open.map(({ offsetMm, widthMm }) => offsetMm + widthMm)];
  return startsMm.flatMap((fromMm, i) => {
    const toMm = open[i]?.offsetMm ?? frame.lengthMm;
    return toMm > fromMm ? [bodyOutline(frame, fromMm, toMm)] : [];
  });
}

const touches = (rectangles: readonly Ring[], ring: Ring): boolean => rectangles.some((each) => overlap(each, ring));

export function itemInTheWayOf(layout: Layout, item: PlacedItem): PlacedItem | undefined {
  const rectangles = itemRectangles(item);
  return itemsNear(layout.floor.items)(boxAround(itemOutline(item))).find(
    (other) => canCollide(item, other) && itemRectangles(other).some((ring) => touches(rectangles, ring)),
  );
}

/** What an item is in the way of, if anything. It need not be on the floor yet. */
export function clashOf(layout: Layout, item: PlacedItem): Clash | undefined {
  if (liesUnderfoot(item)) return undefined;
  const rectangles = itemRectangles(item);
  const box = boxAround(itemOutline(item));
  const isInWall = (frame: WallFrame): boolean =>
    touches(rectangles, bodyOutline(frame)) &&
    solidStretchesOf(layout, frame, item).some((ring) => touches(rectangles, ring));
  if (framesNear(layout)(box).some(isInWall)) return 'wall';
  if (itemInTheWayOf(layout, item)) return 'item';
  const [bottomMm] = heightsOf(item);
  const isAtDoor =
    !isFlushFitting(item) &&
    doorsNear(layout)(box).some(({ ring, headMm }) => bottomMm < headMm && touches(rectangles, ring));
  return isAtDoor ? 'door' : undefined;
}
