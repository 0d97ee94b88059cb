import type { Redesign, TracedPlan, Unsaved } from '@planner/plan/api';
import { facesOf, layoutOf } from '@planner/plan/layout';
import { longestFace } from '@planner/plan/photoDraft';
import { formatLength } from '@planner/plan/units';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { FLAT, photographed, planImage } from '../backend/tests/imaging/planImage';
import { areasOf } from '../plan/tests/floors';
import { cardOf, button } from './support/accounts';
import { Drafter } from './support/drawing';
import { choosePhoto, roomPhoto, runsUsed, spendRuns, storedPicture } from './support/photos';
import { expect, test } from './support/test';

const SCALE_PROMPT = 'Enter the real length of a highlighted wall.';
const UNREADABLE = "Couldn't read this plan; try a clearer, straight-on photo.";

async function boxAtRest(locator: Locator) {
  await locator.tap({ trial: true });
  return (await locator.boundingBox())!;
}

const paywallOf = (page: Page) => button(page, 'Restore purchases');

async function closePaywall(page: Page) {
  await expect(paywallOf(page)).toBeVisible();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).tap();
}

test('Acceptance 7: Photo import', async ({ app: page, account }) => {
  await button(page, 'From photo').tap();
  await expect(page.getByText('0 of 3')).toBeVisible();
  await choosePhoto(page, Buffer.from(await photographed(await planImage({ turnDeg: 3 }))), 'image/jpeg');
  await button(page, 'Convert to plan').tap();

  const banner = page.getByRole('heading', { name: 'AI draft' });
  await expect(banner).toBeVisible({ timeout: 70_000 });
  await expect(page.getByText(SCALE_PROMPT)).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(page.getByTestId('draft-photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await page.reload();
  await cardOf(page, 'Ground Floor').tap();
  await expect(banner).toBeVisible();
  const drafter = await Drafter.on(page);
  const realMm = longestFace(layoutOf(FLAT))!.lengthMm;
  await drafter.set('Real length', `${realMm} mm`);
  await expect(banner).toBeHidden();
  await expect(drafter.label(formatLength(realMm, 'metric')).first()).toBeVisible();

  await page.getByRole('switch', { name: 'Photo' }).tap();
  await expect(page.getByTestId('draft-photo')).toBeHidden();
  await drafter.press('Undo');
  await expect(banner).toBeVisible();
  await drafter.press('Redo');
  await expect(banner).toBeHidden();
  await drafter.waitUntilSaved();

  const [{ floors, draft, source }] = await account.designs();
  const layout = layoutOf(floors[0]);
  expect({ source, draft }).toMatchObject({ source: 'photo', draft: { scaleSet: true, hidden: true } });
  expect(layout.spaces).toHaveLength(4);
  expect(facesOf(layout).map(({ lengthMm }) => lengthMm)).toContain(realMm);
  const lengthErrors = areasOf(floors[0]).map((area, i) => Math.abs(Math.sqrt(area / areasOf(FLAT)[i]) - 1));
  expect(Math.max(...lengthErrors)).toBeLessThan(0.03);
  expect(await runsUsed(account)).toBe(1);
});

test('Acceptance 8: Quota reached', async ({ page, account }) => {
  await spendRuns(account, 3);
  await account.openApp(page);
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));

  await button(page, 'Redesign photo').tap();
  await closePaywall(page);
  await expect(page.getByText('3 of 3')).toBeVisible();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await page.getByRole('checkbox', { name: 'Armchair' }).tap();
  await button(page, 'Generate').tap();
  await expect(paywallOf(page)).toBeVisible();
  expect(sent).toEqual([]);
});

