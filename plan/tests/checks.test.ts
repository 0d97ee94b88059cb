import fc from 'fast-check';
import { checkHome, freeFloorOf, routesFrom, turningCircleIn, viewpointOf } from '../src/checks';
import { directionAt, directionTo, distance } from '../src/geometry';
import { nameRoom, spaceAt } from '../src/layout';
import { sampleFloor, sampleHouseFloors } from '../src/sample';
import { isFreePoint, ON_FOOT, WHEELCHAIR } from '../src/walking';
import { floorOf, openingIn, rectangle, wallBetween } from './floors';
import { clutteredHall, pointInHall } from './randomFloors';
import { homeOf, lowestFloorOf, walk } from './walks';

const item = (catalogId, x, y, widthMm, depthMm, heightMm, rest?) => ({
  id: `${catalogId}${x}`,
  catalogId,
  x,
  y,
  rotationDeg: 0,
  widthMm,
  depthMm,
  heightMm,
  ...rest,
});
const shell = rectangle(7230, 3980, { body: 'left', thicknessMm: 280 });
const partition = wallBetween([3500, 0], [3500, 3980], { body: 'centre', thicknessMm: 130 });
const FRONT_DOOR = openingIn(shell[3], 1500, { widthMm: 926 });

/** A hall on the left with the front door, and a bedroom on the right. */
function flat(door: object | null = {}, items = [], others = [FRONT_DOOR]) {
  const openings = [...others, ...(door ? [openingIn(partition, 1600, { widthMm: 838, swing: 'left', ...door })] : [])];
  const floor = floorOf([...shell, partition], { openings, items });
  return nameRoom(nameRoom(floor, { x: 1000, y: 1000 }, 'Hall'), { x: 5000, y: 1000 }, 'Bedroom');
}
const check = (floors, walker = ON_FOOT, units = 'metric', start?) =>
  checkHome({ floors: [floors].flat(), ceilingHeightMm: 2500 }, walker, units, start);
const messagesOf = (...asked) => check(...asked).findings.map(({ message }) => message);

function routeIn(obstacles, from, to) {
  return routesFrom(freeFloorOf(obstacles.layout, obstacles.rings, { kind: 'chosen', point: from }), from).to(to);
}

