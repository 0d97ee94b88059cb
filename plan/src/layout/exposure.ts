import {
  boxAround,
  boxBetween,
  type BoxSearch,
  edgesOf,
  type Ring,
  type Segment,
  signedAreaMm2,
  type Stretch,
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

/** This runs for each wall near each edge, so it makes nothing but its answer. */
export function edgeBeside(frame: WallFrame, edge: Segment, leastMm: number): EdgeBeside | undefined {
  const { x, y } = frame.along;
  const startX = edge.from.x - frame.from.x;
  const startY = edge.from.y - frame.from.y;
  const endX = edge.to.x - frame.from.x;
  const endY = edge.to.y - frame.from.y;
  const startMm = startX * x + startY * y;
  const endMm = endX * x + endY * y;
  const fromMm = Math.max(0, startMm < endMm ? startMm : endMm);
  const toMm = Math.min(frame.lengthMm, startMm < endMm ? endMm : startMm);
  if (toMm - fromMm <= leastMm) return undefined;
  const startLeftMm = startX * y - startY * x;
  const slope = (endX * y - endY * x - startLeftMm) / (endMm - startMm);
  return {
    frame,
    // Air is to an edge's left, so an edge that runs with the wall faces left.
    side: endMm > startMm ? 'left' : 'right',
    fromMm,
    toMm,
    fromLeftMm: startLeftMm + slope * (fromMm - startMm),
    toLeftMm: startLeftMm + slope * (toMm - startMm),
  };
}

/** A wall shows on an edge that keeps this near to its face. */
const STRAY_MM = 2 * ROUNDING_MM;
/** For a hole with up to this many edges, one search is quicker than one for each edge. */
const FEW_EDGES = 6;

function exposuresOn(edge: Segment, frames: readonly WallFrame[]): Exposure[] {
  const exposures: Exposure[] = [];
  const { x, y } = edge.from;
  const dx = edge.to.x - x;
  const dy = edge.to.y - y;
  for (let i = 0; i < frames.length; i++) {
    const frame = frames[i];
    const { from, along } = frame;
    // Most walls stand square to the edge, or lie well to one side of it.
    const runMm = dx * along.x + dy * along.y;
    if (runMm < 1 && runMm > -1) continue;
    const faceMm = runMm > 0 ? frame.leftMm : -frame.rightMm;
    const startOffMm = (x - from.x) * along.y - (y - from.y) * along.x - faceMm;
    const endOffMm = startOffMm + dx * along.y - dy * along.x;
    if ((startOffMm > STRAY_MM && endOffMm > STRAY_MM) || (startOffMm < -STRAY_MM && endOffMm < -STRAY_MM)) continue;
    const beside = edgeBeside(frame, edge, ROUNDING_MM);
    if (beside && Math.abs(beside.fromLeftMm - faceMm) <= STRAY_MM && Math.abs(beside.toLeftMm - faceMm) <= STRAY_MM) {
      exposures.push(beside);
    }
  }
  return exposures;
}

/** What shows on each edge of a ring. */
export function exposuresRound(ring: Ring, search: BoxSearch<WallFrame>, known?: readonly WallFrame[]): Exposure[][] {
  const near = known ?? (ring.length <= FEW_EDGES && signedAreaMm2(ring) < 0 ? search(boxAround(ring)) : undefined);
  return edgesOf(ring).map((edge) => exposuresOn(edge, near ?? search(boxBetween(edge.from, edge.to))));
}
