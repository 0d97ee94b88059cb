import { distance, turnDeg } from '@planner/plan/geometry';
import type { Page } from '@playwright/test';
import { floorOf, openingIn, rectangle, wallBetween } from '../plan/tests/floors';
import { expect, test } from './support/test';
import {
  backToEditor,
  cameraAtRest,
  cameraOf,
  drawnDuring,
  enterWalk,
  faceTowards,
  open3D,
  screenSpotOf,
  tapeBetween,
  thumbSpots,
  walkTowards,
} from './support/viewer';

const room = (name: string, x: number) => ({
  id: crypto.randomUUID(),
  name,
  wallIds: [],
  areaMm2: 0,
  anchor: { x, y: 1500 },
});

/** Rooms of 3.95 and 2.95 by 3 m, with an opening in the middle of the wall between them. */
function twoRooms(type: 'door' | 'doorway' = 'door', widthMm = 900) {
  const partition = wallBetween([4000, 0], [4000, 3000], { body: 'centre' });
  return floorOf([...rectangle(7000, 3000, { body: 'left' }), partition], {
    openings: [openingIn(partition, 1500 - widthMm / 2, { type, widthMm })],
    rooms: [room('Lounge', 2000), room('Study', 5500)],
  });
}

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('Acceptance 6: 3D walk', async ({ page, account, fingers }) => {
  await account.openEditor(page, { floors: [floorOf(rectangle(4000, 3000, { body: 'left' }))] });
  expect((await enterWalk(page)).heightMm).toBeCloseTo(1600);
  await expect(page.getByText('Room · 12.0 m²')).toBeVisible();
  const start = await faceTowards(page, fingers, { x: 20_000, y: (await cameraOf(page)).y });
  const { left, right } = thumbSpots(page);

  await fingers.down(left, 0);
  await fingers.down(right, 1);
  await fingers.move({ x: left.x, y: left.y - 70 }, 0, 1);
  await fingers.move({ x: right.x, y: right.y + 40 }, 1, 2);
  await expect.poll(async () => (await cameraOf(page)).x).toBeCloseTo(3800, 0);
  await expect(page.getByLabel('Ahead 0.20 m')).toBeVisible();
  await drawnDuring(page, 5);

  const atWall = await cameraOf(page);
  expect(atWall).toMatchObject({
    x: expect.closeTo(3800, 0),
    heightMm: expect.closeTo(1600),
    rollDeg: expect.closeTo(0),
  });
  expect(atWall.pitchDeg).toBeLessThan(start.pitchDeg - 10);

  // The right thumb turns the head while the left still pushes, and the walker slides along the wall into the corner.
  await fingers.move({ x: right.x + 100, y: right.y + 40 }, 1, 2);
  await expect.poll(() => cameraOf(page)).toMatchObject({ x: expect.closeTo(3800, 0), y: expect.closeTo(2800, 0) });
  await fingers.up(0);
  await fingers.up(1);

  await cameraAtRest(page);
  expect(await drawnDuring(page, 20)).toBe(0);
  const { renders, endedFrames } = await page.evaluate(() => ({
    renders: graphics.renders,
    endedFrames: graphics.endedFrames,
  }));
  expect(renders).toBeGreaterThan(5);
  expect(endedFrames).toBe(renders);
});

test('a wide doorway joins two rooms that keep their names and areas, and the tape gives its width', async ({
  page,
  account,
  fingers,
}) => {
  await account.openEditor(page, { floors: [twoRooms('doorway', 2400)] });
  await enterWalk(page);
  await expect(page.getByText('Lounge · 11.9 m²')).toBeVisible();
  expect(await tapeBetween(page, fingers, { x: 3950, y: 300 }, { x: 3950, y: 2700 })).toBe('2.40 m');
  await walkTowards(page, fingers, { x: 5000, y: 1500 });
  await expect(page.getByText('Study · 8.9 m²')).toBeVisible();
  await expect(page.getByText('Left thumb walks')).toBeHidden();

  await faceTowards(page, fingers, { x: 0, y: 0 });
  await page.getByRole('radio', { name: 'Orbit' }).tap();
  await expect(page.getByText('2 rooms · 20.7 m²')).toBeVisible();
});

test('the map and a double tap in Orbit both take you there, and the place outlasts a trip to the Editor and a turn of the phone', async ({
  page,
  account,
  fingers,
}) => {
  await account.openEditor(page, { floors: [twoRooms()] });
  await open3D(page);
  const floorSpot = await screenSpotOf(page, { x: 5500, y: 900 }, 0);
  await page.mouse.dblclick(floorSpot.x, floorSpot.y);
  await expect(page.getByText('Study · 8.9 m²')).toBeVisible();
  expect(distance(await cameraAtRest(page), { x: 5500, y: 900 })).toBeLessThan(60);

  const map = (await page.getByRole('img', { name: /^Map/ }).boundingBox())!;
  await fingers.tap({ x: map.x + map.width * 0.3, y: map.y + map.height / 2 });
  await expect(page.getByText('Lounge · 11.9 m²')).toBeVisible();
  const left = await cameraAtRest(page);
  const marker = (await page.getByTestId('map-marker').boundingBox())!;
  expect(marker.x + marker.width / 2).toBeCloseTo(map.x + map.width * 0.3, -0.5);

  await backToEditor(page);
  expect(await open3D(page)).toEqual(left);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => cameraOf(page)).toEqual({ ...left, verticalFovDeg: 65 });
  await expect.poll(() => page.evaluate(() => graphics.renderer!.getContext().drawingBufferWidth)).toBe(844);
});

