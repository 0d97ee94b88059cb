// The phone's side of picking, saving and sharing, with the native modules replaced by their documented answers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { PhotoButtons } from '@/components/photo/PhotoButtons';
import { RedesignView } from '@/components/redesign/RedesignView';
import { sendAs } from '@/services/api/http';
import { useConnection } from '@/stores/connection';
import { useAccount } from '@/stores/account';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const photo = { uri: 'file:///cache/a.heic', width: 3024, height: 4032, mimeType: 'image/heic' };
const redesign = { id: 'one', sourceImageUrl: '/media/a', resultUrl: '/media/b', prompt: 'Blue', catalogIds: [] };
const onPhoto = jest.fn();

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const picks = (asset) => launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

beforeEach(() => {
  jest.clearAllMocks();
  useConnection.setState({ isOnline: true });
  useAccount.setState({ token: 'secret' });
  sendAs('secret', () => undefined);
  File.prototype.bytes = async () => new Uint8Array(16);
  File.downloadFileAsync = jest.fn(async () => ({ uri: 'file:///cache/result.jpg' }));
});

test('A refused camera is explained with a link to Settings, and the library still works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  render(<PhotoButtons onPhoto={onPhoto} />);
  await press('Take a photo');
  expect(screen.getByText(/needs access to the camera/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  picks(photo);
  await press('Choose from library');
  expect(onPhoto).toHaveBeenCalledWith(photo);
});

test.each([
  [{ mimeType: 'image/gif' }, /JPEG, PNG or HEIC/],
  [{ mimeType: 'image/png', width: 10_000, height: 10_000 }, /100 megapixels/],
])('A picture that cannot be used is refused with the cause: %o', async (change, cause) => {
  picks({ ...photo, ...change });
  render(<PhotoButtons onPhoto={onPhoto} />);
  await press('Choose from library');
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(onPhoto).not.toHaveBeenCalled();
});

test('Offline, no photo can be started, and the screen says why', () => {
  useConnection.setState({ isOnline: false });
  render(<PhotoButtons onPhoto={onPhoto} />);
  expect(screen.getByText('Needs an internet connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
});

test('A result is fetched with the token, saved with add-only access, and can be shared without any', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  render(<RedesignView redesign={redesign} />);
  await press('Save to device');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(Asset.create).not.toHaveBeenCalled();
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/result.jpg', { mimeType: 'image/jpeg' });

  await press('Save to device');
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/result.jpg');
  const [address, , { headers }] = File.downloadFileAsync.mock.calls[0];
  expect([address, headers]).toEqual([expect.stringMatching(/\/media\/b$/), { Authorization: 'Bearer secret' }]);
});
