import { Box3, type Ray, Sphere, Triangle, Vector3 } from 'three';
import { type Box, boxAround, indexByBox } from '@planner/plan/geometry';
import { memoize } from '@planner/plan/layout';
import type { PlacedItem } from '@planner/plan/model';
import type { MeshData, TriangleRun } from './MeshBuilder';

export interface RayHit {
  readonly distanceM: number;
  readonly normal: Vector3;
  readonly item?: PlacedItem;
}

/** The first front face that a ray meets within a distance. The ray is in the geometry's own coordinates. */
export type RaySearch = (ray: Ray, withinM: number) => RayHit | null;

const MOST_INDICES_IN_RUN = 3 * 96;
/** A triangle this far from the run so far starts the next one. */
const RUN_GAP_M = 0.5;
const HAIR_M = 1e-4;
const SHORTEST_STRETCH_M = 3;
const MOST_STRETCHES = 64;

// This passes over every triangle of a mesh, so it keeps to plain numbers.
function runFrom(
  positions: ArrayLike<number>,
  indices: ArrayLike<number>,
  firstIndex: number,
  endIndex: number,
): TriangleRun {
  const lastIndex = Math.min(endIndex, firstIndex + MOST_INDICES_IN_RUN);
  let minX = Infinity;
  let minY = Infinity;
  let minZ = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let maxZ = -Infinity;
  let i = firstIndex;
  for (; i < lastIndex; i++) {
    const at = indices[i] * 3;
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (x >= minX && x <= maxX && z >= minZ && z <= maxZ) continue;
    if (i % 3 === 0 && i > firstIndex && Math.max(minX - x, x - maxX, minZ - z, z - maxZ) > RUN_GAP_M) break;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  const bounds = new Box3(new Vector3(minX, minY, minZ), new Vector3(maxX, maxY, maxZ)).expandByScalar(HAIR_M);
  return { firstIndex, endIndex: i, bounds };
}

const fromAbove = (a: Vector3, b: Vector3): Box =>
  boxAround([
    { x: a.x, y: a.z },
    { x: b.x, y: b.z },
  ]);

/**
 * Lets a ray try only the triangles along its way. A mesh is built a wall or an item at a time, so its own order groups
 * the triangles well, and one pass does what a general tree would have to sort them all for. Where the items that make
 * up the mesh are given, even that pass is made only for those that a ray comes through.
 */
export function indexTriangles({ positions, indices, items }: MeshData): RaySearch {
  const split = memoize(({ firstIndex, endIndex }: Pick<TriangleRun, 'firstIndex' | 'endIndex'>): TriangleRun[] => {
    const parts: TriangleRun[] = [];
    for (let next = firstIndex; next < endIndex; next = parts[parts.length - 1].endIndex) {
      parts.push(runFrom(positions, indices, next, endIndex));
    }
    return parts;
  });
  const runs = items.length > 0 ? items : split({ firstIndex: 0, endIndex: indices.length });
  const runsIn = indexByBox(runs, ({ bounds }) => fromAbove(bounds.min, bounds.max));
  const { center, radius } = runs
    .reduce((all, run) => all.union(run.bounds), new Box3())
    .getBoundingSphere(new Sphere());
  const stretchM = Math.max(SHORTEST_STRETCH_M, (2 * radius) / MOST_STRETCHES);
  const [triangle, point] = [new Triangle(), new Vector3()];

  function hitIn(run: TriangleRun, ray: Ray, withinM: number): RayHit | null {
    const { firstIndex, endIndex, bounds, item } = run;
    if (!ray.intersectsBox(bounds)) return null;
    let hit = null as RayHit | null;
    if (item) {
      for (const part of split(run)) hit = hitIn(part, ray, hit?.distanceM ?? withinM) ?? hit;
      return hit && { ...hit, item };
    }
    const { a, b, c } = triangle;
    for (let i = firstIndex; i < endIndex; i += 3) {
      a.fromArray(positions, indices[i] * 3);
      b.fromArray(positions, indices[i + 1] * 3);
      c.fromArray(positions, indices[i + 2] * 3);
      if (!ray.intersectTriangle(a, b, c, true, point)) continue;
      const distanceM = point.distanceTo(ray.origin);
      if (distanceM < (hit?.distanceM ?? withinM)) hit = { distanceM, normal: triangle.getNormal(new Vector3()) };
    }
    return hit;
  }

  return (ray, withinM) => {
    const middleM = center.clone().sub(ray.origin).dot(ray.direction);
    const tried = new Set<TriangleRun>();
    let hit = null as RayHit | null;
    let endM = Math.min(withinM, middleM + radius);
    for (let doneM = Math.max(0, middleM - radius); doneM < endM; doneM += stretchM) {
      const stretch = fromAbove(ray.at(doneM, new Vector3()), ray.at(Math.min(endM, doneM + stretchM), new Vector3()));
      for (const run of runsIn(stretch)) {
        if (!tried.has(run)) hit = hitIn(run, ray, endM) ?? hit;
        tried.add(run);
        endM = hit?.distanceM ?? endM;
      }
    }
    return hit;
  };
}
