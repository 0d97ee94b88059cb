import { join } from 'node:path';
import { AI_TIME_LIMIT_MS } from '@planner/plan/model';
import { admit } from './admit';
import { createJobQueue } from './jobQueue';
import { asJpeg, imageOf, inColour, pixelsOf } from './pixels';
import { redesignWith } from './redesign';
import { WorkThread } from './thread';
import type { Imaging } from './types';

export * from './types';

export interface ImagingSettings {
  readonly diffusionUrl?: string;
  /** The bundle of worker.ts. The build puts it beside the bundle that holds this module. */
  readonly workerFile?: string;
}

const UPLOADS_AT_ONCE = 2;
// Longer than the thread's queue, as every saved design uploads a small thumbnail.
const UPLOADS_THAT_MAY_WAIT = 24;

export function startImaging({
  diffusionUrl,
  workerFile = join(__dirname, 'imaging-worker.js'),
}: ImagingSettings = {}): Imaging {
  const thread = new WorkThread(workerFile);
  const uploads = createJobQueue(UPLOADS_AT_ONCE, UPLOADS_THAT_MAY_WAIT);

  return {
    redesigner: diffusionUrl ? 'generator' : 'preview',

    admit: (upload) =>
      uploads(() => admit(upload, (heic) => thread.run('decodeHeic', heic, AbortSignal.timeout(AI_TIME_LIMIT_MS)))),

    async trace(picture, signal) {
      const { sheet, mmPerPx, ...plan } = await thread.run('tracePlan', await pixelsOf(inColour(picture)), signal);
      const underlay = {
        picture: await asJpeg(imageOf(sheet)),
        widthMm: Math.round(sheet.width * mmPerPx),
        heightMm: Math.round(sheet.height * mmPerPx),
      };
      return { ...plan, underlay };
    },

    redesign: redesignWith(thread, diffusionUrl),

    close: () => thread.close(),
  };
}
