import { knockThrough, removeWall, sharedStretches } from '../src/edits';
import { distance } from '../src/geometry';
import { facesOf, layoutOf, nameRoom, roomOf, spaceAt } from '../src/layout';
import {
  carryMeasurements,
  dimensionsOf,
  inPieces,
  measure,
  measurementOn,
  moveCorner,
  moveWall,
  openingMeasurement,
  release,
  setOutsideThickness,
  setWallBody,
} from '../src/measuring';
import { MAX_MEASUREMENTS_PER_FLOOR, newDesign } from '../src/model';
import { parseDesign, sizeRefusal } from '../src/schema';
import { areasOf, chain, LIVING_ROOM, loop, openingIn, rectangle, wallBetween } from './floors';
import {
  accepted,
  closed,
  dropped,
  faceAt,
  problemWith,
  sidesOf,
  typedInTurn,
  typing,
  typingAt,
  typingThickness,
} from './measuring';

const partition = (x, fromY = 0, toY = 3000) => wallBetween([x, fromY], [x, toY], { body: 'centre' });
const kitchen = (rest = {}) => nameRoom(closed(rectangle(4000, 3000), rest), { x: 100, y: 100 }, 'Kitchen');
/** Inside, 3,000 and 2,000 wide. */
const twoRooms = (outside = {}) => closed([...rectangle(5100, 3000, outside), partition(3050)]);
const typedOn = (floor, x, y) => measurementOn(layoutOf(floor), faceAt(floor, x, y))?.mm;
/** Slanted ends round to whole millimetres, so a side may be one off. */
const about = (sides) => sides.map((mm) => expect.closeTo(mm, -0.4));
const offSquareMm = ({ x1, y1, x2, y2 }) => Math.min(Math.abs(x2 - x1), Math.abs(y2 - y1));
const isSquare = ({ walls }) => walls.every((wall) => offSquareMm(wall) === 0);
const item = (x, y, rest = {}) => ({
  id: `at-${x}`,
  catalogId: 'block',
  x,
  y,
  rotationDeg: 0,
  widthMm: 400,
  depthMm: 200,
  heightMm: 400,
  ...rest,
});
const THREE_SIDES = [
  [4000, 1500, 3000],
  [2000, 3000, 4000],
  [0, 1500, 3000],
];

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

describe('when walls must tilt', () => {
  test('4,020 may face 4,000, and typing 4,000 back makes the room square again', () => {
    const { floor, gaveWay, outOfSquare } = typedInTurn(kitchen(), [...THREE_SIDES, [2000, 0, 4020]]);
    expect([sidesOf(floor), gaveWay, outOfSquare]).toEqual([[[3000, 3000, 4000, 4020]], [], []]);
    const back = typedInTurn(floor, [[2000, 0, 4000]]).floor;
    expect([sidesOf(back), isSquare(back)]).toEqual([[[3000, 3000, 4000, 4000]], true]);
    expect(back.walls.filter(({ drawnDeg }) => drawnDeg !== undefined)).toEqual([]);
  });

  test('a room that ends 100 mm out of square is held, and says so', () => {
    const { floor, outOfSquare } = typedInTurn(kitchen(), [...THREE_SIDES, [2000, 0, 4100]]);
    expect(sidesOf(floor)).toEqual([[3000, 3000, 4000, 4100]]);
    expect(outOfSquare.map(({ message }) => message)).toEqual([
      'Kitchen is 100 mm out of square. Check the tape if it should not be.',
    ]);
  });

  test('of twelve walls that miss by 28 mm, the long ones tilt and the chimney breast stays square', () => {
    const start = closed(loop(LIVING_ROOM));
    const faces = facesOf(layoutOf(start)).filter(({ space }) => space);
    const readings = faces.map((face) => ({
      kind: 'length',
      face,
      mm: face.lengthMm + (face.lengthMm === 1450 ? 28 : 0),
    }));
    const { floor, gaveWay } = accepted(measure(start, readings, 'metric'));
    expect(gaveWay).toEqual([]);
    expect(sidesOf(floor)).toEqual([about(readings.map(({ mm }) => mm).sort((a, b) => a - b))]);
    expect(Math.max(...floor.walls.slice(1, 4).map(offSquareMm))).toBeLessThanOrEqual(1);
  });

  test('two rooms that differ by 30 mm along one wall both hold, with no step in either', () => {
    const notes = [
      [0, 1500, 3000],
      [3000, 1500, 3000],
      [3100, 1500, 3030],
      [5100, 1500, 3030],
    ];
    const { floor, gaveWay } = typedInTurn(twoRooms({ thicknessMm: 250 }), notes);
    expect([sidesOf(floor), gaveWay]).toEqual([[about([2000, 2000, 3030, 3030]), about([3000, 3000, 3000, 3000])], []]);
  });

  test('a diagonal or an angle takes a room as far out of square as it says', () => {
    const { floor } = typedInTurn(kitchen(), [...THREE_SIDES, [2000, 0, 4000]]);
    const skewed = accepted(
      typing(floor, { kind: 'diagonal', from: { x: 0, y: 0 }, to: { x: 4000, y: 3000 }, mm: 5300 }),
    );
    const [{ from, to }] = dimensionsOf(layoutOf(skewed.floor));
    expect(distance(from, to)).toBeCloseTo(5300, -0.5);
    expect([sidesOf(skewed.floor), skewed.gaveWay, skewed.outOfSquare]).toEqual([
      [about([3000, 3000, 4000, 4000])],
      [],
      [],
    ]);
    const angled = accepted(typing(floor, { kind: 'angle', corner: { x: 0, y: 0 }, degrees: 80 })).floor;
    expect(areasOf(angled)[0] / (4000 * 3000)).toBeCloseTo(Math.sin((80 * Math.PI) / 180), 3);
    expect(Math.abs(angled.walls[0].y2 - angled.walls[0].y1)).toBeLessThanOrEqual(5);
  });

  test('a wall across a corner takes the angle that the lengths give it', () => {
    const start = closed(
      loop([
        [0, 0],
        [3000, 0],
        [4000, 1000],
        [4000, 3000],
        [0, 3000],
      ]),
    );
    const notes = [
      [2000, 3000, 4100],
      [0, 1500, 3000],
      [1500, 0, 2900],
      [4000, 2000, 2500],
      [3500, 500, 1300],
    ];
    const { floor, gaveWay } = typedInTurn(start, notes);
    expect([sidesOf(floor), gaveWay]).toEqual([[about([1300, 2500, 2900, 3000, 4100])], []]);
    expect(floor.walls.filter((wall) => offSquareMm(wall) > 1)).toEqual([floor.walls[1]]);
  });
});

