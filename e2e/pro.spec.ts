import type { User } from '@planner/plan/api';
import { settled } from '@planner/plan/layout';
import type { Page } from '@playwright/test';
import { planImage } from '../backend/tests/imaging/planImage';
import { floorOf, rectangle } from '../plan/tests/floors';
import { Account, cardOf, button } from './support/accounts';
import { spendRuns } from './support/photos';
import { Drafter } from './support/drawing';
import { buyMonthly, download, subscribe } from './support/pro';
import { expect, test } from './support/test';
import { backToEditor, enterWalk } from './support/viewer';

const paywall = (page: Page) => page.getByRole('heading', { name: 'Get Pro' });
const entitlementOf = async (account: Account) => (await account.call<User>('GET', '/me')).entitlement;

const twoFloors = () => [
  settled(floorOf(rectangle(4000, 3000))),
  settled(floorOf(rectangle(3000, 2000), { name: 'Attic', level: 1 })),
];

async function openPaywall(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await button(page, 'Get Pro').tap();
}

async function switchTo(page: Page, floorName: string) {
  await button(page, 'Floors').tap();
  await page.getByRole('radio', { name: floorName }).tap();
  await expect(page.getByTestId('floor-name')).toHaveText(floorName);
}

test('Acceptance 9: Pro unlock', async ({ page, account }) => {
  const picture = await planImage();
  await spendRuns(account, 3);
  await account.openApp(page);
  await button(page, 'From photo').tap();
  await expect(paywall(page)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Weekly, $3.99 a week' })).toBeVisible();
  await expect(page.getByText('This is a test purchase')).toBeVisible();

  await buyMonthly(page);
  await expect(page.getByText('Unlimited AI runs with Pro')).toBeVisible({ timeout: 10_000 });
  expect(await account.call('GET', '/me')).toMatchObject({
    entitlement: 'pro',
    subscription: { productId: 'pro.monthly', isTest: true },
  });

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose from library').tap()]);
  await chooser.setFiles({ name: 'plan.png', mimeType: 'image/png', buffer: picture });
  await button(page, 'Convert to plan').tap();
  await button(page, 'Export').tap();
  expect((await download(page, 'PDF')).bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a cancelled or failed purchase changes nothing, and a good one leads back to the task', async ({
  page,
  account,
}) => {
  await account.openEditor(page, { floors: twoFloors().slice(0, 1) });
  await button(page, 'Export').tap();
  await button(page, 'PNG').tap();
  await expect(page.getByText('Exporting a plan needs Pro.')).toBeVisible();

  await button(page, 'Subscribe').tap();
  await button(page, 'Cancel').tap();
  await page.route('**/billing/receipts', (route) => route.abort(), { times: 1 });
  await buyMonthly(page);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await button(page, 'Restore purchases').tap();
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  expect(await entitlementOf(account)).toBe('free');

  await buyMonthly(page);
  expect((await download(page, 'PNG')).name).toBe('Flat.png');
});

test('a receipt serves one account, Restore finds a purchase made elsewhere, and a test one can be ended', async ({
  app,
  account,
  server,
}) => {
  await openPaywall(app);
  await buyMonthly(app);
  await expect(app.getByText('Pro, monthly').first()).toBeVisible();

  const other = await Account.register(server.url);
  await other.openApp(app);
  await openPaywall(app);
  await button(app, 'Restore purchases').tap();
  await expect(app.getByRole('alert')).toHaveText('This purchase belongs to another account.');
  await subscribe(other);
  await button(app, 'Restore purchases').tap();
  await button(app, 'Manage subscription').waitFor();

  await account.openApp(app);
  await app.getByRole('tab', { name: 'Settings' }).tap();
  await button(app, 'Manage subscription').tap();
  await button(app, 'End test purchase').tap();
  await expect(paywall(app)).toBeVisible();
  expect([await entitlementOf(account), await entitlementOf(other)]).toEqual(['free', 'pro']);
});

test('the Paywall says so when the server refuses test purchases', async ({ app }) => {
  await app.route('**/billing', (route) => route.fulfill({ json: { testPurchases: false } }));
  await openPaywall(app);
  await expect(app.getByText('This server does not accept test purchases')).toBeVisible();
  await expect(button(app, 'Subscribe')).toHaveCount(0);
});

test('a purchase does what was last asked for, and nothing that was given up before it', async ({ page, account }) => {
  const { id } = await account.openEditor(page, { floors: twoFloors().slice(0, 1) });
  const drafter = await Drafter.on(page);
  await drafter.press('Furniture');
  await drafter.press(/^Footstool/);
  await paywall(page).waitFor();
  await drafter.press('Back');
  await drafter.press('Floors');
  await drafter.press('Add stairs');
  await drafter.press('Add floor above');
  await buyMonthly(page);
  await expect(page.getByTestId('floor-name')).toHaveText('First floor');
  await drafter.waitUntilSaved();
  expect((await account.design(id)).floors).toMatchObject([{ items: [], stairs: [{}] }, { items: [] }]);
});

test('floors are added, renamed, switched and deleted, and 3D shows the chosen one', async ({ page, account }) => {
  const { id } = await account.openEditor(page, { floors: twoFloors().slice(0, 1) });
  const drafter = await Drafter.on(page);
  await drafter.press('Floors');
  await drafter.press('Add a floor');
  await buyMonthly(page);
  await drafter.press('Start empty');
  await expect(page.getByTestId('floor-below')).toBeVisible();
  await expect(drafter.label('12.0 m²')).toHaveCount(0);
  await drafter.press('Type lengths');
  for (const [direction, keys] of [
    ['Right', '3 m'],
    ['Down', '2 m'],
    ['Left', '3 m'],
    ['Up', '2 m'],
  ] as const) {
    await drafter.wall(direction, keys);
  }

  await drafter.press('Floors');
  await drafter.press('Edit First floor');
  await page.getByLabel('Name', { exact: true }).fill(' ');
  await drafter.press('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await page.getByLabel('Name', { exact: true }).fill(' Attic ');
  await drafter.press('Save');
  await page.getByRole('radio', { name: 'Attic' }).tap();
  await enterWalk(page);
  await expect(page.getByText(/· 6\.0 m²$|^6\.0 m²$/).filter({ visible: true })).toBeVisible();
  await backToEditor(page);

  await drafter.press('Floors');
  await drafter.press('Delete Attic');
  await drafter.press('Delete floor');
  await page.getByRole('radio', { name: 'Ground floor' }).tap();
  await expect(drafter.label('12.0 m²')).toBeVisible();
  await expect(page.getByTestId('floor-below')).toHaveCount(0);
  await drafter.press('Undo');
  await expect(drafter.label('6.0 m²')).toBeVisible();
  await drafter.waitUntilSaved();
  const { floors } = await account.design(id);
  expect(floors.map(({ name, level, walls }) => [name, level, walls.length])).toEqual([
    ['Ground floor', 0, 4],
    ['Attic', 1, 4],
  ]);
});

test('after a lapse the first floor is edited, and the others are read-only and kept', async ({ page, account }) => {
  await subscribe(account);
  const { id, floors } = await account.seed({ floors: twoFloors() });
  await page.clock.install();
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await button(page, 'Manage subscription').waitFor();
  await page.getByRole('tab', { name: 'Designs' }).tap();
  await cardOf(page, 'Flat').tap();
  const drafter = await Drafter.on(page);
  await switchTo(page, 'Attic');
  await expect(page.getByRole('radio', { name: 'Wall' })).toBeVisible();

  await subscribe(account, new Date(Date.now() - 1000));
  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Editing more than one floor needs Pro')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Wall' })).toHaveCount(0);
  await drafter.drag([1500, 0], [1500, 600]);
  await expect(drafter.label('6.0 m²')).toBeVisible();

  await switchTo(page, 'Ground floor');
  await drafter.tapLabel('4.00 m');
  await drafter.set('Length', '5 m');
  await expect(drafter.label('15.0 m²')).toBeVisible();
  await drafter.waitUntilSaved();
  const saved = await account.design(id);
  expect(Math.max(...saved.floors[0].walls.map(({ x1, x2 }) => Math.abs(x2 - x1)))).toBe(5000);
  expect(saved.floors[1]).toEqual(floors[1]);
  expect(await account.designs()).toHaveLength(1);
});

