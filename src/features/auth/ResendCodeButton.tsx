import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, TextButton, useToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { getAuthErrorMessage } from './getAuthErrorMessage';

/** A new code invalidates the previous one, which may still be in transit. */
const RESEND_INTERVAL_MS = 30_000;
const TICK_INTERVAL_MS = 1000;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { sendCode } = useAuthActions();
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = Math.ceil((sentAt + RESEND_INTERVAL_MS - Math.max(now, sentAt)) / 1000);
  const isWaiting = remainingSeconds > 0;

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendCode,
    onSuccess() {
      setSentAt(Date.now());
      showToast({ message: t('auth.codeResent') });
    },
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getAuthErrorMessage(error, t)} />
      )}
      <TextButton
        label={
          isWaiting ? t('auth.resendCodeIn', { seconds: remainingSeconds }) : t('auth.resendCode')
        }
        isDisabled={isWaiting || isPending || !isOnline}
        onPress={() => mutate(email)}
      />
    </>
  );
}
