import type { Part } from '../solids';
import { around, ball, bothEnds, bowl, box, inset, type Model, PAINT, round, soft, type Span, tub } from './kit';
import { cupboard } from './storage';

const WORKTOP_MM = 35;

const baseUnit = (w: number, d: number, topMm: number): Part[] => [
  box(PAINT.charcoal, [0, w], [0, d - 90], [0, 100]),
  ...cupboard(PAINT.sage, [0, w], d, [100, topMm]),
];

const tap = (xMm: number, [bottomMm, topMm]: Span): Part[] => [
  round(PAINT.steel, around(xMm, 34), [22, 56], [bottomMm, topMm - 14]),
  box(PAINT.steel, around(xMm, 26), [26, 170], [topMm - 16, topMm]),
];

const appliance = (w: number, d: number, h: number): Part[] => [
  box(PAINT.shadow, [0, w], [0, d - 70], [0, 80]),
  box(PAINT.china, [0, w], [0, d - 20], [80, h]),
  box(PAINT.charcoal, inset(w, w * 0.3), [d - 20, d - 17], around(h * 0.92, 36)),
];

export const plainBlock: Model = (w, d, h) => [box('#CFC9BF', [0, w], [0, d], [0, h])];

export const FITTINGS: Record<string, Model> = {
  'kitchen-unit': (w, d, h) => [
    ...baseUnit(w, d, h - WORKTOP_MM),
    box(PAINT.white, [0, w], [0, d - 6], [h - WORKTOP_MM, h]),
  ],
  // The sink's rim is the item's top, so that its worktop lines up with its neighbours'.
  'kitchen-sink': (w, d, h) => {
    const [left, right] = around(w / 2, Math.min(560, w - 140));
    const worktop: Span = [h - WORKTOP_MM, h];
    const apron: Span = [h - 190, h - WORKTOP_MM];
    return [
      ...baseUnit(w, d, apron[0]),
      tub(PAINT.steel, [left, right], [90, d - 70], [apron[0], h]),
      ...[[0, left] as const, [right, w] as const].flatMap((x) => [
        box(PAINT.sage, x, [0, d - 20], apron),
        box(PAINT.white, x, [0, d - 6], worktop),
      ]),
      box(PAINT.sage, [left, right], [d - 70, d - 20], apron),
      box(PAINT.white, [left, right], [d - 70, d - 6], worktop),
      box(PAINT.white, [left, right], [0, 90], [apron[0], h]),
    ];
  },
  cooker: (w, d, h) => [
    box(PAINT.charcoal, [0, w], [0, d - 90], [0, 100]),
    box(PAINT.steel, [0, w], [0, d - 40], [100, h - 22]),
    box(PAINT.black, inset(w, 45), [d - 40, d - 28], [h * 0.24, h * 0.72]),
    box(PAINT.charcoal, inset(w, 60), [d - 40, d], around(h * 0.77, 20)),
    ...[0.2, 0.4, 0.6, 0.8].map((share) =>
      box(PAINT.charcoal, around(w * share, 34), [d - 40, d - 18], around(h * 0.89, 34)),
    ),
    box(PAINT.black, [0, w], [0, d - 30], [h - 22, h - 8]),
    ...bothEnds(inset(w, w * 0.12), w * 0.3).flatMap((x) =>
      bothEnds([d * 0.1, d * 0.85], d * 0.3).map((y) => round('#565C66', x, y, [h - 8, h])),
    ),
  ],
  fridge: (w, d, h) => [
    box('#9FA7AF', [0, w], [0, d - 85], [0, h]),
    box('#D9DEE3', inset(w, 4), [d - 85, d - 30], [50, h * 0.37]),
    box('#D9DEE3', inset(w, 4), [d - 85, d - 30], [h * 0.37 + 14, h - 6]),
    box(PAINT.charcoal, [45, 65], [d - 30, d], [h * 0.22, h * 0.34]),
    box(PAINT.charcoal, [45, 65], [d - 30, d], [h * 0.42, h * 0.62]),
  ],
  dishwasher: (w, d, h) => [...appliance(w, d, h), box(PAINT.steel, inset(w, 70), [d - 20, d], around(h * 0.78, 22))],
  'washing-machine': (w, d, h) => [
    ...appliance(w, d, h),
    ball(PAINT.steel, around(w / 2, w * 0.72), [d - 46, d - 4], around(h * 0.48, w * 0.72 * Math.min(1, h / w / 1.2))),
    ball(PAINT.charcoal, around(w / 2, w * 0.54), [d - 40, d], around(h * 0.48, w * 0.54 * Math.min(1, h / w / 1.2))),
  ],
  // Its screens are drawn as their frames, so that one sees through them.
  shower: (w, d, h) => [
    tub(PAINT.china, [0, w], [0, d], [0, 90]),
    ...bothEnds([0, w], 28).flatMap((x) => [
      ...bothEnds([0, d], 28).map((y) => box(PAINT.steel, x, y, [90, h - 28])),
      box(PAINT.steel, x, [0, d - 28], [h - 28, h]),
    ]),
    box(PAINT.steel, [0, w], [d - 28, d], [h - 28, h]),
    box(PAINT.steel, around(w / 2, 20), [d - 24, d - 4], [90, h - 28]),
    round(PAINT.steel, around(w / 2, 26), [10, 36], [h * 0.5, h * 0.96]),
    round(PAINT.steel, around(w / 2, 220), [30, 250], [h * 0.95, h * 0.96]),
  ],
  bath: (w, d, h) => [tub(PAINT.china, [0, w], [0, d], [0, h - 40]), ...tap(w / 2, [h - 40, h])],
  wc: (w, d, h) => [
    soft(PAINT.china, [0, w], [0, d * 0.28], [h * 0.46, h - 8]),
    round(PAINT.steel, around(w / 2, 50), around(d * 0.14, 50), [h - 10, h]),
    soft(PAINT.china, inset(w, w * 0.2), [20, d * 0.74], [0, h * 0.4]),
    box(PAINT.china, inset(w, w * 0.24), [30, d * 0.33], [h * 0.36, h * 0.5]),
    bowl(PAINT.china, inset(w, 10), [d * 0.27, d], [h * 0.26, h * 0.54]),
  ],
  basin: (w, d, h) => [
    round(PAINT.china, around(w / 2, 190), [40, 230], [0, h - 220], { taper: 0.85 }),
    tub(PAINT.china, [0, w], [70, d], [h - 220, h - 70]),
    box(PAINT.china, [0, w], [0, 72], [h - 215, h - 66]),
    ...tap(w / 2, [h - 66, h]),
  ],
  block: plainBlock,
};
