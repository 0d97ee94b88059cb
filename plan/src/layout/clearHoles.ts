import { type Box, boxAround, type Ring } from '../geometry';
import type { Point } from '../model';

interface BoxedRing {
  readonly ring: Ring;
  readonly box: Box;
}

/** Some edges of a ring in a row. A hole skips a whole piece that is above or below it. */
interface Piece extends Box {
  readonly points: readonly Point[];
}

const EDGES_PER_PIECE = 6;

// These loops run for every room, so they allocate nothing.

function isConvexHole(ring: Ring): boolean {
  let turnsBack = 0;
  for (let i = 0, a = ring[ring.length - 2], b = ring[ring.length - 1]; i < ring.length; a = b, b = ring[i++]) {
    const c = ring[i];
    if ((b.x - a.x) * (c.y - b.y) >= (b.y - a.y) * (c.x - b.x)) return false;
    if (b.y > a.y && c.y <= b.y) turnsBack++;
  }
  // A star also turns left at every corner, but goes round more than once.
  return turnsBack === 1;
}

/** Whether some points in a row all lie behind one face of a convex hole. */
function areBehindOneFace(hole: Ring, points: readonly Point[], first: number, end: number): boolean {
  for (let i = 0, a = hole[hole.length - 1]; i < hole.length; a = hole[i++]) {
    const { x, y } = a;
    const dx = hole[i].x - x;
    const dy = hole[i].y - y;
    let k = first;
    while (k < end && dx * (points[k].y - y) > dy * (points[k].x - x)) k++;
    if (k === end) return true;
  }
  return false;
}

function piecesOf({ ring }: BoxedRing): Piece[] {
  const closed = [...ring, ring[0]];
  return Array.from({ length: Math.ceil(ring.length / EDGES_PER_PIECE) }, (_, i) => {
    const points = closed.slice(i * EDGES_PER_PIECE, (i + 1) * EDGES_PER_PIECE + 1);
    const { minX, minY, maxX, maxY } = boxAround(points);
    return { minX, minY, maxX, maxY, points };
  });
}

/** Whether the other rings stay out of a hole, and leave exactly one layer of masonry for it to cancel. */
function isUndisturbed({ ring: hole, box: { minX, minY, maxX, maxY } }: BoxedRing, others: readonly Piece[]): boolean {
  const { x, y } = hole[0];
  let layers = 0;
  for (let k = 0; k < others.length; k++) {
    const piece = others[k];
    if (piece.maxY < minY || piece.minY > maxY || piece.maxX < minX) continue;
    const { points } = piece;
    if (piece.minX > maxX) {
      layers += (points[points.length - 1].y > y ? 1 : 0) - (points[0].y > y ? 1 : 0);
      continue;
    }
    for (let i = 1, a = points[0]; i < points.length; a = points[i++]) {
      const b = points[i];
      if ((a.y < minY && b.y < minY) || (a.y > maxY && b.y > maxY) || (a.x < minX && b.x < minX)) continue;
      if ((a.x <= maxX || b.x <= maxX) && !areBehindOneFace(hole, points, i - 1, i + 1)) return false;
      if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) layers += b.y > a.y ? 1 : -1;
    }
  }
  return layers === 1;
}

/** The convex holes that touch another, found in one sweep from left to right. */
function touchingHoles<T extends BoxedRing>(holes: readonly T[]): Set<T> {
  const sorted = [...holes].sort((a, b) => a.box.minX - b.box.minX);
  const touching = new Set<T>();
  sorted.forEach(({ ring, box: { minY, maxX, maxY } }, i) => {
    for (let k = i + 1; k < sorted.length; k++) {
      const { box } = sorted[k];
      if (box.minX > maxX) break;
      if (box.minY > maxY || box.maxY < minY) continue;
      const other = sorted[k].ring;
      const isApart = areBehindOneFace(ring, other, 0, other.length) || areBehindOneFace(other, ring, 0, ring.length);
      if (!isApart) touching.add(sorted[i]).add(sorted[k]);
    }
  });
  return touching;
}

/** The holes that a union would give back unchanged. Most rooms are such, and the union's sweep is the costly step. */
export function clearHoles<T extends BoxedRing>(rings: readonly T[]): Set<T> {
  const convex: T[] = [];
  const others: T[] = [];
  for (const each of rings) (isConvexHole(each.ring) ? convex : others).push(each);
  if (convex.length === 0) return new Set();
  const pieces = others.flatMap(piecesOf);
  const touching = touchingHoles(convex);
  return new Set(convex.filter((hole) => !touching.has(hole) && isUndisturbed(hole, pieces)));
}
