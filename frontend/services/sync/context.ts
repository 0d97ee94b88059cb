import type { SummaryCache } from './SummaryCache';
import type { LocalDesignStore } from './LocalDesignStore';
import type { SyncDependencies } from './types';

export interface SyncContext extends SyncDependencies {
  readonly store: LocalDesignStore;
  readonly listing: SummaryCache;
}
