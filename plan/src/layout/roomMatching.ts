import { boxAround, distanceToSegment, edgesOf, nearest } from '../geometry';
import { type Point, type Room, WALL_THICKNESS_MM } from '../model';
import { ringsOf, spaceContains } from './enclosedSpaces';
import { exposuresRound } from './exposure';
import { facesRoundSpace } from './faces';
import { framesNear, isIndoors, spaceAt, spacesNear } from './queries';
import type { Layout, Space } from './types';

/** A room that has lost its anchor is still known by this share of the walls that it had and has. */
const LEAST_SHARE_OF_WALLS = 0.5;

const knownWallIds = new WeakMap<Space, string[]>();

function wallIdsRound(layout: Layout, space: Space): Set<string> {
  const ids = new Set<string>();
  if (space.whole) {
    // A face runs on past a divider, and is listed under only one of the parts.
    const exposures = ringsOf(space).flatMap((ring) => exposuresRound(ring, framesNear(layout)).flat());
    for (const { frame } of exposures) ids.add(frame.wall.id);
  } else {
    facesRoundSpace(layout, space).forEach(({ walls }) => walls.forEach(({ wallId }) => ids.add(wallId)));
  }
  return ids;
}

/** In sorted order. */
export function wallIdsOf(layout: Layout, space: Space): string[] {
  let wallIds = knownWallIds.get(space);
  if (!wallIds) knownWallIds.set(space, (wallIds = [...wallIdsRound(layout, space)].sort()));
  return wallIds;
}

export const areSameWalls = (a: readonly string[], b: readonly string[]): boolean =>
  a === b || (a.length === b.length && b.every((id, i) => id === a[i] || a.includes(id)));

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

const byClaim = (a: Room, b: Room): number => Number(!a.name) - Number(!b.name) || b.areaMm2 - a.areaMm2;

/**
 * Finds each stored room's space: the one with the very same walls, or else the one round its anchor, or else one with
 * most of its walls. Of rooms that have merged, the largest named one gets the space.
 */
export function matchRooms(layout: Layout, rooms: readonly Room[]): Map<Space, Room> {
  const matched = new Map<Space, Room>();
  if (rooms.length === 0) return matched;
  const byFirstWall = new Map<string, Space[]>();
  layout.spaces.forEach((space) => {
    const id = wallIdsOf(layout, space)[0];
    if (!byFirstWall.get(id)?.push(space)) byFirstWall.set(id, [space]);
  });

  const withSameWalls = ({ wallIds, anchor }: Room): Space | undefined => {
    const beside = wallIds.length > 0 && byFirstWall.get(wallIds.reduce((first, id) => (id < first ? id : first)));
    const spaces = (beside || []).filter((space) => areSameWalls(wallIds, wallIdsOf(layout, space)));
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

  // Nearly every room has the walls that it had, so only the others are sorted.
  let waiting: Room[] = [];
  rooms.forEach((room) => {
    const space = withSameWalls(room);
    const rival = space && matched.get(space);
    if (!space || (rival && byClaim(rival, room) <= 0)) return void waiting.push(room);
    if (rival) waiting.push(rival);
    matched.set(space, room);
  });
  waiting.sort(byClaim);
  for (const find of [roundAnchor, withMostWalls]) {
    waiting = waiting.filter((room) => {
      const space = matched.size < layout.spaces.length && find(room);
      if (!space || matched.has(space)) return true;
      matched.set(space, room);
      return false;
    });
  }
  return matched;
}
