import { join } from 'node:path';
import { type Imaging, startImaging } from '../../src/imaging';

/** A thread can't load TypeScript, so tests use the built worker. `npm test` and `npm run build` keep it fresh. */
export const WORKER_FILE = join(__dirname, '../../../dist/server/imaging-worker.js');

export const startTestImaging = (diffusionUrl?: string): Imaging =>
  startImaging({ diffusionUrl, workerFile: WORKER_FILE });
