// Pictures of plans whose true lengths are known, in the styles that people bring.
import {
  advance,
  bodyOutline,
  boxAround,
  edgesOf,
  leftOf,
  rayDistanceMm,
  directionAt,
  doorSwing,
  plus,
  pointOnWall,
  type Ring,
  times,
} from '@planner/plan/geometry';
import { boundsOf, cutsOf, labelPoint, layoutOf, solidsWithout } from '@planner/plan/layout';
import type { Floor, Point, Wall } from '@planner/plan/model';
import sharp from 'sharp';
import { floorOf, loop, openingIn, wallBetween } from '../../../plan/tests/floors';

const partition: Partial<Wall> = { body: 'centre', thicknessMm: 110 };
const glazed = { type: 'window', widthMm: 1400, sillMm: 900, heightMm: 1200 } as const;
const [top, slant, right, bottom, left] = loop(
  [
    [0, 0],
    [8200, 0],
    [10_000, 1500],
    [10_000, 7000],
    [0, 7000],
  ],
  { body: 'centre', thicknessMm: 240 },
);
const spine = wallBetween([4200, 0], [4200, 7000], partition);
const bedrooms = wallBetween([0, 3600], [4200, 3600], partition);
const kitchen = wallBetween([7000, 4600], [10_000, 4600], partition);
const hall = wallBetween([7000, 4600], [7000, 7000], partition);

/** Four rooms, four doors and five windows, with one slanted wall. */
export const FLAT: Floor = floorOf([top, slant, right, bottom, left, spine, bedrooms, kitchen, hall], {
  openings: [
    openingIn(top, 1300, glazed),
    openingIn(top, 5400, glazed),
    openingIn(right, 800, glazed),
    openingIn(bottom, 900, glazed),
    openingIn(left, 1000, glazed),
    openingIn(bottom, 4000),
    openingIn(spine, 2400, { hinge: 'end' }),
    openingIn(spine, 4100),
    openingIn(hall, 500, { swing: 'left' }),
  ],
});

export interface PlanLook {
  readonly floor?: Floor;
  readonly walls?: 'solid' | 'grey' | 'outlined' | 'hatched' | 'pen';
  readonly fill?: string;
  /** Dimension lines, indoors and out, with these ends. A pen then draws door swings too. */
  readonly dimensions?: 'arrows' | 'ticks';
  readonly longEdgePx?: number;
  readonly turnDeg?: number;
  /** The print's own turn, if it does not turn with the plan. */
  readonly printDeg?: number;
  /** How much smaller the far edge of the page looks than its middle. */
  readonly tilt?: number;
  /** Shows the page's edges, on a table of this colour. */
  readonly table?: string;
  readonly paper?: string;
  /** The label of each room, the largest first, from its size in metres. */
  readonly labels?: readonly ((acrossM: number, downM: number) => string[])[];
  readonly caption?: string;
  /** Solid arrowheads on the walls round each label, as agents draw them. */
  readonly arrowheads?: boolean;
}

const INK = '#151515';
const PEN_MM = 36;
const FILLS = { solid: INK, grey: '#999', outlined: 'none', hatched: 'url(#hatch)' };

