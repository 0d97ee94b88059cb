import { distance } from '@planner/plan/geometry';
import { reachText } from '@/viewer/readoutText';
import { floorOf, rectangle } from '../../plan/tests/floors';
import { TWO_ROOMS, visit, wait } from './visits';

describe('your place', () => {
  test('is kept for the next visit, and moved clear of what was put there meanwhile', () => {
    const first = visit(TWO_ROOMS, { key: 'kept' });
    first.session.goTo({ x: 5500, y: 1500 });
    first.session.setShown(false);
    const again = visit(TWO_ROOMS, { key: 'kept', mode: undefined }).session;
    expect([again.mode, again.pose]).toEqual(['walk', first.session.pose]);

    const block = {
      id: 'a',
      catalogId: 'block',
      x: 5600,
      y: 1500,
      rotationDeg: 0,
      widthMm: 600,
      depthMm: 600,
      heightMm: 600,
    };
    expect(
      distance(visit({ ...TWO_ROOMS, items: [block] }, { key: 'kept' }).session.pose, { x: 5100, y: 1500 }),
    ).toBeLessThan(30);
  });

  test('is given up when it was taken among loose walls and now lies outside the rooms', () => {
    const first = visit({ ...floorOf([]), id: TWO_ROOMS.id }, { key: 'loose' });
    first.session.goTo({ x: -3000, y: -3000 });
    first.session.setShown(false);
    expect(visit(TWO_ROOMS, { key: 'loose' }).session.readings.getState().space).toBeDefined();
  });

  test('stays in its room when that is shortened from under it', () => {
    const long = floorOf(rectangle(6000, 3000));
    const first = visit(long, { key: 'shortened' });
    first.session.goTo({ x: 5500, y: 1500 });
    first.session.setShown(false);
    const short = { ...floorOf(rectangle(4000, 3000)), id: long.id };
    expect(visit(short, { key: 'shortened' }).session.pose.x).toBeCloseTo(3800, -2);
  });

  test('keeps the tilt of the head and of Orbit', () => {
    const first = visit(TWO_ROOMS, { key: 'tilted' });
    const tiltIn = ({ session }, mode, dragPt = 0) => {
      session.setMode(mode);
      session.drag({ x: 0, y: dragPt });
      wait(1);
      return session.camera.rotation.x;
    };
    const tilts = [tiltIn(first, 'walk', 100), tiltIn(first, 'orbit', -60)];
    first.session.setShown(false);
    const again = visit(TWO_ROOMS, { key: 'tilted' });
    expect([tiltIn(again, 'walk'), tiltIn(again, 'orbit')]).toEqual(tilts.map((tilt) => expect.closeTo(tilt)));
  });

  test('is indoors after a tap on the margin of the map, or a double tap on an outer wall', () => {
    const { session, tap, onScreen } = visit(TWO_ROOMS, { mode: 'orbit' });
    const outerWall = onScreen(2000, 3100, 1000);
    tap(outerWall);
    tap(outerWall);
    expect(session.readings.getState()).toMatchObject({ mode: 'walk', space: { areaMm2: 11_700_000 } });
    session.goTo({ x: 7500, y: -400 });
    expect(session.readings.getState().space.areaMm2).toBe(8_700_000);
  });

  test('keeps the name of the last room while in a doorway', () => {
    const { session, standAt } = visit(TWO_ROOMS);
    const areasMm2 = [3000, 4000, 5000].map((x) => (standAt(x, 1500), session.readings.getState().space.areaMm2));
    expect(areasMm2).toEqual([11_700_000, 11_700_000, 8_700_000]);
  });
});

test('Ahead is rounded once: 1,276 mm is 4′ 2″, though 1,280 mm is 4′ 2½″', () => {
  const { session, standAt } = visit(TWO_ROOMS);
  standAt(3900 - 1276, 500);
  const { aheadMm } = session.readings.getState();
  expect([reachText(aheadMm, 'imperial'), reachText(aheadMm, 'metric')]).toEqual([`4' 2"`, '1.28 m']);
});
