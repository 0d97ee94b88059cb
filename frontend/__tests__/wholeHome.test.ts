import fc from 'fast-check';
import { directionAt } from '@planner/plan/geometry';
import { spaceAt } from '@planner/plan/layout';
import { newId } from '@planner/plan/model';
import { sampleHouseFloors } from '@planner/plan/sample';
import { ceilingHeightAt } from '@planner/plan/storeys';
import { spanMm } from '@planner/plan/walking';
import { HomeScene } from '@/scene/HomeScene';
import { SHELL } from '@/scene/layers';
import { floorOf, loop, openingIn, rectangle, turnedBy, wallBetween } from '../../plan/tests/floors';
import { sceneOfFloors, storeysFor } from './scenes';
import { visit, wait } from './visits';

const [EAST, WEST, NORTH, SOUTH, UP, DOWN] = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, -1, 0],
  [0, 1, 0],
  [0, 0, 1],
  [0, 0, -1],
];
const point3 = ([x, y, heightMm]) => ({ x, y, heightMm });

function viewOf(floors, layers = SHELL) {
  const { look } = sceneOfFloors(...floors);
  return (from, towards) => {
    const hit = look(layers, point3(from), point3(towards));
    return hit && Math.round(hit.distanceMm);
  };
}

// Eleven steps of 250 mm each way, northwards from y = 5000, between x = 1000 and 1900.
const STAIR = {
  id: newId(),
  x: 1450,
  y: 5000,
  rotationDeg: 0,
  widthMm: 900,
  pieces: [{ kind: 'flight', runMm: 2750, steps: 11 }],
};
const DOWNSTAIRS = floorOf(rectangle(5000, 7000), { stairs: [STAIR] });
const UPSTAIRS = { ...floorOf(rectangle(5000, 7000)), level: 1 };
const HOUSE = [DOWNSTAIRS, UPSTAIRS];

describe('a stair', () => {
  test('has treads, risers and a soffit, and a lined well through which the hall sees the ceiling above', () => {
    const sees = viewOf(HOUSE);
    expect([sees([1450, 4900, 1600], DOWN), sees([1450, 6000, 600], NORTH)]).toEqual([1350, 1500]);
    expect(sees([1450, 3000, 0], UP)).toBe(1880);
    expect([sees([1450, 4000, 1600], UP), sees([3000, 4000, 1600], UP)]).toEqual([3650, 900]);
    expect([sees([1450, 4000, 2600], EAST), sees([3000, 4000, 4350], DOWN)]).toEqual([450, 1600]);
  });

  test('has railings on both sides and round its well, all outside its width, and none across the way off', () => {
    const sees = viewOf(HOUSE, ['railings']);
    for (const from of [
      [1450, 4375, 1750],
      [1450, 3500, 2750 + 875],
    ]) {
      expect([sees(from, EAST), sees(from, WEST)]).toEqual([452, 452]);
    }
    expect([sees([1450, 3500, 3625], NORTH), sees([1450, 3500, 3625], SOUTH)]).toEqual([null, 1002]);
  });

  test('with no floor above ends at a whole ceiling', () => {
    const sees = viewOf([DOWNSTAIRS]);
    expect([sees([1450, 4000, 1600], UP), sees([1450, 2400, 4000], DOWN)]).toEqual([900, 4000]);
  });
});

test('a low wall is open above, under the ceiling, and leaves the wall that it meets whole', () => {
  const low = wallBetween([2000, -50], [2000, 3000], { body: 'centre', heightMm: 1100 });
  const sees = viewOf([floorOf([...rectangle(5000, 4000), low])]);
  expect([sees([1000, 2000, 1090], EAST), sees([1000, 2000, 1110], EAST)]).toEqual([950, 4000]);
  expect([UP, DOWN, NORTH].map((towards) => sees([2000, 2000, 1600], towards))).toEqual([900, 500, 2000]);
});

test('a divider does not show, even where it runs on from the face of a wall', () => {
  const nib = wallBetween([2050, 0], [2050, 1000], { body: 'centre' });
  const dividers = [{ id: newId(), x1: 2000, y1: 1000, x2: 2000, y2: 4000 }];
  const floor = floorOf([...rectangle(5000, 4000), nib], { dividers });
  const sees = viewOf([floor], ['trim', ...SHELL]);
  expect(storeysFor(floor)[0].layout.spaces).toHaveLength(2);
  expect([990, 1020, 3000].map((y) => sees([1000, y, 1600], EAST))).toEqual([1000, 4000, 4000]);
  expect([sees([3000, 2000, 50], WEST), sees([2000, 2000, 1600], UP)]).toEqual([2988, 900]);
});

