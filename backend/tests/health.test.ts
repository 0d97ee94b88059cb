import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync, statfsSync, statSync } from 'node:fs';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gridOfRooms } from '../../plan/tests/floors';
import { openDatabase, openSqlite } from '../src/db/sqlite';
import { aDesign, Client, newEmail, PASSWORD, refusal, sceneForEachTest, until } from './support/client';
import { describeWithMongo, scratchMongoUri } from './support/stores';
import { startTestServer } from './support/testServer';

const DISK_FULL = refusal(507, 'disk_full', expect.stringContaining('disk space'));
const DOWN = refusal(503, 'store_down');
const upload = (user: Client, bytes = 9) => user.call('POST /media').attach('file', Buffer.alloc(bytes, 1), 'a.png');

describe('As a disk of 100 GB fills', () => {
  const scene = sceneForEachTest();
  const leaveFree = (megabytes: number) => {
    jest.spyOn(scene.server.store, 'diskSpace').mockResolvedValue({ freeBytes: megabytes * 1e6, totalBytes: 1e11 });
    scene.server.clock.aheadMs += 2000;
  };

  test('pictures are refused first, then saves, and signing in and deleting never are', async () => {
    const { ann, guest } = scene;
    leaveFree(400);
    expect(await upload(ann)).toMatchObject(DISK_FULL);
    const saved = await ann.save();
    await guest.call('GET /health').expect(200, { status: 'ok' });

    leaveFree(100);
    expect(await ann.put(saved)).toMatchObject(DISK_FULL);
    expect(await guest.call('POST /auth/register', { email: newEmail(), password: PASSWORD })).toMatchObject(DISK_FULL);
    expect(await guest.call('GET /health')).toMatchObject(DOWN);
    await (await ann.signIn()).call(`DELETE /designs/${saved.id}?version=1`).expect(204);
    await ann.call('DELETE /account', { password: PASSWORD }).expect(204);

    leaveFree(1000);
    await (await guest.register()).upload();
    await guest.call('GET /health').expect(200);
  });
});

test('a store that can be read but not written is not healthy', async () => {
  const server = await startTestServer();
  jest.spyOn(server.store, 'testWrite').mockRejectedValue(new Error('read-only'));
  expect(await new Client(server.url).call('GET /health')).toMatchObject(DOWN);
  await server.close();
});

test('SQLite flushes the drive itself, and keeps a reserve as large as its data', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'planner-'));
  const path = join(folder, 'planner.sqlite');
  const [store, db] = [openSqlite(path), openDatabase(path)];
  expect(db.pragma('fullfsync', { simple: true })).toBe(1);
  await store.writeFile('picture', Buffer.alloc(3e6));
  await store.maintain();
  expect(statSync(`${path}-reserve`).size).toBeGreaterThan(3e6);
  db.close();
  await store.close();
  rmSync(folder, { recursive: true });
});

describeWithMongo('With MongoDB out of reach', () => {
  const uri = new URL(scratchMongoUri());

  test('the server is unhealthy, and healthy again when it is back', async () => {
    const sockets: Socket[] = [];
    let isCut = false;
    const cable = createServer((near) => {
      if (isCut) return void near.destroy();
      const far = connect(Number(uri.port), uri.hostname);
      sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
      near.pipe(far).pipe(near);
    });
    await once(cable.listen(0, '127.0.0.1'), 'listening');
    const through = `mongodb://127.0.0.1:${(cable.address() as AddressInfo).port}${uri.pathname}?directConnection=true`;
    const store = await jest.requireActual('../src/db/mongo').openMongo(through);
    const server = await startTestServer({ store });
    const health = () => new Client(server.url).call('GET /health');
    await health().expect(200);
    isCut = true;
    for (const socket of sockets) socket.destroy();
    expect(await health()).toMatchObject(DOWN);
    isCut = false;
    await until(async () => (await health()).ok);
    await server.close();
    await store.close();
    cable.close();
  });
});

const SMALL_DISK = process.env.TEST_SMALL_DISK;

(SMALL_DISK ? describe : describe.skip)('On a real disk that is full', () => {
  let folder: string;
  beforeEach(() => {
    const { blocks, bsize } = statfsSync(SMALL_DISK!);
    if (blocks * bsize > 100e6) throw new Error('TEST_SMALL_DISK must be a filesystem of under 100 MB: it is filled.');
    folder = mkdtempSync(join(SMALL_DISK!, 'planner-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  async function start() {
    const store = openSqlite(join(folder, 'planner.sqlite'));
    const server = await startTestServer({ store });
    return { guest: new Client(server.url), stop: () => server.close().then(store.close) };
  }

  function fillToTheLastByte() {
    expect(() => {
      for (;;) appendFileSync(join(folder, 'other'), Buffer.alloc(65_536));
    }).toThrow('ENOSPC');
  }

  test.each(['its users', 'another program', 'another program while the server was stopped'])(
    'filled by %s, it lets a user sign in and delete their account',
    async (filler) => {
      let { guest, stop } = await start();
      let ann = await guest.register();
      if (filler === 'its users') {
        await until(async () => !(await upload(ann, 1e6)).ok);
        await until(async () => !(await ann.put(aDesign({ floors: [gridOfRooms(12, 12)] }))).ok);
      } else {
        for (let i = 0; i < 3; i++) await upload(ann, 1e6).expect(201);
        if (filler.endsWith('stopped')) await stop();
        fillToTheLastByte();
        if (filler.endsWith('stopped')) ({ guest, stop } = await start());
        ann = ann.at(guest.url);
        expect(await guest.call('GET /health')).toMatchObject(DOWN);
      }
      expect(await upload(ann)).toMatchObject(DISK_FULL);
      expect(await ann.put(aDesign({ floors: [gridOfRooms(12, 12)] }))).toMatchObject(DISK_FULL);
      for (let i = 0; i < 150; i++) ann = await ann.signIn();
      await ann.call('DELETE /account', { password: PASSWORD }).expect(204);
      rmSync(join(folder, 'other'), { force: true });
      await (await guest.register()).upload();
      await stop();
    },
  );
});
