// Which end of a length moves when the user has not chosen.
import { boxAround, distance, distanceToRing, bodyOutline, type WallFrame } from '../geometry';
import { type Face, type FaceEnd, facesOfWall, framesNear, JOIN_MM, type Layout } from '../layout';
import type { Point } from '../model';
import { contactsOf, endsAt, isAcross, joins, runThrough } from './contacts';

/** A wall that was put into a finished room: whatever its ends meet is older, and runs on past them. */
function isPartition(layout: Layout, frame: WallFrame): boolean {
  const met = [frame.from, frame.to].flatMap((end) =>
    contactsOf(layout, frame)
      .filter((other) => joins(end, frame, other))
      .map((other) => ({ other, end })),
  );
  const isMidWall = ({ other, end }: (typeof met)[number]): boolean =>
    Math.min(distance(end, other.from), distance(end, other.to)) > frame.wall.thicknessMm + JOIN_MM;
  const ageOf = ({ wall }: WallFrame): number => layout.floor.walls.findIndex(({ id }) => id === wall.id);
  return met.length > 0 && met.every(isMidWall) && met.every(({ other }) => ageOf(other) < ageOf(frame));
}

/** Lowest for a loose end, then for a partition. For any other wall, it is how many other rooms would change. */
function costOfMoving(layout: Layout, face: Face, end: Point): number {
  const here = framesNear(layout)(boxAround([end])).filter(
    (frame) => distanceToRing(end, bodyOutline(frame)) <= JOIN_MM,
  );
  if (here.length === 1 && endsAt(here[0], end)) return -2;
  const own = layout.frames.get(face.walls[0].wallId);
  const across = here.filter((frame) => own && isAcross(frame, own));
  if (across.length === 0) return 0;
  if (across.some((frame) => isPartition(layout, frame))) return -1;
  const rooms = [...runThrough(layout, across.slice(0, 1))].flatMap(({ wall }) =>
    facesOfWall(layout, wall.id).map(({ space }) => space),
  );
  return new Set(rooms.filter((space) => space && space !== face.space)).size;
}

/** The end that disturbs the fewest other rooms. Failing that, the right or bottom one. */
export function likelyEnd(layout: Layout, face: Face): FaceEnd {
  const { from, to } = face;
  const runsForward = Math.abs(to.x - from.x) >= Math.abs(to.y - from.y) ? to.x > from.x : to.y > from.y;
  const [first, last]: FaceEnd[] = runsForward ? ['from', 'to'] : ['to', 'from'];
  return costOfMoving(layout, face, face[first]) < costOfMoving(layout, face, face[last]) ? first : last;
}
