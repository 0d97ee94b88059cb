import type { Ring, WallFrame } from '../geometry';
import type { Point } from '../model';
import { clearHoles } from './clearHoles';
import { cornersOf, type Spoke } from './corners';
import { framesThrough, indexFrames } from './frameSearch';
import { endCap, jointBetween } from './joints';
import { unite } from './polygons';
import { type Derived, withUntouchedHoles } from './untouchedHoles';

/** Rises with the heading, as an angle would, but needs no trigonometry. */
const bearing = ({ away: { x, y } }: Spoke): number => (y >= 0 ? 1 - x : 3 + x);

/**
 * The union of the walls' bodies with their corners mitred.
 *
 * The outlines come from walking along the faces and turning left at every corner. They enclose the same area as a
 * box for each wall plus a fill for each corner would, with half the points and no crossings where walls share an end.
 * Clipper then resolves the rest: T-junctions, crossings and overlaps.
 */
export function wallOutlinesOf(frames: readonly WallFrame[], earlier?: Derived): Ring[] {
  const oneSided = indexFrames(frames.filter(({ leftMm, rightMm }) => leftMm === 0 || rightMm === 0));
  const joints = new Array<Point[] | undefined>(2 * frames.length);
  const onward = new Array<number>(2 * frames.length);
  for (const corner of cornersOf(frames)) {
    corner.sort((a, b) => bearing(a) - bearing(b));
    corner.forEach((spoke, i) => {
      const next = corner[(i + 1) % corner.length];
      joints[spoke.index] =
        next === spoke
          ? endCap(
              spoke,
              framesThrough(oneSided, spoke.at).find((host) => host !== spoke.frame),
            )
          : jointBetween(spoke, next);
      // The next wall's other end.
      onward[spoke.index] = next.index ^ 1;
    });
  }

  const walked: Ring[] = [];
  for (let start = 0; start < joints.length; start++) {
    const ring: Point[] = [];
    for (let at = start, joint = joints[at]; joint; at = onward[at], joint = joints[at]) {
      ring.push(...joint);
      joints[at] = undefined;
    }
    if (ring.length > 0) walked.push(ring);
  }
  const rings = withUntouchedHoles(walked, frames, earlier);
  const clear = clearHoles(rings);
  return [...unite(rings.filter((ring) => !clear.has(ring))), ...clear];
}
