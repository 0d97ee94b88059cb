// A stored measurement, found on a layout.
import {
  advance,
  cross,
  directionTo,
  distance,
  dot,
  leftOf,
  midpoint,
  minus,
  mmAlong,
  type Segment,
  toDegrees,
  toRadians,
} from '../geometry';
import { type Face, type Layout, lineOfDivider, memoize } from '../layout';
import type { Divider, Measurement, Opening, Point } from '../model';
import { memoizeIn, openingsIn } from './contacts';
import { cornerNear, cornerOpposite, cornersOfFace, cornerWithKey, type FaceCorner, isSameKey } from './corners';
import type { Lines } from './lines';
import { arcBetween, clearanceTo, type LineFunction, spanAlong, spanBetween, sumOf, vertexOf } from './quantities';

/** A measurement holds while the plan is within this of it. */
export const HOLDS_WITHIN_MM = 10;

export interface Located {
  readonly measurement: Measurement;
  /** A span's two corners, an angle's corner as the end of each of its faces, or an opening's corner. */
  readonly corners: readonly FaceCorner[];
}

const byWall = memoize((measurements: readonly Measurement[]) => {
  const index = new Map<string, Measurement[]>();
  const add = (wallId: string, measurement: Measurement): void => {
    if (!index.get(wallId)?.push(measurement)) index.set(wallId, [measurement]);
  };
  for (const measurement of measurements) {
    if ('from' in measurement) {
      add(measurement.from.wallId, measurement);
      if (measurement.to.wallId !== measurement.from.wallId) add(measurement.to.wallId, measurement);
    } else add('corner' in measurement ? measurement.corner.wallId : measurement.wallId, measurement);
  }
  return index;
});

/** Those of the measurements that name this wall. */
export const measurementsOfWall = (
  measurements: readonly Measurement[] | undefined,
  wallId: string,
): readonly Measurement[] => (measurements && byWall(measurements).get(wallId)) ?? [];

const openingOf = (layout: Layout, { frame }: FaceCorner, openingId: string): Opening | undefined =>
  openingsIn(layout, frame).find(({ id }) => id === openingId) ??
  layout.floor.openings.find(({ id }) => id === openingId);

const dividerOf = ({ floor }: Layout, dividerId: string): Divider | undefined =>
  floor.dividers?.find(({ id }) => id === dividerId);

/** How far to its left a line's middle would have to go to reach a face, were that to run on without end. */
export function leftToFaceMm(line: Segment, face: Segment): number {
  const way = directionTo(face.from, face.to);
  return (
    cross(way, minus(face.from, midpoint(line.from, line.to))) / cross(way, leftOf(directionTo(line.from, line.to)))
  );
}

/** It says where a part stands between the walls. That part follows the walls, and gives way if it cannot. */
export const placesPart = ({ kind }: Measurement): boolean => kind === 'opening' || kind === 'divider';

/** Undefined if something that it names is gone. */
export const locate = memoizeIn((layout: Layout, measurement: Measurement): Located | undefined => {
  if (measurement.kind === 'thickness')
    return layout.frames.has(measurement.wallId) ? { measurement, corners: [] } : undefined;
  const first = cornerWithKey(layout, 'from' in measurement ? measurement.from : measurement.corner);
  if (!first) return undefined;
  if (measurement.kind === 'opening')
    return openingOf(layout, first, measurement.openingId) && { measurement, corners: [first] };
  if (measurement.kind === 'divider')
    return dividerOf(layout, measurement.dividerId) && { measurement, corners: [first] };
  const second = 'to' in measurement ? cornerWithKey(layout, measurement.to) : cornerOpposite(layout, first);
  return second && { measurement, corners: [first, second] };
});

export const isBetweenFaces = ({ kind }: Measurement): boolean => kind === 'distance' || kind === 'size';

/** The two ends of the stretch over which two faces look at each other. If there is none, their nearest ends. */
function innerEnds(a: Face, b: Face): { at: Point; face: Face; other: Face }[] {
  const along = directionTo(a.from, a.to);
  return [a, b]
    .flatMap((face) => [face.from, face.to].map((at) => ({ at, face, other: face === a ? b : a })))
    .sort((p, q) => dot(minus(p.at, q.at), along))
    .slice(1, 3);
}

const footOn = ({ from, to }: Segment, at: Point): Point => {
  const normal = leftOf(directionTo(from, to));
  return advance(at, normal, dot(minus(from, at), normal));
};

/** Where a tape would run from one face to another: square to them, half way along the stretch that they share. */
export function tapeBetween(a: Face, b: Face): Segment {
  const [first, last] = innerEnds(a, b).map(({ at, face, other }) =>
    face === a ? { from: at, to: footOn(other, at) } : { from: footOn(other, at), to: at },
  );
  return { from: midpoint(first.from, last.from), to: midpoint(first.to, last.to) };
}

const angleAt = ([a, b]: readonly FaceCorner[]): number =>
  Math.atan2(cross(a.inward, b.inward), dot(a.inward, b.inward));

/** An angle counts as its arc at the end of its shorter face, so that it can be weighed against lengths. */
const radiusOf = ([a, b]: readonly FaceCorner[]): number => Math.min(a.face.lengthMm, b.face.lengthMm);

