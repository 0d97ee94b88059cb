// Importing this gives each test of the file a new account on a real server, with a phone and a tablet signed in.
import { type Design, emptyFloor, newDesign } from '@planner/plan/model';
import axios from 'axios';
import { startTestServer, type TestServer } from '../../backend/tests/support/testServer';
import { Account } from './accounts';
import { Device, ManualClock, MemoryStorage, type Send } from './devices';

export const HOUR_MS = 3_600_000;

export let server: TestServer;
export let account: Account;
export let online: Send;
export let phone: Device;
export let tablet: Device;

export const sendAs =
  ({ serverUrl, token }: Account): Send =>
  (request) =>
    axios.request({
      ...request,
      baseURL: serverUrl,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
export const offline: Send = () => Promise.reject(new Error('Network Error'));
export const losingReplies: Send = (request) => online(request).then(offline as never);
export const refusing = (status: number, message: string) => ({ status, data: { error: { code: 'test', message } } });

export const fresh = (name: string, floors = [emptyFloor()]) =>
  newDesign({ ownerId: account.user.id, name, units: 'metric', floors });
export const setCeiling = (device: Device, id: string, ceilingHeightMm: number) =>
  device.library.save({ ...device.library.design(id)!, ceilingHeightMm });
export const ceilingsOnServer = async () =>
  Object.fromEntries((await account.designs()).map(({ name, ceilingHeightMm }) => [name, ceilingHeightMm]));

/** On the server and on both devices. */
export async function shared(name = 'Flat', floors?: Design['floors']) {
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
