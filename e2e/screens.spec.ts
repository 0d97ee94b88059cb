import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { planImage } from '../backend/tests/imaging/planImage';
import { floorOf, rectangle } from '../plan/tests/floors';
import { button, fillInSignIn, newEmail } from './support/accounts';
import { Drafter } from './support/drawing';
import { choosePhoto, roomPhoto } from './support/photos';
import { buyMonthly } from './support/pro';
import { expect, test } from './support/test';
import { backToEditor, cameraAtRest } from './support/viewer';

const SETTINGS = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 844, height: 390, colorScheme: 'light' },
  { width: 1280, height: 800, colorScheme: 'dark' },
] as const;

const RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
];

/** Controls that are on show and smaller than a thumb, or that stick out past the side of the screen. */
const awkwardControls = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        'button, input, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]',
      ),
    ]
      .filter((control) => control.checkVisibility({ opacityProperty: true }) && !control.closest('[aria-hidden=true]'))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44 || offsetWidth > innerWidth)
      .map(
        (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} by ${control.offsetHeight}`,
      ),
  );

for (const { colorScheme, ...viewport } of SETTINGS) {
  test(`every screen is readable and within reach at ${viewport.width} by ${viewport.height}, ${colorScheme}`, async ({
    page,
    server,
  }, info) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    let count = 0;
    async function check(screen: string) {
      // Messages fade, so a fault counts only if it lasts.
      const faults = async () => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(RULES).analyze();
        const found = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(-120)}`));
        const isTooWide = await page.evaluate(() => document.body.scrollWidth > innerWidth);
        return [...found, ...(await awkwardControls(page)), ...(isTooWide ? ['wider than the screen'] : [])];
      };
      await expect.soft.poll(faults, { message: screen, timeout: 10_000 }).toEqual([]);
      await page.screenshot({ path: info.outputPath(`${String(++count).padStart(2, '0')} ${screen}.png`) });
    }
    const open = async (control: string, heading = control) => {
      await button(page, control).tap();
      await page.getByRole('heading', { name: heading, exact: true }).waitFor();
      await check(heading);
    };
    const checkSheet = async (sheet: string) => {
      // A trial tap waits until the sheet has stopped sliding.
      await button(page, 'Close').tap({ trial: true });
      await check(sheet);
    };
    const openSheet = async (control: string, sheet = control) => {
      await button(page, control).tap();
      await checkSheet(sheet);
    };
    const closeSheet = async () => {
      await button(page, 'Close').tap();
      await expect(button(page, 'Close')).toBeHidden();
    };

    await page.goto(server.url);
    await button(page, 'Sign in').tap();
    await page.getByText('Enter your email.').waitFor();
    await check('Sign-in');
    await fillInSignIn(page, newEmail(), { isNew: true });
    await page.getByText('No designs yet').waitFor();
    await check('No designs');
    await openSheet('New plan');
    await page.getByRole('button', { name: /start from a furnished sample/ }).tap();
    await cameraAtRest(page);
    await check('Walk');
    await page.getByRole('radio', { name: 'Orbit' }).tap();
    await cameraAtRest(page);
    await check('Orbit');

    await backToEditor(page);
    const drafter = await Drafter.on(page);
    await check('Editor');
    await drafter.tapLabel('7.40 m');
    await drafter.field('Length').waitFor();
    await drafter.atRest();
    await check('A wall');
    await drafter.press('Done');
    await openSheet('Furniture', 'Catalogue');
    await closeSheet();
    await button(page, 'Export').tap();
    await open('PDF', 'Get Pro');
    await buyMonthly(page);
    await button(page, 'PDF').waitFor();
    await checkSheet('Export');
    await closeSheet();
    await openSheet('Floors');
    await closeSheet();

    await open('Back', 'Designs');
    await openSheet('Options for Sample flat');
    await open('Gallery', 'Gallery of Sample flat');
    await button(page, 'Back').tap();
    await button(page, 'Redesign photo').tap();
    await choosePhoto(page, await roomPhoto(), 'image/jpeg');
    await button(page, 'Mark an area').waitFor();
    await check('Redesign');
    await page.reload();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await button(page, 'Sign out').waitFor();
    await check('Settings');
    await page.getByRole('tab', { name: 'Designs' }).tap();
    await open('From photo');
    await choosePhoto(page, Buffer.from(await planImage()));
    await button(page, 'Rotate').waitFor();
    await check('Crop');
    await button(page, 'Convert to plan').tap();
    await drafter.field('Real length').waitFor({ timeout: 70_000 });
    await check('Draft');
  });
}

test('on a small phone on its side, the plan has the whole height under the header', async ({ page, account }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await account.openEditor(page, { floors: [floorOf(rectangle(4000, 4000))] });
  const drafter = await Drafter.on(page);
  const [top, bottom] = [await drafter.spotOf([0, 0]), await drafter.spotOf([4000, 4000])];
  expect(bottom.y - top.y).toBeGreaterThan(150);
  for (const name of ['Back', 'Floors', 'Check', 'Export', 'Zoom to fit', '3D']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  expect(await awkwardControls(page)).toEqual([]);
});
