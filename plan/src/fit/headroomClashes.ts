import { hangsFromCeiling, itemRectangles, liesUnderfoot } from '../catalogue';
import { boxAround, overlap, type Ring, ringContains } from '../geometry';
import { intersect, type Layout, looseEnds, memoize, spaceAt } from '../layout';
import type { PlacedItem } from '../model';
import { ceilingHeightAt, soffitHeightAt, type Staircase, staircasesNear, type Storey, wellsNear } from '../storeys';
import { type Clash, clashOf, heightsOf } from './clashes';

export type StoreyClash = Clash | 'stair' | 'well' | 'ceiling' | 'outdoors';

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
  if (hangsFromCeiling(item)) return undefined;
  const rectangles = itemRectangles(item);
  const box = boxAround(rectangles.flat());
  const [, topMm] = heightsOf(item);
  const isOverWell = wellsNear(storey)(box).some(({ treads }) =>
    treads.some((tread) => rectangles.some((outline) => overlap(outline, tread.outline))),
  );
  if (isOverWell && !item.elevationMm) return 'well';
  if (liesUnderfoot(item)) return undefined;
  const stairs = staircasesNear(storey)(box);
  if (stairs.some((staircase) => rectangles.some((outline) => hitsStair(staircase, outline, topMm)))) return 'stair';
  const space = spaceAt(storey.layout, item);
  const isTooTall = space && rectangles.flat().some((corner) => ceilingHeightAt(storey, corner, space) < topMm - 1);
  return isTooTall ? 'ceiling' : undefined;
}

/** While walls have loose ends, what lies outside the closed rooms may be a room that is still being drawn. */
const isFinished = memoize((layout: Layout) => layout.spaces.length > 0 && looseEnds(layout).length === 0);

/** These are at home in a garden too. */
const OUTDOOR_ITEMS = ['plant', 'block'];

const isLeftOutdoors = ({ layout }: Storey, item: PlacedItem): boolean =>
  !OUTDOOR_ITEMS.includes(item.catalogId) &&
  !spaceAt(layout, item) &&
  !layout.outsides.some((ring) => ringContains(ring, item)) &&
  isFinished(layout);

/** As `clashOf`, with the ceiling, stairs and wells of the item's storey. What fits under a stair is no clash. */
export const storeyClashOf = (storey: Storey, item: PlacedItem): StoreyClash | undefined =>
  clashOf(storey.layout, item) ??
  headroomClashOf(storey, item) ??
  (isLeftOutdoors(storey, item) ? 'outdoors' : undefined);

const CLASH_WORDS: Record<StoreyClash, string> = {
  wall: 'is partly inside a wall',
  item: 'overlaps another item',
  door: 'is in the way of a door',
  stair: 'runs into the stairs',
  well: 'stands over the stairwell',
  ceiling: 'is too tall for the ceiling',
  outdoors: 'is outdoors',
};

export const clashMessage = (clash: StoreyClash, subject = 'It'): string => `${subject} ${CLASH_WORDS[clash]}.`;

export const clashingItems = memoize((storey: Storey): readonly PlacedItem[] =>
  storey.floor.items.filter((item) => storeyClashOf(storey, item)),
);
