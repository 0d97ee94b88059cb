import type { RequestHandler } from 'express';
import { ApiError } from '@/ApiError';

const LOCAL_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** Local mode gives Pro away and mails to a file, so a tunnel, a proxy or a rebound DNS name must not reach it. */
export const localOnly: RequestHandler = ({ headers }, _response, next) => {
  if (LOCAL_HOST.test(headers.host ?? '') && !Object.keys(headers).some((name) => PROXY_HEADER.test(name))) next();
  else next(new ApiError('local_only', 'This server answers only at localhost. Set PUBLIC_URL to serve others.'));
};
