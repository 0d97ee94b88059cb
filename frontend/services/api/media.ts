import type { DesignSummary } from '@planner/plan/api';
import type { AxiosRequestConfig } from 'axios';
import { formFile } from '@/services/device/formFile';
import { api } from './client';
import { bearer } from './http';
import { uploadTimeLimitMs } from './timeLimit';

/** Uploads the picture at a file, data or blob address. Resolves to its `/media` path. */
export async function uploadPicture(uri: string, type: string, options: AxiosRequestConfig = {}): Promise<string> {
  const file = await formFile(uri, type);
  const form = new FormData();
  form.append('file', file);
  const timeout = uploadTimeLimitMs(file.size);
  return (await api.upload(form, { timeout, ...options })).url;
}

export async function uploadThumbnail(design: DesignSummary, pngBase64: string, token?: string): Promise<string> {
  const headers = bearer(token);
  const url = await uploadPicture(`data:image/png;base64,${pngBase64}`, 'image/png', { headers });
  await api.setThumbnail(design, url, { headers });
  return url;
}
