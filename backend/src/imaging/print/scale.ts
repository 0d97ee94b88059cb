// Each printed figure, set against each distance that it may describe, proposes a factor for the traced plan. Right
// readings propose the same one and wrong ones scatter, so the factor with the most support wins.
import { signedAreaMm2 } from '@planner/plan/geometry';
import { facesOf, grow, type Layout, spaceAt } from '@planner/plan/layout';
import type { Point, PrintedScale } from '@planner/plan/model';
import { bestBy, sum } from '../grayImage';
import { areasIn, type Figure, lengthsIn } from './figures';
import { spansAround } from './spans';

/** The text of a label, and where it stands on the traced plan. */
export interface PlacedText {
  readonly lines: readonly string[];
  readonly at: Point;
  /** It has the name of a room indoors. */
  readonly namesRoom?: boolean;
}

export interface ScaleReading {
  /** What to multiply the traced plan by. It is 1 if the figures disagree. */
  readonly factor: number;
  readonly printed: PrintedScale;
}

interface Proposal {
  readonly factor: number;
  readonly weight: number;
  readonly figure: Figure;
  readonly isOverall?: boolean;
}

/** The proposals for each dimension of one label: a room's two sides, or its area. */
type Dimensions = readonly (readonly Proposal[])[];

/** The guess from the doors is never further out than this. */
const FACTORS = { min: 0.4, max: 2.2 };
/** Drawings are true to their figures to about this share. */
const TOLERANCE = 0.025;
const AGREEING = 0.045;
/** Gross internal area takes in partitions, up to twice this thick. */
const HALF_PARTITION_MM = 180;

const apart = (a: number, b: number): number => Math.abs(Math.log(a / b));
const supportOf = ({ factor, weight }: Proposal, tried: number): number =>
  weight * Math.exp(-0.5 * (apart(factor, tried) / TOLERANCE) ** 2);
const isPossible = ({ factor }: Proposal): boolean => factor > FACTORS.min && factor < FACTORS.max;

const areaProposals = (figures: readonly Figure[], tracedMm2: number): Proposal[] =>
  figures
    .flatMap((figure) => figure.map(({ value, weight }) => ({ factor: Math.sqrt(value / tracedMm2), weight, figure })))
    .filter(isPossible);

function dimensionsOf(layout: Layout, { lines, at }: PlacedText): Dimensions {
  const space = spaceAt(layout, at);
  const lengths = lines.flatMap(lengthsIn);
  if (lengths.length === 0) return space ? [areaProposals(lines.flatMap(areasIn), space.areaMm2)] : [];
  const sides = spansAround(layout, at);
  // A garden's size has walls on one side at most.
  if (sides.some((spans) => spans.length === 0)) return [];
  return sides.map((spans) =>
    lengths
      .flatMap((figure) =>
        figure.flatMap(({ value, weight }) =>
          spans.map((span) => ({
            factor: value / span.mm,
            weight: weight * span.weight,
            figure,
            isOverall: span.isOverall,
          })),
        ),
      )
      .filter(isPossible),
  );
}

/** The proposal of each dimension that best supports a factor. No figure stands for both sides of a room. */
function matchesFor(dimensions: Dimensions, factor: number): Proposal[] {
  const support = (proposal: Proposal): number => supportOf(proposal, factor);
  const near = dimensions.map((proposals) => proposals.filter((proposal) => apart(proposal.factor, factor) < AGREEING));
  const inOrder = ([first, second = []]: Dimensions): Proposal[] => {
    const best = bestBy(first ?? [], support);
    const others = second.filter(({ figure }) => figure !== best?.figure);
    return [best ?? [], bestBy(others, support) ?? []].flat();
  };
  return bestBy([near, [...near].reverse()].map(inOrder), (matches) => sum(matches.map(support))) ?? [];
}

/** The floor inside the outer walls, as agents measure it. */
const grossInternalMm2 = ({ spaces }: Layout): number =>
  Math.abs(
    sum(
      grow(
        grow(
          spaces.map(({ outline }) => [...outline].reverse()),
          HALF_PARTITION_MM,
        ),
        -HALF_PARTITION_MM,
      ).map(signedAreaMm2),
    ),
  );

/** A room that did not close leaves walls with the outdoors on both sides, and its area is missing from the total. */
function isWhollyClosed(layout: Layout): boolean {
  const indoors = new Set(
    facesOf(layout).flatMap(({ space, walls }) => (space ? walls.map(({ wallId }) => wallId) : [])),
  );
  const frames = [...layout.frames.values()];
  const lengthMm = (some: typeof frames): number => sum(some.map((frame) => frame.lengthMm));
  return lengthMm(frames.filter(({ wall }) => indoors.has(wall.id))) > 0.9 * lengthMm(frames);
}

/** What the largest printed area proposes, in each unit that it is given in. The smaller ones are of single floors. */
function totalProposals(layout: Layout, texts: readonly PlacedText[]): Proposal[] {
  const captions = texts.filter(({ at }) => !spaceAt(layout, at));
  const tracedMm2 = grossInternalMm2(layout);
  const perLine = captions.flatMap(({ lines }) => lines.map((line) => areaProposals(areasIn(line), tracedMm2)));
  const largestOf = (proposals: readonly Proposal[]): number =>
    Math.max(0, ...proposals.map(({ factor, weight }) => factor * weight));
  // Units that disagree on one line show a misreading, so such a line counts only if there is no other.
  const isConsistent = (proposals: readonly Proposal[]): boolean =>
    proposals.every(({ figure }) =>
      proposals.some((one) => one.figure === figure && apart(one.factor, largestOf(proposals)) < TOLERANCE),
    );
  return bestBy(perLine, (proposals) => largestOf(proposals) * (isConsistent(proposals) ? 1 : 0.01)) ?? [];
}

