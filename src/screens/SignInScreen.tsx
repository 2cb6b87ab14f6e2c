import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, TextButton } from '../components/ui';
import { signInSchema } from '../domain/accountForms';
import { EmailField, PasswordField } from '../features/auth/AccountFields';
import { AuthPage } from '../features/auth/AuthPage';
import { ProviderButtons } from '../features/auth/ProviderButtons';
import { SubmitButton } from '../features/auth/SubmitButton';
import { useAccountForm } from '../features/auth/useAccountForm';
import { useAuthActions } from '../hooks/auth/useAuthActions';
import type { AuthStackParams, CodePurpose } from '../lib/routeParams';
import { SPACING } from '../theme';

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParams, 'Credentials'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const form = useAccountForm({ schema: signInSchema, onSubmit: signIn });
  const isSessionExpired = route.params?.isSessionExpired;

  function openCodeRequest(purpose: CodePurpose): void {
    navigation.navigate('CodeRequest', { purpose, email: form.getValue('email') });
  }

  return (
    <AuthPage
      title={t(isSessionExpired ? 'auth.expiredTitle' : 'auth.signInTitle')}
      message={t(isSessionExpired ? 'auth.expiredMessage' : 'auth.signInMessage')}
      footer={
        <View style={styles.footer}>
          <Text variant="label" color="secondaryText">
            {t('auth.noAccount')}
          </Text>
          <TextButton label={t('auth.openSignUp')} onPress={() => openCodeRequest('signUp')} />
        </View>
      }
    >
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} />
      <View style={styles.resetLink}>
        <TextButton label={t('auth.openReset')} onPress={() => openCodeRequest('reset')} />
      </View>
      <SubmitButton form={form} label={t('auth.signIn')} />
      <ProviderButtons />
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
});
