import { catalogItem } from '@planner/plan/catalogue';
import { newItem } from '@planner/plan/edits';
import { advance, directionAt } from '@planner/plan/geometry';
import { nameRoom, roomOf, spaceAt } from '@planner/plan/layout';
import { sampleFloor } from '@planner/plan/sample';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import { placeItem } from '@/editor/commands';
import { turnHandle } from '@/editor/forms/itemForm';
import { moveView } from '@/editor/viewport';
import { EditorDriver, driverWithRoom, type Pair } from './driver';

function place(driver: EditorDriver, catalogId: string): EditorDriver {
  placeItem(driver.editor, newItem(catalogItem(catalogId)!, { x: 0, y: 0 }));
  return driver;
}
const centreOf = (driver: EditorDriver): Pair => [driver.floor.items[0].x, driver.floor.items[0].y];

test('a new item is selected, in the room, and clear of the others', () => {
  const driver = place(place(driverWithRoom(), 'armchair'), 'armchair');
  expect(driver.form).toMatchObject({ title: 'Armchair', caution: undefined });
  expect(driver.floor.items).toHaveLength(2);
});

test('a bath, a WC and a basin all fit a small room, each with its back to a wall', () => {
  const driver = new EditorDriver().tap([0, 0]).walls('Right 2.03', 'Down 1.78', 'Left 2.05', 'Up 1.79');
  for (const id of ['bath', 'wc', 'basin']) expect(place(driver, id).form?.caution).toBeUndefined();
  for (const item of driver.floor.items) {
    const behind = advance(item, directionAt(item.rotationDeg - 90), item.depthMm / 2 + 20);
    expect(spaceAt(driver.layout, behind)).toBeUndefined();
  }
});

describe('in a flat of several rooms', () => {
  const flat = () => new EditorDriver({ ...sampleFloor(), items: [] });
  const roomOfNewest = ({ layout, floor }: EditorDriver) => roomOf(layout, spaceAt(layout, floor.items.at(-1)!)!)?.name;

  test('with all of it in view, a new item goes to the room that suits it', () => {
    const driver = flat();
    const rooms = ['armchair', 'bed-double', 'wc', 'desk', 'fridge'].map((id) => roomOfNewest(place(driver, id)));
    expect(rooms).toEqual(['Living room', 'Bedroom', 'Bathroom', 'Study', 'Living room']);
  });

  test('a second bed goes to the next bedroom', () => {
    const driver = new EditorDriver(nameRoom(flat().floor, { x: 6000, y: 8000 }, 'Bedroom 2'));
    expect(['bed-double', 'bed-single'].map((id) => roomOfNewest(place(driver, id)))).toEqual(['Bedroom', 'Bedroom 2']);
  });

  test('zoomed in, it goes to the room in view', () => {
    const driver = flat();
    moveView(driver.editor.viewport, driver.pixel([6000, 8000]), { x: 1000, y: 1000 }, 6);
    expect(roomOfNewest(place(driver, 'armchair'))).toBe('Study');
  });

  test('from far out, the view closes in on its room', () => {
    const driver = place(flat(), 'armchair');
    expect(driver.form?.isCloseUp).toBe(false);
    moveView(driver.editor.viewport, { x: 0, y: 0 }, { x: 0, y: 0 }, 0.2);
    expect(driver.form).toMatchObject({ isCloseUp: true, extent: { minX: 0, maxX: 7400 } });
  });
});

test('a dragged item snaps flush into a corner and shows its gaps', () => {
  const driver = place(driverWithRoom(), 'sofa-2');
  driver.drag(centreOf(driver), [890, 380]);
  expect(centreOf(driver)).toEqual([800, 450]);
  expect(driver.form?.overlay.measures?.map(({ lengthMm }) => lengthMm)).toEqual([2400, 2100]);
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
  const driver = place(driverWithRoom(), 'sofa-2');
  driver.drag(centreOf(driver), corner).set('Width', '2250').set('Depth', '950');
  expect([centreOf(driver), driver.form?.caution]).toEqual([centre, undefined]);
});

test('a quarter turn leaves an item in its corner', () => {
  const driver = place(driverWithRoom(), 'sofa-2');
  driver.drag(centreOf(driver), [890, 380]).pick('Turn 90°');
  expect([centreOf(driver), driver.form?.caution]).toEqual([[450, 800], undefined]);
});

test('an item that is too large for the room in view goes to the nearest one that holds it', () => {
  const driver = new EditorDriver(floorOf([...rectangle(4000, 3000), ...rectangle(800, 1200, {}, [12_100, 12_000])]));
  expect(centreOf(place(driver, 'sofa-2'))[0]).toBeLessThan(4000);
  expect(driver.form?.caution).toBeUndefined();
});

test('it is sized, turned and duplicated from its panel', () => {
  const driver = place(driverWithRoom(), 'kitchen-unit').set('Width', '50 cm').set('Depth', '580').set('Height', '870');
  driver.set('Rotation', '-90').pick('Turn 90°').pick('Duplicate');
  const [first, second] = driver.floor.items;
  expect(first).toMatchObject({ widthMm: 500, depthMm: 580, heightMm: 870, rotationDeg: 0 });
  expect(second).toEqual({ ...first, id: second.id, x: first.x + 500 });
  expect(driver.set('Width', '0').problem).toMatch(/more than nothing/);
});

test('its handle turns it in steps of 15°', () => {
  const driver = place(driverWithRoom(), 'armchair');
  const [x, y] = centreOf(driver);
  const handle = turnHandle(driver.floor.items[0], driver.editor.viewport.getState().drawn.pxPerMm);
  expect(driver.drag([handle.x, handle.y], [x + 30, y + 900]).floor.items[0].rotationDeg).toBe(45);
});

test('a Pro item opens the paywall for a free user, also as a duplicate after a lapse', () => {
  const driver = place(driverWithRoom(), 'piano');
  expect([driver.floor.items.length, driver.offers.length]).toEqual([0, 1]);
  driver.editor.setPro(true);
  place(driver, 'piano').editor.setPro(false);
  driver.pick('Turn 90°').pick('Duplicate');
  expect(driver.floor.items).toMatchObject([{ rotationDeg: 90 }]);
  expect(driver.offers).toHaveLength(2);
});
