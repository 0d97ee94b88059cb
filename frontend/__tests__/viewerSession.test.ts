import { HALL, visit, wait } from './visits';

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
    const next = { prepare: jest.fn(), render: jest.fn(), dispose: jest.fn() };
    render.mockClear();
    session.setRenderer(() => next);
    wait(1);
    expect([render.mock.calls.length > 0, next.render.mock.calls.length > 0]).toEqual([false, true]);
  });
});
