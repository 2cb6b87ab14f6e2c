import { createContext, use } from 'react';

import type { ApiClient } from './api/client';
import type { Adapters } from './device/adapters';
import type { PushGateway } from './device/pushGateway';
import type { QueryCache } from './queryCache';
import type { RealtimeClient } from './realtime/RealtimeClient';
import type { Session } from './session';

export interface Services {
  adapters: Adapters;
  api: ApiClient;
  pushGateway: PushGateway;
  queryCache: QueryCache;
  realtime: RealtimeClient;
  session: Session;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
