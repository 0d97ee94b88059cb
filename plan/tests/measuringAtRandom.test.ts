import fc from 'fast-check';
import { newOpening, putOpening } from '../src/edits';
import { labelPoint, layoutOf, nameRoom } from '../src/layout';
import { isRefusal } from '../src/model';
import { rectangle, wallBetween } from './floors';
import { closed, faceAt, sidesOf, typedInTurn } from './measuring';
import { anyEdit, applyEdit, spoiltBy } from './randomEdits';
import { anyThickness, randomHome } from './randomHomes';

const SETTING = { ceilingHeightMm: 2500, units: 'metric' };

function withNamesAndDoors(home) {
  const named = layoutOf(home).spaces.reduce(
    (floor, space, i) => nameRoom(floor, labelPoint(space), `Room ${i}`),
    home,
  );
  return home.walls.reduce((floor, { id }, i) => {
    const door = i % 2 === 0 && newOpening(floor, 'door', { wallId: id, middleMm: 800, swing: 'right' }, SETTING);
    const next = door && !isRefusal(door) ? putOpening(floor, door, SETTING) : floor;
    return isRefusal(next) ? floor : next;
  }, named);
}

test('after any edits, every measurement holds within 10 mm or was named as giving way', () => {
  let [tried, refused] = [0, 0];
  fc.assert(
    fc.property(randomHome, fc.array(anyEdit, { minLength: 15, maxLength: 25 }), (home, edits) => {
      let floor = withNamesAndDoors(home);
      for (const edit of edits) {
        const after = applyEdit(floor, edit);
        if (edit.kind === 'length') tried++;
        if (isRefusal(after)) refused += Number(edit.kind === 'length');
        else {
          expect(spoiltBy(floor, after, edit)).toEqual([]);
          floor = after.floor;
        }
      }
    }),
    { seed: 13, numRuns: 10, endOnFailure: true },
  );
  expect(refused / tried).toBeLessThan(0.05);
});

/** Two rows of two rooms. `at` gives the width, the depth, the long partition and the two short ones. */
const flatAt = ([width, depth, middle, upper, lower], [outsideMm, ...insideMm]) =>
  closed([
    ...rectangle(width, depth, { thicknessMm: outsideMm }),
    ...[
      [
        [0, middle],
        [width, middle],
      ],
      [
        [upper, 0],
        [upper, middle],
      ],
      [
        [lower, middle],
        [lower, depth],
      ],
    ].map(([from, to], i) => wallBetween(from, to, { thicknessMm: insideMm[i], body: 'centre' })),
  ]);

test('a sketch with each side up to a seventh out takes notes that disagree by up to 30 mm', () => {
  const sizes = fc.tuple(...[8000, 7000, 3400, 3000, 5000].map((mm) => fc.integer({ min: mm - 400, max: mm + 400 })));
  const several = (length, min, max) => fc.array(fc.integer({ min, max }), { minLength: length, maxLength: length });
  const thicknesses = fc.array(anyThickness, { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(sizes, thicknesses, several(5, -140, 140), several(16, -15, 15), (trueAt, walls, perMille, slips) => {
      const sketchAt = trueAt.map((mm, i) => Math.round(mm * (1 + perMille[i] / 1000)));
      const middlesOf = ([width, depth, middle, upper, lower]) =>
        [
          [0, 0, upper, middle],
          [upper, 0, width, middle],
          [0, middle, lower, depth],
          [lower, middle, width, depth],
        ].flatMap(([left, top, right, bottom]) => {
          const [x, y] = [(left + right) / 2, (top + bottom) / 2];
          return [
            [x, top + 250],
            [right - 250, y],
            [x, bottom - 250],
            [left + 250, y],
          ];
        });
      const home = flatAt(trueAt, walls);
      const lengths = middlesOf(trueAt).map(([x, y], i) => faceAt(home, x, y).lengthMm + slips[i]);
      const notes = middlesOf(sketchAt).map(([x, y], i) => [x, y, lengths[i]]);
      const { floor, gaveWay } = typedInTurn(flatAt(sketchAt, walls), notes);
      expect([gaveWay, floor.measurements.map(({ mm }) => mm)]).toEqual([[], lengths]);
      const sides = sidesOf(floor)
        .flat()
        .sort((a, b) => a - b);
      expect(sides).toEqual([...lengths].sort((a, b) => a - b).map((mm) => expect.closeTo(mm, -1.33)));
    }),
    { seed: 14, numRuns: 8, endOnFailure: true },
  );
});
