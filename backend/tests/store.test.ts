import { randomBytes } from 'node:crypto';
import { newId } from '@planner/plan/model';
import { allOwnedBy, updateRow } from '../src/db/queries';
import { TABLE_NAMES } from '../src/models/rows';
import { describeOnEachStore, MONGO_URI } from './support/stores';

if (!MONGO_URI) process.stderr.write('Skipped MongoDB. Set TEST_MONGODB_URI to run the server tests on it too.\n');

const rowOf = (rest = {}) => ({ id: newId(), ownerId: newId(), value: 'first', ...rest });
const twenty = <T>(work: (index: number) => Promise<T>) => Promise.all(Array.from({ length: 20 }, (_, i) => work(i)));

describeOnEachStore('The storage contract', (store) => {
  const table = () => store().secrets;

  test('a row comes back as it was written, and its body only when asked for', async () => {
    const row = rowOf({ dueAt: 1_900_000_000_000, value: '$set "家" \ud83d \0', nested: { 'a.b': [1, {}] } });
    await table().insert(row, '{"name":"家"}');
    expect(await table().get(row.id)).toEqual({ ...row, revision: expect.any(String) });
    expect(await table().getWithBody(row.id)).toMatchObject({ ...row, body: '{"name":"家"}' });
    expect(await table().ownedBy(row.ownerId, 9)).toEqual([await table().get(row.id)]);
  });

  test('an unknown id gives nothing, and removing it is no error', async () => {
    await table().remove('unknown');
    expect([await table().get('unknown'), await table().getWithBody('unknown')]).toEqual([undefined, undefined]);
    expect(await table().replace(rowOf(), 'any')).toBe(false);
  });

  test('one of many inserts of an id wins', async () => {
    const row = rowOf();
    const wins = await twenty((i) => table().insert({ ...row, value: `${i}` }));
    expect(wins.filter(Boolean)).toHaveLength(1);
    expect((await table().get(row.id))?.value).toBe(`${wins.indexOf(true)}`);
  });

  test('one of many replacements of a revision wins, with its body', async () => {
    const row = rowOf();
    await table().insert(row);
    const { revision } = (await table().get(row.id))!;
    const wins = await twenty((i) => table().replace({ ...row, value: `${i}` }, revision, `${i}`));
    expect(wins.filter(Boolean)).toHaveLength(1);
    const winner = `${wins.indexOf(true)}`;
    expect(await table().getWithBody(row.id)).toMatchObject({ value: winner, body: winner });
  });

  test('a replacement drops the fields that it lacks, and keeps the body unless it has one', async () => {
    const row = rowOf();
    await table().insert({ ...row, dueAt: 5, extra: 1 } as typeof row, 'body');
    await updateRow(table(), row.id, () => row);
    expect(await table().getWithBody(row.id)).toEqual({ ...row, body: 'body', revision: expect.any(String) });
    await updateRow(table(), row.id, () => row, '');
    expect((await table().getWithBody(row.id))?.body).toBe('');
  });

  test('a revision does not come back when its id is used again', async () => {
    const row = rowOf();
    await table().insert(row);
    const { revision } = (await table().get(row.id))!;
    await table().remove(row.id);
    await table().insert(row);
    expect(await table().replace(row, revision)).toBe(false);
  });

  test('amendments that race are all kept', async () => {
    const row = rowOf({ value: '' });
    await table().insert(row);
    await twenty(() => updateRow(table(), row.id, (now) => ({ ...now, value: `${now.value}x` })));
    expect((await table().get(row.id))?.value).toHaveLength(20);
  });

  test("an owner's rows are listed in order of id, from after a given one", async () => {
    const ownerId = newId();
    for (const id of ['c', 'a', 'd', 'b']) await table().insert(rowOf({ id, ownerId }));
    await table().insert(rowOf({ id: 'bb' }));
    expect(await table().ownedBy(ownerId, 2)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
    expect(await table().ownedBy(ownerId, 9, 'b')).toMatchObject([{ id: 'c' }, { id: 'd' }]);
  });

  test('listing everything goes on past one batch', async () => {
    const ownerId = newId();
    await Promise.all(Array.from({ length: 501 }, () => table().insert(rowOf({ ownerId }))));
    expect(await allOwnedBy(table(), ownerId)).toHaveLength(501);
  });

  test('rows that are due come soonest first, and one with no time never does', async () => {
    for (const dueAt of [30, 10, undefined, 20, 31]) await store().erasures.insert(rowOf({ dueAt }));
    expect(await store().erasures.dueBy(30, 9)).toMatchObject([{ dueAt: 10 }, { dueAt: 20 }, { dueAt: 30 }]);
    expect(await store().erasures.dueBy(30, 1)).toMatchObject([{ dueAt: 10 }]);
  });

  test('a file comes back byte for byte until it is removed', async () => {
    const [id, bytes] = [newId(), randomBytes(700_000)];
    await store().writeFile(id, new Uint8Array(bytes));
    expect((await store().readFile(id))?.equals(bytes)).toBe(true);
    await store().removeFile(id);
    await store().removeFile(id);
    expect(await store().readFile(id)).toBeUndefined();
  });

  test("erasing an owner empties every table of their rows and of no one else's", async () => {
    const [gone, kept] = [rowOf(), rowOf()];
    for (const name of TABLE_NAMES) for (const row of [gone, kept]) await store()[name].insert(row as never);
    await store().erase(gone.ownerId);
    for (const name of TABLE_NAMES) {
      expect([await store()[name].get(gone.id), await store()[name].get(kept.id)]).toMatchObject([undefined, kept]);
    }
  });
});
