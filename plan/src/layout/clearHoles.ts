import { type Box, boxAround, boxesTouch, indexByBox, type Ring } from '../geometry';
import type { Point } from '../model';

// These loops run for every room at every edit, so they allocate nothing.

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

/** Whether both points lie behind one face of a convex hole. */
function areBehindOneFace(hole: Ring, p: Point, q: Point): boolean {
  for (let i = 0, a = hole[hole.length - 1]; i < hole.length; a = hole[i++]) {
    const dx = hole[i].x - a.x;
    const dy = hole[i].y - a.y;
    if (dx * (p.y - a.y) > dy * (p.x - a.x) && dx * (q.y - a.y) > dy * (q.x - a.x)) return true;
  }
  return false;
}

/** Whether the other rings stay out of a hole, and leave exactly one layer of masonry for it to cancel. */
function isUndisturbed(hole: Ring, { minY, maxY }: Box, others: readonly { ring: Ring }[]): boolean {
  const { x, y } = hole[0];
  let layers = 0;
  for (let k = 0; k < others.length; k++) {
    const { ring } = others[k];
    if (ring === hole) continue;
    for (let i = 0, a = ring[ring.length - 1]; i < ring.length; a = ring[i++]) {
      const b = ring[i];
      if ((a.y < minY && b.y < minY) || (a.y > maxY && b.y > maxY)) continue;
      if (!areBehindOneFace(hole, a, b)) return false;
      if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) layers += b.y > a.y ? 1 : -1;
    }
  }
  return layers === 1;
}

const found = new WeakSet<Ring>();

/** Whether `clearHoles` has found this very ring to be one. */
export const isClearHole = (ring: Ring): boolean => found.has(ring);

/** The holes that a union would give back unchanged. Most rooms are such, and the union's sweep is the costly step. */
export function clearHoles(rings: readonly Ring[]): Set<Ring> {
  const unknown = rings.filter((ring) => !found.has(ring) && isConvexHole(ring));
  // After an edit, those are the few rooms round it.
  const reach = boxAround(unknown.flat());
  const boxed = rings.map((ring) => ({ ring, box: boxAround(ring) })).filter(({ box }) => boxesTouch(box, reach));
  const near = indexByBox(boxed, ({ box }) => box);
  for (const ring of unknown) {
    const box = boxAround(ring);
    if (isUndisturbed(ring, box, near(box))) found.add(ring);
  }
  return new Set(rings.filter(isClearHole));
}
