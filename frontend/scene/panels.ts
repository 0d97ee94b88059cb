import { boxAround, distance, mmAlong, mmLeftOf, type Segment, type Stretch } from '@planner/plan/geometry';
import { ROUNDING_MM } from '@planner/plan/layout';
import type { SceneContext, OpeningVoid } from './sceneContext';

/** An upright rectangle on a line: from and to are measured along it. */
export interface Panel extends Stretch {
  readonly bottomMm: number;
  readonly topMm: number;
}

export interface Hole extends Panel {
  readonly cut: OpeningVoid;
}

const SLIVER_MM = 0.01;

/** A stretch of a line, in shares of its length. */
interface Shares {
  from: number;
  to: number;
}

/** Narrows a stretch to where a measure, which runs from `start` to `end` along the whole line, is within bounds. */
function narrow(shares: Shares, start: number, end: number, low: number, high: number): void {
  if (Math.abs(end - start) < SLIVER_MM) {
    if (start < low || start > high) shares.to = 0;
    return;
  }
  const atLow = (low - start) / (end - start);
  const atHigh = (high - start) / (end - start);
  shares.from = Math.max(shares.from, Math.min(atLow, atHigh));
  shares.to = Math.min(shares.to, Math.max(atLow, atHigh));
}

/** The holes that openings, of any wall, cut in the upright plane through a line. */
export function holesIn({ voids, voidsNear }: SceneContext, { from, to }: Segment): Hole[] {
  const holes: Hole[] = [];
  if (voids.length === 0) return holes;
  const lengthMm = distance(from, to);
  for (const cut of voidsNear(boxAround([from, to]))) {
    const { frame, opening, bottomMm, topMm } = cut;
    const startMm = mmAlong(frame, from) - opening.offsetMm;
    const endMm = mmAlong(frame, to) - opening.offsetMm;
    // A line that lies in a jamb, give or take rounding, is cut away too. One that crosses a jamb is cut exactly there.
    const slackMm = Math.abs(endMm - startMm) < 2 * ROUNDING_MM ? ROUNDING_MM : 0;
    const shares = { from: 0, to: 1 };
    narrow(shares, startMm, endMm, -slackMm, opening.widthMm + slackMm);
    narrow(
      shares,
      mmLeftOf(frame, from),
      mmLeftOf(frame, to),
      -frame.rightMm - ROUNDING_MM,
      frame.leftMm + ROUNDING_MM,
    );
    const fromMm = shares.from * lengthMm;
    const toMm = shares.to * lengthMm;
    if (toMm - fromMm > Math.min(2 * ROUNDING_MM, lengthMm / 2)) holes.push({ fromMm, toMm, bottomMm, topMm, cut });
  }
  return holes;
}

/** Puts a number into a short list that is in order. */
export function insertInOrder(list: number[], value: number): void {
  let place = list.length;
  for (; place > 0 && list[place - 1] > value; place--) list[place] = list[place - 1];
  list[place] = value;
}

/** What is left of a panel round some holes, which may overlap, as columns from its start to its end. */
export function panelsAround(whole: Panel, holes: readonly Panel[]): Panel[] {
  if (whole.toMm <= whole.fromMm || whole.topMm <= whole.bottomMm) return [];
  if (holes.length === 0) return [whole];
  const inside: Panel[] = [];
  const breaksMm = [whole.toMm];
  for (const hole of holes) {
    const { fromMm, toMm } = hole;
    if (hole.bottomMm >= whole.topMm || hole.topMm <= whole.bottomMm) continue;
    inside.push(hole);
    if (fromMm > whole.fromMm && fromMm < whole.toMm) insertInOrder(breaksMm, fromMm);
    if (toMm > whole.fromMm && toMm < whole.toMm) insertInOrder(breaksMm, toMm);
  }
  if (inside.length > 1) inside.sort((a, b) => a.bottomMm - b.bottomMm);

  const panels: Panel[] = [];
  let fromMm = whole.fromMm;
  for (const toMm of breaksMm) {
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
