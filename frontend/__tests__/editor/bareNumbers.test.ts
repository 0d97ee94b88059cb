import { NO_ENTRY } from '@/editor/state';
import { bareUnit, readField } from '@/editor/forms/form';

test.each([
  ['length', '3.62', 'metric', 'm', 3620],
  ['length', '3620', 'metric', 'mm', 3620],
  ['length', '5000+430', 'metric', 'mm', 5430],
  ['length', '5+0.43', 'metric', 'm', 5430],
  // Centimetres or millimetres? It stays in metres, and is then refused as too long.
  ['length', '362', 'metric', 'm', 362_000],
  ['length', '12', 'imperial', 'ft', 3658],
  ['size', '900', 'metric', 'mm', 900],
  ['size', '5', 'metric', 'mm', 5],
  ['size', '102.6', 'metric', 'mm', 103],
  ['size', '2.4', 'metric', 'm', 2400],
  ['size', '.85', 'metric', 'm', 850],
  ['size', '2+0,3', 'metric', 'm', 2300],
  ['size', '900+2.6', 'metric', 'mm', 903],
  ['size', '4.5', 'imperial', 'in', 114],
] as const)('a %s typed as %s in %s is shown and read in %s', (quantity, text, units, unit, mm) => {
  const entry = { ...NO_ENTRY, texts: { width: text } };
  expect(bareUnit(quantity, text, units)).toBe(unit);
  expect(readField({ key: 'width', label: 'Width', quantity }, { entry, units })).toBe(mm);
});
