import { type Box, clamp } from '@planner/plan/geometry';
import { IMAGE_LONG_EDGE_PX, type Point } from '@planner/plan/model';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** How a photo is turned, and the part of the turned photo that is kept, in shares of its width and height. */
export interface Framing {
  readonly quarterTurns: number;
  readonly crop: Box;
}

export const WHOLE_PHOTO: Framing = { quarterTurns: 0, crop: { minX: 0, minY: 0, maxX: 1, maxY: 1 } };

const LEAST_SHARE = 0.15;
const GRIP_PT = 28;

const turnedBox = ({ minX, minY, maxX, maxY }: Box): Box => ({
  minX: 1 - maxY,
  minY: minX,
  maxX: 1 - minY,
  maxY: maxX,
});

/** The crop turns with the photo, so it keeps what it held. */
export const turnedClockwise = ({ quarterTurns, crop }: Framing): Framing => ({
  quarterTurns: (quarterTurns + 1) % 4,
  crop: turnedBox(crop),
});

export const turnedSize = ({ width, height }: Size, { quarterTurns }: Framing): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

/** The pixels to keep, counted before the photo is turned, and the size that they are brought down to. */
export function pixelsToKeep(
  photo: Size,
  framing: Framing,
): { kept: Size & { originX: number; originY: number }; size: Size } {
  let { crop } = framing;
  for (let turns = framing.quarterTurns; turns % 4 !== 0; turns++) crop = turnedBox(crop);
  const [originX, originY] = [Math.floor(crop.minX * photo.width), Math.floor(crop.minY * photo.height)];
  const width = Math.max(1, Math.round(crop.maxX * photo.width) - originX);
  const height = Math.max(1, Math.round(crop.maxY * photo.height) - originY);
  const shrunk = (px: number): number =>
    Math.max(1, Math.round(px * Math.min(1, IMAGE_LONG_EDGE_PX / Math.max(width, height))));
  return { kept: { originX, originY, width, height }, size: { width: shrunk(width), height: shrunk(height) } };
}

type CropSpan = readonly [min: number, max: number];

function gripOn([min, max]: CropSpan, at: number, reach: number): 'min' | 'max' | undefined {
  if (at > min + reach && at < max - reach) return undefined;
  return at < (min + max) / 2 ? 'min' : 'max';
}

/** The crop after a drag, in points on a photo of this size. An edge or a corner resizes it; the middle moves it. */
export function draggedCrop(crop: Box, from: Point, to: Point, { width, height }: Size): Box {
  const [across, down]: CropSpan[] = [
    [crop.minX, crop.maxX],
    [crop.minY, crop.maxY],
  ];
  const grips = [gripOn(across, from.x / width, GRIP_PT / width), gripOn(down, from.y / height, GRIP_PT / height)];
  function dragged([min, max]: CropSpan, grip: (typeof grips)[number], by: number): CropSpan {
    if (grip === 'min') return [clamp(min + by, 0, max - LEAST_SHARE), max];
    if (grip === 'max') return [min, clamp(max + by, min + LEAST_SHARE, 1)];
    const shift = grips.some(Boolean) ? 0 : clamp(by, -min, 1 - max);
    return [min + shift, max + shift];
  }
  const [minX, maxX] = dragged(across, grips[0], (to.x - from.x) / width);
  const [minY, maxY] = dragged(down, grips[1], (to.y - from.y) / height);
  return { minX, minY, maxX, maxY };
}
