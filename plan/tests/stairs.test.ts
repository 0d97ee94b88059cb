import { goingOf, newStair, putStair, restyled, specOf, STAIR_SHAPES, withSpec } from '../src/edits';
import {
  clashingItems,
  stairFaultMessage,
  stairFaultsOf,
  stairGapsOf,
  stairInFreeSpot,
  stairReshapedInPlace,
  stairSnapped,
  storeyClashOf,
} from '../src/fit';
import { boxAround } from '../src/geometry';
import { layoutOf } from '../src/layout';
import { type Floor, isRefusal, newDesign, type Stair } from '../src/model';
import { sampleHouseFloors } from '../src/sample';
import { parseDesign } from '../src/schema';
import { footprintOf, storeyAlone, storeyOf } from '../src/storeys';
import { floorOf, rectangle, wallBetween } from './floors';

const STRAIGHT: Stair = {
  id: 's',
  x: 450,
  y: 5500,
  rotationDeg: 0,
  widthMm: 900,
  pieces: [{ kind: 'flight', runMm: 3250, steps: 14 }],
};
const WALLS = rectangle(4000, 7000, { body: 'left' });
const hall = storeyAlone(floorOf(WALLS));
const boxOf = (stair: Stair) => Object.values(boxAround(footprintOf(stair).flat())).map((mm) => Math.round(mm) + 0);

function faultOf(stair: Stair, upstairs?: Partial<Floor>) {
  const ground = floorOf(WALLS, { stairs: [stair] });
  const floors = upstairs ? [ground, floorOf(WALLS, { level: 1, ...upstairs })] : [ground];
  const fault = stairFaultsOf({ floors, ceilingHeightMm: 2500 }, ground).get(stair.id);
  return fault && stairFaultMessage(fault, 'metric');
}

describe('a stair as typed', () => {
  test('shares its steps among its runs, and keeps its runs through a change of hand', () => {
    const turns = [{ kind: 'right', steps: 3 }] as const;
    const stair = withSpec(STRAIGHT, { turns, runsMm: [1500, 1250], steps: 14 }, 'metric') as Stair;
    expect(stair.pieces.map(({ steps }) => steps)).toEqual([6, 3, 5]);
    expect(goingOf(specOf(stair))).toBe(250);
    expect(restyled(specOf(stair), { hand: 'left', hasWinders: false })).toEqual({
      turns: [{ kind: 'left', steps: 1 }],
      runsMm: [1500, 1250],
      steps: 14,
    });
  });

  test('may start on its winders', () => {
    const spec = { turns: [{ kind: 'left', steps: 3 }], runsMm: [0, 2400], steps: 13 } as const;
    expect(specOf(withSpec(STRAIGHT, spec, 'metric') as Stair)).toEqual(spec);
  });

  test.each([
    [{ steps: 9 }, /rise 306 mm, and the most is 300 mm. It needs at least 10 steps to climb 2.75 m/],
    [{ steps: 13.5 }, /whole number of steps/],
    [{ steps: 51 }, /from 1 to 50/],
    [{ runsMm: [0] }, /A run must be between 100 mm and 20.00 m/],
  ])('refuses %j with the cause', (change, cause) => {
    const stair = withSpec(STRAIGHT, { ...specOf(STRAIGHT), ...change }, 'metric');
    expect(isRefusal(stair) ? stair : putStair(hall, stair, 'metric')).toEqual({
      refused: expect.stringMatching(cause),
    });
  });

  test.each(STAIR_SHAPES)('starts as a %s stair of comfortable steps under any ceiling', (shape) => {
    for (const climbMm of [2050, 2750, 8000]) {
      const spec = specOf(newStair(shape, climbMm, { x: 0, y: 0 }));
      expect([spec.steps, goingOf(spec)]).toEqual([Math.ceil(climbMm / 200), 230]);
    }
  });
});

