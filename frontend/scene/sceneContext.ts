import { type Part, partsOf, type SizedItem } from '@planner/plan/catalogue';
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

const PATTERNED: readonly Layer[] = ['floors', 'shade', 'walls', 'wallShade', 'leaves'];

/** Walls run this far past the floor and the ceiling, so that no sky shows through the seam. */
export const OVERRUN_MM = 1;

/** An opening as the space that it empties. */
export interface Void extends Cut {
  readonly order: number;
  readonly bottomMm: number;
  readonly topMm: number;
}

/** What every part of the scene is built from, and into. */
export interface SceneContext {
  readonly layout: Layout;
  readonly ceilingHeightMm: number;
  readonly extent: Box;
  readonly origin: Point;
  readonly voids: readonly Void[];
  readonly voidsNear: BoxSearch<Void>;
  readonly masonry: () => EdgeIndex;
  /** Worked out once for each kind and size. */
  readonly partsOf: (item: SizedItem) => readonly Part[];
  readonly finishOf: (space: Space) => Finish;
  readonly meshes: Readonly<Record<Layer, MeshBuilder>>;
}

/** The same for all items that have the same parts. */
export const modelKey = ({ catalogId, widthMm, depthMm, heightMm }: SizedItem): string =>
  `${widthMm} ${depthMm} ${heightMm} ${catalogId}`;

export function sceneContextOf(layout: Layout, ceilingHeightMm: number): SceneContext {
  const extent = extentOf(layout);
  const origin = rounded(centreOfBox(extent));
  const voids = cutsOf(layout)
    .filter(({ opening }) => opening.sillMm < ceilingHeightMm)
    .map(({ opening, frame, outline }, order) => {
      const { sillMm, heightMm } = opening;
      return {
        opening,
        frame,
        outline,
        order,
        bottomMm: sillMm > 0 ? sillMm : -OVERRUN_MM,
        topMm: sillMm + heightMm < ceilingHeightMm ? sillMm + heightMm : ceilingHeightMm + OVERRUN_MM,
      };
    });
  const models = new Map<string, Part[]>();
  let masonry: EdgeIndex | undefined;
  return {
    layout,
    ceilingHeightMm,
    extent,
    origin,
    voids,
    voidsNear: indexByBox(voids, ({ outline }) => boxAround(outline, 2 * ROUNDING_MM)),
    masonry: () => (masonry ??= indexEdges(layout.solids)),
    partsOf(item) {
      const key = modelKey(item);
      if (!models.has(key)) models.set(key, partsOf(item));
      return models.get(key)!;
    },
    finishOf: finishesOf(layout),
    meshes: Object.fromEntries(
      LAYERS.map((layer) => [layer, new MeshBuilder(origin, PATTERNED.includes(layer))]),
    ) as SceneContext['meshes'],
  };
}
