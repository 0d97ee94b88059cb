// Which end of a length moves when the user has not chosen.
import { bodyOutline, boxAround, directionTo, distanceToRing, dot, minus, type WallFrame } from '../geometry';
import { type Face, type FaceEnd, facesOfWall, framesNear, JOIN_MM, type Layout } from '../layout';
import { type Point, WALL_THICKNESS_MM } from '../model';
import { contactsOf, endsAt, isAcross, joins, runThrough } from './contacts';
import { cornerNear } from './corners';
import { measurementOn } from './stored';

/** A wall that was put into a finished room: it ends on older walls, and at most another partition carries it on. */
function isPartition(layout: Layout, frame: WallFrame): boolean {
  const ageOf = ({ wall }: WallFrame): number => layout.floor.walls.findIndex(({ id }) => id === wall.id);
  const age = ageOf(frame);
  const isInside = ({ wall }: WallFrame): boolean => facesOfWall(layout, wall.id).every(({ space }) => space);
  const ends = [frame.from, frame.to]
    .map((end) => contactsOf(layout, frame).filter((other) => joins(end, frame, other)))
    .filter((met) => met.length > 0);
  const endsOnOlder = (met: readonly WallFrame[]): boolean => {
    const later = met.filter((other) => ageOf(other) > age);
    return later.length < met.length && later.every((other) => isInside(other) && !isAcross(frame, other));
  };
  return ends.length > 0 && isInside(frame) && ends.every(endsOnOlder);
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

/** How many measured rooms stand in a row beyond one end of a face. Moving that end would push them all along. */
function roomsPushed(layout: Layout, face: Face, end: FaceEnd): number {
  const way = directionTo(face[end === 'to' ? 'from' : 'to'], face[end]);
  let count = 0;
  for (let at = face[end]; ; count++) {
    const start = cornerNear(layout, at, WALL_THICKNESS_MM.max, way);
    if (!start?.face.space || !measurementOn(layout, start.face)) return count;
    const far = start.face[start.end === 'to' ? 'from' : 'to'];
    if (dot(minus(far, at), way) <= JOIN_MM) return count;
    at = far;
  }
}

/** The end that resizes the fewest other rooms, and then the one that moves the fewest. Failing that, the right or bottom one. */
export function likelyEnd(layout: Layout, face: Face): FaceEnd {
  const { from, to } = face;
  const runsForward = Math.abs(to.x - from.x) >= Math.abs(to.y - from.y) ? to.x > from.x : to.y > from.y;
  const [first, last]: FaceEnd[] = runsForward ? ['from', 'to'] : ['to', 'from'];
  const saving =
    costOfMoving(layout, face, face[last]) - costOfMoving(layout, face, face[first]) ||
    roomsPushed(layout, face, last) - roomsPushed(layout, face, first);
  return saving > 0 ? first : last;
}
