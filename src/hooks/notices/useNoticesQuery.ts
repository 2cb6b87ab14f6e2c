import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

export function useNoticesQuery(): UseQueryResult<Schema<'NoticesResponse'>> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['notices'],
    queryFn: () => getResponseData(api.GET('/notices')),
    ...useLiveQueryOptions(),
    meta: { isPersisted: true },
  });
}