describe('Check', () => {
  test.each([
    ['a plain flat', flat()],
    ['the sample flat', sampleFloor()],
    ['the sample house', sampleHouseFloors()],
  ])('finds nothing wrong with %s', (_, floors) => expect(messagesOf(floors)).toEqual([]));

  test('finds the way into a shallow wardrobe behind wide doors', () => {
    const walls = [
      wallBetween([6460, 0], [6460, 2230], { body: 'centre', thicknessMm: 95 }),
      wallBetween([6460, 2230], [7230, 2230], { body: 'centre', thicknessMm: 95 }),
    ];
    const doors = openingIn(walls[0], 110, { type: 'doorway', widthMm: 1950 });
    expect(messagesOf(floorOf([...shell, ...walls], { openings: [FRONT_DOOR, doors] }))).toEqual([]);
  });

  test('a sliver of plaster on a corner does not close a corridor', () => {
    const mm = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(mm(2300, 2700), mm(5, 90), mm(1, 6), (x, lipMm, thickMm) => {
        const top = [
          [0, 0],
          [x, 0],
          [x, -thickMm],
          [x - lipMm, -thickMm],
          [x - lipMm, -900],
          [x + 870, -900],
          [x + 870, 0],
        ];
        const ring = [...top, [6000, 0], [6000, 1214], [0, 1214]].map(([x, y]) => ({ x, y }));
        expect(routesFrom([ring], { x: 700, y: 607 }).to({ x: 5300, y: 607 })?.widthMm).toBe(1214);
      }),
      { seed: 3 },
    );
  });

  const window = openingIn(shell[0], 4500, { type: 'window', widthMm: 1200, sillMm: 900, heightMm: 1200 });
  test.each([
    [flat(null), 'There is no way into Bedroom.'],
    [flat({ widthMm: 380 }), 'Bedroom can’t be reached: only 380 mm at a door.'],
    [flat({ type: 'doorway', widthMm: 560 }), 'The way to Bedroom narrows to 560 mm at a doorway.'],
    [
      flat({}, [item('sofa-2', 2000, 500, 900, 1000, 820), item('block', 2850, 2680, 200, 2600, 900)]),
      'The way to Bedroom narrows to 484 mm between the two-seat sofa and the plain block.',
    ],
    [flat({}, [item('drawers', 4400, 2000, 300, 300, 850)]), 'A door hits the chest of drawers in Bedroom.'],
    [
      flat({ offsetMm: 100 }, [], [FRONT_DOOR, openingIn(shell[0], 3650, { widthMm: 900 })]),
      'A door in Bedroom hits another door.',
    ],
    [
      flat({}, [item('wardrobe', 5000, 300, 1200, 600, 2000)], [FRONT_DOOR, window]),
      'The wardrobe covers a window in Bedroom.',
    ],
    [flat({}, [item('desk', 5000, 300, 1200, 600, 740)], [FRONT_DOOR, window]), undefined],
    [
      flat({}, [
        item('radiator', 5500, 50, 1000, 100, 600, { elevationMm: 150 }),
        item('sofa-2', 5500, 600, 1600, 900, 820),
      ]),
      'The two-seat sofa covers a radiator in Bedroom.',
    ],
  ])('case %# says what is wrong', (floor, message) => {
    const messages = messagesOf(floor).map((each) =>
      each.replace(/the plain block and the two-seat sofa/, 'the two-seat sofa and the plain block'),
    );
    expect(messages).toEqual(message ? [message] : []);
  });

  test('puts the worst first, in the user’s units', () => {
    const floor = flat({ widthMm: 380 }, [item('wardrobe', 5000, 300, 1200, 600, 2000)], [FRONT_DOOR, window]);
    expect(messagesOf(floor, ON_FOOT, 'imperial')).toEqual([
      'Bedroom can’t be reached: only 15" at a door.',
      'The wardrobe covers a window in Bedroom.',
    ]);
  });

  test('tells two rooms of one name apart', () => {
    expect(messagesOf(nameRoom(flat({ widthMm: 380 }), { x: 1000, y: 1000 }, 'Bedroom'))).toEqual([
      'The 14.6 m² Bedroom can’t be reached: only 380 mm at a door.',
    ]);
  });

  test('leaves a cupboard out, unless it is named as a room, and puts the way with most behind it first', () => {
    const walls = [wallBetween([0, 900], [950, 900]), wallBetween([950, 900], [950, 0])];
    const plain = flat({ widthMm: 560 }, [], [FRONT_DOOR, openingIn(walls[1], 200, { type: 'doorway', widthMm: 450 })]);
    const floor = { ...plain, walls: [...plain.walls, ...walls] };
    const named = (name) => nameRoom(floor, { x: 400, y: 400 }, name);
    const toBedroom = 'The way to Bedroom narrows to 560 mm at a door.';
    expect([messagesOf(floor), messagesOf(named('Airing cupboard'))]).toEqual([[toBedroom], [toBedroom]]);
    expect(messagesOf(named('WC'))).toEqual([toBedroom, 'The way to WC narrows to 450 mm at a doorway.']);
  });

  test('with no front door checks no ways until it is told where to start', () => {
    const floor = flat({ widthMm: 500 }, [], []);
    expect(check(floor)).toMatchObject({ findings: [], floors: [{ rooms: [] }] });
    const start = { x: 600, y: 600, floorId: floor.id };
    expect(messagesOf(floor, ON_FOOT, 'metric', start)).toEqual(['The way to Bedroom narrows to 500 mm at a door.']);
  });

  test('says what it can of a plan that is not closed', () => {
    const floor = floorOf(shell.slice(1), { items: [item('block', 7200, 2000, 600, 600, 600)] });
    expect(check(floor).findings.map(({ kind }) => kind)).toEqual(['clash', 'unclosed']);
  });

  test('says that a floor with no stair to it can’t be reached', () => {
    expect(messagesOf([flat(), floorOf(shell, { level: 1, name: 'Attic' })])).toEqual(['No stair leads to Attic.']);
  });

  test('stands the walker before a finding, on the side that it comes from', () => {
    const { findings, floors } = check(flat({ widthMm: 500 }));
    const { obstacles } = floors[0];
    const view = viewpointOf(obstacles, findings[0]);
    expect(isFreePoint(obstacles, view) && spaceAt(obstacles.layout, view) && view.x < 2500).toBe(true);
    expect(distance(directionAt(view.headingDeg), directionTo(view, findings[0].at))).toBeCloseTo(0);
  });
});

