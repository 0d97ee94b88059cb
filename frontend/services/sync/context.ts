import type { DesignSummary } from '@planner/plan/api';
import type { SummaryCache } from './SummaryCache';
import type { LocalDesignStore } from './LocalDesignStore';
import type { SyncDependencies } from './types';

export interface SyncContext extends SyncDependencies {
  readonly store: LocalDesignStore;
  readonly listing: SummaryCache;
}

/** Every design that this device knows of, here or on the server. One may come twice. */
export const knownDesigns = ({ store, listing }: SyncContext): DesignSummary[] => [
  ...listing.all(),
  ...store.all().flatMap(({ design }) => design ?? []),
];
