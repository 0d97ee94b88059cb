import { clamp } from '@planner/plan/geometry';
import { swingsIn } from './doorArcs';
import { areParallel, barBetween, isSquare, lengthOf, squaredUp } from './bar';
import { dimensionsIn } from './dimensionLines';
import { straightEdgesOf } from './edges';
import { type Linework, toneBetween } from './linework';
import {
  areaOf,
  both,
  combine,
  countOf,
  inverse,
  levelAt,
  longSideOf,
  mapImage,
  type GrayImage,
  weightedQuantile,
  without,
} from '../grayImage';
import {
  type Component,
  connectedComponents,
  closed,
  distanceTransform,
  dilated,
  longRunsIn,
  maskOfComponents,
  opened,
} from '../openCv';

/** One way to tell the walls from the rest of the ink. */
export interface WallMask {
  readonly mask: GrayImage;
  /** Nothing narrower is a wall. */
  readonly thinnestPx: number;
  readonly style: 'solid' | 'outlined' | 'sketched';
  /** For outlined walls, the lines that were filled in between. */
  readonly lines?: GrayImage;
  /** For a sketch, the marks without its dimension lines and the paper's rules, which would pass for windows. */
  readonly marks?: GrayImage;
}

/** The widest wall, as a share of the drawing, that two lines or hatching are taken to stand for. */
const WIDEST_OUTLINED_SHARE = 0.035;
/** Shares of the way from black to white. */
const DARK_TONE = 0.45;
const PALE_TONE = 0.8;

/** The width of the mask at each point of its strokes' middle lines. */
function strokeWidths(mask: GrayImage): number[] {
  const depths = distanceTransform(mask);
  const widths: number[] = [];
  const row = mask.width;
  for (let i = row; i < depths.length - row; i++) {
    const depth = depths[i];
    if (
      depth === 0 ||
      depth < depths[i - 1] ||
      depth < depths[i + 1] ||
      depth < depths[i - row] ||
      depth < depths[i + row]
    )
      continue;
    if (depth > depths[i - 1] || depth > depths[i - row]) widths.push(Math.min(2 * depth - 0.5, row));
  }
  return widths;
}

const widthAt = (widths: readonly number[], share: number, weightOf: (width: number) => number): number =>
  weightedQuantile(
    widths.map((value) => ({ value, weight: weightOf(value) })),
    share,
  );

const darkerThan = (ink: Linework, share: number): GrayImage => {
  const tone = toneBetween(ink, share);
  return combine(ink.tones, ink.marks, (value, isMarked) => value < tone && isMarked === 1);
};

/** Of the edges near an axis, how much keeps to it, or to one other direction, within a pixel or two, as a hand does not. */
function ruledShareOf(mask: GrayImage, planPx: number): number {
  const edges = straightEdgesOf(mask, 2, planPx / 80).map(({ from, to }) => barBetween(from, to, 0));
  const nearAxis = edges.filter((edge) => isSquare(squaredUp(edge, 0.06 * edge.lengthPx)));
  const onAxis = edges.filter((edge) => isSquare(squaredUp(edge, 0.004 * edge.lengthPx + 0.3)));
  const slanted = nearAxis.filter((edge) => edge.lengthPx > planPx / 10 && !onAxis.includes(edge));
  const parallelPx = slanted.map((edge) => lengthOf(slanted.filter((other) => areParallel(edge, other, 0.004))));
  return (lengthOf(onAxis) + Math.max(0, ...parallelPx)) / lengthOf(nearAxis);
}

