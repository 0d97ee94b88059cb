import type { Design } from '@planner/plan/model';
import { isNewerFormat } from '@planner/plan/schema';
import { knownDesigns, type SyncContext } from './context';
import { conflictCopyOf } from './copies';
import { conflictNotice, keptNotice } from './EditRecorder';
import { hasDesign, rebased, synced, unsent } from './entries';
import type { Change } from './LocalDesignStore';
import { baselineOf, keepingFloorsOf, merge } from './merge';
import { refreshListing } from './pull';
import type { DesignEntry, StoredEntry } from './types';

/** Sends one design's waiting change. What comes of a conflict may be left dirty for the next round. */
export async function push(context: SyncContext, id: string): Promise<void> {
  const entry = await context.store.change(id, (stored) => {
    if (!hasDesign(stored) || !stored.changeId || stored.unanswered?.includes(stored.design.updatedAt)) return;
    return { ...stored, unanswered: [...(stored.unanswered ?? []), stored.design.updatedAt] };
  });
  if (!entry?.changeId) return;
  await (hasDesign(entry) ? upload(context, entry, entry.changeId) : pushDeletion(context, entry));
}

async function upload(context: SyncContext, sent: DesignEntry, changeId: string): Promise<void> {
  const answer = await context.transport.put(sent.design, changeId);
  switch (answer.kind) {
    case 'saved':
      return accept(context, sent, answer.version);
    case 'conflict':
      return resolveConflict(context, sent, answer.current);
    case 'deleted':
      return keepEditsToDeleted(context, sent);
    case 'refused':
      if (answer.needsPro && sent.refusal !== answer.reason) context.offerPro?.(sent.id, answer.reason);
      if (answer.needsPro && sent.version > 0 && (await keepAsProCopy(context, sent))) return;
      return park(context, sent, answer.reason);
  }
}

/** Changes the entry only if the user has done nothing to it since it was sent. */
async function ifUnchanged({ store }: SyncContext, sent: StoredEntry, change: Change): Promise<boolean> {
  let isUnchanged = false;
  await store.change(sent.id, (stored) => {
    isUnchanged = stored?.changeId === sent.changeId;
    return isUnchanged ? change : undefined;
  });
  return isUnchanged;
}

/** Moves whatever waits, be it the change that was sent or a later one, on to another version. */
async function rebase({ store }: SyncContext, sent: StoredEntry, onto: Design): Promise<void> {
  await store.change(sent.id, (stored) =>
    stored?.changeId && stored.version === sent.version ? rebased(stored, onto) : undefined,
  );
}

async function accept({ store, listing }: SyncContext, sent: DesignEntry, version: number): Promise<void> {
  const saved = { ...sent.design, version };
  listing.set({ ...saved, thumbnailUrl: undefined });
  await store.change(sent.id, (stored) => {
    if (!stored?.changeId || stored.version !== sent.version) return;
    if (stored.changeId === sent.changeId) return { ...synced(saved), needsThumbnail: true };
    return stored.unanswered?.includes(sent.design.updatedAt) ? rebased(stored, saved) : undefined;
  });
}

async function park(context: SyncContext, sent: StoredEntry, refusal: string): Promise<void> {
  const isParked = await ifUnchanged(context, sent, { ...sent, refusal });
  if (isParked && sent.refusal !== refusal && sent.design)
    context.notify(`“${sent.design.name}” is not saved. ${refusal}`);
}

/** On the device, then on the server. False if the copy is so far only in memory, in which case the original must stay. */
async function storeCopy(context: SyncContext, copy: Design): Promise<boolean> {
  const { store, newId } = context;
  await store.change(copy.id, (stored) => (stored ? undefined : unsent(copy, newId())));
  await push(context, copy.id);
  return !store.isUnwritten(copy.id) || !store.peek(copy.id)?.changeId;
}

