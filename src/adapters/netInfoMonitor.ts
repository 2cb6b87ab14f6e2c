import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/device/networkMonitor';

const PROBE_TIMEOUT_MS = 5000;

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // "Online" means that the API answers. The defaults would probe a Google address instead.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // null means that a probe is running; the previous answer holds until it ends.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    refresh: () => void NetInfo.refresh(),
  };
}
