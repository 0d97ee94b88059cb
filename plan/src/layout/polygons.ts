import {
  Clipper64,
  ClipperOffset,
  ClipType,
  EndType,
  FillRule,
  JoinType,
  type Paths64,
  simplifyPaths,
  trimCollinear,
} from 'clipper2-ts';
import type { Ring } from '../geometry';

// Clipper works in integers. Sixteenths of a millimetre keep slanted faces true, and are exact in binary.
const STEPS_PER_MM = 16;
// High enough that growing an outline gives back the sharp corners that shrinking it took.
const MITRE_LIMIT = 50;
const ARC_ERROR_MM = 1;
// An edge this short points any way at all, and a mitre on it would be a long spike.
const SPECK_MM = 0.2;

const toSteps = (rings: readonly Ring[]): Paths64 =>
  rings.map((ring) => ring.map(({ x, y }) => ({ x: Math.round(x * STEPS_PER_MM), y: Math.round(y * STEPS_PER_MM) })));

const toRings = (paths: Paths64): Ring[] =>
  paths.map((path) => path.map(({ x, y }) => ({ x: x / STEPS_PER_MM, y: y / STEPS_PER_MM })));

function combine(operation: ClipType, subject: readonly Ring[], other: readonly Ring[]): Ring[] {
  const clipper = new Clipper64();
  clipper.preserveCollinear = false;
  // Clipper can join two holes into one where an outline runs back along itself, and throws on an empty one.
  clipper.addSubject(
    toSteps(subject)
      .map((path) => trimCollinear(path))
      .filter(({ length }) => length > 0),
  );
  clipper.addClip(toSteps(other));
  const result: Paths64 = [];
  clipper.execute(operation, FillRule.Positive, result);
  return toRings(result);
}

// In all of these a clockwise ring is filled and an anticlockwise one is a hole, both going in and coming out.
export const unite = (rings: readonly Ring[]): Ring[] => combine(ClipType.Union, rings, []);
export const subtract = (rings: readonly Ring[], taken: readonly Ring[]): Ring[] =>
  combine(ClipType.Difference, rings, taken);
export const intersect = (a: readonly Ring[], b: readonly Ring[]): Ring[] => combine(ClipType.Intersection, a, b);
export const reversed = (ring: Ring): Ring => [...ring].reverse();

/** Moves every edge outward, or inward for a negative distance. */
export function grow(rings: readonly Ring[], byMm: number, corners: 'sharp' | 'round' = 'sharp'): Ring[] {
  const offset = new ClipperOffset(MITRE_LIMIT, ARC_ERROR_MM * STEPS_PER_MM);
  offset.addPaths(
    simplifyPaths(toSteps(rings), SPECK_MM * STEPS_PER_MM, true),
    corners === 'sharp' ? JoinType.Miter : JoinType.Round,
    EndType.Polygon,
  );
  const result: Paths64 = [];
  offset.execute(byMm * STEPS_PER_MM, result);
  return toRings(result);
}
