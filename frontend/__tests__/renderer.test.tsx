import { Platform } from 'react-native';
import { createRenderer } from '@/viewer/renderer';

jest.mock('expo-three/build/Renderer', () =>
  jest.fn(({ gl }) => ({
    debug: {},
    info: { programs: [{ isReady: gl.isReady ?? (() => true) }] },
    compile() {},
    render: gl.draw,
  })),
);

/** The first frame of a scene only starts its shaders compiling. */
function renderTwice(gl, onFailure = jest.fn()) {
  const [renderer, scene] = [createRenderer(gl, onFailure), {}];
  return [renderer.render(scene), renderer.render(scene)];
}

test('Nothing is drawn until the shaders are ready', () => {
  const draw = jest.fn();
  expect(renderTwice({ draw, isReady: () => false })).toEqual([false, false]);
  expect(draw).not.toHaveBeenCalled();
});

test('Each frame is ended, and on Android waits for the one before it', () => {
  const calls = [];
  const gl = Object.fromEntries(['flushEXP', 'draw', 'endFrameEXP'].map((name) => [name, () => calls.push(name)]));
  expect(renderTwice(gl)).toEqual([false, true]);
  expect(calls).toEqual([...(Platform.OS === 'android' ? ['flushEXP'] : []), 'draw', 'endFrameEXP']);
});

test('A GL error in a frame is reported and not thrown', () => {
  const onFailure = jest.fn();
  const draw = () => {
    throw new Error('EXGL: Invalid context');
  };
  renderTwice({ flushEXP() {}, draw }, onFailure);
  expect(onFailure).toHaveBeenCalledTimes(1);
});
