// Every later release must open what the first one wrote. Never regenerate these fixtures: add new ones beside them.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { layoutOf, roomOf } from '@planner/plan/layout';
import { type Design, FORMAT_VERSION } from '@planner/plan/model';
import { migrate, parseDesign } from '@planner/plan/schema';
import Database from 'better-sqlite3';
import { openSqlite } from '../src/db/sqlite';
import type { Store } from '../src/db/store';
import version1 from './fixtures/version1.design.json';
import { aDesign, Client, PASSWORD, refusal } from './support/client';
import { describeWithMongo, scratchMongoUri } from './support/stores';
import { startTestServer, type TestServer } from './support/testServer';

const design = version1 as Design;
const now = () => Date.parse('2027-01-07T00:00:00Z');
const folder = mkdtempSync(join(tmpdir(), 'planner-'));
afterAll(() => rmSync(folder, { recursive: true }));

function copyOfDatabase(fixture: string): string {
  const path = join(mkdtempSync(join(folder, 'copy-')), 'planner.sqlite');
  copyFileSync(join(__dirname, 'fixtures', fixture), path);
  return path;
}

test('a version 1 design opens with every field, and its room has the same name and area', () => {
  const opened = parseDesign(design) as Design;
  expect(opened).toEqual(design);
  const layout = layoutOf(migrate(opened).floors[0]);
  expect(layout.spaces.map((space) => [roomOf(layout, space)?.name, space.areaMm2])).toEqual([['Café 家', 12_000_000]]);
});

test('a version 1 database opens with its account, designs, pictures and gallery, and takes a save', async () => {
  const store = openSqlite(copyOfDatabase('version1.sqlite'));
  const server = await startTestServer({ store, now });
  const ann = await new Client(server.url, '', 'ann@example.com').signIn();
  expect(await ann.me()).toMatchObject({ defaultUnits: 'imperial', entitlement: 'pro', aiRunsThisMonth: 1 });
  await ann.call(`GET /designs/${design.id}`).expect(200, design);
  await ann.put({ ...design, id: design.copyOf! }).expect(409);
  expect(String((await ann.call(`GET ${design.draft!.imageUrl}`)).body)).toBe('photo');
  expect((await ann.call(`GET /designs/${design.id}/redesigns`)).body.redesigns).toMatchObject([{ prompt: 'blue' }]);
  expect((await ann.save(design)).version).toBe(2);
  await server.close();
  await store.close();
});

test('a database from a newer release is refused', () => {
  const path = copyOfDatabase('version1.sqlite');
  new Database(path).exec('PRAGMA user_version = 99').close();
  expect(() => openSqlite(path)).toThrow('newer release');
});

/** The house has two floors and Pro items, and its owner's subscription has ended. */
function upgradeTests(open: () => Promise<Store>) {
  let [store, server, ann, house] = [] as unknown as [Store, TestServer, Client, Design];
  const fetched = async () => (await ann.call(`GET /designs/${design.id}`).expect(200)).body;
  beforeEach(async () => {
    store = await open();
    server = await startTestServer({ store, now });
    ann = await new Client(server.url, '', 'ann@example.com').signIn();
    house = await fetched();
  });
  afterEach(async () => {
    await server.close();
    await store.close();
  });

  test('it opens whole', async () => {
    expect(await ann.me()).toMatchObject({ defaultUnits: 'imperial', entitlement: 'free', aiRunsThisMonth: 1 });
    expect(house.floors).toMatchObject([design.floors[0], { name: 'Floor 2', walls: design.floors[0].walls }]);
    expect(await ann.put(aDesign({ id: design.copyOf }))).toMatchObject(refusal(409, 'deleted'));
    const [redesign] = (await ann.call(`GET /designs/${design.id}/redesigns`)).body.redesigns;
    for (const url of [house.draft!.imageUrl, redesign.resultUrl]) {
      expect((await ann.call(`GET ${url}`).expect(200)).body.length).toBeGreaterThan(100);
    }
  });

  test('an old app gets version 1 back and goes on saving, also by a retry from before the upgrade', async () => {
    await ann.put({ ...house, version: 0 }, 'first save').expect(200, house);
    const saved = await ann.save({ ...house, name: 'Renamed in the old app' });
    expect([saved.formatVersion, await fetched()]).toEqual([1, saved]);
    expect((await ann.save(aDesign({ formatVersion: 1 }))).formatVersion).toBe(1);
  });

  test('a new app saves it migrated with no conflict and no Pro, and then an old app cannot save over it', async () => {
    const saved = await ann.save(migrate(house));
    expect(saved).toEqual({ ...house, formatVersion: FORMAT_VERSION, version: 2 });
    expect(await ann.put(house)).toMatchObject({ status: 409, body: { current: saved } });
    expect(await ann.put({ ...house, version: 2 })).toMatchObject(refusal(400, 'newer_format'));
    await ann.put(aDesign({ floors: house.floors, copyOf: house.id, formatVersion: 1 })).expect(200);
  });

  test("what it held counts toward the account's limit, and goes with the account", async () => {
    await ann.save();
    const { bytes, id } = (await store.media.ownedBy(ann.id, 1))[0];
    expect(bytes).toBe((await store.readFile(id))!.length);
    await ann.call('DELETE /account', { password: PASSWORD }).expect(204);
    expect([await store.designs.ownedBy(ann.id, 1), await store.readFile(id)]).toEqual([[], undefined]);
  });
}

describe('A version 1 house on SQLite', () =>
  upgradeTests(async () => openSqlite(copyOfDatabase('version1.house.sqlite'))));

describeWithMongo('A version 1 house on MongoDB', () => {
  const uri = scratchMongoUri();
  upgradeTests(async () => {
    const mongoose = jest.requireActual('mongoose');
    const dump = readFileSync(join(__dirname, 'fixtures/version1.house.mongo.json'), 'utf8');
    const connection = await mongoose.createConnection(uri).asPromise();
    await connection.dropDatabase();
    for (const [name, entries] of Object.entries(mongoose.mongo.BSON.EJSON.parse(dump))) {
      await connection.collection(name).insertMany(entries);
    }
    await connection.close();
    return jest.requireActual('../src/db/mongo').openMongo(uri);
  });
});
