import { clamp, distance, dot, meetingPoint } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import {
  areParallel,
  type Bar,
  barBetween,
  lengthOf,
  middleOf,
  pointOn,
  pointsBeside,
  pxAlong,
  reversed,
  squaredUp,
  stretchOf,
  TOUCH_PX,
} from './bar';
import { bayLeftOf } from './bays';
import type { GapFinder, BarEnd, Gap, GapCandidate } from './GapFinder';

import { quantile, shareSetAlong } from '../grayImage';
import { glazingRound, outdoorsTest } from './outdoors';

/** A home has about this many door widths of wall. */
const DOORS_OF_WALL = 70;
const WIDEST_BAY_DOORS = 6;

/** From the doors that are drawn; failing that from the plain gaps, kept to what the drawing's size allows. */
export function usualDoorPx(finder: GapFinder): number {
  const { planPx } = finder.ink;
  const gaps = finder.candidates().flatMap(({ gap, end }) => (end.isTip ? gap : []));
  const leaves = gaps.flatMap(({ swing, lengthPx }) => (swing && swing.leafPx > 0.9 * lengthPx ? swing.leafPx : []));
  const arcs = gaps.flatMap(({ swing }) => (swing?.hasArc ? swing.leafPx : []));
  const plain = gaps.filter(({ lines }) => lines < 2).map(({ lengthPx }) => lengthPx);
  const likelyPx = Math.min(lengthOf(finder.solids()) / DOORS_OF_WALL, planPx / 9);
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

const isBare = (gap: Gap, { fine }: GapFinder): boolean => shareSetAlong(fine, gap) < 0.1;

const isBay = (gap: Gap, finder: GapFinder, doorPx: number): boolean =>
  gap.lines < 2 && gap.lengthPx > 1.5 * doorPx && finder.hasPostBeside(gap);

/** The surest kinds come first, so that a guess never takes the place of a drawn door. */
function closeStraightGaps(finder: GapFinder, doorPx: number): void {
  const isUnder = (gap: Gap, doors: number): boolean => gap.lengthPx < doors * doorPx && isSlim(gap, doorPx);
  const thinnestPx = 0.66 * finder.partitionPx;
  const isApart = (gap: Gap): boolean =>
    (gap.thicknessPx > thinnestPx || isUnder(gap, 1.3)) && finder.isClear(gap, 0.3 * doorPx);

  const rules: ((candidate: GapCandidate) => boolean)[] = [
    // Windows and doors that are drawn.
    ({ gap, end, landing }) =>
      gap.lines >= 2 && end.isTip && landing !== undefined && gap.thicknessPx < doorPx && finder.isClear(gap, 0),
    ({ gap, end }) => holdsDoor(gap, doorPx) && end.isTip && isUnder(gap, 3) && finder.isClear(gap, 0.1 * doorPx),
    // Two jambs that face each other.
    ({ gap, end, landing }) =>
      end.isTip &&
      landing?.isTip === true &&
      isUnder(gap, end.isJamb || landing.isJamb ? 2.4 + 2 * gap.lines : 1.7) &&
      (isUnder(gap, 1.4) || gap.lines > 0 || isBare(gap, finder)) &&
      isApart(gap),
    // The same with a corner for a jamb.
    ({ gap, end, landing }) =>
      gap.lines >= 2 && (end.isTip || landing !== undefined) && isUnder(gap, 5) && isApart(gap),
    ({ gap, end, landing }) =>
      end.isTip && end.bar.lengthPx > 1.2 * gap.thicknessPx && isUnder(gap, landing ? 1.7 : 1.3) && isApart(gap),
    ({ gap, landing }) =>
      (landing ? gap.swing !== undefined : gap.swing?.hasArc === true) &&
      isUnder(gap, gap.swing?.hasArc && gap.swing.leafPx < 1.3 * doorPx ? 2.6 : 1.4) &&
      !isUnder(gap, 0.7) &&
      isApart(gap),
  ];
  rules.forEach((_, last) =>
    finder.closeWhere(
      (candidate) => rules.slice(0, last + 1).some((rule) => rule(candidate)) && !isBay(candidate.gap, finder, doorPx),
    ),
  );
}

interface GapRoutes {
  readonly direct: Gap;
  /** Each end carried straight on until the two meet. Empty if they never do. */
  readonly legs: Gap[];
  readonly isInLine: boolean;
  /** How many of the two ends are jambs. */
  readonly jambs: number;
}

/** From the end of one bar to that of another. If they point the same way, it lies between their sides. */
function linkBetween(a: Bar, b: Bar): Bar {
  const thicknessPx = Math.min(a.thicknessPx, b.thicknessPx);
  if (dot(a.along, b.along) < 0.95) return barBetween(a.to, b.to, thicknessPx);
  const [from, to] = [a, b].map((bar) => pointOn(bar, bar.lengthPx - thicknessPx / 2));
  const link = squaredUp(barBetween(from, to, thicknessPx), 2);
  return link.lengthPx > a.thicknessPx + b.thicknessPx
    ? stretchOf(link, a.thicknessPx / 2, link.lengthPx - b.thicknessPx / 2)
    : link;
}

/** Offers each pair of tips that no straight way closed, nearest first, and closes the first clear route chosen. */
function pairTips(finder: GapFinder, doorPx: number, choose: (routes: GapRoutes) => (Gap[] | false)[]): void {
  const tips = finder.openEnds().filter(({ bar, isTip }) => isTip && isSlim(bar, doorPx));
  const isAhead = (end: BarEnd, other: BarEnd): boolean =>
    pxAlong(end.bar, other.bar.to) > end.bar.lengthPx - end.bar.thicknessPx / 2 - TOUCH_PX;
  const pairs = tips
    .flatMap((a, i) => tips.slice(i + 1).map((b) => ({ a, b, apartPx: distance(a.bar.to, b.bar.to) })))
    .filter(({ a, b, apartPx }) => a.owner !== b.owner && apartPx < 9 * doorPx && isAhead(a, b) && isAhead(b, a))
    .sort((p, q) => p.apartPx - q.apartPx);
  for (const { a, b } of pairs) {
    if (!finder.isOpen(a) || !finder.isOpen(b)) continue;
    const direct = finder.gapAt(linkBetween(a.bar, b.bar));
    const corner = areParallel(a.bar, b.bar, 0.4) ? null : meetingPoint(a.bar.to, a.bar.along, b.bar.to, b.bar.along);
    const legs = corner ? [a, b].map(({ bar }) => finder.gapAt(barBetween(bar.to, corner, bar.thicknessPx))) : [];
    const isInLine = dot(direct.along, a.bar.along) > 0.97 && dot(direct.along, b.bar.along) < -0.97;
    const route = choose({ direct, legs, isInLine, jambs: +a.isJamb + +b.isJamb }).find(
      (gaps) =>
        gaps && gaps.length > 0 && gaps.every((gap) => gap.lengthPx < gap.thicknessPx || finder.isClear(gap, 0)),
    );
    if (route) finder.close(route, [a, b]);
  }
}

/** The bay that a wide, bare break leads into, if it has the outdoors on that side. */
function bayAt(gap: Gap, finder: GapFinder, doorPx: number, isOutdoors: (point: Point) => boolean): Gap[] {
  if (gap.lines >= 2 || gap.lengthPx < 1.2 * doorPx || (gap.swing?.hasArc && holdsDoor(gap, doorPx))) return [];
  const bays = [gap, reversed(gap)]
    .filter((mouth) => isOutdoors(pointsBeside(mouth, 0.25 * doorPx)[0]))
    .map((mouth) => bayLeftOf(mouth, finder, doorPx));
  return bays.find((panes) => panes.length > 0) ?? [];
}

/** Takes the wall round each bay, also where it was first closed straight across. */
function closeBays(finder: GapFinder, doorPx: number): void {
  const outdoorsWith = (...more: Bar[]): ((point: Point) => boolean) =>
    outdoorsTest([...finder.solids(), ...finder.gaps, ...more], finder.ink.marks);
  const isOutdoors = outdoorsWith();
  for (const gap of [...finder.gaps]) {
    const panes = bayAt(gap, finder, doorPx, isOutdoors);
    if (panes.length > 0) finder.replace(gap, panes);
  }
  // Until a break is closed both of its sides are outdoors, and finding which one stays so is slow.
  const bayBeyond = (gap: Gap): Gap[] =>
    bayAt(gap, finder, doorPx, isOutdoors).length > 0 ? bayAt(gap, finder, doorPx, outdoorsWith(gap)) : [];
  for (const { gap, end, landing } of finder.candidates()) {
    const panes = finder.isOpen(end) && (end.isTip || landing) ? bayBeyond(gap) : [];
    if (panes.length > 0) finder.close(panes, [end, landing]);
  }
  pairTips(finder, doorPx, ({ direct }) => [bayBeyond(direct)]);
}

/** A home is closed to the outdoors, so there a wider break is an opening too. */
function closeToOutdoors(finder: GapFinder, doorPx: number): void {
  const { marks } = finder.ink;
  const walls = (): Bar[] => [...finder.solids(), ...finder.gaps];
  const closeCandidates = (isWanted: (candidate: GapCandidate) => boolean): void => {
    const isOutdoors = outdoorsTest(walls(), marks);
    finder.closeWhere(
      (candidate) => isWanted(candidate) && isSlim(candidate.gap, doorPx) && isOutdoors(middleOf(candidate.gap)),
    );
  };
  closeCandidates(
    ({ gap, end, landing }) =>
      (end.isTip || landing !== undefined) && gap.lines >= (end.isTip && landing ? 1 : 2) && finder.isClear(gap, 0),
  );
  closeCandidates(
    ({ gap }) =>
      holdsDoor(gap, doorPx) && (gap.lengthPx < 1.5 * doorPx || gap.swing?.hasArc === true) && finder.isClear(gap, 0),
  );
  // Bays come before the straight way across them, and terraces after the doors that lead onto them.
  closeBays(finder, doorPx);
  finder.close(glazingRound(walls(), marks, doorPx, WIDEST_BAY_DOORS * doorPx), []);
  closeCandidates(
    ({ gap, end, landing }) =>
      end.isTip &&
      gap.lengthPx < (landing?.isTip || gap.lines > 0 ? 7 : 2) * doorPx &&
      finder.isClear(gap, 0.3 * doorPx),
  );
  finder.close(glazingRound(walls(), marks, doorPx, Infinity), []);
  const isOutdoors = outdoorsTest(walls(), marks);
  pairTips(finder, doorPx, ({ direct }) => [direct.lengthPx < 5 * doorPx && isOutdoors(middleOf(direct)) && [direct]]);
}

/** Closes the breaks between walls, so that rooms close. */
export function closeGaps(finder: GapFinder, doorPx: number): void {
  const isDrawn = (gap: Gap): boolean => gap.lines >= 2 || (holdsDoor(gap, doorPx) && gap.lengthPx < 1.5 * doorPx);
  closeStraightGaps(finder, doorPx);
  closeBays(finder, doorPx);
  // A window round a corner, a door across one, or a wall that steps aside.
  pairTips(finder, doorPx, ({ direct, legs, isInLine, jambs }) => {
    if (isBay(direct, finder, doorPx)) return [];
    const isNear =
      direct.lengthPx <
      (isInLine && (direct.lines > 0 || isBare(direct, finder)) ? 2.4 : jambs > 0 ? 1.3 : 0.5) * doorPx;
    // The cheeks of a fireplace have a wall just behind them.
    const isApart = direct.lengthPx < 0.5 * doorPx || finder.isClear(direct, 0.3 * doorPx);
    return [
      legs.every((leg) => isDrawn(leg) || leg.lengthPx < 0.4 * doorPx) && legs,
      (isDrawn(direct) || isNear) && isApart && [direct],
      jambs === 2 && legs.every((leg) => leg.lengthPx < 1.5 * doorPx) && legs,
    ];
  });
  closeToOutdoors(finder, doorPx);
}
