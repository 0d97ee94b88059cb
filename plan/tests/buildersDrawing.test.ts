import { toPlan, widthEms } from '../src/drawing';
import { directionAt, overlap } from '../src/geometry';
import { cutsOf, layoutOf, measuredFaces, nameRoom, settled, updateRoom } from '../src/layout';
import { measure, type Solution } from '../src/measuring';
import { type Floor, type Units } from '../src/model';
import { documentOf, type Paper, PAPERS, type PlanDocument, type PrintedWords } from '../src/printing';
import { sampleFloor, sampleHouseFloors } from '../src/sample';
import { floorOf, gridOfRooms, openingIn, rectangle, wallBetween } from './floors';

const print = (floors: Floor[], units: Units = 'metric', paper?: Paper) =>
  documentOf({ name: 'Home', units, ceilingHeightMm: 2500, floors }, paper) as PlanDocument;
const wordsOf = ({ pages }: PlanDocument) => pages.flatMap(({ words }) => words);
const onPlan = (plan: PlanDocument) => wordsOf(plan).flatMap(({ text, anchor }) => (anchor === 'middle' ? text : []));

/** The cells of the schedule's row that starts with this text. */
function rowOf({ pages }: PlanDocument, first: string) {
  const isCell = ({ text, anchor }: PrintedWords) => text === first && anchor === 'start';
  const { words } = pages.find((page) => page.words.some(isCell))!;
  const { at } = words.find(isCell)!;
  return words.filter((each) => each.anchor === 'start' && each.at.y === at.y).map(({ text }) => text);
}

/** Helvetica is about a sixth narrower than the width that the layout allows for. */
function inkOf({ text, sizePx, at, angleDeg, anchor }: PrintedWords) {
  const widthPx = 0.84 * widthEms(text) * sizePx;
  const left = -widthPx * { start: 0, middle: 0.5, end: 1 }[anchor];
  const along = directionAt(angleDeg);
  const top = -0.72 * sizePx;
  return [
    [left, top],
    [left + widthPx, top],
    [left + widthPx, 0],
    [left, 0],
  ].map(([x, y]) => ({
    x: at.x + x * along.x - y * along.y,
    y: at.y + x * along.y + y * along.x,
  }));
}

function kitchenAndHall() {
  const walls = [...rectangle(6000, 3000, { thicknessMm: 300 })];
  walls.push(
    { ...wallBetween([4000, 0], [4000, 3000]), thicknessMm: 100, body: 'centre' },
    { ...wallBetween([0, 1500], [1200, 1500]), thicknessMm: 150, heightMm: 900 },
  );
  const openings = [
    openingIn(walls[0], 450, { type: 'window', widthMm: 1200, heightMm: 1050, sillMm: 950 }),
    openingIn(walls[4], 2000, { widthMm: 762, heightMm: 1981, doorKind: 'sliding' }),
  ];
  const named = nameRoom(settled(floorOf(walls, { openings })), { x: 2500, y: 1000 }, 'Kitchen') as Floor;
  return updateRoom(named, { x: 5000, y: 1000 }, { name: 'Hall', ceilingHeightMm: 2200 }) as Floor;
}

test('the plan gives the overall size, thicknesses, a low wall and a lower ceiling', () => {
  const plan = print([kitchenAndHall()]);
  expect(onPlan(plan)).toEqual(
    expect.arrayContaining(['6.60 m overall', '3.60 m overall', '300 mm wall', '100 mm wall', 'Ceiling 2.20 m']),
  );
  expect(onPlan(plan).join(' ')).toContain('150 mm wall, 0.90 m high');
  expect(
    wordsOf(plan)
      .map(({ text }) => text)
      .join(' '),
  ).toContain('outside walls 300 mm, inside walls 100 mm.');
});

test('a thickness is not marked where a chimney breast makes the wall thicker', () => {
  const breasts = [150, 2850].map((y) => wallBetween([800, y], [4200, y], { body: 'centre', thicknessMm: 300 }));
  const [{ words, layers }] = print([settled(floorOf([...rectangle(5000, 3000), ...breasts]))]).pages;
  const { x } = toPlan(layers[0].camera, words.find(({ text }) => text === '100 mm wall')!.at);
  expect(Math.abs(x - 2500)).toBeGreaterThan(1700);
});

