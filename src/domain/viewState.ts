import { isClientError, isConnectionError } from '../lib/apiError';

/** The fields of a TanStack Query result that decide what a data view shows. */
export interface QuerySnapshot<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  failureReason: Error | null;
}

export type ViewState<Data> =
  | { kind: 'loading' }
  | { kind: 'offline' }
  | { kind: 'error'; error: Error }
  | { kind: 'ready'; data: Data };

/** Data outranks every failure, so a failed refresh never blanks a view. */
export function getViewState<Data>(query: QuerySnapshot<Data>): ViewState<Data> {
  if (query.data !== undefined) return { kind: 'ready', data: query.data };
  if (isConnectionError(query.failureReason ?? query.error)) return { kind: 'offline' };
  if (query.error) return { kind: 'error', error: query.error };
  return { kind: 'loading' };
}

export type ConnectionState = 'connected' | 'offline' | 'refreshFailed' | 'liveDataUnavailable';

export function getConnectionState(
  query: QuerySnapshot<unknown>,
  isOnline: boolean,
  isLiveDataAvailable: boolean,
): ConnectionState {
  if (!isOnline || isConnectionError(query.failureReason ?? query.error)) return 'offline';
  if (query.error && !isClientError(query.error)) return 'refreshFailed';
  return isLiveDataAvailable ? 'connected' : 'liveDataUnavailable';
}
