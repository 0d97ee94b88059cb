import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Design } from '@planner/plan/model';
import { gridOfRooms } from '../../plan/tests/floors';
import { aDesign, type Client, DAY_MS, PASSWORD, refusal, sceneForEachTest, until } from './support/client';
import { describeOnEachStore } from './support/stores';
import { startTestServer } from './support/testServer';

const FULL = refusal(413, 'storage_full', expect.stringContaining('1 MB'));
const upload = (user: Client, bytes: number) => user.call('POST /media').attach('file', Buffer.alloc(bytes), 'a.png');
const largeDesign = () => aDesign({ floors: [gridOfRooms(15, 15)] });

describeOnEachStore('An account of 1 MB', (store) => {
  const env = { ACCOUNT_LIMIT_MB: '1' };
  const scene = sceneForEachTest(store, { env });

  test('of many designs sent at once, it takes those that fit', async () => {
    const designs = Array.from({ length: 20 }, largeDesign);
    const answers = await Promise.all(designs.map((design) => scene.ann.put(design)));
    const fitting = Math.floor(1e6 / (JSON.stringify(designs[0]).length + 2000));
    expect(answers.filter(({ ok }) => ok)).toHaveLength(fitting);
    expect(answers.find(({ ok }) => !ok)).toMatchObject(FULL);
    await (await scene.guest.register()).save(largeDesign());
  });

  test('when full, a design may still change and shrink, and deleting one makes room at once', async () => {
    const [first, second] = [await scene.ann.save(largeDesign()), await scene.ann.save(largeDesign())];
    await upload(scene.ann, 980_000 - 2 * JSON.stringify(first).length).expect(201);
    expect(await upload(scene.ann, 50_000)).toMatchObject(FULL);
    expect(await scene.ann.put({ ...first, floors: [gridOfRooms(20, 20)] })).toMatchObject(FULL);
    await scene.ann.save({ ...first, name: 'Den' });
    await scene.ann.call(`DELETE /designs/${second.id}?version=1`).expect(204);
    await scene.ann.save(largeDesign());
  });

  test('growing and shrinking one design never fills it', async () => {
    let design: Design = aDesign();
    for (let i = 0; i < 30; i++)
      design = await scene.ann.save({ ...design, floors: [gridOfRooms(i % 2 ? 1 : 15, 15)] });
    expect(design.version).toBe(30);
  });

  test('an AI run whose result does not fit is not counted', async () => {
    const imageUrl = (await upload(scene.ann, 997_000).expect(201)).body.url;
    expect(await scene.ann.call('POST /ai/redesign', { imageUrl, prompt: 'blue' })).toMatchObject(FULL);
    expect((await scene.ann.me()).aiRunsThisMonth).toBe(0);
  });

  test('a second server knows what the first has stored and counted', async () => {
    const other = await startTestServer({ store: store(), env });
    const [here, there] = [scene.ann, scene.ann.at(other.url)];
    for (const user of [here, there, here, there]) await upload(user, 240_000).expect(201);
    for (const user of [here, there]) expect(await upload(user, 240_000)).toMatchObject(FULL);

    const signIn = (user: Client, password: string) => user.call('POST /auth/login', { email: user.email, password });
    for (let i = 0; i < 10; i++) await signIn(i % 2 ? here : there, 'a guess').expect(401);
    for (const user of [here, there]) await signIn(user, PASSWORD).expect(429);
    await other.close();
  });
});

describe('Uploads that nothing refers to', () => {
  const scene = sceneForEachTest();

  test('stop at 100 MB, until one is put to use or a day has passed', async () => {
    const urls: string[] = [];
    for (let i = 0; i < 5; i++) urls.push((await upload(scene.ann, 19_000_000).expect(201)).body.url);
    expect(await upload(scene.ann, 6e6)).toMatchObject(refusal(413, 'storage_full', expect.stringContaining('100 MB')));
    await scene.ann.call(`PUT /designs/${(await scene.ann.save()).id}/thumbnail`, { url: urls[0], version: 1 });
    await upload(scene.ann, 19_000_000).expect(201);
    await upload(scene.ann, 6e6).expect(413);
    scene.server.clock.aheadMs = DAY_MS;
    await upload(scene.ann, 6e6).expect(201);
    await scene.ann.call(`GET ${urls[0]}`).expect(200);
  });
});

const FORM_HEAD = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n';
const FORM_TAIL = '\r\n--b--\r\n';

/** Announces a picture and sends its first bytes. `outcome` is the status of the answer, or "dropped". */
async function startUpload({ url, token }: Client, bytes = 20_000_000, sentBytes = 1) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=b',
    'Content-Length': FORM_HEAD.length + bytes + FORM_TAIL.length,
    Expect: '100-continue',
  };
  const sending = request(`${url}/media`, { method: 'POST', headers });
  const outcome = new Promise((resolve) =>
    sending.on('response', ({ statusCode }) => resolve(statusCode)).on('error', () => resolve('dropped')),
  );
  await once(sending, 'continue');
  await new Promise((sent) => sending.write(FORM_HEAD + 'x'.repeat(sentBytes), sent));
  return { sending, outcome };
}

describeOnEachStore('Uploads under way', (store) => {
  const scene = sceneForEachTest(store);

  test('an account has two, and its third is told to wait; hanging up frees a place', async () => {
    const three = await Promise.all([1, 2, 3].map(() => startUpload(scene.ann)));
    expect(await Promise.race(three.map(({ outcome }) => outcome))).toBe(429);
    await (await scene.guest.register()).upload();
    for (const { sending } of three) sending.destroy();
    await Promise.all([1, 2, 3].map(() => scene.ann.upload()));
  });
});

describe('Stalled uploads', () => {
  const scene = sceneForEachTest();

  test.each([1, 19_000_000])('twelve that stop after %i bytes keep nobody else out', async (sentBytes) => {
    const stalled = [];
    for (let i = 0; i < 12; i++) stalled.push(await startUpload(await scene.guest.register(), 20_000_000, sentBytes));
    await upload(scene.ann, 15_000_000).expect(201);
    if (sentBytes > 1) expect(await stalled[0].outcome).toBe('dropped');
    for (const { sending } of stalled) sending.destroy();
  });
});

describe('With a stall limit of a second', () => {
  const scene = sceneForEachTest(undefined, { uploadStallLimitMs: 1000 });

  test('an upload that stops is dropped, and one that is only slow is not', async () => {
    const [stalled, slow] = [await startUpload(scene.ann), await startUpload(scene.ann, 10_000)];
    let [sentBytes, outcome] = [1, undefined as unknown];
    void stalled.outcome.then(() => sleep(200)).then(() => (outcome = stalled.outcome));
    await until(() => {
      slow.sending.write('x');
      sentBytes++;
      return outcome;
    });
    slow.sending.end('x'.repeat(10_000 - sentBytes) + FORM_TAIL);
    expect([await stalled.outcome, await slow.outcome]).toEqual(['dropped', 201]);
  });
});
