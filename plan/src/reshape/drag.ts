import { boxAround, distance, frameOf, meetingPoint, minus, mmLeftOf, pointOnWall, type WallFrame } from '../geometry';
import { framesNear, JOIN_MM, type Layout, layoutOf, memoize } from '../layout';
import { type Floor, isRefusal, type Outcome, type Point, refuse, type Units } from '../model';
import { shiftedWalls, withCarriedWalls, withWalls } from './apply';
import { allBy, carry, type Shift, type Shifts, STILL } from './carry';
import { contactsOf, endsAt, isAcross, joins } from './contacts';
import { NO_SUCH_WALL } from './resize';
import { runThrough, sideThrough } from './side';

/** Worked out once for a drag: how the ends go for each millimetre that the wall moves to its left. */
const slidingIn = memoize((layout: Layout) =>
  memoize((frame: WallFrame): Shifts => {
    const side = sideThrough(layout, [frame], (_, isShallow) => isShallow);
    // A small room is not a feature of one of its own walls.
    const isAnchored = [...side].some((part) => contactsOf(layout, part).some((other) => !side.has(other)));
    return carry(layout, allBy(isAnchored ? side : runThrough(layout, [frame]), frame.left));
  }),
);

/** Whether an end that lay on another wall has slid off it, and onto no other. */
function comesAdrift(layout: Layout, before: WallFrame, moved: ReadonlyMap<WallFrame, WallFrame>): boolean {
  const after = moved.get(before) ?? before;
  const contacts = contactsOf(layout, before);
  const holds = (point: Point, other: WallFrame): boolean =>
    other !== before && joins(point, after, moved.get(other) ?? other);
  return (['from', 'to'] as const).some(
    (end) =>
      !contacts.some((other) => holds(after[end], other)) &&
      contacts.some((other) => joins(before[end], before, other)) &&
      !framesNear(layout)(boxAround([after[end]])).some((other) => holds(after[end], other)),
  );
}

/** Moves a wall sideways with the rest of its side. The walls that it meets stretch to follow. */
export function moveWall(floor: Floor, wallId: string, leftMm: number, units: Units = 'metric'): Outcome<Floor> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  const shifts = slidingIn(layout)(frame);
  const changed = shiftedWalls(shifts, leftMm);
  const result = withCarriedWalls(layout, changed, units);
  if (isRefusal(result)) return result;
  const moved = new Map([...changed].map(([before, wall]) => [before, frameOf(wall)]));
  const breaksJoin = [...moved.keys()].some((before) => comesAdrift(layout, before, moved));
  return breaksJoin ? refuse('That would pull a wall away from the one it joins.') : result;
}

/** Moves every wall end at a corner. A wall that ends on one of those walls keeps its line and follows it. */
export function moveCorner(floor: Floor, corner: Point, to: Point, units: Units = 'metric'): Outcome<Floor> {
  const layout = layoutOf(floor);
  const toCorner = (end: Point): Point => (distance(end, corner) <= JOIN_MM ? minus(to, end) : STILL);
  const spokes = framesNear(layout)(boxAround([corner])).filter((frame) => endsAt(frame, corner));
  const shifts = new Map(
    spokes.map((frame): [WallFrame, Shift] => [frame, { start: toCorner(frame.from), end: toCorner(frame.to) }]),
  );

  for (const [host, wall] of shiftedWalls(shifts)) {
    const turned = frameOf(wall);
    for (const other of contactsOf(layout, host)) {
      if (!isAcross(other, host) || !isAcross(other, turned)) continue;
      const following = (end: Point, soFar: Point): Point => {
        if (soFar !== STILL || endsAt(host, end) || !joins(end, other, host)) return soFar;
        return minus(
          meetingPoint(end, other.along, pointOnWall(turned, 0, mmLeftOf(host, end)), turned.along) ?? end,
          end,
        );
      };
      const { start, end } = shifts.get(other) ?? { start: STILL, end: STILL };
      shifts.set(other, { start: following(other.from, start), end: following(other.to, end) });
    }
  }
  return withWalls(layout, shiftedWalls(shifts), units);
}
