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

/** Describes several queries on one screen: the oldest data's time, and the first failure. */
export function combineSnapshots(queries: QuerySnapshot<unknown>[]): QuerySnapshot<never> {
  const updateTimes = queries.map((query) => query.dataUpdatedAt).filter((time) => time > 0);
  return {
    data: undefined,
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    error: queries.find(({ error }) => error && !isClientError(error))?.error ?? null,
    failureReason: queries.map((query) => query.failureReason).find(isConnectionError) ?? null,
  };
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
