// These start the built server, which `npm test` and `npm run build` keep fresh.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import type { Design } from '@planner/plan/model';
import mongoose from 'mongoose';
import sharp from 'sharp';
import { RunningServer } from '../../e2e/support/server';
import { readSettings } from '../src/settings';
import { aDesign, Client, PASSWORD, until } from './support/client';
import { describeWithMongo, scratchMongoUri } from './support/stores';

const servers: RunningServer[] = [];
function start(env: Record<string, string> = {}) {
  servers.push(new RunningServer(env));
  return servers.at(-1)!.start();
}
afterEach(() => Promise.all(servers.splice(0).map((server) => server.remove())));

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();

function survivesKills(env: Record<string, string>) {
  test('killing the server during saves loses none that it acknowledged, and a retry makes no conflict', async () => {
    const server = await start(env);
    const ann = await new Client(server.url).register();
    const acknowledged = await Promise.all(Array.from({ length: 8 }, () => ann.save()));
    const nextEdit = (design: Design) => ann.put({ ...design, name: `Edit ${design.version}` }, `${design.version}`);

    for (const savesBeforeKill of [10, 25, 40]) {
      let saves = 0;
      let killed: Promise<void> | undefined;
      await Promise.allSettled(
        acknowledged.map(async (_, i) => {
          for (;;) {
            acknowledged[i] = (await nextEdit(acknowledged[i]).expect(200)).body;
            if (++saves === savesBeforeKill) killed = server.stop('SIGKILL');
          }
        }),
      );
      expect(killed).toBeDefined();
      await killed;
      await server.start();
      for (const [i, design] of acknowledged.entries()) {
        const { body } = await ann.call(`GET /designs/${design.id}`).expect(200);
        expect([0, 1]).toContain(body.version - design.version);
        expect(body).toEqual({
          ...design,
          version: body.version,
          name: body.version > 1 ? `Edit ${body.version - 1}` : 'Flat',
        });
        acknowledged[i] = (await nextEdit(design).expect(200)).body;
      }
    }
  });
}

describe('A process on SQLite', () => {
  survivesKills({});

  test('a shutdown finishes the save under way, and exits cleanly', async () => {
    const server = await start();
    const [ann, design] = [await new Client(server.url).register(), aDesign()];
    const headers = {
      Authorization: `Bearer ${ann.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const save = request(`${server.url}/designs/${design.id}`, { method: 'PUT', headers });
    await once(save, 'continue');
    const child = server.process!;
    const stopped = server.stop();
    await until(() =>
      ann.call('GET /health').then(
        () => false,
        () => true,
      ),
    );
    const [answer] = await once(save.end(JSON.stringify(design)), 'response');
    await stopped;
    expect([answer.statusCode, child.exitCode]).toEqual([200, 0]);
  });

  test('reset mail goes to a file, and a deleted account leaves no trace in the data folder', async () => {
    const server = await start();
    const ann = await new Client(server.url).register();
    await ann.save(await ann.save(aDesign({ name: 'Secret den' })));
    await ann.call('POST /auth/reset', { email: ann.email }).expect(202);
    await until(() => filesIn(server.dataDir).includes(`${server.url}/?reset=`));
    expect(filesIn(server.dataDir).includes('Secret den')).toBe(true);
    await ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    expect([ann.email, 'Secret den'].filter((trace) => filesIn(server.dataDir).includes(trace))).toEqual([]);
  });

  test('--help lists every setting, any other argument is refused, and neither starts the server', () => {
    servers.push(new RunningServer());
    const { dataDir } = servers[0];
    const options = { env: { PORT: '0', DATA_DIR: dataDir }, encoding: 'utf8', timeout: 30_000 } as const;
    const run = (argument: string) =>
      spawnSync(process.execPath, [join(__dirname, '../../dist/server/main.js'), argument], options);
    const settings = new Set<string | symbol>();
    readSettings(
      new Proxy({}, { get: (_, name) => (settings.add(name), name === 'PUBLIC_URL' ? 'http://localhost' : undefined) }),
    );

    const help = run('--help');
    expect([help.status, new Set(help.stdout.match(/(?<=^ {2})[A-Z_]+/gm))]).toEqual([0, settings]);
    for (const argument of ['--port=80', 'start']) {
      expect(run(argument)).toMatchObject({ status: 1, stderr: expect.stringContaining(argument.split('=')[0]) });
    }
    expect(readdirSync(dataDir)).toEqual([]);
  });

  test('with a MongoDB that does not answer, it stops and never falls back', async () => {
    const deaf = createServer((socket) => socket.destroy());
    await once(deaf.listen(0, '127.0.0.1'), 'listening');
    const MONGODB_URI = `mongodb://127.0.0.1:${(deaf.address() as AddressInfo).port}/plans`;
    await expect(start({ MONGODB_URI })).rejects.toThrow('code 1');
    deaf.close();
    expect(readdirSync(servers[0].dataDir)).toEqual([]);
  });
});

describeWithMongo('Processes on MongoDB', () => {
  survivesKills({ MONGODB_URI: scratchMongoUri() });
  const [shared, erased] = [{ MONGODB_URI: scratchMongoUri() }, { MONGODB_URI: scratchMongoUri() }];

  test('a deleted account leaves no trace in any collection, and no chunk in GridFS', async () => {
    const ann = await new Client((await start(erased)).url).register();
    await ann.save(aDesign({ name: 'Secret den' }));
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    await ann.upload(
      await sharp({ create: { width: 500, height: 500, channels: 3, background: 'grey', noise } })
        .png()
        .toBuffer(),
    );
    const connection = await mongoose.createConnection(erased.MONGODB_URI).asPromise();
    const count = (name: string) => connection.collection(name).countDocuments();
    expect(await count('fs.chunks')).toBeGreaterThan(1);

    await ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    expect([await count('fs.files'), await count('fs.chunks')]).toEqual([0, 0]);
    const left = await Promise.all((await connection.db!.collections()).map((entries) => entries.find().toArray()));
    expect(JSON.stringify(left)).not.toMatch(new RegExp(`Secret den|${ann.email}|"ownerId":"${ann.id}"`));
    await connection.close();
  });

  test('two that start together share sign-ins, and let one of twenty racing saves win', async () => {
    const [first, second] = await Promise.all([start(shared), start(shared)]);
    const ann = await new Client(first.url).register();
    const devices = [ann, new Client(second.url, ann.token)];
    let base = aDesign();
    for (let round = 0; round < 5; round++) {
      const answers = await Promise.all(
        Array.from({ length: 20 }, (_, i) => devices[i % 2].put({ ...base, name: `No. ${i}` })),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
      base = answers.find(({ ok }) => ok)!.body;
      for (const device of devices) await device.call(`GET /designs/${base.id}`).expect(200, base);
    }
  });
});
