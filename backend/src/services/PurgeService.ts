import { requests } from '@planner/plan/schema';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { ApiError, input } from '@/ApiError';
import { allOwnedBy, amend } from '@/db/rowWork';
import type { Table } from '@/db/store';
import { mediaOf } from '@/models/designs';
import { type DesignRow, type MediaRow, NOBODY, type Row, type RunRow } from '@/models/rows';
import type { Caller, Context } from './context';
import type { GalleryService } from './GalleryService';
import { KEEP_MS, type MediaService, mediaUrlOf } from './MediaService';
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
    private readonly media: MediaService,
    private readonly gallery: GalleryService,
  ) {}

  async deleteAccount({ user, userId }: Caller, body: unknown): Promise<void> {
    const { store, mailer, now } = this.context;
    const { password } = input(requests.accountDeletion, body);
    if (!(await passwordMatches(password, user.passwordHash))) throw new ApiError('wrong_password', 'Wrong password.');
    // The sweep erases again later, which covers a crash here and a save that lands just after.
    await store.erasures.insert({ id: userId, ownerId: NOBODY, dueAt: now() + SECOND_ERASURE_MS });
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
    await this.purgeMedia();
  }

  private async erase(userId: string): Promise<void> {
    const { store, now } = this.context;
    const orphaned = { ownerId: NOBODY, dueAt: now() + ORPHANED_SIGN_IN_MS };
    const signIns = await allOwnedBy(store.signIns, userId);
    await Promise.all(signIns.map(({ id }) => store.orphanedSignIns.insert({ id, ...orphaned })));
    // The user goes before their data, which shuts out new requests.
    for (const { id } of await allOwnedBy(store.users, userId)) await store.users.remove(id);
    for (const { id } of await allOwnedBy(store.media, userId)) await this.media.destroy(id);
    await store.erase(userId);
  }

  private async purgeDesign(design: DesignRow): Promise<void> {
    for (const run of await this.gallery.runsIn(design.ownerId, design.id)) await this.purgeRun(run);
    await this.media.release(design.ownerId, mediaOf(design));
    const emptied = { name: '', thumbnail: undefined, mediaUrls: [], recentSaves: [], dueAt: undefined };
    await amend(this.context.store.designs, design.id, (row) => ({ ...row, ...emptied }), '');
  }

  private async purgeRun({ id, ownerId, designId, mediaUrls }: RunRow): Promise<void> {
    if (designId) await this.media.release(ownerId, mediaUrls);
    await this.context.store.runs.remove(id);
  }

  private async purgeMedia(): Promise<void> {
    const { store, now } = this.context;
    await this.eachBatchDue(store.media, async (batch) => {
      for (const ownerId of new Set(batch.map((picture) => picture.ownerId))) {
        const designs = await allOwnedBy(store.designs, ownerId);
        const runs = await allOwnedBy(store.runs, ownerId);
        const inUse = new Set([...designs.flatMap(mediaOf), ...runs.flatMap((run) => run.mediaUrls)]);
        const lookAgainLater = (row: MediaRow): MediaRow => ({ ...row, dueAt: now() + KEEP_MS });
        for (const { id } of batch.filter((picture) => picture.ownerId === ownerId)) {
          await (inUse.has(mediaUrlOf(id)) ? amend(store.media, id, lookAgainLater) : this.media.destroy(id));
        }
      }
    });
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
