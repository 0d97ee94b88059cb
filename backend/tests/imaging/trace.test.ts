import { doorSwing, frameOf, rounded } from '@planner/plan/geometry';
import { cutsOf, layoutOf } from '@planner/plan/layout';
import { newDesign } from '@planner/plan/model';
import { parseDesign } from '@planner/plan/schema';
import sharp from 'sharp';
import { floorOf, gridOfRooms } from '../../../plan/tests/floors';
import { FLAT, photographed, planImage } from './planImage';
import { startTestImaging } from './start';

const imaging = startTestImaging();
afterAll(() => imaging.close());

async function traced(upload) {
  const { walls, openings, ...rest } = await imaging.trace(
    (await imaging.admit(upload)).bytes,
    new AbortController().signal,
  );
  return { floor: floorOf(walls, { openings }), ...rest };
}

const ascending = (values) => [...values].sort((a, b) => a - b);
const lengthsOf = (floor) => ascending(floor.walls.map((wall) => frameOf(wall).lengthMm));
const areasOf = (floor) => ascending(layoutOf(floor).spaces.map(({ areaMm2 }) => areaMm2));
const typesOf = (floor) => floor.openings.map(({ type }) => type).sort();

/** Compares with the true flat, after scaling by the longest wall as the scale step does. */
function expectTheFlat(floor) {
  const scale = lengthsOf(FLAT).at(-1) / lengthsOf(floor).at(-1);
  const worstError = (found, truth) => Math.max(...truth.map((value, i) => Math.abs(found[i] / value - 1)));
  expect([floor.walls.length, areasOf(floor).length]).toEqual([9, 4]);
  expect(
    worstError(
      lengthsOf(floor).map((mm) => mm * scale),
      lengthsOf(FLAT),
    ),
  ).toBeLessThan(0.03);
  expect(
    worstError(
      areasOf(floor).map((mm2) => Math.sqrt(mm2) * scale),
      areasOf(FLAT).map(Math.sqrt),
    ),
  ).toBeLessThan(0.03);
  expect(typesOf(floor)).toEqual(typesOf(FLAT));
}

test.each([
  ['solid walls', { turnDeg: 3, longEdgePx: 2048 }],
  ['grey walls', { walls: 'grey', turnDeg: -5 }],
  ['double lines', { walls: 'outlined', turnDeg: 2, longEdgePx: 2048 }],
  ['hatched walls', { walls: 'hatched', turnDeg: -4, longEdgePx: 2048 }],
  ['a tilted page', { turnDeg: -3, tilt: 0.08 }],
  ['a tilted page on a table', { turnDeg: 7, tilt: 0.1, table: '#654' }],
])('a phone photo of %s comes back within 3%%, without its lettering, furniture or compass', async (_, look) => {
  expectTheFlat((await traced(await photographed(await planImage(look)))).floor);
});

test.each([
  ['as a JPEG', (image) => image.jpeg()],
  ['turned by EXIF', (image) => image.rotate(-90).withMetadata({ orientation: 6 }).jpeg()],
  ['in CMYK', (image) => image.toColourspace('cmyk').jpeg()],
  ['in 16-bit grey', (image) => image.toColourspace('grey16').png()],
  ['as white lines on black', (image) => image.negate({ alpha: false }).png()],
  ['at 600 px', (image) => image.resize(600).jpeg()],
])('a plan is the same %s', async (_, save) => {
  const { floor, underlay } = await traced(await save(sharp(await planImage())).toBuffer());
  expectTheFlat(floor);
  expect(underlay.widthMm).toBeGreaterThan(underlay.heightMm);
});

test('a plan is the same on a transparent background', async () => {
  expectTheFlat((await traced(await planImage({ paper: 'none' }))).floor);
});

