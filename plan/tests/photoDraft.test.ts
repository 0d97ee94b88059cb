import fc from 'fast-check';
import { frameOf } from '../src/geometry';
import { type Face, facesOf, layoutOf, nameRoom, roomOf, settled } from '../src/layout';
import { type Design, type Floor, isRefusal, newDesign, type Outcome } from '../src/model';
import { byHandStart, longestFace, scaleDraft, scaleDraftBetween } from '../src/photoDraft';
import { parseDesign } from '../src/schema';
import { floorOf, insideLengthsOf, loop, openingIn, rectangle, turnedBy, wallBetween } from './floors';

const PHOTO = { imageUrl: '/media/photo', x: -100, y: 0, widthMm: 9000, heightMm: 6000, scaleSet: false };
const CENTRED = { body: 'centre' } as const;

function accepted<T>(outcome: Outcome<T>): T {
  if (isRefusal(outcome)) throw new Error(outcome.refused);
  return outcome;
}

const draftOf = (floor: Floor) =>
  newDesign({ ownerId: 'me', name: 'Flat', units: 'metric', source: 'photo', floors: [settled(floor)], draft: PHOTO });
const layoutIn = (design: Design) => layoutOf(design.floors[0]);
const scaledTo = (design: Design, lengthMm: number, face = longestFace(layoutIn(design)) as Face) =>
  scaleDraft(design, face, lengthMm, 'metric');

test.each([
  ['standing alone', [wallBetween([0, 0], [2000, 0], CENTRED)]],
  ['in a room', rectangle(2000, 1500)],
])('a door scales with its wall %s, and again when the length is corrected; heights stay', (_, walls) => {
  const door = openingIn(walls[0], 500, { widthMm: 400 });
  const first = accepted(scaledTo(draftOf(floorOf(walls, { openings: [door] })), 4000));
  expect(first.design.floors[0].openings).toEqual([{ ...door, widthMm: 800, offsetMm: 1000 }]);

  const second = accepted(scaledTo(first.design, 4200));
  expect(second.design.floors[0].openings).toEqual([{ ...door, widthMm: 840, offsetMm: 1050 }]);
  expect(second.design.floors[0].walls[0].thicknessMm).toBe(210);
  expect(second.design.ceilingHeightMm).toBe(2500);
  expect([...first.adjustments, ...second.adjustments]).toEqual([]);
});

test('the typed length is face to face, not along the centre line', () => {
  const design = draftOf(floorOf(rectangle(4200, 3200, { ...CENTRED, thicknessMm: 200 })));
  expect(insideLengthsOf(accepted(scaledTo(design, 6000)).design.floors[0])).toEqual([4500, 4500, 6000, 6000]);
});

test('the photo, room names and the places of furniture follow; its sizes and other floors do not', () => {
  const sofa = {
    id: 's',
    catalogId: 'sofa-2',
    x: 1000,
    y: 700,
    rotationDeg: 90,
    widthMm: 1600,
    depthMm: 900,
    heightMm: 820,
  };
  const named = accepted(nameRoom(floorOf(rectangle(4000, 3000), { items: [sofa] }), { x: 3500, y: 500 }, 'Lounge'));
  const upstairs = floorOf(rectangle(1000, 1000));
  const { design } = accepted(scaledTo({ ...draftOf(named), floors: [settled(named), upstairs] }, 2000));
  const layout = layoutIn(design);
  expect(design.draft).toEqual({ ...PHOTO, x: -50, widthMm: 4500, heightMm: 3000, scaleSet: true });
  expect(layout.floor.items).toEqual([{ ...sofa, x: 500, y: 350 }]);
  expect(roomOf(layout, layout.spaces[0])).toMatchObject({ name: 'Lounge', anchor: { x: 1750, y: 250 }, areaMm2: 3e6 });
  expect(design.floors[1]).toBe(upstairs);
});

