// The solver's view of the walls: each is cut into pieces at its junctions, and joints hold the pieces together.
import {
  clamp,
  distance,
  headingDeg,
  meetingPoint,
  mmAlong,
  mmLeftOf,
  pointOnWall,
  type Stretch,
  toRadians,
  turnDeg,
  type WallFrame,
} from '../geometry';
import { type Face, type FaceEnd, facesOfWall, JOIN_MM, type Layout, PARALLEL_SINE, ROUNDING_MM } from '../layout';
import { OPENING_CLEARANCE_MM, type Point, type Side, type WallEnd } from '../model';
import {
  alongside,
  contactsOf,
  continuationsOf,
  isAcross,
  joins,
  memoizeIn,
  openingsIn,
  sineBetween,
} from './contacts';
import { SHORTEST_MM } from './split';

/** Two measured rooms that differ by this much put a step in the wall along them. No room's face gets a smaller one. */
export const STEP_MM = 50;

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
  const found = contactsOf(layout, frame).flatMap((other) => {
    const point =
      frame.wall.body && isAcross(frame, other) && meetingPoint(frame.from, frame.along, other.from, other.along);
    if (!point) return [];
    const lineMm = mmAlong(frame, point);
    let atMm = lineMm;
    for (const { offsetMm, widthMm } of openingsIn(layout, frame)) {
      if (offsetMm + widthMm / 2 < lineMm) atMm = Math.max(atMm, offsetMm + widthMm + OPENING_CLEARANCE_MM);
      else atMm = Math.min(atMm, offsetMm - OPENING_CLEARANCE_MM);
    }
    return Math.abs(atMm - lineMm) <= other.wall.thicknessMm / 2 ? [{ atMm, other }] : [];
  });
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

function faceShowing(layout: Layout, frame: WallFrame, at: Point): Face | undefined {
  const atMm = mmAlong(frame, at);
  const runsOn = (face: Face, end: FaceEnd): boolean => {
    const next = face.meets[end].length > 0 && layout.frames.get(face.meets[end][0].wallId);
    return Math.abs(mmAlong(frame, face[end]) - atMm) <= JOIN_MM && !(next && isAcross(frame, next));
  };
  return facesOfWall(layout, frame.wall.id).find((face) => face.space && (runsOn(face, 'from') || runsOn(face, 'to')));
}

function jointWith(layout: Layout, frame: WallFrame, other: WallFrame): Joint[] {
  const { alongMm, sharedMm, leftStepMm, rightStepMm } = alongside(frame, other);
  const at = pointOnWall(frame, clamp(alongMm, 0, frame.lengthMm));
  const junction = contactsOf(layout, frame).find(
    (third) =>
      isAcross(frame, third) &&
      sharedMm <= third.wall.thicknessMm + JOIN_MM &&
      joins(at, frame, third) &&
      contactsOf(layout, other).includes(third),
  );
  const through = faceThrough(layout, frame, at);
  // A wall that has taken a step here is already two.
  if (junction && !through && Math.min(Math.abs(leftStepMm), Math.abs(rightStepMm)) >= STEP_MM - ROUNDING_MM) return [];
  const roundingTilt = ROUNDING_MM / Math.min(frame.lengthMm, other.lengthMm);
  const hasKink = !through && Math.abs(tiltOf(frame) - tiltOf(other)) > roundingTilt;
  const isStraight = sineBetween(frame, other) <= PARALLEL_SINE && !hasKink;
  const shownOn = through?.face.space ? through.face : faceShowing(layout, frame, at);
  const canPart = frame.wall.body && other.wall.body;
  const [a, b] = [pieceAt(layout, frame, at), pieceAt(layout, other, at)];
  return [{ a, b, at, isStraight, junction: canPart && junction, through, shownOn }];
}

/** The joints within a wall, and those that it shares with a wall of a later id. */
export const ownJointsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Joint[] => {
  const pieces = piecesOf(layout, frame);
  const joints = junctionsOf(layout, frame).map(({ atMm, other }, i): Joint => {
    const at = pointOnWall(frame, atMm);
    const through = faceThrough(layout, frame, at);
    const shownOn = through?.face.space ? through.face : undefined;
    return { a: pieces[i], b: pieces[i + 1], at, isStraight: true, junction: other, through, shownOn };
  });
  for (const other of continuationsOf(layout, frame)) {
    if (frame.wall.id < other.wall.id) joints.push(...jointWith(layout, frame, other));
  }
  return joints;
});

export const jointsOf = memoizeIn((layout: Layout, piece: Piece): readonly Joint[] =>
  [piece.frame, ...continuationsOf(layout, piece.frame)]
    .flatMap((frame) => ownJointsOf(layout, frame))
    .filter(({ a, b }) => a === piece || b === piece),
);

/** One end of a wall. */
export interface Tip {
  readonly frame: WallFrame;
  readonly at: Point;
  readonly outward: Point;
  /** The walls that stand across it, the one that guides it first. */
  readonly across: readonly WallFrame[];
}

export const tipsOf = memoizeIn((layout: Layout, frame: WallFrame): Readonly<Record<WallEnd, Tip>> => {
  const crossing = contactsOf(layout, frame).filter((other) => isAcross(frame, other));
  const tip = (at: Point, outward: Point): Tip => {
    const landsHere = (end: Point, other: WallFrame): boolean =>
      Math.abs(mmAlong(frame, end) - mmAlong(frame, at)) <=
        Math.min(other.wall.thicknessMm + JOIN_MM, frame.lengthMm / 2) && joins(end, other, frame);
    const joined = crossing.filter((other) => joins(at, frame, other));
    // One that it only brushes, past that wall's end, counts if there is no other.
    const squarely = joined.filter(
      (other) => Math.abs(mmAlong(other, at) - other.lengthMm / 2) <= other.lengthMm / 2 + JOIN_MM,
    );
    const met = squarely.length > 0 ? squarely : joined;
    const across =
      met.length > 0 ? met : crossing.filter((other) => landsHere(other.from, other) || landsHere(other.to, other));
    // The wall that it was drawn to has its line through the end. The id makes two ends that meet choose alike.
    const rankOf = (other: WallFrame): number =>
      Math.round(Math.abs(mmLeftOf(other, at)) / 10) - 50 * Math.round(4 * sineBetween(frame, other));
    return {
      frame,
      at,
      outward,
      across: across.sort((a, b) => rankOf(a) - rankOf(b) || (a.wall.id < b.wall.id ? -1 : 1)),
    };
  };
  return { start: tip(frame.from, { x: -frame.along.x, y: -frame.along.y }), end: tip(frame.to, frame.along) };
});

/** The end of the wall that carries on from this end, if any does. */
export function tipBeyond(layout: Layout, { frame, at, outward }: Tip): Tip | undefined {
  const aheadMm = (point: Point): number => (point.x - at.x) * outward.x + (point.y - at.y) * outward.y;
  let best: Tip | undefined;
  for (const other of continuationsOf(layout, frame)) {
    const { start, end } = tipsOf(layout, other);
    const [near, far] = aheadMm(start.at) < aheadMm(end.at) ? [start, end] : [end, start];
    const carriesOn = aheadMm(far.at) > JOIN_MM && aheadMm(near.at) > JOIN_MM - frame.lengthMm;
    if (carriesOn && (!best || distance(near.at, at) < distance(best.at, at))) best = near;
  }
  return best;
}
