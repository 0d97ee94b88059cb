import type { DesignSummary } from '@planner/plan/api';
import { isNewerFormat } from '@planner/plan/schema';
import type { SyncContext } from './context';
import { hasDesign, synced, unsent } from './entries';
import { keepingFloorsOf } from './merge';
import { newestFirst } from './SummaryCache';

/** These are fetched before they are asked for, so that they open with no signal, unless they do not fit. */
const KEPT_AHEAD = 12;

/** Learns what the server has. Resolves to every summary by its id, with those of deleted designs. */
export async function refreshListing({ transport, listing }: SyncContext): Promise<Map<string, DesignSummary>> {
  const listed = new Map<string, DesignSummary>();
  let after: string | undefined;
  do {
    const page = await transport.list(after);
    page.designs.forEach((summary) => listed.set(summary.id, summary));
    after = page.next ?? undefined;
  } while (after);
  listing.replace([...listed.values()].filter(({ deletedAt }) => !deletedAt));
  return listed;
}

/** Removes what was deleted elsewhere. Resolves to the designs that this device should fetch. */
export async function pullListing(context: SyncContext): Promise<string[]> {
  const { listing, store } = context;
  const listed = await refreshListing(context);
  const staleIds: string[] = [];
  for (const { id, version, design, changeId } of store.all()) {
    if (changeId) continue;
    const summary = listed.get(id);
    if (summary?.deletedAt) await store.change(id, (stored) => (stored?.changeId ? undefined : null));
    else if (summary?.version !== version || summary.updatedAt !== design?.updatedAt) staleIds.push(id);
  }
  const missingIds = listing
    .all()
    .sort(newestFirst)
    .slice(0, KEPT_AHEAD)
    .flatMap(({ id }) => (store.peek(id) || store.wasEvicted(id) ? [] : [id]));
  return [...staleIds, ...missingIds];
}

/** Brings one design up to date, unless it has changes of its own. */
export async function pullDesign({ transport, store, listing, newId }: SyncContext, id: string): Promise<void> {
  const before = await store.change(id);
  if (before?.changeId) return;
  const isSame = (summary?: DesignSummary): boolean =>
    hasDesign(before) &&
    summary?.version === before.version &&
    summary.updatedAt === before.design.updatedAt &&
    !summary.deletedAt;
  // Most designs have not changed when they are opened, and are not downloaded again.
  if (isSame(listing.get(id)) && isSame(await transport.summary(id))) return;
  const theirs = await transport.fetch(id);
  await store.change(id, (stored) => {
    if (stored?.changeId || stored?.version !== before?.version) return;
    if (theirs) listing.set(theirs);
    else listing.delete(id);
    if (!hasDesign(stored)) return theirs && synced(theirs);
    if (theirs && theirs.version > stored.version) return synced(keepingFloorsOf(stored.design, theirs));
    if (theirs?.updatedAt === stored.design.updatedAt || isNewerFormat(stored.design)) return;
    // The server has lost this or gone back in time, so it is offered again. If it was deleted, the answer says so.
    return { ...unsent({ ...stored.design, version: 0 }, newId()), isRestoring: true };
  });
}
