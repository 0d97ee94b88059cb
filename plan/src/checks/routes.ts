import TinyQueue from 'tinyqueue';
import {
  type Dimension,
  distance,
  distanceToSegment,
  edgesOf,
  midpoint,
  minus,
  nearest,
  nearestOnSegment,
  plus,
  type Ring,
  ringContains,
} from '../geometry';
import type { Point } from '../model';
import { type Circle, type ClearanceMesh, clearanceMeshOf } from './clearanceMesh';

/** The way that the widest circle takes. */
export interface Route {
  readonly widthMm: number;
  /** Across the narrowest place. */
  readonly pinch: Dimension;
  readonly path: readonly Point[];
}

export interface ReachedPlace extends Circle {
  /** It has more room round it than any place beside it. */
  readonly isOpen: boolean;
  readonly route: () => Route;
}

/** The widest routes from one point to all others. */
export interface RouteTree {
  /** Unless told otherwise, the circle must also fit about the two points themselves. */
  readonly to: (point: Point, options?: { countsEnds: boolean }) => Route | undefined;
  /** All the free circles that can be reached at all. */
  readonly places: () => ReachedPlace[];
}

/** A gap under this counts as none: between the mesh's points, a thin wall would look like one. */
const LEAST_WIDTH_MM = 100;
const PATH_TOLERANCE_MM = 5;

interface Visit {
  readonly triangle: number;
  readonly widthMm: number;
  readonly steps: number;
  /** The half-edge that it was entered by, from the triangle before; -1 at the start. */
  readonly halfEdge: number;
  readonly previous?: Visit;
}

/** Dijkstra's search, widest first and then shortest. */
function visitAll(mesh: ClearanceMesh, start: number): (Visit | undefined)[] {
  const visits = new Array<Visit | undefined>(mesh.triangleCount);
  const queue = new TinyQueue<Visit>(
    [{ triangle: start, widthMm: Infinity, steps: 0, halfEdge: -1 }],
    (a, b) => b.widthMm - a.widthMm || a.steps - b.steps,
  );
  for (let visit = queue.pop(); visit; visit = queue.pop()) {
    if (visits[visit.triangle]) continue;
    visits[visit.triangle] = visit;
    for (let halfEdge = 3 * visit.triangle; halfEdge < 3 * visit.triangle + 3; halfEdge++) {
      const triangle = Math.floor(mesh.opposite[halfEdge] / 3);
      if (triangle < 0 || visits[triangle]) continue;
      const widthMm = Math.min(visit.widthMm, Math.round(mesh.widthMm(halfEdge)));
      if (widthMm >= LEAST_WIDTH_MM)
        queue.push({ triangle, widthMm, steps: visit.steps + 1, halfEdge, previous: visit });
    }
  }
  return visits;
}

/** Douglas-Peucker, where each point may be missed by as much room as it has to spare. */
function straightened(points: readonly Circle[], radiusMm: number): Point[] {
  const chord = { from: points[0], to: points[points.length - 1] };
  const excesses = points.map((point) => distanceToSegment(point, chord) - Math.max(0, point.radiusMm - radiusMm) / 2);
  const worst = excesses.reduce((best, mm, i) => (mm > excesses[best] ? i : best), 0);
  if (excesses[worst] <= PATH_TOLERANCE_MM) return [chord.from, chord.to].map(({ x, y }) => ({ x, y }));
  return [
    ...straightened(points.slice(0, worst + 1), radiusMm),
    ...straightened(points.slice(worst), radiusMm).slice(1),
  ];
}

/** The diameter of the largest free circle about a point. */
function diameterAt(free: readonly Ring[], point: Point): Dimension {
  const feet = free.flatMap(edgesOf).map((edge) => nearestOnSegment(point, edge));
  const from = nearest(feet, (foot) => distance(foot, point))!;
  return { from, to: plus(point, minus(point, from)), lengthMm: 2 * distance(from, point) };
}

export const isOnFreeFloor = (free: readonly Ring[], point: Point): boolean =>
  free.filter((ring) => ringContains(ring, point)).length % 2 === 1;

/** `free` is the free floor, as clockwise rings with anticlockwise holes. */
export function routesFrom(free: readonly Ring[], start: Point): RouteTree {
  if (!isOnFreeFloor(free, start)) return { to: () => undefined, places: () => [] };
  const mesh = clearanceMeshOf(free);
  const visits = visitAll(mesh, mesh.triangleAt(start) ?? 0);

  function routeAlong(last: Visit, end: Point, ends: readonly Dimension[]): Route {
    const chain: Visit[] = [];
    for (let visit: Visit | undefined = last; visit; visit = visit.previous) chain.push(visit);
    chain.reverse();
    const gaps = chain.slice(1).map(({ halfEdge }) => mesh.gapAt(halfEdge));
    const pinch = nearest([...gaps, ...ends], ({ lengthMm }) => Math.round(lengthMm)) ?? diameterAt(free, end);
    const widthMm = Math.round(pinch.lengthMm);
    const between = (): Circle[] =>
      gaps.map(({ from, to, lengthMm }) => ({ ...midpoint(from, to), radiusMm: lengthMm / 2 }));
    let path: Point[] | undefined;
    return {
      widthMm,
      pinch: { ...pinch, lengthMm: widthMm },
      // Most routes are never drawn.
      get path() {
        return (path ??= straightened([{ ...start, radiusMm: 0 }, ...between(), { ...end, radiusMm: 0 }], widthMm / 2));
      },
    };
  }

  return {
    to(end, { countsEnds } = { countsEnds: true }) {
      const visit = isOnFreeFloor(free, end) ? visits[mesh.triangleAt(end) ?? -1] : undefined;
      return visit && routeAlong(visit, end, countsEnds ? [diameterAt(free, start), diameterAt(free, end)] : []);
    },
    places() {
      const circles = visits.map((visit) => visit && mesh.circleOf(visit.triangle));
      const radiusBeyond = (halfEdge: number): number =>
        circles[Math.floor(mesh.opposite[halfEdge] / 3)]?.radiusMm ?? 0;
      return visits.flatMap((visit, t) => {
        const circle = circles[t];
        if (!visit || !circle) return [];
        const isOpen =
          circle.radiusMm + 0.01 >= Math.max(radiusBeyond(3 * t), radiusBeyond(3 * t + 1), radiusBeyond(3 * t + 2));
        return {
          x: circle.x,
          y: circle.y,
          radiusMm: circle.radiusMm,
          isOpen,
          route: () => routeAlong(visit, circle, []),
        };
      });
    },
  };
}
