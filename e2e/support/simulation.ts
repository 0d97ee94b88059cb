import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DesignSummary } from '@planner/plan/api';
import { type Design, emptyFloor, idFrom, isRefusal, newDesign } from '@planner/plan/model';
import { ApiError } from '../../backend/src/ApiError';
import { testServices } from '../../backend/tests/support/testServer';
import { Device, ManualClock, MemoryStorage, type Send } from './devices';

const STEPS = 160;
const DAY_MS = 86_400_000;

function randomFrom(seed: number) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Each edit adds a room with a name of its own, so a design shows every edit that it descends from. */
export const marksIn = (design: Design) => design.floors[0].rooms.map(({ name }) => name);

async function realServer() {
  const { accounts, designs, store, purge, clock } = testServices();
  const credentials = { email: 'sim@example.com', password: 'a long password' };
  const { user } = await accounts.register(credentials);
  const saved = new Map<string, Design>();
  async function save(...call: Parameters<typeof designs.save>) {
    const design = await designs.save(...call);
    saved.set(`${design.id} ${design.version}`, design);
    return design;
  }
  async function signIn(): Promise<Send> {
    const caller = await accounts.identify((await accounts.signIn(credentials)).token);
    return async (request) => {
      const { method, url, params, data, headers } = JSON.parse(JSON.stringify(request));
      const [, , id, part] = url.split('/');
      try {
        if (method === 'PUT') return reply(200, await save(caller, id, data, headers['Idempotency-Key']));
        if (method === 'DELETE') return reply(204, await designs.remove(caller, id, { version: `${params.version}` }));
        if (part === 'summary') return reply(200, await designs.summary(caller, id));
        return reply(200, await (id ? designs.get(caller, id) : designs.page(caller, params)));
      } catch (error) {
        if (error instanceof ApiError) return reply(error.status, error.body);
        throw error;
      }
    };
  }
  async function passAMonth() {
    clock.aheadMs += 31 * DAY_MS;
    await purge.sweep();
    clock.aheadMs = 0;
  }
  return { userId: user.id, saved, signIn, passAMonth, close: () => store.close() };
}

const reply = (status: number, body: unknown) => ({ status, data: JSON.parse(JSON.stringify(body ?? '')) });

/**
 * Three devices, the first with two browser tabs, do random things while requests and replies are delayed, reordered
 * and lost. Then the network heals. With `oneWriter`, only the last device draws. With `relabels`, any of them
 * renames designs and switches their units.
 */
