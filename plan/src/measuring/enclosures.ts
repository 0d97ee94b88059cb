// Rooms as the solver sees them: from wall to wall, with no regard to dividers.
import { type Face, facesOf, facesOfWall, type Layout, memoize, type Space } from '../layout';

/** The space within walls that a face looks into, whatever dividers cut it into. Null outdoors. */
export const wholeSpaceOf = ({ space }: Face): Space | null => space?.whole ?? space;

export const isOutline = (face: Face): boolean => Boolean(wholeSpaceOf(face)?.outline.includes(face.from));

const facesBySpace = memoize((faces: readonly Face[]) => {
  const bySpace = new Map<Space | null, Face[]>();
  const add = (space: Space | null, face: Face): unknown =>
    bySpace.get(space)?.push(face) ?? bySpace.set(space, [face]);
  for (const face of faces) {
    add(face.space, face);
    if (face.space?.whole) add(face.space.whole, face);
  }
  return bySpace;
});

/** Those of a room, or of a whole enclosure. With null, those that look outdoors. */
export const facesOfSpace = (layout: Layout, space: Space | null): readonly Face[] =>
  facesBySpace(facesOf(layout)).get(space) ?? [];

/** A room that an edit did not touch keeps its very faces. */
export const isUnchangedIn = (after: Layout, face: Face): boolean =>
  facesOfWall(after, face.walls[0].wallId).includes(face);
