import { CHANGE_KEY, KEY_SAMPLE_PX, keySampleShapes } from '../drawing';
import type { Point } from '../model';
import { caption, type PagePart } from './printout';

const ENTRY_PX = 96;
export const CHANGE_KEY_WIDTH_PX = CHANGE_KEY.length * ENTRY_PX;

/** Says what dashed and hatched walls are. It starts at this point of its baseline. */
export function changeKey({ x, y }: Point): PagePart {
  const entries = CHANGE_KEY.map((entry, index) => ({ ...entry, leftPx: x + index * ENTRY_PX }));
  return {
    shapes: entries.flatMap(({ kind, leftPx }) => keySampleShapes(kind, { x: leftPx, y: y - KEY_SAMPLE_PX.height })),
    words: entries.map(({ label, leftPx }) => caption(label, { x: leftPx + KEY_SAMPLE_PX.width + 6, y })),
  };
}
