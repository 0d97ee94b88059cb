import { dot, sharedMm, type WallFrame } from '../geometry';
import { JOIN_MM, type Layout, layoutOf, PARALLEL_SINE, type RoomStretch, type Space } from '../layout';
import type { Point } from '../model';
import { contactsOf } from './contacts';
import { splitByMarks } from './split';

/** Some rooms have to move while others stay. */
export interface Shove {
  /** A unit vector, either way along the line of the motion. */
  readonly way: Point;
  readonly pushed: readonly Space[];
  readonly staying: readonly Space[];
  readonly roomsOn: (frame: WallFrame) => readonly RoomStretch[];
  /** The wall that takes up the motion by getting thicker. */
  readonly growing?: WallFrame;
}

/** What becomes of the rooms. Those in neither set stay as they are. */
export interface Fates extends Pick<Shove, 'roomsOn'> {
  readonly moving: ReadonlySet<Space>;
  /** These change size, since they tie a room that moves to one that stays. */
  readonly giving: ReadonlySet<Space>;
}

type Ties = ReadonlyMap<Space, ReadonlySet<Space>>;

/** The walls that the motion would take off their lines. Along the others, two rooms can slide past each other. */
const wallsInTheWay = (layout: Layout, { way, growing }: Shove): WallFrame[] =>
  [...layout.frames.values()].filter((frame) => frame !== growing && Math.abs(dot(frame.left, way)) > PARALLEL_SINE);

/** For each room, those that face it across a wall that is in the way. The two keep their sizes only by moving together. */
function tiesOf(layout: Layout, shove: Shove): Ties {
  const ties = new Map<Space, Set<Space>>();
  for (const rooms of wallsInTheWay(layout, shove).map(shove.roomsOn)) {
    for (const room of rooms) {
      const tied = ties.get(room.space) ?? new Set();
      for (const other of rooms) if (sharedMm(room, other) > JOIN_MM) tied.add(other.space);
      ties.set(room.space, tied);
    }
  }
  return ties;
}

/** Each room that the first ones draw along, nearest first, with the chain of rooms that leads to it. */
function chainsFrom(first: readonly Space[], ties: Ties, giving: ReadonlySet<Space>): Map<Space, Space[]> {
  const chains = new Map(first.filter((room) => !giving.has(room)).map((room) => [room, [room]]));
  for (const [room, chain] of chains) {
    for (const next of ties.get(room) ?? []) {
      if (!chains.has(next) && !giving.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains;
}

/**
 * The pushed rooms move, with all that are tied to them. Where a chain of ties comes back round to a room that stays,
 * one room on it must give. That is the one with most neighbours, which tends to be the hall.
 */
function fatesOf(layout: Layout, shove: Shove): Fates {
  const { staying, roomsOn } = shove;
  const pushed = shove.pushed.filter((room) => !staying.includes(room));
  const ties = tiesOf(layout, shove);
  const rank = (room: Space): number => (pushed.includes(room) ? 0 : (ties.get(room)?.size ?? 0));
  const giving = new Set<Space>();
  for (;;) {
    const chains = chainsFrom(pushed, ties, giving);
    const loop = [...chains].find(([room]) => staying.includes(room))?.[1];
    if (!loop) return { moving: new Set(chains.keys()), giving, roomsOn };
    giving.add(loop.slice(0, -1).sort((a, b) => rank(b) - rank(a))[0]);
  }
}

/** Decides the rooms' fates, and splits each wall that runs on from one that moves to one that stays, so that it can step. */
export function readyFor(whole: Layout, shoveIn: (layout: Layout) => Shove): { layout: Layout; fates: Fates } {
  const shove = shoveIn(whole);
  const fates = fatesOf(whole, shove);
  const split = splitByMarks(whole, wallsInTheWay(whole, shove), (frame) =>
    fates
      .roomsOn(frame)
      .filter(({ space }) => !fates.giving.has(space))
      .map((room) => ({ ...room, isMarked: fates.moving.has(room.space) })),
  );
  if (split === whole.floor) return { layout: whole, fates };
  const layout = layoutOf(split);
  return { layout, fates: fatesOf(layout, shoveIn(layout)) };
}

/** The walls of the rooms that move, and any that bound no room and hang on those alone. */
export function wallsMoving(layout: Layout, { moving, roomsOn }: Fates): Set<WallFrame> {
  const frames = [...layout.frames.values()];
  const walls = new Set(frames.filter((frame) => roomsOn(frame).some(({ space }) => moving.has(space))));
  const idle = new Set(frames.filter((frame) => roomsOn(frame).length === 0));
  for (const first of idle) {
    const group = new Set([first]);
    for (const frame of group) {
      idle.delete(frame);
      for (const other of contactsOf(layout, frame)) if (idle.has(other)) group.add(other);
    }
    const hosts = [...group].flatMap((frame) => contactsOf(layout, frame)).filter((other) => !group.has(other));
    if (hosts.length > 0 && hosts.every((host) => walls.has(host))) for (const frame of group) walls.add(frame);
  }
  return walls;
}