test('Acceptance 11: Failed run', async ({ app: page, account, fingers }) => {
  const blankPage = sharp({ create: { width: 3000, height: 2000, channels: 4, background: '#0000' } });
  await button(page, 'From photo').tap();
  await choosePhoto(page, await blankPage.png().toBuffer());
  await button(page, 'Rotate').tap();
  const crop = page.getByTestId('crop');
  await expect.poll(() => crop.evaluate((area) => area.clientHeight > area.clientWidth)).toBe(true);
  const { x, y, width, height } = (await crop.boundingBox())!;
  await fingers.drag({ x: x + width - 12, y: y + height / 2 }, { x: x + width / 2, y: y + height / 2 });
  await button(page, 'Convert to plan').tap();

  await expect(page.getByRole('alert')).toContainText(UNREADABLE, { timeout: 70_000 });
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.getByText('0 of 3')).toBeVisible();

  await button(page, 'Draw by hand over the photo').tap();
  await expect(page.getByTestId('draft-photo')).toBeVisible();
  await (await Drafter.on(page)).waitUntilSaved();
  expect(await runsUsed(account)).toBe(0);

  // Turned, cropped to half, brought down to size, and not turned black.
  const [{ draft }] = await account.designs();
  const photo = await storedPicture(account, draft!.imageUrl);
  expect(await photo.metadata()).toMatchObject({ width: expect.closeTo(683, -1.5), height: 2048 });
  expect((await photo.stats()).isOpaque).toBe(false);
});

test('the last free run survives a lost reply and a restart, and is counted once', async ({ page, account }) => {
  await spendRuns(account, 2);
  await account.openApp(page);
  const lostReply = new Promise<TracedPlan>((resolve) =>
    page.route('**/ai/plan-import', async (route) => {
      resolve(await (await route.fetch({ timeout: 70_000 })).json());
      await route.abort();
    }),
  );
  await button(page, 'From photo').tap();
  await choosePhoto(page, Buffer.from(await planImage()));
  await button(page, 'Convert to plan').tap();
  await expect(page.getByText('3 of 3')).toBeVisible({ timeout: 70_000 });
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Try again').tap()]);
  await expect(page.getByRole('alert')).toContainText('connection was lost');

  await page.reload();
  await button(page, 'From photo').tap();
  await closePaywall(page);
  await button(page, 'Open it').tap();
  await expect(page.getByText(SCALE_PROMPT)).toBeVisible();
  await (await Drafter.on(page)).waitUntilSaved();
  const [{ id }] = await account.designs();
  const { latest } = await account.call<Unsaved<TracedPlan>>('GET', '/ai/plan-import/unsaved');
  expect([id, latest?.designId]).toEqual([(await lostReply).designId, expect.not.stringMatching(id)]);
  expect(await runsUsed(account)).toBe(3);
});

test('a redesign that was left while it was being made is offered after a restart, until it is saved', async ({
  page,
  account,
}) => {
  await account.seed();
  await account.openApp(page);
  const finished = new Promise((resolve) =>
    page.route('**/ai/redesign', (route) => route.fetch({ timeout: 70_000 }).then(resolve)),
  );
  await button(page, 'Redesign photo').tap();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await page.getByRole('checkbox', { name: 'Armchair' }).tap();
  await button(page, 'Generate').tap();
  await finished;
  await expect(page.getByRole('progressbar', { name: 'Generating' })).toBeVisible();
  await button(page, 'Back').tap();
  await expect(cardOf(page, 'Flat')).toBeVisible();

  await page.reload();
  await page.route('**/ai/redesign/unsaved', (route) => route.fulfill({ json: { isRunning: true } }), { times: 1 });
  await button(page, 'Redesign photo').tap();
  await button(page, 'Open it').tap();
  await expect(page.getByRole('slider', { name: 'Before and after' })).toBeVisible();
  await button(page, 'Save to a gallery').tap();
  await button(page, 'Flat').tap();
  await expect(page.getByText('Saved in the gallery of “Flat”.')).toBeVisible();
  await button(page, 'Try something else').tap();
  await expect(button(page, 'Choose from library')).toBeVisible();
  await expect(button(page, 'Open it')).toBeHidden();
  expect(await runsUsed(account)).toBe(1);
});

