import { boxAround, distanceToSegment, edgesOf, nearest } from '../geometry';
import { type Point, type Room, WALL_THICKNESS_MM } from '../model';
import { ringsOf, spaceContains } from './enclosedSpaces';
import { exposuresOn } from './exposure';
import { facesOf } from './faces';
import { memoize } from './memoize';
import { framesNear, isIndoors, spaceAt, spacesNear } from './queries';
import type { Face, Layout, Space } from './types';

/** A room that has lost its anchor is still known by this share of the walls that it had and has. */
const LEAST_SHARE_OF_WALLS = 0.5;

const wallIdsBySpace = memoize((faces: readonly Face[]) => {
  const ids = new Map<Space, Set<string>>();
  for (const { space, walls } of faces) {
    if (!space) continue;
    const known = ids.get(space) ?? new Set();
    for (const { wallId } of walls) known.add(wallId);
    ids.set(space, known);
  }
  return new Map([...ids].map(([space, known]) => [space, [...known].sort()]));
});

/** In sorted order. */
export function wallIdsOf(layout: Layout, space: Space): string[] {
  if (!space.whole) return wallIdsBySpace(facesOf(layout)).get(space) ?? [];
  // A face runs on past a divider, and is listed under only one of the parts.
  const shown = ringsOf(space)
    .flatMap(edgesOf)
    .flatMap((edge) => exposuresOn(edge, framesNear(layout)));
  return [...new Set(shown.map(({ frame }) => frame.wall.id))].sort();
}

/** Where a new wall stands on the anchor, the nearest room counts. */
function spaceOfAnchor(layout: Layout, anchor: Point): Space | undefined {
  const direct = spaceAt(layout, anchor);
  if (direct || !isIndoors(layout, anchor)) return direct;
  return nearest(spacesNear(layout)(boxAround([anchor], WALL_THICKNESS_MM.max)), (space) =>
    Math.min(...ringsOf(space).flatMap((ring) => edgesOf(ring).map((edge) => distanceToSegment(anchor, edge)))),
  );
}

function shareOfWalls(had: readonly string[], has: readonly string[]): number {
  const common = had.filter((id) => has.includes(id)).length;
  return common / (had.length + has.length - common || 1);
}

/**
 * Finds each stored room's space: the one with the very same walls, or else the one round its anchor, or else one with
 * most of its walls. Of rooms that have merged, the largest named one gets the space.
 */
export function matchRooms(layout: Layout, rooms: readonly Room[]): Map<Space, Room> {
  const matched = new Map<Space, Room>();
  if (rooms.length === 0) return matched;
  const byWalls = new Map<string, Space[]>();
  for (const space of layout.spaces) {
    const key = wallIdsOf(layout, space).join();
    if (!byWalls.get(key)?.push(space)) byWalls.set(key, [space]);
  }

  const withSameWalls = ({ wallIds, anchor }: Room): Space | undefined => {
    const spaces = (wallIds.length > 0 && byWalls.get([...wallIds].sort().join())) || [];
    return spaces.length === 1 ? spaces[0] : spaces.find((space) => !anchor || spaceContains(space, anchor));
  };
  const roundAnchor = ({ anchor }: Room): Space | undefined => anchor && spaceOfAnchor(layout, anchor);
  const withMostWalls = ({ wallIds }: Room): Space | undefined =>
    wallIds.every((id) => layout.frames.has(id))
      ? nearest(
          layout.spaces.filter((space) => !matched.has(space)),
          (space) => 1 - shareOfWalls(wallIds, wallIdsOf(layout, space)),
          1 - LEAST_SHARE_OF_WALLS,
        )
      : undefined;

  let waiting = [...rooms].sort((a, b) => Number(!a.name) - Number(!b.name) || b.areaMm2 - a.areaMm2);
  for (const find of [withSameWalls, roundAnchor, withMostWalls]) {
    waiting = waiting.filter((room) => {
      const space = matched.size < layout.spaces.length && find(room);
      if (!space || matched.has(space)) return true;
      matched.set(space, room);
      return false;
    });
  }
  return matched;
}
