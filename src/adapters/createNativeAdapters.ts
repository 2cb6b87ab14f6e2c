import type { Adapters } from '../services/device/adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNetInfoMonitor } from './netInfoMonitor';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    fetch: (request, init) => fetch(request, init),
    networkMonitor: createNetInfoMonitor(apiUrl),
    secureStorage: nativeSecureStorage,
    DateTimePicker: NativeDateTimePicker,
  };
}
