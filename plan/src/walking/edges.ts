import {
  advance,
  boxAround,
  type BoxSearch,
  distanceToSegment,
  edgesOf,
  indexByBox,
  rayDistanceMm,
  type Ring,
  type Segment,
} from '../geometry';
import type { Point } from '../model';

/** Questions about solid shapes that take about as long in a block of flats as in one room. */
export interface EdgeIndex {
  readonly edgesIn: BoxSearch<Segment>;
  readonly covers: (point: Point) => boolean;
  /** The distance to the nearest edge, or `atMostMm` if none is nearer. */
  readonly gapMm: (point: Point, atMostMm: number) => number;
  /** How far a ray with a unit direction runs before it meets an edge; Infinity if none is in sight. */
  readonly reachMm: (origin: Point, direction: Point) => number;
}

const RAY_STRETCH_MM = 4_000;
const SIGHT_MM = 100_000;

/** The rings have solid to the right of every edge, and may overlap. */
export function indexEdges(rings: readonly Ring[]): EdgeIndex {
  const edgesIn = indexByBox(rings.flatMap(edgesOf), ({ from, to }) => boxAround([from, to]));

  function covers({ x, y }: Point): boolean {
    let winding = 0;
    for (const { from, to } of edgesIn({ minX: x, minY: y, maxX: Infinity, maxY: y })) {
      if (from.y > y === to.y > y) continue;
      if (x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)) winding += to.y > from.y ? 1 : -1;
    }
    return winding > 0;
  }

  const gapMm = (point: Point, atMostMm: number): number =>
    edgesIn(boxAround([point], atMostMm)).reduce((mm, edge) => Math.min(mm, distanceToSegment(point, edge)), atMostMm);

  function reachMm(origin: Point, direction: Point): number {
    let nearestMm = Infinity;
    for (let doneMm = 0; doneMm < Math.min(nearestMm, SIGHT_MM); doneMm += RAY_STRETCH_MM) {
      const stretch = [advance(origin, direction, doneMm), advance(origin, direction, doneMm + RAY_STRETCH_MM)];
      for (const edge of edgesIn(boxAround(stretch))) {
        nearestMm = Math.min(nearestMm, rayDistanceMm(origin, direction, edge));
      }
    }
    return nearestMm;
  }

  return { edgesIn, covers, gapMm, reachMm };
}

/** The solids of both, without building either's tree again. */
export const bothOf = (a: EdgeIndex, b: EdgeIndex): EdgeIndex => ({
  edgesIn: (box) => [...a.edgesIn(box), ...b.edgesIn(box)],
  covers: (point) => a.covers(point) || b.covers(point),
  gapMm: (point, atMostMm) => b.gapMm(point, a.gapMm(point, atMostMm)),
  reachMm: (origin, direction) => Math.min(a.reachMm(origin, direction), b.reachMm(origin, direction)),
});