test('a freehand sketch gives its rooms and its doors', async () => {
  const { floor } = await traced(await photographed(await planImage({ walls: 'pen', turnDeg: 2 })));
  expect(areasOf(floor)).toHaveLength(4);
  expect(typesOf(floor)).toEqual(['door', 'door', 'door', 'door']);
});

test.each(['arrows', 'ticks'])(
  "a sketch's door swings, and its dimension lines with %s, are not walls",
  async (dimensions) => {
    const { floor } = await traced(await photographed(await planImage({ walls: 'pen', dimensions, turnDeg: -2 })));
    const shares = (of) => areasOf(of).map((area) => area / areasOf(of).at(-1));
    expect(shares(floor)).toEqual(shares(FLAT).map((share) => expect.closeTo(share, 1)));
    expect(typesOf(floor)).toEqual(['door', 'door', 'door', 'door']);
  },
);

test.each(['solid', 'outlined'])('a faded scan of %s walls is read like a fresh one', async (walls) => {
  const faded = sharp(await planImage({ walls, turnDeg: 1, longEdgePx: 2048 })).linear(0.2, 195);
  expectTheFlat((await traced(await faded.jpeg().toBuffer())).floor);
});

test.each([
  ['black', '#151515', 55],
  ['coloured', '#d98a4a', 75],
])('thin %s partitions are walls, also between thick outer ones', async (_, fill, thicknessMm) => {
  const walls = FLAT.walls.map((wall) => (wall.thicknessMm < 200 ? { ...wall, thicknessMm } : wall));
  const { floor } = await traced(
    await sharp(await planImage({ floor: { ...FLAT, walls }, fill }))
      .blur(1.2)
      .toBuffer(),
  );
  expect([floor.walls.length, areasOf(floor).length]).toEqual([9, 4]);
});

test('a draft can be saved, is near its true size, and names its longest wall', async () => {
  const { floor, detectedWall } = await traced(await planImage());
  expect(parseDesign(newDesign({ ownerId: 'me', name: 'Flat', units: 'metric', floors: [floor] }))).not.toHaveProperty(
    'refused',
  );
  // The longest inside face is the living room's, along the partition.
  expect(Math.abs(detectedWall.lengthMm / 6_760 - 1)).toBeLessThan(0.05);
  expect(floor.walls.find(({ id }) => id === detectedWall.wallId).thicknessMm).toBeLessThan(150);
});

test('the walls lie on the ink of the underlay, also after straightening', async () => {
  const { floor, underlay } = await traced(await planImage({ turnDeg: 9, tilt: 0.05 }));
  const { data, info } = await sharp(underlay.picture.bytes).greyscale().raw().toBuffer({ resolveWithObject: true });
  const toneAt = (x, y) =>
    data[
      Math.floor((y / underlay.heightMm) * info.height) * info.width + Math.floor((x / underlay.widthMm) * info.width)
    ];
  expect(Math.max(...floor.walls.flatMap(({ x1, y1, x2, y2 }) => [toneAt(x1, y1), toneAt(x2, y2)]))).toBeLessThan(80);
});

test('doors hang and swing as they are drawn', async () => {
  const { floor } = await traced(await planImage());
  const ways = (of) =>
    cutsOf(layoutOf(of))
      .filter(({ opening }) => opening.type === 'door')
      .map(({ frame, opening }) => doorSwing(frame, opening))
      .sort((a, b) => a.hinge.y - b.hinge.y)
      .map(({ shut, open }) => [rounded(shut), rounded(open)]);
  expect(ways(floor)).toEqual(ways(FLAT));
});

test('a large building keeps every room and door', async () => {
  const { floor } = await traced(await planImage({ floor: gridOfRooms(7, 5), longEdgePx: 2048 }));
  expect([areasOf(floor).length, floor.openings.length]).toEqual([35, 40]);
});

test('arrowheads on the walls are not walls', async () => {
  const { floor } = await traced(
    await sharp(await planImage({ arrowheads: true }))
      .resize(700)
      .jpeg()
      .toBuffer(),
  );
  expectTheFlat(floor);
});

