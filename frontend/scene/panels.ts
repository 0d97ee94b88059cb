import { boxAround, distance, mmAlong, mmLeftOf, type Segment } from '@planner/plan/geometry';
import { ROUNDING_MM } from '@planner/plan/layout';
import type { Site, Void } from './site';

/** An upright rectangle on a line: from and to are measured along it. */
export interface Panel {
  readonly fromMm: number;
  readonly toMm: number;
  readonly bottomMm: number;
  readonly topMm: number;
}

export interface Hole extends Panel {
  readonly cut: Void;
}

const SLIVER_MM = 0.01;

/** The shares of a line, on which a measure runs from `start` to `end`, between which the measure is within bounds. */
function sharesWithin(start: number, end: number, low: number, high: number): [number, number] {
  if (Math.abs(end - start) < SLIVER_MM) return start >= low && start <= high ? [0, 1] : [1, 0];
  const atLow = (low - start) / (end - start);
  const atHigh = (high - start) / (end - start);
  return [Math.max(0, Math.min(atLow, atHigh)), Math.min(1, Math.max(atLow, atHigh))];
}

/** Where openings empty the upright plane on a line, whichever walls they belong to. */
export function holesIn({ voids, voidsNear }: Site, { from, to }: Segment): Hole[] {
  const holes: Hole[] = [];
  if (voids.length === 0) return holes;
  const lengthMm = distance(from, to);
  for (const cut of voidsNear(boxAround([from, to]))) {
    const { frame, opening, bottomMm, topMm } = cut;
    const startMm = mmAlong(frame, from) - opening.offsetMm;
    const endMm = mmAlong(frame, to) - opening.offsetMm;
    // A line that lies in a jamb, give or take rounding, is emptied too. One that crosses a jamb is cut exactly there.
    const slackMm = Math.abs(endMm - startMm) < 2 * ROUNDING_MM ? ROUNDING_MM : 0;
    const along = sharesWithin(startMm, endMm, -slackMm, opening.widthMm + slackMm);
    const across = sharesWithin(
      mmLeftOf(frame, from),
      mmLeftOf(frame, to),
      -frame.rightMm - ROUNDING_MM,
      frame.leftMm + ROUNDING_MM,
    );
    const fromMm = Math.max(along[0], across[0]) * lengthMm;
    const toMm = Math.min(along[1], across[1]) * lengthMm;
    if (toMm - fromMm > Math.min(2 * ROUNDING_MM, lengthMm / 2)) holes.push({ fromMm, toMm, bottomMm, topMm, cut });
  }
  return holes;
}

/** What is left of a panel round some holes, which may overlap, as columns from its start to its end. */
export function panelsAround(whole: Panel, holes: readonly Panel[]): Panel[] {
  if (whole.toMm <= whole.fromMm || whole.topMm <= whole.bottomMm) return [];
  if (holes.length === 0) return [whole];
  const inside = holes
    .filter(({ bottomMm, topMm }) => bottomMm < whole.topMm && topMm > whole.bottomMm)
    .sort((a, b) => a.bottomMm - b.bottomMm);
  const breaksMm = inside
    .flatMap(({ fromMm, toMm }) => [fromMm, toMm])
    .filter((mm) => mm > whole.fromMm && mm < whole.toMm)
    .sort((a, b) => a - b);

  const panels: Panel[] = [];
  let fromMm = whole.fromMm;
  for (const toMm of [...breaksMm, whole.toMm]) {
    if (toMm - fromMm < SLIVER_MM) continue;
    const middleMm = (fromMm + toMm) / 2;
    let bottomMm = whole.bottomMm;
    for (const hole of inside) {
      if (hole.fromMm > middleMm || hole.toMm < middleMm) continue;
      if (hole.bottomMm > bottomMm) panels.push({ fromMm, toMm, bottomMm, topMm: hole.bottomMm });
      bottomMm = Math.max(bottomMm, hole.topMm);
    }
    if (bottomMm < whole.topMm) panels.push({ fromMm, toMm, bottomMm, topMm: whole.topMm });
    fromMm = toMm;
  }
  return panels;
}
