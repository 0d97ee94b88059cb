import type { Box, Ring } from '../geometry';
import type { Point } from '../model';

/** `soft` is a cushion, `round` an upright cylinder or cone, `tub` a hollow box and `bowl` a hollow round. */
export type SolidShape = 'box' | 'soft' | 'round' | 'ball' | 'tub' | 'bowl';

/** One solid of an item, which fills its box. x runs right from the item's centre and y towards its front. */
export interface Part extends Box {
  readonly shape: SolidShape;
  /** As #RRGGBB. */
  readonly colour: string;
  readonly bottomMm: number;
  readonly topMm: number;
  /** For a round: the top's width over the bottom's. */
  readonly taper?: number;
  /** A lampshade, which takes no shadow. */
  readonly glows?: boolean;
}

/** A level section of a part, clockwise. */
export interface Slice {
  readonly heightMm: number;
  readonly outline: Ring;
}

const SOFT_EDGE_MM = 45;
const RIM_MM = 55;

/** A box's outline, drawn in by the insets, with corners that are quarters of an ellipse. */
function roundedOutline(box: Box, inset: Point, corner: Point, steps: number): Ring {
  const left = box.minX + inset.x + corner.x;
  const right = box.maxX - inset.x - corner.x;
  const back = box.minY + inset.y + corner.y;
  const front = box.maxY - inset.y - corner.y;
  const ring: Point[] = [];
  for (let quarter = 0; quarter < 4; quarter++) {
    for (let step = 0; step <= steps; step++) {
      const angle = ((quarter + step / steps) * Math.PI) / 2;
      ring.push({
        x: (quarter === 0 || quarter === 3 ? right : left) + corner.x * Math.cos(angle),
        y: (quarter < 2 ? front : back) + corner.y * Math.sin(angle),
      });
    }
  }
  return ring;
}

function ellipse(box: Box, scale: number, sides: number): Ring {
  return Array.from({ length: sides }, (_, side) => ({
    x: (box.minX + box.maxX + (box.maxX - box.minX) * scale * Math.cos((side * 2 * Math.PI) / sides)) / 2,
    y: (box.minY + box.maxY + (box.maxY - box.minY) * scale * Math.sin((side * 2 * Math.PI) / sides)) / 2,
  }));
}

/**
 * A part's surface as sections with equally many points: join each to the next, and cap the first and the last.
 * They run up the outside and, for a hollow part, down the inside. `coarse` gives the fewest that keep the size.
 */
export function slicesOf(part: Part, coarse = false): Slice[] {
  const { minX, minY, maxX, maxY, bottomMm, topMm, taper = 1 } = part;
  const shape = coarse && part.shape === 'soft' ? 'box' : part.shape;
  if (shape === 'box') {
    const outline = [
      { x: maxX, y: maxY },
      { x: minX, y: maxY },
      { x: minX, y: minY },
      { x: maxX, y: minY },
    ];
    return [
      { heightMm: bottomMm, outline },
      { heightMm: topMm, outline },
    ];
  }
  const riseMm = topMm - bottomMm;
  const narrowMm = Math.min(maxX - minX, maxY - minY);
  const sides = coarse || narrowMm < 80 ? 8 : narrowMm < 260 ? 12 : 28;
  const round = (share: number, scale: number): Slice => ({
    heightMm: bottomMm + riseMm * share,
    outline: ellipse(part, scale, sides),
  });
  const boxy = (heightMm: number, insetMm: number, cornerMm: number, steps: number): Slice => ({
    heightMm,
    outline: roundedOutline(part, { x: insetMm, y: insetMm }, { x: cornerMm, y: cornerMm }, steps),
  });

  switch (shape) {
    case 'soft': {
      const edgeMm = Math.min(SOFT_EDGE_MM, riseMm * 0.45, narrowMm * 0.35);
      const at = (heightMm: number, inset: number): Slice => boxy(heightMm, edgeMm * inset, edgeMm * (1.3 - inset), 3);
      const [low, high] = [bottomMm + edgeMm, topMm - edgeMm];
      return [at(bottomMm, 0.7), at(low, 0), at(high, 0), at(topMm - edgeMm * 0.3, 0.3), at(topMm, 1)];
    }
    case 'round':
      return [round(0, Math.min(1, 1 / taper)), round(1, Math.min(1, taper))];
    case 'ball':
      return (coarse ? [0, 3, 6] : [0, 1, 2, 3, 4, 5, 6]).map((step) =>
        round((1 - Math.cos((step * Math.PI) / 6)) / 2, Math.max(0.05, Math.sin((step * Math.PI) / 6))),
      );
    case 'bowl':
      return [round(0, 0.6), round(0.55, 0.9), round(1, 1), round(1, 0.78), round(0.65, 0.62), round(0.45, 0.3)];
    case 'tub': {
      const rimMm = Math.min(RIM_MM, narrowMm * 0.06);
      return [
        boxy(bottomMm, 0, rimMm / 3, 4),
        boxy(topMm, 0, rimMm / 3, 4),
        boxy(topMm, rimMm, narrowMm * 0.25, 4),
        boxy(bottomMm + riseMm * 0.4, rimMm * 1.7, narrowMm * 0.24, 4),
        boxy(bottomMm + riseMm * 0.22, rimMm * 3.2, narrowMm * 0.2, 4),
      ];
    }
  }
}
