// A sketch's door swings are drawn with the same pen as its walls, so only their shape tells them apart.
import { advance, distance, leftOf } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type Bar, paint } from './bar';
import { blankLike, type GrayImage } from '../grayImage';
import { dilated } from '../openCv';
import { AXES, cutNear, hitsFrom, indexesOf, pointAt, stepOf, turned } from './strokes';

/** The middle comes first, as it rules out most. */
const ARC_ANGLES_DEG = [45, 28, 62, 36, 54, 20, 70, 12, 78];
const LEAF_RADII = [0.24, 0.32, 0.4, 0.48, 0.56, 0.64, 0.72, 0.8];
const RADIUS_STEP = 1.05;

interface Quadrant {
  readonly hinge: Point;
  readonly radiusPx: number;
  /** The way that the leaf stands, and the side of it that the arc is on. */
  readonly leaf: Point;
  readonly side: number;
  readonly fit: number;
}

function quadrantsIn(lines: GrayImage, planPx: number): Quadrant[] {
  const near = dilated(lines, planPx / 170);
  const hinges = indexesOf(lines, 2);
  const found: Quadrant[] = [];
  for (const [leaf, side] of AXES.flatMap((axis) => [[axis, 1] as const, [axis, -1] as const])) {
    for (let radiusPx = planPx / 28; radiusPx < planPx / 5; radiusPx *= RADIUS_STEP) {
      const [inner, arc, outer] = [0.7, 1, 1.25].map((share) =>
        ARC_ANGLES_DEG.map((degrees) => stepOf(lines, turned(leaf, side * degrees), share * radiusPx)),
      );
      const [open, shut] = [0, 90].map((degrees) =>
        LEAF_RADII.map((share) => stepOf(lines, turned(leaf, side * degrees), share * radiusPx)),
      );
      const whole = [...arc, ...open];
      for (const i of hinges) {
        if (!near.data[i + arc[0]] || hitsFrom(near, i, whole) < whole.length || hitsFrom(lines, i, shut) > 3) continue;
        // Handwriting holds every shape, so the arc must stand clear on both its sides.
        if (hitsFrom(lines, i, inner) > 3 || hitsFrom(lines, i, outer) > 4) continue;
        const fit = hitsFrom(lines, i, arc) + hitsFrom(lines, i, open) / open.length;
        found.push({ hinge: pointAt(lines, i), radiusPx, leaf, side, fit });
      }
    }
  }
  const middleOf = ({ hinge, leaf, side, radiusPx }: Quadrant): Point =>
    advance(hinge, turned(leaf, 45 * side), radiusPx);
  const best: Quadrant[] = [];
  for (const next of found.sort((a, b) => b.fit - a.fit)) {
    const isKnown = (other: Quadrant): boolean =>
      distance(other.hinge, next.hinge) < 0.6 * next.radiusPx &&
      distance(middleOf(other), middleOf(next)) < 0.3 * next.radiusPx;
    if (next.fit > 6 && !best.some(isKnown)) best.push(next);
  }
  return best;
}

/** The mask of the door swings: quarter circles, each with a leaf at one end and an empty doorway at the other. */
export function swingsIn(lines: GrayImage, penPx: number, planPx: number): GrayImage {
  const found = blankLike(lines);
  for (const { hinge, radiusPx, leaf, side } of quadrantsIn(lines, planPx)) {
    const cutAt = (at: Point, across: Point): Bar | undefined => cutNear(lines, at, across, 0.1 * radiusPx, 3 * penPx);
    const wipe = (at: Point, across: Point): void => {
      const cut = cutAt(at, across);
      if (cut && cut.lengthPx < 2.5 * penPx) paint(found, cut, 1.5);
    };
    for (let degrees = 0; degrees < 88; degrees += 60 / radiusPx) {
      const way = turned(leaf, side * degrees);
      wipe(advance(hinge, way, radiusPx), way);
    }
    // A stroke that runs on past the arc is a wall that the door opens against.
    if ([1.2, 1.35, 1.5].every((share) => cutAt(advance(hinge, leaf, share * radiusPx), leftOf(leaf)))) continue;
    for (let px = 1.5 * penPx; px < 1.1 * radiusPx; px++) wipe(advance(hinge, leaf, px), leftOf(leaf));
  }
  return found;
}
