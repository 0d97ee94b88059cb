// Faults that people met in other planners.
import { catalogItem } from '@planner/plan/catalogue';
import { newItem } from '@planner/plan/edits';
import { cross, distance, doorSwing, frameOf } from '@planner/plan/geometry';
import { looseEnds, nameRoom } from '@planner/plan/layout';
import { isRefusal } from '@planner/plan/model';
import { parseDesign } from '@planner/plan/schema';
import { placeItem } from '@/editor/commands';
import { finishPanel } from '@/editor/entry';
import { floorOf, openingIn, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver, driverWithRoom } from './driver';

test.each([
  ['clockwise', ['Right 4', 'Down 3', 'Left 4', 'Up 3']],
  ['anticlockwise', ['Down 3', 'Right 4', 'Up 3', 'Left 4']],
])('a room typed %s keeps its size when a wall is made thicker', (_, walls) => {
  const driver = new EditorDriver().tap([0, 0]).walls(...walls);
  expect([driver.areas, driver.lengthsMm]).toEqual([['12.0 m²'], [3000, 3000, 4000, 4000]]);
  driver.use('select').tap([1000, -50]).set('Thickness', '300');
  expect(driver.shown('Thickness')).toBe('300 mm');
  expect([driver.areas, driver.lengthsMm]).toEqual([['12.0 m²'], [3000, 3000, 4000, 4000]]);
});

test('a chimney breast takes only its own area, whether the run goes round it or it is added later', () => {
  const round = new EditorDriver().tap([0, 0]);
  round.walls('Right 1.35', 'Down 0.35', 'Right 1.4', 'Up 0.35', 'Right 1.45', 'Down 3.6', 'Left 4.2', 'Up 3.6');
  const later = new EditorDriver().tap([0, 0]).walls('Right 4.2', 'Down 3.6', 'Left 4.2', 'Up 3.6');
  later.tap([1350, -20]).walls('Down 0.35', 'Right 1.4', 'Up 0.35');
  for (const driver of [round, later]) {
    expect(driver.areas).toEqual(['14.6 m²']);
    expect(driver.lengthsMm).toEqual([350, 350, 1350, 1400, 1450, 3600, 3600, 4200]);
  }
});

test('a partition that ends mid-wall makes two rooms, and the outline is not a third', () => {
  const driver = driverWithRoom().drag([1500, -20], [1520, 3030]);
  expect(driver.layout.spaces.map(({ areaMm2 }) => areaMm2).sort()).toEqual([1450 * 3000, 2450 * 3000]);
});

test('a named room stays closed and named at a new length, one undo restores it, and a blank changes nothing', () => {
  const driver = driverWithRoom().use('select');
  driver.editor.editFloor(nameRoom(driver.floor, { x: 500, y: 500 }, 'Study'));
  const named = driver.floor;
  driver.tapLength('4.00 m').type('1.5');
  expect([driver.areas, driver.names]).toEqual([['4.5 m²'], ['Study']]);

  const resized = driver.state;
  driver.open('Length').press('7').press('Backspace').open('Thickness');
  finishPanel(driver.editor);
  expect(driver.state.design).toBe(resized.design);
  expect(driver.state.past).toBe(resized.past);
  driver.editor.undo();
  expect(driver.floor).toBe(named);
});

test('a typed length is not snapped to a corner that it ends near', () => {
  const driver = new EditorDriver(floorOf([wallBetween([5163, 0], [5163, 2000])])).use('wall');
  driver.tap([0, 0]).walls('Right 5103 mm');
  expect(driver.floor.walls[1]).toMatchObject({ x1: 0, x2: 5103 });
  expect(driver.form?.caution?.message).toBe('This wall stops 60 mm short of the wall ahead.');
});

test('opening a length in the other units writes nothing back, makes no undo step and saves nothing', () => {
  const driver = new EditorDriver(floorOf([wallBetween([0, 0], [3000, 0])]));
  driver.editor.setUnits('imperial');
  driver.tapLength(`9' 10"`).press('Enter');
  finishPanel(driver.editor);
  driver.editor.setUnits('metric');
  driver.editor.saveUnits();
  expect([driver.lengthsMm, driver.state.past, driver.saves]).toEqual([[3000], [], []]);
});

