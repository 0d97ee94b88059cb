import { cardOf, createPlan, fillInSignIn, newEmail } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';
import { enterWalk, walkTowards } from './support/viewer';

test('the main job: draw two rooms and a door, and after a restart walk through it on another phone', async ({
  page,
  server,
  newDevice,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await fillInSignIn(page, email, { isNew: true });
  await createPlan(page, 'Home');

  const drafter = await Drafter.on(page);
  await drafter.tapAt([0, 0]);
  await drafter.key('4 Add 3 Add 4 Add 3 Add');
  await drafter.nameRoom([2000, 1500], 'Living room');
  await drafter.tapAt([4050, 600]);
  await drafter.key('2.5 Add');
  await drafter.nameRoom([5300, 1500], 'Bedroom');
  await drafter.choose('Door');
  await drafter.tapAt([4100, 1500]);
  await drafter.set('From top', '1100 Set');
  await drafter.waitUntilSaved();

  await server.stop();
  await server.start();

  const other = await newDevice();
  await fillInSignIn(other, email);
  await cardOf(other, 'Home').tap();
  const { fingers } = await Drafter.on(other);
  expect((await enterWalk(other)).heightMm).toBeCloseTo(1600);
  await expect(other.getByText('Living room · 12.0 m²')).toBeVisible();
  await walkTowards(other, fingers, { x: 3200, y: 1500 });
  expect((await walkTowards(other, fingers, { x: 5300, y: 1500 })).x).toBeGreaterThan(5000);
  await expect(other.getByText('Bedroom · 7.5 m²')).toBeVisible();
});
