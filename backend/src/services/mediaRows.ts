import { millisecondsInDay } from 'date-fns/constants';
import { allOwnedBy, updateRow } from '@/db/queries';
import type { Store } from '@/db/store';
import { mediaOf } from '@/models/designs';
import type { RunRow } from '@/models/rows';
import type { Context } from './context';

/** How long a deleted design is kept, and a picture that nothing refers to yet: its design may still be offline. */
export const KEEP_MS = 30 * millisecondsInDay;

const PREFIX = '/media/';
export const mediaUrlOf = (id: string): string => PREFIX + id;
export const mediaIdOf = (url: string): string => url.slice(PREFIX.length);

export async function mediaIdsInUse({ designs, runs }: Store, ownerId: string): Promise<Set<string>> {
  const inDesigns = (await allOwnedBy(designs, ownerId)).flatMap(mediaOf);
  const inRuns = (await allOwnedBy(runs, ownerId)).flatMap((run) => run.mediaUrls);
  return new Set([...inDesigns, ...inRuns].map(mediaIdOf));
}

/** Has the next sweep remove these pictures, unless something else refers to them. */
export async function releaseMedia({ store, now }: Context, ownerId: string, urls: readonly string[]): Promise<void> {
  for (const url of urls) {
    await updateRow(store.media, mediaIdOf(url), (row) =>
      row.ownerId === ownerId ? { ...row, dueAt: now() } : undefined,
    );
  }
}

export const runsInGallery = async ({ store }: Context, ownerId: string, designId: string): Promise<RunRow[]> =>
  (await allOwnedBy(store.runs, ownerId)).filter((run) => run.designId === designId);
