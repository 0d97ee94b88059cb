import type { DesignPage, DesignSummary } from '@planner/plan/api';
import { namedItemsOf } from '@planner/plan/catalogue';
import type { Design } from '@planner/plan/model';
import {
  crossingsRefusal,
  hasTooManyCrossings,
  isRecord,
  migrate,
  parseDesign,
  peakProUsage,
  proRefusal,
  proUsageOf,
  requests,
  sizeRefusal,
} from '@planner/plan/schema';
import { accepted, ApiError, input, notFound, throwIfRefused } from '@/ApiError';
import { insertOrReplace } from '@/db/queries';
import type { WithBody } from '@/db/store';
import { designOf, mediaUrlsIn, summaryOf } from '@/models/designs';
import type { DesignRow, RecentSave } from '@/models/rows';
import { isPro } from '@/models/users';
import type { Caller, Context } from './context';
import { KEEP_MS, releaseMedia } from './mediaRows';
import type { MediaService } from './MediaService';
import { digestOf } from './secrets';
import { ROW_BYTES, type StorageService } from './StorageService';

const PAGE_SIZE = 100;
/** How many saves are remembered for retries: this many from the device that saved last, and as many from the rest. */
const REMEMBERED_SAVES = 8;

function contentFrom(id: string, body: unknown): Design {
  const serverOwned = { ownerId: undefined, thumbnailUrl: undefined, deletedAt: undefined };
  const content = accepted(parseDesign(isRecord(body) ? { id, ...body, ...serverOwned } : body));
  if (content.id !== id) throw new ApiError('bad_request', "The design's id must be the one in the address.");
  throwIfRefused('too_large', sizeRefusal(content));
  return content;
}

/** In the current format. A purged row has no design. */
const storedDesign = (row?: WithBody<DesignRow>): Design | undefined =>
  row?.body ? migrate(JSON.parse(row.body)) : undefined;

function conflictWith(row: WithBody<DesignRow>): ApiError {
  return row.deletedAt
    ? new ApiError('deleted', 'This design was deleted on another device.', { current: summaryOf(row) })
    : new ApiError('conflict', 'This design was changed on another device.', {
        current: designOf(JSON.parse(row.body), row),
      });
}

// Kept apart, so that a busy device cannot push out a save that another device has yet to retry.
function remember(saves: readonly RecentSave[], save: RecentSave): RecentSave[] {
  const others = saves.filter(({ signInId }) => signInId !== save.signInId);
  const own = [...saves.filter(({ signInId }) => signInId === save.signInId), save];
  return [...others.slice(-REMEMBERED_SAVES), ...own.slice(-REMEMBERED_SAVES)];
}

export class DesignService {
  constructor(
    private readonly context: Context,
    private readonly media: MediaService,
    private readonly storage: StorageService,
  ) {}

  async page(caller: Caller, query: unknown = {}): Promise<DesignPage> {
    const { cursor } = input(requests.designPage, query);
    const rows = await this.context.store.designs.ownedBy(caller.userId, PAGE_SIZE + 1, cursor);
    const designs = rows.slice(0, PAGE_SIZE).map(summaryOf);
    return { designs, next: rows.length > PAGE_SIZE ? designs[PAGE_SIZE - 1].id : null };
  }

  async get(caller: Caller, id: string): Promise<Design> {
    const row = await this.liveRow(caller, id);
    return designOf(JSON.parse(row.body), row);
  }

  /** Cheap enough for an open Editor to poll. A deleted design answers too. */
  async summary(caller: Caller, id: string): Promise<DesignSummary> {
    const row = await this.context.store.designs.get(id);
    if (row?.ownerId !== caller.userId) throw notFound('design');
    return summaryOf(row);
  }

