import { ImagingError } from '../src/imaging/types';
import { aDesign, Client, DAY_MS, describeApi, refusal, until, sceneForEachTest } from './support/client';
import { startTestServer } from './support/testServer';

const never = () => new Promise(() => {});
const runsOf = async (user: Client) => (await user.me()).aiRunsThisMonth;
const importPlan = (user: Client, imageUrl: string, key?: string) =>
  user.call('POST /ai/plan-import', { imageUrl }).set(key ? { 'Idempotency-Key': key } : {});

describeApi('AI runs', (scene) => {
  let imageUrl: string;
  const trace = (key?: string) => importPlan(scene.ann, imageUrl, key);
  const redesign = (rest = {}) => scene.ann.call('POST /ai/redesign', { imageUrl, prompt: 'blue', ...rest });
  const unsaved = async (kind: string, user = scene.ann) =>
    (await user.call(`GET /ai/${kind}/unsaved`).expect(200)).body;
  /** Holds runs until the function that it gives is called. */
  const holdRuns = () => {
    let letGo = () => {};
    const held = new Promise<void>((resolve) => (letGo = resolve));
    scene.server.imaging.before = () => held;
    return letGo;
  };
  beforeEach(async () => void (imageUrl = await scene.ann.upload()));

  test('an import gives the walls, the detected wall and a private underlay, and counts as one run', async () => {
    const { body } = await trace().expect(200);
    expect(body).toMatchObject({ openings: [], detectedWall: { wallId: body.walls[0].id, lengthMm: 4000 } });
    expect(body.underlay).toEqual({ imageUrl: expect.any(String), widthMm: 5000, heightMm: 4000 });
    expect(String((await scene.ann.call(`GET ${body.underlay.imageUrl}`)).body)).toBe('underlay');
    expect(await runsOf(scene.ann)).toBe(1);
  });

  test('imports and redesigns share three runs, which come back on the 1st at 00:00 UTC', async () => {
    for (const run of [trace, redesign, trace]) await run().expect(200);
    const today = new Date();
    const untilFirstMs = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1) - today.getTime();
    scene.server.clock.aheadMs = untilFirstMs - 60_000;
    for (const run of [trace, redesign]) expect(await run()).toMatchObject(refusal(402, 'quota_reached'));
    expect(scene.server.imaging.runs).toBe(3);
    scene.server.clock.aheadMs = untilFirstMs;
    expect(await runsOf(scene.ann)).toBe(0);
    await redesign().expect(200);
  });

  test('ten parallel requests from a free user give three runs', async () => {
    const letGo = holdRuns();
    const statuses: number[] = [];
    const all = Array.from({ length: 10 }, async () => statuses.push((await trace()).status));
    await until(() => statuses.length === 7);
    letGo();
    await Promise.all(all);
    expect(statuses).toEqual([...Array(7).fill(402), 200, 200, 200]);
    expect([scene.server.imaging.runs, await runsOf(scene.ann)]).toEqual([3, 3]);
  });

  test.each([
    ['unreadable_plan', 422],
    ['unsafe', 422],
    ['cannot_act', 422],
    ['generator_failed', 502],
    ['busy', 503],
  ] as const)('a run that fails as %s says why, is not counted, and can be tried again', async (fault, status) => {
    scene.server.imaging.before = () => Promise.reject(new ImagingError(fault, 'The reason.'));
    for (const key of ['a', 'b', 'c', 'd'])
      expect(await trace(key)).toMatchObject(refusal(status, fault, 'The reason.'));
    expect(await runsOf(scene.ann)).toBe(0);
    scene.server.imaging.before = () => {};
    await trace('a').expect(200);
  });

  test('an unexpected failure is logged, not shown and not counted', async () => {
    scene.server.imaging.before = () => Promise.reject(new Error('inner detail'));
    expect(await trace()).toMatchObject(refusal(500, 'internal', expect.not.stringContaining('inner detail')));
    expect(scene.server.logs.splice(0).join()).toContain('inner detail');
    expect(await runsOf(scene.ann)).toBe(0);
  });

  test('a retry, during the run or after it, gets the first answer and is not counted', async () => {
    const letGo = holdRuns();
    const during = Promise.all([trace('key'), trace('key')]);
    await until(() => scene.server.imaging.runs > 0);
    letGo();
    const [first, second] = await during;
    for (const run of [trace, trace]) await run().expect(200);
    expect([second.body, (await trace('key').expect(200)).body]).toEqual([first.body, first.body]);
    expect([scene.server.imaging.runs, await runsOf(scene.ann)]).toEqual([3, 3]);
  });

  test('a run whose caller hung up is finished, and their retry collects it', async () => {
    const letGo = holdRuns();
    const lost = trace('key');
    lost.catch(() => {});
    await until(() => scene.server.imaging.runs > 0);
    lost.abort();
    letGo();
    await trace('key').expect(200);
    expect([scene.server.imaging.runs, await runsOf(scene.ann)]).toEqual([1, 1]);
  });

  test.each([
    ['plan-import', trace],
    ['redesign', redesign],
  ])('a %s whose caller has gone is found again without its key, by its owner alone', async (kind, run) => {
    const letGo = holdRuns();
    const lost = run();
    lost.catch(() => {});
    await until(() => scene.server.imaging.runs > 0);
    lost.abort();
    expect(await unsaved(kind)).toEqual({ isRunning: true });
    letGo();
    await until(async () => !(await unsaved(kind)).isRunning);

    const { latest } = await unsaved(kind, await scene.ann.signIn());
    await scene.ann.call(`GET ${latest.resultUrl ?? latest.underlay.imageUrl}`).expect(200);
    expect(await unsaved(kind, await scene.guest.register())).toEqual({ isRunning: false });
    expect(await unsaved(kind === 'redesign' ? 'plan-import' : 'redesign')).toEqual({ isRunning: false });
    expect(await runsOf(scene.ann)).toBe(1);
  });

  test('unsaved redesigns come up newest first, until each is in a gallery or removed', async () => {
    const design = await scene.ann.save();
    const older = (await redesign()).body;
    scene.server.clock.aheadMs = 1000;
    const newer = (await redesign()).body;
    await redesign({ designId: design.id }).expect(200);
    expect(await unsaved('redesign')).toEqual({ latest: newer, older: [older], isRunning: false });
    await scene.ann.call(`DELETE /redesigns/${newer.id}`).expect(204);
    expect((await unsaved('redesign')).latest).toEqual(older);
    await scene.ann.call(`PATCH /redesigns/${older.id}`, { designId: design.id }).expect(200);
    expect(await unsaved('redesign')).toEqual({ isRunning: false });
  });

  test('an import is unsaved until its design arrives, and does not come back when that is deleted', async () => {
    const { body } = await trace();
    expect((await unsaved('plan-import')).latest).toEqual(body);
    await scene.ann.save(aDesign({ id: body.designId }));
    expect(await unsaved('plan-import')).toEqual({ isRunning: false });
    await scene.ann.call(`DELETE /designs/${body.designId}?version=1`).expect(204);
    expect(await unsaved('plan-import')).toEqual({ isRunning: false });
  });

  test('a run that failed or died with its server is not offered, nor waited for', async () => {
    scene.server.imaging.before = () => Promise.reject(new ImagingError('cannot_act', 'The reason.'));
    await redesign().expect(422);
    const letGo = holdRuns();
    const stuck = Promise.resolve(redesign());
    await until(() => scene.server.imaging.runs === 2);
    const next = await startTestServer({ store: scene.server.store, now: () => Date.now() + 1 });
    expect(await unsaved('redesign', new Client(next.url, scene.ann.token))).toEqual({ isRunning: false });
    await next.close();
    letGo();
    await stuck;
  });

  test('a key that is used again for another picture is another run', async () => {
    await trace('key').expect(200);
    await importPlan(scene.ann, await scene.ann.upload(), 'key').expect(200);
    expect(await runsOf(scene.ann)).toBe(2);
  });

  test("a stopped server's reservations are free on the next, and still make no fourth run", async () => {
    const letGo = holdRuns();
    const stuck = Promise.all([trace(), trace(), trace()]);
    await until(() => scene.server.imaging.runs === 3);
    const next = await startTestServer({ store: scene.server.store, now: () => Date.now() + 1 });
    await importPlan(new Client(next.url, scene.ann.token), imageUrl).expect(200);
    await next.close();
    letGo();
    expect((await stuck).map(({ status }) => status).sort()).toEqual([200, 200, 402]);
    expect(await runsOf(scene.ann)).toBe(3);
  });

  test('runs made with Pro are unlimited, and do not count after it lapses', async () => {
    await scene.ann.redeem().expect(200);
    for (let i = 0; i < 4; i++) await redesign({ catalogIds: ['piano'] }).expect(200);
    expect(await runsOf(scene.ann)).toBe(0);
    scene.server.clock.aheadMs = 8 * DAY_MS;
    expect(await redesign({ catalogIds: ['rug', 'piano'] })).toMatchObject(refusal(402, 'pro_required'));
    await redesign({ catalogIds: ['rug'] }).expect(200);
  });

  test('a redesign can be saved to a gallery, moved to another and removed', async () => {
    const [flat, house, maskUrl] = [await scene.ann.save(), await scene.ann.save(), await scene.ann.upload()];
    const gallery = async ({ id }) => (await scene.ann.call(`GET /designs/${id}/redesigns`)).body.redesigns;
    const loose = (await redesign({ maskUrl, prompt: ' blue ' })).body;
    expect(loose).toMatchObject({ sourceImageUrl: imageUrl, maskUrl, prompt: 'blue', catalogIds: [], status: 'done' });
    scene.server.clock.aheadMs = 1000;
    const filed = (await redesign({ designId: flat.id })).body;
    expect(await gallery(flat)).toEqual([filed]);

    await scene.ann.call(`PATCH /redesigns/${loose.id}`, { designId: flat.id }).expect(200);
    expect(await gallery(flat)).toEqual([filed, { ...loose, designId: flat.id }]);
    await scene.ann.call(`PATCH /redesigns/${filed.id}`, { designId: house.id }).expect(200);
    await scene.ann.call(`DELETE /redesigns/${loose.id}`).expect(204);
    expect([await gallery(flat), await gallery(house)]).toMatchObject([[], [{ id: filed.id }]]);
    await scene.server.services.purge.sweep();
    await scene.ann.call(`GET ${loose.resultUrl}`).expect(404);
    expect(await runsOf(scene.ann)).toBe(2);
  });

  test('removing a result does not let its key run again for nothing', async () => {
    const { body } = await redesign().set('Idempotency-Key', 'key');
    await scene.ann.call(`DELETE /redesigns/${body.id}`).expect(204);
    await redesign().set('Idempotency-Key', 'key').expect(404);
    expect(scene.server.imaging.runs).toBe(1);
  });

  test('a shutdown stops a run, tells its caller and frees its place', async () => {
    const stopping = await startTestServer({ store: scene.server.store });
    stopping.imaging.before = never;
    const answer = Promise.resolve(importPlan(new Client(stopping.url, scene.ann.token), imageUrl));
    await until(() => stopping.imaging.runs > 0);
    await stopping.close();
    expect(await answer).toMatchObject(refusal(503, 'busy'));
    for (const run of [trace, trace, trace]) await run().expect(200);
  });
});

describe('The time limit', () => {
  const scene = sceneForEachTest(undefined, { aiTimeLimitMs: 30 });

  test('a run that takes too long is aborted, answered with 504 and not counted', async () => {
    const signals: AbortSignal[] = [];
    scene.server.imaging.before = (signal) => signals.push(signal) && never();
    const imageUrl = await scene.ann.upload();
    for (let i = 0; i < 4; i++) expect(await importPlan(scene.ann, imageUrl)).toMatchObject(refusal(504, 'timeout'));
    expect(signals.map(({ aborted }) => aborted)).toEqual([true, true, true, true]);
    expect(await runsOf(scene.ann)).toBe(0);
  });
});
