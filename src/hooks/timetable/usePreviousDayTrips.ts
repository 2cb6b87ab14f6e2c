import { useQueries } from '@tanstack/react-query';

import { addDaysToDate } from '../../domain/time';
import type { RouteDay } from '../../domain/timetableSearch';
import type { Trip } from '../../domain/trips';
import { useServices } from '../../services/context';
import { useIsOnline } from '../app/useIsOnline';
import { getTimetableQueryOptions } from './useTimetableQuery';

/** Returns each route's cached trips of the day before `today`, which the server no longer lists. */
export function usePreviousDayTrips(routes: Omit<RouteDay, 'date'>[], today: string): Trip[][] {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const date = addDaysToDate(today, -1);
  const queries = useQueries({
    queries: routes.map((route) => ({
      ...getTimetableQueryOptions(api, { ...route, date }),
      // Only an enabled query is restored from the device. Online, today's response replaces it.
      enabled: !isOnline,
      staleTime: Infinity,
      retry: false,
    })),
  });
  return queries.map(({ data }) => data?.trips ?? []);
}
