import sharp from 'sharp';
import { admit } from '../../src/imaging/admit';
import { startTestImaging } from './start';

const imaging = startTestImaging();
afterAll(() => imaging.close());

const plain = (width, height, background = 'white') => sharp({ create: { width, height, channels: 4, background } });
const grainy = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

test('a photo comes back upright, at most 2,048 px long and without its location', async () => {
  const upload = await plain(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { bytes, contentType } = await imaging.admit(upload);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ contentType, width, height, exif }).toEqual({ contentType: 'image/jpeg', width: 1536, height: 2048 });
});

test('a small PNG keeps its size and its transparency', async () => {
  const { bytes, contentType } = await imaging.admit(await plain(30, 20, '#0000').png().toBuffer());
  expect(contentType).toBe('image/png');
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 30, height: 20, hasAlpha: true });
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 'bad_image', /empty/],
  ['a PDF', async () => Buffer.from('%PDF-1.7\n1 0 obj\n'), 'bad_image', /PDF/],
  ['an SVG', async () => Buffer.from('<svg width="9" height="9"/>'), 'bad_image', /JPEG, PNG or HEIC/],
  ['a WebP', () => plain(9, 9).webp().toBuffer(), 'bad_image', /JPEG, PNG or HEIC/],
  ['half a JPEG', async () => firstHalf(await grainy().jpeg().toBuffer()), 'bad_image', /JPEG file is cut off/],
  ['half a PNG', async () => firstHalf(await grainy().png().toBuffer()), 'bad_image', /PNG file is cut off/],
  ['the head of a HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'), 'bad_image', /HEIC file is cut off/],
  ['a 100-megapixel PNG', () => plain(10_000, 10_000).png().toBuffer(), 'too_large', /100 megapixels/],
  ['a file of 21 MB', async () => Buffer.alloc(21 * 2 ** 20), 'too_large', /20 MB/],
])('%s is refused with its cause', async (_, make, fault, message) => {
  await expect(imaging.admit(await make())).rejects.toMatchObject({ fault, message: expect.stringMatching(message) });
});

test('a HEIC whose picture data stops short is refused before it is decoded', async () => {
  // AVIF has the same container, and can be made here.
  const whole = await grainy().avif({ effort: 0 }).toBuffer();
  whole.write('heic', 8);
  const decodeHeic = jest.fn(async () => ({ data: new Uint8Array(4), width: 1, height: 1, channels: 4 }));
  await expect(admit(firstHalf(whole), decodeHeic)).rejects.toThrow(/HEIC file is cut off/);
  expect(decodeHeic).not.toHaveBeenCalled();
  await expect(admit(whole, decodeHeic)).resolves.toMatchObject({ contentType: 'image/jpeg' });
});