test('buttons, keys and the mouse walk and turn too', async ({ page, account }) => {
  await account.openEditor(page, { units: 'imperial', floors: [floorOf(rectangle(30_000, 30_000, { body: 'left' }))] });
  const start = await enterWalk(page);
  await expect(page.getByLabel(`Eye 5' 3"`)).toBeVisible();
  await page.getByRole('button', { name: 'More', exact: true }).last().tap();
  await page.getByRole('button', { name: 'Walk with step buttons' }).tap();
  await page.getByRole('button', { name: 'Step forward' }).tap();
  await expect.poll(async () => distance(start, await cameraOf(page))).toBeCloseTo(500);
  await page.getByRole('button', { name: 'Turn right' }).tap();
  await expect.poll(async () => turnDeg(start.headingDeg, (await cameraOf(page)).headingDeg)).toBeCloseTo(30);

  await page.mouse.move(150, 400);
  await page.mouse.down();
  await page.mouse.move(50, 400, { steps: 2 });
  await page.mouse.up();
  const turned = await cameraAtRest(page);
  expect(turnDeg(start.headingDeg, turned.headingDeg)).toBeCloseTo(2);

  await page.keyboard.down('w');
  await expect.poll(async () => distance(turned, await cameraOf(page))).toBeGreaterThan(300);
  await page.keyboard.up('w');
  await page.keyboard.down('ArrowLeft');
  await expect
    .poll(async () => Math.abs(turnDeg(turned.headingDeg, (await cameraOf(page)).headingDeg)))
    .toBeGreaterThan(10);
  await page.keyboard.up('ArrowLeft');
  await cameraAtRest(page);
});

test('leaving the app with the joystick held comes back to the same spot, redrawn, with the stick released', async ({
  page,
  account,
  fingers,
}) => {
  await account.openEditor(page, { floors: [floorOf([])] });
  const start = await enterWalk(page);
  const { left } = thumbSpots(page);
  const resting = await page.getByTestId('joystick').boundingBox();
  await fingers.down(left);
  await fingers.move({ x: left.x, y: left.y - 70 });
  await expect.poll(async () => distance(start, await cameraOf(page))).toBeGreaterThan(300);

  await setVisibility(page, 'hidden');
  const away = await cameraAtRest(page);
  const rendersAway = await page.evaluate(() => graphics.renders);
  await setVisibility(page, 'visible');
  await expect.poll(() => page.evaluate(() => graphics.renders)).toBeGreaterThan(rendersAway);
  await fingers.move({ x: left.x, y: left.y - 80 });
  expect(await cameraAtRest(page)).toEqual(away);
  expect(await page.getByTestId('joystick').boundingBox()).toEqual(resting);
});

test('twenty trips from the Editor draw each time, with one loop, and leave nothing on the graphics card', async ({
  page,
  account,
}) => {
  await account.openEditor(page, { floors: [twoRooms()] });
  const held = () =>
    page.evaluate(() => ({ ...graphics.renderer!.info.memory, calls: graphics.renderer!.info.render.calls }));
  await enterWalk(page);
  const first = await held();
  expect(first.calls).toBeLessThanOrEqual(30);
  for (let trip = 0; trip < 20; trip++) {
    await backToEditor(page);
    await expect.poll(held, { intervals: [20] }).toMatchObject({ geometries: 0, textures: 0 });
    await open3D(page);
    expect(await held()).toEqual(first);
  }
  await expect(page.locator('canvas')).toHaveCount(1);
  await page.keyboard.down('ArrowLeft');
  expect(await drawnDuring(page, 10)).toBe(10);
});

test('the picture comes back when a lost GL context is restored', async ({ page, account }) => {
  await account.openEditor(page, { floors: [twoRooms()] });
  const before = await enterWalk(page);
  await page.evaluate(async () => {
    const context = graphics.renderer!.getContext();
    const loss = context.getExtension('WEBGL_lose_context')!;
    const lost = new Promise((resolve) =>
      context.canvas.addEventListener('webglcontextlost', () => setTimeout(resolve)),
    );
    loss.loseContext();
    await lost;
    delete graphics.camera;
    loss.restoreContext();
  });
  expect(await cameraAtRest(page)).toEqual(before);
  expect(await page.evaluate(() => graphics.renderer!.getContext().getError())).toBe(0);
});

test('without GL the screen says so, and Back works', async ({ page, account, consoleProblems }) => {
  await page.addInitScript(
    () =>
      (HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
        apply: (getContext, canvas, args) => (args[0] === '2d' ? Reflect.apply(getContext, canvas, args) : null),
      })),
  );
  await account.openEditor(page, { floors: [twoRooms()] });
  await page.getByRole('button', { name: /^3D/ }).tap();
  await expect(page.getByRole('alert').filter({ hasText: "3D isn't available" })).toBeVisible();
  await backToEditor(page);
  await expect(page.getByRole('button', { name: /^3D/ })).toBeVisible();
  // React logs every error that a boundary has caught.
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('does not support WebGL')]);
});

test('a new user is one tap from walking in the sample flat', async ({ app }) => {
  await app.getByRole('button', { name: 'Walk through a sample flat' }).tap();
  expect((await cameraAtRest(app)).heightMm).toBeCloseTo(1600);
  await expect(app.getByText('Living room · 32.6 m²').last()).toBeVisible();
  await expect(app.getByText('Left thumb walks')).toBeVisible();
});
