// The labels say what the rooms should be: each name in a closed room of its own, which has the printed size. Where one
// is not, the likely changes round it are tried, and the one that suits the labels best is kept.
import { distance, times } from '@planner/plan/geometry';
import { type Space, spaceAt } from '@planner/plan/layout';
import { bestBy, sum } from '../grayImage';
import { type PlacedText, type SizeFit, sizeFitOf } from '../print';
import { type Bar, middleOf, movedLeft, reversed, stretchOf, TOUCH_PX } from './bar';
import { bayLeftOf } from './bays';
import { breaksRound, doorsAcross, wardrobeFronts } from './closures';
import type { Gap } from './GapFinder';
import { glazingRound } from './outdoors';
import { planAtScale, spacesBeside, type WallTrace } from './traceWalls';

export type TextsAt = (mmPerPx: number) => PlacedText[];
/** Sizes say nothing until the scale is known. */
type Evidence = 'names' | 'sizes';

interface Change {
  readonly closes?: readonly Gap[];
  readonly opens?: Gap;
  readonly divides?: Bar;
  /** How much better the labels must fit, so that the less is drawn there, the more it takes. */
  readonly cost: number;
}

const COST = { drawn: 0.1, likely: 0.3, possible: 0.7 };
const SHARED_ROOM_PENALTY = 0.25;
const NO_ROOM_PENALTY = 1;
/** Each try makes the whole plan anew. */
const MOST_TRIES = 150;
const NO_FIT: SizeFit = { sides: 0, score: 0 };

const roomTextsOf = (texts: readonly PlacedText[]): PlacedText[] => texts.filter(({ namesRoom }) => namesRoom);

export const countFitting = ({ layout, mmPerPx }: WallTrace, textsAt: TextsAt): number =>
  roomTextsOf(textsAt(mmPerPx)).filter((text) => sizeFitOf(layout, text)?.sides === 2).length;

function changed({ found, mmPerPx }: WallTrace, { closes = [], opens, divides }: Change): WallTrace {
  const amended = <T extends Bar>(bars: readonly T[]): (T | Gap)[] => [
    ...bars.filter((bar: Bar) => bar !== opens),
    ...closes,
  ];
  const dividers = divides ? [...found.dividers, divides] : found.dividers;
  return planAtScale({ ...found, pieces: amended(found.pieces), gaps: amended(found.gaps), dividers }, mmPerPx);
}

const isAlike = (a: Bar, b: Bar): boolean =>
  distance(middleOf(a), middleOf(b)) < 1 && Math.abs(a.thicknessPx - b.thicknessPx) < 2;

/** Carrying a wall on from each open end in a space. Where it has no jamb, the plan is open, and gets only a divider. */
function extensionsIn({ found: { finder, doorPx }, layout, mmPerPx }: WallTrace, space?: Space): Change[] {
  return finder
    .candidates()
    .filter(({ gap }) => spaceAt(layout, times(middleOf(gap), mmPerPx)) === space)
    .filter(({ gap }) => gap.lengthPx > 0.4 * doorPx && gap.thicknessPx < doorPx && finder.isClear(gap, 0.3 * doorPx))
    .filter(({ gap }, i, all) => !all.slice(0, i).some((other) => isAlike(other.gap, gap)))
    .flatMap(({ gap, end, landing }): Change | Change[] => {
      const isNarrow = gap.lengthPx < 2 * doorPx;
      if (gap.swing?.hasArc && isNarrow) return { closes: [gap], cost: COST.drawn };
      const plain = { ...gap, swing: isNarrow ? gap.swing : undefined };
      if ((end.isTip || landing?.isTip) && isNarrow) return { closes: [plain], cost: COST.likely };
      if (!space || (landing && (end.isJamb || landing.isJamb)))
        return { closes: [plain], cost: COST.possible - COST.drawn };
      const line = stretchOf(gap, -TOUCH_PX, gap.lengthPx + TOUCH_PX);
      return [-0.5, 0.5].map((side) => ({ divides: movedLeft(line, side * gap.thicknessPx), cost: COST.possible }));
    });
}

