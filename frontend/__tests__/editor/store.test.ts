import { CATALOGUE } from '@planner/plan/catalogue';
import { newItem } from '@planner/plan/edits';
import { cutsOf, layoutOf, nameRoom } from '@planner/plan/layout';
import { emptyFloor, FORMAT_VERSION, isRefusal, MAX_PARTS_PER_FLOOR } from '@planner/plan/model';
import { openingRefusal } from '@planner/plan/measuring';
import { parseDesign } from '@planner/plan/schema';
import { pictureOf } from '@planner/plan/drawing';
import { storeyAlone } from '@planner/plan/storeys';
import { pointOnWall } from '@planner/plan/geometry';
import fc from 'fast-check';
import { placeItem } from '@/editor/commands';
import { visibleLabels } from '@/editor/labels';
import { UNDO_STEPS } from '@/editor/store';
import { floorOf, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver, driverWithRoom, type Pair } from './driver';
import { readOnlyReason } from '@/editor/state';

describe('history', () => {
  test('holds 200 steps, which share what did not change', () => {
    const driver = driverWithRoom().use('door').tap([1000, -50]);
    for (let step = 1; step <= 250; step++) driver.set('From left', String(700 + step));
    const { walls } = driver.floor;
    expect(driver.state.past).toHaveLength(UNDO_STEPS);
    expect(driver.state.past.every(({ design }) => design.floors[0].walls === walls)).toBe(true);
    for (let step = 0; step < 300; step++) driver.editor.undo();
    expect(driver.shown('From left')).toBe('750 mm');
  });

  test('answers to the undo keys, and a new edit ends what could be redone', () => {
    const driver = driverWithRoom().press('z', { command: true }).press('z', { command: true });
    expect(driver.press('Z', { command: true, shift: true }).floor.walls).toHaveLength(3);
    driver.drag([6000, 0], [7000, 0]).press('y', { command: true });
    expect([driver.floor.walls.length, driver.areas]).toEqual([4, []]);
  });

  test('undoes the name and the ceiling but not the units, and leaves the version to the library', () => {
    const driver = new EditorDriver();
    driver.editor.editDesign({ ...driver.state.design, name: 'House', ceilingHeightMm: 3000 });
    driver.editor.adoptDesign({ ...driver.state.design, version: 7 });
    driver.editor.setUnits('imperial');
    driver.editor.undo();
    expect(driver.saves.at(-1)).toMatchObject({ name: 'Flat', ceilingHeightMm: 2500, units: 'imperial', version: 7 });
  });

  test('goes back to the floor that the edit was made on', () => {
    const floors = [emptyFloor(), emptyFloor('Upstairs', 1)];
    const driver = new EditorDriver(undefined, { isPro: true, design: { floors } }).drag([0, 0], [2000, 0]);
    driver.editor.showFloor(floors[1].id);
    driver.editor.undo();
    expect(driver.floor).toBe(floors[0]);
    driver.editor.redo();
    expect(driver.floor.walls).toHaveLength(1);
  });
});

test('a change of units is saved on leaving, and is no undo step', () => {
  const driver = new EditorDriver();
  driver.editor.setUnits('imperial');
  driver.editor.saveUnits();
  expect([driver.saves.map(({ units }) => units), driver.state.past]).toEqual([['imperial'], []]);
});

test('floors from another device replace those on show, and undo cannot wipe them', () => {
  const driver = driverWithRoom();
  const theirs = floorOf(rectangle(2000, 2000));
  driver.editor.adoptDesign({ ...driver.state.design, floors: [theirs] });
  driver.editor.undo();
  expect(driver.floor).toBe(theirs);
});

