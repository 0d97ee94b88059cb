import jwt from 'jsonwebtoken';
import { TABLE_NAMES } from '../src/models/rows';
import { aDesign, Client, DAY_MS, describeApi, newEmail, PASSWORD, refusal } from './support/client';

describeApi('Accounts', (scene) => {
  const signIn = (email: string, password: string) => scene.guest.call('POST /auth/login', { email, password });
  const resetSecret = async () => {
    await scene.guest.call('POST /auth/reset', { email: scene.ann.email }).expect(202);
    await scene.server.services.pending.finished();
    return /\/\?reset=(\S+)/.exec(scene.server.mails.at(-1)!.text)![1];
  };
  const confirm = (token: string, password = 'a new password') =>
    scene.guest.call('POST /auth/reset/confirm', { token, password });
  const rowsOf = async (userId: string) =>
    (await Promise.all(TABLE_NAMES.map((name) => scene.server.store[name].ownedBy(userId, 99)))).flat();

  test('a new account is free and metric, and shows nothing of its password', async () => {
    expect(await scene.ann.me()).toEqual({
      id: expect.any(String),
      email: scene.ann.email,
      createdAt: expect.stringMatching(/Z$/),
      defaultUnits: 'metric',
      entitlement: 'free',
      aiRunsThisMonth: 0,
      aiPeriodStart: expect.stringMatching(/^\d{4}-\d\d-01$/),
    });
    expect(JSON.stringify(await rowsOf(scene.ann.id))).not.toContain(PASSWORD);
  });

  test('capitals and stray spaces in an email name the same account', async () => {
    const email = ` ${scene.ann.email.toUpperCase()} `;
    expect((await signIn(email, PASSWORD)).body.user.id).toBe(scene.ann.id);
    const again = await scene.guest.call('POST /auth/register', { email, password: PASSWORD });
    expect(again).toMatchObject(refusal(409, 'email_taken'));
  });

  test('of several registrations of one email at once, one succeeds', async () => {
    const body = { email: newEmail(), password: PASSWORD };
    const answers = await Promise.all([1, 2, 3, 4].map(() => scene.guest.call('POST /auth/register', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('one address can make 500 accounts, which does not stop another', async () => {
    const register = (ip: string) => scene.server.services.limits.registration({ ip, body: {} }, async () => 'made');
    for (let i = 0; i < 500; i++) await register('192.0.2.1');
    await expect(register('192.0.2.1')).rejects.toMatchObject({ status: 429 });
    expect(await register('192.0.2.2')).toBe('made');
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const wrong = refusal(401, 'wrong_credentials', 'Wrong email or password.');
    expect(await signIn(scene.ann.email, 'not this one')).toMatchObject(wrong);
    expect(await signIn(newEmail(), PASSWORD)).toMatchObject(wrong);
  });

  test('all of a long password counts, however its accents were typed', async () => {
    const [email, start] = [newEmail(), 'x'.repeat(100)];
    await scene.guest.call('POST /auth/register', { email, password: `${start}caf\u00e9` }).expect(201);
    await signIn(email, `${start}cafe\u0301`).expect(200);
    await signIn(email, `${start}cafe`).expect(401);
  });

  test('only the default units can be changed', async () => {
    await scene.ann.call('PATCH /me', { defaultUnits: 'imperial', entitlement: 'pro', email: 'x@y.z' }).expect(200);
    const { email } = scene.ann;
    expect(await scene.ann.me()).toMatchObject({ defaultUnits: 'imperial', entitlement: 'free', email });
  });

  test('signing out ends that sign-in and no other', async () => {
    const tablet = await scene.ann.signIn();
    await scene.ann.call('POST /auth/logout').expect(204);
    expect(await scene.ann.call('GET /me')).toMatchObject(refusal(401, 'unauthorized'));
    await tablet.call('GET /me').expect(200);
  });

  test('a token lasts 90 days', async () => {
    scene.server.clock.aheadMs = 89 * DAY_MS;
    await scene.ann.call('GET /me').expect(200);
    scene.server.clock.aheadMs = 91 * DAY_MS;
    await scene.ann.call('GET /me').expect(401);
  });

  test('a token that this server did not sign is refused', async () => {
    const claims = jwt.decode(scene.ann.token) as object;
    for (const token of [jwt.sign(claims, 'another secret'), jwt.sign(claims, '', { algorithm: 'none' }), 'a.b.c']) {
      await new Client(scene.server.url, token).call('GET /me').expect(401);
    }
  });

  test('a reset changes the password, and ends older sign-ins and links', async () => {
    const [older, secret] = [await resetSecret(), await resetSecret()];
    expect(JSON.stringify(await rowsOf(scene.ann.id))).not.toContain(secret);
    await confirm(secret, 'short').expect(400);
    await confirm(secret).expect(204);
    await scene.ann.call('GET /me').expect(401);
    await signIn(scene.ann.email, PASSWORD).expect(401);
    expect((await scene.ann.signIn('a new password')).id).toBe(scene.ann.id);
    expect(await confirm(older)).toMatchObject(refusal(400, 'bad_reset'));
  });

  test('someone who was stopped for wrong passwords can sign in as soon as they reset', async () => {
    for (let i = 0; i < 10; i++) await signIn(scene.ann.email, 'forgotten').expect(401);
    await signIn(scene.ann.email, 'forgotten').expect(429);
    await confirm(await resetSecret()).expect(204);
    await signIn(scene.ann.email, 'a new password').expect(200);
  });

  test('a reset link works once, even when used twice at the same moment', async () => {
    const secret = await resetSecret();
    const answers = await Promise.all([confirm(secret), confirm(secret, 'another password')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  test('a reset link can be checked without using it up, and a dead one says so', async () => {
    const check = (token: string) => scene.guest.call('POST /auth/reset/check', { token });
    const [older, secret] = [await resetSecret(), await resetSecret()];
    await check(secret).expect(200, { email: scene.ann.email });
    await confirm(secret).expect(204);
    for (const dead of [secret, older, 'made-up']) expect(await check(dead)).toMatchObject(refusal(400, 'bad_reset'));
  });

  test('a reset link lasts 30 minutes', async () => {
    const [late, inTime] = [await resetSecret(), await resetSecret()];
    scene.server.clock.aheadMs = 30 * 60_000;
    await confirm(late).expect(400);
    scene.server.clock.aheadMs = 28 * 60_000;
    await confirm(inTime).expect(204);
  });

  test('a reset request is answered alike for any address, and mails only an account', async () => {
    const unknown = await scene.guest.call('POST /auth/reset', { email: newEmail() });
    const known = await scene.guest.call('POST /auth/reset', { email: scene.ann.email });
    await scene.server.services.pending.finished();
    expect([unknown.status, unknown.text]).toEqual([202, known.text]);
    expect(scene.server.mails).toMatchObject([{ to: scene.ann.email }]);
  });

  test('deleting an account needs its password', async () => {
    const answer = await scene.ann.call('DELETE /account', { password: 'not this one' });
    expect(answer).toMatchObject(refusal(403, 'wrong_password'));
    await scene.ann.call('GET /me').expect(200);
  });

  test("deleting an account removes every record and file of theirs, and none of another's", async () => {
    const { ann, guest, server } = scene;
    const bob = await guest.register();
    const [bobsDesign, bobsPicture] = [await bob.save(), await bob.upload()];
    const [design, imageUrl] = [await ann.save(), await ann.upload()];
    const { body } = await ann.call('POST /ai/redesign', { imageUrl, prompt: 'blue', designId: design.id }).expect(200);
    await ann.redeem().expect(200);
    await resetSecret();

    await ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    expect(await rowsOf(ann.id)).toEqual([]);
    for (const url of [imageUrl, body.resultUrl]) expect(await server.store.readFile(url.slice(7))).toBeUndefined();
    await bob.call(`GET /designs/${bobsDesign.id}`).expect(200);
    await bob.call(`GET ${bobsPicture}`).expect(200);
  });

  test("a deleted account's devices are told so, even months later, and one that was only signed out is not", async () => {
    const [tablet, signedOut] = [await scene.ann.signIn(), await scene.ann.signIn()];
    await signedOut.call('POST /auth/logout').expect(204);
    await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    const gone = { ...refusal(401, 'unauthorized').body, accountDeleted: true };
    expect((await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(401)).body).toEqual(gone);
    scene.server.clock.aheadMs = 200 * DAY_MS;
    await scene.server.services.purge.sweep();
    expect((await tablet.call('GET /designs').expect(401)).body).toEqual(gone);
    expect((await signedOut.call('GET /designs').expect(401)).body.accountDeleted).toBeUndefined();
  });

  test('a deleted account can start again, and its old token does not open the new one', async () => {
    await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    const again = await scene.guest.register(scene.ann.email);
    await scene.ann.call('GET /me').expect(401);
    scene.server.clock.aheadMs = DAY_MS;
    await scene.server.services.purge.sweep();
    expect((await again.me()).id).not.toBe(scene.ann.id);
  });

  test('a save that lands just after the account is deleted is swept away', async () => {
    const { services, clock, store } = scene.server;
    const [caller, design] = [await services.accounts.identify(scene.ann.token), aDesign()];
    await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    await services.designs.save(caller, design.id, design);
    clock.aheadMs = DAY_MS;
    await services.purge.sweep();
    expect([await rowsOf(scene.ann.id), await store.erasures.get(scene.ann.id)]).toEqual([[], undefined]);
  });
});
