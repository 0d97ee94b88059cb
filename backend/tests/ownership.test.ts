import { openRoutes, signedInRoutes } from '../src/routes/apiRoutes';
import { type Client, describeApi, refusal } from './support/client';
import { testServices } from './support/testServer';

async function belongingsOf(user: Client) {
  const [design, imageUrl] = [await user.save(), await user.upload()];
  await user.call(`PUT /designs/${design.id}/link`).expect(200);
  const { body } = await user.call('POST /ai/redesign', { imageUrl, prompt: 'blue', designId: design.id }).expect(200);
  return { design, imageUrl, redesignId: body.id as string };
}

type Belongings = Awaited<ReturnType<typeof belongingsOf>>;
type Attempt = [id: string, body?: object];

/** Each way to name someone else's thing in a route. Routes that take no id have none. */
const ATTEMPTS: Record<string, (theirs: Belongings, own: Belongings) => Attempt[]> = {
  'POST /auth/logout': () => [],
  'GET /me': () => [],
  'PATCH /me': () => [],
  'DELETE /account': () => [],
  'GET /designs': () => [],
  'GET /designs/:id': ({ design }) => [[design.id]],
  'GET /designs/:id/summary': ({ design }) => [[design.id]],
  'PUT /designs/:id': ({ design }) => [
    [design.id, design],
    [design.id, { ...design, version: 0 }],
  ],
  'DELETE /designs/:id': ({ design }) => [[`${design.id}?version=1`], [`${design.id}?version=0`]],
  'PUT /designs/:id/thumbnail': (theirs, own) => [
    [theirs.design.id, { url: own.imageUrl, version: 1 }],
    [own.design.id, { url: theirs.imageUrl, version: 1 }],
  ],
  'GET /designs/:id/link': ({ design }) => [[design.id]],
  'PUT /designs/:id/link': ({ design }) => [[design.id]],
  'DELETE /designs/:id/link': ({ design }) => [[design.id]],
  'POST /media': () => [],
  'GET /media/:id': ({ imageUrl }) => [[imageUrl.slice('/media/'.length)]],
  'GET /billing': () => [],
  'POST /billing/receipts': () => [],
  'GET /ai': () => [],
  'POST /ai/plan-import': ({ imageUrl }) => [['', { imageUrl }]],
  'POST /ai/redesign': (theirs, { imageUrl }) => [
    ['', { prompt: 'blue', imageUrl: theirs.imageUrl }],
    ['', { prompt: 'blue', imageUrl, maskUrl: theirs.imageUrl }],
    ['', { prompt: 'blue', imageUrl, designId: theirs.design.id }],
  ],
  'GET /ai/plan-import/unsaved': () => [],
  'GET /ai/redesign/unsaved': () => [],
  'GET /designs/:id/redesigns': ({ design }) => [[design.id]],
  'GET /redesigns/:id': ({ redesignId }) => [[redesignId]],
  'PATCH /redesigns/:id': (theirs, own) => [
    [theirs.redesignId, { designId: own.design.id }],
    [own.redesignId, { designId: theirs.design.id }],
  ],
  'DELETE /redesigns/:id': ({ redesignId }) => [[redesignId]],
};

test('the table covers every route but the open ones', () => {
  expect(Object.keys(ATTEMPTS)).toEqual(Object.keys(signedInRoutes(testServices())));
  expect(Object.keys(openRoutes(testServices()))).toEqual([
    'GET /health',
    'POST /auth/register',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/reset/check',
    'POST /auth/reset/confirm',
    'GET /shared/:id',
  ]);
});

describeApi('Ownership', (scene) => {
  test.each(Object.keys(ATTEMPTS))("%s refuses no token, and another user's ids", async (route) => {
    const { ann, guest, server } = scene;
    const bob = await guest.register();
    const [anns, bobs] = [await belongingsOf(ann), await belongingsOf(bob)];
    const { users, designs, media, runs } = server.store;
    const annsRows = () => Promise.all([users, designs, media, runs].map((table) => table.ownedBy(ann.id, 99)));
    const before = await annsRows();

    expect(await guest.call(route.replace(':id', anns.design.id))).toMatchObject(refusal(401, 'unauthorized'));
    for (const [id, body] of ATTEMPTS[route](anns, bobs)) {
      const answer = await bob.call(route.replace(':id', id), body);
      expect([answer.status, answer.body]).toEqual([404, refusal(404, 'not_found').body]);
    }
    expect(await annsRows()).toEqual(before);
  });

  test("a list holds only the caller's designs", async () => {
    await scene.ann.save();
    const bob = await scene.guest.register();
    expect((await bob.call(`GET /designs?ownerId=${scene.ann.id}`)).body).toEqual({ designs: [], next: null });
  });
});
