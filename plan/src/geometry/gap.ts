import { distance } from './point';
import { type Dimension, nearestOnSegment, type Segment } from './segment';

/** The shortest line from one segment to another that it does not cross. */
export function gapBetween(a: Segment, b: Segment): Dimension {
  return [
    ...[a.from, a.to].map((from) => ({ from, to: nearestOnSegment(from, b) })),
    ...[b.from, b.to].map((to) => ({ from: nearestOnSegment(to, a), to })),
  ]
    .map((line) => ({ ...line, lengthMm: distance(line.from, line.to) }))
    .reduce((least, line) => (line.lengthMm < least.lengthMm ? line : least));
}
