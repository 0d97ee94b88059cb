import type { Point } from '../model';
import { distanceToSegment, type Segment } from './segment';

/** A closed outline. The first point is not repeated at the end. */
export type Ring = readonly Point[];

/** The shoelace sum: positive for a ring that runs clockwise on the plan. */
export function signedAreaMm2(ring: Ring): number {
  let twice = 0;
  // Measured from the first point, so that a room far from the origin loses no precision.
  const origin = ring[0];
  for (let i = 2; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    twice += (a.x - origin.x) * (b.y - origin.y) - (b.x - origin.x) * (a.y - origin.y);
  }
  return twice / 2;
}

export function ringContains(ring: Ring, { x, y }: Point): boolean {
  let inside = false;
  let wasBelow = ring[ring.length - 1]?.y > y;
  for (let i = 0, count = ring.length; i < count; i++) {
    if (ring[i].y > y === wasBelow) continue;
    const a = ring[(i || count) - 1];
    const b = ring[i];
    wasBelow = !wasBelow;
    if (x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) inside = !inside;
  }
  return inside;
}

export const edgesOf = (ring: Ring): Segment[] => ring.map((from, i) => ({ from, to: ring[(i + 1) % ring.length] }));

/** 0 for a point inside the ring. */
export const distanceToRing = (point: Point, ring: Ring): number =>
  ringContains(ring, point) ? 0 : Math.min(...edgesOf(ring).map((edge) => distanceToSegment(point, edge)));
