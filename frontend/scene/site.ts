import { type Box, boxAround, type BoxSearch, centreOfBox, indexByBox, rounded } from '@planner/plan/geometry';
import { type Cut, cutsOf, type Layout, ROUNDING_MM, type Space } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { type EdgeIndex, extentOf, indexEdges } from '@planner/plan/walking';
import { type Finish, finishesOf } from './finishes';
import { MeshBuilder } from './MeshBuilder';

/** One draw call each, in the order of drawing. Shade is laid on floors and ceilings before anything can stand in front. */
export const LAYERS = [
  'floors',
  'ceilings',
  'rugs',
  'shade',
  'walls',
  'wallTops',
  'trim',
  'furniture',
  'wallShade',
  'glass',
  'leaves',
] as const;
export type Layer = (typeof LAYERS)[number];

/** Walls run this far past the floor and the ceiling, so that no sky shows through the seam. */
export const OVERRUN_MM = 1;

/** An opening as the space that it empties. */
export interface Void extends Cut {
  readonly order: number;
  readonly bottomMm: number;
  readonly topMm: number;
}

/** What every part of the scene is built from, and into. */
export interface Site {
  readonly layout: Layout;
  readonly ceilingHeightMm: number;
  readonly extent: Box;
  readonly origin: Point;
  readonly voids: readonly Void[];
  readonly voidsNear: BoxSearch<Void>;
  readonly masonry: () => EdgeIndex;
  readonly finishOf: (space: Space) => Finish;
  readonly meshes: Readonly<Record<Layer, MeshBuilder>>;
}

export function siteOf(layout: Layout, ceilingHeightMm: number): Site {
  const extent = extentOf(layout);
  const origin = rounded(centreOfBox(extent));
  const voids = cutsOf(layout)
    .filter(({ opening }) => opening.sillMm < ceilingHeightMm)
    .map((cut, order) => {
      const { sillMm, heightMm } = cut.opening;
      return {
        ...cut,
        order,
        bottomMm: sillMm > 0 ? sillMm : -OVERRUN_MM,
        topMm: sillMm + heightMm < ceilingHeightMm ? sillMm + heightMm : ceilingHeightMm + OVERRUN_MM,
      };
    });
  let masonry: EdgeIndex | undefined;
  return {
    layout,
    ceilingHeightMm,
    extent,
    origin,
    voids,
    voidsNear: indexByBox(voids, ({ outline }) => boxAround(outline, 2 * ROUNDING_MM)),
    masonry: () => (masonry ??= indexEdges(layout.solids)),
    finishOf: finishesOf(layout),
    meshes: Object.fromEntries(LAYERS.map((layer) => [layer, new MeshBuilder(origin)])) as Site['meshes'],
  };
}
