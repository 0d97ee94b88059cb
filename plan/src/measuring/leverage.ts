// Two tapes a partition apart that differ by 4 mm would swing a long wall by 100 mm. Such a miss is shared instead.
import type { Fit, Unknown } from './fit';

/** A wall is not leaned more than this many millimetres to bring a measurement one nearer. */
const MOST_LEVERAGE = 8;
/** A wall that leans no more than this from end to end is left as the tapes have it. */
const SLIGHT_LEAN_MM = 12;
const STIFFENING = 8;
const MOST_STIFFENINGS = 3;
/** A tape is no better than this, so a miss this small is not worth leaning or cutting a wall for. */
export const AS_GOOD_AS_EXACT_MM = 7;

/**
 * Makes the walls harder to turn and thicken, for as long as that straightens them at little cost to any measurement.
 * The fit must just have taken a step.
 */
export function limitLeverage(fit: Fit, unknowns: readonly Unknown[]): void {
  const tilts = unknowns.filter(({ kind, turnsFreely }) => kind === 'tilt' && !turnsFreely);
  const shapes = unknowns.filter(({ kind, turnsFreely }) => kind !== 'offsetMm' && !turnsFreely);
  function stiffen(factor: number): void {
    for (const unknown of shapes) unknown.weight *= factor;
    fit.step();
  }
  function outcome(): { leanMm: number; missesMm: number[] } {
    const leansMm = tilts.map(({ line, bestAt }) => Math.abs(line.tilt - bestAt) * line.lengthMm);
    return { leanMm: Math.max(0, ...leansMm), missesMm: fit.missesMm() };
  }

  let last = outcome();
  for (let round = 0; round < MOST_STIFFENINGS && last.leanMm > SLIGHT_LEAN_MM; round++) {
    stiffen(STIFFENING);
    const next = outcome();
    const costsMm = next.missesMm.map((mm, i) =>
      mm > Math.max(AS_GOOD_AS_EXACT_MM, last.missesMm[i] + 0.5) ? Infinity : mm - last.missesMm[i],
    );
    if (last.leanMm - next.leanMm <= MOST_LEVERAGE * Math.max(...costsMm)) return stiffen(1 / STIFFENING);
    last = next;
  }
}
