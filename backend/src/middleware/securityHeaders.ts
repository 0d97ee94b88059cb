import { LINK_PARAMETER } from '@planner/plan/api';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const OWN_PICTURES = ["'self'", 'blob:', 'data:'];

export const keepLinksUnindexed: RequestHandler = ({ path, query }, response, next) => {
  if (LINK_PARAMETER in query || /^\/shared\//i.test(path)) response.set('X-Robots-Tag', 'noindex, nofollow');
  next();
};

/** Over plain http, as on a home network, the headers that need TLS would break the app or fill the console. */
export const securityHeaders = (overTls: boolean): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_PICTURES,
        connectSrc: OWN_PICTURES,
        fontSrc: ["'self'", 'data:'],
        frameSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: overTls ? [] : null,
      },
    },
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
  });
