import { setCeilingHeight } from '@planner/plan/edits';
import { floorOf, loop, openingIn, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver, driverWithRoom, type Pair } from './driver';

const withDoor = () => driverWithRoom().use('door').tap([1000, -50]);

test('a door takes the usual size, opens into the room and hangs by the nearer corner', () => {
  expect(withDoor().floor.openings).toMatchObject([
    { type: 'door', offsetMm: 600, widthMm: 800, heightMm: 2040, sillMm: 0, hinge: 'start', swing: 'right' },
  ]);
});

test('it is placed from either inside corner, and a new width keeps its distance from the nearer one', () => {
  const driver = withDoor().set('From right', '120').set('Width', '762');
  expect([driver.shown('From left'), driver.shown('From right')]).toEqual(['3118 mm', '120 mm']);
});

test('the corner is the face of a partition, in the room that is chosen', () => {
  const driver = driverWithRoom().use('room').tap([4050, 500]).type('2').use('wall').tap([4050, 1000]).walls('Right 2');
  driver.use('door').tap([3990, 2000]).set('From top', '1500').open('From top').pick('In the right room');
  expect(driver.shown('From top')).toBe('450 mm');
});

test('hinge and swing flip, and a door becomes a doorway or a window', () => {
  const driver = withDoor().pick('Flip hinge').pick('Flip swing');
  expect(driver.floor.openings).toMatchObject([{ hinge: 'end', swing: 'left', offsetMm: 600 }]);
  expect(driver.pick('Doorway').floor.openings).toMatchObject([{ type: 'doorway', heightMm: 2040 }]);
  expect(driver.pick('Window').floor.openings).toMatchObject([{ type: 'window', heightMm: 1140, sillMm: 900 }]);
});

test.each([
  ['Width', '3950', /must fit within its wall/],
  ['From left', '1500', /would overlap a window/],
  ['Height', '2501', /above the ceiling at 2.50 m/],
  ['Sill', '500', /above the ceiling/],
  ['Height', '20', /at least 100 mm/],
])('%s %s is refused with its reason and changes nothing', (label, text, reason) => {
  const driver = withDoor().use('window').tap([2800, -50]).tap([1000, -50]);
  const { design } = driver.state;
  expect(driver.set(label, text).problem).toMatch(reason);
  expect(driver.state.design).toBe(design);
});

test('an opening cannot cross a junction, nor a new wall run into an opening', () => {
  const driver = withDoor().use('wall').drag([1000, 3020], [1000, -20]);
  expect(driver.notices).toEqual(['That wall would run into a door. Move the door first.']);
  driver.drag([2000, 3020], [2000, -20]).use('select').tap([1000, -50]).set('From left', '1600');
  expect(driver.problem).toBe('The door can be at most 1.15 m from that corner.');
});

test('a dragged opening stops against its neighbour', () => {
  const driver = withDoor().use('window').tap([2800, -50]).use('select').drag([1000, -50], [2000, -50]);
  expect(driver.floor.openings.map(({ offsetMm }) => offsetMm)).toEqual([1400, 2200]);
});

test('a new opening shrinks to suit a short wall and a low ceiling', () => {
  const driver = new EditorDriver(floorOf([wallBetween([0, 0], [750, 0])]), { design: { ceilingHeightMm: 2000 } });
  expect(driver.use('door').tap([300, 0]).floor.openings).toMatchObject([
    { offsetMm: 50, widthMm: 650, heightMm: 2000 },
  ]);
});

test('a stored plan whose openings break the rules can still be edited, and put right', () => {
  const walls = rectangle(4000, 3000);
  const openings = [openingIn(walls[0], 500, { heightMm: 2900 }), openingIn(walls[0], 1000)];
  const driver = new EditorDriver(floorOf(walls, { openings })).tapLength('4.00 m').type('4.5');
  driver.tap([700, -50]).pick('Flip swing').set('Height', '2700').set('From left', '100');
  expect([driver.problem, driver.notices, driver.saves.length]).toEqual([undefined, [], 4]);
});

test('deleting a wall takes its openings, says so, and one undo brings all back', () => {
  const driver = withDoor().use('select');
  const { floor } = driver;
  driver.tap([3000, -50]).press('Delete');
  expect([driver.floor.walls.length, driver.floor.openings]).toEqual([3, []]);
  expect(driver.notices).toEqual(['Deleted the wall and its door. Undo brings them back.']);
  driver.editor.undo();
  expect(driver.floor).toBe(floor);
});

test('the ceiling cannot be lowered through an opening', () => {
  const { design } = withDoor().state;
  expect(setCeilingHeight(design, 2000, 'metric')).toEqual({ refused: expect.stringContaining('door reaches 2.04 m') });
  expect(setCeilingHeight(design, 2040, 'metric')).toMatchObject({ ceilingHeightMm: 2040 });
});

test('a pair of doors has a swing to flip, but no hinge', () => {
  const driver = driverWithRoom().use('door').tap([2000, -50]).set('Width', '1400');
  expect(driver.form?.actions?.map(({ label }) => label)).toEqual(['Double', 'Flip swing']);
});

describe('a new opening is the widest that fits, wherever its stretch is tapped', () => {
  const widthsAt = (driver: EditorDriver, taps: Pair[]) =>
    taps.map((at) => {
      const [opening] = driver.tap(at).floor.openings;
      driver.editor.undo();
      return opening?.widthMm;
    });

  test('between two partitions, one on each side of the wall', () => {
    const partitions = [
      wallBetween([0, 1500], [4000, 1500], { body: 'centre' }),
      wallBetween([1000, 0], [1000, 1500], { body: 'centre' }),
      wallBetween([1800, 1500], [1800, 3000], { body: 'centre' }),
    ];
    const driver = new EditorDriver(floorOf([...rectangle(4000, 3000), ...partitions])).use('door');
    expect(
      widthsAt(driver, [
        [1100, 1480],
        [1400, 1480],
        [1700, 1520],
      ]),
    ).toEqual([700, 700, 700]);
  });

  test.each([
    [100, 623],
    [300, 463],
  ])('in the 750 mm side of a bay with %i mm walls', (thicknessMm, widthMm) => {
    const corners: Pair[] = [
      [0, 0],
      [4000, 0],
      [4000, 3000],
      [3200, 3000],
      [2750, 3600],
      [1250, 3600],
      [800, 3000],
      [0, 3000],
    ];
    const driver = new EditorDriver(floorOf(loop(corners, { thicknessMm }))).use('window');
    const widths = widthsAt(driver, [
      [3140, 3100],
      [2990, 3310],
      [2830, 3520],
    ]);
    expect(widths).toEqual([widthMm, widthMm, widthMm]);
    expect(driver.tap([2990, 3310]).set('Width', String(widthMm + 5)).problem).toBeDefined();
  });
});

test('a door that is made a window and back keeps its height, and so does a window', () => {
  const door = withDoor().set('Height', '1981').pick('Window').use('select').tap([1000, -50]).pick('Door');
  expect(door.floor.openings).toMatchObject([{ heightMm: 1981, sillMm: 0 }]);
  const window = driverWithRoom().use('window').tap([2000, -50]).set('Height', '600').set('Sill', '1450');
  expect(window.pick('Door').pick('Doorway').pick('Window').floor.openings).toMatchObject([
    { heightMm: 600, sillMm: 1450 },
  ]);
});
