// How far each line may tilt and thicken, and how readily.
import { clamp, cross, dot, nearest, sharedMm, stretchOf, toRadians, type WallFrame } from '../geometry';
import { type Face, JOIN_MM, type Layout, memoize, sidesIndoors, type Space } from '../layout';
import { type Range, WALL_THICKNESS_MM } from '../model';
import { contactsOf } from './contacts';
import { cornersOfFace } from './corners';
import { wholeSpaceOf, facesOfSpace } from './enclosures';
import type { WallLine } from './lines';
import { measurementsOfWall } from './located';
import { type Piece, piecesOf, tiltOf } from './pieces';
import type { System } from './System';

/** One unknown of a line. It costs `weight × (value − bestAt)²`. */
export interface Leeway extends Range {
  readonly bestAt: number;
  readonly weight: number;
  /** Of a tilt that is not held to a degree. */
  readonly turnsFreely?: boolean;
}

export const MOST_TILT = toRadians(1);
/** In a room with a typed diagonal or angle, and for a wall that was drawn at no particular angle. */
const MOST_FREE_TILT = toRadians(40);
const MOST_GROWTH_MM = 30;
const SQUARE_SINE = Math.sin(toRadians(2));
const MAIN_WALL_CANDIDATES = 8;

// Weights are for a squared millimetre. A tilt counts as its arc at 3 m, and for more in a wall under 2 m long.
const TILT_WEIGHT = 3_000 ** 2;
const SHORT_WALL_MM = 2_000;
const GROWTH_WEIGHT = 8;

const isSquareTo = (a: WallFrame, b: WallFrame): boolean =>
  Math.min(Math.abs(dot(a.along, b.along)), Math.abs(cross(a.along, b.along))) <= SQUARE_SINE;

/** Of the longest walls, the one that most of the home is square to. */
const mainWall = memoize((frames: Layout['frames']): WallFrame => {
  const all = [...frames.values()].sort((a, b) => b.lengthMm - a.lengthMm);
  const askewMm = (main: WallFrame): number =>
    all.reduce((mm, frame) => (isSquareTo(frame, main) ? mm : mm + frame.lengthMm), 0);
  return nearest(all.slice(0, MAIN_WALL_CANDIDATES), askewMm) ?? all[0];
});

/** A wall across a corner, or the side of a bay. Nobody sketches its angle truly: its lengths decide that. */
export function isOblique(layout: Layout, frame: WallFrame): boolean {
  const isOnAxis = Math.min(Math.abs(frame.along.x), Math.abs(frame.along.y)) <= SQUARE_SINE;
  if (frame.wall.drawnDeg !== undefined || isOnAxis || isSquareTo(frame, mainWall(layout.frames))) return false;
  return !contactsOf(layout, frame).some((other) => Math.abs(dot(frame.along, other.along)) <= SQUARE_SINE);
}

/** The pieces that may turn freely, and in each such room a base, which is left as it is for the others to turn from. */
export interface Freed {
  readonly pieces: ReadonlySet<Piece>;
  readonly bases: ReadonlySet<Piece>;
}

const piecesOnFace = (layout: Layout, face: Face): Piece[] =>
  face.walls.flatMap(({ wallId }) => {
    const frame = layout.frames.get(wallId);
    return frame ? piecesOf(layout, frame).filter((piece) => sharedMm(piece, stretchOf(frame, face)) > JOIN_MM) : [];
  });

