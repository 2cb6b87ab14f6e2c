import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { FavouriteRoute } from '../../domain/favourites';
import { addDaysToDate, getDate, HOUR_MS } from '../../domain/time';
import type { ApiClient } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useIsOnline } from '../app/useIsOnline';
import { useNow } from '../app/useNow';
import { useStationsQuery } from '../stations/useStationsQuery';
import { getTimetableQueryOptions } from '../timetable/useTimetableQuery';
import { useFavourites } from './useFavourites';

const PREFETCH_DAYS_AHEAD = 7;
const PREFETCH_STALE_TIME_MS = 12 * HOUR_MS;
/** Lets the visible screen send its requests first. */
export const PREFETCH_DELAY_MS = 2000;

async function prefetchRoute(
  client: QueryClient,
  api: ApiClient,
  { fromStationId, toStationId }: FavouriteRoute,
): Promise<void> {
  const today = getDate(Date.now());
  const queries = Array.from({ length: PREFETCH_DAYS_AHEAD + 1 }, (_, dayOffset) => ({
    ...getTimetableQueryOptions(api, {
      fromStationId,
      toStationId,
      date: addDaysToDate(today, dayOffset),
    }),
    staleTime: PREFETCH_STALE_TIME_MS,
  }));
  const prefetchDays = (): Promise<unknown> =>
    Promise.all(queries.map((options) => client.prefetchQuery(options)));

  // The first pass restores a stored day whatever its age, and the persister sets that age in the
  // next macrotask. The second pass downloads the days that turn out to be stale.
  await prefetchDays();
  await new Promise((resolve) => setTimeout(resolve, 0));
  await prefetchDays();
}

/** Keeps today and the next 7 days of every saved route on the device. Mount it once. */
export function useRoutePrefetch(): void {
  const { api, queryCache } = useServices();
  const { routes } = useFavourites();
  // A route's result takes its station names from this list.
  useStationsQuery(routes.length > 0);
  const isOnline = useIsOnline();
  const hourIndex = Math.floor(useNow() / HOUR_MS);

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      for (const route of routes) {
        if (!isCancelled) await prefetchRoute(queryCache.client, api, route);
      }
    }, PREFETCH_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [api, queryCache, routes, isOnline, hourIndex]);
}
