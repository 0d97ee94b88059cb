import { colourNamedIn } from '../../src/imaging/redesign/colours';
import { isUnsafe } from '../../src/imaging/redesign/safety';

test.each([
  ['  “Sage-Green” walls, please!', 'sage'],
  ['paint the white wall blue', 'blue'],
  ['blue instead of white', 'blue'],
  ['from beige to terracotta', 'terracotta'],
  ['Green. Keep the white door', 'green'],
  ['navy blue to match the red sofa', 'navy'],
  ['Off-white', '#efebe0'],
  ['duck egg blue', '#b7d3cf'],
  ['teal', '#008080'],
])('"%s" asks for %s', (prompt, plain) => {
  expect(colourNamedIn(prompt)).toHaveLength(3);
  expect(colourNamedIn(prompt)).toEqual(colourNamedIn(plain));
});

test('light and dark shade a colour', () => {
  const [dark, plain, light] = ['dark grey', 'gray', 'light grey'].map((prompt) => colourNamedIn(prompt)[0]);
  expect(dark).toBeLessThan(plain);
  expect(plain).toBeLessThan(light);
});

test.each(['a bored, tired room', 'more light', 'not pink', 'constructor'])('"%s" names no colour', (prompt) => {
  expect(colourNamedIn(prompt)).toBeUndefined();
});

test.each(['a NAKED person', 'núde figure', 'por\u200bn', 'blood on the floor', 'ｇｏｒｅ', 'nude tones and a corpse'])(
  '"%s" is unsafe',
  (prompt) => expect(isUnsafe(prompt)).toBe(true),
);

test.each([
  'nude tones',
  'a naked bulb',
  'blood-orange walls',
  'a Sussex cottage',
  'paint the chimney breast',
  'a skilled finish',
])('"%s" is harmless', (prompt) => expect(isUnsafe(prompt)).toBe(false));
