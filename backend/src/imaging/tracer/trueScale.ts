import { DEFAULT_OPENING_SIZES, type PrintedScale } from '@planner/plan/model';
import { quantile } from '../grayImage';
import { readScale } from '../print';
import { countFitting, fittedToLabels, type TextsAt } from './fitToLabels';
import { planAtScale, type WallTrace } from './traceWalls';

export interface ScaledTrace {
  readonly trace: WallTrace;
  readonly printed?: PrintedScale;
  /** How many rooms have both of their printed sizes. One that had to be changed for that counts as a third. */
  readonly fitting: number;
}

/** The first guess was made before it was known which gaps are doors. */
function atUsualDoor(trace: WallTrace): WallTrace {
  const widthsMm = trace.openings.flatMap(({ type, doorKind, widthMm }) =>
    type === 'door' && !doorKind ? widthMm : [],
  );
  if (widthsMm.length < 3) return trace;
  return planAtScale(trace.found, (trace.mmPerPx * DEFAULT_OPENING_SIZES.door.widthMm) / quantile(widthsMm, 0.6));
}

/** The plan at the scale that its printed figures give, or at the guessed one if they give none. */
export function atPrintedScale(guessed: WallTrace, textsAt: TextsAt, deadlineMs: number): ScaledTrace {
  const named = fittedToLabels(guessed, textsAt, 'names', deadlineMs);
  const reading = readScale(named.layout, textsAt(named.mmPerPx));
  if (!reading || reading.printed.from === 'disagreement')
    return { trace: atUsualDoor(named), printed: reading?.printed, fitting: 0 };
  const asFound = planAtScale(guessed.found, guessed.mmPerPx * reading.factor);
  const trace = fittedToLabels(asFound, textsAt, 'sizes', deadlineMs);
  const fitting = (2 * countFitting(asFound, textsAt) + countFitting(trace, textsAt)) / 3;
  return { trace, printed: reading.printed, fitting };
}
