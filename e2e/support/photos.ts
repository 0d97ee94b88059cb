import type { User } from '@planner/plan/api';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { planImage } from '../../backend/tests/imaging/planImage';
import { type Account, button } from './accounts';

export async function choosePhoto(page: Page, buffer: Buffer, mimeType = 'image/png') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').tap();
  await (await chooser).setFiles({ name: 'picture', mimeType, buffer });
}

/** A wall over a floor. */
export const roomPhoto = () =>
  sharp(
    Buffer.from(
      '<svg width="800" height="600"><rect width="800" height="600" fill="#d8d2c8"/><rect y="400" width="800" height="200" fill="#9a7850"/></svg>',
    ),
  )
    .jpeg()
    .toBuffer();

export const runsUsed = async (account: Account) => (await account.call<User>('GET', '/me')).aiRunsThisMonth;

export async function spendRuns(account: Account, count: number) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(await planImage())]));
  const headers = { Authorization: `Bearer ${account.token}` };
  const { url } = await (await fetch(`${account.serverUrl}/media`, { method: 'POST', headers, body })).json();
  for (let run = 0; run < count; run++) await account.call('POST', '/ai/plan-import', { imageUrl: url });
}

/** The picture as the server keeps it. */
export async function storedPicture(account: Account, url: string) {
  const response = await fetch(account.serverUrl + url, { headers: { Authorization: `Bearer ${account.token}` } });
  return sharp(Buffer.from(await response.arrayBuffer()));
}
