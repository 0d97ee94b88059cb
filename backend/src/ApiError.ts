import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@planner/plan/api';
import { isRefusal, type Outcome, type Refusal } from '@planner/plan/model';
import { type Reader, readWith } from '@planner/plan/schema';

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorBody, 'error'>) {
    super(message);
    this.status = ERROR_STATUS[code];
    this.body = { error: { code, message }, ...details };
  }
}

export class TooManyRequests extends ApiError {
  constructor(
    message: string,
    readonly retryAfterS: number,
  ) {
    super('rate_limited', message);
  }
}

export const diskFull = (): ApiError =>
  new ApiError('disk_full', 'The server is out of disk space. Try again later, or tell the person who runs it.');

/** Also for what belongs to someone else, so that an id gives nothing away. */
export const notFound = (thing: string): ApiError => new ApiError('not_found', `There is no such ${thing}.`);

export const signedOut = (): ApiError => new ApiError('unauthorized', 'Please sign in again.');

export const accountDeleted = (): ApiError =>
  new ApiError('unauthorized', 'This account has been deleted.', { accountDeleted: true });

export function throwIfRefused(code: ErrorCode, refusal: Refusal | undefined): void {
  if (refusal) throw new ApiError(code, refusal.refused);
}

export function accepted<T>(outcome: Outcome<T>, code: ErrorCode = 'bad_request'): T {
  if (isRefusal(outcome)) throw new ApiError(code, outcome.refused);
  return outcome;
}

export const input = <T>(reader: Reader<T>, value: unknown): T => accepted(readWith(reader, value, 'The request'));
