import {
  type Box,
  boxAround,
  boxesTouch,
  indexByBox,
  outlineOfBox,
  type Ring,
  signedAreaMm2,
  type WallFrame,
} from '../geometry';
import { entriesNotIn } from '../model';
import { nest, withGapsClosed } from './enclosedSpaces';
import { MITRE_THICKNESSES } from './joints';
import { endsToWalk, type Loop, loopsOf } from './loops';
import { reversed } from './polygons';
import { JOIN_MM } from './tolerances';
import type { Space } from './types';
import { unitedLoops } from './wallOutlines';

/** A convex room that nothing disturbs, so that it has no islands and no gaps to close. */
interface ClearRoom extends Loop {
  readonly space: Space;
}

/** What the masonry leaves open, and the steps to it that the next edit can reuse. */
export interface Enclosure {
  readonly outsides: readonly Ring[];
  /** Every enclosed part, however narrow. */
  readonly enclosed: readonly Space[];
  readonly frames: readonly WallFrame[];
  readonly clearRooms: readonly ClearRoom[];
  readonly otherLoops: readonly Loop[];
  /** The spaces that those leave, and the outdoors, before their gaps are closed. */
  readonly unclosed: readonly Space[];
  readonly otherRooms: readonly Space[];
}

interface WallChanges {
  readonly added: readonly WallFrame[];
  /** Whether anything in a box could be different now. */
  readonly touches: (box: Box) => boolean;
}

const BORDER_MM = 1000;
/** With fewer of the walls left as they were, looking for what is untouched costs more than it saves. */
const LEAST_SHARE_KEPT = 0.4;
const NO_WALLS: Enclosure = {
  outsides: [],
  enclosed: [],
  frames: [],
  clearRooms: [],
  otherLoops: [],
  unclosed: [],
  otherRooms: [],
};

function changesBetween(before: readonly WallFrame[], after: readonly WallFrame[]): WallChanges {
  const added = before.length > 0 ? entriesNotIn(after, before) : after;
  if (after.length - added.length <= LEAST_SHARE_KEPT * before.length) return { added, touches: () => true };
  const changed = [...added, ...entriesNotIn(before, after)];
  const thickestMm = before.concat(added).reduce((mm, { wall }) => (wall.thicknessMm > mm ? wall.thicknessMm : mm), 0);
  // No part of a joint that a wall has a say in lies further from it.
  const reachMm = MITRE_THICKNESSES * thickestMm + 4 * JOIN_MM;
  const all = boxAround(
    changed.flatMap(({ from, to }) => [from, to]),
    reachMm,
  );
  const near = indexByBox(changed, ({ from, to }) => boxAround([from, to], reachMm));
  return { added, touches: (box) => boxesTouch(box, all) && near(box).length > 0 };
}

const isSameRing = (a: Ring, b: Ring): boolean =>
  a.length === b.length && a.every(({ x, y }, i) => x === b[i].x && y === b[i].y);

const isSameSpace = (a: Space, b: Space): boolean =>
  isSameRing(a.outline, b.outline) &&
  a.islands.length === b.islands.length &&
  a.islands.every((island, i) => isSameRing(island, b.islands[i]));

/** Finds the one of some spaces that has the same outlines as another. */
function twinAmong(spaces: readonly Space[]): (space: Space) => Space | undefined {
  // Two spaces may share a key. That only costs one of them its reuse.
  const keyOf = ({ outline }: Space): number => outline[0].x * 1e5 + outline[0].y;
  const byKey = new Map(spaces.map((space) => [keyOf(space), space]));
  return (space) => {
    const twin = byKey.get(keyOf(space));
    return twin && isSameSpace(twin, space) ? twin : undefined;
  };
}

/** Merges two lists into the order of a walk along all the walls, so that the order does not depend on past edits. */
function inWalkingOrder(kept: readonly ClearRoom[], found: ClearRoom[], frames: readonly WallFrame[]): ClearRoom[] {
  if (kept.length === 0) return found;
  const places = new Map<WallFrame, number>();
  frames.forEach((frame, place) => places.set(frame, place));
  return kept
    .concat(found)
    .map((room) => ({ room, place: 2 * (places.get(room.spokes[0].frame) ?? 0) + (room.spokes[0].index & 1) }))
    .sort((a, b) => a.place - b.place)
    .map(({ room }) => room);
}

/**
 * A space that no changed wall comes near is the very object that it was in `earlier`. Whatever has been worked out for
 * it, such as its faces and its path, then still holds.
 */
export function enclosureOf(frames: readonly WallFrame[], earlier = NO_WALLS): Enclosure {
  const { added, touches } = changesBetween(earlier.frames, frames);
  const kept: ClearRoom[] = [];
  const lost: Loop[] = [...earlier.otherLoops];
  earlier.clearRooms.forEach((room) => (touches(room.box) ? lost : kept).push(room));
  const loops = loopsOf(frames, kept.length > 0 ? endsToWalk(kept, lost, added) : undefined);
  const { united, holes, otherLoops } = unitedLoops(loops);
  if (united.length === 0) return { ...NO_WALLS, frames, otherLoops };
  const found = holes.map(({ ring, box, spokes, hasGaps }) => {
    const space = {
      outline: ring,
      islands: [],
      areaMm2: -signedAreaMm2(ring),
      frames: spokes.map(({ frame }) => frame),
    };
    return { ring, box, spokes, hasGaps, space };
  });
  const clearRooms = inWalkingOrder(kept, found, frames);

  // Inside a border round the whole plan, the outdoors is a space like any other.
  const border = boxAround(united.flat(), BORDER_MM);
  const isOutdoors = ({ outline: [{ x }] }: Space): boolean =>
    x < border.minX + BORDER_MM / 2 || x > border.maxX - BORDER_MM / 2;
  const [wasUnclosed, wasRoom] = [twinAmong(earlier.unclosed), twinAmong(earlier.otherRooms)];
  const unclosed = nest([reversed(outlineOfBox(border)), ...united]).map((space) => wasUnclosed(space) ?? space);
  const spaces = unclosed.flatMap(withGapsClosed);
  // The same outline may now have other walls behind it, so a touched space is a copy.
  const otherRooms = spaces
    .filter((space) => !isOutdoors(space))
    .map((space) => (!touches(boxAround(space.outline)) && wasRoom(space)) || { ...space });
  return {
    outsides: spaces.find(isOutdoors)?.islands ?? [],
    enclosed: otherRooms.concat(clearRooms.map(({ space }) => space)),
    otherRooms,
    frames,
    clearRooms,
    otherLoops,
    unclosed,
  };
}
