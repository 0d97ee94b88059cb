import type { Listing } from './listing';
import type { Shelf } from './shelf';
import type { Surroundings } from './types';

export interface SyncContext extends Surroundings {
  readonly shelf: Shelf;
  readonly listing: Listing;
}
