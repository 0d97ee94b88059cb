import { advance, boxAround, distanceToSegment, doorLeaves, type Ring, ringContains, type Segment } from '../geometry';
import { cutsOf, type Layout, solidsWithout } from '../layout';
import type { Point } from '../model';
import type { Staircase, Storey, Tread } from '../storeys';
import { bothOf, type EdgeIndex, indexEdges } from './edges';
import { allAround, itemPrismsOf, letsThrough, lowCeilingsOf, standsInTheWay, treadsUnder } from './solids';
import { HEADROOM_MM, type Walker } from './walkers';

const CELL_MM = 400;

export const isInDoorway = (layout: Layout, point: Point): boolean =>
  cutsOf(layout).some(({ outline }) => ringContains(outline, point));

/** What holds a walker back where it stands: on a floor, or on one tread. */
export interface Barriers {
  /** Every edge that it could touch in its next stride, and a few more. The ends of a stair that it can use are open. */
  readonly edgesNear: (point: Point) => readonly Segment[];
  readonly covers: (point: Point) => boolean;
}

/** What a walker bumps into on one floor. */
export interface Obstacles extends Barriers {
  readonly storey: Storey;
  readonly layout: Layout;
  readonly walker: Walker;
  /** The walls less the openings that it can pass, and on a floor above or below ground, all beyond the floor's edge. */
  readonly walls: EdgeIndex;
  /** What ends a view: the walls, and open door leaves. */
  readonly wallsAndLeaves: EdgeIndex;
  /** All that it cannot stand in: the walls, items, stairs, stairwells and low ceilings. They may overlap. */
  readonly rings: readonly Ring[];
  /** Those of them that can stand in a room: all but the walls. */
  readonly contents: readonly Ring[];
  readonly solids: EdgeIndex;
}

export const canClimb = ({ kind }: Walker, { isTop }: Pick<Storey, 'isTop'>): boolean => kind === 'foot' && !isTop;

/** The sides of some treads in a row, and their ends, but for one that is open. */
const fenceRound = (treads: readonly Tread[], open?: 'front' | 'back'): Segment[] => [
  ...treads.flatMap(({ sides }) => sides),
  ...(open === 'front' ? [] : [treads[0].front]),
  ...(open === 'back' ? [] : [treads[treads.length - 1].back]),
];

/** A stair of one high step has room under it, but is still not to be walked into. */
const lowTreadsOf = (staircase: Staircase): Tread[] => [
  ...new Set([staircase.treads[0], ...treadsUnder(staircase, HEADROOM_MM)]),
];

/** `standingOn` has the outlines of what carries this floor. It is absent at ground level, where the ground goes on. */
export function obstaclesOf(storey: Storey, walker: Walker, standingOn: readonly Ring[] = []): Obstacles {
  const { layout, staircases, wells } = storey;
  const radiusMm = walker.widthMm / 2;
  const passages = cutsOf(layout).filter(({ opening }) => letsThrough(opening, walker));
  const wallRings = [...solidsWithout(layout, passages), ...allAround(standingOn)];
  const otherRings = [
    ...itemPrismsOf(storey).flatMap((prism) => (standsInTheWay(prism, walker) ? [prism.outline] : [])),
    ...lowCeilingsOf(storey, HEADROOM_MM, radiusMm),
  ];
  const treads = [...staircases.flatMap(lowTreadsOf), ...wells.flatMap((well) => well.treads)];
  const treadRings = treads.map(({ outline }) => outline);
  const fences = [
    ...staircases.flatMap((each) => fenceRound(lowTreadsOf(each), canClimb(walker, storey) ? 'front' : undefined)),
    ...wells.flatMap((well) => fenceRound(well.treads, canClimb(walker, { isTop: false }) ? 'back' : undefined)),
  ];
  const walls = indexEdges(wallRings);
  const closed = bothOf(walls, indexEdges(otherRings));

  // Remembering the last cell's edges makes a step's cost independent of the size of the plan.
  let cell = { x: NaN, y: NaN };
  let cellEdges: Segment[] = [];
  function edgesNear(point: Point): Segment[] {
    const x = Math.round(point.x / CELL_MM) * CELL_MM;
    const y = Math.round(point.y / CELL_MM) * CELL_MM;
    if (x !== cell.x || y !== cell.y) {
      const rangeMm = CELL_MM + radiusMm;
      cell = { x, y };
      cellEdges = [...closed.edgesIn(boxAround([cell], rangeMm)), ...fences].filter(
        (edge) => distanceToSegment(cell, edge) <= rangeMm,
      );
    }
    return cellEdges;
  }

  const leaves = passages.flatMap(doorLeaves).map(({ hinge, open, widthMm }) => [hinge, advance(hinge, open, widthMm)]);
  return {
    storey,
    layout,
    walker,
    walls,
    wallsAndLeaves: bothOf(walls, indexEdges(leaves)),
    rings: [...wallRings, ...otherRings, ...treadRings],
    contents: [...otherRings, ...treadRings],
    solids: bothOf(closed, indexEdges(treadRings)),
    covers: closed.covers,
    edgesNear,
  };
}
