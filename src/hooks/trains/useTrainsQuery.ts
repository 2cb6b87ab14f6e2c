import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { type ApiClient, getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

export type TrainsResponse = Schema<'TrainsResponse'>;

export function useRunningTrainsQuery(): UseQueryResult<TrainsResponse> {
  const { api } = useServices();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: ['trains', 'running'],
    queryFn: () => getResponseData(api.GET('/trains')),
    meta: { isPersisted: true },
  });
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
