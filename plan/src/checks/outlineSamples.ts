import Delaunator from 'delaunator';
import { distance, nearest, nearestOnSegment, type Ring } from '../geometry';
import type { Point } from '../model';

/** Points along the outlines of the free floor, and for each the one before and the one after it. */
export interface Samples {
  readonly points: Point[];
  readonly before: number[];
  readonly after: number[];
}

/** Nothing gets through a gap this narrow, so it does no harm if a sliver hides one. */
const USELESS_GAP_MM = 300;
const MOST_REPAIRS = 3;
const SPACING_MM = 200;
/** Enough for the longest wall. Only the border round an open plan is longer, and that can run for kilometres. */
const MOST_PARTS = 250;

function samplesOn(rings: readonly Ring[]): Samples {
  const points: Point[] = [];
  const before: number[] = [];
  const after: number[] = [];
  for (const ring of rings) {
    const first = points.length;
    ring.forEach((from, i) => {
      const to = ring[(i + 1) % ring.length];
      const parts = Math.min(MOST_PARTS, Math.ceil(distance(from, to) / SPACING_MM));
      for (let k = 0; k < parts; k++) {
        before.push(points.length - 1);
        after.push(points.length + 1);
        points.push({ x: from.x + ((to.x - from.x) * k) / parts, y: from.y + ((to.y - from.y) * k) / parts });
      }
    });
    before[first] = points.length - 1;
    after[points.length - 1] = first;
  }
  return { points, before, after };
}

export const turnOf = (a: Point, b: Point, c: Point): number => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/** Whether a line from a sample to a point sets out over free floor. */
export function looksAt({ points, before, after }: Samples, sample: number, target: Point): boolean {
  const at = points[sample];
  const previous = points[before[sample]];
  const next = points[after[sample]];
  const isBeforeFirst = turnOf(previous, at, target) > 0;
  const isBeforeSecond = turnOf(at, next, target) > 0;
  return turnOf(previous, at, next) < 0 ? isBeforeFirst || isBeforeSecond : isBeforeFirst && isBeforeSecond;
}

/** Adds a sample on the outline that stands between a hidden point and one that looks toward it. */
function addSampleBefore({ points, before, after }: Samples, hidden: Point, viewer: Point): void {
  const crossed = points.flatMap((from, sample) => {
    const to = points[after[sample]];
    const isBetween = turnOf(from, to, viewer) > 0 && turnOf(from, to, hidden) < 0;
    return isBetween && turnOf(hidden, viewer, from) * turnOf(hidden, viewer, to) < 0
      ? { sample, foot: nearestOnSegment(hidden, { from, to }) }
      : [];
  });
  const { sample, foot } = nearest(crossed, (each) => distance(each.foot, hidden)) ?? {};
  if (sample === undefined || !foot || [sample, after[sample]].some((end) => distance(points[end], foot) < 1)) return;
  before.push(sample);
  after.push(after[sample]);
  before[after[sample]] = points.length;
  after[sample] = points.length;
  points.push(foot);
}

/**
 * Samples the rings and triangulates the samples. One that lies just behind a sliver of wall would be joined through it
 * to the far side of the room, which would cut the room in two, so the sliver gets a sample of its own.
 */
export function triangulatedSamples(
  free: readonly Ring[],
): Samples & Pick<Delaunator<Float64Array>, 'triangles' | 'halfedges'> {
  const samples = samplesOn(free);
  const { points } = samples;
  for (let repairs = 0; ; repairs++) {
    const count = points.length;
    const { triangles, halfedges } = Delaunator.from(
      points,
      ({ x }) => x,
      ({ y }) => y,
    );
    for (let halfEdge = 0; halfEdge < triangles.length && repairs < MOST_REPAIRS; halfEdge++) {
      if (halfedges[halfEdge] < halfEdge) continue;
      const a = triangles[halfEdge];
      const b = triangles[halfedges[halfEdge]];
      if (distance(points[a], points[b]) < USELESS_GAP_MM) continue;
      const looksFromA = looksAt(samples, a, points[b]);
      if (looksFromA === looksAt(samples, b, points[a])) continue;
      addSampleBefore(samples, points[looksFromA ? b : a], points[looksFromA ? a : b]);
    }
    if (points.length === count) return { ...samples, triangles, halfedges };
  }
}
