import { measuredFaces } from '../drawing';
import { distanceToSegment } from '../geometry';
import type { Face, Layout } from '../layout';
import type { Point } from '../model';

export const leastBy = (faces: readonly Face[], score: (face: Face) => number): Face | undefined =>
  faces.reduce<Face | undefined>((best, face) => (best && score(best) <= score(face) ? best : face), undefined);

/** A pixel's error matters least on the longest length. */
export const longestFace = (layout: Layout): Face | undefined =>
  leastBy(measuredFaces(layout), ({ lengthMm }) => -lengthMm);

/** Of the lengths that the plan shows, the one nearest to a point. */
export const nearestFace = (layout: Layout, point: Point): Face | undefined =>
  leastBy(measuredFaces(layout), (face) => distanceToSegment(point, face));
