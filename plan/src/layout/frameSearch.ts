import { boxAround, boxBetween, type BoxSearch, distanceToSegment, indexByBox, type WallFrame } from '../geometry';
import type { Point } from '../model';
import { JOIN_MM } from './tolerances';

/** Mitres reach past a wall's ends, but a face that shows one also runs along the wall itself. */
export const indexFrames = (frames: readonly WallFrame[]): BoxSearch<WallFrame> =>
  indexByBox(frames, ({ from, to, wall }) => boxBetween(from, to, wall.thicknessMm + JOIN_MM));

export const framesThrough = (search: BoxSearch<WallFrame>, point: Point): WallFrame[] =>
  search(boxAround([point])).filter((frame) => distanceToSegment(point, frame) <= JOIN_MM);
