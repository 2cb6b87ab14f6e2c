import { formatDateTime } from '../../domain/dateLabels';
import {
  type ConnectionState,
  getConnectionState,
  type QuerySnapshot,
} from '../../domain/viewState';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

export interface ConnectionStatus {
  state: ConnectionState;
  updatedLabel: string | undefined;
}

/** Returns the props of a `ConnectionBanner` for the query that a screen shows. */
export function useConnectionStatus(
  query: QuerySnapshot<unknown>,
  isLiveDataAvailable = true,
): ConnectionStatus {
  const isOnline = useIsOnline();
  const now = useNow();
  return {
    state: getConnectionState(query, isOnline, isLiveDataAvailable),
    updatedLabel: query.dataUpdatedAt > 0 ? formatDateTime(query.dataUpdatedAt, now) : undefined,
  };
}
