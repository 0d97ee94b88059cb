import { spanMm } from '@planner/plan/walking';
import { lineOnScreen } from '@/viewer/camera';
import { floorOf, rectangle } from '../../plan/tests/floors';
import { storeysFor } from './scenes';
import { LANDSCAPE, PORTRAIT, RIGHT, TWO_ROOMS, visit } from './visits';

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

  test('finds a pendant where it hangs under a slope', () => {
    const walls = rectangle(4000, 3000);
    const slopes = [{ id: 's', wallId: walls[0].id, side: 'right', lowMm: 1500, reachMm: 2000 }];
    const pendant = { ...table, catalogId: 'pendant', widthMm: 400, depthMm: 400, heightMm: 500 };
    const floor = floorOf(walls, { slopes, items: [pendant] });
    expect(measure(floor, [2000, 2700], [1800, 1200, 1500], [1800, 1200, 0])).toBe(1500);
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
