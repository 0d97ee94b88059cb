import { boxAround, type BoxSearch, indexByBox } from '@planner/plan/geometry';
import type { PlacedItem } from '@planner/plan/model';
import { planeHeightAt } from '@planner/plan/storeys';
import { addCeilings } from './ceilings';
import { bakeDaylight, windowLightsOf } from './daylight';
import { addDoorGear, addLeaf, leavesOf } from './doors';
import { addFloors } from './floors';
import { addFurniture } from './furniture';
import type { Backdrop } from './itemShade';
import { FURNISHINGS, type Layer, meshBuildersAt, perLayer } from './layers';
import { addLinings } from './linings';
import type { MeshData } from './MeshBuilder';
import { placementOf, type SceneContext, sceneContextOf, type Stack } from './sceneContext';
import { addWallShade, addWindowLight } from './shade';
import { addStairs } from './stairs';
import { addCasing, addGlass, addSkirting, coversOn, footingsOf } from './trim';
import { offWallFace, topsBehind, type WallSurface, wallFacesOf } from './wallFaces';
import { addWallFace, addWallTops } from './walls';

/** One storey's triangles. */
export interface StoreyMeshes {
  readonly layers: Readonly<Record<Layer, MeshData>>;
  readonly daylight: Uint8Array;
  readonly backdropsNear: BoxSearch<Backdrop>;
}

function addWalls(context: SceneContext, faces: readonly WallSurface[]): void {
  const leaves = leavesOf(context);
  const coversOf = coversOn(leaves);
  addWallTops(context);
  for (const face of faces) {
    const footings = footingsOf(face, face.holes);
    const covers = coversOf(face);
    addWallFace(context, face);
    addSkirting(context, face, footings, covers);
    addWallShade(context, face, footings);
    for (const hole of face.holes) addCasing(context, face, hole, covers);
  }
  addLinings(context, faces);
  for (const leaf of leaves) addLeaf(context, leaf);
  for (const cut of context.voids) (cut.opening.type === 'window' ? addGlass : addDoorGear)(context, cut);
}

function backdropOf(context: SceneContext, face: WallSurface): Backdrop {
  const topsMm = (topsBehind(context, face) ?? []).flatMap(({ plane, fromMm, toMm }) =>
    [fromMm, toMm].map((mm) => planeHeightAt(plane, offWallFace(face, mm, 0))),
  );
  return { face, topMm: Math.min(context.storey.ceilingMm, ...topsMm) };
}

/** The same storey with other furniture, or with some of it. */
export function refurnished(
  built: StoreyMeshes,
  stack: Stack,
  index: number,
  items: readonly PlacedItem[],
): StoreyMeshes {
  const placement = placementOf(stack, index);
  const meshes = meshBuildersAt(placement);
  const { backdropsNear } = built;
  addFurniture({ storey: stack.storeys[index], placement, backdropsNear, meshes }, items);
  const layers = perLayer((layer) => (FURNISHINGS.includes(layer) ? meshes[layer].data() : built.layers[layer]));
  return { ...built, layers };
}

export function buildStorey(stack: Stack, index: number): StoreyMeshes {
  const context = sceneContextOf(stack, index);
  const { items } = context.storey.floor;
  const windows = windowLightsOf(context);
  const faces = wallFacesOf(context);
  addFloors(context);
  addCeilings(context);
  for (const light of windows) addWindowLight(context, light);
  addWalls(context, faces);
  addStairs(context);
  const backdrops = items.length > 0 ? faces.map((face) => backdropOf(context, face)) : [];
  const bare = {
    layers: perLayer((layer) => context.meshes[layer].data()),
    daylight: bakeDaylight(context, windows),
    backdropsNear: indexByBox(backdrops, ({ face }) => boxAround([face.from, face.to])),
  };
  return refurnished(bare, stack, index, items);
}
