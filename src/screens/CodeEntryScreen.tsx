import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountFormValues, passwordResetSchema, signUpSchema } from '../domain/accountForms';
import { CodeField, DisplayNameField, PasswordField } from '../features/auth/AccountFields';
import { AuthPage } from '../features/auth/AuthPage';
import { ResendCodeButton } from '../features/auth/ResendCodeButton';
import { SubmitButton } from '../features/auth/SubmitButton';
import { useAccountForm } from '../features/auth/useAccountForm';
import { useAuthActions } from '../hooks/auth/useAuthActions';
import { getErrorCode } from '../lib/apiError';
import type { AuthStackParams } from '../lib/routeParams';

type Values = Pick<AccountFormValues, 'code' | 'password'> & { displayName?: string };

/** The second step of sign-up and of password reset. */
export function CodeEntryScreen({
  route,
}: NativeStackScreenProps<AuthStackParams, 'CodeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [purpose, setPurpose] = useState(route.params.purpose);
  const isSignUp = purpose === 'signUp';
  const { signUp, resetPassword } = useAuthActions();

  async function redeemCode({ code, password, displayName = '' }: Values): Promise<void> {
    try {
      if (isSignUp) await signUp({ email, code, password, displayName });
      else await resetPassword({ email, code, password });
    } catch (error) {
      // Only a valid code reveals whether the account exists, and it stays valid for the other form.
      if (getErrorCode(error) === 'email_already_registered') setPurpose('reset');
      if (getErrorCode(error) === 'account_not_found') setPurpose('signUp');
      throw error;
    }
  }

  const form = useAccountForm<Values>({
    schema: isSignUp ? signUpSchema : passwordResetSchema,
    onSubmit: redeemCode,
  });

  return (
    <AuthPage
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email })}
      footer={<ResendCodeButton email={email} />}
    >
      <CodeField form={form} autoFocus nextFieldName={isSignUp ? 'displayName' : 'password'} />
      {isSignUp && <DisplayNameField form={form} nextFieldName="password" />}
      <PasswordField form={form} isNew />
      <SubmitButton form={form} label={t(`auth.${purpose}.submit`)} />
    </AuthPage>
  );
}
