import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { DAY_MS } from '../domain/time';
import { isClientError } from '../lib/apiError';

const STORAGE_PREFIX = 'query';
const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const DEFAULT_STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data on the device for 7 days. */
    queryMeta: { isPersisted?: boolean };
  }
}

async function readEntries(): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.map(([key, value]) => [key, value ?? '']);
}

export interface QueryCache {
  client: QueryClient;
  /** Removes the queries whose key starts with `queryKey` (all, without it), from the device too. */
  removeQueries(queryKey?: QueryKey): Promise<void>;
  /** Stores a query that `setQueryData` changed. Fetched data is stored without this call. */
  persistQuery(queryKey: QueryKey): Promise<void>;
  removeExpiredQueries(): Promise<void>;
}

export function createQueryCache(): QueryCache {
  // One storage entry a query: Android cannot read an entry above about 2 MB.
  const persister = experimental_createQueryPersister({
    storage: {
      getItem: AsyncStorage.getItem,
      setItem: AsyncStorage.setItem,
      removeItem: AsyncStorage.removeItem,
      entries: readEntries,
    },
    prefix: STORAGE_PREFIX,
    maxAge: MAX_CACHE_AGE_MS,
    filters: { predicate: (query) => query.meta?.isPersisted === true },
  });

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isClientError(error),
      },
      // A mutation fails with a message instead of waiting silently for a connection.
      mutations: { networkMode: 'always' },
    },
  });

  return {
    client,
    async removeQueries(queryKey) {
      client.removeQueries({ queryKey });
      await persister.removeQueries({ queryKey });
    },
    persistQuery: (queryKey) => persister.persistQueryByKey(queryKey, client),
    removeExpiredQueries: persister.persisterGc,
  };
}
