import fc from 'fast-check';
import { newId } from '@planner/plan/model';
import { sampleFloor } from '@planner/plan/sample';
import { spanMm, tapeCaption } from '@planner/plan/walking';
import { toWorld } from '@/scene/coordinates';
import { ViewerSession } from '@/viewer/ViewerSession';
import { floorOf, loop, openingIn, rectangle, wallBetween } from '../../plan/tests/floors';
import { storeysFor } from './scenes';

const VIEWPORT = { widthPt: 390, heightPt: 844 };
const TRIES = 60;
const scatterPt = fc.integer({ min: -10, max: 10 });
const SCATTERS = fc.sample(fc.tuple(scatterPt, scatterPt, scatterPt, scatterPt, fc.nat(100), fc.nat(100)), {
  seed: 3,
  numRuns: TRIES,
});

beforeAll(() => {
  globalThis.requestAnimationFrame = () => 0;
  globalThis.cancelAnimationFrame = () => {};
});

/** Each end is a point, or two points that the tap falls anywhere between. */
function readings(floors, [x, y], ends) {
  const storeys = storeysFor(...[floors].flat());
  const start = { key: newId(), storeys, floorId: storeys.at(-1).floor.id, viewport: VIEWPORT };
  const session = new ViewerSession({ ...start, units: 'metric', mode: 'walk', reducesMotion: true, onBump() {} });
  return SCATTERS.map((scatter, turn) => {
    session.setTaping(true);
    (turn % 2 ? [1, 0] : [0, 1]).forEach((i) => {
      const [from, to = from] = ends[i];
      const target = from.map((mm, axis) => mm + ((to[axis] - mm) * scatter[4 + i]) / 100);
      session.steer((controller) => {
        controller.landAt({
          ...session.pose,
          x,
          y,
          headingDeg: (Math.atan2(target[1] - y, target[0] - x) * 180) / Math.PI + 8,
        });
        controller.pitchDeg =
          (Math.atan2(target[2] - session.pose.footMm - 1600, Math.hypot(target[0] - x, target[1] - y)) * 120) /
          Math.PI;
      });
      const { camera } = session.viewpoint;
      const seen = toWorld({ x: target[0], y: target[1], heightMm: target[2] }).project(camera);
      session.tapeTo({
        x: ((1 + seen.x) * VIEWPORT.widthPt) / 2 + scatter[2 * i],
        y: ((1 - seen.y) * VIEWPORT.heightPt) / 2 + scatter[2 * i + 1],
      });
    });
    const { tape } = session.readings.getState();
    return { mm: Math.round(spanMm(...tape)), caption: tapeCaption(tape) };
  });
}

const item = (catalogId, x, y, widthMm, depthMm, heightMm, rotationDeg = 0) => ({
  id: catalogId,
  catalogId,
  x,
  y,
  widthMm,
  depthMm,
  heightMm,
  rotationDeg,
});
const walls = rectangle(5200, 4600, { body: 'left', thicknessMm: 280 });
const partition = wallBetween([3600, 0], [3600, 4600], { body: 'centre', thicknessMm: 130 });
// The sofa's front is at y = 900, and the table begins at 1,350.
const LOUNGE = floorOf([...walls, partition], {
  openings: [
    openingIn(partition, 2600, { widthMm: 826 }),
    openingIn(walls[2], 2400, { type: 'window', widthMm: 1180, sillMm: 870, heightMm: 1230 }),
  ],
  items: [item('sofa-3', 1500, 450, 2100, 900, 820), item('coffee-table', 1500, 1650, 1100, 600, 420)],
});
const SOFA_EDGE = [
  [1050, 880, 430],
  [1950, 880, 430],
];
const TABLE_EDGE = [
  [1050, 1350, 420],
  [1950, 1350, 420],
];
const LOFT = floorOf(walls, {
  level: 1,
  slopes: [{ id: 's', wallId: walls[0].id, side: 'right', lowMm: 940, reachMm: 1700 }],
});

