import pLimit from 'p-limit';
import { ImagingError } from './types';

export type JobQueue = <T>(work: () => Promise<T>, signal?: AbortSignal) => Promise<T>;

/** Runs so many jobs at once and lets so many wait. Any more are turned away, and an aborted one gives up its place. */
export function createJobQueue(atOnce: number, mayWait: number): JobQueue {
  const limit = pLimit(atOnce);
  let held = 0;

  return async <T>(work: () => Promise<T>, signal?: AbortSignal): Promise<T> => {
    signal?.throwIfAborted();
    if (held >= atOnce + mayWait) {
      throw new ImagingError('busy', 'The server is busy with other pictures. Try again in a minute.');
    }
    held++;
    let onAbort = (): void => {};
    try {
      return await new Promise<T>((resolve, reject) => {
        onAbort = () => reject(signal?.reason);
        signal?.addEventListener('abort', onAbort);
        limit(() => {
          signal?.throwIfAborted();
          return work();
        }).then(resolve, reject);
      });
    } finally {
      held--;
      signal?.removeEventListener('abort', onAbort);
    }
  };
}