/** Filled walls: what is left when strokes as fine as those of furniture and door swings are wiped away. */
function solidWalls(ink: Linework, tone: number): WallMask | undefined {
  const dark = darkerThan(ink, tone);
  const widths = strokeWidths(dark);
  const wallPx = widthAt(widths, 0.5, (width) => Math.min(width, ink.planPx / 30));
  if (wallPx < ink.planPx / 170) return undefined;
  // The more the strokes look like a pen's, the more ruled they must be to count as print.
  const isPenLike = widthAt(widths, 0.5, () => 1) < ink.planPx / 90 && wallPx < ink.planPx / 70;
  if (wallPx < ink.planPx / 50 && ruledShareOf(dark, ink.planPx) < (isPenLike ? 0.78 : 0.55)) return undefined;
  const fine = widths.filter((width) => width < 0.4 * wallPx);
  // Where furniture is drawn paler than this tone, the finest dark strokes are the partitions themselves.
  const paleLinePx = widthAt(strokeWidths(darkerThan(ink, PALE_TONE)), 0.1, () => 1);
  const linePx = Math.min(
    widthAt(fine, 0.25, () => 1),
    tone < PALE_TONE ? paleLinePx - 2 : Infinity,
  );
  const thinnestPx = clamp(
    1.6 * linePx + 1,
    Math.min(ink.planPx / 260, 0.5 * wallPx),
    Math.min(ink.planPx / 150, 0.5 * wallPx),
  );
  return { mask: opened(dark, thinnestPx, 'round'), thinnestPx, style: 'solid' };
}

/** The tone that parts walls from paper. Grey or coloured walls need a paler one, or their partitions break up. */
function wallEdgeTone(ink: Linework): number {
  const { tones, black, planPx } = ink;
  const toneFor = (walls: GrayImage): number => {
    if (countOf(walls) < planPx ** 2 / 100) return DARK_TONE;
    const wallTones = combine(tones, walls, (value, isWall) => (isWall ? value : 255));
    const share = (levelAt(wallTones, 0.3, 255) - black) / (255 - black);
    return Math.max(DARK_TONE, share + 0.4 * (1 - share));
  };
  const thick = opened(darkerThan(ink, 0.6), planPx / 110);
  // Filled rooms are left out only where it can matter, as that is slow.
  return toneFor(thick) > DARK_TONE ? toneFor(without(thick, opened(thick, planPx / 20))) : DARK_TONE;
}

/** A large house at a small size, whose partitions are no thicker than lines but darker than its furniture. */
function hairlineWalls(ink: Linework): WallMask | undefined {
  const thick = solidWalls(ink, DARK_TONE);
  return thick && { ...thick, mask: opened(darkerThan(ink, 0.5), 3), thinnestPx: 3.5 };
}

/** Walls drawn as two lines, hatched or not: the narrow cells between lines are filled, and lone lines wiped away. */
function outlinedWalls(ink: Linework, widestShare = WIDEST_OUTLINED_SHARE): WallMask | undefined {
  const lines = darkerThan(ink, 0.65);
  const linePx = widthAt(strokeWidths(lines), 0.5, () => 1);
  if (linePx > ink.planPx / 150) return undefined;
  const paper = inverse(lines);
  const cells = connectedComponents(paper);
  const { components, labels } = cells;
  const depths = distanceTransform(paper);
  const deepest = new Float32Array(components.length + 1);
  const totalDepth = new Float64Array(components.length + 1);
  for (let i = 0; i < labels.length; i++) {
    deepest[labels[i]] = Math.max(deepest[labels[i]], depths[i]);
    totalDepth[labels[i]] += depths[i];
  }
  const widestPx = widestShare * ink.planPx;
  // A strip's mean depth is a quarter of its width. A long one stays a wall where it widens into a pier.
  const isNarrow = ({ label, areaPx }: Component): boolean =>
    2 * deepest[label] < widestPx ||
    ((4 * totalDepth[label]) / areaPx < 0.5 * widestPx && deepest[label] < widestPx && areaPx > 3 * widestPx ** 2);
  const filled = inverse(maskOfComponents(cells, (cell) => !isNarrow(cell)));
  if (countOf(filled) < 1.2 * countOf(lines)) return undefined;
  // Stairs and tiles fill in as well, but to patches much wider than a wall.
  const patches = opened(filled, 1.4 * widestPx);
  const thinnestPx = Math.max(ink.planPx / 170, 2 * linePx);

  return { mask: opened(without(filled, patches), thinnestPx, 'round'), thinnestPx, style: 'outlined', lines };
}

