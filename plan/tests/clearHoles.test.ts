import fc from 'fast-check';
import { boxAround, signedAreaMm2 } from '../src/geometry';
import { unite } from '../src/layout';
import { clearHoles } from '../src/layout/clearHoles';

const areaOf = (rings) => rings.reduce((sum, ring) => sum + signedAreaMm2(ring), 0);

test('setting the clear holes aside never changes a union', () => {
  const mm = (max) => fc.integer({ min: 0, max });
  const ring = fc
    .tuple(mm(9000), mm(9000), fc.array(fc.tuple(mm(3000), mm(3000)), { minLength: 3, maxLength: 5 }))
    .map(([x, y, corners]) => corners.map(([dx, dy]) => ({ x: x + dx, y: y + dy })));
  const slab = [
    { x: -1, y: -1 },
    { x: 11_000, y: -1 },
    { x: 11_000, y: 11_000 },
    { x: -1, y: 11_000 },
  ];
  let setAside = 0;
  fc.assert(
    fc.property(fc.array(ring, { maxLength: 10 }), (shapes) => {
      const rings = [slab, ...shapes];
      const boxed = rings.map((each) => ({ ring: each, box: boxAround(each) }));
      const clear = new Set([...clearHoles(boxed)].map((each) => each.ring));
      setAside += clear.size;
      const inTwoParts = areaOf(unite(rings.filter((each) => !clear.has(each)))) + areaOf([...clear]);
      expect(Math.abs(inTwoParts - areaOf(unite(rings)))).toBeLessThan(500);
    }),
    { seed: 6, numRuns: 500 },
  );
  expect(setAside).toBeGreaterThan(100);
});

test('an outline with no area is left out of a union', () => {
  const line = [0, 500, 900].map((x) => ({ x, y: 0 }));
  expect(unite([line])).toEqual([]);
});
