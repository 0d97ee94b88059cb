import { catalogItem } from '@planner/plan/catalogue';
import { parsePrompt } from '../../src/imaging/redesign/parsePrompt';
import { isUnsafe } from '../../src/imaging/redesign/safety';

const paintFor = (prompt) => parsePrompt(prompt, [], true).paint;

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
  ['Paint the wall sage green behind the white bed', 'sage'],
  ['paint the wall behind the white bed sage green', 'sage'],
  ['Could you make the cupboard doors navy, but leave the black handles?', 'navy'],
  ['I would like the ceiling in cream', 'cream'],
  ['a terracotta feature wall', 'terracotta'],
  ['paint it snow', '#fffafa'],
  ['Nude walls', 'nude'],
])('"%s" asks for %s', (prompt, plain) => {
  expect(paintFor(prompt)).toHaveLength(3);
  expect(paintFor(prompt)).toEqual(paintFor(plain));
});

test('light and dark shade a colour', () => {
  const [dark, plain, light] = ['dark grey', 'gray', 'light grey'].map((prompt) => paintFor(prompt)[0]);
  expect(dark).toBeLessThan(plain);
  expect(plain).toBeLessThan(light);
});

test.each(['a bored, tired room', 'more light', 'not pink', 'constructor'])('"%s" names no colour', (prompt) => {
  expect(() => paintFor(prompt)).toThrow(/names no colour/);
});

test.each([
  'linen curtains',
  'snow',
  'make the curtains linen',
  'blue curtains',
  'paint a red dragon on the wall',
  'paint the wall blue and the ceiling white',
  'paint the wall blue with white stripes',
  'paint the wall blue and add a mirror',
  'make the wall less yellow',
  'remove the red chair',
  "don't paint it red",
])('"%s" is not plainly one repaint, so it fails', (prompt) => {
  expect(() => paintFor(prompt)).toThrow(expect.objectContaining({ fault: 'cannot_act' }));
});

test('a chosen item takes a colour only if the prompt is about it', () => {
  const parse = (prompt) => parsePrompt(prompt, [catalogItem('armchair')], true);
  for (const prompt of ['red', 'add a red armchair', 'make the armchair red', 'a red chair by the white wall']) {
    expect(parse(prompt)).toEqual({ items: expect.any(Array), itemColour: paintFor('red') });
  }
  expect(() => parse('make the curtains red')).toThrow(/built-in preview/);
});

test.each([
  'a NAKED person',
  'núde figure',
  'por\u200bn',
  'blood on the floor',
  'ｇｏｒｅ',
  'nude tones and a corpse',
  'make her nude',
])('"%s" is unsafe', (prompt) => expect(isUnsafe(prompt)).toBe(true));

test.each([
  'nude tones',
  'Nude walls',
  'Paint the walls nude',
  'walls in a warm nude',
  'a nude feature wall',
  'a naked bulb',
  'blood-orange walls',
  'a Sussex cottage',
  'paint the chimney breast',
  'a skilled finish',
])('"%s" is harmless', (prompt) => expect(isUnsafe(prompt)).toBe(false));
