import { testReceipt } from '@planner/plan/api';
import { type Design, type Floor, newDesign, newId, type PlacedItem } from '@planner/plan/model';
import supertest from 'supertest';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import type { Store } from '../../src/db/store';
import { describeOnEachStore } from './stores';
import { startTestServer, type TestOptions, type TestServer } from './testServer';

export const PASSWORD = 'correct horse';
export const DAY_MS = 24 * 60 * 60 * 1000;

export const newEmail = () => `${newId()}@example.com`;
export const roomFloor = (items: PlacedItem[] = []): Floor => floorOf(rectangle(4000, 3000), { items });

export const aDesign = (rest: Partial<Design> = {}): Design => ({
  ...newDesign({ ownerId: '', name: 'Flat', units: 'metric', floors: [roomFloor()] }),
  ...rest,
});

export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
    readonly email = '',
    readonly id = '',
  ) {}

  /** The route is written as in the docs, such as "GET /me". */
  call(route: string, body?: object | string) {
    const [method, path] = route.split(' ');
    const request = supertest(this.url)[method.toLowerCase() as 'get'](path);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return body === undefined ? request : request.type('json').send(body);
  }

  async register(email = newEmail()) {
    return this.signedIn((await this.call('POST /auth/register', { email, password: PASSWORD }).expect(201)).body);
  }

  /** The same account on another device. */
  async signIn(password = PASSWORD) {
    return this.signedIn((await this.call('POST /auth/login', { email: this.email, password }).expect(200)).body);
  }

  /** The same sign-in, at another server. */
  at(url: string) {
    return new Client(url, this.token, this.email, this.id);
  }

  put(design: Design, key?: string) {
    return this.call(`PUT /designs/${design.id}`, design).set(key ? { 'Idempotency-Key': key } : {});
  }

  async save(design = aDesign()): Promise<Design> {
    return (await this.put(design).expect(200)).body;
  }

  async upload(bytes = Buffer.from('picture')): Promise<string> {
    return (await this.call('POST /media').attach('file', bytes, 'photo.png').expect(201)).body.url;
  }

  redeem(receipt = testReceipt('pro.weekly')) {
    return this.call('POST /billing/receipts', { receipt });
  }

  async me() {
    return (await this.call('GET /me').expect(200)).body;
  }

  private signedIn({ token, user }) {
    return new Client(this.url, token, user.email, user.id);
  }
}

export const refusal = (status: number, code: string, message: unknown = expect.any(String)) => ({
  status,
  body: { error: { code, message } },
});

export interface Scene {
  server: TestServer;
  guest: Client;
  ann: Client;
}

/** Gives each test a fresh server and a new account, and fails it if the server logged a failure. */
export function sceneForEachTest(store?: () => Store, options: TestOptions = {}): Scene {
  const scene = {} as Scene;
  beforeEach(async () => {
    scene.server = await startTestServer({ ...options, ...(store && { store: store() }) });
    scene.guest = new Client(scene.server.url);
    scene.ann = await scene.guest.register();
  });
  afterEach(async () => {
    await scene.server.close();
    expect(scene.server.logs.filter((line) => line.includes(' failed: '))).toEqual([]);
  });
  return scene;
}

export const describeApi = (title: string, tests: (scene: Scene) => void) =>
  describeOnEachStore(title, (store) => tests(sceneForEachTest(store)));

export async function until(isDone: () => unknown): Promise<void> {
  while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 5));
}
