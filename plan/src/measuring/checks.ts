// What a solved floor must pass before it is kept.
import { boxAround, boxBetween, type BoxSearch, frameOf, mmLeftOf, type WallFrame } from '../geometry';
import { framesNear, indexFrames, JOIN_MM, type Layout, spaceAfter } from '../layout';
import { firstOf, type Refusal, type Units, type Wall, WALL_THICKNESS_MM } from '../model';
import { contactsOf, openingsIn, runThrough } from './contacts';
import { MOST_OVERRUN_MM } from './openingPlaces';
import type { Rebuilt } from './rebuild';
import { fitRefusal, openingRefusal, openingRefusalAmong, wallRefusal } from './rules';
import type { System } from './System';
import { crossingRefusal, lostRoomRefusal, noRoomFor } from './wording';

export const wallsRefusal = (walls: readonly Wall[], units: Units): Refusal | undefined =>
  firstOf(walls, (wall) => wallRefusal(wall, units));

function roomsRefusal({ problem: { layout }, walls }: System, after: Layout, units: Units): Refusal | undefined {
  // A wall that bounded nothing may well be lengthened until it closes a room.
  const mayClose = [...walls].some(({ wall }) => !wall.body);
  const gained = after.spaces.length - layout.spaces.length;
  if (gained === 0 || (gained > 0 && mayClose)) return undefined;
  return lostRoomRefusal(
    layout,
    layout.spaces.find((space) => !spaceAfter(layout, after, space)),
    units,
  );
}

/** A stored plan may hold a faulty opening already. Only a new fault stops the edit. */
function openingsRefusal(
  { problem: { layout }, walls }: System,
  after: Layout,
  search: BoxSearch<WallFrame>,
  units: Units,
): Refusal | undefined {
  const near = new Set([...walls].flatMap((frame) => openingsIn(layout, frame)));
  // Rebuilding keeps the openings in their order.
  const unfit = layout.floor.openings.find((old, i) => {
    if (!near.has(old)) return false;
    const opening = after.floor.openings[i];
    const frame = after.frames.get(opening.wallId);
    const isFaulty =
      openingRefusalAmong(after, search, opening, units, 2 * MOST_OVERRUN_MM) &&
      !openingRefusal(layout.floor, old, units);
    return !frame || isFaulty || fitRefusal(frame, opening, units);
  });
  return unfit && noRoomFor(layout, unfit, units);
}

/** Whether a wall's line comes out on both sides of another's body. */
function passes({ from, to }: WallFrame, host: WallFrame): boolean {
  const fromMm = mmLeftOf(host, from);
  if (fromMm > host.leftMm + JOIN_MM) return mmLeftOf(host, to) < -host.rightMm - JOIN_MM;
  return fromMm < -host.rightMm - JOIN_MM && mmLeftOf(host, to) > host.leftMm + JOIN_MM;
}

const cross = (a: WallFrame, b: WallFrame): boolean => passes(a, b) && passes(b, a);

function crossingsRefusal(
  { problem: { layout } }: System,
  { changed }: Rebuilt,
  search: BoxSearch<WallFrame>,
  units: Units,
): Refusal | undefined {
  for (const [was, walls] of changed) {
    for (const frame of walls.map(frameOf)) {
      for (const other of search(boxBetween(frame.from, frame.to))) {
        const otherWas = cross(frame, other) && layout.frames.get(other.wall.id);
        // An end that overshoots its junction may slide on to a thinner stretch of the same side.
        const isNew =
          otherWas &&
          !cross(was, otherWas) &&
          !contactsOf(layout, was).some((met) => runThrough(layout, [met]).has(otherWas));
        if (isNew) return crossingRefusal(layout, was, units);
      }
    }
  }
  return undefined;
}

export function floorRefusal(system: System, rebuilt: Rebuilt, after: Layout, units: Units): Refusal | undefined {
  // A large floor is searched once, for the part that the solve has reached.
  const walls = [...system.walls].flatMap((frame) => rebuilt.changed.get(frame) ?? frame.wall);
  const ends = walls.flatMap(({ x1, y1, x2, y2 }) => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);
  const search = indexFrames(framesNear(after)(boxAround(ends, WALL_THICKNESS_MM.max)));
  return (
    crossingsRefusal(system, rebuilt, search, units) ??
    roomsRefusal(system, after, units) ??
    openingsRefusal(system, after, search, units)
  );
}
