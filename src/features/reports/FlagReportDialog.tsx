import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useToast } from '../../components/ui';
import type { Report } from '../../domain/reports';
import { useFlagReportMutation } from '../../hooks/reports/useReportMutations';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface FlagReportDialogProps {
  report: Report;
  onClose: () => void;
}

export function FlagReportDialog({ report, onClose }: FlagReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useFlagReportMutation(report);

  function handleSuccess(): void {
    showToast({ message: t('reports.flagSent') });
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('reports.flagTitle')}
      message={t('reports.flagMessage')}
      confirmLabel={t('reports.flagConfirm')}
      isLoading={isPending}
      error={error ? getErrorMessage(error, t) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
