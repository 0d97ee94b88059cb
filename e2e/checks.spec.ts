import { sampleFloor } from '@planner/plan/sample';
import { button } from './support/accounts';
import { Drafter } from './support/drawing';
import { expect, test } from './support/test';
import { cameraAtRest, enterWalk, faceTowards, thumbSpots } from './support/viewer';

/** The sample flat, with a bathroom door of 686 mm. */
function flatWithNarrowDoor() {
  const floor = sampleFloor();
  return {
    ...floor,
    openings: floor.openings.map((door) => (door.hinge === 'end' ? { ...door, widthMm: 686 } : door)),
  };
}

test('does a king bed get into the sample’s bedroom, in at most five taps', async ({ page, account }) => {
  const floor = sampleFloor();
  await account.openEditor(page, { floors: [floor] });
  const drafter = await Drafter.on(page);
  await drafter.tapAt([900, 7300]);
  await drafter.press('Will it get in?');
  await drafter.set('Carried width', '1800 Set');
  await expect(page.getByRole('heading', { name: 'It gets in' })).toBeVisible();
  await expect(page.getByText(/^Carry it on its side\. .* 800 mm at a door/)).toBeVisible();
  await expect(drafter.label('800 mm')).toBeVisible();
  expect(drafter.otherTaps).toBeLessThanOrEqual(5);

  await drafter.set('Height', '850 Set');
  await expect(page.getByRole('heading', { name: 'No way found' })).toBeVisible();
  await expect(page.getByText(/Tilting was not tried/)).toBeVisible();
});

test('where does a wheelchair stick, in at most five taps, on the plan and in Walk', async ({ page, account }) => {
  await account.openEditor(page, { floors: [flatWithNarrowDoor()] });
  const drafter = await Drafter.on(page);

  await drafter.press('Check');
  await expect(page.getByText('Nothing is wrong with this layout.')).toBeVisible();
  await drafter.choose('Wheelchair');

  await drafter.press('Bathroom can’t be reached: only 686 mm at a door.');
  await expect(drafter.label('686 mm')).toBeVisible();

  await drafter.press('See it in Walk');
  expect(drafter.otherTaps).toBeLessThanOrEqual(5);
  expect((await cameraAtRest(page)).heightMm).toBeCloseTo(1200);

  const { fingers } = drafter;
  await faceTowards(page, fingers, { x: 4600, y: 5693 });
  const { left } = thumbSpots(page);
  await fingers.down(left);
  await fingers.move({ x: left.x, y: left.y - 80 });
  await expect(page.getByText('Door 686 mm; needs 760')).toBeVisible();
  await fingers.up();
});

test('with no front door, Check asks where to start; in 3D it stands you before a finding', async ({
  page,
  account,
}) => {
  const floor = flatWithNarrowDoor();
  const openings = floor.openings.flatMap((door) =>
    door.widthMm === 900 ? [] : door.widthMm === 686 ? { ...door, widthMm: 550 } : door,
  );
  await account.openEditor(page, { floors: [{ ...floor, openings }] });
  const drafter = await Drafter.on(page);
  await drafter.press('Check');
  await expect(page.getByText('There is no front door. Tap the plan where you come in.')).toBeVisible();
  await drafter.tapAt([3900, 8500]);
  const squeeze = button(page, 'The way to Bathroom narrows to 550 mm at a door.');
  await expect(squeeze).toBeVisible();
  await drafter.press('Done');

  await enterWalk(page);
  await button(page, 'Check').last().tap();

  await squeeze.tap();
  await expect(page.getByText(/^Hall · /).last()).toBeVisible();
});
