import { itemFootprint } from '../catalogue';
import {
  distance,
  distanceToRing,
  distanceToSegment,
  doorLeaves,
  dot,
  minus,
  mmAlong,
  mmLeftOf,
  nearest,
  type WallFrame,
} from '../geometry';
import { type Face, facesOfWall, type Layout, measuredFaces } from '../layout';
import type { Opening, PlacedItem, Point, Side } from '../model';

/** 0 for a point inside that stretch of the wall's body. */
export function distanceToBody(frame: WallFrame, point: Point, fromMm = 0, toMm = frame.lengthMm): number {
  const alongMm = mmAlong(frame, point);
  const leftMm = mmLeftOf(frame, point);
  return Math.hypot(
    Math.max(0, fromMm - alongMm, alongMm - toMm),
    Math.max(0, leftMm - frame.leftMm, -frame.rightMm - leftMm),
  );
}

export const wallNear = (layout: Layout, point: Point, reachMm: number): WallFrame | undefined =>
  nearest(layout.frames.values(), (frame) => distanceToBody(frame, point), reachMm);

/** The end of a wall that a point is near, counting a point on the wall's body level with that end. */
export function cornerNear(frames: Iterable<WallFrame>, point: Point, reachMm: number): Point | undefined {
  const ends: Point[] = [];
  for (const frame of frames) {
    if (Math.abs(mmLeftOf(frame, point)) > reachMm + frame.wall.thicknessMm) continue;
    if (distanceToBody(frame, point, 0, 0) <= reachMm) ends.push(frame.from);
    if (distanceToBody(frame, point, frame.lengthMm) <= reachMm) ends.push(frame.to);
  }
  return nearest(ends, (end) => distance(end, point));
}

export const sideOf = (frame: WallFrame, point: Point): Side =>
  mmLeftOf(frame, point) > (frame.leftMm - frame.rightMm) / 2 ? 'left' : 'right';

/** Of the lengths that a wall shows, the one that a touch means. */
export function faceNear(layout: Layout, wallId: string, point: Point): Face | undefined {
  const faces = facesOfWall(layout, wallId);
  const measured = faces.filter((face) => measuredFaces(layout).includes(face));
  return nearest(measured.length > 0 ? measured : faces, (face) => distanceToSegment(point, face));
}

export function openingNear(
  layout: Layout,
  openings: readonly Opening[],
  point: Point,
  reachMm: number,
): Opening | undefined {
  const distanceMm = ({ wallId, offsetMm, widthMm }: Opening): number => {
    const frame = layout.frames.get(wallId);
    if (!frame) return Infinity;
    const alongMm = mmAlong(frame, point);
    // Beside an opening there is wall to pick, so the reach counts only across the wall.
    return alongMm < offsetMm || alongMm > offsetMm + widthMm ? Infinity : distanceToBody(frame, point);
  };
  return nearest(openings, distanceMm, reachMm);
}

export function doorSweeping(layout: Layout, openings: readonly Opening[], point: Point): Opening | undefined {
  return openings.find((opening) => {
    const frame = layout.frames.get(opening.wallId);
    if (!frame) return false;
    return doorLeaves({ frame, opening }).some(({ hinge, shut, open, widthMm }) => {
      const reach = minus(point, hinge);
      return dot(reach, shut) >= 0 && dot(reach, open) >= 0 && distance(point, hinge) <= widthMm;
    });
  });
}

/** Of the items under a point the smallest is meant, so that a chair can be picked off its rug. */
export function itemNear(items: readonly PlacedItem[], point: Point, reachMm: number): PlacedItem | undefined {
  const touched = items.filter((item) => distanceToRing(point, itemFootprint(item)) <= reachMm);
  return nearest(touched, (item) => item.widthMm * item.depthMm);
}
