import { setCeilingHeight } from '@planner/plan/edits';
import { undo } from '@/editor/store';
import { floorOf, openingIn, rectangle, wallBetween } from '../../../plan/tests/floors';
import { Desk, deskWithRoom } from './desk';

const withDoor = () => deskWithRoom().use('door').tap([1000, -50]);

test('a door takes the usual size, opens into the room and hangs by the nearer corner', () => {
  expect(withDoor().floor.openings).toMatchObject([
    { type: 'door', offsetMm: 600, widthMm: 800, heightMm: 2040, sillMm: 0, hinge: 'start', swing: 'right' },
  ]);
});

test('it is placed from either inside corner, and a new width keeps its distance from the nearer one', () => {
  const desk = withDoor().set('From right', '120').set('Width', '762');
  expect([desk.shown('From left'), desk.shown('From right')]).toEqual(['3118 mm', '120 mm']);
});

test('the corner is the face of a partition, in the room that is chosen', () => {
  const desk = deskWithRoom().use('room').tap([4050, 500]).type('2').use('wall').tap([4050, 1000]).walls('Right 2');
  desk.use('door').tap([3990, 2000]).set('From top', '1500').pick('From right room');
  expect(desk.shown('From top')).toBe('450 mm');
});

test('hinge and swing flip, and a door becomes a doorway or a window', () => {
  const desk = withDoor().pick('Flip hinge').pick('Flip swing');
  expect(desk.floor.openings).toMatchObject([{ hinge: 'end', swing: 'left', offsetMm: 600 }]);
  expect(desk.pick('Doorway').floor.openings).toMatchObject([{ type: 'doorway', heightMm: 2040 }]);
  expect(desk.pick('Window').floor.openings).toMatchObject([{ type: 'window', heightMm: 1200, sillMm: 900 }]);
});

test.each([
  ['Width', '3950', /must fit within its wall/],
  ['From left', '1500', /would overlap a window/],
  ['Height', '2501', /above the ceiling at 2.50 m/],
  ['Sill', '500', /above the ceiling/],
  ['Height', '20', /at least 100 mm/],
])('%s %s is refused with its reason and changes nothing', (label, text, reason) => {
  const desk = withDoor().use('window').tap([2800, -50]).tap([1000, -50]);
  const { design } = desk.state;
  expect(desk.set(label, text).problem).toMatch(reason);
  expect(desk.state.design).toBe(design);
});

test('an opening cannot cross a junction, nor a new wall run into an opening', () => {
  const desk = withDoor().use('wall').drag([1000, 3020], [1000, -20]);
  expect(desk.notices).toEqual(['That wall would run into a door. Move the door first.']);
  desk.drag([2000, 3020], [2000, -20]).use('select').tap([1000, -50]).set('From left', '1600');
  expect(desk.problem).toMatch(/another wall joins/);
});

test('a dragged opening stops against its neighbour', () => {
  const desk = withDoor().use('window').tap([2800, -50]).use('select').drag([1000, -50], [2000, -50]);
  expect(desk.floor.openings.map(({ offsetMm }) => offsetMm)).toEqual([1400, 2200]);
});

test('a new opening shrinks to suit a short wall and a low ceiling', () => {
  const desk = new Desk(floorOf([wallBetween([0, 0], [750, 0])]), { design: { ceilingHeightMm: 2000 } });
  expect(desk.use('door').tap([300, 0]).floor.openings).toMatchObject([{ offsetMm: 50, widthMm: 650, heightMm: 2000 }]);
});

test('a stored plan whose openings break the rules can still be edited, and put right', () => {
  const walls = rectangle(4000, 3000);
  const openings = [openingIn(walls[0], 500, { heightMm: 2900 }), openingIn(walls[0], 1000)];
  const desk = new Desk(floorOf(walls, { openings })).tapLength('4.00 m').type('4.5');
  desk.tap([700, -50]).pick('Flip swing').set('Height', '2700').set('From left', '100');
  expect([desk.problem, desk.notices, desk.saves.length]).toEqual([undefined, [], 4]);
});

test('deleting a wall takes its openings, says so, and one undo brings all back', () => {
  const desk = withDoor().use('select');
  const { floor } = desk;
  desk.tap([3000, -50]).press('Delete');
  expect([desk.floor.walls.length, desk.floor.openings]).toEqual([3, []]);
  expect(desk.notices).toEqual(['Deleted the wall and its door. Undo brings them back.']);
  undo(desk.editor);
  expect(desk.floor).toBe(floor);
});

test('the ceiling cannot be lowered through an opening', () => {
  const { design } = withDoor().state;
  expect(setCeilingHeight(design, 2000, 'metric')).toEqual({ refused: expect.stringContaining('door reaches 2.04 m') });
  expect(setCeilingHeight(design, 2040, 'metric')).toMatchObject({ ceilingHeightMm: 2040 });
});

test('a pair of doors has a swing to flip, but no hinge', () => {
  const desk = deskWithRoom().use('door').tap([2000, -50]).set('Width', '1400');
  expect(desk.form?.actions?.map(({ label }) => label)).toEqual(['Flip swing']);
});
