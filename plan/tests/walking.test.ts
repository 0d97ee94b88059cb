import fc from 'fast-check';
import { directionAt, distance, distanceToSegment, edgesOf, itemOutline, ringContains } from '../src/geometry';
import { cutsOf, deriveLayout, roomOf, solidsWithout, spaceAt } from '../src/layout';
import { catalogItem } from '../src/catalogue';
import { newDesign } from '../src/model';
import { sampleFloor } from '../src/sample';
import { parseDesign } from '../src/schema';
import {
  blocksTheWay,
  clearanceAt,
  isFreePoint,
  landingPose,
  letsThrough,
  nearestFreePoint,
  rememberedPose,
  resumePose,
  startPose,
} from '../src/walking';
import { chain, floorOf, loop, openingIn, rectangle, wallBetween } from './floors';
import { clutteredHall, HALL_MM, pointInHall } from './randomFloors';
import { homeOf, lowestFloorOf, walk } from './walks';

const EAST = { x: 1, y: 0 };
const near = (x, y, digits = 0) => ({ x: expect.closeTo(x, digits), y: expect.closeTo(y, digits) });
const itemAt = (x, y, rest) => ({
  id: 'a',
  catalogId: 'block',
  x,
  y,
  rotationDeg: 0,
  widthMm: 1000,
  depthMm: 1000,
  heightMm: 800,
  ...rest,
});
const room = (items = []) => homeOf(floorOf(rectangle(4000, 3000), { items }));

function twoRooms(opening, thicknessMm = 100) {
  const partition = wallBetween([4000, 0], [4000, 3000], { thicknessMm, body: 'centre' });
  const openings = opening ? [openingIn(partition, 1050, { widthMm: 900, ...opening })] : [];
  return homeOf(floorOf([...rectangle(8000, 3000), partition], { openings }));
}

