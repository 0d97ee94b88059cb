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

/** As `boxAround`, for the two ends of a line. It runs for every wall, so it makes no list. */
export const boxBetween = (a: Point, b: Point, marginMm = 0): Box => ({
  minX: (a.x < b.x ? a.x : b.x) - marginMm,
  minY: (a.y < b.y ? a.y : b.y) - marginMm,
  maxX: (a.x < b.x ? b.x : a.x) + marginMm,
  maxY: (a.y < b.y ? b.y : a.y) + marginMm,
});

export const centreOfBox = (box: Box): Point => ({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

/** Gives the things whose boxes touch the one asked about, in the order in which they were listed. */
export type BoxSearch<T> = (box: Box) => T[];

/** Building a tree costs about as much as trying every box this many times, and most edits ask less often. */
const TRIES_PER_BOX_IN_TREE = 80;
/** Searching a tree costs about as much as trying this many boxes. */
const TRIES_PER_TREE_SEARCH = 100;

/** Some boxes in a row. Things that are listed together mostly lie together, so a search skips most groups whole. */
interface Group extends Box {
  readonly start: number;
  readonly end: number;
}

function groupsOf(boxes: readonly Box[]): Group[] {
  const size = Math.max(6, Math.ceil(Math.sqrt(boxes.length) / 2));
  const groups: Group[] = [];
  for (let start = 0; start < boxes.length; start += size) {
    const end = Math.min(start + size, boxes.length);
    let { minX, minY, maxX, maxY } = boxes[start];
    for (let i = start + 1; i < end; i++) {
      const box = boxes[i];
      if (box.minX < minX) minX = box.minX;
      if (box.minY < minY) minY = box.minY;
      if (box.maxX > maxX) maxX = box.maxX;
      if (box.maxY > maxY) maxY = box.maxY;
    }
    groups.push({ minX, minY, maxX, maxY, start, end });
  }
  return groups;
}

function treeOf(boxes: readonly Box[]): Flatbush {
  const tree = new Flatbush(boxes.length, 8);
  for (const box of boxes) tree.add(box.minX, box.minY, box.maxX, box.maxY);
  tree.finish();
  return tree;
}

/** Nothing is worked out until the first search. */
export function indexByBox<T>(things: readonly T[], boxOf: (thing: T) => Box): BoxSearch<T> {
  let boxes: Box[] | undefined;
  let groups: Group[] | undefined;
  let tree: Flatbush | undefined;
  let spareTries = TRIES_PER_BOX_IN_TREE * things.length;
  return (box) => {
    const { minX, minY, maxX, maxY } = box;
    const all = (boxes ??= things.map((thing) => boxOf(thing)));
    if (spareTries < 0) {
      tree ??= treeOf(all);
      const places = boxesTouch(box, tree) ? tree.search(minX, minY, maxX, maxY) : [];
      return places.sort((a, b) => a - b).map((place) => things[place]);
    }
    const rows = (groups ??= groupsOf(all));
    const found: T[] = [];
    let tries = rows.length;
    for (let k = 0, count = rows.length; k < count; k++) {
      const group = rows[k];
      if (group.minX > maxX || minX > group.maxX || group.minY > maxY || minY > group.maxY) continue;
      const { start, end } = group;
      tries += end - start;
      for (let i = start; i < end; i++) {
        const other = all[i];
        if (other.minX <= maxX && minX <= other.maxX && other.minY <= maxY && minY <= other.maxY) found.push(things[i]);
      }
    }
    if (tries > TRIES_PER_TREE_SEARCH) spareTries -= tries - TRIES_PER_TREE_SEARCH;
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
