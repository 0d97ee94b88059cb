import { clamp } from '@planner/plan/geometry';
import { combine, levelAt, mapImage, type GrayImage } from '../grayImage';
import { blurred, closed, dilated, partsAtEdge, resized, withLongEdge } from '../openCv';

const COARSE_PX = 400;
/** Wider than any wall, so that what is left is the paper. */
const WIDEST_INK_SHARE = 1 / 8;
/** Anything darker than this share of the paper is not paper in shadow. */
const DEEPEST_SHADOW = 0.3;
/** A drawing with nothing darker than this is faint. */
const FAINTEST_PRINT = 130;

/** The picture at a coarse size, without ink up to this share of it across. */
export const backgroundOf = (grey: GrayImage, inkShare: number): GrayImage =>
  closed(blurred(withLongEdge(grey, COARSE_PX), 0.8), COARSE_PX * inkShare);

/** A blueprint or a dark-mode screenshot has pale lines on a dark ground. */
export function asDarkOnLight(grey: GrayImage): GrayImage {
  const [darkest, ground, lightest] = [0.01, 0.5, 0.99].map((share) => levelAt(grey, share));
  const isGroundEven = levelAt(grey, 0.8) - levelAt(grey, 0.2) < 0.25 * (lightest - darkest);
  return isGroundEven && lightest - ground > 3 * (ground - darkest) ? mapImage(grey, (value) => 255 - value) : grey;
}

/** Paper becomes white wherever it lies, in light or shadow, and so does a dark table that shows at the edge. */
export function evenlyLit(grey: GrayImage): GrayImage {
  const bare = backgroundOf(grey, WIDEST_INK_SHARE);
  const dimmest = Math.max(1, DEEPEST_SHADOW * levelAt(bare, 0.9));
  const table = dilated(partsAtEdge(mapImage(bare, (value) => value < dimmest)), 7);
  const light = combine(bare, table, (value, isTable) => (isTable ? 0 : Math.max(value, dimmest)));
  return combine(grey, resized(light, grey.width, grey.height), (value, paper) =>
    value >= paper ? 255 : (255 * value) / paper,
  );
}

/** A faint scan or a pencil drawing gets black ink, also where it has faded more than elsewhere. */
export function contrastStretched(tones: GrayImage): GrayImage {
  const smooth = blurred(tones, 0.7);
  if (levelAt(smooth, 0.001) < FAINTEST_PRINT) return tones;
  // At a coarse size, grain and dust have all but gone.
  const soft = blurred(withLongEdge(tones, 2 * COARSE_PX), 0.7);
  const [darkest, paper] = [levelAt(soft, 0.004), levelAt(soft, 0.5)];
  const grain = levelAt(soft, 0.85) - paper;
  if (paper < 215 || paper - darkest < 12 + 3 * grain) return tones;
  const depths = mapImage(soft, (value) => clamp(paper - value, (paper - darkest) / 2, paper - darkest));
  const nearby = blurred(withLongEdge(dilated(withLongEdge(dilated(depths, 5), 200), 25), 200), 6);
  return combine(smooth, resized(nearby, tones.width, tones.height), (value, depth) =>
    clamp(255 - (215 * (paper - value)) / depth, 0, 255),
  );
}

/** The tone of the darkest strokes on evenly lit paper. */
export const blackOf = (tones: GrayImage): number => levelAt(tones, 0.15, 190);
