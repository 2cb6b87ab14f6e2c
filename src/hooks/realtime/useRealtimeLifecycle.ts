import { useEffect } from 'react';

import { useServices } from '../../services/context';
import { useIsForeground } from '../app/useIsForeground';
import { useIsOnline } from '../app/useIsOnline';

/** Closes /ws in the background and offline, and reopens it without waiting for the backoff. */
export function useRealtimeLifecycle(): void {
  const { realtime } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    realtime.setEnabled(isForeground && isOnline);
    return () => realtime.setEnabled(false);
  }, [realtime, isForeground, isOnline]);
}
