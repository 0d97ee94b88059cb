import fc from 'fast-check';
import { toPixels } from '../src/drawing';
import { TakenBoxes } from '../src/drawing/TakenBoxes';
import { type Box, boxesTouch } from '../src/geometry';
import { nameRoom } from '../src/layout';
import { emptyFloor, type Floor, isRefusal, MAX_COORDINATE_MM, type Outcome, type Units } from '../src/model';
import { documentOf, imageOf, NOTHING_TO_EXPORT, PAPERS, type Printout, PX_PER_PT, svgOf } from '../src/printing';
import { sampleHouseFloors } from '../src/sample';
import { floorOf, gridOfRooms, openingIn, rectangle, wallBetween } from './floors';

const ODD_NAME = "<b>Tom & Jo's</b> 家";
const INKS = new Proxy({}, { get: () => '#000' }) as never;

function sure<T>(outcome: Outcome<T>): T {
  if (isRefusal(outcome)) throw new Error(outcome.refused);
  return outcome;
}

const FLAT = { name: 'Flat', units: 'metric', ceilingHeightMm: 2500, floors: [] } as const;
const printed = (floors: Floor[], units: Units = 'metric') => sure(documentOf({ ...FLAT, units, floors }));
const pictured = (floor: Floor) => sure(imageOf(FLAT, floor));
const room = (widthMm: number, depthMm: number, name = 'Kitchen') =>
  sure(nameRoom(floorOf(rectangle(widthMm, depthMm)), { x: widthMm / 2, y: depthMm / 2 }, name));
const textsOf = ({ words }: Printout) => words.map(({ text }) => text);
const textsOn = ({ words }: Printout) => words.flatMap(({ text, anchor }) => (anchor === 'middle' ? text : []));
const paperMm = (px: number) => (px / PX_PER_PT / 72) * 25.4;

function isOnPage(page: Printout, x: number, y: number) {
  const pixel = toPixels(page.layers[0].camera, { x, y });
  return pixel.x > 0 && pixel.x < page.widthPx && pixel.y > 0 && pixel.y < page.heightPx;
}

test('a page holds the titles, the date, every length, the name, the area, a scale bar and its scale', () => {
  const { pages } = sure(documentOf({ ...FLAT, floors: [room(4000, 3000)] }, undefined, new Date(2027, 0, 6)));
  expect(textsOn(pages[0]).sort()).toEqual(
    ['4.00 m', '4.00 m', '3.00 m', '3.00 m', '4.20 m overall', '3.20 m overall']
      .concat('100 mm wall', 'Kitchen', '12.0 m²', '0', '1 m')
      .sort(),
  );
  expect(textsOf(pages[0])).toEqual(
    expect.arrayContaining([
      'Flat',
      'Ground floor, ceiling 2.50 m unless marked',
      `6 January 2027, page 1 of ${pages.length}`,
      'Scale 1:25 on A4. Print at 100%.',
    ]),
  );
});

test.each([
  [3000, 2500, 'metric', 'A4', 595, 20],
  [4000, 3000, 'metric', 'A4', 842, 25],
  [11_000, 5000, 'metric', 'A4', 842, 50],
  [11_000, 15_000, 'metric', 'A4', 595, 75],
  [14_000, 15_000, 'metric', 'A4', 595, 100],
  [22_000, 30_000, 'metric', 'A3', 842, 100],
  [4000, 3000, 'imperial', 'Letter', 792, 24],
  [7000, 9000, 'imperial', 'Letter', 612, 48],
] as const)('%i by %i in %s goes on %s, %i pt wide, at 1:%i', (widthMm, depthMm, units, name, widthPt, scale) => {
  expect(printed([room(widthMm, depthMm)], units)).toMatchObject({ paper: { name, widthPt }, scale });
});

test('the paper that is picked is kept, at the largest scale that fits it', () => {
  const design = { ...FLAT, floors: [room(22_000, 30_000)] };
  const setups = PAPERS.metric.map((paper) => sure(documentOf(design, paper)));
  expect(setups.map(({ paper, scale }) => `${paper.name} ${scale}`)).toEqual([
    'A4 200',
    'A3 100',
    'A2 75',
    'A1 50',
    'A0 50',
  ]);
  const far = floorOf([
    wallBetween([0, 0], [1000, 0]),
    wallBetween([-1e7, 1e7], [1e3 - 1e7, 1e7]),
    wallBetween([1e7, -1e7], [1e7, 1e3 - 1e7]),
  ]);
  expect(documentOf({ ...FLAT, floors: [far] }, PAPERS.metric[0])).toEqual({
    refused: 'This plan is too large for A4 paper.',
  });
});

