import { type Design, emptyFloor, FORMAT_VERSION, newDesign, newId } from '@planner/plan/model';
import { testReceipt } from '@planner/plan/api';
import { sampleFloor } from '@planner/plan/sample';
import axios from 'axios';
import { startTestServer, type TestServer } from '../backend/tests/support/testServer';
import { eraseAccount } from '../frontend/services/sync';
import { floorOf, rectangle } from '../plan/tests/floors';
import { Account } from './support/accounts';
import { Device, ManualClock, MemoryStorage, type Send } from './support/devices';

const HOUR_MS = 3_600_000;

let server: TestServer;
let account: Account;
let online: Send;
let phone: Device;
let tablet: Device;

const sendAs =
  ({ serverUrl, token }: Account): Send =>
  (request) =>
    axios.request({
      ...request,
      baseURL: serverUrl,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
const offline: Send = () => Promise.reject(new Error('Network Error'));
const losingReplies: Send = (request) => online(request).then(offline as never);
const refusing = (status: number, message: string) => ({ status, data: { error: { code: 'test', message } } });

const fresh = (name: string, floors = [emptyFloor()]) =>
  newDesign({ ownerId: account.user.id, name, units: 'metric', floors });
const setCeiling = (device: Device, id: string, ceilingHeightMm: number) =>
  device.library.save({ ...device.library.design(id)!, ceilingHeightMm });
const ceilingsOnServer = async () =>
  Object.fromEntries((await account.designs()).map(({ name, ceilingHeightMm }) => [name, ceilingHeightMm]));

/** On the server and on both devices. */
async function shared(name = 'Flat', floors?: Design['floors']) {
  const { id } = await account.seed({ name, floors });
  await Promise.all([phone.library.sync(), tablet.library.sync()]);
  return id;
}

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  account = await Account.register(server.url);
  online = sendAs(account);
  phone = new Device(account.user.id, online, new MemoryStorage(), new ManualClock(Date.now() + HOUR_MS));
  tablet = new Device(account.user.id, online, new MemoryStorage(), new ManualClock(Date.now() + 2 * HOUR_MS));
});

describe('saving', () => {
  test('An edit is on the device at once, and goes up two seconds after the last one', async () => {
    const design = fresh('Flat');
    await phone.library.save(design);
    phone.clock.advance(1500);
    await setCeiling(phone, design.id, 2600);
    expect(phone.clock.nextDelayMs).toBe(2000);
    expect(phone.library.saveState(design.id).status).toBe('saving');
    expect(await ceilingsOnServer()).toEqual({});

    await phone.restart();
    await phone.library.sync();
    expect(phone.library.saveState(design.id).status).toBe('saved');
    expect(await ceilingsOnServer()).toEqual({ Flat: 2600 });
  });

  test("The server's answer leaves the Editor's floors untouched", async () => {
    const design = fresh('Flat');
    await phone.library.save(design);
    await phone.library.sync();
    expect(phone.library.design(design.id)!.floors).toBe(design.floors);
  });

  test('An edit made during an upload stays unsaved until it has gone up too', async () => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    phone.send = (request) => setCeiling(phone, id, 2700).then(() => online(request));
    await phone.library.flush();
    expect(phone.library.saveState(id).status).toBe('saving');
    phone.send = online;
    await phone.library.flush();
    expect(await ceilingsOnServer()).toEqual({ Flat: 2700 });
  });

  test.each([
    ['retried', async () => {}, 2600],
    ['followed by another edit', (id: string) => setCeiling(phone, id, 2700), 2700],
  ])('A save whose reply was lost, %s after a restart, makes no conflict', async (_, then, ceiling) => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    phone.send = losingReplies;
    await phone.library.flush();
    await phone.restart();
    await then(id);
    phone.send = online;
    await phone.library.flush();
    await phone.library.flush();
    expect(await ceilingsOnServer()).toEqual({ Flat: ceiling });
    expect(phone.notices).toEqual([]);
  });

  test.each<[string, Send]>([
    ['no network', offline],
    ['a 429', async () => refusing(429, 'Slow down.')],
    ['a 503', async () => ({ status: 503, data: 'Unavailable' })],
    ['a Wi-Fi login page', async () => ({ status: 200, data: '<html>Welcome</html>' })],
    ["a proxy's 404", async () => ({ status: 404, data: 'Not found' })],
  ])('With %s the design says Offline and is retried ever more slowly', async (_, send) => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    phone.send = send;
    const delaysMs = [];
    for (let round = 0; round < 7; round++) {
      await phone.library.sync();
      delaysMs.push(phone.clock.nextDelayMs);
    }
    expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
    expect(phone.library.saveState(id).status).toBe('offline');
    expect(phone.library.design(id)!.ceilingHeightMm).toBe(2600);
  });

  test('A refused design is parked with its reason, the others go on, and putting it right frees it', async () => {
    const [bad, good] = [{ ...fresh('Bad'), ceilingHeightMm: 10 }, fresh('Good')];
    await phone.library.save(bad);
    await phone.library.save(good);
    await phone.library.flush();
    expect(await ceilingsOnServer()).toEqual({ Good: 2500 });
    expect(phone.clock.nextDelayMs).toBe(Infinity);

    await phone.restart();
    expect(phone.library.problems()).toEqual([{ name: 'Bad', reason: expect.stringMatching(/ceiling/i) }]);
    await setCeiling(phone, bad.id, 2400);
    await phone.library.flush();
    expect(await ceilingsOnServer()).toEqual({ Good: 2500, Bad: 2400 });
  });

  test('A design in a newer format opens, but is never rewritten', async () => {
    const newer = { ...fresh('Future'), formatVersion: FORMAT_VERSION + 1, stairs: [1] };
    const stored = { ...newer, version: 3 };
    const methods: unknown[] = [];
    phone.send = async ({ method }) => (methods.push(method), { status: 200, data: stored });
    await phone.library.save({ ...(await phone.open(newer.id)), name: 'Changed' });
    await phone.library.flush();
    expect(phone.library.design(newer.id)).toEqual(stored);
    expect(methods).not.toContain('PUT');
    expect(phone.notices).toEqual([expect.stringContaining('newer version')]);
  });
});

