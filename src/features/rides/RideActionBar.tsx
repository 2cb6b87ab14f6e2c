import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionBarNote, Button } from '../../components/ui';
import { canOfferRide } from '../../domain/rides';
import type { Train } from '../../domain/trains';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useNow } from '../../hooks/app/useNow';
import { useRequireSignIn } from '../../hooks/auth/useRequireSignIn';
import { useActiveRide } from '../../hooks/rides/useActiveRide';
import { ActiveRideActions } from './ActiveRideActions';

interface RideActionBarProps {
  train: Train;
  onReportPosted: () => void;
}

/** The bottom of Train Detail: "I'm on this train", or the actions of the user's ride on it. */
export function RideActionBar({ train, onReportPosted }: RideActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const now = useNow();
  const ride = useActiveRide();
  const { tripId } = train;

  if (ride?.tripId === tripId) {
    return <ActiveRideActions ride={ride} onReportPosted={onReportPosted} />;
  }
  if (!canOfferRide(train, now)) return null;
  return (
    <ActionBar>
      {!isOnline && <ActionBarNote icon="cloud-offline-outline" message={t('rides.offlineNote')} />}
      {isOnline && ride && (
        <ActionBarNote
          icon="swap-horizontal"
          message={t('rides.replacesRide', { number: ride.trainNumber })}
        />
      )}
      <Button
        icon="navigate"
        label={t('rides.start')}
        isDisabled={!isOnline}
        onPress={() => requireSignIn(() => navigation.navigate('RideConfirm', { tripId }))}
      />
    </ActionBar>
  );
}
