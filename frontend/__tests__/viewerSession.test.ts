import { Vector3 } from 'three';
import { distance } from '@planner/plan/geometry';
import { spanMm } from '@planner/plan/walking';
import { toPoint3 } from '@/scene/coordinates';
import { STICK_REACH_PT } from '@/viewer/TouchInput';
import { reachText } from '@/viewer/readoutText';
import { lineOnScreen } from '@/viewer/camera';
import { floorOf, openingIn, rectangle, wallBetween } from '../../plan/tests/floors';
import { storeysFor } from './scenes';
import { LEFT, PORTRAIT, visit, wait } from './visits';

const LANDSCAPE = { widthPt: 844, heightPt: 390 };
const RIGHT = { x: 300, y: 500 };

// The door runs from y = 1050 to 1950, and the near face of its wall is at x = 3900.
const partition = wallBetween([4000, 0], [4000, 3000], { thicknessMm: 200, body: 'centre' });
const TWO_ROOMS = floorOf([...rectangle(7000, 3000), partition], {
  openings: [openingIn(partition, 1050, { widthMm: 900 })],
});
const HALL = floorOf(rectangle(40_000, 40_000));

describe('the thumbs', () => {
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
});

test('the lens is 65° high in landscape and 55° across in portrait', () => {
  expect(visit(HALL, { viewport: LANDSCAPE }).session.camera.fov).toBe(65);
  const { fov, aspect } = visit(HALL).session.camera;
  expect((Math.atan(Math.tan((fov * Math.PI) / 360) * aspect) * 360) / Math.PI).toBeCloseTo(55);
});

test('Ahead is rounded once: 1,276 mm is 4′ 2″, though 1,280 mm is 4′ 2½″', () => {
  const { session, standAt } = visit(TWO_ROOMS);
  standAt(3900 - 1276, 500);
  const { aheadMm } = session.readings.getState();
  expect([reachText(aheadMm, 'imperial'), reachText(aheadMm, 'metric')]).toEqual([`4' 2"`, '1.28 m']);
});

describe('drawing', () => {
  test('stops while nothing moves', () => {
    const { render, push, input } = visit(HALL);
    push(0, 1);
    wait(1);
    input.up(0);
    wait(1);
    render.mockClear();
    wait(5);
    expect(render).not.toHaveBeenCalled();
  });

  test('leaves the readings alone on most frames', () => {
    const { session, render, push } = visit(HALL);
    const onReadings = jest.fn();
    session.readings.subscribe(onReadings);
    render.mockClear();
    push(0, 1);
    wait(2);
    expect(render).toHaveBeenCalledTimes(100);
    expect(onReadings.mock.calls.length).toBeLessThanOrEqual(10);
  });

  test('stops while the app is away, and comes back on the same spot with the stick released', () => {
    const { session, render, push } = visit(HALL);
    push(0, 1);
    wait(1);
    session.setShown(false);
    const left = session.pose;
    render.mockClear();
    wait(30);
    expect(render).not.toHaveBeenCalled();
    session.setShown(true);
    wait(2);
    expect(render).toHaveBeenCalledTimes(1);
    expect(session.pose).toEqual(left);
  });

  test('starts again after a frame that threw', () => {
    const { session, render } = visit(HALL);
    render.mockImplementationOnce(() => {
      throw new Error('GL');
    });
    session.drag({ x: 10, y: 0 });
    expect(() => wait(1)).toThrow('GL');
    render.mockClear();
    session.drag({ x: 10, y: 0 });
    wait(1);
    expect(render).toHaveBeenCalled();
  });

  test('moves to a new context when the old one is thrown away', () => {
    const { session, render } = visit(HALL);
    const next = { render: jest.fn(), dispose: jest.fn() };
    render.mockClear();
    session.setRenderer(() => next);
    wait(1);
    expect([render.mock.calls.length > 0, next.render.mock.calls.length > 0]).toEqual([false, true]);
  });
});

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

describe('Orbit', () => {
  test.each([PORTRAIT, LANDSCAPE])('frames the whole plan on a screen of %j', (viewport) => {
    const { onScreen } = visit(TWO_ROOMS, { mode: 'orbit', viewport });
    const corners = [-100, 7100].flatMap((x) => [-100, 3100].flatMap((y) => [0, 2500].map((up) => onScreen(x, y, up))));
    const shares = corners.map(({ x, y }) =>
      Math.max(Math.abs(x / viewport.widthPt - 0.5), Math.abs(y / viewport.heightPt - 0.5)),
    );
    expect(Math.max(...shares)).toBeLessThan(0.5);
    expect(Math.max(...shares)).toBeGreaterThan(0.3);
  });

  test('is not mirrored: east is to the right and south is down', () => {
    const { onScreen } = visit(TWO_ROOMS, { mode: 'orbit' });
    expect(onScreen(7000, 0, 0).x).toBeGreaterThan(onScreen(0, 0, 0).x);
    expect(onScreen(0, 3000, 0).y).toBeGreaterThan(onScreen(0, 0, 0).y);
  });

  test('comes twice as near when two fingers spread to twice the distance', () => {
    const { session, input } = visit(HALL, { mode: 'orbit' });
    const riseM = () => session.camera.position.y - 1.25;
    const beforeM = riseM();
    input.down(0, { x: 150, y: 400 });
    input.down(1, { x: 250, y: 400 });
    input.move(1, { x: 350, y: 400 });
    wait(1);
    expect(beforeM / riseM()).toBeCloseTo(2);
  });

  test('walks from a floor that is tapped twice', () => {
    const { session, tap, onScreen } = visit(TWO_ROOMS, { mode: 'orbit' });
    const floorSpot = onScreen(5500, 800, 0);
    tap(floorSpot);
    wait(1);
    tap(floorSpot);
    expect(session.mode).toBe('orbit');
    tap(floorSpot);
    wait(1);
    expect(toPoint3(session.camera.position)).toEqual({
      x: expect.closeTo(5500, 0),
      y: expect.closeTo(800, 0),
      heightMm: expect.closeTo(1600),
    });
  });
});

