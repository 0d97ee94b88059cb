import { advance, type Box, directionTo, distance, type Segment } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';

/** One byte a pixel. A mask holds 0 or 1. The pixel at column x covers x to x + 1. */
export interface Plane {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export const blankLike = ({ width, height }: Plane): Plane => ({ data: new Uint8Array(width * height), width, height });

export function mapPlane(plane: Plane, valueOf: (value: number, index: number) => number): Plane {
  const result = blankLike(plane);
  for (let i = 0; i < plane.data.length; i++) result.data[i] = valueOf(plane.data[i], i);
  return result;
}

export const maskOf = (plane: Plane, isSet: (value: number, index: number) => boolean): Plane =>
  mapPlane(plane, (value, index) => +isSet(value, index));

export const isSetAt = ({ data, width, height }: Plane, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x < width && y < height && data[(y | 0) * width + (x | 0)] > 0;

/** How much of a line lies on the mask, from 0 to 1. */
export function shareSetAlong(mask: Plane, { from, to }: Segment, samples = 24): number {
  const along = directionTo(from, to);
  const stepPx = distance(from, to) / samples;
  let set = 0;
  for (let i = 0.5; i < samples; i++) set += +isSetAt(mask, advance(from, along, i * stepPx));
  return set / samples;
}

/** The value that this share of the pixels lie at or under, among those under a ceiling. */
export function levelAt({ data }: Plane, share: number, ceiling = 256): number {
  const counts = new Array<number>(256).fill(0);
  for (let i = 0; i < data.length; i++) counts[data[i]]++;
  return weightedQuantile(
    counts.slice(0, ceiling).map((weight, value) => ({ value, weight })),
    share,
  );
}

export function weightedQuantile(samples: readonly { value: number; weight: number }[], share: number): number {
  const sorted = [...samples].sort((a, b) => a.value - b.value);
  let left = share * sum(sorted.map(({ weight }) => weight));
  return sorted.find(({ weight }) => (left -= weight) <= 0)?.value ?? 0;
}

export const quantile = (values: readonly number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length * share)];

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const bestBy = <T>(things: readonly T[], scoreOf: (thing: T) => number): T | undefined =>
  things.map((thing) => ({ thing, score: scoreOf(thing) })).sort((a, b) => b.score - a.score)[0]?.thing;

export const longSideOf = (box: Box): number => Math.max(box.maxX - box.minX, box.maxY - box.minY);
export const areaOf = (box: Box): number => (box.maxX - box.minX) * (box.maxY - box.minY);
