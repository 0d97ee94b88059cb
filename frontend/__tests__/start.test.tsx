import { App } from '@/app/App';
import { deferred } from '@/app/deferredScreens';

jest.mock('three', () => {
  throw new Error('three.js was loaded.');
});

test('three.js is not loaded at start, but when 3D is first opened', () => {
  expect(App).toBeInstanceOf(Function);
  expect(deferred.Viewer).toThrow('three.js was loaded.');
});
