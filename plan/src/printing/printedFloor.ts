import { counterpartOf, type Shape, wallChanges, wallChangeShapes } from '../drawing';
import {
  advance,
  type Box,
  boxAround,
  type Dimension,
  type DoorLeaf,
  doorLeaves,
  outlineOfBox,
  type Ring,
} from '../geometry';
import { boundsOf, cutsOf } from '../layout';
import type { Floor, Point } from '../model';
import type { Storey } from '../storeys';
import { overallDimensions } from './overallDimensions';

/** A floor that has something on it. */
export interface PrintedFloor {
  readonly storey: Storey;
  readonly bounds: Box;
  readonly overall: readonly Dimension[];
  /** Removed and new walls, if it is compared with an original. */
  readonly changeShapes: readonly Shape[];
  readonly removedWalls?: readonly Ring[];
}

/** The corners of the square that a leaf sweeps, away from its wall. */
function reachOfLeaf({ hinge, shut, open, widthMm }: DoorLeaf): Point[] {
  const tip = advance(hinge, open, widthMm);
  return [tip, advance(tip, shut, widthMm)];
}

export function printedFloorOf(storey: Storey, originalFloors?: readonly Floor[]): PrintedFloor | undefined {
  const { layout, floor } = storey;
  const built = boundsOf(layout);
  if (!built) return undefined;
  const changes = originalFloors && wallChanges(counterpartOf(floor, originalFloors), floor);
  const overall = overallDimensions(layout);
  return {
    storey,
    overall,
    bounds: boxAround([
      ...outlineOfBox(built),
      ...overall.flatMap(({ from, to }) => [from, to]),
      ...storey.staircases.flatMap(({ outline }) => outline.flat()),
      ...storey.wells.flatMap(({ outline }) => outline.flat()),
      ...cutsOf(layout).flatMap(doorLeaves).flatMap(reachOfLeaf),
      ...(changes?.removed.flat() ?? []),
      ...(floor.notes ?? []),
    ]),
    changeShapes: changes ? wallChangeShapes(changes) : [],
    removedWalls: changes?.removed,
  };
}
