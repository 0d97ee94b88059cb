import type { Part } from '../solids';
import { around, bothEnds, box, divided, inset, legs, middleOf, type Model, PAINT, type Span } from './kit';

const HANDLE_MM = 20;
const FRONT_MM = 18;
const GAP_MM = 8;

/** A carcass with a row of doors, or with drawers about `drawerMm` high. Its handles end at the full depth. */
export function cupboard(colour: string, across: Span, d: number, rise: Span, drawerMm?: number): Part[] {
  const faceMm = d - HANDLE_MM;
  const front: Span = [faceMm - FRONT_MM, faceMm];
  const reach: Span = [faceMm, d];
  const fronts = divided([across[0] + GAP_MM, across[1] - GAP_MM], drawerMm ? 900 : 520, GAP_MM);
  const height: Span = [rise[0] + GAP_MM, rise[1] - GAP_MM];
  const gripMm = Math.min(height[1] - 130, Math.max(1050, middleOf(height)));
  return [
    box(colour, across, [0, front[0] - 6], rise),
    box(PAINT.charcoal, [across[0] + 10, across[1] - 10], [front[0] - 6, front[0]], [height[0] + 2, height[1] - 2]),
    ...fronts.flatMap((x, i) =>
      drawerMm
        ? divided(height, drawerMm, GAP_MM).flatMap((z) => [
            box(colour, x, front, z),
            box(PAINT.brass, around(middleOf(x), 130), reach, around(middleOf(z), 14)),
          ])
        : [
            box(colour, x, front, height),
            box(PAINT.brass, around(i % 2 ? x[0] + 45 : x[1] - 45, 14), reach, around(gripMm, 150)),
          ],
    ),
  ];
}

const onLegs =
  (colour: string, top: string, drawerMm?: number): Model =>
  (w, d, h) => [
    ...legs(PAINT.walnut, inset(w, 35), [35, d - 65], 120),
    ...cupboard(colour, inset(w, 8), d, [120, h - 22], drawerMm),
    box(top, [0, w], [0, d - 12], [h - 22, h]),
  ];

const SPINES = [PAINT.clay, PAINT.linen, PAINT.blue, PAINT.ochre, PAINT.deepSage, PAINT.white, PAINT.charcoal];

function books(across: Span, d: number, [bottomMm, topMm]: Span, shelf: number): Part[] {
  const row = divided(across, 58, 3);
  const kept = Math.ceil(row.length * (0.5 + ((shelf * 3) % 5) * 0.1));
  return (shelf % 2 ? row.slice(-kept) : row.slice(0, kept)).map((x, i) => {
    const tallMm = (topMm - bottomMm) * (0.6 + ((i * 7 + shelf * 3) % 5) * 0.06);
    return box(
      SPINES[(i * 3 + shelf * 2) % SPINES.length],
      x,
      [30, d - 40 - (i % 3) * 12],
      [bottomMm, bottomMm + tallMm],
    );
  });
}

export const STORAGE: Record<string, Model> = {
  wardrobe: (w, d, h) => [
    box(PAINT.shadow, inset(w, 20), [10, d - 70], [0, 70]),
    ...cupboard('#E9E2D4', inset(w, 6), d, [70, h - 25]),
    box(PAINT.oak, [0, w], [0, d - 12], [h - 25, h]),
  ],
  drawers: onLegs(PAINT.paleOak, PAINT.oak, 220),
  'bedside-table': onLegs(PAINT.white, PAINT.oak, 190),
  sideboard: onLegs(PAINT.walnut, '#94694A'),
  bookcase: (w, d, h) => {
    const bays = divided([70, h - 24], 350, 22);
    return [
      box(PAINT.walnut, inset(w, 24), [0, 14], [0, h - 24]),
      ...bothEnds([0, w], 24).map((x) => box(PAINT.oak, x, [0, d], [0, h - 24])),
      box(PAINT.oak, [0, w], [0, d], [h - 24, h]),
      ...bays.flatMap((z, shelf) => [
        box(PAINT.oak, inset(w, 24), [14, d - 8], [shelf ? z[0] - 22 : 0, z[0]]),
        ...books(inset(w, 30), d, z, shelf),
      ]),
    ];
  },
  'tv-stand': (w, d, h) => {
    const standMm = h * 0.38;
    const screenMm = Math.min(w * 0.92, ((h - standMm - 60) * 16) / 9);
    return [
      ...onLegs(PAINT.white, PAINT.oak, 400)(w, d, standMm),
      box(PAINT.charcoal, around(w / 2, 340), around(d / 2, 180), [standMm, standMm + 14]),
      box(PAINT.charcoal, around(w / 2, 70), around(d / 2 - 20, 30), [standMm + 14, standMm + 120]),
      box(PAINT.black, around(w / 2, screenMm), around(d / 2, 30), [standMm + 60, h]),
      box('#2A3442', around(w / 2, screenMm - 28), [d / 2 + 15, d / 2 + 21], [standMm + 76, h - 14]),
    ];
  },
};
