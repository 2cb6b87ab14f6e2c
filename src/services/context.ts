import { createContext, use } from 'react';

import type { ApiClient } from './api/client';
import type { Adapters } from './device/adapters';
import type { QueryCache } from './queryCache';
import type { Session } from './session';

export interface Services {
  adapters: Adapters;
  api: ApiClient;
  queryCache: QueryCache;
  session: Session;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
