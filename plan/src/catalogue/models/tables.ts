import { around, box, inset, legs, type Model, PAINT, round } from './kit';

export const TABLES: Record<string, Model> = {
  'dining-table': (w, d, h) => [
    ...legs(PAINT.walnut, inset(w, 50), inset(d, 50), h - 32, 70),
    box(PAINT.walnut, inset(w, 80), inset(d, 80), [h - 100, h - 32]),
    box('#94694A', [0, w], [0, d], [h - 32, h]),
  ],
  'round-table': (w, d, h) => [
    round(PAINT.white, inset(w, w * 0.26), inset(d, d * 0.26), [0, 60], { taper: 0.25 }),
    round(PAINT.white, around(w / 2, 110), around(d / 2, 110), [50, h - 30]),
    round(PAINT.paleOak, [0, w], [0, d], [h - 30, h]),
  ],
  'coffee-table': (w, d, h) => [
    ...legs(PAINT.walnut, inset(w, 40), inset(d, 40), h - 28),
    box(PAINT.walnut, inset(w, 60), inset(d, 60), [h * 0.35, h * 0.35 + 18]),
    box(PAINT.linen, around(w * 0.35, 260), around(d / 2, 190), [h * 0.35 + 18, h * 0.35 + 55]),
    box('#94694A', [0, w], [0, d], [h - 28, h]),
  ],
  desk: (w, d, h) => [
    ...legs(PAINT.charcoal, inset(w, 25), inset(d, 25), h - 28, 40),
    box(PAINT.white, [w - 470, w - 70], [50, d - 30], [h - 150, h - 28]),
    box(PAINT.charcoal, around(w - 270, 120), [d - 30, d - 12], around(h - 90, 14)),
    box(PAINT.paleOak, [0, w], [0, d], [h - 28, h]),
  ],
};
