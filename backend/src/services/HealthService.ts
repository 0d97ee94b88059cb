import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, diskFull } from '@/ApiError';
import type { DiskSpace } from '@/db/store';
import type { Context } from './context';

/** What must stay free after a write: so many bytes, or that share of a small disk. Signing in and deleting need none. */
const MARGINS = {
  picture: { bytes: 512_000_000, share: 0.2 },
  record: { bytes: 256_000_000, share: 0.05 },
} as const;
const FRESH_MS = 1_000;
const CHECK_LIMIT_MS = 3_000;

export type WriteKind = keyof typeof MARGINS;

/** Whether the store can be written, and for what it still has room. */
export class HealthService {
  private space?: DiskSpace;
  private measuredAt = 0;
  private writtenAt = 0;

  constructor(private readonly context: Context) {}

  async check(): Promise<{ status: 'ok' }> {
    const timeLimit = sleep(CHECK_LIMIT_MS, undefined, { ref: false }).then(() => {
      throw new Error(`The store gave no answer in ${CHECK_LIMIT_MS} ms.`);
    });
    await Promise.race([this.probe(), timeLimit]).catch((error) => {
      this.context.log.failure('The health check', error);
      throw new ApiError('store_down', "The server's store cannot be reached or written.");
    });
    if (!this.hasRoom('record', 0)) throw new ApiError('store_down', "The server's disk is full.");
    return { status: 'ok' };
  }

  /** Autosave goes by a measurement up to a second old, less what has been written since. */
  async claimRoom(kind: WriteKind, bytes: number): Promise<void> {
    const isStale = this.context.now() - this.measuredAt > FRESH_MS;
    if (kind === 'picture' || isStale || !this.hasRoom(kind, bytes)) await this.measure();
    if (!this.space || !this.hasRoom(kind, bytes)) throw diskFull();
    this.space = { ...this.space, freeBytes: this.space.freeBytes - bytes };
  }

  private hasRoom(kind: WriteKind, bytes: number): boolean {
    const { freeBytes = 0, totalBytes = 0 } = this.space ?? {};
    // Both stores write to a log first, so for a moment the bytes are there twice.
    return freeBytes - 2 * bytes >= Math.min(MARGINS[kind].bytes, MARGINS[kind].share * totalBytes);
  }

  private async measure(): Promise<void> {
    this.space = await this.context.store.diskSpace();
    this.measuredAt = this.context.now();
  }

  private async probe(): Promise<void> {
    const { store, now } = this.context;
    await this.measure();
    // Anyone may ask, and each write waits for the disk.
    if (now() - this.writtenAt <= FRESH_MS || !this.hasRoom('record', 0)) return;
    await store.testWrite();
    this.writtenAt = now();
  }
}
