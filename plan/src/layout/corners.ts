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

// Far wider than the join distance, so that all that is near a point mostly lies in its own cell.
const CELL_BITS = 9;
// Far-apart cells may share a key. That only costs a distance check, and keeps the keys small integers.
const keyOf = (column: number, row: number): number => ((column & 0x7fff) << 15) | (row & 0x7fff);

function cornerNear(cells: Map<number, Corner[]>, at: Point): Corner | undefined {
  const lastColumn = (at.x + JOIN_MM) >> CELL_BITS;
  const lastRow = (at.y + JOIN_MM) >> CELL_BITS;
  for (let row = (at.y - JOIN_MM) >> CELL_BITS; row <= lastRow; row++) {
    for (let column = (at.x - JOIN_MM) >> CELL_BITS; column <= lastColumn; column++) {
      const corners = cells.get(keyOf(column, row));
      for (let i = 0; corners && i < corners.length; i++)
        if (distance(corners[i][0].at, at) <= JOIN_MM) return corners[i];
    }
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
    const key = keyOf(spoke.at.x >> CELL_BITS, spoke.at.y >> CELL_BITS);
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
