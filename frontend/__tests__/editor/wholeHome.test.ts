import { doorSymbolOf, pictureOf } from '@planner/plan/drawing';
import { setFloorHeights } from '@planner/plan/edits';
import { stairFaultsOf } from '@planner/plan/fit';
import { boxAround } from '@planner/plan/geometry';
import { cutsOf } from '@planner/plan/layout';
import { inPieces } from '@planner/plan/measuring';
import { ceilingHeightAt, footprintOf, lowZonesOf } from '@planner/plan/storeys';
import { addStairs, placeStair } from '@/editor/commands';
import { addFloor, deleteFloor, switchFloor } from '@/editor/floors';
import { storeyIn } from '@/editor/state';
import { floorOf, openingIn, rectangle } from '../../../plan/tests/floors';
import { EditorDriver } from './driver';

const WALLS = rectangle(5000, 7000, { body: 'left' });
const house = (rest = {}, options = {}) => new EditorDriver(floorOf(WALLS, rest), { isPro: true, ...options });
const stairBox = ({ floor }: EditorDriver) => boxAround(footprintOf(floor.stairs![0]).flat());

function withStair(options = {}) {
  const driver = house({}, options);
  placeStair(driver.editor, 'straight');
  return driver;
}

describe('stairs', () => {
  test('show their rise, and refuse too few steps in place', () => {
    const driver = withStair().set('Width', '760').set('Run', '2.86').set('Steps', '13');
    expect(driver.floor.stairs).toMatchObject([{ widthMm: 760, pieces: [{ runMm: 2860, steps: 13 }] }]);
    expect(driver.form?.note).toBe('Each step rises 212 mm and is 220 mm deep.');
    expect(driver.set('Steps', '9').problem).toMatch(/would rise 306 mm/);
    expect(driver.shown('Steps')).toBe('13');
  });

  test('refuse in feet and inches where the plan is in those', () => {
    expect(withStair({ units: 'imperial' }).set('Steps', '8').problem).toMatch(/rise 13½".* 9' ½"/);
  });

  test('change shape, hand and turn, and keep their steps', () => {
    const driver = withStair().pick('½ turn').pick('Mirror').pick('Landing');
    expect(driver.floor.stairs![0].pieces.map(({ kind, steps }) => `${kind} ${steps}`)).toEqual([
      'flight 6',
      'right 1',
      'right 1',
      'flight 6',
    ]);
  });

  test.each([
    [425, 'right'],
    [4575, 'left'],
  ])('at x = %d turn %s, away from the wall beside them', (x, kind) => {
    const pieces = [{ kind: 'flight', runMm: 3220, steps: 14 }];
    const driver = house({ stairs: [{ id: 's', x, y: 5500, rotationDeg: 0, widthMm: 850, pieces }] });
    expect(driver.tap([x, 4500]).pick('¼ turn').floor.stairs).toMatchObject([
      { x, y: 5500, pieces: [{}, { kind }, {}] },
    ]);
  });

  test('that are added on a floor with no way up to it go on the floor below', () => {
    const driver = house();
    const counts = () => driver.state.design.floors.map(({ stairs = [] }) => stairs.length);
    addFloor(driver.editor, 'top', 'outside');
    addStairs(driver.editor);
    expect([counts(), driver.form?.title]).toEqual([[1, 0], 'Stairs']);
    switchFloor(driver.editor, driver.state.design.floors[1].id);
    addStairs(driver.editor);
    expect(counts()).toEqual([1, 1]);
  });

  test('snap flush when dragged, and are marked but kept in a wall', () => {
    const driver = withStair();
    const middle = () => {
      const { minX, minY, maxX, maxY } = stairBox(driver);
      return [(minX + maxX) / 2, (minY + maxY) / 2] as const;
    };
    driver.drag(middle(), [2500, 3500], [4500, 3500]);
    expect(stairBox(driver).maxX).toBeCloseTo(5000);
    driver.drag(middle(), [2500, 3500], [4900, 3500]);
    expect(driver.form?.caution?.message).toBe('It runs into a wall.');
  });

  test('with no floor above are no fault, and cost nothing', () => {
    const driver = withStair({ isPro: false });
    expect([stairFaultsOf(driver.state.design, driver.floor).size, driver.offers]).toEqual([0, []]);
    expect(driver.pick('Add floor above').offers).toEqual(['More than one floor needs Pro.']);
    expect(driver.notices).toEqual([]);
  });
});

