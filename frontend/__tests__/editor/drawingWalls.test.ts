import fc from 'fast-check';
import { distance, pointOnWall } from '@planner/plan/geometry';
import { cutsOf, facesOf, spaceAt } from '@planner/plan/layout';
import { dimensionsOf, measurementOn } from '@planner/plan/measuring';
import { chain, floorOf, rectangle, wallBetween } from '../../../plan/tests/floors';
import { anyThickness } from '../../../plan/tests/randomHomes';
import { startRoomBySize } from '@/editor/tools/roomTool';
import { EditorDriver } from './driver';

const typedRoom = (width, depth) =>
  new EditorDriver().tap([0, 0]).walls(`Right ${width}`, `Down ${depth}`, `Left ${width}`, `Up ${depth}`);
const besideHall = () => typedRoom(1.1, 4.2).tap([1100, 0]);
const allOutside = (driver, mm) =>
  driver
    .use('select')
    .tap([-30, 700])
    .open('Thickness')
    .pick('All outside walls')
    .type(`${mm}`)
    .press('Escape')
    .press('Escape');

const facesAt = ({ layout }, x, y) =>
  facesOf(layout).filter(({ space }) => space && space === spaceAt(layout, { x, y }));
const ascending = (values) => [...values].sort((a, b) => a - b);
const lengthsAt = (driver, x, y) => ascending(facesAt(driver, x, y).map(({ lengthMm }) => lengthMm));
/** What was typed for each face of the room, or 0 where it is only a sketch. */
const typedAt = (driver, x, y) =>
  ascending(facesAt(driver, x, y).map((face) => measurementOn(driver.layout, face)?.mm ?? 0));
const messagesOf = (driver) => driver.state.notice?.messages ?? [];

/** The rooms on the two sides of the newest door. */
function roomsJoined({ layout }) {
  const { frame, opening } = cutsOf(layout).at(-1);
  const middleMm = opening.offsetMm + opening.widthMm / 2;
  return [frame.leftMm + 3, -frame.rightMm - 3].flatMap(
    (leftMm) => spaceAt(layout, pointOnWall(frame, middleMm, leftMm)) ?? [],
  );
}

describe('one wall stands between two rooms', () => {
  const frontAndBack = (backWidth) => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 3.62', 'Down 3.85', 'Left 3.62', 'Up 3.85');
    return driver.use('room').tap([500, 3900]).set('Along', backWidth).type('3.42');
  };
  const wallsAcross = ({ layout }, y) =>
    [...layout.frames.values()].filter(({ from, to }) => from.x > 3000 && from.x < 4500 && from.y < y !== to.y < y);

  test.each(['3.59', '3.61', '3.65', '3.5', '3.3'])(
    'a hall by size along a front room and a back room of %s',
    (width) => {
      const driver = frontAndBack(width).tap([3670, 500]).set('Along', '7.37').type('1.62');
      expect([driver.problem, lengthsAt(driver, 4500, 500)]).toEqual([undefined, [1620, 1620, 7370, 7370]]);
      expect(typedAt(driver, 4500, 500)).toEqual([1620, 1620, 7370, 7370]);
      expect(lengthsAt(driver, 500, 6000)).toEqual(ascending([3420, 3420, width * 1000, width * 1000]));
      expect(wallsAcross(driver, 6000)).toHaveLength(1);
      expect(roomsJoined(driver.use('door').tap([width * 1000 + 20, 6000]))).toHaveLength(2);
    },
  );

  test.each(['3.59', '3.65', '3.5'])('the same hall typed wall by wall, with a back room of %s', (width) => {
    const driver = frontAndBack(width).use('wall').tap([3620, 0]).walls('Right 1.62', 'Down 7.37', 'Left 1.62');
    if (driver.form) driver.walls('Up 7.37');
    expect([driver.problem, typedAt(driver, 4500, 500).slice(-3)]).toEqual([
      undefined,
      expect.arrayContaining([1620, 7370]),
    ]);
    expect(lengthsAt(driver, 500, 6000)).toEqual(ascending([3420, 3420, width * 1000, width * 1000]));
    expect(roomsJoined(driver.use('door').tap([width * 1000 + 20, 6000]))).toHaveLength(2);
  });

  test('a typed thickness that has to change for it is named', () => {
    const driver = allOutside(frontAndBack('3.59'), 250).use('room').tap([3800, 500]).set('Along', '7.37').type('1.62');
    expect(messagesOf(driver)).toEqual([expect.stringMatching(/250 mm thick, and is now 280 mm/)]);
  });

  test.each([
    ['a room’s wall', () => typedRoom(4, 3)],
    ['a wall that stands alone', () => new EditorDriver().drag([0, 0], [4000, 0])],
  ])('a wall that is drawn along %s and on past its end leaves one wall there', (_, start) => {
    const driver = start().use('wall').drag([2000, 0], [6000, 0]).use('select').tap([3000, -20]).set('Thickness', '70');
    const there = driver.floor.walls.filter(({ x1, y1, x2, y2 }) => y1 === 0 && y2 === 0 && x1 < 3000 !== x2 < 3000);
    expect([there.map(({ thicknessMm }) => thicknessMm), driver.shown('Thickness')]).toEqual([[70], '70 mm']);
    expect(Math.max(...driver.floor.walls.map(({ x2 }) => x2))).toBe(6000);
  });

  test('a stretch that comes to face outdoors takes the outside thickness, and gives it back', () => {
    const driver = allOutside(typedRoom(4, 3).use('room').tap([4050, 500]).type('2.5'), 250);
    const deepen = (depth) => driver.use('select').tap([6650, 1500]).open('Length').pick('Move bottom end').type(depth);
    deepen('3.5');
    expect([driver.problem, lengthsAt(driver, 500, 500)]).toEqual([undefined, [3000, 3000, 4000, 4000]]);
    expect(lengthsAt(driver, 5000, 500)).toEqual([2500, 2500, 3500, 3500]);
    const outdoors = facesOf(driver.layout).flatMap(({ space, walls }) => (space ? [] : walls));
    expect(new Set(outdoors.map(({ wallId }) => driver.layout.frames.get(wallId).wall.thicknessMm))).toEqual(
      new Set([250]),
    );
    deepen('3');
    expect([driver.problem, ...messagesOf(driver)]).toEqual([undefined]);
    expect([lengthsAt(driver, 500, 500), lengthsAt(driver, 5000, 500)]).toEqual([
      [3000, 3000, 4000, 4000],
      [2500, 2500, 3000, 3000],
    ]);
  });
});

