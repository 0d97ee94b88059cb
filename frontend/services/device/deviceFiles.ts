import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { API_URL } from '@/config/apiUrl';
import { UNREACHABLE } from '@/services/api/failures';
import { currentAuthorization } from '@/services/api/http';
import { withPermission } from './permissions';

export interface LocalFile {
  readonly uri: string;
  readonly name: string;
  readonly mimeType: string;
}

export const bytesOf = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Copies the picture at a `/media` path to this device. Resolves to its address here. */
export async function downloadPicture(url: string, name: string): Promise<string> {
  const options = { headers: { Authorization: currentAuthorization() }, idempotent: true };
  const file = await File.downloadFileAsync(API_URL + url, new File(Paths.cache, name), options).catch(() => {
    throw new Error(UNREACHABLE);
  });
  return file.uri;
}

/** Resolves to a sentence that says where it went. */
export async function savePicture({ uri }: LocalFile): Promise<string> {
  const writeOnly = true;
  await withPermission(
    requestPermissionsAsync(writeOnly),
    'Saving needs permission to add to your photos. Allow it in Settings, or use Share.',
  );
  await Asset.create(uri);
  return 'Saved to your photos.';
}

export const shareFile = ({ uri, mimeType }: LocalFile): Promise<void> => shareAsync(uri, { mimeType });

/** Where Expo's picker, manipulator and printer leave their files. */
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator', 'Print'];

/** Removes exports, downloaded pictures and photos from the cache. The app's own fonts and icons are there too. */
export async function clearCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof Directory ? LIBRARY_FOLDERS.includes(entry.name) : !entry.name.startsWith('ExponentAsset-'))
      entry.delete();
  }
}
