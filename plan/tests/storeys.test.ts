import { distance, doorLeaves, frameOf, type Ring, signedAreaMm2 } from '../src/geometry';
import { nameRoom, layoutOf } from '../src/layout';
import type { Floor, Stair, StairPiece, Wall } from '../src/model';
import {
  ceilingHeightAt,
  ceilingPatchesOf,
  partsUnder,
  rampHeightAt,
  roomFinishesOf,
  staircaseOf,
  storeysOf,
  treadAt,
} from '../src/storeys';
import { floorOf, loop, openingIn, rectangle } from './floors';

const areaOf = (rings: readonly Ring[]) => rings.reduce((sum, ring) => sum + signedAreaMm2(ring), 0);
const flight = (runMm: number, steps: number): StairPiece => ({ kind: 'flight', runMm, steps });
const stairOf = (pieces: StairPiece[], rest: Partial<Stair> = {}): Stair => ({
  id: 's',
  x: 450,
  y: 5500,
  rotationDeg: 0,
  widthMm: 900,
  pieces,
  ...rest,
});
const shell = (rest: Partial<Floor> = {}) => floorOf(rectangle(4000, 7000, { body: 'left' }), rest);
const stack = (...floors: Floor[]) => storeysOf({ floors, ceilingHeightMm: 2500 });

describe('floors', () => {
  test('stack by level, each on the ceiling and slab of the one below', () => {
    const storeys = stack(shell({ ceilingHeightMm: 2800, slabMm: 300 }), shell({ level: 1 }), shell({ level: -1 }));
    expect(storeys.map(({ floor, elevationMm, isTop }) => [floor.level, elevationMm, isTop])).toEqual([
      [-1, 0, false],
      [0, 2750, false],
      [1, 5850, true],
    ]);
  });

  test('that an edit leaves alone are not derived again', () => {
    const [ground, upper] = [shell({ stairs: [stairOf([flight(3250, 14)])] }), shell({ level: 1 })];
    expect(stack(ground, { ...upper, name: 'Loft' })[0]).toBe(stack(ground, upper)[0]);
  });
});

describe('a stair', () => {
  test.each([
    ['right', 3, 2150],
    ['left', 3, -1250],
    ['right', 1, 2150],
    ['left', 2, -1250],
  ] as const)('turning %s in %i steps covers its pieces once and rises without a break', (kind, steps, exitX) => {
    const staircase = staircaseOf(stairOf([flight(1500, 6), { kind, steps }, flight(1250, 5)]), 2750);
    const { treads, exit, outline, walkingLine, riseMm } = staircase;
    expect(riseMm).toBeCloseTo(2750 / (11 + steps));
    expect(areaOf(treads.map((tread) => tread.outline))).toBeCloseTo(900 * 3650, 0);
    expect(areaOf(outline)).toBeCloseTo(900 * 3650, 0);
    expect([exit.from.x, exit.to.x].map(Math.round)).toEqual([exitX, exitX]);
    expect(distance(walkingLine.at(-1)!, { x: exitX, y: 3550 })).toBeCloseTo(0);
    for (const tread of treads) {
      const middleOf = ({ from, to }: typeof exit) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
      expect(rampHeightAt(staircase, tread, middleOf(tread.front))).toBeCloseTo(tread.heightMm - riseMm);
      expect(rampHeightAt(staircase, tread, middleOf(tread.back))).toBeCloseTo(tread.heightMm);
    }
    expect(treadAt(staircase, { x: 450, y: 5400 })).toBe(treads[0]);
  });

  test('cuts a well wherever headroom would be under 2,000, railed but for its exit and the wall', () => {
    const [{ outline, rails, treads }] = stack(shell({ stairs: [stairOf([flight(3250, 14)])] }), shell({ level: 1 }))[1]
      .wells;
    // The second tread is 393 high and the third 589, under a ceiling of 2,500.
    expect(treads).toHaveLength(12);
    expect(areaOf(outline) / 900).toBeCloseTo((3250 * 12) / 14, 0);
    expect(rails.map(({ from, to }) => Math.round(distance(from, to))).sort()).toEqual([2786, 900]);
  });

  test('at any angle cuts one well with four corners', () => {
    for (let rotationDeg = 0; rotationDeg < 360; rotationDeg += 7) {
      const stairs = [stairOf([flight(3250, 14)], { x: 20_000, rotationDeg })];
      const [{ outline, rails }] = stack(shell({ stairs }), shell({ level: 1 }))[1].wells;
      expect([outline.length, outline[0].length, rails.length]).toEqual([1, 4, 3]);
    }
  });
});

