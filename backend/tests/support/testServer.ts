import { openSqlite } from '../../src/db/sqlite';
import { type ServerDependencies, startServer } from '../../src/server';
import { createServices } from '../../src/services/createServices';
import type { Mail } from '../../src/services/mailers';
import { readSettings } from '../../src/settings';
import { StandInImaging } from './standInImaging';

/** SQLite in memory, cheap password hashes, a clock that can be moved, and mail and logs that can be read. */
function testParts(store = openSqlite(':memory:')) {
  const clock = { aheadMs: 0 };
  const mails: Mail[] = [];
  const logs: string[] = [];
  const parts = {
    store,
    imaging: new StandInImaging(),
    mailer: { send: async (mail: Mail) => void mails.push(mail) },
    log: {
      info: (line: string) => void logs.push(line),
      failure: (during: string, error: unknown) => void logs.push(`${during} failed: ${(error as Error).stack}`),
    },
    now: () => Date.now() + clock.aheadMs,
    passwordCost: 2,
  };
  return { parts, clock, mails, logs };
}

/** The real rules on a real store, without HTTP. A refusal is thrown as an ApiError, with `status` and `body`. */
export function testServices() {
  const { parts, clock } = testParts();
  const limits = { aiTimeLimitMs: 1000, uploadStallLimitMs: 1000, accountLimitBytes: 1e9 };
  const services = createServices({ ...parts, ...limits, verifiers: [] }, 'secret');
  return { ...services, store: parts.store, clock };
}

export interface TestOptions extends Partial<ServerDependencies> {
  env?: Record<string, string>;
  webDir?: string;
}

/** The whole server in this process, on a free loopback port. A store that is passed in is left open. */
export async function startTestServer({ env, webDir, ...overrides }: TestOptions = {}) {
  const { parts, ...spies } = testParts(overrides.store);
  const settings = readSettings({ PORT: '0', BIND_ADDRESS: '127.0.0.1', ...env });
  const server = await startServer(settings, { ...parts, ...overrides }, webDir);
  return {
    ...spies,
    url: `http://127.0.0.1:${server.port}`,
    services: server.services,
    store: parts.store,
    imaging: parts.imaging,
    async close() {
      await server.close();
      if (!overrides.store) await parts.store.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
