import { itemFootprint } from '../catalogue';
import { turnedTo } from '../edits';
import {
  advance,
  boxAround,
  clamp,
  type Dimension,
  directionAt,
  directionTo,
  distance,
  dot,
  edgesOf,
  indexByBox,
  itemOutline,
  leftOf,
  minus,
  nearestOnSegment,
  type Ring,
  rounded,
  type Segment,
} from '../geometry';
import { type Layout, memoize } from '../layout';
import type { PlacedItem } from '../model';
import { stairOutlinesNear } from '../storeys';
import { canCollide, itemsNear } from './clashes';

/** A gap to something further off than this says nothing about the fit. */
export const FARTHEST_GAP_MM = 8000;
const WIDEST_CORNER_GAP_MM = 1200;
/** What only grazes the corner of an item is beside it, not in front of it. */
const GRAZE_MM = 3;
/** A face that slants away more steeply than this belongs to the next side round. */
const STEEPEST_SLOPE = 2;

/** A straight stretch of something solid, with open air to its left. */
export type Obstacle = Segment;

export const wallEdgesNear = memoize((solids: Layout['solids']) =>
  indexByBox(solids.flatMap(edgesOf), ({ from, to }) => boxAround([from, to])),
);

/** How far a side can move outward before any part of it meets the obstacle, and where it would. Negative is an overlap. */
export function clearance(side: Segment, obstacle: Obstacle): Dimension | undefined {
  const along = directionTo(side.from, side.to);
  const outward = leftOf(along);
  const [first, last] = [obstacle.to, obstacle.from].map((point) => minus(point, side.from));
  const [firstMm, lastMm] = [dot(first, along), dot(last, along)];
  const lengthMm = distance(side.from, side.to);
  const [fromMm, toMm] = [clamp(firstMm, 0, lengthMm), clamp(lastMm, 0, lengthMm)];
  // An obstacle that faces the side runs the opposite way.
  if (toMm - fromMm <= GRAZE_MM) return undefined;

  const slope = (dot(last, outward) - dot(first, outward)) / (lastMm - firstMm);
  if (Math.abs(slope) > STEEPEST_SLOPE) return undefined;
  const gapAtMm = (alongMm: number): number => dot(first, outward) + slope * (alongMm - firstMm);
  const isParallel = Math.abs(gapAtMm(toMm) - gapAtMm(fromMm)) < 1;
  const atMm = isParallel ? (fromMm + toMm) / 2 : slope > 0 ? fromMm : toMm;
  const from = advance(side.from, along, atMm);
  return { from, to: advance(from, outward, gapAtMm(atMm)), lengthMm: gapAtMm(atMm) };
}

export function obstaclesRound(layout: Layout, item: PlacedItem, reachMm: number): Obstacle[] {
  const box = boxAround(itemOutline(item), reachMm);
  const neighbours = itemsNear(layout.floor.items)(box).filter((other) => canCollide(item, other));
  const stairs = layout.floor.stairs ? stairOutlinesNear(layout.floor.stairs)(box).flatMap(edgesOf) : [];
  return [
    ...wallEdgesNear(layout.solids)(box),
    ...stairs,
    ...neighbours.flatMap((other) => edgesOf(itemFootprint(other))),
  ];
}

/** The nearest wall or neighbour to each side of an outline. */
function clearancesOf(obstacles: readonly Obstacle[], outline: Ring): (Dimension | undefined)[] {
  const sides = edgesOf(outline);
  return sides.map((side, index) => {
    const { from, to } = sides[(index + 1) % sides.length];
    return obstacles
      .flatMap((obstacle) => clearance(side, obstacle) ?? [])
      .filter(({ lengthMm }) => lengthMm > -distance(from, to) / 2 && lengthMm <= FARTHEST_GAP_MM)
      .sort((a, b) => a.lengthMm - b.lengthMm)
      .at(0);
  });
}

