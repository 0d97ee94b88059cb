import { distance, distanceToSegment, nearest, nearestOnSegment } from '../geometry';
import { facesOf, JOIN_MM, type Layout } from '../layout';
import type { Point } from '../model';

/** A printed size is taken square to the walls, so a line that runs this near an axis is put on it. */
const SQUARE_SLOPE = 0.2;

function inLineWith(other: Point, point: Point): Point {
  const [acrossMm, downMm] = [Math.abs(point.x - other.x), Math.abs(point.y - other.y)];
  if (downMm < SQUARE_SLOPE * acrossMm) return { x: point.x, y: other.y };
  return acrossMm < SQUARE_SLOPE * downMm ? { x: other.x, y: point.y } : point;
}

/**
 * The two points to scale by, after a tap. A tap near a wall lands on its face, and on a room's side of it if it can.
 * Once there are two, a tap moves the nearer.
 */
export function withScalePoint(layout: Layout, points: readonly Point[], tapped: Point, reachMm: number): Point[] {
  const faces = facesOf(layout);
  const face = [faces.filter(({ space }) => space), faces]
    .map((some) => nearest(some, (each) => distanceToSegment(tapped, each), reachMm))
    .find(Boolean);
  const point = face ? nearestOnSegment(tapped, face) : tapped;
  const kept = nearest(points, (other) => -distance(other, point));
  if (!kept || distance(kept, point) < reachMm) return [point];
  // On a slanted wall, squaring would take the point off its face.
  const isSlanted = face && Math.min(Math.abs(face.to.x - face.from.x), Math.abs(face.to.y - face.from.y)) > JOIN_MM;
  return [kept, isSlanted ? point : inLineWith(kept, point)];
}