test('a loft has its knee wall, slope and gable, also from above', () => {
  const walls = rectangle(6000, 4000);
  const sees = viewOf([
    floorOf(walls, { slopes: [{ id: newId(), wallId: walls[0].id, side: 'right', lowMm: 900, reachMm: 2000 }] }),
  ]);
  expect([sees([3000, 1000, 0], UP), sees([3000, 3000, 800], NORTH)]).toEqual([1700, 3000]);
  expect([sees([3000, -50, 3000], DOWN), sees([-50, 1000, 3000], DOWN)]).toEqual([2100, 1300]);
});

test('under any slopes, low walls and room heights, the ceiling is where the plan has it and no sky shows', () => {
  const mm = (min, max) => fc.integer({ min, max });
  const loft = fc.record({
    degrees: fc.constantFrom(0, 17, 45),
    thicknessMm: mm(60, 400),
    slopes: fc.array(fc.record({ wall: mm(0, 4), lowMm: mm(400, 1800), reachMm: mm(800, 3500) }), { maxLength: 3 }),
    lowWallMm: fc.option(mm(600, 2000), { nil: undefined, freq: 2 }),
    roomMm: fc.option(mm(2100, 2400), { nil: undefined }),
  });
  const ray = fc.tuple(mm(100, 5900), mm(100, 4900), mm(0, 359), mm(-20, 80));
  const isWhole = ({ degrees, thicknessMm, slopes, lowWallMm, roomMm }, rays) => {
    const turned = turnedBy(degrees);
    const corners = [
      [0, 0],
      [6000, 0],
      [6000, 5000],
      [0, 5000],
    ];
    const partition = wallBetween(turned([2500, 0]), turned([2500, 5000]), { body: 'centre', heightMm: lowWallMm });
    const walls = [...loop(corners.map(turned), { thicknessMm, body: 'left' }), partition];
    const [x, y] = turned([1000, 2500]);
    const floor = floorOf(walls, {
      slopes: slopes.map(({ wall, ...size }) => ({ id: newId(), wallId: walls[wall].id, side: 'right', ...size })),
      rooms: [{ id: newId(), name: 'Store', wallIds: [], areaMm2: 0, anchor: { x, y }, ceilingHeightMm: roomMm }],
    });
    const [storey] = storeysFor(floor);
    const { look } = new HomeScene([storey]);
    for (const [across, down, headingDeg, riseDeg] of rays) {
      const eye = point3([...turned([across, down]), 300]);
      if (!spaceAt(storey.layout, eye) || Math.abs(across - 2500) < 60) continue;
      expect(look(SHELL, eye, point3(UP)).distanceMm).toBeCloseTo(ceilingHeightAt(storey, eye) - 300, 0);
      const hit = look(SHELL, eye, { ...directionAt(headingDeg + 0.3), heightMm: Math.tan((riseDeg * Math.PI) / 180) });
      expect(hit?.distanceMm).toBeLessThan(8500);
    }
  };
  fc.assert(fc.property(loft, fc.array(ray, { minLength: 60, maxLength: 60 }), isWhole), {
    seed: 4,
    numRuns: 40,
    endOnFailure: true,
  });
});

test.each([
  // The wall runs down the plan at x = 4000, and the door from y = 2000 to 2900 opens to its left, the east.
  ['sliding', 'leaves', [5000, 1500, 1000], WEST, 886],
  ['folding', 'leaves', [4300, 2500, 1000], NORTH, 500],
  ['garage', 'trim', [5200, 2500, 1000], UP, 1136],
])('a %s door stands open in its own way, and leaves the opening clear', (doorKind, layer, from, towards, mm) => {
  const wall = wallBetween([4000, 0], [4000, 5000], { body: 'centre' });
  const floor = floorOf([...rectangle(8000, 5000), wall], {
    openings: [openingIn(wall, 2000, { widthMm: 900, doorKind, swing: 'left' })],
  });
  expect(viewOf([floor], [layer])(from, towards)).toBe(mm);
  const sees = viewOf([floor], ['leaves', 'trim', ...SHELL]);
  expect([2001, 2899].map((y) => sees([3000, y, 2030], EAST))).toEqual([5000, 5000]);
});

