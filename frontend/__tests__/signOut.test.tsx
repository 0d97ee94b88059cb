import { Directory, Paths } from 'expo-file-system';
import { signOut } from '@/stores/accountActions';

jest.mock('expo-file-system', () => ({ Directory: class {}, Paths: { cache: { list: jest.fn() } } }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('@/services/api/client', () => ({ api: { logout: async () => undefined } }));

test("Signing out on a phone removes exports and photos from the cache, but not the app's own files", async () => {
  const deleted = [];
  const file = (name) => ({ name, delete: () => deleted.push(name) });
  const folder = (name) => Object.assign(new Directory(), file(name));
  Paths.cache.list.mockReturnValue([
    ...['Flat.pdf', 'redesign-1.jpg', 'ExponentAsset-1.ttf'].map(file),
    ...['ImagePicker', 'http-cache'].map(folder),
  ]);
  await signOut();
  expect(deleted).toEqual(['Flat.pdf', 'redesign-1.jpg', 'ImagePicker']);
});
