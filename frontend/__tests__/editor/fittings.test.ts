import { catalogItem, matchesSearch, namedItemsOf } from '@planner/plan/catalogue';
import { nameItem, newItem } from '@planner/plan/edits';
import { gapsOf, storeyClashOf } from '@planner/plan/fit';
import { placeItem } from '@/editor/commands';
import { storeyIn } from '@/editor/state';
import { floorOf, openingIn, rectangle, wallBetween } from '../../../plan/tests/floors';
import { homeOf, walk } from '../../../plan/tests/walks';
import { EditorDriver } from './driver';

const item = (id, x, y, rest = {}) => ({ ...newItem(catalogItem(id)!, { x, y }), ...rest });
const shell = rectangle(7130, 3980, { body: 'left', thicknessMm: 280 });
const partition = wallBetween([4065, 0], [4065, 3980], { body: 'centre', thicknessMm: 130 });
/** The left room is 4,000 wide. */
const flat = (items, openings = [], walls = [partition]) =>
  new EditorDriver(floorOf([...shell, ...walls], { items, openings }));
const placeOf = ({ floor }) => floor.items.map(({ x, y, rotationDeg }) => [x, y, rotationDeg]);
const clashIn = (driver) => storeyClashOf(storeyIn(driver.state), driver.floor.items[0]);

describe('what belongs on a wall', () => {
  test.each(['radiator', 'socket', 'wall-cupboard', 'shelf', 'grab-rail', 'worktop', 'fireplace'])(
    'a new %s is on a wall at its usual height, clear of the door',
    (id) => {
      const driver = flat([], [openingIn(shell[0], 300)]);
      placeItem(driver.editor, item(id, 0, 0));
      const [placed] = driver.floor.items;
      expect(gapsOf(driver.layout, placed).map(({ fieldKey }) => fieldKey)).not.toContain('gap0');
      expect([placed.elevationMm, driver.form?.caution]).toEqual([catalogItem(id)!.defaults.elevationMm, undefined]);
    },
  );

  test('it turns to the wall that it is dragged near', () => {
    const driver = flat([item('radiator', 2000, 50)]).drag([2000, 50], [3500, 2100]);
    expect(placeOf(driver)).toEqual([[3950, 2100, 90]]);
  });

  test.each([
    ['a typed length', (driver) => driver.tapLength('4.00 m').pick('Move right end').type('4.3'), 4250],
    ['a drag', (driver) => driver.drag([4065, 700], [3565, 700]), 3450],
    ['a new thickness', (driver) => driver.tap([4020, 700]).set('Thickness', '230'), 3950],
  ])('it stays on its wall through %s', (_, edit, x) => {
    const driver = edit(flat([item('radiator', 3950, 2500, { rotationDeg: 90 })]));
    expect(placeOf(driver)).toEqual([[x, 2500, 90]]);
  });

  test('it goes with a wall that is deleted, in one undo, and furniture stays', () => {
    const driver = flat([
      item('fireplace', 3825, 2500, { rotationDeg: 90 }),
      item('bookcase', 4280, 2500, { rotationDeg: 270 }),
    ]);
    driver.tap([4065, 700]).form!.remove!();
    expect(driver.floor.items.map(({ catalogId }) => catalogId)).toEqual(['bookcase']);
    driver.editor.undo();
    expect(driver.floor.items).toHaveLength(2);
  });
});

test('any item can be raised, but not through the ceiling', () => {
  const driver = flat([item('drawers', 2000, 2000)])
    .tap([2000, 2000])
    .set('Raised', '1700');
  expect(driver.problem).toBe('It would pass the ceiling. It can be raised by up to 1650 mm.');
  expect(driver.type('400').floor.items[0].elevationMm).toBe(400);
});

