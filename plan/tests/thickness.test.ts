import fc from 'fast-check';
import { facesOf, layoutOf, nameRoom, roomOf, settled, spaceAt } from '../src/layout';
import { measure, setOutsideThickness } from '../src/measuring';
import { areasOf, chain, floorOf, insideLengthsOf, loop, openingIn, rectangle, turnedBy, wallBetween } from './floors';
import { accepted, closed, faceAt, problemWith, sidesOf, typingThickness } from './measuring';

const setThickness = (...typed) => accepted(typingThickness(...typed)).floor;
const allOutside = (floor, mm) => accepted(setOutsideThickness(floor, mm, 'metric')).floor;

/** The same floor, with the length of every face of its rooms typed as it is. */
function measuredAsDrawn(floor) {
  const faces = facesOf(layoutOf(floor)).filter(({ space }) => space);
  return accepted(
    measure(
      floor,
      faces.map((face) => ({ kind: 'length', face, mm: face.lengthMm })),
      'metric',
    ),
  ).floor;
}

const WIDTH_MM = 9000;
const ROW_MM = 3000;

/** Rows of rooms inside four long walls. Each row has partitions of its own, which end mid-wall. */
const rowsOfRooms = fc
  .record({
    rows: fc.array(fc.subarray([1500, 3200, 5100, 7400]), { minLength: 2, maxLength: 3 }),
    outsideBody: fc.constantFrom('left', 'centre'),
    insideBody: fc.constantFrom('left', 'centre', 'right'),
    degrees: fc.constantFrom(0, 0, 90, 17, 211),
  })
  .map(({ rows, outsideBody, insideBody, degrees }) => {
    const turned = turnedBy(degrees);
    const depthMm = rows.length * ROW_MM;
    const inner = (from, to) => wallBetween(turned(from), turned(to), { body: insideBody });
    const outline = [
      [0, 0],
      [WIDTH_MM, 0],
      [WIDTH_MM, depthMm],
      [0, depthMm],
    ];
    const outside = loop(outline.map(turned), { body: outsideBody });
    const walls = rows.flatMap((partitions, row) => [
      ...(row === 0 ? [] : [inner([0, row * ROW_MM], [WIDTH_MM, row * ROW_MM])]),
      ...partitions.map((x) => inner([x, row * ROW_MM], [x, (row + 1) * ROW_MM])),
    ]);
    const windows = rows.map((_, row) => openingIn(outside[1], row * ROW_MM + 1000, { type: 'window' }));
    return { floor: floorOf([...outside, ...walls], { openings: windows }), slackMm: degrees % 90 === 0 ? 0 : 2 };
  });

function expectLengths(floor, lengthsMm, slackMm) {
  const found = insideLengthsOf(floor);
  expect(found).toHaveLength(lengthsMm.length);
  expect(Math.max(...found.map((mm, i) => Math.abs(mm - lengthsMm[i])))).toBeLessThanOrEqual(slackMm);
  expect(problemWith(floor)).toBeUndefined();
}

test('in rows of measured rooms, no thickness changes a length, though long walls run past several rooms', () => {
  fc.assert(
    fc.property(
      rowsOfRooms,
      fc.nat(),
      fc.integer({ min: 25, max: 200 }),
      fc.constantFrom('left', 'right'),
      ({ floor, slackMm }, index, half, keep) => {
        const thickened = setThickness(
          measuredAsDrawn(floor),
          floor.walls[index % floor.walls.length].id,
          2 * half,
          keep,
        );
        expectLengths(thickened, insideLengthsOf(floor), slackMm);
        expect(thickened.openings).toHaveLength(floor.openings.length);
      },
    ),
    { seed: 6, numRuns: 120 },
  );
});

