import { floorOf, rectangle } from '../../../plan/tests/floors';
import { facesOf } from '@planner/plan/layout';
import { contentsOf, placesOf } from '@/editor/contents';
import { EditorDriver, driverWithRoom } from './driver';

/** Each room's different inside lengths, such as `3000 4000`. */
const sizes = ({ layout }: EditorDriver) =>
  layout.spaces
    .map((space) => facesOf(layout).flatMap((face) => (face.space === space ? [face.lengthMm] : [])))
    .map((lengths) => [...new Set(lengths)].sort((a, b) => a - b).join(' '))
    .sort();

/** A hall, a bedroom at its top left, and a bathroom in the corner between them. */
function flat() {
  const driver = new EditorDriver(floorOf(rectangle(1150, 4300))).use('room');
  driver.tap([-50, 600]).set('Along', '3.15').type('3.4');
  return driver.tap([-700, 3200]).set('Along', '2.1').type('1.7').use('select');
}

describe('a room that is typed all the way round, beside another', () => {
  test.each([
    [['Right 2.5', 'Down 4', 'Left 2.5', 'Up 4'], '2500 4000'],
    [['Down 4', 'Right 2.5', 'Up 4', 'Left 2.5'], '2500 4000'],
    [['Down 2', 'Right 2.5', 'Up 2', 'Left 2.5'], '2000 2500'],
  ])('has its size, and shares one wall: %s', (walls, size) => {
    const driver = driverWithRoom()
      .tap([4000, 0])
      .walls(...walls);
    expect(sizes(driver)).toEqual([size, '3000 4000']);
    expect(driver.form).toBeUndefined();
    expect(driver.use('select').tap([4050, 500]).press('Delete').areas.length).toBeLessThan(2);
  });

  test('shows what was typed, and turns toward the new room, before it is closed', () => {
    const driver = driverWithRoom().tap([4000, 0]).walls('Down 4').type('2.5');
    expect(driver.lengthsMm).toContain(2500);
    expect(driver.state.pen?.run.at).toEqual({ x: 6600, y: 4000 });
  });

  test('closes square, on the wall ahead', () => {
    const driver = driverWithRoom().tap([4000, 0]).walls('Right 2.5', 'Down 4', 'Left 2.5').pick('Close 4.00 m');
    expect(sizes(driver)).toEqual(['2500 4000', '3000 4000']);
  });

  test('keeps its lengths when it is out of square', () => {
    const driver = driverWithRoom().tap([4000, 0]).walls('Right 2.5', 'Down 4', 'Left 2.45', 'Up 4');
    expect(sizes(driver)).toEqual(['2450 2500 4000', '3000 4000']);
  });
});

describe('a length that is typed along a wall is the distance to', () => {
  const fromCorner = (...walls: string[]) =>
    driverWithRoom()
      .tap([0, 0])
      .walls(...walls);

  test('the near face of a partition', () => {
    expect(sizes(fromCorner('Right 1.2').pick('Close 3.00 m'))).toEqual(['1200 3000', '2700 3000']);
    expect(sizes(fromCorner('Down 1.2', 'Right 4'))).toEqual(['1200 4000', '1700 4000']);
  });

  test('a nib, or a chimney breast', () => {
    expect(sizes(fromCorner('Right 1.2', 'Down 0.6'))).toEqual(['600 1200 2700 3000 4000']);
    expect(sizes(fromCorner('Right 1.2', 'Down 0.35', 'Right 1.3', 'Up 0.35'))).toEqual([
      '350 1200 1300 1500 3000 4000',
    ]);
  });

  test('a place that undo takes back, with the walls left standing', () => {
    const driver = fromCorner('Right 2.1');
    driver.editor.undo();
    expect(sizes(driver.walls('Right 1.2', 'Down 3'))).toEqual(['1200 3000', '2700 3000']);
  });
});

test('a wall that is dragged over another is refused', () => {
  expect(driverWithRoom().drag([0, 0], [2000, 0]).notices).toEqual(['There is a wall there already.']);
});

test.each([
  ['3.40 m', '3.04', ['1150 4300', '1700 2100', '3040 3150']],
  ['2.10 m', '2.4', ['1150 4300', '1700 2400', '3150 3400']],
  ['1.70 m', '1.9', ['1150 4300', '1900 2100', '3150 3400']],
])('correcting %s leaves the other rooms as they were measured', (label, typed, expected) => {
  expect(sizes(flat().tapLength(label).type(typed))).toEqual(expected);
});

describe('correcting a room between two others', () => {
  const corrected = (typed: string) =>
    flat()
      .use('room')
      .tap([1200, 600])
      .set('Along', '4.3')
      .type('2.9')
      .use('select')
      .tap([2500, -20])
      .set('Length', '2.9')
      .press('Escape')
      .tapLength('1.15 m')
      .pick('Move right end')
      .type(typed);

  test.each(['1.25', '4'])('to %s m moves its measured neighbour along whole', (typed) => {
    const driver = corrected(typed);
    expect(sizes(driver)).toEqual(expect.arrayContaining(['1700 2100', '2900 4300', '3150 3400']));
    expect([driver.shown('Length'), driver.notice]).toEqual([`${Number(typed).toFixed(2)} m`, undefined]);
  });
});

