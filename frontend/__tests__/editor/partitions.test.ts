import { pictureOf } from '@planner/plan/drawing';
import { nameRoom } from '@planner/plan/layout';
import { floorOf, lattice, rectangle } from '../../../plan/tests/floors';
import { problemWith } from '../../../plan/tests/measuring';
import { storeyIn } from '@/editor/state';
import { EditorDriver } from './driver';

function drawing(kind) {
  const driver = new EditorDriver(floorOf(rectangle(6000, 4000))).use('wall');
  driver.editor.setWallKind(kind);
  return driver;
}

function kitchenDiner() {
  const driver = drawing('divider').drag([2500, 60], [2520, 3800]).use('select');
  driver.editor.editFloor(nameRoom(driver.floor, { x: 1000, y: 2000 }, 'Kitchen'));
  driver.editor.editFloor(nameRoom(driver.floor, { x: 4000, y: 2000 }, 'Diner'));
  return driver;
}
const roomsOf = ({ layout, names }) => layout.spaces.map(({ areaMm2 }, i) => `${names[i]} ${areaMm2 / 1e6}`).sort();

describe('a divider', () => {
  test('splits a room into two named areas, and adds no wall', () => {
    const driver = kitchenDiner();
    expect([roomsOf(driver), driver.floor.walls.length]).toEqual([['Diner 14', 'Kitchen 10'], 4]);
    expect(pictureOf(storeyIn(driver.state))).toContainEqual(
      expect.objectContaining({ path: 'M2500 0L2500 4000', dashed: true }),
    );
  });

  test.each([
    ['From left', '2.2', ['Diner 20.8', 'Kitchen 8.8']],
    ['From right', '4', ['Diner 16', 'Kitchen 13.6']],
  ])('keeps a distance typed %s when its room is measured', (label, text, rooms) => {
    const driver = kitchenDiner().tap([2500, 3000]).set(label, text).press('Escape');
    expect(roomsOf(driver.tap([5000, -50]).set('Length', '7.4'))).toEqual(rooms);
    expect(problemWith(driver.floor)).toBeUndefined();
  });

  test('says so when the room gets too short for that distance', () => {
    const driver = kitchenDiner().tap([2500, 3000]).set('From right', '5').press('Escape');
    driver.tap([5000, -50]).set('Length', '4.5');
    expect(driver.state.notice?.messages).toEqual([
      expect.stringMatching(/divider's distance .* was 5.00 m and is now 3.50 m/),
    ]);
    expect(roomsOf(driver)).toEqual(['Diner 14', 'Kitchen 4']);
  });

  test('is a sketch again once it is dragged', () => {
    const driver = kitchenDiner().tap([2500, 3000]).set('From right', '4').press('Escape');
    expect(driver.floor.measurements).toHaveLength(1);
    expect(driver.drag([2000, 3000], [3500, 3100]).floor.measurements).toEqual([]);
  });

  test('is dragged, typed and deleted', () => {
    const driver = kitchenDiner().drag([2500, 3000], [3500, 3100]);
    expect(roomsOf(driver)).toEqual(['Diner 10', 'Kitchen 14']);
    expect(roomsOf(driver.tap([3520, 3000]).set('From right', '4'))).toEqual(['Diner 16', 'Kitchen 8']);
    expect(driver.set('From left', '7').problem).toMatch(/across a room/);
    expect(roomsOf(driver.press('Escape').tap([2000, 3000]).press('Delete'))).toEqual(['Diner 24']);
  });

  test('goes on dividing when its walls move', () => {
    const driver = kitchenDiner().tap([6050, 1000]).open('Length').pick('Move bottom end').type('5');
    expect([driver.problem, ...roomsOf(driver)]).toEqual([undefined, 'Diner 17.5', 'Kitchen 12.5']);
    driver.press('Escape').press('Escape').drag([4000, -50], [4000, -1050]);
    expect(roomsOf(driver)).toEqual(['Diner 21', 'Kitchen 15']);
    driver.tap([4000, -1050]).open('Length').pick('Move right end').type('7');
    expect([driver.problem, ...roomsOf(driver)]).toEqual([undefined, 'Diner 27', 'Kitchen 15']);
  });

  test('is no bar to a room against its room, or to a partition through it', () => {
    const driver = kitchenDiner().use('room').tap([6050, 500]).type('2');
    driver.use('wall').drag([0, 1000], [6000, 1000]);
    expect(driver.areas).toHaveLength(5);
    expect(driver.names.filter(Boolean).sort()).toEqual(['Diner', 'Kitchen']);
  });
});

describe('a low wall', () => {
  test('bounds rooms, takes a height under the ceiling, and holds no door', () => {
    const driver = drawing('low').drag([2000, 0], [2000, 4000]).use('select').tap([2000, 1000]);
    expect([driver.form.title, driver.shown('Height'), driver.areas.length]).toEqual(['Low wall', '1000 mm', 2]);
    expect(driver.set('Height', '2500').problem).toMatch(/lower than the 2500 mm ceiling/);
    expect(driver.set('Height', '1100').floor.walls[4].heightMm).toBe(1100);
    expect(driver.use('door').tap([2000, 1000]).notices).toEqual([expect.stringMatching(/low wall cannot hold/)]);
  });

  test('is drawn only until another tool is chosen', () => {
    const driver = drawing('low').tap([2000, -20]).type('1.5').use('wall').drag([4000, 0], [4000, 1500]);
    expect(driver.floor.walls.slice(4).map(({ heightMm }) => heightMm)).toEqual([1000, undefined]);
  });
});

test('a wall that would cross others past the limit is refused', () => {
  const driver = new EditorDriver(lattice(31)).use('wall');
  driver.drag([-900, 250], [15_000, 250]).drag([-900, 740], [15_000, 740]);
  expect([driver.floor.walls.length, driver.notices]).toEqual([63, [expect.stringMatching(/at most 1,000 times/)]]);
});
