import type * as Phone from './deviceFiles';
import { http } from '@/services/api/http';

/** The browser reads a file some time after the click, and does not say when. */
const BLOB_URL_LIFE_MS = 60_000;

export function temporaryUrlOf(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(uri), BLOB_URL_LIFE_MS);
  return uri;
}

export function download({ uri, name }: Phone.LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const bytesOf: typeof Phone.bytesOf = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const downloadPicture: typeof Phone.downloadPicture = async (url) =>
  temporaryUrlOf((await http.get<Blob>(url, { responseType: 'blob' })).data);

export const savePicture: typeof Phone.savePicture = async (file) => {
  download(file);
  return 'Saved to your downloads.';
};

/** A browser with no share sheet downloads the file instead. */
export const shareFile: typeof Phone.shareFile = async (file) => {
  const files = [new File([await (await fetch(file.uri)).blob()], file.name, { type: file.mimeType })];
  if (!navigator.canShare?.({ files })) return download(file);
  await navigator.share({ files }).catch((error: DOMException) => error.name === 'AbortError' || download(file));
};

/** A browser's downloads belong to the user. */
export const clearCachedFiles: typeof Phone.clearCachedFiles = async () => undefined;
