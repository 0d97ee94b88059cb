import {
  advance,
  boxAround,
  directionTo,
  distance,
  edgesOf,
  indexByBox,
  leftOf,
  rayDistanceMm,
  type Ring,
  type Segment,
  type Stretch,
  outlineOfBox,
} from '@planner/plan/geometry';
import { intersect, memoize, ROUNDING_MM, subtract } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { type CeilingPlane, partWhereNegative, planeHeightAt } from '@planner/plan/storeys';
import { type EdgeIndex, indexEdges } from '@planner/plan/walking';

/** A region of the plan that lies in one plane: a part of a ceiling, or of the top of the walls. */
export interface HeightFacet {
  /** Clockwise rings are filled, and the others are holes. */
  readonly rings: readonly Ring[];
  readonly plane: CeilingPlane;
}

/** A stretch of a line that runs over one facet. */
export interface FacetStretch extends Stretch {
  readonly plane: CeilingPlane;
}

/** Far enough to one side of an edge to be clear of it, whatever the rounding. */
export const PROBE_MM = ROUNDING_MM + 0.5;
/** Planes nearer than this count as equally high. */
const LEVEL_MM = 1;

export const levelPlane = (heightMm: number): CeilingPlane => ({
  origin: { x: 0, y: 0 },
  heightMm,
  gradient: { x: 0, y: 0 },
});

export const isLevel = ({ gradient }: CeilingPlane): boolean => gradient.x === 0 && gradient.y === 0;

const ringSearchOf = memoize((rings: readonly Ring[]) => indexByBox(rings, (ring) => boxAround(ring)));
const facetSearchOf = memoize((facets: readonly HeightFacet[]) =>
  indexByBox(facets, ({ rings }) => boxAround(rings.flat())),
);

export const ringsIn = (facets: readonly HeightFacet[]): Ring[] => facets.flatMap(({ rings }) => rings);

const withArea = (facets: readonly HeightFacet[]): HeightFacet[] => facets.filter(({ rings }) => rings.length > 0);

/** The facets with holes cut in them. */
export function facetsLess(facets: readonly HeightFacet[], holes: readonly Ring[]): readonly HeightFacet[] {
  if (holes.length === 0) return facets;
  return withArea(
    facets.map((facet) => {
      const near = ringSearchOf(holes)(boxAround(facet.rings.flat()));
      return near.length === 0 ? facet : { rings: subtract(facet.rings, near), plane: facet.plane };
    }),
  );
}

/** The part of a region over which one plane is lower than another. */
export function whereLower(rings: readonly Ring[], plane: CeilingPlane, than: CeilingPlane): Ring[] {
  if (rings.length === 0) return [];
  const half = partWhereNegative(
    outlineOfBox(boxAround(rings.flat(), PROBE_MM)),
    (point) => planeHeightAt(plane, point) - planeHeightAt(than, point) + LEVEL_MM,
  );
  return half.length === 0 ? [] : intersect(rings, [half]);
}

/** What lies in both. Of a large region, only the rings near the small one are clipped. */
export const partOf = (large: readonly Ring[], small: readonly Ring[]): Ring[] =>
  small.length === 0 ? [] : intersect(ringSearchOf(large)(boxAround(small.flat())), small);

export const facetsNear = (facets: readonly HeightFacet[], rings: readonly Ring[], marginMm = 0): HeightFacet[] =>
  facetSearchOf(facets)(boxAround(rings.flat(), marginMm));

/** A facet cut into parts that cover it once, each on the lowest of the planes over it. */
export function loweredBy(whole: HeightFacet, others: readonly HeightFacet[]): HeightFacet[] {
  const lower: HeightFacet[] = others
    .map(({ rings, plane }) => ({ rings: whereLower(rings, plane, whole.plane), plane }))
    .filter(({ rings }) => rings.length > 0);
  if (lower.length === 0) return [whole];
  const order = new Map(lower.map((facet, i) => [facet, i]));
  const parts = lower.map((own, i) => {
    // Where two are equally high, the earlier takes it.
    const raised = { ...own.plane, heightMm: own.plane.heightMm + 2 * LEVEL_MM };
    const beaten = facetsNear(lower, own.rings).flatMap((other) =>
      other === own ? [] : whereLower(other.rings, other.plane, order.get(other)! < i ? raised : own.plane),
    );
    return { rings: subtract(partOf(whole.rings, own.rings), beaten), plane: own.plane };
  });
  return withArea([{ rings: subtract(whole.rings, ringsIn(lower)), plane: whole.plane }, ...parts]);
}

