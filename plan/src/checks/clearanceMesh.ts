import { type Dimension, distance, midpoint, nearestOnSegment, type Ring, ringContains } from '../geometry';
import type { Point } from '../model';
import { looksAt, triangulatedSamples, turnOf } from './outlineSamples';

/** An empty circle that touches three points of the outlines. */
export interface Circle extends Point {
  readonly radiusMm: number;
}

/**
 * A Delaunay triangulation of points along the outlines of the free floor. A circle gets from one triangle to the next
 * if it is no wider than the edge between them. Triangle t has the half-edges 3t, 3t + 1 and 3t + 2.
 */
export interface ClearanceMesh {
  readonly triangleCount: number;
  /** The other triangle's half-edge, or -1 at the hull. */
  readonly opposite: Int32Array;
  readonly triangleAt: (point: Point) => number | undefined;
  readonly circleOf: (triangle: number) => Circle;
  /** The true gap at a half-edge, from one outline to the other; 0 along an outline or through a solid. */
  readonly widthMm: (halfEdge: number) => number;
  readonly gapAt: (halfEdge: number) => Dimension;
}

/** The free floor lies to the right of every edge of these rings. */
export function clearanceMeshOf(free: readonly Ring[]): ClearanceMesh {
  const samples = triangulatedSamples(free);
  const { points, before, after, triangles, halfedges } = samples;
  const endOf = (halfEdge: number): number => triangles[halfEdge % 3 === 2 ? halfEdge - 2 : halfEdge + 1];

  function shortestBetween(a: number, b: number): Dimension {
    let best: Dimension = { from: points[a], to: points[b], lengthMm: distance(points[a], points[b]) };
    for (let side = 0; side < 2; side++) {
      const neighbours = side === 0 ? before : after;
      const to = nearestOnSegment(points[a], { from: points[b], to: points[neighbours[b]] });
      const from = nearestOnSegment(points[b], { from: points[a], to: points[neighbours[a]] });
      const toMm = distance(points[a], to);
      const fromMm = distance(from, points[b]);
      if (toMm < best.lengthMm) best = { from: points[a], to, lengthMm: toMm };
      if (fromMm < best.lengthMm) best = { from, to: points[b], lengthMm: fromMm };
    }
    return best;
  }

  function widthMm(halfEdge: number): number {
    const a = triangles[halfEdge];
    const b = endOf(halfEdge);
    if (after[a] === b || before[a] === b || !looksAt(samples, a, points[b]) || !looksAt(samples, b, points[a]))
      return 0;
    return shortestBetween(a, b).lengthMm;
  }

  function circleOf(t: number): Circle {
    const a = points[triangles[3 * t]];
    const b = points[triangles[3 * t + 1]];
    const c = points[triangles[3 * t + 2]];
    const toB = (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
    const toC = (c.x - a.x) ** 2 + (c.y - a.y) ** 2;
    const twice = 2 * turnOf(a, b, c);
    const x = ((c.y - a.y) * toB - (b.y - a.y) * toC) / twice;
    const y = ((b.x - a.x) * toC - (c.x - a.x) * toB) / twice;
    return { x: a.x + x, y: a.y + y, radiusMm: Math.sqrt(x * x + y * y) };
  }

  const gapAt = (halfEdge: number): Dimension => shortestBetween(triangles[halfEdge], endOf(halfEdge));

  function holds(t: number, point: Point): boolean {
    const isLeft = points[triangles[3 * t]].x <= point.x;
    const spansIt =
      isLeft !== points[triangles[3 * t + 1]].x <= point.x || isLeft !== points[triangles[3 * t + 2]].x <= point.x;
    return (
      spansIt &&
      ringContains(
        [0, 1, 2].map((k) => points[triangles[3 * t + k]]),
        point,
      )
    );
  }

  /** A true gap lies a little off its edge of the mesh, so a point between the two belongs to the next triangle. */
  function isPastGap(halfEdge: number, point: Point): boolean {
    const { from, to } = gapAt(halfEdge);
    return (
      widthMm(halfEdge) > 0 &&
      turnOf(from, to, point) > 0 &&
      distance(point, midpoint(from, to)) < distance(from, to) / 2
    );
  }

  const triangleCount = triangles.length / 3;
  function triangleAt(point: Point): number | undefined {
    let t = 0;
    while (t < triangleCount && !holds(t, point)) t++;
    if (t === triangleCount) return undefined;
    const passed = new Set<number>();
    while (!passed.has(t)) {
      passed.add(t);
      const crossed = [3 * t, 3 * t + 1, 3 * t + 2].find(
        (halfEdge) => halfedges[halfEdge] >= 0 && isPastGap(halfEdge, point),
      );
      if (crossed !== undefined) t = Math.floor(halfedges[crossed] / 3);
    }
    return t;
  }

  return {
    triangleCount,
    opposite: halfedges,
    circleOf,
    widthMm,
    gapAt,
    triangleAt,
  };
}