describe('reported faults', () => {
  test('29: a sliding door and a garage door have their own symbols, and no swing to clash with', () => {
    const openings = [openingIn(WALLS[0], 1000), openingIn(WALLS[2], 1000)];
    const wardrobe = { id: 'w', catalogId: 'wardrobe', x: 1300, y: 700, rotationDeg: 90 };
    const items = [{ ...wardrobe, widthMm: 1200, depthMm: 600, heightMm: 2000 }];
    const driver = house({ openings, items });
    const hinged = doorSymbolOf(cutsOf(driver.layout)[0]);
    expect(driver.tap([1300, 900]).form?.caution?.message).toBe('It is in the way of a door.');

    driver.tap([1400, -50]).pick('Hinged').pick('Sliding').tap([3600, 7050]).pick('Hinged').pick('Garage');
    expect(driver.floor.openings[1]).toMatchObject({ doorKind: 'garage', widthMm: 2400 });
    expect(driver.tap([1300, 900]).form?.caution).toBeUndefined();
    const symbols = cutsOf(driver.layout).map((cut) => Object.values(doorSymbolOf(cut)).join(''));
    expect(hinged.travel).toContain('A');
    expect(symbols.join('')).not.toContain('A');
    expect(cutsOf(driver.layout).map((cut) => doorSymbolOf(cut).overhead !== '')).toEqual([false, true]);
  });

  test('30 and 33: one tap copies the outside walls in place, and the well shows on that floor', () => {
    const driver = withStair();
    const [stair] = driver.floor.stairs!;
    driver.pick('Add floor above');
    expect([driver.floor.level, driver.floor.walls]).toEqual([1, WALLS]);
    const storey = storeyIn(driver.state);
    expect(storey.wells.map(({ staircase }) => staircase.stair)).toEqual([stair]);
    const shapesWithWell = pictureOf(storey).length;

    deleteFloor(driver.editor, driver.state.design.floors[0].id);
    expect(pictureOf(storeyIn(driver.state)).length).toBeLessThan(shapesWithWell);
    driver.editor.undo();
    expect(driver.state.design.floors[0].stairs).toEqual([stair]);
  });

  test('31: a 900 knee wall and its slope are marked where one can stand', () => {
    const driver = house().tap([1000, 0]).more().pick('Sloped ceiling').type('900', '1600');
    const storey = storeyIn(driver.state);
    expect(ceilingHeightAt(storey, { x: 2000, y: 800 })).toBe(1700);
    const lines = lowZonesOf(storey).map(({ heightMm, contours }) => [heightMm, contours.map(({ from }) => from.y)]);
    expect(lines).toEqual([
      [2000, [1100]],
      [1500, [600]],
    ]);
  });
});

