import type { DesignSummary } from '@planner/plan/api';
import { listingKey } from './storageKeys';
import { isSummary, parsedOrNothing } from './guards';
import type { SyncDependencies } from './types';

/** About 400 kB. Older designs than these are listed once the server is reached. */
const STORED_SUMMARIES = 2_000;

export const newestFirst = (a: DesignSummary, b: DesignSummary): number =>
  (a.updatedAt === b.updatedAt ? a.id < b.id : a.updatedAt > b.updatedAt) ? -1 : 1;

export function summaryOf(design: DesignSummary): DesignSummary {
  const { id, name, thumbnailUrl, version, updatedAt, conflictOf, variantOf, namedItems } = design;
  return { id, name, thumbnailUrl, version, updatedAt, conflictOf, variantOf, namedItems };
}

/** The designs that the server is known to have. It is only a cache: losing it loses nothing. */
export class SummaryCache {
  private summaries = new Map<string, DesignSummary>();
  private needsStoring = false;

  constructor(private readonly dependencies: SyncDependencies) {}

  get(id: string): DesignSummary | undefined {
    return this.summaries.get(id);
  }

  all(): DesignSummary[] {
    return [...this.summaries.values()];
  }

  set(summary: DesignSummary): void {
    const known = this.summaries.get(summary.id);
    this.needsStoring ||= known?.name !== summary.name || known.conflictOf !== summary.conflictOf;
    this.summaries.set(
      summary.id,
      summaryOf({ ...summary, thumbnailUrl: summary.thumbnailUrl ?? known?.thumbnailUrl }),
    );
  }

  delete(id: string): void {
    if (this.summaries.delete(id)) this.needsStoring = true;
  }

  replace(summaries: readonly DesignSummary[]): void {
    this.summaries = new Map(summaries.map((summary) => [summary.id, summary]));
    this.needsStoring = true;
  }

  async load(): Promise<void> {
    const { storage, userId } = this.dependencies;
    const stored = parsedOrNothing((await storage.getItem(listingKey(userId)).catch(() => null)) ?? '');
    if (Array.isArray(stored)) this.summaries = new Map(stored.filter(isSummary).map((one) => [one.id, one]));
  }

  async erase(): Promise<void> {
    const { storage, userId } = this.dependencies;
    await storage.removeItem(listingKey(userId)).catch(() => undefined);
  }

  async persist(): Promise<void> {
    if (!this.needsStoring) return;
    const { storage, userId } = this.dependencies;
    this.needsStoring = false;
    const text = JSON.stringify(this.all().sort(newestFirst).slice(0, STORED_SUMMARIES));
    await storage.setItem(listingKey(userId), text).catch(() => (this.needsStoring = true));
  }
}
