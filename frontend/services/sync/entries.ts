import type { Design } from '@planner/plan/model';
import type { DesignEntry, StoredEntry } from './types';

export const hasDesign = (entry?: StoredEntry): entry is DesignEntry => entry?.design !== undefined;

/** A design just as the server has it. */
export const synced = (design: Design): DesignEntry => ({ id: design.id, version: design.version, design });

export const unsent = (design: Design, changeId: string): DesignEntry => ({ ...synced(design), changeId });

/** The same change, now built on another version, which answers every earlier upload. */
export const rebased = (entry: StoredEntry, version: number): StoredEntry => ({
  ...entry,
  version,
  design: entry.design && { ...entry.design, version },
  unanswered: undefined,
});
