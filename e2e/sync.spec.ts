import type { Page } from '@playwright/test';
import { floorOf, rectangle } from '../plan/tests/floors';
import { button, cardOf, fillInSignIn } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';

const oneRoom = () => ({ name: 'Flat', floors: [floorOf(rectangle(4000, 3000))] });
const saveState = (page: Page) => page.getByTestId('save-state');

async function drawPartition(page: Page, xMm: number) {
  const drafter = await Drafter.on(page);
  await drafter.choose('Wall');
  await drafter.drag([xMm, 0], [xMm, 3000]);
  return drafter;
}

test('Acceptance 10: Offline editing', async ({ page, context, account, newDevice }) => {
  const { id } = await account.openEditor(page, oneRoom());
  await expect(saveState(page)).toHaveText('Saved');
  await context.setOffline(true);
  const drafter = await drawPartition(page, 2000);
  await expect(saveState(page)).toHaveText('Offline');
  await drafter.press('Back');
  await expect(page.getByText('Needs an internet connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'From photo' })).toBeDisabled();
  await cardOf(page, 'Flat').tap();
  expect((await account.design(id)).floors[0].walls).toHaveLength(4);

  await context.setOffline(false);
  await expect(saveState(page)).toHaveText('Saved');
  const second = await newDevice();
  await fillInSignIn(second, account.user.email);
  await cardOf(second, 'Flat').tap();
  await expect(second.getByTestId('total-area')).toHaveText('Total 11.7 m²');
});

test('A design edited on two devices, one offline, keeps both edits', async ({ page, context, account, newDevice }) => {
  await account.openEditor(page, oneRoom());
  await expect(saveState(page)).toHaveText('Saved');
  await context.setOffline(true);
  const drafter = await drawPartition(page, 1000);

  const second = await newDevice();
  await fillInSignIn(second, account.user.email);
  await cardOf(second, 'Flat').tap();
  await drawPartition(second, 3000);
  await expect.poll(async () => (await account.designs())[0].version).toBe(2);

  await context.setOffline(false);
  await expect(page.getByText(/This design has two versions/)).toBeVisible();
  // The open Editor now shows the other device's edit, which is not this one's to undo.
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await drafter.press('Back');
  await expect(cardOf(page, 'Flat (conflict copy)')).toBeVisible();
  const partitions = async () =>
    Object.fromEntries((await account.designs()).map(({ name, floors }) => [name, floors[0].walls[4].x1 / 1000]));
  await expect.poll(partitions).toEqual({ Flat: expect.closeTo(3, 0), 'Flat (conflict copy)': expect.closeTo(1, 0) });

  await button(second, 'Back').tap();
  for (const device of [page, second])
    await expect(device.getByRole('button', { name: /^Conflict in/ })).toHaveCount(2);
  await button(second, 'Conflict in Flat').tap();
  await button(second, 'Open the copy').tap();
  await expect(second.getByText('This is the other version of “Flat”.').last()).toBeVisible();
  await button(second, 'Dismiss').tap();
  await expect(button(second, 'Dismiss')).toBeHidden();
  await expect(saveState(second)).toHaveText('Saved');
  await page.reload();
  await expect(cardOf(page, 'Flat')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Conflict in/ })).toHaveCount(0);
});

test('An open Editor follows another device, and a card left on Designs is copied and renamed up to date', async ({
  page,
  account,
  newDevice,
}) => {
  const design = await account.openEditor(page, oneRoom());
  const second = await newDevice();
  await fillInSignIn(second, account.user.email);
  await expect.poll(() => second.evaluate(() => Object.keys(localStorage).join())).toContain(design.id);
  const floors = [{ ...design.floors[0], walls: rectangle(5000, 3000) }];
  await account.call('PUT', `/designs/${design.id}`, { ...design, floors, updatedAt: new Date().toISOString() });
  await expect(page.getByTestId('total-area')).toHaveText('Total 15.0 m²');

  for (const name of ['Flat (copy)', 'Flat (copy 2)']) {
    await button(second, 'Options for Flat').tap();
    await button(second, 'Duplicate').tap();
    await expect(cardOf(second, name)).toBeVisible();
  }
  await button(second, 'Options for Flat').tap();
  await button(second, 'Rename').tap();
  await second.getByLabel('Name', { exact: true }).fill('Home');
  await button(second, 'Save name').tap();
  await expect(page.getByRole('button', { name: /^Home, Saved/ })).toBeVisible();
  await expect.poll(async () => (await account.designs()).map((one) => one.floors)).toEqual([floors, floors, floors]);
});

test('A design that is deleted elsewhere while it is edited leads to the copy that was kept', async ({
  page,
  context,
  account,
}) => {
  const { id } = await account.openEditor(page, oneRoom());
  await expect(saveState(page)).toHaveText('Saved');
  await context.setOffline(true);
  await drawPartition(page, 2000);
  await account.call('DELETE', `/designs/${id}?version=1`);
  await context.setOffline(false);
  await expect(page.getByText('This design has been deleted.')).toBeVisible();
  await button(page, 'Open the copy').tap();
  await expect(page.getByTestId('total-area')).toHaveText('Total 11.7 m²');
});

test("When the device's storage throws, the Editor says so and never Saved", async ({ page, account }) => {
  const { id } = await account.openEditor(page, oneRoom());
  await expect(saveState(page)).toHaveText('Saved');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await drawPartition(page, 2000);
  await expect(page.getByRole('alert')).toHaveText(/could not store your changes/);
  await expect.poll(async () => (await account.design(id)).floors[0].walls).toHaveLength(5);
  await expect(saveState(page)).toHaveText('Not saved');
});
