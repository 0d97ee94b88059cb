import type { Part, SolidShape } from '../solids';

export type Span = readonly [fromMm: number, toMm: number];

/** An item's parts at a size, measured from its back left corner on the floor. */
export type Model = (widthMm: number, depthMm: number, heightMm: number) => Part[];

export const PAINT = {
  oak: '#C99D6B',
  paleOak: '#DDBD92',
  walnut: '#7C573B',
  white: '#F6F4EF',
  shadow: '#B9B4AA',
  china: '#FBFCFD',
  linen: '#EDE5D6',
  charcoal: '#34383F',
  black: '#17191D',
  steel: '#BCC3CA',
  brass: '#C7A254',
  blue: '#587BA0',
  paleBlue: '#6D90B4',
  sage: '#8CA593',
  deepSage: '#66806F',
  ochre: '#D9A64A',
  clay: '#C0714F',
  leaf: '#4C8552',
  youngLeaf: '#6CA363',
  lamp: '#FFF1D2',
  glass: '#CFE2EA',
} as const;

const solid =
  (shape: SolidShape) =>
  (colour: string, [minX, maxX]: Span, [minY, maxY]: Span, [bottomMm, topMm]: Span, rest?: Partial<Part>): Part => ({
    shape,
    colour,
    minX,
    maxX,
    minY,
    maxY,
    bottomMm,
    topMm,
    ...rest,
  });

export const box = solid('box');
export const soft = solid('soft');
export const round = solid('round');
export const ball = solid('ball');
export const tub = solid('tub');
export const bowl = solid('bowl');

export const around = (centreMm: number, sizeMm: number): Span => [centreMm - sizeMm / 2, centreMm + sizeMm / 2];
export const inset = (sizeMm: number, byMm: number): Span => [byMm, sizeMm - byMm];
export const middleOf = ([fromMm, toMm]: Span): number => (fromMm + toMm) / 2;

/** A strip of the given size at each end of a span. */
export const bothEnds = ([fromMm, toMm]: Span, sizeMm: number): Span[] => [
  [fromMm, fromMm + sizeMm],
  [toMm - sizeMm, toMm],
];

/** However far an item is stretched, it has no more doors, shelves or cushions in a row than this. */
const MOST_IN_A_ROW = 14;

/** Divides a span into equal pieces of about the given size, with a gap between them. */
export function divided([fromMm, toMm]: Span, aboutMm: number, gapMm = 0): Span[] {
  const count = Math.min(MOST_IN_A_ROW, Math.max(1, Math.round((toMm - fromMm) / aboutMm)));
  const pitchMm = (toMm - fromMm + gapMm) / count;
  return Array.from({ length: count }, (_, i) => [fromMm + i * pitchMm, fromMm + (i + 1) * pitchMm - gapMm]);
}

/** Four tapered legs in the corners of a rectangle. */
export const legs = (colour: string, across: Span, deep: Span, heightMm: number, sizeMm = 45): Part[] =>
  bothEnds(across, sizeMm).flatMap((x) =>
    bothEnds(deep, sizeMm).map((y) => round(colour, x, y, [0, heightMm], { taper: 1.5 })),
  );
