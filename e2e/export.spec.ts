import { button } from './support/accounts';
import { boxAround } from '@planner/plan/geometry';
import { nameRoom, settled } from '@planner/plan/layout';
import type { Floor } from '@planner/plan/model';
import { documentOf, htmlOf, PAPERS, type PlanDocument } from '@planner/plan/printing';
import sharp from 'sharp';
import { PALETTES } from '../frontend/config/theme';
import { floorOf, rectangle } from '../plan/tests/floors';
import { Drafter } from './support/drawing';
import { type PrintedPage, readPdf } from './support/pdf';
import { download, subscribe } from './support/pro';
import { expect, test } from './support/test';

const ODD_NAME = "<b>Tom & Jo's</b> 家";
const NOTE = '“Tap” <i>水</i> 🚰';
const notes = [{ id: 'tap', x: 1000, y: 2300, text: NOTE }];

const house = () => [
  settled(nameRoom(floorOf(rectangle(4000, 3000), { notes }), { x: 2000, y: 1500 }, ODD_NAME) as Floor),
  settled(floorOf(rectangle(3000, 2000), { name: 'Attic', level: 1 })),
];

/** How far the outline that is nearest to this size is from it, in millimetres on the paper. */
const missMm = ({ outlines }: PrintedPage, widthMm: number, heightMm: number) =>
  Math.min(
    ...outlines
      .map((outline) => boxAround(outline))
      .map(({ minX, minY, maxX, maxY }) => Math.max(Math.abs(maxX - minX - widthMm), Math.abs(maxY - minY - heightMm))),
  );

/** On A3 at 1:20, where the schedules fit under each plan. */
function expectTrueScale(pages: PrintedPage[], withinMm: number) {
  expect(pages.map(({ widthMm, heightMm }) => [widthMm, heightMm].map(Math.round))).toEqual([
    [297, 420],
    [297, 420],
  ]);
  expect(missMm(pages[0], 200, 150)).toBeLessThan(withinMm);
  expect(missMm(pages[0], 210, 160)).toBeLessThan(withinMm);
  expect(missMm(pages[1], 150, 100)).toBeLessThan(withinMm);
}

test.use({ colorScheme: 'dark' });

test('a 4,000 mm wall is 200 mm on the paper that is picked, at 1:20, with names and notes as typed', async ({
  page,
  account,
}) => {
  await subscribe(account);
  await account.openEditor(page, { floors: house() });
  await button(page, 'Export').tap();
  await expect(page.getByText('on A4 at 1:25')).toBeVisible();
  await page.getByRole('radio', { name: 'A3' }).tap();
  await expect(page.getByText('on A3 at 1:20')).toBeVisible();
  const { name, bytes } = await download(page, 'PDF');
  const pages = await readPdf(bytes);
  expect(name).toBe('Flat.pdf');
  expectTrueScale(pages, 0.001);
  expect(pages[0].texts).toEqual(
    expect.arrayContaining([
      ODD_NAME,
      '12.0 m²',
      '4.00 m',
      '3.00 m',
      '4.20 m overall',
      NOTE,
      'Scale 1:20 on A3. Print at 100%.',
    ]),
  );
  expect(pages[1].texts).toEqual(expect.arrayContaining(['Attic, ceiling 2.50 m unless marked', '6.0 m²']));
});

test("the page that a phone prints is at the same scale in Chromium, which is Android's web view", async ({ page }) => {
  const plan = documentOf(
    { name: ODD_NAME, units: 'metric', ceilingHeightMm: 2500, floors: house() },
    PAPERS.metric[1],
  ) as PlanDocument;
  await page.setContent(htmlOf(plan, PALETTES.light));
  await expect(page.getByText(ODD_NAME, { exact: true })).toHaveCount(5);
  const [width, height] = [plan.paper.widthPt, plan.paper.heightPt].map((pt) => `${pt / 72}in`);
  // Chromium rounds the paper's width up to a whole CSS pixel.
  expectTrueScale(await readPdf(await page.pdf({ width, height })), 0.1);
});

test('the paper that was picked is still picked after a restart', async ({ page, account }) => {
  await subscribe(account);
  await account.openEditor(page, { floors: house() });
  await button(page, 'Export').tap();
  await page.getByRole('radio', { name: 'A3' }).tap();
  await page.reload();
  await page.getByText('Flat', { exact: true }).tap();
  await button(page, 'Export').tap();
  await expect(page.getByText('on A3 at 1:20')).toBeVisible();
});

test('the PNG is the whole plan on white, whatever the view and the theme', async ({ page, account }) => {
  await subscribe(account);
  await account.openEditor(page, { floors: house() });
  const drafter = await Drafter.on(page);
  await drafter.press('Export');
  const fitted = await download(page, 'PNG');
  expect(fitted.name).toBe('Flat - Ground floor.png');

  const { fingers } = drafter;
  const widthPx = async () => (await drafter.spotOf([2100, 1500])).x - (await drafter.spotOf([1900, 1500])).x;
  const fittedPx = await widthPx();
  await fingers.down({ x: 170, y: 420 }, 0);
  await fingers.down({ x: 220, y: 420 }, 1);
  await fingers.move({ x: 300, y: 420 }, 1);
  await fingers.up(1);
  await fingers.up(0);
  await expect.poll(widthPx).toBeGreaterThan(2 * fittedPx);
  await drafter.press('Export');
  expect((await download(page, 'PNG')).bytes.equals(fitted.bytes)).toBe(true);

  const { data, info } = await sharp(fitted.bytes)
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const shade = (x: number, y: number) => data[Math.floor(y) * info.width + Math.floor(x)];
  const across = Array.from({ length: info.width }, (_, x) => shade(x, info.height * 0.4));
  const wallEdges = across.flatMap((level, x) => (x > 0 && level < 60 !== across[x - 1] < 60 ? [x] : []));
  const [outerLeft, innerLeft, innerRight, outerRight] = wallEdges;
  expect([shade(0, 0), shade(info.width - 1, info.height - 1)]).toEqual([255, 255]);
  expect((innerRight - innerLeft) / (outerRight - outerLeft)).toBeCloseTo(4000 / 4200, 2);
});

test('an empty plan says that there is nothing to export', async ({ page, account }) => {
  await account.openEditor(page);
  await button(page, 'Export').tap();
  await expect(page.getByText('There is nothing to export')).toBeVisible();
  await expect(button(page, 'PDF')).toHaveCount(0);
});
