import { nameRoom } from '@planner/plan/layout';
import type { Floor, Units } from '@planner/plan/model';
import { addTerm, finishPanel, finishWithUnit, typeText } from '@/editor/entry';
import { visibleLabels } from '@/editor/labels';
import { floorOf, LIVING_ROOM, loop, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver } from './driver';

/** A Lounge of 3,950 by 3,000 and a Kitchen of 2,950 on its right, with nothing measured. */
function sketch(units: Units = 'metric') {
  const floor = floorOf([...rectangle(7000, 3000), wallBetween([4000, 0], [4000, 3000])]);
  const named = nameRoom(nameRoom(floor, { x: 2000, y: 1500 }, 'Lounge') as Floor, { x: 5500, y: 1500 }, 'Kitchen');
  return new EditorDriver(named as Floor, { units });
}
const measuringLounge = (units?: Units) => sketch(units).tap([1000, 900]).pick('Measure');
const between = (driver: EditorDriver) => (driver.editor.select({ kind: 'span', from: [] }), driver);
const litWall = ({ form }: EditorDriver) => form?.fields[0].label;

describe('measuring a room', () => {
  test('takes its walls clockwise from the top, with one key each besides the digits, and offers the next room', () => {
    const driver = measuringLounge().type('4.2', '3.4', '4.2');
    expect([driver.form?.title, litWall(driver)]).toEqual(['Measure Lounge', 'Wall 4 of 4']);
    expect(driver.type('3.4').form?.primary?.label).toBe('Measure Kitchen');
    driver.press('Enter').type('2.7', '3.4', '2.7', '3.4');
    expect([driver.form, driver.areas]).toEqual([undefined, ['14.3 m²', '9.2 m²']]);
    expect(driver.firmLabels).toEqual(['2.70 m', '2.70 m', ...Array(4).fill('3.40 m'), '4.20 m', '4.20 m']);
  });

  test.each([0, 1, 2, 3])('comes to a free-standing wall last, whichever wall was drawn first (%i)', (first) => {
    const sides = rectangle(5000, 4000);
    const walls = [
      ...sides.slice(first),
      ...sides.slice(0, first),
      wallBetween([3000, 1000], [3000, 2500], { body: 'centre' }),
    ];
    const driver = new EditorDriver(floorOf(walls)).tap([1000, 900]).pick('Measure');
    const lit = ['5.02', '4.01', '4.99', '3.98', '1.5'].map((text) => {
      const { lengthMm } = driver.form.face;
      driver.type(text);
      return Math.round(lengthMm / 500) / 2;
    });
    expect(lit).toEqual([5, 4, 5, 4, 1.5]);
  });

  test('goes straight on into the next room with a laser meter, which only sends readings', () => {
    const driver = measuringLounge().type('4.200 m', '3.400 m', '4.200 m', '3.400 m', '2.700 m');
    expect([driver.form?.title, litWall(driver), driver.problem]).toEqual([
      'Measure Kitchen',
      'Wall 2 of 4',
      undefined,
    ]);
  });

  test('leaves a wall that is skipped as a sketch, and keeps one that happens to be right', () => {
    const driver = measuringLounge().pick('Skip').type('3').press('Enter').pick('Skip');
    expect([driver.firmLabels, driver.saves.length]).toEqual([['3.00 m'], 1]);
  });

  test('does not offer again a room whose walls were all skipped', () => {
    const driver = measuringLounge();
    for (let press = 0; press < 9; press++) driver.press('Enter');
    expect([driver.form, driver.saves]).toEqual([undefined, []]);
  });

  test('goes back a wall with undo, also from the offer, and goes to a wall that is tapped', () => {
    const driver = measuringLounge().type('4.2', '3.4', '4.2', '34');
    driver.editor.undo();
    expect([litWall(driver), driver.state.entry.fieldKey]).toEqual(['Wall 4 of 4', 'length']);
    expect(litWall(driver.tap([2000, 50]))).toBe('Wall 1 of 4');
  });

  test('stays on a wall whose value is refused, and changes nothing', () => {
    const driver = measuringLounge().type('420');
    expect([litWall(driver), driver.saves]).toEqual(['Wall 1 of 4', []]);
    expect(driver.problem).toMatch(/50.00 m/);
  });

  test('follows a chimney breast and a bay', () => {
    const rough = LIVING_ROOM.map(([x, y]) => [Math.round(x * 0.9), Math.round(y * 1.1)] as const);
    const notes = ['1.35', '0.35', '1.4', '0.35', '1.45', '3.6', '1.2', '0.5', '1.2', '0.5', '1.2', '3.6'];
    const driver = new EditorDriver(floorOf(loop(rough))).tap([2000, 2000]).pick('Measure');
    driver.type(...notes);
    expect(driver.floor.measurements?.map((each) => 'mm' in each && each.mm / 1000)).toEqual(notes.map(Number));
  });
});

