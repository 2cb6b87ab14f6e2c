import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, SectionHeader } from '../../components/ui';
import { advanceTrain } from '../../domain/cachedTrains';
import type { Ride } from '../../domain/rides';
import { getTrainDelay } from '../../domain/trains';
import { useActiveRide } from '../../hooks/rides/useActiveRide';
import { useTrainQuery } from '../../hooks/trains/useTrainQuery';
import { RunCard } from '../now/FavouriteTrainCard';

/** Until the train has loaded, the stored ride alone names it. */
function ActiveRideCard({ ride, now }: { ride: Ride; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId } = ride;
  const { data, dataUpdatedAt } = useTrainQuery({ tripId });
  const train = data && advanceTrain(data, dataUpdatedAt, now);
  if (train) return <RunCard run={train} delay={getTrainDelay(train, now)} />;
  return (
    <ListGroup>
      <ListItem
        hasChevron
        icon="train"
        title={t('trains.trainTitle', { number: ride.trainNumber })}
        subtitle={t('delay.direction', { station: ride.destinationName })}
        onPress={() => navigation.navigate('TrainDetail', { tripId })}
      />
    </ListGroup>
  );
}

/** The user's active ride on Now, with a shortcut to its reports. */
export function ActiveRideSection({ now }: { now: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ride = useActiveRide();
  if (!ride) return null;
  const showReports = (): void =>
    navigation.navigate('TrainDetail', { tripId: ride.tripId, tab: 'reports' });
  return (
    <>
      <SectionHeader
        title={t('rides.yourRide')}
        action={{ label: t('reports.tab'), onPress: showReports }}
      />
      <ActiveRideCard ride={ride} now={now} />
    </>
  );
}
