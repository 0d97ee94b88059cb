import { copyOf } from '../frontend/services/sync';
import { REMEMBERED_EDITS } from '../frontend/services/sync/EditRecorder';
import { Device, ManualClock, MemoryStorage } from './support/devices';
import {
  account,
  ceilingsOnServer,
  fresh,
  HOUR_MS,
  online,
  phone,
  setCeiling,
  shared,
  tablet,
} from './support/twoDevices';

const change = ({ library }: Device, id: string, fields: object) => library.save({ ...library.design(id)!, ...fields });

async function settle(...devices: Device[]) {
  for (const { library } of [...devices, ...devices, ...devices]) await library.sync();
}

describe('a change of name or units on a stale device', () => {
  const labels = [{ name: 'Our flat' }, { units: 'imperial' }];
  const cases = labels.flatMap((label) =>
    ['before', 'after'].flatMap((made) => ['before', 'after'].map((sent) => ({ label, made, sent }))),
  );

  test.each(cases)('$label, made $made and sent $sent the drawing, is laid over it', async ({ label, made, sent }) => {
    const id = await shared();
    if (made === 'after') phone.clock.startMs += 5 * HOUR_MS;
    await setCeiling(tablet, id, 2700);
    await change(phone, id, label);
    await phone.restart();
    await (sent === 'before' ? settle(phone, tablet) : settle(tablet, phone));
    expect(await account.designs()).toMatchObject([{ ...label, ceilingHeightMm: 2700 }]);
    for (const { library } of [phone, tablet])
      expect(library.design(id)).toMatchObject({ ...label, ceilingHeightMm: 2700 });
    expect([...phone.notices, ...tablet.notices]).toEqual([]);
  });

  test('A name from one device and units from the other are both kept, and so is the undo history', async () => {
    const id = await shared();
    const { floors } = phone.library.design(id)!;
    await change(phone, id, labels[0]);
    await change(tablet, id, labels[1]);
    await settle(phone, tablet);
    expect(await account.designs()).toMatchObject([{ name: 'Our flat', units: 'imperial' }]);
    expect(phone.library.design(id)!.floors).toBe(floors);
  });

  test('An edit begun before the merge does not wipe out the drawing that came with it', async () => {
    const id = await shared();
    await setCeiling(tablet, id, 2700);
    await tablet.library.sync();
    await change(phone, id, labels[1]);
    const onScreen = phone.library.design(id)!;
    await phone.library.flush();
    await phone.library.save({ ...onScreen, ceilingHeightMm: 2600 });
    await settle(phone);
    expect(Object.values(await ceilingsOnServer()).sort()).toEqual([2600, 2700]);
  });

  test('It does not bring back a design that was deleted', async () => {
    const id = await shared();
    await change(phone, id, labels[1]);
    await tablet.library.remove(id);
    await settle(tablet, phone);
    expect(await account.designs()).toEqual([]);
  });

  test('What is duplicated is the latest drawing', async () => {
    const id = await shared();
    await setCeiling(tablet, id, 2700);
    await tablet.library.sync();
    expect(await phone.library.openLatest(id)).toMatchObject({ ceilingHeightMm: 2700 });
  });
});

describe('copies', () => {
  test('Both devices see a conflict, also after a restart, until one dismisses it', async () => {
    const id = await shared();
    await setCeiling(phone, id, 2600);
    await setCeiling(tablet, id, 2700);
    await settle(phone, tablet);
    await phone.restart();
    const marks = () =>
      [phone, tablet].flatMap(({ library }) => library.summaries().flatMap((one) => one.conflictOf ?? []));
    expect(marks()).toEqual([id, id]);

    const copyId = phone.library.summaries().find((one) => one.id !== id)!.id;
    await setCeiling(tablet, copyId, 2650);
    await change(phone, copyId, { conflictOf: undefined });
    await settle(phone, tablet);
    expect(marks()).toEqual([]);
    expect(await ceilingsOnServer()).toEqual({ Flat: 2700, 'Flat (conflict copy)': 2650 });
  });

  test('Conflict copies from two offline devices are numbered', async () => {
    const id = await shared();
    const laptop = new Device(account.user.id, online, new MemoryStorage(), new ManualClock(Date.now() + 3 * HOUR_MS));
    await laptop.library.sync();
    for (const [index, device] of [phone, tablet, laptop].entries()) await setCeiling(device, id, 2600 + index);
    await settle(laptop, phone, tablet);
    expect(await ceilingsOnServer()).toEqual({
      Flat: 2602,
      'Flat (conflict copy)': 2600,
      'Flat (conflict copy 2)': 2601,
    });
  });

  test.each([
    ['Flat', ['Flat (copy)'], 'Flat (copy 2)'],
    ['Flat (copy)', [], 'Flat (copy 2)'],
    ['Flat (copy 2)', ['Flat (copy)'], 'Flat (copy 3)'],
    ['a'.repeat(60), [`${'a'.repeat(53)} (copy)`], `${'a'.repeat(51)} (copy 2)`],
  ])('A duplicate of %s beside %j is %s', (name, others, expected) => {
    const duplicate = copyOf(
      { ...fresh(name), conflictOf: 'other' },
      'id',
      'copy',
      others.map((other) => fresh(other)),
    );
    expect(duplicate).toMatchObject({ name: expected, conflictOf: undefined });
  });
});

describe('an open design', () => {
  /** A second at a time, waiting for whatever the devices then ask. */
  async function pass(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      for (const device of [phone, tablet]) {
        device.clock.advance(1000);
        await device.idle();
      }
    }
  }

  test('Two Editors that take turns five seconds apart make no copy', async () => {
    const id = await shared();
    for (const { library } of [phone, tablet]) library.hold(id);
    for (const device of [phone, tablet, phone, tablet, phone, tablet]) {
      await setCeiling(device, id, device.library.design(id)!.ceilingHeightMm + 10);
      await pass(5);
    }
    expect(await ceilingsOnServer()).toEqual({ Flat: 2560 });
  });

  test('Only its summary is asked for, and not in the background, during a drag or once it is closed', async () => {
    const id = await shared();
    const send = (phone.send = jest.fn(online));
    const close = phone.library.hold(id);
    await pass(4);
    phone.library.setInForeground(false);
    await pass(4);
    phone.library.setInForeground(true);
    phone.library.setDragging(true);
    await pass(4);
    phone.library.setDragging(false);
    close();
    await pass(4);
    expect(send.mock.calls.map(([{ url }]) => url)).toEqual([`/designs/${id}/summary`, `/designs/${id}/summary`]);
    expect(phone.clock.nextDelayMs).toBe(Infinity);
  });

  test('Closing it lets its thumbnail be made', async () => {
    const id = await shared();
    const close = phone.library.hold(id);
    let next;
    phone.library.subscribe(() => (next = phone.library.nextWithoutThumbnail()));
    close();
    expect(next).toMatchObject({ id });
  });

  test('A long session remembers a bounded number of edits, and does not conflict with itself', async () => {
    const id = await shared();
    for (let edit = 0; edit < 2 * REMEMBERED_EDITS; edit++) await setCeiling(phone, id, 2400 + (edit % 100));
    await phone.library.flush();
    expect(phone.library['edits']['origins'].size).toBe(REMEMBERED_EDITS);
    expect(await ceilingsOnServer()).toEqual({ Flat: 2499 });
  });
});
