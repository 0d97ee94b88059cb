import { boxAround, cross, distanceToSegment, dot, edgesOf, frameOf, sharedMm, type WallFrame } from '../geometry';
import { ringsOf } from './enclosedSpaces';
import { type Side, SIDES, type Wall, WALL_THICKNESS_MM, type WallBody } from '../model';
import { cornersOf } from './corners';
import type { Enclosure } from './enclosure';
import { edgeBeside } from './exposure';
import { indexFrames } from './frameSearch';
import { type Neighbour, neighboursOfUndecided } from './neighbours';
import { JOIN_MM, PARALLEL_SINE } from './tolerances';
import type { Space } from './types';

export interface Settlement {
  /** To be stored: the walls that bound a room now have a side. */
  readonly walls: readonly Wall[];
  /** To be drawn. A wall that bounds nothing yet is given a side here only, as the next wall may still close a loop. */
  readonly frames: readonly WallFrame[];
}

/** A stretch of wall with different things on its two sides. */
interface Divide {
  readonly left: Neighbour;
  readonly right: Neighbour;
  readonly lengthMm: number;
}

export const otherSide = (side: Side): Side => (side === 'left' ? 'right' : 'left');

function dividesOf(neighbours: readonly Neighbour[]): Divide[] {
  const [lefts, rights] = SIDES.map((side) => neighbours.filter((neighbour) => neighbour.side === side));
  return lefts
    .flatMap((left) => rights.map((right) => ({ left, right, lengthMm: sharedMm(left, right) })))
    .filter(({ left, right, lengthMm }) => lengthMm > JOIN_MM && left.space !== right.space)
    .sort((a, b) => b.lengthMm - a.lengthMm);
}

/** The side that has one kind of neighbour where the other side has another, on the longest such stretch. */
function sideWith(divides: readonly Divide[], kind: Neighbour['kind'], opposite: Neighbour['kind']): Side | undefined {
  for (const { left, right } of divides) {
    if (left.kind === kind && right.kind === opposite) return 'left';
    if (right.kind === kind && left.kind === opposite) return 'right';
  }
  return undefined;
}

const isPartition = ({ left, right }: Divide): boolean => left.kind === 'room' && right.kind === 'room';
const totalMm = (stretches: readonly { lengthMm: number }[]): number =>
  stretches.reduce((sum, { lengthMm }) => sum + lengthMm, 0);

/** A wall drawn along the face of another grows into that one, and takes nothing from the room. */
function sideInMasonry(frame: WallFrame, neighbours: readonly Neighbour[]): Side | undefined {
  return SIDES.find((side) => {
    const opposite = neighbours.filter((neighbour) => neighbour.side === side);
    const backedMm = neighbours
      .filter((neighbour) => neighbour.side !== side && neighbour.kind === 'room')
      .map((room) => ({
        lengthMm: opposite.reduce((mm, other) => mm - Math.max(0, sharedMm(room, other)), room.toMm - room.fromMm),
      }));
    // Any less could be no more than the end of a wall that it passes.
    return totalMm(backedMm) > Math.min(WALL_THICKNESS_MM.max + JOIN_MM, frame.lengthMm / 2);
  });
}

/** Only a wall that mostly bounds a pier grows into it, or a chimney breast would pull in the wall behind it. */
function sideInPier(divides: readonly Divide[]): Side | undefined {
  const others = divides.filter((divide) => !sideWith([divide], 'pier', 'room'));
  return totalMm(others) < totalMm(divides) / 2 ? sideWith(divides, 'pier', 'room') : undefined;
}

/** Between two rooms: a straight partition is centred, and a bent one grows away from the smaller room. */
function partitionBody(own: readonly Divide[], bySpace: ReadonlyMap<Space | null, Divide[]>): WallBody | undefined {
  const bent = own.find(({ left, right }) =>
    bySpace
      .get(left.space)
      ?.some(
        (other) =>
          (other.left.space === right.space || other.right.space === right.space) &&
          Math.abs(cross(other.left.frame.along, left.frame.along)) > PARALLEL_SINE,
      ),
  );
  if (!bent) return own.length > 0 ? 'centre' : undefined;
  return (bent.left.space?.areaMm2 ?? 0) < (bent.right.space?.areaMm2 ?? 0) ? 'right' : 'left';
}

