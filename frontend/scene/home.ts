import { BufferGeometry, Float32BufferAttribute, Mesh, Raycaster, Scene, Sphere, Vector3 } from 'three';
import { boxAround, indexByBox } from '@planner/plan/geometry';
import type { Layout } from '@planner/plan/layout';
import { type Aim, blocksTheWay, type Spot } from '@planner/plan/walking';
import { daylightOf, type Source, sourcesOf } from './daylight';
import { facadesOf } from './facades';
import { addFloorsAndCeilings } from './floors';
import { addFurniture } from './furniture';
import { materialsFor, noiseTexture } from './materials';
import { METRES_PER_MM } from './MeshBuilder';
import { addItemShade, addShadeBehind, addWallShade, addWindowLight } from './shade';
import { type Layer, LAYERS, type Site, siteOf } from './site';
import { addCasing, addDoorLeaf, addGlazing, addSkirting, footingsOf } from './trim';
import { addFacade, addLining, addWallTops } from './walls';

/** The walls, floors and ceilings themselves, with nothing that is fixed to them or stands on them. */
export const SHELL: readonly Layer[] = ['walls', 'wallTops', 'floors', 'ceilings'];

/** One floor in 3D. Ceilings face down, so from above the same scene shows the rooms open. */
export interface HomeScene {
  readonly scene: Scene;
  /** The first front face, of these layers, that a line of sight meets. */
  readonly look: (layers: readonly Layer[], eye: Spot, towards: Spot) => ReturnType<Aim['look']>;
  /** Frees what a renderer holds of it. It can be drawn again afterwards. */
  readonly dispose: () => void;
}

export const toWorld = ({ x, y, heightMm }: Spot): Vector3 => new Vector3(x, heightMm, y).multiplyScalar(METRES_PER_MM);
export const toSpot = ({ x, y, z }: Vector3, scale = 1 / METRES_PER_MM): Spot => ({
  x: x * scale,
  y: z * scale,
  heightMm: y * scale,
});

function build(site: Site, windows: readonly Source[]): void {
  addFloorsAndCeilings(site);
  addWallTops(site);
  for (const source of windows) addWindowLight(site, source);
  const facades = facadesOf(site);
  for (const facade of facades) {
    const footings = footingsOf(facade);
    addFacade(site, facade);
    addSkirting(site, facade, footings);
    addWallShade(site, facade, footings);
    for (const hole of facade.holes) addCasing(site, facade, hole);
  }
  for (const cut of site.voids) {
    addLining(site, cut);
    if (cut.opening.type === 'door') addDoorLeaf(site, cut);
    if (cut.opening.type === 'window') addGlazing(site, cut);
  }
  addFurniture(site);
  const standing = site.layout.floor.items.filter(blocksTheWay);
  const facadesNear = indexByBox(standing.length > 0 ? facades : [], ({ from, to }) => boxAround([from, to]));
  for (const item of standing) {
    addItemShade(site, item);
    addShadeBehind(site, item, facadesNear);
  }
}

const skyGeometry = (): BufferGeometry =>
  new BufferGeometry().setAttribute('position', new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3));

export function buildHomeScene(layout: Layout, ceilingHeightMm: number): HomeScene {
  const site = siteOf(layout, ceilingHeightMm);
  const windows = sourcesOf(site);
  build(site, windows);
  const daylight = daylightOf(site, windows);
  const noise = noiseTexture();
  const materials = materialsFor(daylight, noise, site);

  const meshes = [...LAYERS, 'sky' as const].map((name, renderOrder) => {
    const geometry = name === 'sky' ? skyGeometry() : site.meshes[name].geometry();
    // Each mesh spans the whole plan, so there is nothing to cull, and no need for three to measure it.
    geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
    const mesh = Object.assign(new Mesh(geometry, materials[name]), { name, renderOrder });
    mesh.visible = geometry.getAttribute('position').count > 0;
    mesh.position.copy(toWorld({ ...site.origin, heightMm: 0 }));
    return mesh;
  });
  const scene = new Scene().add(...meshes);
  scene.updateMatrixWorld();

  return {
    scene,
    look(layers, eye, towards) {
      const targets = meshes.filter(({ name }) => name !== 'sky' && layers.includes(name));
      const [hit] = new Raycaster(toWorld(eye), toWorld(towards).normalize()).intersectObjects(targets);
      return hit?.face ? { distanceMm: hit.distance / METRES_PER_MM, normal: toSpot(hit.face.normal, 1) } : null;
    },
    dispose() {
      const parts = meshes.flatMap(({ geometry, material }) => [geometry, material]);
      for (const part of [...parts, daylight.texture, noise]) part.dispose();
    },
  };
}
