import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { Coordinates } from '../lib/coordinates';
import type { LocationPermission, LocationProvider } from '../services/device/location';

export const POSITION_TIMEOUT_MS = 15_000;

function toPermission(response: LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? 'denied' : 'blocked';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** `getCurrentPositionAsync` has no timeout option, and can stay pending indoors. */
function getCurrentPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    // The Map polls, so Android's dialog about location services would return every 30 s.
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocationProvider: LocationProvider = {
  getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),
  getCurrentPosition,
  openSettings: () => Linking.openSettings(),
};
