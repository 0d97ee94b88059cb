import { dot } from '../geometry';
import type { Point } from '../model';

/** A point, or a direction, in three dimensions. */
export interface Point3 extends Point {
  readonly heightMm: number;
}

export const UP: Point3 = { x: 0, y: 0, heightMm: 1 };
export const DOWN: Point3 = { x: 0, y: 0, heightMm: -1 };

export const atHeight = ({ x, y }: Point, heightMm: number): Point3 => ({ x, y, heightMm });
export const dot3 = (a: Point3, b: Point3): number => dot(a, b) + a.heightMm * b.heightMm;
export const spanMm = (a: Point3, b: Point3): number => Math.hypot(a.x - b.x, a.y - b.y, a.heightMm - b.heightMm);

export const pointAlongRay = (from: Point3, towards: Point3, mm: number): Point3 => ({
  x: from.x + towards.x * mm,
  y: from.y + towards.y * mm,
  heightMm: from.heightMm + towards.heightMm * mm,
});

export const offsetBetween = (from: Point3, to: Point3): Point3 => pointAlongRay(to, from, -1);

export const unitTowards = (from: Point3, to: Point3): Point3 =>
  pointAlongRay({ x: 0, y: 0, heightMm: 0 }, offsetBetween(from, to), 1 / spanMm(from, to));