test.each([
  ['a newer format', { formatVersion: FORMAT_VERSION + 1 }, 0, /newer version/],
  ['an extra floor without Pro', {}, 1, /needs Pro/],
])('%s is read-only, says why, and one finger pans it', (_, extra, floorIndex, reason) => {
  const floors = [floorOf(rectangle(4000, 3000)), floorOf(rectangle(4000, 3000), { level: 1 })];
  const driver = new EditorDriver(undefined, { design: { floors, ...extra } });
  driver.editor.showFloor(floors[floorIndex].id);
  const { camera } = driver.editor.viewport.getState();
  driver.tap([1000, -50]).press('Delete').drag([1000, -50], [1000, -900]);
  expect(readOnlyReason(driver.state)).toMatch(reason);
  expect(driver.editor.editFloor(emptyFloor())?.refused).toMatch(reason);
  expect(driver.saves).toEqual([]);
  expect(driver.editor.viewport.getState().camera).not.toEqual(camera);
});

test('an edit past a limit of the design is refused at once, and says which', () => {
  const walls = Array.from({ length: MAX_PARTS_PER_FLOOR }, (_, i) =>
    wallBetween([0, 5000 + i * 500], [1000, 5000 + i * 500], { body: 'centre' }),
  );
  const driver = new EditorDriver(floorOf(walls)).use('wall').drag([0, 0], [2000, 0]);
  expect(driver.notices).toEqual([expect.stringMatching(/2,?000 walls/)]);
  expect(driver.saves).toEqual([]);
});

/** A solve may leave an opening this far into a junction, sooner than refuse a length. */
const OVERRUN_MM = 120;

