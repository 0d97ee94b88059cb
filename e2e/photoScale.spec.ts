import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { AGENTS_LOOK, FLAT, planImage } from '../backend/tests/imaging/planImage';
import { areasOf } from '../plan/tests/floors';
import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { choosePhoto } from './support/photos';
import { expect, test } from './support/test';

test.use({ serverEnv: { NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'support/noNetwork.cjs'))}` } });

test("an agent's plan is read with no network, and its scale needs only confirming", async ({
  app: page,
  account,
  server,
}) => {
  await button(page, 'From photo').tap();
  await choosePhoto(page, Buffer.from(await planImage(AGENTS_LOOK)));
  await button(page, 'Convert to plan').tap();
  await expect(page.getByText(/^Read from \d printed sizes, which agree within \d%/)).toBeVisible({ timeout: 70_000 });
  await expect(page.getByText(/^Rooms total 6\d\.\d m² · Usual door \d+ mm$/)).toBeVisible();
  await button(page, 'Confirm').tap();
  await expect(page.getByRole('heading', { name: 'AI draft' })).toBeHidden();
  await (await Drafter.on(page)).waitUntilSaved();

  const [{ name, floors, draft }] = await account.designs();
  expect([name, draft?.scaleSet]).toEqual(['12 Elm Road, Leeds', true]);
  expect(floors[0].rooms.map((room) => room.name).sort()).toEqual([
    'Bedroom 1',
    'Bedroom 2',
    'Kitchen',
    'Reception Room',
  ]);
  const lengthErrors = areasOf(floors[0]).map((area, i) => Math.abs(Math.sqrt(area / areasOf(FLAT)[i]) - 1));
  expect(Math.max(...lengthErrors)).toBeLessThan(0.02);
  expect(readdirSync(server.dataDir).filter((file) => file.includes('traineddata'))).toEqual([]);
});

test('a photo is scaled by two points on it before it is traced by hand', async ({ app: page, account }) => {
  await button(page, 'From photo').tap();
  await choosePhoto(page, Buffer.from(await planImage()));
  await button(page, 'Draw by hand over the photo').tap();
  await expect(page.getByText('Tap both ends of a length that you know.')).toBeVisible();
  const drafter = await Drafter.on(page);
  // The photo starts 12 m wide.
  await drafter.tapAt([3000, 4000]);
  await drafter.tapAt([9000, 4100]);
  await drafter.set('Real length', '9 m');
  await expect(page.getByRole('heading', { name: 'Tracing a photo' })).toBeHidden();
  await drafter.waitUntilSaved();
  const [{ draft }] = await account.designs();
  expect(draft).toMatchObject({ scaleSet: true, widthMm: expect.closeTo(18_000, -2.7) });
});
