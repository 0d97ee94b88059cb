// Faults that people met in other planners.
import { catalogItem } from '@planner/plan/catalogue';
import { cross, distance, doorSwing, frameOf } from '@planner/plan/geometry';
import { looseEnds, nameRoom } from '@planner/plan/layout';
import { isRefusal } from '@planner/plan/model';
import { parseDesign } from '@planner/plan/schema';
import { placeItem } from '@/editor/commands';
import { closePanel } from '@/editor/entry';
import { editFloor, saveUnits, undo } from '@/editor/store';
import { floorOf, openingIn, rectangle, wallBetween } from '../../../plan/tests/floors';
import { Desk, deskWithRoom } from './desk';

test.each([
  ['clockwise', ['Right 4', 'Down 3', 'Left 4', 'Up 3']],
  ['anticlockwise', ['Down 3', 'Right 4', 'Up 3', 'Left 4']],
])('a room typed %s keeps its size when a wall is made thicker', (_, walls) => {
  const desk = new Desk().tap([0, 0]).walls(...walls);
  expect([desk.areas, desk.lengthsMm]).toEqual([['12.0 m²'], [3000, 3000, 4000, 4000]]);
  desk.use('select').tap([1000, -50]).set('Thickness', '300');
  expect(desk.shown('Thickness')).toBe('300 mm');
  expect([desk.areas, desk.lengthsMm]).toEqual([['12.0 m²'], [3000, 3000, 4000, 4000]]);
});

test('a chimney breast takes only its own area, whether the run goes round it or it is added later', () => {
  const round = new Desk().tap([0, 0]);
  round.walls('Right 1.35', 'Down 0.35', 'Right 1.4', 'Up 0.35', 'Right 1.45', 'Down 3.6', 'Left 4.2', 'Up 3.6');
  const later = new Desk().tap([0, 0]).walls('Right 4.2', 'Down 3.6', 'Left 4.2', 'Up 3.6');
  later.tap([1350, -20]).walls('Down 0.35', 'Right 1.4', 'Up 0.35');
  for (const desk of [round, later]) {
    expect(desk.areas).toEqual(['14.6 m²']);
    expect(desk.lengthsMm).toEqual([350, 350, 1350, 1400, 1450, 3600, 3600, 4200]);
  }
});

test('a partition that ends mid-wall makes two rooms, and the outline is not a third', () => {
  const desk = deskWithRoom().drag([1500, -20], [1520, 3030]);
  expect(desk.layout.spaces.map(({ areaMm2 }) => areaMm2).sort()).toEqual([1450 * 3000, 2450 * 3000]);
});

test('a named room stays closed and named at a new length, one undo restores it, and a blank changes nothing', () => {
  const desk = deskWithRoom().use('select');
  editFloor(desk.editor, nameRoom(desk.floor, { x: 500, y: 500 }, 'Study'));
  const named = desk.floor;
  desk.tapLength('4.00 m').type('1.5');
  expect([desk.areas, desk.names]).toEqual([['4.5 m²'], ['Study']]);

  const resized = desk.state;
  desk.open('Length').press('7').press('Backspace').open('Thickness');
  closePanel(desk.editor);
  expect(desk.state.design).toBe(resized.design);
  expect(desk.state.past).toBe(resized.past);
  undo(desk.editor);
  expect(desk.floor).toBe(named);
});

test('a typed length is not snapped to a corner that it ends near', () => {
  const desk = new Desk(floorOf([wallBetween([5163, 0], [5163, 2000])])).use('wall');
  desk.tap([0, 0]).walls('Right 5103 mm');
  expect(desk.floor.walls[1]).toMatchObject({ x1: 0, x2: 5103 });
  expect(desk.form?.caution?.message).toBe('This wall stops 60 mm short of the wall ahead.');
});

test('opening a length in the other units writes nothing back, makes no undo step and saves nothing', () => {
  const desk = new Desk(floorOf([wallBetween([0, 0], [3000, 0])]));
  desk.editor.setState({ units: 'imperial' });
  desk.tapLength(`9' 10"`).press('Enter');
  closePanel(desk.editor);
  desk.editor.setState({ units: 'metric' });
  saveUnits(desk.editor);
  expect([desk.lengthsMm, desk.state.past, desk.saves]).toEqual([[3000], [], []]);
});

