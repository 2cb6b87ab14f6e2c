import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

export type BoardQuery = UseQueryResult<Schema<'BoardResponse'>>;

export function useBoardQuery(stationId: string): BoardQuery {
  const { api } = useServices();
  return useQuery({
    queryKey: ['board', stationId],
    queryFn: () =>
      getResponseData(api.GET('/stations/{id}/board', { params: { path: { id: stationId } } })),
    ...useLiveQueryOptions(),
    meta: { isPersisted: true },
  });
}
