// What stands in a room goes with it.
import {
  advance,
  boxAround,
  directionAt,
  directionTo,
  distanceToSegment,
  dot,
  leftOf,
  midpoint,
  minus,
  plus,
  rounded,
  type Segment,
} from '../geometry';
import { type Face, type FaceEnd, lineOfDivider, ROUNDING_MM, type Space, spaceAt } from '../layout';
import { type Divider, type Floor, type PlacedItem, type Point, type Room, WALL_THICKNESS_MM } from '../model';
import { cornersOfFace } from './corners';
import { facesOfSpace, isOutline } from './enclosures';
import { leftToFaceMm, locate, type Located, typedOf } from './located';
import { sharedMoveMm } from './openingPlaces';
import { pointOf, vertexOf } from './quantities';
import type { System } from './System';

/** Something this near to a face is fixed to it. */
const FIXED_WITHIN_MM = 30;

interface RoomMove {
  /** What all its corners share. A room that was only resized has not moved. */
  readonly by: Point;
  readonly faces: readonly { readonly face: Face; readonly from: Point; readonly to: Point }[];
}

function movesOf({ lines, spaces }: System): Map<Space, RoomMove> {
  const moves = new Map<Space, RoomMove>();
  for (const space of spaces) {
    if (!space) continue;
    const faces = facesOfSpace(lines.layout, space)
      .filter(isOutline)
      .map((face) => {
        const { from, to } = cornersOfFace(lines.layout, face);
        return { face, from: pointOf(vertexOf(lines, from)), to: pointOf(vertexOf(lines, to)) };
      });
    const shifts = faces.map(({ face, from }) => minus(from, face.from));
    if (shifts.every(({ x, y }) => Math.abs(x) + Math.abs(y) < 0.5)) continue;
    moves.set(space, {
      by: { x: sharedMoveMm(shifts.map(({ x }) => x)), y: sharedMoveMm(shifts.map(({ y }) => y)) },
      faces,
    });
  }
  return moves;
}

/** How far a point goes that moves with its room, and stays on any face that it touches. */
function fixedMove({ by, faces }: RoomMove, at: Point): Point {
  return faces.reduce((move, { face, from, to }) => {
    const air = leftOf(directionTo(from, to));
    const outMm = dot(minus(at, face.from), leftOf(directionTo(face.from, face.to)));
    // A divider may end inside the wall.
    const awayMm = distanceToSegment(at, face);
    if (awayMm > FIXED_WITHIN_MM && (awayMm > WALL_THICKNESS_MM.max || awayMm > 1 - outMm)) return move;
    return advance(move, air, outMm - dot(minus(plus(at, move), from), air));
  }, by);
}

const movedLine = (move: RoomMove, { from, to }: Segment): Segment => ({
  from: rounded(plus(from, fixedMove(move, from))),
  to: rounded(plus(to, fixedMove(move, to))),
});

/** Undefined if the divider would then leave the walls that it ends on. */
function atTypedDistance(move: RoomMove, line: Segment, { measurement, corners }: Located): Segment | undefined {
  const wall = move.faces.find(({ face }) => face === corners[0].face);
  if (!wall) return undefined;
  const wantedMm = Math.sign(leftToFaceMm(line, wall.face)) * typedOf(measurement);
  const leftMm = leftToFaceMm(movedLine(move, line), wall) - wantedMm;
  const held = movedLine({ ...move, by: advance(move.by, leftOf(directionTo(line.from, line.to)), leftMm) }, line);
  const staysOn = (end: FaceEnd): boolean =>
    move.faces.every((moved) => {
      const wasMm = distanceToSegment(line[end], moved.face);
      return wasMm > FIXED_WITHIN_MM || distanceToSegment(held[end], moved) <= wasMm + ROUNDING_MM;
    });
  return staysOn('from') && staysOn('to') ? held : undefined;
}

/** The same place in the room's box, so that it stays inside however the room is resized. */
function stretched({ faces }: RoomMove, at: Point): Point {
  const [was, now] = [boxAround(faces.map(({ face }) => face.from)), boxAround(faces.map(({ from }) => from))];
  return rounded({
    x: now.minX + ((at.x - was.minX) * (now.maxX - now.minX)) / (was.maxX - was.minX),
    y: now.minY + ((at.y - was.minY) * (now.maxY - now.minY)) / (was.maxY - was.minY),
  });
}

function mapped<Part>(parts: readonly Part[], change: (part: Part) => Part): readonly Part[] {
  const changed = parts.map(change);
  return changed.some((part, i) => part !== parts[i]) ? changed : parts;
}

export function withContentsMoved(system: System, floor: Floor): Floor {
  const moves = movesOf(system);
  if (moves.size === 0) return floor;
  const box = boxAround([...moves.keys()].flatMap(({ outline }) => outline));
  const moveAt = (at: Point): RoomMove | undefined => {
    const isNear = at.x >= box.minX && at.x <= box.maxX && at.y >= box.minY && at.y <= box.maxY;
    const space = isNear && spaceAt(system.problem.layout, at);
    return space ? moves.get(space.whole ?? space) : undefined;
  };
  const shifted = <Part extends Point>(part: Part, by?: Point): Part => {
    const { x, y } = by ? rounded(plus(part, by)) : part;
    return x === part.x && y === part.y ? part : { ...part, x, y };
  };

  const item = (old: PlacedItem): PlacedItem => {
    const move = moveAt(old);
    const back = advance(old, leftOf(directionAt(old.rotationDeg)), old.depthMm / 2);
    return shifted(old, move && old.elevationMm ? fixedMove(move, back) : move?.by);
  };
  const room = (old: Room): Room => {
    const move = old.anchor && moveAt(old.anchor);
    return move && old.anchor ? { ...old, anchor: stretched(move, old.anchor) } : old;
  };
  const divider = (old: Divider): Divider => {
    const line = lineOfDivider(old);
    const move = moveAt(midpoint(line.from, line.to));
    if (!move) return old;
    const typed = system.problem.measurements.find((each) => each.kind === 'divider' && each.dividerId === old.id);
    const located = typed && locate(system.problem.layout, typed);
    const { from, to } = (located && atTypedDistance(move, line, located)) ?? movedLine(move, line);
    return { ...old, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  };
  const { stairs, dividers, notes } = floor;
  return {
    ...floor,
    items: mapped(floor.items, item),
    rooms: mapped(floor.rooms, room),
    ...(stairs && { stairs: mapped(stairs, (stair) => shifted(stair, moveAt(stair)?.by)) }),
    ...(notes && { notes: mapped(notes, (note) => shifted(note, moveAt(note)?.by)) }),
    ...(dividers && { dividers: mapped(dividers, divider) }),
  };
}
