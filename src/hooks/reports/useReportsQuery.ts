import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { removeReport, type Report, upsertReport } from '../../domain/reports';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { PERSONAL_QUERY_KEY } from '../../services/session';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useRealtimeEvents, useTrainSubscription } from '../realtime/useRealtimeEvents';

/** A user's list is personal: it marks their own reports and the ones that they flagged. */
function useReportsQueryKey(tripId: string): QueryKey {
  const user = useCurrentUser();
  return user ? [...PERSONAL_QUERY_KEY, user.id, 'reports', tripId] : ['reports', tripId];
}

type ReportsUpdate = (reports: Report[]) => Report[];

/** Returns the function that changes the cached reports of `tripId`. */
export function useUpdateReports(tripId: string): (update: ReportsUpdate) => Promise<void> {
  const { queryCache } = useServices();
  const queryKey = useReportsQueryKey(tripId);
  return async (update) => {
    const { client } = queryCache;
    // An in-flight response may predate this change, and would undo it.
    const isFetching = client.isFetching({ queryKey }) > 0;
    await client.cancelQueries({ queryKey });
    const reports = client.setQueryData<Report[]>(queryKey, (listed) => listed && update(listed));
    if (isFetching || !reports) void client.invalidateQueries({ queryKey });
    else await queryCache.persistQuery(queryKey);
  };
}

/** Returns a train's reports, newest first. /ws keeps them current; without it they are polled. */
export function useReportsQuery(tripId: string): UseQueryResult<Report[]> {
  const { api, queryCache } = useServices();
  const queryKey = useReportsQueryKey(tripId);
  const updateReports = useUpdateReports(tripId);
  const isSubscribed = useTrainSubscription(tripId);
  const { enabled, refetchInterval } = useLiveQueryOptions();

  // `invalidateQueries` alone would reuse a first request that started before the subscription.
  async function refetchReports(): Promise<void> {
    await queryCache.client.cancelQueries({ queryKey });
    await queryCache.client.invalidateQueries({ queryKey });
  }

  useRealtimeEvents((event) => {
    if (event.type === 'subscribed' && event.tripId === tripId) {
      void refetchReports();
    } else if (event.type === 'report' && event.report.tripId === tripId) {
      void updateReports((reports) => upsertReport(reports, event.report));
    } else if (event.type === 'report_hidden' && event.tripId === tripId) {
      void updateReports((reports) => removeReport(reports, event.id));
    }
  });

  return useQuery({
    queryKey,
    queryFn: async () => {
      const params = { path: { tripId } };
      return (await getResponseData(api.GET('/trains/{tripId}/reports', { params }))).reports;
    },
    enabled,
    refetchInterval: isSubscribed ? false : refetchInterval,
    // A stored list is refetched however recent it is, since events may have passed meanwhile.
    staleTime: 0,
    meta: { isPersisted: true },
  });
}
