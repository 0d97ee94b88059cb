import { floorOf, rectangle } from '../plan/tests/floors';
import { cardOf, fillInSignIn } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';

test('an item that is found by search and named heads the Catalogue in another design, on another phone', async ({
  page,
  account,
  newDevice,
}) => {
  const floors = () => [floorOf(rectangle(4200, 3650, { body: 'left', thicknessMm: 280 }))];
  await account.seed({ name: 'New flat', floors: floors() });
  await account.openEditor(page, { name: 'Old flat', floors: floors() });
  const drafter = await Drafter.on(page);
  await drafter.press('Furniture');
  await page.getByLabel('Search').fill(' Sectional');
  await drafter.press(/^Corner sofa/);
  await drafter.press('Mirror');
  await drafter.set('Width', '2615 Set');

  await drafter.press('Name it');
  await page.getByLabel('Your name for it').fill('Gran’s <b>sofa');
  await drafter.press('Save name');
  await expect(page.getByRole('heading', { name: 'Gran’s <b>sofa' })).toBeVisible();
  await drafter.waitUntilSaved();

  const other = await newDevice();
  await fillInSignIn(other, account.user.email);
  await cardOf(other, 'New flat').tap();
  const second = await Drafter.on(other);
  await second.press('Furniture');

  await second.press('Gran’s <b>sofa, 2615 × 1900 × 820 mm');
  await expect(second.field('Width')).toHaveAccessibleName('Width: 2615 mm');
});