test('in rows of rooms, setting all outside walls changes no length', () => {
  fc.assert(
    fc.property(rowsOfRooms, fc.integer({ min: 25, max: 250 }), ({ floor, slackMm }, half) => {
      const thickened = allOutside(floor, 2 * half);
      expectLengths(thickened, insideLengthsOf(floor), slackMm);
      expect(thickened.walls.slice(0, 4).map(({ thicknessMm }) => thicknessMm)).toEqual(Array(4).fill(2 * half));
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('in rows of measured rooms, one can be made wider or narrower alone', () => {
  fc.assert(
    fc.property(
      rowsOfRooms,
      fc.nat(),
      fc.oneof(fc.integer({ min: -300, max: -55 }), fc.integer({ min: 55, max: 600 })),
      fc.constantFrom('from', 'to'),
      ({ floor, slackMm }, index, growthMm, moving) => {
        const faces = facesOf(layoutOf(floor)).filter(({ space }) => space);
        const widths = faces.filter(({ lengthMm }) => Math.abs(lengthMm - 2900) > 120);
        const face = widths[index % widths.length];
        const expected = faces.map(
          (other) => other.lengthMm + (other.space === face.space && widths.includes(other) ? growthMm : 0),
        );
        const others = widths.filter(({ space }) => space !== face.space);
        const kept = others.map((other) => ({ kind: 'length', face: other, mm: other.lengthMm }));
        const measured = accepted(measure(floor, kept, 'metric'));
        const typed = { kind: 'length', face: measured.faceAfter(face), mm: face.lengthMm + growthMm, moving };
        const { floor: resized, gaveWay } = accepted(measure(measured.floor, [typed], 'metric'));
        expect(gaveWay).toEqual([]);
        expectLengths(
          resized,
          expected.sort((a, b) => a - b),
          slackMm,
        );
      },
    ),
    { seed: 8, numRuns: 80 },
  );
});

describe('a living room across the ends of two bedrooms', () => {
  const walls = [
    ...rectangle(6000, 7000),
    wallBetween([0, 4000], [6000, 4000]),
    wallBetween([3000, 4000], [3000, 7000]),
  ];
  const openings = [openingIn(walls[1], 5000, { type: 'window' }), openingIn(walls[4], 5120)];
  const floor = nameRoom(settled(floorOf(walls, { openings })), { x: 3060, y: 5000 }, 'Study');
  const thickened = setThickness(measuredAsDrawn(floor), walls[5].id, 200, 'right');

  test('simply widens with them while it is a sketch', () => {
    expect(faceAt(setThickness(floor, walls[5].id, 200, 'right'), 3000, 0).lengthMm).toBe(6100);
  });

  test('once measured, keeps its width when their partition grows, and the outside wall takes a step', () => {
    expect(areasOf(thickened)).toEqual(areasOf(floor));
    expect(thickened.walls.slice(1, 3)).toMatchObject([
      { x1: 6000, y1: 0, y2: 4000 },
      { x1: 6100, y1: 4000, y2: 7000 },
    ]);
  });

  test('loses the step when it is given the width that the bedrooms add up to', () => {
    const typed = [3950, 0].map((y) => ({
      kind: 'length',
      face: faceAt(thickened, 3000, y),
      mm: 6100,
      moving: y ? 'to' : 'from',
    }));
    const widened = accepted(measure(thickened, typed, 'metric')).floor;
    const outside = facesOf(layoutOf(widened)).filter(({ space }) => !space);
    expect(outside.map(({ lengthMm }) => lengthMm).sort()).toEqual([6300, 6300, 7200, 7200]);
  });

  test('the pushed room takes its name and window, and its door as far as the living room reaches', () => {
    const layout = layoutOf(thickened);
    expect(roomOf(layout, spaceAt(layout, { x: 5000, y: 5000 })).name).toBe('Study');
    expect(thickened.openings).toMatchObject([{ wallId: thickened.walls[2].id, offsetMm: 1000 }, { offsetMm: 5200 }]);
  });
});

test('where rooms interlock, the hall gives, and both rooms beside the wall keep their sizes', () => {
  // The hall runs down the left of one room, along the bottom of both, and up the right of the other.
  const walls = [
    ...rectangle(9000, 5000),
    ...[1200, 4500, 7800].map((x) => wallBetween([x, 0], [x, 3500], { body: 'centre' })),
    wallBetween([1200, 3500], [7800, 3500], { body: 'centre' }),
  ];
  const floor = settled(floorOf(walls));
  const after = setThickness(floor, walls[5].id, 200, 'right');
  expect(sidesOf(after).slice(0, 2)).toEqual(sidesOf(floor).slice(0, 2));
  expect(areasOf(floor)[2] - areasOf(after)[2]).toBe(100 * 3550);
});

test('all outside walls leave out two that stand back to back, and name them', () => {
  const floor = settled(floorOf([...rectangle(4000, 3000), ...rectangle(2000, 3000, {}, [4250, 0])]));
  const thickened = allOutside(floor, 300);
  expect(thickened.walls.map(({ thicknessMm }) => thicknessMm)).toEqual([300, 100, 300, 300, 300, 300, 300, 100]);
  expect(areasOf(thickened)).toEqual(areasOf(floor));
  expect([300, 120].map((mm) => setOutsideThickness(floor, mm, 'metric').leftUndone)).toEqual([
    'Not changed, since 300 mm would spoil a room: the right wall of the 12.0 m² room, the left wall of the 6.0 m² room.',
    undefined,
  ]);
});

test('a wall that ends on a thinned wall is not left standing in the room that moved up to it', () => {
  const left = { body: 'left' };
  const walls = [
    ...rectangle(1170, 1340, left),
    ...chain(
      [
        [0, 0],
        [0, -2520],
        [900, -2520],
        [900, 0],
      ],
      left,
    ),
    ...chain(
      [
        [0, 1340],
        [-3830, 1340],
        [-3830, 100],
        [0, 100],
      ],
      left,
    ),
  ];
  const floor = floorOf(walls);
  expect(insideLengthsOf(setThickness(floor, walls[3].id, 70, 'left'))).toEqual(insideLengthsOf(floor));
});

test.each([49, 501, 9000])('all outside walls cannot be %i mm thick', (mm) => {
  expect(setOutsideThickness(settled(floorOf(rectangle(4000, 3000))), mm, 'metric').refused).toMatch(
    /50 mm and 500 mm thick/,
  );
});

test('a shared wall taken from 100 to 300 and back leaves both rooms as they were', () => {
  const walls = [...rectangle(8100, 4800), wallBetween([3300, 0], [3300, 4800])];
  const floor = closed(walls);
  for (const keep of ['left', 'right']) {
    const thickened = setThickness(floor, walls[4].id, 300, keep);
    expect(sidesOf(thickened)).toEqual(sidesOf(floor));
    expect(setThickness(thickened, walls[4].id, 100, keep).walls).toEqual(floor.walls);
  }
});

test('all outside walls lose no room where one wall is outside for a short stretch only', () => {
  const [thin, thick] = [100, 350].map((thicknessMm) => ({ thicknessMm, body: 'left' }));
  const floor = closed([
    wallBetween([0, 3000], [0, 0], thin),
    ...chain(
      [
        [0, 3000],
        [-2400, 3000],
        [-2400, 0],
        [0, 0],
      ],
      thick,
    ),
    ...chain(
      [
        [-6500, 3000],
        [-6500, -100],
        [-2750, -100],
      ],
      thin,
    ),
    wallBetween([-2400, 3000], [-6500, 3000], thin),
    ...chain(
      [
        [-2750, 3000],
        [-2750, 5800],
        [-6500, 5800],
        [-6500, 3000],
      ],
      thin,
    ),
  ]);
  expect(areasOf(floor)).toHaveLength(3);
  expect(areasOf(allOutside(floor, 300))).toEqual(areasOf(floor));
});
