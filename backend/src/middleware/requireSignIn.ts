import type { RequestHandler, Response } from 'express';
import type { AccountService } from '@/services/AccountService';
import type { Caller } from '@/services/context';

export const callerOf = (response: Response): Caller => response.locals.caller;

export const requireSignIn =
  (accounts: AccountService): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    response.locals.caller = await accounts.identify(token ?? '');
    next();
  };
