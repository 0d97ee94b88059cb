import { IMAGE_LONG_EDGE_PX, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@planner/plan/model';
import sharp, { type Sharp } from 'sharp';
import { asJpeg, asPng, imageOf } from './pixels';
import { ImagingError, type Picture, type Pixels } from './types';

type Format = 'JPEG' | 'PNG' | 'HEIC';

const ACCEPTED = 'Choose a JPEG, PNG or HEIC picture.';
const SIGNATURES: readonly [Format, RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG/],
  ['HEIC', /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s],
];

function formatOf(upload: Uint8Array): Format {
  if (upload.length === 0) throw new ImagingError('bad_image', `This file is empty. ${ACCEPTED}`);
  const head = String.fromCharCode(...upload.subarray(0, 12));
  if (head.startsWith('%PDF')) {
    throw new ImagingError('bad_image', `This file is a PDF. Take a screenshot of the page instead. ${ACCEPTED}`);
  }
  const known = SIGNATURES.find(([, signature]) => signature.test(head));
  if (!known) throw new ImagingError('bad_image', `This kind of file can't be used. ${ACCEPTED}`);
  return known[0];
}

const fitted = (image: Sharp): Sharp =>
  image.resize(IMAGE_LONG_EDGE_PX, IMAGE_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true });

export async function admit(upload: Uint8Array, decodeHeic: (bytes: Uint8Array) => Promise<Pixels>): Promise<Picture> {
  if (upload.length > MAX_IMAGE_BYTES) {
    throw new ImagingError('too_large', `This file is over ${MAX_IMAGE_BYTES / 2 ** 20} MB. Choose a smaller one.`);
  }
  const format = formatOf(upload);
  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false, unlimited: format === 'HEIC' }).metadata();
    if (width * height > MAX_IMAGE_PIXELS) {
      const megapixels = Math.ceil((width * height) / 1e6);
      throw new ImagingError(
        'too_large',
        `This picture has ${megapixels} megapixels, and the limit is ${MAX_IMAGE_PIXELS / 1e6}. Choose a smaller one.`,
      );
    }
    // A HEIC comes out of its decoder upright.
    if (format === 'HEIC')
      return await asJpeg(fitted(imageOf(await decodeHeic(upload)).flatten({ background: 'white' })));
    // Many cameras write JPEGs that raise harmless warnings.
    const upright = fitted(sharp(upload, { failOn: 'error' }).autoOrient());
    return await (format === 'PNG' ? asPng(upright) : asJpeg(upright));
  } catch (error) {
    if (error instanceof ImagingError) throw error;
    throw new ImagingError(
      'bad_image',
      `This ${format} file is cut off or damaged. Choose it again, or take a new photo.`,
    );
  }
}
