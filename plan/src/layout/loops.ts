import { type Box, boxAround, type Ring, type WallFrame } from '../geometry';
import type { Point } from '../model';
import { cornersOf, type Spoke } from './corners';
import { framesThrough, indexFrames } from './frameSearch';
import { endCap, jointBetween } from './joints';

/** What a walk along the walls' faces goes round, if it turns left at every corner. */
export interface Loop {
  readonly ring: Ring;
  readonly box: Box;
  /** The wall's end by which it comes to each corner. */
  readonly spokes: readonly Spoke[];
  /** Some ends on it only nearly meet, so which of them form a corner depends on all that are there. */
  readonly hasGaps: boolean;
}

/** Rises with the heading, as an angle would, but needs no trigonometry. */
const bearing = ({ away: { x, y } }: Spoke): number => (y >= 0 ? 1 - x : 3 + x);
const clockwise = (a: Spoke, b: Spoke): number => bearing(a) - bearing(b);

/** For each wall, a bit for its start and one for its end. */
type EndsByWall = ReadonlyMap<WallFrame, number>;
const BOTH_ENDS = 3;
const bitOf = ({ index }: Spoke): number => 1 << (index & 1);

/** The ends to walk from after an edit. A wall with neither is listed if it is needed to find a corner. */
export function endsToWalk(kept: readonly Loop[], lost: readonly Loop[], added: readonly WallFrame[]): EndsByWall {
  const ends = new Map(added.map((frame) => [frame, BOTH_ENDS]));
  for (const { spokes } of kept.filter(({ hasGaps }) => hasGaps)) for (const { frame } of spokes) ends.set(frame, 0);
  for (const { spokes } of lost) {
    for (const spoke of spokes) ends.set(spoke.frame, (ends.get(spoke.frame) ?? 0) | bitOf(spoke));
  }
  return ends;
}

/**
 * All the loops, or those that pass some ends. Together they enclose the same area as a box for each wall plus a fill
 * for each corner would, with half the points and no crossings where walls share an end.
 */
export function loopsOf(frames: readonly WallFrame[], ends?: EndsByWall): Loop[] {
  const oneSided = indexFrames(frames.filter(({ leftMm, rightMm }) => leftMm === 0 || rightMm === 0));
  const hostOf = ({ at, frame }: Spoke): WallFrame | undefined =>
    framesThrough(oneSided, at).find((host) => host !== frame);
  const walked = ends ? frames.filter((frame) => ends.has(frame)) : frames;
  const unvisited = new Array<Spoke | undefined>(2 * walked.length);
  const following = new Array<Spoke>(2 * walked.length);
  for (const corner of cornersOf(walked)) {
    if (corner.length > 2) corner.sort(clockwise);
    for (let i = 0, spoke = corner[corner.length - 1]; i < corner.length; spoke = corner[i++]) {
      unvisited[spoke.index] = spoke;
      following[spoke.index] = corner[i];
    }
  }

  const loops: Loop[] = [];
  for (let start = 0; start < unvisited.length; start++) {
    let spoke = unvisited[start];
    if (!spoke || (ends && !((ends.get(spoke.frame) ?? 0) & bitOf(spoke)))) continue;
    const ring: Point[] = [];
    const spokes: Spoke[] = [];
    let hasGaps = false;
    while (spoke) {
      const next: Spoke = following[spoke.index];
      ring.push(...(next === spoke ? endCap(spoke, hostOf(spoke)) : jointBetween(spoke, next)));
      spokes.push(spoke);
      hasGaps ||= spoke.at.x !== next.at.x || spoke.at.y !== next.at.y;
      unvisited[spoke.index] = undefined;
      // The next wall's other end.
      spoke = unvisited[next.index ^ 1];
    }
    loops.push({ ring, box: boxAround(ring), spokes, hasGaps });
  }
  return loops;
}