describe('for a wheelchair', () => {
  test.each([
    [flat(), []],
    [flat({ widthMm: 762 }), ['The way to Bedroom narrows to 762 mm at a door. The guide is 815 mm.']],
    [flat({ widthMm: 686 }), ['Bedroom can’t be reached: only 686 mm at a door.']],
    [flat({ sillMm: 40 }), ['Bedroom can’t be reached: a door has a step of 40 mm.']],
    [
      flat({}, [], [{ ...FRONT_DOOR, sillMm: 120 }]),
      ['Bedroom and Hall can’t be reached: a door has a step of 120 mm.'],
    ],
    [
      flat({ swing: 'right' }, [item('block', 6100, 1990, 2260, 3980, 500)]),
      ['Bedroom has 1405 mm to turn in. The guide is 1525 mm.'],
    ],
  ])('case %#', (floor, messages) => expect(messagesOf(floor, WHEELCHAIR).sort()).toEqual(messages));

  test('a turning circle fits between the corner of a bed and two walls', () => {
    const obstacles = lowestFloorOf(
      homeOf(floorOf(rectangle(3000, 3000), { items: [item('bed-double', 2250, 2250, 1500, 1500, 500)] })),
    );
    const { radiusMm } = turningCircleIn(obstacles, obstacles.layout.spaces[0]);
    expect(radiusMm).toBeCloseTo((1500 * Math.SQRT2) / (1 + Math.SQRT2), 0);
  });
});

test('checks and Walk agree: a walker a little narrower than a route gets along it, and one a little wider does not', () => {
  let [tried, pinched] = [0, 0];
  function follows(floor, path, widthMm) {
    const home = homeOf(floor, { ...ON_FOOT, widthMm });
    let at = walk(home, path[0], path[0], 0);
    for (const aim of path.slice(1)) {
      for (let frame = 0, frames = 20 + distance(at, aim) / 15; frame < frames && distance(at, aim) > 1; frame++) {
        const seconds = Math.min(30, distance(at, aim)) / 1400;
        at = walk(home, at, directionTo(at, aim), seconds / 2, 1 / seconds);
      }
    }
    return distance(at, path.at(-1)) < 5;
  }
  const agrees = (floor, from, ends) => {
    const obstacles = lowestFloorOf(homeOf(floor));
    for (const to of ends) {
      const route = routeIn(obstacles, from, to);
      if (!route || route.widthMm < 200) continue;
      tried++;
      expect(follows(floor, route.path, route.widthMm - 20)).toBe(true);
      const widerMm = route.widthMm + 20;
      if (!isFreePoint(obstacles, from, widerMm / 2)) continue;
      pinched++;
      expect(follows(floor, route.path, widerMm)).toBe(false);
    }
  };
  fc.assert(fc.property(clutteredHall, pointInHall, fc.array(pointInHall, { minLength: 3, maxLength: 3 }), agrees), {
    seed: 5,
    numRuns: 40,
    endOnFailure: true,
  });
  expect([tried > 50, pinched > 15]).toEqual([true, true]);
});