test('the schedules give each door, window and room, and the marks are on the plan', () => {
  const plan = print([kitchenAndHall()]);
  expect(onPlan(plan)).toEqual(expect.arrayContaining(['D1', 'W1']));
  expect(rowOf(plan, 'W1')).toEqual([
    'W1',
    'Window',
    '1200 mm',
    '1050 mm',
    '950 mm',
    'Kitchen / Outside',
    '450 mm from the left corner of Kitchen',
  ]);
  expect(rowOf(plan, 'D1')).toEqual([
    'D1',
    'Sliding door',
    '762 mm',
    '1981 mm',
    'Hall / Kitchen',
    '238 mm from the bottom corner of Hall',
  ]);
  expect(rowOf(plan, 'Hall')).toEqual(['Hall', '5.9 m²', '2.20 m', '1.95 m, 3.00 m, 1.95 m, 3.00 m']);
  expect(rowOf(print([kitchenAndHall()], 'imperial'), 'D1').slice(2, 4)).toEqual(['30"', '78"']);
});

test('a typed length is printed as typed and in bold, which the legend explains', () => {
  const sketch = settled(floorOf(rectangle(4000, 3000)));
  const face = measuredFaces(layoutOf(sketch)).find(({ lengthMm }) => lengthMm === 4000)!;
  const { floor } = measure(sketch, [{ kind: 'length', face, mm: 3655, moving: 'to' }], 'metric') as Solution;
  const words = wordsOf(print([floor]));
  expect(
    words
      .filter(({ text }) => text === '3.655 m')
      .map(({ bold }) => bold)
      .sort(),
  ).toEqual([false, true]);
  expect(words.map(({ text }) => text).join(' ')).toContain('Those in bold were measured');
});

test('a building that lies askew is measured along its own walls', () => {
  const turn = (x: number, y: number) => [0.8 * x - 0.6 * y, 0.6 * x + 0.8 * y];
  const walls = rectangle(5000, 4000).map((wall) => {
    const [[x1, y1], [x2, y2]] = [turn(wall.x1, wall.y1), turn(wall.x2, wall.y2)];
    return { ...wall, x1, y1, x2, y2 };
  });
  expect(onPlan(print([floorOf(walls)]))).toEqual(expect.arrayContaining(['5.20 m overall', '4.20 m overall']));
});

test('the loft gives its slopes, and the stairs their risers', () => {
  const text = wordsOf(print(sampleHouseFloors()))
    .map((each) => each.text)
    .join(' ');
  expect(text).toContain('Ceiling 1.00 m at this wall, and level from 2.20 m out');
  expect(text).toContain('2.40 m, sloping to 1.00 m');
  expect(text).toMatch(/Up \d+ risers of \d{3} mm/);
});

describe.each([
  ['flat', [sampleFloor()]],
  ['house', sampleHouseFloors()],
])('the sample %s', (_, floors) => {
  const papers = (['metric', 'imperial'] as const).flatMap((units) => PAPERS[units].map((paper) => ({ units, paper })));
  test.each(papers)('on $paper.name has every length and mark, and no text over other text', ({ units, paper }) => {
    const plan = print(floors, units, paper);
    const layouts = floors.map(layoutOf);
    const marks = onPlan(plan).filter((text) => /^[DW]\d+$/.test(text));
    expect(new Set(marks).size).toBe(layouts.flatMap(cutsOf).length);
    const lengths = onPlan(plan).filter((text) => /^\d+\.\d\d+ m$|^\d+' \S+"$/.test(text));
    expect(lengths).toHaveLength(layouts.flatMap(measuredFaces).length);
    for (const { words, widthPx, heightPx } of plan.pages) {
      const inks = words.map(inkOf);
      expect(words.filter((_, i) => inks.slice(0, i).some((other) => overlap(inks[i], other)))).toEqual([]);
      expect(inks.flat().filter(({ x, y }) => Math.min(x, y, widthPx - x, heightPx - y) < 40)).toEqual([]);
    }
  });
});

test('on paper that is too small for its lengths, the schedule runs on over pages and has them all', () => {
  const plan = print([gridOfRooms(10, 10)], 'metric', PAPERS.metric[0]);
  const schedules = plan.pages.slice(1);
  expect(schedules.length).toBeGreaterThan(1);
  const words = schedules.flatMap((page) => page.words);
  expect(words.filter(({ text }) => /^([\d.]+ m, ){3}[\d.]+ m$/.test(text))).toHaveLength(100);
  expect(Math.max(...words.map(({ at }) => at.y))).toBeLessThan(schedules[0].heightPx - 50);
});
