import {
  advance,
  boxAround,
  cross,
  directionTo,
  distance,
  dot,
  frameOf,
  minus,
  mmLeftOf,
  type Segment,
  type Stretch,
  times,
  type WallFrame,
} from '../geometry';
import { ALONGSIDE_SINE, facesOfWall, framesNear, JOIN_MM, type Layout, layoutOf, otherSide, spaceAt } from '../layout';
import { type Floor, type Point, type Wall, WALL_LENGTH_MM } from '../model';
import { SAME_FACE_MM } from './oneWall';
import { carriedToLine, EXACT_ENOUGH_MM } from './typedWalls';
import type { Leg } from './runs/types';
import { cornerBlockMm, lengthened } from './wallEnds';
import { newWall } from './walls';

/** The walls in whose body a line runs, each with its stretch in millimetres from the line's start, in order. */
function builtAlong(layout: Layout, line: Segment): (Stretch & { frame: WallFrame })[] {
  const along = directionTo(line.from, line.to);
  const lengthMm = dot(minus(line.to, line.from), along);
  return framesNear(layout)(boxAround([line.from, line.to], SAME_FACE_MM))
    .filter((frame) => Math.abs(cross(frame.along, along)) <= ALONGSIDE_SINE)
    .map((frame) => {
      const endsMm = [frame.from, frame.to].map((end) => dot(minus(end, line.from), along));
      return { frame, fromMm: Math.max(0, Math.min(...endsMm)), toMm: Math.min(lengthMm, Math.max(...endsMm)) };
    })
    .filter(({ frame, fromMm, toMm }) => {
      const leftMm = mmLeftOf(frame, advance(line.from, along, (fromMm + toMm) / 2));
      return leftMm <= frame.leftMm + JOIN_MM && leftMm >= -frame.rightMm - JOIN_MM;
    })
    .filter(({ fromMm, toMm }) => toMm - fromMm > JOIN_MM)
    .sort((a, b) => a.fromMm - b.fromMm);
}

/** Where a line runs only a little past a wall's end, that wall is carried on, and no short wall is added. */
export function withEndsCarriedOn(floor: Floor, line: Segment): Floor {
  const layout = layoutOf(floor);
  const along = directionTo(line.from, line.to);
  const built = builtAlong(layout, line);
  let carried = layout.floor;
  let reached: { toMm: number; frame?: WallFrame } = { toMm: 0 };
  for (const next of [...built, { fromMm: distance(line.from, line.to), toMm: Infinity, frame: undefined }]) {
    const gapMm = next.fromMm - reached.toMm;
    const frame = reached.frame ?? next.frame;
    if (frame && gapMm > JOIN_MM) {
      const end = dot(frame.along, along) > 0 === (frame === reached.frame) ? 'end' : 'start';
      const blockMm = cornerBlockMm(layout, frame, end);
      const isShort = gapMm < blockMm + WALL_LENGTH_MM.min + EXACT_ENOUGH_MM;
      const byMm = reached.frame && next.frame ? gapMm : Math.max(gapMm, blockMm);
      if (isShort) carried = lengthened(carried, frame.wall.id, end, byMm);
    }
    if (next.toMm > reached.toMm) reached = next;
  }
  return carried;
}

/** A wall for each stretch of a line that none stands along yet. */
export function wallsLacking(layout: Layout, line: Segment): Wall[] {
  const along = directionTo(line.from, line.to);
  const lengthMm = dot(minus(line.to, line.from), along);
  const walls: Wall[] = [];
  let reachedMm = 0;
  for (const { fromMm, toMm } of [...builtAlong(layout, line), { fromMm: lengthMm, toMm: lengthMm }]) {
    if (fromMm - reachedMm > JOIN_MM) {
      const start = carriedToLine(layout, advance(line.from, along, reachedMm), times(along, -1), SAME_FACE_MM);
      walls.push(newWall(start, carriedToLine(layout, advance(line.from, along, fromMm), along, SAME_FACE_MM)));
    }
    reachedMm = Math.max(reachedMm, toMm);
  }
  return walls;
}

/**
 * A wall that a leg runs along is shared, and not built twice. Answers with the walls that are still lacking,
 * which carry that wall on, or with undefined if the leg runs along none.
 */
export function wallsBeyondShared(layout: Layout, leg: Leg): Wall[] | undefined {
  const along = builtAlong(layout, leg);
  if (along.length === 0) return undefined;
  const lacking = wallsLacking(layout, leg);
  const shared = along.filter(({ frame }) => frame.wall.body).at(-1)?.frame;
  const body = shared?.wall.body;
  if (!shared || !body || Math.abs(mmLeftOf(shared, leg.from)) > JOIN_MM) return lacking;
  const isReversed = dot(shared.along, minus(leg.to, leg.from)) < 0;
  const { thicknessMm } = shared.wall;
  return lacking.map((wall) => ({
    ...wall,
    thicknessMm,
    body: isReversed && body !== 'centre' ? otherSide(body) : body,
  }));
}

/** A run that starts along an outside wall and goes on past its end is round a new room, so it is on the outer face. */
function onOuterFace(layout: Layout, leg: Leg): Leg {
  const shared = builtAlong(layout, leg).at(-1)?.frame;
  const body = shared?.wall.body;
  if (!shared || !body || body === 'centre' || Math.abs(mmLeftOf(shared, leg.from)) > JOIN_MM) return leg;
  const boundsRoom = facesOfWall(layout, shared.wall.id).some(({ space }) => space);
  if (!boundsRoom || wallsLacking(layout, leg).length === 0 || spaceAt(layout, leg.to)) return leg;
  const outward = (point: Point): Point => advance(point, shared.left, shared.leftMm - shared.rightMm);
  const { from, to } = frameOf(leg.wall);
  return { from: outward(leg.from), to: outward(leg.to), wall: newWall(outward(from), outward(to)) };
}

/**
 * A tape that has come along a room's wall stops at the near face of what stands out from it, and goes on round that
 * face. So the thickness of a partition or a nib lies beyond the distance that was typed.
 */
export function onFaceMeasured(layout: Layout, last: Leg | undefined, leg: Leg): Leg {
  if (!last) return onOuterFace(layout, leg);
  if (!last.isShared) return last.wall.body ? { ...leg, wall: { ...leg.wall, body: last.wall.body } } : leg;
  const { along, left } = frameOf(leg.wall);
  const onward = dot(left, directionTo(last.from, last.to));
  const entersRoom = Math.abs(onward) > ALONGSIDE_SINE && spaceAt(layout, advance(leg.from, along, JOIN_MM));
  return entersRoom ? { ...leg, wall: { ...leg.wall, body: onward > 0 ? 'left' : 'right' } } : leg;
}
