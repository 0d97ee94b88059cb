import { testReceipt } from '@planner/plan/api';
import { emptyFloor, newId } from '@planner/plan/model';
import { sampleFloor } from '@planner/plan/sample';
import { startTestServer } from '../backend/tests/support/testServer';
import { eraseAccount } from '../frontend/services/sync';
import { floorOf, rectangle } from '../plan/tests/floors';
import { Account } from './support/accounts';
import { Device } from './support/devices';
import {
  account,
  ceilingsOnServer,
  fresh,
  offline,
  online,
  phone,
  refusing,
  sendAs,
  server,
  setCeiling,
  shared,
} from './support/twoDevices';

describe("the device's storage", () => {
  test('When it throws, the failure shows, never Saved, and the other designs are intact', async () => {
    const [id, otherId] = [await shared('Flat'), await shared('Other')];
    const before = new Map(phone.storage.values);
    phone.storage.beforeWrite = () => {
      throw new Error('The quota has been exceeded.');
    };
    await setCeiling(phone, id, 2600);
    expect(phone.library.saveState(id)).toEqual({ status: 'failed', reason: expect.stringContaining('space') });
    await phone.library.sync();
    expect(phone.library.saveState(id).status).toBe('failed');
    expect(phone.library.saveState(otherId).status).toBe('saved');
    expect(phone.notices).toHaveLength(1);
    expect(phone.storage.values).toEqual(before);
    expect(await ceilingsOnServer()).toEqual({ Flat: 2600, Other: 2500 });

    phone.storage.beforeWrite = () => {};
    await phone.library.flush();
    expect(phone.library.saveState(id).status).toBe('saved');
  });

  test.each(['{"id":', 'null', '{"id":"x","version":1,"design":{}}'])('The record %s is set aside', async (damaged) => {
    const id = await shared();
    phone.storage.values.set(
      [...phone.storage.values.keys()].find((key) => key.endsWith(id))!,
      damaged,
    );
    await phone.restart();
    expect((await phone.open(id)).name).toBe('Flat');
    expect([...phone.storage.values.values()]).toContain(damaged);
    expect(phone.notices).toEqual([expect.stringContaining('set aside')]);
  });

  function limitLikeAndroid({ storage }: Device) {
    storage.beforeWrite = (_, value = '') => {
      if (value.length > 2e6 || storage.chars + value.length > 6e6) throw new Error('database or disk is full');
    };
  }

  test('200 furnished designs saved offline, with no value over 2 MB, all open after a restart', async () => {
    limitLikeAndroid(phone);
    phone.send = offline;
    const designs = Array.from({ length: 200 }, (_, index) => fresh(`Flat ${index}`, [sampleFloor()]));
    for (const design of designs) await phone.library.save(design);
    await phone.restart();
    for (const { id, floors } of designs) expect((await phone.open(id)).floors).toEqual(floors);
  });

  test('More designs than it can hold all open, and only what the server has is evicted', async () => {
    limitLikeAndroid(phone);
    const walls = Array.from({ length: 450 }, (_, index) => rectangle(3000, 3000, {}, [index * 4000, 0])).flat();
    const parked = { ...fresh('Parked', [floorOf(walls)]), ceilingHeightMm: 10 };
    const designs = [parked, ...Array.from({ length: 40 }, (_, index) => fresh(`Big ${index}`, [floorOf(walls)]))];
    expect(JSON.stringify(designs).length).toBeGreaterThan(6e6);
    for (const design of designs) {
      await phone.library.save(design);
      await phone.library.flush();
    }
    await phone.restart();
    expect(phone.names()).toHaveLength(41);
    for (const { id } of designs) expect((await phone.open(id)).floors[0].walls).toHaveLength(1800);
    expect(phone.library.problems().map(({ name }) => name)).toEqual(['Parked']);

    await phone.library.sync();
    const send = (phone.send = jest.fn(phone.send));
    await phone.library.sync();
    expect(send.mock.calls.map(([{ url }]) => url)).toEqual([`/designs/${parked.id}`, '/designs']);
  });
});

