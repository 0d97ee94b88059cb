import type { Design } from '@planner/plan/model';
import { migrate } from '@planner/plan/schema';
import { conflictCopyOf } from './copies';
import { hasDesign, unsent } from './entries';
import { designPrefix, unreadablePrefix } from './storageKeys';
import { isEntry, parsedOrNothing } from './guards';
import type { StoredEntry, SyncDependencies } from './types';

/** A browser stores 5 MB and Android 6 MB. The rest is left for offline work. */
const CACHE_BUDGET_CHARS = 2_000_000;
export const WRITE_FAILURE = 'This device could not store your changes. Free up some space, and keep the app open.';

/** The entry to store, alone or with a conflict copy to store first; `null` to remove it; or nothing to leave it. */
export type Change = StoredEntry | [entry: StoredEntry, copy: Design] | null | undefined;

/**
 * One account's designs on the device. Every change starts from what is stored, not from memory, because another
 * browser tab may share the storage. What the device refuses to store is held in memory until it can be.
 */
export class LocalDesignStore {
  private readonly entries = new Map<string, StoredEntry>();
  private readonly storedTexts = new Map<string, string>();
  private readonly unwrittenIds = new Set<string>();
  private readonly evictedIds = new Set<string>();
  private readonly prefix: string;
  private queue: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly canEvict: (entry: StoredEntry) => boolean,
    private readonly onChange: () => void,
  ) {
    this.prefix = designPrefix(dependencies.userId);
  }

  /** As last read or changed. */
  peek(id: string): StoredEntry | undefined {
    return this.entries.get(id);
  }

  all(): StoredEntry[] {
    return [...this.entries.values()];
  }

  isUnwritten(id: string): boolean {
    return this.unwrittenIds.has(id);
  }

  wasEvicted(id: string): boolean {
    return this.evictedIds.has(id);
  }

  get hasUnwritten(): boolean {
    return this.unwrittenIds.size > 0;
  }

  /** Reads every record again, and stores what could not be stored before. */
  reload(): Promise<void> {
    return this.enqueue(async () => {
      const keys = await this.dependencies.storage.getAllKeys().catch(() => []);
      const storedIds = keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
      for (const id of new Set([...storedIds, ...this.entries.keys()])) await this.read(id);
    });
  }

  retryWrites(): Promise<void> {
    return this.enqueue(async () => {
      for (const id of [...this.unwrittenIds]) await this.write(id);
    });
  }

  /** Resolves to the entry as it is afterwards. */
  change(id: string, decide: (stored?: StoredEntry) => Change = () => undefined): Promise<StoredEntry | undefined> {
    return this.enqueue(async () => {
      await this.read(id);
      const change = decide(this.entries.get(id));
      if (change === undefined) return this.entries.get(id);
      const [entry, copy] = Array.isArray(change) ? change : [change];
      if (copy) await this.addIfAbsent(copy);
      setOrDelete(this.entries, id, entry ?? undefined);
      await this.write(id);
      return this.entries.get(id);
    });
  }

  /** Removes the oldest designs that the server has, until the rest take no more than this. */
  shrinkTo(budgetChars: number): Promise<void> {
    return this.enqueue(() => this.evict(budgetChars));
  }

  /** After this nothing is written, so a late answer cannot bring back what a deleted account had. */
  async close(): Promise<void> {
    const lastWrites = this.retryWrites();
    this.isClosed = true;
    await lastWrites;
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T | undefined> {
    if (this.isClosed) return Promise.resolve(undefined);
    const result = this.queue.then(task).finally(this.onChange);
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Nothing if the record is as it was last seen. A damaged one is set aside, and then counts as absent. */
  private async readIfChanged(id: string): Promise<{ text?: string; entry?: StoredEntry } | undefined> {
    const { storage, userId, newId, notify } = this.dependencies;
    const text = (await storage.getItem(this.prefix + id)) ?? undefined;
    if (text === this.storedTexts.get(id)) return undefined;
    if (text === undefined) return {};
    const entry = parsedOrNothing(text);
    if (isEntry(entry) && entry.id === id)
      return { text, entry: { ...entry, design: entry.design && migrate(entry.design) } };
    await storage.setItem(`${unreadablePrefix(userId)}${id}/${newId()}`, text);
    await storage.removeItem(this.prefix + id);
    notify('A design on this device was damaged and has been set aside. Its last synced version is unharmed.');
    return {};
  }

  private async read(id: string): Promise<void> {
    if (this.unwrittenIds.has(id)) return;
    // A write reads again first, so a record that cannot be read is never written over.
    const found = await this.readIfChanged(id).catch(() => undefined);
    if (!found) return;
    setOrDelete(this.storedTexts, id, found.text);
    setOrDelete(this.entries, id, found.entry);
  }

  private async write(id: string): Promise<void> {
    const { storage, notify } = this.dependencies;
    const entry = this.entries.get(id);
    const text = entry && JSON.stringify(entry);
    const hadFailed = this.unwrittenIds.has(id);
    try {
      await this.evict(CACHE_BUDGET_CHARS - (text?.length ?? 0), id);
      await this.rescueUnseen(id);
      if (this.hasCopyOnlyInMemory(id)) throw new Error('What is stored may be all there is of that copy.');
      await (text ? storage.setItem(this.prefix + id, text) : storage.removeItem(this.prefix + id));
      setOrDelete(this.storedTexts, id, text);
      this.unwrittenIds.delete(id);
    } catch {
      if (!hadFailed && entry?.changeId) notify(WRITE_FAILURE);
      this.unwrittenIds.add(id);
    }
  }

  private hasCopyOnlyInMemory(id: string): boolean {
    const unwritten = [...this.unwrittenIds].map((unwrittenId) => this.entries.get(unwrittenId));
    return unwritten.some((entry) => entry?.changeId && entry.design?.copyOf === id);
  }

  /** A conflict copy's id is fixed, so it may be here already, and have been edited since. */
  private async addIfAbsent(copy: Design): Promise<void> {
    await this.read(copy.id);
    if (this.entries.has(copy.id)) return;
    this.entries.set(copy.id, unsent(copy, this.dependencies.newId()));
    await this.write(copy.id);
  }

  /** While an entry waits in memory, another tab may store work of its own in that place. */
  private async rescueUnseen(id: string): Promise<void> {
    const entry = (await this.readIfChanged(id))?.entry;
    if (!hasDesign(entry) || !entry.changeId) return;
    const others = this.all().flatMap(({ design }) => design ?? []);
    await this.addIfAbsent(conflictCopyOf(entry.design, others));
  }

  private async evict(budgetChars: number, sparedId?: string): Promise<void> {
    const others = this.all().filter(({ id }) => id !== sparedId);
    const sizeOf = ({ id }: StoredEntry): number => this.storedTexts.get(id)?.length ?? 0;
    let totalChars = others.reduce((sum, entry) => sum + sizeOf(entry), 0);
    if (totalChars <= budgetChars) return;
    const timeOf = ({ design }: StoredEntry): number => Date.parse(design?.updatedAt ?? '');
    for (const { id } of others.filter(this.canEvict).sort((a, b) => timeOf(a) - timeOf(b))) {
      await this.read(id);
      const entry = this.entries.get(id);
      if (!entry || !this.canEvict(entry) || this.unwrittenIds.has(id)) continue;
      await this.dependencies.storage.removeItem(this.prefix + id);
      totalChars -= sizeOf(entry);
      this.entries.delete(id);
      this.storedTexts.delete(id);
      this.evictedIds.add(id);
      if (totalChars <= budgetChars) return;
    }
  }
}

function setOrDelete<T>(map: Map<string, T>, key: string, value: T | undefined): void {
  if (value === undefined) map.delete(key);
  else map.set(key, value);
}
