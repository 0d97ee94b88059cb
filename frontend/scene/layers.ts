import { BufferAttribute, BufferGeometry, Sphere, Vector3 } from 'three';
import { MeshBuilder, type MeshData, type MeshPlacement } from './MeshBuilder';

/** One draw call each for the whole home, in the order of drawing. */
export const LAYERS = [
  'floors',
  'ceilings',
  'rugs',
  'shade',
  'walls',
  'wallTops',
  'stairs',
  'roofs',
  'trim',
  'railings',
  'furniture',
  'itemShade',
  'glass',
  'leaves',
] as const;
export type Layer = (typeof LAYERS)[number];

/** The building itself, with nothing that is fixed to it or stands in it. */
export const SHELL: readonly Layer[] = ['walls', 'wallTops', 'floors', 'ceilings', 'stairs'];
/** What is built again when only the furniture changes. */
export const FURNISHINGS: readonly Layer[] = ['rugs', 'furniture', 'itemShade'];
const PATTERNED: readonly Layer[] = ['floors', 'shade', 'walls', 'itemShade', 'leaves'];

export const perLayer = <Value>(valueOf: (layer: Layer) => Value): Record<Layer, Value> =>
  Object.fromEntries(LAYERS.map((layer) => [layer, valueOf(layer)])) as Record<Layer, Value>;

export const meshBuildersAt = (placement: MeshPlacement): Record<Layer, MeshBuilder> =>
  perLayer((layer) => new MeshBuilder(placement, PATTERNED.includes(layer)));

function joined<Values extends Float32Array | Uint32Array>(
  parts: readonly Values[],
  Type: new (length: number) => Values,
): Values {
  if (parts.length === 1) return parts[0];
  const all = new Type(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (all.set(part, at), at + part.length), 0);
  return all;
}

/** The parts one after another, so that a draw range can leave out those at either end. */
export function mergedGeometry(parts: readonly MeshData[]): BufferGeometry {
  const floats = (key: 'positions' | 'surfaces'): Float32Array =>
    joined<Float32Array>(
      parts.map((part) => part[key]),
      Float32Array,
    );
  const words = (key: 'normals' | 'paints' | 'indices'): Uint32Array =>
    joined<Uint32Array>(
      parts.map((part) => part[key]),
      Uint32Array,
    );
  const indices = words('indices');
  let [at, firstVertex] = [parts[0].indices.length, parts[0].normals.length];
  for (const part of parts.slice(1)) {
    for (const end = at + part.indices.length; at < end; at++) indices[at] += firstVertex;
    firstVertex += part.normals.length;
  }
  const [normals, paints] = [words('normals'), words('paints')];
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(floats('positions'), 3))
    .setAttribute('normal', new BufferAttribute(new Int8Array(normals.buffer, 0, normals.byteLength), 4, true))
    .setAttribute('paint', new BufferAttribute(new Uint8Array(paints.buffer, 0, paints.byteLength), 4, true))
    .setIndex(new BufferAttribute(indices, 1));
  const surfaces = floats('surfaces');
  if (surfaces.length > 0) geometry.setAttribute('surface', new BufferAttribute(surfaces, 4));
  // It spans the whole plan, so there is nothing to cull, and no need for three to measure it.
  geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
  return geometry;
}
