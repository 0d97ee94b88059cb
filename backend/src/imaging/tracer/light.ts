import { levelAt, mapPlane, maskOf, type Plane } from '../plane';
import { blotsIn, blurred, closed, grown, resized, withLongEdge } from '../vision';

const COARSE_PX = 400;
/** Wider than any wall, so that what is left is the paper. */
const WIDEST_INK_SHARE = 1 / 8;
/** Anything darker than this share of the paper is not paper in shadow. */
const DEEPEST_SHADOW = 0.3;

/** The picture at a coarse size, without ink up to this share of it across. */
export const bareOf = (grey: Plane, inkShare: number): Plane =>
  closed(blurred(withLongEdge(grey, COARSE_PX), 0.8), COARSE_PX * inkShare);

/** A blueprint or a dark-mode screenshot has pale lines on a dark ground. */
export function asDarkOnLight(grey: Plane): Plane {
  const [darkest, ground, lightest] = [0.01, 0.5, 0.99].map((share) => levelAt(grey, share));
  const isGroundEven = levelAt(grey, 0.8) - levelAt(grey, 0.2) < 0.25 * (lightest - darkest);
  return isGroundEven && lightest - ground > 3 * (ground - darkest) ? mapPlane(grey, (value) => 255 - value) : grey;
}

/** Paper becomes white wherever it lies, in light or shadow, and so does a dark table that shows at the edge. */
export function evenlyLit(grey: Plane): Plane {
  const bare = bareOf(grey, WIDEST_INK_SHARE);
  const dimmest = Math.max(1, DEEPEST_SHADOW * levelAt(bare, 0.9));
  const { blots, labels } = blotsIn(maskOf(bare, (value) => value < dimmest));
  const atEdge = new Set(
    blots
      .filter(({ minX, minY, maxX, maxY }) => minX === 0 || minY === 0 || maxX === bare.width || maxY === bare.height)
      .map(({ label }) => label),
  );
  const table = grown(
    maskOf(bare, (_, i) => atEdge.has(labels[i])),
    7,
  );
  const light = resized(
    mapPlane(bare, (value, i) => (table.data[i] ? 0 : Math.max(value, dimmest))),
    grey.width,
    grey.height,
  );
  return mapPlane(grey, (value, i) => (value >= light.data[i] ? 255 : (255 * value) / light.data[i]));
}
