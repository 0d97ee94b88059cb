import {
  boxAround,
  type BoxSearch,
  faceLineMm,
  mmAlong,
  mmLeftOf,
  type Segment,
  type Stretch,
  stretchOf,
  type WallFrame,
} from '../geometry';
import type { Side } from '../model';
import { ROUNDING_MM } from './tolerances';

/** The stretch of one side of a wall that shows on an edge of the masonry, measured along the wall's line. */
export interface Exposure extends Stretch {
  readonly frame: WallFrame;
  readonly side: Side;
}

/** An edge of the masonry as seen from a wall, with how far it is to the left of the wall's line at each end. */
interface EdgeBeside extends Exposure {
  readonly fromLeftMm: number;
  readonly toLeftMm: number;
}

export function edgeBeside(frame: WallFrame, edge: Segment, leastMm: number): EdgeBeside | undefined {
  const { fromMm, toMm } = stretchOf(frame, edge);
  if (toMm - fromMm <= leastMm) return undefined;
  const startMm = mmAlong(frame, edge.from);
  const runMm = mmAlong(frame, edge.to) - startMm;
  const startLeftMm = mmLeftOf(frame, edge.from);
  const slope = (mmLeftOf(frame, edge.to) - startLeftMm) / runMm;
  return {
    frame,
    // Air is to an edge's left, so an edge that runs with the wall faces left.
    side: runMm > 0 ? 'left' : 'right',
    fromMm,
    toMm,
    fromLeftMm: startLeftMm + slope * (fromMm - startMm),
    toLeftMm: startLeftMm + slope * (toMm - startMm),
  };
}

export function exposuresOn(edge: Segment, search: BoxSearch<WallFrame>): Exposure[] {
  const exposures: Exposure[] = [];
  for (const frame of search(boxAround([edge.from, edge.to]))) {
    const beside = edgeBeside(frame, edge, ROUNDING_MM);
    if (!beside) continue;
    const faceMm = faceLineMm(frame, beside.side);
    const strayMm = Math.max(Math.abs(beside.fromLeftMm - faceMm), Math.abs(beside.toLeftMm - faceMm));
    if (strayMm <= 2 * ROUNDING_MM) exposures.push(beside);
  }
  return exposures;
}
