import type { PrintedScale } from '@planner/plan/model';
import { countSizes, type PlacedText, readScale } from '../print';
import { planAtScale, type WallTrace } from './traceWalls';

const WIDER_THAN_A_DOOR_MM = 1_000;
const MOST_TRIED = 5;

type TextsAt = (mmPerPx: number) => PlacedText[];

/** A plain gap beside a pier is closed on a guess. A printed size that runs through it shows that the room goes on. */
function withoutFalsePartitions(trace: WallTrace, texts: readonly PlacedText[]): WallTrace {
  const { finder, sidesOutdoors } = trace.found;
  const guesses = finder.gaps
    .filter((gap) => !gap.swing && gap.lines < 2 && gap.lengthPx * trace.mmPerPx > WIDER_THAN_A_DOOR_MM)
    .filter((gap) => sidesOutdoors(gap) === 0)
    .sort((a, b) => b.lengthPx - a.lengthPx);
  let [best, sizes] = [trace, countSizes(trace.layout, texts)];
  for (const gap of guesses.slice(0, MOST_TRIED)) {
    if (sizes.agreeing === sizes.printed) break;
    const opened = planAtScale({ ...best.found, pieces: best.found.pieces.filter((bar) => bar !== gap) }, best.mmPerPx);
    const openedSizes = countSizes(opened.layout, texts);
    if (openedSizes.agreeing > sizes.agreeing) [best, sizes] = [opened, openedSizes];
  }
  return best;
}

/** The plan at the scale that its printed figures give, or as it was if they give none. */
export function atPrintedScale(guessed: WallTrace, textsAt: TextsAt): { trace: WallTrace; printed?: PrintedScale } {
  const reading = readScale(guessed.layout, textsAt(guessed.mmPerPx));
  if (!reading || reading.printed.from === 'disagreement') return { trace: guessed, printed: reading?.printed };
  const mmPerPx = guessed.mmPerPx * reading.factor;
  return {
    trace: withoutFalsePartitions(planAtScale(guessed.found, mmPerPx), textsAt(mmPerPx)),
    printed: reading.printed,
  };
}
