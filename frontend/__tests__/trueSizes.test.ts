import fc from 'fast-check';
import { Raycaster } from 'three';
import { CATALOGUE, hangsFromCeiling } from '@planner/plan/catalogue';
import { advance, directionAt, doorLeaves, leftOf, pointOnWall, times } from '@planner/plan/geometry';
import { cutsOf, deriveLayout } from '@planner/plan/layout';
import { spanMm, pointAlongRay, tapeAfterTap } from '@planner/plan/walking';
import { toWorld } from '@/scene/coordinates';
import { SHELL } from '@/scene/layers';
import { sceneOfFloors, storeysFor } from './scenes';
import { floorOf, loop, openingIn, rectangle, turnedBy, wallBetween } from '../../plan/tests/floors';
import { clutteredHall, pointInHall } from '../../plan/tests/randomFloors';

// Shrinking a failure would build thousands of scenes.
fc.configureGlobal({ endOnFailure: true });

const CEILING_MM = 2500;
const TRIM = ['trim', 'leaves'];
const SKIRTING_MM = 90;

const mm = (min, max) => fc.integer({ min, max });
const share = fc.oneof(
  fc.constantFrom(0, 1),
  mm(0, 1000).map((steps) => steps / 1000),
);
const many = (arbitrary, count) => fc.array(arbitrary, { minLength: count, maxLength: count });
const level = (point, heightMm = 0) => ({ x: point.x, y: point.y, heightMm });
const sceneOf = (floor) => {
  const layout = deriveLayout(floor);
  return { layout, ...sceneOfFloors(floor) };
};

/** A spot in an opening's rectangle, at least half a millimetre inside it. */
const spotIn = ({ frame, opening }, across, up, leftMm) =>
  level(
    pointOnWall(frame, opening.offsetMm + 0.5 + across * (opening.widthMm - 1), leftMm),
    opening.sillMm + 0.5 + up * (Math.min(opening.heightMm, CEILING_MM - opening.sillMm) - 1),
  );

const kindOfOpening = fc.oneof(
  fc.record({ type: fc.constantFrom('door', 'doorway'), widthMm: mm(500, 2400), heightMm: mm(1800, 2500) }),
  fc.record({ type: fc.constant('window'), widthMm: mm(300, 2400), sillMm: mm(0, 1200), heightMm: mm(300, 1300) }),
);
const hanging = fc.record({ hinge: fc.constantFrom('start', 'end'), swing: fc.constantFrom('left', 'right') });

describe('trim', () => {
  test('stops no ray through an opening, however near the side wall is', () => {
    const layoutOfRooms = fc.record({
      degrees: fc.oneof(fc.constant(0), mm(0, 359)),
      thicknessMm: mm(50, 500),
      fromCornerMm: fc.oneof(fc.constant(0), mm(0, 60), mm(0, 500)),
      kind: kindOfOpening,
      hung: hanging,
    });
    const isClear = ({ degrees, thicknessMm, fromCornerMm, kind, hung }, spots) => {
      const turned = turnedBy(degrees);
      const corners = [
        [0, 0],
        [8000, 0],
        [8000, 3100],
        [0, 3100],
      ];
      const partition = wallBetween(turned([4000, 0]), turned([4000, 3100]), { thicknessMm, body: 'centre' });
      const opening = openingIn(partition, 50 + fromCornerMm, { ...kind, ...hung });
      const walls = [...loop(corners.map(turned), { body: 'centre' }), partition];
      const { layout, look } = sceneOf(floorOf(walls, { openings: [opening] }));
      const [cut] = cutsOf(layout);
      for (const [across, up, side] of spots) {
        const backMm = side * 1500;
        const eye = spotIn(cut, across, up, backMm);
        const offSideWallMm = fromCornerMm + across * opening.widthMm;
        // The side wall itself may be a millimetre out of true, and its skirting runs the length of the room.
        const isOnSideWall = offSideWallMm < (eye.heightMm <= SKIRTING_MM ? 14 : degrees ? 2 : 0);
        const hit = look(TRIM, eye, level(times(cut.frame.left, -side)));
        if (!isOnSideWall) expect(hit?.distanceMm ?? Infinity).toBeGreaterThan(3000);
      }
    };
    const spots = many(fc.tuple(fc.oneof(share, fc.constant(0.5)), share, fc.constantFrom(1, -1)), 60);
    fc.assert(fc.property(layoutOfRooms, spots, isClear), { seed: 11, numRuns: 150 });
  });

  test('has no frame or skirting inside an opening, in any tangle of walls', () => {
    const isEmpty = (floor, spots) => {
      const { layout, look } = sceneOf(floor);
      for (const cut of cutsOf(layout)) {
        const { leftMm, rightMm } = cut.frame;
        for (const [across, up, farAcross, farUp] of spots) {
          const [near, far] = [spotIn(cut, across, up, leftMm - 2), spotIn(cut, farAcross, farUp, 2 - rightMm)];
          for (const [from, to] of [
            [near, far],
            [far, near],
          ]) {
            const hit = look(['trim'], from, {
              x: to.x - from.x,
              y: to.y - from.y,
              heightMm: to.heightMm - from.heightMm,
            });
            expect(hit?.distanceMm ?? Infinity).toBeGreaterThan(spanMm(from, to));
          }
        }
      }
    };
    fc.assert(fc.property(clutteredHall, many(fc.tuple(share, share, share, share), 12), isEmpty), {
      seed: 12,
      numRuns: 150,
    });
  });
});