test('a redesign changes the marked area, and goes to the device and to a gallery', async ({
  page,
  account,
  fingers,
}) => {
  const design = await account.seed();
  await account.openApp(page);
  await button(page, 'Redesign photo').tap();
  await expect(page.getByText('This server uses the built-in preview.')).toBeVisible();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await button(page, 'Mark an area').tap();
  const { x, y, width, height } = await boxAtRest(page.getByTestId('brush'));
  await fingers.drag({ x: x + width * 0.1, y: y + height / 4 }, { x: x + width * 0.4, y: y + height / 4 });
  await page.getByRole('radio', { name: 'Describe it' }).tap();
  await page.getByLabel('What should change?').fill('Paint it blue');
  await button(page, 'Generate').tap();

  const slider = page.getByRole('slider', { name: 'Before and after' });
  await expect(slider).toBeVisible({ timeout: 70_000 });
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  const box = await boxAtRest(slider);
  await fingers.drag({ x: box.x + box.width / 2, y: box.y + 80 }, { x: box.x + box.width * 0.8, y: box.y + 80 });
  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save to device').tap()]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'jpeg', width: 800 });

  await button(page, 'Save to a gallery').tap();
  await button(page, 'Flat').tap();
  await expect(page.getByText('Saved in the gallery of “Flat”.')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Options for Flat').tap();
  await button(page, 'Gallery').tap();
  await button(page, 'Paint it blue').tap();
  await expect(slider).toBeVisible();

  const { redesigns } = await account.call<{ redesigns: Redesign[] }>('GET', `/designs/${design.id}/redesigns`);
  const result = await storedPicture(account, redesigns[0].resultUrl!);
  const isBlueAt = async (left: number, top: number) => {
    const [red, , blue] = await result.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return blue > red + 40;
  };
  expect([await isBlueAt(200, 150), await isBlueAt(600, 150), await isBlueAt(200, 300)]).toEqual([true, false, false]);
});

test('after a lost reply the crop is locked, so that the retry costs no second run', async ({ app: page, account }) => {
  await page.route('**/ai/plan-import', (route) => route.fetch({ timeout: 70_000 }).then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'From photo').tap();
  await choosePhoto(page, Buffer.from(await planImage()));
  await button(page, 'Convert to plan').tap();
  await expect(page.getByRole('alert')).toContainText('connection was lost', { timeout: 70_000 });
  await expect(page.getByTestId('crop')).toBeHidden();
  await expect(button(page, 'Rotate')).toBeDisabled();
  await button(page, 'Try again').tap();
  await expect(page.getByText(SCALE_PROMPT)).toBeVisible();
  expect(await runsUsed(account)).toBe(1);
});

test('ticked items go with a description, every unsaved redesign can be reached, and a retried save makes one design', async ({
  app: page,
  account,
}) => {
  await button(page, 'Redesign photo').tap();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await page.getByRole('checkbox', { name: 'Armchair' }).tap();
  await page.getByRole('radio', { name: 'Describe it' }).tap();
  for (const colour of ['Red', 'Blue']) {
    await page.getByLabel('What should change?').fill(colour);
    await button(page, 'Generate').tap();
    await expect(page.getByText(`${colour} · Armchair`)).toBeVisible({ timeout: 70_000 });
    await button(page, 'Try something else').tap();
  }

  await page.reload();
  await button(page, 'Redesign photo').tap();
  await button(page, 'Red · Armchair').tap();
  await page.route('**/redesigns/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save to a gallery').tap();
  await button(page, 'A new design').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'A new design').tap();
  await expect(page.getByText('Saved in the gallery of “My room”.')).toBeVisible();
  expect(await account.designs()).toHaveLength(1);
});

test('the browser keeps no picture in memory once From photo is left', async ({ app: page }) => {
  const live = await page.evaluateHandle(() => {
    const urls = new Set<string>();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => [...urls.add(createObjectURL(blob))].at(-1)!;
    URL.revokeObjectURL = (url) => void (urls.delete(url), revokeObjectURL(url));
    return urls;
  });
  await page.route('**/ai/plan-import', (route) => route.abort());
  await button(page, 'From photo').tap();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await button(page, 'Another photo').tap();
  await choosePhoto(page, await roomPhoto(), 'image/jpeg');
  await button(page, 'Rotate').tap();
  await button(page, 'Convert to plan').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await live.evaluate((urls) => urls.size)).toBe(1);
  await button(page, 'Back').tap();
  await expect.poll(() => live.evaluate((urls) => urls.size)).toBe(0);
});
