import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { newDesign } from '@planner/plan/model';
import { laterScreens } from '@/app/deferredScreens';
import { ViewerScreen } from '@/app/ViewerScreen';
import { SheetLibrary } from '@/components/ui';
import { useDesign } from '@/stores/library';
import { createRenderer } from '@/viewer/renderer';
import { floorOf, rectangle } from '../../plan/tests/floors';

jest.mock('@/stores/library');
jest.mock('@/viewer/renderer', () => ({ createRenderer: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('expo-gl', () => ({
  GLView: (props) => jest.requireActual('react').createElement('GLView', { testID: 'gl', ...props }),
}));

const Stack = createNativeStackNavigator();
const renderer = { prepare: jest.fn(), render: jest.fn(), dispose: jest.fn() };
const navigation = { goBack: jest.fn() };

const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const layOut = (width, height) =>
  fireEvent(screen.getByTestId('viewer'), 'layout', { nativeEvent: { layout: { width, height } } });
const createContext = () => fireEvent(screen.getByTestId('gl'), 'contextCreate', {});
const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(state));
  });

async function openWalk() {
  const floor = floorOf(rectangle(4000, 3000));
  const design = newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [floor] });
  useDesign.mockReturnValue({ design });
  const params = { designId: design.id, floorId: floor.id, mode: 'walk' };
  render(
    <NavigationContainer>
      <SheetLibrary value={laterScreens}>
        <Stack.Navigator>
          <Stack.Screen name="Viewer">{() => <ViewerScreen navigation={navigation} route={{ params }} />}</Stack.Screen>
        </Stack.Navigator>
      </SheetLibrary>
    </NavigationContainer>,
  );
  layOut(390, 844);
  await wait(0.1);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  createRenderer.mockReturnValue(renderer);
});

test('the left thumb walks into a wall, which ticks once', async () => {
  await openWalk();
  createContext();
  expect(screen.getByText('Room · 12.0 m²')).toBeOnTheScreen();
  const { onTouchesDown, onTouchesMove } = getByGestureTestId('viewer-touches').handlers;
  onTouchesDown({ changedTouches: [{ id: 0, x: 100, y: 600 }] });
  onTouchesMove({ changedTouches: [{ id: 0, x: 100, y: 500 }] });
  await wait(5);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(renderer.render.mock.lastCall[1].position.y).toBeCloseTo(1.6);
});

test('a screen reader hears where a step has led', async () => {
  await openWalk();
  fireEvent.press(screen.getByLabelText('More'));
  await wait(1);
  fireEvent.press(screen.getByLabelText('Walk with step buttons'));
  const metresAhead = () =>
    Number(/Ahead: ([\d.]+) m/.exec(AccessibilityInfo.announceForAccessibility.mock.lastCall[0])[1]);
  const before = metresAhead();
  fireEvent.press(screen.getByLabelText('Step forward'));
  await wait(1);
  expect(before - metresAhead()).toBeCloseTo(0.5, 1);
});

test('a second context, or a turn of the phone, lets go of the first', async () => {
  await openWalk();
  createContext();
  createContext();
  expect(renderer.dispose).toHaveBeenCalledTimes(1);
  layOut(844, 390);
  expect(renderer.dispose).toHaveBeenCalledTimes(2);
  createContext();
  await wait(1);
  expect(renderer.render.mock.lastCall[1].fov).toBe(65);
});

test('the surface is kept when an iPad lays the app out at other sizes in the background', async () => {
  await openWalk();
  createContext();
  await setAppState('background');
  layOut(844, 390);
  layOut(390, 844);
  await setAppState('active');
  expect(renderer.dispose).not.toHaveBeenCalled();
});

test.each([
  ['never comes', () => wait(20)],
  [
    'cannot be drawn on',
    () => {
      createRenderer.mockImplementation(() => {
        throw new Error('WebGL 1 is not supported');
      });
      createContext();
    },
  ],
])('when the context %s, the screen says so and Back works', async (_, fail) => {
  await openWalk();
  await fail();
  expect(screen.getByText(/3D isn't available/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(navigation.goBack).toHaveBeenCalled();
});