test('All outside walls says which walls it has left as they were', () => {
  const driver = new EditorDriver(floorOf([...rectangle(4000, 3000), ...rectangle(2000, 3000, {}, [4250, 0])]));
  driver.use('select').tap([-30, 700]).open('Thickness').pick('All outside walls').type('300');
  expect(messagesOf(driver)).toEqual([expect.stringMatching(/^Not changed.*right wall.*left wall/)]);
});

test('a partition that a drag leaves outdoors takes the outside thickness', () => {
  const outside = { thicknessMm: 250, body: 'left' };
  const walls = [
    ...chain(
      [
        [0, 0],
        [7000, 0],
        [7000, 3600],
        [4000, 3600],
      ],
      outside,
    ),
    ...chain(
      [
        [4000, 3400],
        [0, 3400],
        [0, 0],
      ],
      outside,
    ),
    wallBetween([4000, 3600], [4000, 0], { body: 'left' }),
  ];
  const driver = new EditorDriver(floorOf(walls)).drag([5500, 3700], [5500, 4700]);
  const outdoors = facesOf(driver.layout).flatMap(({ space, walls: shown }) => (space ? [] : shown));
  expect(lengthsAt(driver, 5500, 500)).toEqual([3000, 3000, 4600, 4600]);
  expect(outdoors.filter(({ wallId }) => driver.layout.frames.get(wallId).wall.thicknessMm !== 250)).toEqual([]);
});

