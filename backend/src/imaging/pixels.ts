import sharp, { type Sharp } from 'sharp';
import type { Picture, Pixels } from './types';

// libvips would otherwise keep users' pictures in memory after the job.
sharp.cache(false);

export async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export const imageOf = ({ data, ...raw }: Pixels): Sharp => sharp(data, { raw });

/** Three channels, with white wherever the picture is transparent. */
export const inColour = (bytes: Uint8Array): Sharp =>
  sharp(bytes).autoOrient().flatten({ background: 'white' }).toColourspace('srgb');

export const asJpeg = async (image: Sharp): Promise<Picture> => ({
  bytes: await image.jpeg({ quality: 92 }).toBuffer(),
  contentType: 'image/jpeg',
});

export const asPng = async (image: Sharp): Promise<Picture> => ({
  bytes: await image.png().toBuffer(),
  contentType: 'image/png',
});
