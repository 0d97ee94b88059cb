import { distance } from '../src/geometry';
import { facesOf, layoutOf } from '../src/layout';
import { carryMeasurements, dimensionsOf, measure, setOutsideThickness } from '../src/measuring';
import { areasOf, LIVING_ROOM, loop, openingIn, rectangle, wallBetween } from './floors';
import { accepted, closed, faceAt, sidesOf, typedInTurn, typing, typingAt } from './measuring';
import { about, isSquare, kitchen, offSquareMm, partition, THREE_SIDES, twoRooms, typedOn } from './sketches';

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

  test.each([4, 9, 14])('%i mm between the two faces of a partition does not lean the walls at its ends', (byMm) => {
    const notes = [
      [3000, 1500, 3200],
      [3100, 1500, 3200 + byMm],
    ];
    const { floor, gaveWay } = typedInTurn(twoRooms({ thicknessMm: 250 }), notes);
    expect([floor.measurements.map(({ mm }) => mm), gaveWay]).toEqual([[3200, 3200 + byMm], []]);
    expect(Math.max(...floor.walls.map(offSquareMm))).toBeLessThanOrEqual(12);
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

test('a length that runs past a slanted junction gives way, sooner than have its wall torn there', () => {
  const { floor: room } = typedInTurn(kitchen(), [[2000, 3000, 4000]]);
  const cut = carryMeasurements(room, { ...room, walls: [...room.walls, wallBetween([2900, 3000], [4000, 1900])] });
  const { floor, gaveWay } = typedInTurn(cut, [[1000, 3000, 5700]]);
  expect([floor.walls.length, gaveWay.map(({ was }) => was)]).toEqual([5, [4000]]);
});

test('a slanted wall turns to suit its lengths, though it is the longest in the home', () => {
  const sketch = closed(
    loop([
      [0, 0],
      [6000, 1500],
      [6000, 4500],
      [0, 4500],
    ]),
  );
  const { floor, gaveWay } = typedInTurn(sketch, [
    [3000, 4500, 6200],
    [0, 2000, 4700],
    [6000, 3000, 2700],
  ]);
  expect([gaveWay, sidesOf(floor)]).toEqual([[], [about([2700, 4700, 6200, 6515])]]);
});

test('a room that is still a sketch is not called out of square when its partition leans for another', () => {
  const sketch = closed([
    ...rectangle(7400, 9000),
    partition(3100, 0, 9000),
    wallBetween([0, 1800], [3100, 1800], { body: 'centre' }),
  ]);
  const { floor, outOfSquare } = typedInTurn(sketch, [
    [1500, 0, 3020],
    [1500, 1750, 3050],
  ]);
  expect(offSquareMm(floor.walls[4])).toBeGreaterThan(50);
  expect(outOfSquare).toEqual([]);
});
