import { useIsFocused } from '@react-navigation/native';

export const LIVE_REFRESH_INTERVAL_MS = 30_000;

/**
 * Returns the query options that refresh live data while the screen is visible. TanStack Query
 * itself pauses the interval in the background.
 */
export function useLiveQueryOptions(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: LIVE_REFRESH_INTERVAL_MS };
}
