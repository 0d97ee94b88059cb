import { ShapeUtils, Vector2 } from 'three';
import { type Ring, signedAreaMm2 } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type CeilingPlane, planeHeightAt } from '@planner/plan/storeys';
import type { MeshBuilder } from './MeshBuilder';

/** Corners, and the indices of triangles that run clockwise on the plan. */
export interface Patch {
  readonly corners: readonly Point[];
  readonly triangles: readonly (readonly number[])[];
}

const toVectors = (ring: Ring): Vector2[] => ring.map(({ x, y }) => new Vector2(x, y));

const QUAD = [
  [0, 1, 2],
  [0, 2, 3],
];

/** A convex four-sided ring that runs clockwise. */
export const patchOfQuad = (corners: Ring): Patch => ({ corners, triangles: QUAD });

const turnsRight = (a: Point, b: Point, c: Point): boolean => (b.x - a.x) * (c.y - b.y) > (b.y - a.y) * (c.x - b.x);

/** Whether a ring has four corners and a diagonal from the first that lies inside it, as most rooms have. */
const splitsInTwo = (ring: Ring): boolean =>
  ring.length === 4 && turnsRight(ring[0], ring[1], ring[2]) && turnsRight(ring[2], ring[3], ring[0]);

/** A floor's triangles. They meet corner to corner, so that no seam shows even right under the eye. */
function patchOf(outline: Ring, holes: readonly Ring[]): Patch {
  if (holes.length === 0 && splitsInTwo(outline)) return patchOfQuad(outline);
  return {
    corners: holes.length > 0 ? [outline, ...holes].flat() : outline,
    triangles: ShapeUtils.triangulateShape(toVectors(outline), holes.map(toVectors)),
  };
}

/** With more holes than this, a region is filled the quick way. */
const MOST_SEAMLESS_HOLES = 100;

/** The triangles of a region whose clockwise rings are filled and whose others are holes. */
export function patchesOf(rings: readonly Ring[]): Patch[] {
  if (rings.length === 1) return [patchOf(rings[0], [])];
  const outlines = rings.filter((ring) => signedAreaMm2(ring) > 0);
  const holes = rings.filter((ring) => !outlines.includes(ring));
  if (holes.length === 0) return outlines.map((outline) => patchOf(outline, []));
  return [outlines.length === 1 && holes.length <= MOST_SEAMLESS_HOLES ? patchOf(outlines[0], holes) : bandsOf(rings)];
}

interface PatchEdge {
  readonly top: Point;
  readonly bottomY: number;
  readonly slope: number;
  /** The side that closes the band to its right, and where that band began. */
  partner: PatchEdge | null;
  sinceY: number;
}

function sidesOf(rings: readonly Ring[]): PatchEdge[] {
  const sides: PatchEdge[] = [];
  for (const ring of rings) {
    for (let i = 0, a = ring[ring.length - 1]; i < ring.length; a = ring[i++]) {
      const b = ring[i];
      if (a.y === b.y) continue;
      const slope = (b.x - a.x) / (b.y - a.y);
      sides.push({ top: a.y < b.y ? a : b, bottomY: Math.max(a.y, b.y), slope, partner: null, sinceY: 0 });
    }
  }
  return sides.sort((a, b) => a.top.y - b.top.y);
}

const xAt = ({ top, slope }: PatchEdge, y: number): number => top.x + (y - top.y) * slope;

/** Where a side belongs among those that a line crosses. */
function placeAmong(crossed: readonly PatchEdge[], side: PatchEdge, y: number): number {
  const x = xAt(side, y);
  let [low, high] = [0, crossed.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (xAt(crossed[middle], y) > x) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Fills rings that do not cross, holes and all, with bands, in one sweep down the plan. `patchOf` slows with the square
 * of the number of holes, and the top of the walls has one for every room.
 */
export function bandsOf(rings: readonly Ring[]): Patch {
  const corners: Point[] = [];
  const triangles: number[][] = [];
  const closeBand = (left: PatchEdge, y: number): void => {
    const { partner, sinceY } = left;
    if (!partner) return;
    const first = corners.length;
    corners.push({ x: xAt(left, sinceY), y: sinceY }, { x: xAt(partner, sinceY), y: sinceY });
    corners.push({ x: xAt(partner, y), y }, { x: xAt(left, y), y });
    triangles.push([first, first + 1, first + 2], [first, first + 2, first + 3]);
  };

  const starting = sidesOf(rings);
  const ending = [...starting].sort((a, b) => a.bottomY - b.bottomY);
  // The sides that the sweep line crosses, from left to right. They never swap, so only their neighbours change.
  const crossed: PatchEdge[] = [];
  let [started, ended] = [0, 0];
  const nextY = (): number => Math.min(starting[started]?.top.y ?? Infinity, ending[ended].bottomY);
  while (ended < ending.length) {
    const y = nextY();
    const changed: (PatchEdge | undefined)[] = [];
    while (ending[ended]?.bottomY === y) {
      const side = ending[ended++];
      const place = crossed.indexOf(side);
      closeBand(side, y);
      crossed.splice(place, 1);
      changed.push(crossed[place - 1], crossed[place]);
    }
    const first = started;
    while (starting[started]?.top.y === y) started++;
    const middleY = first < started ? (y + nextY()) / 2 : y;
    for (let i = first; i < started; i++) {
      const place = placeAmong(crossed, starting[i], middleY);
      crossed.splice(place, 0, starting[i]);
      changed.push(crossed[place - 1], starting[i], crossed[place + 1]);
    }
    for (const side of changed) {
      if (!side || side.bottomY === y) continue;
      const place = crossed.indexOf(side);
      const partner = place % 2 === 0 ? crossed[place + 1] : null;
      if (side.partner === partner) continue;
      closeBand(side, y);
      side.partner = partner;
      side.sinceY = y;
    }
  }
  return { corners, triangles };
}

/** Adds a patch that faces up or down. `vertexAt` adds the vertex for a corner. */
export function addPatch(mesh: MeshBuilder, patch: Patch, up: 1 | -1, vertexAt: (corner: Point) => number): void {
  const indices = patch.corners.map(vertexAt);
  for (const triangle of patch.triangles) {
    mesh.triangle(indices[triangle[1 + up]], indices[triangle[1]], indices[triangle[1 - up]]);
  }
}

export function addLevel(mesh: MeshBuilder, patch: Patch, heightMm: number, up: 1 | -1): void {
  mesh.facing(0, 0, up);
  addPatch(mesh, patch, up, ({ x, y }) => mesh.vertex(x, y, heightMm));
}

export function addOnPlane(mesh: MeshBuilder, patch: Patch, plane: CeilingPlane, up: 1 | -1): void {
  const { x, y } = plane.gradient;
  if (x === 0 && y === 0) return addLevel(mesh, patch, plane.heightMm, up);
  const upwards = up / Math.hypot(x, y, 1);
  mesh.facing(-x * upwards, -y * upwards, upwards);
  addPatch(mesh, patch, up, (corner) => mesh.vertex(corner.x, corner.y, planeHeightAt(plane, corner)));
}