/** From each corner to a corner that lies off it diagonally, where that is tighter than the gaps at both its sides. */
function cornerGapsOf(
  obstacles: readonly Obstacle[],
  outline: Ring,
  sideGaps: readonly (Dimension | undefined)[],
): (Dimension | undefined)[] {
  return outline.map((corner, i) => {
    const outwards = [outline.at(i - 1)!, outline[(i + 1) % outline.length]].map((other) => directionTo(other, corner));
    const withinMm = Math.min(
      WIDEST_CORNER_GAP_MM,
      ...[sideGaps.at(i - 1), sideGaps[i]].map((gap) => gap?.lengthMm ?? Infinity),
    );
    const closest = obstacles
      .map((obstacle) => nearestOnSegment(corner, obstacle))
      .filter((point) => distance(corner, point) < withinMm)
      .sort((a, b) => distance(corner, a) - distance(corner, b))
      .at(0);
    const isDiagonal = closest && outwards.every((way) => dot(minus(closest, corner), way) > GRAZE_MM);
    return isDiagonal ? { from: corner, to: closest, lengthMm: distance(corner, closest) } : undefined;
  });
}

/** From each side and corner of an item to what is nearest. One that stands flush has no gap. Each keeps its key as the item moves. */
export function gapsOf(layout: Layout, item: PlacedItem): (Dimension & { readonly fieldKey: string })[] {
  const obstacles = obstaclesRound(layout, item, FARTHEST_GAP_MM);
  const outline = itemFootprint(item);
  const sideGaps = clearancesOf(obstacles, outline);
  return [...sideGaps, ...cornerGapsOf(obstacles, outline, sideGaps)].flatMap((gap, i) =>
    gap && gap.lengthMm >= 1 ? [{ ...gap, lengthMm: Math.round(gap.lengthMm), fieldKey: `gap${i}` }] : [],
  );
}

/** The item moved along one of its gaps, until that is so wide. */
export const withGap = (item: PlacedItem, { from, to }: Segment, gapMm: number): PlacedItem => ({
  ...item,
  ...rounded(advance(item, directionTo(to, from), gapMm - distance(from, to))),
});

/** An item with a new size. A side that stands flush stays so, and it grows into a wall only if it has no other way. */
export function resizedInPlace(
  layout: Layout,
  item: PlacedItem,
  size: Partial<Pick<PlacedItem, 'widthMm' | 'depthMm' | 'heightMm'>>,
): PlacedItem {
  const resized = { ...item, ...size };
  const [back, right, front, left] = clearancesOf(obstaclesRound(layout, item, FARTHEST_GAP_MM), itemOutline(item)).map(
    (least) => least?.lengthMm ?? Infinity,
  );
  function shiftMm(growthMm: number, behindMm: number, aheadMm: number): number {
    const nearerMm = Math.min(behindMm, aheadMm);
    const awayMm = Math.abs(nearerMm) < 1 ? growthMm / 2 : Math.max(0, growthMm / 2 - Math.max(0, nearerMm));
    return behindMm <= aheadMm ? awayMm : -awayMm;
  }
  const across = advance(item, directionAt(item.rotationDeg), shiftMm(resized.widthMm - item.widthMm, left, right));
  const centre = advance(
    across,
    directionAt(item.rotationDeg + 90),
    shiftMm(resized.depthMm - item.depthMm, back, front),
  );
  return { ...resized, ...rounded(centre) };
}

/** An item at a new rotation. After a quarter turn, it still stands against what it stood against. */
export function turnedInPlace(layout: Layout, item: PlacedItem, degrees: number): PlacedItem {
  const turned = turnedTo(item, degrees);
  if (Math.abs(turned.rotationDeg - item.rotationDeg) % 180 !== 90) return turned;
  const { x, y } = resizedInPlace(layout, item, { widthMm: item.depthMm, depthMm: item.widthMm });
  return { ...turned, x, y };
}
