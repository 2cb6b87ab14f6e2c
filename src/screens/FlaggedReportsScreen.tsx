import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PageHeader } from '../components/ui';
import { FlaggedReportList } from '../features/moderation/FlaggedReportList';
import { ModeratorRequiredView } from '../features/moderation/ModeratorRequiredView';
import { useCurrentUser } from '../hooks/auth/useCurrentUser';
import type { RootStackParams } from '../lib/routeParams';

export function FlaggedReportsScreen({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'FlaggedReports'>): ReactElement {
  const { t } = useTranslation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  return (
    <Page>
      <PageHeader title={t('moderation.title')} onBack={navigation.goBack} />
      {isModerator ? <FlaggedReportList /> : <ModeratorRequiredView />}
    </Page>
  );
}
