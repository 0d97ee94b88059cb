import type { Redesign, User } from '@planner/plan/api';
import { newDesign } from '@planner/plan/model';
import { currentDesign, currentLibrary, saveDesign } from '@/stores/library';
import { downloadPicture, type LocalFile } from '@/services/device/deviceFiles';
import { api } from '@/services/api/client';

/** A design that was made a moment ago has yet to reach the server, which keeps its gallery. */
export const sendWaitingDesigns = async (): Promise<void> => currentLibrary()?.flush();

export async function loadGallery(designId: string): Promise<{ redesigns: Redesign[] }> {
  await sendWaitingDesigns();
  return api.gallery(designId);
}

export async function addToGallery({ id }: Redesign, designId: string): Promise<Redesign> {
  await sendWaitingDesigns();
  return api.fileRedesign(id, designId);
}

const designsMadeFor = new WeakMap<Redesign, string>();

/** The id of an empty design to hold a redesign. A retry gets the same one. */
export function newDesignFor(user: User, redesign: Redesign): string {
  const earlierId = designsMadeFor.get(redesign);
  if (earlierId && currentDesign(earlierId)) return earlierId;
  const design = newDesign({ ownerId: user.id, name: 'My room', units: user.defaultUnits });
  saveDesign(design);
  designsMadeFor.set(redesign, design.id);
  return design.id;
}

export async function deleteRedesign({ id }: Redesign): Promise<void> {
  await api.deleteRedesign(id);
}

export async function resultAsFile({ id, resultUrl = '' }: Redesign): Promise<LocalFile> {
  const name = `redesign-${id.slice(0, 8)}.jpg`;
  return { uri: await downloadPicture(resultUrl, name), name, mimeType: 'image/jpeg' };
}
