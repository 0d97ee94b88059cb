// What the floor's measurements say, and how they follow edits that solve nothing.
import { boxAround, directionTo, distance, distanceToSegment, dot, midpoint, type Segment } from '../geometry';
import { type Face, facesOf, facesOfWall, framesNear, JOIN_MM, type Layout, layoutOf, memoize } from '../layout';
import {
  entriesNotIn,
  type Floor,
  type Measurement,
  newId,
  type OpeningMeasurement,
  type Point,
  type SpanMeasurement,
  type ThicknessMeasurement,
} from '../model';
import { isAcross } from './contacts';
import {
  HOLDS_WITHIN_MM,
  holds,
  isBetweenFaces,
  locate,
  type Located,
  measurementsOfWall,
  placesPart,
  relocate,
  tapeBetween,
} from './located';

const isAt = (a: Point, b: Point): boolean => distance(a, b) <= 1;

export const hasEnds = ({ corners: [a, b] }: Located, { from, to }: Segment): boolean =>
  (isAt(a.at, from) && isAt(b.at, to)) || (isAt(a.at, to) && isAt(b.at, from));

/** Whether a length runs from one of a size's two faces to the other. */
export function spans({ corners }: Located, { from, to }: Segment): boolean {
  const endsOn = (at: Point, i: number): boolean => isAt(corners[i].face.from, at) || isAt(corners[i].face.to, at);
  return (endsOn(from, 0) && endsOn(to, 1)) || (endsOn(from, 1) && endsOn(to, 0));
}

/** The measurements that name any wall near the points. */
export function locatedNear(layout: Layout, points: readonly Point[]): Located[] {
  const { measurements } = layout.floor;
  const frames = measurements ? framesNear(layout)(boxAround(points, JOIN_MM)) : [];
  const named = new Set(frames.flatMap(({ wall }) => measurementsOfWall(measurements, wall.id)));
  return [...named].flatMap((measurement) => locate(layout, measurement) ?? []);
}

const isSpan = (measurement: Measurement): measurement is SpanMeasurement => 'from' in measurement;

/** The length that was typed for a face, or the room's size that stands for it. */
export function measurementOn(layout: Layout, face: Face): SpanMeasurement | undefined {
  const { measurements } = layout.floor;
  if (!measurements) return undefined;
  const on = (
    walls: Face['walls'],
    kind: SpanMeasurement['kind'],
    fits: (located: Located, face: Face) => boolean,
  ): SpanMeasurement | undefined =>
    walls
      .flatMap(({ wallId }) => measurementsOfWall(measurements, wallId))
      .filter(isSpan)
      .find((measurement) => {
        const isNear = measurement.kind === kind && Math.abs(measurement.mm - face.lengthMm) <= HOLDS_WITHIN_MM;
        const located = isNear && locate(layout, measurement);
        return located && fits(located, face);
      });
  return on(face.walls, 'length', hasEnds) ?? on(face.meets.from, 'size', spans);
}

export const thicknessMeasurement = ({ measurements }: Floor, wallId: string): ThicknessMeasurement | undefined =>
  measurementsOfWall(measurements, wallId).find((measurement) => measurement.kind === 'thickness');

export const openingMeasurement = ({ measurements }: Floor, openingId: string): OpeningMeasurement | undefined =>
  measurements?.find((each): each is OpeningMeasurement => each.kind === 'opening' && each.openingId === openingId);

/** Faces within about 25° of parallel have a distance between them. */
const FACING_COSINE = 0.9;

/** Where a tape would run between two faces, or undefined if they stand across each other or in one line. */
export function distanceBetween(a: Face, b: Face): Segment | undefined {
  const cosine = dot(directionTo(a.from, a.to), directionTo(b.from, b.to));
  const tape = Math.abs(cosine) >= FACING_COSINE ? tapeBetween(a, b) : undefined;
  return tape && distance(tape.from, tape.to) > JOIN_MM ? tape : undefined;
}

export interface MeasuredSpan extends Segment {
  readonly measurement: SpanMeasurement;
}

