import { type Design, type Floor, isRefusal, type Refusal } from '../model';
import { crossingsRefusal } from './crossings';
import { parseDesign } from './design';
import { sizeRefusal } from './size';

type Parts = readonly { readonly id: string }[];

function idsOfChanged(before: Parts, after: Parts): Set<string> {
  const kept = new Set(before);
  return new Set(after.filter((part) => !kept.has(part)).map(({ id }) => id));
}

function changedParts<T extends Parts[number]>(before: Parts, after: readonly T[]): T[] {
  const ids = before === after ? undefined : idsOfChanged(before, after);
  return ids ? after.filter(({ id }) => ids.has(id)) : [];
}

/** The floor without the parts that the edit left alone. A wall and its openings are read together. */
function editedPart(before: Floor | undefined, after: Floor): Floor {
  if (!before) return after;
  const [wallIds, openingIds] = [
    idsOfChanged(before.walls, after.walls),
    idsOfChanged(before.openings, after.openings),
  ];
  const standingIds = new Set(after.walls.map(({ id }) => id));
  const openings = after.openings.filter(
    ({ id, wallId }) => openingIds.has(id) || wallIds.has(wallId) || !standingIds.has(wallId),
  );
  for (const { wallId } of openings) wallIds.add(wallId);
  return {
    ...after,
    walls: after.walls.filter(({ id }) => wallIds.has(id)),
    openings,
    rooms: changedParts(before.rooms, after.rooms),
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
