import { type Box, boxTouchesAny } from '../geometry';

/** A few times the length of a label. */
const CELL_PX = 160;
/** Cells this far apart share a list, which costs a few comparisons and nothing else. */
const CELLS_PER_ROW = 4_096;

function cellsUnder({ minX, minY, maxX, maxY }: Box): number[] {
  const cells: number[] = [];
  for (let row = Math.floor(minY / CELL_PX); row <= maxY / CELL_PX; row++) {
    for (let column = Math.floor(minX / CELL_PX); column <= maxX / CELL_PX; column++) {
      cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}

/** The pixels that labels hold, kept by cell so that a label on a large page is compared with its neighbours only. */
export class TakenBoxes {
  count = 0;
  private readonly byCell = new Map<number, Box[]>();

  isFree(box: Box, cells = cellsUnder(box)): boolean {
    return !cells.some((cell) => boxTouchesAny(box, this.byCell.get(cell) ?? []));
  }

  /** False if the box touches one that is taken. */
  take(box: Box): boolean {
    const cells = cellsUnder(box);
    if (!this.isFree(box, cells)) return false;
    cells.forEach((cell) => this.byCell.get(cell)?.push(box) ?? this.byCell.set(cell, [box]));
    this.count++;
    return true;
  }
}
