import fc from 'fast-check';
import { directionAt, distance } from '../src/geometry';
import { nameRoom, settled } from '../src/layout';
import {
  clearanceAt,
  landingPose,
  positionOn,
  rememberedPose,
  resumePose,
  stoppedBy,
  WHEELCHAIR,
} from '../src/walking';
import { floorOf, openingIn, rectangle, wallBetween } from './floors';
import { homeOf, lowestFloorOf, walk } from './walks';

const [EAST, SOUTH, WEST, NORTH] = [0, 90, 180, 270].map(directionAt);
const near = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
const shell = (thicknessMm = 250) => rectangle(4200, 7000, { body: 'left', thicknessMm });
const flight = (runMm, steps) => ({ kind: 'flight', runMm, steps });
const stairOf = (x, y, pieces, rest?) => ({ id: 'stair', x, y, rotationDeg: 0, widthMm: 860, pieces, ...rest });
const STRAIGHT = stairOf(430, 5500, [flight(3120, 13)]);
const block = (x, y, rest) => ({
  id: `${x}`,
  catalogId: 'block',
  x,
  y,
  rotationDeg: 0,
  widthMm: 600,
  depthMm: 600,
  heightMm: 600,
  ...rest,
});
const house = (stair, ground = {}, upper = {}) => [
  floorOf(shell(), { stairs: [stair], ...ground }),
  floorOf(shell(215), { level: 1, ...upper }),
];
const upstairsAt = (home, x, y) => positionOn(home.storeys[1], { x, y });

describe('on a stair', () => {
  test('the walker goes up and down by the stick alone, at any frame rate', () => {
    const floors = house(STRAIGHT);
    for (const fps of [1, 17, 120]) {
      const top = walk(homeOf(floors), { x: 500, y: 6500 }, NORTH, 6, fps);
      expect(top).toMatchObject({ ...near(500, 200), floorId: floors[1].id, footMm: 2750 });
      expect(walk(homeOf(floors), top, SOUTH, 6, fps)).toMatchObject({
        ...near(500, 6800),
        floorId: floors[0].id,
        footMm: 0,
      });
    }
  });

  test('the eye rises smoothly, and the floor changes halfway', () => {
    const home = homeOf(house(STRAIGHT));
    const frames = [walk(home, { x: 430, y: 5800 }, NORTH, 0)];
    for (let i = 0; i < 180; i++) frames.push(walk(home, frames[i], NORTH, 1 / 120));
    const risesMm = frames.slice(1).map(({ footMm }, i) => footMm - frames[i].footMm);
    expect(Math.max(...risesMm)).toBeCloseTo((1400 / 60) * (2750 / 3120));
    expect(Math.min(...risesMm)).toBe(0);
    expect(frames.find(({ floorId }) => floorId !== frames[0].floorId).footMm).toBeCloseTo(1385, -2);
    expect(clearanceAt(home, { ...frames[90], headingDeg: 270 }).acrossMm).toBeCloseTo(860);
  });

  test.each([
    ['left', 3, WEST, 3770],
    ['right', 1, EAST, 430],
  ])('it follows a %s turn of %d steps', (kind, steps, way, x) => {
    const home = homeOf(house(stairOf(x, 2400, [flight(1540, 7), { kind, steps }, flight(1100, 5)])));
    expect(walk(home, walk(home, { x, y: 3500 }, NORTH, 4), way, 4).footMm).toBe(2750);
  });

  test('it follows a half turn, and does not cross between the two flights', () => {
    const turn = { kind: 'right', steps: 1 };
    const home = homeOf(house(stairOf(430, 2300, [flight(1440, 6), turn, turn, flight(1440, 6)])));
    expect(walk(home, walk(home, { x: 430, y: 3000 }, NORTH, 1), EAST, 2).x).toBeCloseTo(660);
    const landing = walk(home, walk(home, { x: 430, y: 3000 }, NORTH, 4), EAST, 2);
    expect(walk(home, landing, SOUTH, 6)).toMatchObject({ y: expect.closeTo(6800), footMm: 2750 });
  });

  test('it steps out over a wall of the floor below, and passes over what is stored under it', () => {
    const walls = [...shell(), wallBetween([0, 2330], [4200, 2330], { body: 'centre' })];
    const home = homeOf(house(STRAIGHT, { walls, items: [block(430, 3200, { heightMm: 1200 })] }));
    expect(walk(home, { x: 430, y: 6500 }, NORTH, 6)).toMatchObject({ ...near(430, 200), footMm: 2750 });
  });

  test.each([0, 1])('a wall of floor %d across it stops the walker, who can go back', (level) => {
    const across = { walls: [...shell(), wallBetween([0, 4200], [4200, 4200], { body: 'centre', thicknessMm: 300 })] };
    const home = homeOf(house(STRAIGHT, level === 0 ? across : {}, level === 1 ? across : {}));
    const stopped = walk(home, { x: 430, y: 6500 }, NORTH, 6);
    expect(stopped.y).toBeGreaterThan(4350);
    expect(walk(home, stopped, SOUTH, 6)).toMatchObject(near(430, 6800));
  });

  test('a walk that was left there goes on there, unless the stair has gone', () => {
    const floors = house(STRAIGHT);
    const { touching, ...left } = { ...walk(homeOf(floors), { x: 430, y: 6000 }, NORTH, 1), headingDeg: 270 };
    const last = rememberedPose(homeOf(floors), left);
    expect(resumePose(homeOf(floors), last)).toEqual(left);
    expect(resumePose(homeOf([{ ...floors[0], stairs: [] }, floors[1]]), last).footMm).toBe(0);
  });
});

