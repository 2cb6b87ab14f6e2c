import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { expoLocationProvider, POSITION_TIMEOUT_MS } from '../expoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['denied', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('returns "%s" for the response %j', async (expected, response) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await expoLocationProvider.requestPermission()).toBe(expected);
});

it('reads the permission without a prompt', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: true });

  expect(await expoLocationProvider.getPermission()).toBe('granted');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the coordinates of a fix', async () => {
  const coords = { latitude: 45.8, longitude: 15.98 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords });

  expect(await expoLocationProvider.getCurrentPosition()).toEqual({ lat: 45.8, lon: 15.98 });
});

it('returns null when location services are off', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('services disabled'));

  expect(await expoLocationProvider.getCurrentPosition()).toBeNull();
});

it('returns null when no fix arrives before the timeout', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const pendingPosition = expoLocationProvider.getCurrentPosition();
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await pendingPosition).toBeNull();
});

it("opens the app's system settings", async () => {
  await expoLocationProvider.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
