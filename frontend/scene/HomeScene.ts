import { dequal } from 'dequal';
import { BufferGeometry, Float32BufferAttribute, Mesh, Ray, Scene, type ShaderMaterial, Vector2 } from 'three';
import { type Box, boxAround, centreOfBox, nearest, rounded, outlineOfBox } from '@planner/plan/geometry';
import { boundsOf, memoize } from '@planner/plan/layout';
import type { PlacedItem } from '@planner/plan/model';
import { fullHeightOf, roomFinishesOf, type Storey } from '@planner/plan/storeys';
import { extentOf, groundStoreyOf, type Hit, type Point3 } from '@planner/plan/walking';
import { toPoint3, toWorld } from './coordinates';
import { type Daylight, daylightOf } from './daylight';
import { FURNISHINGS, type Layer, LAYERS, mergedGeometry, perLayer } from './layers';
import { materialsFor, noiseTexture } from './materials';
import { METRES_PER_MM } from './MeshBuilder';
import { indexTriangles, type RayHit } from './raycast';
import type { Stack } from './sceneContext';
import { buildStorey, refurnished, type StoreyMeshes } from './storeyMeshes';

/** Which storeys are drawn, and how high the viewer's feet are, or the floor that is looked down on. */
export interface SceneView {
  readonly lowest: number;
  readonly highest: number;
  /** The storey that the viewer is on, or looks down on. It and its neighbours are built at once. */
  readonly focus: number;
  readonly footMm: number;
  readonly showsRoofs: boolean;
}

/** How many storeys are built before the first picture. */
const FIRST_STOREYS = 3;
/** A stair's railings reach this far into the storey above, and a storey's slab this far below it. */
const STOREY_OVERLAP_MM = 1_500;

function stackOf(storeys: readonly Storey[]): Stack {
  const corners = storeys.flatMap(({ layout, staircases }) => {
    const bounds = boundsOf(layout);
    return [...(bounds ? outlineOfBox(bounds) : []), ...staircases.flatMap(({ outline }) => outline.flat())];
  });
  const extent = corners.length > 0 ? boxAround(corners) : extentOf(storeys[0].layout);
  return {
    storeys,
    groundIndex: storeys.indexOf(groundStoreyOf(storeys)),
    extent,
    origin: rounded(centreOfBox(extent)),
  };
}

/** All that a storey's walls, floors and ceilings are built from. Furniture counts only where it suggests a finish. */
function structureOf(storey: Storey): unknown {
  const { layout, elevationMm, ceilingMm } = storey;
  const rooms = layout.spaces.map((space) => [roomFinishesOf(layout, space), fullHeightOf(storey, space)]);
  return { ...layout.floor, items: null, rooms, elevationMm, ceilingMm };
}

/** A mesh is indexed when a line of sight first needs it, since most visits measure nothing. */
const searchOf = memoize(indexTriangles);

const skyGeometry = (): BufferGeometry =>
  new BufferGeometry().setAttribute('position', new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3));

/**
 * A home in 3D, with heights above its lowest floor. Each layer is one mesh that holds every storey from the top down,
 * so a home of any height takes the same few draw calls, and lifting floors off only narrows the range that is drawn.
 */
export class HomeScene {
  readonly scene = new Scene();
  private stack: Stack;
  private readonly built: (StoreyMeshes | undefined)[];
  /** The storeys that the meshes hold at present. */
  private merged: readonly (StoreyMeshes | undefined)[] = [];
  private view: SceneView;
  /** The item that is being moved. It is drawn by itself, so that the rest is not built again as it moves. */
  private held?: {
    readonly storeyIndex: number;
    readonly id: string;
    readonly built: StoreyMeshes;
    readonly meshes: readonly Mesh[];
  };
  private readonly meshes: Record<Layer, Mesh>;
  private readonly materials: Record<Layer | 'sky', ShaderMaterial>;
  private readonly daylight: Daylight;
  private readonly noise = noiseTexture();
  private readonly levels = new Vector2();

