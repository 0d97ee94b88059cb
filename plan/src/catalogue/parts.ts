import { directionAt, itemOutline, type Ring } from '../geometry';
import type { PlacedItem, Point } from '../model';
import { catalogItem } from './items';
import { BEDS } from './models/beds';
import { DECOR } from './models/decor';
import { FITTINGS, plainBlock } from './models/fittings';
import { SEATING } from './models/seating';
import { STORAGE } from './models/storage';
import { TABLES } from './models/tables';
import { WALL_FITTINGS } from './models/wallFittings';
import { type Part, slicesOf } from './solids';

export type SizedItem = Pick<PlacedItem, 'catalogId' | 'widthMm' | 'depthMm' | 'heightMm' | 'elevationMm' | 'mirrored'>;

const MODELS = new Map(
  Object.entries({ ...SEATING, ...BEDS, ...TABLES, ...STORAGE, ...DECOR, ...FITTINGS, ...WALL_FITTINGS }),
);

/** Down to this share of its usual size an item keeps the size of its arms, legs and handles; below, all shrinks. */
const SMALLEST_SHARE = 0.8;

/** The width, depth and height at which an item's model is made, before it is scaled to its own. */
export function modelSizeOf(item: SizedItem): number[] {
  const usual = catalogItem(item.catalogId)?.defaults ?? item;
  return (['widthMm', 'depthMm', 'heightMm'] as const).map((side) =>
    Math.max(item[side], usual[side] * SMALLEST_SHARE),
  );
}

/** The solids that make up an item, centred on the origin and standing on 0. Together they fill its size exactly. */
export function partsOf(item: SizedItem): Part[] {
  const [w, d, h] = modelSizeOf(item);
  return (MODELS.get(item.catalogId) ?? plainBlock)(w, d, h).map((part) => ({
    ...part,
    minX: (item.mirrored ? 0.5 - part.maxX / w : part.minX / w - 0.5) * item.widthMm,
    maxX: (item.mirrored ? 0.5 - part.minX / w : part.maxX / w - 0.5) * item.widthMm,
    minY: (part.minY / d - 0.5) * item.depthMm,
    maxY: (part.maxY / d - 0.5) * item.depthMm,
    bottomMm: (part.bottomMm / h) * item.heightMm,
    topMm: (part.topMm / h) * item.heightMm,
  }));
}

export const hangsFromCeiling = (item: SizedItem): boolean => catalogItem(item.catalogId)?.role === 'hanging';

export const belongsOnWall = (item: SizedItem): boolean => catalogItem(item.catalogId)?.role === 'onWall';

/** How far an item's underside is above the floor. */
export const elevationMm = (item: SizedItem, ceilingHeightMm: number): number =>
  hangsFromCeiling(item) ? Math.max(0, ceilingHeightMm - item.heightMm) : (item.elevationMm ?? 0);

/** Takes points from an item's own millimetres to the plan. */
export function placing(item: PlacedItem): (point: Point) => Point {
  const { x: cos, y: sin } = directionAt(item.rotationDeg);
  return ({ x, y }) => ({ x: item.x + x * cos - y * sin, y: item.y + x * sin + y * cos });
}

/** Smaller parts, such as handles, would be specks on a plan. */
const SMALLEST_DRAWN_MM = 135;

/** Whether, seen from above, next to nothing of a part shows from under another. */
function isUnder(part: Part, cover: Part): boolean {
  const slackMm = 15;
  return (
    cover.topMm >= part.topMm &&
    cover.minX <= part.minX + slackMm &&
    cover.maxX >= part.maxX - slackMm &&
    cover.minY <= part.minY + slackMm &&
    cover.maxY >= part.maxY - slackMm
  );
}

function outlinesFromAbove(part: Part): Ring[] {
  const outlines = slicesOf(part).map(({ outline }) => outline);
  const { taper = 1 } = part;
  return {
    box: [outlines[0]],
    soft: [outlines[1]],
    round: taper < 1 ? outlines : [outlines[1]],
    ball: [outlines[3]],
    tub: [outlines[1], outlines[2]],
    bowl: [outlines[2], outlines[3]],
  }[part.shape];
}

/** An item as a plan shows it: its parts from above, in plan coordinates. Fill and stroke each in turn, lowest first. */
export function itemSymbol(item: PlacedItem): Ring[] {
  if (item.depthMm < SMALLEST_DRAWN_MM) return [itemOutline(item)];
  const parts = partsOf(item)
    .filter((part) => Math.max(part.maxX - part.minX, part.maxY - part.minY) >= SMALLEST_DRAWN_MM)
    .sort((a, b) => a.topMm - b.topMm);
  const place = placing(item);
  const rings = parts
    .filter((part, i) => !parts.some((cover, j) => j > i && isUnder(part, cover)))
    .flatMap(outlinesFromAbove)
    .map((ring) => ring.map(place));
  return rings.length > 0 ? rings : [itemOutline(item)];
}

const HIGHEST_UNDERFOOT_MM = 100;

export const liesUnderfoot = (item: PlacedItem): boolean =>
  (item.elevationMm ?? 0) + item.heightMm <= HIGHEST_UNDERFOOT_MM && !hangsFromCeiling(item);
