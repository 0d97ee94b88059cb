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

/** Gives the things whose boxes touch the one asked about. */
export type BoxSearch<T> = (box: Box) => T[];

export function indexByBox<T>(things: readonly T[], boxOf: (thing: T) => Box): BoxSearch<T> {
  if (things.length === 0) return () => [];
  const tree = new Flatbush(things.length, 8);
  for (const thing of things) {
    const box = boxOf(thing);
    tree.add(box.minX, box.minY, box.maxX, box.maxY);
  }
  tree.finish();
  return (box) =>
    boxesTouch(box, tree) ? tree.search(box.minX, box.minY, box.maxX, box.maxY).map((index) => things[index]) : [];
}

export const boxesTouch = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

/** Clockwise. */
export const outlineOfBox = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];
