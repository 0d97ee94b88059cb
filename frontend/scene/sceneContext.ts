import { type Box, boxAround, type BoxSearch, indexByBox, type Ring } from '@planner/plan/geometry';
import { type Cut, cutsOf, type Layout, ROUNDING_MM } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { type EdgeIndex, indexEdges } from '@planner/plan/walking';
import { type StoreyHeights, heightsOf, holesBetween, OVERRUN_MM } from './heights';
import { type Layer, meshBuildersAt } from './layers';
import type { MeshBuilder, MeshPlacement } from './MeshBuilder';

/** The volume that an opening cuts out of the walls. */
export interface OpeningVoid extends Cut {
  readonly order: number;
  readonly bottomMm: number;
  readonly topMm: number;
  /** The height of its wall. */
  readonly wallMm: number;
}

/** The storeys, and what they all share. */
export interface Stack {
  /** From the lowest up. */
  readonly storeys: readonly Storey[];
  readonly groundIndex: number;
  /** The box round every floor. */
  readonly extent: Box;
  readonly origin: Point;
}

/** What one storey's part of the scene is built from, and into. */
export interface SceneContext extends StoreyHeights {
  readonly stack: Stack;
  readonly storey: Storey;
  readonly layout: Layout;
  readonly placement: MeshPlacement;
  readonly holesInFloor: readonly Ring[];
  readonly holesInCeiling: readonly Ring[];
  readonly voids: readonly OpeningVoid[];
  readonly voidsNear: BoxSearch<OpeningVoid>;
  readonly masonry: () => EdgeIndex;
  readonly meshes: Readonly<Record<Layer, MeshBuilder>>;
}

function voidsOf({ layout, ceilingMm }: Storey): OpeningVoid[] {
  const wallMmOf = ({ frame }: Cut): number => Math.min(ceilingMm, frame.wall.heightMm ?? Infinity);
  return cutsOf(layout)
    .filter((cut) => cut.opening.sillMm < wallMmOf(cut))
    .map((cut, order) => {
      const { opening, frame, outline } = cut;
      const { sillMm, heightMm } = opening;
      const wallMm = wallMmOf(cut);
      const topMm = sillMm + heightMm < wallMm ? sillMm + heightMm : ceilingMm + OVERRUN_MM;
      return { opening, frame, outline, order, wallMm, bottomMm: sillMm > 0 ? sillMm : -OVERRUN_MM, topMm };
    });
}

export const placementOf = ({ storeys, origin }: Stack, storeyIndex: number): MeshPlacement => ({
  origin,
  elevationMm: storeys[storeyIndex].elevationMm,
  storeyIndex,
});

export function sceneContextOf(stack: Stack, index: number): SceneContext {
  const { storeys } = stack;
  const storey = storeys[index];
  const placement = placementOf(stack, index);
  const voids = voidsOf(storey);
  const { wallTops, lowWalls, ceilings } = heightsOf(storey);
  let masonry: EdgeIndex | undefined;
  return {
    wallTops,
    lowWalls,
    ceilings,
    stack,
    storey,
    layout: storey.layout,
    placement,
    holesInFloor: holesBetween(storeys[index - 1], storey),
    holesInCeiling: holesBetween(storey, storeys[index + 1]),
    voids,
    voidsNear: indexByBox(voids, ({ outline }) => boxAround(outline, 2 * ROUNDING_MM)),
    masonry: () => (masonry ??= indexEdges(storey.layout.solids)),
    meshes: meshBuildersAt(placement),
  };
}
