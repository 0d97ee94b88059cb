import type { Redesign } from '@planner/plan/api';
import { currentLibrary } from '@/stores/library';
import { downloadPicture, type LocalFile } from '@/services/device/deviceFiles';
import { http } from '@/services/api/http';

export const galleryPath = (designId: string): string => `/designs/${designId}/redesigns`;

/** A design that was made a moment ago has yet to reach the server, which keeps its gallery. */
export const sendWaitingDesigns = async (): Promise<void> => currentLibrary()?.flush();

export async function addToGallery({ id }: Redesign, designId: string): Promise<Redesign> {
  await sendWaitingDesigns();
  return (await http.patch<Redesign>(`/redesigns/${id}`, { designId })).data;
}

export async function deleteRedesign({ id }: Redesign): Promise<void> {
  await http.delete(`/redesigns/${id}`);
}

export async function resultAsFile({ id, resultUrl = '' }: Redesign): Promise<LocalFile> {
  const name = `redesign-${id.slice(0, 8)}.jpg`;
  return { uri: await downloadPicture(resultUrl, name), name, mimeType: 'image/jpeg' };
}
