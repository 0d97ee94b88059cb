import { around, bothEnds, box, divided, inset, legs, type Model, PAINT, round, soft, type Span } from './kit';

const ARM_MM = 150;
const FOOT_MM = 110;

const upholstered =
  (frame: string, cushion: string, scatter?: string): Model =>
  (w, d, h) => {
    const seatMm = Math.min(450, h * 0.55);
    const seats = divided(inset(w, ARM_MM), 640);
    return [
      ...legs(PAINT.walnut, inset(w, 50), inset(d, 60), FOOT_MM + 10),
      soft(frame, inset(w, 30), [20, d - 25], [FOOT_MM, seatMm - 120]),
      soft(frame, inset(w, 20), [0, 160], [FOOT_MM + 8, h * 0.9]),
      ...bothEnds([0, w], ARM_MM).map((x) => soft(frame, x, [10, d - 10], [FOOT_MM - 8, h * 0.74])),
      ...seats.map((x) => soft(cushion, x, [170, d], [seatMm - 130, seatMm])),
      ...seats.map((x) => soft(cushion, x, [120, 310], [seatMm - 15, h])),
      ...(scatter
        ? bothEnds(inset(w, ARM_MM + 25), 340).map((x) => soft(scatter, x, [300, 420], [seatMm - 10, h * 0.9]))
        : []),
    ];
  };

const sofa = upholstered(PAINT.blue, PAINT.paleBlue, PAINT.linen);

/** From the back of a corner sofa to the front of its seats, on both legs of the L. */
export const CORNER_SOFA_SEAT_MM = 900;

/** Its backs run along the back and the left side. */
const cornerSofa: Model = (w, d, h) => {
  const [deep, seatMm] = [CORNER_SOFA_SEAT_MM, Math.min(450, h * 0.55)];
  const [base, back, arm, seat]: Span[] = [
    [FOOT_MM, seatMm - 120],
    [FOOT_MM + 8, h * 0.9],
    [FOOT_MM - 8, h * 0.74],
    [seatMm - 130, seatMm],
  ];
  const [along, down] = [divided([deep, w - ARM_MM], 700), divided([deep, d - ARM_MM], 700)];
  return [
    ...legs(PAINT.walnut, inset(w, 50), [60, deep - 60], FOOT_MM + 10),
    ...legs(PAINT.walnut, [60, deep - 60], [deep, d - 50], FOOT_MM + 10),
    soft(PAINT.blue, inset(w, 30), [20, deep - 25], base),
    soft(PAINT.blue, [20, deep - 25], [deep - 100, d - 30], [base[0] + 2, base[1] - 2]),
    soft(PAINT.blue, [10, w - 20], [0, 160], back),
    soft(PAINT.blue, [0, 160], [20, d - 20], [back[0] + 2, back[1] - 4]),
    soft(PAINT.blue, [w - ARM_MM, w], [10, deep - 10], arm),
    soft(PAINT.blue, [10, deep - 10], [d - ARM_MM, d], arm),
    ...[[170, deep] as const, ...along].flatMap((x) => [
      soft(PAINT.paleBlue, x, [170, deep], seat),
      soft(PAINT.paleBlue, x, [120, 310], [seatMm - 15, h]),
    ]),
    ...down.map((y) => soft(PAINT.paleBlue, [170, deep], y, seat)),
    ...[[310, deep] as const, ...down].map((y) => soft(PAINT.paleBlue, [120, 310], y, [seatMm - 15, h])),
  ];
};

export const SEATING: Record<string, Model> = {
  'sofa-2': sofa,
  'sofa-3': sofa,
  'sofa-corner': cornerSofa,
  armchair: upholstered('#C9953D', PAINT.ochre),
  chaise: (w, d, h) => [
    ...legs(PAINT.walnut, inset(w, 50), inset(d, 60), FOOT_MM + 10),
    soft(PAINT.deepSage, inset(w, 15), inset(d, 15), [FOOT_MM, h * 0.38]),
    soft(PAINT.deepSage, [10, w], [0, 200], [FOOT_MM + 8, h]),
    soft(PAINT.deepSage, [0, 130], [20, d * 0.55], [FOOT_MM - 8, h * 0.74]),
    soft(PAINT.sage, [120, w - 5], [190, d], [h * 0.36, h * 0.54]),
    soft(PAINT.linen, [170, w - 70], [190, 340], [h * 0.52, h * 0.88]),
  ],
  footstool: (w, d, h) => [
    ...legs(PAINT.walnut, inset(w, 50), inset(d, 50), FOOT_MM + 10),
    soft(PAINT.blue, inset(w, 10), inset(d, 10), [FOOT_MM, h * 0.7]),
    soft(PAINT.paleBlue, [0, w], [0, d], [h * 0.66, h]),
  ],
  chair: (w, d, h) => {
    const seatMm = h * 0.52;
    const posts = bothEnds([0, w], 34);
    return [
      ...posts.map((x) => box(PAINT.oak, x, [0, 34], [0, h])),
      ...posts.map((x) => box(PAINT.oak, x, [d - 46, d - 12], [0, seatMm - 35])),
      box(PAINT.oak, inset(w, 10), [10, d - 22], [seatMm - 85, seatMm - 40]),
      soft(PAINT.linen, [0, w], [36, d], [seatMm - 42, seatMm]),
      box(PAINT.oak, inset(w, 34), [7, 27], [h * 0.87, h - 10]),
      box(PAINT.oak, inset(w, 34), [7, 27], [h * 0.7, h * 0.77]),
    ];
  },
  'office-chair': (w, d, h) => [
    box(PAINT.charcoal, [0, w], around(d / 2, 50), [0, 55]),
    box(PAINT.charcoal, around(w / 2, 50), [0, d], [0, 62]),
    round(PAINT.steel, around(w / 2, 55), around(d / 2, 55), [62, h * 0.4]),
    soft(PAINT.charcoal, inset(w, 70), [90, d - 40], [h * 0.39, h * 0.47]),
    box(PAINT.steel, around(w / 2, 60), [30, 95], [h * 0.41, h * 0.6]),
    soft(PAINT.charcoal, inset(w, 90), [45, 125], [h * 0.54, h]),
    ...bothEnds(inset(w, 25), 55).flatMap((x) => [
      box(PAINT.steel, [x[0] + 15, x[1] - 15], around(d / 2, 35), [h * 0.42, h * 0.62]),
      soft(PAINT.black, x, [d * 0.3, d * 0.72], [h * 0.62, h * 0.65]),
    ]),
  ],
};
