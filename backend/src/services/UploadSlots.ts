import { setTimeout as sleep } from 'node:timers/promises';
import { TooManyRequests } from '@/ApiError';
import type { Caller, Context } from './context';
import { digestOf } from './secrets';

const SLOTS_PER_ACCOUNT = 2;
/** As long as Node lets a request take, so that the slots of a process that died come free. */
const SLOT_LIFE_S = 300;
/** A third upload waits a moment, since a thumbnail may meet a photo and its mask. */
const TRIES = 5;
const PAUSE_MS = 500;

/** Limits how many uploads an account has under way, across processes. */
export class UploadSlots {
  constructor(private readonly context: Context) {}

  get stallLimitMs(): number {
    return this.context.uploadStallLimitMs;
  }

  async run<T>(caller: Caller, upload: () => Promise<T>): Promise<T> {
    const key = await this.take(caller);
    return upload().finally(() => this.context.store.counters.delete(key));
  }

  private async take({ userId }: Caller): Promise<string> {
    for (let tries = 1; ; tries++) {
      for (let slot = 0; slot < SLOTS_PER_ACCOUNT; slot++) {
        const key = digestOf('upload', userId, String(slot));
        const count = await this.context.store.counters.penalty(key, 1, { customDuration: SLOT_LIFE_S });
        if (count.isFirstInDuration) return key;
      }
      if (tries === TRIES) {
        throw new TooManyRequests('This account is already uploading two pictures. Try again when they are done.', 5);
      }
      await sleep(PAUSE_MS);
    }
  }
}
