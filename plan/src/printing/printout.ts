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

/** A white page, ready to draw in pixels: the layers in order, then the words. */
export interface Printout extends PageSize {
  readonly layers: readonly PrintLayer[];
  readonly words: readonly PrintedWords[];
}

/** A part of the page outside the plan, such as the scale bar, in the page's pixels. */
export interface PagePart {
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
