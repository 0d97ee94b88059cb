import { boxAround } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { tracedStart } from '@planner/plan/photoDraft';
import sharp from 'sharp';
import { floorOf, loop, openingIn, wallBetween } from '../../../plan/tests/floors';
import { AGENTS_LOOK, FLAT, planImage } from './planImage';
import { startTestImaging } from './start';

const imaging = startTestImaging();
afterAll(() => imaging.close());

/** The draft from a picture as small as those in listings. */
async function draftOf(floor, look = {}) {
  const image = sharp(await planImage({ ...AGENTS_LOOK, floor, ...look }));
  const bytes = await image.resize(700, 700, { fit: 'inside' }).jpeg().toBuffer();
  return tracedStart(await imaging.trace(bytes, new AbortController().signal)).floors[0];
}

const extentsOf = (floor) =>
  [...layoutOf(floor).spaces]
    .sort((a, b) => b.areaMm2 - a.areaMm2)
    .map(({ outline }) => boxAround(outline))
    .flatMap(({ minX, minY, maxX, maxY }) => [maxX - minX, maxY - minY]);

/** Within 2.5%. */
function expectRoomsOf(truth, draft) {
  const trueMm = extentsOf(truth);
  expect(extentsOf(draft).map((mm, i) => mm / trueMm[i])).toEqual(trueMm.map(() => expect.closeTo(1, 1.3)));
}

const outer = (...corners) => loop(corners, { body: 'centre', thicknessMm: 220 });
const partition = (from, to) => wallBetween(from, to, { body: 'centre', thicknessMm: 110 });
const glazing = (wall, offsetMm, widthMm) => openingIn(wall, offsetMm, { type: 'window', widthMm });
const widthsOf = ({ openings }, type) => openings.filter((one) => one.type === type).map(({ widthMm }) => widthMm);
const about = (mm) => expect.closeTo(mm, -1.9);

test('doors and windows are as wide as they are drawn', async () => {
  const draft = await draftOf(FLAT);
  for (const type of ['door', 'window']) expect(widthsOf(draft, type)).toEqual(widthsOf(FLAT, type).map(about));
});

test('a room runs into a bay that is all glass', async () => {
  const walls = outer([0, 0], [1400, 0], [1400, -800], [3400, -800], [3400, 0], [8000, 0], [8000, 4500], [0, 4500]);
  const middle = partition([4800, 0], [4800, 4500]);
  const bay = [glazing(walls[1], 110, 800), glazing(walls[2], -110, 2220), glazing(walls[3], -110, 800)];
  const floor = floorOf([...walls, middle], { openings: [...bay, openingIn(middle, 3300), openingIn(walls[6], 600)] });
  expectRoomsOf(floor, await draftOf(floor));
});

test('a door between two windows is three openings in a straight wall', async () => {
  const walls = outer([0, 0], [8000, 0], [8000, 4500], [0, 4500]);
  const middle = partition([4800, 0], [4800, 4500]);
  const toGarden = [glazing(walls[0], 500, 700), openingIn(walls[0], 1200), glazing(walls[0], 2000, 700)];
  const floor = floorOf([...walls, middle], { openings: [...toGarden, openingIn(middle, 3300)] });
  const draft = await draftOf(floor);
  expectRoomsOf(floor, draft);
  expect(draft.openings.map(({ type }) => type).sort()).toEqual(['door', 'door', 'window', 'window']);
});

describe('two names with sizes in one space', () => {
  test('are parted by a doorway at a wide arch', async () => {
    const walls = outer([0, 0], [8000, 0], [8000, 4500], [0, 4500]);
    const middle = partition([4800, 0], [4800, 4500]);
    const arch = openingIn(middle, 600, { type: 'doorway', widthMm: 3300 });
    const floor = floorOf([...walls, middle], { openings: [arch, openingIn(walls[2], 600)] });
    const draft = await draftOf(floor, { arrowheads: false });
    expectRoomsOf(floor, draft);
    expect(widthsOf(draft, 'doorway')).toEqual([about(3300)]);
  });

  test('are parted by a divider, and no wall, where the plan is open', async () => {
    const walls = outer([0, 0], [8400, 0], [8400, 3000], [5000, 3000], [5000, 5600], [0, 5600]);
    const dividers = [{ id: 'divider', x1: 4890, y1: 110, x2: 4890, y2: 2890 }];
    const floor = floorOf(walls, { dividers, openings: [openingIn(walls[4], 600), glazing(walls[0], 1500, 1400)] });
    const draft = await draftOf(floor, { arrowheads: false });
    expectRoomsOf(floor, draft);
    expect([draft.walls.length, draft.dividers.length]).toEqual([6, 1]);
  });
});

test('a home between slanted party walls is not squared up like a tilted photo', async () => {
  const walls = FLAT.walls.map((wall) => ({ ...wall, x1: wall.x1 + wall.y1 / 10, x2: wall.x2 + wall.y2 / 10 }));
  const draft = await draftOf(floorOf(walls, { openings: FLAT.openings }));
  const long = draft.walls.filter(({ y1, y2 }) => Math.abs(y2 - y1) > 4000);
  expect(long.map(({ x1, y1, x2, y2 }) => (x2 - x1) / (y2 - y1))).toEqual(Array(3).fill(expect.closeTo(0.1, 1.7)));
});

test('a plan that is drawn at a slant, with its print level, is read', async () => {
  const draft = await draftOf(FLAT, { turnDeg: 14, printDeg: 0 });
  expectRoomsOf(FLAT, draft);
  expect(draft.rooms.map(({ name }) => name).sort()).toEqual(['Bedroom 1', 'Bedroom 2', 'Kitchen', 'Reception Room']);
});
