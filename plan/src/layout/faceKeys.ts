import { distanceToSegment, midpoint, nearest } from '../geometry';
import type { FaceKey, Point, WallSide } from '../model';
import { exposuresOn } from './exposure';
import { facesOf, facesOnSide } from './faces';
import { memoize } from './memoize';
import { framesNear } from './queries';
import type { Face, FaceEnd, Layout } from './types';

export const isSameWallSide = (a: WallSide, b: WallSide): boolean => a.wallId === b.wallId && a.side === b.side;

function nearestWallSide(layout: Layout, sides: readonly WallSide[], point: Point): WallSide | undefined {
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

/** The wall side that stands, after an edit, where this one showed near the point. The edit must have moved no face. */
export function wallSideAfter(before: Layout, after: Layout, old: WallSide, near: Point): WallSide | undefined {
  const wall = after.frames.get(old.wallId)?.wall;
  if (wall && wall === before.frames.get(old.wallId)?.wall) return { wallId: old.wallId, side: old.side };
  const face = nearest(facesOnSide(before, old.wallId, old.side), (one) => distanceToSegment(near, one));
  const standing = face ? exposuresOn(face, framesNear(after)) : [];
  return nearestWallSide(
    after,
    standing.map(({ frame, side }) => ({ wallId: frame.wall.id, side })),
    near,
  );
}

/** The key after walls were split, joined or removed, or undefined if the face or one of its corners is gone. */
export function rekeyed(before: Layout, after: Layout, key: FaceKey): FaceKey | undefined {
  const face = faceWithKey(before, key);
  const own = face && wallSideAfter(before, after, key, midpoint(face.from, face.to));
  if (!own) return undefined;
  const from = key.from && wallSideAfter(before, after, key.from, face.from);
  const to = key.to && wallSideAfter(before, after, key.to, face.to);
  return (key.from && !from) || (key.to && !to) ? undefined : keyFrom(own, from, to);
}

/** The faces that carry a length: all that look into a room, and elsewhere the side that was drawn. */
export const measuredFaces = memoize((layout: Layout): readonly Face[] => {
  const faces = facesOf(layout);
  const indoorIds = new Set(faces.flatMap(({ space, walls }) => (space ? walls.map(({ wallId }) => wallId) : [])));
  const isDrawnSide = ({ wallId, side }: WallSide): boolean => {
    const body = layout.frames.get(wallId)?.wall.body ?? 'centre';
    return body === 'centre' ? side === 'left' && !indoorIds.has(wallId) : side !== body;
  };
  return faces.filter(({ space, walls }) => space || walls.every(isDrawnSide));
});

/** The lengths that an edit has altered. One that has only moved, or is new, does not count. */
export function changedFaces(before: Layout, after: Layout): Face[] {
  const changed = new Set<Face>();
  for (const was of measuredFaces(before)) {
    const key = keyOfFace(before, was);
    const face = faceWithKey(after, key);
    if (face && face.lengthMm !== was.lengthMm && Boolean(face.space) === Boolean(was.space)) changed.add(face);
  }
  return measuredFaces(after).filter((face) => changed.has(face));
}
