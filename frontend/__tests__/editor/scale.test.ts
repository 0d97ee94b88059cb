import { askForScale, startScaling, togglePhoto } from '@/editor/draft';
import { undo } from '@/editor/store';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import { Desk } from './desk';

const draft = { imageUrl: '/media/photo', x: 0, y: 0, widthMm: 6000, heightMm: 4000, scaleSet: false };

function deskWithDraft(thicknessMm = 100) {
  const desk = new Desk(floorOf(rectangle(4000, 3000, { thicknessMm })), { design: { source: 'photo', draft } });
  askForScale(desk.editor);
  return desk;
}

test('A draft opens on its longest wall, a tap picks another, and the step can be done again', () => {
  const desk = deskWithDraft();
  expect(desk.form?.caution?.message).toBe('Enter the real length of a highlighted wall.');
  expect(desk.form?.face?.lengthMm).toBe(4000);
  desk.tap([50, 1500]).pick('Enter length').type('4,5');
  expect(desk.lengthsMm).toEqual([4500, 4500, 6000, 6000]);
  expect(desk.form).toBeUndefined();

  startScaling(desk.editor);
  expect(desk.set('Real length', '8').lengthsMm).toEqual([6000, 6000, 8000, 8000]);
});

test('A blank or a refused length changes nothing, and dragging moves no wall', () => {
  const desk = deskWithDraft().open('Real length').drag([2000, 0], [2000, 900]);
  expect(desk.type('').problem).toMatch(/^Type a length/);
  expect(desk.type('51').problem).toMatch(/^A wall must be between/);
  expect(desk.saves).toEqual([]);
});

test('One undo brings back the plan, the photo and the banner; hiding the photo is no step', () => {
  const desk = deskWithDraft().set('Real length', '5');
  togglePhoto(desk.editor);
  undo(desk.editor);
  expect(desk.lengthsMm).toEqual([3000, 3000, 4000, 4000]);
  expect(desk.state.design.draft).toEqual({ ...draft, hidden: true });
});

test('What had to be adjusted stays on show, until it is undone', () => {
  const desk = deskWithDraft(400).set('Real length', '8');
  expect(desk.form?.caution?.message).toBe('The scale is set. 4 walls were kept between 50 mm and 500 mm thick.');
  undo(desk.editor);
  expect(desk.form?.caution?.message).not.toContain('The scale is set.');
});