test('a disagreement that nothing can take up is shared, and each face still shows what was typed', () => {
  const walls = [...rectangle(5100, 3000), partition(3050)];
  const thickness = walls.map(({ id }) => ({ kind: 'thickness', wallId: id, mm: 100, keep: 'left' }));
  const start = accepted(measure(closed(walls), thickness, 'metric')).floor;
  const { floor, gaveWay } = typedInTurn(start, [
    [3000, 1500, 3000],
    [3100, 1500, 3012],
  ]);
  expect(gaveWay).toEqual([]);
  expect([typedOn(floor, 3000, 1500), typedOn(floor, 3100, 1500)]).toEqual([3000, 3012]);
  for (const x of [3000, 3100]) expect(Math.abs(faceAt(floor, x, 1500).lengthMm - 3006)).toBeLessThanOrEqual(3);
});

describe('when the measurements cannot all hold', () => {
  const start = typedInTurn(kitchen(), THREE_SIDES).floor;

  test('the newest wins, and the one that gave way is named', () => {
    const { floor, gaveWay } = accepted(typingAt(start, [2000, 0, 4500]));
    expect([sidesOf(floor), isSquare(floor)]).toEqual([[[3000, 3000, 4500, 4500]], true]);
    expect(gaveWay).toMatchObject([
      { was: 4000, now: 4500, message: 'The bottom wall of Kitchen was 4.00 m and is now 4.50 m.' },
    ]);
    expect([typedOn(floor, 2000, 3000), floor.measurements.length]).toEqual([undefined, 3]);
  });

  test('a room does not become an L because a partition stands behind one of its walls', () => {
    const walls = [...rectangle(5100, 6000), wallBetween([0, 3050], [5100, 3050]), partition(3050, 0, 3050)];
    const { floor, gaveWay } = typedInTurn(closed(walls), [
      [2000, 6000, 5100],
      [0, 4500, 2900],
      [5100, 4500, 3400],
    ]);
    expect([sidesOf(floor).at(-1), gaveWay.length]).toEqual([[3400, 3400, 5100, 5100], 1]);
  });

  test('both can be kept in a room that is further out of square, and stay so through the next length', () => {
    const both = accepted(accepted(typingAt(start, [2000, 0, 4500])).keepBoth());
    expect([sidesOf(both.floor), both.gaveWay]).toEqual([[about([3000, 3000, 4000, 4500])], []]);
    expect(typedInTurn(both.floor, [[2000, 0, 4490]]).gaveWay).toEqual([]);
  });

  test('both are not offered where no room could hold them', () => {
    expect(accepted(typingAt(start, [2000, 0, 11_000])).keepBoth).toBeUndefined();
  });

  test('in feet and inches, no notice or refusal has a metric figure', () => {
    const withDoor = { ...start, openings: [openingIn(start.walls[0], 200)] };
    const unnamed = typedInTurn(closed(rectangle(4000, 3000)), THREE_SIDES).floor;
    const { id } = withDoor.openings[0];
    const said = [
      accepted(typingAt(unnamed, [2000, 0, 4500], 'imperial')).gaveWay[0].message,
      accepted(typingAt(unnamed, [2000, 0, 4100], 'imperial')).outOfSquare[0].message,
      ...[99, 300, 850, 50_001].map((mm) => typingAt(withDoor, [2000, 0, mm], 'imperial').refused),
      typingAt(unnamed, [2000, 0, 300], 'imperial').refused,
      typing(withDoor, { kind: 'opening', openingId: id, side: 'right', end: 'start', mm: 3900 }, 'imperial').refused,
      typing(withDoor, { kind: 'diagonal', from: { x: 0, y: 0 }, to: { x: 4000, y: 3000 }, mm: 1 }, 'imperial').refused,
      setOutsideThickness(withDoor, 20, 'imperial').refused,
    ];
    for (const text of said) {
      expect(text).toMatch(/[\d½]("|'| sq ft)/);
      expect(text).not.toMatch(/\d ?(mm|m\b|m²)/);
    }
  });
});

describe('other measurements', () => {
  test("typing on either face of a room's size replaces it", () => {
    const start = kitchen();
    const size = { kind: 'size', from: faceAt(start, 0, 1500), to: faceAt(start, 4000, 1500), mm: 4000 };
    const sized = accepted(typing(start, size)).floor;
    expect([typedOn(sized, 2000, 0), typedOn(sized, 2000, 3000), typedOn(sized, 0, 1500)]).toEqual([
      4000,
      4000,
      undefined,
    ]);
    const diagonal = { kind: 'diagonal', from: { x: 0, y: 0 }, to: { x: 4000, y: 3000 }, mm: 5000 };
    expect(accepted(typing(sized, diagonal)).floor.measurements).toHaveLength(2);
    const { floor, gaveWay } = typedInTurn(sized, [[2000, 3000, 4400]]);
    expect([areasOf(floor), gaveWay, floor.measurements.length]).toEqual([[4400 * 3000], [], 1]);
  });

  test('the distance between two walls that no wall joins can be typed, and stays', () => {
    const start = closed(loop(LIVING_ROOM));
    const across = { kind: 'distance', from: faceAt(start, 2000, 350), to: faceAt(start, 2000, 4000), mm: 3800 };
    const { floor } = typedInTurn(accepted(typing(start, across)).floor, [[1350, 175, 420]]);
    const [{ from, to }] = dimensionsOf(layoutOf(floor));
    expect(distance(from, to)).toBe(3800);
  });

  test('a door typed 50 from its corner is still 50 after lengths and thicknesses elsewhere', () => {
    const start = twoRooms();
    const door = openingIn(start.walls[0], 4000);
    const reading = { kind: 'opening', openingId: door.id, side: 'right', end: 'start', mm: 50 };
    let { floor } = accepted(typing({ ...start, openings: [door] }, reading));
    const fromCorner = () =>
      floor.openings[0].offsetMm + floor.walls[0].x1 - faceAt(floor, floor.walls[4].x1 + 200, 1500).from.x;
    for (const edit of [
      () => typingThickness(floor, start.walls[4].id, 230, 'right'),
      () => typingAt(floor, [1500, 0, 2600]),
      () => setOutsideThickness(floor, 300, 'metric'),
      () => typingAt(floor, [1500, 0, 4500]),
      () => setWallBody(floor, start.walls[4].id, 'left', 'metric'),
    ]) {
      const solution = accepted(edit());
      floor = solution.floor;
      expect([fromCorner(), solution.gaveWay]).toEqual([50, []]);
    }
  });

  test("a door's distance gives way when its wall becomes too short for it", () => {
    const start = kitchen();
    const door = openingIn(start.walls[0], 200);
    const reading = { kind: 'opening', openingId: door.id, side: 'right', end: 'start', mm: 3000 };
    const { floor, gaveWay } = typedInTurn(accepted(typing({ ...start, openings: [door] }, reading)).floor, [
      [2000, 0, 3500],
    ]);
    expect(gaveWay.map(({ message }) => message)).toEqual([
      "The door's distance from its corner in Kitchen was 3000 mm and is now 2650 mm.",
    ]);
    expect(openingMeasurement(floor, door.id)).toBeUndefined();
  });

  test('a released length is a sketch again', () => {
    const measured = typedInTurn(twoRooms(), [[4100, 0, 2000]]).floor;
    const { floor } = typedInTurn(release(measured, measured.measurements[0].id), [[1500, 0, 3500]]);
    expect(areasOf(floor)).toEqual([1500 * 3000, 3500 * 3000]);
  });
});

describe('a drag', () => {
  const start = typedInTurn(twoRooms(), [
    [1500, 0, 3000],
    [0, 1500, 3000],
    [5100, 1500, 3000],
  ]).floor;

  test('of a wall releases only what it contradicts, and says so beforehand', () => {
    const frame = moveWall(start, start.walls[4].id, 300, 'metric');
    expect(frame.released).toEqual([start.measurements[0]]);
    expect(dropped(frame).measurements).toEqual(start.measurements.slice(1));
    expect(moveWall(start, start.walls[1].id, 300, 'metric').released).toEqual([]);
  });

  test('of a corner does the same', () => {
    const frame = moveCorner(start, { x: 5100, y: 3000 }, { x: 5100, y: 3400 }, 'metric');
    expect(frame.released).toEqual([start.measurements[2]]);
    expect(dropped(frame).measurements).toEqual(start.measurements.slice(0, 2));
  });
});

describe('an edit that solves nothing', () => {
  const start = typedInTurn(twoRooms(), [
    [1500, 0, 3000],
    [4100, 3000, 2000],
    [0, 1500, 3000],
    [3000, 1500, 3000],
  ]).floor;
  const kept = (after) =>
    carryMeasurements(start, after).measurements.map(({ id }) => start.measurements.findIndex((old) => old.id === id));
  const frameOf = (index) => layoutOf(start).frames.get(start.walls[index].id);

  test('keeps every measurement through a split, and through the join that undoes it', () => {
    const split = carryMeasurements(
      start,
      inPieces(start, frameOf(0), [
        { fromMm: 0, toMm: 1000 },
        { fromMm: 1000, toMm: 5100 },
      ]),
    );
    expect([split.measurements.length, typedOn(split, 1500, 0)]).toEqual([4, 3000]);
    expect(carryMeasurements(split, { ...split, walls: start.walls }).measurements).toEqual(start.measurements);
  });

  test('keeps those that still have their corners when a wall is deleted or knocked through', () => {
    expect(kept(removeWall(start, start.walls[4].id))).toEqual([2]);
    const [stretch] = sharedStretches(layoutOf(start), frameOf(4), faceAt(start, 3000, 1500));
    expect(kept(knockThrough(start, frameOf(4), stretch))).toEqual([2]);
  });

  test('keeps a length that a new partition cuts, from corner to corner', () => {
    const cut = carryMeasurements(start, { ...start, walls: [...start.walls, partition(1500)] });
    const { floor } = typedInTurn(cut, [[700, 0, 1000]]);
    expect(areasOf(floor)).toEqual([1000, 1900, 2000].map((mm) => mm * 3000));
  });

  test('keeps the lengths of a run of walls when it closes into a room', () => {
    const open = closed(
      chain([
        [0, 0],
        [0, 3000],
        [4000, 3000],
        [4000, 0],
      ]),
    );
    const readings = facesOf(layoutOf(open)).map((face) => ({ kind: 'length', face, mm: face.lengthMm }));
    const typed = accepted(measure(open, readings, 'metric')).floor;
    const room = carryMeasurements(typed, { ...typed, walls: [...typed.walls, wallBetween([4000, 0], [0, 0])] });
    expect([typedOn(room, 0, 1500), typedOn(room, 2000, 3000), typedOn(room, 2000, 0)]).toEqual([
      3000,
      4000,
      undefined,
    ]);
  });
});

test('measurements are stored with the design, up to their limit', () => {
  const { floor } = typedInTurn(kitchen(), [...THREE_SIDES, [2000, 0, 4020]]);
  const designOf = (each) => newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [each] });
  expect(parseDesign(JSON.parse(JSON.stringify(designOf(floor)))).floors[0]).toEqual(floor);
  expect(problemWith({ ...floor, measurements: [{ ...floor.measurements[0], mm: 1.5 }] })).toMatch(
    /measurements\[0\].mm/,
  );
  const tooMany = Array(MAX_MEASUREMENTS_PER_FLOOR + 1).fill(floor.measurements[0]);
  expect(sizeRefusal(designOf({ ...floor, measurements: tooMany })).refused).toBe(
    'A floor can have at most 8,000 measurements.',
  );
});
