// What a solved floor must pass before it is kept.
import { boxAround, frameOf, mmLeftOf, type WallFrame } from '../geometry';
import { framesNear, JOIN_MM, type Layout, spaceAfter } from '../layout';
import type { Refusal, Units } from '../model';
import { contactsOf, openingsIn } from './contacts';
import { MOST_OVERRUN_MM } from './openingPlaces';
import type { Rebuilt } from './rebuild';
import { fitRefusal, openingRefusal, wallRefusal } from './rules';
import type { System } from './System';
import { crossingRefusal, lostRoomRefusal, noRoomFor } from './wording';

export function wallsRefusal({ changed }: Rebuilt, units: Units): Refusal | undefined {
  for (const wall of [...changed.values()].flat()) {
    const refusal = wallRefusal(wall, units);
    if (refusal) return refusal;
  }
  return undefined;
}

function roomsRefusal({ problem: { layout }, runs }: System, after: Layout, units: Units): Refusal | undefined {
  // A wall that bounded nothing may well be lengthened until it closes a room.
  const mayClose = [...runs.keys()].some(({ wall }) => !wall.body);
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
  { problem: { layout }, runs }: System,
  { floor: after, frames }: Layout,
  units: Units,
): Refusal | undefined {
  const near = new Map([...runs.keys()].flatMap((frame) => openingsIn(layout, frame).map((old) => [old.id, old])));
  for (const opening of after.openings) {
    const old = near.get(opening.id);
    if (!old) continue;
    const frame = frames.get(opening.wallId);
    const isFaulty =
      openingRefusal(after, opening, units, 2 * MOST_OVERRUN_MM) && !openingRefusal(layout.floor, old, units);
    if (!frame || isFaulty || fitRefusal(frame, opening, units)) {
      return noRoomFor(layout, old, units);
    }
  }
  return undefined;
}

/** Whether each wall's line comes out on both sides of the other's body. */
function cross(a: WallFrame, b: WallFrame): boolean {
  const passes = ({ from, to }: WallFrame, host: WallFrame): boolean => {
    const [fromMm, toMm] = [mmLeftOf(host, from), mmLeftOf(host, to)];
    return Math.max(fromMm, toMm) > host.leftMm + JOIN_MM && Math.min(fromMm, toMm) < -host.rightMm - JOIN_MM;
  };
  return passes(a, b) && passes(b, a);
}

function crossingsRefusal(
  { problem: { layout } }: System,
  { changed }: Rebuilt,
  after: Layout,
  units: Units,
): Refusal | undefined {
  for (const [was, walls] of changed) {
    for (const frame of walls.map(frameOf)) {
      for (const other of framesNear(after)(boxAround([frame.from, frame.to]))) {
        const otherWas = layout.frames.get(other.wall.id);
        const isNew =
          otherWas && cross(frame, other) && !cross(was, otherWas) && !contactsOf(layout, was).includes(otherWas);
        if (isNew) return crossingRefusal(layout, was, units);
      }
    }
  }
  return undefined;
}

export const floorRefusal = (system: System, rebuilt: Rebuilt, after: Layout, units: Units): Refusal | undefined =>
  crossingsRefusal(system, rebuilt, after, units) ??
  roomsRefusal(system, after, units) ??
  openingsRefusal(system, after, units);
