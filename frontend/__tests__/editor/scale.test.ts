import { askForScale, startScaling, togglePhoto } from '@/editor/draft';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import { EditorDriver } from './driver';

const draft = { imageUrl: '/media/photo', x: 0, y: 0, widthMm: 6000, heightMm: 4000, scaleSet: false };

function deskWithDraft(thicknessMm = 100) {
  const driver = new EditorDriver(floorOf(rectangle(4000, 3000, { thicknessMm })), {
    design: { source: 'photo', draft },
  });
  askForScale(driver.editor);
  return driver;
}

test('A draft opens on its longest wall, a tap picks another, and the step can be done again', () => {
  const driver = deskWithDraft();
  expect(driver.form?.caution?.message).toBe('Enter the real length of a highlighted wall.');
  expect(driver.form?.face?.lengthMm).toBe(4000);
  driver.tap([50, 1500]).pick('Enter length').type('4,5');
  expect(driver.lengthsMm).toEqual([4500, 4500, 6000, 6000]);
  expect(driver.form).toBeUndefined();

  startScaling(driver.editor);
  expect(driver.set('Real length', '8').lengthsMm).toEqual([6000, 6000, 8000, 8000]);
});

test('A blank or a refused length changes nothing, and dragging moves no wall', () => {
  const driver = deskWithDraft().open('Real length').drag([2000, 0], [2000, 900]);
  expect(driver.type('').problem).toMatch(/^Type a length/);
  expect(driver.type('51').problem).toMatch(/^A wall must be between/);
  expect(driver.saves).toEqual([]);
});

test('One undo brings back the plan, the photo and the banner; hiding the photo is no step', () => {
  const driver = deskWithDraft().set('Real length', '5');
  togglePhoto(driver.editor);
  driver.editor.undo();
  expect(driver.lengthsMm).toEqual([3000, 3000, 4000, 4000]);
  expect(driver.state.design.draft).toEqual({ ...draft, hidden: true });
});

test('What had to be adjusted stays on show, until it is undone', () => {
  const driver = deskWithDraft(400).set('Real length', '8');
  expect(driver.form?.caution?.message).toBe('The scale is set. 4 walls were kept between 50 mm and 500 mm thick.');
  driver.editor.undo();
  expect(driver.form?.caution?.message).not.toContain('The scale is set.');
});
