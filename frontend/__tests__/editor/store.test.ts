import { CATALOGUE } from '@planner/plan/catalogue';
import { cutsOf, nameRoom } from '@planner/plan/layout';
import { emptyFloor, FORMAT_VERSION, isRefusal, MAX_PARTS_PER_FLOOR } from '@planner/plan/model';
import { openingRefusal } from '@planner/plan/reshape';
import { parseDesign } from '@planner/plan/schema';
import { pictureOf } from '@planner/plan/drawing';
import { pointOnWall } from '@planner/plan/geometry';
import fc from 'fast-check';
import { placeItem } from '@/editor/commands';
import { labelsOnShow } from '@/editor/labels';
import {
  editDesign,
  editFloor,
  adoptDesign,
  readOnlyReason,
  redo,
  saveUnits,
  showFloor,
  undo,
  UNDO_STEPS,
} from '@/editor/store';
import { floorOf, rectangle, wallBetween } from '../../../plan/tests/floors';
import { Desk, deskWithRoom, type Pair } from './desk';

describe('history', () => {
  test('holds 200 steps, which share what did not change', () => {
    const desk = deskWithRoom().use('door').tap([1000, -50]);
    for (let step = 1; step <= 250; step++) desk.set('From left', String(700 + step));
    const { walls } = desk.floor;
    expect(desk.state.past).toHaveLength(UNDO_STEPS);
    expect(desk.state.past.every(({ design }) => design.floors[0].walls === walls)).toBe(true);
    for (let step = 0; step < 300; step++) undo(desk.editor);
    expect(desk.shown('From left')).toBe('750 mm');
  });

  test('answers to the undo keys, and a new edit ends what could be redone', () => {
    const desk = deskWithRoom().press('z', { command: true }).press('z', { command: true });
    expect(desk.press('Z', { command: true, shift: true }).floor.walls).toHaveLength(3);
    desk.drag([6000, 0], [7000, 0]).press('y', { command: true });
    expect([desk.floor.walls.length, desk.areas]).toEqual([4, []]);
  });

  test('undoes the name and the ceiling but not the units, and leaves the version to the library', () => {
    const desk = new Desk();
    editDesign(desk.editor, { ...desk.state.design, name: 'House', ceilingHeightMm: 3000 });
    adoptDesign(desk.editor, { ...desk.state.design, version: 7 });
    desk.editor.setState({ units: 'imperial' });
    undo(desk.editor);
    expect(desk.saves.at(-1)).toMatchObject({ name: 'Flat', ceilingHeightMm: 2500, units: 'imperial', version: 7 });
  });

  test('goes back to the floor that the edit was made on', () => {
    const floors = [emptyFloor(), emptyFloor('Upstairs', 1)];
    const desk = new Desk(undefined, { isPro: true, design: { floors } }).drag([0, 0], [2000, 0]);
    showFloor(desk.editor, floors[1].id);
    undo(desk.editor);
    expect(desk.floor).toBe(floors[0]);
    redo(desk.editor);
    expect(desk.floor.walls).toHaveLength(1);
  });
});

test('a change of units is saved on leaving, and is no undo step', () => {
  const desk = new Desk();
  desk.editor.setState({ units: 'imperial' });
  saveUnits(desk.editor);
  expect([desk.saves.map(({ units }) => units), desk.state.past]).toEqual([['imperial'], []]);
});

test('floors from another device replace those on show, and undo cannot wipe them', () => {
  const desk = deskWithRoom();
  const theirs = floorOf(rectangle(2000, 2000));
  adoptDesign(desk.editor, { ...desk.state.design, floors: [theirs] });
  undo(desk.editor);
  expect(desk.floor).toBe(theirs);
});

