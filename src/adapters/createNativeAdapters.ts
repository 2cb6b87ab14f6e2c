import type { Adapters } from '../services/device/adapters';
import { expoLocationProvider } from './expoLocationProvider';
import { GoogleMapView } from './map/GoogleMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNetInfoMonitor } from './netInfoMonitor';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    fetch: (request, init) => fetch(request, init),
    location: expoLocationProvider,
    networkMonitor: createNetInfoMonitor(apiUrl),
    secureStorage: nativeSecureStorage,
    DateTimePicker: NativeDateTimePicker,
    MapView: GoogleMapView,
  };
}
