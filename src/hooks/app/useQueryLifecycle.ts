import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/context';

const CLEANUP_DELAY_MS = 5000;

/** Connects TanStack Query to the device's network and foreground state. */
export function useQueryLifecycle(): void {
  const { adapters, queryCache } = useServices();

  useEffect(
    () => adapters.networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [adapters],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // iOS reports no network change in the background, and a paused query sends no request.
      if (state === 'active' && !onlineManager.isOnline()) adapters.networkMonitor.refresh();
    });
    return () => subscription.remove();
  }, [adapters]);

  useEffect(() => {
    // The cleanup reads every stored query, so it waits until the first screen has rendered.
    const timer = setTimeout(() => void queryCache.removeExpiredQueries(), CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryCache]);
}
