import { BufferGeometry, Float32BufferAttribute, Mesh, Ray, Scene, Sphere, Vector3 } from 'three';
import { boxAround, indexByBox } from '@planner/plan/geometry';
import { type Layout, memoize } from '@planner/plan/layout';
import { blocksTheWay, type Hit, type Point3 } from '@planner/plan/walking';
import { daylightOf, type WindowLight, windowLightsOf } from './daylight';
import { wallFacesOf } from './wallFaces';
import { addFloorsAndCeilings } from './floors';
import { addFurniture } from './furniture';
import { addLeaf, leavesOf } from './doors';
import { addLinings } from './linings';
import { materialsFor, noiseTexture } from './materials';
import { METRES_PER_MM } from './MeshBuilder';
import { indexTriangles, type RayHit, type TriangleRun } from './raycast';
import { addItemShade, addShadeBehind, addWallShade, addWindowLight } from './shade';
import { type Layer, LAYERS, type SceneContext, sceneContextOf } from './sceneContext';
import { addCasing, addGlass, addSkirting, coversOn, footingsOf } from './trim';
import { addWallFace, addWallTops } from './walls';

/** The walls, floors and ceilings themselves, with nothing that is fixed to them or stands on them. */
export const SHELL: readonly Layer[] = ['walls', 'wallTops', 'floors', 'ceilings'];

/** One floor in 3D. Ceilings face down, so from above the same scene shows the rooms open. */
export interface HomeScene {
  readonly scene: Scene;
  /** The first front face, of these layers, that a line of sight meets. */
  readonly look: (layers: readonly Layer[], eye: Point3, towards: Point3) => Hit | null;
  /** Frees what a renderer holds of it. It can be drawn again afterwards. */
  readonly dispose: () => void;
}

export const toWorld = ({ x, y, heightMm }: Point3): Vector3 =>
  new Vector3(x, heightMm, y).multiplyScalar(METRES_PER_MM);
export const toPoint3 = ({ x, y, z }: Vector3, scale = 1 / METRES_PER_MM): Point3 => ({
  x: x * scale,
  y: z * scale,
  heightMm: y * scale,
});

function addBuilding(context: SceneContext, windows: readonly WindowLight[]): void {
  addFloorsAndCeilings(context);
  addWallTops(context);
  for (const source of windows) addWindowLight(context, source);
  const faces = wallFacesOf(context);
  const leaves = leavesOf(context);
  const coversOf = coversOn(leaves);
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
  for (const cut of context.voids) if (cut.opening.type === 'window') addGlass(context, cut);
  const standing = context.layout.floor.items.filter(blocksTheWay);
  const facesNear = indexByBox(standing.length > 0 ? faces : [], ({ from, to }) => boxAround([from, to]));
  for (const item of standing) {
    addItemShade(context, item);
    addShadeBehind(context, item, facesNear);
  }
}

const skyGeometry = (): BufferGeometry =>
  new BufferGeometry().setAttribute('position', new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3));

function lookIn(meshes: readonly Mesh[], items: readonly TriangleRun[]): HomeScene['look'] {
  // A mesh is indexed when a line of sight first needs it, since most visits measure nothing.
  const searchOf = memoize(({ name, geometry }: Mesh) =>
    indexTriangles(geometry, name === 'furniture' ? items : undefined),
  );
  return (layers, eye, towards) => {
    let hit = null as RayHit | null;
    for (const mesh of meshes.filter(({ name }) => layers.includes(name as Layer))) {
      const ray = new Ray(toWorld(eye).sub(mesh.position), toWorld(towards).normalize());
      hit = searchOf(mesh)(ray, hit?.distanceM ?? Infinity) ?? hit;
    }
    return hit && { distanceMm: hit.distanceM / METRES_PER_MM, normal: toPoint3(hit.normal, 1), item: hit.item };
  };
}

const disposing = (parts: readonly { dispose(): void }[]) => (): void => parts.forEach((part) => part.dispose());

export function buildHomeScene(layout: Layout, ceilingHeightMm: number): HomeScene {
  const context = sceneContextOf(layout, ceilingHeightMm);
  const windows = windowLightsOf(context);
  addBuilding(context, windows);
  const items = addFurniture(context);
  const daylight = daylightOf(context, windows);
  const noise = noiseTexture();
  const materials = materialsFor(daylight, noise, context);

  const meshes = [...LAYERS, 'sky' as const].map((name, renderOrder) => {
    const geometry = name === 'sky' ? skyGeometry() : context.meshes[name].geometry();
    // Each mesh spans the whole plan, so there is nothing to cull, and no need for three to measure it.
    geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
    const mesh = Object.assign(new Mesh(geometry, materials[name]), { name, renderOrder });
    mesh.visible = geometry.getAttribute('position').count > 0;
    mesh.position.copy(toWorld({ ...context.origin, heightMm: 0 }));
    return mesh;
  });
  const scene = new Scene().add(...meshes);
  scene.updateMatrixWorld();

  // Made outside this function, so that they do not keep the context, and its copy of every vertex, alive.
  const held = meshes.flatMap(({ geometry, material }) => [geometry, material]);
  return { scene, look: lookIn(meshes, items), dispose: disposing([...held, daylight.texture, noise]) };
}
