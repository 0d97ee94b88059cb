import type { Part } from '../solids';
import { around, bothEnds, box, divided, inset, legs, middleOf, type Model, PAINT, soft } from './kit';

/** A mattress with its pillows and duvet, whose top is 100 mm under the pillows'. */
function bedding(w: number, d: number, topMm: number, duvet: string): Part[] {
  const foldMm = Math.min(620, d * 0.35);
  return [
    soft(PAINT.china, inset(w, 35), [70, d - 35], [topMm - 200, topMm]),
    soft(duvet, inset(w, 12), [foldMm, d - 12], [topMm - 170, topMm + 30]),
    soft(PAINT.linen, inset(w, 4), [foldMm - 40, foldMm + 200], [topMm - 150, topMm + 45]),
    ...divided(inset(w, 100), 680, 50).map((x) => soft(PAINT.white, x, [110, foldMm - 110], [topMm - 10, topMm + 100])),
  ];
}

const bed =
  (duvet: string): Model =>
  (w, d, h) => {
    const topMm = Math.min(520, h * 0.6);
    return [
      ...legs(PAINT.oak, inset(w, 40), inset(d, 40), topMm * 0.3, 60),
      box(PAINT.oak, inset(w, 20), [60, d], [topMm * 0.28, topMm - 180]),
      box(PAINT.oak, [0, w], [0, 60], [topMm * 0.2, h]),
      ...divided(inset(w, 50), 680, 12).map((x) => soft('#D8CCB8', x, [40, 105], [topMm - 40, h - 50])),
      ...bedding(w, d, topMm, duvet),
    ];
  };

const cornerPosts = (colour: string, w: number, d: number, h: number, sizeMm: number): Part[] =>
  bothEnds([0, w], sizeMm).flatMap((x) => bothEnds([0, d], sizeMm).map((y) => box(colour, x, y, [0, h])));

const rails = (colour: string, w: number, d: number, bottomMm: number, topMm: number): Part[] => [
  ...bothEnds(inset(w, 8), 24).map((x) => box(colour, x, inset(d, 40), [bottomMm, topMm])),
  ...bothEnds(inset(d, 8), 24).map((y) => box(colour, inset(w, 40), y, [bottomMm, topMm])),
];

export const BEDS: Record<string, Model> = {
  'bed-single': bed(PAINT.paleBlue),
  'bed-double': bed(PAINT.sage),
  'bed-king': bed(PAINT.clay),
  'bed-bunk': (w, d, h) => [
    ...cornerPosts(PAINT.paleOak, w, d, h, 55),
    ...[h * 0.27, h * 0.86].flatMap((topMm, level) => [
      box(PAINT.paleOak, inset(w, 20), inset(d, 20), [topMm - 270, topMm - 180]),
      ...bedding(w, d, topMm, level ? PAINT.ochre : PAINT.paleBlue),
    ]),
    ...rails(PAINT.paleOak, w, d, h - 70, h - 10),
    ...[0.42, 0.56].map((share) => box(PAINT.paleOak, inset(w, 55), [d - 42, d - 12], around(h * share, 45))),
  ],
  cot: (w, d, h) => [
    ...cornerPosts(PAINT.white, w, d, h, 42),
    ...rails(PAINT.white, w, d, h - 55, h - 10),
    ...rails(PAINT.white, w, d, h * 0.25, h * 0.32),
    soft(PAINT.glass, inset(w, 35), inset(d, 35), [h * 0.28, h * 0.42]),
    ...bothEnds(inset(w, 14), 12).flatMap((x) =>
      divided(inset(d, 42), 95).map((y) => box(PAINT.white, x, around(middleOf(y), 24), [h * 0.32, h - 55])),
    ),
    ...bothEnds(inset(d, 14), 12).flatMap((y) =>
      divided(inset(w, 42), 95).map((x) => box(PAINT.white, around(middleOf(x), 24), y, [h * 0.32, h - 55])),
    ),
  ],
};