/** Those of the given rooms, and of each room with a typed diagonal or angle. */
export function freedPieces({ problem: { layout }, measured }: System, rooms: readonly Space[]): Freed {
  const shaped = measured.flatMap(({ located: { measurement, corners } }) =>
    measurement.kind === 'angle' || measurement.kind === 'diagonal' ? corners : [],
  );
  const spaces = new Set([...rooms, ...shaped.flatMap(({ face }) => wholeSpaceOf(face) ?? [])]);
  const faces = [...shaped.map(({ face }) => face), ...[...spaces].flatMap((space) => facesOfSpace(layout, space))];
  // Best a wall that another room shares, that is long, and that is still as it was drawn.
  const rankOf = (face: Face): number => {
    const { frame } = cornersOfFace(layout, face).from;
    const rooms = sidesIndoors(layout, frame).length;
    return face.lengthMm * (rooms ** 3 + Math.abs(frame.along.x) / 100) * (1 - 20 * Math.abs(tiltOf(frame)));
  };
  // Of several that are nearly as good, the one drawn first: the others were measured from it.
  const ageOf = ({ walls }: Face): number => layout.floor.walls.findIndex(({ id }) => id === walls[0].wallId);
  const bases = [...spaces].map((space) => {
    const own = facesOfSpace(layout, space);
    const best = Math.max(...own.map(rankOf));
    return own.filter((face) => rankOf(face) >= best - Math.abs(best) / 10).sort((a, b) => ageOf(a) - ageOf(b))[0];
  });
  const piecesOn = (shown: readonly Face[]): Set<Piece> => new Set(shown.flatMap((face) => piecesOnFace(layout, face)));
  return { pieces: piecesOn(faces), bases: piecesOn(bases) };
}

export function tiltLeeway(
  { problem: { layout } }: System,
  line: WallLine,
  freed: Freed,
  missMm: number,
): Leeway | undefined {
  if (line.pieces.length === 0) return undefined;
  const frames = line.pieces.map(({ frame }) => frame);
  const weight = TILT_WEIGHT * Math.max(1, SHORT_WALL_MM / line.lengthMm) ** 2;
  if (frames.every((frame) => isOblique(layout, frame))) {
    // It takes a large miss before any square wall does, but is not swung about for a small one.
    return {
      bestAt: 0,
      weight: weight / clamp((missMm / 3) ** 2, 1, 100_000),
      min: -MOST_FREE_TILT,
      max: MOST_FREE_TILT,
      turnsFreely: true,
    };
  }
  const bestAt = -tiltOf(frames.reduce((best, frame) => (frame.lengthMm > best.lengthMm ? frame : best)));
  // A line that runs on past a freed room would skew the next one too.
  const isFree =
    line.pieces.some((piece) => freed.pieces.has(piece)) &&
    line.pieces.every((piece) => freed.pieces.has(piece) || piece.toMm - piece.fromMm <= WALL_THICKNESS_MM.max);
  const most = isFree ? MOST_FREE_TILT : MOST_TILT;
  const isBase = line.pieces.some((piece) => freed.bases.has(piece));
  // A wall that is further out already, because both of two lengths were kept, may stay so.
  return {
    bestAt,
    weight: weight * (isBase ? 300 : 1),
    min: Math.min(0, bestAt - most),
    max: Math.max(0, bestAt + most),
    turnsFreely: isFree,
  };
}

export function growthLeeway({ problem, lines }: System, line: WallLine, isStretch: boolean): Leeway | undefined {
  const { layout, measurements } = problem;
  const frames = line.pieces.map(({ frame }) => frame);
  const isFixed = (frame: WallFrame): boolean =>
    !frame.wall.body ||
    lines.presets.has(frame) ||
    measurementsOfWall(measurements, frame.wall.id).some(({ kind }) => kind === 'thickness');
  // The thickness of a whole outside wall is in no room's length.
  const matters = (frame: WallFrame): boolean =>
    isStretch || frame.wall.drawnThicknessMm !== undefined || sidesIndoors(layout, frame).length === 2;
  if (frames.some(isFixed) || !frames.some(matters)) return undefined;
  const backs = frames.map(({ wall }) => (wall.drawnThicknessMm ?? wall.thicknessMm) - wall.thicknessMm);
  const thicknesses = frames.map(({ wall }) => wall.thicknessMm);
  return {
    bestAt: backs.reduce((sum, mm) => sum + mm, 0) / backs.length,
    weight: GROWTH_WEIGHT,
    min: Math.min(0, Math.max(Math.max(...backs) - MOST_GROWTH_MM, WALL_THICKNESS_MM.min - Math.min(...thicknesses))),
    max: Math.max(0, Math.min(Math.min(...backs) + MOST_GROWTH_MM, WALL_THICKNESS_MM.max - Math.max(...thicknesses))),
  };
}
