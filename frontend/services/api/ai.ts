import type { Redesign, RedesignRequest, TracedPlan, User } from '@planner/plan/api';
import { AI_TIME_LIMIT_MS, FREE_AI_RUNS_PER_MONTH } from '@planner/plan/model';
import { isRecord } from '@planner/plan/schema';
import { serverErrorOf } from './failures';
import { type Framing, type Size } from '@/services/photos/framing';
import { http } from './http';
import { uploadPicture } from './media';
import { framedPhoto, type Photo } from '@/services/photos/pickPhoto';

export const ALLOWANCE_SPENT = `You have used your ${FREE_AI_RUNS_PER_MONTH} free AI runs for this month.`;

/** The server stops a run at its limit and says so. The app waits long enough to hear that. */
const PATIENCE_MS = AI_TIME_LIMIT_MS + 15_000;

export const hasRunsLeft = ({ entitlement, aiRunsThisMonth }: User): boolean =>
  entitlement === 'pro' || aiRunsThisMonth < FREE_AI_RUNS_PER_MONTH;

/** The run may have been made and counted, but its answer did not arrive. */
export class NoReply extends Error {
  constructor() {
    super('The connection was lost before the answer came. Try again: it will not be counted twice.');
  }
}

async function run<Answer>(path: string, body: object, key: string, expectedField: keyof Answer): Promise<Answer> {
  const { data } = await http
    .post<unknown>(path, body, { timeout: PATIENCE_MS, headers: { 'Idempotency-Key': key } })
    .catch((error: unknown) => {
      throw serverErrorOf(error) ? error : new NoReply();
    });
  if (!isRecord(data) || !(expectedField in data)) throw new NoReply();
  return data as Answer;
}

/** The upload's own address is the key, so however often it is asked for, it costs one run. */
export const tracePlan = (imageUrl: string): Promise<TracedPlan> =>
  run<TracedPlan>('/ai/plan-import', { imageUrl }, imageUrl, 'underlay');

/** The same request under the same key gets the first answer, uncounted. */
export const redesignPhoto = (request: RedesignRequest, key: string): Promise<Redesign> =>
  run<Redesign>('/ai/redesign', request, key, 'resultUrl');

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
  });
  return { imageUrl, width, height };
}