  /** Built `lazily`, it holds only what `setView` has needed and `buildNext` has added. */
  constructor(storeys: readonly Storey[], { lazily = false } = {}) {
    this.stack = stackOf(storeys);
    this.built = storeys.map(() => undefined);
    this.daylight = daylightOf(this.stack);
    this.materials = materialsFor(this.stack, this.daylight, this.noise, this.levels);
    this.meshes = perLayer((layer) => this.addMesh(layer, new BufferGeometry()));
    this.addMesh('sky', skyGeometry()).frustumCulled = false;
    this.view = { lowest: 0, highest: storeys.length - 1, focus: 0, footMm: 0, showsRoofs: false };
    if (!lazily) this.buildAll();
  }

  /** The box round every floor. */
  get extent(): Box {
    return this.stack.extent;
  }

  get groundIndex(): number {
    return this.stack.groundIndex;
  }

  setView(view: SceneView): void {
    const { lowest, highest, focus, showsRoofs } = this.view;
    const groundMm = Math.min(view.footMm, this.stack.storeys[this.groundIndex].elevationMm);
    this.levels.set(groundMm, view.footMm).multiplyScalar(METRES_PER_MM);
    this.view = view;
    const isSame = lowest === view.lowest && highest === view.highest && showsRoofs === view.showsRoofs;
    if (isSame && focus === view.focus && this.merged.length > 0) return;
    const top = Math.min(view.highest, view.focus + 1);
    for (let index = top; index > top - FIRST_STOREYS && index >= 0; index--) this.builtAt(index);
    this.updateMeshes();
  }

  /** Builds the nearest storey that is not built yet, and says whether it is on show. Undefined if there is none. */
  buildNext(): { isOnShow: boolean } | undefined {
    const { focus, highest } = this.view;
    const index = nearest(
      this.built.keys(),
      (each) => (this.built[each] ? Infinity : Math.abs(each - focus)),
      this.built.length,
    );
    if (index === undefined) return undefined;
    this.builtAt(index);
    this.updateMeshes();
    return { isOnShow: index <= highest };
  }

  buildAll(): void {
    if (this.built.every(Boolean)) return;
    this.built.forEach((_, index) => this.builtAt(index));
    this.updateMeshes();
  }

  /** Follows a change to the furniture alone. After any other change it answers false, and a new scene is needed. */
  refurnish(storeys: readonly Storey[]): boolean {
    const before = this.stack.storeys;
    const isSame = (storey: Storey, i: number): boolean =>
      storey === before[i] || dequal(structureOf(storey), structureOf(before[i]));
    if (storeys.length !== before.length || !storeys.every(isSame)) return false;
    this.stack = { ...this.stack, storeys };
    storeys.forEach(({ floor }, index) => floor.items !== before[index].floor.items && this.rebuildFurniture(index));
    return true;
  }

  /** Shows an item somewhere other than where its floor has it, until `release`. */
  hold(storeyIndex: number, item: PlacedItem): void {
    const isNew = this.held?.id !== item.id;
    if (isNew) this.release();
    this.removeHeldMeshes();
    const built = refurnished(this.builtAt(storeyIndex), this.stack, storeyIndex, [item]);
    const meshes = FURNISHINGS.map((layer) => this.addMesh(layer, mergedGeometry([built.layers[layer]])));
    this.held = { storeyIndex, id: item.id, built, meshes };
    if (isNew) this.rebuildFurniture(storeyIndex);
  }

  release(): void {
    if (!this.held) return;
    const { storeyIndex } = this.held;
    this.removeHeldMeshes();
    this.held = undefined;
    this.rebuildFurniture(storeyIndex);
  }

