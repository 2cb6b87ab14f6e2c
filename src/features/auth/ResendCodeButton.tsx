import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Text, TextButton, useToast } from '../../components/ui';
import { useCountdown } from '../../hooks/app/useCountdown';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { SPACING } from '../../theme';
import { getAuthErrorMessage } from './getAuthErrorMessage';

/** A new code invalidates the previous one, which may still be in transit. */
const RESEND_INTERVAL_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { sendCode } = useAuthActions();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useCountdown(sentAt + RESEND_INTERVAL_MS);
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendCode,
    onSuccess() {
      setSentAt(Date.now());
      showToast({ message: t('auth.codeResent') });
    },
  });

  if (seconds > 0) {
    return (
      <Text variant="label" color="secondaryText" isCentered isNumeric style={styles.countdown}>
        {t('auth.resendCodeIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getAuthErrorMessage(error, t)} />
      )}
      <TextButton
        label={t('auth.resendCode')}
        isDisabled={isPending || !isOnline}
        onPress={() => mutate(email)}
      />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.md } });
