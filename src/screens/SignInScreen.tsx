import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, layout, Page, PageHeader, TextField } from '../components/ui';
import { useSignInMutation } from '../hooks/auth/useAuthMutations';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { AuthStackParams } from '../lib/routeParams';
import { SPACING } from '../theme';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthStackParams, 'Credentials'>): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useSignInMutation();
  return (
    <Page>
      <PageHeader title={t('auth.signInTitle')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[layout.content, { gap: SPACING.lg }]}>
        <TextField label={t('auth.email')} value={email} onChangeText={setEmail} />
        <TextField
          secureTextEntry
          label={t('auth.password')}
          value={password}
          onChangeText={setPassword}
          error={error ? getErrorMessage(error, t) : undefined}
        />
        <Button
          label={t('auth.signIn')}
          isLoading={isPending}
          onPress={() => mutate({ email, password })}
        />
      </ScrollView>
    </Page>
  );
}
