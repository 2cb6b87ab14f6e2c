import type { Adapters } from '../../src/services/device/adapters';
import { API_URL } from '../addresses';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { cookieSecureStorage } from './cookieSecureStorage';
import { createSimulatedNetworkMonitor, fetchUnlessOffline } from './simulatedNetwork';

export function createStandInAdapters(): Adapters {
  return {
    fetch: fetchUnlessOffline,
    networkMonitor: createSimulatedNetworkMonitor(API_URL),
    secureStorage: cookieSecureStorage,
    DateTimePicker: BrowserDateTimePicker,
  };
}
