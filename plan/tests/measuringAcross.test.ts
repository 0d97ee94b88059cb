import { distance } from '../src/geometry';
import { layoutOf } from '../src/layout';
import { dimensionsOf, openingMeasurement, release, setOutsideThickness, setWallBody } from '../src/measuring';
import { areasOf, LIVING_ROOM, loop, openingIn } from './floors';
import { accepted, closed, faceAt, typedInTurn, typing, typingAt, typingThickness } from './measuring';
import { kitchen, twoRooms, typedOn } from './sketches';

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
