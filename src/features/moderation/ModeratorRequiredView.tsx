import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, EmptyView, layout } from '../../components/ui';

export function ModeratorRequiredView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={layout.content}>
      <EmptyView
        icon="lock-closed-outline"
        title={t('moderation.forbiddenTitle')}
        message={t('errors.moderator_required')}
      >
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </EmptyView>
    </ScrollView>
  );
}