  /** A design is stored and served in the format that it was saved in, so that an older app can go on editing it. */
  async save(caller: Caller, id: string, body: unknown, idempotencyKey?: string): Promise<Design> {
    let before = await this.rowFor(caller, id);
    const content = contentFrom(id, body);
    const json = JSON.stringify(content);
    const bytes = Buffer.byteLength(json);
    const digest = idempotencyKey && digestOf(idempotencyKey, json);
    const version = content.version + 1;
    const usage = proUsageOf(content);
    const isTangled = content.floors.some(hasTooManyCrossings);

    for (; ; before = await this.rowFor(caller, id)) {
      const recentSaves = before?.recentSaves ?? [];
      if (before && recentSaves.some((save) => save.digest === digest))
        return designOf(content, { ...before, version });
      // An id that is not here is taken at any version: the server may have been reset.
      if (before && (before.deletedAt || before.version !== content.version)) throw conflictWith(before);
      if (before && before.formatVersion > content.formatVersion) {
        throw new ApiError('newer_format', 'This design was saved by a newer version. Update to change it.');
      }
      if (isTangled)
        throwIfRefused(
          'too_large',
          crossingsRefusal(storedDesign(before ?? (await this.sourceOf(caller, content))), content),
        );
      await this.checkEntitlement(caller, before, content);
      const row: DesignRow = {
        id,
        ownerId: caller.userId,
        name: content.name,
        version,
        bytes,
        formatVersion: content.formatVersion,
        createdAt: before?.createdAt ?? content.createdAt,
        updatedAt: content.updatedAt,
        conflictOf: content.conflictOf,
        variantOf: content.variantOf,
        namedItems: namedItemsOf(content),
        linkSecret: before?.linkSecret,
        thumbnail: before?.thumbnail,
        mediaUrls: mediaUrlsIn(json),
        proUsage: before ? peakProUsage(before.proUsage, usage) : usage,
        recentSaves: digest ? remember(recentSaves, { digest, signInId: caller.signInId }) : recentSaves,
      };
      const addedBytes = bytes + (before ? -(before.bytes ?? Buffer.byteLength(before.body)) : ROW_BYTES);
      const write = (): Promise<boolean> => insertOrReplace(this.context.store.designs, before, row, json);
      if (await this.storage.writeDesign(caller.userId, bytes, addedBytes, write)) return designOf(content, row);
    }
  }

  async remove(caller: Caller, id: string, query: unknown): Promise<void> {
    const { store, now } = this.context;
    for (;;) {
      const row = await this.rowFor(caller, id);
      if (!row) throw notFound('design');
      const { version } = input(requests.designDeletion, query);
      if (row.deletedAt) return;
      if (row.version !== version) throw conflictWith(row);
      const deletion = { version: version + 1, deletedAt: new Date(now()).toISOString(), dueAt: now() + KEEP_MS };
      if (await store.designs.replace({ ...row, ...deletion }, row.revision)) return;
    }
  }

  /** Leaves the version alone, so that a picture never makes a conflict. A picture of an older version is ignored. */
  async setThumbnail(caller: Caller, id: string, body: unknown): Promise<void> {
    for (;;) {
      const row = await this.liveRow(caller, id);
      const { url, version } = input(requests.thumbnail, body);
      await this.media.owned(caller, url);
      if (row.thumbnail && row.thumbnail.version > version) return;
      const thumbnail = { url, version: Math.min(version, row.version) };
      if (await this.context.store.designs.replace({ ...row, thumbnail }, row.revision)) {
        return releaseMedia(this.context, caller.userId, row.thumbnail ? [row.thumbnail.url] : []);
      }
    }
  }

  async liveRow(caller: Caller, id: string): Promise<WithBody<DesignRow>> {
    const row = await this.rowFor(caller, id);
    if (!row || row.deletedAt) throw notFound('design');
    return row;
  }

  /** Nothing for an id that is free; an error for one that is someone else's. */
  private async rowFor(caller: Caller, id: string): Promise<WithBody<DesignRow> | undefined> {
    const row = await this.context.store.designs.getWithBody(id);
    if (row && row.ownerId !== caller.userId) throw notFound('design');
    return row;
  }

  /** The caller's own design that this is a copy of, even a deleted one. A copy may hold what its source does. */
  private async sourceOf(caller: Caller, { copyOf }: Design): Promise<WithBody<DesignRow> | undefined> {
    const row = copyOf ? await this.context.store.designs.getWithBody(copyOf) : undefined;
    return row?.ownerId === caller.userId ? row : undefined;
  }

  private async checkEntitlement(
    caller: Caller,
    before: WithBody<DesignRow> | undefined,
    after: Design,
  ): Promise<void> {
    // Most designs hold nothing that needs Pro, and then the stored one is not parsed.
    if (isPro(caller.user, this.context.now()) || !proRefusal(undefined, migrate(after))) return;
    const held = (before ?? (await this.sourceOf(caller, after)))?.proUsage;
    throwIfRefused('pro_required', proRefusal(storedDesign(before), migrate(after), held));
  }
}
