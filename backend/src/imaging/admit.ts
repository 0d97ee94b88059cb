import { IMAGE_LONG_EDGE_PX, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@planner/plan/model';
import sharp, { type Sharp } from 'sharp';
import { asJpeg, asPng, imageOf } from './pixels';
import { ImagingError, type Picture, type Pixels } from './types';

type UploadFormat = 'JPEG' | 'PNG' | 'HEIC';

const BOX_HEADER_BYTES = 8;
const ACCEPTED = 'Choose a JPEG, PNG or HEIC picture.';
const SIGNATURES: readonly [UploadFormat, RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG/],
  ['HEIC', /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s],
];

function formatOf(upload: Uint8Array): UploadFormat {
  if (upload.length === 0) throw new ImagingError('bad_image', `This file is empty. ${ACCEPTED}`);
  const head = String.fromCharCode(...upload.subarray(0, 12));
  if (head.startsWith('%PDF')) {
    throw new ImagingError('bad_image', `This file is a PDF. Take a screenshot of the page instead. ${ACCEPTED}`);
  }
  const known = SIGNATURES.find(([, signature]) => signature.test(head));
  if (!known) throw new ImagingError('bad_image', `This kind of file can't be used. ${ACCEPTED}`);
  return known[0];
}

/** The decoder paints missing tiles grey without a word, so the sizes that the file states are checked first. */
function isWholeHeic(upload: Uint8Array): boolean {
  const view = new DataView(upload.buffer, upload.byteOffset, upload.length);
  let end = 0;
  while (end + BOX_HEADER_BYTES <= upload.length) {
    const size = view.getUint32(end);
    // The picture's data is the last thing needed. Some makers add a trailer of their own after it.
    const isPictureData = String.fromCharCode(...upload.subarray(end + 4, end + 8)) === 'mdat';
    // Size 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    end += Math.max(BOX_HEADER_BYTES, size === 1 ? Number(view.getBigUint64(end + 8)) : size);
    if (isPictureData) return end <= upload.length;
  }
  return false;
}

const fitted = (image: Sharp): Sharp =>
  image.resize(IMAGE_LONG_EDGE_PX, IMAGE_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true });

export async function admit(upload: Uint8Array, decodeHeic: (bytes: Uint8Array) => Promise<Pixels>): Promise<Picture> {
  if (upload.length > MAX_IMAGE_BYTES) {
    throw new ImagingError('too_large', `This file is over ${MAX_IMAGE_BYTES / 2 ** 20} MB. Choose a smaller one.`);
  }
  const format = formatOf(upload);
  try {
    if (format === 'HEIC' && !isWholeHeic(upload)) throw new RangeError('The picture data is cut off.');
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
