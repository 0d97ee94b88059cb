import sharp from 'sharp';

export const PHOTO = { width: 900, height: 600 };

const drawn = (shapes: string, width = PHOTO.width) =>
  sharp(Buffer.from(`<svg width="${width}" height="${(width * 2) / 3}" viewBox="0 0 900 600">${shapes}</svg>`))
    .png()
    .toBuffer();

/** A beige wall, shaded on its left third, over a grey floor. */
export const roomPhoto = (): Promise<Buffer> =>
  drawn(`<rect width="900" height="600" fill="#D8CFC0"/><rect width="300" height="600" fill="#A09888"/>
    <rect y="330" width="900" height="270" fill="#B0B0B0"/>`);

/** White rectangles on black, smaller than the photo, as the brush makes them. */
export const maskOver = (...areas: [x: number, y: number, width: number, height: number][]): Promise<Buffer> =>
  drawn(
    `<rect width="900" height="600"/>${areas.map(([x, y, w, h]) => `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="white"/>`).join('')}`,
    300,
  );

export async function colourReader(bytes: Uint8Array): Promise<(x: number, y: number) => number[]> {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return (x, y) => [...data.subarray(3 * (y * info.width + x), 3 * (y * info.width + x + 1))];
}

export const differenceOf = (a: number[], b: number[]): number =>
  Math.max(...a.map((value, i) => Math.abs(value - b[i])));
