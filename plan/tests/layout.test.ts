import fc from 'fast-check';
import { bodyOutline, distanceToSegment, edgesOf, frameOf, ringContains, signedAreaMm2 } from '../src/geometry';
import { deriveLayout, facesOf, layoutOf, looseEnds, nameRoom, roomOf, settled, spaceAt } from '../src/layout';
import {
  areasOf,
  chain,
  floorOf,
  insideLengthsOf,
  LIVING_ROOM,
  loop,
  rectangle,
  ROOM_WITH_PIER,
  turnedBy,
  wallBetween,
} from './floors';

const flipped = (wall) => ({ ...wall, x1: wall.x2, y1: wall.y2, x2: wall.x1, y2: wall.y1 });
const drawnInTurn = (walls) =>
  walls.reduce((floor, wall) => settled({ ...floor, walls: [...floor.walls, wall] }), floorOf([]));
const room = () => rectangle(4000, 3000, { body: 'left' });

describe('the line drawn is the face measured', () => {
  test('a 4 by 3 m loop is 12 m² drawn either way round', () => {
    for (const walls of [rectangle(4000, 3000), rectangle(4000, 3000).map(flipped).reverse()]) {
      expect(areasOf(drawnInTurn(walls))).toEqual([12e6]);
      expect(insideLengthsOf(drawnInTurn(walls))).toEqual([3000, 3000, 4000, 4000]);
    }
  });

  test('open walls keep the lengths that they were drawn at, and show their loose ends', () => {
    const layout = layoutOf(drawnInTurn(rectangle(4000, 3000).slice(0, 3)));
    expect(facesOf(layout).map(({ lengthMm }) => lengthMm)).toEqual([4000, 3000, 4000]);
    expect(looseEnds(layout)).toEqual([
      { x: 0, y: 0 },
      { x: 0, y: 3000 },
    ]);
    expect(layout.spaces).toEqual([]);
  });

  test('a chimney breast takes the same area as part of the loop or added wall by wall', () => {
    const inLoop = loop([...LIVING_ROOM.slice(0, 7), [0, 3600]]);
    const added = [...rectangle(4200, 3600), ...chain(LIVING_ROOM.slice(1, 5))];
    for (const walls of [inLoop, added]) {
      expect(areasOf(drawnInTurn(walls))).toEqual([4200 * 3600 - 1400 * 350]);
      expect(insideLengthsOf(drawnInTurn(walls))).toEqual([350, 350, 1350, 1400, 1450, 3600, 3600, 4200]);
    }
  });

  test('a pillar grows inward, also when it was drawn before its room', () => {
    const pillar = rectangle(400, 400, {}, [1000, 1000]);
    expect(areasOf(drawnInTurn([...pillar, ...rectangle(4000, 3000)]))).toEqual([12e6 - 160_000]);
  });

  test('a straight partition is centred, and the outline is not a third room', () => {
    expect(areasOf(floorOf([...room(), wallBetween([2000, 0], [2000, 3000])]))).toEqual([5.85e6, 5.85e6]);
  });

  test('a bent partition grows away from the smaller room', () => {
    expect(
      areasOf(
        drawnInTurn([
          ...room(),
          ...chain([
            [2000, 0],
            [2000, 1500],
            [0, 1500],
          ]),
        ]),
      ),
    ).toEqual([3e6, 8.64e6]);
  });

  test.each([4000, 4100])(
    'a second loop drawn along the shared wall, at %i mm, takes nothing from the first room',
    (x) => {
      const second = rectangle(7100 - x, 3000, {}, [x, 0]);
      expect(areasOf(floorOf([...room(), ...second]))).toEqual([9e6, 12e6]);
      expect(areasOf(drawnInTurn([...room(), ...[...second].reverse()]))).toEqual([9e6, 12e6]);
    },
  );

  test('a chimney breast does not pull the partition behind it off centre', () => {
    const breast = chain([
      [2000, 800],
      [2350, 800],
      [2350, 2200],
      [2000, 2200],
    ]);
    const floor = floorOf([...room(), wallBetween([2000, 0], [2000, 3000]), ...breast]);
    expect(areasOf(floor)).toEqual([5.85e6 - 1400 * 300, 5.85e6]);
  });

  test('a slanted partition meets the wall flush, with no notch', () => {
    const floor = floorOf([...room(), wallBetween([1000, 0], [3000, 3000])]);
    expect(layoutOf(floor).spaces.map(({ outline }) => outline.length)).toEqual([4, 4]);
  });

  test('a wall is thinned so that it does not come through a narrow pier', () => {
    const floor = settled(floorOf(loop(ROOM_WITH_PIER, { thicknessMm: 300 })));
    expect(floor.walls.map(({ thicknessMm }) => thicknessMm)).toEqual([300, 200, 300, 200, 300, 300, 300, 300]);
    expect(areasOf(floor)).toEqual([12e6 - 80_000]);
  });

  test('any star-shaped loop has its own area, in any order, direction and thickness', () => {
    const corner = fc.record({
      reachMm: fc.integer({ min: 2500, max: 5000 }),
      flip: fc.boolean(),
      order: fc.nat(),
      thicknessMm: fc.integer({ min: 50, max: 500 }),
    });
    fc.assert(
      fc.property(
        fc.array(corner, { minLength: 3, maxLength: 12 }),
        fc.integer({ min: 0, max: 359 }),
        (corners, degrees) => {
          const points = corners.map(({ reachMm }, i) => turnedBy(degrees + (360 * i) / corners.length)([reachMm, 0]));
          const walls = loop(points)
            .map((wall, i) => ({
              ...corners[i],
              wall: { ...(corners[i].flip ? flipped(wall) : wall), thicknessMm: corners[i].thicknessMm },
            }))
            .sort((a, b) => a.order - b.order);
          const areas = areasOf(drawnInTurn(walls.map(({ wall }) => wall)));
          expect(areas).toHaveLength(1);
          expect(areas[0] / signedAreaMm2(points.map(([x, y]) => ({ x, y })))).toBeCloseTo(1, 4);
        },
      ),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('rooms', () => {
  test.each([
    [20, 2],
    [22, 1],
  ])('a partition that stops %i mm short leaves %i rooms', (gapMm, count) => {
    const partition = wallBetween([2000, 0], [2000, 3000 - gapMm], { body: 'centre' });
    expect(areasOf(floorOf([...room(), partition]))).toHaveLength(count);
  });

  test.each([
    [380, 1],
    [378, 0],
  ])('a slot %i mm wide makes %i rooms', (widthMm, count) => {
    expect(areasOf(floorOf(rectangle(widthMm, 2000, { body: 'left' })))).toHaveLength(count);
  });

  test('in any tangle of walls, masonry is where a wall is, and a room is where none is', () => {
    const spot = fc
      .tuple(fc.integer({ min: 0, max: 6 }), fc.integer({ min: 0, max: 6 }))
      .map(([x, y]) => [x * 1000, y * 1000]);
    const wall = fc
      .tuple(spot, spot, fc.integer({ min: 50, max: 300 }), fc.constantFrom('left', 'right', 'centre', undefined))
      .filter(([from, to]) => from.join() !== to.join())
      .map(([from, to, thicknessMm, body]) => wallBetween(from, to, { thicknessMm, body }));
    fc.assert(
      fc.property(fc.array(wall, { minLength: 1, maxLength: 14 }), (walls) => {
        const layout = deriveLayout(floorOf(walls));
        const isSolid = (point) => layout.solids.filter((ring) => ringContains(ring, point)).length % 2 === 1;
        for (const frame of layout.frames.values()) {
          const [a, , c] = bodyOutline(frame);
          expect(isSolid({ x: (a.x + c.x) / 2, y: (a.y + c.y) / 2 })).toBe(true);
        }
        for (const { outline, areaMm2 } of layout.spaces) {
          expect(areaMm2).toBeGreaterThan(100_000);
          for (const { from } of edgesOf(outline)) {
            expect(Math.min(...walls.map((each) => distanceToSegment(from, frameOf(each))))).toBeLessThan(1250);
          }
        }
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('names', () => {
  const nameAt = (floor, x, y) => roomOf(layoutOf(floor), spaceAt(layoutOf(floor), { x, y }))?.name;
  const withWalls = (floor, walls) => settled({ ...floor, walls });

  test('an open outline cannot be named', () => {
    expect(nameRoom(floorOf(room().slice(1)), { x: 1000, y: 1000 }, 'Hall')).toEqual({
      refused: 'Room outline is not closed.',
    });
  });

  test('a split leaves the name with its anchor, and a merge keeps the larger one’s and drops the other', () => {
    const partition = wallBetween([1500, 0], [1500, 3000]);
    const whole = nameRoom(floorOf(room()), { x: 500, y: 500 }, ' Study ');
    const split = withWalls(whole, [...whole.walls, partition]);
    expect([nameAt(split, 500, 500), nameAt(split, 3000, 500)]).toEqual(['Study', undefined]);
    const merged = withWalls(nameRoom(split, { x: 3000, y: 500 }, 'Lounge'), whole.walls);
    expect(nameAt(merged, 500, 500)).toBe('Lounge');
    const again = withWalls(merged, [...whole.walls, wallBetween([1600, 0], [1600, 3000])]);
    expect([nameAt(again, 500, 500), nameAt(again, 3000, 500)]).toEqual([undefined, 'Lounge']);
  });

  test('a wall drawn over the anchor does not lose the name', () => {
    const whole = nameRoom(floorOf(room()), { x: 1990, y: 1500 }, 'Study');
    expect(nameAt(withWalls(whole, [...whole.walls, wallBetween([2000, 0], [2000, 3000])]), 500, 500)).toBe('Study');
  });

  test('a room stored with no anchor is known by its walls', () => {
    const walls = room();
    const rooms = [{ id: 'r', name: 'Hall', wallIds: walls.map(({ id }) => id), areaMm2: 0 }];
    expect(nameAt(floorOf(walls, { rooms }), 500, 500)).toBe('Hall');
  });
});
