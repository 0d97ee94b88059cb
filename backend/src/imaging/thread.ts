import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createJobQueue } from './jobQueue';
import { ImagingError } from './types';
import type { WorkerReply, Tasks } from './worker';

const JOBS_THAT_MAY_WAIT = 4;

/** The worker thread, with the short queue in front of it. */
export class WorkThread {
  private readonly queue = createJobQueue(1, JOBS_THAT_MAY_WAIT);
  private readonly closing = new AbortController();
  private worker: Worker;

  constructor(private readonly workerFile: string) {
    this.worker = this.spawn();
  }

  async run<Name extends keyof Tasks>(
    task: Name,
    input: Parameters<Tasks[Name]>[0],
    signal: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const stop = AbortSignal.any([signal, this.closing.signal]);
    return await this.queue(async () => {
      const reply = await this.ask({ task, input }, stop);
      if ('result' in reply) return reply.result as Awaited<ReturnType<Tasks[Name]>>;
      if (reply.fault) throw new ImagingError(reply.fault, reply.message);
      // WebAssembly that has thrown may have left its memory in any state.
      this.renew();
      throw new Error(reply.message);
    }, stop);
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.worker.terminate();
  }

  private async ask(question: object, signal: AbortSignal): Promise<WorkerReply> {
    this.worker.postMessage(question);
    try {
      const [reply] = await once(this.worker, 'message', { signal });
      return reply;
    } catch (error) {
      this.renew();
      throw error;
    }
  }

  /** Ending the thread is the only way to stop code that never yields. */
  private renew(): void {
    if (this.closing.signal.aborted) return;
    void this.worker.terminate();
    this.worker = this.spawn();
  }

  private spawn(): Worker {
    const worker = new Worker(this.workerFile);
    worker.on('error', (error) => console.error('The picture thread stopped.', error));
    // It keeps the process alive only while a job waits for its answer.
    worker.unref();
    return worker;
  }
}
