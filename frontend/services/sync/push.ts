import type { Design } from '@planner/plan/model';
import { isNewerFormat } from '@planner/plan/schema';
import type { SyncContext } from './context';
import { conflictCopyOf, haveEqualContent } from './copies';
import { conflictNotice, keptNotice } from './EditRecorder';
import { hasDesign, rebased, synced, unsent } from './entries';
import type { Change } from './LocalDesignStore';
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
      return outliveDeletion(context, sent);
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
async function rebase({ store }: SyncContext, sent: StoredEntry, version: number): Promise<void> {
  await store.change(sent.id, (stored) =>
    stored?.changeId && stored.version === sent.version ? rebased(stored, version) : undefined,
  );
}

async function accept({ store, listing }: SyncContext, sent: DesignEntry, version: number): Promise<void> {
  listing.set({ ...sent.design, thumbnailUrl: undefined, version });
  await store.change(sent.id, (stored) => {
    if (!stored?.changeId || stored.version !== sent.version) return;
    if (stored.changeId === sent.changeId) return { ...synced({ ...sent.design, version }), needsThumbnail: true };
    return stored.unanswered?.includes(sent.design.updatedAt) ? rebased(stored, version) : undefined;
  });
}

async function park(context: SyncContext, sent: StoredEntry, refusal: string): Promise<void> {
  const isParked = await ifUnchanged(context, sent, { ...sent, refusal });
  if (isParked && sent.refusal !== refusal && sent.design)
    context.notify(`“${sent.design.name}” is not saved. ${refusal}`);
}

/** False if the copy is so far only in memory, in which case the original must stay. */
async function keep(context: SyncContext, copy: Design, isServerFirst: boolean): Promise<boolean> {
  const { store, newId } = context;
  await store.change(copy.id, (stored) => (stored ? undefined : unsent(copy, newId())));
  if (isServerFirst || store.isUnwritten(copy.id)) await push(context, copy.id);
  return !store.isUnwritten(copy.id) || !store.peek(copy.id)?.changeId;
}

async function resolveConflict(context: SyncContext, sent: DesignEntry, theirs: Design): Promise<void> {
  const mine = sent.design;
  context.listing.set(theirs);
  if (theirs.updatedAt !== mine.updatedAt && sent.unanswered?.includes(theirs.updatedAt)) {
    return rebase(context, sent, theirs.version);
  }
  if (haveEqualContent(mine, theirs)) {
    // Keeping the floors that the Editor holds keeps its undo history.
    const isSettled = await ifUnchanged(context, sent, synced({ ...theirs, floors: mine.floors }));
    return isSettled ? undefined : rebase(context, sent, theirs.version);
  }

  const isMineNewer = mine.updatedAt > theirs.updatedAt && !isNewerFormat(theirs);
  const copy = conflictCopyOf(isMineNewer ? theirs : mine);
  // The server's copy is about to be overwritten there, so its conflict copy goes there first.
  if (!(await keep(context, copy, isMineNewer))) return;
  if (isMineNewer) await rebase(context, sent, theirs.version);
  else if (!(await ifUnchanged(context, sent, synced(theirs)))) return;
  context.notify(conflictNotice(copy));
}

async function outliveDeletion(context: SyncContext, sent: DesignEntry): Promise<void> {
  context.listing.delete(sent.id);
  const copy = conflictCopyOf(sent.design);
  if (!sent.isRestoring && !(await keep(context, copy, false))) return;
  if ((await ifUnchanged(context, sent, null)) && !sent.isRestoring) {
    context.notify(`“${sent.design.name}” was deleted somewhere else. Your changes are kept as “${copy.name}”.`);
  }
}

/** After a lapse the server refuses changes to extra floors, but takes a copy that has no more of them. */
async function keepAsProCopy(context: SyncContext, sent: DesignEntry): Promise<boolean> {
  const { transport, store, listing } = context;
  const copy = conflictCopyOf(sent.design);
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
    if (sent.unanswered?.includes(current.updatedAt)) return rebase(context, sent, current.version);
    listing.set(current);
    if (await ifUnchanged(context, sent, synced(current))) notify(keptNotice(current));
    return;
  }
  if (answer.kind === 'refused') notify(`A design could not be deleted. ${answer.reason}`);
  else listing.delete(sent.id);
  await ifUnchanged(context, sent, null);
}
