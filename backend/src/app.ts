import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { notFound } from './ApiError';
import type { Log } from './log';
import { errorHandler } from './middleware/errorHandler';
import { localOnly } from './middleware/localOnly';
import { logRequests } from './middleware/logRequests';
import { keepLinksUnindexed, securityHeaders } from './middleware/securityHeaders';
import { apiRouter } from './routes/apiRoutes';
import type { Services } from './services/createServices';
import type { Settings } from './settings';

/** Above the answer to an everyday save, which would cost more to compress than to send. */
const COMPRESS_FROM_BYTES = 16 * 1024;
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

export function createApp(services: Services, settings: Settings, log: Log, webDir?: string): Express {
  const { publicUrl } = settings;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  app.use(logRequests(log));
  app.use(securityHeaders(publicUrl !== undefined && new URL(publicUrl).protocol === 'https:'));
  app.use(keepLinksUnindexed);
  if (!publicUrl) app.use(localOnly);
  app.use(cors({ origin: [...settings.allowedOrigins], maxAge: 7_200 }));
  app.use(compression({ threshold: COMPRESS_FROM_BYTES }));
  app.use(apiRouter(services, publicUrl));
  if (webDir) {
    app.use(
      express.static(webDir, {
        setHeaders: (response, path) =>
          response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
      }),
    );
  }
  app.use((_request, _response, next) => next(notFound('address')));
  app.use(errorHandler(log));
  return app;
}
