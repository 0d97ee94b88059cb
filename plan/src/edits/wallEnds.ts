import { distance, dot, endOf, frameOf, pointOnWall, rounded, type WallFrame } from '../geometry';
import { framesNear, framesThrough, JOIN_MM, type Layout } from '../layout';
import type { Floor, WallEnd } from '../model';

/** Moves one end of a wall along its line. Its openings stay where they are. */
export function lengthened(floor: Floor, wallId: string, end: WallEnd, byMm: number): Floor {
  const wall = floor.walls.find(({ id }) => id === wallId);
  if (!wall || Math.round(byMm) === 0) return floor;
  const frame = frameOf(wall);
  const { x, y } = rounded(pointOnWall(frame, end === 'start' ? -byMm : frame.lengthMm + byMm));
  const longer = end === 'start' ? { ...wall, x1: x, y1: y } : { ...wall, x2: x, y2: y };
  return {
    ...floor,
    walls: floor.walls.map((other) => (other === wall ? longer : other)),
    openings: floor.openings.map((opening) =>
      opening.wallId === wallId && end === 'start'
        ? { ...opening, offsetMm: Math.round(opening.offsetMm + byMm) }
        : opening,
    ),
  };
}

/** The one other wall that ends where this one does, if they are alone there. */
export function cornerMate(
  layout: Layout,
  frame: WallFrame,
  end: WallEnd,
): { mate: WallFrame; end: WallEnd } | undefined {
  const at = endOf(frame.wall, end);
  const [mate, ...more] = framesThrough(framesNear(layout), at).filter((other) => other !== frame);
  const mateEnd = mate && (['start', 'end'] as const).find((each) => distance(endOf(mate.wall, each), at) <= JOIN_MM);
  return mateEnd && more.length === 0 ? { mate, end: mateEnd } : undefined;
}

/** How far the masonry of a corner reaches past a wall's end. */
export function cornerBlockMm(layout: Layout, frame: WallFrame, end: WallEnd): number {
  const mate = cornerMate(layout, frame, end)?.mate;
  const sine = mate?.wall.body ? dot(frame.along, mate.left) * (end === 'end' ? 1 : -1) : 0;
  return mate && Math.abs(sine) >= 0.5 ? (sine > 0 ? mate.leftMm : mate.rightMm) / Math.abs(sine) : 0;
}
