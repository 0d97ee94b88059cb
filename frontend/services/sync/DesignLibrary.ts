import type { DesignSummary } from '@planner/plan/api';
import { namedItemsOf } from '@planner/plan/catalogue';
import { type Design, type Outcome, refuse } from '@planner/plan/model';
import { formatRefusal, isNewerFormat, NEWER_FORMAT } from '@planner/plan/schema';
import { dequal } from 'dequal';
import type { SyncContext } from './context';
import { EditRecorder } from './EditRecorder';
import { SummaryCache, newestFirst, summaryOf } from './SummaryCache';
import { OpenDesignPoller } from './OpenDesignPoller';
import { pullDesign } from './pull';
import { SyncScheduler, UPLOAD_DELAY_MS } from './SyncScheduler';
import { LocalDesignStore, WRITE_FAILURE } from './LocalDesignStore';
import type { StoredEntry, SaveState, SyncDependencies } from './types';

const DESIGN_GONE = 'This design has been deleted.';
/** On a poor connection, a rename or a duplicate goes ahead with the device's copy after this long. */
const CATCH_UP_LIMIT_MS = 5_000;

/** One account's designs: on this device at once, and on the server when it can be reached. See docs/sync.md. */
export class DesignLibrary {
  /** Resolves when the device's own designs have been read. */
  readonly ready: Promise<void>;
  private readonly context: SyncContext;
  private readonly edits: EditRecorder;
  private readonly scheduler: SyncScheduler;
  private readonly listeners = new Set<() => void>();
  private readonly openDesigns: OpenDesignPoller;
  private sortedSummaries: readonly DesignSummary[] = [];
  private areSummariesStale = true;
  private isConnected = true;
  private isInForeground = true;
  private isDragging = false;

  constructor(dependencies: SyncDependencies) {
    const listing = new SummaryCache(dependencies);
    const canEvict = ({ id, version, changeId }: StoredEntry): boolean =>
      !changeId && !this.openDesigns.ids.includes(id) && version <= (listing.get(id)?.version ?? 0);
    const store = new LocalDesignStore(dependencies, canEvict, this.announce);
    this.context = { ...dependencies, store, listing };
    this.edits = new EditRecorder(this.context);
    this.ready = listing.load().then(() => store.reload());
    this.scheduler = new SyncScheduler(this.context, this.ready, this.announce);
    const canPoll = (): boolean => this.isInForeground && !this.isDragging && this.isOnline;
    this.openDesigns = new OpenDesignPoller(this.context, canPoll, () => this.sync());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Only if it is on this device, and in a format that this release can draw. */
  design(id: string): Design | undefined {
    const design = this.onDevice(id);
    return design && !formatRefusal(design) ? design : undefined;
  }

  /** Newest first. The same array until one of them changes. */
  summaries(): readonly DesignSummary[] {
    if (!this.areSummariesStale) return this.sortedSummaries;
    const { listing, store } = this.context;
    const ids = [...listing.all(), ...store.all()].map(({ id }) => id).concat(...this.edits.waiting.keys());
    const sorted = [...new Set(ids)].flatMap((id) => this.summary(id) ?? []).sort(newestFirst);
    if (!dequal(sorted, this.sortedSummaries)) this.sortedSummaries = sorted;
    this.areSummariesStale = false;
    return this.sortedSummaries;
  }

  saveState(id: string): SaveState {
    const { store } = this.context;
    const entry = store.peek(id);
    if (store.isUnwritten(id)) return { status: 'failed', reason: WRITE_FAILURE };
    if (entry?.refusal) return { status: 'failed', reason: entry.refusal };
    if (!entry?.changeId && !this.edits.waiting.has(id)) return { status: 'saved' };
    const serverError = this.scheduler.serverErrors.get(id);
    if (!this.isOnline) return { status: 'offline' };
    if (!serverError) return { status: 'saving' };
    return { status: 'failed', reason: `${serverError} Your changes are kept on this device, and will be sent again.` };
  }

  /** The designs that the device or the server has refused to store. */
  problems(): { name: string; reason: string }[] {
    return this.context.store.all().flatMap(({ id, design }) => {
      const { reason } = this.saveState(id);
      return design && reason ? [{ name: design.name, reason }] : [];
    });
  }

  /** Whether an empty list means that there are no designs. */
  listState(): 'loading' | 'unreachable' | 'complete' {
    if (this.scheduler.hasPulled) return 'complete';
    return this.scheduler.failure ? 'unreachable' : 'loading';
  }

  unsyncedCount(): number {
    return this.context.store.all().filter(({ changeId }) => changeId).length;
  }

  hasWorkOnlyInMemory(): boolean {
    const { store } = this.context;
    return store.all().some(({ id, changeId }) => changeId && store.isUnwritten(id));
  }

  /** Keeps a design on the device, and up to date, until the returned function is called. */
  hold(id: string): () => void {
    const close = this.openDesigns.add(id);
    return () => {
      close();
      this.announce();
    };
  }

  /** The device's copy at once if there is one, which is then brought up to date; or else the server's. */
  async open(id: string): Promise<Outcome<Design>> {
    await this.ready;
    const pulled = pullDesign(this.context, id).then(
      () => {
        if (this.context.store.peek(id)?.isRestoring) void this.scheduler.run();
        return DESIGN_GONE;
      },
      () => 'This design is not on this device yet, and the server cannot be reached. Try again when you are online.',
    );
    const reason = this.onDevice(id) ? '' : await pulled;
    const design = this.onDevice(id);
    return design ? (formatRefusal(design) ?? design) : refuse(reason);
  }

  /** As `open`, but it waits for what other devices have changed. */
  async openLatest(id: string): Promise<Outcome<Design>> {
    if (this.isConnected) {
      await new Promise<void>((resolve) => {
        const cancel = this.context.clock.after(CATCH_UP_LIMIT_MS, resolve);
        void this.sync().then(cancel).then(resolve);
      });
    }
    return this.open(id);
  }

  /** Resolves when the device has stored it, or failed to. `version` and `updatedAt` are as the caller got them. */
  save(design: Design): Promise<void> {
    if (!isNewerFormat(design)) return this.afterEdit(this.edits.save(design), UPLOAD_DELAY_MS);
    this.context.notify(NEWER_FORMAT);
    return Promise.resolve();
  }

  async remove(id: string): Promise<void> {
    const seen = this.summary(id);
    if (seen) await this.afterEdit(this.edits.remove(seen), 0);
  }

  /** Sends what waits, without the usual delay. */
  flush(): Promise<void> {
    return this.scheduler.run();
  }

  /** Sends what waits, then fetches what has changed. */
  sync(): Promise<void> {
    return this.scheduler.run(true);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.announce();
  }

  setInForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
  }