describe('the walker', () => {
  test.each([
    [EAST, 1400],
    [{ x: 0.5, y: 0 }, 700],
    [{ x: 1, y: 1 }, 1400],
    [{ x: 0, y: 0 }, 0],
  ])('with the stick at %j covers %d mm a second', (stick, mm) => {
    const from = { x: 0, y: 0 };
    expect(distance(from, walk(homeOf(floorOf([])), from, stick, 1))).toBeCloseTo(mm);
  });

  test('stops 200 mm from a wall, and says that it touches', () => {
    expect(walk(room(), { x: 2000, y: 1500 }, EAST, 3)).toMatchObject({ ...near(3800, 1500), touching: true });
    expect(walk(room(), { x: 2000, y: 1500 }, EAST, 1).touching).toBe(false);
  });

  test('slides along a wall at the speed that is left', () => {
    expect(walk(room(), { x: 500, y: 200 }, { x: 0.6, y: -0.8 }, 2)).toMatchObject(near(2180, 200));
  });

  test('cannot pass the thinnest wall in one long frame', () => {
    expect(walk(twoRooms(null, 50), { x: 3000, y: 1500 }, EAST, 30, 1 / 30)).toMatchObject(near(3775, 1500));
  });

  test('slips round a jamb by the same path at any frame rate', () => {
    const ends = [1, 12, 60, 144].map((fps) => walk(twoRooms({}), { x: 3000, y: 1150 }, EAST, 2, fps));
    expect(ends[0].x).toBeGreaterThan(5000);
    for (const end of ends) expect(distance(end, ends[0])).toBeLessThan(3);
  });

  test('rests in a sharp corner without a tremor, and walks out again at full speed', () => {
    const wedge = homeOf(
      floorOf(
        loop([
          [0, 0],
          [8000, 0],
          [8000, 1000],
        ]),
      ),
    );
    const stuck = walk(wedge, { x: 7000, y: 400 }, { x: -1, y: 0 }, 5);
    expect(distance(stuck, walk(wedge, stuck, { x: -1, y: 0.2 }, 1))).toBeLessThan(0.001);
    expect(distance(stuck, walk(wedge, stuck, directionAt(3), 1))).toBeCloseTo(1400);
  });

  test.each([
    ['a door', {}, true],
    ['a doorway on a 250 mm step', { type: 'doorway', sillMm: 250 }, true],
    ['a doorway on a 251 mm step', { type: 'doorway', sillMm: 251 }, false],
    ['a door whose head is above the eye', { heightMm: 1601 }, true],
    ['a door whose head is at the eye', { heightMm: 1600 }, false],
    ['a floor-length window', { type: 'window' }, false],
    ['a gap of 410 mm', { offsetMm: 1295, widthMm: 410 }, true],
    ['a gap of 390 mm', { offsetMm: 1305, widthMm: 390 }, false],
  ])('at %s', (_, opening, passes) => {
    expect(walk(twoRooms(opening), { x: 3000, y: 1500 }, EAST, 3).x > 4000).toBe(passes);
  });

  test.each([
    ['a block', {}, 1300],
    ['an item of 101 mm', { heightMm: 101 }, 1300],
    ['an item of 100 mm', { heightMm: 100 }, 3800],
    ['a hanging light', { catalogId: 'pendant' }, 3800],
  ])('walking at %s', (_, item, x) => {
    expect(walk(room([itemAt(2000, 1500, item)]), { x: 500, y: 1500 }, EAST, 4)).toMatchObject(near(x, 1500));
  });

  test('never ends a frame inside a wall or an item, wandering through random plans at 1 to 144 frames a second', () => {
    const move = fc.record({ degrees: fc.nat(359), fps: fc.integer({ min: 1, max: 144 }), frames: fc.nat(60) });
    const staysClear = (floor, from, moves) => {
      const layout = deriveLayout(floor);
      const obstacles = homeOf(floor);
      const walls = solidsWithout(
        layout,
        cutsOf(layout).filter(({ opening }) => letsThrough(opening)),
      );
      const items = floor.items.filter(blocksTheWay).map(itemOutline);
      const edges = [...walls, ...items].flatMap(edgesOf);
      const isInHall = ({ x, y }) => x > -500 && y > -500 && x < HALL_MM.width + 500 && y < HALL_MM.depth + 500;
      let at = nearestFreePoint(lowestFloorOf(obstacles), from);
      const startedInHall = isInHall(at);
      const isClear = () =>
        walls.filter((ring) => ringContains(ring, at)).length % 2 === 0 &&
        !items.some((ring) => ringContains(ring, at)) &&
        edges.every((edge) => distanceToSegment(at, edge) > 199.9);
      return moves.every(({ degrees, fps, frames }) =>
        Array.from({ length: frames }).every(() => {
          at = walk(obstacles, at, directionAt(degrees), 0.5 / fps, fps);
          return isClear() && isInHall(at) === startedInHall;
        }),
      );
    };
    fc.assert(fc.property(clutteredHall, pointInHall, fc.array(move, { minLength: 12, maxLength: 12 }), staysClear), {
      seed: 14,
      numRuns: 150,
    });
  });
});

