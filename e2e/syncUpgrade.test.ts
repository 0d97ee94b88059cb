import { testReceipt } from '@planner/plan/api';
import { FORMAT_VERSION } from '@planner/plan/model';
import release from './fixtures/device-1.0.0.json';
import { account, fresh, phone } from './support/twoDevices';

const subscribeUntil = (ms: number) =>
  account.call('POST', '/billing/receipts', {
    receipt: testReceipt('pro.monthly', { purchaseId: account.user.id, expiresAt: new Date(ms).toISOString() }),
  });

test("Release 1.0.0's store opens whole, and its unsynced work goes up with no conflict and no need of Pro", async () => {
  await subscribeUntil(Date.now() + 60_000);
  for (const design of release.onServer) {
    await account.call('PUT', `/designs/${design.id}`, { ...design, version: design.version - 1 });
  }
  await subscribeUntil(Date.now() - 1000);
  for (const [key, value] of Object.entries(release.storage)) {
    phone.storage.values.set(key.replace(release.userId, account.user.id), value);
  }
  const stored = Object.values(release.storage).flatMap((value) => JSON.parse(value).design ?? []);

  await phone.restart();
  expect(phone.names()).toEqual(['Edited', 'New', 'Reply lost', 'Synced']);
  expect(phone.library.unsyncedCount()).toBe(4);
  for (const design of stored)
    expect(phone.library.design(design.id)).toEqual({ ...design, formatVersion: FORMAT_VERSION });

  await phone.library.sync();
  expect([phone.library.unsyncedCount(), phone.notices]).toEqual([0, []]);
  const onServer = await account.designs();
  const floorsByName = (designs) => Object.fromEntries(designs.map(({ name, floors }) => [name, floors]));
  expect(floorsByName(onServer)).toEqual(floorsByName(stored));
  expect(onServer.find(({ name }) => name === 'Synced')).toMatchObject({ version: 1, formatVersion: 1 });
});

test.each([
  ['keeps its walls elsewhere', (design) => ({ ...design, rooms3d: [1] })],
  ['has no floors', (design) => ({ ...design, floors: undefined, storeys: [1] })],
])('A newer format that %s is listed, but never drawn as empty', async (_, change) => {
  const newer = change({ ...fresh('Future'), formatVersion: FORMAT_VERSION + 1, version: 3 });
  phone.send = async () => ({ status: 200, data: newer });
  await expect(phone.open(newer.id)).rejects.toThrow('newer version');
  await phone.restart();
  expect(phone.names()).toEqual(['Future']);
  expect([phone.library.design(newer.id), phone.library.nextWithoutThumbnail()]).toEqual([undefined, undefined]);
  expect(phone.notices).toEqual([]);
});