describe('a door leaf', () => {
  test.each([
    ['lies on a side wall that is flush with its jamb', 100, 50, 50],
    ['lies on a side wall that overlaps its jamb', 160, 50, 80],
    ['stays at its jamb when the side wall is near', 100, 60, 60],
  ])('%s, with no skirting or window sill through it', (_, thicknessMm, offsetMm, faceAtMm) => {
    const partition = wallBetween([4000, 0], [4000, 3000], { body: 'centre' });
    const walls = [...rectangle(8000, 3000, { body: 'centre', thicknessMm }), partition];
    const window = openingIn(walls[0], 4500, { type: 'window', sillMm: 900, heightMm: 1200 });
    const { look } = sceneOf(floorOf(walls, { openings: [openingIn(partition, offsetMm, { swing: 'left' }), window] }));
    for (const heightMm of [40, 890, 990, 2000]) {
      const [eye, north] = [
        { x: 4780, y: 1000, heightMm },
        { x: 0, y: -1, heightMm: 0 },
      ];
      expect([TRIM, ['leaves']].map((layers) => 1000 - look(layers, eye, north).distanceMm)).toEqual([
        expect.closeTo(faceAtMm),
        expect.closeTo(faceAtMm),
      ]);
    }
  });

  test.each([
    ['stops short of a wall that it swings into', [wallBetween([4600, 0], [4600, 3000], { body: 'centre' })], 4544],
    ['keeps its width beside a short pier', [wallBetween([4000, 950], [4250, 950], { body: 'centre' })], 4844],
  ])('%s', (_, others, tipMm) => {
    const partition = wallBetween([4000, 0], [4000, 3000], { body: 'centre' });
    const openings = [openingIn(partition, 1000, { swing: 'left' })];
    const { look } = sceneOf(floorOf([...rectangle(8000, 3000), partition, ...others], { openings }));
    const { distanceMm } = look(['leaves'], { x: 6000, y: 980, heightMm: 1000 }, { x: -1, y: 0, heightMm: 0 });
    expect(6000 - distanceMm).toBeCloseTo(tipMm);
  });

  test('stands where the plan draws it, alone or in a pair', () => {
    const agrees = (widthMm, hung) => {
      const wall = wallBetween([0, 0], [4000, 3000]);
      const { layout, look } = sceneOf(floorOf([wall], { openings: [openingIn(wall, 500, { widthMm, ...hung })] }));
      const leaves = doorLeaves(cutsOf(layout)[0]);
      expect(leaves).toHaveLength(widthMm < 1200 ? 1 : 2);
      for (const leaf of leaves) {
        const gapAt = (outMm) =>
          look(
            ['leaves'],
            level(advance(advance(leaf.hinge, leaf.open, outMm), leaf.shut, 100), 1000),
            level(times(leaf.shut, -1)),
          )?.distanceMm;
        expect([gapAt(leaf.widthMm - 10), gapAt(leaf.widthMm + 1)]).toEqual([expect.closeTo(100), undefined]);
      }
    };
    fc.assert(fc.property(mm(500, 3000), hanging, agrees), { seed: 13, numRuns: 40 });
  });
});

