import {
  boxAround,
  type BoxSearch,
  cross,
  dot,
  mmLeftOf,
  openingOutline,
  pointOnWall,
  type Ring,
  sharedMm,
  stretchOf,
  type WallFrame,
} from '../geometry';
import { type Opening, WALL_THICKNESS_MM } from '../model';
import { indexFrames } from './frameSearch';
import { memoize } from './memoize';
import { subtract } from './polygons';
import { isIndoors, spaceAt } from './queries';
import { ALONGSIDE_SINE, JOIN_MM, ROUNDING_MM } from './tolerances';
import type { Cut, Layout } from './types';

/**
 * An opening's wall, made as thick as all the masonry there. Where a second wall stands right behind the first, with no
 * room between them, the opening goes through both.
 */
function throughAllSkins(
  layout: Layout,
  frame: WallFrame,
  opening: Opening,
  skinsNear: BoxSearch<WallFrame>,
): WallFrame {
  const own = { fromMm: opening.offsetMm, toMm: opening.offsetMm + opening.widthMm };
  const middleMm = (own.fromMm + own.toMm) / 2;
  const middle = pointOnWall(frame, middleMm);
  let { leftMm, rightMm } = frame;
  for (const skin of skinsNear(boxAround([middle], frame.wall.thicknessMm + WALL_THICKNESS_MM.max))) {
    if (skin === frame || Math.abs(cross(skin.along, frame.along)) > ALONGSIDE_SINE) continue;
    if (skin.wall.heightMm !== frame.wall.heightMm) continue;
    const beside = stretchOf(frame, skin);
    if (sharedMm(beside, own) < opening.widthMm / 2) continue;

    const sign = dot(skin.left, frame.left) > 0 ? 1 : -1;
    const facesMm = [own.fromMm, own.toMm].flatMap((alongMm) => {
      const lineMm = mmLeftOf(skin, pointOnWall(frame, alongMm));
      return [sign * (skin.leftMm - lineMm), sign * (-skin.rightMm - lineMm)];
    });
    const [lowMm, highMm] = [Math.min(...facesMm), Math.max(...facesMm)];
    const gap = lowMm > frame.leftMm ? [frame.leftMm, lowMm] : [highMm, -frame.rightMm];
    const inGap = pointOnWall(frame, middleMm, (gap[0] + gap[1]) / 2);
    if (gap[1] - gap[0] > JOIN_MM && (spaceAt(layout, inGap) || !isIndoors(layout, inGap))) continue;

    const hasItsOwn = layout.floor.openings.some((other) => {
      if (other.wallId !== skin.wall.id) return false;
      const [from, to] = openingOutline(skin, other);
      return sharedMm(stretchOf(frame, { from, to }), own) > 0;
    });
    if (!hasItsOwn) [leftMm, rightMm] = [Math.max(leftMm, highMm), Math.max(rightMm, -lowMm)];
  }
  return leftMm + rightMm > frame.wall.thicknessMm + ROUNDING_MM ? { ...frame, leftMm, rightMm } : frame;
}

/** Only a wall that was built out from a room's face is a skin. A centred one was put where it stands. */
const mayBeSkin = ({ wall }: WallFrame): boolean => (wall.body === 'left' || wall.body === 'right') && !wall.isPier;

const latestCuts = new WeakMap<Opening, Cut>();

/** A cut stays the same object through every edit that leaves the opening, and the masonry that it cuts, alone. */
function cutIn(frame: WallFrame, opening: Opening): Cut {
  let cut = latestCuts.get(opening);
  // A widened frame is a copy, which shares its points with the wall's own.
  if (cut?.frame.from !== frame.from || cut.frame.leftMm !== frame.leftMm || cut.frame.rightMm !== frame.rightMm) {
    latestCuts.set(opening, (cut = { opening, frame, outline: openingOutline(frame, opening) }));
  }
  return cut;
}

export const cutsOf = memoize((layout: Layout): readonly Cut[] => {
  const skins = [...layout.frames.values()].filter(mayBeSkin);
  const skinsNear = indexFrames(skins);
  const cuts: Cut[] = [];
  layout.floor.openings.forEach((opening) => {
    const host = layout.frames.get(opening.wallId);
    if (host) cuts.push(cutIn(skins.length > 0 ? throughAllSkins(layout, host, opening, skinsNear) : host, opening));
  });
  return cuts;
});

/** The masonry with these openings taken out. Each reaches a little past its faces, so that no film is left over it. */
export function solidsWithout({ solids }: Pick<Layout, 'solids'>, cuts: readonly Cut[]): readonly Ring[] {
  if (cuts.length === 0) return solids;
  return subtract(
    solids,
    cuts.map(({ frame, opening }) => openingOutline(frame, opening, ROUNDING_MM)),
  );
}
