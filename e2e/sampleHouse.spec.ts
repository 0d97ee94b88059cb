import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { buyMonthly } from './support/pro';
import { expect, test } from './support/test';
import { backToEditor, cameraAtRest } from './support/viewer';

test('a free user walks the sample house unsaved, and with Pro keeps it and chooses finishes', async ({
  page,
  account,
}) => {
  await account.openApp(page);
  await button(page, 'See a house with stairs and a loft').tap();
  await button(page, 'Walk through it').tap();
  expect((await cameraAtRest(page)).heightMm).toBeCloseTo(1600);
  await button(page, 'Floor above').tap();
  await expect(page.getByTestId('viewer').getByText('First floor')).toBeVisible();
  await backToEditor(page);

  await button(page, 'Keep it with Pro').tap();
  await expect(page.getByText('keeping more than one needs Pro')).toBeVisible();
  expect(await account.designIds()).toEqual([]);
  await buyMonthly(page);

  const drafter = await Drafter.on(page);
  await drafter.tapAt([3000, 3000]);
  await drafter.set('Ceiling height', '2.3 m');
  await drafter.press('Finishes');
  await drafter.choose('Carpet');
  await drafter.choose('Navy');
  await drafter.press('Close');
  await drafter.waitUntilSaved();
  const [{ floors }] = await account.designs();
  expect(floors.map(({ name }) => name)).toEqual(['Ground floor', 'First floor', 'Loft']);
  expect(floors[0].rooms.find(({ name }) => name === 'Kitchen and dining')).toMatchObject({
    ceilingHeightMm: 2300,
    floorFinish: 'carpet',
    wallColour: 'navy',
  });
});
