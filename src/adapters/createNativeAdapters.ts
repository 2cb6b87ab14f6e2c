import type { Adapters } from '../services/device/adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetInfoMonitor } from './netInfoMonitor';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    fetch: (request, init) => fetch(request, init),
    networkMonitor: createNetInfoMonitor(apiUrl),
    DateTimePicker: NativeDateTimePicker,
  };
}
