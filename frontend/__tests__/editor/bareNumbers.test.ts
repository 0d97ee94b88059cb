import { NO_ENTRY } from '@/editor/state';
import { bareUnit, readField } from '@/editor/forms/form';

test.each([
  ['3.62', 'metric', 'm', 3620],
  ['3620', 'metric', 'mm', 3620],
  ['5000+430', 'metric', 'mm', 5430],
  ['5+0.43', 'metric', 'm', 5430],
  // Centimetres or millimetres? It stays in metres, and is then refused as too long.
  ['362', 'metric', 'm', 362_000],
  ['12', 'imperial', 'ft', 3658],
] as const)('a length typed as %s in %s is shown and read in %s', (text, units, unit, mm) => {
  const entry = { ...NO_ENTRY, texts: { length: text } };
  expect(bareUnit('length', text, units)).toBe(unit);
  expect(readField({ key: 'length', label: 'Length', quantity: 'length' }, { entry, units })).toBe(mm);
});

test.each([
  ['900', 'metric', 'mm', 900],
  ['5', 'metric', 'mm', 5],
  ['102.6', 'metric', 'mm', 103],
  ['2.4', 'metric', 'm', 2400],
  ['.85', 'metric', 'm', 850],
  ['2+0,3', 'metric', 'm', 2300],
  ['900+2.6', 'metric', 'mm', 903],
  ['4.5', 'imperial', 'in', 114],
] as const)('a size typed as %s in %s is shown and read in %s', (text, units, unit, mm) => {
  const entry = { ...NO_ENTRY, texts: { width: text } };
  expect(bareUnit('size', text, units)).toBe(unit);
  expect(readField({ key: 'width', label: 'Width', quantity: 'size' }, { entry, units })).toBe(mm);
});
