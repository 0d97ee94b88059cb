import { boundsOf, layoutOf } from '../layout';
import type { Floor } from '../model';
import { type Camera, cameraFitting, frameOfSize } from './camera';

const MARGIN_SHARE = 0.07;
const BLANK_EXTENT = { minX: -2000, minY: -2000, maxX: 2000, maxY: 2000 };

/** Fits a whole floor into a small picture, such as a thumbnail or the minimap. */
export function pictureCamera(floor: Floor, widthPx: number, heightPx: number): Camera {
  const frame = frameOfSize(widthPx, heightPx, Math.min(widthPx, heightPx) * MARGIN_SHARE);
  return cameraFitting(boundsOf(layoutOf(floor)) ?? BLANK_EXTENT, frame);
}
