import { settled } from '@planner/plan/layout';
import { floorOf, rectangle } from '../plan/tests/floors';
import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';

const TEXT = '<b>“Tap”</b> 水 🚰';

test('a note is added from its room, dragged, saved, edited and deleted', async ({ page, account }) => {
  await account.openEditor(page, { floors: [settled(floorOf(rectangle(4000, 3000)))] });
  const drafter = await Drafter.on(page);
  const onPlan = (text: string) => page.getByTestId('plan').getByText(text, { exact: true });

  await drafter.tapAt([1200, 2000]);
  await drafter.press('Note');
  await button(page, 'Save note').tap();
  await expect(page.getByText('Type the note.')).toBeVisible();
  await page.getByLabel('Note text').fill(TEXT);
  await button(page, 'Save note').tap();
  await expect(onPlan(TEXT)).toBeVisible();
  await expect(page.getByLabel('Note text')).toHaveCount(0);

  await drafter.drag([1200, 2000], [2800, 700]);
  await drafter.waitUntilSaved();
  await drafter.tapAt([2800, 700]);
  await drafter.press('Edit text');
  await page.getByLabel('Note text').fill('Socket here');
  await page.keyboard.press('Enter');
  await expect(onPlan('Socket here')).toBeVisible();
  await expect(page.getByLabel('Note text')).toHaveCount(0);
  await drafter.press('Delete');
  await expect(onPlan('Socket here')).toHaveCount(0);
});
