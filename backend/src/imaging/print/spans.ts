// The distances in a traced room that an agent may have printed as its size.
import {
  advance,
  directionAt,
  directionTo,
  distance,
  dot,
  edgesOf,
  leftOf,
  rayDistanceMm,
  type Segment,
  times,
} from '@planner/plan/geometry';
import { type Layout, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { bestBy, sum } from '../grayImage';

/** A distance from face to face, at the scale that the plan was traced at. */
export interface RoomSpan {
  readonly mm: number;
  /** How likely it is to be the one that was printed, up to 1. */
  readonly weight: number;
  /** It is of the whole room, and not of a part. */
  readonly isOverall?: boolean;
}

const SCAN_LINES = 24;

/** The direction that most of the edges follow or are square to. */
function mainDirection(edges: readonly Segment[]): Point {
  const directions = edges.map(({ from, to }) => directionTo(from, to));
  const alignedMm = (way: Point): number =>
    sum(
      edges.map(({ from, to }, i) => (Math.abs(2 * dot(way, directions[i]) ** 2 - 1) > 0.995 ? distance(from, to) : 0)),
    );
  return bestBy(directions, alignedMm) ?? directionAt(0);
}

const reachMm = (from: Point, way: Point, edges: readonly Segment[]): number =>
  Math.min(...edges.map((edge) => rayDistanceMm(from, way, edge)));

const widthThrough = (point: Point, way: Point, edges: readonly Segment[]): number =>
  reachMm(point, way, edges) + reachMm(point, times(way, -1), edges);

/** Agents print a room's greatest size, into bays and alcoves, or else the size of its main part. */
function spansAlong(way: Point, outline: readonly Point[], label: Point): RoomSpan[] {
  const edges = edgesOf(outline);
  const [along, across] = [way, leftOf(way)].map((axis) => {
    const places = outline.map((corner) => dot(corner, axis));
    return { from: Math.min(...places), mm: Math.max(...places) - Math.min(...places) };
  });
  const widths = Array.from({ length: SCAN_LINES }, (_, i) => {
    const start = advance(times(way, along.from - 1), leftOf(way), across.from + ((i + 0.5) * across.mm) / SCAN_LINES);
    const hits = edges.map((edge) => rayDistanceMm(start, way, edge)).filter(Number.isFinite);
    return Math.max(...hits) - Math.min(...hits);
  });
  const shareLike = (mm: number): number =>
    widths.filter((other) => Math.abs(other / mm - 1) < 0.015).length / SCAN_LINES;
  return [
    { mm: Math.max(...widths), weight: 1, isOverall: true },
    { mm: along.mm, weight: 0.7, isOverall: true },
    { mm: widthThrough(label, way, edges), weight: 0.9 },
    ...widths.filter((mm) => shareLike(mm) > 0.12).map((mm) => ({ mm, weight: 0.5 + 0.5 * shareLike(mm) })),
  ];
}

/** The spans one way and the other round a label. A room that did not close still has walls to measure between. */
export function spansAround(layout: Layout, label: Point): RoomSpan[][] {
  const outline = spaceAt(layout, label)?.outline;
  const edges = outline ? edgesOf(outline) : layout.solids.flatMap(edgesOf);
  const main = mainDirection(edges);
  return [main, leftOf(main)].map((way) =>
    (outline ? spansAlong(way, outline, label) : [{ mm: widthThrough(label, way, edges), weight: 0.7 }]).filter(
      ({ mm }) => Number.isFinite(mm),
    ),
  );
}
