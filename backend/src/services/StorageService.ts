import { ApiError } from '@/ApiError';
import { COUNTER_WINDOW_S } from '@/db/counters';
import { allOwnedBy, updateRow } from '@/db/queries';
import type { Table } from '@/db/store';
import type { SizedRow } from '@/models/rows';
import type { Context } from './context';
import type { HealthService } from './HealthService';
import { KeyedQueue } from './KeyedQueue';
import { mediaIdsInUse } from './mediaRows';
import type { PurgeService } from './PurgeService';
import { digestOf } from './secrets';

/** What a row takes beside its content, so that a great many tiny ones count too. */
export const ROW_BYTES = 2_000;
const UNUSED_LIMIT_BYTES = 100_000_000;

/** In bytes. `unused` is the part that is pictures which nothing refers to. */
interface StorageUse {
  readonly total: number;
  readonly unused: number;
}

const MEASURES = ['total', 'unused'] as const;
const counterKey = (ownerId: string, measure: keyof StorageUse): string => digestOf('bytes', measure, ownerId);
const sumOf = (sizes: readonly number[]): number => sizes.reduce((sum, bytes) => sum + bytes + ROW_BYTES, 0);
const inWords = (bytes: number): string => (bytes < 1e9 ? `${bytes / 1e6} MB` : `${bytes / 1e9} GB`);

/**
 * Keeps each account within its share of the store. Shared counters only ever add, so they hold an upper bound and a
 * write costs one increment. The account's rows are summed when a counter is new or passes its limit.
 */
export class StorageService {
  private readonly writesByAccount = new KeyedQueue();

  constructor(
    private readonly context: Context,
    private readonly health: HealthService,
    private readonly purge: PurgeService,
  ) {}

  /** A save that does not grow its design is always within the account's limit. */
  async writeDesign<T>(ownerId: string, bytes: number, addedBytes: number, write: () => Promise<T>): Promise<T> {
    await this.health.claimRoom('record', bytes);
    return addedBytes > 0 ? this.add(ownerId, { total: addedBytes, unused: 0 }, write) : write();
  }

  async writePicture<T>(ownerId: string, bytes: number, isUpload: boolean, write: () => Promise<T>): Promise<T> {
    await this.health.claimRoom('picture', bytes);
    const total = bytes + ROW_BYTES;
    return this.add(ownerId, { total, unused: isUpload ? total : 0 }, write);
  }

  private add<T>(ownerId: string, added: StorageUse, write: () => Promise<T>): Promise<T> {
    // In turn, so that a sum of the rows misses no write that is under way.
    return this.writesByAccount.run(ownerId, async () => {
      if (!(await this.isSurelyWithin(ownerId, added))) await this.checkRows(ownerId, added);
      return write();
    });
  }

  private get limits(): StorageUse {
    return { total: this.context.accountLimitBytes, unused: UNUSED_LIMIT_BYTES };
  }

  private async isSurelyWithin(ownerId: string, added: StorageUse): Promise<boolean> {
    for (const measure of MEASURES.filter((one) => added[one] > 0)) {
      const count = await this.context.store.counters.penalty(counterKey(ownerId, measure), added[measure]);
      if (count.isFirstInDuration || count.consumedPoints > this.limits[measure]) return false;
    }
    return true;
  }

  private async checkRows(ownerId: string, added: StorageUse): Promise<void> {
    const exceeded = (use: StorageUse): keyof StorageUse | undefined =>
      MEASURES.find((measure) => added[measure] > 0 && use[measure] + added[measure] > this.limits[measure]);
    let use = await this.useOf(ownerId);
    if (exceeded(use)) {
      await this.purge.makeRoom(ownerId);
      use = await this.useOf(ownerId);
    }
    const over = exceeded(use);
    for (const measure of MEASURES) {
      const bytes = use[measure] + (over ? 0 : added[measure]);
      await this.context.store.counters.set(counterKey(ownerId, measure), bytes, COUNTER_WINDOW_S);
    }
    if (!over) return;
    throw new ApiError(
      'storage_full',
      over === 'total'
        ? `This account is full: it can hold ${inWords(this.limits.total)}. Delete designs or redesigns to make room.`
        : `This account holds its limit of ${inWords(UNUSED_LIMIT_BYTES)} of pictures that no design uses. Try again tomorrow.`,
    );
  }

  private async useOf(ownerId: string): Promise<StorageUse> {
    const { store } = this.context;
    const designs = await sizesById(store.designs, ownerId, async (id) => (await store.designs.getWithBody(id))?.body);
    const pictures = await sizesById(store.media, ownerId, (id) => store.readFile(id));
    const inUse = await mediaIdsInUse(store, ownerId);
    return {
      total: sumOf([...designs.values(), ...pictures.values()]),
      unused: sumOf([...pictures].flatMap(([id, bytes]) => (inUse.has(id) ? [] : bytes))),
    };
  }
}

/** Rows that the first release wrote have no size, and are measured once. */
async function sizesById(
  table: Table<SizedRow>,
  ownerId: string,
  contentOf: (id: string) => Promise<string | Buffer | undefined>,
): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const { id, bytes: known } of await allOwnedBy(table, ownerId)) {
    const bytes = known ?? Buffer.byteLength((await contentOf(id)) ?? '');
    if (known === undefined) await updateRow(table, id, (row) => ({ bytes, ...row }));
    sizes.set(id, bytes);
  }
  return sizes;
}
