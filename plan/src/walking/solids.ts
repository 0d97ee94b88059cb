import { hangsFromCeiling, itemFootprint } from '../catalogue';
import { boxAround, midpoint, outlineOfBox, type Ring } from '../geometry';
import { grow, reversed, ringsOf, subtract, unite } from '../layout';
import type { Opening, PlacedItem } from '../model';
import { partsUnder, soffitHeightAt, type Staircase, type Storey, type Tread, undersideOf } from '../storeys';
import { HEADROOM_MM, ON_FOOT, type Walker } from './walkers';

/** A clockwise outline that is solid between two heights above its floor. */
export interface Prism {
  readonly outline: Ring;
  readonly bottomMm: number;
  readonly topMm: number;
}

const FAR_OUTSIDE_MM = 50_000;

export const letsThrough = ({ type, sillMm, heightMm }: Opening, walker = ON_FOOT): boolean =>
  type !== 'window' && sillMm <= walker.highestSillMm && sillMm + heightMm > ON_FOOT.eyeMm;

export const itemPrismsOf = (storey: Storey): Prism[] =>
  storey.floor.items
    .filter((item) => !hangsFromCeiling(item))
    .map((item) => {
      const bottomMm = undersideOf(storey, item);
      return { outline: itemFootprint(item), bottomMm, topMm: bottomMm + item.heightMm };
    });

export const standsInTheWay = ({ bottomMm, topMm }: Omit<Prism, 'outline'>, { highestItemMm }: Walker): boolean =>
  topMm > highestItemMm && bottomMm < HEADROOM_MM;

export function blocksTheWay(item: PlacedItem): boolean {
  const bottomMm = item.elevationMm ?? 0;
  return !hangsFromCeiling(item) && standsInTheWay({ bottomMm, topMm: bottomMm + item.heightMm }, ON_FOOT);
}

/** The underside is taken at the tread's back edge, about where the centre of a walker that touches it would be. */
export const treadPrismOf = (staircase: Staircase, tread: Tread): Prism => ({
  outline: tread.outline,
  bottomMm: soffitHeightAt(staircase, tread, midpoint(tread.back.from, tread.back.to)),
  topMm: tread.heightMm,
});

/** The treads that cannot be passed under. */
export const treadsUnder = (staircase: Staircase, heightMm: number): Tread[] =>
  staircase.treads.filter((tread) => treadPrismOf(staircase, tread).bottomMm < heightMm);

/** What a circle touches as its centre comes under a slope that is lower than a height. */
export const lowCeilingsOf = (storey: Storey, heightMm: number, radiusMm: number): Ring[] =>
  (storey.floor.slopes?.length ? storey.layout.spaces : []).flatMap((space) => {
    const low = partsUnder(storey, space, heightMm);
    if (low.length === 0 || radiusMm === 0) return low;
    return subtract(low, grow(subtract(ringsOf(space).map(reversed), low), radiusMm, 'round'));
  });

/** Everything round these clockwise rings, as a solid with them as its holes. */
export function allAround(rings: readonly Ring[]): Ring[] {
  if (rings.length === 0) return [];
  return [outlineOfBox(boxAround(rings.flat(), FAR_OUTSIDE_MM)), ...unite(rings).map(reversed)];
}
