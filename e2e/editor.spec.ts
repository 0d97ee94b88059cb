import { frameOf } from '@planner/plan/geometry';
import { floorOf, rectangle } from '../plan/tests/floors';
import { createPlan } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';

const room = () => ({ floors: [floorOf(rectangle(4000, 3000))] });

test('Acceptance 2: New plan in imperial', async ({ app, account }) => {
  await createPlan(app, 'Flat', 'Imperial');
  const drafter = await Drafter.on(app);
  await drafter.drag([0, 0], [3660, 20]);
  await drafter.choose('Select');
  await drafter.tapAt([600, 0]);
  await expect(drafter.field('Length')).toHaveAccessibleName(`Length: 12' 0"`);
  await drafter.waitUntilSaved();
  const [design] = await account.designs();
  expect(design).toMatchObject({ name: 'Flat', units: 'imperial' });
  expect(design.floors[0].walls.map((wall) => frameOf(wall).lengthMm)).toEqual([3658]);
});

test('Acceptance 3: Closed room', async ({ page, account }) => {
  await account.openEditor(page);
  const drafter = await Drafter.on(page);
  await drafter.drag([0, 0], [4000, 30]);
  await drafter.drag([4020, 20], [3960, 3000]);
  await drafter.drag([4000, 3000], [40, 3030]);
  await drafter.drag([0, 3000], [50, 60]);
  await drafter.choose('Room');
  await drafter.tapAt([2000, 1500]);
  await page.getByLabel('Room name').fill('Snug <b>');
  await drafter.press('Save name');
  await expect(drafter.label('Snug <b>')).toBeVisible();
  await expect(drafter.label('12.0 m²')).toBeVisible();
});

test('Acceptance 4: Open room', async ({ page, account }) => {
  await account.openEditor(page, room());
  const drafter = await Drafter.on(page);
  await drafter.tapAt([4050, 600]);
  await drafter.press('Delete');
  await drafter.choose('Room');
  await drafter.tapAt([2000, 1500]);
  await expect(page.getByText('Room outline is not closed.')).toBeVisible();
  await expect(page.getByLabel('Room name')).toBeHidden();
});

test('Acceptance 5: Door too wide', async ({ page, account }) => {
  const { id } = await account.openEditor(page);
  const drafter = await Drafter.on(page);
  await drafter.tapAt([1000, 1000]);
  await drafter.wall('Right', '900 mm');
  await drafter.press('Done');
  await drafter.choose('Door');
  await drafter.tapAt([1450, 1000]);
  await drafter.set('Width', '1000 Set');
  await expect(page.getByRole('alert')).toContainText('must fit within its wall');
  await drafter.waitUntilSaved();
  expect((await account.design(id)).floors[0].openings).toMatchObject([{ widthMm: 800 }]);
});

test('a second finger cancels a stroke and zooms, and so does the wheel', async ({ page, account }) => {
  await account.openEditor(page, room());
  const drafter = await Drafter.on(page);
  const { fingers } = drafter;
  const widthPx = async () => (await drafter.spotOf([2500, 1500])).x - (await drafter.spotOf([1500, 1500])).x;
  const startPx = await widthPx();
  await drafter.choose('Wall');
  const { x, y } = await drafter.spotOf([2000, 1500]);
  await fingers.down({ x: x - 100, y });
  await fingers.move({ x: x - 30, y });
  await expect(page.getByTestId('readout')).toHaveText(/m · 0°/);
  await fingers.down({ x: x + 30, y }, 1);
  await expect(page.getByTestId('readout')).toBeHidden();
  await fingers.move({ x: x + 60, y }, 1);
  await fingers.move({ x: x - 60, y });
  await fingers.up(1);
  await fingers.up();
  await expect.poll(async () => (await widthPx()) / startPx).toBeCloseTo(2, 1);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 300);
  await expect.poll(widthPx).toBeLessThan(1.7 * startPx);
  await drafter.press('Zoom to fit');
  await expect.poll(widthPx).toBeCloseTo(startPx, 1);
});

test('a hardware keyboard types walls, deletes, undoes and backs out', async ({ page, account }) => {
  await account.openEditor(page);
  const drafter = await Drafter.on(page);
  await drafter.tapAt([0, 0]);
  await drafter.wall('Down', '3');
  // Space must not press the key that was just tapped again, or erasing would leave a digit behind.
  await page.keyboard.press('Space');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('3,5\n');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.type('400 cm\n3.5\n4\n');
  await expect(drafter.label('14.0 m²')).toBeVisible();

  await drafter.choose('Select');
  await drafter.tapLabel('4.00 m');
  await expect(drafter.field('Length')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(drafter.field('Length')).toBeHidden();
  await drafter.tapAt([-50, 600]);
  await expect(drafter.field('Length')).toBeVisible();
  await page.keyboard.press('Delete');
  await expect(drafter.label('14.0 m²')).toBeHidden();
  await page.keyboard.press('Control+z');
  await expect(drafter.label('14.0 m²')).toBeVisible();
});

test('the Catalogue places a free item, and opens the paywall for a Pro one', async ({ page, account }) => {
  await account.openEditor(page, room());
  const drafter = await Drafter.on(page);
  await drafter.press('Furniture');
  await drafter.press('Two-seat sofa, 1600 × 900 × 820 mm');
  await drafter.drag([2000, 1500], [860, 500]);
  await expect(drafter.label('2.40 m')).toBeVisible();
  await drafter.press('Done');
  await drafter.press('Furniture');
  await drafter.press(/^Chaise longue.*Pro$/);
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('the name, the ceiling and the units of a plan can be changed later', async ({ page, account }) => {
  const { id } = await account.openEditor(page, room());
  const drafter = await Drafter.on(page);
  await drafter.choose('Imperial');
  await expect(drafter.label('129 sq ft')).toBeVisible();
  await drafter.press(/Plan settings$/);
  await page.getByLabel('Name', { exact: true }).fill('Cottage');
  await drafter.press('Save');
  await drafter.waitUntilSaved();
  await expect
    .poll(() => account.design(id))
    .toMatchObject({ name: 'Cottage', units: 'imperial', ceilingHeightMm: 2500 });

  await drafter.press(/Plan settings$/);
  await page.getByLabel('Ceiling height').fill('9’ 0”');
  await drafter.press('Save');
  await expect.poll(() => account.design(id)).toMatchObject({ ceilingHeightMm: 2743 });
});