/** The mouth of a bay may have been taken for a door or a window. */
function baysOf(trace: WallTrace, space: Space): Change[] {
  const { gaps, pieces, finder, doorPx } = trace.found;
  return gaps.flatMap((gap) => {
    const [left, right] = spacesBeside(trace, gap);
    if (gap.lines >= 2 || gap.lengthPx < 1.5 * doorPx || (left && right) || (left ?? right) !== space) return [];
    const panes = bayLeftOf(left ? reversed(gap) : gap, finder, doorPx);
    const others = pieces.filter((bar) => bar !== gap);
    const closes = panes.length > 0 ? panes : glazingRound(others, finder.ink.marks, doorPx, Infinity);
    return { opens: gap, closes, cost: COST.likely };
  });
}

function changesRound(trace: WallTrace, { at }: PlacedText): Change[] {
  const { found, layout, mmPerPx } = trace;
  const space = spaceAt(layout, at);
  if (!space) {
    const breaks = breaksRound(times(at, 1 / mmPerPx), found);
    return breaks.length > 0
      ? [...breaks.map((closes) => ({ closes, cost: COST.possible })), ...extensionsIn(trace)]
      : [];
  }
  const outline = space.outline.map((corner) => times(corner, 1 / mmPerPx));
  const isWide = (gap: Gap): boolean => gap.lengthPx > 1.25 * found.doorPx;
  const guesses = found.gaps.filter((gap) => {
    const beside = spacesBeside(trace, gap);
    const isDrawn = gap.lines >= 2 || (gap.swing && (gap.swing.hasArc || !isWide(gap)));
    return !isDrawn && beside.includes(space) && beside.every(Boolean) && beside[0] !== beside[1];
  });
  return [
    ...guesses.map((gap) => ({ opens: gap, cost: isWide(gap) ? COST.drawn : COST.possible })),
    ...baysOf(trace, space),
    ...extensionsIn(trace, space),
    ...doorsAcross(outline, found).map((door) => ({ closes: [door], cost: COST.likely })),
    ...wardrobeFronts(outline, found).map((front) => ({ closes: [front], cost: COST.possible })),
  ];
}

/** Agents often leave an alcove or a bay out of a room's size. What is cut off is a room if it has a name or ways on. */
function cutsOffAlcove(after: WallTrace, { closes = [], divides }: Change, texts: readonly PlacedText[]): boolean {
  const cut = divides ?? closes.find(({ swing, lines }) => !swing && lines < 2);
  const ways = after.found.gaps.filter((gap) => gap !== cut && (gap.swing || gap.lines < 2));
  const isRoom = (space: Space): boolean =>
    texts.some(({ at }) => spaceAt(after.layout, at) === space) ||
    ways.filter((gap) => spacesBeside(after, gap).includes(space)).length >= (divides ? 3 : 2);
  return cut !== undefined && spacesBeside(after, cut).some((space) => space && !isRoom(space));
}

export function fittedToLabels(start: WallTrace, textsAt: TextsAt, evidence: Evidence, deadlineMs: number): WallTrace {
  const worded = textsAt(start.mmPerPx).filter(({ lines, namesRoom }) => namesRoom || /[a-z]{5}/i.test(lines.join()));
  const texts = roomTextsOf(worded);
  const fitOf = ({ layout }: WallTrace, text: PlacedText): SizeFit | undefined =>
    evidence === 'sizes' ? sizeFitOf(layout, text) : undefined;
  function penaltyOf({ layout }: WallTrace, text: PlacedText): number {
    const space = spaceAt(layout, text.at);
    if (!space) return NO_ROOM_PENALTY;
    return SHARED_ROOM_PENALTY * +texts.some((other) => other !== text && spaceAt(layout, other.at) === space);
  }
  const scoreOf = (trace: WallTrace): number =>
    sum(texts.map((text) => (fitOf(trace, text) ?? NO_FIT).score - penaltyOf(trace, text)));

  let [best, triesLeft] = [start, MOST_TRIES];
  for (const text of texts) {
    while (penaltyOf(best, text) > 0 || (fitOf(best, text)?.sides ?? 2) < 2) {
      const changes = changesRound(best, text)
        .sort((a, b) => a.cost - b.cost)
        .slice(0, triesLeft);
      triesLeft -= changes.length;
      const results = changes.flatMap((change) => {
        if (performance.now() > deadlineMs) return [];
        const trace = changed(best, change);
        return cutsOffAlcove(trace, change, worded) ? [] : { trace, score: scoreOf(trace) - change.cost };
      });
      const winner = bestBy(results, ({ score }) => score);
      if (!winner || winner.score <= scoreOf(best)) break;
      best = winner.trace;
    }
  }
  return best;
}
