import { advance, boxAround, type BoxSearch, dot, frameOf, plus, rounded, type WallFrame } from '../geometry';
import { framesNear, indexFrames, type Layout, layoutOf, type Space, spaceAfter } from '../layout';
import { type Floor, isRefusal, type Opening, type Outcome, type Point, refuse, type Units, type Wall } from '../model';
import { type Shifts, STILL } from './carry';
import { fitRefusal, junctionRefusal, wallRefusal } from './rules';

/** Gives an opening's offset in its changed wall. */
export type Placing = (opening: Opening, before: WallFrame, after: WallFrame) => number;

const isSame = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;

/** An opening keeps its distance from the end that did not move, or from the start if both did. */
export const fromStillEnd: Placing = ({ offsetMm }, before, after) =>
  isSame(before.to, after.to) ? Math.round(offsetMm + after.lengthMm - before.lengthMm) : offsetMm;

export function shiftedWalls(shifts: Shifts, scale = 1, nudge = STILL): Map<WallFrame, Wall> {
  const shifted = (end: Point, by: Point): Point =>
    isSame(by, STILL) ? end : rounded(advance(plus(end, nudge), by, scale));
  const walls = new Map<WallFrame, Wall>();
  for (const [frame, { start, end }] of shifts) {
    const from = shifted(frame.from, start);
    const to = shifted(frame.to, end);
    if (isSame(from, frame.from) && isSame(to, frame.to)) continue;
    walls.set(frame, { ...frame.wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y });
  }
  return walls;
}

/** Puts changed walls in the floor, or refuses the whole change. It derives nothing, so a drag can call it each frame. */
export function withWalls(
  layout: Layout,
  changed: ReadonlyMap<WallFrame, Wall>,
  units: Units,
  place = fromStillEnd,
): Outcome<Floor> {
  const { floor, frames } = layout;
  if (changed.size === 0) return floor;
  const fresh = new Map<string, WallFrame>();
  for (const [{ wall: old }, wall] of changed) {
    const refusal = wallRefusal(wall, units);
    if (refusal) return refusal;
    fresh.set(old.id, frameOf(wall));
  }

  const searchBefore = framesNear(layout);
  const searchFresh = indexFrames([...fresh.values()]);
  const searchAfter: BoxSearch<WallFrame> = (box) => [
    ...searchBefore(box).filter((frame) => !changed.has(frame)),
    ...searchFresh(box),
  ];
  const reached = new Set<string>();
  for (const { from, to, wall } of fresh.values()) {
    const box = boxAround([from, to], wall.thicknessMm);
    for (const frame of searchBefore(box)) reached.add(frame.wall.id);
    reached.add(wall.id);
  }

  const openings = [...floor.openings];
  for (let i = 0; i < openings.length; i++) {
    const old = openings[i];
    const before = reached.has(old.wallId) && frames.get(old.wallId);
    if (!before) continue;
    const after = fresh.get(old.wallId);
    const offsetMm = after ? place(old, before, after) : old.offsetMm;
    const opening = offsetMm === old.offsetMm ? old : { ...old, offsetMm };
    const crossed = junctionRefusal(after ?? before, opening, after ? searchAfter : searchFresh);
    // A stored plan may hold such a fault already. Only a new one stops the edit.
    const refusal =
      (after && fitRefusal(after, opening, units)) ??
      (crossed && !junctionRefusal(before, old, searchBefore) ? crossed : undefined);
    if (refusal) return refusal;
    openings[i] = opening;
  }
  return {
    ...floor,
    walls: floor.walls.map((wall) => fresh.get(wall.id)?.wall ?? wall),
    openings: openings.every((opening, i) => opening === floor.openings[i]) ? floor.openings : openings,
  };
}

/** As `withWalls`, for walls that keep their lines: one that now points the other way has been pushed through itself. */
export function withCarriedWalls(
  layout: Layout,
  changed: ReadonlyMap<WallFrame, Wall>,
  units: Units,
  place?: Placing,
): Outcome<Floor> {
  for (const [{ along }, { x1, y1, x2, y2 }] of changed) {
    if (dot(along, { x: x2 - x1, y: y2 - y1 }) < 0) return refuse('That would push a wall past its neighbour.');
  }
  return withWalls(layout, changed, units, place);
}

/** Refuses a change after which a room is open or gone. */
export function keepingRooms(before: Floor, after: Outcome<Floor>): Outcome<Floor> {
  const losesRoom = !isRefusal(after) && layoutOf(after).spaces.length < layoutOf(before).spaces.length;
  return losesRoom ? refuse('That would open a room, or leave it too narrow to stand in.') : after;
}

/** The rooms afterwards whose area changed by more than rounding the ends of slanted walls can do. */
export function roomsResized(before: Layout, after: Layout): Space[] {
  return before.spaces.flatMap((was) => {
    const space = spaceAfter(before, after, was);
    return space && Math.abs(was.areaMm2 - space.areaMm2) > 2 * Math.sqrt(space.areaMm2) ? space : [];
  });
}