test('an item is drawn raised, and mirrored', () => {
  const desk = {
    id: 'a',
    catalogId: 'desk',
    x: 2000,
    y: 2000,
    rotationDeg: 0,
    widthMm: 1200,
    depthMm: 600,
    heightMm: 750,
  };
  const sightsOf = (item, xs) =>
    xs.map((x) => viewOf([floorOf([], { items: [item] })], ['furniture'])([x, 2000, 0], UP));
  const [left, right] = sightsOf({ ...desk, elevationMm: 1000 }, [1600, 2400]);
  expect([Math.min(left, right) >= 1000, left === right]).toEqual([true, false]);
  expect(sightsOf({ ...desk, elevationMm: 1000, mirrored: true }, [1600, 2400])).toEqual([right, left]);
});

test('the furnished sample house is one mesh for each kind of surface', () => {
  const { scene } = sceneOfFloors(...sampleHouseFloors());
  expect(scene.children.length).toBeLessThanOrEqual(30);
  expect(scene.children.every(({ geometry }) => geometry.getAttribute('position').array.every(Number.isFinite))).toBe(
    true,
  );
});

describe('a visit', () => {
  test('climbs by the joystick with no jump of the eye, follows the floor, and builds nothing on the way', () => {
    const { session, standAt, push, render } = visit(HOUSE);
    standAt(1450, 6000, -90);
    const geometriesOf = () => render.mock.lastCall[0].children.map(({ geometry }) => geometry.id);
    const [before, heightsM] = [geometriesOf(), []];
    session.onFrame(() => heightsM.push(session.camera.position.y));
    push(0, 1);
    wait(4);
    expect([heightsM[0], heightsM.at(-1)]).toEqual([expect.closeTo(1.6), expect.closeTo(4.35)]);
    expect(Math.max(...heightsM.slice(1).map((m, i) => Math.abs(m - heightsM[i])))).toBeLessThan(0.03);
    expect([session.storey.floor.id, geometriesOf()]).toEqual([UPSTAIRS.id, before]);
  });

  test('in Orbit lifts off the floors above, and walks from the one that is tapped', () => {
    const { session, tap, onScreen } = visit(HOUSE, { mode: 'orbit' });
    const floorUnder = () =>
      9000 - session.viewpoint.world.home.look(SHELL, point3([3500, 3000, 9000]), point3(DOWN)).distanceMm;
    expect(floorUnder()).toBeCloseTo(0);
    session.showFloor(UPSTAIRS.id);
    wait(1);
    expect(floorUnder()).toBeCloseTo(2750);
    tap(onScreen(3500, 3000, 2750));
    tap(onScreen(3500, 3000, 2750));
    expect(session.pose).toMatchObject({ floorId: UPSTAIRS.id, footMm: 2750, x: expect.closeTo(3500, -1) });
  });

  test('jumps to another floor, where the tape reads heights as on the ground', () => {
    const { session, standAt, tap, onScreen } = visit(HOUSE);
    session.showFloor(UPSTAIRS.id);
    standAt(3500, 5000, -73);
    session.setTaping(true);
    tap(onScreen(5000, 0, 2770));
    tap(onScreen(5000, 0, 5230));
    const { tape } = session.readings.getState();
    expect([tape[0].heightMm, spanMm(...tape)]).toEqual([2750, 2500]);
  });

  test('draws the top of a tall house first, and adds the rest while nothing moves', () => {
    const tower = [0, 1, 2, 3, 4, 5].map((level) => ({ ...floorOf(rectangle(5000, 7000)), level }));
    const { session } = visit(tower, { mode: 'orbit', floorId: tower[5].id });
    const lowestWallM = ({ scene }) =>
      scene
        .getObjectByName('walls')
        .geometry.getAttribute('position')
        .array.reduce((low, value, i) => (i % 3 === 1 ? Math.min(low, value) : low), Infinity);
    const first = new HomeScene(storeysFor(...tower), { lazily: true });
    first.setView({ lowest: 0, highest: 5, focus: 5, footMm: 0, showsRoofs: false });
    wait(1);
    expect([first, session.viewpoint.world.home].map(lowestWallM)).toEqual([expect.closeTo(8), expect.closeTo(0)]);
  });

  test('shows the headroom only where it is low', () => {
    const { session, standAt } = visit(HOUSE);
    const headroomAt = (x, y) => (standAt(x, y), session.readings.getState().headroomMm);
    expect([headroomAt(1450, 2950), headroomAt(3000, 2950)]).toEqual([1930, undefined]);
  });
});
