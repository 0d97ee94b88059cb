import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { Account, button, cardOf, fillInSignIn, newEmail, PASSWORD } from './support/accounts';
import { subscribe } from './support/pro';
import { expect, test } from './support/test';

const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).tap();

const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function mailedLink(dataDir: string) {
  const folder = join(dataDir, 'mail');
  // A mail is written under a passing name, which may be gone by the time it is read.
  const finished = () => (existsSync(folder) ? readdirSync(folder) : []).filter((name) => name.endsWith('.txt'));
  const mails = () => finished().map((name) => readFileSync(join(folder, name)));
  const link = () => /http\S+reset=\S+/.exec(mails().join())?.[0] ?? '';
  await expect.poll(link).not.toBe('');
  return link();
}

test('Acceptance 1: Empty account', async ({ page, server }) => {
  await page.goto(server.url);
  await fillInSignIn(page, ` ${newEmail().toUpperCase()} `, { isNew: true });
  await expect(page.getByText('No designs yet')).toBeVisible();
  for (const name of ['New plan', 'From photo', 'Redesign photo']) await expect(button(page, name)).toBeEnabled();
});

test('A mistake, a wrong password and an unreachable server each show inline', async ({ page, server, account }) => {
  const { email } = account.user;
  await page.goto(server.url);
  await fillInSignIn(page, 'nobody', { password: 'short', isNew: true });
  await expect(page.getByRole('alert')).toHaveText([/email address/, /at least 8/]);

  await fillInSignIn(page, email, { password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText(['Wrong email or password.']);

  await server.stop();
  await fillInSignIn(page, email);
  await expect(page.getByRole('alert')).toHaveText([/cannot be reached/]);

  await server.start();
  await button(page, 'Sign in').tap();
  await expect(page.getByText('No designs yet')).toBeVisible();
});

test('A password is reset through the mail, which signs other devices out', async ({
  app,
  server,
  account,
  newDevice,
}) => {
  const page = await newDevice();
  await page.getByLabel('Email').fill(account.user.email);
  await button(page, 'Forgot your password?').tap();
  await button(page, 'Send link').tap();

  const link = await mailedLink(server.dataDir);
  await page.getByLabel('Link from the mail').fill(link);
  await button(page, 'Continue').tap();
  await page.getByLabel('New password').fill('a newer password');
  await button(page, 'Change password').tap();
  await fillInSignIn(page, account.user.email, { password: 'a newer password' });
  await expect(page.getByText('No designs yet')).toBeVisible();

  await app.goto(link);
  await expect(app.getByRole('alert')).toHaveText(/has been used/);
  await expect(button(app, 'Send link')).toBeVisible();
  expect(app.url()).not.toContain('reset=');
  await button(app, 'Back').tap();
  await expect(app.getByText(/Sign in again/)).toBeVisible();
});

test("A reset link opened while another account is signed in ends on Sign-in for the link's", async ({
  app,
  server,
}) => {
  const other = await Account.register(server.url);
  await other.call('POST', '/auth/reset', { email: other.user.email });
  await app.goto(await mailedLink(server.dataDir));
  await expect(app.getByText(`This is for ${other.user.email}.`)).toBeVisible();
  await app.getByLabel('New password').fill('a newer password');
  await button(app, 'Change password').tap();
  await expect(app.getByLabel('Email')).toHaveValue(other.user.email);
});

test('Signing out with unsynced edits says so, and keeps them for that account alone', async ({
  page,
  context,
  account,
}) => {
  const { id } = await account.seed({ name: 'Flat' });
  await account.openApp(page);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(id);
  await context.setOffline(true);
  await button(page, 'Options for Flat').tap();
  await button(page, 'Rename').tap();
  await page.getByLabel('Name', { exact: true }).fill('Our flat');
  await button(page, 'Save name').tap();
  await openSettings(page);
  await button(page, 'Sign out').tap();
  await expect(page.getByText(/One design has changes that are not synced/)).toBeVisible();
  await button(page, 'Sign out now').tap();
  await button(page, 'Sign in').waitFor();
  await context.setOffline(false);

  await fillInSignIn(page, newEmail(), { isNew: true });
  await expect(page.getByText('No designs yet')).toBeVisible();
  await openSettings(page);
  await button(page, 'Sign out').tap();
  expect((await account.design(id)).name).toBe('Flat');

  await fillInSignIn(page, account.user.email);
  await expect(cardOf(page, 'Our flat')).toBeVisible();
  await expect.poll(async () => (await account.design(id)).name).toBe('Our flat');
});

test('Deleting the account asks for the password, and leaves nothing on the device', async ({ page, account }) => {
  await account.seed({ name: 'Flat' });
  await account.openApp(page);
  await cardOf(page, 'Flat').waitFor();
  await openSettings(page);
  await button(page, 'Delete account').tap();
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Delete everything').tap();
  await expect(page.getByRole('alert')).toHaveText(/password/i);
  expect(await account.designs()).toHaveLength(1);

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Delete everything').tap();
  await fillInSignIn(page, account.user.email);
  await expect(page.getByRole('alert')).toHaveText(['Wrong email or password.']);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('Signing out leaves no name of a design in the browser', async ({ page, account }) => {
  await account.seed({ name: 'Secret flat' });
  await account.openApp(page);
  await expect.poll(() => storedText(page)).toContain('/listing');
  await openSettings(page);
  await button(page, 'Sign out').tap();
  await button(page, 'Sign in').waitFor();
  await expect.poll(() => storedText(page)).toBe('{}');
});

test('Deleting an account mentions Pro, outlasts a lost reply, and is told to its other devices', async ({
  page,
  account,
  newDevice,
}) => {
  await subscribe(account);
  await account.seed({ name: 'Flat' });
  const second = await newDevice();
  await fillInSignIn(second, account.user.email);
  await expect.poll(() => storedText(second)).toContain('/design/');

  await account.openApp(page);
  await page.route('**/account', (route) => route.fetch().then(() => route.abort()));
  await openSettings(page);
  await button(page, 'Delete account').tap();
  await expect(page.getByText('Your Pro subscription ends with the account.')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Delete everything').tap();
  await expect(page.getByText('Your account and all its designs have been deleted.')).toBeVisible();
  expect(await storedText(page)).toBe('{}');

  // The second start has no token left to ask the server with.
  for (let start = 0; start < 2; start++) {
    await second.reload();
    await expect(second.getByText(`The account ${account.user.email} has been deleted.`)).toBeVisible();
  }
  await expect(second.getByText(/Your changes are safe/)).toBeHidden();
  await button(second, 'Remove them from this device').tap();
  await expect.poll(() => storedText(second)).toBe('{}');
});
