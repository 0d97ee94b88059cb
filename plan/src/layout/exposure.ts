import { boxAround, type BoxSearch, faceLineMm, mmAlong, mmLeftOf, type Segment, type WallFrame } from '../geometry';
import type { Side } from '../model';
import { ROUNDING_MM } from './tolerances';

/** The stretch of one side of a wall that shows on an edge of the masonry, measured along the wall's line. */
export interface Exposure {
  readonly frame: WallFrame;
  readonly side: Side;
  readonly fromMm: number;
  readonly toMm: number;
}

export function exposuresOn(edge: Segment, search: BoxSearch<WallFrame>): Exposure[] {
  const exposures: Exposure[] = [];
  for (const frame of search(boxAround([edge.from, edge.to]))) {
    const startMm = mmAlong(frame, edge.from);
    const endMm = mmAlong(frame, edge.to);
    const fromMm = Math.max(0, Math.min(startMm, endMm));
    const toMm = Math.min(frame.lengthMm, Math.max(startMm, endMm));
    if (toMm - fromMm <= ROUNDING_MM) continue;
    // Air is to an edge's left, so an edge that runs with the wall is its left face.
    const side = endMm > startMm ? 'left' : 'right';
    const startOffMm = mmLeftOf(frame, edge.from) - faceLineMm(frame, side);
    const slope = (mmLeftOf(frame, edge.to) - mmLeftOf(frame, edge.from)) / (endMm - startMm);
    const isOnFace = (alongMm: number): boolean =>
      Math.abs(startOffMm + slope * (alongMm - startMm)) <= 2 * ROUNDING_MM;
    if (isOnFace(fromMm) && isOnFace(toMm)) exposures.push({ frame, side, fromMm, toMm });
  }
  return exposures;
}
