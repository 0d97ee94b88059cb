import type { GrayImage } from '../grayImage';
import { rotatedClockwise, sharpened } from '../openCv';
import { type Recognised, recogniseLine, resetRecogniser } from './ocr';
import { imageOfLine, separateLettering, type TextLine } from './textLines';

export interface PrintedLine extends TextLine, Recognised {
  /** It runs down the page, so the line that follows it is on its left. */
  readonly readsDown?: boolean;
  /** A second, less sure reading. It may have the figure that the first got wrong. */
  readonly otherText?: string;
}

/** More than any agent's plan has, but for its small print. */
const MOST_LINES = 120;
const TIME_LIMIT_MS = 15_000;
const SURE = 80;
const SMALLER_LINE_PX = 22;

async function readLine(lettering: GrayImage, line: TextLine): Promise<PrintedLine> {
  const image = sharpened(imageOfLine(lettering, line));
  const first = await recogniseLine(image);
  const isWorthAnotherTry = line.isVertical || /\d.*\d|[a-z]{5}/i.test(first.text);
  if (first.confidence >= SURE || !isWorthAnotherTry) return { ...line, ...first };
  // Text up the page may run either way, and small print often reads better at another size.
  const readsDown = line.isVertical;
  const second = await recogniseLine(
    readsDown ? rotatedClockwise(rotatedClockwise(image)) : imageOfLine(lettering, line, SMALLER_LINE_PX),
  );
  const [better, worse] = second.confidence > first.confidence ? [{ ...second, readsDown }, first] : [first, second];
  return { ...line, ...better, otherText: readsDown ? undefined : worse.text };
}

async function readLines(tones: GrayImage, signal: AbortSignal): Promise<PrintedLine[]> {
  const { lettering, lines } = separateLettering(tones);
  const read: PrintedLine[] = [];
  for (const line of lines.slice(0, MOST_LINES)) {
    signal.throwIfAborted();
    read.push(await readLine(lettering, line));
  }
  return read.filter(({ text }) => text !== '');
}

/** The text on a sheet. If reading fails or is slow there is none, as a draft is of use without it. */
export async function readText(tones: GrayImage, timeLimitMs = TIME_LIMIT_MS): Promise<PrintedLine[]> {
  const signal = AbortSignal.timeout(timeLimitMs);
  const timedOut = new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  try {
    return await Promise.race([readLines(tones, signal), timedOut]);
  } catch (error) {
    console.error("A plan's print could not be read.", String(error));
    resetRecogniser();
    return [];
  }
}
