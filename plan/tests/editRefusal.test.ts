import fc from 'fast-check';
import { settled } from '../src/layout';
import { type Floor, isRefusal, newDesign } from '../src/model';
import { editRefusal, parseDesign } from '../src/schema';
import { gridOfRooms } from './floors';

const before = newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [settled(gridOfRooms(2, 2))] });

const changeOne = <T>(parts: readonly T[], index: number, change: (part: T) => T[]) =>
  parts.flatMap((part, at) => (at === index % parts.length ? change(part) : [part]));

const EDITS: ((floor: Floor, index: number, mm: number) => Partial<Floor>)[] = [
  ({ walls }, index, mm) => ({ walls: changeOne(walls, index, (wall) => [{ ...wall, y2: wall.y1 + mm }]) }),
  ({ walls }, index, mm) => ({ walls: changeOne(walls, index, (wall) => [{ ...wall, thicknessMm: mm >> 3 }]) }),
  ({ walls }, index) => ({ walls: changeOne(walls, index, () => []) }),
  ({ walls }, index) => ({ walls: changeOne(walls, index, (wall) => [wall, { ...wall }]) }),
  ({ openings }, index, mm) => ({ openings: changeOne(openings, index, (door) => [{ ...door, offsetMm: mm }]) }),
  ({ rooms }, index, mm) => ({ rooms: changeOne(rooms, index, (room) => [{ ...room, ceilingHeightMm: mm }]) }),
];

test('reading only what an edit changed refuses the same edits as reading the whole design', () => {
  const edit = fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.integer({ min: 0, max: 5000 }));
  const outcomes = new Set<boolean>();
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 2 }), (edits) => {
      const floor = edits.reduce((was, [make, index, mm]) => ({ ...was, ...make(was, index, mm) }), before.floors[0]);
      const after = { ...before, floors: [floor] };
      const isRefused = isRefusal(parseDesign(after));
      outcomes.add(isRefused);
      expect(Boolean(editRefusal(before, after))).toBe(isRefused);
    }),
    { seed: 3, numRuns: 400 },
  );
  expect(outcomes.size).toBe(2);
});
