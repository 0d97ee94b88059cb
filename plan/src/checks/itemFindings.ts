import { hangsFromCeiling, itemFootprint, itemNoun } from '../catalogue';
import { clashingItems, clashMessage, itemInTheWayOf, itemsNear, storeyClashOf } from '../fit';
import { boxAround, directionTo, distance, edgesOf, itemOutline, midpoint, type Segment } from '../geometry';
import { cutsOf, intersect, spaceAt } from '../layout';
import { roomCalled } from '../measuring';
import { capitalised, type PlacedItem, type Point, type Units } from '../model';
import { extentAlong, type Storey, stripBeside, undersideOf } from '../storeys';
import type { Finding } from './finding';

/** An upright surface that should be left clear, with the room to its left. */
interface CoverableFace extends Segment {
  readonly noun: 'window' | 'radiator';
  readonly bottomMm: number;
  readonly topMm: number;
  readonly itemId?: string;
}

/** An item covers a surface if it stands this near, and hides this share of it. */
const COVERING = { window: { withinMm: 300, share: 0.25 }, radiator: { withinMm: 150, share: 0.5 } } as const;

function inRoom({ layout }: Storey, point: Point, units: Units): string {
  const space = spaceAt(layout, point);
  return space ? ` in ${roomCalled(layout, space, units)}` : '';
}

function surfacesOf(storey: Storey): CoverableFace[] {
  const { layout, floor } = storey;
  const windows = cutsOf(layout).flatMap(({ opening: { type, sillMm, heightMm }, outline }) =>
    edgesOf(outline)
      .filter((_, i) => type === 'window' && i % 2 === 0)
      .map((face): CoverableFace => ({ ...face, noun: 'window', bottomMm: sillMm, topMm: sillMm + heightMm })),
  );
  const radiators = floor.items
    .filter(({ catalogId }) => catalogId === 'radiator')
    .map((item): CoverableFace => {
      const bottomMm = undersideOf(storey, item);
      return {
        ...edgesOf(itemOutline(item))[2],
        noun: 'radiator',
        bottomMm,
        topMm: bottomMm + item.heightMm,
        itemId: item.id,
      };
    });
  return [...windows, ...radiators];
}

function coverOf(storey: Storey, surface: CoverableFace): PlacedItem | undefined {
  const { from, to, bottomMm, topMm } = surface;
  const { withinMm, share } = COVERING[surface.noun];
  const axis = { from, along: directionTo(from, to) };
  const widthMm = distance(from, to);
  const strip = stripBeside(axis, { fromMm: 0, toMm: widthMm }, 0, withinMm);
  return itemsNear(storey.floor.items)(boxAround(strip)).find((item) => {
    const [part] =
      item.id === surface.itemId || hangsFromCeiling(item) ? [] : intersect([strip], [itemFootprint(item)]);
    if (!part) return false;
    const { fromMm, toMm } = extentAlong(axis, part);
    const lowMm = undersideOf(storey, item);
    const highMm = Math.min(topMm, lowMm + item.heightMm) - Math.max(bottomMm, lowMm);
    return (toMm - fromMm) * highMm >= share * widthMm * (topMm - bottomMm);
  });
}

const about = ({ floor }: Storey, item: PlacedItem): Pick<Finding, 'floorId' | 'at' | 'outlines'> => ({
  floorId: floor.id,
  at: { x: item.x, y: item.y },
  outlines: [itemFootprint(item)],
});

export const coveredFindings = (storey: Storey, units: Units): Finding[] =>
  surfacesOf(storey).flatMap((surface) => {
    const item = coverOf(storey, surface);
    if (!item) return [];
    const message = `The ${itemNoun(item)} covers a ${surface.noun}${inRoom(storey, item, units)}.`;
    return { ...about(storey, item), kind: 'covered', message, at: midpoint(surface.from, surface.to) };
  });

export function clashFindings(storey: Storey, units: Units): Finding[] {
  const named = new Set<PlacedItem>();
  return clashingItems(storey).flatMap((item) => {
    const clash = storeyClashOf(storey, item)!;
    const other = clash === 'item' ? itemInTheWayOf(storey.layout, item) : undefined;
    if (other && named.has(item) && named.has(other)) return [];
    if (other) named.add(item).add(other);
    const subject = `the ${itemNoun(item)}${inRoom(storey, item, units)}`;
    const message = other
      ? `${capitalised(subject)} overlaps the ${itemNoun(other)}.`
      : clash === 'door'
        ? `A door hits ${subject}.`
        : clashMessage(clash, capitalised(subject));
    return { ...about(storey, item), kind: clash === 'door' ? 'door' : 'clash', message };
  });
}
