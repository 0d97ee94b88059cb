import { boxAround, cross, distance, mmAlong, mmLeftOf, type WallFrame } from '../geometry';
import { framesNear, JOIN_MM, type Layout, memoize } from '../layout';
import type { Point } from '../model';

/** Walls within 10° of each other make one side. Sliding a corner along so slight a bend would throw it far away. */
const ONE_SIDE_SINE = 0.17;

export const crossing = (a: WallFrame, b: WallFrame): number => Math.abs(cross(a.along, b.along));
export const isAcross = (a: WallFrame, b: WallFrame): boolean => crossing(a, b) > ONE_SIDE_SINE;

export const endsAt = (frame: WallFrame, point: Point): boolean =>
  distance(frame.from, point) <= JOIN_MM || distance(frame.to, point) <= JOIN_MM;

/** Whether a wall's end at this point joins the other wall, on its line or anywhere in its body. */
export function joins(end: Point, owner: WallFrame, other: WallFrame): boolean {
  const alongMm = mmAlong(other, end);
  const leftMm = mmLeftOf(other, end);
  // At a butt joint the end's line passes the other wall's end by up to its own thickness.
  const overrunMm = JOIN_MM + (isAcross(owner, other) ? Math.max(owner.leftMm, owner.rightMm) : 0);
  return (
    alongMm >= -overrunMm &&
    alongMm <= other.lengthMm + overrunMm &&
    leftMm <= other.leftMm + JOIN_MM &&
    leftMm >= -other.rightMm - JOIN_MM
  );
}

const contactsIn = memoize((layout: Layout) =>
  memoize((frame: WallFrame): readonly WallFrame[] =>
    framesNear(layout)(boxAround([frame.from, frame.to], frame.wall.thicknessMm)).filter(
      (other) =>
        other !== frame &&
        (joins(frame.from, frame, other) ||
          joins(frame.to, frame, other) ||
          joins(other.from, other, frame) ||
          joins(other.to, other, frame)),
    ),
  ),
);

/** The walls that end on this one, or that it ends on. Walls that only cross are not joined. */
export const contactsOf = (layout: Layout, frame: WallFrame): readonly WallFrame[] => contactsIn(layout)(frame);
