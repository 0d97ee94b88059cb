import { hangsFromCeiling, liesUnderfoot } from '../catalogue';
import { boxAround, itemOutline, type Ring } from '../geometry';
import { intersect, memoize, spaceAt } from '../layout';
import type { PlacedItem } from '../model';
import { ceilingHeightAt, soffitHeightAt, type Staircase, staircasesNear, type Storey, wellsNear } from '../storeys';
import { type Clash, clashOf, overlap } from './clashes';

export type StoreyClash = Clash | 'stair' | 'well' | 'slope';

function hitsStair(staircase: Staircase, outline: Ring, topMm: number): boolean {
  return staircase.treads.some(
    (tread) =>
      overlap(outline, tread.outline) &&
      intersect([outline], [tread.outline])
        .flat()
        .some((corner) => soffitHeightAt(staircase, tread, corner) < topMm),
  );
}

function headroomClashOf(storey: Storey, item: PlacedItem): StoreyClash | undefined {
  const { staircases, wells, floor, layout } = storey;
  if (staircases.length + wells.length + (floor.slopes?.length ?? 0) === 0 || hangsFromCeiling(item)) return undefined;
  const outline = itemOutline(item);
  const box = boxAround(outline);
  const topMm = (item.elevationMm ?? 0) + item.heightMm;
  const isOverWell = wellsNear(storey)(box).some(({ treads }) =>
    treads.some((tread) => overlap(outline, tread.outline)),
  );
  if (isOverWell && !item.elevationMm) return 'well';
  if (liesUnderfoot(item)) return undefined;
  if (staircasesNear(storey)(box).some((staircase) => hitsStair(staircase, outline, topMm))) return 'stair';
  const space = floor.slopes?.length ? spaceAt(layout, item) : undefined;
  const isTooTall = space && outline.some((corner) => ceilingHeightAt(storey, corner, space) < topMm - 1);
  return isTooTall ? 'slope' : undefined;
}

/** As `clashOf`, with the stairs, wells and slopes of the item's storey. What fits under a stair is no clash. */
export const storeyClashOf = (storey: Storey, item: PlacedItem): StoreyClash | undefined =>
  clashOf(storey.layout, item) ?? headroomClashOf(storey, item);

export const clashingItems = memoize((storey: Storey): readonly PlacedItem[] =>
  storey.floor.items.filter((item) => storeyClashOf(storey, item)),
);
