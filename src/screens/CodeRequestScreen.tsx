import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { codeRequestSchema } from '../domain/accountForms';
import { EmailField } from '../features/auth/AccountFields';
import { AuthPage } from '../features/auth/AuthPage';
import { ProviderButtons } from '../features/auth/ProviderButtons';
import { SubmitButton } from '../features/auth/SubmitButton';
import { useAccountForm } from '../features/auth/useAccountForm';
import { useAuthActions } from '../hooks/auth/useAuthActions';
import type { AuthStackParams } from '../lib/routeParams';

/** The first step of sign-up and of password reset: the address that receives the code. */
export function CodeRequestScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParams, 'CodeRequest'>): ReactElement {
  const { t } = useTranslation();
  const { purpose, email: initialEmail = '' } = route.params;
  const { sendCode } = useAuthActions();
  const form = useAccountForm({
    schema: codeRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await sendCode(email);
      if (navigation.isFocused()) navigation.navigate('CodeEntry', { purpose, email });
    },
  });

  return (
    <AuthPage title={t(`auth.${purpose}.title`)} message={t(`auth.${purpose}.message`)}>
      <EmailField form={form} autoFocus />
      <SubmitButton form={form} label={t('auth.sendCode')} />
      {purpose === 'signUp' && <ProviderButtons />}
    </AuthPage>
  );
}
