import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { TrainDetail } from '../../domain/trains';
import { applyTrainStatus } from '../../domain/trainStatus';
import { getTrainQueryKey } from '../trains/useTrainQuery';
import { useRealtimeEvents, useTrainSubscription } from './useRealtimeEvents';

/** Outlasts the server's response cache and the phone's HTTP cache, 5 seconds each. */
const REFETCH_DELAY_MS = 10_000;
/** Every phone gets its `status` in the same instant, so the refetches need spreading out. */
const REFETCH_JITTER_MS = 15_000;

/** Applies `status` messages to the train at once. They carry no stops, so a refetch follows. */
export function useLiveTrainStatus(tripId: string): void {
  const queryClient = useQueryClient();
  const [isRefetchDue, setIsRefetchDue] = useState(false);
  useTrainSubscription(tripId);

  useRealtimeEvents((event) => {
    const queryKey = getTrainQueryKey(tripId);
    if (event.type === 'subscribed' && event.tripId === tripId) {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
    if (event.type !== 'status' || event.tripStatus.tripId !== tripId) return;
    queryClient.setQueriesData<TrainDetail>(
      { queryKey },
      (train) => train && applyTrainStatus(train, event.tripStatus),
    );
    setIsRefetchDue(true);
  });

  useEffect(() => {
    if (!isRefetchDue) return;
    const delayMs = REFETCH_DELAY_MS + Math.random() * REFETCH_JITTER_MS;
    const timer = setTimeout(() => {
      setIsRefetchDue(false);
      void queryClient.invalidateQueries({ queryKey: getTrainQueryKey(tripId) });
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isRefetchDue, queryClient, tripId]);
}
