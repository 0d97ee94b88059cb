import type { Printout, PageSize } from '@planner/plan/printing';
import type { View } from 'react-native';

/** Draws a printout as a native view for as long as `capture` takes. */
export type OffscreenRenderer = (printout: Printout, capture: (view: View) => Promise<string>) => Promise<string>;

const SHARPNESS = 2;
/** Safari draws no larger canvas, and Android no much larger bitmap. */
const LONGEST_SIDE_PX = 4_096;

/** The size of the PNG file. */
export function pngSize({ widthPx, heightPx }: PageSize): PageSize {
  const zoom = Math.min(SHARPNESS, LONGEST_SIDE_PX / Math.max(widthPx, heightPx));
  return { widthPx: Math.round(widthPx * zoom), heightPx: Math.round(heightPx * zoom) };
}