/** The typed spans that no face's label shows: distances, diagonals, and lengths that a partition has since cut. */
export const dimensionsOf = memoize((layout: Layout): readonly MeasuredSpan[] =>
  (layout.floor.measurements ?? []).filter(isSpan).flatMap((measurement) => {
    const [from, to] = locate(layout, measurement)?.corners ?? [];
    if (!from || (measurement.kind === 'length' && from.face === to.face)) return [];
    const isLabelled = (): boolean =>
      [from.face.meets.from, from.face.meets.to]
        .flat()
        .some(({ wallId }) => facesOfWall(layout, wallId).some((face) => measurementOn(layout, face) === measurement));
    if (measurement.kind === 'size' && isLabelled()) return [];
    return {
      measurement,
      ...(isBetweenFaces(measurement) ? tapeBetween(from.face, to.face) : { from: from.at, to: to.at }),
    };
  }),
);

/** The length becomes a sketch again. Nothing moves. */
export const release = (floor: Floor, measurementId: string): Floor => ({
  ...floor,
  measurements: floor.measurements?.filter(({ id }) => id !== measurementId),
});

/** A typed thickness goes to the new walls that stand where its wall did. */
function thicknessesAfter(before: Layout, after: Layout, measurement: ThicknessMeasurement): Measurement[] {
  const was = before.frames.get(measurement.wallId);
  if (!was) return [];
  const heirs = framesNear(after)(boxAround([was.from, was.to])).filter(
    (frame) =>
      frame.wall.thicknessMm === measurement.mm &&
      (frame.wall.id === was.wall.id ||
        (!before.frames.has(frame.wall.id) &&
          !isAcross(frame, was) &&
          distanceToSegment(midpoint(frame.from, frame.to), was) <= JOIN_MM)),
  );
  return heirs.map(({ wall: { id } }) =>
    id === was.wall.id ? measurement : { ...measurement, id: newId(), wallId: id },
  );
}

/**
 * After an edit that splits, joins, adds or removes walls, or moves an opening or a divider: keeps each measurement
 * that still has its corners and still holds. An edit that has seen to its own measurements is left as it is.
 */
export function carryMeasurements(before: Floor, after: Floor): Floor {
  const { measurements } = before;
  const isUntouched =
    after.walls === before.walls && after.openings === before.openings && after.dividers === before.dividers;
  if (!measurements || after.measurements !== measurements || isUntouched) return after;
  const [was, now] = [layoutOf(before), layoutOf(after)];
  const nearIds = new Set(
    entriesNotIn(facesOf(was), facesOf(now)).flatMap(({ walls }) => walls.map(({ wallId }) => wallId)),
  );
  const isFarOff = (wallId: string): boolean => !nearIds.has(wallId) && now.frames.has(wallId);
  const kept = measurements.flatMap((measurement): Measurement[] => {
    if (was.solids === now.solids && !placesPart(measurement)) return [measurement];
    if ('from' in measurement && isFarOff(measurement.from.wallId) && isFarOff(measurement.to.wallId))
      return [measurement];
    if (measurement.kind === 'thickness') return thicknessesAfter(was, now, measurement);
    const old = locate(was, measurement);
    const found = old && relocate(was, now, old);
    return found && holds(now, found) ? [found.measurement] : [];
  });
  const isSame = kept.length === measurements.length && kept.every((measurement, i) => measurement === measurements[i]);
  return isSame ? after : { ...after, measurements: kept };
}

export const indoorFaceCount = memoize((layout: Layout): number => facesOf(layout).filter(({ space }) => space).length);

/** Undefined where walls meet so untidily that merely splitting one has altered a corner. */
export function layoutAfterSplit(whole: Layout, split: Floor): Layout | undefined {
  const layout = layoutOf(carryMeasurements(whole.floor, split));
  const ids = new Set(layout.floor.measurements?.map(({ id }) => id));
  const keepsAll = (whole.floor.measurements ?? []).every(({ id }) => ids.has(id));
  return keepsAll && indoorFaceCount(layout) === indoorFaceCount(whole) ? layout : undefined;
}
