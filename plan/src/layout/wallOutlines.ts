import type { Ring, WallFrame } from '../geometry';
import { clearHoles } from './clearHoles';
import { type Loop, loopsOf } from './loops';
import { unite } from './polygons';

/** Clipper resolves T-junctions, crossings and overlaps. The holes that it would not change are spared it. */
export function unitedLoops(loops: readonly Loop[]): { holes: Loop[]; otherLoops: Loop[]; united: Ring[] } {
  const clear = clearHoles(loops);
  const otherLoops = loops.filter((loop) => !clear.has(loop));
  return { holes: [...clear], otherLoops, united: unite(otherLoops.map(({ ring }) => ring)) };
}

/** The union of the walls' bodies with their corners mitred. */
export function wallOutlinesOf(frames: readonly WallFrame[]): Ring[] {
  const { united, holes } = unitedLoops(loopsOf(frames));
  return [...united, ...holes.map(({ ring }) => ring)];
}
