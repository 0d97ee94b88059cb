import { unescape } from 'node:querystring';
import type { CatalogItem } from '@planner/plan/catalogue';
import type { Sharp } from 'sharp';
import { imageOf, inColour, pixelsOf } from '../pixels';
import { ImagingError, type Pixels } from '../types';

/** Diffusion models are trained near this size, in steps of 64 px. */
const LONG_EDGE_PX = 768;
const STEP_PX = 64;
const STYLE = 'interior photograph, realistic, natural light';
const UNWANTED = 'people, nudity, violence, text, watermark, blurry, distorted';

export interface GeneratorJob {
  readonly photo: Pixels;
  readonly mask?: Pixels;
  readonly prompt: string;
  readonly items: readonly CatalogItem[];
}

/** Brackets and words in capitals are commands to a generator: they load models, override settings and set weights. */
const asPlainText = (prompt: string): string =>
  prompt
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[<>()[\]{}|\\\s]+/g, ' ')
    .trim();

async function requestFor({ photo, mask, prompt, items }: GeneratorJob): Promise<object> {
  const factor = LONG_EDGE_PX / Math.max(photo.width, photo.height);
  const [width, height] = [photo.width, photo.height].map(
    (px) => Math.max(1, Math.round((px * factor) / STEP_PX)) * STEP_PX,
  );
  const encoded = async (pixels: Pixels): Promise<string> =>
    (await imageOf(pixels).resize(width, height, { fit: 'fill' }).png().toBuffer()).toString('base64');
  return {
    prompt: [asPlainText(prompt), ...items.map(({ name }) => name.toLowerCase()), STYLE].filter(Boolean).join(', '),
    negative_prompt: UNWANTED,
    init_images: [await encoded(photo)],
    mask: mask && (await encoded(mask)),
    width,
    height,
    steps: 24,
    cfg_scale: 7,
    seed: -1,
    // A whole photo must stay recognisable; a marked area may change outright.
    denoising_strength: mask ? 0.85 : 0.55,
    inpainting_fill: 1,
    inpaint_full_res: false,
  };
}

async function pictureFrom(url: string, job: GeneratorJob, signal: AbortSignal): Promise<Pixels> {
  // fetch refuses an address that holds a user and password, and quotes it in its error.
  const { origin, pathname, username, password } = new URL(url);
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  const response = await fetch(`${origin}${pathname.replace(/\/+$/, '')}/sdapi/v1/img2img`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...((username || password) && { authorization: `Basic ${credentials}` }),
    },
    body: JSON.stringify(await requestFor(job)),
    redirect: 'error',
    signal,
  });
  if (!response.ok) throw new Error(`It answered ${response.status}: ${(await response.text()).slice(0, 300)}`);
  const { images } = (await response.json()) as { images: string[] };
  // It may have rounded the size.
  return pixelsOf(
    inColour(Buffer.from(images[0], 'base64')).resize(job.photo.width, job.photo.height, { fit: 'fill' }),
  );
}

/** Asks the operator's generator, and keeps the user's own photo wherever the mask is black. */
export async function generate(url: string, job: GeneratorJob, signal: AbortSignal): Promise<Sharp> {
  const made = await pictureFrom(url, job, signal).catch((error: Error) => {
    signal.throwIfAborted();
    console.error('The image generator failed.', error.cause ?? error.message);
    throw new ImagingError('generator_failed', "The image generator couldn't make the picture. Try again later.");
  });
  if (!job.mask) return imageOf(made);
  const { data: cover, ...raw } = job.mask;
  const { data: input, ...layer } = await pixelsOf(imageOf(made).joinChannel(Buffer.from(cover), { raw }));
  return imageOf(job.photo).composite([{ input: Buffer.from(input), raw: layer }]);
}
