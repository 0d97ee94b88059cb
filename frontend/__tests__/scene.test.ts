import fc from 'fast-check';
import { directionAt, doorSwing, frameOf, pointOnWall, ringContains, signedAreaMm2 } from '@planner/plan/geometry';
import { cutsOf, deriveLayout } from '@planner/plan/layout';
import { sampleFloor } from '@planner/plan/sample';
import { indexEdges, pointAlongRay } from '@planner/plan/walking';
import { homeOf, walk } from '../../plan/tests/walks';
import { SHELL } from '@/scene/layers';
import { sceneOfFloors } from './scenes';
import { bandsOf } from '@/scene/triangulate';
import { floorOf, gridOfRooms, loop, openingIn, rectangle, wallBetween } from '../../plan/tests/floors';
import { clutteredHall, pointInHall } from '../../plan/tests/randomFloors';

const CEILING_MM = 2500;
const [EAST, SOUTH, UP, DOWN] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [0, 0, -1],
];
const spot = ([x, y, heightMm]) => ({ x, y, heightMm });

/** Gives distances, to a tenth of a millimetre, to what shows in the floor's scene. */
function viewOf(floor, layers = SHELL) {
  const { look } = sceneOfFloors(floor);
  return (from, towards) => {
    const hit = look(layers, spot(from), spot(towards));
    return hit && Math.round(hit.distanceMm * 10) / 10;
  };
}

const partition = (thicknessMm = 400, x = 4000) => wallBetween([x, 0], [x, 3000], { thicknessMm, body: 'centre' });
const hallWith = (walls, openings) => floorOf([...rectangle(8000, 3000), ...walls], { openings });

test.each([0, 2_000_000, -9_900_000])('a room %d mm from the origin has its true size', (at) => {
  const sees = viewOf(floorOf(rectangle(4001, 3003, {}, [at, at])));
  const eye = [at + 1000, at + 1000, 1600];
  expect([EAST, SOUTH, UP, DOWN].map((towards) => sees(eye, towards))).toEqual([3001, 2003, 900, 1600]);
});

test('a window has jambs, a head and a sill where they were measured', () => {
  const wall = partition();
  const sees = viewOf(hallWith([wall], [openingIn(wall, 1000, { type: 'window', sillMm: 900, heightMm: 1200 })]));
  expect([EAST, SOUTH, UP, DOWN].map((towards) => sees([4000, 1400, 1600], towards))).toEqual([4000, 400, 500, 700]);
});

test('overlapping openings make one hole', () => {
  const wall = partition();
  const window = openingIn(wall, 1400, { type: 'window', sillMm: 900, heightMm: 1400 });
  const sees = viewOf(hallWith([wall], [openingIn(wall, 1000), window]));
  expect([SOUTH, UP].map((towards) => sees([4000, 1200, 1600], towards))).toEqual([1000, 440]);
  expect([UP, DOWN].map((towards) => sees([4000, 1600, 1600], towards))).toEqual([700, 1600]);
  expect(sees([4000, 1200, 500], SOUTH)).toBe(600);
});

test('an opening cuts every wall within its own wall, and no more', () => {
  const [thick, thin] = [partition(300), partition(100)];
  expect(viewOf(hallWith([thick, thin], [openingIn(thick, 1000)]))([2000, 1400, 1600], EAST)).toBe(6000);
  const sees = viewOf(hallWith([thick, thin], [openingIn(thin, 1000)]));
  expect([sees([2000, 1400, 1600], EAST), sees([4000, 1400, 1600], EAST)]).toEqual([1850, 50]);
});

test('an opening as high as the ceiling, or higher, has the ceiling run through it', () => {
  const wall = partition();
  const sees = viewOf(hallWith([wall], [openingIn(wall, 1000, { type: 'doorway', heightMm: 2600 })]));
  expect([sees([4000, 1400, 1600], UP), sees([2000, 1400, 2499], EAST)]).toEqual([900, 6000]);
  expect([sees([4000, 1400, 5000], DOWN), sees([4000, 500, 5000], DOWN)]).toEqual([5000, 2499]);
});

