import { sampleFloor } from '@planner/plan/sample';
import type { Page } from '@playwright/test';
import { button, cardOf } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';
import { backToEditor, cameraAtRest, faceTowards, open3D, screenSpotOf } from './support/viewer';

const BY_THE_SOFA = { x: 1150, y: 1750 };
const BEDROOM = { x: 1000, y: 7300 };

const ahead = async (page: Page) =>
  parseFloat((await page.getByLabel(/^Ahead/).getAttribute('aria-label'))!.slice('Ahead '.length));
const sceneId = (page: Page) => page.evaluate(() => graphics.scene!.id);

test('What the knock-through looks like from the sofa is five taps from the Editor', async ({
  page,
  account,
  fingers,
}) => {
  const flat = sampleFloor();
  const items = flat.items.filter(({ catalogId }) => !['tv-stand', 'wardrobe'].includes(catalogId));
  const original = await account.openEditor(page, { name: 'Flat', floors: [{ ...flat, items }] });
  await Drafter.on(page);
  await open3D(page);
  await expect(page.getByRole('button', { name: /Show before/ })).toBeHidden();
  const spot = await screenSpotOf(page, BY_THE_SOFA, 0);
  await page.mouse.dblclick(spot.x, spot.y);
  await expect(page.getByRole('radio', { name: 'Walk' })).toBeChecked();
  const { x, y, headingDeg } = await faceTowards(page, fingers, BEDROOM);
  const toOldWallM = await ahead(page);
  await backToEditor(page);

  await button(page, 'Try a change').tap();
  await expect(page.getByTestId('change-key')).toBeVisible();
  const drafter = await Drafter.on(page);
  await drafter.tapAt([2600, 4400]);
  await drafter.tap(button(page, 'Knock through to Bedroom'));
  const camera = await open3D(page);
  expect(camera).toMatchObject({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
    headingDeg: expect.closeTo(headingDeg),
  });
  expect(await ahead(page)).toBeGreaterThan(toOldWallM + 1);

  const afterId = await sceneId(page);
  await button(page, 'After. Show before').tap();
  await expect.poll(() => ahead(page)).toBe(toOldWallM);
  expect(await cameraAtRest(page)).toEqual(camera);
  await button(page, 'Before. Show after').tap();
  await expect.poll(() => sceneId(page)).toBe(afterId);
  await button(page, 'Check').last().tap();
  await page.getByRole('radio', { name: 'Wheelchair' }).tap();
  await button(page, 'Close').tap();
  await expect(page.getByLabel('Eye 1.20 m')).toBeVisible();

  await backToEditor(page);
  await expect(page.getByTestId('wall-changes').locator('[stroke-dasharray]')).toHaveCount(1);
  await drafter.waitUntilSaved();
  expect(await account.design(original.id)).toMatchObject({ version: 1 });
  await drafter.press('Back');
  await expect(cardOf(page, 'Flat (change)')).toBeVisible();
});
