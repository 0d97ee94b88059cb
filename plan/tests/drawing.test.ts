import {
  boxSeen,
  cameraFitting,
  cameraPinning,
  doorPath,
  frameOfSize,
  labelsOf,
  letteringOf,
  outlineOfLabel,
  pictureOf,
  toPixels,
} from '../src/drawing';
import { advance, boxAround, boxesTouch, doorLeaves, frameOf } from '../src/geometry';
import { boundsOf, cutsOf, intersect, layoutOf, nameRoom } from '../src/layout';
import type { Floor } from '../src/model';
import { sampleFloor } from '../src/sample';
import { storeyAlone, storeysOf } from '../src/storeys';
import { chain, floorOf, gridOfRooms, openingIn, rectangle, wallBetween } from './floors';

const PHONE = frameOfSize(390, 780);
const fitted = (floor: Floor) => ({
  camera: cameraFitting(boundsOf(layoutOf(floor))!, frameOfSize(390, 780, 34)),
  frame: PHONE,
  units: 'metric' as const,
});

test('a wall between two rooms shows a length in each, and each room its area', () => {
  const floor = floorOf([...rectangle(4000, 3000), wallBetween([1500, 0], [1500, 3000])]);
  const { lengths, rooms } = labelsOf(floor, fitted(floor));
  expect(lengths.map(({ text }) => text).sort()).toEqual([
    '1.45 m',
    '1.45 m',
    '2.45 m',
    '2.45 m',
    ...Array(4).fill('3.00 m'),
  ]);
  expect(rooms.map(({ text }) => text).sort()).toEqual(['4.4 m²', '7.4 m²']);
});

test.each([
  ['a furnished flat', sampleFloor()],
  ['a thousand walls', gridOfRooms(22, 22)],
])('the labels of %s never touch and never read upside down, at any zoom', (_, floor) => {
  let seen = 0;
  for (let pxPerMm = 0.002; pxPerMm < 1; pxPerMm *= 1.5) {
    const camera = cameraPinning({ x: 3000, y: 3000 }, { x: 195, y: 390 }, pxPerMm);
    const { lengths, rooms } = labelsOf(floor, { camera, frame: PHONE, units: 'imperial' });
    const outlines = [...lengths, ...rooms].map((label) => outlineOfLabel(label));
    outlines.forEach((outline, i) => expect(intersect([outline], outlines.slice(i + 1))).toEqual([]));
    expect(lengths.every(({ angleDeg }) => Math.abs(angleDeg) <= 95)).toBe(true);
    seen += outlines.length;
  }
  expect(seen).toBeGreaterThan(60);
});

test.each([
  ['is shortened to a small room', 1500, { text: 'The long gal…', angleDeg: 0 }],
  ['runs along a hall', 6000, { text: 'The long gallery on the north side', angleDeg: -90 }],
])('a long name %s', (_, depthMm, words) => {
  const floor = nameRoom(
    floorOf(rectangle(1200, depthMm)),
    { x: 600, y: 600 },
    'The long gallery on the north side',
  ) as Floor;
  const camera = cameraPinning({ x: 0, y: 0 }, { x: 100, y: 100 }, 0.1);
  expect(letteringOf(labelsOf(floor, { ...fitted(floor), camera })).words[0]).toMatchObject(words);
});

test("a room's label steps out of a door's swing", () => {
  const walls = rectangle(1600, 2000);
  const floor = floorOf(walls, { openings: [openingIn(walls[0], 300, { widthMm: 1000, swing: 'right' })] });
  const camera = cameraPinning({ x: 0, y: 0 }, { x: 0, y: 0 }, 0.1);
  const [label] = labelsOf(floor, { ...fitted(floor), camera }).rooms;
  expect(label.centre.y - label.heightPx / 2).toBeGreaterThan(100);
});

test('a thousand walls are a handful of paths, made once', () => {
  const floor = gridOfRooms(22, 22);
  expect(pictureOf(storeyAlone(floor)).length).toBeLessThanOrEqual(10);
  expect(pictureOf(storeyAlone(floor))).toBe(pictureOf(storeyAlone(floor)));
});

