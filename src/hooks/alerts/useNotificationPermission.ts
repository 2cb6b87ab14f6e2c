import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { useServices } from '../../services/context';
import type { NotificationPermission } from '../../services/device/notifier';

const QUERY_KEY = ['notificationPermission'];

/** Reads the permission again whenever the app returns from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices().adapters;
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Returns the function to call when the user turns an alert on. It explains a refusal. */
export function useRequestAlertPermission(): () => void {
  const { t } = useTranslation();
  const { notifier } = useServices().adapters;
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function requestPermission(): Promise<void> {
    const permission = await notifier.requestPermission().catch(() => 'denied' as const);
    queryClient.setQueryData(QUERY_KEY, permission);
    if (permission === 'granted') return;
    showToast({
      message: t('alerts.permissionDenied'),
      action: { label: t('alerts.settings'), onPress: () => void notifier.openSettings() },
    });
  }

  return () => void requestPermission();
}
