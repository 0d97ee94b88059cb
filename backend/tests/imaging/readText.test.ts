import { recogniseLine, resetRecogniser } from '../../src/imaging/print/ocr';
import { readText } from '../../src/imaging/print/readText';

jest.mock('../../src/imaging/openCv', () => ({ sharpened: (image) => image }));
jest.mock('../../src/imaging/print/ocr', () => ({ recogniseLine: jest.fn(), resetRecogniser: jest.fn() }));
jest.mock('../../src/imaging/print/textLines', () => ({
  separateLettering: () => ({ lines: [{}] }),
  imageOfLine: () => ({}),
}));

test.each([
  ['fails', () => Promise.reject(new Error('out of memory'))],
  ['never answers', () => new Promise(() => {})],
])('a recogniser that %s gives no text, and is replaced', async (_, recognise) => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(resetRecogniser).mockClear();
  jest.mocked(recogniseLine).mockImplementation(recognise);
  expect(await readText({}, 20)).toEqual([]);
  expect(resetRecogniser).toHaveBeenCalledTimes(1);
  logged.mockRestore();
});
