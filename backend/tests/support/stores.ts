import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openSqlite } from '../../src/db/sqlite';
import type { Store } from '../../src/db/store';

export const MONGO_URI = process.env.TEST_MONGODB_URI;
export const describeWithMongo = MONGO_URI ? describe : describe.skip;

/** The address of a database of its own, which is dropped after the tests of the enclosing block. */
export function scratchMongoUri(): string {
  const url = new URL(MONGO_URI ?? 'mongodb://skipped');
  url.pathname = `planner-test-${randomUUID()}`;
  afterAll(async () => {
    const connection = await jest.requireActual('mongoose').createConnection(url.href).asPromise();
    await connection.dropDatabase();
    await connection.close();
  });
  return url.href;
}

/** Runs the same tests on SQLite and, when TEST_MONGODB_URI is set, on MongoDB. Tests of a block share the store. */
export function describeOnEachStore(title: string, tests: (store: () => Store) => void): void {
  const using = (open: () => Store | Promise<Store>) => {
    let store: Store;
    beforeAll(async () => void (store = await open()));
    tests(() => store);
    afterAll(() => store.close());
  };
  describe(`${title} on SQLite`, () => {
    const folder = mkdtempSync(join(tmpdir(), 'planner-'));
    using(() => openSqlite(join(folder, 'planner.sqlite')));
    afterAll(() => rmSync(folder, { recursive: true }));
  });
  describeWithMongo(`${title} on MongoDB`, () => {
    const uri = scratchMongoUri();
    using(() => jest.requireActual('../../src/db/mongo').openMongo(uri));
  });
}