  /** The server is not asked for news during a drag, where each request would cost a frame. */
  setDragging(isDragging: boolean): void {
    this.isDragging = isDragging;
  }

  /** For when another browser tab has written to the storage. */
  async reload(): Promise<void> {
    await this.ready;
    await this.context.listing.load();
    await this.context.store.reload();
    // That tab cannot know what is open in this one, and may have evicted it.
    for (const id of this.openDesigns.ids) if (!this.onDevice(id) && this.summary(id)) void this.open(id);
    // That tab may be closed before it uploads.
    if (this.unsyncedCount() > 0) this.scheduler.runAfter(2 * UPLOAD_DELAY_MS);
  }

  /** A design whose picture on the server is missing or out of date. */
  nextWithoutThumbnail(): Design | undefined {
    const { store, listing } = this.context;
    const isDue = ({ id, changeId, needsThumbnail }: StoredEntry): boolean =>
      !changeId &&
      !this.openDesigns.ids.includes(id) &&
      (needsThumbnail ?? !listing.get(id)?.thumbnailUrl) &&
      Boolean(this.design(id));
    return store.all().find(isDue)?.design;
  }

  /** Without a URL, gives up on this version's picture. */
  async noteThumbnail(design: Design, thumbnailUrl?: string): Promise<void> {
    const { store, listing } = this.context;
    const summary = listing.get(design.id);
    if (summary) listing.set({ ...summary, thumbnailUrl });
    await store.change(design.id, (stored) =>
      stored?.version === design.version ? { ...stored, needsThumbnail: false } : undefined,
    );
  }

  /** Frees the space of every design that the server has. */
  dropSynced(): Promise<void> {
    return this.context.store.shrinkTo(0);
  }

  /** Resolves when the last write has ended. Unsynced work stays on the device for this account. */
  async close(): Promise<void> {
    this.scheduler.stop();
    await this.context.store.close();
  }

  /** For signing out: nothing is left on the device but unsynced work. */
  async closeAndForgetSynced(): Promise<void> {
    this.scheduler.stop();
    await Promise.all([this.dropSynced(), this.close()]);
    await this.context.listing.erase();
  }

  private get isOnline(): boolean {
    return this.isConnected && !this.scheduler.isCutOff;
  }

  private onDevice(id: string): Design | undefined {
    const { waiting } = this.edits;
    return waiting.has(id) ? waiting.get(id) : this.context.store.peek(id)?.design;
  }

  private summary(id: string): DesignSummary | undefined {
    const { listing, store } = this.context;
    if (!this.edits.waiting.has(id) && !store.peek(id)) return listing.get(id);
    const design = this.onDevice(id);
    return design && summaryOf({ ...design, namedItems: formatRefusal(design) ? undefined : namedItemsOf(design) });
  }

  private async afterEdit(stored: Promise<void>, uploadDelayMs: number): Promise<void> {
    this.scheduler.runAfter(uploadDelayMs);
    this.announce();
    await stored;
    this.announce();
  }

  private readonly announce = (): void => {
    this.areSummariesStale = true;
    this.listeners.forEach((listener) => listener());
  };
}
