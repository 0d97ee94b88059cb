import cssColours from 'color-name';
import { plainWords } from './words';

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

/** What follows these, up to the next clause, is the colour to get rid of or to leave alone. */
const NOT_WANTED =
  /\b(instead of|rather than|not|no|from|keep|keeping|leave|to (match|go with))\b.*?(?=\b(to|but|and|make|paint)\b|$)/g;

/** The colour that a prompt asks for. Of several it is the last, as in "paint the white wall blue". */
export function colourNamedIn(prompt: string): RgbColour | undefined {
  const words = prompt.split(/[,.;!]/).flatMap((clause) => plainWords(clause).replace(NOT_WANTED, '').split(' '));
  let named: RgbColour | undefined;
  for (let i = 0; i < words.length; i++) {
    const shade = SHADES.get(words[i - 1]);
    const pair = SHADES.has(words[i]) ? undefined : COLOURS.get(`${words[i]}${words[i + 1]}`);
    const colour = /^#[0-9a-f]{6}$/.test(words[i]) ? rgbOfHex(words[i]) : (pair ?? COLOURS.get(words[i]));
    if (!colour) continue;
    named = shade?.(colour) ?? colour;
    if (pair) i++;
    // In "sage green" the second word only says what kind of colour the first is.
    if (Object.hasOwn(FAMILIES, words[i + 1])) i++;
  }
  return named;
}
