import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, Page, PageHeader, Text } from '../components/ui';
import { OfflineReason } from '../features/auth/OfflineReason';
import { FlaggedReportsLink } from '../features/moderation/FlaggedReportsLink';
import { AboutGroup } from '../features/profile/AboutGroup';
import { AccountActions } from '../features/profile/AccountActions';
import { AccountCard } from '../features/profile/AccountCard';
import { AlertSettings } from '../features/profile/AlertSettings';
import { GuestCard } from '../features/profile/GuestCard';
import { LanguageSelector } from '../features/profile/LanguageSelector';
import { useCurrentUser } from '../hooks/auth/useCurrentUser';
import { useProfileQuery } from '../hooks/auth/useProfile';
import type { RootStackParams } from '../lib/routeParams';
import { SPACING } from '../theme';

export function ProfileScreen({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'Profile'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  // Shows a new role or suspension as soon as the screen opens.
  useProfileQuery();

  return (
    <Page>
      <PageHeader title={t('profile.title')} onBack={navigation.goBack} />
      <ScrollView
        // A tap in the display name dialog reaches this scroll view first.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.content,
          styles.content,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <OfflineReason message={t(user ? 'profile.offline' : 'auth.offline')} />
        {user ? <AccountCard user={user} /> : <GuestCard />}
        {user?.role === 'moderator' && <FlaggedReportsLink />}
        {user && <AlertSettings user={user} />}
        <LanguageSelector />
        <AboutGroup />
        {user && <AccountActions />}
        <Text variant="label" color="secondaryText" isCentered>
          {t('profile.disclaimer')}
        </Text>
        {user && (
          <Text variant="caption" color="secondaryText" isCentered selectable>
            {t('profile.accountId', { id: user.id })}
          </Text>
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
