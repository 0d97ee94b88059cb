import { clamp, distance, dot, meetingPoint } from '@planner/plan/geometry';
import { areParallel, type Bar, barBetween, lengthOf, middleOf, pxAlong, TOUCH_PX } from './bar';
import type { Breaks, End, Gap, Leap } from './breaks';

import { quantile, shareSetAlong } from '../grayImage';
import { glazingRound, outdoorsTest } from './leaks';

/** A home has about this many door widths of wall. */
const DOORS_OF_WALL = 70;
const WIDEST_BAY_DOORS = 6;

/** From the doors that are drawn; failing that from the plain gaps, kept to what the drawing's size allows. */
export function usualDoorPx(breaks: Breaks): number {
  const { planPx } = breaks.ink;
  const gaps = breaks.leaps().flatMap(({ gap, end }) => (end.isTip ? gap : []));
  const leaves = gaps.flatMap(({ swing, lengthPx }) => (swing && swing.leafPx > 0.9 * lengthPx ? swing.leafPx : []));
  const arcs = gaps.flatMap(({ swing }) => (swing?.hasArc ? swing.leafPx : []));
  const plain = gaps.filter(({ lines }) => lines < 2).map(({ lengthPx }) => lengthPx);
  const likelyPx = Math.min(lengthOf(breaks.solids()) / DOORS_OF_WALL, planPx / 9);
  const isLikely = (px: number): boolean => px > 0.4 * likelyPx && px < 2.6 * likelyPx;
  const seenPx =
    (arcs.length > 2 ? quantile(arcs, 0.6) : undefined) ??
    quantile(leaves.filter(isLikely), 0.6) ??
    quantile(plain.filter(isLikely), 0.35) ??
    likelyPx;
  return clamp(seenPx, planPx / 55, planPx / 5);
}

const holdsDoor = ({ swing }: Gap, doorPx: number): boolean =>
  swing !== undefined && swing.leafPx < 1.6 * doorPx && swing.leafPx > 0.35 * doorPx;

const isSlim = (bar: Bar, doorPx: number): boolean => bar.thicknessPx < 0.65 * doorPx;

const isBay = (gap: Gap, breaks: Breaks, doorPx: number): boolean =>
  gap.lines < 2 && gap.lengthPx > 1.5 * doorPx && breaks.hasPostBeside(gap);

/** The surest kinds come first, so that a guess never takes the place of a drawn door. */
function closeStraightGaps(breaks: Breaks, doorPx: number): void {
  const isUnder = (gap: Gap, doors: number): boolean => gap.lengthPx < doors * doorPx && isSlim(gap, doorPx);
  const thinnestPx = 0.66 * breaks.partitionPx;
  const isApart = (gap: Gap): boolean =>
    (gap.thicknessPx > thinnestPx || isUnder(gap, 1.3)) && breaks.isClear(gap, 0.3 * doorPx);

  const isBare = (gap: Gap): boolean => shareSetAlong(breaks.fine, gap) < 0.15;
  const rules: ((leap: Leap) => boolean)[] = [
    // Windows and doors that are drawn.
    ({ gap, end, landing }) =>
      gap.lines >= 2 && end.isTip && landing !== undefined && gap.thicknessPx < doorPx && breaks.isClear(gap, 0),
    ({ gap, end }) => holdsDoor(gap, doorPx) && end.isTip && isUnder(gap, 3) && breaks.isClear(gap, 0.1 * doorPx),
    // Two jambs that face each other.
    ({ gap, end, landing }) =>
      end.isTip &&
      landing?.isTip === true &&
      isUnder(gap, end.isJamb || landing.isJamb ? 2.4 + 2 * gap.lines : 1.7) &&
      (isUnder(gap, 1.4) || gap.lines > 0 || isBare(gap)) &&
      isApart(gap),
    // The same with a corner for a jamb.
    ({ gap, end, landing }) =>
      gap.lines >= 2 && (end.isTip || landing !== undefined) && isUnder(gap, 5) && isApart(gap),
    ({ gap, end, landing }) =>
      end.isTip && end.bar.lengthPx > 1.2 * gap.thicknessPx && isUnder(gap, landing ? 1.7 : 1.3) && isApart(gap),
    ({ gap, landing }) =>
      (landing ? gap.swing !== undefined : gap.swing?.hasArc === true) &&
      isUnder(gap, 1.4) &&
      !isUnder(gap, 0.7) &&
      isApart(gap),
  ];
  rules.forEach((_, last) =>
    breaks.closeWhere(
      (leap) => rules.slice(0, last + 1).some((rule) => rule(leap)) && !isBay(leap.gap, breaks, doorPx),
    ),
  );
}