describe('a room that is typed beside the hall', () => {
  test('turns by a diagonal at the end of the shared wall', () => {
    const driver = besideHall().walls('Down 4.2').pick('Diagonal').type('3.5', '5.55');
    expect(driver.lengthsMm).toEqual([1100, 1100, 3500, 4200, 4200]);
  });

  test('keeps four unequal sides and a diagonal', () => {
    const driver = besideHall().walls('Down 4.2').pick('Diagonal').type('3.97', '5.795').walls('Up 4.3', 'Left 4.1');
    expect([driver.form, typedAt(driver, 3000, 2000)]).toEqual([undefined, [3970, 4100, 4200, 4300]]);
    expect(dimensionsOf(driver.layout).map((span) => Math.round(distance(span.from, span.to) / 5) * 5)).toEqual([5795]);
    expect(typedAt(driver, 500, 500)).toEqual([1100, 1100, 4200, 4200]);
  });

  test('is held when it is out of square, and that is said', () => {
    const driver = besideHall().walls('Down 3.4', 'Right 3.05', 'Up 3.3', 'Left 3.05');
    expect(typedAt(driver, 3000, 2000)).toEqual([3050, 3050, 3300, 3400]);
    expect(messagesOf(driver)).toEqual([expect.stringMatching(/100 mm out of square/)]);
  });

  test('is told of a wall that is too long', () => {
    const driver = besideHall().walls('Right 3.05', 'Down 3.4', 'Left 3.5');
    expect(driver.problem).toBe('That is 0.45 m too long: the wall ahead is 3.05 m away.');
    expect(driver.floor.walls).toHaveLength(6);
  });

  test('waits for the shared side when the other three are not square', () => {
    const driver = besideHall().walls('Right 3.05', 'Down 3.4', 'Left 3.02').type('3.38');
    expect([driver.form, typedAt(driver, 3000, 2000)]).toEqual([undefined, [3020, 3050, 3380, 3400]]);
  });

  test('comes out as measured whatever its skew and the walls’ thickness, and a door leads into it', () => {
    const offMm = fc.integer({ min: -90, max: 90 });
    const corners = fc.record({
      width: fc.integer({ min: 2000, max: 5000 }),
      depth: fc.integer({ min: 2400, max: 5200 }),
      a: offMm,
      b: offMm,
      c: offMm,
      d: offMm,
    });
    fc.assert(
      fc.property(
        corners,
        anyThickness,
        fc.boolean(),
        fc.boolean(),
        ({ width, depth, a, b, c, d }, thicknessMm, isSharedFirst, hasDiagonal) => {
          const ring = [
            { x: 0, y: 0 },
            { x: 0, y: depth },
            { x: width + a, y: depth + b },
            { x: width + c, y: d },
          ];
          const order = isSharedFirst ? [0, 1, 2, 3, 0] : [0, 3, 2, 1, 0];
          const ways = isSharedFirst ? ['Down', 'Right', 'Up', 'Left'] : ['Right', 'Down', 'Left', 'Up'];
          const between = (i, j) => Math.round(distance(ring[order[i]], ring[order[j]]));
          const sides = [0, 1, 2, 3].map((i) => between(i, i + 1));
          const driver = allOutside(typedRoom(1.1, 4.2), thicknessMm).use('wall').tap([1100, 0]);
          sides.forEach((mm, i) => {
            if (i === 1 && hasDiagonal)
              driver
                .pick('Diagonal')
                .pick(ways[i])
                .type(`${mm} mm`, `${between(0, 2)} mm`);
            else if (driver.form) driver.walls(`${ways[i]} ${mm} mm`);
          });
          const stepsBefore = driver.state.past.length;
          if (driver.form?.caution?.remedy) driver.pick('That was the last wall');
          expect([driver.problem, driver.form?.caution, driver.areas.length]).toEqual([undefined, undefined, 2]);
          // A room that closes square on its third wall asks for no fourth.
          const asked = stepsBefore === 9 ? sides : [...sides.slice(0, 3), 0];
          expect(typedAt(driver, 2500, 1200)).toEqual(ascending(asked));
          expect(typedAt(driver, 500, 500)).toEqual([1100, 1100, 4200, 4200]);
          expect(roomsJoined(driver.use('door').tap([1130, 1200]))).toHaveLength(2);
        },
      ),
      { seed: 9, numRuns: 30, endOnFailure: true },
    );
  });
});

