import { ShapeUtils, Vector2 } from 'three';
import { type Ring, ringContains, signedAreaMm2 } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import type { MeshBuilder } from './MeshBuilder';

/** Corners, and the indices of triangles that run clockwise on the plan. */
export interface Patch {
  readonly corners: readonly Point[];
  readonly triangles: readonly (readonly number[])[];
}

const toVectors = (ring: Ring): Vector2[] => ring.map(({ x, y }) => new Vector2(x, y));

export function patchOf(outline: Ring, holes: readonly Ring[]): Patch {
  return {
    corners: holes.length > 0 ? [outline, ...holes].flat() : outline,
    triangles: ShapeUtils.triangulateShape(toVectors(outline), holes.map(toVectors)),
  };
}

/** A clockwise ring is filled, and an anticlockwise one is a hole in the smallest ring round it. */
export function patchesOf(rings: readonly Ring[]): Patch[] {
  const sized = rings.map((ring) => ({ ring, areaMm2: signedAreaMm2(ring), holes: [] as Ring[] }));
  const filled = sized.filter(({ areaMm2 }) => areaMm2 > 0).sort((a, b) => a.areaMm2 - b.areaMm2);
  for (const hole of sized.filter(({ areaMm2 }) => areaMm2 < 0)) {
    const owner = filled.find(({ ring, areaMm2 }) => areaMm2 > -hole.areaMm2 && ringContains(ring, hole.ring[0]));
    owner?.holes.push(hole.ring);
  }
  return filled.map(({ ring, holes }) => patchOf(ring, holes));
}

/** Lays a patch level, facing up or down. `vertexAt` adds the vertex for a corner. */
export function addPatch(mesh: MeshBuilder, patch: Patch, up: 1 | -1, vertexAt: (corner: Point) => number): void {
  mesh.facing(0, 0, up);
  const indices = patch.corners.map(vertexAt);
  for (const triangle of patch.triangles) {
    mesh.triangle(indices[triangle[1 + up]], indices[triangle[1]], indices[triangle[1 - up]]);
  }
}

export function addLevelRings(mesh: MeshBuilder, rings: readonly Ring[], heightMm: number, up: 1 | -1): void {
  for (const patch of patchesOf(rings)) addPatch(mesh, patch, up, ({ x, y }) => mesh.vertex(x, y, heightMm));
}
