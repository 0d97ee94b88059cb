import { setMaxListeners } from 'node:events';

/** Work that can outlive its request, and that a shutdown waits for. */
export class PendingWork {
  private readonly jobs = new Set<Promise<unknown>>();
  private readonly stopping = new AbortController();

  constructor() {
    setMaxListeners(Infinity, this.stopping.signal);
  }

  get isStopping(): boolean {
    return this.stopping.signal.aborted;
  }

  /** Long jobs give up when this fires. */
  get signal(): AbortSignal {
    return this.stopping.signal;
  }

  add<T>(job: Promise<T>): Promise<T> {
    this.jobs.add(job);
    return job.finally(() => this.jobs.delete(job));
  }

  stop(): void {
    this.stopping.abort();
  }

  async finished(): Promise<void> {
    while (this.jobs.size > 0) await Promise.allSettled(this.jobs);
  }
}