test.each(['2.9', '3', '3.05', '3.1', '3.6'])('a room can be made %s m deep beside one of 3 m', (depth) => {
  const driver = driverWithRoom().use('room').tap([4050, 600]).set('Along', '2').type('2.5').use('select');
  driver.tapLength('2.00 m').pick('Move bottom end').type(depth);
  expect([driver.problem, ...sizes(driver)]).toEqual([undefined, `2500 ${Number(depth) * 1000}`, '3000 4000']);
});

test('all outside walls include the outside part of a wall that is partly shared', () => {
  const driver = driverWithRoom().use('room').tap([4050, 600]).set('Along', '2').type('2.5').use('select');
  driver.tap([1000, -50]).open('Thickness').pick('All outside walls').type('300');
  expect(sizes(driver)).toEqual(['2000 2500', '3000 4000']);
  expect(driver.floor.walls.filter(({ thicknessMm }) => thicknessMm !== 300)).toMatchObject([
    { x1: 4000, y1: 0, y2: 2000 },
  ]);
});

test('a room that fits only from the other corner says so, and is added from there', () => {
  const driver = flat().use('room').tap([-2250, 4700]).set('Along', '2.5').type('2');
  expect(driver.problem).toBe('Another wall is in the way of a room that size. It fits from the top corner.');
  expect(driver.pick('From top corner').problem).toBeUndefined();
  expect(sizes(driver.press('Enter'))).toContain('2000 2500');
});

test('a wall that lies wholly between two rooms can be knocked through too', () => {
  const driver = driverWithRoom().tap([0, 0]).walls('Right 1.2', 'Down 3').use('select');
  expect(driver.tap([1210, 700]).pick('Knock through to the 8.1 m² room').areas).toEqual(['12.0 m²']);
});

test('a run that has gone well past its start is closed, and said to be out of square', () => {
  const driver = new EditorDriver().tap([0, 0]).walls('Right 4.35', 'Down 3.26', 'Left 4.35', 'Up 3.62');
  expect(driver.state.notice?.messages).toEqual([expect.stringMatching(/360 mm out of square/)]);
});

describe('knocking through a wall that runs on past the room behind it', () => {
  test('leaves its outside part standing', () => {
    const driver = flat().tap([-1500, 3170]).pick('Knock through to the 3.6 m² room');
    expect(driver.areas).toEqual(['14.5 m²', '4.9 m²']);
  });

  test('takes the door between those rooms, and leaves the next room and its door', () => {
    const driver = flat().use('door').tap([-50, 1500]).tap([-50, 3800]).use('select');
    const [, kept] = driver.floor.openings;
    driver.tap([-20, 400]).pick('Knock through to the 10.7 m² room');
    expect(driver.areas).toEqual(['16.0 m²', '3.6 m²']);
    expect(driver.floor.openings).toMatchObject([{ id: kept.id, offsetMm: kept.offsetMm }]);
    expect(driver.notices).toEqual(['Deleted the wall and its door. Undo brings them back.']);
  });
});

test('each side of a bay takes its mode and Add, and no arrow', () => {
  const driver = new EditorDriver().tap([0, 0]).walls('Right 4.2', 'Down 3.6', 'Left 1.2');
  const baySide = () => driver.press('.').press('4').pick('Bay').type('0.3');
  baySide().type('1');
  baySide().type('1.2', '3.6');
  expect(sizes(driver)).toEqual(['500 1000 1200 3600 4200']);
});

test('the list selects a wall or a window of a room without the canvas', () => {
  const driver = new EditorDriver(floorOf(rectangle(4000, 3000))).use('window').tap([2000, -50]).use('select');
  const [room, ...others] = placesOf(driver.editor);
  const select = (label: string) =>
    contentsOf(driver.editor, room.space)
      .find((one) => one.label === label)!
      .select();
  expect([room.label, others]).toEqual(['Room, 12.0 m²', []]);
  select('Window at the top, 1200 mm wide');
  expect(driver.shown('From left')).toBe('1400 mm');
  select('Wall at the left, 3.00 m');
  expect(driver.set('Length', '3.5').areas).toEqual(['14.0 m²']);
});

test('a room beside one that is out of square carries its sides on, so that a hall along both has one straight wall', () => {
  const driver = new EditorDriver().use('wall').tap([0, 0]).type('3.62', '3.9', '3.65', '3.88').use('room');
  driver.tap([1800, -60]).type('3.41');
  driver.tap([3690, 3500]).set('Along', '7.43').type('1.85');
  expect(facesOf(driver.layout).filter(({ space }) => space)).toHaveLength(12);
  expect(driver.firmLabels.filter((text) => /3.62|3.41|7.43/.test(text))).toHaveLength(6);
});

test.each([
  ['just inside it', 90],
  ['on it', -50],
  ['a fingertip outside it', -280],
])('with Room, a tap builds on an outside wall from %s', (_, y) => {
  const driver = driverWithRoom().use('room').tap([1000, y]).type('2');
  expect(driver.areas).toEqual(['12.0 m²', '8.0 m²']);
});

test('with Room, a tap beside a wall between two rooms names the room', () => {
  const driver = driverWithRoom().use('room').tap([1000, -50]).type('2').tap([2000, 60]);
  expect(driver.state.sheet?.kind).toBe('roomName');
});
