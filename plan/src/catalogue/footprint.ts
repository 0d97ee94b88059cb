import { itemOutline, outlineOfBox, type Ring, signedAreaMm2 } from '../geometry';
import type { PlacedItem, Point } from '../model';
import { catalogItem } from './items';
import { CORNER_SOFA_SEAT_MM } from './models/seating';
import { modelSizeOf, placing } from './parts';

/** For an L, the inside corner of its seats, from its back left corner. */
function innerCornerOf(item: PlacedItem): Point | undefined {
  if (catalogItem(item.catalogId)?.role !== 'corner') return undefined;
  const [w, d] = modelSizeOf(item);
  return { x: (CORNER_SOFA_SEAT_MM / w) * item.widthMm, y: (CORNER_SOFA_SEAT_MM / d) * item.depthMm };
}

function placed(item: PlacedItem, fromBackLeft: Ring): Ring {
  const place = placing(item);
  const ring = fromBackLeft.map(({ x, y }) =>
    place({ x: (item.mirrored ? -1 : 1) * (x - item.widthMm / 2), y: y - item.depthMm / 2 }),
  );
  return signedAreaMm2(ring) > 0 ? ring : ring.reverse();
}

/** The floor that an item takes, clockwise. The inside of an L is free. */
export function itemFootprint(item: PlacedItem): Ring {
  const inner = innerCornerOf(item);
  if (!inner) return itemOutline(item);
  const { widthMm: w, depthMm: d } = item;
  return placed(item, [
    { x: 0, y: 0 },
    { x: w, y: 0 },
    { x: w, y: inner.y },
    inner,
    { x: inner.x, y: d },
    { x: 0, y: d },
  ]);
}

/** The same floor as clockwise rectangles. */
export function itemRectangles(item: PlacedItem): Ring[] {
  const inner = innerCornerOf(item);
  if (!inner) return [itemOutline(item)];
  return [
    { minX: 0, minY: 0, maxX: item.widthMm, maxY: inner.y },
    { minX: 0, minY: inner.y, maxX: inner.x, maxY: item.depthMm },
  ].map((box) => placed(item, outlineOfBox(box)));
}