/** Walls drawn as single lines, widened to a wall's usual thickness so that a wobbly stroke still holds a straight one. */
function sketchedWalls(ink: Linework): WallMask | undefined {
  const { planPx } = ink;
  const isRuledPaper = countOf(ink.marks) > 0.1 * areaOf(ink.extent);
  const penTone = toneBetween(ink, isRuledPaper ? 0.55 : 0.7);
  const dark = mapImage(ink.tones, (value) => value < penTone);
  const strokes = both(dark, ink.marks);
  if (countOf(strokes) > 0.12 * areaOf(ink.extent)) return undefined;
  const penPx = widthAt(strokeWidths(strokes), 0.5, () => 1);
  const long = longRunsIn(strokes, planPx / 40);
  const drawn = without(
    strokes,
    dimensionsIn({ lines: strokes, long, writing: without(dark, dilated(long, 3)), penPx, planPx }),
  );
  const found = connectedComponents(closed(without(drawn, swingsIn(drawn, penPx, planPx)), 3));
  const longPx = new Uint32Array(found.components.length + 1);
  for (let i = 0; i < found.labels.length; i++) longPx[found.labels[i]] += long.data[i];
  // Handwriting is small, and is neither one stroke nor mostly long ones.
  const isWall = (component: Component): boolean =>
    longSideOf(component) > planPx / 3 ||
    (longSideOf(component) > planPx / 25 && longPx[component.label] > 0.55 * component.areaPx) ||
    (longSideOf(component) > planPx / 14 &&
      component.areaPx < 1.3 * penPx * Math.hypot(component.maxX - component.minX, component.maxY - component.minY));
  const thinnestPx = planPx / 120;
  return {
    mask: dilated(maskOfComponents(found, isWall), thinnestPx, 'round'),
    thinnestPx,
    style: 'sketched',
    marks: dilated(drawn, 3),
  };
}

/** All dark strokes of at least this share of the drawing, however they are drawn. */
function strokesOver(ink: Linework, share: number): WallMask {
  const thinnestPx = share * ink.planPx;
  return { mask: opened(darkerThan(ink, wallEdgeTone(ink)), thinnestPx, 'round'), thinnestPx, style: 'solid' };
}

/** Walls of any grey: what is darker than the floor on both sides of it, and wider than a line. */
function greyWalls(ink: Linework): WallMask {
  const { tones, planPx, black } = ink;
  const dark = toneBetween(ink, DARK_TONE);
  const strokes = combine(
    tones,
    closed(tones, planPx / 20),
    (value, floor) => value < dark || floor - value > 0.15 * (255 - black),
  );
  const thinnestPx = planPx / 180;
  return { mask: opened(strokes, thinnestPx, 'round'), thinnestPx, style: 'solid' };
}

export type WallDetector = (ink: Linework) => WallMask | undefined;

/** For a plan whose printed sizes show that the line between walls and other strokes was drawn in the wrong place. */
export const SECOND_DETECTORS: readonly WallDetector[] = [
  (ink) => strokesOver(ink, 1 / 260),
  greyWalls,
  (ink) => strokesOver(ink, 1 / 150),
  (ink) => outlinedWalls(ink, 1.5 * WIDEST_OUTLINED_SHARE),
  hairlineWalls,
];

/** The ways to read the ink, the most trusted first. */
export const WALL_DETECTORS: readonly WallDetector[] = [
  (ink) => solidWalls(ink, wallEdgeTone(ink)),
  outlinedWalls,
  (ink) => solidWalls(ink, PALE_TONE),
  hairlineWalls,
  sketchedWalls,
];
