import type { Design } from '@planner/plan/model';
import { baselineOf } from './merge';
import type { DesignEntry, StoredEntry } from './types';

export const hasDesign = (entry?: StoredEntry): entry is DesignEntry => entry?.design !== undefined;

const entryOf = (design: Design): DesignEntry => ({ id: design.id, version: design.version, design });

/** A design just as the server has it. Its baseline is worked out now, so that the next edit need not wait for it. */
export const synced = (design: Design): DesignEntry => ({ ...entryOf(design), baseline: baselineOf(design) });

export const unsent = (design: Design, changeId: string): DesignEntry => ({ ...entryOf(design), changeId });

/** The same change, now based on this version from the server, which answers every earlier upload. */
export const rebased = (entry: StoredEntry, onto: Design): StoredEntry => ({
  ...entry,
  version: onto.version,
  design: entry.design && { ...entry.design, version: onto.version },
  baseline: baselineOf(onto),
  unanswered: undefined,
});
