import type { Camera, Shape, Words } from '../drawing';
import type { Point } from '../model';

export interface PageSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface PrintedWords extends Words {
  /** The part of the baseline that `at` marks. */
  readonly anchor: 'start' | 'middle' | 'end';
}

export interface PrintLayer {
  readonly camera: Camera;
  readonly shapes: readonly Shape[];
}

/** One floor on a white page, ready to draw in pixels: the layers in order, then the words. */
export interface Printout extends PageSize {
  readonly layers: readonly PrintLayer[];
  readonly words: readonly PrintedWords[];
}

/** What stands round the plan, in the page's pixels. */
export interface Marks {
  readonly shapes: readonly Shape[];
  readonly words: readonly PrintedWords[];
}

export const SMALL_PRINT_PX = 11;

export const caption = (text: string, at: Point, style: Partial<PrintedWords> = {}): PrintedWords => ({
  text,
  at,
  angleDeg: 0,
  sizePx: SMALL_PRINT_PX,
  ink: 'softInk',
  bold: false,
  anchor: 'start',
  ...style,
});

/** No narrower than the text, in whichever sans-serif font draws it. */
export const generousEms = (text: string): number =>
  [...text].reduce((ems, letter) => ems + (/[ -?[-ln-vx-z]/.test(letter) ? 0.64 : 1), 0);