describe('a typed length', () => {
  test('is firm and the others light, until it is released', () => {
    const driver = sketch().tapLength('3.95 m').type('4.1');
    expect(driver.firmLabels).toEqual(['4.10 m']);
    expect([driver.release('Length').firmLabels, driver.shown('Length')]).toEqual([[], '4.10 m']);
  });

  test('can be a sum, whose parts all take the unit key', () => {
    const driver = sketch().tapLength('3.95 m');
    typeText(driver.editor, '3000');
    addTerm(driver.editor);
    addTerm(driver.editor);
    typeText(driver.editor, '1250');
    finishWithUnit(driver.editor, ' mm');
    expect([driver.problem, driver.firmLabels]).toEqual([undefined, ['4.25 m']]);
  });

  test('keeps the panel on its own face of a shared wall', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 4', 'Down 3.8', 'Left 4', 'Up 3.8').use('room');
    driver.tap([-50, 600]).type('2.7').use('select').tap([-120, 1900]);
    for (const typed of ['3.5', '3.45']) {
      driver.set('Length', typed);
      expect(driver.form?.face?.space?.areaMm2).toBeCloseTo(2700 * 1000 * Number(typed), -4);
    }
    expect(driver.areas).toEqual(['15.2 m²', '9.3 m²']);
  });
});

describe('when measurements cannot all hold', () => {
  const misread = (units?: Units) => measuringLounge(units).type('4.2 m', '3.4 m', '4.5 m');

  test('the one that gave way is named, and undo brings it back', () => {
    const driver = misread();
    expect(driver.notice).toBe('The top wall of Lounge was 4.20 m and is now 4.50 m.');
    driver.editor.undo();
    expect([driver.notice, driver.firmLabels]).toEqual([undefined, ['3.40 m', '4.20 m']]);
  });

  test('it stays up through the next wall, though undo would no longer take it back', () => {
    expect(misread().type('3.4').state.notice).toMatchObject({
      messages: [expect.stringContaining('4.20 m')],
      isOfLastEdit: false,
    });
  });

  test.each([
    ['Done', (driver: EditorDriver) => finishPanel(driver.editor)],
    ['a tap elsewhere', (driver: EditorDriver) => driver.tap([5500, 2000])],
    ['another tool', (driver: EditorDriver) => driver.use('door')],
  ])('it is named also when the value is left by %s', (_, leave) => {
    const driver = sketch().tap([2000, 20]).set('Length', '4').tap([2000, 2980]).open('Length').press('5');
    leave(driver);
    expect(driver.notice).toBe('The top wall of Lounge was 4.00 m and is now 5.00 m.');
  });

  test('Keep both holds them in a room that is out of square, in the same undo step', () => {
    const driver = misread();
    driver.editor.keepBoth();
    expect([driver.firmLabels, driver.state.past.length]).toEqual([['3.40 m', '4.20 m', '4.50 m'], 3]);
    expect([driver.notice, litWall(driver)]).toEqual([
      expect.stringMatching(/Lounge is .* out of square/),
      'Wall 4 of 4',
    ]);
  });

  test('a drag says what it will release before the finger lifts', () => {
    const driver = sketch().tapLength('3.95 m').type('4').press('Escape').hold([4050, 700], [4500, 700]);
    expect(driver.preview?.releases).toMatch(/^Releases the (top|bottom) wall of Lounge \(4.00 m\)$/);
    driver.gestures.up(0);
    expect(driver.firmLabels).toEqual([]);
  });
});