describe('beside a stair', () => {
  test('it cannot be entered from the side, but can be passed under where it is high', () => {
    const home = homeOf(house(STRAIGHT));
    expect(walk(home, { x: 3000, y: 5000 }, WEST, 4)).toMatchObject(near(1060, 5000));
    expect(walk(home, { x: 3000, y: 2600 }, WEST, 4)).toMatchObject({ ...near(200, 2600), footMm: 0 });
  });

  test('nobody falls into the well, or out of a door upstairs', () => {
    const walls = shell();
    const home = homeOf(house(STRAIGHT, {}, { walls, openings: [openingIn(walls[1], 1000)] }));
    expect(walk(home, upstairsAt(home, 3000, 3500), WEST, 4)).toMatchObject({ ...near(1060, 3500), footMm: 2750 });
    expect(walk(home, upstairsAt(home, 3000, 1400), EAST, 4)).toMatchObject(near(4250, 1400));
  });

  test.each([
    ['a wheelchair', homeOf(house(STRAIGHT), WHEELCHAIR), 5880, 'Stairs'],
    ['one with no floor above', homeOf(house(STRAIGHT)[0]), 5700, 'No floor above'],
  ])('%s stops at its foot', (_, home, y, reason) => {
    const stopped = walk(home, { x: 430, y: 6500 }, NORTH, 3);
    expect(stopped).toMatchObject({ ...near(430, y), footMm: 0 });
    expect(stoppedBy(home, stopped, 'metric')).toBe(reason);
  });
});

test('random walks through random stairs never leave the house, fall or stick', () => {
  const piece = fc.oneof(
    fc.integer({ min: 1, max: 6 }).map((steps) => flight(235 * steps, steps)),
    fc.record({ kind: fc.constantFrom('left', 'right'), steps: fc.integer({ min: 1, max: 3 }) }),
  );
  const stair = fc
    .tuple(
      fc.integer({ min: 600, max: 3600 }),
      fc.integer({ min: 1500, max: 5500 }),
      fc.constantFrom(0, 90, 180, 37),
      fc.array(piece, { minLength: 2, maxLength: 4 }),
    )
    .map(([x, y, rotationDeg, pieces]) => stairOf(x, y, [flight(940, 4), ...pieces, flight(940, 4)], { rotationDeg }));
  const turns = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 20, maxLength: 20 });
  let climbed = 0;
  const holds = (drawn, turnsDeg) => {
    const home = homeOf(house(drawn));
    const { walkingLine } = home.storeys[0].staircases[0];
    let at = walk(home, landingPose(lowestFloorOf(home), drawn, 0), NORTH, 0);
    const aims = [...walkingLine, ...turnsDeg];
    let degrees = 0;
    for (const aim of aims) {
      degrees = typeof aim === 'number' ? degrees + aim : (Math.atan2(aim.y - at.y, aim.x - at.x) * 180) / Math.PI;
      for (let frame = 0; frame < (typeof aim === 'number' ? 30 : distance(at, aim) / 20); frame++) {
        const next = walk(home, at, directionAt(degrees), 1 / 120);
        expect(Math.abs(next.footMm - at.footMm)).toBeLessThan(80);
        at = next;
      }
      expect(Math.min(at.x, at.y, 4200 - at.x, 7000 - at.y)).toBeGreaterThan(0);
      if (at.footMm === 2750) climbed++;
    }
    const ways = Array.from({ length: 16 }, (_, i) => walk(home, at, directionAt(i * 22.5), 0.25, 4));
    expect(Math.max(...ways.map((end) => distance(end, at)))).toBeGreaterThan(100);
  };
  fc.assert(fc.property(stair, turns, holds), { seed: 7, numRuns: 40 });
  expect(climbed).toBeGreaterThan(0);
});

