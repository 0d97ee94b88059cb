import { FORMAT_VERSION } from '@planner/plan/model';
import { floorOf, rectangle } from '../plan/tests/floors';
import { Device, type Send } from './support/devices';
import {
  account,
  ceilingsOnServer,
  fresh,
  HOUR_MS,
  losingReplies,
  offline,
  online,
  phone,
  refusing,
  setCeiling,
  shared,
  tablet,
} from './support/twoDevices';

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

  test.each<[string, string, Send]>([
    ['no network', 'offline', offline],
    ['a 429', 'saving', async () => refusing(429, 'Slow down.')],
    ['a 500', 'failed', async () => refusing(500, 'Something went wrong.')],
    ["a proxy's 503", 'offline', async () => ({ status: 503, data: 'Unavailable' })],
    ['a Wi-Fi login page', 'offline', async () => ({ status: 200, data: '<html>Welcome</html>' })],
    ["a proxy's 404", 'offline', async () => ({ status: 404, data: 'Not found' })],
  ])('With %s the design is %s and is retried ever more slowly', async (_, status, send) => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    phone.send = send;
    const delaysMs = [];
    for (let round = 0; round < 7; round++) {
      await phone.library.sync();
      delaysMs.push(phone.clock.nextDelayMs);
    }
    expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
    expect(phone.library.saveState(id).status).toBe(status);
    phone.send = online;
    await phone.library.flush();
    expect(phone.library.saveState(id).status).toBe('saved');
    expect(await ceilingsOnServer()).toEqual({ Flat: 2600 });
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
    const newer = {
      ...fresh('Future', [floorOf(rectangle(4000, 3000))]),
      formatVersion: FORMAT_VERSION + 1,
      lifts: [1],
    };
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
