import type { ErrorRequestHandler } from 'express';
import { ApiError, diskFull, TooManyRequests } from '@/ApiError';
import { isDiskFull } from '@/db/store';
import { ImagingError } from '@/imaging/types';
import type { Log } from '@/log';
import { loggedPath } from './logRequests';

function refusalOf(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ImagingError) return new ApiError(error.fault, error.message);
  if (isDiskFull(error)) return diskFull();
  // Express marks what it refuses itself, such as a path with a broken escape.
  const { status } = error as { status?: number };
  return status && status < 500 ? new ApiError('bad_request', 'The address or a header is malformed.') : undefined;
}

export const errorHandler =
  (log: Log): ErrorRequestHandler =>
  (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = refusalOf(error);
    if (!refusal) log.failure(`${request.method} ${loggedPath(request)}`, error);
    const { status, body } = refusal ?? new ApiError('internal', 'Something went wrong on the server. Try again.');
    if (error instanceof TooManyRequests) response.set('Retry-After', String(error.retryAfterS));
    response.status(status).type('json').json(body);
  };
