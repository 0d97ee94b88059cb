// Keeps whatever juts into a room, or outdoors, clear of the masonry opposite.
import { directionTo, distance, dot, leftOf, minus } from '../geometry';
import { type Face, JOIN_MM, type Layout, type Space } from '../layout';
import { memoizeIn } from './contacts';
import { cornersOfFace, type FaceCorner, isJutting } from './corners';
import { facesOfSpace } from './enclosures';
import { limitOn, type SpanLimit } from './limits';
import type { Lines } from './lines';
import { clearanceTo, type Intersection, pointOf, vertexOf } from './quantities';

/** Faces further apart than this are taken not to meet in one edit. The solved floor is checked in any case. */
const WITHIN_REACH_MM = 4_000;
/** How far past a face's end a corner still meets it. In a room, even a near miss would close the way between them. */
const MARGIN_MM = { indoors: 2 * JOIN_MM, outdoors: -5 };

/** A face, or the free end of a wall, from one corner to the next. */
interface Edge {
  readonly from: FaceCorner;
  readonly to: FaceCorner;
}

/** Each edge with each corner that could come to meet it. */
const approachesAmong = memoizeIn((layout: Layout, faces: readonly Face[]): (Edge & { corner: FaceCorner })[] => {
  const sides = faces.map((face) => cornersOfFace(layout, face)).filter(({ from }) => from.frame.wall.body);
  const jutting = sides.flatMap(({ from, to }) => [...(isJutting(from) ? [from] : []), ...(to.met ? [] : [to])]);
  const freeEnds = sides.flatMap(({ to: from }): Edge[] => {
    const to = !from.met && !from.tip?.next && sides.find((side) => side.from.tip === from.tip)?.from;
    return to ? [{ from, to }] : [];
  });
  return [...sides, ...freeEnds].flatMap(({ from, to }) => {
    const way = directionTo(from.at, to.at);
    const air = leftOf(way);
    const lengthMm = distance(from.at, to.at);
    const isOpposite = (corner: FaceCorner): boolean => {
      const fromStart = minus(corner.at, from.at);
      const outMm = dot(fromStart, air);
      if (outMm <= JOIN_MM || outMm > WITHIN_REACH_MM) return false;
      if (Math.abs(dot(fromStart, way) - lengthMm / 2) > lengthMm / 2 + WITHIN_REACH_MM / 4) return false;
      // A corner that looks the same way as the face stands on a step in it, and the step has its own limit.
      return [corner, corner.met ?? corner].every(
        ({ frame, side }) => dot(frame.left, air) * (side === 'left' ? 1 : -1) <= 0.5,
      );
    };
    return jutting.filter(isOpposite).map((corner) => ({ from, to, corner }));
  });
});

function isInFrontOf(corner: Intersection, from: Intersection, to: Intersection, marginMm: number): boolean {
  const [at, start, end] = [pointOf(corner), pointOf(from), pointOf(to)];
  const alongMm = dot(minus(at, start), directionTo(start, end));
  return alongMm > -marginMm && alongMm < distance(start, end) + marginMm;
}

export function clearanceLimits(lines: Lines, space: Space | null): SpanLimit[] {
  const faces = facesOfSpace(lines.layout, space);
  if (faces.length <= 4) return [];
  const marginMm = space ? MARGIN_MM.indoors : MARGIN_MM.outdoors;
  return approachesAmong(lines.layout, faces).map(({ from, to, corner }) => {
    const start = vertexOf(lines, from);
    const at = vertexOf(lines, corner);
    const clearance = clearanceTo(from.face === to.face ? start.along : start.across, at);
    return limitOn(clearance, JOIN_MM + 5, from.face, () => isInFrontOf(at, start, vertexOf(lines, to), marginMm));
  });
}
