import { createNetInfoMonitor } from '../../src/adapters/netInfoMonitor';
import type { NetworkMonitor } from '../../src/services/device/networkMonitor';
import { getDeviceSettings, subscribeToDeviceSettings } from '../deviceSettings';

export async function fetchUnlessOffline(request: Request, init: RequestInit): Promise<Response> {
  if (getDeviceSettings().isOffline) throw new TypeError('deviceSettings.isOffline is true');
  return fetch(request, init);
}

/** The production monitor, overridden by the panel's offline switch. */
export function createSimulatedNetworkMonitor(apiUrl: string): NetworkMonitor {
  const monitor = createNetInfoMonitor(apiUrl);
  return {
    refresh: monitor.refresh,
    subscribe(listener) {
      let isApiReachable = true;
      const notify = (): void => listener(isApiReachable && !getDeviceSettings().isOffline);
      const unsubscribeFromSettings = subscribeToDeviceSettings(notify);
      const unsubscribeFromMonitor = monitor.subscribe((isOnline) => {
        isApiReachable = isOnline;
        notify();
      });
      notify();
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromMonitor();
      };
    },
  };
}
