import { type LinkState, testReceipt } from '@planner/plan/api';
import { DEFAULT_CEILING_HEIGHT_MM, DEFAULT_SLAB_MM, FORMAT_VERSION, newId } from '@planner/plan/model';
import type { Page } from '@playwright/test';
import { floorOf, rectangle } from '../plan/tests/floors';
import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';
import { cameraAtRest, walkTowards } from './support/viewer';

const NAME = '<b>Tom & Jo</b>';
const ground = floorOf(rectangle(4000, 3000), { notes: [{ id: 'note', x: 1200, y: 600, text: '<i>Piano</i>' }] });
const upper = floorOf(rectangle(4000, 2000), { name: 'Upstairs', level: 1 });
const totalArea = (page: Page) => page.getByTestId('total-area');

test('a link is made, walked with no account, switched off, and found dead', async ({ page, account, newDevice }) => {
  test.slow();
  await account.call('POST', '/billing/receipts', { receipt: testReceipt('pro.weekly') });
  const design = await account.seed({ name: NAME, floors: [ground, upper] });
  await account.openApp(page);
  await page.context().grantPermissions(['clipboard-read']);
  await button(page, `Options for ${NAME}`).tap();
  await button(page, 'Share a link').tap();
  expect(await account.call('GET', `/designs/${design.id}/link`)).toEqual({ url: null });
  await button(page, 'Make a link').tap();
  await expect(page.getByText('This link opens only on this computer')).toBeVisible();
  await button(page, 'Copy link').tap();
  await expect(page.getByText('The link is copied.').first()).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId('link-address')).toHaveText(url);

  const guest = await newDevice();
  const writes: string[] = [];
  guest.on('request', (request) => !/GET|HEAD/.test(request.method()) && writes.push(request.url()));
  await guest.goto(url);
  await guest.reload();
  await expect(guest.getByRole('heading', { name: NAME })).toBeVisible();
  await expect(totalArea(guest)).toContainText('12.0');

  await expect(guest.getByTestId('plan').getByText('<i>Piano</i>')).toBeVisible();

  // A tap on a wall opens no panel, and a drag on one moves the view and not the wall.
  const drafter = await Drafter.on(guest);
  const { fingers } = drafter;
  const wall = await drafter.spotOf([2000, 3050]);
  await fingers.tap(wall);
  await fingers.down(wall);
  await fingers.move({ x: wall.x, y: wall.y + 60 });
  await fingers.up();
  await expect.poll(async () => (await drafter.spotOf([2000, 3050])).y).toBeGreaterThan(wall.y + 40);
  await expect(totalArea(guest)).toContainText('12.0');

  await button(guest, 'Orbit').tap();
  expect((await cameraAtRest(guest)).heightMm).toBeGreaterThan(DEFAULT_CEILING_HEIGHT_MM);
  await button(guest, 'Back').tap();
  await guest.getByRole('radio', { name: 'Upstairs' }).tap();
  await expect(totalArea(guest)).toContainText('8.0');
  await guest.evaluate(() => delete graphics.camera);
  await button(guest, 'Walk').tap();
  expect((await cameraAtRest(guest)).heightMm).toBeCloseTo(DEFAULT_CEILING_HEIGHT_MM + DEFAULT_SLAB_MM + 1600, 0);
  expect((await walkTowards(guest, fingers, { x: 5000, y: 1000 })).x).toBeCloseTo(3800, -1);
  expect([writes, await guest.evaluate(() => JSON.stringify(localStorage))]).toEqual([
    [],
    expect.not.stringContaining('walls'),
  ]);

  await button(page, 'Switch off link').tap();
  await expect(button(page, 'Make a link')).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await button(guest, 'Open the app').tap();
  await expect(guest.getByLabel('Email')).toBeVisible();
  expect(guest.url()).not.toContain('shared');
});

test('a visitor is told that a draft has no scale', async ({ app, account }) => {
  const draft = { imageUrl: `/media/${newId()}`, x: 0, y: 0, widthMm: 5000, heightMm: 4000, scaleSet: false };
  const design = await account.seed({ floors: [ground], draft });
  await app.goto((await account.call<LinkState>('PUT', `/designs/${design.id}/link`)).url!);
  await expect(app.getByText('Not to scale')).toBeVisible();
});

test('a link that cannot be loaded is not called dead, and a newer format is not drawn empty', async ({
  app,
  account,
}) => {
  const design = await account.seed({ floors: [ground] });
  const { url } = await account.call<LinkState>('PUT', `/designs/${design.id}/link`);
  await app.route('**/shared/*', (route) => route.abort(), { times: 1 });
  await app.goto(url!);
  await expect(app.getByRole('alert')).toContainText('cannot be reached');
  await button(app, 'Try again').tap();
  await expect(totalArea(app)).toContainText('12.0');

  const floors = [{ ...ground, walls: [], graph: ground.walls }];
  await account.call('PUT', `/designs/${design.id}`, { ...design, formatVersion: FORMAT_VERSION + 1, floors });
  await app.reload();
  await expect(app.getByRole('alert')).toContainText('newer version');
  await button(app, 'Open the app').tap();
  await expect(app.getByRole('heading', { name: 'Designs', exact: true })).toBeVisible();
});

test('a link is made from the Editor, without Pro, and shows the units in use', async ({
  page,
  account,
  newDevice,
}) => {
  await account.openEditor(page, { floors: [ground] });
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  for (const name of ['Export', 'Share a link', 'Make a link']) await button(page, name).tap();
  const guest = await newDevice();
  await guest.goto(await page.getByTestId('link-address').innerText());
  await expect(totalArea(guest)).toContainText('129 sq ft');
});
