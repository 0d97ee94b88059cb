// A terrace is recorded by touch alone, and then climbed from its front door to its loft.
import { advance, directionTo, leftOf, midpoint } from '@planner/plan/geometry';
import { stairFaultsOf } from '@planner/plan/fit';
import type { Point } from '@planner/plan/model';
import { type Staircase, storeysOf } from '@planner/plan/storeys';
import { Drafter, type PlanPoint } from './support/drawing';
import { subscribe } from './support/pro';
import { expect, test } from './support/test';
import { backToEditor, enterWalk, steerTowards } from './support/viewer';

/** From the floor before the bottom step, round the turn, to the floor beyond the top one. */
function wayUp({ entry, exit, pieceOutlines: [, turn] }: Staircase) {
  const beyond = ({ from, to }: typeof exit, mm: number) =>
    advance(midpoint(from, to), leftOf(directionTo(from, to)), mm);
  return [beyond(entry, -450), midpoint(turn[0], turn[2]), beyond(exit, 400)];
}

test('a terrace with a bay, two stairs and a loft', async ({ page, account }) => {
  test.slow();
  await subscribe(account);
  const { id } = await account.openEditor(page);
  const drafter = await Drafter.on(page);
  async function addRoom(against: PlanPoint, depth: string, width?: string) {
    await drafter.choose('Room');
    await drafter.tapAt(against);
    if (width) await drafter.set('Along the wall', width);
    await drafter.key(depth);
  }
  async function addSlope(on: PlanPoint, keys: string) {
    await drafter.choose('Select');
    await drafter.tapAt(on);
    await drafter.press('Sloped ceiling');
    await drafter.key(keys);
  }
  async function addOpenings(tool: 'Door' | 'Window', ...places: PlanPoint[]) {
    await drafter.choose(tool);
    for (const place of places) {
      // The last one's panel is closed only where it hides the next place.
      await drafter.spotOf(place).catch(() => drafter.press('Done'));
      await drafter.tapAt(place);
    }
    await drafter.press('Done');
  }
  async function addStairs() {
    await drafter.press('Furniture');
    await drafter.choose('Stairs');
    await drafter.press(/^Quarter-turn stairs/);
  }

  // The front room, from its back left corner: the bay is in the front wall and the chimney breast in the left one.
  await drafter.tapAt([0, 0]);
  await drafter.wall('Right', '3600 mm');
  await drafter.wall('Down', '3700 mm');
  await drafter.wall('Left', '700 mm');
  await drafter.key('.4');
  await drafter.choose('Bay');
  await drafter.key('600 mm');
  await drafter.wall('Left', '1400 mm');
  await drafter.key('.4');
  await drafter.choose('Bay');
  await drafter.key('600 mm');
  await drafter.wall('Left', '700 mm');
  await drafter.wall('Up', '1200 mm');
  await drafter.wall('Right', '350 mm');
  await drafter.wall('Up', '1300 mm');
  await drafter.wall('Left', '350 mm');
  await drafter.wall('Up', '1200 mm');
  await addRoom([1800, -50], '3400 mm');
  await addRoom([3650, 3000], '2000 mm', '7200 mm');
  await addRoom([5300, -3550], '3000 mm', '2800 mm');
  await drafter.nameRoom([1800, 1800], 'Living room');
  await drafter.nameRoom([4700, 1800], 'Hall');
  await drafter.nameRoom([4300, -5000], 'Kitchen');
  await addOpenings('Door', [4300, -3510], [3610, -2800], [3610, 3000], [4700, 3690]);
  await addOpenings('Window', [4300, -6650], [1300, -3550], [1800, 4350]);
  await addStairs();
  await drafter.set('Width', '800 Set');
  await expect(page.getByText('Each step rises 196 mm and is 230 mm deep.')).toBeVisible();
  await drafter.press('Done');

  await drafter.press('Floors');
  await drafter.press('Add a floor');
  await drafter.press('Copy all walls');
  // A partition makes two rooms over the back room.
  await drafter.drag([-20, -1700], [3620, -1700]);
  drafter.otherTaps++;
  await drafter.nameRoom([1800, 1800], 'Bedroom');
  await drafter.nameRoom([1800, -900], 'Study');
  await drafter.nameRoom([4300, -5000], 'Bathroom');
  await addOpenings('Door', [4300, -3590], [3610, -2800], [3610, -700], [3610, 3000]);
  await addOpenings('Window', [4300, -6650], [1300, -3550], [-50, -900], [1800, 4350]);
  await addStairs();
  await drafter.press('Add floor above');
  await addSlope([4700, 3750], '900 mm 2400 mm');
  await addSlope([1300, -3550], 'Next Set');
  await addOpenings('Window', [1800, 4350]);
  await expect(drafter.label('1.50 m high').first()).toBeVisible();
  console.log(`The terrace took ${drafter.otherTaps} taps and ${drafter.digitTaps} digits.`);
  expect(drafter.otherTaps).toBeLessThanOrEqual(120);

  await drafter.waitUntilSaved();
  const house = await account.design(id);
  const [ground, first, loft] = storeysOf(house);
  expect([ground, first, loft].map(({ layout }) => layout.spaces.length)).toEqual([4, 5, 1]);
  expect(house.floors.flatMap((floor) => [...stairFaultsOf(house, floor).values()])).toEqual([]);
  expect(loft.floor.slopes).toMatchObject([0, 1].map(() => ({ lowMm: 900, reachMm: 2400 })));

  await drafter.press('Floors');
  await drafter.choose('Ground floor');
  // A small screen is much quicker to draw without a graphics card.
  await page.setViewportSize({ width: 320, height: 568 });
  await enterWalk(page);
  const walkTo = (point: Point) => steerTowards(page, drafter.fingers, point);
  await walkTo({ x: 4700, y: 3400 });
  const [[foot, turn, top], upperWay] = [ground, first].map(({ staircases }) => wayUp(staircases[0]));
  await walkTo(foot);
  await walkTo(turn);
  expect((await walkTo(top)).heightMm).toBeCloseTo(2750 + 1600, -1);
  // Back along the landing, beside the well, to the foot of the stair that stands over it.
  await walkTo({ x: top.x, y: upperWay[0].y });
  for (const point of upperWay) await walkTo(point);
  const underSlope = await walkTo({ x: 1300, y: -3400 });
  expect(underSlope.heightMm).toBeCloseTo(5500 + 1600, -1);
  // The ceiling is 1,750 high at 1,275 from the knee wall.
  expect(underSlope.y).toBeCloseTo(-3500 + 1275, -2);

  await backToEditor(page);
  await expect(page.getByTestId('floor-name')).toHaveText('Second floor');
});
