import { itemFootprint, itemNoun } from '../catalogue';
import { boxAround, type Dimension, distanceToRing, distanceToSegment, midpoint, nearest } from '../geometry';
import { itemsNear, wallEdgesNear } from '../fit';
import { type Cut, cutsOf, type Layout, type Space } from '../layout';
import { roomCalled } from '../measuring';
import { OPENING_NAMES, type Point, type Units } from '../model';
import type { Storey } from '../storeys';
import { blocksTheWay } from '../walking';

const ON_MM = 5;

export const listed = (words: readonly string[]): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words[0];

const MOST_ROOMS_NAMED = 3;

export function roomsCalled(layout: Layout, spaces: readonly Space[], units: Units): string {
  const named = spaces.length > MOST_ROOMS_NAMED ? spaces.slice(0, MOST_ROOMS_NAMED - 1) : spaces;
  const others = named === spaces ? [] : [`${spaces.length - named.length} other rooms`];
  return listed([...named.map((space) => roomCalled(layout, space, units)).sort(), ...others]);
}

/** The door or doorway whose two jambs a gap lies between. */
export const doorAcross = (layout: Layout, gap: Dimension): Cut | undefined =>
  cutsOf(layout).find(
    ({ outline, opening }) =>
      Math.abs(opening.widthMm - gap.lengthMm) <= ON_MM && distanceToRing(midpoint(gap.from, gap.to), outline) <= ON_MM,
  );

function thingAt({ layout, floor, staircases, wells }: Storey, point: Point): string {
  const box = boxAround([point], ON_MM);
  const item = nearest(
    itemsNear(floor.items)(box).filter(blocksTheWay),
    (each) => distanceToRing(point, itemFootprint(each)),
    ON_MM,
  );
  if (item) return `the ${itemNoun(item)}`;
  if ([...staircases, ...wells].some(({ outline }) => outline.some((ring) => distanceToRing(point, ring) <= ON_MM)))
    return 'the stairs';
  return wallEdgesNear(layout.solids)(box).some((edge) => distanceToSegment(point, edge) <= ON_MM)
    ? 'the wall'
    : 'the low ceiling';
}

/** "at a door", or "between the sofa and the wall". */
export function placeOfGap(storey: Storey, gap: Dimension): string {
  const door = doorAcross(storey.layout, gap);
  if (door) return `at a ${OPENING_NAMES[door.opening.type].toLowerCase()}`;
  const [first, second] = [gap.from, gap.to]
    .map((end) => thingAt(storey, end))
    .sort((a, b) => Number(a === 'the wall') - Number(b === 'the wall'));
  return first === 'the wall' ? 'between two walls' : `between ${first} and ${second}`;
}
