import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { openStore } from '../src/db/openStore';
import { withoutCredentials } from '../src/log';
import { mailerFor } from '../src/services/mailers';
import { readSettings } from '../src/settings';
import { aDesign, Client, newEmail, PASSWORD, refusal, sceneForEachTest } from './support/client';
import { startTestServer } from './support/testServer';

const SERVED = { PUBLIC_URL: 'https://plans.example.com/' };

describe('Settings', () => {
  test('the defaults are local, and no other setting opens local mode to the network', () => {
    expect(readSettings({ BIND_ADDRESS: '0.0.0.0', PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      jwtSecret: undefined,
      mailToFile: true,
      testPurchases: true,
    });
  });

  test('served mode gives nothing away unless told to', () => {
    expect(readSettings(SERVED)).toMatchObject({ host: '0.0.0.0', mailToFile: false, testPurchases: false });
    const trial = readSettings({ ...SERVED, BILLING: 'test', MAIL_TO: 'file' });
    expect(trial).toMatchObject({ mailToFile: true, testPurchases: true });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'plans.example.com'],
    ['SMTP_URL', 'https://mail.example.com'],
    ['DIFFUSION_URL', 'localhost:7860'],
    ['ALLOWED_ORIGINS', '*'],
    ['BILLING', 'live'],
    ['ACCOUNT_LIMIT_MB', '1 GB'],
    ['TRUST_PROXY', 'true'],
    ['PUBLIC_URL', 'https://plans.example.com/#/'],
  ])('a wrong %s is named', (name, value) => expect(() => readSettings({ [name]: value })).toThrow(name));

  test('a DATA_DIR that cannot be used is named', async () => {
    await expect(openStore(readSettings({ DATA_DIR: join(__filename, 'data') }))).rejects.toThrow('DATA_DIR');
  });

  test('stray spaces and commas in a list of origins do no harm', () => {
    const { allowedOrigins } = readSettings({ ALLOWED_ORIGINS: ' https://a.example/ , https://b.example, ' });
    expect(allowedOrigins).toEqual(['https://a.example', 'https://b.example']);
  });
});

