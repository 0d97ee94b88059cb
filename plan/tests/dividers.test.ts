import fc from 'fast-check';
import { addDivider, dividerLine, lineAcrossRoom, moveDivider, removeDivider } from '../src/edits';
import { layoutOf, nameRoom, roomOf, settled, spaceAt } from '../src/layout';
import { areasOf, floorOf, insideLengthsOf, LIVING_ROOM, loop, rectangle } from './floors';

const room = settled(floorOf(rectangle(7000, 3000)));
const across = (floor, x, y) => addDivider(floor, lineAcrossRoom(layoutOf(floor), { x, y }));
const nameAt = (floor, x) => roomOf(layoutOf(floor), spaceAt(layoutOf(floor), { x, y: 500 })).name;

test('a divider makes two rooms whose areas add up, and leaves the walls and their lengths alone', () => {
  const divided = across(room, 3000, 1000);
  expect(areasOf(divided)).toEqual([9e6, 12e6]);
  expect(insideLengthsOf(divided)).toEqual([3000, 3000, 7000, 7000]);
  expect(layoutOf(divided).solids).toBe(layoutOf(room).solids);
});

test('one that stops a fingertip short reaches the wall, and one that stops far short divides nothing', () => {
  const drawn = (y) => addDivider(room, dividerLine(layoutOf(room), { from: { x: 3000, y: -40 }, to: { x: 3000, y } }));
  expect(areasOf(drawn(2700))).toEqual([9e6, 12e6]);
  expect(areasOf(drawn(1500))).toEqual([21e6]);
});

test('two that meet mark off a corner', () => {
  const dividers = [
    { id: 'a', x1: 2000, y1: 0, x2: 2000, y2: 1500 },
    { id: 'b', x1: 2000, y1: 1500, x2: 0, y2: 1500 },
  ];
  const { spaces } = layoutOf({ ...room, dividers });
  expect(spaces.map(({ areaMm2, outline }) => [areaMm2, outline.length]).sort()).toEqual([
    [18e6, 6],
    [3e6, 4],
  ]);
});

test('names stay on their sides however far it is moved, and the larger one stays when it goes', () => {
  let floor = settled(across(room, 5000, 1000));
  floor = nameRoom(nameRoom(floor, { x: 2500, y: 1500 }, 'Kitchen'), { x: 6000, y: 1500 }, 'Diner');
  const [divider] = floor.dividers;
  const moved = settled(moveDivider(floor, divider, divider.y2 > divider.y1 ? -4000 : 4000), floor);
  expect([areasOf(moved), nameAt(moved, 500), nameAt(moved, 6000)]).toEqual([[3e6, 18e6], 'Kitchen', 'Diner']);
  expect(nameAt(settled(removeDivider(moved, divider.id), moved), 500)).toBe('Diner');
});

test('one outside every room is refused', () => {
  expect(across(room, -2000, 0).refused).toMatch(/across a room/);
});

test('any dividers leave the whole area', () => {
  const floor = settled(floorOf(loop(LIVING_ROOM)));
  const mm = fc.oneof(fc.integer({ min: -500, max: 4700 }), fc.constantFrom(0, 350, 1350, 3600, 4200));
  const divider = fc.record({ id: fc.uuid(), x1: mm, y1: mm, x2: mm, y2: mm });
  fc.assert(
    fc.property(fc.array(divider, { maxLength: 4 }), (dividers) => {
      const totalMm2 = areasOf({ ...floor, dividers }).reduce((sum, areaMm2) => sum + areaMm2);
      // A sliver under 20 mm wide is no room.
      expect(Math.abs(totalMm2 - areasOf(floor)[0])).toBeLessThan(0.005 * totalMm2);
    }),
    { seed: 2, numRuns: 100, endOnFailure: true },
  );
});
