import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '@/ApiError';
import type { AccountService } from '@/services/AccountService';
import { callerOf } from './requireSignIn';

const WINDOW_MINUTES = 15;
const MISTAKES_PER_ACCOUNT = 10;
const RESET_MAILS_PER_ACCOUNT = 5;
/** Far above what a household makes. */
const PER_ADDRESS = 300;

type KeyOf = (request: Request, response: Response) => string | Promise<string>;

const address = ({ ip }: Request): string => ipKeyGenerator(ip ?? '');
const email = ({ body }: Request): string =>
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

/** An attempt counts as a failure until it is answered, so those under one key wait for each other. */
function oneAtATime(keyOf: (request: Request) => string): RequestHandler {
  const lastInLine = new Map<string, Promise<unknown>>();
  return async (request, response, next) => {
    if (response.closed) return;
    const key = keyOf(request);
    const ahead = lastInLine.get(key);
    const done = Promise.all([ahead, new Promise((resolve) => response.once('close', resolve))]);
    lastInLine.set(key, done);
    void done.then(() => lastInLine.get(key) === done && lastInLine.delete(key));
    await ahead;
    if (!response.closed) next();
  };
}

export const registration = (): RequestHandler => limiter(PER_ADDRESS, address, 'failures');

export function signIn(accounts: AccountService): RequestHandler[] {
  // By address, so that a stranger's guesses cannot lock the owner out. By stamp, so that a reset lifts the limit.
  const guessedPassword: KeyOf = async (request) =>
    [address(request), email(request), await accounts.passwordStampOf(email(request))].join(' ');
  return [
    limiter(PER_ADDRESS, address, 'failures'),
    oneAtATime((request) => `${address(request)} ${email(request)}`),
    limiter(MISTAKES_PER_ACCOUNT, guessedPassword, 'failures'),
  ];
}

export const reset = (): RequestHandler[] => [
  limiter(PER_ADDRESS, address, 'all'),
  limiter(RESET_MAILS_PER_ACCOUNT, email, 'all'),
];

export const confirmation = (): RequestHandler => limiter(PER_ADDRESS, address, 'all');

export const deletion = (): RequestHandler =>
  limiter(MISTAKES_PER_ACCOUNT, (_request, response) => callerOf(response).userId, 'failures');
