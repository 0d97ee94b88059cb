// Homes are recorded from tape notes by touch alone, and then measured again with the tape in Walk.
import { Drafter, type PlanPoint } from './support/drawing';
import { expect, test } from './support/test';
import { backToEditor, enterWalk, tapeBetween, walkTowards } from './support/viewer';

const pointOf = ([x, y]: PlanPoint) => ({ x, y });

async function expectTape({ page, fingers }: Drafter, lengths: [from: PlanPoint, to: PlanPoint, reads: string][]) {
  for (const [from, to, reads] of lengths) {
    expect(await tapeBetween(page, fingers, pointOf(from), pointOf(to))).toBe(reads);
  }
}

test('a flat with a chimney breast, a bay and a bedroom', async ({ page, account }) => {
  test.slow();
  await account.openEditor(page);
  const drafter = await Drafter.on(page);
  const walkTo = (point: PlanPoint) => walkTowards(page, drafter.fingers, pointOf(point));
  async function square(direction: 'Up' | 'Down' | 'Left' | 'Right', keys: string) {
    const before = drafter.otherTaps;
    await drafter.wall(direction, keys);
    expect(drafter.otherTaps - before).toBeLessThanOrEqual(2);
  }
  async function baySide() {
    const before = drafter.otherTaps;
    await drafter.key('.3');
    await drafter.choose('Bay');
    await drafter.key('400 mm');
    expect(drafter.otherTaps - before).toBeLessThanOrEqual(2);
  }
  async function expectAreas() {
    await expect(drafter.label('15.2 m²')).toBeVisible();
    await expect(drafter.label('9.7 m²')).toBeVisible();
  }

  await drafter.tapAt([0, 0]);
  await square('Right', '1350 mm');
  await square('Down', '350 mm');
  await square('Right', '1400 mm');
  await square('Up', '350 mm');
  await square('Right', '1450 mm');
  await square('Down', '3600 mm');
  await square('Left', '1200 mm');
  await baySide();
  await square('Left', '1200 mm');
  await baySide();
  await square('Left', '1200 mm');
  await square('Up', '3600 mm');

  await drafter.choose('Room');
  await drafter.tapAt([4250, 900]);
  await drafter.key('2700 mm');
  await drafter.choose('Door');
  await drafter.tapAt([4320, 900]);
  await drafter.set('Width', '762 Set');
  await drafter.set('From top', '120 Set');
  await drafter.press('Done');
  await expectAreas();
  console.log(`15 walls and a door took ${drafter.otherTaps} taps and ${drafter.digitTaps} digits.`);
  expect(drafter.otherTaps).toBeLessThanOrEqual(36);

  await drafter.choose('Select');
  await drafter.tapAt([-50, 600]);
  await drafter.tap(drafter.field('Thickness'));
  await drafter.choose('All outside walls');
  await drafter.key('300 Set');
  await drafter.tapAt([4210, 3100]);
  await drafter.set('Thickness', '150 Set');
  await expect(drafter.field('Thickness')).toHaveAccessibleName('Thickness: 150 mm');
  await drafter.press('Done');
  await expectAreas();

  await enterWalk(page);
  await walkTo([800, 1900]);
  await expectTape(drafter, [
    [[0, 0], [1350, 0], '1.35 m'],
    [[1350, 0], [1350, 350], '0.35 m'],
    [[1350, 350], [2750, 350], '1.40 m'],
    [[0, 0], [0, 3600], '3.60 m'],
  ]);
  await walkTo([2100, 2000]);
  await expectTape(drafter, [
    [[0, 3600], [4200, 3600], '4.20 m'],
    [[1200, 3600], [3000, 3600], '1.80 m'],
    [[1500, 4000], [2700, 4000], '1.20 m'],
    [[1200, 3600], [1500, 4000], '0.50 m'],
  ]);
  await walkTo([3200, 800]);
  await expectTape(drafter, [
    [[2750, 0], [4200, 0], '1.45 m'],
    [[4200, 0], [4200, 120], '0.12 m'],
    [[4200, 120], [4200, 882], '0.762 m'],
  ]);
  await walkTo([3700, 500]);
  await walkTo([5000, 500]);
  await walkTo([5700, 1800]);
  await expectTape(drafter, [
    [[7050, 0], [7050, 3600], '3.60 m'],
    [[7050, 3600], [4350, 3600], '2.70 m'],
  ]);

  await backToEditor(page);
  await drafter.tapAt([4270, 3100]);
  await drafter.press('Delete');
  await expect(drafter.label('25.5 m²')).toBeVisible();
  await expect(page.getByTestId('total-area')).toHaveText('Total 25.5 m²');
});

test('a room in feet and inches', async ({ page, account }) => {
  await account.openEditor(page, { units: 'imperial' });
  const drafter = await Drafter.on(page);
  await drafter.tapAt([0, 0]);
  await drafter.wall('Right', '12 ft 6½ in');
  await drafter.wall('Down', '10 ft 3 in');
  await drafter.wall('Left', '12 ft 6½ in');
  await drafter.wall('Up', '10 ft 3 in');
  await expect(drafter.label('129 sq ft')).toBeVisible();
  expect(drafter.otherTaps).toBe(5);

  await enterWalk(page);
  await expectTape(drafter, [
    [[0, 0], [3823, 0], `12' 6½"`],
    [[3823, 0], [3823, 3124], `10' 3"`],
  ]);
});

test('a room that is out of square', async ({ page, account }) => {
  await account.openEditor(page);
  const drafter = await Drafter.on(page);
  await drafter.tapAt([0, 0]);
  await drafter.wall('Right', '3000 mm');
  await drafter.choose('Diagonal');
  await drafter.wall('Down', '2700 mm 4036 mm');
  await drafter.wall('Left', '3080 mm');
  await drafter.wall('Up', '2700 mm');
  await expect(drafter.label('8.2 m²')).toBeVisible();
  expect(drafter.otherTaps).toBe(7);

  await enterWalk(page);
  await expectTape(drafter, [
    [[0, 0], [3000, 0], '3.00 m'],
    [[3000, 0], [3000, 2700], '2.70 m'],
    [[3000, 2700], [-80, 2699], '3.08 m'],
    [[-80, 2699], [0, 0], '2.70 m'],
    [[0, 0], [3000, 2700], '4.036 m'],
  ]);
});