/** A PNG of the plan, with its doors, windows, furniture, lettering and a compass rose. */
export function planImage(look: PlanLook = {}): Promise<Buffer> {
  const { floor = FLAT, walls = 'solid', longEdgePx = 1600, turnDeg = 0, tilt = 0, table, paper = 'white' } = look;
  const layout = layoutOf(floor);
  const { minX, minY, maxX, maxY } = boundsOf(layout)!;
  const centre = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const half = { x: 0.66 * (maxX - minX), y: 0.75 * (maxY - minY) };
  const pxPerMm = longEdgePx / 2 / Math.max(half.x, half.y) / (table ? 1.3 : 1);
  const [width, height] = [half.x, half.y].map((mm) => Math.round((longEdgePx * mm) / Math.max(half.x, half.y)));

  const focalPx = 0.8 * longEdgePx;
  const sine = (tilt * focalPx) / (half.y * pxPerMm);
  const turn = directionAt(turnDeg);
  const seen = (point: Point): Point => {
    const [x, y] = [(point.x - centre.x) * pxPerMm, (point.y - centre.y) * pxPerMm];
    const p = times({ x, y: y * Math.sqrt(1 - sine ** 2) }, 1 / (1 - (y * sine) / focalPx));
    return { x: width / 2 + p.x * turn.x - p.y * turn.y, y: height / 2 + p.x * turn.y + p.y * turn.x };
  };
  const route = (points: Ring) =>
    `M${points
      .map(seen)
      .map(({ x, y }) => `${x},${y}`)
      .join('L')}`;
  const line = (points: Ring, mm = 14) =>
    `<path d="${route(points)}" fill="none" stroke="${INK}" stroke-width="${mm * pxPerMm}"/>`;
  const shape = (rings: readonly Ring[], fill: string, strokeMm = 0) =>
    `<path d="${rings.map((ring) => `${route(ring)}Z`).join('')}" fill="${fill}" fill-rule="evenodd" stroke="${INK}" stroke-width="${strokeMm * pxPerMm}"/>`;
  const words = (text: string, at: Point, mm: number) =>
    `<text transform="translate(${seen(at).x},${seen(at).y}) rotate(${look.printDeg ?? turnDeg})" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="${mm * pxPerMm}">${text}</text>`;
  const box = (at: Point, x: number, y: number): Ring =>
    [-1, 1, 1, -1].map((i, n) => plus(at, { x: i * x, y: n < 2 ? -y : y }));

  const cuts = cutsOf(layout);
  const symbols = cuts.map(({ frame, opening }) => {
    const [fromMm, toMm] = [opening.offsetMm, opening.offsetMm + opening.widthMm];
    if (opening.type === 'window') {
      return (
        shape([bodyOutline(frame, fromMm, toMm)], 'none', 14) +
        line([pointOnWall(frame, fromMm), pointOnWall(frame, toMm)])
      );
    }
    if (opening.type === 'doorway') return '';
    const { hinge, shut, open } = doorSwing(frame, opening);
    const arc = Array.from({ length: 16 }, (_, i) => directionAt(6 * i)).map(({ x, y }) =>
      advance(advance(hinge, shut, x * opening.widthMm), open, y * opening.widthMm),
    );
    return line([...arc, hinge], walls === 'pen' ? PEN_MM : undefined);
  });
  const penStrokes = [...layout.frames.values()].flatMap((frame, n) => {
    const doors = cuts
      .filter((cut) => cut.frame === frame && cut.opening.type === 'door')
      .map(({ opening }) => opening);
    const stops = [-40, ...doors.flatMap((door) => [door.offsetMm, door.offsetMm + door.widthMm]), frame.lengthMm + 40];
    const wobbling = (mm: number) =>
      pointOnWall(frame, mm, 22 * Math.sin(mm / 700 + n) + 30 * Math.sin(mm / 2300 + 2 * n));
    return stops.flatMap((fromMm, i) =>
      i % 2
        ? []
        : line(
            Array.from({ length: 41 }, (_, step) => wobbling(fromMm + ((stops[i + 1] - fromMm) * step) / 40)),
            PEN_MM,
          ),
    );
  });
  const furniture = layout.spaces.map((space) =>
    shape([box(plus(labelPoint(space), { x: 0, y: 550 }), 550, 300)], 'none', 14),
  );
  const labels = [...layout.spaces]
    .sort((a, b) => b.areaMm2 - a.areaMm2)
    .flatMap((space, i) => {
      const { minX, minY, maxX, maxY } = boxAround(space.outline);
      const lines = look.labels?.[i]?.((maxX - minX) / 1000, (maxY - minY) / 1000) ?? [`ROOM ${i + 1}`];
      return lines.map((text, n) =>
        words(text, plus(labelPoint(space), { x: 0, y: 290 * (n + 1 - lines.length) }), look.labels ? 200 : 240),
      );
    });
  const arrowheads = (look.arrowheads ? layout.spaces : []).flatMap((space) =>
    [0, 90, 180, 270].map(directionAt).map((way) => {
      const from = plus(labelPoint(space), { x: 800, y: -600 });
      const tip = advance(
        from,
        way,
        Math.min(...edgesOf(space.outline).map((edge) => rayDistanceMm(from, way, edge))) + 25,
      );
      return shape([[tip, ...[110, -110].map((mm) => advance(advance(tip, way, -330), leftOf(way), mm))]], INK);
    }),
  );
  const rose = { x: maxX + 800, y: minY + 200 };
  const star = Array.from({ length: 8 }, (_, i) => advance(rose, directionAt(45 * i), i % 2 ? 130 : 520));

  const dimension = (fromX: number, toX: number, y: number, extensionMm = 0) => [
    line(
      [
        { x: fromX, y },
        { x: toX, y },
      ],
      PEN_MM,
    ),
    words(String(toX - fromX), { x: (fromX + toX) / 2, y: y - 100 }, 200),
    ...[
      [fromX, 1],
      [toX, -1],
    ].flatMap(([x, way]) => [
      line(
        look.dimensions === 'arrows'
          ? [
              { x: x + 260 * way, y: y - 110 },
              { x, y },
              { x: x + 260 * way, y: y + 110 },
            ]
          : [
              { x: x - 140, y: y + 140 },
              { x: x + 140, y: y - 140 },
            ],
        PEN_MM,
      ),
      extensionMm
        ? line(
            [
              { x, y: y - 150 },
              { x, y: y + extensionMm },
            ],
            PEN_MM,
          )
        : '',
    ]),
  ];
  const notes = look.dimensions
    ? [
        ...symbols.filter((_, i) => cuts[i].opening.type === 'door'),
        ...dimension(0, 4200, -900, 800),
        ...dimension(4200, 8200, -900, 800),
        ...dimension(60, 4140, 900),
      ]
    : [];

  const drawing =
    walls === 'pen'
      ? [...penStrokes, ...notes]
      : [
          shape(solidsWithout(layout, cuts), look.fill ?? FILLS[walls], walls === 'solid' ? 0 : 16),
          ...symbols,
          ...furniture,
          ...arrowheads,
          shape([star], INK),
        ];
  const hatchPx = 90 * pxPerMm;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="hatch" width="${hatchPx}" height="${hatchPx}" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <rect width="${hatchPx / 7}" height="${hatchPx}" fill="${INK}"/>
    </pattern>
    <rect width="100%" height="100%" fill="${table ?? paper}"/>${shape([box(centre, half.x, half.y)], paper)}
    ${drawing.join('')}${labels.join('')}${words(look.caption ?? 'GROUND FLOOR', { x: centre.x, y: maxY + 900 }, look.caption ? 260 : 420)}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** The picture as a phone takes it: warm, darker towards one corner, soft, grainy and compressed. */
export async function photographed(image: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(image).removeAlpha().blur(1.3).raw().toBuffer({ resolveWithObject: true });
  let seed = 1;
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const light = 0.92 - (0.3 * (pixel % info.width)) / info.width - 0.15 * (pixel / info.width / info.height) ** 2;
    seed = (seed * 48_271) % 2_147_483_647;
    for (let channel = 0; channel < 3; channel++) {
      data[3 * pixel + channel] = 18 + data[3 * pixel + channel] * light * (0.95 - 0.07 * channel) + (seed % 13);
    }
  }
  return sharp(data, { raw: { width: info.width, height: info.height, channels: 3 } })
    .jpeg({ quality: 80 })
    .toBuffer();
}

const metres = (name: string) => (across: number, down: number) => [
  name,
  `${across.toFixed(2)}m x ${down.toFixed(2)}m`,
];

/** The flat as an estate agent prints it. */
export const AGENTS_LOOK: PlanLook = {
  labels: ['Reception Room', 'Bedroom 1', 'Bedroom 2', 'Kitchen'].map(metres),
  caption: '12 Elm Road, Leeds',
  arrowheads: true,
};
