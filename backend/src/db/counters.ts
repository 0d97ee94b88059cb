import Database from 'better-sqlite3';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterMongo,
  RateLimiterSQLite,
} from 'rate-limiter-flexible';

export const COUNTER_WINDOW_S = 15 * 60;

/** Counts that all server processes share. Each lasts one window from its first use; its limit is its user's. */
export type Counters = Pick<RateLimiterAbstract, 'penalty' | 'reward' | 'set' | 'delete'>;

const TABLE = 'counters';
const COUNTING = { points: Number.MAX_SAFE_INTEGER, duration: COUNTER_WINDOW_S };

/** While the store takes no writes, each process counts for itself. */
const options = (storeClient: unknown): ConstructorParameters<typeof RateLimiterMongo>[0] => ({
  ...COUNTING,
  storeClient,
  tableName: TABLE,
  insuranceLimiter: new RateLimiterMemory(COUNTING),
});

export async function mongoCounters(connection: unknown): Promise<Counters> {
  const counters = new RateLimiterMongo({ ...options(connection), disableIndexesCreation: true });
  await counters.createIndexes();
  return counters;
}

/** On a connection of their own, which does not wait for the disk: a count may be lost in a power cut. */
export function sqliteCounters(path: string): { counters: Counters; removeExpired(): void; close(): void } {
  const db = new Database(path);
  db.pragma('synchronous = NORMAL');
  db.pragma('secure_delete = ON');
  db.pragma('checkpoint_fullfsync = ON');
  db.exec(`CREATE TABLE IF NOT EXISTS ${TABLE} (key TEXT PRIMARY KEY, points INTEGER NOT NULL, expire INTEGER)`);
  return {
    counters: new RateLimiterSQLite({ ...options(db), storeType: 'better-sqlite3', tableCreated: true }),
    removeExpired: () => void db.prepare(`DELETE FROM ${TABLE} WHERE expire < ?`).run(Date.now()),
    close: () => void db.close(),
  };
}
