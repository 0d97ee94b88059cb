import { type CatalogItem, catalogItem } from '@planner/plan/catalogue';
import sharp from 'sharp';
import { createJobQueue } from '../jobQueue';
import { asJpeg, imageOf, inColour, pixelsOf } from '../pixels';
import type { WorkThread } from '../thread';
import { type Imaging, ImagingError, type Pixels, type RedesignJob } from '../types';
import { generate } from './generator';
import { isUnsafe } from './safety';
import { parsePrompt } from './parsePrompt';

/** A generator runs one job at a time, and a longer queue would only run into the time limit. */
const GENERATOR_JOBS_THAT_MAY_WAIT = 2;

function itemCalled(catalogId: string): CatalogItem {
  const item = catalogItem(catalogId);
  if (!item) throw new ImagingError('cannot_act', 'One of the chosen items is not in the catalogue.');
  return item;
}

/** One channel at the photo's size, with a soft edge. A mask with nothing marked is none. */
async function maskFor({ width, height }: Pixels, bytes?: Uint8Array): Promise<Pixels | undefined> {
  if (!bytes) return undefined;
  const featherPx = Math.max(0.5, Math.max(width, height) / 700);
  const mask = await pixelsOf(
    sharp(bytes)
      .flatten({ background: 'black' })
      .resize(width, height, { fit: 'fill' })
      .blur({ sigma: featherPx, precision: 'float' })
      .greyscale(),
  );
  return mask.data.some((cover) => cover > 127) ? mask : undefined;
}

export function redesignWith(thread: WorkThread, diffusionUrl?: string): Imaging['redesign'] {
  const generatorQueue = createJobQueue(1, GENERATOR_JOBS_THAT_MAY_WAIT);

  return async ({ prompt, catalogIds, ...pictures }: RedesignJob, signal) => {
    if (isUnsafe(prompt)) throw new ImagingError('unsafe', "This request can't be generated.");
    const items = catalogIds.map(itemCalled);
    const photo = await pixelsOf(inColour(pictures.photo));
    const mask = await maskFor(photo, pictures.mask);
    if (diffusionUrl) {
      return asJpeg(await generatorQueue(() => generate(diffusionUrl, { photo, mask, prompt, items }, signal), signal));
    }
    const parsed = parsePrompt(prompt, items, mask !== undefined);
    return asJpeg(imageOf(await thread.run('drawPreview', { photo, mask, ...parsed }, signal)));
  };
}