describe('a sloped ceiling', () => {
  const slopeOn = (wall: Wall, lowMm: number, reachMm: number) => ({
    id: wall.id,
    wallId: wall.id,
    side: 'right' as const,
    lowMm,
    reachMm,
  });

  test('rises from the knee wall, and two meet in a ridge', () => {
    const walls = rectangle(6000, 4000, { body: 'left' });
    const [loft] = stack(floorOf(walls, { slopes: [slopeOn(walls[0], 900, 3200), slopeOn(walls[2], 900, 3200)] }));
    const [room] = loft.layout.spaces;
    expect([200, 2000, 3800].map((y) => ceilingHeightAt(loft, { x: 3000, y }))).toEqual([1000, 1900, 1000]);
    expect(ceilingPatchesOf(loft, room).map(({ rings }) => Math.round(areaOf(rings) / 1e4))).toEqual([1200, 1200]);
    expect(areaOf(partsUnder(loft, room, 1500))).toBeCloseTo(2 * 1200 * 6000);
  });

  test('runs on across a divider', () => {
    const walls = rectangle(6000, 4000, { body: 'left' });
    const dividers = [{ id: 'd', x1: 0, y1: 1000, x2: 6000, y2: 1000 }];
    const [loft] = stack(floorOf(walls, { dividers, slopes: [slopeOn(walls[0], 1000, 3000)] }));
    expect(loft.layout.spaces).toHaveLength(2);
    expect([500, 2000].map((y) => ceilingHeightAt(loft, { x: 3000, y }))).toEqual([1250, 2000]);
  });

  test('leaves a dormer at full height', () => {
    const corners = [
      [0, 0],
      [2000, 0],
      [2000, -600],
      [4000, -600],
      [4000, 0],
      [6000, 0],
      [6000, 4000],
      [0, 4000],
    ] as const;
    const walls = loop(corners, { body: 'left' });
    const [loft] = stack(floorOf(walls, { slopes: [slopeOn(walls[0], 1000, 2000), slopeOn(walls[4], 1000, 2000)] }));
    expect([1000, 3000, 5000].map((x) => ceilingHeightAt(loft, { x, y: 1000 }))).toEqual([1750, 2500, 1750]);
    const patches = ceilingPatchesOf(loft, loft.layout.spaces[0]);
    expect(areaOf(patches.flatMap(({ rings }) => rings))).toBeCloseTo(25_200_000);
  });
});

test.each([
  [undefined, 800, [800]],
  [undefined, 1400, [700, 700]],
  ['hinged', 1400, [1400]],
  ['double', 1000, [500, 500]],
  ['folding', 800, [400]],
  ['folding', 1800, [450, 450]],
  ['sliding', 1800, []],
  ['garage', 2400, []],
] as const)('a %s door %i wide swings leaves of %j', (doorKind, widthMm, widths) => {
  const [wall] = rectangle(4000, 3000);
  const leaves = doorLeaves({ frame: frameOf(wall), opening: openingIn(wall, 500, { doorKind, widthMm }) });
  expect(leaves.map((leaf) => leaf.widthMm)).toEqual(widths);
});

test.each([
  ['Master suite', 'boards'],
  ['En-suite', 'tiles'],
  ['Bedroom with ensuite', 'boards'],
  ['Guest bathroom', 'tiles'],
  ['Kitchen', 'tiles'],
])('"%s" has %s unless another finish is chosen', (name, floorFinish) => {
  const floor = nameRoom(shell(), { x: 100, y: 100 }, name) as Floor;
  const finishesIn = (each: Floor) => roomFinishesOf(layoutOf(each), layoutOf(each).spaces[0]);
  expect(finishesIn(floor).floorFinish).toBe(floorFinish);
  expect(finishesIn({ ...floor, rooms: [{ ...floor.rooms[0], floorFinish: 'carpet' }] }).floorFinish).toBe('carpet');
});
