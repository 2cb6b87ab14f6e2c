import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewState } from '../../domain/viewState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  state: Extract<ViewState<never>, { kind: 'offline' | 'error' }>;
  onRetry: () => void;
  /** Replaces the default explanation of the offline state. */
  offlineMessage?: string;
}

/** Stands in for a data view that has nothing to show because its request failed. */
export function ErrorView({ state, onRetry, offlineMessage }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const retryButton = <Button label={t('common.retry')} onPress={onRetry} />;
  if (state.kind === 'offline') {
    return (
      <EmptyView
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={offlineMessage ?? t('common.offlineMessage')}
      >
        {retryButton}
      </EmptyView>
    );
  }
  return (
    <EmptyView
      tone="danger"
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={getErrorMessage(state.error, t)}
    >
      {retryButton}
    </EmptyView>
  );
}
