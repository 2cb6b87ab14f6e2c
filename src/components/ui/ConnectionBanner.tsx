import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConnectionState } from '../../domain/viewState';
import { Banner } from './Banner';

export interface ConnectionBannerProps {
  state: ConnectionState;
  /** When the data on screen was fetched, formatted. */
  updatedLabel?: string;
}

export function ConnectionBanner({
  state,
  updatedLabel: time,
}: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  switch (state) {
    case 'connected':
      return null;
    case 'offline': {
      const message = time ? t('common.offlineSince', { time }) : t('common.offline');
      return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
    }
    case 'refreshFailed':
      return time ? (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('common.refreshFailed', { time })}
        />
      ) : null;
    case 'liveDataUnavailable':
      return (
        <Banner tone="neutral" icon="pulse-outline" message={t('common.liveDataUnavailable')} />
      );
  }
}
