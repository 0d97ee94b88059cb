import type { Point } from '@planner/plan/model';
import { combine, cropped, type GrayImage, longSideOf } from '../grayImage';
import { dilated, withLongEdge } from '../openCv';
import { evenlyLit } from './lighting';
import { lineworkOf } from './linework';

/** Every drawing is traced at this size and with this margin, so that what lay around it makes no difference. */
const DRAWING_PX = 1_200;
const MARGIN_SHARE = 0.1;
const LONGEST_DETAIL_PX = 2_400;

/** A part of the sheet, at another size. */
export interface Detail {
  readonly tones: GrayImage;
  /** Its top left corner on the sheet. */
  readonly origin: Point;
  readonly zoom: number;
}

/** The drawing alone, without the padding, frames and status bars of its sheet. */
export function detailOf(sheet: GrayImage): Detail | undefined {
  const whole = lineworkOf(sheet);
  if (!whole) return undefined;
  // A black bar makes the drawing's own ink look faint, so the drawing is looked for again without it.
  const clean = whole.borders && combine(sheet, dilated(whole.borders, 7), (tone, isBorder) => (isBorder ? 255 : tone));
  const { bounds, planPx } = (clean && lineworkOf(clean)) ?? whole;
  const marginPx = Math.round(MARGIN_SHARE * planPx);
  const origin = { x: bounds.minX - marginPx, y: bounds.minY - marginPx };
  const box = { minX: origin.x, minY: origin.y, maxX: bounds.maxX + marginPx, maxY: bounds.maxY + marginPx };
  const longEdgePx = Math.round(Math.min(LONGEST_DETAIL_PX, (DRAWING_PX * longSideOf(box)) / planPx));
  const tones = evenlyLit(withLongEdge(cropped(clean ?? sheet, box, 255), longEdgePx));
  return { tones, origin, zoom: longEdgePx / longSideOf(box) };
}
