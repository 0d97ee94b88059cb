import { leftOf } from '@planner/plan/geometry';
import { type GrayImage, mapImage } from '../grayImage';
import { type Bar, crosswise, middleOf, pointOn, pxLeftOf, reversed } from './bar';
import { type Linework, toneBetween } from './linework';
import { cutNear } from './strokes';

/** Whether the ink at a bar's start is a free-standing triangle whose tip meets a wall. A pier keeps its width. */
function tapersToWall(bar: Bar, dark: GrayImage, longestPx: number): boolean {
  const cutAt = (px: number): Bar | undefined => cutNear(dark, pointOn(bar, px), leftOf(bar.along), 1, longestPx);
  const cuts: (Bar | undefined)[] = [];
  while ((cuts.at(-1)?.lengthPx ?? 0) < longestPx) {
    if (cuts.length > longestPx) return false;
    cuts.push(cutAt(cuts.length + 1));
  }
  const widths = cuts.slice(0, -1).map((cut) => cut?.lengthPx ?? 0);
  // Blur widens the tip where it touches, so the base is looked for in the first part only.
  const basePx = Math.max(...widths.slice(0, 0.6 * widths.length));
  const taper = cuts
    .slice(widths.indexOf(basePx), -1)
    .flatMap((cut) => (cut && cut.lengthPx < 0.85 * basePx ? cut : []));
  const offsets = taper.map((cut) => pxLeftOf(bar, middleOf(cut)));
  const isFree = [0.5, 0.8].some((share) => (cutAt(-share * basePx)?.lengthPx ?? 0) < 0.45 * basePx);
  return (
    isFree &&
    basePx > 1.1 * bar.thicknessPx &&
    basePx < 2.2 * bar.thicknessPx + 2 &&
    taper.filter(({ lengthPx }) => lengthPx > 0.3 * basePx).length >= 3 &&
    taper.some(({ lengthPx }) => lengthPx < 0.65 * basePx) &&
    widths.filter((width) => width === 0).length < 0.3 * widths.length &&
    offsets.every((offset) => Math.abs(offset) < 0.15 * basePx + 1)
  );
}

/** Agents mark where a size was taken with solid arrowheads that touch the walls. */
export function withoutArrowheads(bars: readonly Bar[], ink: Linework): Bar[] {
  const tone = toneBetween(ink, 0.4);
  const dark = mapImage(ink.tones, (value) => value < tone);
  const longestPx = ink.planPx / 26;
  const isArrowhead = (bar: Bar): boolean =>
    bar.lengthPx < 2 * longestPx &&
    bar.thicknessPx < longestPx &&
    (bar.lengthPx < 1.6 * bar.thicknessPx ? [bar, crosswise(bar)] : [bar]).some((way) =>
      [way, reversed(way)].some((end) => tapersToWall(end, dark, longestPx)),
    );
  return bars.filter((bar) => !isArrowhead(bar));
}