describe('placing a stair', () => {
  test('a new stair keeps clear of the partitions upstairs', () => {
    const walls = [...WALLS, wallBetween([0, 1400], [4000, 1400]), wallBetween([0, 6300], [4000, 6300])];
    const near = { x: 2000, y: 3000 };
    expect(faultOf(stairInFreeSpot(hall, 'straight', near), { walls })).toBeDefined();
    expect(faultOf(stairInFreeSpot(hall, 'straight', near, storeyAlone(floorOf(walls))), { walls })).toBeUndefined();
  });

  test.each(STAIR_SHAPES)('a new %s stair stands against a wall and can be climbed', (shape) => {
    const stair = stairInFreeSpot(hall, shape, { x: 2000, y: 3000 });
    const [minX, minY, maxX, maxY] = boxOf(stair);
    expect([minX, minY, 4000 - maxX, 7000 - maxY]).toContain(0);
    expect(faultOf(stair, {})).toBeUndefined();
  });

  test('its bottom step stays when a run is typed, and its gaps are from its own edges', () => {
    const turning = withSpec(
      STRAIGHT,
      { turns: [{ kind: 'right', steps: 3 }], runsMm: [2000, 500], steps: 14 },
      'metric',
    );
    const stair = stairReshapedInPlace(hall, STRAIGHT, turning as Stair);
    expect(stair).toMatchObject({ x: 450, y: 5500 });
    expect(stairGapsOf(hall, stair).map(({ from, lengthMm }) => [from.y, lengthMm])).toEqual([
      [2600, 2600],
      [3050, 2600],
      [5500, 1500],
    ]);
  });

  test('it snaps flush into a corner, and stays there when it is made wider', () => {
    const snapped = stairSnapped(hall, { ...STRAIGHT, x: 530, y: 3310 }, 150);
    expect(boxOf(snapped)).toEqual([0, 0, 900, 3250]);
    expect(boxOf(stairReshapedInPlace(hall, snapped, { ...snapped, widthMm: 760 }))).toEqual([0, 0, 760, 3250]);
  });
});

describe('a stair is marked', () => {
  const slopes = [{ id: 'roof', wallId: WALLS[3].id, side: 'right', lowMm: 900, reachMm: 1600 }] as const;
  test.each<[Partial<Stair>, Partial<Floor> | undefined, string | undefined]>([
    [{}, {}, undefined],
    [{ y: 3250 }, undefined, undefined],
    [{ x: 400 }, undefined, 'It runs into a wall.'],
    [{ y: 3250 }, {}, 'It runs into a wall at the top.'],
    [{ y: 6900 }, {}, 'Its bottom step faces a wall.'],
    [{}, { walls: [] }, 'It arrives outside any room on the floor above.'],
    [
      {},
      { walls: [...WALLS, wallBetween([0, 4000], [4000, 4000])] },
      'A wall on the floor above leaves it no headroom.',
    ],
    [{}, { slopes }, 'It has 1.35 m of headroom, and needs 2.00 m.'],
    [{}, { stairs: [STRAIGHT] }, undefined],
    [{}, { stairs: [{ ...STRAIGHT, y: 2250, rotationDeg: 180 }] }, 'It has 0.00 m of headroom, and needs 2.00 m.'],
  ])('case %#', (change, upstairs, message) => {
    expect(faultOf({ ...STRAIGHT, ...change }, upstairs)).toBe(message);
  });
});

test('furniture fits under a stair or a slope only as far as it is low enough, and never over a well', () => {
  const slopes = [{ id: 'roof', wallId: WALLS[1].id, side: 'right', lowMm: 900, reachMm: 1600 }] as const;
  const floors = [floorOf(WALLS, { stairs: [STRAIGHT] }), floorOf(WALLS, { level: 1, slopes })];
  const [ground, loft] = floors.map((floor) => storeyOf({ floors, ceilingHeightMm: 2500 }, floor));
  const box = (x: number, y: number, heightMm: number) =>
    ({ id: 'box', catalogId: 'block', x, y, rotationDeg: 0, widthMm: 600, depthMm: 600, heightMm }) as const;
  expect([2700, 4800].map((y) => storeyClashOf(ground, box(450, y, 1800)))).toEqual([undefined, 'stair']);
  expect([850, 1000].map((mm) => storeyClashOf(loft, box(3700, 3000, mm)))).toEqual([undefined, 'ceiling']);
  expect([1200, 1100].map((x) => storeyClashOf(loft, box(x, 3000, 500)))).toEqual([undefined, 'well']);
});

test('the sample house is a valid design with sound stairs, and nothing in the way', () => {
  const house = newDesign({ ownerId: 'owner', name: 'House', units: 'metric', floors: sampleHouseFloors() });
  expect(parseDesign(house)).not.toHaveProperty('refused');
  for (const floor of house.floors) {
    expect([...stairFaultsOf(house, floor).values()]).toEqual([]);
    expect(clashingItems(storeyOf(house, floor))).toEqual([]);
    expect(layoutOf(floor).spaces).toHaveLength(floor.rooms.length);
  }
});
