// The parts of the Editor that a browser does not run: the native gesture's callbacks and the unseen key input.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { EditorControls } from '@/components/editor/EditorControls';
import { HardwareKeys } from '@/components/editor/HardwareKeys';
import { PlanCanvas } from '@/components/editor/PlanCanvas';
import { EditorContext } from '@/components/editor/useEditor';
import { pressKey } from '@/editor/keys';
import { EditorDriver, driverWithRoom } from './driver';

beforeEach(() => jest.useFakeTimers());

async function show(driver: EditorDriver) {
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <EditorContext value={driver.editor}>
        <Profiler id="editor" onRender={onRender}>
          <PlanCanvas gestures={driver.gestures} />
          <EditorControls />
          <HardwareKeys onKey={(press) => pressKey(driver.editor, driver.gestures, press)} />
        </Profiler>
      </EditorContext>
    </GestureHandlerRootView>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return onRender;
}

function touch(kind: 'Down' | 'Move' | 'Up', changedTouches, allTouches = changedTouches) {
  return act(async () => getByGestureTestId('plan').handlers[`onTouches${kind}`]({ changedTouches, allTouches }));
}

test('a stroke draws a wall, even after a touch whose lifting was never reported', async () => {
  const driver = new EditorDriver();
  await show(driver);
  await touch('Down', [{ id: 7, x: 5, y: 5 }]);
  await touch('Down', [{ id: 0, x: 40, y: 40 }]);
  await touch('Move', [{ id: 0, x: 280, y: 40 }]);
  expect(screen.getByText('3.00 m · 0°')).toBeOnTheScreen();
  await touch('Up', [{ id: 0, x: 280, y: 40 }]);
  expect(driver.lengthsMm).toEqual([3000]);
});

test('a pan renders nothing until it ends', async () => {
  const onRender = await show(driverWithRoom());
  const fingers = (x: number) => [0, 1].map((id) => ({ id, x: x + 200 * id, y: 300 }));
  await touch('Down', fingers(50));
  onRender.mockClear();
  for (let x = 51; x < 110; x++) await touch('Move', fingers(x));
  expect(onRender).not.toHaveBeenCalled();
  await touch('Up', fingers(109));
  expect(onRender).toHaveBeenCalled();
});

test('a hardware keyboard and the keypad type into the same field', async () => {
  const driver = new EditorDriver().tap([0, 0]);
  await show(driver);
  const input = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  expect(input.props.disableKeyboardShortcuts).toBe(true);
  for (const text of ['3', '3,', '3,7', '3,', '3,6']) await act(async () => fireEvent.changeText(input, text));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: '5' })));
  expect(screen.getByRole('button', { name: 'Length: 3,65 m' })).toBeOnTheScreen();
  await act(async () => fireEvent(input, 'submitEditing'));
  expect(driver.lengthsMm).toEqual([3650]);
});
