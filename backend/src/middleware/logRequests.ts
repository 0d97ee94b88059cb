import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Log } from '@/log';

// The query is left out, since a reset link carries its secret there.
morgan.token<Request>('path', ({ originalUrl }) => originalUrl.split('?')[0]);

export const logRequests = (log: Log): RequestHandler =>
  morgan(':date[iso] :method :path :status :response-time[0] ms', {
    // Every open Editor polls this, which would bury all other lines.
    skip: ({ route }: Request, { statusCode }) => statusCode === 200 && route?.path === '/designs/:id/summary',
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
