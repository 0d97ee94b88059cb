import cssColours from 'color-name';

/** Red, green and blue, from 0 to 255. */
export type RgbColour = readonly number[];

export const rgbOfHex = (hex: string): RgbColour => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
export const mixed = (from: RgbColour, to: RgbColour, share: number): RgbColour =>
  from.map((value, i) => value + share * (to[i] - value));
export const luminanceOf = (red: number, green: number, blue: number): number =>
  0.299 * red + 0.587 * green + 0.114 * blue;

/** The everyday colours as paints, as CSS's are too garish for a wall. */
const FAMILIES = {
  white: '#F4F2ED',
  black: '#242427',
  grey: '#9A9C9E',
  gray: '#9A9C9E',
  red: '#B5352F',
  orange: '#E08538',
  yellow: '#EBCB52',
  green: '#4E8A5B',
  blue: '#3F6FB0',
  purple: '#70508F',
  pink: '#E9AEBB',
  brown: '#7A5539',
};

const PAINTS = {
  sage: '#9CAF88',
  mint: '#B5DEC6',
  emerald: '#1F7A55',
  olive: '#77793F',
  navy: '#24335A',
  duckegg: '#B7D3CF',
  cream: '#F3EAD3',
  offwhite: '#EFEBE0',
  magnolia: '#F4E9D5',
  beige: '#DCCBB0',
  sand: '#D6C19A',
  nude: '#E0BFA6',
  taupe: '#9A8B7D',
  greige: '#BDB4A6',
  charcoal: '#3E4145',
  anthracite: '#33383D',
  terracotta: '#BE6446',
  rust: '#A4502C',
  burgundy: '#6E2233',
  mustard: '#CFA132',
  ochre: '#C6912F',
  peach: '#F2BFA0',
  blush: '#E8C1BC',
  lilac: '#BFA8D2',
  mauve: '#A9879F',
};

const COLOURS = new Map<string, RgbColour>([
  ...Object.entries(cssColours),
  ...Object.entries({ ...FAMILIES, ...PAINTS }).map(([name, hex]): [string, RgbColour] => [name, rgbOfHex(hex)]),
]);

const [WHITE, BLACK] = [rgbOfHex('#FFFFFF'), rgbOfHex('#000000')];
const SHADES = new Map<string, (colour: RgbColour) => RgbColour>([
  ...['light', 'pale', 'pastel', 'soft'].map(
    (word) => [word, (colour: RgbColour) => mixed(colour, WHITE, 0.5)] as const,
  ),
  ...['dark', 'deep'].map((word) => [word, (colour: RgbColour) => mixed(colour, BLACK, 0.45)] as const),
]);

/** Colour names that are first of all things or materials. Alone, they do not plainly ask for paint. */
const THINGS =
  /^(snow|linen|wheat|chocolate|tomato|orchid|seashell|thistle|honeydew|moccasin|peru|sand|rust|gold|silver)$/;

export interface ColourPhrase {
  readonly colour: RgbColour;
  readonly wordCount: number;
  readonly mayBeThing: boolean;
}

/** The colour that these words start with, such as "pale duck egg blue". */
export function leadingColour(words: readonly string[]): ColourPhrase | undefined {
  const shade = SHADES.get(words[0]);
  const [first, second] = shade ? words.slice(1) : words;
  const pair = COLOURS.get(`${first}${second}`);
  const colour = /^#[0-9a-f]{6}$/.test(first) ? rgbOfHex(first) : (pair ?? COLOURS.get(first));
  if (!colour) return undefined;
  const nameEnd = (shade ? 1 : 0) + (pair ? 2 : 1);
  // In "sage green" the second word only says what kind of colour the first is.
  const wordCount = nameEnd + +Object.hasOwn(FAMILIES, words[nameEnd]);
  return { colour: shade?.(colour) ?? colour, wordCount, mayBeThing: wordCount === 1 && THINGS.test(first) };
}