test('a thickness stops at its limit and is reported, and a partition that ended on its face still does', () => {
  const shell = rectangle(4400, 3400, { ...CENTRED, thicknessMm: 400 });
  const design = draftOf(floorOf([...shell, wallBetween([1500, 200], [1500, 3200], CENTRED)]));
  const scaled = accepted(scaledTo(design, 9000));
  expect(scaled.face.lengthMm).toBe(9000);
  expect(layoutIn(scaled.design).spaces).toHaveLength(2);
  expect(scaled.adjustments).toEqual(['4 walls were kept between 50 mm and 500 mm thick.']);
});

test('whatever shrinks past a limit is fitted and reported', () => {
  const shell = rectangle(8000, 6000, { thicknessMm: 200 });
  const [stub, pier] = [wallBetween([4000, 0], [4000, 150], CENTRED), wallBetween([5000, 0], [5000, 350], CENTRED)];
  const cupboard = wallBetween([600, 0], [600, 6000], CENTRED);
  const openings = [openingIn(shell[1], 60), openingIn(pier, 50, { widthMm: 250 })];
  const scaled = accepted(scaledTo(draftOf(floorOf([...shell, stub, pier, cupboard], { openings })), 3675));
  expect(scaled.adjustments).toEqual([
    '1 wall was lengthened to 100 mm.',
    '1 opening was moved or resized to fit.',
    '1 opening was removed, with less than 100 mm of wall left to stand in.',
    '1 room was left too narrow to stand in, and drawn solid.',
  ]);
  expect(scaled.design.floors[0].openings).toMatchObject([{ offsetMm: 50, widthMm: 400 }]);
});

test('a face that two nearly flush walls make up is scaled whole, or refused, but never by one part alone', () => {
  const design = draftOf(
    floorOf([
      wallBetween([0, 0], [4000, 0], { ...CENTRED, thicknessMm: 101 }),
      wallBetween([4000, -41], [6000, -41], { ...CENTRED, thicknessMm: 186 }),
      ...rectangle(6000, 3000, CENTRED).slice(1),
    ]),
  );
  const face = facesOf(layoutIn(design)).find(({ space, walls }) => space && walls.length === 2);
  for (const factor of [1.25, 1.5, 2, 2.5]) {
    const scaled = accepted(scaledTo(design, 5900 * factor, face));
    expect(scaled.design.draft?.widthMm).toBeCloseTo(9000 * factor, -1);
  }
  // Here the thicker wall stops at its limit, which leaves a real step between the two.
  expect(scaledTo(design, 5900 * 3.5, face)).toEqual({ refused: expect.stringContaining('tap another wall') });
});

test('a length outside the limits is refused, as is one that would push another wall outside them', () => {
  const design = draftOf(floorOf(rectangle(8000, 2000)));
  const shortSide = facesOf(layoutIn(design)).find(({ lengthMm }) => lengthMm === 2000);
  expect(scaledTo(design, 99)).toEqual({ refused: 'A wall must be between 100 mm and 50.00 m long.' });
  expect(scaledTo(design, 20_000, shortSide)).toEqual({ refused: expect.stringContaining('would be too large') });
});

test('a wall drawn by hand over a photo sets the scale and keeps its thickness', () => {
  const start = byHandStart('/media/photo', 2000, 1000);
  const floors = [floorOf([wallBetween([1000, 1000], [7000, 1000])])];
  const { design } = accepted(
    scaledTo(newDesign({ ownerId: 'me', name: 'Flat', units: 'metric', ...start, floors }), 4500),
  );
  expect(design.floors[0].walls).toMatchObject([{ x1: 750, x2: 5250, thicknessMm: 100 }]);
  expect(design.draft).toMatchObject({ widthMm: 9000, heightMm: 4500 });
});

const mm = (min: number, max: number) => fc.integer({ min, max });

