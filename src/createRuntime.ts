import { type Persistor, persistStore } from 'redux-persist';

import { createSession } from './createSession';
import { createApiClient } from './services/api/client';
import type { Services } from './services/context';
import type { Adapters } from './services/device/adapters';
import { createQueryCache } from './services/queryCache';
import { RealtimeClient } from './services/realtime/RealtimeClient';
import { type AppStore, createStore } from './store';

interface Runtime {
  services: Services;
  store: AppStore;
  persistor: Persistor;
}

/** Creates the objects that live as long as the app, and connects them. */
export function createRuntime(apiUrl: string, adapters: Adapters): Runtime {
  const store = createStore();
  const queryCache = createQueryCache();
  const session = createSession(store, queryCache, adapters);
  const api = createApiClient({
    baseUrl: apiUrl,
    fetch: adapters.fetch,
    onConnectionError: adapters.networkMonitor.refresh,
    getToken: session.getToken,
    onUnauthorized: session.expire,
  });
  const realtime = new RealtimeClient(apiUrl, adapters.openSocket);
  const pushGateway = adapters.createPushGateway(realtime);
  return {
    services: { adapters, api, pushGateway, queryCache, realtime, session },
    store,
    persistor: persistStore(store),
  };
}
