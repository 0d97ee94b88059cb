import { randomUUID } from 'node:crypto';
import { notFound } from '@/ApiError';
import type { Picture } from '@/imaging/types';
import type { MediaRow } from '@/models/rows';
import type { Caller, Context } from './context';
import { KEEP_MS, mediaIdOf, mediaUrlOf } from './mediaRows';
import type { StorageService } from './StorageService';

export class MediaService {
  constructor(
    private readonly context: Context,
    private readonly storage: StorageService,
  ) {}

  async upload(caller: Caller, bytes: Uint8Array): Promise<string> {
    return this.keep(caller, await this.context.imaging.admit(bytes), true);
  }

  keep({ userId }: Caller, { bytes, contentType }: Picture, isUpload = false): Promise<string> {
    const { store, now } = this.context;
    const id = randomUUID();
    return this.storage.writePicture(userId, bytes.length, isUpload, async () => {
      // The row comes first, so that the sweep finds a file that a crash left half written.
      await store.media.insert({ id, ownerId: userId, dueAt: now() + KEEP_MS, contentType, bytes: bytes.length });
      await store.writeFile(id, bytes);
      return mediaUrlOf(id);
    });
  }

  async owned(caller: Caller, url: string): Promise<MediaRow> {
    const row = await this.context.store.media.get(mediaIdOf(url));
    if (row?.ownerId !== caller.userId) throw notFound('picture');
    return row;
  }

  async read(caller: Caller, url: string): Promise<{ bytes: Buffer; contentType: string }> {
    const { id, contentType } = await this.owned(caller, url);
    const bytes = await this.context.store.readFile(id);
    if (!bytes) throw notFound('picture');
    return { bytes, contentType };
  }
}
