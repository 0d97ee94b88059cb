import { type Design, newId } from '@planner/plan/model';
import { aDesign, Client, DAY_MS, describeApi, PASSWORD, refusal } from './support/client';
import { startTestServer } from './support/testServer';

const DEAD = refusal(404, 'not_found', expect.stringContaining('switched off'));

describeApi('Links', (scene) => {
  const link = ({ id }: Design, method = 'PUT') => scene.ann.call(`${method} /designs/${id}/link`);
  const share = async (design: Design) =>
    new URL((await link(design).expect(200)).body.url).searchParams.get('shared')!;
  const open = (secret: string) => scene.guest.call(`GET /shared/${secret}`);

  test('there is none until it is made, and then it stays the same and leaves the version alone', async () => {
    const saved = await scene.ann.save();
    await link(saved, 'GET').expect(200, { url: null });
    const urls = (await Promise.all([1, 2, 3, 4].map(() => link(saved).expect(200)))).map(({ body }) => body.url);
    expect(urls[0]).toMatch(/^http:\/\/localhost:\d+\/\?shared=[\da-f]{32}$/);
    expect(new Set(urls).size).toBe(1);
    expect(await scene.server.store.links.ownedBy(scene.ann.id, 9)).toHaveLength(1);
    expect(await scene.ann.save(saved)).toEqual({ ...saved, version: 2 });
    await link(saved, 'GET').expect(200, { url: urls[0] });
  });

  test('it gives the plan as last saved, and nothing else of the account', async () => {
    const imageUrl = await scene.ann.upload();
    const draft = { imageUrl, x: 0, y: 0, widthMm: 1, heightMm: 1, scaleSet: true };
    const saved = await scene.ann.save(aDesign({ draft, copyOf: newId() }));
    const secret = await share(saved);
    const { name, units, ceilingHeightMm, formatVersion, floors } = await scene.ann.save({
      ...saved,
      name: '<b>Den</b>',
    });
    const { headers } = await open(secret).expect(200, { name, units, ceilingHeightMm, formatVersion, floors });
    expect(headers['cache-control']).toBe('no-store');
  });

  test('it says that a draft has no scale yet', async () => {
    const draft = { imageUrl: await scene.ann.upload(), x: 0, y: 0, widthMm: 1, heightMm: 1, scaleSet: false };
    const { body } = await open(await share(await scene.ann.save(aDesign({ draft }))));
    expect([body.isUnscaled, body.draft]).toEqual([true, undefined]);
  });

  test('switched off, it is dead for good, and the next one differs', async () => {
    const saved = await scene.ann.save();
    const first = await share(saved);
    for (let i = 0; i < 2; i++) await link(saved, 'DELETE').expect(204);
    expect(await open(first)).toMatchObject(DEAD);
    await open(await share(saved)).expect(200);
    for (const secret of [first, saved.id, 'undefined']) expect(await open(secret)).toMatchObject(DEAD);
  });

  test('it dies with its design or its account', async () => {
    const [first, second] = [await scene.ann.save(), await scene.ann.save()];
    const secrets = [await share(first), await share(second)];
    await scene.ann.call(`DELETE /designs/${first.id}?version=1`).expect(204);
    expect(await open(secrets[0])).toMatchObject(DEAD);
    await link(first).expect(404);
    scene.server.clock.aheadMs = 31 * DAY_MS;
    await scene.server.services.purge.sweep();
    expect(await scene.server.store.links.get(secrets[0])).toBeUndefined();
    await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    expect(await open(secrets[1])).toMatchObject(DEAD);
  });

  test('a duplicate does not inherit it, and a save cannot set it', async () => {
    const saved = await scene.ann.save();
    const linkSecret = await share(saved);
    const copy = await scene.ann.save({ ...saved, id: newId(), copyOf: saved.id, linkSecret } as Design);
    await link(copy, 'GET').expect(200, { url: null });
  });

  test('its secret is never logged, not even with a failure, and its page is neither indexed nor a referrer', async () => {
    const secret = await share(await scene.ann.save());
    for (const path of [`/?shared=${secret}`, `/shared/${secret}`, `/SHARED/${secret}/`]) {
      await scene.guest
        .call(`GET ${path}`)
        .expect('X-Robots-Tag', /noindex/)
        .expect('Referrer-Policy', 'no-referrer');
    }
    jest.spyOn(scene.server.store.links, 'get').mockRejectedValueOnce(new Error('broken'));
    await open(secret).expect(500);
    const log = scene.server.logs.splice(0).join();
    expect(log).toContain('GET /shared/*** failed');
    expect(log).not.toContain(secret);
  });
});

test('a served link is built from PUBLIC_URL, whatever the Host header', async () => {
  const server = await startTestServer({ env: { PUBLIC_URL: 'https://plans.example.com/' } });
  const ann = await new Client(server.url).register();
  const { body } = await ann.call(`PUT /designs/${(await ann.save()).id}/link`).set('Host', 'elsewhere.example.com');
  expect(body.url).toMatch(/^https:\/\/plans\.example\.com\/\?shared=/);
  await server.close();
});
