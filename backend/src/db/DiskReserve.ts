import { randomBytes } from 'node:crypto';
import { appendFileSync, rmSync, statfsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import type { DiskSpace } from './store';

const MEBIBYTE = 2 ** 20;
/** Twice the largest picture. */
const MAX_BYTES = 32 * MEBIBYTE;
const MAX_SHARE_OF_DISK = 1 / 4;

/**
 * A file that only takes up room, and is removed when the disk fills. Deleting from SQLite first writes to its log,
 * so without that room a full disk could never be emptied.
 */
export class DiskReserve {
  constructor(private readonly path: string) {
    // Opening a database needs a little room too.
    if (this.measure().freeBytes < MEBIBYTE) this.release();
  }

  release(): void {
    rmSync(this.path, { force: true });
  }

  /** Grows with the database while there is room. Gives the space that is left beside a whole reserve. */
  topUp(databaseBytes: number): DiskSpace {
    const { freeBytes, totalBytes } = this.measure();
    const wantedBytes = Math.min(
      (Math.ceil(databaseBytes / MEBIBYTE) + 2) * MEBIBYTE,
      MAX_BYTES,
      totalBytes * MAX_SHARE_OF_DISK,
    );
    const missingBytes = Math.max(
      0,
      Math.floor(wantedBytes) - (statSync(this.path, { throwIfNoEntry: false })?.size ?? 0),
    );
    // Random, so that a filesystem that compresses cannot shrink it.
    if (missingBytes > 0 && freeBytes > 2 * missingBytes) appendFileSync(this.path, randomBytes(missingBytes));
    return { freeBytes: freeBytes - missingBytes, totalBytes };
  }

  private measure(): DiskSpace {
    const { bavail, blocks, bsize } = statfsSync(dirname(this.path));
    return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
  }
}
