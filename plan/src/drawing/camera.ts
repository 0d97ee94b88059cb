import { type Box, centreOfBox } from '../geometry';
import type { Point } from '../model';

/** How the plan lies on a screen or a page: its scale, and where its origin falls in pixels. */
export interface Camera {
  readonly pxPerMm: number;
  readonly xPx: number;
  readonly yPx: number;
}

export const toPixels = ({ pxPerMm, xPx, yPx }: Camera, { x, y }: Point): Point => ({
  x: x * pxPerMm + xPx,
  y: y * pxPerMm + yPx,
});

export const toPlan = ({ pxPerMm, xPx, yPx }: Camera, { x, y }: Point): Point => ({
  x: (x - xPx) / pxPerMm,
  y: (y - yPx) / pxPerMm,
});

/** The camera at this scale that shows a point of the plan at a given pixel. */
export const cameraPinning = (point: Point, pixel: Point, pxPerMm: number): Camera => ({
  pxPerMm,
  xPx: pixel.x - point.x * pxPerMm,
  yPx: pixel.y - point.y * pxPerMm,
});

/** A frame of pixels, less a margin on every side. */
export const frameOfSize = (widthPx: number, heightPx: number, marginPx = 0): Box => ({
  minX: marginPx,
  minY: marginPx,
  maxX: widthPx - marginPx,
  maxY: heightPx - marginPx,
});

/** Shows a box of the plan as large as it fits in the middle of a frame of pixels. */
export function cameraFitting(box: Box, frame: Box, mostPxPerMm = Infinity): Camera {
  const acrossPxPerMm = Math.max(1, frame.maxX - frame.minX) / Math.max(1, box.maxX - box.minX);
  const downPxPerMm = Math.max(1, frame.maxY - frame.minY) / Math.max(1, box.maxY - box.minY);
  return cameraPinning(centreOfBox(box), centreOfBox(frame), Math.min(acrossPxPerMm, downPxPerMm, mostPxPerMm));
}

/** The part of the plan that shows in a frame of pixels. */
export function boxSeen(camera: Camera, frame: Box): Box {
  const min = toPlan(camera, { x: frame.minX, y: frame.minY });
  const max = toPlan(camera, { x: frame.maxX, y: frame.maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** The `transform` of an SVG group that holds shapes. */
export const svgTransform = ({ pxPerMm, xPx, yPx }: Camera): string =>
  `matrix(${pxPerMm} 0 0 ${pxPerMm} ${xPx} ${yPx})`;
