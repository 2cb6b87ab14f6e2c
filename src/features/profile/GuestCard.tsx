import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Surface } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { SPACING } from '../../theme';
import { ProviderButtons } from '../auth/ProviderButtons';
import { Identity } from './Identity';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openSignUp(): void {
    navigation.navigate('SignIn', { screen: 'CodeRequest', params: { purpose: 'signUp' } });
  }

  return (
    <Surface style={styles.card}>
      <Identity
        displayName={null}
        fallbackTitle={t('profile.guestTitle')}
        subtitle={t('auth.signInMessage')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('profile.signInWithEmail')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="secondary"
          label={t('auth.openSignUp')}
          isDisabled={!isOnline}
          onPress={openSignUp}
        />
      </View>
      <ProviderButtons onDisplayNameRequired={() => navigation.navigate('SignIn')} />
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, buttons: { gap: SPACING.sm } });