test.each([
  ['start', 'right', 'M1000 50L1000 850M1000 850A800 800 0 0 0 1800 50'],
  ['end', 'right', 'M1800 50L1800 850M1800 850A800 800 0 0 1 1000 50'],
  ['start', 'left', 'M1000 -50L1000 -850M1000 -850A800 800 0 0 1 1800 -50'],
  ['end', 'left', 'M1800 -50L1800 -850M1800 -850A800 800 0 0 0 1000 -50'],
] as const)('a door hung at its %s that swings %s has its arc about the hinge', (hinge, swing, path) => {
  const wall = wallBetween([0, 0], [4000, 0]);
  expect(doorPath({ frame: frameOf(wall), opening: openingIn(wall, 1000, { hinge, swing }) })).toBe(path);
});

test('a door of 1,200 mm or more has a leaf on each jamb', () => {
  const wall = wallBetween([0, 0], [4000, 0]);
  const pathAt = (widthMm: number) => doorPath({ frame: frameOf(wall), opening: openingIn(wall, 1000, { widthMm }) });
  expect(pathAt(1199)).toBe('M1000 50L1000 1249M1000 1249A1199 1199 0 0 0 2199 50');
  expect(pathAt(1200)).toBe(
    'M1000 50L1000 650M2200 50L2200 650M1000 650A600 600 0 0 0 1600 50M2200 650A600 600 0 0 1 1600 50',
  );
});

test.each([0.04, 0.06, 0.1, 0.2])('at %f px to a millimetre, no length lies on a door', (pxPerMm) => {
  const walls = [...rectangle(6000, 3000), wallBetween([3000, 0], [3000, 3000])];
  const floor = floorOf(walls, { openings: [openingIn(walls[4], 1100), openingIn(walls[0], 1000, { swing: 'left' })] });
  const camera = cameraPinning({ x: 0, y: 0 }, { x: 200, y: 200 }, pxPerMm);
  const { lengths } = labelsOf(floor, { camera, frame: frameOfSize(2000, 2000), units: 'metric' });
  const swings = cutsOf(layoutOf(floor))
    .flatMap(doorLeaves)
    .map(({ hinge, shut, open, widthMm }) =>
      [hinge, advance(hinge, shut, widthMm), advance(hinge, open, widthMm)].map((at) => toPixels(camera, at)),
    );
  expect(lengths.length).toBeGreaterThanOrEqual(pxPerMm < 0.05 ? 7 : 8);
  for (const swing of swings)
    for (const label of lengths) expect(intersect([outlineOfLabel(label)], [swing])).toEqual([]);
});

test('small rooms keep their names when a whole house is fitted to a phone', () => {
  const walls = [
    ...rectangle(12_000, 8000),
    ...chain([
      [1700, 0],
      [1700, 2000],
      [0, 2000],
    ]),
    ...chain([
      [11_100, 0],
      [11_100, 1400],
      [12_000, 1400],
    ]),
  ];
  const named = nameRoom(floorOf(walls), { x: 800, y: 900 }, 'Bathroom') as Floor;
  const floor = nameRoom(named, { x: 11_600, y: 600 }, 'WC') as Floor;
  expect(labelsOf(floor, fitted(floor)).rooms.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Bathroom', 'WC']),
  );
});

test('the overall width and depth are taken over the outside faces', () => {
  const floor = floorOf(rectangle(4000, 3000, { thicknessMm: 250 }));
  const { lengths } = labelsOf(floor, { ...fitted(floor), frame: frameOfSize(390, 780, -100) }, { showsOverall: true });
  expect(lengths.map(({ text }) => text)).toEqual(expect.arrayContaining(['4.50 m overall', '3.50 m overall']));
});

test.each([0.03, 0.05, 0.1])('at %d px a millimetre, the name and area of a room keep off its stairwell', (pxPerMm) => {
  const stair = {
    id: 's',
    x: 2000,
    y: 4200,
    rotationDeg: 0,
    widthMm: 1200,
    pieces: [{ kind: 'flight', runMm: 3400, steps: 14 }],
  };
  const upstairs = nameRoom(floorOf(rectangle(4000, 5000), { level: 1 }), { x: 500, y: 500 }, 'Loft');
  const floors = [floorOf(rectangle(4000, 5000), { stairs: [stair] }), upstairs];
  const [, storey] = storeysOf({ floors, ceilingHeightMm: 2500 });
  const camera = { pxPerMm, xPx: 0, yPx: 0 };
  const [label] = labelsOf(upstairs, { camera, frame: PHONE, units: 'metric' }, { storey }).rooms;
  const well = boxAround(storey.wells[0].outline.flat());
  expect([label.name, boxesTouch(boxSeen(camera, boxAround(outlineOfLabel(label))), well)]).toEqual(['Loft', false]);
});
