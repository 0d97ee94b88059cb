import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { AI_TIME_LIMIT_MS } from '@planner/plan/model';
import { millisecondsInMinute } from 'date-fns/constants';
import { createApp } from './app';
import type { Context } from './services/context';
import { createServices, type Services } from './services/createServices';
import { mailerFor } from './services/mailers';
import { testVerifier } from './services/receiptVerifiers';
import { PASSWORD_COST, storedJwtSecret } from './services/secrets';
import type { Settings } from './settings';

const SWEEP_EVERY_MS = 10 * millisecondsInMinute;
/** Longer than proxies and clients keep an idle connection, so that they never send on one that is closing. */
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 5_000;
const UPLOAD_STALL_LIMIT_MS = 20_000;

export interface ListeningServer {
  readonly port: number;
  readonly services: Services;
  /** Finishes the requests under way. The store and imaging stay open, as they belong to the caller. */
  close(): Promise<void>;
}

export type ServerDependencies = Pick<Context, 'store' | 'imaging' | 'log'> & Partial<Context>;

export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies,
  webDir?: string,
): Promise<ListeningServer> {
  const { store, log, now = Date.now } = dependencies;
  const context: Context = {
    mailer: mailerFor(settings, log),
    verifiers: settings.testPurchases ? [testVerifier(now)] : [],
    passwordCost: PASSWORD_COST,
    aiTimeLimitMs: AI_TIME_LIMIT_MS,
    uploadStallLimitMs: UPLOAD_STALL_LIMIT_MS,
    accountLimitBytes: settings.accountLimitBytes,
    ...dependencies,
    now,
  };
  const services = createServices(context, settings.jwtSecret ?? (await storedJwtSecret(store)));
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services, settings, log, webDir));
  await once(server.listen(settings.port, settings.host), 'listening');

  const { pending, purge } = services;
  const sweep = (): void => void pending.add(purge.sweep()).catch((error) => log.failure('The sweep', error));
  const sweeps = setInterval(sweep, SWEEP_EVERY_MS);
  sweep();

  return {
    port: (server.address() as AddressInfo).port,
    services,
    async close() {
      clearInterval(sweeps);
      pending.stop();
      // Node closes only the connections that are idle at this moment, and keeps the rest alive after their answer.
      const hangUpIdle = setInterval(() => server.closeIdleConnections(), 20);
      const hangUpAll = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(hangUpIdle);
      clearTimeout(hangUpAll);
      await pending.finished();
    },
  };
}
