import { type QueryKey, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TrainDetail } from '../../domain/trains';
import type { PassengerStations } from '../../domain/trainStops';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

/** Returns the key prefix of every detail query of `tripId`. */
export function getTrainQueryKey(tripId: string): QueryKey {
  return ['train', tripId];
}

/**
 * The passenger's stations narrow `noticeIds` to the section between them. A null `tripId` sends
 * no request.
 */
export function useTrainQuery({
  tripId,
  fromStationId: from,
  toStationId: to,
}: PassengerStations & { tripId: string | null }): UseQueryResult<TrainDetail> {
  const { api } = useServices();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: [...getTrainQueryKey(tripId ?? ''), { from, to }],
    queryFn:
      tripId === null
        ? skipToken
        : () =>
            getResponseData(
              api.GET('/trains/{tripId}', { params: { path: { tripId }, query: { from, to } } }),
            ),
    meta: { isPersisted: true },
  });
}
