import polylabel from 'polylabel';
import {
  type Box,
  boxAround,
  type BoxSearch,
  bodyOutline,
  distance,
  distanceToSegment,
  dot,
  edgesOf,
  indexByBox,
  itemOutline,
  ringContains,
  type WallFrame,
} from '../geometry';
import type { Point } from '../model';
import { ringsOf, spaceContains } from './enclosedSpaces';
import { cornersOf } from './corners';
import { framesThrough, indexFrames } from './frameSearch';
import { memoize } from './memoize';
import { ACROSS_SINE, JOIN_MM } from './tolerances';
import type { Layout, Space } from './types';

const LABEL_PRECISION_MM = 50;

const spaceSearch = memoize((spaces: Layout['spaces']) => indexByBox(spaces, ({ outline }) => boxAround(outline)));
const frameSearch = memoize((frames: Layout['frames']) => indexFrames([...frames.values()]));

/** Finds the walls whose bodies may touch a box. */
export const framesNear = (layout: Layout): BoxSearch<WallFrame> => frameSearch(layout.frames);
export const spacesNear = (layout: Layout): BoxSearch<Space> => spaceSearch(layout.spaces);

export const spaceAt = (layout: Layout, point: Point): Space | undefined =>
  spacesNear(layout)(boxAround([point])).find((space) => spaceContains(space, point));

/** Inside the outer faces of the walls, be it in a room or in masonry. */
export const isIndoors = (layout: Layout, point: Point): boolean =>
  layout.outsides.some((ring) => ringContains(ring, point));

/** The point furthest from the room's walls. */
export const labelPoint = memoize((space: Space): Point => {
  const [x, y] = polylabel(
    ringsOf(space).map((ring) => ring.map((point) => [point.x, point.y])),
    LABEL_PRECISION_MM,
  );
  return { x, y };
});

/** The box round the walls and furniture, or null for an empty floor. */
export function boundsOf({ outsides, floor }: Layout): Box | null {
  const points = [...outsides, ...floor.items.map(itemOutline)].flat();
  return points.length === 0 ? null : boxAround(points);
}

/** Wall ends that touch no other wall. */
export function looseEnds(layout: Layout): Point[] {
  const touches = (point: Point, frame: WallFrame): boolean => {
    const body = bodyOutline(frame);
    return ringContains(body, point) || edgesOf(body).some((edge) => distanceToSegment(point, edge) <= JOIN_MM);
  };
  return cornersOf([...layout.frames.values()]).flatMap(([{ at, frame }, ...others]) =>
    others.length > 0 || framesNear(layout)(boxAround([at])).some((other) => other !== frame && touches(at, other))
      ? []
      : [at],
  );
}

/** How far a line from a point on settled walls runs inside them, before it comes out at the face that a tape starts from. */
export function buriedMm(layout: Layout, from: Point, direction: Point): number {
  const hosts = framesThrough(framesNear(layout), from).filter(({ wall }) => wall.body);
  // From the free end of a one-sided wall, a run carries on along the face that was measured, whichever way it turns.
  const isAtEnd = (host: WallFrame): boolean => Math.min(distance(from, host.from), distance(from, host.to)) <= JOIN_MM;
  if (hosts.length === 1 && hosts[0].wall.body !== 'centre' && isAtEnd(hosts[0])) return 0;
  const depths = hosts.map(({ left, leftMm, rightMm }) => {
    const sine = dot(direction, left);
    return Math.abs(sine) <= ACROSS_SINE ? 0 : (sine > 0 ? leftMm : rightMm) / Math.abs(sine);
  });
  return Math.max(0, ...depths);
}
