import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { HOUR_MS } from '../../domain/time';
import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';

export function useStationsQuery(isEnabled = true): UseQueryResult<Schema<'Station'>[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['stations'],
    queryFn: async () => (await getResponseData(api.GET('/stations'))).stations,
    enabled: isEnabled,
    // The list is empty until the server's first import ends, so an empty one is never fresh.
    staleTime: (query) => (query.state.data?.length ? HOUR_MS : 0),
    meta: { isPersisted: true },
  });
}

export function useStation(stationId: string): Schema<'Station'> | undefined {
  return useStationsQuery().data?.find((station) => station.id === stationId);
}
