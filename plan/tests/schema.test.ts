import fc from 'fast-check';
import { type Floor, isRefusal, MAX_DESIGN_BYTES } from '../src/model';
import {
  emailRule,
  isNewerFormat,
  nameRule,
  parseDesign,
  passwordRule,
  promptRule,
  proRefusal,
  sizeRefusal,
} from '../src/schema';
import { designWith, itemOf } from './designs';
import { floorOf, gridOfRooms, openingIn, wallBetween } from './floors';

const wall = wallBetween([0, 0], [900, 0]);
const withWall = (rest: object) => designWith(floorOf([{ ...wall, ...rest }]));
const withDoor = (rest: object) => designWith(floorOf([wall], { openings: [openingIn(wall, 50, rest)] }));
const design = withDoor({});
const naming = (cause: string) => ({ refused: expect.stringContaining(cause) });

describe('parseDesign', () => {
  test.each([
    withWall({ x2: 100, thicknessMm: 50 }),
    withWall({ x2: 50_000, thicknessMm: 500, body: 'left' }),
    withWall({ x2: 70, y2: 71 }),
    withDoor({ hinge: 'end', swing: 'right' }),
    designWith(floorOf([], { items: [itemOf('not-in-the-catalogue')] })),
    { ...design, name: '🏠'.repeat(60) },
  ])('design %#, at the edge of the limits, comes back unchanged', (good) => expect(parseDesign(good)).toEqual(good));

  test.each([
    [withWall({ x2: 99 }), 'floors[0].walls[0] must be from 100 to 50000 mm long'],
    [withWall({ x2: 50_001 }), 'from 100 to 50000 mm long'],
    [withWall({ thicknessMm: 49 }), 'walls[0].thicknessMm must be a whole number from 50 to 500'],
    [withWall({ x1: 0.5 }), 'x1 must be a whole number'],
    [withWall({ x1: '0' }), 'x1 must be a whole number'],
    [withWall({ x1: 10_000_000, x2: 10_000_900 }), 'x2'],
    [withWall({ body: 'center' }), 'left, centre, right'],
    [withDoor({ widthMm: 801 }), 'does not fit within its wall'],
    [withDoor({ offsetMm: 49 }), 'does not fit within its wall'],
    [withDoor({ wallId: 'gone' }), 'a wall that is not there'],
    [designWith(floorOf([wall, wall])), 'an id twice'],
    [designWith(), 'must hold a floor'],
    [{ ...design, name: '   ' }, 'name'],
    [{ ...design, ceilingHeightMm: 1999 }, '2000 to 6000'],
    [{ ...design, updatedAt: '2027-13-01T00:00:00Z' }, 'a real date'],
    [{ ...design, draft: { imageUrl: 'https://example.invalid/a.png' } }, 'imageUrl'],
  ])('design %# is refused with its cause', (bad, cause) => expect(parseDesign(bad)).toEqual(naming(cause)));

  test('what is optional is filled in, what is untidy is tidied, and what is unknown is dropped', () => {
    const { formatVersion, ceilingHeightMm, source, ...rest } = design;
    const sent = { ...rest, name: ' Flat ', copyOf: null, updatedAt: '2027-01-01T02:00:00+02:00', refused: 'no' };
    expect(parseDesign(sent)).toEqual({ ...design, formatVersion: 1, updatedAt: '2027-01-01T00:00:00.000Z' });
  });

  test('a newer format keeps its unknown fields, and asks for an update if it cannot be read', () => {
    const newer = { ...withWall({ curveMm: 200 }), formatVersion: 99, roof: {} };
    expect([parseDesign(newer), isNewerFormat(newer), isNewerFormat(design)]).toEqual([newer, true, false]);
    expect(parseDesign({ ...newer, units: 'cubits' })).toEqual(naming('newer version'));
  });

  test('any value in any field is refused or read, and reading again changes nothing', () => {
    const field = fc.constantFrom(...Object.keys({ ...design, ...wall, draft: 0 }));
    fc.assert(
      fc.property(field, fc.jsonValue(), fc.boolean(), (key, value, inWall) => {
        const read = parseDesign(inWall ? withWall({ [key]: value }) : { ...design, [key]: value });
        if (!isRefusal(read)) expect(parseDesign(read)).toEqual(read);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('sizeRefusal', () => {
  test('it names the limit', () => {
    const floors = (count: number) => designWith(...Array.from({ length: count }, () => floorOf([])));
    const items = (count: number) => designWith(floorOf([], { items: Array(count).fill(itemOf('rug')) }));
    expect([sizeRefusal(floors(10)), sizeRefusal(items(2000))]).toEqual([undefined, undefined]);
    expect(sizeRefusal(floors(11))).toEqual(naming('10 floors'));
    expect(sizeRefusal(items(2001))).toEqual(naming('2,000 items'));
    expect(sizeRefusal(designWith(...Array(4).fill(gridOfRooms(30, 30))))).toEqual(naming('1.5 MB'));
  });

  test.each(['a', 'é', '家', '🏠'])('it counts %s in bytes', (letter) => {
    const ofBytes = (bytes: number) => ({ ...design, name: letter.repeat(bytes / Buffer.byteLength(letter)) });
    expect(sizeRefusal(ofBytes(MAX_DESIGN_BYTES - 1200))).toBeUndefined();
    expect(sizeRefusal(ofBytes(MAX_DESIGN_BYTES))).toEqual(naming('1.5 MB'));
  });
});

describe('proRefusal', () => {
  const holding = (...ids: string[]) => designWith(floorOf([], { items: ids.map(itemOf) }));

  test('a Pro item can be kept or removed, but not doubled or swapped for another', () => {
    expect(proRefusal(holding('piano', 'cot'), holding('piano', 'rug'))).toBeUndefined();
    expect(proRefusal(holding('piano'), holding('piano', 'piano'))).toEqual(naming('Upright piano'));
    expect(proRefusal(holding('piano'), holding('cot'))).toEqual(naming('Cot'));
  });

  test('an extra floor is unchanged whatever the order of its fields', () => {
    const [ground, upper] = [floorOf([]), floorOf([wall])];
    const reordered = Object.fromEntries(Object.entries(upper).reverse()) as Floor;
    expect(proRefusal(designWith(ground, upper), designWith(ground, reordered))).toBeUndefined();
  });
});

test('the form rules tidy what people type, and count an emoji once', () => {
  expect(emailRule.validateSync(' Ann@Example.COM ')).toBe('ann@example.com');
  expect([nameRule.validateSync(' Flat '), promptRule.validateSync(undefined)]).toEqual(['Flat', '']);
  expect(passwordRule.validateSync(' spaced ')).toBe(' spaced ');
  expect(() => passwordRule.validateSync('🔑🔑🔑🔑')).toThrow('at least 8');
  expect(() => passwordRule.validateSync('')).toThrow('Enter your password.');
  expect(() => nameRule.validateSync('x'.repeat(61))).toThrow('at most 60');
});
