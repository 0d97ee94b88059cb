import { catalogItem } from '@planner/plan/catalogue';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import { placeItem } from '@/editor/commands';
import { turnHandle } from '@/editor/forms/itemForm';
import { Desk, deskWithRoom, type Pair } from './desk';

function place(desk: Desk, catalogId: string): Desk {
  placeItem(desk.editor, catalogItem(catalogId)!);
  return desk;
}
const centreOf = (desk: Desk): Pair => [desk.floor.items[0].x, desk.floor.items[0].y];

test('a new item is selected, in the room, and clear of the others', () => {
  const desk = place(place(deskWithRoom(), 'armchair'), 'armchair');
  expect(desk.form).toMatchObject({ title: 'Armchair', caution: undefined });
  expect(desk.floor.items).toHaveLength(2);
});

test('a dragged item snaps flush into a corner and shows its gaps', () => {
  const desk = place(deskWithRoom(), 'sofa-2');
  desk.drag(centreOf(desk), [890, 380]);
  expect(centreOf(desk)).toEqual([800, 450]);
  expect(desk.form?.sketch.measures?.map(({ lengthMm }) => lengthMm)).toEqual([2400, 2100]);
});

test.each([
  [
    [890, 380],
    [1125, 475],
  ],
  [
    [3150, 2500],
    [2875, 2525],
  ],
] as const)('an item in the corner at %s stays there when its real size is typed', (corner, centre) => {
  const desk = place(deskWithRoom(), 'sofa-2');
  desk.drag(centreOf(desk), corner).set('Width', '2250').set('Depth', '950');
  expect([centreOf(desk), desk.form?.caution]).toEqual([centre, undefined]);
});

test('a quarter turn leaves an item in its corner', () => {
  const desk = place(deskWithRoom(), 'sofa-2');
  desk.drag(centreOf(desk), [890, 380]).pick('Turn 90°');
  expect([centreOf(desk), desk.form?.caution]).toEqual([[450, 800], undefined]);
});

test('an item that is too large for the room in view goes to the nearest one that holds it', () => {
  const desk = new Desk(floorOf([...rectangle(4000, 3000), ...rectangle(800, 1200, {}, [12_100, 12_000])]));
  expect(centreOf(place(desk, 'sofa-2'))[0]).toBeLessThan(4000);
  expect(desk.form?.caution).toBeUndefined();
});

test('it is sized, turned and duplicated from its panel', () => {
  const desk = place(deskWithRoom(), 'kitchen-unit').set('Width', '50 cm').set('Depth', '580').set('Height', '870');
  desk.set('Rotation', '-90').pick('Turn 90°').pick('Duplicate');
  const [first, second] = desk.floor.items;
  expect(first).toMatchObject({ widthMm: 500, depthMm: 580, heightMm: 870, rotationDeg: 0 });
  expect(second).toEqual({ ...first, id: second.id, x: first.x + 500 });
  expect(desk.set('Width', '0').problem).toMatch(/more than nothing/);
});

test('its handle turns it in steps of 15°', () => {
  const desk = place(deskWithRoom(), 'armchair');
  const [x, y] = centreOf(desk);
  const handle = turnHandle(desk.floor.items[0], desk.editor.viewport.getState().drawn.pxPerMm);
  expect(desk.drag([handle.x, handle.y], [x + 30, y + 900]).floor.items[0].rotationDeg).toBe(45);
});

test('a Pro item opens the paywall for a free user, also as a duplicate after a lapse', () => {
  const desk = place(deskWithRoom(), 'piano');
  expect([desk.floor.items.length, desk.offers.length]).toEqual([0, 1]);
  desk.editor.setState({ isPro: true });
  place(desk, 'piano').editor.setState({ isPro: false });
  desk.pick('Turn 90°').pick('Duplicate');
  expect(desk.floor.items).toMatchObject([{ rotationDeg: 90 }]);
  expect(desk.offers).toHaveLength(2);
});
