import type { Coordinates } from '../src/lib/coordinates';
import type { LocationPermission } from '../src/services/device/location';
import type { NotificationPermission } from '../src/services/device/notifier';

/** The state of the simulated phone. It lives in localStorage, which the panel and the app's frame share. */
export interface DeviceSettings {
  isOffline: boolean;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** Null when the phone gets no fix. */
  position: Coordinates | null;
}

/** Zagreb's main square. */
export const DEFAULT_POSITION: Coordinates = { lat: 45.8131, lon: 15.9772 };

const STORAGE_KEY = 'dev:deviceSettings';
const DEFAULT_SETTINGS: DeviceSettings = {
  isOffline: false,
  locationPermission: 'granted',
  notificationPermission: 'denied',
  position: DEFAULT_POSITION,
};

export function getDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
  // The browser notifies only other documents.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToDeviceSettings(listener: () => void): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    if (key === STORAGE_KEY) listener();
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
