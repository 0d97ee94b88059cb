import type { Listing } from './listing';
import type { LocalDesignStore } from './LocalDesignStore';
import type { SyncDependencies } from './types';

export interface SyncContext extends SyncDependencies {
  readonly shelf: LocalDesignStore;
  readonly listing: Listing;
}
