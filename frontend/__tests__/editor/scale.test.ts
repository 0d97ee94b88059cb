import { askForScale, startScaling, togglePhoto } from '@/editor/draft';
import { visibleLabels } from '@/editor/labels';
import { floorOf, openingIn, rectangle } from '../../../plan/tests/floors';
import { EditorDriver } from './driver';

const draft = { imageUrl: '/media/photo', x: 0, y: 0, widthMm: 6000, heightMm: 4000, scaleSet: false };

function driverWithDraft(thicknessMm = 100) {
  const driver = new EditorDriver(floorOf(rectangle(4000, 3000, { thicknessMm })), {
    design: { source: 'photo', draft },
  });
  askForScale(driver.editor);
  return driver;
}

test('A draft opens on its longest wall, a tap picks another, and the step can be done again', () => {
  const driver = driverWithDraft();
  expect(driver.form?.caution?.message).toBe('No printed size was read. Enter the real length of a highlighted wall.');
  expect(driver.form?.face?.lengthMm).toBe(4000);
  driver.tap([50, 1500]).pick('Enter length').type('4,5');
  expect(driver.lengthsMm).toEqual([4500, 4500, 6000, 6000]);
  expect(driver.form).toBeUndefined();

  startScaling(driver.editor);
  expect(driver.set('Real length', '8').lengthsMm).toEqual([6000, 6000, 8000, 8000]);
});

test('A blank or a refused length changes nothing, and dragging moves no wall', () => {
  const driver = driverWithDraft().open('Real length').drag([2000, 0], [2000, 900]);
  expect(driver.type('').problem).toMatch(/^Type a length/);
  expect(driver.type('51').problem).toMatch(/^A wall must be between/);
  expect(driver.saves).toEqual([]);
});

test('One undo brings back the plan, the photo and the banner; hiding the photo is no step', () => {
  const driver = driverWithDraft().set('Real length', '5');
  togglePhoto(driver.editor);
  driver.editor.undo();
  expect(driver.lengthsMm).toEqual([3000, 3000, 4000, 4000]);
  expect(driver.state.design.draft).toEqual({ ...draft, hidden: true });
});

test('What had to be adjusted stays on show, until it is undone', () => {
  const driver = driverWithDraft(400).set('Real length', '8');
  expect(driver.form?.caution?.message).toBe('The scale is set. 4 walls were kept between 50 mm and 500 mm thick.');
  driver.editor.undo();
  expect(driver.form?.caution?.message).not.toContain('The scale is set.');
});

function driverWithPrint(printedScale) {
  const walls = rectangle(4000, 3000);
  const floor = floorOf(walls, { openings: [openingIn(walls[0], 500, { widthMm: 760 })] });
  const driver = new EditorDriver(floor, { design: { source: 'photo', draft: { ...draft, printedScale } } });
  askForScale(driver.editor);
  return driver;
}
const READ = { from: 'sizes', count: 4, withinPercent: 2 };

test('A scale that was read is filled in, and confirming it leaves every length a sketch', () => {
  const driver = driverWithPrint(READ);
  expect(driver.form.caution.message).toMatch(/^Read from 4 printed sizes, which agree within 2%\./);
  expect(driver.form.fields[0].value).toBe(4000);
  expect(visibleLabels(driver.editor, driver.form)).toMatchObject({ lengths: [], rooms: [] });
  driver.pick('Confirm');
  expect([driver.state.design.draft.scaleSet, driver.lengthsMm, driver.firmLabels]).toEqual([
    true,
    [3000, 3000, 4000, 4000],
    [],
  ]);
});

test('Figures that disagree fill in nothing, and the typed length alone becomes a measurement', () => {
  const driver = driverWithPrint({ from: 'disagreement' });
  expect([driver.form.caution.message, driver.form.fields[0].value]).toEqual([
    expect.stringMatching(/do not agree/),
    undefined,
  ]);
  expect(driver.set('Real length', '4.4').firmLabels).toEqual(['4.40 m']);
});

test('The area and the door follow the typing, and an absurd scale is questioned once', () => {
  const driver = driverWithPrint().open('Real length').press('8');
  expect(driver.form.note).toBe('Rooms total 48.0 m² · Usual door 1520 mm');
  driver.press('Enter');
  expect([driver.form.caution.message, driver.saves]).toEqual([expect.stringMatching(/doors 1520 mm wide/), []]);
  driver.form.caution.remedy.run();
  expect(driver.lengthsMm).toEqual([6000, 6000, 8000, 8000]);
});

test('A typed length that contradicts the print is questioned', () => {
  const driver = driverWithPrint(READ).set('Real length', '4.5');
  expect([driver.form.caution.message, driver.saves]).toEqual([expect.stringMatching(/print makes .* 4\.00 m/), []]);
});

test('Two taps a fingertip off scale the plan from face to face', () => {
  const driver = driverWithPrint().pick('Two points');
  expect(driver.set('Real length', '3.3').problem).toBe('Tap two points first.');
  driver.tap([2500, 60]).tap([2700, 1000]).tap([2650, 3040]).press('Enter');
  expect(driver.lengthsMm).toEqual([3300, 3300, 4400, 4400]);
});

test('A photo with no walls yet is scaled by two points on it', () => {
  const driver = new EditorDriver(undefined, { design: { draft } });
  askForScale(driver.editor);
  driver.tap([1000, 1000]).tap([3000, 1000]).set('Real length', '5');
  expect(driver.state.design.draft).toMatchObject({ scaleSet: true, widthMm: expect.closeTo(15_000) });
});
