import { type Design, entriesNotIn, type Floor, hasSettings, isRefusal, type Refusal } from '../model';
import { crossingsRefusal } from './crossings';
import { parseDesign } from './design';
import { sizeRefusal } from './size';

interface Part {
  readonly id: string;
}

const idsOfChanged = (before: readonly Part[], after: readonly Part[]): Set<string> =>
  new Set(entriesNotIn(after, before).map(({ id }) => id));

const withIds = <T extends Part>(parts: readonly T[], ids: ReadonlySet<string>): T[] =>
  ids.size > 0 ? parts.filter(({ id }) => ids.has(id)) : [];

/** Found by id, so that one that is used twice is noticed. */
const changedParts = <T extends Part>(before: readonly T[], after: readonly T[]): T[] =>
  withIds(after, idsOfChanged(before, after));

/** The floor without the parts that the edit left alone. A wall and its openings are read together. */
function editedPart(before: Floor | undefined, after: Floor): Floor {
  if (!before) return after;
  const changedWalls = [...entriesNotIn(after.walls, before.walls), ...entriesNotIn(before.walls, after.walls)];
  const wallIds = new Set(changedWalls.map(({ id }) => id));
  const openingIds = idsOfChanged(before.openings, after.openings);
  const openings = after.openings.filter(({ id, wallId }) => openingIds.has(id) || wallIds.has(wallId));
  for (const { wallId } of openings) wallIds.add(wallId);
  return {
    ...after,
    walls: withIds(after.walls, wallIds),
    openings,
    rooms: changedParts(before.rooms.filter(hasSettings), after.rooms.filter(hasSettings)),
    items: changedParts(before.items, after.items),
    measurements: after.measurements && changedParts(before.measurements ?? [], after.measurements),
  };
}

/** Why the server would turn away an edit of a design that it has taken. Only what the edit changed is read. */
export function editRefusal(before: Design, after: Design): Refusal | undefined {
  const floors = after.floors.map((floor) =>
    editedPart(
      before.floors.find(({ id }) => id === floor.id),
      floor,
    ),
  );
  const read = sizeRefusal(after) ?? parseDesign({ ...after, floors });
  return isRefusal(read) ? read : crossingsRefusal(before, after);
}
