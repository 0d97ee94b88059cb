import { Platform } from 'react-native';
import { painterOn } from '@/viewer/painter';

jest.mock('expo-three/build/Renderer', () => jest.fn(({ gl }) => ({ debug: {}, render: gl.draw })));

test('Each frame is ended, and on Android waits for the one before it', () => {
  const calls = [];
  const gl = Object.fromEntries(['flushEXP', 'draw', 'endFrameEXP'].map((name) => [name, () => calls.push(name)]));
  painterOn(gl, jest.fn()).paint();
  expect(calls).toEqual([...(Platform.OS === 'android' ? ['flushEXP'] : []), 'draw', 'endFrameEXP']);
});
