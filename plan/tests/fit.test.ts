import { catalogItem } from '../src/catalogue';
import { newItem } from '../src/edits';
import { clashOf, gapsOf, snappedFlush } from '../src/fit';
import { layoutOf } from '../src/layout';
import type { PlacedItem } from '../src/model';
import { floorOf, loop, openingIn, rectangle } from './floors';

const item = (id: string, x: number, y: number, rest: Partial<PlacedItem> = {}) => ({
  ...newItem(catalogItem(id)!, { x, y }),
  ...rest,
});
const walls = rectangle(4000, 3000);
const roomWith = (items: PlacedItem[], door = {}) =>
  layoutOf(floorOf(walls, { items, openings: [openingIn(walls[0], 3000, door)] }));

test.each([
  ['flush with two walls', item('block', 300, 300), [], undefined],
  ['10 mm into a wall', item('block', 290, 1000), [], 'wall'],
  ['turned, with a corner in a wall', item('block', 400, 1000, { rotationDeg: 45 }), [], 'wall'],
  ['flush with another', item('block', 1000, 1000), [item('block', 1600, 1000)], undefined],
  ['in another', item('block', 1000, 1000), [item('block', 1550, 1000)], 'item'],
  [
    'turned, and clear of another whose box it is in',
    item('block', 1000, 1000, { rotationDeg: 45 }),
    [item('block', 1600, 1600)],
    undefined,
  ],
  ['on a rug', item('block', 1500, 1500), [item('rug', 1500, 1500)], undefined],
  ['a rug, under a wall and a door', item('rug', 3200, 600), [], undefined],
  ['a chair under its table', item('chair', 1500, 1900), [item('dining-table', 1500, 1500)], undefined],
  ['a chair in a wardrobe', item('chair', 1500, 1700), [item('wardrobe', 1500, 1500)], 'item'],
  ['a pendant over a table', item('pendant', 1500, 1500), [item('dining-table', 1500, 1500)], undefined],
  ['in a door’s swing', item('block', 3400, 800), [], 'door'],
  ['just off the arc of a door', item('plant', 3740, 950), [], undefined],
])('an item that is %s', (_, placed, others, clash) => {
  expect(clashOf(roomWith([placed, ...others]), placed)).toBe(clash);
});

test.each(['start', 'end'])('a door hung at its %s clashes only on the side that it swings to', (hinge) => {
  const block = item('block', 3400, 600);
  expect(['right', 'left'].map((swing) => clashOf(roomWith([], { hinge, swing }), block))).toEqual(['door', undefined]);
});

test('a wide door sweeps only half its width, from each jamb', () => {
  const room = roomWith([], { offsetMm: 1000, widthMm: 1800 });
  const clashAt = (x: number, y: number) => clashOf(room, item('block', x, y));
  expect([clashAt(1300, 1150), clashAt(2500, 1150), clashAt(1300, 1250)]).toEqual(['door', 'door', undefined]);
});

test('a gap is to the nearest thing in front of any part of a side, and a rug is no obstacle', () => {
  const sofa = item('sofa-2', 1000, 1000);
  const layout = roomWith([sofa, item('block', 2000, 2200), item('rug', 2900, 1000)]);
  expect(gapsOf(layout, sofa).map(({ lengthMm }) => lengthMm)).toEqual([550, 2200, 450, 200]);
});

test('an item that is pushed at a slightly slanted wall turns to it and stands against it', () => {
  const layout = layoutOf(
    floorOf(
      loop([
        [0, 0],
        [4000, 370],
        [4000, 3000],
        [0, 3000],
      ]),
    ),
  );
  const flush = snappedFlush(layout, item('sofa-2', 2000, 760), 150);
  expect([flush.rotationDeg, clashOf(layout, flush)]).toEqual([5, undefined]);
  expect(gapsOf(layout, flush).filter(({ lengthMm }) => lengthMm < 500)).toEqual([]);
});