test.each([
  ['a sofa and a table, from behind the table', LOUNGE, [1700, 3300], [SOFA_EDGE, TABLE_EDGE], 450],
  ['a sofa and a table, from beside them', LOUNGE, [3200, 1300], [SOFA_EDGE, TABLE_EDGE], 450],
  [
    'the sample’s sofa and table',
    sampleFloor(),
    [3300, 2700],
    [
      [
        [910, 1300, 430],
        [910, 2200, 430],
      ],
      [
        [1450, 1300, 420],
        [1450, 2200, 420],
      ],
    ],
    520,
  ],
  [
    'a table’s length',
    LOUNGE,
    [1500, 3300],
    [
      [
        [950, 1500, 420],
        [950, 1800, 420],
      ],
      [
        [2050, 1500, 420],
        [2050, 1800, 420],
      ],
    ],
    1100,
  ],
  [
    'a table and the wall',
    LOUNGE,
    [1500, 3300],
    [
      [
        [950, 1450, 420],
        [950, 1850, 420],
      ],
      [
        [0, 1500, 300],
        [0, 2000, 900],
      ],
    ],
    950,
  ],
  [
    'a wall’s foot and its ceiling line',
    LOUNGE,
    [2400, 3000],
    [
      [
        [0, 2800, 0],
        [0, 3200, 0],
      ],
      [
        [0, 2800, 2500],
        [0, 3200, 2500],
      ],
    ],
    2500,
  ],
  [
    'the skirting and the ceiling line',
    LOUNGE,
    [1500, 3000],
    [
      [
        [0, 3000, 30],
        [0, 3000, 90],
      ],
      [
        [0, 2800, 2500],
        [0, 3200, 2500],
      ],
    ],
    2500,
  ],
  [
    'a door’s jambs, at unlike heights',
    LOUNGE,
    [1600, 3100],
    [
      [
        [3535, 2600, 900],
        [3535, 2600, 1200],
      ],
      [
        [3535, 3426, 1200],
        [3535, 3426, 1600],
      ],
    ],
    826,
  ],
  ['a door, 15 points inside its jambs', LOUNGE, [1600, 3100], [[[3535, 2677, 1300]], [[3535, 3349, 1400]]], 826],
  [
    'a door’s head and the floor',
    LOUNGE,
    [1300, 3100],
    [
      [
        [3535, 2900, 0],
        [3535, 3100, 0],
      ],
      [
        [3535, 2900, 2040],
        [3535, 3100, 2040],
      ],
    ],
    2040,
  ],
  [
    'a window’s sill and head',
    LOUNGE,
    [2200, 2600],
    [
      [
        [1900, 4600, 870],
        [2500, 4600, 870],
      ],
      [
        [1900, 4600, 2100],
        [2500, 4600, 2100],
      ],
    ],
    1230,
  ],
  [
    'a window’s sill and the floor',
    LOUNGE,
    [2200, 2400],
    [
      [
        [2100, 4600, 870],
        [2300, 4600, 870],
      ],
      [
        [2100, 4600, 0],
        [2300, 4600, 0],
      ],
    ],
    870,
  ],
  [
    'two walls',
    LOUNGE,
    [1800, 3600],
    [
      [
        [0, 3700, 600],
        [0, 4200, 1900],
      ],
      [
        [3535, 3800, 600],
        [3535, 4200, 1900],
      ],
    ],
    3535,
  ],
  [
    'a knee wall upstairs',
    [floorOf(walls), LOFT],
    [2600, 2400],
    [
      [
        [2500, 0, 2750],
        [2650, 0, 2750],
      ],
      [
        [2500, 0, 3690],
        [2650, 0, 3690],
      ],
    ],
    940,
  ],
])('taps scattered over a fingertip give %s exactly, 19 times in 20', (_, floor, standing, ends, mm) => {
  const wrong = readings(floor, standing, ends).filter((reading) => reading.mm !== mm);
  expect(wrong.slice(TRIES / 20)).toEqual([]);
});

test('from corner to corner, a room that is out of square gives its wall’s length', () => {
  const floor = floorOf(
    loop(
      [
        [0, 0],
        [3000, 0],
        [3160, 2700],
        [-160, 2700],
      ],
      { body: 'left' },
    ),
  );
  const ends = [[[3000, 0, 1300]], [[3160, 2700, 1400]]];
  expect(new Set(readings(floor, [900, 1300], ends).map(({ mm }) => mm))).toEqual(new Set([2705]));
});

test('from a corner to a jamb 120 mm off, the tape does not jump to the wall’s thickness', () => {
  const floor = floorOf([...walls, partition], { openings: [openingIn(partition, 120, { widthMm: 762 })] });
  const found = readings(floor, [2700, 900], [[[3535, 0, 1400]], [[3535, 120, 1400]]]);
  // The two are hardly more than a fingertip apart on screen, so now and then both taps catch the same one.
  expect(found.filter(({ mm }) => mm > 120)).toEqual([]);
  expect(found.filter(({ mm }) => mm === 120).length).toBeGreaterThan(0.75 * TRIES);
});

test('the tape says what each end caught', () => {
  const captions = readings(LOUNGE, [1700, 3300], [SOFA_EDGE, TABLE_EDGE]).map(({ caption }) => caption);
  expect(captions.slice(0, 2)).toEqual(['Three-seat sofa to coffee table', 'Coffee table to three-seat sofa']);
  expect(readings(LOUNGE, [1600, 3100], [[[3535, 2600, 1200]], [[3535, 3426, 1200]]])[0].caption).toBe('Door');
});

test('the tape reads the headroom under a slope', () => {
  const [{ mm, caption }] = readings(LOFT, [2600, 3000], [[[2600, 1000, 0]], [[2600, 1000, 1858]]]);
  expect([Math.abs(mm - 1858) < 80, caption]).toEqual([true, 'Floor to ceiling']);
});
