import sharp from 'sharp';
import { isCutOff, isPng } from '@/services/photos/pictureBytes';

const picture = () =>
  sharp(Buffer.from(Array.from({ length: 64 * 64 }, (_, i) => (i * i) % 251)), {
    raw: { width: 64, height: 64, channels: 1 },
  });

async function withThumbnail() {
  const jpeg = await picture().jpeg().toBuffer();
  const header = Buffer.from([0xff, 0xe1, (jpeg.length + 2) >> 8, (jpeg.length + 2) & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), header, jpeg, jpeg.subarray(2)]);
}

test.each([
  ['PNG', () => picture().png().toBuffer()],
  ['JPEG', () => picture().jpeg().toBuffer()],
  ['progressive JPEG', () => picture().jpeg({ progressive: true }).toBuffer()],
  ['JPEG with a thumbnail', withThumbnail],
])('A %s is whole with or without data after its end, and cut off at any shorter length', async (name, make) => {
  const file = await make();
  expect(isPng(file)).toBe(name === 'PNG');
  expect([file, Buffer.concat([file, Buffer.from('a motion photo')])].map(isCutOff)).toEqual([false, false]);
  for (let length = 8; length < file.length - 12; length += 37) expect(isCutOff(file.subarray(0, length))).toBe(true);
});
