import { Platform } from 'react-native';
import { createRenderer } from '@/viewer/renderer';

jest.mock('expo-three/build/Renderer', () => jest.fn(({ gl }) => ({ debug: {}, render: gl.draw })));

test('Each frame is ended, and on Android waits for the one before it', () => {
  const calls = [];
  const gl = Object.fromEntries(['flushEXP', 'draw', 'endFrameEXP'].map((name) => [name, () => calls.push(name)]));
  createRenderer(gl, jest.fn()).render();
  expect(calls).toEqual([...(Platform.OS === 'android' ? ['flushEXP'] : []), 'draw', 'endFrameEXP']);
});

test('A GL error in a frame is reported and not thrown', () => {
  const onFailure = jest.fn();
  const draw = () => {
    throw new Error('EXGL: Invalid context');
  };
  createRenderer({ flushEXP() {}, draw }, onFailure).render();
  expect(onFailure).toHaveBeenCalledTimes(1);
});
