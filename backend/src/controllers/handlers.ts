import type { Request, RequestHandler } from 'express';
import { ApiError } from '@/ApiError';
import { NO_FILE } from '@/middleware/bodies';
import { callerOf } from '@/middleware/requireSignIn';
import type { Caller } from '@/services/context';
import { type MediaService, mediaUrlOf } from '@/services/MediaService';

export interface Call {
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
  (status: number, serve: (call: Call) => unknown): RequestHandler =>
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

export const receivePicture = (media: MediaService): RequestHandler =>
  answer(201, async ({ caller, request: { file } }) => {
    if (!file) throw new ApiError('bad_request', NO_FILE);
    return { url: await media.upload(caller, file.buffer) };
  });

export const sendPicture =
  (media: MediaService): RequestHandler =>
  async (request, response) => {
    const { bytes, contentType } = await media.read(callerOf(response), mediaUrlOf(String(request.params.id)));
    // A picture never changes, and a cache may reuse it only for the same sign-in.
    response.set('Cache-Control', 'private, max-age=604800, immutable').vary('Authorization');
    response.type(contentType).send(bytes);
  };
