import { distance } from '../src/geometry';
import { facesOf, layoutOf, nameRoom, roomOf, spaceAt } from '../src/layout';
import { measure } from '../src/measuring';
import { areasOf, gridOfRooms, LIVING_ROOM, loop, openingIn, rectangle } from './floors';
import { accepted, closed, faceAt, sidesOf, typedInTurn, typing } from './measuring';
import { about, item, kitchen, partition, twoRooms } from './sketches';

describe('while corners can stay as drawn', () => {
  test('an unmeasured neighbour gives, and a measured one moves whole', () => {
    expect(areasOf(typedInTurn(twoRooms(), [[1500, 0, 3500]]).floor)).toEqual([1500 * 3000, 3500 * 3000]);
    const { floor, gaveWay } = typedInTurn(twoRooms(), [
      [4100, 0, 2000],
      [1500, 0, 3500],
    ]);
    expect([areasOf(floor), gaveWay]).toEqual([[2000 * 3000, 3500 * 3000], []]);
  });

  test('an unmeasured neighbour that would be squeezed too far is pushed along instead', () => {
    expect(areasOf(typedInTurn(twoRooms(), [[1500, 0, 4900]]).floor)).toEqual([2000 * 3000, 4900 * 3000]);
  });

  test('of two unmeasured faces that must both give, neither is crushed while the other has length to spare', () => {
    const stepped = closed(
      loop([
        [0, 0],
        [1000, 0],
        [1000, 1000],
        [3000, 1000],
        [3000, 2000],
        [5000, 2000],
        [5000, 4000],
        [0, 4000],
      ]),
    );
    const { floor, gaveWay } = typedInTurn(stepped, [
      [2500, 4000, 5000],
      [500, 0, 3000],
    ]);
    expect(gaveWay).toEqual([]);
    expect(sidesOf(floor)[0][0]).toBeGreaterThan(500);
  });

  test('a width is still what was typed after each of its neighbours is measured', () => {
    const row = closed([...rectangle(9000, 3000), partition(3000), partition(6000)]);
    const { floor } = typedInTurn(row, [
      [4500, 0, 2870],
      [1500, 0, 3410],
      [7500, 0, 2480],
      [1500, 0, 3390],
    ]);
    expect(areasOf(floor)).toEqual([2480, 2870, 3390].map((mm) => mm * 3000));
    expect(floor.measurements.map(({ mm }) => mm)).toEqual([2870, 2480, 3390]);
  });

  test('a room that moves takes all that is in it', () => {
    const start = twoRooms();
    const furnished = {
      ...nameRoom(start, { x: 3200, y: 500 }, 'Study'),
      items: [item(1000, 1000), item(4000, 1000)],
      stairs: [
        {
          id: 'stair',
          x: 4600,
          y: 2900,
          rotationDeg: 0,
          widthMm: 800,
          pieces: [{ kind: 'flight', runMm: 1000, steps: 4 }],
        },
      ],
      dividers: [{ id: 'divider', x1: 3100, y1: 1500, x2: 5100, y2: 1500 }],
      openings: [openingIn(start.walls[0], 3500)],
    };
    const { floor } = typedInTurn(furnished, [
      [4100, 0, 2000],
      [1500, 0, 4200],
    ]);
    expect(floor.items.map(({ x }) => x)).toEqual([1000, 5200]);
    expect([floor.stairs[0].x, floor.openings[0].offsetMm]).toEqual([5800, 4700]);
    expect(floor.dividers[0]).toMatchObject({ x1: 4300, x2: 6300 });
    expect(roomOf(layoutOf(floor), spaceAt(layoutOf(floor), { x: 5000, y: 500 })).name).toBe('Study');
  });

  test('in a room that widens, a sofa stays, a wall cabinet follows its wall and a divider stretches', () => {
    const cabinet = item(3900, 500, { rotationDeg: 90, elevationMm: 1400 });
    const start = kitchen({
      items: [item(3500, 2500), cabinet],
      dividers: [{ id: 'd', x1: -40, y1: 2000, x2: 4050, y2: 2000 }],
    });
    const { floor } = typedInTurn(start, [[2000, 0, 4600]]);
    expect(floor.items.map(({ x }) => x)).toEqual([3500, 4500]);
    expect(areasOf(floor)).toEqual([4600 * 1000, 4600 * 2000]);
  });

  test('two measured rooms that differ by 500 put a step in the wall, and typing the old depth back takes it out', () => {
    const start = twoRooms({ thicknessMm: 250 });
    const deeper = typedInTurn(start, [
      [0, 1500, 3000],
      [5100, 1500, 3000],
      [5100, 1500, 3500],
    ]).floor;
    expect(sidesOf(deeper)).toEqual([
      [2000, 2000, 3500, 3500],
      [3000, 3000, 3000, 3000],
    ]);
    const back = typedInTurn(deeper, [[5100, 1500, 3000]]).floor;
    expect(sidesOf(back)).toEqual(sidesOf(start));
    expect(facesOf(layoutOf(back)).filter(({ space }) => !space)).toHaveLength(4);
    const shallower = typedInTurn(deeper, [[5100, 1500, 2400]]).floor;
    expect(sidesOf(shallower)).toEqual([
      [2000, 2000, 2400, 2400],
      [3000, 3000, 3000, 3000],
    ]);
  });

  test("a chimney breast's depth changes alone", () => {
    const start = closed(loop(LIVING_ROOM));
    const { floor } = typedInTurn(start, [[1350, 175, 500]]);
    expect(areasOf(floor)).toEqual([areasOf(start)[0] - 1400 * 150]);
    expect(floor.walls.filter((wall, i) => wall !== start.walls[i])).toHaveLength(3);
  });

  test('in a sharp wedge, the face that was typed is the one that changes', () => {
    const start = closed(
      loop([
        [0, 0],
        [6000, 0],
        [6000, 1400],
      ]),
    );
    for (const [x, y] of [
      [3000, 0],
      [3000, 700],
    ]) {
      const face = faceAt(start, x, y);
      expect([accepted(typing(start, { kind: 'length', face, mm: 5000 })).faceAfter(face).lengthMm]).toEqual(
        about([5000]),
      );
    }
  });

  test('a door slides when its wall shortens, and only as far as it must', () => {
    const walls = rectangle(5030, 2560);
    const start = closed(walls, { openings: [openingIn(walls[3], 80, { widthMm: 900 })] });
    const { floor } = typedInTurn(start, [[5030, 1000, 2470]]);
    expect([areasOf(floor), floor.openings[0].offsetMm]).toEqual([[5030 * 2470], 50]);
  });

  test('a slope stays on both pieces of a wall that takes a step', () => {
    const start = twoRooms();
    const sloped = {
      ...start,
      slopes: [{ id: 'slope', wallId: start.walls[2].id, side: 'right', lowMm: 900, reachMm: 1200 }],
    };
    const { floor } = typedInTurn(sloped, [
      [0, 1500, 3000],
      [5100, 1500, 3500],
    ]);
    const lowest = floor.slopes.map(({ wallId }) => floor.walls.find(({ id }) => id === wallId).y1);
    expect(lowest.sort()).toEqual([3000, 3500]);
  });
});

describe('in a row of measured rooms', () => {
  const drawn = gridOfRooms(5, 3);
  const faces = facesOf(layoutOf(drawn)).filter(({ space }) => space);
  const { floor } = measure(
    drawn,
    faces.map((face) => ({ kind: 'length', face, mm: face.lengthMm })),
    'metric',
  );
  const face = faceAt(floor, 4500, 3200);
  const cornersMoved = (moving) => {
    const after = typing(floor, { kind: 'length', face, mm: face.lengthMm + 300, moving });
    return faces.filter((each) => distance(after.faceAfter(each).from, each.from) > 0).length;
  };

  test('only that row moves, toward the end that was chosen', () => {
    expect([cornersMoved('to'), cornersMoved('from')]).toEqual([2 + 4, 2 + 3 * 4]);
  });

  test('the end with fewer rooms beyond it moves if none was', () => {
    expect(cornersMoved(undefined)).toBe(2 + 4);
  });
});