describe('accounts', () => {
  test('A server that has lost a design is given it again', async () => {
    const id = await shared();
    const emptyServer = await startTestServer();
    const there = await Account.register(emptyServer.url);
    phone.send = sendAs(there);
    await phone.library.sync();
    await phone.library.flush();
    expect((await there.design(id)).name).toBe('Flat');
    await emptyServer.close();
  });

  test('A dead token pauses sync and keeps the queue', async () => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    await account.call('POST', '/auth/logout');
    await phone.library.sync();
    expect(phone.clock.nextDelayMs).toBe(Infinity);
    await phone.restart();
    expect(phone.library.unsyncedCount()).toBe(1);
  });

  test('The next account on the device neither sees nor uploads unsynced work, nor erases it', async () => {
    await shared('Synced');
    await phone.library.save(fresh('Private'));
    await phone.library.closeAndForgetSynced();
    expect([...phone.storage.values.values()].join()).not.toContain('Synced');

    const other = await Account.register(server.url);
    const guest = new Device(other.user.id, sendAs(other), phone.storage);
    await guest.library.sync();
    expect([guest.names(), await other.designs()]).toEqual([[], []]);
    await eraseAccount(phone.storage, other.user.id);

    await phone.restart();
    await phone.library.sync();
    expect(await ceilingsOnServer()).toEqual({ Synced: 2500, Private: 2500 });
  });
});

test('Work that a full account cannot take stays on the device, says so, and goes up when a design is deleted', async () => {
  const [id, spareId] = [await shared(), await shared('Spare')];
  let isFull = true;
  phone.send = async (request) => {
    if (request.method === 'DELETE') isFull = false;
    return isFull && request.method === 'PUT' ? refusing(413, 'Your account is full.') : online(request);
  };
  await setCeiling(phone, id, 2600);
  await phone.library.flush();
  await phone.restart();
  expect(phone.library.problems()).toEqual([{ name: 'Flat', reason: 'Your account is full.' }]);
  await phone.library.remove(spareId);
  await phone.library.flush();
  expect(await ceilingsOnServer()).toEqual({ Flat: 2600 });
});

describe('after a subscription lapses', () => {
  async function lapsedWithTwoFloors() {
    const purchaseId = newId();
    await account.call('POST', '/billing/receipts', { receipt: testReceipt('pro.monthly', { purchaseId }) });
    const id = await shared('House', [emptyFloor(), emptyFloor('Upstairs', 1)]);
    const receipt = testReceipt('pro.monthly', { purchaseId, expiresAt: new Date(Date.now() - 1000).toISOString() });
    await account.call('POST', '/billing/receipts', { receipt });
    return phone.library.design(id)!;
  }

  test('Offline work on an extra floor is kept as a copy', async () => {
    const house = await lapsedWithTwoFloors();
    const floors = [house.floors[0], { ...house.floors[1], walls: rectangle(4000, 3000) }];
    await phone.library.save({ ...house, floors });
    await phone.library.flush();
    const copy = (await account.designs()).find(({ id }) => id !== house.id);
    expect(copy).toMatchObject({ name: 'House (conflict copy)', copyOf: house.id, floors });
    expect(phone.library.design(house.id)!.floors).toEqual(house.floors);
    expect(phone.notices).toEqual([expect.stringContaining('kept as')]);
  });

  test('Deleting a floor that was added offline frees the rest of the work', async () => {
    const house = await lapsedWithTwoFloors();
    await phone.library.save({ ...house, ceilingHeightMm: 2600, floors: [...house.floors, emptyFloor('Loft', 2)] });
    await phone.library.flush();
    await phone.library.save({ ...phone.library.design(house.id)!, floors: house.floors });
    await phone.library.flush();
    expect(await ceilingsOnServer()).toEqual({ House: 2600 });
  });

  test('Work that not even a copy may hold stays on the device until Pro is back', async () => {
    const house = await lapsedWithTwoFloors();
    await phone.library.save({ ...house, floors: [...house.floors, emptyFloor('Loft', 2)] });
    await phone.library.sync();
    await phone.restart();
    expect(phone.library.saveState(house.id)).toEqual({ status: 'failed', reason: expect.stringContaining('Pro') });

    await account.call('POST', '/billing/receipts', { receipt: testReceipt('pro.weekly') });
    await phone.library.sync();
    expect((await account.designs()).map(({ floors }) => floors.length)).toEqual([3]);
  });
});