describe('between two things', () => {
  test('two walls that no wall joins can be read and typed, and the figure stays', () => {
    const driver = new EditorDriver(floorOf([...rectangle(3000, 3000), ...rectangle(3000, 3000, {}, [5000, 500])]));
    between(driver).tap([3060, 1500]).tap([4940, 1500]);
    expect(driver.shown('Distance')).toBe('1.80 m');
    driver.set('Distance', '1.2').press('Escape').tap([1500, -20]).set('Length', '3.5').press('Escape');
    expect(driver.tapLength('1.20 m').shown('Distance')).toBe('1.20 m');
    expect(driver.release('Distance').press('Escape').firmLabels).toEqual(['3.50 m']);
  });

  test('two corners give a diagonal, and two walls that meet an angle', () => {
    const driver = between(new EditorDriver(floorOf(rectangle(4000, 3000))))
      .tap([30, 30])
      .tap([3950, 2950]);
    expect(driver.shown('Corner to corner')).toBe('5.00 m');
    expect(driver.set('Corner to corner', '5.1').firmLabels).toEqual(['5.10 m']);
    driver.editor.undo();
    expect(driver.tap([2000, 30]).tap([30, 1500]).shown('Corner angle')).toBe('90°');
    expect(driver.set('Corner angle', '85').form?.fields[0]).toMatchObject({
      value: 85,
      release: expect.any(Function),
    });
  });

  test('a wall that is neither opposite nor beside the first is refused, and another can be tapped', () => {
    const driver = between(sketch()).tap([2000, 30]).tap([6970, 1500]);
    expect(driver.form?.caution?.message).toMatch(/Tap a wall that faces the first/);
    expect(driver.tap([2000, 2970]).shown('Distance')).toBe('3.00 m');
  });

  test('a tap on a room measures its walls', () => {
    expect(between(sketch()).tap([5500, 1500]).form?.title).toBe('Measure Kitchen');
  });

  test('the overall size is on the plan', () => {
    const { editor } = sketch();
    const texts = visibleLabels(editor, undefined).lengths.map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining(['7.20 m overall', '3.20 m overall']));
  });
});

describe("a door's typed place", () => {
  const placed = () => sketch().use('door').tap([1000, -50]).set('From right', '2500');

  test('stays through a new width, length and thickness', () => {
    const driver = placed().set('Width', '700');
    const { selection } = driver.state;
    driver.use('select').tap([3000, 3020]).set('Length', '4.4').tap([-20, 2000]).set('Thickness', '300');
    driver.editor.select(selection);
    expect([driver.shown('From right'), driver.shown('From left')]).toEqual(['2500 mm', '1200 mm']);
  });

  test('is released by a drag, which says so', () => {
    const driver = placed().hold([1000, -50], [1500, -50]);
    expect(driver.preview?.releases).toMatch(/door's distance .* \(2500 mm\)/);
    driver.gestures.up(0);
    expect(driver.floor.measurements).toEqual([]);
  });
});

test('in feet and inches, no refusal or notice has a figure in metres or millimetres', () => {
  const said: (string | undefined)[] = [];
  const hear = (driver: EditorDriver) => said.push(driver.problem ?? driver.notice);
  const gaveWay = measuringLounge('imperial').type('13', '11', '14');
  hear(gaveWay);
  gaveWay.editor.keepBoth();
  hear(gaveWay);
  said.push(sketch('imperial').tap([2000, 20]).set('Length', '13').hold([4020, 700], [4600, 700]).preview?.releases);
  for (const [label, text] of [
    ['Length', '900'],
    ['Length', '1"'],
    ['Length', '9"'],
    ['Length', 'x'],
    ['Thickness', '30'],
  ]) {
    hear(sketch('imperial').tap([2000, 20]).set(label, text));
  }
  const door = () => sketch('imperial').use('door').tap([1000, -50]);
  for (const [label, text] of [
    ['Width', '400'],
    ['Width', '1'],
    ['Height', '120'],
    ['From left', '400'],
    ['From left', '0'],
  ]) {
    hear(door().set(label, text));
  }
  hear(door().use('select').tap([2000, 2980]).set('Length', '2'));
  hear(between(sketch('imperial')).tap([2000, 30]).tap([2000, 2970]).set('Distance', '9000'));
  hear(new EditorDriver(undefined, { units: 'imperial' }).tap([0, 0]).walls('Right 900'));
  expect(said).toEqual(said.map(() => expect.not.stringMatching(/\d ?(mm|cm|m|km)\b|m²/)));
  expect(said).not.toContain(undefined);
});