describe('the tape', () => {
  /** Taps towards each target from its eye, with a fingertip as wide as on a phone. */
  function measurer(floor) {
    const { look } = sceneOf(floor);
    const [storey] = storeysFor(floor);
    const aimAt = (eye, target) => {
      const rangeMm = spanMm(eye, target);
      const [x, y, heightMm] = ['x', 'y', 'heightMm'].map((axis) => (target[axis] - eye[axis]) / rangeMm);
      const seen = (towards) => look([...SHELL, 'furniture', 'glass'], eye, towards);
      return { eye, towards: { x, y, heightMm }, slackRad: 0.048, look: seen };
    };
    return { aimAt, measure: (aims) => aims.reduce((ends, aim) => tapeAfterTap(aim, storey, ends), []) };
  }

  test('gives a room its width, past door leaves, frames and skirting, whichever wall is tapped first', () => {
    const room = fc.record({
      widthMm: mm(2500, 6000),
      kind: kindOfOpening,
      hung: hanging,
      offsetMm: mm(50, 150),
    });
    const isTrue = ({ widthMm, kind, hung, offsetMm }, yMm, heightMm, slipMm, isReversed) => {
      const walls = rectangle(widthMm, 5000);
      // One door opens along the west wall, and the east wall has an opening whose jamb may catch the tape.
      const openings = [openingIn(walls[0], offsetMm, hung), openingIn(walls[1], 1500, kind)];
      const { aimAt, measure } = measurer(floorOf(walls, { openings }));
      const eye = { x: widthMm / 2, y: 1500, heightMm: 1600 };
      const aims = [aimAt(eye, { x: 0, y: yMm + slipMm, heightMm }), aimAt(eye, { x: widthMm, y: yMm, heightMm })];
      expect(spanMm(...measure(isReversed ? aims.reverse() : aims))).toBeCloseTo(widthMm, 1);
    };
    fc.assert(
      fc.property(room, fc.oneof(mm(450, 1490), mm(1440, 1490)), mm(30, 2300), mm(-150, 150), fc.boolean(), isTrue),
      { seed: 14, numRuns: 150 },
    );
  });

  test('gives the gap between a wall and the typed size of whatever faces it', () => {
    const solid = [
      'sofa-3',
      'armchair',
      'bed-double',
      'wardrobe',
      'drawers',
      'sideboard',
      'bedside-table',
      'kitchen-unit',
      'kitchen-sink',
      'cooker',
      'fridge',
      'bath',
      'block',
    ];
    const placed = fc.record({
      catalogId: fc.constantFrom(...solid),
      stretch: mm(80, 140),
      rotationDeg: fc.constantFrom(0, 90, 180, 270),
    });
    const isTrue = ({ catalogId, stretch, rotationDeg }, sideways, isReversed) => {
      const { defaults } = CATALOGUE.find(({ id }) => id === catalogId);
      const [widthMm, depthMm] = [defaults.widthMm, defaults.depthMm].map((side) => Math.round((side * stretch) / 100));
      const item = { id: 'a', catalogId, x: 3500, y: 3500, rotationDeg, ...defaults, widthMm, depthMm };
      const { aimAt, measure } = measurer(floorOf(rectangle(7000, 7000), { items: [item] }));
      const front = directionAt(rotationDeg + 90);
      const at = (outMm, heightMm) =>
        level(advance(advance(item, leftOf(front), (sideways - 0.5) * 0.8 * widthMm), front, outMm), heightMm);
      const eye = at(depthMm / 2 + 1200, 1600);
      const aims = [aimAt(eye, at(depthMm / 2, 330)), aimAt(eye, at(3500, 400))];
      expect(spanMm(...measure(isReversed ? aims.reverse() : aims))).toBeCloseTo(3500 - depthMm / 2, 1);
    };
    fc.assert(fc.property(placed, share, fc.boolean(), isTrue), { seed: 15, numRuns: 200 });
  });
});

test('a line of sight ends where trying every triangle would end it', () => {
  const ray = fc.record({
    from: pointInHall,
    heightMm: fc.oneof(mm(20, 2480), mm(3000, 40_000)),
    to: pointInHall,
    toMm: mm(0, 2500),
  });
  const layers = [...SHELL, ...TRIM, 'furniture', 'glass'];
  const agrees = (floor, rays) => {
    const { scene, look } = sceneOf(floor);
    const meshes = scene.children.filter(({ name }) => layers.includes(name));
    for (const { from, heightMm, to, toMm } of rays) {
      const [eye, towards] = [
        level(from, heightMm),
        { x: to.x - from.x + 0.3, y: to.y - from.y + 0.7, heightMm: toMm - heightMm },
      ];
      const [wanted] = new Raycaster(toWorld(eye), toWorld(towards).normalize()).intersectObjects(meshes);
      expect(look(layers, eye, towards)?.distanceMm ?? -1).toBeCloseTo(wanted ? wanted.distance * 1000 : -1, 1);
    }
  };
  fc.assert(fc.property(clutteredHall, many(ray, 20), agrees), { seed: 16, numRuns: 40 });
});

test('an item among others like it has the same shape as when it stands alone', () => {
  const kinds = CATALOGUE.filter(({ id, defaults }) => defaults.heightMm > 30 && !hangsFromCeiling({ catalogId: id }));
  const isAlike = ({ id, defaults }, rotationDeg, stretchMm, rays) => {
    const item = { id: 'a', catalogId: id, x: 0, y: 0, rotationDeg, ...defaults };
    const before = [
      { ...item, id: 'b', x: 15_000, rotationDeg: rotationDeg + 30 },
      { ...item, id: 'c', y: 15_000, widthMm: item.widthMm + stretchMm },
    ];
    const [alone, among] = [[item], [...before, item]].map((items) => sceneOf(floorOf([], { items })));
    for (const [degrees, up] of rays) {
      const towards = { ...directionAt(degrees + 0.3), heightMm: -0.2 };
      const eye = pointAlongRay({ x: 7, y: 11, heightMm: up * item.heightMm }, towards, -3000);
      const [wanted, got] = [alone, among].map(({ look }) => look(['furniture'], eye, towards)?.distanceMm ?? -1);
      expect(got).toBeCloseTo(wanted, 0);
    }
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...kinds),
      mm(0, 300),
      fc.constantFrom(0, 130),
      many(fc.tuple(mm(0, 359), share), 30),
      isAlike,
    ),
    { seed: 17, numRuns: 80 },
  );
});
