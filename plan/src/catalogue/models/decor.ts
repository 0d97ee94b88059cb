import { around, ball, bothEnds, box, divided, inset, middleOf, type Model, PAINT, round } from './kit';

const GLOWS = { glows: true };

/** Each leafy mass: its centre across, deep and up, and its size across and up, as shares of the plant's. */
const FOLIAGE = [
  [0.25, 0.45, 0.56, 0.5, 0.17],
  [0.75, 0.55, 0.62, 0.5, 0.18],
  [0.55, 0.24, 0.7, 0.48, 0.18],
  [0.44, 0.76, 0.72, 0.48, 0.17],
  [0.32, 0.4, 0.82, 0.44, 0.16],
  [0.68, 0.54, 0.84, 0.42, 0.15],
  [0.5, 0.5, 0.93, 0.38, 0.14],
];

export const DECOR: Record<string, Model> = {
  'floor-lamp': (w, d, h) => [
    round(PAINT.charcoal, inset(w, w * 0.15), inset(d, d * 0.15), [0, 25]),
    round(PAINT.brass, around(w / 2, 24), around(d / 2, 24), [25, h - 280]),
    round(PAINT.lamp, [0, w], [0, d], [h - 290, h], { taper: 0.68, ...GLOWS }),
  ],
  pendant: (w, d, h) => [
    ball(PAINT.lamp, inset(w, w * 0.33), inset(d, d * 0.33), [0, 110], GLOWS),
    round(PAINT.lamp, inset(w, 12), inset(d, 12), [42, 50], GLOWS),
    round(PAINT.deepSage, [0, w], [0, d], [50, 220], { taper: 0.2 }),
    round(PAINT.charcoal, around(w / 2, 10), around(d / 2, 10), [220, h - 25]),
    round(PAINT.white, around(w / 2, 100), around(d / 2, 100), [h - 25, h]),
  ],
  chandelier: (w, d, h) => [
    ball(PAINT.brass, around(w / 2, 80), around(d / 2, 80), [0, 90]),
    box(PAINT.brass, inset(w, 60), around(d / 2, 16), [36, 52]),
    box(PAINT.brass, around(w / 2, 16), inset(d, 60), [40, 56]),
    ...bothEnds([0, w], 140).map((x) => ball(PAINT.lamp, x, around(d / 2, 140), [50, 190], GLOWS)),
    ...bothEnds([0, d], 140).map((y) => ball(PAINT.lamp, around(w / 2, 140), y, [50, 190], GLOWS)),
    round(PAINT.brass, around(w / 2, 18), around(d / 2, 18), [80, h - 25]),
    round(PAINT.brass, around(w / 2, 120), around(d / 2, 120), [h - 25, h]),
  ],
  rug: (w, d, h) => [
    box('#CFC3AE', [0, w], [0, d], [0, h * 0.8]),
    box('#A9785C', inset(w, 90), inset(d, 90), [h * 0.8, h * 0.9]),
    box('#DBD2C1', inset(w, 130), inset(d, 130), [h * 0.9, h]),
  ],
  plant: (w, d, h) => [
    round(PAINT.clay, inset(w, w * 0.2), inset(d, d * 0.2), [0, h * 0.26], { taper: 1.35 }),
    round('#4A382B', inset(w, w * 0.24), inset(d, d * 0.24), [h * 0.26, h * 0.267]),
    round(PAINT.walnut, around(w / 2, 26), around(d / 2, 26), [h * 0.267, h * 0.88]),
    ...FOLIAGE.map(([x, y, z, wide, tall], i) =>
      ball(
        i % 2 ? PAINT.youngLeaf : PAINT.leaf,
        around(w * x, w * wide),
        around(d * y, d * wide),
        around(h * z, h * tall),
      ),
    ),
  ],
  mirror: (w, d, h) => [
    ...bothEnds([0, w], 40).map((x) => box(PAINT.oak, x, [0, d], [0, 40])),
    box(PAINT.oak, inset(w, 8), around(d / 2, 36), [40, h]),
    box(PAINT.glass, inset(w, 45), [d / 2 + 18, d / 2 + 24], [110, h - 40]),
  ],
  piano: (w, d, h) => {
    const keysMm = h * 0.58;
    return [
      box(PAINT.black, inset(w, 10), [0, d * 0.58], [0, h - 25]),
      box(PAINT.charcoal, [0, w], [0, d * 0.61], [h - 25, h]),
      box(PAINT.black, [0, w], [d * 0.58, d], [keysMm - 90, keysMm - 18]),
      ...bothEnds(inset(w, 15), 60).map((x) => box(PAINT.black, x, [d - 80, d - 20], [0, keysMm - 90])),
      box(PAINT.china, inset(w, 70), [d * 0.68, d - 20], [keysMm - 18, keysMm]),
      ...divided(inset(w, 90), 90).map((x) =>
        box(PAINT.black, around(middleOf(x), 34), [d * 0.66, d * 0.86], [keysMm, keysMm + 12]),
      ),
      box(PAINT.brass, around(w / 2, 180), [d * 0.58, d * 0.72], [40, 58]),
    ];
  },
};