test.each([
  ['a newer format', { formatVersion: FORMAT_VERSION + 1 }, 0, /newer version/],
  ['an extra floor without Pro', {}, 1, /needs Pro/],
])('%s is read-only, says why, and one finger pans it', (_, extra, floorIndex, reason) => {
  const floors = [floorOf(rectangle(4000, 3000)), floorOf(rectangle(4000, 3000), { level: 1 })];
  const desk = new Desk(undefined, { design: { floors, ...extra } });
  showFloor(desk.editor, floors[floorIndex].id);
  const { camera } = desk.editor.viewport.getState();
  desk.tap([1000, -50]).press('Delete').drag([1000, -50], [1000, -900]);
  expect(readOnlyReason(desk.state)).toMatch(reason);
  expect(editFloor(desk.editor, emptyFloor())?.refused).toMatch(reason);
  expect(desk.saves).toEqual([]);
  expect(desk.editor.viewport.getState().camera).not.toEqual(camera);
});

test('an edit past a limit of the design is refused at once, and says which', () => {
  const walls = Array.from({ length: MAX_PARTS_PER_FLOOR }, (_, i) =>
    wallBetween([0, 5000 + i * 500], [1000, 5000 + i * 500], { body: 'centre' }),
  );
  const desk = new Desk(floorOf(walls)).use('wall').drag([0, 0], [2000, 0]);
  expect(desk.notices).toEqual([expect.stringMatching(/2,?000 walls/)]);
  expect(desk.saves).toEqual([]);
});

