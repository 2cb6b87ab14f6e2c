import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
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

/**
 * Calls `showAlert` once for each of the user's alerts, whether it was pushed or fetched. The next
 * call waits until the promise of the previous one has resolved.
 */
export function useIncomingAlerts(showAlert: (alert: Alert) => Promise<void>): void {
  const { api, pushGateway } = useServices();
  const store = useStore<RootState>();
  const userId = useCurrentUser()?.id;
  const { alerts, fetchedAt } = usePendingAlerts(userId);
  const lastDelivery = useRef(Promise.resolve());
  usePushRegistration(userId);

  async function deliverAlert(alert: Alert): Promise<void> {
    const state = store.getState();
    // The session can end while the alert is queued.
    if (state.session.user?.id !== userId) return;
    // After a failure the server lists the alert again, which repeats this request.
    api
      .PUT('/me/alerts/{id}/acknowledgement', { params: { path: { id: alert.id } } })
      .catch(() => undefined);
    if (state.alerts.shownAlertIds.includes(alert.id)) return;
    store.dispatch(markAlertShown(alert.id));
    await showAlert(alert);
  }

  const enqueueAlert = useEffectEvent((alert: Alert) => {
    const deliver = (): Promise<void> => deliverAlert(alert);
    lastDelivery.current = lastDelivery.current.then(deliver, deliver);
  });

  useEffect(() => pushGateway.onMessage((alert) => enqueueAlert(alert)), [pushGateway]);
  useEffect(() => alerts?.forEach((alert) => enqueueAlert(alert)), [alerts, fetchedAt]);
}
