// The solver's view of the walls: each is cut into pieces at its junctions, and joints hold the pieces together.
import {
  clamp,
  distance,
  dot,
  headingDeg,
  minus,
  mmAlong,
  mmLeftOf,
  pointOnWall,
  type Stretch,
  toRadians,
  turnDeg,
  type WallFrame,
} from '../geometry';
import { type Face, facesOfWall, JOIN_MM, type Layout, PARALLEL_SINE, ROUNDING_MM } from '../layout';
import { OPENING_CLEARANCE_MM, type Point, type Side, WALL_THICKNESS_MM } from '../model';
import {
  type Alongside,
  contactsOf,
  continuationsOf,
  crossingMm,
  crossWallsOf,
  joins,
  memoizeIn,
  openingsIn,
  sineBetween,
} from './contacts';
import { wholeSpaceOf } from './enclosures';
import { SHORTEST_MM } from './split';

/** Two measured rooms that differ by this much put a step in the wall along them. No room's face gets a smaller one. */
export const STEP_MM = 50;

/** In a step both faces go the same way. A wall that only gets thicker has taken none. */
export const isStep = (leftMm: number, rightMm: number): boolean =>
  leftMm * rightMm > 0 && Math.min(Math.abs(leftMm), Math.abs(rightMm)) >= STEP_MM - ROUNDING_MM;

export interface Piece extends Stretch {
  readonly frame: WallFrame;
}

/** Where two pieces run on from one another. */
export interface Joint {
  readonly a: Piece;
  readonly b: Piece;
  readonly at: Point;
  /** The two run the same way and have turned together, so they can move as one line. */
  readonly isStraight: boolean;
  /** The wall that stands across the joint. Only where there is one can the two pieces part. */
  readonly junction?: WallFrame;
  /** The face that runs on past the joint, a room's before the outdoors', and the side of `a` that shows on it. */
  readonly through?: { readonly face: Face; readonly side: Side };
  /** The face of a room in which a step here would show. It may bend at the joint, and so not run through. */
  readonly shownOn?: Face;
}

/** How far measurements have turned a wall from the way it was drawn, in radians. */
export function tiltOf({ wall, along }: WallFrame): number {
  if (wall.drawnDeg === undefined) return 0;
  // Doubled, so that a wall that has been turned end for end gives the same answer.
  return toRadians(turnDeg(2 * wall.drawnDeg, 2 * headingDeg(along)) / 2);
}

/** The places along a wall where it could be cut in two, each with the wall that stands across it there. */
const junctionsOf = memoizeIn((layout: Layout, frame: WallFrame): { atMm: number; other: WallFrame }[] => {
  const found: { atMm: number; other: WallFrame }[] = [];
  for (const other of frame.wall.body ? crossWallsOf(layout, frame) : []) {
    const lineMm = crossingMm(frame, other);
    const clearMm = SHORTEST_MM + other.wall.thicknessMm / 2;
    if (lineMm < clearMm || frame.lengthMm - lineMm < clearMm) continue;
    let atMm = lineMm;
    for (const { offsetMm, widthMm } of openingsIn(layout, frame)) {
      if (offsetMm + widthMm / 2 < lineMm) atMm = Math.max(atMm, offsetMm + widthMm + OPENING_CLEARANCE_MM);
      else atMm = Math.min(atMm, offsetMm - OPENING_CLEARANCE_MM);
    }
    if (Math.abs(atMm - lineMm) <= other.wall.thicknessMm / 2) found.push({ atMm, other });
  }
  let lastMm = 0;
  return found
    .sort((a, b) => a.atMm - b.atMm)
    .filter(({ atMm, other }) => {
      const leastMm = SHORTEST_MM + other.wall.thicknessMm;
      if (atMm - lastMm < leastMm || frame.lengthMm - atMm < leastMm) return false;
      lastMm = atMm;
      return true;
    });
});

export const piecesOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Piece[] => {
  const startsMm = [0, ...junctionsOf(layout, frame).map(({ atMm }) => atMm)];
  return startsMm.map((fromMm, i) => ({ frame, fromMm, toMm: startsMm[i + 1] ?? frame.lengthMm }));
});

export function pieceAt(layout: Layout, frame: WallFrame, point: Point): Piece {
  const pieces = piecesOf(layout, frame);
  if (pieces.length === 1) return pieces[0];
  const alongMm = mmAlong(frame, point);
  return pieces.find(({ toMm }) => alongMm <= toMm) ?? pieces[pieces.length - 1];
}