describe('conflicts', () => {
  test.each([
    ['older', -HOUR_MS, { Flat: 2700, 'Flat (conflict copy)': 2600 }],
    ['newer', 5 * HOUR_MS, { Flat: 2600, 'Flat (conflict copy)': 2700 }],
  ])('When the offline edit is the %s, both survive and the newer keeps the name', async (_, skewMs, expected) => {
    const id = await shared();
    phone.clock.startMs += skewMs;
    await setCeiling(phone, id, 2600);
    await setCeiling(tablet, id, 2700);
    for (const device of [tablet, phone, phone, tablet]) await device.library.sync();
    expect(await ceilingsOnServer()).toEqual(expected);
    expect(phone.notices).toEqual([expect.stringContaining('“Flat (conflict copy)”')]);
    for (const device of [phone, tablet]) expect(device.library.design(id)!.ceilingHeightMm).toBe(expected.Flat);
  });

  test('Two edits in the same millisecond are both kept', async () => {
    const id = await shared();
    tablet.clock.startMs = phone.clock.startMs;
    await setCeiling(phone, id, 2600);
    await setCeiling(tablet, id, 2700);
    for (const device of [tablet, phone, phone]) await device.library.sync();
    expect(await ceilingsOnServer()).toEqual({ Flat: 2700, 'Flat (conflict copy)': 2600 });
  });

  test('Equal content makes no copy', async () => {
    const id = await shared();
    for (const device of [phone, tablet]) await setCeiling(device, id, 2600);
    for (const device of [phone, tablet, tablet]) await device.library.sync();
    expect(await ceilingsOnServer()).toEqual({ Flat: 2600 });
    expect(tablet.notices).toEqual([]);
  });

  test("A copy's name fits in 60 characters without cutting an emoji", async () => {
    const id = await shared(`${'a'.repeat(43)}🏠🏠`);
    await setCeiling(phone, id, 2600);
    await setCeiling(tablet, id, 2700);
    for (const device of [tablet, phone, phone]) await device.library.sync();
    expect(await ceilingsOnServer()).toMatchObject({ [`${'a'.repeat(43)} (conflict copy)`]: 2600 });
  });

  test('A gesture that began before a pull does not wipe out what was pulled', async () => {
    const id = await shared();
    const onScreen = phone.library.design(id)!;
    await setCeiling(tablet, id, 2700);
    for (const device of [tablet, phone]) await device.library.sync();
    await phone.library.save({ ...onScreen, ceilingHeightMm: 2600 });
    await phone.library.flush();
    await phone.library.flush();
    expect(Object.values(await ceilingsOnServer()).sort()).toEqual([2600, 2700]);
  });

  test("Two tabs on one storage keep each other's offline edits", async () => {
    const id = await shared();
    const otherTab = new Device(account.user.id, online, phone.storage, tablet.clock);
    await otherTab.library.ready;
    await setCeiling(phone, id, 2600);
    await setCeiling(otherTab, id, 2700);
    await phone.restart();
    await phone.library.sync();
    expect(await ceilingsOnServer()).toEqual({ Flat: 2700, 'Flat (conflict copy)': 2600 });
  });
});

describe('deleting', () => {
  test('A design deleted offline is hidden at once, also after a restart, and then goes everywhere', async () => {
    const id = await shared();
    await phone.library.remove(id);
    await phone.restart();
    expect(phone.names()).toEqual([]);
    for (const device of [phone, tablet]) await device.library.sync();
    expect(tablet.names()).toEqual([]);
    expect([...tablet.storage.values.keys()].join()).not.toContain(id);
  });

  test('Offline edits to a deleted design come back as a copy, and its id stays deleted', async () => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    await tablet.library.remove(id);
    for (const device of [tablet, phone, phone]) await device.library.sync();
    expect(await ceilingsOnServer()).toEqual({ 'Flat (conflict copy)': 2600 });
    expect(phone.library.design(id)).toBeUndefined();
  });

  test('A deletion does not take with it an edit that it never saw', async () => {
    const id = await shared();
    await phone.library.remove(id);
    await setCeiling(tablet, id, 2700);
    for (const device of [tablet, phone]) await device.library.sync();
    expect(phone.library.design(id)!.ceilingHeightMm).toBe(2700);
    expect(phone.notices).toEqual([expect.stringContaining('was not deleted')]);
  });
});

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
  });
});

describe('accounts', () => {
  test('A server that has lost a design is given it again', async () => {
    const id = await shared();
    const emptyServer = await startTestServer();
    account = await Account.register(emptyServer.url);
    phone.send = sendAs(account);
    await phone.library.sync();
    await phone.library.flush();
    expect((await account.design(id)).name).toBe('Flat');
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
    await phone.library.dropSynced();
    await phone.library.close();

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
