import type { Adapters } from '../../src/services/device/adapters';
import { API_URL } from '../addresses';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { cookieSecureStorage } from './cookieSecureStorage';
import { CroatiaMapView } from './map/CroatiaMapView';
import { simulatedLocationProvider } from './simulatedLocation';
import { createSimulatedNetworkMonitor, fetchUnlessOffline } from './simulatedNetwork';

export function createStandInAdapters(): Adapters {
  return {
    fetch: fetchUnlessOffline,
    location: simulatedLocationProvider,
    networkMonitor: createSimulatedNetworkMonitor(API_URL),
    secureStorage: cookieSecureStorage,
    DateTimePicker: BrowserDateTimePicker,
    MapView: CroatiaMapView,
  };
}
