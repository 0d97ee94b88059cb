// Every later release must open what the first one wrote. Never regenerate these fixtures: add new ones beside them.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { layoutOf, roomOf } from '@planner/plan/layout';
import type { Design } from '@planner/plan/model';
import { parseDesign } from '@planner/plan/schema';
import Database from 'better-sqlite3';
import { openSqlite } from '../src/db/sqlite';
import design from './fixtures/version1.design.json';
import { Client } from './support/client';
import { startTestServer } from './support/testServer';

const folder = mkdtempSync(join(tmpdir(), 'planner-'));
afterAll(() => rmSync(folder, { recursive: true }));

function copyOfDatabase(name: string): string {
  copyFileSync(join(__dirname, 'fixtures/version1.sqlite'), join(folder, name));
  return join(folder, name);
}

test('a version 1 design opens with every field, and its room has the same name and area', () => {
  const opened = parseDesign(design) as Design;
  expect(opened).toEqual(design);
  const layout = layoutOf(opened.floors[0]);
  expect(layout.spaces.map((space) => [roomOf(layout, space)?.name, space.areaMm2])).toEqual([['Café 家', 12_000_000]]);
});

test('a version 1 database opens with its account, designs, pictures and gallery, and takes a save', async () => {
  const store = openSqlite(copyOfDatabase('old.sqlite'));
  const server = await startTestServer({ store, now: () => Date.parse(design.updatedAt) });
  const ann = await new Client(server.url, '', 'ann@example.com').signIn();
  expect(await ann.me()).toMatchObject({ defaultUnits: 'imperial', entitlement: 'pro', aiRunsThisMonth: 1 });
  await ann.call(`GET /designs/${design.id}`).expect(200, design);
  await ann.put({ ...design, id: design.copyOf } as Design).expect(409);
  expect(String((await ann.call(`GET ${design.draft.imageUrl}`)).body)).toBe('photo');
  expect((await ann.call(`GET /designs/${design.id}/redesigns`)).body.redesigns).toMatchObject([{ prompt: 'blue' }]);
  expect((await ann.save(design as Design)).version).toBe(2);
  await server.close();
  await store.close();
});

test('a database from a newer release is refused', () => {
  const path = copyOfDatabase('newer.sqlite');
  new Database(path).exec('PRAGMA user_version = 99').close();
  expect(() => openSqlite(path)).toThrow('newer release');
});
