import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { Alert } from '../../domain/alerts';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { PERSONAL_QUERY_KEY } from '../../services/session';
import type { RootState } from '../../store';
import { markAlertShown } from '../../store/alertsSlice';
import { LIVE_REFRESH_INTERVAL_MS } from '../app/useLiveQueryOptions';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useRealtimeEvents } from '../realtime/useRealtimeEvents';

function usePushRegistration(userId: string | undefined): void {
  const { pushGateway, session } = useServices();
  useEffect(() => {
    if (!userId) return;
    let isCurrent = true;
    void session.getToken().then((token) => {
      if (token && isCurrent) pushGateway.register(token);
    });
    return () => {
      isCurrent = false;
      pushGateway.unregister();
    };
  }, [pushGateway, session, userId]);
}

/** Returns the alerts that the server holds for the user because no device acknowledged them. */
function usePendingAlerts(userId: string | undefined): { alerts?: Alert[]; fetchedAt: number } {
  const { api, realtime } = useServices();
  const isLive = useSyncExternalStore(realtime.addListener, () => realtime.isAuthenticated());
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: [...PERSONAL_QUERY_KEY, userId, 'alerts'],
    queryFn: async () => (await getResponseData(api.GET('/me/alerts'))).alerts,
    enabled: userId !== undefined,
    staleTime: 0,
    refetchInterval: isLive ? false : LIVE_REFRESH_INTERVAL_MS,
  });

  useRealtimeEvents((event) => {
    if (event.type === 'authenticated' && userId) void refetch();
  });

  return { alerts: data, fetchedAt: dataUpdatedAt };
}

/** Calls `showAlert` once for each of the user's alerts, whether it was pushed or fetched. */
export function useIncomingAlerts(showAlert: (alert: Alert) => Promise<void>): void {
  const { api, pushGateway } = useServices();
  const store = useStore<RootState>();
  const userId = useCurrentUser()?.id;
  const { alerts, fetchedAt } = usePendingAlerts(userId);
  usePushRegistration(userId);

  const receiveAlert = useEffectEvent(async (alert: Alert) => {
    if (!store.getState().alerts.shownAlertIds.includes(alert.id)) {
      store.dispatch(markAlertShown(alert.id));
      await showAlert(alert);
    }
    // After a failure the server lists the alert again, which repeats this request.
    await api
      .PUT('/me/alerts/{id}/acknowledgement', { params: { path: { id: alert.id } } })
      .catch(() => undefined);
  });

  useEffect(() => pushGateway.onMessage((alert) => void receiveAlert(alert)), [pushGateway]);
  useEffect(() => alerts?.forEach((alert) => void receiveAlert(alert)), [alerts, fetchedAt]);
}
