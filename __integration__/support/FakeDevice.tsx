import { act } from '@testing-library/react-native';

import { createFakeBackend } from '../../dev/fakeApi/createFakeBackend';
import { FakePushGateway } from '../../dev/standIns/FakePushGateway';
import { createSocketPushGateway } from '../../src/adapters/createSocketPushGateway';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMap } from './FakeMap';
import { FakeNotifier } from './FakeNotifier';

/** A phone and the backend that it talks to. It outlives an app restart, as AsyncStorage does. */
export class FakeDevice {
  backend = createFakeBackend();
  /** The props of the open date or time picker. */
  pickerProps = null;
  location = new FakeLocationProvider();
  map = new FakeMap();
  notifier = new FakeNotifier();
  /** The running app's gateway. */
  pushGateway: FakePushGateway | null = null;
  secureItems = new Map<string, string>();
  private networkListeners = new Set<(isOnline: boolean) => void>();

  adapters = {
    fetch: this.backend.api.fetch,
    location: this.location,
    networkMonitor: {
      subscribe: (listener) => {
        this.networkListeners.add(listener);
        listener(this.backend.api.isReachable);
        return () => this.networkListeners.delete(listener);
      },
      refresh: () => undefined,
    },
    notifier: this.notifier,
    openSocket: this.backend.socketServer.openSocket,
    createPushGateway: (realtime) => {
      this.pushGateway = new FakePushGateway(createSocketPushGateway(realtime));
      return this.pushGateway;
    },
    oauthBrowser: {
      authorize: jest.fn(async () => ({ code: 'one-time-code', codeVerifier: 'pkce-verifier' })),
    },
    secureStorage: {
      getItem: async (key) => this.secureItems.get(key) ?? null,
      setItem: async (key, value) => void this.secureItems.set(key, value),
      removeItem: async (key) => void this.secureItems.delete(key),
    },
    MapView: this.map.View,
    DateTimePicker: (props) => {
      this.pickerProps = props;
      return null;
    },
  };

  async setOnline(isOnline) {
    this.backend.api.isReachable = isOnline;
    await act(async () => this.networkListeners.forEach((listener) => listener(isOnline)));
  }
}
