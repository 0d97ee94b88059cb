import { type Design, FORMAT_VERSION } from '../src/model';
import { contentOf, formatRefusal, haveEqualContent, migrate, parseDesign, withContent } from '../src/schema';
import { designWith } from './designs';
import { floorOf, wallBetween } from './floors';

const current = designWith(floorOf([wallBetween([0, 0], [900, 0])]));
const older = { ...current, formatVersion: 1 };
const newer = { ...current, formatVersion: FORMAT_VERSION + 1 };

test('every older format migrates to a valid current one, with the same content and the same time', () => {
  for (let formatVersion = 1; formatVersion < FORMAT_VERSION; formatVersion++) {
    expect(parseDesign(migrate({ ...current, formatVersion }))).toEqual(current);
  }
});

test('a current or newer design is left as it is', () => {
  expect(migrate(current)).toBe(current);
  expect(migrate(newer)).toBe(newer);
});

test('equality ignores bookkeeping, format, order and absent fields, and sees a field that it was never told of', () => {
  const reordered = Object.fromEntries(Object.entries(older).reverse()) as Design;
  expect(haveEqualContent(current, { ...reordered, version: 9, id: 'other', draft: undefined })).toBe(true);
  expect(haveEqualContent(current, { ...current, roof: 1 } as Design)).toBe(false);
});

test('content moves to another record whole', () => {
  const record = { ...current, version: 4, name: 'Other', roof: 1 };
  expect(withContent(record, contentOf(older))).toEqual({ ...current, version: 4 });
});

test('a newer design is drawn only if its walls are where this release looks for them', () => {
  const withWalls = (walls: unknown) => ({ ...newer, floors: [{ ...newer.floors[0], walls, graph: [1] }] }) as Design;
  expect([formatRefusal(newer), formatRefusal(designWith(floorOf([])))]).toEqual([undefined, undefined]);
  for (const walls of [[], undefined, [{ id: 'a', from: 1, to: 2 }]]) {
    expect(formatRefusal(withWalls(walls))?.refused).toContain('Update the app');
  }
});
