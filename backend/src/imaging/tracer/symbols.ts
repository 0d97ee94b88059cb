import { advance, directionAt, leftOf, plus, times, toRadians } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type Bar, barBetween, movedLeft, paint, pointOn, pxLeftOf, reversed, stretchOf } from './bar';
import { bestBy, blankLike, isSetAt, type GrayImage, shareSetAlong, without } from '../grayImage';

/** A door drawn in a gap: where it is hung, and the way that it opens. */
export interface DoorArc {
  readonly hinge: Point;
  readonly opens: Point;
  /** The middle of the floor that it sweeps. */
  readonly middle: Point;
  readonly leafPx: number;
  /** The part of the gap that its leaves shut. */
  readonly threshold: Bar;
  readonly hasArc: boolean;
  readonly score: number;
}

export const isDouble = ({ leafPx, threshold }: DoorArc): boolean => leafPx < 0.75 * threshold.lengthPx;

const ARC_ANGLES_DEG = [14, 21, 28, 35, 42, 49, 56, 63, 70, 77];
const LEAF_ANGLES_DEG = Array.from({ length: 24 }, (_, i) => 21 + 3 * i);

const LEAF_RADII = [0.25, 0.32, 0.39, 0.46, 0.53, 0.6, 0.67, 0.74, 0.81];

const SURE_SCORE = 0.68;

export function marksBesides(marks: GrayImage, bars: readonly Bar[]): GrayImage {
  const walls = blankLike(marks);
  for (const bar of bars) paint(walls, bar, 3);
  return without(marks, walls);
}

const shareOf = (values: readonly number[], holds: (value: number) => boolean): number =>
  values.filter(holds).length / values.length;

function linesAlong(marks: GrayImage, gap: Bar, samples = 24): number {
  const halfPx = gap.thicknessPx / 2 + 2;
  let [lines, inkedPx, wasInked] = [0, 0, false];
  for (let leftPx = -halfPx; leftPx <= halfPx; leftPx++) {
    const isInked =
      shareSetAlong(marks, { from: pointOn(gap, 0, leftPx), to: pointOn(gap, gap.lengthPx, leftPx) }, samples) > 0.8;
    if (isInked && !wasInked) lines++;
    inkedPx += +isInked;
    wasInked = isInked;
  }
  return inkedPx > Math.max(7, 0.7 * gap.thicknessPx) ? Math.max(2, lines) : lines;
}

/** How many lines run the length of a gap within the wall's thickness. A broad band counts as two. */
export function linesAcross(marks: GrayImage, gap: Bar): number {
  const whole = linesAlong(marks, gap);
  if (whole >= 2) return whole;
  // The panels of a sliding door each cover one half, on tracks side by side.
  const halves = [0, 0.5].map((share) => stretchOf(gap, share * gap.lengthPx, (share + 0.5) * gap.lengthPx));
  return Math.max(whole, Math.min(2, ...halves.map((half) => linesAlong(marks, half))));
}

/** Whether the line in a gap is the first of many, as at the foot of a stair. */
export const isStairFoot = (fine: GrayImage, gap: Bar): boolean =>
  [1, -1].some((side) => {
    const flight = movedLeft(
      stretchOf(gap, 0.15 * gap.lengthPx, 0.85 * gap.lengthPx),
      (side * (gap.lengthPx + gap.thicknessPx)) / 2,
    );
    return linesAlong(fine, { ...flight, thicknessPx: 0.9 * gap.lengthPx }) >= 3;
  });

/** What is left of a gap between the windows at its ends, if it has any: French doors often have fixed lights beside them. */
export function betweenSidelights(marks: GrayImage, gap: Bar, narrowestPx: number): Bar | undefined {
  const [startPx, endPx] = [gap, reversed(gap)].map((way) => {
    let px = 0;
    while (px < gap.lengthPx && linesAlong(marks, stretchOf(way, px, px + 1), 1) >= 2) px++;
    return px > narrowestPx && linesAlong(marks, stretchOf(way, 0, px)) >= 2 ? px - 3 : 0;
  });
  const hasRoom = gap.lengthPx - startPx - endPx > narrowestPx;
  return startPx + endPx > 0 && hasRoom ? stretchOf(gap, startPx, gap.lengthPx - endPx) : undefined;
}

