import type { Side } from '../model';
import { facesOf, facesOnSide } from './faces';
import { memoize } from './memoize';
import type { Face, Layout } from './types';

/** Names a face so that it can be found again after an edit has moved it. */
export interface FaceKey {
  readonly wallId: string;
  readonly side: Side;
  /** Partitions divide one side of a wall into several faces. They count from the wall's start. */
  readonly index: number;
}

export function keyOfFace(layout: Layout, face: Face, wallId = face.walls[0].wallId): FaceKey {
  const { side } = face.walls.find((shown) => shown.wallId === wallId) ?? face.walls[0];
  return { wallId, side, index: facesOnSide(layout, wallId, side).indexOf(face) };
}

export const faceWithKey = (layout: Layout, { wallId, side, index }: FaceKey): Face | undefined =>
  facesOnSide(layout, wallId, side)[index];

/** The faces that carry a length: all that look into a room, and elsewhere the side that was drawn. */
export const measuredFaces = memoize((layout: Layout): readonly Face[] => {
  const faces = facesOf(layout);
  const indoorIds = new Set(faces.flatMap(({ space, walls }) => (space ? walls.map(({ wallId }) => wallId) : [])));
  const isDrawnSide = ({ wallId, side }: Face['walls'][number]): boolean => {
    const body = layout.frames.get(wallId)?.wall.body ?? 'centre';
    return body === 'centre' ? side === 'left' && !indoorIds.has(wallId) : side !== body;
  };
  return faces.filter(({ space, walls }) => space || walls.every(isDrawnSide));
});

/** The lengths that an edit has altered. One that has only moved, or is new, does not count. */
export function changedFaces(before: Layout, after: Layout): Face[] {
  const sideOf = ({ walls }: Face): string =>
    walls
      .map(({ wallId, side }) => wallId + side)
      .sort()
      .join();
  const sides = new Set(measuredFaces(before).map(sideOf));
  const lengths = new Set(measuredFaces(before).map((face) => sideOf(face) + face.lengthMm));
  return measuredFaces(after).filter((face) => sides.has(sideOf(face)) && !lengths.has(sideOf(face) + face.lengthMm));
}
