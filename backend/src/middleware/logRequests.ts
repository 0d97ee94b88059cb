import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Log } from '@/log';

/** The address without its secrets: a page's link has one in the query, and a shared design's in the path. */
export const loggedPath = ({ originalUrl }: Request): string =>
  originalUrl.split('?')[0].replace(/\/shared\/.*/i, '/shared/***');

morgan.token<Request>('path', loggedPath);

export const logRequests = (log: Log): RequestHandler =>
  morgan(':date[iso] :method :path :status :response-time[0] ms', {
    // Every open Editor polls this, which would bury all other lines.
    skip: ({ route }: Request, { statusCode }) => statusCode === 200 && route?.path === '/designs/:id/summary',
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
