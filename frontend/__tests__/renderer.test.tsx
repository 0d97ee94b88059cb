import { Platform } from 'react-native';
import { createRenderer } from '@/viewer/renderer';

jest.mock('expo-three/build/Renderer', () =>
  jest.fn(({ gl }) => ({
    debug: {},
    capabilities: { getMaxAnisotropy: () => 16 },
    info: { programs: [{ isReady: gl.isReady ?? (() => true) }] },
    compile() {},
    render: gl.draw,
  })),
);

const READY = { flush() {}, flushEXP() {}, endFrameEXP() {}, getProgramParameter: () => true };

function frameOn(gl, onFailure = jest.fn()) {
  const [renderer, scene] = [createRenderer({ ...READY, ...gl }, onFailure), {}];
  return () => renderer.render(scene);
}

test('Nothing is drawn until the shaders are ready', () => {
  const draw = jest.fn();
  const frame = frameOn({ draw, isReady: jest.fn(() => true).mockReturnValueOnce(false) });
  expect([frame(), draw.mock.calls.length]).toEqual([false, 0]);
  expect([frame(), draw.mock.calls.length]).toEqual([true, 1]);
});

test('A shader that does not compile is reported', () => {
  const onFailure = jest.fn();
  frameOn({ draw() {}, getProgramParameter: () => false }, onFailure)();
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('Each frame is ended, and on Android waits for the one before it', () => {
  const calls = [];
  const gl = Object.fromEntries(['flushEXP', 'draw', 'endFrameEXP'].map((name) => [name, () => calls.push(name)]));
  expect(frameOn(gl)()).toBe(true);
  expect(calls).toEqual([...(Platform.OS === 'android' ? ['flushEXP'] : []), 'draw', 'endFrameEXP']);
});

test('A GL error in a frame is reported and not thrown', () => {
  const onFailure = jest.fn();
  const draw = () => {
    throw new Error('EXGL: Invalid context');
  };
  frameOn({ draw }, onFailure)();
  expect(onFailure).toHaveBeenCalledTimes(1);
});
