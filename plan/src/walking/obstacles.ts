import { hangsFromCeiling, liesUnderfoot } from '../catalogue';
import {
  advance,
  boxAround,
  distanceToSegment,
  doorLeaves,
  itemOutline,
  ringContains,
  type Segment,
} from '../geometry';
import { cutsOf, type Layout, solidsWithout } from '../layout';
import type { Opening, PlacedItem, Point } from '../model';
import { type EdgeIndex, indexEdges } from './edges';

export const WALKER_RADIUS_MM = 200;
export const EYE_HEIGHT_MM = 1_600;
const HIGHEST_SILL_MM = 250;
const CELL_MM = 400;

export const letsThrough = ({ type, sillMm, heightMm }: Opening): boolean =>
  type !== 'window' && sillMm <= HIGHEST_SILL_MM && sillMm + heightMm > EYE_HEIGHT_MM;

export const blocksTheWay = (item: PlacedItem): boolean => !liesUnderfoot(item) && !hangsFromCeiling(item);

export const isInDoorway = (layout: Layout, point: Point): boolean =>
  cutsOf(layout).some(({ outline }) => ringContains(outline, point));

/** What the walker bumps into on one floor. */
export interface Obstacles {
  readonly layout: Layout;
  /** What ends a view: the masonry, less the openings that can be walked through, and open door leaves. */
  readonly wallsAndLeaves: EdgeIndex;
  readonly wallsAndItems: EdgeIndex;
  /** Every edge that a walker here could touch in its next stride, and a few more. */
  readonly edgesNear: (point: Point) => readonly Segment[];
}

export function obstaclesOf(layout: Layout): Obstacles {
  const passages = cutsOf(layout).filter(({ opening }) => letsThrough(opening));
  const masonry = solidsWithout(layout, passages);
  const wallsAndItems = indexEdges([...masonry, ...layout.floor.items.filter(blocksTheWay).map(itemOutline)]);

  // Remembering the last cell's edges makes a step's cost independent of the size of the plan.
  let cell = { x: NaN, y: NaN };
  let cellEdges: Segment[] = [];
  function edgesNear(point: Point): Segment[] {
    const x = Math.round(point.x / CELL_MM) * CELL_MM;
    const y = Math.round(point.y / CELL_MM) * CELL_MM;
    if (x !== cell.x || y !== cell.y) {
      const rangeMm = CELL_MM + WALKER_RADIUS_MM;
      cell = { x, y };
      cellEdges = wallsAndItems
        .edgesIn(boxAround([cell], rangeMm))
        .filter((edge) => distanceToSegment(cell, edge) <= rangeMm);
    }
    return cellEdges;
  }

  const leaves = passages.flatMap(doorLeaves).map(({ hinge, open, widthMm }) => [hinge, advance(hinge, open, widthMm)]);
  return { layout, wallsAndLeaves: indexEdges([...masonry, ...leaves]), wallsAndItems, edgesNear };
}
