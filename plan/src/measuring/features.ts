// Bays, chimney breasts and nibs, which keep their shape though they are not measured.
import { cross, directionTo, dot, minus } from '../geometry';
import { type Face, JOIN_MM, type Layout, type Space } from '../layout';
import { continuationsOf, memoizeIn } from './contacts';
import { cornersOfFace, type FaceCorner, isJutting } from './corners';
import { facesOfSpace } from './enclosures';

/** A bay or a chimney breast that stands out no further than this keeps its shape, and moves with its side. */
const DEEPEST_FEATURE_MM = 900;

/** The start of the face that carries on in this one's plane, beyond a bay or a chimney breast. */
export function faceBeyondFeature(layout: Layout, face: Face, space: Space): FaceCorner | undefined {
  const faces = facesOfSpace(layout, space);
  if (faces.length <= 4) return undefined;
  const way = directionTo(face.from, face.to);
  const start = faces.indexOf(face);
  for (let i = 1; i < faces.length; i++) {
    const next = faces[(start + i) % faces.length];
    const [fromMm, toMm] = [next.from, next.to].map((end) => Math.abs(cross(way, minus(end, face.to))));
    if (toMm > DEEPEST_FEATURE_MM) return undefined;
    const carriesOn = Math.max(fromMm, toMm) <= JOIN_MM && dot(minus(next.from, face.to), way) > 0;
    if (carriesOn) return cornersOfFace(layout, next).from;
  }
  return undefined;
}

/** Whether a corner is well off square. */
const isSplayed = ({ frame, met }: FaceCorner): boolean =>
  Boolean(met && Math.abs(dot(frame.along, met.frame.along)) > 0.25);

const isBesideBay = (corner: FaceCorner): boolean =>
  (corner.met?.frame.lengthMm ?? 0) <= 2 * DEEPEST_FEATURE_MM && isSplayed(corner);

/** A flank is the face on either hand of a bay. */
export const roleOfFace = memoizeIn((layout: Layout, face: Face): 'feature' | 'flank' | 'plain' => {
  const { from, to } = cornersOfFace(layout, face);
  const endsFree = ({ tip }: FaceCorner): boolean =>
    tip?.across.length === 0 && continuationsOf(layout, tip.frame).length === 0;
  const juts = Number(isJutting(from)) + Number(isJutting(to));
  if (!from.frame.wall.body || juts === 2 || endsFree(from) || endsFree(to)) return 'feature';
  if (face.lengthMm <= DEEPEST_FEATURE_MM && (juts > 0 || isSplayed(from) || isSplayed(to))) return 'feature';
  return isBesideBay(from) || isBesideBay(to) ? 'flank' : 'plain';
});
