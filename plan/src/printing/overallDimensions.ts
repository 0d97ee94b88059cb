import { type Camera, type LengthLabel, LENGTH_FONT_PX, toPixels, widthEms } from '../drawing';
import {
  advance,
  boxAround,
  type Dimension,
  directionAt,
  directionTo,
  dot,
  headingDeg,
  leftOf,
  midpoint,
  ringContains,
  type Segment,
  times,
} from '../geometry';
import type { Layout } from '../layout';
import type { Point, Units } from '../model';
import { formatLength } from '../units';

/** Beyond the room lengths that are written behind the outside walls. */
const OFFSET_PX = 46;
const TICK_PX = 4;
/** Walls this near to the page's axes are measured along those axes. */
const SQUARE_WITHIN_DEG = 2;

/** The heading, within 45° of the x axis, that most of the walls' length runs along or square to. */
function mainHeadingDeg({ frames }: Layout): number {
  const byDegree = new Map<number, { exactDeg: number; lengthMm: number }>();
  for (const { along, lengthMm } of [...frames.values()].sort((a, b) => b.lengthMm - a.lengthMm)) {
    const exactDeg = ((headingDeg(along) + 405) % 90) - 45;
    const sum = byDegree.get(Math.round(exactDeg)) ?? { exactDeg, lengthMm: 0 };
    byDegree.set(Math.round(exactDeg), { ...sum, lengthMm: sum.lengthMm + lengthMm });
  }
  const [{ exactDeg }] = [...byDegree.values()].sort((a, b) => b.lengthMm - a.lengthMm);
  return Math.abs(exactDeg) <= SQUARE_WITHIN_DEG ? 0 : exactDeg;
}

/** The width and the depth over the outside faces, square to the building. Walls that stand apart don't count. */
export function overallDimensions(layout: Layout): Dimension[] {
  const shells = layout.outsides.filter((ring) => layout.spaces.some(({ outline }) => ringContains(ring, outline[0])));
  if (shells.length === 0) return [];
  const across = directionAt(mainHeadingDeg(layout));
  const down = times(leftOf(across), -1);
  const { minX, minY, maxX, maxY } = boxAround(shells.flat().map((at) => ({ x: dot(at, across), y: dot(at, down) })));
  const onPlan = (x: number, y: number): Point => advance(times(across, x), down, y);
  return [
    { from: onPlan(minX, minY), to: onPlan(maxX, minY), lengthMm: maxX - minX },
    { from: onPlan(minX, maxY), to: onPlan(minX, minY), lengthMm: maxY - minY },
  ];
}

/** The figure on its dimension line, and that line with its extension lines and ticks, in pixels. */
export function overallLabel({ from, to, lengthMm }: Dimension, camera: Camera, units: Units): LengthLabel {
  const along = directionTo(from, to);
  const out = (end: Point, px: number): Point => advance(toPixels(camera, end), leftOf(along), px);
  const line = { from: out(from, OFFSET_PX), to: out(to, OFFSET_PX) };
  const slant = directionAt(headingDeg(along) - 45);
  const ends = [from, to].flatMap((end): Segment[] => [
    { from: out(end, TICK_PX), to: out(end, OFFSET_PX + TICK_PX) },
    { from: advance(out(end, OFFSET_PX), slant, -TICK_PX), to: advance(out(end, OFFSET_PX), slant, TICK_PX) },
  ]);
  const text = `${formatLength(lengthMm, units)} overall`;
  return {
    text,
    centre: midpoint(line.from, line.to),
    angleDeg: headingDeg(along),
    widthPx: widthEms(text) * LENGTH_FONT_PX + 10,
    heightPx: 16,
    tone: 'plain',
    isMeasured: false,
    lines: [line, ...ends],
  };
}