describe('a run that misses its start', () => {
  test('by 2 mm shows its lengths as typed', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 3.997', 'Down 3', 'Left 3.995', 'Up 3');
    expect([driver.form, typedAt(driver, 500, 500), lengthsAt(driver, 500, 500)]).toEqual([
      undefined,
      [3000, 3000, 3995, 3997],
      [3000, 3000, 3995, 3997],
    ]);
  });

  test('by 28 mm round twelve walls is square to the eye', () => {
    const driver = new EditorDriver()
      .tap([0, 0])
      .walls('Right 1.35', 'Down 0.35', 'Right 1.4', 'Up 0.35', 'Right 1.47');
    driver.walls('Down 3.62', 'Left 1.2', 'Down 0.6', 'Left 1.8', 'Up 0.6', 'Left 1.2', 'Up 3.6');
    expect(typedAt(driver, 500, 500)).toEqual([350, 350, 600, 600, 1200, 1200, 1350, 1400, 1470, 1800, 3600, 3620]);
    const skewsDeg = facesAt(driver, 500, 500).map(
      ({ from, to, lengthMm }) => (Math.min(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) / lengthMm) * 57.3,
    );
    expect(Math.max(...skewsDeg)).toBeLessThan(0.6);
  });

  test('by what could be two more walls waits for them, or for word that there are none', () => {
    const start = () => new EditorDriver().tap([0, 0]).walls('Right 3.8', 'Down 3', 'Left 4', 'Up 2.8');
    expect(typedAt(start().walls('Right 0.2', 'Up 0.2'), 900, 900)).toEqual([200, 200, 2800, 3000, 3800, 4000]);
    expect(typedAt(start().pick('That was the last wall'), 900, 900)).toEqual([2800, 3000, 3800, 4000]);
  });
});

describe('added to a finished room', () => {
  test.each([100, 300])('a bay is measured from inside and opens into it, with walls of %i', (mm) => {
    const driver = allOutside(typedRoom(4, 3.6), mm).use('wall').tap([0, 0]).walls('Right 0.8');
    driver.pick('Bay').type('0.5', '0.6').type('1.4').pick('Bay').type('0.5', '0.6');
    expect([driver.form, driver.areas]).toEqual([undefined, ['15.5 m²']]);
    expect(lengthsAt(driver, 500, 500)).toEqual([781, 781, 800, 800, 1400, 3600, 3600, 4000]);
    expect(typedAt(driver, 500, 500)).toEqual([0, 781, 781, 800, 1400, 3600, 3600, 4000]);
  });

  const withBreast = (depth) => typedRoom(4, 3.6).tap([0, 0]).walls('Right 1.4').type(depth, '1.2', depth);

  test.each([
    ['by the suggested arrows', () => withBreast('0.35'), 350],
    ['0.5 deep', () => withBreast('0.5'), 500],
    [
      'from its far side',
      () => typedRoom(4, 3.6).tap([0, 0]).walls('Right 2.6', 'Down 0.35', 'Left 1.2', 'Up 0.35'),
      350,
    ],
    ['from a tap on the wall', () => typedRoom(4, 3.6).tap([2600, -20]).type('0.5', '1.2', '0.5'), 500],
  ])('a chimney breast typed %s has its sizes and is solid', (_, draw, depthMm) => {
    const driver = draw();
    expect(driver.areas).toHaveLength(1);
    expect(lengthsAt(driver, 500, 500)).toEqual([depthMm, depthMm, 1200, 1400, 1400, 3600, 3600, 4000]);
    expect(typedAt(driver, 500, 500)).toEqual(expect.arrayContaining([depthMm, 1200]));
  });

  test.each([250, 500, 700])('a chimney breast is made %i deep, and nothing else moves', (depthMm) => {
    const driver = withBreast('0.35');
    const outside = driver.layout.outsides;
    driver.use('select').tap([1420, 150]).set('Length', `${depthMm} mm`);
    expect([driver.problem, driver.areas.length, driver.layout.outsides]).toEqual([undefined, 1, outside]);
    expect(lengthsAt(driver, 500, 500)).toEqual([depthMm, depthMm, 1200, 1400, 1400, 3600, 3600, 4000]);
  });
});

describe('what was typed stays a measurement', () => {
  test('for a room by size', () => {
    const driver = new EditorDriver();
    startRoomBySize(driver.editor);
    const { x, y } = driver.state.selection.corner;
    expect(typedAt(driver.type('4.2', '3.6'), x + 500, y + 500)).toEqual([3600, 3600, 4200, 4200]);
  });

  test('through a partition, and through knocking it down again', () => {
    const driver = typedRoom(4, 3).tap([0, 0]).walls('Right 1.2', 'Down 3');
    expect(typedAt(driver, 500, 500)).toEqual([0, 1200, 3000, 3000]);
    expect(dimensionsOf(driver.layout).map(({ measurement }) => measurement.mm)).toEqual([4000, 4000]);
    driver.use('select').tap([1210, 700]).pick('Knock through to the 8.1 m² room');
    expect(typedAt(driver, 500, 500)).toEqual([3000, 3000, 4000, 4000]);
  });
});
