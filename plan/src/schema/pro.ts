import { dequal } from 'dequal';
import { catalogItem } from '../catalogue';
import { type Design, type Floor, type Refusal, refuse } from '../model';

type WithFloors = Pick<Design, 'floors'>;

/** How much of what Pro unlocks a design holds. */
export interface ProUsage {
  readonly floors: number;
  readonly proItems: number;
}

const FREE_USAGE: ProUsage = { floors: 1, proItems: 0 };

function proItemCounts({ floors }: WithFloors): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { catalogId } of floors.flatMap(({ items }) => items)) {
    if (catalogItem(catalogId)?.pro) counts.set(catalogId, (counts.get(catalogId) ?? 0) + 1);
  }
  return counts;
}

export const proUsageOf = (design: WithFloors): ProUsage => ({
  floors: design.floors.length,
  proItems: [...proItemCounts(design).values()].reduce((sum, count) => sum + count, 0),
});

/** The most of each that any of them holds. */
export const peakProUsage = (...usages: readonly ProUsage[]): ProUsage => ({
  floors: Math.max(...usages.map(({ floors }) => floors)),
  proItems: Math.max(...usages.map(({ proItems }) => proItems)),
});

export const proItemRefusal = (catalogId: string): Refusal | undefined => {
  const item = catalogItem(catalogId);
  return item?.pro ? refuse(`${item.name} is a Pro item.`) : undefined;
};

/** Removing an extra floor, or bringing one back, does not count as changing it. */
function changesExtraFloors(before: readonly Floor[], after: readonly Floor[]): boolean {
  const keptBefore = before.filter(({ id }) => after.some((floor) => floor.id === id));
  const keptAfter = after.filter(({ id }) => before.some((floor) => floor.id === id));
  return keptAfter.some(
    (floor, index) => floor.id !== keptBefore[index].id || (floor !== after[0] && !dequal(floor, keptBefore[index])),
  );
}

export const FLOORS_NEED_PRO = 'More than one floor needs Pro.';

/**
 * Why a free user may not make this change; `before` is absent for a new design. `held` is the most that the design,
 * or the source of a copy, has ever held. It may always hold that much again, so that undo works after a lapse.
 */
export function proRefusal(before: WithFloors | undefined, after: WithFloors, held = FREE_USAGE): Refusal | undefined {
  const floors = before?.floors ?? [];
  if (after.floors.length > Math.max(floors.length, held.floors)) return refuse(FLOORS_NEED_PRO);
  if (changesExtraFloors(floors, after.floors)) return refuse('Without Pro, only the first floor can be changed.');
  if (proUsageOf(after).proItems <= held.proItems) return undefined;
  const counts = proItemCounts({ floors });
  const added = [...proItemCounts(after)].find(([catalogId, count]) => count > (counts.get(catalogId) ?? 0));
  return added && proItemRefusal(added[0]);
}
