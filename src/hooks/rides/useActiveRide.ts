import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { isRideActive, type Ride } from '../../domain/rides';
import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { PERSONAL_QUERY_KEY } from '../../services/session';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';
import { useNow } from '../app/useNow';
import { useCurrentUser } from '../auth/useCurrentUser';

function useRideQueryKey(): QueryKey {
  return [...PERSONAL_QUERY_KEY, useCurrentUser()?.id, 'ride'];
}

/** Returns the user's active ride. It is polled, because the server ends it at the terminus. */
export function useActiveRide(): Ride | null {
  const { api } = useServices();
  const user = useCurrentUser();
  const now = useNow();
  const { enabled, refetchInterval } = useLiveQueryOptions();
  const { data } = useQuery({
    queryKey: useRideQueryKey(),
    queryFn: () => getResponseData(api.GET('/me/ride')),
    enabled: enabled && user !== null,
    refetchInterval: (query) => (query.state.data?.ride ? refetchInterval : false),
    meta: { isPersisted: true },
  });
  return data?.ride && isRideActive(data.ride, now) ? data.ride : null;
}

/** Returns the function that replaces the stored ride with one that the server has confirmed. */
export function useSetActiveRide(): (ride: Ride | null) => Promise<void> {
  const { queryCache } = useServices();
  const queryKey = useRideQueryKey();
  return async (ride) => {
    await queryCache.client.cancelQueries({ queryKey });
    queryCache.client.setQueryData<Schema<'ActiveRideResponse'>>(queryKey, { ride });
    await queryCache.persistQuery(queryKey);
  };
}

export function useEndRideMutation(): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  const setActiveRide = useSetActiveRide();
  return useMutation({
    mutationFn: () => getResponseData(api.DELETE('/me/ride')),
    onSuccess: () => void setActiveRide(null),
  });
}
