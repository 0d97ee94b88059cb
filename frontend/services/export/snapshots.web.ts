import { savePicture, temporaryUrlOf } from '../device/deviceFiles.web';
import type * as Phone from './snapshots';

/** In a browser, expo-gl gives the picture itself in place of an address. */
export const saveSnapshot: typeof Phone.saveSnapshot = ({ uri }, name) =>
  savePicture({ uri: temporaryUrlOf(uri as Blob), name, mimeType: 'image/png' });
