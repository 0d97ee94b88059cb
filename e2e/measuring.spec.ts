import { pointOnWall } from '@planner/plan/geometry';
import { cutsOf, layoutOf, roomOf, spaceAt } from '@planner/plan/layout';
import type { Floor, Point } from '@planner/plan/model';
import { floorOf, rectangle, wallBetween } from '../plan/tests/floors';
import { cardOf } from './support/accounts';
import { Drafter, type PlanPoint } from './support/drawing';
import { expect, test } from './support/test';
import { enterWalk, walkTowards } from './support/viewer';

/** Each room's walls, clockwise from the top. Opposite walls, and the two sides of a wall, differ by up to 30 mm. */
const NOTES: Record<string, string[]> = {
  'Living room': ['4.21', '3.38', '4.19', '3.4'],
  Kitchen: ['2.73', '3.41', '2.7', '3.39'],
  Hall: ['7.02', '1.15', '7.01', '1.17'],
  Bedroom: ['4.42', '2.95', '4.44', '2.96'],
  Bathroom: ['2.48', '2.97', '2.5', '2.94'],
};

/** The sketch, each side of which is up to a seventh out. */
const STROKES: [PlanPoint, PlanPoint][] = [
  [
    [0, 0],
    [6500, 0],
  ],
  [
    [6500, 0],
    [6500, 7700],
  ],
  [
    [6500, 7700],
    [0, 7700],
  ],
  [
    [0, 7700],
    [0, 0],
  ],
  [
    [0, 3800],
    [6500, 3800],
  ],
  [
    [0, 5100],
    [6500, 5100],
  ],
  [
    [3700, 0],
    [3700, 3800],
  ],
  [
    [4300, 5100],
    [4300, 7700],
  ],
];
const INSIDE: Record<string, PlanPoint> = {
  'Living room': [1800, 1900],
  Kitchen: [5100, 1900],
  Hall: [3200, 4450],
  Bedroom: [2100, 6400],
  Bathroom: [5400, 6400],
};
const DOORS: PlanPoint[] = [
  [2000, 3720],
  [5200, 3720],
  [2000, 5180],
  [5400, 5180],
];

const shown = (note: string) => `${Number(note).toFixed(2)} m`;

/** Each door, as a point before it in the hall and a point beyond it. */
function waysThrough(floor: Floor): { hall: Point; beyond: Point; name: string }[] {
  const layout = layoutOf(floor);
  return cutsOf(layout).map(({ frame, opening }) => {
    const sides = [600, -600].map((mm) => pointOnWall(frame, opening.offsetMm + opening.widthMm / 2, mm));
    const nameAt = (point: Point) => roomOf(layout, spaceAt(layout, point)!)!.name!;
    const [hall, beyond] = nameAt(sides[0]) === 'Hall' ? sides : sides.reverse();
    return { hall, beyond, name: nameAt(beyond) };
  });
}

test('a flat that is sketched by finger and then measured keeps every length, and can be walked', async ({
  page,
  account,
  server,
}) => {
  test.slow();
  const { id, name } = await account.openEditor(page);
  let drafter = await Drafter.on(page);
  await drafter.zoom([0, 0], 0.04, { x: 60, y: 200 });
  for (const [from, to] of STROKES) await drafter.drag(from, to);
  await drafter.choose('Door');
  for (const door of DOORS) {
    await drafter.tapAt(door);
    await drafter.press('Done');
  }
  for (const [room, inside] of Object.entries(INSIDE)) await drafter.nameRoom(inside, room);

  await drafter.choose('Select');
  await drafter.tapAt(INSIDE['Living room']);
  await drafter.press('Measure');
  const left = new Set(Object.keys(NOTES));
  while (left.size > 0) {
    const room = (await page.getByRole('form').getAttribute('aria-label'))!.replace('Measure ', '');
    expect(left.delete(room)).toBe(true);
    // The first room is typed on the keypad, and the rest as a laser meter would send them.
    const tapsBefore = drafter.otherTaps;
    for (const [index, note] of NOTES[room].entries()) {
      await expect(drafter.field(`Wall ${index + 1} of 4`)).toBeVisible();
      await (left.size === 4 ? drafter.key(`${note} Next`) : page.keyboard.type(`${note}\n`));
    }
    if (left.size === 4) expect(drafter.otherTaps - tapsBefore).toBe(4);
    await expect(page.getByTestId('solve-notice')).toBeHidden();
    if (left.size > 0) await drafter.press(/^Measure \w/);
  }
  await expect(page.getByRole('form')).toBeHidden();
  await drafter.waitUntilSaved();

  await server.stop();
  await server.start();
  await page.goto(server.url);
  await cardOf(page, name).tap();
  drafter = await Drafter.on(page);
  const [floor] = (await account.design(id)).floors;
  await drafter.zoom([3500, 3900], 0.065, { x: 195, y: 420 });
  for (const note of Object.values(NOTES).flat()) await expect(drafter.label(shown(note))).toHaveCount(1);

  await enterWalk(page);
  const ways = waysThrough(floor);
  expect(ways.map((way) => way.name).sort()).toEqual(['Bathroom', 'Bedroom', 'Kitchen', 'Living room']);
  const first = await page.getByText(/ · \d/).innerText();
  const exit = ways.find((way) => first.startsWith(way.name));
  if (exit) for (const point of [exit.beyond, exit.hall]) await walkTowards(page, drafter.fingers, point);
  for (const way of ways.filter((each) => each !== exit)) {
    await walkTowards(page, drafter.fingers, way.hall);
    await expect(page.getByText(/^Hall · /)).toBeVisible();
    await walkTowards(page, drafter.fingers, way.beyond);
    await expect(page.getByText(new RegExp(`^${way.name} · `))).toBeVisible();
    await walkTowards(page, drafter.fingers, way.hall);
  }
});

test('a length that contradicts another names it, and Keep both holds the two', async ({ page, account }) => {
  const floor = floorOf([...rectangle(7000, 3000), wallBetween([4000, 0], [4000, 3000])]);
  await account.openEditor(page, { floors: [floor] });
  const drafter = await Drafter.on(page);
  await drafter.nameRoom([2000, 1500], 'Study');
  await drafter.choose('Select');
  await drafter.press('Measure');
  await drafter.tapAt([2000, 1500]);
  await drafter.key('3+1.2 Next');
  await drafter.press('Skip');
  await drafter.key('4.35 Next');
  const notice = page.getByTestId('solve-notice');
  await expect(notice).toContainText('The top wall of Study was 4.20 m and is now 4.35 m.');
  await drafter.press('Keep both');
  await expect(notice).toContainText('Study is 150 mm out of square');
  await drafter.press('Done');
  for (const text of ['4.20 m', '4.35 m']) await expect(drafter.label(text)).toHaveCount(1);
});
