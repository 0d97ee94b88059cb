import { advance, type Box, boxAround, directionTo, distance, type Segment } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';

/** One byte a pixel. A mask holds 0 or 1. The pixel at column x covers x to x + 1. */
export interface GrayImage {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export const blankLike = ({ width, height }: GrayImage): GrayImage => ({
  data: new Uint8Array(width * height),
  width,
  height,
});

// These work through tables, as a call for each of two million pixels would take several times as long.

export function mapImage(image: GrayImage, valueOf: (value: number) => number | boolean): GrayImage {
  const table = Uint8Array.from({ length: 256 }, (_, value) => +valueOf(value));
  const result = blankLike(image);
  const [from, to] = [image.data, result.data];
  for (let i = 0; i < to.length; i++) to[i] = table[from[i]];
  return result;
}

type Mix = (first: GrayImage, second: GrayImage) => GrayImage;

function mixBy(valueOf: (a: number, b: number) => number | boolean): Mix {
  const table = new Uint8Array(256 * 256).map((_, pair) => +valueOf(pair >> 8, pair & 255));
  return (first, second) => {
    const result = blankLike(first);
    const [a, b, to] = [first.data, second.data, result.data];
    for (let i = 0; i < to.length; i++) to[i] = table[(a[i] << 8) | b[i]];
    return result;
  };
}

export const combine = (
  first: GrayImage,
  second: GrayImage,
  valueOf: (a: number, b: number) => number | boolean,
): GrayImage => mixBy(valueOf)(first, second);

export const without: Mix = mixBy((inMask, inCut) => inMask > inCut);
export const both: Mix = mixBy(Math.min);

export function countOf({ data }: GrayImage): number {
  let count = 0;
  for (let i = 0; i < data.length; i++) count += data[i];
  return count;
}

export const inverse = (mask: GrayImage): GrayImage => mapImage(mask, (value) => value === 0);

export const isSetAt = ({ data, width, height }: GrayImage, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x < width && y < height && data[(y | 0) * width + (x | 0)] > 0;

/** How much of a line lies on the mask, from 0 to 1. */
export function shareSetAlong(mask: GrayImage, { from, to }: Segment, samples = 24): number {
  const along = directionTo(from, to);
  const stepPx = distance(from, to) / samples;
  let set = 0;
  for (let i = 0.5; i < samples; i++) set += +isSetAt(mask, advance(from, along, i * stepPx));
  return set / samples;
}

/** The value that this share of the pixels lie at or under, among those under a ceiling. */
export function levelAt({ data }: GrayImage, share: number, ceiling = 256): number {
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

export const boxOver = (boxes: readonly Box[]): Box =>
  boxAround(
    boxes.flatMap(({ minX, minY, maxX, maxY }) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );

/** The part of an image inside a box. Where the box reaches past the image, it has the given value. */
export function cropped(image: GrayImage, box: Box, beyond: number): GrayImage {
  const [left, top, right, bottom] = [box.minX, box.minY, box.maxX, box.maxY].map(Math.round);
  const [width, height] = [right - left, bottom - top];
  const data = new Uint8Array(width * height).fill(beyond);
  const [fromX, toX] = [Math.max(0, left), Math.min(image.width, right)];
  for (let y = Math.max(0, top); y < Math.min(image.height, bottom); y++) {
    data.set(image.data.subarray(y * image.width + fromX, y * image.width + toX), (y - top) * width + fromX - left);
  }
  return { data, width, height };
}
