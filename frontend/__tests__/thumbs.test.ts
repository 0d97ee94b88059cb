import { Vector3 } from 'three';
import { STICK_REACH_PT } from '@/viewer/TouchInput';
import { HALL, LEFT, RIGHT, TWO_ROOMS, visit, wait } from './visits';

test.each([
  [0, 1, 1400, 0],
  [0, 3, 1400, 0],
  [0, 0.5, 700, 0],
  [0, -1, -1400, 0],
  [1, 0, 0, 1400],
  [0, 0.1, 0, 0],
])(
  'facing east, a stick %d right and %d forwards goes %d east and %d south in a second',
  (right, forwards, east, south) => {
    const { session, standAt, push, input } = visit(HALL);
    standAt(9000, 9000);
    push(right, forwards);
    wait(1);
    input.up(0);
    wait(1);
    expect(session.pose).toMatchObject({ x: expect.closeTo(9000 + east), y: expect.closeTo(9000 + south) });
  },
);

test('walk and look at once, with the joystick under the left one', () => {
  const { session, standAt, push, input, showStick } = visit(HALL);
  standAt(9000, 9000);
  push(0, 1);
  input.down(1, RIGHT);
  input.move(1, { x: RIGHT.x + 80, y: RIGHT.y });
  wait(1);
  expect(showStick).toHaveBeenLastCalledWith({ base: LEFT, knob: { x: 0, y: -STICK_REACH_PT } });
  expect(session.pose.headingDeg).toBeCloseTo(22.4);
  expect(session.pose.y).toBeGreaterThan(9400);
});

test('cannot tip the head over, roll it, or move the eye from 1.6 m', () => {
  const { session, input, push } = visit(HALL);
  push(1, 1);
  input.down(1, RIGHT);
  input.move(1, { x: 0, y: -5000 });
  wait(1);
  expect(session.camera.getWorldDirection(new Vector3()).y).toBeCloseTo(Math.sin((75 * Math.PI) / 180));
  expect(session.camera.matrixWorld.elements[1]).toBeCloseTo(0);
  expect(session.camera.position.y).toBeCloseTo(1.6);
});

test('feel one tick on meeting a wall, and another only after leaving it', () => {
  const { standAt, push, input, onBump } = visit(TWO_ROOMS);
  standAt(3000, 500);
  for (const [forwards, ticks] of [
    [1, 1],
    [1, 1],
    [-0.5, 1],
    [1, 2],
  ]) {
    push(0, forwards);
    wait(2);
    input.up(0);
    expect(onBump).toHaveBeenCalledTimes(ticks);
  }
});
