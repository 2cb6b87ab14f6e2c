import type { Adapters } from '../services/device/adapters';
import { createAuthSessionBrowser } from './authSessionBrowser';
import { createExpoNotifier } from './createExpoNotifier';
import { createSocketPushGateway } from './createSocketPushGateway';
import { expoLocationProvider } from './expoLocationProvider';
import { GoogleMapView } from './map/GoogleMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNetInfoMonitor } from './netInfoMonitor';
import { openWebSocket } from './openWebSocket';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    fetch: (request, init) => fetch(request, init),
    location: expoLocationProvider,
    networkMonitor: createNetInfoMonitor(apiUrl),
    notifier: createExpoNotifier(),
    openSocket: openWebSocket,
    createPushGateway: createSocketPushGateway,
    oauthBrowser: createAuthSessionBrowser(apiUrl),
    secureStorage: nativeSecureStorage,
    DateTimePicker: NativeDateTimePicker,
    MapView: GoogleMapView,
  };
}
