// The entry of the thread that does the heavy work. It loads no native add-on, so it can be stopped at any moment.
import { parentPort } from 'node:worker_threads';
import decode from 'heic-decode';
import { drawPreview } from './redesign/preview';
import { tracePlan } from './tracer';
import { ImagingError, type ImagingFault, type Pixels } from './types';

const TASKS = {
  async decodeHeic(buffer: Uint8Array): Promise<Pixels> {
    const { data, width, height } = await decode({ buffer });
    return { data: new Uint8Array(data.buffer), width, height, channels: 4 };
  },
  tracePlan,
  drawPreview,
};

export type Tasks = typeof TASKS;
export type WorkerReply = { readonly result: unknown } | { readonly message: string; readonly fault?: ImagingFault };

parentPort?.on('message', async ({ task, input }: { task: keyof Tasks; input: never }) => {
  try {
    const result = await TASKS[task](input);
    parentPort?.postMessage({ result }, 'data' in result ? [result.data.buffer as ArrayBuffer] : []);
  } catch (error) {
    const isForUser = error instanceof ImagingError;
    parentPort?.postMessage(isForUser ? { message: error.message, fault: error.fault } : { message: String(error) });
  }
});
