import type { ComponentType } from 'react';

import type { ApiClientOptions } from '../api/client';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { OAuthBrowser } from './oauthBrowser';
import type { CreatePushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { OpenSocket } from './socket';

/** Everything that needs a phone. Each entry point passes its own implementations to `<App>`. */
export interface Adapters {
  fetch: ApiClientOptions['fetch'];
  location: LocationProvider;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  openSocket: OpenSocket;
  createPushGateway: CreatePushGateway;
  oauthBrowser: OAuthBrowser;
  secureStorage: SecureStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
