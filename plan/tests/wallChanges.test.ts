import fc from 'fast-check';
import {
  counterpartOf,
  type Emphasis,
  frameOfSize,
  labelsOf,
  type LabelView,
  wallChanges,
  wallChangeShapes,
} from '../src/drawing';
import { boxAround, signedAreaMm2 } from '../src/geometry';
import { emptyFloor, type Floor, newId } from '../src/model';
import { documentOf, imageOf } from '../src/printing';
import { floorOf, rectangle } from './floors';

const sure = (outcome) => (expect(outcome.refused).toBeUndefined(), outcome);
const partition = (x: number, y1 = 0, y2 = 3000) => ({
  id: newId(),
  x1: x,
  y1,
  x2: x,
  y2,
  thicknessMm: 100,
  body: 'centre',
});
const flat = (...inner) => floorOf([...rectangle(6000, 3000), ...inner]);
const areaOf = (rings) => Math.abs(rings.reduce((sum, ring) => sum + signedAreaMm2(ring), 0));
const areas = (before: Floor, after: Floor) => Object.values(wallChanges(before, after)).map(areaOf);

test('A partition that is moved by a metre is removed in one place and new in the other', () => {
  const { removed, added } = wallChanges(flat(partition(2000)), flat(partition(3000)));
  expect(removed.map(boxAround)).toEqual([{ minX: 1950, minY: 0, maxX: 2050, maxY: 3000 }]);
  expect(added.map(boxAround)).toEqual([{ minX: 2950, minY: 0, maxX: 3050, maxY: 3000 }]);
});

test('A wall drawn again in two pieces, or measured 30 mm differently, is no change', () => {
  expect(areas(flat(partition(2000)), flat(partition(2000, 0, 1200), partition(2000, 1200)))).toEqual([0, 0]);
  expect(areas(flat(partition(2000)), flat(partition(2030)))).toEqual([0, 0]);
});

test('A new doorway is removed wall, and one that is bricked up is new wall', () => {
  const closed = flat(partition(2000));
  const doorway = {
    id: 'way',
    wallId: closed.walls[4].id,
    type: 'doorway',
    offsetMm: 500,
    widthMm: 900,
    heightMm: 2040,
    sillMm: 0,
  };
  const open = { ...closed, openings: [doorway] } as Floor;
  expect([areas(closed, open), areas(open, closed)]).toEqual([
    [90_000, 0],
    [0, 90_000],
  ]);
});

test('Every wall of a new storey is new', () => {
  const loft = { ...flat(), id: 'loft', level: 1 };
  expect(areas(counterpartOf(loft, [flat()]), loft)).toEqual([0, 6200 * 3200 - 6000 * 3000]);
});

test('Hatching stays inside a new wall, at any angle', () => {
  const mm = fc.integer({ min: 500, max: 5000 });
  fc.assert(
    fc.property(mm, mm, fc.integer({ min: 75, max: 300 }), fc.boolean(), (x2, y, thicknessMm, isUp) => {
      const y2 = isUp ? -y : y;
      const changes = wallChanges(emptyFloor(), floorOf([{ ...partition(0), x2, y2, thicknessMm }]));
      const ends = [...(wallChangeShapes(changes)[1]?.path ?? '').matchAll(/(-?[\d.]+) (-?[\d.]+)/g)];
      expect(ends.length).toBeGreaterThan(0);
      for (const [, x, y] of ends)
        expect(Math.abs(+x * y2 - +y * x2) / Math.hypot(x2, y2)).toBeLessThan(thicknessMm / 2 + 1);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('Exports show the changes with their key, and have room for a wing that was taken down', () => {
  const [before, after] = [floorOf(rectangle(20_000, 3000)), flat()];
  const heading = { name: 'Flat', units: 'metric', ceilingHeightMm: 2500, floors: [after] } as const;
  const compared = { ...heading, originalFloors: [before] };
  const [plain, picture] = [heading, compared].map((one) => sure(imageOf(one, after)));
  expect(picture.widthPx).toBeGreaterThan(2 * plain.widthPx);
  for (const page of [picture, sure(documentOf(compared)).pages[0]]) {
    expect(page.layers[0].shapes).toEqual(expect.arrayContaining(wallChangeShapes(wallChanges(before, after))));
    expect(page.words.map(({ text }) => text)).toEqual(expect.arrayContaining(['Removed', 'New']));
  }
  expect(plain.words.map(({ text }) => text)).not.toContain('Removed');
});

test('The label of a room that was knocked through keeps off the wall that has gone', () => {
  const [before, after] = [flat(partition(3000)), flat()];
  const view: LabelView = { camera: { pxPerMm: 0.05, xPx: 0, yPx: 0 }, frame: frameOfSize(390, 600), units: 'metric' };
  const clearPx = (emphasis: Emphasis) => {
    const [{ centre, widthPx }] = labelsOf(after, view, emphasis).rooms;
    return Math.abs(centre.x - 150) - widthPx / 2;
  };
  expect(clearPx({})).toBeLessThan(0);
  expect(clearPx({ removedWalls: wallChanges(before, after).removed })).toBeGreaterThan(2.5);
});