function faceThrough(layout: Layout, frame: WallFrame, at: Point): Joint['through'] {
  const atMm = mmAlong(frame, at);
  for (const face of facesOfWall(layout, frame.wall.id)) {
    const [fromMm, toMm] = [mmAlong(frame, face.from) - atMm, mmAlong(frame, face.to) - atMm];
    if (Math.min(fromMm, toMm) < -JOIN_MM && Math.max(fromMm, toMm) > JOIN_MM) {
      return { face, side: toMm > fromMm ? 'left' : 'right' };
    }
  }
  return undefined;
}

/** A room's face on one wall that stops at the joint, where the room's next face starts on the other wall. */
function faceShowing(layout: Layout, frame: WallFrame, other: WallFrame): Face | undefined {
  const theirs = facesOfWall(layout, other.wall.id);
  const isLevel = (a: Point, b: Point): boolean =>
    Math.abs(mmAlong(frame, a) - mmAlong(frame, b)) <= JOIN_MM && distance(a, b) <= WALL_THICKNESS_MM.max;
  return facesOfWall(layout, frame.wall.id).find(
    (face) =>
      face.space &&
      theirs.some(
        (next) =>
          wholeSpaceOf(next) === wholeSpaceOf(face) &&
          dot(minus(next.to, next.from), minus(face.to, face.from)) > 0 &&
          next !== face &&
          (isLevel(face.to, next.from) || isLevel(face.from, next.to)),
      ),
  );
}

/** Whether walls stand across a wall on both of its sides here, so that no face shows what it does at this point. */
function isBuriedAt(layout: Layout, frame: WallFrame, at: Point): boolean {
  const endsMm = crossWallsOf(layout, frame)
    .filter((other) => joins(at, frame, other))
    .flatMap(({ from, to }) => [mmLeftOf(frame, from), mmLeftOf(frame, to)]);
  return Math.max(...endsMm) > frame.leftMm + 2 * STEP_MM && Math.min(...endsMm) < -frame.rightMm - 2 * STEP_MM;
}

function jointWith(layout: Layout, frame: WallFrame, beside: Alongside): Joint | undefined {
  const { other, alongMm, sharedMm, leftStepMm, rightStepMm } = beside;
  const at = pointOnWall(frame, clamp(alongMm, 0, frame.lengthMm));
  const junction = crossWallsOf(layout, frame).find(
    (third) =>
      sharedMm <= third.wall.thicknessMm + JOIN_MM &&
      joins(at, frame, third) &&
      contactsOf(layout, other).includes(third),
  );
  const through = faceThrough(layout, frame, at);
  // A wall that has taken a step here is already two.
  if (junction && !through && isStep(leftStepMm, rightStepMm)) return undefined;
  // So are two that only happen to end near each other, on either side of a third.
  const staggerMm = Math.min(Math.abs(leftStepMm), Math.abs(rightStepMm), Math.abs(mmLeftOf(other, at)));
  if (junction && staggerMm > ROUNDING_MM && isBuriedAt(layout, frame, at)) return undefined;
  const roundingTilt = ROUNDING_MM / Math.min(frame.lengthMm, other.lengthMm);
  const hasKink = !through && Math.abs(tiltOf(frame) - tiltOf(other)) > roundingTilt;
  const isStraight = sineBetween(frame, other) <= PARALLEL_SINE && !hasKink;
  const shownOn = through?.face.space ? through.face : faceShowing(layout, frame, other);
  const canPart = frame.wall.body && other.wall.body;
  const a = pieceAt(layout, frame, at);
  const b = pieceAt(layout, other, at);
  return { a, b, at, isStraight, junction: canPart && junction, through, shownOn };
}

/** The joints between a wall's own pieces. */
export const innerJointsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Joint[] => {
  const pieces = piecesOf(layout, frame);
  return junctionsOf(layout, frame).map(({ atMm, other }, i): Joint => {
    const at = pointOnWall(frame, atMm);
    const through = faceThrough(layout, frame, at);
    const shownOn = through?.face.space ? through.face : undefined;
    return { a: pieces[i], b: pieces[i + 1], at, isStraight: true, junction: other, through, shownOn };
  });
});

/** The joints within a wall, and those that it shares with a wall of a later id. */
export const ownJointsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Joint[] => {
  const joints = [...innerJointsOf(layout, frame)];
  for (const beside of continuationsOf(layout, frame)) {
    const joint = frame.wall.id < beside.other.wall.id && jointWith(layout, frame, beside);
    if (joint) joints.push(joint);
  }
  return joints;
});

export const jointsOf = memoizeIn((layout: Layout, piece: Piece): readonly Joint[] => {
  const { frame } = piece;
  const joints = [...ownJointsOf(layout, frame)];
  for (const { other } of continuationsOf(layout, frame)) {
    if (other.wall.id < frame.wall.id) joints.push(...ownJointsOf(layout, other));
  }
  return joints.filter(({ a, b }) => a === piece || b === piece);
});
