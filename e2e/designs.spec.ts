import { sampleFloor } from '@planner/plan/sample';
import { button, cardOf, fillInSignIn, newEmail } from './support/accounts';
import { expect, test } from './support/test';
import { backToEditor, cameraOf } from './support/viewer';

test('Acceptance 12: Deleting a design', async ({ page, account, fingers, newDevice }) => {
  const kept = await account.seed({ name: 'Kept' });
  await account.seed({ name: 'Unwanted' });
  await account.openApp(page);
  const box = (await cardOf(page, 'Unwanted').boundingBox())!;
  await fingers.down({ x: box.x + 60, y: box.y + 60 });
  await button(page, 'Delete').waitFor();
  await fingers.up();
  await button(page, 'Delete').tap();
  await button(page, 'Delete design').tap();
  await expect(cardOf(page, 'Unwanted')).toHaveCount(0);
  await expect.poll(() => account.designIds()).toEqual([kept.id]);

  const second = await newDevice();
  await fillInSignIn(second, account.user.email);
  await expect(cardOf(second, 'Kept')).toBeVisible();
  await expect(cardOf(second, 'Unwanted')).toHaveCount(0);
});

test('A duplicate shows in another tab, and as a picture on a device that has not fetched it', async ({
  page,
  context,
  server,
  account,
  newDevice,
}) => {
  const original = await account.seed({ name: 'Flat', floors: [sampleFloor()] });
  await account.openApp(page);
  const otherTab = await context.newPage();
  await otherTab.goto(server.url);
  await cardOf(otherTab, 'Flat').waitFor();
  await button(otherTab, 'Options for Flat').tap();
  await button(otherTab, 'Duplicate').tap();
  await expect(cardOf(page, 'Flat (copy)')).toBeVisible();
  await otherTab.close();

  const copy = async () => (await account.designs()).find(({ id }) => id !== original.id);
  await expect.poll(copy).toMatchObject({ floors: original.floors, thumbnailUrl: expect.stringContaining('/media/') });

  const second = await newDevice();
  await second.route('**/designs/*', (route) => route.abort());
  await fillInSignIn(second, account.user.email);
  await expect(cardOf(second, 'Flat (copy)').locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('One tap after registering, a new user is walking in the sample flat', async ({ page, server }) => {
  await page.goto(server.url);
  await fillInSignIn(page, newEmail(), { isNew: true });
  await button(page, 'Walk through a sample flat').tap();
  await expect.poll(async () => (await cameraOf(page)).heightMm).toBeCloseTo(1600, 0);
  await backToEditor(page);
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
  await button(page, 'Back').tap();
  await expect(cardOf(page, 'Sample flat')).toBeVisible();
});

test('A tap beside a sheet closes it, but asks first once something is typed', async ({ app }) => {
  const name = app.getByLabel('Name', { exact: true });
  await button(app, 'New plan').tap();
  await name.tap();
  await name.fill('Attic');
  await app.touchscreen.tap(195, 30);
  await expect(button(app, 'Discard')).toBeVisible();
  await expect(name).toHaveValue('Attic');
  await button(app, 'Discard').tap();
  await expect(name).toHaveCount(0);

  await button(app, 'New plan').tap();
  await name.tap();
  await app.touchscreen.tap(195, 30);
  await expect(name).toHaveCount(0);
});

test('An open sheet stays at the foot of a phone that is turned', async ({ page, account }) => {
  await account.seed({ name: 'Flat' });
  await account.openApp(page);
  await button(page, 'Options for Flat').tap();
  await button(page, 'Delete').tap();
  for (const size of [
    { width: 390, height: 844 },
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    const gapBelow = async () => {
      const { y, height } = (await button(page, 'Keep it').boundingBox())!;
      return Math.round(size.height - y - height);
    };
    await expect.poll(gapBelow).toBe(16);
  }
});
