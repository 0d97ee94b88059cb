import { frameOf, pointOnWall, rounded } from '../geometry';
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
