import { readFile } from 'node:fs/promises';
import { testReceipt } from '@planner/plan/api';
import { expect, type Page } from '@playwright/test';
import { type Account, button } from './accounts';

/** Another call changes the same purchase, so an expiry in the past ends it. */
export const subscribe = (account: Account, expiresAt?: Date) =>
  account.call('POST', '/billing/receipts', {
    receipt: testReceipt('pro.monthly', { purchaseId: account.user.id, expiresAt: expiresAt?.toISOString() }),
  });

/** From the Paywall. */
export async function buyMonthly(page: Page) {
  await page.getByRole('radio', { name: /^Monthly/ }).tap();
  await button(page, 'Subscribe').tap();
  await button(page, 'Confirm test purchase').tap();
}

/** From the Export sheet, which then closes. */
export async function download(page: Page, format: 'PDF' | 'PNG') {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, format).tap()]);
  await expect(button(page, format)).toBeHidden();
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
