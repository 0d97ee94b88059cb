// Uploads as a phone sends them, up to the native call.
import { File } from 'expo-file-system';
import { http } from '@/services/api/http';
import { uploadPicture } from '@/services/api/media';
import { pngOf } from '@/services/device/svgPicture';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function secondsAllowedFor(bytes: number) {
  File.mockReturnValue({ size: bytes });
  const adapter = jest.fn(async (config) => ({ status: 201, data: { url: '/media/a' }, headers: {}, config }));
  http.defaults.adapter = adapter;
  await uploadPicture('file:///cache/a.heic', 'image/heic');
  return adapter.mock.lastCall[0].timeout / 1000;
}

test('An upload is given time for its size, and still ends', async () => {
  expect(await secondsAllowedFor(16_000)).toBe(31);
  expect(await secondsAllowedFor(2_000_000)).toBe(155);
  expect(await secondsAllowedFor(20_000_000)).toBe(300);
});

test('A picture that iOS has yet to draw is asked for again, but not for ever', async () => {
  const answering = (...answers) => ({ current: { toDataURL: (answer) => answer(answers.shift()) } });
  expect(await pngOf(answering(undefined, undefined, 'iVBOR'))).toBe('iVBOR');
  expect(await pngOf(answering())).toBeUndefined();
});
