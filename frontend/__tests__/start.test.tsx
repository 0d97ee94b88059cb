import { App } from '@/app/App';

const mockLoaded = [];
jest.mock('three', () => mockLoaded.push('three') && jest.requireActual('three'));
jest.mock('react-native-actions-sheet', () => mockLoaded.push('sheets') && {});

test('three.js and the sheets are not loaded at start, but with the later screens', async () => {
  expect([typeof App, mockLoaded]).toEqual(['function', []]);
  await import('@/app/laterScreens');
  expect(mockLoaded).toEqual(['sheets', 'three']);
});
