import { requests } from '@planner/plan/schema';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { ApiError, input } from '@/ApiError';
import { allOwnedBy, updateRow } from '@/db/queries';
import type { Table } from '@/db/store';
import { mediaOf } from '@/models/designs';
import { type DesignRow, type MediaRow, SERVER_OWNER_ID, type Row, type RunRow } from '@/models/rows';
import type { Caller, Context } from './context';
import { KEEP_MS, mediaIdsInUse, releaseMedia, runsInGallery } from './mediaRows';
import type { PendingWork } from './PendingWork';
import { passwordMatches } from './secrets';

const BATCH_ROWS = 200;
const ORPHANED_SIGN_IN_MS = 365 * millisecondsInDay;
/** Longer than any request that was under way when its account was deleted. */
const SECOND_ERASURE_MS = 10 * millisecondsInMinute;

/** Everything that removes data for good. Each step can be repeated, and run by several processes at once. */
export class PurgeService {
  constructor(
    private readonly context: Context,
    private readonly pending: PendingWork,
  ) {}

  async deleteAccount({ user, userId }: Caller, body: unknown): Promise<void> {
    const { store, mailer, now } = this.context;
    const { password } = input(requests.accountDeletion, body);
    if (!(await passwordMatches(password, user.passwordHash))) throw new ApiError('wrong_password', 'Wrong password.');
    // The sweep erases again later, which covers a crash here and a save that lands just after.
    await store.erasures.insert({ id: userId, ownerId: SERVER_OWNER_ID, dueAt: now() + SECOND_ERASURE_MS });
    await mailer?.forget?.(user.id);
    await this.erase(userId);
  }

  async sweep(): Promise<void> {
    const { store } = this.context;
    await this.eachDue(store.erasures, async ({ id }) => {
      await this.erase(id);
      await store.erasures.remove(id);
    });
    for (const table of [store.signIns, store.orphanedSignIns, store.resets]) {
      await this.eachDue<Row>(table, ({ id }) => table.remove(id));
    }
    await this.eachDue(store.designs, (design) => this.purgeDesign(design));
    await this.eachDue(store.runs, (run) => this.purgeRun(run));
    await this.eachBatchDue(store.media, (batch) => this.purgeMedia(batch));
    await store.maintain();
  }

  /** For an account at its limit: purges its deleted designs now, and the pictures that it has left unused for a day. */
  async makeRoom(ownerId: string): Promise<void> {
    const { store, now } = this.context;
    for (const design of await allOwnedBy(store.designs, ownerId)) {
      if (design.deletedAt && design.dueAt) await this.purgeDesign(design);
    }
    const inUse = await mediaIdsInUse(store, ownerId);
    for (const { id, dueAt = 0 } of await allOwnedBy(store.media, ownerId)) {
      if (!inUse.has(id) && dueAt <= now() + KEEP_MS - millisecondsInDay) await this.destroyMedia(id);
    }
  }

  private async erase(userId: string): Promise<void> {
    const { store, now } = this.context;
    const orphaned = { ownerId: SERVER_OWNER_ID, dueAt: now() + ORPHANED_SIGN_IN_MS };
    const signIns = await allOwnedBy(store.signIns, userId);
    await Promise.all(signIns.map(({ id }) => store.orphanedSignIns.insert({ id, ...orphaned })));
    // The user goes before their data, which shuts out new requests.
    for (const { id } of await allOwnedBy(store.users, userId)) await store.users.remove(id);
    for (const { id } of await allOwnedBy(store.media, userId)) await this.destroyMedia(id);
    await store.erase(userId);
  }

  private async purgeDesign(design: DesignRow): Promise<void> {
    for (const run of await runsInGallery(this.context, design.ownerId, design.id)) await this.purgeRun(run);
    await releaseMedia(this.context, design.ownerId, mediaOf(design));
    if (design.linkSecret) await this.context.store.links.remove(design.linkSecret);
    const emptied = {
      name: '',
      bytes: 0,
      linkSecret: undefined,
      thumbnail: undefined,
      mediaUrls: [],
      recentSaves: [],
      dueAt: undefined,
    };
    await updateRow(this.context.store.designs, design.id, (row) => ({ ...row, ...emptied }), '');
  }

  private async purgeRun({ id, ownerId, designId, mediaUrls }: RunRow): Promise<void> {
    if (designId) await releaseMedia(this.context, ownerId, mediaUrls);
    await this.context.store.runs.remove(id);
  }

  private async purgeMedia(batch: readonly MediaRow[]): Promise<void> {
    const { store, now } = this.context;
    const lookAgainLater = (row: MediaRow): MediaRow => ({ ...row, dueAt: now() + KEEP_MS });
    for (const ownerId of new Set(batch.map((picture) => picture.ownerId))) {
      const inUse = await mediaIdsInUse(store, ownerId);
      for (const { id } of batch.filter((picture) => picture.ownerId === ownerId)) {
        await (inUse.has(id) ? updateRow(store.media, id, lookAgainLater) : this.destroyMedia(id));
      }
    }
  }

  private async destroyMedia(id: string): Promise<void> {
    await this.context.store.removeFile(id);
    await this.context.store.media.remove(id);
  }

  private eachDue<T extends Row>(table: Table<T>, settle: (row: T) => Promise<void>): Promise<void> {
    return this.eachBatchDue(table, async (batch) => {
      for (const row of batch) await settle(row);
    });
  }

  private async eachBatchDue<T extends Row>(table: Table<T>, settle: (batch: T[]) => Promise<void>): Promise<void> {
    while (!this.pending.isStopping) {
      const batch = await table.dueBy(this.context.now(), BATCH_ROWS);
      if (batch.length === 0) return;
      await settle(batch);
    }
  }
}