test.each([
  ['a white', 'white'],
  ['a black', 'black'],
])('%s phone screenshot gives the same draft as the picture in it', async (_, background) => {
  const input = await sharp(await planImage({ walls: 'outlined' }))
    .resize(1000)
    .toBuffer();
  const statusBar = Buffer.from('<svg width="1170" height="150"><rect width="1170" height="150" fill="#123"/></svg>');
  const screenshot = sharp({ create: { width: 1170, height: 2532, channels: 3, background } });
  const layers = [{ input }, { input: statusBar, top: 0, left: 0 }];
  expectTheFlat((await traced(await screenshot.composite(layers).png().toBuffer())).floor);
});

const picture = (shapes) =>
  sharp(Buffer.from(`<svg width="1200" height="900"><rect width="1200" height="900" fill="white"/>${shapes}</svg>`))
    .png()
    .toBuffer();
const scene = () =>
  sharp({ create: { width: 48, height: 36, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 70 } } })
    .png()
    .toBuffer()
    .then((patches) => sharp(patches).resize(1200).jpeg().toBuffer());

const table = (columns, rows, strokePx, textOf) =>
  Array.from({ length: columns * rows }, (_, i) => {
    const [width, height] = [980 / columns, 640 / rows];
    const [x, y] = [110 + (i % columns) * width, 160 + Math.floor(i / columns) * height];
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="black" stroke-width="${strokePx}"/>
      <text x="${x + 20}" y="${y + 44}" font-family="sans-serif" font-size="26">${textOf(i)}</text>`;
  }).join('');
const ratingBands = [...'ABCDEFG']
  .map(
    (band, i) => `<path d="M130 ${190 + 84 * i}h${200 + 40 * i}l35 35l-35 35H130Z" fill="hsl(${130 - 21 * i},75%,45%)"/>
    <text x="${270 + 40 * i}" y="${240 + 84 * i}" font-family="sans-serif" font-size="44">${band}</text>`,
  )
  .join('');

test.each([
  ['a calendar', () => picture(table(7, 5, 4, (i) => (i % 31) + 1)), /doors or windows/],
  [
    'an invoice',
    () => picture(table(3, 6, 3, (i) => ['Kitchen units', '2 x 4.50', '£900.00'][i % 3])),
    /doors or windows/,
  ],
  ['a framed notice', () => picture(table(1, 1, 18, () => 'Please keep this door shut')), /doors or windows/],
  [
    'an energy-rating chart',
    () =>
      picture(
        `${ratingBands}<path d="M110 100H1090V800H110ZM110 160H1090M780 100V800M935 100V800" fill="none" stroke="black" stroke-width="4"/>`,
      ),
    /./,
  ],
  ['a blank page', () => picture(''), /looks blank/],
  ['a photo of a blank page', async () => photographed(await picture('')), /looks blank/],
  [
    'a single pixel',
    async () =>
      sharp(await picture(''))
        .resize(1, 1)
        .toBuffer(),
    /looks blank/,
  ],
  [
    'a narrow strip',
    async () =>
      sharp(await planImage())
        .resize(2000, 2, { fit: 'fill' })
        .toBuffer(),
    /./,
  ],
  ['a scene', scene, /photo of a scene/],
  [
    'lines that close no room',
    () => picture('<path d="M200 150V750M200 450H1000" stroke="black" stroke-width="20"/>'),
    /close a room/,
  ],
])('%s is refused with its cause', async (_, make, cause) => {
  const error = await traced(await make()).then(
    ({ floor }) => `${areasOf(floor).length} rooms, ${typesOf(floor)}`,
    (thrown) => thrown,
  );
  expect(error).toMatchObject({ fault: 'unreadable_plan', message: expect.stringMatching(cause) });
  expect(error.message).toContain("Couldn't read this plan; try a clearer, straight-on photo.");
});
