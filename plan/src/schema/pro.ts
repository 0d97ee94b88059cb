import { catalogItem } from '../catalogue';
import { type Design, type Refusal, refuse } from '../model';

type WithFloors = Pick<Design, 'floors'>;

/** How much of what Pro unlocks a design holds. */
export interface ProUsage {
  readonly floors: number;
  readonly proItems: number;
}

const MORE_FLOORS = 'More than one floor needs Pro.';

function proItemCounts({ floors }: WithFloors): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { catalogId } of floors.flatMap(({ items }) => items)) {
    if (catalogItem(catalogId)?.pro) counts.set(catalogId, (counts.get(catalogId) ?? 0) + 1);
  }
  return counts;
}

function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  return Object.keys({ ...a, ...b }).every((key) => isSameData(Reflect.get(a, key), Reflect.get(b, key)));
}

export const proUsageOf = (design: WithFloors): ProUsage => ({
  floors: design.floors.length,
  proItems: [...proItemCounts(design).values()].reduce((sum, count) => sum + count, 0),
});

export const proItemRefusal = (catalogId: string): Refusal | undefined => {
  const item = catalogItem(catalogId);
  return item?.pro ? refuse(`${item.name} is a Pro item.`) : undefined;
};

/** Why a free user may not make this change. What a design already holds stays; `before` is absent for a new one. */
export function proRefusal(before: WithFloors | undefined, after: WithFloors): Refusal | undefined {
  const floors = before?.floors ?? [];
  if (after.floors.length > Math.max(floors.length, 1)) return refuse(MORE_FLOORS);
  if (!isSameData(floors.slice(1), after.floors.slice(1))) {
    return refuse('Without Pro, only the first floor can be changed.');
  }
  const held = proItemCounts({ floors });
  const added = [...proItemCounts(after)].find(([catalogId, count]) => count > (held.get(catalogId) ?? 0));
  return added && proItemRefusal(added[0]);
}

/** Why a free user may not store this duplicate or conflict copy. */
export function copyRefusal(source: ProUsage, copy: WithFloors): Refusal | undefined {
  const { floors, proItems } = proUsageOf(copy);
  if (floors > source.floors) return refuse(MORE_FLOORS);
  return proItems > source.proItems ? refuse('Adding Pro items needs Pro.') : undefined;
}