describe('random edits', () => {
  type Move = (desk: Desk) => unknown;
  const mm = (min: number, max: number) => fc.integer({ min, max });
  const anywhere = fc.tuple(mm(-1500, 8000), mm(-1500, 6000));
  const nudge = fc.tuple(mm(-1200, 1200), mm(-1200, 1200));
  /** A point on one of the walls that are there by then: often a corner. */
  const onWall = fc.tuple(fc.nat(), fc.constantFrom(0, 0.25, 0.5, 0.7, 1)).map(([index, share]) => {
    function find(desk: Desk): Pair {
      const frame = [...desk.layout.frames.values()][index % desk.layout.frames.size];
      const { x, y } = frame ? pointOnWall(frame, frame.lengthMm * share) : { x: 0, y: 0 };
      return [x, y];
    }
    return Object.assign(find, { toString: () => `${share} along wall ${index}` });
  });
  const by = ([x, y]: Pair, [dx, dy]: Pair): Pair => [x + dx, y + dy];
  const move = <T extends unknown[]>(name: string, parts: fc.Arbitrary<T>, run: (desk: Desk, ...parts: T) => unknown) =>
    parts.map((values): Move =>
      Object.assign((desk: Desk) => run(desk, ...values), { toString: () => `${name} ${values}` }),
    );

  /** Works whatever panel is open: some field, then some option or button. */
  function fiddle(desk: Desk, index: number, value: number): void {
    const { fields = [] } = desk.form ?? {};
    const field = fields[index % fields.length];
    if (field) {
      const typed = value % (field.quantity === 'angle' ? 360 : field.key === 'thickness' ? 520 : Infinity);
      const rooms = desk.areas.length;
      desk.set(field.label, field.quantity === 'angle' ? `${typed}` : `${typed} mm`);
      // What is typed is refused or reads back exactly, unless a stub has grown to close a new room.
      const read = desk.form?.fields.find(({ key }) => key === field.key)?.value;
      if (desk.areas.length === rooms) expect(read).toBe(desk.problem ? field.value : typed);
    }
    const { modes, choices = [], actions = [] } = desk.form ?? {};
    const labels = [...[modes, ...choices].flatMap((row) => row?.options ?? []), ...actions]
      .map(({ label }) => label)
      .filter((label) => !label.startsWith('Knock through'));
    if (labels.length > 0 && index % 3 === 0) desk.pick(labels[value % labels.length]);
  }

  const moves = fc.oneof(
    move('draw', fc.tuple(onWall, anywhere), (desk, from, to) => desk.use('wall').drag(from(desk), to)),
    move('join', fc.tuple(onWall, onWall), (desk, from, to) => desk.use('wall').drag(from(desk), to(desk))),
    move(
      'type',
      fc.tuple(onWall, fc.constantFrom('Up', 'Down', 'Left', 'Right'), mm(50, 5000)),
      (desk, at, way, length) => desk.use('wall').tap(at(desk)).walls(`${way} ${length} mm`),
    ),
    move('room', fc.tuple(onWall, mm(300, 4000)), (desk, at, depth) =>
      desk.use('room').tap(at(desk)).type(`${depth} mm`),
    ),
    move('name', fc.tuple(anywhere), (desk, [x, y]) =>
      editFloor(desk.editor, nameRoom(desk.floor, { x, y }, `Room ${x}`)),
    ),
    move('open', fc.tuple(onWall, fc.constantFrom('door' as const, 'window' as const)), (desk, at, tool) =>
      desk.use(tool).tap(at(desk)),
    ),
    move('furnish', fc.tuple(fc.nat(CATALOGUE.length - 1), fc.nat(), mm(0, 3000)), (desk, item, index, value) => {
      placeItem(desk.editor, CATALOGUE[item]);
      fiddle(desk, index, value);
    }),
    move('drag', fc.tuple(onWall, nudge), (desk, at, step) => desk.use('select').drag(at(desk), by(at(desk), step))),
    move('drag anything', fc.tuple(anywhere, nudge), (desk, at, step) => desk.use('select').drag(at, by(at, step))),
    {
      weight: 3,
      arbitrary: move('set', fc.tuple(onWall, fc.nat(), mm(0, 6000)), (desk, at, index, value) =>
        fiddle(desk.use('select').tap(at(desk)), index, value),
      ),
    },
  );
  const deletion = move('delete', fc.tuple(onWall), (desk, at) => {
    const knock = desk
      .use('select')
      .tap(at(desk))
      .form?.actions?.find(({ label }) => label.startsWith('Knock through'));
    return knock ? knock.run() : desk.press('Delete');
  });

  test('leave a valid floor and lose nothing, and undoing them all restores it exactly', () => {
    let edits = 0;
    fc.assert(
      fc.property(
        fc.array(fc.oneof({ weight: 15, arbitrary: moves }, deletion), { minLength: 10, maxLength: 40 }),
        (script) => {
          const desk = new Desk(floorOf(rectangle(6000, 4000)), { isPro: true });
          const start = desk.state.design;
          const pristine = JSON.stringify(start);
          for (const step of script) {
            const before = desk.floor;
            step(desk);
            // Drawing it must not throw either.
            labelsOnShow(desk.editor, desk.form);
            expect(pictureOf(desk.floor).some(({ path }) => path.includes('NaN'))).toBe(false);
            desk.editor.setState({ sheet: null });
            desk.press('Escape').press('Escape');

            expect(isRefusal(parseDesign(desk.state.design))).toBe(false);
            expect(cutsOf(desk.layout)).toHaveLength(desk.floor.openings.length);
            expect(
              desk.floor.openings.flatMap((opening) => openingRefusal(desk.floor, opening, 'metric') ?? []),
            ).toEqual([]);
            if (String(step).startsWith('delete')) continue;
            for (const part of ['walls', 'openings', 'rooms', 'items'] as const) {
              expect(desk.floor[part].map(({ id }) => id)).toEqual(
                expect.arrayContaining(before[part].map(({ id }) => id)),
              );
            }
          }
          const end = desk.state.design;
          const steps = desk.state.past.length;
          edits += steps;
          for (let i = 0; i < steps; i++) undo(desk.editor);
          expect(JSON.stringify(desk.state.design)).toBe(pristine);
          for (let i = 0; i < steps; i++) redo(desk.editor);
          expect(desk.state.design.floors).toBe(end.floors);
        },
      ),
      { seed: 11, numRuns: 60 },
    );
    expect(edits).toBeGreaterThan(400);
  });
});