test('in any tangle of walls and openings, a line of sight ends on masonry and passes through none', () => {
  const ray = fc.record({
    from: pointInHall,
    heightMm: fc.integer({ min: 20, max: 2480 }),
    degrees: fc.nat(3599).map((tenths) => tenths / 10 + 0.05),
    rise: fc.nat(60).map((step) => step - 30.5),
    atCut: fc.nat(),
  });
  const agreesWithThePlan = (floor, rays) => {
    const layout = deriveLayout(floor);
    const { look } = sceneOfFloors(floor);
    const masonry = indexEdges(layout.solids);
    const cuts = cutsOf(layout);
    const isSolid = (at) =>
      at.heightMm < 0 ||
      at.heightMm > CEILING_MM ||
      (masonry.covers(at) &&
        !cuts.some(
          ({ outline, opening: { sillMm, heightMm } }) =>
            at.heightMm >= sillMm && at.heightMm <= sillMm + heightMm && ringContains(outline, at),
        ));
    const around = (at) =>
      [0, 45, 90, 135, 180, 225, 270, 315].map((deg, i) =>
        pointAlongRay(at, { ...directionAt(deg), heightMm: i % 2 ? 1 : -1 }, 3),
      );

    for (const { from, heightMm, degrees, rise, atCut } of rays) {
      // Half of the rays start in an opening, where the surfaces are most involved.
      const cut = cuts[atCut % (2 * cuts.length)];
      const start = cut ? pointOnWall(cut.frame, cut.opening.offsetMm + (from.x % cut.opening.widthMm)) : from;
      const eye = { ...start, heightMm };
      if (around(eye).some(isSolid)) continue;
      const [level, slope] = [directionAt(degrees), directionAt(rise)];
      const towards = { x: level.x * slope.x, y: level.y * slope.x, heightMm: slope.y };
      const { distanceMm } = look(SHELL, eye, towards);
      expect(around(pointAlongRay(eye, towards, distanceMm)).some(isSolid)).toBe(true);
      for (let mm = 0; mm < distanceMm; mm += 20) {
        const at = pointAlongRay(eye, towards, mm);
        if (isSolid(at)) expect(around(at).every(isSolid)).toBe(false);
      }
    }
  };
  fc.assert(fc.property(clutteredHall, fc.array(ray, { minLength: 40, maxLength: 40 }), agreesWithThePlan), {
    seed: 7,
    numRuns: 60,
  });
});

test('bands cover exactly the masonry', () => {
  const coversItsArea = (floor) => {
    const { solids } = deriveLayout(floor);
    const { corners, triangles } = bandsOf(solids);
    const areaOf = (rings) => rings.reduce((sum, ring) => sum + signedAreaMm2(ring), 0);
    const bandsMm2 = triangles.reduce((sum, triangle) => sum + Math.abs(areaOf([triangle.map((i) => corners[i])])), 0);
    expect(bandsMm2 / areaOf(solids)).toBeCloseTo(1, 4);
  };
  fc.assert(fc.property(clutteredHall, coversItsArea), { seed: 2, numRuns: 60 });
});

test('a door and a window in a diagonal wall are cut clean through at true size, and only the door lets you pass', () => {
  const walls = loop(
    [
      [0, 0],
      [5000, 3000],
      [0, 6000],
    ],
    { thicknessMm: 200 },
  );
  const door = openingIn(walls[0], 1500, { widthMm: 900 });
  const window = openingIn(walls[0], 3000, { type: 'window', widthMm: 1200, sillMm: 900, heightMm: 1200 });
  const floor = floorOf(walls, { openings: [door, window] });
  const sees = viewOf(floor);
  const frame = frameOf(walls[0]);
  const out = [frame.left.x, frame.left.y, 0];
  for (const { offsetMm, widthMm, sillMm, heightMm } of [door, window]) {
    const isOpen = (alongMm, upMm) => {
      const { x, y } = pointOnWall(frame, offsetMm + alongMm, -400);
      return sees([x, y, sillMm + upMm], out) === null;
    };
    expect([-1, 1, widthMm - 1, widthMm + 1].map((mm) => isOpen(mm, 500))).toEqual([false, true, true, false]);
    expect([1, heightMm - 1, heightMm + 1].map((mm) => isOpen(400, mm))).toEqual([true, true, false]);
  }
  const obstacles = homeOf(floor);
  const isStopped = (alongMm) => walk(obstacles, pointOnWall(frame, alongMm, -500), frame.left, 1).touching;
  expect([isStopped(1950), isStopped(3600)]).toEqual([false, true]);
});