  /** The first front face, of these layers and the storeys on show, that a line of sight meets. */
  readonly look = (layers: readonly Layer[], eye: Point3, towards: Point3): Hit | null => {
    const { storeys, origin } = this.stack;
    const ray = new Ray(toWorld({ ...eye, x: eye.x - origin.x, y: eye.y - origin.y }), toWorld(towards).normalize());
    const offMm = ({ elevationMm, ceilingMm }: Storey): number => Math.abs(elevationMm + ceilingMm / 2 - eye.heightMm);
    let hit = null as RayHit | null;
    const search = (built: StoreyMeshes, among: readonly Layer[]): void => {
      for (const layer of among) hit = searchOf(built.layers[layer])(ray, hit?.distanceM ?? Infinity) ?? hit;
    };
    if (this.held)
      search(
        this.held.built,
        layers.filter((layer) => FURNISHINGS.includes(layer)),
      );
    for (const storey of storeys.slice(this.view.lowest, this.view.highest + 1).sort((a, b) => offMm(a) - offMm(b))) {
      const climbMm = hit ? Math.abs(hit.distanceM * ray.direction.y) / METRES_PER_MM : Infinity;
      if (offMm(storey) > climbMm + storey.ceilingMm / 2 + STOREY_OVERLAP_MM) break;
      const built = this.merged[storeys.indexOf(storey)];
      if (built) search(built, layers);
    }
    return hit && { distanceMm: hit.distanceM / METRES_PER_MM, normal: toPoint3(hit.normal, 1), item: hit.item };
  };

  /** Frees what a renderer holds of it. It can be drawn again afterwards. */
  dispose(): void {
    const geometries = this.scene.children.map((mesh) => (mesh as Mesh).geometry);
    for (const part of [...geometries, ...Object.values(this.materials), this.daylight.texture, this.noise])
      part.dispose();
  }

  private addMesh(name: Layer | 'sky', geometry: BufferGeometry): Mesh {
    const renderOrder = name === 'sky' ? LAYERS.length : LAYERS.indexOf(name);
    const mesh = Object.assign(new Mesh(geometry, this.materials[name]), {
      name,
      renderOrder,
      matrixAutoUpdate: false,
    });
    mesh.position.copy(toWorld({ ...this.stack.origin, heightMm: 0 }));
    mesh.updateMatrix();
    this.scene.add(mesh);
    mesh.updateMatrixWorld();
    return mesh;
  }

  private builtAt(index: number): StoreyMeshes {
    const known = this.built[index];
    if (known) return known;
    const built = (this.built[index] = buildStorey(this.stack, index));
    this.daylight.setTile(index, built.daylight);
    return built;
  }

  private rebuildFurniture(index: number): void {
    const built = this.built[index];
    if (!built) return;
    const items = this.stack.storeys[index].floor.items.filter(({ id }) => id !== this.held?.id);
    this.built[index] = refurnished(built, this.stack, index, items);
    this.updateMeshes();
  }

  private removeHeldMeshes(): void {
    for (const mesh of this.held?.meshes ?? []) mesh.removeFromParent().geometry.dispose();
  }

  /** Merges each layer again if it has changed on a storey that is on show, and sets how much of it is drawn. */
  private updateMeshes(): void {
    const { lowest, highest, showsRoofs } = this.view;
    const before = this.merged;
    if (this.built.some((built, index) => index <= highest && built !== before[index])) this.merged = [...this.built];
    for (const layer of LAYERS) {
      const mesh = this.meshes[layer];
      const parts = this.merged.map((built) => built?.layers[layer]);
      if (parts.some((part, index) => part !== before[index]?.layers[layer])) {
        mesh.geometry.dispose();
        mesh.geometry = mergedGeometry(parts.flatMap((part) => part ?? []).reverse());
      }
      const countFrom = (index: number): number =>
        parts.slice(index).reduce((count, part) => count + (part?.indices.length ?? 0), 0);
      const [start, end] = [countFrom(highest + 1), countFrom(lowest)];
      mesh.geometry.setDrawRange(start, end - start);
      mesh.visible = end > start && (showsRoofs || layer !== 'roofs');
    }
  }
}
