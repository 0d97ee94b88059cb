// The order in which a home is gone round with a tape.
import { boxAround, distance, nearest, type Ring } from '../geometry';
import { type Face, labelPoint, type Layout, roomOf, type Space } from '../layout';
import { WALL_LENGTH_MM } from '../model';
import { facesOfSpace } from './enclosures';
import { measurementOn } from './stored';

/** Corners that are this near to level count as level, so that a slight tilt does not change which is first. */
const LEVEL_MM = 150;

/** The faces round one ring, in the order of the tape, from the given one or else from the top left corner. */
function goneRound(faces: readonly Face[], first?: Face): Face[] {
  const topMm = Math.min(...faces.map(({ to }) => to.y));
  const topLeft = nearest(faces, ({ to }) => (to.y - topMm <= LEVEL_MM ? to.x : Number.MAX_SAFE_INTEGER));
  const lead = first && faces.includes(first) ? first : topLeft;
  const start = lead ? faces.indexOf(lead) : 0;
  return [...faces.slice(start), ...faces.slice(0, start)];
}

/**
 * A room's walls clockwise, and then those of whatever stands free in it. Steps and the ends of partitions are too short
 * to tape.
 */
export function wallsToMeasure(layout: Layout, space: Space, first?: Face): Face[] {
  const faces = facesOfSpace(layout, space)
    .filter(({ lengthMm }) => lengthMm > WALL_LENGTH_MM.min)
    .reverse();
  const { outline, islands } = space.whole ?? space;
  const placeOf = (ring: Ring): number => boxAround(ring).minX + boxAround(ring).minY;
  return [outline, ...[...islands].sort((a, b) => placeOf(a) - placeOf(b))].flatMap((ring) =>
    goneRound(
      faces.filter(({ from }) => ring.includes(from)),
      first,
    ),
  );
}

/** Half of its walls are enough, since those opposite follow from them. */
function isMeasured(layout: Layout, space: Space): boolean {
  const faces = wallsToMeasure(layout, space);
  return 2 * faces.filter((face) => measurementOn(layout, face)).length >= faces.length;
}

/** The nearest room that is still a sketch, other than those with these ids. */
export function nextRoomToMeasure(layout: Layout, from: Space, passedIds: readonly string[]): Space | undefined {
  const awayMm = (space: Space): number =>
    distance(roomOf(layout, space)?.anchor ?? labelPoint(space), labelPoint(from));
  return [...layout.spaces]
    .sort((a, b) => awayMm(a) - awayMm(b))
    .find((space) => !passedIds.includes(roomOf(layout, space)?.id ?? '') && !isMeasured(layout, space));
}
