import Database from 'better-sqlite3';
import { groupCommit } from '../src/db/groupCommit';

test('when a group fails, none of its writes is kept or acknowledged, and the next group works', async () => {
  const db = new Database(':memory:').exec('CREATE TABLE numbers (n UNIQUE)');
  const commit = groupCommit(db);
  const add = (n: number) => commit(() => db.prepare('INSERT INTO numbers VALUES (?) RETURNING n').pluck().get(n));
  expect(await Promise.allSettled([1, 2, 2].map(add))).toMatchObject(Array(3).fill({ status: 'rejected' }));
  expect(await Promise.all([3, 4].map(add))).toEqual([3, 4]);
  expect(db.prepare('SELECT n FROM numbers').pluck().all()).toEqual([3, 4]);
});