describe('the tape', () => {
  function measure(floor, [x, y], from, to, offPt = 0) {
    const { session, standAt, tap, onScreen } = visit(floor);
    session.setTaping(true);
    for (const [end, off] of [
      [from, offPt],
      [to, -offPt],
    ]) {
      standAt(x, y, (Math.atan2(end[1] - y, end[0] - x) * 180) / Math.PI);
      tap(onScreen(...end), off);
    }
    return Math.round(spanMm(...session.readings.getState().tape));
  }
  const table = {
    id: 'a',
    catalogId: 'block',
    x: 2000,
    y: 1000,
    rotationDeg: 0,
    widthMm: 1234,
    depthMm: 600,
    heightMm: 750,
  };

  test.each([-12, 0, 12])('gives a door its width, level, from taps %d points off its jambs', (offPt) => {
    expect(measure(TWO_ROOMS, [1500, 1300], [3900, 1050, 1300], [3900, 1950, 1400], offPt)).toBe(900);
  });

  test.each([
    ['a door from the near edge of one jamb to the far edge of the other', [3900, 1050, 1300], [4100, 1950, 1300], 900],
    ['the height of a door', [3900, 1050, 20], [3900, 1050, 2020], 2040],
    ['a wall from corner to corner', [3900, 0, 1200], [3900, 3000, 1450], 3000],
    ['a room from wall to wall, square across', [1500, 0, 1200], [1800, 3000, 1400], 3000],
    ['floor to ceiling', [3000, 1500, 0], [3200, 1600, 2500], 2500],
    ['a true diagonal', [3900, 0, 0], [3900, 3000, 2500], 3905],
  ])('measures %s', (_, from, to, mm) => {
    expect(measure(TWO_ROOMS, [1500, 1400], from, to)).toBe(mm);
  });

  test('gives a wall its thickness, from the two edges of a jamb', () => {
    expect(measure(TWO_ROOMS, [3000, 2200], [3900, 1050, 1300], [4100, 1050, 1300])).toBe(200);
  });

  test('hooks on the corners of furniture', () => {
    expect(measure({ ...TWO_ROOMS, items: [table] }, [2000, 2700], [1383, 1300, 740], [2617, 1300, 740], 8)).toBe(1234);
  });

  test('takes a tap on the same spot just after it was taken out again', () => {
    const { session, tap } = visit(TWO_ROOMS);
    for (let time = 0; time < 2; time++) {
      session.setTaping(true);
      tap(RIGHT);
    }
    expect(session.readings.getState().tape).toHaveLength(1);
  });

  test('does not hook on a corner that is behind a wall', () => {
    const { session, standAt, tap, onScreen } = visit(TWO_ROOMS);
    standAt(1000, 500);
    session.setTaping(true);
    tap(onScreen(7000, 0, 1400));
    expect(session.readings.getState().tape[0].x).toBeCloseTo(3900, 0);
  });

  test('takes a double tap in Orbit as a wish to walk, and measures nothing', () => {
    const { session, tap, onScreen } = visit(TWO_ROOMS, { mode: 'orbit' });
    session.setTaping(true);
    const floorSpot = onScreen(5500, 800, 0);
    tap(floorSpot);
    tap(floorSpot, 3);
    expect(session.readings.getState()).toMatchObject({ mode: 'walk', tape: [] });
  });

  test('outlasts a turn of the phone, though the same floor has been derived anew', () => {
    const { session, tap } = visit(TWO_ROOMS);
    session.setTaping(true);
    tap({ x: 100, y: 400 });
    tap({ x: 300, y: 400 });
    session.resize(LANDSCAPE);
    session.show(storeysFor(JSON.parse(JSON.stringify(TWO_ROOMS))));
    expect(session.readings.getState().tape).toHaveLength(2);
  });

  test('ignores the sky, and shows only the part of itself that is in front', () => {
    const { session, standAt, tap } = visit(floorOf([]));
    standAt(0, 0);
    session.setTaping(true);
    tap({ x: 200, y: 50 });
    expect(session.readings.getState().tape).toEqual([]);
    const [behind, ahead] = [-1000, 3000].map((x) => ({ x, y: 0, heightMm: 0 }));
    expect(lineOnScreen(session.camera, PORTRAIT, behind, behind)).toBeNull();
    expect(lineOnScreen(session.camera, PORTRAIT, behind, ahead)).toMatchObject({
      from: { y: expect.closeTo(844) },
      showsFrom: false,
      showsTo: true,
    });
  });
});
