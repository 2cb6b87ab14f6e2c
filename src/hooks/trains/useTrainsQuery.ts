import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

export type TrainsQuery = UseQueryResult<Schema<'TrainsResponse'>>;

export function useRunningTrainsQuery(): TrainsQuery {
  const { api } = useServices();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: ['trains', 'running'],
    queryFn: () => getResponseData(api.GET('/trains')),
    meta: { isPersisted: true },
  });
}

/**
 * Returns today's runs of `number`, in any state. The first is the one that a saved number means.
 * A null `number` sends no request.
 */
export function useTrainRunsQuery(number: string | null): TrainsQuery {
  const { api } = useServices();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: ['trains', 'number', number],
    queryFn:
      number === null
        ? skipToken
        : () => getResponseData(api.GET('/trains', { params: { query: { number } } })),
    meta: { isPersisted: true },
  });
}