/** What the plan now shows for it: degrees for an angle, and otherwise millimetres. */
export function actualOf(layout: Layout, { measurement, corners }: Located): number {
  const from = corners[0];
  const to = corners[1];
  switch (measurement.kind) {
    case 'length':
      return dot(minus(to.at, from.at), from.inward);
    case 'diagonal':
      return distance(from.at, to.at);
    case 'distance':
    case 'size': {
      const tape = tapeBetween(from.face, to.face);
      return distance(tape.from, tape.to);
    }
    case 'angle':
      return toDegrees(Math.abs(angleAt(corners)));
    case 'thickness':
      return layout.frames.get(measurement.wallId)?.wall.thicknessMm ?? NaN;
    case 'divider': {
      const divider = dividerOf(layout, measurement.dividerId);
      return divider ? Math.abs(leftToFaceMm(lineOfDivider(divider), from.face)) : NaN;
    }
    case 'opening': {
      const opening = openingOf(layout, from, measurement.openingId);
      const frame = opening && layout.frames.get(opening.wallId);
      if (!frame) return NaN;
      const cornerMm = mmAlong(frame, from.at);
      return dot(from.inward, frame.along) > 0
        ? opening.offsetMm - cornerMm
        : cornerMm - opening.offsetMm - opening.widthMm;
    }
  }
}

export const typedOf = (measurement: Measurement): number =>
  'mm' in measurement ? measurement.mm : measurement.degrees;

const inMm = ({ measurement, corners }: Located, value: number): number =>
  measurement.kind === 'angle' ? toRadians(value) * radiusOf(corners) : value;

export const targetMmOf = (located: Located): number => inMm(located, typedOf(located.measurement));

export const errorMmOf = (layout: Layout, located: Located): number =>
  Math.abs(inMm(located, actualOf(layout, located)) - targetMmOf(located));

export const holds = (layout: Layout, located: Located): boolean =>
  Math.round(errorMmOf(layout, located)) <= HOLDS_WITHIN_MM;

/** Thicknesses, openings and dividers have none: they are set, not solved for. */
export function quantityOf(lines: Lines, { measurement, corners }: Located): LineFunction | undefined {
  const { kind } = measurement;
  if (kind === 'thickness' || placesPart(measurement)) return undefined;
  const from = vertexOf(lines, corners[0]);
  const to = vertexOf(lines, corners[1]);
  if (kind === 'length') return spanAlong(from, to, corners[0].inward);
  if (kind === 'diagonal') return spanBetween(from, to);
  if (kind === 'angle') {
    const radiusMm = Math.sign(angleAt(corners)) * radiusOf(corners);
    return arcBetween(from.along, to.along, angleAt(corners) * radiusMm, radiusMm);
  }
  const endNear = (face: Face, at: Point): FaceCorner =>
    cornersOfFace(lines.layout, face)[distance(face.from, at) < distance(face.to, at) ? 'from' : 'to'];
  const [first, last] = innerEnds(corners[0].face, corners[1].face).map(({ at, face, other }) =>
    clearanceTo(vertexOf(lines, endNear(other, at)).along, vertexOf(lines, endNear(face, at)), 0.5),
  );
  return sumOf(first, last);
}

/** Where a corner should be after an edit, and the way its face leads from there. */
export type CornerPlace = Pick<FaceCorner, 'at' | 'inward'>;

const SAME_CORNER_MM = 25;

/** The same measurement on the layout after an edit, with its corners named afresh where their walls have changed. */
export function relocate(
  before: Layout,
  after: Layout,
  { measurement, corners }: Located,
  placeOf: (corner: FaceCorner) => CornerPlace = (corner) => corner,
): Located | undefined {
  const cornerAfter = (old: FaceCorner): FaceCorner | undefined => {
    const { at, inward } = placeOf(old);
    // A wall that bounded nothing was measured along its line, and may now have a face on either side of that.
    const reachMm = SAME_CORNER_MM + (old.frame.wall.body ? 0 : old.frame.wall.thicknessMm / 2);
    const named = cornerWithKey(after, old.key);
    return named && distance(named.at, at) <= SAME_CORNER_MM ? named : cornerNear(after, at, reachMm, inward);
  };
  const found = corners.slice(0, 'to' in measurement ? 2 : 1).map((old) => {
    const otherEnd = (): FaceCorner => cornersOfFace(before, old.face)[old.end === 'from' ? 'to' : 'from'];
    return (
      cornerAfter(old) ??
      (isBetweenFaces(measurement) ? cornerAfter(otherEnd()) : undefined) ??
      (measurement.kind === 'diagonal' ? cornerNear(after, placeOf(old).at, SAME_CORNER_MM) : undefined)
    );
  });
  if (!found.every((corner) => corner !== undefined)) return undefined;
  const isRenamed = found.some(({ key }, i) => !isSameKey(key, corners[i].key));
  const names = found.length === 1 ? { corner: found[0].key } : { from: found[0].key, to: found[1].key };
  // Looked up by its names, as it will be from now on.
  return locate(after, isRenamed ? ({ ...measurement, ...names } as Measurement) : measurement);
}
