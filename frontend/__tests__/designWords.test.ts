import { formatDay } from '@/services/device/dates';
import { newPlanRules, readCeilingHeight } from '@/components/designs/newPlanRules';

test.each([
  ['', 'metric', 2500],
  [' 2,7 ', 'metric', 2700],
  ['240 CM', 'imperial', 2400],
  ['8', 'imperial', 2438],
  ['8’ 6”', 'imperial', 2591],
] as const)('A ceiling typed as "%s" in %s is %d mm', (text, units, heightMm) => {
  expect(readCeilingHeight(text, units)).toBe(heightMm);
});

test.each([
  ['1.999', /between 2.00 m and 6.00 m/],
  ['2500', /between 2.00 m and 6.00 m/],
  ['tall', /not a length/],
])('The New plan form refuses a ceiling of "%s" with the reason', (ceiling, reason) => {
  expect(() => newPlanRules.validateSync({ name: 'Flat', units: 'metric', ceiling })).toThrow(reason);
});

test.each([
  [new Date(2027, 2, 1, 9, 41), 'Today, 09:41'],
  [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2027, 1, 27), '27 Feb'],
  [new Date(2026, 11, 12), '12 Dec 2026'],
])('%s is shown as %s', (date, shown) => {
  expect(formatDay(date.toISOString(), new Date(2027, 2, 1, 10))).toBe(shown);
});
