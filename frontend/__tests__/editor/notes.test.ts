import { settled } from '@planner/plan/layout';
import { contentsOf } from '@/editor/contents';
import { floorOf, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver } from './driver';

const note = { id: 'note', x: 3000, y: 2200, text: 'Socket here' };

function twoRooms() {
  const walls = [...rectangle(4000, 3000), wallBetween([1700, 0], [1700, 3000])];
  return new EditorDriver(settled(floorOf(walls, { notes: [note] }))).use('select');
}

test('a note is dragged by its text, in one undo step', () => {
  const driver = twoRooms().drag([3000, 2450], [2000, 2000], [1000, 1450]);
  expect(driver.floor.notes).toEqual([{ ...note, x: 1000, y: 1200 }]);
  driver.editor.undo();
  expect(driver.floor.notes).toEqual([note]);
});

test('the list of contents reaches a note, whose panel deletes it', () => {
  const driver = twoRooms();
  const rows = driver.layout.spaces.flatMap((space) => contentsOf(driver.editor, space));
  rows.find(({ label }) => label === 'Note: Socket here')!.select();
  driver.form.remove!();
  expect(driver.floor.notes).toEqual([]);
});
