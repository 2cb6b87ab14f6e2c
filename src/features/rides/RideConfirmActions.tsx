import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionBarNote, Button } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useServices } from '../../services/context';
import type { ConfirmationAction } from './getConfirmationView';

interface RideConfirmActionsProps {
  action: ConfirmationAction;
  onRetry: () => void;
  onPost: () => void;
  onShowTrain: () => void;
}

export function RideConfirmActions({
  action,
  onRetry,
  onPost,
  onShowTrain,
}: RideConfirmActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useServices().adapters;
  const isOnline = useIsOnline();

  const settingsProps = {
    label: t('rides.openSettings'),
    onPress: () => void location.openSettings(),
  };

  function renderButtons(): ReactElement {
    switch (action) {
      case 'wait':
        return (
          <Button variant="secondary" isLoading label={t('rides.checking')} onPress={onRetry} />
        );
      case 'retry':
        return <Button label={t('common.retry')} isDisabled={!isOnline} onPress={onRetry} />;
      case 'signIn':
        return <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />;
      case 'goBack':
        return <Button label={t('rides.showTrain')} onPress={onShowTrain} />;
      case 'post':
        return (
          <>
            <Button icon="chatbubble-ellipses" label={t('reports.post')} onPress={onPost} />
            <Button variant="secondary" label={t('rides.showTrain')} onPress={onShowTrain} />
          </>
        );
      case 'allowLocation':
        return (
          <>
            <Button label={t('rides.allowLocation')} onPress={onRetry} />
            <Button variant="secondary" {...settingsProps} />
          </>
        );
      case 'openSettings':
        return (
          <>
            <Button {...settingsProps} />
            <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
          </>
        );
    }
  }

  return (
    <ActionBar>
      <ActionBarNote isHint icon="lock-closed-outline" message={t('rides.privacy')} />
      {renderButtons()}
    </ActionBar>
  );
}