describe('Local mode', () => {
  const webDir = mkdtempSync(join(tmpdir(), 'planner-web-'));
  const scene = sceneForEachTest(undefined, { webDir });
  beforeAll(() => writeFileSync(join(webDir, 'index.html'), 'the app'));
  afterAll(() => rmSync(webDir, { recursive: true }));

  test.each([
    ['Host', 'plans.example.com'],
    ['Host', 'localhost.example.com'],
    ['X-Forwarded-For', '127.0.0.1'],
    ['Forwarded', 'for=127.0.0.1'],
  ])('a request with %s: %s is refused', async (header, value) => {
    for (const route of ['GET /', 'GET /health']) {
      expect(await scene.guest.call(route).set(header, value)).toMatchObject(refusal(403, 'local_only'));
    }
  });

  test('a page from another site may not read answers', async () => {
    const { headers } = await scene.guest.call('OPTIONS /auth/login').set('Origin', 'https://example.com');
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  test('the app is served under a policy that lets it work over plain http', async () => {
    const { headers } = await scene.guest.call('GET /').expect(200, 'the app').expect('Cache-Control', 'no-cache');
    expect(headers['content-security-policy']).toMatch(/img-src 'self' blob: data:;.*script-src 'self';/);
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers['strict-transport-security']).toBeUndefined();
  });

  test('the log holds each request, and no password, token, email or reset secret', async () => {
    await scene.guest.call('GET /?reset=sesame');
    await scene.guest.call('POST /auth/login', `{"password": "${PASSWORD}`);
    await scene.ann.me();
    const log = scene.server.logs.join('\n');
    expect(log).toMatch(/POST \/auth\/register 201 .*\n.*GET \/ 200/);
    for (const secret of ['sesame', PASSWORD, scene.ann.token, scene.ann.email]) expect(log).not.toContain(secret);
    expect(withoutCredentials('at mongodb://ann:p@ss@db/plans now')).toBe('at mongodb://***@db/plans now');
  });
});

describe('Served mode', () => {
  const scene = sceneForEachTest(undefined, {
    env: { ...SERVED, ALLOWED_ORIGINS: 'http://localhost:8081' },
    mailer: undefined,
  });
  const signIn = (email: string, password: string, from = '198.51.100.1') =>
    scene.guest.call('POST /auth/login', { email, password }).set('X-Forwarded-For', from);

  test('it answers through a proxy, and to the origins that it was given', async () => {
    const headers = { Host: 'plans.example.com', 'X-Forwarded-For': '198.51.100.1', Origin: 'http://localhost:8081' };
    const answer = await scene.guest.call('GET /health').set(headers).expect(200);
    expect(answer.headers['access-control-allow-origin']).toBe('http://localhost:8081');
    expect(answer.headers['strict-transport-security']).toMatch(/max-age/);
  });

  test('test purchases are refused', async () => {
    expect(await scene.ann.redeem()).toMatchObject(refusal(403, 'purchases_off'));
    await scene.ann.call('GET /billing').expect(200, { testPurchases: false });
    expect((await scene.ann.me()).entitlement).toBe('free');
  });

  test('with no mail server, a reset says so for any address', async () => {
    for (const email of [scene.ann.email, newEmail()]) {
      expect(await scene.guest.call('POST /auth/reset', { email })).toMatchObject(refusal(503, 'mail_off'));
    }
  });

  test('ten wrong passwords stop the guesser, but not the household or the owner elsewhere', async () => {
    const [{ email }, bob] = [scene.ann, await scene.guest.register()];
    for (let i = 0; i < 10; i++) await signIn(i % 2 ? email : email.toUpperCase(), 'a guess').expect(401);
    const stopped = await signIn(email, PASSWORD);
    expect(stopped).toMatchObject(refusal(429, 'rate_limited'));
    expect(Number(stopped.headers['retry-after'])).toBeGreaterThan(0);
    await signIn(bob.email, PASSWORD).expect(200);
    await signIn(email, PASSWORD, '198.51.100.2').expect(200);
  });

  test('a guesser gains nothing by moving about in their IPv6 network', async () => {
    for (let i = 0; i < 10; i++) await signIn(scene.ann.email, 'a guess', `2001:db8:0:${i}::1`).expect(401);
    await signIn(scene.ann.email, PASSWORD, '2001:db8:0:ff::2').expect(429);
    await signIn(scene.ann.email, PASSWORD, '2001:db8:0:100::1').expect(200);
  });

  test('guessing the password to delete an account is stopped too', async () => {
    for (let i = 0; i < 10; i++) await scene.ann.call('DELETE /account', { password: 'a guess' }).expect(403);
    await scene.ann.call('DELETE /account', { password: PASSWORD }).expect(429);
  });

  test('good sign-ins and autosaves never meet a limit', async () => {
    let design = aDesign();
    for (let i = 0; i < 15; i++) await signIn(scene.ann.email, PASSWORD).expect(200);
    for (let i = 0; i < 320; i++) design = await scene.ann.save(design);
    expect(design.version).toBe(320);
  });
});

describe('Sign-ins that overlap', () => {
  const scene = sceneForEachTest(undefined, { passwordCost: 2 ** 11 });

  test('of thirty at once, all the right ones pass, and only ten wrong ones are tried', async () => {
    const signIn = async (password: string) =>
      (await scene.guest.call('POST /auth/login', { email: scene.ann.email, password })).status;
    const burst = (password: string) => Promise.all(Array.from({ length: 30 }, () => signIn(password)));
    expect(await burst(PASSWORD)).toEqual(Array(30).fill(200));
    expect((await burst('a guess')).sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  });
});

describe('Reset mail through a real SMTP server', () => {
  const received: { to: string[]; raw: string; secure: boolean }[] = [];
  const passwordsSeen: string[] = [];
  // It warns that its built-in certificate is public.
  const warnings = jest.spyOn(console, 'error').mockImplementation(() => {});
  const [plain, withTls] = [['STARTTLS'], []].map(
    (disabledCommands) =>
      new SMTPServer({
        disabledCommands,
        disableReverseLookup: true,
        allowInsecureAuth: true,
        onAuth({ username, password }, _session, done) {
          passwordsSeen.push(password);
          return password === 'postbox' ? done(null, { user: username }) : done(new Error('Wrong password'));
        },
        async onData(stream, { envelope, secure }, done) {
          received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream), secure });
          done();
        },
      }),
  );
  warnings.mockRestore();
  for (const smtp of [plain, withTls]) {
    beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => new Promise((resolve) => smtp.close(resolve)));
  }
  beforeEach(() => [received, passwordsSeen].forEach((list) => list.splice(0)));

  async function askForReset(smtpPassword: string, { host = '127.0.0.1', smtp = plain, query = '' } = {}) {
    const env = { ...SERVED, SMTP_URL: `smtp://planner:${smtpPassword}@${host}:${smtp.server.address().port}${query}` };
    const server = await startTestServer({ env, mailer: mailerFor(readSettings(env), console as never) });
    const ann = await new Client(server.url).register();
    const ask = () => ann.call('POST /auth/reset', { email: ann.email }).set('Host', 'elsewhere.example.com');
    await ask().expect(202);
    await server.services.pending.finished();
    return { server, ann, ask };
  }

  // This reaches the test's own mail server, by an address that is not written as a loopback one.
  const host = '[::ffff:127.0.0.1]';

  test.each(['', '?ignoreTLS=true&requireTLS=false'])(
    'beyond loopback, nothing is sent without TLS %s',
    async (query) => {
      const { server } = await askForReset('postbox', { host, query });
      await server.close();
      expect([passwordsSeen, received]).toEqual([[], []]);
      expect(server.logs.join()).toContain('STARTTLS');
    },
  );

  test('beyond loopback, mail goes over TLS', async () => {
    // The test's mail server signs its own certificate.
    const { server } = await askForReset('postbox', { host, smtp: withTls, query: '?tls.rejectUnauthorized=false' });
    await server.close();
    expect(received).toMatchObject([{ secure: true }]);
  });

  test('the link leads to PUBLIC_URL whatever the Host header, and sets the new password', async () => {
    const { server, ann } = await askForReset('postbox');
    expect(received).toMatchObject([
      { to: [ann.email], raw: expect.stringContaining('From: no-reply@plans.example.com') },
    ]);
    const unwrapped = received[0].raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
    const [, token] = /^https:\/\/plans\.example\.com\/\?reset=(\S+)/m.exec(unwrapped)!;
    await ann.call('POST /auth/reset/confirm', { token, password: 'a new password' }).expect(204);
    await ann.signIn('a new password');
    await server.close();
  });

  test('an address gets five mails at most, and a shutdown waits for them', async () => {
    const { server, ask } = await askForReset('postbox');
    for (const status of [202, 202, 202, 202, 429]) await ask().expect(status);
    await server.close();
    expect(received).toHaveLength(5);
  });

  test("a mail server's refusal is logged, and not shown to the caller", async () => {
    const { server } = await askForReset('mistyped');
    await server.close();
    expect(server.logs.join()).toContain('Sending a reset mail failed');
    expect(server.logs.join()).not.toContain('mistyped');
  });
});
