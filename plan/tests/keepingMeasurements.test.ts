import { knockThrough, removeWall, sharedStretches } from '../src/edits';
import { facesOf, layoutOf } from '../src/layout';
import { carryMeasurements, inPieces, measure, moveCorner, moveWall } from '../src/measuring';
import { MAX_MEASUREMENTS_PER_FLOOR, newDesign } from '../src/model';
import { parseDesign, sizeRefusal } from '../src/schema';
import { areasOf, chain, wallBetween } from './floors';
import { accepted, closed, dropped, faceAt, problemWith, typedInTurn } from './measuring';
import { kitchen, partition, THREE_SIDES, twoRooms, typedOn } from './sketches';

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
