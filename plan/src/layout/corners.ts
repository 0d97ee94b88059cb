import { distance, type WallFrame } from '../geometry';
import type { Point } from '../model';
import { JOIN_MM } from './tolerances';

/** One end of a wall, seen from the corner that it leaves. */
export interface Spoke {
  readonly frame: WallFrame;
  readonly at: Point;
  readonly away: Point;
  /** How far the body reaches to each side, looking away from the corner. */
  readonly leftMm: number;
  readonly rightMm: number;
  /** A wall's start is twice its place in the list, and its end is one more. */
  readonly index: number;
}

export type Corner = Spoke[];

// Twice the join distance, so that all that is near a point lies in two cells each way.
const CELL_MM = 2 * JOIN_MM;
const cellOf = (mm: number): number => Math.floor(mm / CELL_MM);
// Far-apart cells may share a key. That only costs a distance check, and keeps the keys small integers.
const keyOf = (column: number, row: number): number => ((column & 0x7fff) << 15) | (row & 0x7fff);

function cornerNear(cells: Map<number, Corner[]>, at: Point): Corner | undefined {
  const column = cellOf(at.x - JOIN_MM);
  const row = cellOf(at.y - JOIN_MM);
  for (let i = 0; i < 4; i++) {
    const found = cells
      .get(keyOf(column + (i & 1), row + (i >> 1)))
      ?.find((corner) => distance(corner[0].at, at) <= JOIN_MM);
    if (found) return found;
  }
  return undefined;
}

/** Groups the ends of walls that meet. A loose end is a corner with one spoke. */
export function cornersOf(frames: readonly WallFrame[]): Corner[] {
  const corners: Corner[] = [];
  const cells = new Map<number, Corner[]>();
  const add = (spoke: Spoke): void => {
    const known = cornerNear(cells, spoke.at);
    if (known) return void known.push(spoke);
    const corner = [spoke];
    const key = keyOf(cellOf(spoke.at.x), cellOf(spoke.at.y));
    corners.push(corner);
    if (!cells.get(key)?.push(corner)) cells.set(key, [corner]);
  };
  frames.forEach((frame, i) => {
    const { from, to, along, leftMm, rightMm } = frame;
    add({ frame, at: from, away: along, leftMm, rightMm, index: 2 * i });
    add({ frame, at: to, away: { x: -along.x, y: -along.y }, leftMm: rightMm, rightMm: leftMm, index: 2 * i + 1 });
  });
  return corners;
}