/** A row of rooms at any angle, whose partitions stop on the outer walls' lines, inside them, or just short of them. */
const tracedFloors = fc
  .record({
    rooms: fc.array(fc.record({ widthMm: mm(2000, 4000), thicknessMm: mm(50, 300), stop: mm(0, 2) }), {
      minLength: 1,
      maxLength: 4,
    }),
    depthMm: mm(2500, 5000),
    outerMm: mm(50, 500),
    slantMm: fc.constantFrom(0, 700),
    degrees: fc.oneof(fc.constant(0), mm(1, 89)),
    doorAtMm: mm(50, 900),
  })
  .map(({ rooms, depthMm, outerMm, slantMm, degrees, doorAtMm }) => {
    const turn = turnedBy(degrees);
    let x = 0;
    const partitions = rooms.slice(1).map(({ widthMm, thicknessMm, stop }) => {
      const shortMm = [0, outerMm / 2, outerMm / 2 + 12][stop];
      x += widthMm;
      return wallBetween(turn([x, shortMm]), turn([x, depthMm - shortMm]), { ...CENTRED, thicknessMm });
    });
    x += rooms[0].widthMm;
    const corners = [
      [0, 0],
      [x, 0],
      [x + slantMm, depthMm],
      [0, depthMm],
    ] as const;
    const walls = [...loop(corners.map(turn), { ...CENTRED, thicknessMm: outerMm }), ...partitions];
    return floorOf(walls, { openings: walls.map((wall) => openingIn(wall, doorAtMm)) });
  });

test('any wall of any draft then shows exactly what was typed, every room stays closed, and the design can be stored', () => {
  fc.assert(
    fc.property(tracedFloors, fc.nat(), mm(40, 280), (floor, choice, percent) => {
      const before = draftOf(floor);
      const faces = facesOf(layoutIn(before)).filter(({ space }) => space);
      const face = faces[choice % faces.length];
      const lengthMm = Math.round((face.lengthMm * percent) / 100) + (choice % 7);
      const { design, face: measured, adjustments } = accepted(scaledTo(before, lengthMm, face));
      const after = layoutIn(design);

      expect(measured.lengthMm).toBe(lengthMm);
      expect(facesOf(after)).toContain(measured);
      expect(after.spaces).toHaveLength(layoutIn(before).spaces.length);
      expect(isRefusal(parseDesign(JSON.parse(JSON.stringify(design))))).toBe(false);
      expect(after.floor.openings.map(({ heightMm }) => heightMm)).toEqual(floor.openings.map(() => 2040));

      const factor = (design.draft?.widthMm ?? 0) / PHOTO.widthMm;
      const isScaled = (oldMm: number, newMm: number) => Math.abs(oldMm * factor - newMm) <= 4;
      expect(isScaled(frameOf(floor.walls[0]).lengthMm, frameOf(after.floor.walls[0]).lengthMm)).toBe(true);
      const keptProportion = floor.walls.every((wall, i) =>
        isScaled(wall.thicknessMm, after.floor.walls[i].thicknessMm),
      );
      expect(keptProportion || adjustments.length > 0).toBe(true);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('dividers, slopes and stairs keep their places on the photo, and earlier measurements are reported as released', () => {
  const stair = {
    id: 'stair',
    x: 500,
    y: 1400,
    rotationDeg: 0,
    widthMm: 800,
    pieces: [{ kind: 'flight', runMm: 1000, steps: 13 }],
  };
  const dividers = [{ id: 'divider', x1: 1200, y1: 0, x2: 1200, y2: 1500 }];
  const measured = accepted(scaledTo(draftOf(floorOf(rectangle(2000, 1500))), 2000)).design.floors[0];
  const slopes = [{ id: 'slope', wallId: measured.walls[0].id, side: 'right', lowMm: 1200, reachMm: 600 }];
  const line = { from: { x: 0, y: 700 }, to: { x: 2000, y: 700 } };
  const { design, adjustments } = accepted(
    scaleDraftBetween(draftOf({ ...measured, stairs: [stair], dividers, slopes }), line, 4000, 'metric'),
  );
  expect(design.floors[0]).toMatchObject({
    stairs: [{ x: 1000, y: 2800, widthMm: 800 }],
    dividers: [{ x1: 2400, y2: 3000 }],
    slopes: [{ lowMm: 1200, reachMm: 1200 }],
  });
  expect([design.floors[0].measurements, adjustments]).toEqual([
    undefined,
    ['1 measurement was released, and can be typed again.'],
  ]);
});
