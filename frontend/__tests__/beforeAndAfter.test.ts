import { floorOf, rectangle, wallBetween } from '../../plan/tests/floors';
import { storeysFor } from './scenes';
import { visit, wait } from './visits';

const partition = wallBetween([4000, 0], [4000, 3000], { thicknessMm: 200, body: 'centre' });
/** The change knocks the partition through, and extends the flat by two metres. */
const after = floorOf(rectangle(9000, 3000));
const before = { ...after, walls: [...rectangle(7000, 3000), partition] };

test.each(['walk', 'orbit'])('In %s a flip keeps the camera, and builds each scene once', (mode) => {
  const { session, render, standAt } = visit(after, { mode });
  standAt(4000, 1500, 30);
  session.pinch(1.5, { x: 20, y: 10 });
  wait(1);
  const frame = () => ({ scene: render.mock.lastCall[0], camera: [...session.camera.matrixWorld.elements] });
  const frames = [frame()];
  for (const floor of [before, after, before]) {
    session.show(storeysFor(floor), floor === before);
    wait(0.02);
    frames.push(frame());
  }
  expect(frames.map(({ scene }) => frames.findIndex((each) => each.scene === scene))).toEqual([0, 1, 0, 1]);
  for (const { camera } of frames) expect(camera).toEqual(frames[0].camera);
});

test('The walker meets the walls of the version on show', () => {
  const { session, standAt, push } = visit(after);
  standAt(2000, 1500);
  session.show(storeysFor(before), true);
  push(0, 1);
  wait(3);
  expect(session.pose.x).toBeCloseTo(3700, -1);
  session.show(storeysFor(after));
  wait(1);
  expect(session.pose.x).toBeGreaterThan(5000);
});

test('Someone who stands where the old wall was steps out of it, and stays indoors', () => {
  const { session, standAt, push } = visit(after);
  standAt(3980, 1500, 90);
  session.show(storeysFor(before), true);
  push(0, 1);
  wait(3);
  expect(session.pose).toMatchObject({ x: expect.closeTo(3700, -2), y: expect.closeTo(2800, -1) });
});
