import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { BackHandler } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '@/app/App';
import { http } from '@/services/api/http';
import { SESSION_KEY } from '@/stores/account';

const user = {
  id: 'ann',
  email: 'ann@example.com',
  createdAt: '2027-01-01T00:00:00.000Z',
  defaultUnits: 'metric',
  entitlement: 'free',
  aiRunsThisMonth: 0,
  aiPeriodStart: '2027-01-01',
};
const session = { token: 'a-secret-token', user };
const PATIENCE = { timeout: 20_000 };

const find = (name, role = 'button') => screen.findByRole(role, { name }, PATIENCE);
const see = async (text) => expect((await screen.findAllByText(text, {}, PATIENCE))[0]).toBeOnTheScreen();

async function press(name, role = 'button') {
  const control = await find(name, role);
  await act(async () => fireEvent.press(control));
}

async function type(label, text) {
  const field = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(field, text));
}

/** Jest lays nothing out, and the plan and the 3D view draw only once they know their size. */
async function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })));
}

async function startSignedIn() {
  await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session));
  render(<App />);
  await find('New plan');
}

let consoleError;

beforeEach(async () => {
  jest.useFakeTimers();
  consoleError = jest.spyOn(console, 'error');
  await AsyncStorage.clear();
  await SecureStore.deleteItemAsync(SESSION_KEY);
  // The server answers a sign-in, and after that the phone has no signal.
  http.defaults.adapter = async (config) => {
    if (config.url !== '/auth/login') throw new AxiosError('Network Error');
    return { status: 200, statusText: 'OK', data: session, headers: {}, config };
  };
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  consoleError.mockRestore();
});

test('Signing in leads to Designs, with the token in the keystore and nowhere else', async () => {
  render(<App />);
  await type('Email', user.email);
  await type('Password', 'a long password');
  await press('Sign in');
  await find('New plan');
  expect(await SecureStore.getItemAsync(SESSION_KEY)).toContain(session.token);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(session.token);
});

test('With no signal the app opens, and a plan is started, walked through and still there after a restart', async () => {
  await startSignedIn();
  await see('No designs on this device');
  await press('New plan');
  await layOut();
  await press(/sample flat/);
  await layOut();
  expect(await find('Walk', 'radio')).toBeChecked();

  await press(/^Back/);
  await layOut();
  await find('Wall', 'radio');
  await see(/^Total/);

  screen.unmount();
  render(<App />);
  await press('Options for Sample flat');
  await layOut();
  await press('Gallery');
  await see('Gallery of Sample flat');
});

test('The back button of Android leaves a step before it leaves the screen, and the app last', async () => {
  const listeners = new Set<() => boolean>();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  render(<App />);
  await press('Forgot your password?');
  expect(await goBack()).toBe(true);
  await find('Sign in');
  expect(await goBack()).toBe(false);

  screen.unmount();
  await startSignedIn();
  await press('New plan');
  await type('Name', 'Attic');
  await press('Create plan');
  await layOut();
  await press('Wall', 'radio');
  const { onTouchesDown, onTouchesUp } = getByGestureTestId('plan').handlers;
  const fingers = [{ id: 0, x: 100, y: 200 }];
  await act(async () => [onTouchesDown, onTouchesUp].map((on) => on({ changedTouches: fingers, allTouches: fingers })));
  await find('Done');
  await goBack();
  await find('Wall', 'radio');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  await goBack();
  await find('Options for Attic');
  listen.mockRestore();
});

test('Settings and the Paywall open', async () => {
  await startSignedIn();
  await press('Settings', 'tab');
  await see(user.email);
  await press(/Pro/);
  await find('Restore purchases');
});

test.each(['From photo', 'Redesign photo'])('%s opens', async (name) => {
  await startSignedIn();
  await press(name);
  expect(await find(/library/i)).toBeOnTheScreen();
});

test('A reset link that is pasted in opens the form for a new password', async () => {
  http.defaults.adapter = async (config) => ({
    status: config.url === '/auth/reset' ? 202 : 200,
    statusText: '',
    data: { email: user.email },
    headers: {},
    config,
  });
  render(<App />);
  await press('Forgot your password?');
  await type('Email', user.email);
  await press('Send link');
  await type('Link from the mail', ' https://plans.example.com/?reset=abc_DEF-123\n');
  await press('Continue');
  expect(await find('Change password')).toBeOnTheScreen();
});

test("A sheet scrolls with its library's own ScrollView, the only one that works there on Android", async () => {
  await startSignedIn();
  await press('New plan');
  await find('Create plan');
  expect(screen.UNSAFE_queryAllByType(SheetScrollView)).toHaveLength(1);
});
