import { toPoint3 } from '@/scene/coordinates';
import { HALL, LANDSCAPE, PORTRAIT, TWO_ROOMS, visit, wait } from './visits';

test('the lens is 65° high in landscape and 55° across in portrait', () => {
  expect(visit(HALL, { viewport: LANDSCAPE }).session.camera.fov).toBe(65);
  const { fov, aspect } = visit(HALL).session.camera;
  expect((Math.atan(Math.tan((fov * Math.PI) / 360) * aspect) * 360) / Math.PI).toBeCloseTo(55);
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
