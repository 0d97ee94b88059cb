import type { Redesign, RedesignRequest, TracedPlan, User } from '@planner/plan/api';
import { FREE_AI_RUNS_PER_MONTH } from '@planner/plan/model';
import { serverErrorOf } from './failures';
import { type Framing, type Size } from '@/services/photos/framing';
import { api } from './client';
import { uploadPicture } from './media';
import { framedPhoto, type Photo, releasePicture } from '@/services/photos/pickPhoto';

export const ALLOWANCE_SPENT = `You have used your ${FREE_AI_RUNS_PER_MONTH} free AI runs for this month.`;

export const hasRunsLeft = ({ entitlement, aiRunsThisMonth }: User): boolean =>
  entitlement === 'pro' || aiRunsThisMonth < FREE_AI_RUNS_PER_MONTH;

/** The run may have been made and counted, but its answer did not arrive. */
export class NoReply extends Error {
  constructor() {
    super('The connection was lost before the answer came. Try again: it will not be counted twice.');
  }
}

function throwRunFailure(error: unknown): never {
  throw serverErrorOf(error) ? error : new NoReply();
}

/** The upload's own address is the key, so however often it is asked for, it costs one run. */
export const tracePlan = (imageUrl: string): Promise<TracedPlan> =>
  api.importPlan(imageUrl, imageUrl).catch(throwRunFailure);

/** The same request under the same key gets the first answer, uncounted. */
export const redesignPhoto = (request: RedesignRequest, key: string): Promise<Redesign> =>
  api.redesign(request, key).catch(throwRunFailure);

/** The share that has been uploaded, or that the server is now at work. */
export type RunStage = number | 'working';

export interface Upload extends Size {
  readonly imageUrl: string;
}

export async function uploadPhoto(
  photo: Photo,
  framing: Framing,
  onProgress: (share: number) => void,
): Promise<Upload> {
  const { uri, mimeType, width, height } = await framedPhoto(photo, framing);
  const imageUrl = await uploadPicture(uri, mimeType, {
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(1, progress)),
  }).finally(() => uri === photo.uri || releasePicture(uri));
  return { imageUrl, width, height };
}
