import { boxAround } from '@planner/plan/geometry';
import { colourReader, differenceOf, maskOver, PHOTO, roomPhoto } from './roomPhoto';
import { startTestImaging } from './start';

const imaging = startTestImaging();
afterAll(() => imaging.close());

async function preview(job) {
  const photo = await roomPhoto();
  const { bytes } = await imaging.redesign({ photo, prompt: '', catalogIds: [], ...job }, new AbortController().signal);
  const [before, after] = await Promise.all([photo, bytes].map(colourReader));
  const changed = [];
  for (let y = 0; y < PHOTO.height; y += 3) {
    for (let x = 0; x < PHOTO.width; x += 3) if (differenceOf(before(x, y), after(x, y)) > 22) changed.push({ x, y });
  }
  return { before, after, changed };
}

test('repainting colours the marked area alone, and its shade stays darker', async () => {
  const { after, changed } = await preview({
    prompt: 'Paint the wall BLUE',
    mask: await maskOver([150, 60, 600, 210]),
  });
  const [lit, shaded] = [after(500, 150), after(200, 150)];
  expect(differenceOf(lit, [0x3f, 0x6f, 0xb0])).toBeLessThan(8);
  expect(shaded[2]).toBeGreaterThan(shaded[0] + 50);
  expect(shaded[2]).toBeLessThan(0.85 * lit[2]);
  const { minX, minY, maxX, maxY } = boxAround(changed);
  expect(differenceOf([minX, minY, maxX, maxY], [150, 60, 750, 270])).toBeLessThan(7);
});

test('an item fills the marked area, and casts a shadow that fades out', async () => {
  const { before, after, changed } = await preview({
    catalogIds: ['sofa-3'],
    mask: await maskOver([300, 270, 420, 240]),
  });
  const { minX, maxX, maxY } = boxAround(changed);
  expect(differenceOf([minX, maxX, maxY], [300, 720, 510])).toBeLessThan(30);
  const shades = new Set();
  for (let y = 470; y < 560; y++) {
    const [red, , blue] = after(510, y);
    if (Math.abs(red - blue) < 6 && red < before(510, y)[0] - 3) shades.add(red);
  }
  expect(shades.size).toBeGreaterThan(8);
});

test('each marked patch takes an item, and nothing stands between them', async () => {
  const mask = await maskOver([60, 330, 180, 210], [660, 330, 180, 210]);
  const { changed } = await preview({ catalogIds: ['armchair', 'drawers'], mask });
  expect([...new Set(changed.map(({ x }) => Math.floor(x / 300)))].sort()).toEqual([0, 2]);
});

test('a colour goes on the chosen item, unless the prompt is about the wall', async () => {
  const job = { catalogIds: ['armchair'], mask: await maskOver([330, 60, 240, 480]) };
  const isRed = ([red, green]) => red > 2 * green;
  const [chair, wall] = [await preview({ ...job, prompt: 'in red' }), await preview({ ...job, prompt: 'red wall' })];
  expect([chair, wall].map(({ after }) => [isRed(after(450, 430)), isRed(after(450, 100))])).toEqual([
    [true, false],
    [false, true],
  ]);
});

test.each([
  ['rug', 'lower'],
  ['wardrobe', 'lower'],
  ['pendant', 'upper'],
])('with nothing marked, a %s goes in the %s half', async (id, half) => {
  const { minY, maxY } = boxAround((await preview({ catalogIds: [id] })).changed);
  expect(maxY - minY).toBeGreaterThan(50);
  expect(minY + maxY < PHOTO.height ? 'upper' : 'lower').toBe(half);
});

test.each([
  ['names no colour', { prompt: 'Scandinavian style' }, true, /names no colour/],
  ['names no colour for its items', { prompt: 'cosy', catalogIds: ['rug'] }, true, /names no colour/],
  ['asks for a thing', { prompt: 'Add a blue sofa' }, true, /Choose items from the catalogue/],
  ['has nothing marked', { prompt: 'blue walls' }, false, /Mark the area/],
])('a request that %s fails with that reason', async (_, job, isMarked, reason) => {
  const mask = await (isMarked ? maskOver([0, 0, 300, 300]) : maskOver());
  await expect(preview({ ...job, mask })).rejects.toMatchObject({
    fault: 'cannot_act',
    message: expect.stringMatching(reason),
  });
});