test('17 ft by 18 ft from a point off the grid has right angles, no gaps and 306 sq ft', () => {
  const desk = new Desk(undefined, { units: 'imperial' });
  desk.editor.setState({ guided: false });
  desk.tap([137, 291]).walls('Right 17', 'Down 18', 'Left 17', 'Up 18');
  const frames = desk.floor.walls.map(frameOf);
  expect(frames[0].from).toEqual({ x: 137, y: 291 });
  frames.forEach((frame, i) => {
    const next = frames[(i + 1) % 4];
    expect([distance(frame.to, next.from), cross(frame.along, next.along)]).toEqual([0, 1]);
  });
  expect([desk.areas, looseEnds(desk.layout)]).toEqual([['306 sq ft'], []]);
});

test('no tap, twitch or folded wall stores a wall under 100 mm', () => {
  const desk = new Desk().tap([0, 0]).press('Escape').drag([0, 0], [40, 0]).press('Escape');
  desk.drag([0, 0], [1000, 0], [40, 0]).drag([0, 0], [1000, 0], [0, 0]);
  expect(desk.saves).toEqual([]);

  desk.drag([0, 0], [2000, 0]).use('select').drag([2000, 0], [0, 0]);
  expect(desk.notices.at(-1)).toMatch(/must be between 100 mm/);
  expect(desk.lengthsMm).toEqual([2000]);
  expect(isRefusal(parseDesign(JSON.parse(JSON.stringify(desk.saves.at(-1)))))).toBe(false);
});

describe.each([
  ['-300', /negative/],
  ['abc', /not a length/],
  ['1e9', /not a length/],
  ['99 mm', /between 100 mm and 50.00 m/],
  ['50001 mm', /between 100 mm and 50.00 m/],
])('%s', (text, reason) => {
  test.each([
    ['a new wall', (desk: Desk) => desk.tap([4000, 0])],
    ['a new length', (desk: Desk) => desk.use('select').tapLength('4.00 m')],
  ])('is refused in place as %s, and the plan and its history stay', (_, open) => {
    const desk = open(deskWithRoom());
    const { design, past } = desk.state;
    desk.type(text);
    expect(desk.problem).toMatch(reason);
    expect(desk.state.entry).toMatchObject({ fieldKey: 'length', texts: { length: text } });
    expect(desk.state.design).toBe(design);
    expect(desk.state.past).toBe(past);
  });
});

test('a decimal comma is a decimal point', () => {
  expect(new Desk().tap([0, 0]).walls('Right 3,6').lengthsMm).toEqual([3600]);
});

test('a door on a wall drawn right to left keeps its corner and its swing as the wall is dragged and joined', () => {
  const walls = rectangle(4000, 3000);
  const desk = new Desk(floorOf(walls, { openings: [openingIn(walls[2], 200, { hinge: 'end', swing: 'right' })] }));
  const hung = () => doorSwing(desk.layout.frames.get(walls[2].id)!, desk.floor.openings[0]);
  const before = hung();
  desk.drag([1000, 3050], [1000, 3550]).use('wall').drag([2000, -20], [2000, 3520]);
  expect(desk.areas).toHaveLength(2);
  expect(hung()).toEqual({ ...before, hinge: { x: 3000, y: 3500 } });
  expect(desk.use('select').tap([3400, 3550]).shown('From right')).toBe('200 mm');
});

test('a door dragged past the end of its wall stops 50 from it, and the wall cannot then shrink under it', () => {
  const wall = wallBetween([0, 0], [2000, 0]);
  const desk = new Desk(floorOf([wall], { openings: [openingIn(wall, 300, { widthMm: 900 })] }));
  desk.drag([750, 0], [3500, 200]);
  expect(desk.floor.openings[0].offsetMm).toBe(1050);
  desk.tapLength('2.00 m').type('950 mm');
  expect(desk.problem).toMatch(/must fit within its wall/);
  expect(desk.lengthsMm).toEqual([2000]);
});

test('a sofa stays put when its room is widened, and can then be dragged into the new space', () => {
  const desk = deskWithRoom();
  placeItem(desk.editor, catalogItem('sofa-2')!);
  const [sofa] = desk.floor.items;
  desk.press('Escape').tapLength('4.00 m').type('7');
  expect(desk.floor.items).toEqual([sofa]);
  desk.drag([sofa.x, sofa.y], [5500, 1500]);
  expect(desk.floor.items[0]).toMatchObject({ x: 5500, y: 1500 });
});
