import { boxAround, type BoxSearch, indexByBox, type Ring, type WallFrame } from '../geometry';
import { WALL_THICKNESS_MM } from '../model';
import { isClearHole } from './clearHoles';
import { MITRE_THICKNESSES } from './joints';
import { JOIN_MM } from './tolerances';
import type { Layout } from './types';

/** What an earlier derivation leaves for the next one to reuse. */
export type Derived = Pick<Layout, 'frames' | 'solids'>;

/** No part of a wall's outline lies further from its line. */
const REACH_MM = MITRE_THICKNESSES * WALL_THICKNESS_MM.max + JOIN_MM;

/** Undefined if so many have changed that looking for what is untouched would cost more than it saves. */
function changedWalls(earlier: Derived, frames: readonly WallFrame[]): BoxSearch<WallFrame> | undefined {
  const gone = new Map(earlier.frames);
  const added = frames.filter((frame) => {
    const old = gone.get(frame.wall.id);
    const isSame = old?.wall === frame.wall && old.leftMm === frame.leftMm && old.rightMm === frame.rightMm;
    return !(isSame && gone.delete(frame.wall.id));
  });
  if (added.length + gone.size > frames.length / 2) return undefined;
  return indexByBox([...added, ...gone.values()], ({ from, to }) => boxAround([from, to], REACH_MM));
}

const isSameRing = (a: Ring, b: Ring): boolean =>
  a.length === b.length && a.every(({ x, y }, i) => x === b[i].x && y === b[i].y);

/**
 * Swaps each ring for the earlier one just like it, if that was a clear hole and no wall near it has changed. Whatever
 * has been worked out for that hole, such as its room and its faces, then still holds.
 */
export function withUntouchedHoles(rings: Ring[], frames: readonly WallFrame[], earlier?: Derived): Ring[] {
  const changed = earlier && changedWalls(earlier, frames);
  if (!changed) return rings;
  // Two rings may share a key. That only costs one of them its reuse.
  const keyOf = ([{ x, y }]: Ring): number => x * 1e5 + y;
  const holes = new Map<number, Ring>();
  for (const hole of earlier.solids) {
    if (isClearHole(hole) && changed(boxAround(hole)).length === 0) holes.set(keyOf(hole), hole);
  }
  return rings.map((ring) => {
    const old = holes.get(keyOf(ring));
    return old && isSameRing(old, ring) ? old : ring;
  });
}
