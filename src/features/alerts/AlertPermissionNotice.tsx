import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem } from '../../components/ui';
import {
  useNotificationPermission,
  useRequestAlertPermission,
} from '../../hooks/alerts/useNotificationPermission';
import { useServices } from '../../services/context';

/** Explains a missing notification permission, and leads to the prompt or to the settings. */
export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier } = useServices().adapters;
  const permission = useNotificationPermission();
  const requestPermission = useRequestAlertPermission();

  if (permission === undefined || permission === 'granted') return null;
  const isBlocked = permission === 'blocked';
  return (
    <ListGroup>
      <ListItem
        hasChevron
        tone="warning"
        icon="notifications-off-outline"
        title={t(isBlocked ? 'alerts.openSettings' : 'alerts.allow')}
        subtitle={t('alerts.permissionDenied')}
        onPress={isBlocked ? () => void notifier.openSettings() : requestPermission}
      />
    </ListGroup>
  );
}