/** A line moved to its left. */
export function besideLine({ from, to }: Segment, leftMm: number): Segment {
  const left = leftOf(directionTo(from, to));
  return { from: advance(from, left, leftMm), to: advance(to, left, leftMm) };
}

/** The stretches of a line that lie within some solid shapes. */
export function stretchesWithin(shapes: EdgeIndex, { from, to }: Segment): Stretch[] {
  const along = directionTo(from, to);
  const lengthMm = distance(from, to);
  const crossingsMm = shapes
    .edgesIn(boxAround([from, to]))
    .map((edge) => rayDistanceMm(from, along, edge))
    .filter((mm) => mm > PROBE_MM && mm < lengthMm - PROBE_MM)
    .sort((a, b) => a - b);
  return [...crossingsMm, lengthMm]
    .map((toMm, i) => ({ fromMm: i ? crossingsMm[i - 1] : 0, toMm }))
    .filter(({ fromMm, toMm }) => shapes.covers(advance(from, along, (fromMm + toMm) / 2)));
}

const indexOfFacet = memoize((facet: HeightFacet) => indexEdges(facet.rings));

/** Which facet a line runs over, stretch by stretch. */
export const facetsAlong = (facets: readonly HeightFacet[], line: Segment): FacetStretch[] =>
  facetsNear(facets, [[line.from, line.to]]).flatMap((facet) =>
    stretchesWithin(indexOfFacet(facet), line).map((stretch) => ({ ...stretch, plane: facet.plane })),
  );

/**
 * An upright face on a line, between two planes. Its corners have the distance along the line as x and the height as
 * y, and run anticlockwise as seen from the line's left. It is empty where the upper plane is not the higher.
 */
export function faceBetween({ from, to }: Segment, stretch: Stretch, lower: CeilingPlane, upper: CeilingPlane): Ring {
  const along = directionTo(from, to);
  const heightOn = (plane: CeilingPlane, mm: number): number => planeHeightAt(plane, advance(from, along, mm));
  const cornerOn = (plane: CeilingPlane, mm: number): Point => ({ x: mm, y: heightOn(plane, mm) });
  const gapAt = (mm: number): number => heightOn(upper, mm) - heightOn(lower, mm);
  let { fromMm, toMm } = stretch;
  const [startGapMm, endGapMm] = [gapAt(fromMm), gapAt(toMm)];
  // A face far thinner than a pixel can be given any depth, and then shows through ceilings as a line of specks.
  if (Math.max(startGapMm, endGapMm) <= 2 * LEVEL_MM) return [];
  const meetingMm = fromMm + ((toMm - fromMm) * startGapMm) / (startGapMm - endGapMm);
  if (startGapMm < 0) fromMm = meetingMm;
  if (endGapMm < 0) toMm = meetingMm;
  return [cornerOn(lower, toMm), cornerOn(lower, fromMm), cornerOn(upper, fromMm), cornerOn(upper, toMm)];
}

/** An upright face where the surface steps up from one facet to the next. */
export interface FacetStep {
  /** The higher facet lies to its left. */
  readonly edge: Segment;
  /** As `faceBetween` gives it. */
  readonly face: Ring;
}

export const stepsUpFrom = ({ rings, plane }: HeightFacet, neighbours: readonly HeightFacet[]): FacetStep[] =>
  rings.flatMap(edgesOf).flatMap((edge) =>
    facetsAlong(neighbours, besideLine(edge, PROBE_MM))
      .map((next) => ({ edge, face: faceBetween(edge, next, plane, next.plane) }))
      .filter(({ face }) => face.length > 0),
  );
