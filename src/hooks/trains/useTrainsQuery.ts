import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { removeEndedTrains } from '../../domain/cachedTrains';
import type { Train } from '../../domain/trains';
import type { QuerySnapshot } from '../../domain/viewState';
import type { Schema } from '../../lib/apiTypes';
import { type ApiClient, getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

export type TrainsResponse = Schema<'TrainsResponse'>;

export interface RunningTrainsQuery extends QuerySnapshot<Train[]> {
  isLiveDataAvailable: boolean | undefined;
  refetch: () => Promise<unknown>;
}

/** A cached list loses its trains as they end, so yesterday's are never shown as running. */
export function useRunningTrainsQuery(now: number): RunningTrainsQuery {
  const { api } = useServices();
  const { data, dataUpdatedAt, error, failureReason, refetch } = useQuery({
    ...useLiveQueryOptions(),
    queryKey: ['trains', 'running'],
    queryFn: () => getResponseData(api.GET('/trains')),
    meta: { isPersisted: true },
  });
  return {
    data: data && removeEndedTrains(data.trains, dataUpdatedAt, now),
    dataUpdatedAt,
    error,
    failureReason,
    isLiveDataAvailable: data?.liveDataAvailable,
    refetch,
  };
}

/**
 * Queries today's runs of `number`, in any state. The first is the one that a saved number means.
 * `today` is in the key, so that the cache never presents an earlier day's run as today's.
 */
export function getTrainRunsQueryOptions(
  api: ApiClient,
  number: string,
  today: string,
): UseQueryOptions<TrainsResponse> {
  return {
    queryKey: ['trains', 'number', number, today],
    queryFn: () => getResponseData(api.GET('/trains', { params: { query: { number } } })),
    meta: { isPersisted: true },
  };
}

/** A null `number` sends no request. */
export function useTrainRunsQuery(
  number: string | null,
  today: string,
): UseQueryResult<TrainsResponse> {
  const { api } = useServices();
  const { enabled, refetchInterval } = useLiveQueryOptions();
  return useQuery({
    ...getTrainRunsQueryOptions(api, number ?? '', today),
    enabled: enabled && number !== null,
    refetchInterval,
  });
}
