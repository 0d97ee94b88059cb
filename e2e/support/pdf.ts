import { decodePDFRawStream, PDFArray, PDFDocument, PDFHexString, type PDFRawStream } from '@cantoo/pdf-lib';
import type { Point } from '@planner/plan/model';

type Matrix = readonly number[];

const MM_PER_PT = 25.4 / 72;

export interface PrintedPage {
  widthMm: number;
  heightMm: number;
  /** Each run of straight lines, in millimetres on the paper. */
  outlines: Point[][];
  /** Only text in a PDF's own fonts, or given as ActualText. */
  texts: string[];
}

const times = ([a, b, c, d, e, f]: Matrix, [A, B, C, D, E, F]: Matrix): Matrix => [
  a * A + b * C,
  a * B + b * D,
  c * A + d * C,
  c * B + d * D,
  e * A + f * C + E,
  e * B + f * D + F,
];

/** Follows the page's drawing commands, as a printer does. */
function outlinesIn(commands: string): Point[][] {
  const outlines: Point[][] = [];
  const saved: Matrix[] = [];
  let matrix: Matrix = [MM_PER_PT, 0, 0, MM_PER_PT, 0, 0];
  const onPaper = (x: number, y: number): Point => {
    const [paperX, paperY] = times([1, 0, 0, 1, x, y], matrix).slice(4);
    return { x: paperX, y: paperY };
  };
  let operands: number[] = [];
  for (const token of commands.split(/\s+/)) {
    if (Number.isFinite(Number(token))) {
      operands.push(Number(token));
      continue;
    }
    const [x, y, width, height] = operands;
    if (token === 'q') saved.push(matrix);
    if (token === 'Q') matrix = saved.pop()!;
    if (token === 'cm') matrix = times(operands, matrix);
    if (token === 'm') outlines.push([onPaper(x, y)]);
    if (token === 'l') outlines.at(-1)!.push(onPaper(x, y));
    if (token === 're') outlines.push([onPaper(x, y), onPaper(x + width, y + height)]);
    operands = [];
  }
  return outlines;
}

const textsIn = (commands: string): string[] =>
  [...commands.matchAll(/ActualText <(\w+)>[^]*?EMC|<(\w+)> Tj/g)].map(([, actual, shown]) =>
    actual ? PDFHexString.of(actual).decodeText() : Buffer.from(shown, 'hex').toString('latin1'),
  );

export async function readPdf(bytes: Uint8Array): Promise<PrintedPage[]> {
  const pdf = await PDFDocument.load(bytes);
  return pdf.getPages().map((page) => {
    const contents = page.node.Contents();
    const commands = (contents instanceof PDFArray ? contents.asArray() : [contents])
      .map((stream) => decodePDFRawStream(pdf.context.lookup(stream) as PDFRawStream).decode())
      .map((decoded) => Buffer.from(decoded).toString('latin1'))
      .join('\n');
    return {
      widthMm: page.getWidth() * MM_PER_PT,
      heightMm: page.getHeight() * MM_PER_PT,
      outlines: outlinesIn(commands),
      texts: textsIn(commands),
    };
  });
}