export async function simulate(seed: number, { oneWriter = false, relabels = true } = {}) {
  const random = randomFrom(seed);
  const pick = <T>(from: readonly T[]): T | undefined => from[Math.floor(random() * from.length)];
  let idCount = 0;
  const nextId = () => idFrom(`${seed} ${idCount++}`);
  const server = await realServer();
  let lossRate = [0.1, 0.3, 0.5][seed % 3];

  const inTransit: (() => void)[] = [];
  const travel = () => new Promise<void>((arrive) => inTransit.push(arrive));
  const overNetwork =
    (send: Send): Send =>
    (request) =>
      new Promise((resolve, reject) => {
        const fault = random() < lossRate ? pick(['request', 'reply', 'late', 'portal', 'gateway']) : undefined;
        if (fault === 'late') reject(new Error('Timed out'));
        void travel().then(async () => {
          if (fault === 'request') return reject(new Error('Lost'));
          if (fault === 'portal') return resolve({ status: 200, data: '<html>Sign in to Wi-Fi</html>' });
          const answer = await send(request);
          await travel();
          if (fault === 'reply') return reject(new Error('Lost'));
          resolve(fault === 'gateway' ? { status: 502, data: 'Bad gateway' } : answer);
        });
      });

  const browser = new MemoryStorage();
  const devices: Device[] = [];
  for (const storage of [browser, browser, new MemoryStorage(), new MemoryStorage()]) {
    // Clocks are days apart, and differ in their last digit so that a time names one edit.
    const clock = new ManualClock(Date.UTC(2027, 0, 1) + pick([-2, 0, 0, 3])! * DAY_MS + devices.length * 25);
    devices.push(new Device(server.userId, overNetwork(await server.signIn()), storage, clock, nextId));
  }
  await Promise.all(devices.map(({ library }) => library.ready));

  const stored = new Set<string>();
  const deletedKnowingly = new Set<string>();
  const onScreen = new Map<Device, Design>();
  let editCount = 0;

  function edit(device: Device, design: Design) {
    const { library } = device;
    const mark = `Edit ${editCount++}`;
    const [floor] = design.floors;
    const rooms = [...floor.rooms, { id: nextId(), name: mark, wallIds: [], areaMm2: 0 }];
    onScreen.delete(device);
    void library.save({ ...design, floors: [{ ...floor, rooms }] }).then(() => {
      if (library.saveState(design.id).status !== 'failed') stored.add(mark);
    });
  }

  function withADesign(device: Device, act: (summary: DesignSummary, design?: Design) => void) {
    const summary = pick(device.library.summaries());
    if (summary) act(summary, device.library.design(summary.id));
  }

  function failWrites(device: Device, afterWrites: number, fail: () => void) {
    let writes = 0;
    device.storage.beforeWrite = () => {
      if (writes++ < afterWrites) return;
      if (random() < 0.5) device.storage.beforeWrite = () => undefined;
      fail();
      throw new Error('Not written');
    };
  }

  const editing: [number, (device: Device) => unknown][] = [
    [
      2,
      (device) => {
        const start = newDesign({ ownerId: server.userId, name: `Plan ${editCount}`, units: 'metric' });
        const time = new Date(device.clock.nowMs()).toISOString();
        const floors = [{ ...emptyFloor(), id: nextId() }];
        if (editCount < 2 || random() < 0.3)
          edit(device, { ...start, id: nextId(), floors, createdAt: time, updatedAt: time });
      },
    ],
    [
      14,
      (device) => withADesign(device, ({ id }, design) => (design ? edit(device, design) : device.library.open(id))),
    ],
    // A gesture begins on one state, and ends after a pull may have replaced it.
    [2, (device) => withADesign(device, (_, design) => design && onScreen.set(device, design))],
    [3, (device) => onScreen.has(device) && edit(device, onScreen.get(device)!)],
    [
      1.5,
      (device) =>
        withADesign(device, ({ id, version }, design) => {
          marksIn(design ?? server.saved.get(`${id} ${version}`)!).forEach((mark) => deletedKnowingly.add(mark));
          onScreen.delete(device);
          void device.library.remove(id);
        }),
    ],
  ];
  const relabel = (fields: (design: Design) => Partial<Design>) => (device: Device) =>
    withADesign(device, (_, design) => {
      onScreen.delete(device);
      if (design) void device.library.save({ ...design, ...fields(design) });
    });
  const closers = new Map<Device, () => void>();
  function openOne(device: Device) {
    closers.get(device)?.();
    closers.delete(device);
    withADesign(device, ({ id }) => closers.set(device, device.library.hold(id)));
  }
  const restart = (device: Device) => {
    onScreen.delete(device);
    void device.restart().then(() => device.library.sync());
  };
  const living: typeof editing = [
    [55, () => inTransit.splice(Math.floor(random() * inTransit.length), 1)[0]?.()],
    [relabels ? 2 : 0, relabel(() => ({ name: `Name ${idCount++}` }))],
    [relabels ? 2 : 0, relabel(({ units }) => ({ units: units === 'metric' ? 'imperial' : 'metric' }))],
    [2, openOne],
    [8, (device) => void device.library.sync()],
    [8, (device) => device.clock.advance(4000)],
    [2, (device) => void device.library.reload()],
    [0.5, (device) => void device.library.dropSynced()],
    [1.5, restart],
    [1, (device) => failWrites(device, pick([0, 1, 2])!, () => restart(device))],
    // An edit that is uploaded but not stored is, after a restart, a true rival of the one before it.
    [oneWriter ? 0 : 1, (device) => failWrites(device, pick([0, 1, 2])!, () => undefined)],
    [0.5, (device) => (device.clock.startMs += pick([-1, 1])! * DAY_MS)],
    [0.3, server.passAMonth],
  ];

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices)!;
    const actions = oneWriter && device !== devices.at(-1) ? living : [...editing, ...living];
    let roll = random() * actions.reduce((sum, [weight]) => sum + weight, 0);
    void actions.find(([weight]) => (roll -= weight) < 0)?.[1](device);
    await nextTurn();
    devices.forEach(({ clock }) => clock.advance(100));
    await nextTurn();
  }

  lossRate = 0;
  devices.forEach(({ storage }) => (storage.beforeWrite = () => undefined));
  async function delivering<T>(work: Promise<T>): Promise<T> {
    do {
      inTransit.splice(0).forEach((arrive) => arrive());
      await nextTurn();
    } while (inTransit.length > 0);
    return work;
  }
  const isQuiet = () => devices.every(({ library }) => library.unsyncedCount() === 0);
  for (let round = 0, quietRounds = 0; quietRounds < 2; round++) {
    if (round > 20) throw new Error(`Seed ${seed} never settles.`);
    for (const { library } of devices) await delivering(library.sync());
    quietRounds = isQuiet() ? quietRounds + 1 : 0;
  }

  const fresh = new Device(server.userId, await server.signIn());
  await fresh.library.sync();
  const views: Record<string, unknown>[] = [];
  const kept = new Set<string>();
  for (const { library } of [fresh, ...devices]) {
    const designs = await delivering(Promise.all(library.summaries().map(({ id }) => library.open(id))));
    const viewOf = (one: Design) => [one.id, [one.name, one.units, one.conflictOf, marksIn(one)]];
    views.push(Object.fromEntries(designs.map((one) => (isRefusal(one) ? [one.refused, []] : viewOf(one)))));
    if (library === fresh.library) designs.flatMap((one) => marksIn(one as Design)).forEach((mark) => kept.add(mark));
  }
  await server.close();

  const [onServer, ...onDevices] = views;
  return {
    onServer,
    onDevices,
    lost: [...stored].filter((mark) => !kept.has(mark) && !deletedKnowingly.has(mark)),
    editCount: stored.size,
    copyCount: fresh.library.summaries().filter(({ conflictOf }) => conflictOf).length,
  };
}
