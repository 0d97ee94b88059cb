import { linesPath, wrapText } from '../drawing';
import type { Segment } from '../geometry';
import type { Point } from '../model';
import { caption, type PagePart, type PageSize, type PrintedWords, SMALL_PRINT_PX } from './printout';

export interface PrintedTable {
  readonly title: string;
  readonly headings: readonly string[];
  readonly widthShares: readonly number[];
  readonly rows: readonly (readonly string[])[];
}

/** As much of the tables as one page holds. */
export interface TablePage {
  readonly heightPx: number;
  partAt(topLeft: Point): PagePart;
}

const NARROWEST_PX = 760;
const WIDEST_PX = 1_000;
const GUTTER_PX = 32;
const LINE_PX = 14;
const PADDING_PX = 5;
const TITLE_PX = 34;
/** A row that is longer than this goes on in the next, so that any row fits on a page. */
const MOST_ROW_LINES = 20;

/** A title or a row, from its own top left corner. */
interface Band {
  readonly heightPx: number;
  readonly words: readonly PrintedWords[];
  readonly isRuled: boolean;
}

function rowBands(cells: readonly string[], { widthShares }: PrintedTable, widthPx: number, bold = false): Band[] {
  const wrapped = cells.map((cell, i) => wrapText(cell, (widthShares[i] * widthPx - PADDING_PX) / SMALL_PRINT_PX));
  const lineCount = Math.max(...wrapped.map((lines) => lines.length));
  return Array.from({ length: Math.ceil(lineCount / MOST_ROW_LINES) }, (_, part) => ({
    heightPx: Math.min(MOST_ROW_LINES, lineCount - part * MOST_ROW_LINES) * LINE_PX + PADDING_PX,
    isRuled: true,
    words: wrapped.flatMap((lines, column) => {
      const x = widthShares.slice(0, column).reduce((sum, share) => sum + share * widthPx, 0);
      return lines
        .slice(part * MOST_ROW_LINES, (part + 1) * MOST_ROW_LINES)
        .map((line, i) => caption(line, { x, y: (i + 1) * LINE_PX }, { ink: 'ink', bold }))
        .filter(({ text }) => text !== '');
    }),
  }));
}

function headBands(table: PrintedTable, widthPx: number): Band[] {
  const title = caption(table.title, { x: 0, y: TITLE_PX - 5 }, { sizePx: 14, ink: 'ink', bold: true });
  return [{ heightPx: TITLE_PX, words: [title], isRuled: false }, ...rowBands(table.headings, table, widthPx, true)];
}

const heightOf = (bands: readonly Band[]): number => bands.reduce((sum, { heightPx }) => sum + heightPx, 0);

function tablePage(columns: readonly Band[][], widthPx: number): TablePage {
  function partAt(topLeft: Point): PagePart {
    const words: PrintedWords[] = [];
    const rules: Segment[] = [];
    columns.forEach((bands, column) => {
      const x = topLeft.x + column * (widthPx + GUTTER_PX);
      let { y } = topLeft;
      for (const band of bands) {
        for (const each of band.words) words.push({ ...each, at: { x: x + each.at.x, y: y + each.at.y } });
        y += band.heightPx;
        if (band.isRuled) rules.push({ from: { x, y }, to: { x: x + widthPx, y } });
      }
    });
    return { words, shapes: [{ path: linesPath(rules), stroke: 'disabledInk', strokePx: 0.5 }] };
  }
  return { heightPx: Math.max(...columns.map(heightOf)), partAt };
}

const columnsIn = ({ widthPx }: PageSize): number =>
  Math.max(1, Math.floor((widthPx + GUTTER_PX) / (NARROWEST_PX + GUTTER_PX)));

/** All the tables in this much room, if they fit. */
export function onOnePage(tables: readonly PrintedTable[], room: PageSize): TablePage | undefined {
  // Wrapping every cell is slow, and a long schedule cannot fit however its cells wrap.
  const leastPx = tables.reduce((sum, { rows }) => sum + rows.length * (LINE_PX + PADDING_PX), 0);
  const pages = leastPx > columnsIn(room) * room.heightPx ? [] : paginate(tables, room);
  return pages.length === 1 && pages[0].heightPx <= room.heightPx ? pages[0] : undefined;
}

/** Runs the tables down columns and across pages of this size. Each column repeats its table's headings. */
export function paginate(tables: readonly PrintedTable[], room: PageSize): TablePage[] {
  const perPage = columnsIn(room);
  const widthPx = Math.min(WIDEST_PX, (room.widthPx + GUTTER_PX) / perPage - GUTTER_PX);
  const columns: Band[][] = [];
  let usedPx = Infinity;
  for (const table of tables) {
    const head = headBands(table, widthPx);
    for (const [index, row] of table.rows.flatMap((cells) => rowBands(cells, table, widthPx)).entries()) {
      let bands = index === 0 ? [...head, row] : [row];
      if (usedPx + heightOf(bands) > room.heightPx) {
        bands = [...head, row];
        columns.push([]);
        usedPx = 0;
      }
      columns[columns.length - 1].push(...bands);
      usedPx += heightOf(bands);
    }
  }
  return Array.from({ length: Math.ceil(columns.length / perPage) }, (_, page) =>
    tablePage(columns.slice(page * perPage, (page + 1) * perPage), widthPx),
  );
}
