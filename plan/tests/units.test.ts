import fc from 'fast-check';
import { formatArea, formatLength, formatSmallLength, parseLength } from '../src/units';

describe('reading a length', () => {
  test.each([
    ['4', 'm', 4000],
    ['3,6', 'm', 3600],
    ['3,655', 'm', 3655],
    [' 365 CM ', 'm', 3650],
    ['3 m 65', 'm', 3650],
    ['3 metres 5 cm', 'm', 3050],
    ['3\u00a0650 mm', 'm', 3650],
    ['3,650 mm', 'm', 3650],
    ['1.200', 'mm', 1200],
    ['３．５ｍ', 'ft', 3500],
    ['150', 'mm', 150],
    ['12', 'ft', 3658],
    ['12’ 6”', 'ft', 3810],
    ['12′6″', 'm', 3810],
    ["12' 6''", 'ft', 3810],
    ['12 ft. 6 in.', 'ft', 3810],
    ['12 feet, 6 inches', 'ft', 3810],
    [`12'-6-1/2"`, 'ft', 3823],
    [`12' ½"`, 'ft', 3670],
    ['12½', 'ft', 3810],
    ['4 1/2', 'in', 114],
    ['2.5', 'in', 64],
  ])('%s in a field of %s is %i mm', (text, unit, mm) => expect(parseLength(text, unit)).toBe(mm));

  test.each([
    ['', /Type a length/],
    ['-300', /negative/],
    ['abc', /not a length/],
    ['1e9', /not a length/],
    ['3.5.1', /not a length/],
    ['12 6', /not a length/],
    ['3 m 2 ft', /not a length/],
    ['6 in 12 ft', /not a length/],
    ['3 m 5', /cm or mm/],
    ['1,250 cm', /two ways/],
    ['1/0"', /fraction/],
    [`12' 6¾5`, /not a length/],
  ])('%s is refused with its reason', (text, reason) => expect(parseLength(text, 'm').refused).toMatch(reason));
});

describe('showing a length', () => {
  test('millimetres show only when there are some', () => {
    expect([4000, 3650, 3655].map((mm) => formatLength(mm, 'metric'))).toEqual(['4.00 m', '3.65 m', '3.655 m']);
  });

  test('inches are rounded before they are split from feet', () => {
    expect([3654, 3658, 3823].map((mm) => formatLength(mm, 'imperial'))).toEqual([`12' 0"`, `12' 0"`, `12' 6½"`]);
    expect(formatSmallLength(762, 'imperial')).toBe('30"');
  });

  test('areas', () => {
    expect([formatArea(12e6, 'metric'), formatArea(12e6, 'imperial')]).toEqual(['12.0 m²', '129 sq ft']);
  });

  test('what is shown reads back exactly in metric, and within a quarter inch in imperial', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 50_000 }), (mm) => {
        expect(parseLength(formatLength(mm, 'metric'), 'ft')).toBe(mm);
        expect(Math.abs(parseLength(formatLength(mm, 'imperial'), 'm') - mm)).toBeLessThanOrEqual(7);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
