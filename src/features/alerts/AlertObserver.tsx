import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { alertTargetSchema, formatAlert, getAlertTarget } from '../../domain/alerts';
import { useIncomingAlerts } from '../../hooks/alerts/useIncomingAlerts';
import { useServices } from '../../services/context';

/** Shows alerts, and opens the train or notice of a tapped one. It must follow the root navigator. */
export function AlertObserver(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifier } = useServices().adapters;
  const showToast = useToast();

  const openTarget = useCallback(
    (data: unknown) => {
      const target = alertTargetSchema.value(data);
      if (!target) return;
      if ('tripId' in target) navigation.navigate('TrainDetail', { tripId: target.tripId });
      else navigation.navigate('Notices', { noticeId: target.noticeId });
    },
    [navigation],
  );

  useEffect(() => notifier.subscribeToTaps(openTarget), [notifier, openTarget]);

  useIncomingAlerts(async (alert) => {
    const { title, body } = formatAlert(alert, t);
    const target = getAlertTarget(alert);
    const action = { label: t('alerts.view'), onPress: () => openTarget(target) };
    // Resolves at the toast's timeout, because the next alert's toast would replace it.
    const showInApp = (): Promise<void> =>
      new Promise((resolve) => showToast({ message: title, action, onTimeout: resolve }));
    try {
      if ((await notifier.getPermission()) !== 'granted') return showInApp();
      await notifier.show({ id: alert.id, title, body, data: target });
    } catch {
      await showInApp();
    }
  });

  return null;
}