describe('overhead', () => {
  test('the walker stops where a slope is 1,750 mm over its centre, and slides along there', () => {
    const walls = shell();
    const slopes = [{ id: 's', wallId: walls[0].id, side: 'right', lowMm: 900, reachMm: 1600 }];
    const home = homeOf(floorOf(walls, { slopes }));
    const stopped = walk(home, { x: 2000, y: 3000 }, NORTH, 4);
    expect(stopped).toMatchObject(near(2000, 850));
    expect(stoppedBy(home, stopped, 'metric')).toBe('Headroom under 1.75 m');
    expect(walk(home, stopped, directionAt(-45), 4)).toMatchObject(near(4000, 850));
  });

  test.each([
    [1749, 1500],
    [1750, 4000],
  ])('an item raised %d mm stops it at %d', (elevationMm, x) => {
    const home = homeOf(floorOf(shell(), { items: [block(2000, 1500, { elevationMm })] }));
    expect(walk(home, { x: 500, y: 1500 }, EAST, 4)).toMatchObject(near(x, 1500));
  });
});

describe('a wheelchair', () => {
  const partition = wallBetween([0, 3500], [4200, 3500], { body: 'centre', thicknessMm: 130 });
  const flat = (opening, items = []) =>
    homeOf(floorOf([...shell(), partition], { openings: [openingIn(partition, 1650, opening)], items }), WHEELCHAIR);

  test.each([
    ['an 800 mm door', flat({}), 'metric', undefined],
    ['a 700 mm door', flat({ widthMm: 700 }), 'metric', 'Door 700 mm; needs 760'],
    ['a 700 mm door, in inches', flat({ widthMm: 700 }), 'imperial', 'Door 27½"; needs 30"'],
    ['a threshold', flat({ sillMm: 50 }), 'metric', 'Step 50 mm; manages 15'],
    ['a gap', flat({}, [block(1400, 2000), block(2640, 2000)]), 'metric', 'Gap 640 mm; needs 760'],
  ])('at %s says what stopped it', (_, home, units, reason) => {
    const stopped = walk(home, { x: 2020, y: 600 }, SOUTH, 6);
    expect(stopped.y > 3500).toBe(reason === undefined);
    expect(stoppedBy(home, stopped, units)).toBe(reason);
  });
});

describe('the walker is never put outdoors', () => {
  test('by a jump to the garden or onto an outside wall', () => {
    const floor = lowestFloorOf(homeOf(floorOf(shell())));
    expect(landingPose(floor, { x: -3000, y: 2000 }, 0)).toMatchObject(near(200, 2000));
    expect(landingPose(floor, { x: 4440, y: 2000 }, 0)).toMatchObject(near(4000, 2000));
  });

  test('by shortening its room, although another room is then nearer', () => {
    const partition = wallBetween([0, 3500], [4200, 3500], { id: 'partition', body: 'centre' });
    const before = settled(nameRoom(floorOf([...shell(), partition]), { x: 1000, y: 500 }, 'Lounge'));
    const after = settled({ ...before, walls: [...before.walls.slice(0, 4), { ...partition, y1: 2000, y2: 2000 }] });
    const last = rememberedPose(homeOf(before), {
      ...positionOn(homeOf(before).storeys[0], { x: 900, y: 3200 }),
      headingDeg: 0,
    });
    expect(resumePose(homeOf(after), last)).toMatchObject(near(900, 1750));
  });
});
