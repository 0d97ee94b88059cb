import { type Design, newDesign } from '@planner/plan/model';
import { sampleFloor } from '@planner/plan/sample';
import { Device, ManualClock, MemoryStorage, type Send } from '../../e2e/support/devices';
import { say } from './say';

const stored = new Map<string, Design>();
let isOnline = true;

/** Just enough of the server for saves and conflicts. */
const send: Send = async ({ method, url, data }) => {
  if (!isOnline) throw new Error('Offline');
  if (url === '/designs') return { status: 200, data: { designs: [...stored.values()], next: null } };
  if (method !== 'PUT') return { status: 404, data: { error: { code: 'not_found', message: 'Not found.' } } };
  const current = stored.get(data.id);
  if (current && current.version !== data.version) {
    return { status: 409, data: { error: { code: 'conflict', message: 'Changed elsewhere.' }, current } };
  }
  stored.set(data.id, { ...data, version: data.version + 1 });
  return { status: 200, data: stored.get(data.id) };
};

async function saveOfflineAndConflict(): Promise<void> {
  const device = new Device('owner', send, new MemoryStorage(), new ManualClock(Date.now()));
  const design = newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [sampleFloor()] });
  const saySync = (after: string): void =>
    say(`sync ${after}`, [device.names(), device.library.saveState(design.id), stored.size]);
  await device.library.ready;
  await device.library.save(design);
  await device.library.flush();
  saySync('saved');

  isOnline = false;
  await device.library.save({ ...(await device.open(design.id)), ceilingHeightMm: 2_700 });
  await device.library.flush();
  await device.restart();
  saySync('restarted offline');

  stored.set(design.id, { ...design, ceilingHeightMm: 2_600, version: 5 });
  isOnline = true;
  await device.library.flush();
  saySync('conflict');
}

saveOfflineAndConflict().catch((error: Error) => say('sync threw', error.stack));