describe('random edits', () => {
  type Move = (driver: EditorDriver) => unknown;
  const mm = (min: number, max: number) => fc.integer({ min, max });
  const anywhere = fc.tuple(mm(-1500, 8000), mm(-1500, 6000));
  const nudge = fc.tuple(mm(-1200, 1200), mm(-1200, 1200));
  /** A point on one of the walls that are there by then: often a corner. */
  const onWall = fc.tuple(fc.nat(), fc.constantFrom(0, 0.25, 0.5, 0.7, 1)).map(([index, share]) => {
    function find(driver: EditorDriver): Pair {
      const frame = [...driver.layout.frames.values()][index % driver.layout.frames.size];
      const { x, y } = frame ? pointOnWall(frame, frame.lengthMm * share) : { x: 0, y: 0 };
      return [x, y];
    }
    return Object.assign(find, { toString: () => `${share} along wall ${index}` });
  });
  const by = ([x, y]: Pair, [dx, dy]: Pair): Pair => [x + dx, y + dy];
  const move = <T extends unknown[]>(
    name: string,
    parts: fc.Arbitrary<T>,
    run: (driver: EditorDriver, ...parts: T) => unknown,
  ) =>
    parts.map((values): Move =>
      Object.assign((driver: EditorDriver) => run(driver, ...values), { toString: () => `${name} ${values}` }),
    );

  /** Works whatever panel is open: some field, then some option or button. */
  function fiddle(driver: EditorDriver, index: number, value: number): void {
    const { fields = [] } = driver.form ?? {};
    const field = fields[index % fields.length];
    if (field) {
      const typed = value % (field.quantity === 'angle' ? 360 : field.key === 'thickness' ? 520 : Infinity);
      const rooms = driver.areas.length;
      driver.set(field.label, field.quantity === 'angle' ? `${typed}` : `${typed} mm`);
      // What is typed is refused or reads back exactly, unless a stub has grown to close a new room.
      const read = driver.form?.fields.find(({ key }) => key === field.key)?.value;
      if (driver.areas.length === rooms) expect(read).toBe(driver.problem ? field.value : typed);
    }
    driver.form?.more?.();
    const { modes, choices = [], actions = [] } = driver.form ?? {};
    const labels = [...[modes, ...choices].flatMap((row) => row?.options ?? []), ...actions]
      .map(({ label }) => label)
      .filter((label) => !label.startsWith('Knock through'));
    if (labels.length > 0 && index % 3 === 0) driver.pick(labels[value % labels.length]);
  }

  const moves = fc.oneof(
    move('draw', fc.tuple(onWall, anywhere), (driver, from, to) => driver.use('wall').drag(from(driver), to)),
    move('join', fc.tuple(onWall, onWall), (driver, from, to) => driver.use('wall').drag(from(driver), to(driver))),
    move(
      'type',
      fc.tuple(onWall, fc.constantFrom('Up', 'Down', 'Left', 'Right'), mm(50, 5000)),
      (driver, at, way, length) => driver.use('wall').tap(at(driver)).walls(`${way} ${length} mm`),
    ),
    move('room', fc.tuple(onWall, mm(300, 4000)), (driver, at, depth) =>
      driver.use('room').tap(at(driver)).type(`${depth} mm`),
    ),
    move('name', fc.tuple(anywhere), (driver, [x, y]) =>
      driver.editor.editFloor(nameRoom(driver.floor, { x, y }, `Room ${x}`)),
    ),
    move('open', fc.tuple(onWall, fc.constantFrom('door' as const, 'window' as const)), (driver, at, tool) =>
      driver.use(tool).tap(at(driver)),
    ),
    move('furnish', fc.tuple(fc.nat(CATALOGUE.length - 1), fc.nat(), mm(0, 3000)), (driver, item, index, value) => {
      placeItem(driver.editor, newItem(CATALOGUE[item], { x: 0, y: 0 }));
      fiddle(driver, index, value);
    }),
    move('drag', fc.tuple(onWall, nudge), (driver, at, step) =>
      driver.use('select').drag(at(driver), by(at(driver), step)),
    ),
    move('drag anything', fc.tuple(anywhere, nudge), (driver, at, step) => driver.use('select').drag(at, by(at, step))),
    {
      weight: 3,
      arbitrary: move('set', fc.tuple(onWall, fc.nat(), mm(0, 6000)), (driver, at, index, value) =>
        fiddle(driver.use('select').tap(at(driver)), index, value),
      ),
    },
  );
  const deletion = move('delete', fc.tuple(onWall), (driver, at) => {
    const knock = driver
      .use('select')
      .tap(at(driver))
      .form?.actions?.find(({ label }) => label.startsWith('Knock through'));
    return knock ? knock.run() : driver.press('Delete');
  });

  test('leave a valid floor and lose nothing, and undoing them all restores it exactly', () => {
    let edits = 0;
    fc.assert(
      fc.property(
        fc.array(fc.oneof({ weight: 15, arbitrary: moves }, deletion), { minLength: 10, maxLength: 40 }),
        (script) => {
          const driver = new EditorDriver(floorOf(rectangle(6000, 4000)), { isPro: true });
          const start = driver.state.design;
          const pristine = JSON.stringify(start);
          for (const step of script) {
            const before = driver.floor;
            step(driver);
            // Drawing it must not throw either.
            visibleLabels(driver.editor, driver.form);
            expect(pictureOf(storeyAlone(driver.floor)).some(({ path }) => path.includes('NaN'))).toBe(false);
            driver.editor.closeSheet();
            driver.press('Escape').press('Escape');

            expect(isRefusal(parseDesign(driver.state.design))).toBe(false);
            expect(cutsOf(driver.layout)).toHaveLength(driver.floor.openings.length);
            expect(
              driver.floor.openings.flatMap(
                (opening) => openingRefusal(driver.floor, opening, 'metric', OVERRUN_MM) ?? [],
              ),
            ).toEqual([]);
            if (String(step).startsWith('delete')) continue;
            // A name goes only when its room merges into another.
            if (driver.areas.length >= layoutOf(before).spaces.length) {
              expect(driver.floor.rooms.map(({ id }) => id)).toEqual(
                expect.arrayContaining(before.rooms.flatMap(({ id, name }) => (name ? id : []))),
              );
            }
            for (const part of ['walls', 'openings', 'items'] as const) {
              expect(driver.floor[part].map(({ id }) => id)).toEqual(
                expect.arrayContaining(before[part].map(({ id }) => id)),
              );
            }
          }
          const end = driver.state.design;
          const steps = driver.state.past.length;
          edits += steps;
          for (let i = 0; i < steps; i++) driver.editor.undo();
          expect(driver.state.design).toEqual(JSON.parse(pristine));
          for (let i = 0; i < steps; i++) driver.editor.redo();
          expect(driver.state.design.floors).toBe(end.floors);
        },
      ),
      { seed: 11, numRuns: 60, endOnFailure: true },
    );
    expect(edits).toBeGreaterThan(400);
  });
});