test('a save that the server refuses for want of Pro opens the Paywall, and goes through afterwards', async ({
  page,
  account,
}) => {
  await subscribe(account);
  const { id } = await account.openEditor(page, { floors: twoFloors().slice(0, 1) });
  await button(page, 'Floors').tap();
  await expect(button(page, 'Add a floor')).not.toContainText('Pro');
  await subscribe(account, new Date(Date.now() - 1000));
  await button(page, 'Add a floor').tap();
  await button(page, 'Start empty').tap();
  await expect(paywall(page)).toBeVisible();
  expect((await account.design(id)).floors).toHaveLength(1);

  await buyMonthly(page);
  await expect.poll(async () => (await account.design(id)).floors.length).toBe(2);
});

test('a floor that was added as Pro ended can be deleted without Pro, and then the design is saved', async ({
  page,
  account,
}) => {
  await subscribe(account);
  await account.openEditor(page, { floors: twoFloors().slice(0, 1) });
  await button(page, 'Floors').tap();
  await expect(button(page, 'Add a floor')).not.toContainText('Pro');
  await subscribe(account, new Date(Date.now() - 1000));
  await button(page, 'Add a floor').tap();
  await button(page, 'Start empty').tap();
  await expect(paywall(page)).toBeVisible();

  await page.reload();
  await cardOf(page, 'Flat').tap();
  await expect(page.getByTestId('save-state')).toHaveText('Not saved');
  await button(page, 'Floors').tap();
  await expect(button(page, 'Add a floor')).toContainText('Pro');
  await page.getByRole('button', { name: /^Delete (?!Ground)/ }).tap();
  await button(page, 'Delete floor').tap();
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
});
