import { canReadLocation, type LocationProvider } from '../../src/services/device/location';
import { getDeviceSettings, updateDeviceSettings } from '../deviceSettings';

/** Answers with the permission and the position that the dev panel has set. */
export const simulatedLocationProvider: LocationProvider = {
  getPermission: async () => getDeviceSettings().locationPermission,
  requestPermission: async () => getDeviceSettings().locationPermission,
  async getCurrentPosition() {
    const { locationPermission, position } = getDeviceSettings();
    return canReadLocation(locationPermission) ? position : null;
  },
  async openSettings() {
    if (window.confirm('System settings: allow precise location?')) {
      updateDeviceSettings({ locationPermission: 'granted' });
    }
  },
};