test.each([
  // The wall runs down the plan at x = 4000, so its left is east. The door is from y = 1000 to 1800.
  ['start', 'left', 4400, 1000],
  ['start', 'right', 3600, 1000],
  ['end', 'left', 4400, 1800],
  ['end', 'right', 3600, 1800],
])('a door hinged at its %s that swings %s stands open where the plan draws it', (hinge, swing, x, y) => {
  const wall = partition(100);
  const door = openingIn(wall, 1000, { hinge, swing });
  const sees = viewOf(JSON.parse(JSON.stringify(hallWith([wall], [door]))), ['leaves']);
  const leaves = [3600, 4400].flatMap((east) =>
    [-1, 1].flatMap((south) => (sees([east, 1400, 1500], [0, south, 0]) ? [[east, 1400 + 400 * south]] : [])),
  );
  expect(leaves).toEqual([[x, y]]);
  const onPlan = doorSwing(frameOf(wall), door);
  expect([onPlan.hinge.x + onPlan.open.x * 350, onPlan.hinge.y]).toEqual([x, y]);
});

test('a wide doorway has no leaf, keeps two rooms, and can be walked through', () => {
  const wall = partition(100);
  const floor = hallWith([wall], [openingIn(wall, 300, { type: 'doorway', widthMm: 2400 })]);
  const sees = viewOf(floor, ['leaves']);
  expect([3600, 4400].flatMap((x) => [-1, 1].map((south) => sees([x, 1500, 1500], [0, south, 0])))).toEqual([
    null,
    null,
    null,
    null,
  ]);
  const layout = deriveLayout(floor);
  expect(layout.spaces.map(({ areaMm2 }) => areaMm2)).toEqual([11_850_000, 11_850_000]);
  expect(walk(homeOf(layout.floor), { x: 3000, y: 600 }, { x: 1, y: 0 }, 2).x).toBeCloseTo(5800);
});

test.each(['door', 'doorway', 'window'])('trim does not narrow a %s', (type) => {
  const wall = partition(100);
  const sillMm = type === 'window' ? 900 : 0;
  const sees = viewOf(hallWith([wall], [openingIn(wall, 1000, { type, sillMm, heightMm: 1400 })]), [
    'trim',
    'leaves',
    ...SHELL,
  ]);
  for (const y of [1000.5, 1799.5]) {
    for (const upMm of [0.5, 50, 700, 1399.5]) expect(sees([3000, y, sillMm + upMm], EAST)).toBeGreaterThan(4900);
  }
});

test('furniture stands at its true size, turned as on the plan, and a light hangs from the ceiling', () => {
  const size = { rotationDeg: 90, widthMm: 2000, depthMm: 900, heightMm: 700 };
  const items = [
    { id: 'a', catalogId: 'unheard-of', x: 2000, y: 1500, ...size },
    { id: 'b', catalogId: 'pendant', x: 6000, y: 1500, ...size },
  ];
  const sees = viewOf(floorOf(rectangle(8000, 3000), { items }), ['furniture']);
  expect([sees([0, 1500, 300], EAST), sees([2000, 0, 300], SOUTH), sees([2000, 1500, 1600], DOWN)]).toEqual([
    1550, 500, 900,
  ]);
  expect(sees([6001, 1501, 1600], UP)).toBe(200);
});

test.each([
  ['an empty plan', floorOf([])],
  ['an unclosed room', floorOf(rectangle(4000, 3000).slice(1))],
  ['the sample flat', sampleFloor()],
  ['1,012 walls', gridOfRooms(22, 22)],
])('%s has a floor, only finite numbers and at most 30 draw calls', (_, floor) => {
  const { scene, look } = sceneOfFloors(floor);
  expect(look(SHELL, spot([1000, 1000, 1600]), spot(DOWN)).distanceMm).toBeCloseTo(1600);
  expect(scene.children.every(({ geometry }) => geometry.getAttribute('position').array.every(Number.isFinite))).toBe(
    true,
  );
  expect(scene.children.length).toBeLessThanOrEqual(30);
});
