import { http } from '@/services/api/http';
import { downloadPicture } from '@/services/device/deviceFiles.web';

test('A picture that a browser has downloaded does not stay in its memory', async () => {
  jest.useFakeTimers();
  Object.assign(URL, { createObjectURL: () => 'blob:one', revokeObjectURL: jest.fn() });
  http.defaults.adapter = async (config) => ({ status: 200, data: {}, headers: {}, config });
  expect(await downloadPicture('/media/a', 'a.jpg')).toBe('blob:one');
  expect(URL.revokeObjectURL).not.toHaveBeenCalled();
  jest.advanceTimersByTime(60_000);
  expect(URL.revokeObjectURL).toHaveBeenCalledWith('blob:one');
});