function fromSizes(labels: readonly Dimensions[], totals: readonly Proposal[]): ScaleReading | undefined {
  const tried = new Set(labels.flat(2).map(({ factor }) => Math.exp(Math.round(200 * Math.log(factor)) / 200)));
  const candidates = [...tried].map((factor) => {
    const matches = labels.flatMap((dimensions) => matchesFor(dimensions, factor));
    const ofTotal = Math.max(0, ...totals.map((total) => (apart(total.factor, factor) < 0.06 ? total.weight : 0)));
    return { factor, matches, ofTotal, score: sum(matches.map((match) => supportOf(match, factor))) + ofTotal };
  });
  // Feet that have lost their marks agree just as well as centimetres, so the guess from the doors breaks the tie.
  const likelihoodOf = ({ factor, score }: { factor: number; score: number }): number =>
    score * Math.exp(-(Math.log(factor) ** 2));
  const best = bestBy(candidates, likelihoodOf);
  if (!best || best.matches.length < 2) return undefined;
  const rivals = candidates.filter(({ factor }) => apart(factor, best.factor) > 0.09);
  // The doors may choose between two meanings of the same figures, but not between figures that contradict each other.
  const isBeaten = (rival: typeof best): boolean =>
    rival.matches.some(({ figure }) => best.matches.some((match) => match.figure === figure))
      ? likelihoodOf(best) > 1.25 * likelihoodOf(rival)
      : best.score > 1.25 * rival.score;
  const printedCount = labels.flat().length;
  const isConvincing =
    best.score > 1.2 && rivals.every(isBeaten) && best.matches.length + best.ofTotal > 0.4 * printedCount;
  if (!isConvincing) return undefined;

  const weights = best.matches.map((match) => supportOf(match, best.factor));
  const factor = sum(best.matches.map((match, i) => match.factor * weights[i])) / sum(weights);
  const withinPercent = Math.ceil(100 * Math.max(0.01, ...best.matches.map((match) => apart(match.factor, factor))));
  return { factor, printed: { from: 'sizes', count: best.matches.length, withinPercent } };
}

function fromTotal(labels: readonly Dimensions[], totals: readonly Proposal[]): ScaleReading | undefined {
  const witnesses = (total: Proposal): number =>
    totals.filter(({ figure, factor }) => figure !== total.figure && apart(factor, total.factor) < TOLERANCE).length +
    labels.flatMap((dimensions) => matchesFor(dimensions, total.factor)).length;
  const best = bestBy(totals, (total) => total.weight + witnesses(total));
  if (!best) return undefined;
  // The total may be of floors that were cropped away, so the doors must bear it out, and so must any other figures.
  const others = new Set(totals.map(({ figure }) => figure)).size - 1 + labels.flat().length;
  const isBorneOut = apart(best.factor, 1) < 0.4 && (others === 0 ? best.weight === 1 : witnesses(best) > others / 5);
  return isBorneOut ? { factor: best.factor, printed: { from: 'area' } } : undefined;
}

const sizeLabelsOf = (layout: Layout, texts: readonly PlacedText[]): Dimensions[] =>
  texts.map((text) => dimensionsOf(layout, text)).filter((dimensions) => dimensions.flat().length > 0);

export const hasSize = ({ lines }: PlacedText): boolean => lines.some((line) => lengthsIn(line).length > 0);

export interface SizeFit {
  /** How many of the room's two overall sizes are printed ones. */
  readonly sides: number;
  /** About 1 for each of those, and less for a printed size that only a part of the room has. */
  readonly score: number;
}

/** How well the room round a label, as it stands, has the label's size. Nothing if it gives none. */
export function sizeFitOf(layout: Layout, text: PlacedText): SizeFit | undefined {
  if (!hasSize(text)) return undefined;
  const dimensions = dimensionsOf(layout, text);
  const overall = matchesFor(
    dimensions.map((proposals) => proposals.filter(({ isOverall }) => isOverall)),
    1,
  );
  const support = sum(overall.map((match) => supportOf(match, 1)));
  return {
    sides: overall.length,
    score: 0.5 * overall.length + 0.4 * support + 0.3 * matchesFor(dimensions, 1).length,
  };
}

/** The scale that the print gives a plan that was traced at a guessed one. Nothing if no figure was read. */
export function readScale(layout: Layout, texts: readonly PlacedText[]): ScaleReading | undefined {
  const labels = sizeLabelsOf(layout, texts);
  const totals = totalProposals(layout, texts);
  if (labels.length + totals.length === 0) return undefined;
  const isClosed =
    isWhollyClosed(layout) &&
    !texts.some((text) => text.namesRoom && !spaceAt(layout, text.at) && dimensionsOf(layout, text).length > 0);
  return (
    fromSizes(labels, totals) ??
    fromTotal(labels, isClosed ? totals : []) ?? { factor: 1, printed: { from: 'disagreement' } }
  );
}
