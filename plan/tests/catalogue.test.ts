import fc from 'fast-check';
import { CATALOGUE, elevationMm, itemSymbol, partsOf, slicesOf } from '../src/catalogue';
import { boxAround, signedAreaMm2 } from '../src/geometry';

const sizeMm = fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 50_000 }));
const sizes = fc.record({ widthMm: sizeMm, depthMm: sizeMm, heightMm: sizeMm });
const placed = (catalogId, size, rotationDeg = 0) => ({ id: 'a', catalogId, x: 5000, y: -2000, rotationDeg, ...size });

describe.each(CATALOGUE)('$name', ({ id, defaults }) => {
  test('fills exactly its true size, however it is stretched, with no part turned inside out', () => {
    const fillsItsSize = (size) => {
      const parts = partsOf({ catalogId: id, ...size });
      const slices = parts.flatMap((part) => slicesOf(part));
      const { minX, maxX, minY, maxY } = boxAround(slices.flatMap(({ outline }) => outline));
      const heights = slices.map(({ heightMm }) => heightMm);
      const reach = [-2 * minX, 2 * maxX, -2 * minY, 2 * maxY, Math.min(...heights), Math.max(...heights)];
      const { widthMm, depthMm, heightMm } = size;
      expect(reach).toEqual([widthMm, widthMm, depthMm, depthMm, 0, heightMm].map((mm) => expect.closeTo(mm, 3)));
      expect(parts.filter((p) => p.minX >= p.maxX || p.minY >= p.maxY || p.bottomMm >= p.topMm)).toEqual([]);
      expect(slices.every(({ outline }) => signedAreaMm2(outline) > 0)).toBe(true);
    };
    fc.assert(fc.property(sizes, fillsItsSize), { seed: 3, numRuns: 25, examples: [[defaults]] });
  });

  test('has a symbol that turns with it and covers its footprint', () => {
    const { minX, maxX, minY, maxY } = boxAround(itemSymbol(placed(id, defaults, 90)).flat());
    expect(Math.abs(maxX - minX - defaults.depthMm)).toBeLessThanOrEqual(30);
    expect(Math.abs(maxY - minY - defaults.widthMm)).toBeLessThanOrEqual(30);
  });
});

test('every item but the plain block has a shape of its own', () => {
  const boxes = CATALOGUE.filter(({ id, defaults }) => partsOf({ catalogId: id, ...defaults }).length === 1);
  expect(boxes.map(({ id }) => id)).toEqual(['block']);
});

test.each(['from-a-newer-app', 'constructor'])('the unknown item "%s" is a box of its size', (catalogId) => {
  expect(partsOf({ catalogId, widthMm: 400, depthMm: 200, heightMm: 900 })).toMatchObject([
    { shape: 'box', minX: -200, maxX: 200, minY: -100, maxY: 100, bottomMm: 0, topMm: 900 },
  ]);
});

test('a wider wardrobe gains doors', () => {
  const partCount = (widthMm) => partsOf({ catalogId: 'wardrobe', widthMm, depthMm: 600, heightMm: 2000 }).length;
  expect(partCount(2400)).toBeGreaterThan(partCount(1200));
});

test('a pendant hangs from the ceiling and a lamp stands on the floor', () => {
  const size = { widthMm: 400, depthMm: 400, heightMm: 500 };
  expect(elevationMm({ catalogId: 'pendant', ...size }, 2700)).toBe(2200);
  expect(elevationMm({ catalogId: 'floor-lamp', ...size }, 2700)).toBe(0);
});
