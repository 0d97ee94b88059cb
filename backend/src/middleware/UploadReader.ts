import { MAX_IMAGE_BYTES } from '@planner/plan/model';
import type { Request, Response } from 'express';
import { ApiError } from '@/ApiError';
import { NO_FILE, pictureForm } from './bodies';

const BYTES_AT_ONCE = 10 * MAX_IMAGE_BYTES;

/**
 * Reads uploads into memory. Only bytes that have arrived count against that memory, and when it runs out the oldest
 * unfinished upload is dropped, so that slow or stalled ones never keep others out.
 */
export class UploadReader {
  /** Each upload that is still arriving, oldest first, as the function that drops it. */
  private readonly arriving = new Set<() => void>();
  private bytesHeld = 0;

  constructor(private readonly stallLimitMs: number) {}

  async read<T>(request: Request, response: Response, store: (file: Buffer) => Promise<T>): Promise<T> {
    let bytes = 0;
    const release = (): void => {
      this.bytesHeld -= bytes;
      bytes = 0;
    };
    const stopWatching = (): void => {
      clearTimeout(stall);
      request.off('data', onData);
      this.arriving.delete(drop);
    };
    const drop = (): void => {
      stopWatching();
      release();
      request.destroy();
    };
    const onData = ({ length }: Buffer): void => {
      stall.refresh();
      // The parser keeps no more than this, and discards the rest.
      if (bytes > MAX_IMAGE_BYTES) return;
      bytes += length;
      this.bytesHeld += length;
      for (const dropOldest of this.arriving) if (this.bytesHeld > BYTES_AT_ONCE) dropOldest();
    };
    const stall = setTimeout(drop, this.stallLimitMs);
    this.arriving.add(drop);
    try {
      return await store(await fileIn(request.on('data', onData), response).finally(stopWatching));
    } finally {
      release();
    }
  }
}

function fileIn(request: Request, response: Response): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const noFile = (error?: unknown): void => reject(error ?? new ApiError('bad_request', NO_FILE));
    if (response.closed) return noFile();
    response.once('close', noFile);
    pictureForm(request, response, (error?: unknown) =>
      !error && request.file ? resolve(request.file.buffer) : noFile(error),
    );
  });
}
