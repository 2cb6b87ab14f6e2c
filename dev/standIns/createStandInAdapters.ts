import type { Adapters } from '../../src/services/device/adapters';
import { API_URL } from '../addresses';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { cookieSecureStorage } from './cookieSecureStorage';
import { simulatedLocationProvider } from './simulatedLocation';
import { createSimulatedNetworkMonitor, fetchUnlessOffline } from './simulatedNetwork';

export function createStandInAdapters(): Adapters {
  return {
    fetch: fetchUnlessOffline,
    location: simulatedLocationProvider,
    networkMonitor: createSimulatedNetworkMonitor(API_URL),
    secureStorage: cookieSecureStorage,
    DateTimePicker: BrowserDateTimePicker,
  };
}
