import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '../../services/context';
import type { RealtimeEvent } from '../../services/realtime/RealtimeClient';

export function useRealtimeEvents(onEvent: (event: RealtimeEvent) => void): void {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => realtime.addListener((event) => handleEvent(event)), [realtime]);
}

/** Subscribes to a train while the screen is visible, and returns whether its events arrive. */
export function useTrainSubscription(tripId: string): boolean {
  const { realtime } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) return realtime.subscribeTrain(tripId);
  }, [realtime, tripId, isFocused]);

  return useSyncExternalStore(realtime.addListener, () => realtime.isSubscribed(tripId));
}
