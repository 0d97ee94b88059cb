import { layoutOf } from '@planner/plan/layout';
import sharp from 'sharp';
import { areasOf, floorOf } from '../../../plan/tests/floors';
import { areasIn, lengthsIn } from '../../src/imaging/print/figures';
import { separateLettering } from '../../src/imaging/print/textLines';
import { readScale } from '../../src/imaging/print/scale';
import { AGENTS_LOOK, FLAT, photographed, planImage } from './planImage';
import { startTestImaging } from './start';

describe('figures', () => {
  const SIZE_MM = [4930, 4520];
  test.each([
    `16'2" x 14'10"`,
    '16’2 × 14’10',
    `16'-2" X 14'-10"`,
    '16ft 2in by 14ft 10in',
    '16-2 x 14-10',
    `16'02" x 14'10"`,
    '(4.93m x 4.52m)',
    '4,93 x 4,52 m',
    '4930 x 4520',
    '493 x 452 cm',
    `Bedroom 2 4.93m max x 4.52m into bay`,
    // As small print is misread:
    '162% 1410',
    `16°2 x 14°1O"`,
    '493x452m',
    '4.93 x4.S2m',
  ])('%s may be 4.93 by 4.52 m', (text) => {
    const nearest = lengthsIn(text).map((figure, i) =>
      Math.min(...figure.map(({ value }) => Math.abs(value - SIZE_MM[i]))),
    );
    expect(nearest.map((mm) => mm < 5)).toEqual([true, true]);
  });

  test.each([
    'Bedroom 2',
    'CH 2.45m',
    `9'0" CLG`,
    'BH = 700',
    'Reduced headroom below 1.5m',
    '82 sq m / 883 sq ft',
    '13m?',
  ])('%s is no room size', (text) => expect(lengthsIn(text)).toEqual([]));

  test.each([
    ['Approx. Gross Internal Area 1,076 sq ft / 100.0 sq m', [100, 100]],
    ['TOTAL: 44.9SQM (483 SQ.FT.)', [45, 45]],
    ['about 71 sq. metres', [71]],
    ['12,5 m²', [13]],
  ])('%s', (text, squareMetres) => {
    expect(areasIn(text).map(([{ value }]) => Math.round(value / 1e6))).toEqual(squareMetres);
  });
});

describe('the scale of a plan that was traced too small by a quarter', () => {
  const layout = layoutOf(FLAT);
  // Traced, the bedrooms are 4,025 by 3,425 and 4,025 by 3,225, and the whole is 64.6 m² inside.
  const [first, second, below] = [
    { x: 2000, y: 1800 },
    { x: 2000, y: 5300 },
    { x: 5000, y: 8000 },
  ];
  const read = (...texts) =>
    readScale(
      layout,
      texts.map(([at, ...lines]) => ({ at, lines })),
    );
  const RIGHT = expect.closeTo(1.25, 1.7);

  test('sizes count in either order and in either unit', () => {
    expect(read([first, '4.28m x 5.03m'], [second, `16'6 x 13'3`])).toEqual({
      factor: RIGHT,
      printed: { from: 'sizes', count: 4, withinPercent: 1 },
    });
  });

  test('feet that have lost their marks are not taken for centimetres', () => {
    expect(read([first, '166 x 141'], [second, '166 x 133']).factor).toEqual(RIGHT);
  });

  test('a misread figure is outvoted', () => {
    expect(read([first, '4.28m x 8.03m'], [second, '5.03m x 4.03m'])).toMatchObject({
      factor: RIGHT,
      printed: { count: 3 },
    });
  });

  test('figures that disagree set nothing', () => {
    const disagreement = { factor: 1, printed: { from: 'disagreement' } };
    expect(read([first, '4.28m x 8.03m'])).toEqual(disagreement);
    expect(read([first, '4.28m x 5.03m'], [second, '7.25m x 5.80m'])).toEqual(disagreement);
    expect(read([below, 'Total 101 sq m / 787 sq ft'])).toEqual(disagreement);
  });

  test('the total area serves where no size is printed', () => {
    expect(read([below, 'Approx. 101 sq m / 1,087 sq ft'])).toEqual({ factor: RIGHT, printed: { from: 'area' } });
  });

  test('the total of a whole house does not scale one floor of it', () => {
    expect(read([below, 'Total 202 sq m / 2,174 sq ft']).factor).toBe(1);
  });

  test('names alone say nothing', () => expect(read([first, 'Bedroom 1'])).toBeUndefined());
});

describe('a picture', () => {
  const imaging = startTestImaging();
  afterAll(() => imaging.close());
  const trace = async (upload) => imaging.trace((await imaging.admit(upload)).bytes, new AbortController().signal);
  const expectTrueSize = ({ walls }) =>
    expect(areasOf(floorOf(walls)).map((area, i) => Math.sqrt(area / areasOf(FLAT)[i]))).toEqual(
      Array(4).fill(expect.closeTo(1, 1.4)),
    );

  test.each([
    ['small', (image) => sharp(image).resize(700).jpeg().toBuffer()],
    ['photographed', photographed],
    ['on its side', (image) => sharp(image).rotate(90).toBuffer()],
  ])("of an agent's plan, %s, gives its names, its title and its true size", async (_, spoil) => {
    const plan = await trace(await spoil(await planImage(AGENTS_LOOK)));
    expectTrueSize(plan);
    expect(plan).toMatchObject({ title: '12 Elm Road, Leeds', printedScale: { from: 'sizes' } });
    const names = [...plan.rooms].sort((a, b) => b.areaMm2 - a.areaMm2).map(({ name }) => name);
    expect(names).toEqual(['Reception Room', 'Bedroom 1', 'Bedroom 2', 'Kitchen']);
  });

  test('with only a total area is scaled by it', async () => {
    const plan = await trace(await planImage({ caption: 'Gross Internal Area 695 sq ft / 64.6 sq m' }));
    expectTrueSize(plan);
    expect([plan.printedScale, plan.title]).toEqual([{ from: 'area' }, undefined]);
  });
});

test('faded print falls into the same lines as black print', async () => {
  async function linesAt(contrast) {
    const image = sharp(await planImage(AGENTS_LOOK)).linear(contrast, 255 * (1 - contrast));
    const { data, info } = await image.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
    const { lines } = separateLettering({ data, width: info.width, height: info.height });
    return lines.filter(({ box }) => box.maxX - box.minX > 4 * (box.maxY - box.minY)).length;
  }
  // Four names, four sizes and the title.
  expect([await linesAt(1), await linesAt(0.3)]).toEqual([9, 9]);
});