/** The list is fetched first, since another device may have just taken the copy's name. */
async function nameCopy(context: SyncContext, design: Design): Promise<Design> {
  await refreshListing(context);
  return conflictCopyOf(design, knownDesigns(context));
}

/** Merges whatever waits by now. If a later edit can no longer be merged, the next round finds the conflict. */
async function storeMerged({ store, newId }: SyncContext, sent: DesignEntry, theirs: Design): Promise<void> {
  await store.change(sent.id, (stored) => {
    if (!hasDesign(stored) || !stored.changeId || stored.version !== sent.version) return;
    const merged = merge(stored.design, theirs, stored.baseline);
    if (!merged) return;
    const design = keepingFloorsOf(stored.design, merged);
    return merged === theirs ? synced(design) : rebased(unsent(design, newId()), theirs);
  });
}

async function resolveConflict(context: SyncContext, sent: DesignEntry, theirs: Design): Promise<void> {
  const mine = sent.design;
  context.listing.set(theirs);
  // The server holds an earlier upload of ours, whose answer was lost.
  if (theirs.updatedAt !== mine.updatedAt && sent.unanswered?.includes(theirs.updatedAt)) {
    return rebase(context, sent, theirs);
  }
  if (merge(mine, theirs, sent.baseline)) return storeMerged(context, sent, theirs);

  const isMineNewer = mine.updatedAt > theirs.updatedAt && !isNewerFormat(theirs);
  const copy = await nameCopy(context, isMineNewer ? theirs : mine);
  if (!(await storeCopy(context, copy))) return;
  if (isMineNewer) await rebase(context, sent, theirs);
  else if (!(await ifUnchanged(context, sent, synced(theirs)))) return;
  context.notify(conflictNotice(copy));
}

const hasOnlyLabelChanges = ({ design, baseline }: DesignEntry): boolean =>
  baselineOf(design).drawingChecksum === baseline?.drawingChecksum;

async function keepEditsToDeleted(context: SyncContext, sent: DesignEntry): Promise<void> {
  context.listing.delete(sent.id);
  const notice = `“${sent.design.name}” was deleted somewhere else.`;
  if (sent.isRestoring || hasOnlyLabelChanges(sent)) {
    if ((await ifUnchanged(context, sent, null)) && !sent.isRestoring) context.notify(notice);
    return;
  }
  const copy = await nameCopy(context, sent.design);
  if ((await storeCopy(context, copy)) && (await ifUnchanged(context, sent, null))) {
    context.notify(`${notice} Your changes are kept as “${copy.name}”.`);
  }
}

/** After a lapse the server refuses changes to extra floors, but takes a copy that has no more of them. */
async function keepAsProCopy(context: SyncContext, sent: DesignEntry): Promise<boolean> {
  const { transport, store, listing } = context;
  const copy = await nameCopy(context, sent.design);
  const answer = await transport.put(copy, copy.id);
  if (answer.kind !== 'saved') return false;
  const saved = { ...copy, version: answer.version };
  listing.set(saved);
  await store.change(copy.id, (stored) => (stored ? undefined : { ...synced(saved), needsThumbnail: true }));
  const original = await transport.fetch(sent.id);
  if (await ifUnchanged(context, sent, original ? synced(original) : null)) {
    context.notify(`Your subscription has ended, so your changes are kept as “${copy.name}”.`);
  }
  return true;
}

async function pushDeletion(context: SyncContext, sent: StoredEntry): Promise<void> {
  const { transport, listing, notify } = context;
  const answer = await transport.remove(sent.id, sent.version);
  if (answer.kind === 'conflict') {
    const { current } = answer;
    if (sent.unanswered?.includes(current.updatedAt)) return rebase(context, sent, current);
    listing.set(current);
    if (await ifUnchanged(context, sent, synced(current))) notify(keptNotice(current));
    return;
  }
  if (answer.kind === 'refused') notify(`A design could not be deleted. ${answer.reason}`);
  else listing.delete(sent.id);
  await ifUnchanged(context, sent, null);
}