/** Looks for a quarter circle, or a leaf standing ajar, hung at the gap's start on one side of the wall. */
function swingAt(fine: GrayImage, gap: Bar, side: number, insetShare: number): DoorArc {
  const opens = times(leftOf(gap.along), side);
  const hinge = pointOn(gap, 0, side * gap.thicknessPx * insetShare);
  const towards = (degrees: number): Point =>
    plus(times(gap.along, Math.cos(toRadians(degrees))), times(opens, Math.sin(toRadians(degrees))));
  const at = (degrees: number, share: number): Point => advance(hinge, towards(degrees), share * gap.lengthPx);
  // A window's own lines, which lie within the wall, are no part of a door.
  const isInked = (point: Point): boolean =>
    side * pxLeftOf(gap, point) > gap.thicknessPx / 2 + 3 && isSetAt(fine, point);
  const arcShare = (radius: number): number =>
    shareOf(ARC_ANGLES_DEG, (degrees) => [-0.04, 0, 0.04].some((slack) => isInked(at(degrees, radius + slack))));
  const leafShare = (degrees: number): number => shareOf(LEAF_RADII, (radius) => isInked(at(degrees, radius)));

  // Tiles and hatching hold every shape, so a symbol counts only for how far it stands out from the floor it sweeps.
  const clutter = Math.min(arcShare(0.45), arcShare(0.65));
  const arc = Math.max(...[0.84, 0.92, 1, 1.08].map(arcShare));
  const ajar = Math.max(...LEAF_ANGLES_DEG.filter((degrees) => degrees < 75).map(leafShare));
  const leaf = Math.max(...LEAF_ANGLES_DEG.map(leafShare));
  return {
    hinge,
    opens,
    middle: at(45, 0.6),
    leafPx: gap.lengthPx,
    threshold: gap,
    hasArc: arc - clutter >= SURE_SCORE,
    score: Math.max(arc + 0.15 * (leaf - 1), 0.85 * ajar) - 0.5 * clutter,
  };
}

/** Whether a bar is the leaf of a door that is hung at the bar's start: an arc, or the chord of one, leaves its other end. */
export const sweepsArc = (fine: GrayImage, bar: Bar): boolean =>
  [0, 0.15].some((buried) =>
    [1, -1].some((side) => {
      const leaf = stretchOf(bar, buried * bar.lengthPx, bar.lengthPx);
      const chord = barBetween(leaf.to, pointOn(leaf, 0, side * leaf.lengthPx), 0);
      const hasChord = shareSetAlong(fine, stretchOf(chord, 0.2 * chord.lengthPx, 0.8 * chord.lengthPx)) > 0.9;
      return hasChord || swingAt(fine, leaf, side, 0).hasArc;
    }),
  );

/** A quick test that passes wherever `swingIn` could find an arc. */
export const mayHoldArc = (fine: GrayImage, gap: Bar): boolean =>
  [gap, reversed(gap), stretchOf(gap, 0, gap.lengthPx / 2)].some((leaf) =>
    [1, -1].some((side) =>
      [30, 55].map(directionAt).every(({ x, y }) => {
        const [from, to] = [0.8, 1.15].map((radius) =>
          pointOn(leaf, x * radius * leaf.lengthPx, side * y * radius * leaf.lengthPx),
        );
        return shareSetAlong(fine, { from, to }, 12) > 0;
      }),
    ),
  );

/** The door that is drawn in a gap, with one leaf or two. `fine` holds the marks that are not walls. */
export function swingIn(fine: GrayImage, gap: Bar): DoorArc | undefined {
  const swings = [1, -1].flatMap((side) =>
    [0.5, 0].flatMap((inset) => {
      const ways = [
        [gap, side],
        [reversed(gap), -side],
      ] as const;
      const single = ways.map(([way, turn]) => swingAt(fine, way, turn, inset));
      const [first, second] = ways.map(([way, turn]) =>
        swingAt(fine, stretchOf(way, 0, gap.lengthPx / 2), turn, inset),
      );
      return [...single, { ...first, threshold: gap, score: Math.min(first.score, second.score) }];
    }),
  );
  const best = bestBy(swings, ({ score }) => score);
  return best && best.score >= SURE_SCORE ? best : undefined;
}
