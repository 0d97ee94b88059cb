import { newId } from '@planner/plan/model';
import { screenPointOf } from '@/viewer/camera';
import { ItemMover } from '@/viewer/ItemMover';
import { STICK_REACH_PT, TouchInput } from '@/viewer/TouchInput';
import { ViewerSession } from '@/viewer/ViewerSession';
import { floorOf, openingIn, rectangle, wallBetween } from '../../plan/tests/floors';
import { storeysFor } from './scenes';

export const PORTRAIT = { widthPt: 390, heightPt: 844 };
export const LEFT = { x: 100, y: 600 };
export const LANDSCAPE = { widthPt: 844, heightPt: 390 };
export const RIGHT = { x: 300, y: 500 };

// The door runs from y = 1050 to 1950, and the near face of its wall is at x = 3900.
const partition = wallBetween([4000, 0], [4000, 3000], { thicknessMm: 200, body: 'centre' });
export const TWO_ROOMS = floorOf([...rectangle(7000, 3000), partition], {
  openings: [openingIn(partition, 1050, { widthMm: 900 })],
});
export const HALL = floorOf(rectangle(40_000, 40_000));

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (frame) => setTimeout(frame, 20);
  globalThis.cancelAnimationFrame = clearTimeout;
});
afterEach(() => jest.clearAllTimers());

export const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);

/** 3D with no screen, on one floor or several. */
export function visit(floor, { editor, ...start } = {}) {
  const [render, onBump, showStick] = [jest.fn(), jest.fn(), jest.fn()];
  const storeys = storeysFor(...[floor].flat());
  const session = new ViewerSession({
    key: newId(),
    storeys,
    floorId: storeys[0].floor.id,
    units: 'metric',
    viewport: PORTRAIT,
    mode: 'walk',
    reducesMotion: false,
    onBump,
    ...start,
  });
  session.setRenderer(() => ({ prepare() {}, render, dispose() {} }));
  session.setShown(true);
  wait(1);
  const mover = new ItemMover(session, editor, jest.fn());
  const input = new TouchInput(session, showStick, mover);
  const onScreen = (x, y, heightMm) => screenPointOf(session.camera, session.viewport, { x, y, heightMm });
  return {
    ...{ session, mover, input, render, onBump, showStick, onScreen },
    standAt(x, y, headingDeg = 0) {
      session.steer((walker) => walker.landAt({ ...session.pose, x, y, headingDeg }));
      wait(1);
    },
    push(rightShare, forwardsShare) {
      input.down(0, LEFT);
      input.move(0, { x: LEFT.x + rightShare * STICK_REACH_PT, y: LEFT.y - forwardsShare * STICK_REACH_PT });
    },
    tap(at, offPt = 0) {
      input.down(2, { x: at.x + offPt, y: at.y });
      input.up(2);
    },
  };
}
