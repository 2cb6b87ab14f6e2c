import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS } from '../../domain/time';
import { type RouteDay, validateSearch } from '../../domain/timetableSearch';
import type { Schema } from '../../lib/apiTypes';
import { type ApiClient, getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

const SCHEDULE_STALE_TIME_MS = 10 * MINUTE_MS;

export type Timetable = Schema<'TimetableResponse'>;

/** One query holds a route's whole day, so every time of day shares its cache entry. */
export function getTimetableQueryOptions(
  api: ApiClient,
  { fromStationId, toStationId, date }: RouteDay,
): UseQueryOptions<Timetable> {
  return {
    queryKey: ['timetable', fromStationId, toStationId, date],
    queryFn: () =>
      getResponseData(
        api.GET('/timetable', {
          params: { query: { from: fromStationId, to: toStationId, date } },
        }),
      ),
    meta: { isPersisted: true },
  };
}

/** Only today has live delays, so only today is polled. An invalid search sends no request. */
export function useTimetableQueryOptions(
  today: string,
): (search: RouteDay) => UseQueryOptions<Timetable> {
  const { api } = useServices();
  const { enabled, refetchInterval } = useLiveQueryOptions();
  return (search) => ({
    ...getTimetableQueryOptions(api, search),
    ...(search.date === today ? { refetchInterval } : { staleTime: SCHEDULE_STALE_TIME_MS }),
    enabled: enabled && validateSearch(search, today) === null,
  });
}

export function useTimetableQuery(
  search: RouteDay,
  today: string,
  isEnabled = true,
): UseQueryResult<Timetable> {
  const options = useTimetableQueryOptions(today)(search);
  return useQuery({ ...options, enabled: isEnabled && options.enabled });
}
