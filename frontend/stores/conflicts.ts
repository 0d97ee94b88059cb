import type { DesignSummary } from '@planner/plan/api';
import { memoize } from '@planner/plan/layout';
import { useFromLibrary } from './library';

/** A conflict copy that nobody has dismissed, and the design that it came from, unless that was deleted. */
export interface Conflict {
  readonly copy: DesignSummary;
  readonly original?: DesignSummary;
}

/** Under the ids of both designs. A design with several copies has its newest. */
const conflictsIn = memoize((summaries: readonly DesignSummary[]) => {
  const conflicts = new Map<string, Conflict>();
  for (const copy of summaries.filter(({ conflictOf }) => conflictOf).reverse()) {
    const conflict = { copy, original: summaries.find(({ id }) => id === copy.conflictOf) };
    conflicts.set(copy.id, conflict).set(copy.conflictOf!, conflict);
  }
  return conflicts;
});

export const useConflict = (id: string): Conflict | undefined =>
  useFromLibrary((library) => conflictsIn(library.summaries()).get(id));

export const useHasConflict = (id: string): boolean =>
  useFromLibrary((library) => conflictsIn(library.summaries()).has(id)) ?? false;