/** The most that a wall can grow to one side before it comes out again in a room that it bounds. */
function thicknessThatFits(frame: WallFrame, side: Side, neighbours: readonly Neighbour[]): number {
  const sign = side === 'left' ? 1 : -1;
  const rooms = new Set(neighbours.flatMap(({ space, ...rest }) => (space && rest.side !== side ? [space] : [])));
  let thicknessMm = frame.wall.thicknessMm;
  for (const edge of [...rooms].flatMap(ringsOf).flatMap(edgesOf)) {
    const beside = edgeBeside(frame, edge, JOIN_MM);
    // A face that meets this wall is mitred with it instead.
    const meetsWall = Math.min(distanceToSegment(frame.from, edge), distanceToSegment(frame.to, edge)) <= JOIN_MM;
    if (beside?.side !== side || meetsWall) continue;
    const gapMm = Math.min(sign * beside.fromLeftMm, sign * beside.toLeftMm);
    if (gapMm > JOIN_MM) thicknessMm = Math.min(thicknessMm, Math.max(WALL_THICKNESS_MM.min, Math.round(gapMm)));
  }
  return thicknessMm;
}

/** Gives each wall that has no side the side of a wall that it continues in a straight line. */
function continueSides(frames: readonly WallFrame[], bodies: Map<Wall, WallBody>): void {
  const ends = frames.filter(({ wall }) => !wall.body).flatMap(({ from, to }) => [from, to]);
  const near = indexFrames(frames)(boxAround(ends));
  for (const { wall } of near) if (wall.body) bodies.set(wall, wall.body);
  const continued = new Map<Wall, { wall: Wall; isReversed: boolean }[]>(near.map(({ wall }) => [wall, []]));
  for (const corner of cornersOf(near)) {
    for (const { frame, away } of corner.filter((spoke) => !bodies.has(spoke.frame.wall))) {
      for (const before of corner) {
        if (dot(before.away, away) > 0 || Math.abs(cross(before.away, away)) > PARALLEL_SINE) continue;
        continued
          .get(before.frame.wall)
          ?.push({ wall: frame.wall, isReversed: dot(before.frame.along, frame.along) < 0 });
      }
    }
  }
  // A Map's loop also visits what is added to it, so a side travels down a whole run of walls.
  for (const [known, body] of bodies) {
    for (const { wall, isReversed } of continued.get(known) ?? []) {
      if (!bodies.has(wall)) bodies.set(wall, isReversed && body !== 'centre' ? otherSide(body) : body);
    }
  }
}

/** Decides on which side of its line each undecided wall lies, so that the line drawn is the face measured. */
export function settleWalls(drawn: Settlement, earlier?: Enclosure): Settlement {
  if (drawn.walls.every((wall) => wall.body)) return drawn;

  const undecided = [...neighboursOfUndecided(drawn.frames, earlier)].map(([frame, neighbours]) => ({
    frame,
    neighbours,
    divides: dividesOf(neighbours),
  }));
  const partitionsBySpace = new Map<Space | null, Divide[]>();
  for (const partition of undecided.flatMap(({ divides }) => divides.filter(isPartition))) {
    for (const { space } of [partition.left, partition.right]) {
      if (!partitionsBySpace.get(space)?.push(partition)) partitionsBySpace.set(space, [partition]);
    }
  }

  const decided = new Map<Wall, Wall>();
  const bodies = new Map<Wall, WallBody>();
  for (const { frame, neighbours, divides } of undecided) {
    const body =
      sideInMasonry(frame, neighbours) ??
      sideInPier(divides) ??
      sideWith(divides, 'outdoors', 'room') ??
      partitionBody(divides.filter(isPartition), partitionsBySpace);
    if (body) {
      const thicknessMm = body === 'centre' ? frame.wall.thicknessMm : thicknessThatFits(frame, body, neighbours);
      decided.set(frame.wall, { ...frame.wall, body, thicknessMm });
    }
    const forNow = sideWith(divides, 'outdoors', 'pier');
    if (!body && forNow) bodies.set(frame.wall, forNow);
  }

  const frames = drawn.frames.map((frame) =>
    frame.wall.body ? frame : frameOf(decided.get(frame.wall) ?? frame.wall),
  );
  const walls = decided.size === 0 ? drawn.walls : frames.map(({ wall }) => wall);
  if (decided.size === undecided.length) return { walls, frames };
  continueSides(frames, bodies);
  return {
    walls,
    frames: walls.map((wall, i) => (wall.body ? frames[i] : { ...frameOf({ ...wall, body: bodies.get(wall) }), wall })),
  };
}