test('one tap mirrors a corner sofa, and the inside of its L is free floor', () => {
  const driver = flat([item('sofa-corner', 1750, 950), item('coffee-table', 2300, 1650)]);
  expect(clashIn(driver)).toBeUndefined();
  expect(gapsOf(driver.layout, driver.floor.items[1]).map(({ lengthMm }) => lengthMm)).toEqual([450, 1150, 2030, 350]);
  expect(driver.tap([1700, 400]).pick('Mirror').form?.caution?.message).toBe('It overlaps another item.');
  const alone = { ...driver.floor, items: driver.floor.items.slice(0, 1) };
  expect([900, 2600].map((x) => Math.round(walk(homeOf(alone), { x, y: 3500 }, { x: 0, y: -1 }, 3).y))).toEqual([
    1100, 2100,
  ]);
});

describe('gaps', () => {
  test('one is tapped and typed', () => {
    const driver = flat([item('sofa-2', 1730, 450)])
      .tap([1730, 450])
      .tapLength('0.93 m')
      .type('0,615');
    expect(placeOf(driver)).toEqual([[1415, 450, 0]]);
    expect(driver.shown('Width')).toBe('1600 mm');
  });

  test('they include corner to corner', () => {
    const driver = flat([item('block', 1000, 1000), item('block', 1900, 2000)]).tap([1000, 1000]);
    expect(driver.form?.overlay.measures).toContainEqual(
      expect.objectContaining({ from: { x: 1300, y: 1300 }, lengthMm: 500 }),
    );
    expect(placeOf(driver.tapLength('0.50 m').type('1'))[0]).toEqual([700, 600, 0]);
  });
});

const doorway = openingIn(partition, 800, { type: 'doorway', widthMm: 2400 });
test.each([
  ['a table in a wide doorway', flat([item('dining-table', 4065, 2000)], [doorway]), undefined],
  ['a table against its jamb', flat([item('dining-table', 4065, 1200)], [doorway]), 'wall'],
  ['a wardrobe under its head', flat([item('wardrobe', 4065, 2000, { heightMm: 2200 })], [doorway]), 'wall'],
  ['a 2.7 m wardrobe under a 2.5 m ceiling', flat([item('wardrobe', 2000, 300, { heightMm: 2700 })]), 'ceiling'],
  ['a sofa left outdoors', flat([item('sofa-2', 2000, 6000)]), 'outdoors'],
  [
    'a worktop over a washing machine',
    flat([item('worktop', 1000, 300), item('washing-machine', 800, 290)]),
    undefined,
  ],
  ['a wall cupboard in a fridge', flat([item('wall-cupboard', 1000, 160), item('fridge', 800, 325)]), 'item'],
  ['a socket behind a sofa', flat([item('socket', 1000, 6), item('sofa-2', 1000, 450)]), undefined],
  [
    'a worktop on a low wall',
    flat([item('worktop', 4065, 2000, { rotationDeg: 90 })], [], [{ ...partition, heightMm: 865 }]),
    undefined,
  ],
])('%s', (_, driver, clash) => expect(clashIn(driver)).toBe(clash));

test('named items are listed once each, without their places', () => {
  let { floor } = flat([
    item('sofa-2', 900, 450, { mirrored: true }),
    item('sofa-2', 2900, 450),
    item('bath', 2000, 3000),
  ]);
  for (const [i, name] of [' Gran’s sofa ', 'gran’s sofa'].entries()) floor = nameItem(floor, floor.items[i].id, name);
  expect(namedItemsOf({ floors: [floor] })).toEqual([
    { name: 'Gran’s sofa', catalogId: 'sofa-2', widthMm: 1600, depthMm: 900, heightMm: 820, mirrored: true },
  ]);
  expect(nameItem(floor, floor.items[0].id, 'x'.repeat(61))).toEqual({
    refused: 'A name can have up to 60 characters.',
  });
});

test.each([
  ['Gran’s sofa', " GRAN'S ", true],
  ['Décor', 'decor', true],
  ['Two-seat sofa', 'sofas two seat', true],
  ['Washing machine', 'dish', false],
])('a search of %s for %s', (text, typed, matches) => expect(matchesSearch(text, typed)).toBe(matches));
