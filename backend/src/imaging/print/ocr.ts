import type { EventEmitter } from 'node:events';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { GrayImage } from '../grayImage';

export interface Recognised {
  readonly text: string;
  /** From 0 to 100. */
  readonly confidence: number;
}

async function start(): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      // Without these two, tesseract.js downloads its data and caches it in the working folder.
      langPath: join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
      cacheMethod: 'none',
      // Data that fails to load is reported only here. With no handler, a failed job would also end this thread.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // So would a crash of the recogniser's thread. Its job then runs into the time limit.
  (worker as Worker & { worker: EventEmitter }).worker.on('error', (error) =>
    console.error('The text recogniser stopped.', error),
  );
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

let started: Promise<Worker> | undefined;

/** Reads one line of text, in a thread of its own that ends with this one. */
export async function recogniseLine({ data, width, height }: GrayImage): Promise<Recognised> {
  const worker = await (started ??= start());
  const pgm = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
  const { text, confidence } = (await worker.recognize(pgm)).data;
  return { text: text.trim(), confidence };
}

/** Ends the recogniser, so that the next picture gets a fresh one. One that could not start is not tried again. */
export function resetRecogniser(): void {
  started?.then(
    (worker) => {
      started = undefined;
      void worker.terminate();
    },
    () => {},
  );
}
