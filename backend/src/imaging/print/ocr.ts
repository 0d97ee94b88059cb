import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { GrayImage } from '../grayImage';

export interface Recognised {
  readonly text: string;
  /** From 0 to 100. */
  readonly confidence: number;
}

async function start(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    // Without these two, tesseract.js downloads its data and caches it in the working folder.
    langPath: join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job rejects its promise. With no handler it would also be thrown where nothing can catch it.
    errorHandler: () => {},
  });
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

/** After a failure, so that the next picture gets a fresh recogniser. */
export function resetRecogniser(): void {
  void started?.then((worker) => worker.terminate()).catch(() => {});
  started = undefined;
}
