// What lies between two faces or two corners, and what has been typed for it.
import { cross, directionTo, distance, dot, type Segment, toDegrees } from '../geometry';
import type { Face, FaceEnd, Layout } from '../layout';
import type { Measurement, Point } from '../model';
import { isBetweenFaces, locate, typedOf } from './located';
import type { Reading } from './measure';
import { distanceBetween, hasEnds, locatedNear } from './stored';

/** A face or, with an end, one of its corners. */
export interface SpanEnd {
  readonly face: Face;
  readonly end?: FaceEnd;
}

export interface Between {
  readonly kind: 'distance' | 'diagonal' | 'angle';
  /** What was typed, or else what the plan comes to: degrees for an angle, and otherwise millimetres. */
  readonly value: number;
  /** Where the tape runs. An angle has none. */
  readonly tape?: Segment;
  readonly measurement?: Measurement;
  readonly readingOf: (value: number) => Reading;
}

function withTyped(found: Between, measurement: Measurement | undefined): Between {
  return measurement ? { ...found, measurement, value: typedOf(measurement) } : found;
}

function diagonal(layout: Layout, from: Point, to: Point): Between | undefined {
  const [tape, value] = [{ from, to }, Math.round(distance(from, to))];
  if (value === 0) return undefined;
  const typed = locatedNear(layout, [from]).find(
    (each) => 'from' in each.measurement && !isBetweenFaces(each.measurement) && hasEnds(each, tape),
  );
  return withTyped(
    { kind: 'diagonal', value, tape, readingOf: (mm) => ({ kind: 'diagonal', from, to, mm }) },
    typed?.measurement,
  );
}

/** Of a face and the next one round its room. */
function angle(layout: Layout, first: Face, next: Face): Between {
  const corner = next.from;
  const [back, on] = [directionTo(corner, first.from), directionTo(corner, next.to)];
  const value = toDegrees(Math.abs(Math.atan2(cross(back, on), dot(back, on))));
  const typed = locatedNear(layout, [corner]).find(
    ({ measurement, corners }) => measurement.kind === 'angle' && distance(corners[0].at, corner) <= 1,
  );
  return withTyped(
    { kind: 'angle', value, readingOf: (degrees) => ({ kind: 'angle', corner, degrees }) },
    typed?.measurement,
  );
}

/** Two corners have a diagonal, two faces that meet an angle, and two that run the same way a distance. */
export function between(layout: Layout, a: SpanEnd, b: SpanEnd): Between | undefined {
  const [from, to] = [a.face, b.face];
  if (a.end && b.end) return diagonal(layout, from[a.end], to[b.end]);
  if (distance(from.to, to.from) <= 1) return angle(layout, from, to);
  if (distance(to.to, from.from) <= 1) return angle(layout, to, from);
  const tape = distanceBetween(from, to);
  if (!tape) return undefined;
  const typed = locatedNear(layout, [from.from, from.to]).find(
    ({ measurement, corners }) =>
      isBetweenFaces(measurement) && corners.every(({ face }) => face === from || face === to),
  );
  const value = Math.round(distance(tape.from, tape.to));
  return withTyped(
    { kind: 'distance', value, tape, readingOf: (mm) => ({ kind: 'distance', from, to, mm }) },
    typed?.measurement,
  );
}

/** The faces or corners that a measurement was taken from. */
export function endsOf(layout: Layout, measurement: Measurement): SpanEnd[] {
  const corners = locate(layout, measurement)?.corners ?? [];
  return corners.map(({ face, end }) => (isBetweenFaces(measurement) ? { face } : { face, end }));
}
