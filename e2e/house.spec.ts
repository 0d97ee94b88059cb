import { distance } from '@planner/plan/geometry';
import { sampleFloor, sampleHouseFloors } from '@planner/plan/sample';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { floorOf, rectangle } from '../plan/tests/floors';
import { button } from './support/accounts';
import { subscribe } from './support/pro';
import { expect, test } from './support/test';
import {
  backToEditor,
  cameraAtRest,
  cameraOf,
  enterWalk,
  faceTowards,
  open3D,
  screenSpotOf,
  thumbSpots,
} from './support/viewer';

const TABLE = { catalogId: 'block', x: 2500, y: 2000, rotationDeg: 0, widthMm: 1200, depthMm: 600, heightMm: 700 };
const roomWithTable = () =>
  floorOf(rectangle(5000, 4000, { body: 'left' }), { items: [{ id: crypto.randomUUID(), ...TABLE }] });
const shown = (page: Page, text: string | RegExp) => page.getByTestId('viewer').getByText(text);

test('the joystick climbs a stair, the map jumps a floor, and Back opens the floor that one was on', async ({
  page,
  account,
  fingers,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await subscribe(account);
  await account.openEditor(page, { floors: sampleHouseFloors() });
  await open3D(page);
  await page.getByRole('radio', { name: 'Walk' }).tap();
  const map = (await page.getByRole('img', { name: /^Map/ }).boundingBox())!;
  await fingers.tap({ x: map.x + map.width * 0.17, y: map.y + map.height * 0.78 });
  await expect(shown(page, /^Hall/)).toBeVisible();
  await faceTowards(page, fingers, { x: 450, y: 3500 });
  const { left } = thumbSpots(page);
  await fingers.down(left);
  await fingers.move({ x: left.x, y: left.y - 60 }, 0, 1);
  await expect.poll(async () => (await cameraOf(page)).heightMm, { timeout: 60_000 }).toBeCloseTo(2750 + 1600);
  await fingers.up();
  await expect(shown(page, /^Landing/)).toBeVisible();
  await expect(shown(page, 'First floor')).toBeVisible();
  expect(await page.evaluate(() => graphics.renderer!.info.render.calls)).toBeLessThanOrEqual(30);

  await button(page, 'Floor above').tap();
  await expect(shown(page, /^Studio/)).toBeVisible();
  await backToEditor(page);
  await expect(page.getByTestId('viewer')).toBeHidden();
  await expect(page.getByText('Loft', { exact: true })).toBeVisible();
});

test('an item is held, dragged and turned in 3D, is saved, and the Editor can undo it', async ({
  page,
  account,
  fingers,
}) => {
  const { id } = await account.openEditor(page, { floors: [roomWithTable()] });
  const saved = async () => (await account.design(id)).floors[0].items[0];
  await open3D(page);
  await fingers.down(await screenSpotOf(page, TABLE, 700));
  await expect(page.getByTestId('item-gap')).toHaveText(['1.70 m', '1.90 m', '1.70 m', '1.90 m']);
  await fingers.move(await screenSpotOf(page, { x: 3300, y: 1200 }, 700));
  await fingers.up();
  await button(page, 'Quarter turn').tap();
  await button(page, 'Done').tap();
  await expect.poll(async () => (await saved()).rotationDeg).toBe(90);
  expect(distance(await saved(), { x: 3300, y: 1200 })).toBeLessThan(40);

  await backToEditor(page);
  await button(page, 'Undo').tap();
  await button(page, 'Undo').tap();
  await expect.poll(saved).toMatchObject(TABLE);
});

test('Save a picture gives the view as a PNG', async ({ page, account }) => {
  await account.openEditor(page, { floors: [roomWithTable()] });
  await open3D(page);
  await page.getByTestId('viewer').getByRole('button', { name: 'More' }).tap();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a picture').tap()]);
  const picture = sharp(await file.path());
  const [{ format, width, height }, { isOpaque, entropy }] = [await picture.metadata(), await picture.stats()];
  expect([file.suggestedFilename(), format, width / height]).toEqual(['Flat 3D.png', 'png', expect.closeTo(390 / 844)]);
  expect([isOpaque, entropy > 3]).toEqual([true, true]);
});

test('the bookcase does not speck through the bathroom wall behind it', async ({ page, account }) => {
  await account.openEditor(page, { floors: [sampleFloor()] });
  await open3D(page);
  const from = await screenSpotOf(page, { x: 5300, y: 4500 }, 1900);
  const to = await screenSpotOf(page, { x: 6200, y: 4500 }, 1600);
  const clip = { ...from, width: to.x - from.x, height: to.y - from.y };
  const { channels } = await sharp(await page.screenshot({ clip })).stats();
  expect(Math.max(...channels.map(({ min, max }) => max - min))).toBeLessThan(16);
});

test('a double tap on 3D leaves the tape off, and on a small phone on its side no button covers the map', async ({
  page,
  account,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await account.openEditor(page, { floors: [roomWithTable()] });
  // The second tap is made as soon as there is a button for it to land on.
  const isTapeUnderFinger = page.waitForFunction(() => {
    const tape = document.querySelector('[aria-label="Tape measure"]');
    const box = tape?.getBoundingClientRect();
    return box && [tape!.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2))];
  });
  await enterWalk(page);
  expect(await (await isTapeUnderFinger).jsonValue()).toEqual([false]);

  await cameraAtRest(page);
  const map = (await page.getByRole('img', { name: /^Map/ }).boundingBox())!;
  for (const other of [page.getByTestId('viewer').getByRole('button', { name: 'More' }), page.getByLabel(/^Ahead/)]) {
    expect((await other.boundingBox())!.y).toBeGreaterThan(map.y + map.height);
  }
});
