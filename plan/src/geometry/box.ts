import Flatbush from 'flatbush';
import type { Point } from '../model';

export interface Box {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export function boxAround(points: readonly Point[], marginMm = 0): Box {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < points.length; i++) {
    const { x, y } = points[i];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX: minX - marginMm, minY: minY - marginMm, maxX: maxX + marginMm, maxY: maxY + marginMm };
}

export const centreOfBox = (box: Box): Point => ({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

/** Gives the things whose boxes touch the one asked about, in the order in which they were listed. */
export type BoxSearch<T> = (box: Box) => T[];

/** Building a tree costs about as much as trying every box this many times, and most edits ask less often. */
const SEARCHES_WITHOUT_TREE = 80;
/** Fewer boxes than this are tried sooner than a tree is searched. */
const FEWEST_IN_TREE = 80;

function treeOf(boxes: readonly Box[]): Flatbush {
  const tree = new Flatbush(boxes.length, 8);
  for (const box of boxes) tree.add(box.minX, box.minY, box.maxX, box.maxY);
  tree.finish();
  return tree;
}

/** Nothing is worked out until the first search. */
export function indexByBox<T>(things: readonly T[], boxOf: (thing: T) => Box): BoxSearch<T> {
  let boxes: Box[] | undefined;
  let tree: Flatbush | undefined;
  let searches = 0;
  return (box) => {
    const { minX, minY, maxX, maxY } = box;
    const all = (boxes ??= things.map((thing) => boxOf(thing)));
    if (all.length >= FEWEST_IN_TREE && ++searches > SEARCHES_WITHOUT_TREE) {
      tree ??= treeOf(all);
      const places = boxesTouch(box, tree) ? tree.search(minX, minY, maxX, maxY) : [];
      return places.sort((a, b) => a - b).map((place) => things[place]);
    }
    const found: T[] = [];
    for (let i = 0, count = all.length; i < count; i++) {
      const other = all[i];
      if (other.minX <= maxX && minX <= other.maxX && other.minY <= maxY && minY <= other.maxY) found.push(things[i]);
    }
    return found;
  };
}

export const boxesTouch = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

export function boxTouchesAny({ minX, minY, maxX, maxY }: Box, others: readonly Box[]): boolean {
  for (let i = 0; i < others.length; i++) {
    const other = others[i];
    if (other.minX <= maxX && minX <= other.maxX && other.minY <= maxY && minY <= other.maxY) return true;
  }
  return false;
}

export const boxMoved = (box: Box, { x, y }: Point, factor: number): Box => ({
  minX: box.minX + x * factor,
  minY: box.minY + y * factor,
  maxX: box.maxX + x * factor,
  maxY: box.maxY + y * factor,
});

/** Clockwise. */
export const outlineOfBox = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];
