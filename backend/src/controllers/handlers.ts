import type { Request, RequestHandler } from 'express';
import { callerOf } from '@/middleware/requireSignIn';
import { UploadReader } from '@/middleware/UploadReader';
import type { Caller } from '@/services/context';
import type { Services } from '@/services/createServices';
import { mediaUrlOf } from '@/services/mediaRows';
import type { MediaService } from '@/services/MediaService';

export interface ApiCall {
  /** Only on routes that need a sign-in. */
  readonly caller: Caller;
  /** The `:id` in the path. */
  readonly id: string;
  readonly body: unknown;
  readonly query: unknown;
  readonly idempotencyKey?: string;
  readonly request: Request;
}

/** Sends what a service gives, as JSON. */
export const answer =
  (status: number, serve: (call: ApiCall) => unknown): RequestHandler =>
  async (request, response) => {
    const { params, body, query } = request;
    const idempotencyKey = request.get('Idempotency-Key');
    const result = await serve({
      caller: callerOf(response),
      id: String(params.id),
      body,
      query,
      idempotencyKey,
      request,
    });
    response.status(status).json(result ?? {});
  };

export function receivePicture({ media, uploadSlots }: Services): RequestHandler {
  const uploads = new UploadReader(uploadSlots.stallLimitMs);
  return async (request, response) => {
    const caller = callerOf(response);
    const url = await uploadSlots.run(caller, () =>
      uploads.read(request, response, (file) => media.upload(caller, file)),
    );
    response.status(201).json({ url });
  };
}

export const sendPicture =
  (media: MediaService): RequestHandler =>
  async (request, response) => {
    const { bytes, contentType } = await media.read(callerOf(response), mediaUrlOf(String(request.params.id)));
    // A picture never changes, and a cache may reuse it only for the same sign-in.
    response.set('Cache-Control', 'private, max-age=604800, immutable').vary('Authorization');
    response.type(contentType).send(bytes);
  };
