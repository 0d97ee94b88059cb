import { editsThrough } from '@/components/viewer/editsThrough';
import { floorOf, rectangle } from '../../plan/tests/floors';
import { EditorDriver } from './editor/driver';
import { storeysFor } from './scenes';
import { visit, wait } from './visits';

const size = { widthMm: 1200, depthMm: 600, heightMm: 700 };
const BLOCK = {
  id: 'b0000000-0000-4000-8000-000000000000',
  catalogId: 'block',
  x: 3000,
  y: 1500,
  rotationDeg: 0,
  ...size,
};
const ROOM = floorOf(rectangle(5000, 4000), { items: [BLOCK] });

function visitFromEditor(floors, start) {
  const driver = new EditorDriver(floors[0], { design: { floors } });
  const viewer = visit(floors, { editor: editsThrough(driver.editor), ...start });
  const catchUp = () => {
    viewer.session.show(storeysFor(...driver.state.design.floors));
    viewer.mover.follow();
  };
  const holdAt = (...point) => {
    viewer.input.down(0, viewer.onScreen(...point));
    wait(0.6);
  };
  return { ...viewer, driver, catchUp, holdAt };
}

test.each(['walk', 'orbit'])(
  'in %s, a held item follows the finger with its gaps, and its drop is one saved edit',
  (mode) => {
    const { session, mover, input, driver, standAt, onScreen, holdAt, catchUp } = visitFromEditor([ROOM], { mode });
    standAt(3000, 3800, -90);
    const [{ pose }, walls] = [session, session.viewpoint.world.home.scene.getObjectByName('walls').geometry.id];
    holdAt(3000, 1500, 700);
    input.move(0, onScreen(3300, 1000, 700));
    expect(mover.held.gaps.map(({ lengthMm }) => lengthMm)).toEqual([700, 1100, 2700, 2700]);
    expect(driver.saves).toHaveLength(0);
    input.move(0, onScreen(3300, 360, 700));
    input.up(0);
    catchUp();
    expect(driver.saves.map(({ floors }) => floors[0].items)).toEqual([[{ ...BLOCK, x: 3300, y: 300 }]]);
    expect(session.pose).toEqual(pose);
    expect(session.viewpoint.world.home.scene.getObjectByName('walls').geometry.id).toBe(walls);

    mover.undo();
    catchUp();
    expect([driver.floor.items, mover.held.item]).toEqual([[BLOCK], BLOCK]);
  },
);

test('a turned item stays turned once it is put down', () => {
  const { session, mover, input, driver, holdAt, catchUp, tap } = visitFromEditor([ROOM], { mode: 'orbit' });
  holdAt(3000, 1500, 700);
  input.up(0);
  mover.turn(90);
  catchUp();
  tap({ x: 5, y: 5 });
  expect([mover.held, driver.floor.items[0].rotationDeg]).toEqual([undefined, 90]);
  const { look } = session.viewpoint.world.home;
  expect(look(['furniture'], { x: 0, y: 1500, heightMm: 300 }, { x: 1, y: 0, heightMm: 0 }).distanceMm).toBeCloseTo(
    2700,
  );
});

test('a finger that moves on, or that is cancelled, moves nothing', () => {
  const { mover, input, driver, onScreen, holdAt } = visitFromEditor([ROOM], { mode: 'orbit' });
  holdAt(3000, 1500, 700);
  input.move(0, onScreen(2000, 2500, 700));
  input.cancelAll();
  expect(mover.held.item).toEqual(BLOCK);
  mover.putDown();
  input.down(0, onScreen(3000, 1500, 700));
  input.move(0, onScreen(3300, 1500, 700));
  wait(1);
  input.up(0);
  expect([mover.held, driver.saves]).toEqual([undefined, []]);
});

test('nothing is picked up without an Editor, or on a floor that needs Pro', () => {
  const shared = visit(ROOM, { mode: 'orbit' });
  expect(shared.mover.pickUp(shared.onScreen(3000, 1500, 700))).toBe(false);

  const upstairs = { ...ROOM, level: 1 };
  const floors = [floorOf(rectangle(5000, 4000)), upstairs];
  const { mover, driver, holdAt } = visitFromEditor(floors, { mode: 'orbit', floorId: upstairs.id });
  holdAt(3000, 1500, 3450);
  expect([mover.held, driver.notices]).toEqual([undefined, [expect.stringContaining('needs Pro')]]);
});