interface Routes {
  readonly direct: Gap;
  /** Each end carried straight on until the two meet. Empty if they never do. */
  readonly legs: Gap[];
  readonly isInLine: boolean;
}

/** Offers each pair of tips that no straight way closed, nearest first, and closes the first clear route chosen. */
function pairTips(breaks: Breaks, doorPx: number, choose: (routes: Routes) => (Gap[] | false)[]): void {
  const tips = breaks.openEnds().filter(({ bar, isTip }) => isTip && isSlim(bar, doorPx));
  const isAhead = (end: End, other: End): boolean =>
    pxAlong(end.bar, other.bar.to) > end.bar.lengthPx - end.bar.thicknessPx / 2 - TOUCH_PX;
  const pairs = tips
    .flatMap((a, i) => tips.slice(i + 1).map((b) => ({ a, b, apartPx: distance(a.bar.to, b.bar.to) })))
    .filter(({ a, b, apartPx }) => a.owner !== b.owner && apartPx < 5 * doorPx && isAhead(a, b) && isAhead(b, a))
    .sort((p, q) => p.apartPx - q.apartPx);
  for (const { a, b } of pairs) {
    if (!breaks.isOpen(a) || !breaks.isOpen(b)) continue;
    const direct = breaks.gapAt(barBetween(a.bar.to, b.bar.to, Math.min(a.bar.thicknessPx, b.bar.thicknessPx)));
    const corner = areParallel(a.bar, b.bar, 0.4) ? null : meetingPoint(a.bar.to, a.bar.along, b.bar.to, b.bar.along);
    const legs = corner ? [a, b].map(({ bar }) => breaks.gapAt(barBetween(bar.to, corner, bar.thicknessPx))) : [];
    const isInLine = dot(direct.along, a.bar.along) > 0.97 && dot(direct.along, b.bar.along) < -0.97;
    const route = choose({ direct, legs, isInLine }).find(
      (gaps) =>
        gaps && gaps.length > 0 && gaps.every((gap) => gap.lengthPx < gap.thicknessPx || breaks.isClear(gap, 0)),
    );
    if (route) breaks.close(route, [a, b]);
  }
}

/** A home is closed to the outdoors, so there a wider break is an opening too. */
function closeToOutdoors(breaks: Breaks, doorPx: number): void {
  const { marks } = breaks.ink;
  const walls = (): Bar[] => [...breaks.solids(), ...breaks.gaps];
  const closeLeaps = (isWanted: (leap: Leap) => boolean): void => {
    const isOutdoors = outdoorsTest(walls(), marks);
    breaks.closeWhere((leap) => isWanted(leap) && isSlim(leap.gap, doorPx) && isOutdoors(middleOf(leap.gap)));
  };
  closeLeaps(({ gap, end, landing }) => end.isTip && gap.lines >= (landing ? 1 : 2) && breaks.isClear(gap, 0));
  closeLeaps(({ gap }) => holdsDoor(gap, doorPx) && gap.lengthPx < 1.5 * doorPx && breaks.isClear(gap, 0));
  // Bays come before the straight way across them, and terraces after the doors that lead onto them.
  breaks.close(glazingRound(walls(), marks, doorPx, WIDEST_BAY_DOORS * doorPx), []);
  closeLeaps(
    ({ gap, end, landing }) =>
      end.isTip &&
      gap.lengthPx < (landing?.isTip || gap.lines > 0 ? 7 : 2) * doorPx &&
      breaks.isClear(gap, 0.3 * doorPx),
  );
  breaks.close(glazingRound(walls(), marks, doorPx, Infinity), []);
  const isOutdoors = outdoorsTest(walls(), marks);
  pairTips(breaks, doorPx, ({ direct }) => [isOutdoors(middleOf(direct)) && [direct]]);
}

/** Closes the breaks between walls, so that rooms close. */
export function closeGaps(breaks: Breaks, doorPx: number): void {
  const isDrawn = (gap: Gap): boolean => gap.lines >= 2 || (holdsDoor(gap, doorPx) && gap.lengthPx < 1.5 * doorPx);
  closeStraightGaps(breaks, doorPx);
  // A window round a corner, a door across one, or a wall that steps aside.
  pairTips(breaks, doorPx, ({ direct, legs, isInLine }) =>
    isBay(direct, breaks, doorPx)
      ? []
      : [
          legs.every((leg) => isDrawn(leg) || leg.lengthPx < 0.4 * doorPx) && legs,
          (isDrawn(direct) || direct.lengthPx < (isInLine ? 2.4 : 1.3) * doorPx) && [direct],
          legs.every((leg) => leg.lengthPx < 1.5 * doorPx) && legs,
        ],
  );
  closeToOutdoors(breaks, doorPx);
}
