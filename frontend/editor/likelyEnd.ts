import { boxAround, distance, minus, type WallFrame } from '@planner/plan/geometry';
import { type Face, type FaceEnd, facesOf, framesNear, JOIN_MM, type Layout, looseEnds } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { runThrough } from '@planner/plan/reshape';
import { distanceToBody } from '@planner/plan/snapping';
import { inReadingOrder } from './forms/form';

const wallsAt = (layout: Layout, point: Point): WallFrame[] =>
  framesNear(layout)(boxAround([point])).filter((frame) => distanceToBody(frame, point) <= JOIN_MM);

/** A wall that was put into a finished room: whatever its ends meet is older, and runs on past them. */
function isPartition(layout: Layout, frame: WallFrame): boolean {
  const ageOf = ({ wall }: WallFrame): number => layout.floor.walls.findIndex(({ id }) => id === wall.id);
  const met = [frame.from, frame.to].flatMap((end) =>
    wallsAt(layout, end)
      .filter((other) => other !== frame)
      .map((other) => ({
        isOlder: ageOf(other) < ageOf(frame),
        isMidWall: Math.min(distance(end, other.from), distance(end, other.to)) > frame.wall.thicknessMm + JOIN_MM,
      })),
  );
  return met.length > 0 && met.every(({ isOlder, isMidWall }) => isOlder && isMidWall);
}

/** Lowest for a loose end, then for a partition. For any other wall, it is how many other rooms would change. */
function costOfMoving(layout: Layout, face: Face, end: Point): number {
  if (looseEnds(layout).some((at) => distance(at, end) <= JOIN_MM)) return -2;
  const across = wallsAt(layout, end).filter(({ wall }) => face.walls.every(({ wallId }) => wallId !== wall.id));
  if (across.length === 0) return 0;
  if (across.some((frame) => isPartition(layout, frame))) return -1;
  const carried = new Set([...runThrough(layout, across.slice(0, 1))].map(({ wall }) => wall.id));
  const disturbed = facesOf(layout).filter(
    ({ space, walls }) => space && space !== face.space && walls.some(({ wallId }) => carried.has(wallId)),
  );
  return new Set(disturbed.map(({ space }) => space)).size;
}

/** The end that spoils the fewest other measurements when a length is corrected. Failing that, right or bottom. */
export function likelyEndToMove(layout: Layout, face: Face): FaceEnd {
  const [[first], [last]] = inReadingOrder<FaceEnd>('from', 'to', minus(face.to, face.from));
  return costOfMoving(layout, face, face[first]) < costOfMoving(layout, face, face[last]) ? first : last;
}
