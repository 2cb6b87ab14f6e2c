import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Dialog, Text, TextField, useToast } from '../../components/ui';
import { getRefusalMessage } from '../../domain/refusalMessage';
import { formatWaitTime, getReportLength, MAX_REPORT_LENGTH } from '../../domain/reports';
import type { Ride } from '../../domain/rides';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { usePostWaitSeconds, useReportForm } from '../../hooks/reports/useReportForm';
import { usePostReportMutation } from '../../hooks/reports/useReportMutations';
import { getErrorCode } from '../../lib/apiError';
import { playConfirmationHaptic } from '../../services/haptics';
import { SPACING } from '../../theme';
import { ReportTypePicker } from './ReportTypePicker';

interface PostReportSheetProps {
  ride: Ride;
  onPosted: () => void;
  onClose: () => void;
}

/** Closing the sheet keeps the draft. */
export function PostReportSheet({ ride, onPosted, onClose }: PostReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const waitSeconds = usePostWaitSeconds();
  const isWaiting = waitSeconds > 0;
  const { control, handleSubmit, formState } = useReportForm(ride.tripId);
  const { mutate, error, isPending } = usePostReportMutation(ride.tripId);

  function handleSuccess(): void {
    playConfirmationHaptic();
    showToast({ message: t('reports.posted') });
    onPosted();
  }

  function renderBanner(): ReactElement | null {
    if (!isOnline) {
      return <Banner tone="warning" icon="cloud-offline-outline" message={t('reports.offline')} />;
    }
    if (isWaiting) {
      return (
        <Banner tone="warning" icon="hourglass-outline" message={t('errors.report_too_soon')} />
      );
    }
    if (formState.errors.type) {
      return (
        <Banner tone="danger" icon="alert-circle-outline" message={t('reports.typeRequired')} />
      );
    }
    if (!error || getErrorCode(error) === 'report_too_soon') return null;
    return (
      <Banner tone="danger" icon="alert-circle-outline" message={getRefusalMessage(error, t)} />
    );
  }

  const footer = (
    <>
      {renderBanner()}
      <Button
        variant={isWaiting ? 'secondary' : 'primary'}
        label={
          isWaiting
            ? t('reports.postAfter', { time: formatWaitTime(waitSeconds) })
            : t('reports.post')
        }
        isLoading={isPending && !isWaiting}
        isDisabled={!isOnline || isWaiting}
        onPress={handleSubmit((values) => mutate(values, { onSuccess: handleSuccess }))}
        style={isWaiting && styles.countdown}
      />
    </>
  );

  return (
    <Dialog title={t('reports.postTitle')} onClose={onClose} isBusy={isPending} footer={footer}>
      <Text variant="label" color="secondaryText" style={styles.audience}>
        {t('reports.postAudience', { number: ride.trainNumber })}
      </Text>
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <ReportTypePicker
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="text"
        render={({ field, fieldState }) => (
          // `maxLength` counts UTF-16 code units, so it would stop at 70 emoji.
          <TextField
            multiline
            isLabelHidden
            label={t('reports.textLabel')}
            placeholder={t('reports.textPlaceholder')}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t('errors.report_text_too_long')}
            counter={t('reports.length', {
              length: getReportLength(field.value),
              maxLength: MAX_REPORT_LENGTH,
            })}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  audience: { marginTop: -SPACING.sm },
  // The time has to stay readable, although the button is disabled.
  countdown: { opacity: 1 },
});