test('any plan lies wholly on its page at the stated scale, and the scale bar is as long as it says', () => {
  const side = fc.integer({ min: 500, max: 50_000 });
  const place = fc.integer({ min: -1e6, max: 1e6 });
  const units = fc.constantFrom<Units>('metric', 'imperial');
  fc.assert(
    fc.property(side, side, place, place, units, (widthMm, depthMm, x, y, units) => {
      const { pages, scale } = printed([floorOf(rectangle(widthMm, depthMm, {}, [x, y]))], units);
      const [page] = pages;
      expect(paperMm(page.layers[0].camera.pxPerMm * widthMm)).toBeCloseTo(widthMm / scale, 6);
      expect(isOnPage(page, x - 100, y - 100) && isOnPage(page, x + widthMm + 100, y + depthMm + 100)).toBe(true);

      const start = page.words.findIndex(({ text }) => text === '0');
      const [zero, end] = page.words.slice(start);
      const saidMm = parseFloat(end.text) * (end.text.endsWith('ft') ? 304.8 : 1000);
      expect(paperMm(end.at.x - zero.at.x)).toBeCloseTo(saidMm / scale, 6);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('a plan that spans every allowed coordinate still fits', () => {
  const far = MAX_COORDINATE_MM;
  const floor = floorOf([wallBetween([-far, -far], [1000 - far, -far]), wallBetween([far - 1000, far], [far, far])]);
  for (const page of [printed([floor]).pages[0], printed([floor], 'imperial').pages[0], pictured(floor)]) {
    expect(isOnPage(page, -far, -far) && isOnPage(page, far, far)).toBe(true);
  }
});

test('a door that opens outward is not cut off', () => {
  const walls = rectangle(5000, 4000);
  const openings = [openingIn(walls[1], 500, { widthMm: 3400, swing: 'left' })];
  expect(isOnPage(pictured(floorOf(walls, { openings })), 6800, 500)).toBe(true);
});

test('each floor with something on it has a page, all at the scale that the largest needs', () => {
  const upper = { ...room(3000, 3000), name: 'Attic' };
  const { pages, scale } = printed([room(12_000, 15_000), emptyFloor('Bare'), upper]);
  expect(scale).toBe(100);
  expect(pages.map((page) => textsOf(page)[1].split(',')[0])).toEqual(['Ground floor', 'Attic']);
  expect(pages[1].layers[0].camera.pxPerMm).toBe(pages[0].layers[0].camera.pxPerMm);
});

test('an empty plan has nothing to export', () => {
  expect(documentOf({ ...FLAT, floors: [emptyFloor()] })).toEqual({ refused: NOTHING_TO_EXPORT });
  expect(imageOf(FLAT, emptyFloor())).toEqual({
    refused: expect.stringContaining('nothing to export'),
  });
});

test('a large plan has every area and length, beyond what one screen would show', () => {
  const texts = textsOn(sure(documentOf({ ...FLAT, floors: [gridOfRooms(14, 14)] }, PAPERS.metric[4])).pages[0]);
  expect(texts.filter((text) => text.endsWith('m²'))).toHaveLength(196);
  expect(texts.filter((text) => /\.\d+ m$/.test(text))).toHaveLength(4 * 196);
});

test.each([
  [1500, 1500, '2.3 m²'],
  [500, 500, '0.3 m²'],
])('a name too long for a room of %i by %i is given whole in a key', (widthMm, depthMm, area) => {
  const floor = room(widthMm, depthMm, ODD_NAME.repeat(3));
  expect(textsOf(pictured(floor))).toEqual(expect.arrayContaining(['(1)', `(1) ${ODD_NAME.repeat(3)}, ${area}`]));
  const { pages } = printed([floor, room(9000, 9000)]);
  expect(textsOn(pages[0])).toContain('(1)');
  expect(textsOf(pages[0]).join('').replace(/ /g, '')).toContain(`(1)${ODD_NAME.repeat(3)}${area}`.replace(/ /g, ''));
});

test('names are text in the markup, never tags, and what XML cannot hold is left out', () => {
  const svg = svgOf(pictured({ ...room(4000, 3000, ODD_NAME), name: 'A\u0000B\ud800 😀' }), INKS);
  expect(svg).toContain('>&#60;b&#62;Tom &#38; Jo&#39;s&#60;/b&#62; 家<');
  expect(svg).toContain('>A B  😀<');
});

test('a label is refused a place exactly when it touches one that has a place', () => {
  const [at, size] = [fc.integer({ min: -200, max: 200 }), fc.integer({ min: 0, max: 150 })];
  const box = fc.tuple(at, at, size, size).map(([x, y, w, h]) => ({ minX: x, minY: y, maxX: x + w, maxY: y + h }));
  fc.assert(
    fc.property(fc.array(box, { maxLength: 30 }), (boxes) => {
      const taken = new TakenBoxes();
      const placed: Box[] = [];
      for (const each of boxes) {
        const isFree = !placed.some((other) => boxesTouch(each, other));
        expect(taken.take(each)).toBe(isFree);
        if (isFree) placed.push(each);
      }
    }),
    { seed: 6 },
  );
});

test('a draft with no scale yet is printed and pictured as not to scale, with no scale bar', () => {
  const draft = { imageUrl: '/media/photo', x: 0, y: 0, widthMm: 6000, heightMm: 4000, scaleSet: false };
  const design = { ...FLAT, draft, floors: [room(4000, 3000)] };
  for (const page of [sure(documentOf(design)).pages[0], sure(imageOf(design, design.floors[0]))]) {
    expect(textsOf(page).filter((text) => /scale|^0$/i.test(text))).toEqual([expect.stringMatching(/^Not to scale/)]);
  }
  expect(textsOf(sure(documentOf({ ...design, draft: { ...draft, scaleSet: true } })).pages[0]).join()).toContain(
    'Scale 1:',
  );
});

test('a house is printed from its lowest floor up, with its well and its headroom', () => {
  const [ground, first, loft] = sampleHouseFloors();
  const pages = printed([first, loft, ground]).pages.filter(({ layers }) => layers.length > 1);
  expect(pages.map((page) => textsOf(page)[1].split(',')[0])).toEqual(['Ground floor', 'First floor', 'Loft']);
  expect(textsOf(pages[2])).toEqual(expect.arrayContaining(['33.7 m² above 1.50 m', '1.50 m high', '2.00 m high']));
  const hasWell = ({ layers }: Printout) => layers[0].shapes.some(({ fill }) => fill === 'line');
  expect(pages.map(hasWell)).toEqual([false, true, true]);
});