test('17 ft by 18 ft from a point off the grid has right angles, no gaps and 306 sq ft', () => {
  const driver = new EditorDriver(undefined, { units: 'imperial' });
  driver.editor.toggleSnapping();
  driver.tap([137, 291]).walls('Right 17', 'Down 18', 'Left 17', 'Up 18');
  const frames = driver.floor.walls.map(frameOf);
  expect(frames[0].from).toEqual({ x: 137, y: 291 });
  frames.forEach((frame, i) => {
    const next = frames[(i + 1) % 4];
    expect([distance(frame.to, next.from), cross(frame.along, next.along)]).toEqual([0, 1]);
  });
  expect([driver.areas, looseEnds(driver.layout)]).toEqual([['306 sq ft'], []]);
});

test('no tap, twitch or folded wall stores a wall under 100 mm', () => {
  const driver = new EditorDriver().tap([0, 0]).press('Escape').drag([0, 0], [40, 0]).press('Escape');
  driver.drag([0, 0], [1000, 0], [40, 0]).drag([0, 0], [1000, 0], [0, 0]);
  expect(driver.saves).toEqual([]);

  driver.drag([0, 0], [2000, 0]).use('select').drag([2000, 0], [0, 0]);
  expect(driver.notices.at(-1)).toMatch(/must be between 100 mm/);
  expect(driver.lengthsMm).toEqual([2000]);
  expect(isRefusal(parseDesign(JSON.parse(JSON.stringify(driver.saves.at(-1)))))).toBe(false);
});

describe.each([
  ['-300', /negative/],
  ['abc', /not a length/],
  ['1e9', /not a length/],
  ['99 mm', /between 100 mm and 50.00 m/],
  ['50001 mm', /between 100 mm and 50.00 m/],
])('%s', (text, reason) => {
  test.each([
    ['a new wall', (driver: EditorDriver) => driver.tap([4000, 0])],
    ['a new length', (driver: EditorDriver) => driver.use('select').tapLength('4.00 m')],
  ])('is refused in place as %s, and the plan and its history stay', (_, open) => {
    const driver = open(driverWithRoom());
    const { design, past } = driver.state;
    driver.type(text);
    expect(driver.problem).toMatch(reason);
    expect(driver.state.entry).toMatchObject({ fieldKey: 'length', texts: { length: text } });
    expect(driver.state.design).toBe(design);
    expect(driver.state.past).toBe(past);
  });
});

test('a decimal comma is a decimal point', () => {
  expect(new EditorDriver().tap([0, 0]).walls('Right 3,6').lengthsMm).toEqual([3600]);
});

test('a door on a wall drawn right to left keeps its corner and its swing as the wall is dragged and joined', () => {
  const walls = rectangle(4000, 3000);
  const driver = new EditorDriver(
    floorOf(walls, { openings: [openingIn(walls[2], 200, { hinge: 'end', swing: 'right' })] }),
  );
  const hung = () => doorSwing(driver.layout.frames.get(walls[2].id)!, driver.floor.openings[0]);
  const before = hung();
  driver.drag([1000, 3050], [1000, 3550]).use('wall').drag([2000, -20], [2000, 3520]);
  expect(driver.areas).toHaveLength(2);
  expect(hung()).toEqual({ ...before, hinge: { x: 3000, y: 3500 } });
  expect(driver.use('select').tap([3400, 3550]).shown('From right')).toBe('200 mm');
});

test('a door dragged past the end of its wall stops 50 from it, and the wall cannot then shrink under it', () => {
  const wall = wallBetween([0, 0], [2000, 0]);
  const driver = new EditorDriver(floorOf([wall], { openings: [openingIn(wall, 300, { widthMm: 900 })] }));
  driver.drag([750, 0], [3500, 200]);
  expect(driver.floor.openings[0].offsetMm).toBe(1050);
  driver.tapLength('2.00 m').type('950 mm');
  expect(driver.problem).toMatch(/no room for the 900 mm door/);
  expect(driver.lengthsMm).toEqual([2000]);
});

test('a sofa stays put when its room is widened, and can then be dragged into the new space', () => {
  const driver = driverWithRoom();
  placeItem(driver.editor, newItem(catalogItem('sofa-2')!, { x: 0, y: 0 }));
  const [sofa] = driver.floor.items;
  driver.press('Escape').tapLength('4.00 m').type('7');
  expect(driver.floor.items).toEqual([sofa]);
  driver.drag([sofa.x, sofa.y], [5500, 1500]);
  expect(driver.floor.items[0]).toMatchObject({ x: 5500, y: 1500 });
});
