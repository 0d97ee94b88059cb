import { removeWall } from '../src/edits';
import {
  changedFaces,
  facesOnSide,
  faceWithKey,
  isWholeFace,
  keyOfFace,
  layoutOf,
  nameRoom,
  roomOf,
  settled,
  spaceAfter,
  spaceAt,
} from '../src/layout';
import { MAX_PARTS_PER_FLOOR } from '../src/model';
import { floorOf, lattice, rectangle, wallBetween } from './floors';

const roomAt = (floor, x, y) => roomOf(layoutOf(floor), spaceAt(layoutOf(floor), { x, y }));
const withWalls = (floor, walls) => settled({ ...floor, walls }, floor);
const movedTo = (floor, wall, x) => floor.walls.map((one) => (one.id === wall.id ? { ...one, x1: x, x2: x } : one));
const partitionAt = (x) => wallBetween([x, 0], [x, 3000], { body: 'centre' });

describe('rooms', () => {
  test('keep their id and tint when others come and go, also in a plan that stored none', () => {
    const stored = floorOf([0, 4000, 8000].flatMap((x) => rectangle(3000, 3000, { body: 'left' }, [x, 0])));
    const identities = (floor) => [4500, 8500].map((x) => roomAt(floor, x, 500)).map(({ id, tint }) => [id, tint]);
    const fewer = withWalls(stored, stored.walls.slice(4));
    const more = withWalls(fewer, [...rectangle(3000, 3000, {}, [4000, -4000]), ...fewer.walls]);
    expect(identities(fewer)).toEqual(identities(stored));
    expect(identities(more)).toEqual(identities(stored));
    expect(more.rooms).toHaveLength(3);
  });

  test('side by side have different tints', () => {
    const floor = settled(floorOf([...rectangle(6000, 3000), partitionAt(2000), partitionAt(4000)]));
    const [left, middle, right] = [500, 3000, 5000].map((x) => roomAt(floor, x, 500).tint);
    expect([left === middle, middle === right]).toEqual([false, false]);
  });

  test('that trade areas are still told apart', () => {
    const partition = partitionAt(2000);
    const before = settled(floorOf([...rectangle(6000, 3000), partition]));
    const [was, now] = [layoutOf(before), layoutOf({ ...before, walls: movedTo(before, partition, 4000) })];
    const left = spaceAt(was, { x: 500, y: 500 });
    expect(spaceAfter(was, now, left)).toBe(spaceAt(now, { x: 500, y: 500 }));
    expect(
      changedFaces(was, now)
        .map(({ lengthMm }) => lengthMm)
        .sort(),
    ).toEqual([1950, 1950, 3950, 3950]);
  });

  test('do not take the name of one that was knocked through', () => {
    const [pantry, dining] = [partitionAt(1400), partitionAt(3000)];
    let floor = settled(floorOf([...rectangle(7000, 3000), pantry, dining]));
    for (const [x, name] of [
      [600, 'Pantry'],
      [1500, 'Dining'],
      [5000, 'Kitchen'],
    ])
      floor = nameRoom(floor, { x, y: 500 }, name);
    const merged = removeWall(floor, dining.id);
    // The first is as version 1 stored it, with the lost name still in the list.
    for (const start of [merged, settled(merged)]) {
      const moved = withWalls(start, movedTo(start, pantry, 1900));
      expect([roomAt(moved, 600, 500).name, roomAt(moved, 5000, 500).name]).toEqual(['Pantry', 'Kitchen']);
      expect(moved.rooms).toHaveLength(2);
    }
  });

  test('past the limit on records can still be edited and named', () => {
    const stored = lattice(47);
    const named = settled(nameRoom(stored, { x: 22_300, y: 22_300 }, 'Last'), stored);
    expect([named.rooms.length, roomAt(named, 22_300, 22_300).name]).toEqual([MAX_PARTS_PER_FLOOR, 'Last']);
  });

  test('keep their name while they stand open', () => {
    const floor = nameRoom(settled(floorOf([...rectangle(6000, 3000), partitionAt(3000)])), { x: 500, y: 500 }, 'Den');
    const open = settled(removeWall(floor, floor.walls[3].id), floor);
    expect(roomAt(open, 5000, 500).name).toBeUndefined();
    expect(roomAt(withWalls(open, [...open.walls, wallBetween([0, 3000], [0, 0])]), 500, 500).name).toBe('Den');
  });
});

describe('faces', () => {
  const partition = partitionAt(4000);
  const floor = settled(floorOf([...rectangle(6000, 3000), partition]));
  const layout = layoutOf(floor);
  const [top] = floor.walls;
  const key = keyOfFace(layout, facesOnSide(layout, top.id, 'right')[1]);

  test('are found again after a partition is added before them', () => {
    const face = faceWithKey(layoutOf(withWalls(floor, [...floor.walls, partitionAt(1000)])), key);
    expect([face.lengthMm, isWholeFace(face, key)]).toEqual([1950, true]);
  });

  test('are no longer whole once a partition cuts them', () => {
    const face = faceWithKey(layoutOf(withWalls(floor, [...floor.walls, partitionAt(5300)])), key);
    expect([face.lengthMm, isWholeFace(face, key)]).toEqual([1200, false]);
  });

  test('follow a wall that is split', () => {
    const pieces = [
      { ...top, x2: 4000 },
      { ...top, id: 'second', x1: 4000 },
    ];
    const split = layoutOf({ ...floor, walls: [...pieces, ...floor.walls.slice(1)] });
    expect(faceWithKey(split, key).lengthMm).toBe(1950);
  });
});
