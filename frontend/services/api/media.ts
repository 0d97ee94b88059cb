import type { AxiosRequestConfig } from 'axios';
import { UNREACHABLE } from './failures';
import { formFile } from '@/services/device/formFile';
import { bearer, http } from './http';
import { uploadTimeLimitMs } from './timeLimit';

/** Uploads the picture at a file, data or blob address. Resolves to its `/media` path. */
export async function uploadPicture(uri: string, type: string, options: AxiosRequestConfig = {}): Promise<string> {
  const file = await formFile(uri, type);
  const form = new FormData();
  form.append('file', file);
  const timeout = uploadTimeLimitMs(file.size);
  const { data } = await http.postForm<{ url?: string }>('/media', form, { timeout, ...options });
  if (typeof data?.url !== 'string') throw new Error(UNREACHABLE);
  return data.url;
}

export async function uploadThumbnail(id: string, version: number, pngBase64: string, token?: string): Promise<string> {
  const headers = bearer(token);
  const url = await uploadPicture(`data:image/png;base64,${pngBase64}`, 'image/png', { headers });
  await http.put(`/designs/${id}/thumbnail`, { url, version }, { headers });
  return url;
}
