import { distanceToSegment, nearest } from '../geometry';
import { entriesNotIn, type FaceKey, type Point, type WallSide } from '../model';
import { facesOf, facesOfWall, facesOnSide } from './faces';
import { memoize } from './memoize';
import type { Face, FaceEnd, Layout } from './types';

const isSameWallSide = (a: WallSide, b: WallSide): boolean => a.wallId === b.wallId && a.side === b.side;

function nearestWallSide(layout: Layout, sides: readonly WallSide[], point: Point): WallSide | undefined {
  if (sides.length === 1) return sides[0];
  return nearest(sides, ({ wallId }) => {
    const frame = layout.frames.get(wallId);
    return frame ? distanceToSegment(point, frame) : Infinity;
  });
}

const keyFrom = ({ wallId, side }: WallSide, from?: WallSide, to?: WallSide): FaceKey => ({
  wallId,
  side,
  ...(from && { from }),
  ...(to && { to }),
});

export function keyOfFace(layout: Layout, face: Face, wallId = face.walls[0].wallId): FaceKey {
  return keyFrom(
    face.walls.find((shown) => shown.wallId === wallId) ?? face.walls[0],
    nearestWallSide(layout, face.meets.from, face.from),
    nearestWallSide(layout, face.meets.to, face.to),
  );
}

function hasCorner({ meets }: Face, key: FaceKey, end: FaceEnd): boolean {
  const met = key[end];
  return met ? meets[end].some((other) => isSameWallSide(other, met)) : meets[end].length === 0;
}

/** Whether the face still runs between the key's two corners. It does not once a partition has cut it. */
export const isWholeFace = (face: Face, key: FaceKey): boolean =>
  hasCorner(face, key, 'from') && hasCorner(face, key, 'to');

/** The face on that side of the wall that has most of the key's corners. */
export function faceWithKey(layout: Layout, key: FaceKey): Face | undefined {
  const own = facesOnSide(layout, key.wallId, key.side);
  const whole = own.find((face) => isWholeFace(face, key));
  if (whole || !layout.frames.has(key.wallId)) return whole;
  const partial = own.filter((face) => hasCorner(face, key, 'from') || hasCorner(face, key, 'to'));
  // If the wall was split, the face may now be on a piece with another id.
  const moved = partial.length === 0 && key.from && key.to && facesOf(layout).find((face) => isWholeFace(face, key));
  if (moved) return moved;
  return (partial.length > 0 ? partial : own).sort(
    (a, b) => Number(!a.space) - Number(!b.space) || b.lengthMm - a.lengthMm,
  )[0];
}

function isDrawnSide(layout: Layout, { wallId, side }: WallSide): boolean {
  const body = layout.frames.get(wallId)?.wall.body ?? 'centre';
  return body === 'centre' ? side === 'left' && !facesOfWall(layout, wallId).some(({ space }) => space) : side !== body;
}

/** The faces that carry a length: all that look into a room, and elsewhere the side that was drawn. */
export const measuredFaces = memoize((layout: Layout): readonly Face[] =>
  facesOf(layout).filter(({ space, walls }) => space || walls.every((shown) => isDrawnSide(layout, shown))),
);

/** The lengths that an edit has altered. One that has only moved, or is new, does not count. */
export function changedFaces(before: Layout, after: Layout): Face[] {
  const changed = new Set<Face>();
  for (const was of entriesNotIn(measuredFaces(before), measuredFaces(after))) {
    const face = faceWithKey(after, keyOfFace(before, was));
    if (face && face.lengthMm !== was.lengthMm && Boolean(face.space) === Boolean(was.space)) changed.add(face);
  }
  return measuredFaces(after).filter((face) => changed.has(face));
}
