import { createAuthSessionBrowser } from '../../src/adapters/authSessionBrowser';
import { createSocketPushGateway } from '../../src/adapters/createSocketPushGateway';
import type { Adapters } from '../../src/services/device/adapters';
import { API_URL } from '../addresses';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserNotifier } from './browserNotifier';
import { cookieSecureStorage } from './cookieSecureStorage';
import { FakePushGateway } from './FakePushGateway';
import { CroatiaMapView } from './map/CroatiaMapView';
import { openSocketUnlessOffline } from './openSocketUnlessOffline';
import { simulatedLocationProvider } from './simulatedLocation';
import { createSimulatedNetworkMonitor, fetchUnlessOffline } from './simulatedNetwork';

export function createStandInAdapters(): Adapters {
  return {
    fetch: fetchUnlessOffline,
    location: simulatedLocationProvider,
    networkMonitor: createSimulatedNetworkMonitor(API_URL),
    notifier: browserNotifier,
    openSocket: openSocketUnlessOffline,
    createPushGateway: (realtime) => new FakePushGateway(createSocketPushGateway(realtime)),
    // In a browser, expo-auth-session opens a pop-up; dev/index.ts completes its redirect.
    oauthBrowser: createAuthSessionBrowser(API_URL, `${window.location.origin}/oauth`),
    secureStorage: cookieSecureStorage,
    DateTimePicker: BrowserDateTimePicker,
    MapView: CroatiaMapView,
  };
}
