import { File } from 'expo-file-system';
import type { GLSnapshot } from 'expo-gl';
import { savePicture } from '../device/deviceFiles';

/** Saves a picture of the 3D view. Resolves to a sentence that says where it went. */
export async function saveSnapshot({ localUri }: GLSnapshot, name: string): Promise<string> {
  try {
    return await savePicture({ uri: localUri, name, mimeType: 'image/png' });
  } finally {
    new File(localUri).delete();
  }
}