describe('a walk starts', () => {
  test('in the largest room, facing its longest view', () => {
    const walls = [...rectangle(9000, 2500), wallBetween([2000, 0], [2000, 2500])];
    const obstacles = homeOf(floorOf(walls));
    const pose = startPose(lowestFloorOf(obstacles));
    expect(pose.x).toBeGreaterThan(2250);
    expect(clearanceAt(obstacles, pose).aheadMm).toBeGreaterThan(4000);
  });

  test('in the next room when the largest is full of furniture', () => {
    const walls = [...rectangle(6000, 3000), wallBetween([4000, 0], [4000, 3000])];
    const items = [itemAt(2000, 1500, { widthMm: 3800, depthMm: 2800 })];
    expect(startPose(lowestFloorOf(homeOf(floorOf(walls, { items })))).x).toBeGreaterThan(4000);
  });

  test.each([
    ['an empty plan', floorOf([])],
    [
      'one wall',
      floorOf(
        chain([
          [0, 0],
          [3000, 0],
        ]),
      ),
    ],
    ['an unclosed room', floorOf(rectangle(4000, 3000).slice(1))],
    [
      'a room filled with furniture',
      floorOf(rectangle(2000, 2000), { items: [itemAt(1000, 1000, { widthMm: 2000, depthMm: 2000 })] }),
    ],
    ['a cupboard too small to stand in', floorOf(rectangle(390, 390))],
  ])('on free floor in %s', (_, floor) => {
    const obstacles = homeOf(floor);
    expect(isFreePoint(lowestFloorOf(obstacles), startPose(lowestFloorOf(obstacles)))).toBe(true);
  });

  test('where it was left, or as near as an edit allows', () => {
    const pose = { x: 2000, y: 1100, floorId: '', footMm: 0, headingDeg: 33 };
    const last = rememberedPose(room(), pose);
    expect(resumePose(room(), last)).toEqual({ ...pose, floorId: expect.any(String) });
    const moved = resumePose(room([itemAt(2000, 1500)]), last);
    expect(moved).toMatchObject({ ...near(2000, 800), headingDeg: 33 });
  });

  test('in the same room when a wardrobe is put on the spot, although the garden is nearer', () => {
    const { y } = nearestFreePoint(lowestFloorOf(room([itemAt(2000, 500, { widthMm: 4000 })])), { x: 2000, y: 200 });
    expect(y).toBeGreaterThanOrEqual(1200);
  });

  test('turned away from a wall that a jump would leave it staring at', () => {
    expect(landingPose(lowestFloorOf(room()), { x: 1000, y: 1500 }, 0).headingDeg).toBe(0);
    const pose = landingPose(lowestFloorOf(room()), { x: 3900, y: 1500 }, 0);
    expect(pose).toMatchObject(near(3800, 1500));
    expect(clearanceAt(room(), pose).aheadMm).toBeGreaterThan(3000);
  });
});

test('ahead and across are the clear distances from the eye, to walls and furniture', () => {
  const pose = { x: 1000, y: 1200, headingDeg: 0 };
  expect(clearanceAt(room(), pose)).toEqual({ aheadMm: expect.closeTo(3000), acrossMm: expect.closeTo(3000) });
  expect(clearanceAt(room([itemAt(3000, 1500)]), pose).aheadMm).toBeCloseTo(1500);
  expect(clearanceAt(homeOf(floorOf([])), pose)).toEqual({ aheadMm: Infinity, acrossMm: Infinity });
});

describe('the sample flat', () => {
  const floor = sampleFloor();
  const obstacles = homeOf(floor);
  const { layout } = lowestFloorOf(obstacles);
  const roomAt = (point) => roomOf(layout, spaceAt(layout, point))?.name;

  test('is a valid design that a free account may keep', () => {
    const design = newDesign({ ownerId: 'owner', name: 'Sample', units: 'metric', floors: [floor] });
    expect(parseDesign(design)).not.toHaveProperty('refused');
    expect(floor.items.filter(({ catalogId }) => catalogItem(catalogId)?.pro !== false)).toEqual([]);
  });

  test('starts in the living room', () => expect(roomAt(startPose(lowestFloorOf(obstacles)))).toBe('Living room'));

  test.each([
    ['Living room', 5000, 270],
    ['Bedroom', 5150, 180],
    ['Bathroom', 5750, 0],
    ['Study', 7000, 0],
  ])('has a clear way from the hall into the %s', (name, y, degrees) => {
    expect(roomAt({ x: 3900, y })).toBe('Hall');
    expect(roomAt(walk(obstacles, { x: 3900, y }, directionAt(degrees), 1))).toBe(name);
  });
});
