import { distance } from '../src/geometry';
import { areasOf, chain, loop, wallBetween } from './floors';
import { accepted, closed, faceAt, sidesOf, typedInTurn, typing, typingAt } from './measuring';
import { isSquare, partition } from './sketches';

describe('where walls are all but flush', () => {
  const thin = { body: 'centre', thicknessMm: 75 };

  test('two faces that meet at a slight bend stay two, so that each can still be measured', () => {
    const floor = closed(
      loop(
        [
          [4000, 0],
          [0, 0],
          [0, 3000],
          [4004, 3000],
          [4000, 1200],
        ],
        thin,
      ),
    );
    expect(sidesOf(floor)[0]).toHaveLength(5);
    expect(sidesOf(accepted(typingAt(floor, [0, 1500, 2300])).floor)[0]).toHaveLength(5);
  });

  test('a 6 mm step at a junction moves with it, though a short wall beside it shrinks away', () => {
    const floor = closed([
      ...loop(
        [
          [4000, 0],
          [0, 0],
          [0, 6000],
          [6000, 6000],
          [6000, 3000],
          [4000, 3000],
        ],
        thin,
      ),
      ...chain(
        [
          [4000, 3006],
          [3890, 3006],
          [0, 3006],
        ],
        thin,
      ),
    ]);
    expect(sidesOf(accepted(typingAt(floor, [2000, 0, 3500])).floor)[1]).toEqual([2388, 2919, 2925, 3538, 5925]);
  });
});

const wall = (from, to, thicknessMm = 100) => wallBetween(from, to, { body: 'centre', thicknessMm });
/** The three lower sides of a home 6,000 by 4,000. */
const shell = () =>
  chain(
    [
      [6000, 0],
      [6000, 4000],
      [0, 4000],
      [0, 0],
    ],
    { body: 'centre' },
  );
const typedToward = (floor, [x, y, mm], end) => {
  const face = faceAt(floor, x, y);
  const moving = distance(face.to, end) < distance(face.from, end) ? 'to' : 'from';
  return accepted(typing(floor, { kind: 'length', face, mm, moving })).floor;
};

describe('where a wall changes its thickness', () => {
  test('on both sides at a junction, it still moves as one wall', () => {
    const floor = closed([
      ...shell(),
      wall([0, 0], [3000, 0]),
      wall([3000, 0], [6000, 0], 240),
      partition(3000, 0, 4000),
    ]);
    const after = typedToward(floor, [50, 2000, 3500], { x: 0, y: 0 });
    expect(after.walls.slice(3, 5).map(({ y1 }) => y1)).toEqual([400, 400]);
  });

  test('behind a partition, the change stays hidden', () => {
    const floor = closed([
      ...shell(),
      wall([0, 0], [2950, 0]),
      wall([2950, 70], [6000, 70], 240),
      wall([3000, 190], [3000, 4000]),
      wall([2950, 0], [2950, -900]),
    ]);
    expect(sidesOf(typedToward(floor, [1500, 3950, 2200], { x: 3000, y: 4000 }))).toEqual([
      [2200, 2200, 3900, 3900],
      [3600, 3600, 3760, 3760],
    ]);
  });

  test('in a room, that corner can be measured apart from a wall that joins behind it', () => {
    const floor = closed([
      ...shell(),
      wall([0, 0], [6000, 0]),
      wall([0, 2000], [3000, 2000]),
      wall([3000, 2040], [6000, 2040], 180),
      partition(3000, 0, 2000),
    ]);
    const { floor: after, gaveWay } = typedInTurn(floor, [
      [4500, 50, 2900],
      [1500, 50, 2900],
      [3000, 3950, 5900],
      [1500, 2050, 3300],
    ]);
    expect([gaveWay, isSquare(after), sidesOf(after)[2]]).toEqual([[], true, [1820, 1900, 2600, 3300, 5900]]);
  });
});

test('two partitions that end nearly opposite each other are not one wall', () => {
  const floor = closed([
    ...shell(),
    wall([0, 0], [6000, 0]),
    partition(3000, 0, 4000),
    wall([0, 2000], [3000, 2000]),
    wall([3000, 2030], [6000, 2030]),
  ]);
  const { floor: after } = typedInTurn(floor, [
    [50, 1000, 1900],
    [50, 3000, 1900],
    [5950, 1000, 1970],
  ]);
  expect([isSquare(after), sidesOf(after).map(([mm]) => mm)]).toEqual([true, [1830, 1900, 1900, 1970]]);
});

test('a length stays on its own face, where its wall shows a sliver beyond a partition', () => {
  const floor = closed([
    ...shell(),
    wall([0, 0], [2947, 0]),
    wall([2947, 50], [6000, 50], 200),
    partition(3000, 0, 4000),
  ]);
  const mirrored = closed(floor.walls.map((each) => ({ ...each, x1: 6000 - each.x1, x2: 6000 - each.x2 })));
  for (const [start, x] of [
    [floor, 4500],
    [mirrored, 1500],
  ]) {
    expect(sidesOf(accepted(typingAt(start, [x, 150, 2500])).floor)[0]).toEqual([2500, 2500, 3800, 3800]);
  }
});

test('the way between two wall ends stays open when the room is made narrower by more than its width', () => {
  const floor = closed([
    ...shell(),
    wall([0, 0], [6000, 0]),
    wall([0, 2000], [2600, 2000]),
    wall([3400, 2000], [6000, 2000]),
  ]);
  const after = accepted(typingAt(floor, [3000, 50, 5000])).floor;
  expect(areasOf(after)).toHaveLength(1);
  expect(after.walls[5].x1 - after.walls[4].x2).toBeGreaterThan(500);
});
