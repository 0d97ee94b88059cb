import { floorOf, rectangle } from '../plan/tests/floors';
import { settled } from '../plan/src/layout';
import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';

test('a kitchen-diner is divided with no wall, and gets a breakfast bar', async ({ page, account }) => {
  await account.openEditor(page, { floors: [settled(floorOf(rectangle(6000, 4000)))] });
  const drafter = await Drafter.on(page);
  const tool = (name: string) => page.getByRole('toolbar').getByRole('radio', { name, exact: true });
  async function draw(kind: RegExp) {
    await button(page, 'Wall options').tap();
    await page.getByRole('dialog').getByRole('radio', { name: kind }).tap();
    await expect(page.getByText('Wall options')).toBeHidden();
  }

  await tool('Wall').tap();
  await draw(/^Divider/);
  await drafter.tapAt([2500, 1000]);
  await expect(drafter.label('10.0 m²')).toBeVisible();
  await expect(drafter.label('14.0 m²')).toBeVisible();
  await expect(page.getByTestId('total-area')).toHaveText('Total 24.0 m²');

  await draw(/^Low wall/);
  await drafter.tapAt([1200, -20]);
  await drafter.wall('Down', '1500 mm');
  await drafter.press('Done');
  await tool('Select').tap();
  await drafter.tapAt([1200, 400]);
  await expect(page.getByText('1000 mm')).toBeVisible();
  await drafter.press('Done');

  await drafter.tapAt([2500, 3000]);
  await expect(page.getByText('From left')).toBeVisible();
  await drafter.press('Delete');
  await expect(drafter.label('14.0 m²')).toBeHidden();
});
