import type { ErrorBody } from '@planner/plan/api';
import { isAxiosError } from 'axios';

export const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';
export const NEEDS_CONNECTION = 'Needs an internet connection.';

export function errorIn(body: unknown): ErrorBody['error'] | undefined {
  const error = (body as Partial<ErrorBody> | null | undefined)?.error;
  return typeof error?.code === 'string' && typeof error.message === 'string' ? error : undefined;
}

/** Our server's own refusal. A proxy's or a Wi-Fi login page's is none. */
export const serverErrorOf = (error: unknown): ErrorBody['error'] | undefined =>
  isAxiosError(error) ? errorIn(error.response?.data) : undefined;

export const saysAccountDeleted = (error: unknown): boolean =>
  isAxiosError<ErrorBody>(error) && error.response?.data?.accountDeleted === true;

/** A sentence to show for anything that a request threw. */
export function messageOf(error: unknown): string {
  if (isAxiosError(error)) return serverErrorOf(error)?.message ?? UNREACHABLE;
  return error instanceof Error ? error.message : String(error);
}
