import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '@/ApiError';
import { callerOf } from './requireSignIn';

const WINDOW_MINUTES = 15;
const MISTAKES_PER_ACCOUNT = 10;
const RESET_MAILS_PER_ACCOUNT = 5;
/** Far above what a household makes. */
const PER_ADDRESS = 300;

type KeyOf = (request: Request, response: Response) => string;

const address: KeyOf = ({ ip }) => ipKeyGenerator(ip ?? '');
const email: KeyOf = ({ body }) =>
  typeof body?.email === 'string' ? body.email.trim().toLowerCase().slice(0, 254) : '';

const limiter = (limit: number, keyGenerator: KeyOf, counting: 'failures' | 'all'): RequestHandler =>
  rateLimit({
    windowMs: minutesToMilliseconds(WINDOW_MINUTES),
    limit,
    keyGenerator,
    skipSuccessfulRequests: counting === 'failures',
    // A malformed request guesses nothing. One that is cut off has had its guess, so it counts.
    requestWasSuccessful: (_request, { statusCode }) => statusCode <= 400,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`)),
  });

export const registration = (): RequestHandler => limiter(PER_ADDRESS, address, 'failures');

export const signIn = (): RequestHandler[] => [
  // By address as well as email, so that a stranger's guesses cannot lock the owner out.
  limiter(MISTAKES_PER_ACCOUNT, (...call) => `${address(...call)} ${email(...call)}`, 'failures'),
  limiter(PER_ADDRESS, address, 'failures'),
];

export const reset = (): RequestHandler[] => [
  limiter(PER_ADDRESS, address, 'all'),
  limiter(RESET_MAILS_PER_ACCOUNT, email, 'all'),
];

export const confirmation = (): RequestHandler => limiter(PER_ADDRESS, address, 'all');

export const deletion = (): RequestHandler =>
  limiter(MISTAKES_PER_ACCOUNT, (_request, response) => callerOf(response).userId, 'failures');
