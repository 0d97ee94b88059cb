import type { Point } from '../model';

export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const times = (a: Point, factor: number): Point => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
/** Positive when b turns clockwise from a, which is to its right. */
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const magnitude = (a: Point): number => Math.sqrt(a.x * a.x + a.y * a.y);
export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const leftOf = (direction: Point): Point => ({ x: direction.y, y: -direction.x });
// Adding 0 turns -0, which JSON would not give back, into 0.
export const rounded = (a: Point): Point => ({ x: Math.round(a.x) + 0, y: Math.round(a.y) + 0 });

export const advance = (from: Point, direction: Point, mm: number): Point => ({
  x: from.x + direction.x * mm,
  y: from.y + direction.y * mm,
});

/** The unit vector from one point to another; along x where they coincide. */
export function directionTo(from: Point, to: Point): Point {
  const length = distance(from, to);
  return length === 0 ? { x: 1, y: 0 } : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
export const headingDeg = (direction: Point): number => toDegrees(Math.atan2(direction.y, direction.x));
export const directionAt = (degrees: number): Point => ({
  x: Math.cos(toRadians(degrees)),
  y: Math.sin(toRadians(degrees)),
});

/** The shorter turn from one heading to another, from -180 to 180. */
export const turnDeg = (fromDeg: number, toDeg: number): number => ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
