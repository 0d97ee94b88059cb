import type { CatalogItem } from '../catalogue';
import { advance, directionAt, rounded } from '../geometry';
import {
  type Floor,
  isRefusal,
  isWithin,
  ITEM_SIZE_MM,
  newId,
  type Outcome,
  type PlacedItem,
  type Point,
  readName,
  type Refusal,
  refuse,
  type Units,
} from '../model';
import { formatLength, formatSmallLength } from '../units';
import { withoutPart, withPart } from './parts';

export const newItem = ({ id, defaults }: CatalogItem, centre: Point): PlacedItem => ({
  id: newId(),
  catalogId: id,
  ...rounded(centre),
  rotationDeg: 0,
  ...defaults,
});

export const turnedTo = (item: PlacedItem, degrees: number): PlacedItem => ({
  ...item,
  rotationDeg: ((Math.round(degrees) % 360) + 360) % 360,
});

/** A copy that stands side by side with the original, as the next unit of a kitchen does. */
export const copyBeside = (item: PlacedItem): PlacedItem => ({
  ...item,
  id: newId(),
  ...rounded(advance(item, directionAt(item.rotationDeg), item.widthMm)),
});

export const itemSizeRefusal = (mm: number, units: Units): Refusal | undefined =>
  isWithin(mm, ITEM_SIZE_MM)
    ? undefined
    : refuse(`A size must be more than nothing and at most ${formatLength(ITEM_SIZE_MM.max, units)}.`);

/** Adds an item or changes one. */
export function putItem(floor: Floor, item: PlacedItem, units: Units): Outcome<Floor> {
  const refusal = [item.widthMm, item.depthMm, item.heightMm].map((mm) => itemSizeRefusal(mm, units)).find(Boolean);
  return refusal ?? { ...floor, items: withPart(floor.items, item) };
}

/** Its underside at a height, as long as its top stays under the ceiling. */
export function raisedTo(item: PlacedItem, elevationMm: number, ceilingMm: number, units: Units): Outcome<PlacedItem> {
  const mostMm = Math.max(0, ceilingMm - item.heightMm);
  if (elevationMm > mostMm)
    return refuse(`It would pass the ceiling. It can be raised by up to ${formatSmallLength(mostMm, units)}.`);
  return { ...item, elevationMm: elevationMm || undefined };
}

export const mirrored = (item: PlacedItem): PlacedItem => ({ ...item, mirrored: item.mirrored ? undefined : true });

/** A blank takes its name away. */
export function nameItem(floor: Floor, id: string, typedName: string): Outcome<Floor> {
  const item = floor.items.find((each) => each.id === id);
  const named = readName(typedName);
  if (isRefusal(named)) return named;
  return !item || named.name === item.name ? floor : { ...floor, items: withPart(floor.items, { ...item, ...named }) };
}

export const removeItem = (floor: Floor, id: string): Floor => ({ ...floor, items: withoutPart(floor.items, id) });
