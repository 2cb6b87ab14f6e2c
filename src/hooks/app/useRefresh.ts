import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../services/context';
import { useIsOnline } from './useIsOnline';

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Runs a refresh that the user asked for, by pulling a list or by "Try again". */
export function useRefresh(refetch: () => Promise<unknown>): Refresh {
  const { networkMonitor } = useServices().adapters;
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);

  function refresh(): void {
    if (!onlineManager.isOnline()) networkMonitor.refresh();
    setIsPending(true);
    void refetch().finally(() => setIsPending(false));
  }

  // An offline refetch stays paused until the connection returns, so it shows no spinner.
  return { isRefreshing: isPending && isOnline, refresh };
}
