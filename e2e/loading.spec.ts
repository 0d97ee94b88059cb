import { button, cardOf, createPlan } from './support/accounts';
import { expect, test } from './support/test';

const LATER_SCREENS = '**/laterScreens-*.js';

test('a plan can be started and seen in 3D when the connection is lost straight after the app has loaded', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await createPlan(app, 'Shed');
  await button(app, '3D').tap();
  await expect(app.getByRole('radio', { name: 'Orbit' })).toBeVisible();
});

test('if the rest of the app does not arrive, it says so and can be asked for again', async ({ page, account }) => {
  await page.route(LATER_SCREENS, (route) => route.abort());
  await account.seed();
  await account.openApp(page);
  await button(page, 'New plan').tap();
  await expect(page.getByText('Needs an internet connection.')).toBeVisible();

  await cardOf(page, 'Flat').tap();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(LATER_SCREENS);
  await button(page, 'Try again').tap();
  await expect(button(page, 'Zoom to fit')).toBeVisible();
});
