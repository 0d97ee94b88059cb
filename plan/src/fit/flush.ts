import { belongsOnWall } from '../catalogue';
import { turnedTo } from '../edits';
import {
  boxAround,
  distanceToSegment,
  edgesOf,
  headingDeg,
  itemOutline,
  minus,
  nearest,
  plus,
  rounded,
} from '../geometry';
import type { Layout } from '../layout';
import type { PlacedItem } from '../model';
import { toStep } from '../snapping';
import { clearance, wallEdgesNear, obstaclesRound } from './gaps';
import { hungOnNearestWall } from './onWalls';

/** An item that is this close to square with the wall that it is pushed against is turned square. */
const SQUARING_DEG = 8;

function squaredToWall(layout: Layout, item: PlacedItem, radiusMm: number): PlacedItem {
  const outline = itemOutline(item);
  const face = nearest(
    wallEdgesNear(layout.solids)(boxAround(outline, radiusMm)),
    ({ from, to }) => Math.min(...outline.map((corner) => distanceToSegment(corner, { from, to }))),
    radiusMm,
  );
  if (!face) return item;
  const faceDeg = headingDeg(minus(face.to, face.from));
  const squareDeg = faceDeg + toStep(item.rotationDeg - faceDeg, 90);
  return Math.abs(squareDeg - item.rotationDeg) <= SQUARING_DEG ? turnedTo(item, squareDeg) : item;
}

/** Moves an item flush against the walls or neighbours that it is near: one along its depth, and one along its width. What belongs on a wall goes onto the nearest. */
export function snappedFlush(layout: Layout, dragged: PlacedItem, radiusMm: number): PlacedItem {
  const squared = belongsOnWall(dragged)
    ? hungOnNearestWall(layout, dragged)
    : squaredToWall(layout, dragged, radiusMm);
  const obstacles = obstaclesRound(layout, squared, 2 * radiusMm);
  return [0, 1].reduce((item, axis) => {
    const gaps = edgesOf(itemOutline(item))
      .filter((_, index) => index % 2 === axis)
      .flatMap((side) => obstacles.flatMap((obstacle) => clearance(side, obstacle) ?? []));
    const gap = nearest(gaps, ({ lengthMm }) => Math.abs(lengthMm), radiusMm);
    return gap ? { ...item, ...rounded(plus(item, minus(gap.to, gap.from))) } : item;
  }, squared);
}
