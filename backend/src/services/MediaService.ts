import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { notFound } from '@/ApiError';
import { amend } from '@/db/rowWork';
import type { Picture } from '@/imaging/types';
import type { MediaRow } from '@/models/rows';
import type { Caller, Context } from './context';

/** How long a deleted design is kept, and a picture that nothing refers to yet: its design may still be offline. */
export const KEEP_MS = 30 * millisecondsInDay;

const PREFIX = '/media/';
export const mediaUrlOf = (id: string): string => PREFIX + id;
const idOf = (url: string): string => url.slice(PREFIX.length);

export class MediaService {
  constructor(private readonly context: Context) {}

  async upload(caller: Caller, bytes: Uint8Array): Promise<string> {
    return this.keep(caller, await this.context.imaging.admit(bytes));
  }

  async keep(caller: Caller, { bytes, contentType }: Picture): Promise<string> {
    const { store, now } = this.context;
    const id = randomUUID();
    // The row comes first, so that the sweep finds a file that a crash left half written.
    await store.media.insert({ id, ownerId: caller.userId, dueAt: now() + KEEP_MS, contentType });
    await store.writeFile(id, bytes);
    return mediaUrlOf(id);
  }

  async owned(caller: Caller, url: string): Promise<MediaRow> {
    const row = await this.context.store.media.get(idOf(url));
    if (row?.ownerId !== caller.userId) throw notFound('picture');
    return row;
  }

  async read(caller: Caller, url: string): Promise<{ bytes: Buffer; contentType: string }> {
    const { id, contentType } = await this.owned(caller, url);
    const bytes = await this.context.store.readFile(id);
    if (!bytes) throw notFound('picture');
    return { bytes, contentType };
  }

  /** Has the next sweep remove these pictures, unless something else refers to them. */
  async release(ownerId: string, urls: readonly string[]): Promise<void> {
    const { store, now } = this.context;
    for (const url of urls) {
      await amend(store.media, idOf(url), (row) => (row.ownerId === ownerId ? { ...row, dueAt: now() } : undefined));
    }
  }

  async destroy(id: string): Promise<void> {
    await this.context.store.removeFile(id);
    await this.context.store.media.remove(id);
  }
}
