import { around, bothEnds, box, divided, inset, middleOf, type Model, PAINT, round } from './kit';
import { cupboard } from './storage';

export const WALL_FITTINGS: Record<string, Model> = {
  radiator: (w, d, h) => [
    ...bothEnds(inset(w, 100), 40).map((x) => box(PAINT.shadow, x, [0, d * 0.3], [h * 0.15, h * 0.85])),
    box(PAINT.china, [0, w], [d * 0.3, d - 12], [40, h]),
    ...divided(inset(w, 20), 70, 26).map((x) => box(PAINT.white, x, [d - 12, d], [70, h - 30])),
    ...bothEnds([0, w], 30).map((x) => round(PAINT.steel, x, around(d * 0.55, 30), [0, 40])),
  ],
  socket: (w, d, h) => [
    box(PAINT.china, [0, w], [0, d * 0.8], [0, h]),
    ...bothEnds(inset(w, w * 0.14), w * 0.24).map((x) => box(PAINT.shadow, x, [d * 0.8, d], inset(h, h * 0.28))),
  ],
  'wall-cupboard': (w, d, h) => cupboard(PAINT.sage, [0, w], d, [0, h]),
  shelf: (w, d, h) => [
    box(PAINT.oak, [0, w], [0, d], [h * 0.4, h]),
    ...bothEnds(inset(w, w * 0.12), 24).map((x) => box(PAINT.charcoal, x, [0, d * 0.8], [0, h * 0.4])),
  ],
  worktop: (w, d, h) => [
    box(PAINT.paleOak, [0, w], [0, d], [h * 0.2, h]),
    box(PAINT.oak, [0, w], [0, d - 8], [0, h * 0.2]),
  ],
  'grab-rail': (w, d, h) => [
    ...bothEnds([0, w], 70).flatMap((x) => [
      box(PAINT.steel, x, [0, d * 0.1], [0, h]),
      box(PAINT.steel, around(middleOf(x), 32), [d * 0.1, d * 0.6], around(h / 2, h * 0.45)),
    ]),
    box(PAINT.steel, inset(w, 10), [d * 0.6, d], around(h / 2, h * 0.45)),
  ],
  fireplace: (w, d, h) => [
    box(PAINT.charcoal, [0, w], [0, d], [0, 40]),
    ...bothEnds(inset(w, 50), 190).map((x) => box(PAINT.white, x, [0, d * 0.5], [40, h - 260])),
    box(PAINT.black, inset(w, 240), [0, d * 0.12], [40, h - 260]),
    box(PAINT.walnut, around(w / 2, w * 0.3), [d * 0.14, d * 0.42], [40, 150]),
    box(PAINT.white, inset(w, 50), [0, d * 0.5], [h - 260, h - 50]),
    box(PAINT.white, [0, w], [0, d * 0.62], [h - 50, h]),
  ],
};