describe('a slope', () => {
  const loft = (rest = {}) => house(rest).tap([1000, 0]).more().pick('Sloped ceiling');

  test('is offered without More only upstairs, or on a floor that has one', () => {
    const isOffered = (driver: EditorDriver) =>
      driver
        .use('select')
        .tap([1000, 7000])
        .form!.actions!.some(({ label }) => label === 'Sloped ceiling');
    expect([house(), withStair().pick('Add floor above'), loft().type('900', '1600')].map(isOffered)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('is refused if it is higher than the ceiling, or would cut through an opening', () => {
    expect(loft().type('2600', '1000').problem).toBe(
      'A knee wall of 2.60 m leaves no slope up to a ceiling of 2.50 m.',
    );
    const openings = [openingIn(WALLS[0], 3000)];
    expect(loft({ openings }).type('900', '1600').problem).toMatch(/door reaches 2.04 m.* 0.90 m there/);
  });

  test('refuses an opening above its knee wall, and one that is dragged under it', () => {
    const driver = loft().type('900', '1600').use('window').tap([2500, 0]);
    expect(driver.notices).toEqual(['The top of this window would be at 2.10 m, above the sloped ceiling at 0.90 m.']);
    driver.tap([5000, 3500]).drag([5000, 3500], [5000, 2000], [5000, 800]);
    expect(driver.notices[1]).toMatch(/above the sloped ceiling/);
    expect(driver.floor.openings).toHaveLength(1);
  });

  test('stays on both stretches of a wall that is split', () => {
    const driver = loft().type('900', '1600').use('wall').drag([2000, 0], [2000, 3000], [2000, 7000]);
    const frame = driver.layout.frames.get(WALLS[0].id)!;
    const stretches = [
      { fromMm: 0, toMm: 2000 },
      { fromMm: 2000, toMm: 5000 },
    ];
    driver.editor.editFloor(inPieces(driver.floor, frame, stretches));
    expect([1000, 4000].map((x) => ceilingHeightAt(storeyIn(driver.state), { x, y: 800 }))).toEqual([1700, 1700]);
    expect(driver.floor.slopes).toHaveLength(2);
  });

  test('goes with its wall, in one undo', () => {
    const driver = loft().type('900', '1600').tap([1000, 0]).press('Delete');
    expect(driver.floor.slopes).toEqual([]);
    driver.editor.undo();
    expect([driver.floor.walls.length, driver.floor.slopes?.length]).toEqual([4, 1]);
  });
});

test("a room's ceiling is no higher than its floor's, and a floor's does not make its stair too steep", () => {
  const driver = withStair().press('Escape').tap([2500, 2000]);
  expect(driver.set('Ceiling', '2.6').problem).toMatch(/no higher than its floor's ceiling, 2.50 m/);
  driver.type('2.2');
  expect(ceilingHeightAt(storeyIn(driver.state), { x: 2500, y: 2000 })).toBe(2200);
  const withCeiling = (ceilingMm: number) =>
    setFloorHeights(driver.state.design, driver.floor.id, { ceilingMm, slabMm: 300 }, 'metric');
  expect(withCeiling(3900)).toMatchObject({ floors: [{ ceilingHeightMm: 3900, slabMm: 300 }] });
  expect(withCeiling(4000)).toEqual({ refused: expect.stringContaining('would rise 308 mm') });
});

test('a basement leaves the original floor editable without Pro', () => {
  const driver = house();
  const { id } = driver.floor;
  addFloor(driver.editor, 'basement', 'outside');
  driver.editor.setPro(false);
  expect(driver.use('door').tap([2500, 0]).floor.openings).toEqual([]);
  switchFloor(driver.editor, id);
  expect(driver.use('door').tap([2500, 0]).floor.openings).toHaveLength(1);
});

test('a new floor has the measurements of the walls that it copies', () => {
  const driver = house().tapLength('5.00 m').type('5.2');
  addFloor(driver.editor, 'top', 'outside');
  expect(driver.floor.measurements).toHaveLength(1);
  expect(driver.floor.measurements).toEqual(driver.state.design.floors[0].measurements);
});

test('new walls snap to those of the floor below', () => {
  const driver = new EditorDriver(floorOf(rectangle(4123, 3077, { body: 'left' }, [13, 29])), { isPro: true });
  addFloor(driver.editor, 'top', 'none');
  driver.drag([60, -20], [2000, 0], [4090, 70]).drag([4100, 60], [4100, 1500], [4170, 3050]);
  expect(driver.floor.walls).toMatchObject([
    { x1: 13, y1: 29, x2: 4136, y2: 29 },
    { x1: 4136, y1: 29, x2: 4136, y2: 3106 },
  ]);
});
