import {
  advance,
  boxAround,
  centreOfBox,
  type Dimension,
  directionAt,
  directionTo,
  distance,
  dot,
  edgesOf,
  minus,
  nearest,
  plus,
  rounded,
} from '../geometry';
import { type Layout, layoutOf } from '../layout';
import type { PlacedItem, Point, Stair } from '../model';
import { footprintOf, staircaseOf, type Storey } from '../storeys';
import { clashOf } from './clashes';
import { snappedFlush } from './flush';
import { clearance, FARTHEST_GAP_MM, obstaclesRound, resizedInPlace, turnedInPlace } from './gaps';

/** A stair this near to a wall stands against it. */
const FLUSH_MM = 10;

/** From a stair's own position to the middle of the box round it, and the box's size. */
function extentOf(stair: Stair): { offset: Point; widthMm: number; depthMm: number } {
  const box = boxAround(footprintOf({ ...stair, x: 0, y: 0, rotationDeg: 0 }).flat());
  const { x, y } = centreOfBox(box);
  const offset = advance(
    advance({ x: 0, y: 0 }, directionAt(stair.rotationDeg), x),
    directionAt(stair.rotationDeg + 90),
    y,
  );
  return { offset, widthMm: box.maxX - box.minX, depthMm: box.maxY - box.minY };
}

/** A stair is moved, turned and resized as the block that it would fit in, by the rules for furniture. */
export function blockOf(stair: Stair): PlacedItem {
  const { offset, ...size } = extentOf(stair);
  return {
    id: stair.id,
    catalogId: 'block',
    ...plus(stair, offset),
    rotationDeg: stair.rotationDeg,
    ...size,
    heightMm: 2_000,
  };
}

/** The stair, put where its block has gone. */
export function stairIn(stair: Stair, block: PlacedItem): Stair {
  const turned = { ...stair, rotationDeg: block.rotationDeg };
  return { ...turned, ...rounded(minus(block, extentOf(turned).offset)) };
}

/** Only walls and other stairs count, as furniture can stand under a stair or in its turn. */
const surroundingsOf = ({ floor }: Storey, { id }: Stair): Layout =>
  layoutOf({ ...floor, items: [], stairs: floor.stairs?.filter((other) => other.id !== id) });

/** The least gap to a wall or another stair in each of four directions. A side that stands flush has none. */
export function stairGapsOf(storey: Storey, stair: Stair): Dimension[] {
  const obstacles = obstaclesRound(surroundingsOf(storey, stair), blockOf(stair), FARTHEST_GAP_MM);
  const sides = staircaseOf(stair, 0).outline.flatMap(edgesOf);
  return [0, 90, 180, 270].flatMap((deg) => {
    const gaps = sides
      .filter(({ from, to }) => dot(directionTo(from, to), directionAt(stair.rotationDeg + deg)) > 0.9)
      .flatMap((side) => obstacles.flatMap((obstacle) => clearance(side, obstacle) ?? []))
      .filter(({ lengthMm }) => lengthMm > -stair.widthMm / 2);
    const least = nearest(gaps, ({ lengthMm }) => lengthMm, FARTHEST_GAP_MM);
    return least && least.lengthMm >= 1 ? [{ ...least, lengthMm: Math.round(least.lengthMm) }] : [];
  });
}

/** Over the stair below if it is near that, and otherwise flush against the walls that it is near. */
export function stairSnapped(storey: Storey, stair: Stair, radiusMm: number): Stair {
  const below = storey.wells
    .map(({ staircase }) => staircase.stair)
    .find((other) => other.rotationDeg === stair.rotationDeg && distance(other, stair) <= radiusMm);
  if (below) return { ...stair, x: below.x, y: below.y };
  const block = blockOf(stair);
  const snapped = snappedFlush(surroundingsOf(storey, stair), block, radiusMm);
  return snapped === block ? stair : stairIn(stair, snapped);
}

/** A stair of a new shape or size that still stands against what it stood against. Otherwise its bottom step stays. */
export function stairReshapedInPlace(storey: Storey, was: Stair, stair: Stair): Stair {
  const layout = surroundingsOf(storey, was);
  const { widthMm, depthMm } = extentOf(stair);
  const resized = stairIn(stair, resizedInPlace(layout, blockOf(was), { widthMm, depthMm }));
  const upstairs = directionAt(was.rotationDeg - 90);
  const shifted = (from: Stair, mm: number): Stair => ({ ...from, ...rounded(advance(from, upstairs, mm)) });
  const footKept = shifted(resized, dot(minus(was, resized), upstairs));
  const hitsWall = [shifted(was, FLUSH_MM), footKept].some((each) => clashOf(layout, blockOf(each)) === 'wall');
  return hitsWall ? resized : footKept;
}

export const stairTurnedInPlace = (storey: Storey, stair: Stair, degrees: number): Stair =>
  stairIn(stair, turnedInPlace(surroundingsOf(storey, stair), blockOf(stair), degrees));
